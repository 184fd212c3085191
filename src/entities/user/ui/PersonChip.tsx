import { useTranslation } from 'react-i18next'
import type { User } from '@/shared/database'
import { Avatar, Chip, IconTile, OptionSheet, useSheet } from '@/shared/ui'
import { useTeamMembers } from '../model/hooks'

const WHOLE_TEAM = 'team'

interface PersonChipProps {
  manager: Pick<User, 'id' | 'name'>
  /** Undefined selects the whole team. */
  repId: string | undefined
  onChange: (repId: string | undefined) => void
}

export function PersonChip({ manager, repId, onChange }: PersonChipProps) {
  const { t } = useTranslation('reports')
  const sheet = useSheet()
  const { data: members = [] } = useTeamMembers(manager.id)
  const people = [...members, manager]
  const label = people.find(person => person.id === repId)?.name ?? t('wholeTeam')
  const options = [
    { value: WHOLE_TEAM, label: t('wholeTeam'), leading: <IconTile icon='users' size={44} isRound /> },
    ...people.map(({ id, name }) => ({ value: id, label: name, leading: <Avatar name={name} /> })),
  ]
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${t('person')}: ${label}`}
        trailingIcon='chevron-down'
        isSelected={repId !== undefined}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('person')}
        options={options}
        value={repId ?? WHOLE_TEAM}
        onChange={(value: string) => onChange(value === WHOLE_TEAM ? undefined : value)}
      />
    </>
  )
}
