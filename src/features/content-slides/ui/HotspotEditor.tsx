import { useState, type ReactNode } from 'react'
import { useWatch, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { WorkingCopySlide } from '@/entities/working-copy'
import type { Hotspot } from '@/shared/database'
import {
  Card,
  Column,
  FormField,
  Icon,
  IconTile,
  ListRow,
  OptionSheet,
  RowGroup,
  SectionHeader,
  Text,
  TextButton,
  TwoColumns,
  useSheet,
} from '@/shared/ui'
import type { Rectangle } from '../model/hotspotGeometry'
import { getTargetValue, useTargetOptions } from '../model/hotspotTargets'
import { findHotspotError, type SlideValues } from '../model/slideSchema'
import { HotspotCanvas } from './HotspotCanvas'
import { HotspotFields } from './HotspotFields'

const NO_SELECTION = -1
const CENTERED_RECTANGLE = { x: 0.35, y: 0.4, w: 0.3, h: 0.2 }

interface HotspotEditorProps {
  form: UseFormReturn<SlideValues, unknown, SlideValues>
  slide: WorkingCopySlide
  slides: WorkingCopySlide[]
  slideContent: ReactNode
  /** Displayed above the slide. */
  children: ReactNode
}

export function HotspotEditor({ form, slide, slides, slideContent, children }: HotspotEditorProps) {
  const { t } = useTranslation(['contentAdmin', 'common'])
  const hotspots = useWatch({ control: form.control, name: 'hotspots' })
  const [selectedIndex, setSelectedIndex] = useState(NO_SELECTION)
  const targetSheet = useSheet()
  const targetOptions = useTargetOptions(slides)
  const selectedHotspot = hotspots[selectedIndex]

  const findTargetOption = (value: string) => targetOptions.find(option => option.value === value)

  function setHotspots(nextHotspots: Hotspot[]) {
    form.setValue('hotspots', nextHotspots, {
      shouldDirty: true,
      shouldValidate: form.getFieldState('hotspots').invalid,
    })
  }

  function updateHotspot(index: number, changes: Partial<Hotspot>) {
    setHotspots(
      hotspots.map((hotspot, otherIndex) => (otherIndex === index ? { ...hotspot, ...changes } : hotspot)),
    )
    setSelectedIndex(index)
  }

  function addHotspot(rectangle: Rectangle) {
    setHotspots([...hotspots, rectangle])
    setSelectedIndex(hotspots.length)
    targetSheet.open()
  }

  function deleteHotspot(index: number) {
    setHotspots(hotspots.filter((_, otherIndex) => otherIndex !== index))
    setSelectedIndex(NO_SELECTION)
  }

  function renderHotspot(hotspot: Hotspot, index: number) {
    const isSelected = index === selectedIndex
    const targetOption = findTargetOption(getTargetValue(hotspot))
    const isValid = targetOption !== undefined && !findHotspotError(hotspot)
    return (
      <Column key={index}>
        <ListRow
          title={t('hotspots.name', { number: index + 1 })}
          subtitle={
            targetOption?.label ?? t(hotspot.formId ? 'hotspots.unavailableForm' : 'hotspots.noTarget')
          }
          leading={
            isValid ? (
              <IconTile icon={hotspot.formId ? 'check-square' : 'corner-up-right'} tone='info' />
            ) : (
              <IconTile icon='alert-circle' tone='warning' />
            )
          }
          trailing={<Icon name={isSelected ? 'chevron-up' : 'chevron-down'} color='textSecondary' />}
          onPress={() => setSelectedIndex(isSelected ? NO_SELECTION : index)}
        />
        {isSelected && (
          <HotspotFields
            hotspot={hotspot}
            targetLabel={targetOption?.label ?? ''}
            onChange={changes => updateHotspot(index, changes)}
            onChooseTarget={targetSheet.open}
            onDelete={() => deleteHotspot(index)}
          />
        )}
      </Column>
    )
  }

  const hotspotList = (
    <>
      <SectionHeader title={t('hotspots.title')}>
        <TextButton
          icon='plus'
          label={t('common:actions.add')}
          accessibilityLabel={t('hotspots.add')}
          onPress={() => addHotspot(CENTERED_RECTANGLE)}
        />
      </SectionHeader>
      {hotspots.length > 0 ? (
        <RowGroup>{hotspots.map(renderHotspot)}</RowGroup>
      ) : (
        <Card>
          <Text color='textSecondary'>{t('hotspots.empty')}</Text>
        </Card>
      )}
    </>
  )

  return (
    <>
      <TwoColumns secondColumn={hotspotList}>
        {children}
        <FormField control={form.control} name='hotspots' hint={t('hotspots.hint')}>
          {() => (
            <HotspotCanvas
              slide={slide}
              rectangles={hotspots}
              selectedIndex={selectedIndex}
              onSelect={setSelectedIndex}
              onDragEnd={(index, rectangle) =>
                index < hotspots.length ? updateHotspot(index, rectangle) : addHotspot(rectangle)
              }
            >
              {slideContent}
            </HotspotCanvas>
          )}
        </FormField>
      </TwoColumns>
      <OptionSheet
        {...targetSheet.props}
        title={t('hotspots.noTarget')}
        options={targetOptions.filter(option => option.target.targetIndex !== slide.index)}
        emptyMessage={t('hotspots.noTargets')}
        value={selectedHotspot && getTargetValue(selectedHotspot)}
        onChange={(value: string) => updateHotspot(selectedIndex, findTargetOption(value)!.target)}
      />
    </>
  )
}
