import { useTranslation } from 'react-i18next'
import type { WorkingCopy } from '@/entities/working-copy'
import { DraftFilesBanner, useDraftFiles } from '@/features/content-files'
import { SlideGrid } from '@/features/content-slides'
import type { ScreenProps } from '@/shared/navigation'
import { MissingSlidesState } from './MissingSlidesState'
import { WorkingCopyLayout } from './WorkingCopyLayout'

function DraftSlides({ item, onRefresh }: { item: WorkingCopy; onRefresh: () => Promise<unknown> }) {
  const files = useDraftFiles(item)
  return (
    <SlideGrid
      item={item}
      directory={files.directory}
      header={files.isReady ? undefined : <DraftFilesBanner files={files} />}
      onRefresh={onRefresh}
    />
  )
}

export function ContentSlidesScreen({ route }: ScreenProps<'ContentSlides'>) {
  const { t } = useTranslation('presenter')
  return (
    <WorkingCopyLayout {...route.params} title={t('slides')}>
      {(item, refetchItem) =>
        item.slides.length > 0 ? <DraftSlides item={item} onRefresh={refetchItem} /> : <MissingSlidesState />
      }
    </WorkingCopyLayout>
  )
}
