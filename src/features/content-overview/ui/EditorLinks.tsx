import { useTranslation } from 'react-i18next'
import { UploadRow, useUploads, type WorkingCopy } from '@/entities/working-copy'
import { formatFileSize } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { IconTile, MenuRow, RowGroup } from '@/shared/ui'

export function EditorLinks({ item, onReplaceFile }: { item: WorkingCopy; onReplaceFile: () => void }) {
  const { t } = useTranslation('contentAdmin')
  const navigation = useAppNavigation()
  const { id: collateralId, slides, versions } = item
  const upload = useUploads().find(candidate => candidate.collateralId === collateralId)
  const formSlide = slides.find(slide => slide.kind === 'form')

  function openSlides() {
    if (slides.length === 1) {
      navigation.navigate('SlideEditor', { collateralId, slideIndex: 1 })
    } else {
      navigation.navigate('ContentSlides', { collateralId })
    }
  }

  return (
    <RowGroup>
      {formSlide && (
        <MenuRow
          icon='check-square'
          title={t('form.edit')}
          subtitle={t('item.questions', { count: formSlide.formFields.length })}
          onPress={() => navigation.navigate('FormBuilder', { collateralId })}
        />
      )}
      {slides.length > 0 && !upload && (
        <MenuRow
          icon='layout'
          title={t('slides.title', { count: slides.length })}
          subtitle={t(formSlide ? 'item.formSlideHint' : 'item.slidesHint')}
          onPress={openSlides}
        />
      )}
      {upload && <UploadRow upload={upload} leading={<IconTile icon='upload' />} />}
      {!formSlide && !upload && (
        <MenuRow
          icon='upload'
          title={t('upload.replace')}
          subtitle={joinDetails(item.fileName, item.sizeBytes > 0 && formatFileSize(item.sizeBytes))}
          onPress={onReplaceFile}
        />
      )}
      {versions.length > 0 && (
        <MenuRow
          icon='clock'
          title={t('versions.title')}
          subtitle={t('item.versions', { count: versions.length })}
          onPress={() => navigation.navigate('ContentVersions', { collateralId })}
        />
      )}
    </RowGroup>
  )
}
