import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { CatalogField } from '@/entities/catalog'
import {
  buildSlideRequest,
  SaveDraftFooter,
  type WorkingCopy,
  type WorkingCopySlide,
} from '@/entities/working-copy'
import { FormContent, FormField, FormTextField } from '@/shared/ui'
import { slideSchema } from '../model/slideSchema'
import { HotspotEditor } from './HotspotEditor'

interface SlideFormProps {
  item: WorkingCopy
  slide: WorkingCopySlide
  /** Displayed behind the hotspots. */
  slideContent: ReactNode
  /** The state of the download that `slideContent` requires. */
  downloadStatus: ReactNode
}

export function SlideForm({ item, slide, slideContent, downloadStatus }: SlideFormProps) {
  const { t } = useTranslation('contentAdmin')
  const { title, topics, hotspots } = slide
  const form = useForm({ resolver: zodResolver(slideSchema), defaultValues: { title, topics, hotspots } })
  const { control } = form
  const canHaveHotspots = slide.kind !== 'form'
  const fields = (
    <>
      <FormTextField
        control={control}
        name='title'
        label={t('slides.slideTitle')}
        autoComplete='off'
        returnKeyType='done'
      />
      <FormField control={control} name='topics' hint={t('slides.topicsHint')}>
        {input => <CatalogField {...input} kind='topic' label={t('slides.topics')} />}
      </FormField>
      {downloadStatus}
    </>
  )
  return (
    <>
      <FormContent isWide={canHaveHotspots}>
        {canHaveHotspots ? (
          <HotspotEditor form={form} slide={slide} slides={item.slides} slideContent={slideContent}>
            {fields}
          </HotspotEditor>
        ) : (
          fields
        )}
      </FormContent>
      <SaveDraftFooter
        label={t('slides.save')}
        form={form}
        buildRequest={annotations => buildSlideRequest(item.id, slide.index, annotations)}
      />
    </>
  )
}
