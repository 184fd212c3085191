import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'
import type { Hotspot } from '@/shared/database'
import { Column, PickerField, Row, Stepper, Text, TextButton } from '@/shared/ui'

const BOUND_NAMES = ['x', 'y', 'w', 'h'] as const

const BoundCell = styled(Column)`
  min-width: 45%;
  flex-grow: 1;
`

interface HotspotFieldsProps {
  hotspot: Hotspot
  targetLabel: string
  onChange: (changes: Partial<Hotspot>) => void
  onChooseTarget: () => void
  onDelete: () => void
}

/** Edits a hotspot without gestures. */
export function HotspotFields({
  hotspot,
  targetLabel,
  onChange,
  onChooseTarget,
  onDelete,
}: HotspotFieldsProps) {
  const { t } = useTranslation('contentAdmin')
  return (
    <Column gap='md' paddingX='md' paddingY='sm'>
      <PickerField label={t('hotspots.target')} valueText={targetLabel} onPress={onChooseTarget} />
      <Row gap='xs' wrap>
        {BOUND_NAMES.map(name => (
          <BoundCell key={name} gap='xs' paddingY='xxs' align='flex-start'>
            <Text aria-hidden variant='caption' color='textSecondary'>
              {t(`hotspots.bounds.${name}`)}
            </Text>
            <Stepper
              label={t(`hotspots.bounds.${name}`)}
              value={Math.round(hotspot[name] * 100)}
              minimum={0}
              maximum={100}
              onChange={percent => onChange({ [name]: percent / 100 })}
            />
          </BoundCell>
        ))}
      </Row>
      <Row>
        <TextButton icon='trash-2' color='error' label={t('hotspots.delete')} onPress={onDelete} />
      </Row>
    </Column>
  )
}
