import { WorkingCopyQueryView, useWorkingCopy, type WorkingCopy } from '@/entities/working-copy'
import { DraftFilesState, useDraftFiles } from '@/features/content-files'
import { DraftPresenter } from '@/features/presenter'
import type { ScreenProps } from '@/shared/navigation'

function DraftPreview({ item, onClose }: { item: WorkingCopy; onClose: () => void }) {
  const files = useDraftFiles(item)
  const draft = { title: item.title, slides: item.slides, directory: files.directory ?? null }
  return (
    <DraftPresenter
      draft={files.isReady ? draft : undefined}
      status={<DraftFilesState files={files} />}
      onClose={onClose}
    />
  )
}

export function ContentPreviewScreen({ navigation, route }: ScreenProps<'ContentPreview'>) {
  const query = useWorkingCopy(route.params.collateralId)
  return (
    <WorkingCopyQueryView query={query}>
      {item => <DraftPreview item={item} onClose={() => navigation.goBack()} />}
    </WorkingCopyQueryView>
  )
}
