import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { useTranslation } from 'react-i18next'
import type { WorkingCopy, WorkingCopySlide } from '@/entities/working-copy'
import { DraftFilesBanner, useDraftFiles } from '@/features/content-files'
import { SlideForm } from '@/features/content-slides'
import { StaticSlide } from '@/features/presenter'
import type { ScreenProps } from '@/shared/navigation'
import { MissingSlidesState } from './MissingSlidesState'
import { WorkingCopyLayout } from './WorkingCopyLayout'

/** iOS would treat a horizontal drag on the slide as a back gesture. */
export const SLIDE_EDITOR_OPTIONS: NativeStackNavigationOptions = { gestureEnabled: false }

function SlideEditor({ item, slide }: { item: WorkingCopy; slide: WorkingCopySlide }) {
  const files = useDraftFiles(item)
  return (
    <SlideForm
      item={item}
      slide={slide}
      slideContent={!!files.directory && <StaticSlide slide={slide} directory={files.directory} />}
      downloadStatus={!files.isReady && <DraftFilesBanner files={files} />}
    />
  )
}

export function SlideEditorScreen({ route }: ScreenProps<'SlideEditor'>) {
  const { t } = useTranslation('presenter')
  const { collateralId, slideIndex } = route.params
  return (
    <WorkingCopyLayout collateralId={collateralId} title={t('slide', { index: slideIndex })}>
      {item => {
        const slide = item.slides[slideIndex - 1]
        return slide ? <SlideEditor item={item} slide={slide} /> : <MissingSlidesState />
      }}
    </WorkingCopyLayout>
  )
}
