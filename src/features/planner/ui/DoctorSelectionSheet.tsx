import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Column, OptionSheet, Text, type Option, type SheetVisibility } from '@/shared/ui'

interface DoctorSelectionSheetProps extends SheetVisibility {
  title: string
  /** Displayed above the button. */
  note?: string
  options: Option[]
  initialIds?: string[]
  /** The sheet closes when the promise resolves. */
  onSubmit: (doctorIds: string[]) => Promise<unknown>
}

export function DoctorSelectionSheet(props: DoctorSelectionSheetProps) {
  const { isOpen, onClose, title, note, options, initialIds = [], onSubmit } = props
  const { t } = useTranslation('planner')
  const [editedIds, setEditedIds] = useState<string[] | null>(null)
  // A sync can remove an option while it is selected.
  const selectedIds = (editedIds ?? initialIds).filter(id => options.some(option => option.value === id))

  function closeSheet() {
    setEditedIds(null)
    onClose()
  }

  const footer = (
    <Column flex={1} gap='sm'>
      {!!note && (
        <Text variant='caption' color='textSecondary' align='center'>
          {note}
        </Text>
      )}
      <Button
        label={t('actions.addCalls', { count: selectedIds.length })}
        isDisabled={selectedIds.length === 0 || !isOpen}
        onPress={() => onSubmit(selectedIds).then(closeSheet)}
      />
    </Column>
  )

  return (
    <OptionSheet
      isMultiple
      isOpen={isOpen}
      onClose={closeSheet}
      title={title}
      options={options}
      value={selectedIds}
      onChange={setEditedIds}
      emptyMessage={t('empty.noCandidates')}
      footer={options.length > 0 && footer}
    />
  )
}
