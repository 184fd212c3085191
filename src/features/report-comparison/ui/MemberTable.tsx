import { StyleSheet } from 'react-native'
import { formatFigure } from '@/entities/report'
import { sizes } from '@/shared/theme'
import { Avatar, CardList, Column, Icon, ProgressBar, Row, Text, Touchable } from '@/shared/ui'
import type { RankedMember } from '../model/rankMembers'
import type { RankingProps } from './MemberList'

const styles = StyleSheet.create({
  nameCell: { width: '26%' },
  headerCell: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'flex-end' },
  headerLabel: { flexShrink: 1 },
})

function HeaderCell({
  label,
  isSelected,
  onPress,
}: {
  label: string
  isSelected: boolean
  onPress: () => void
}) {
  return (
    <Touchable role='radio' aria-checked={isSelected} style={styles.headerCell} onPress={onPress}>
      <Row gap='xxs' justify='flex-end' align='flex-end'>
        {isSelected && <Icon name='arrow-down' size={14} color='primary' />}
        <Text
          variant='captionMedium'
          color={isSelected ? 'primary' : 'textSecondary'}
          align='right'
          style={styles.headerLabel}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  )
}

function TableRow({ member, onPress }: { member: RankedMember; onPress: () => void }) {
  const values = member.figures.map(figure => `${figure.label} ${formatFigure(figure)}`)
  return (
    <Touchable aria-label={`${member.name}: ${values.join(', ')}`} onPress={onPress}>
      <Row gap='sm' padding='lg'>
        <Row gap='md' style={styles.nameCell}>
          <Avatar name={member.name} />
          <Column flex={1} gap='xs'>
            <Text variant='rowTitle'>{member.name}</Text>
            <ProgressBar fraction={member.fraction} accessibilityLabel={member.figure.label} />
          </Column>
        </Row>
        {member.figures.map(figure => (
          <Text
            key={figure.label}
            variant={figure === member.figure ? 'section' : 'body'}
            color={figure.value === null ? 'textSecondary' : 'text'}
            align='right'
            flex={1}
          >
            {formatFigure(figure)}
          </Text>
        ))}
      </Row>
    </Touchable>
  )
}

/** Displays one column per figure. A column's header selects it. */
export function MemberTable({ members, figureIndex, onSelectFigure, onOpenMember }: RankingProps) {
  return (
    <CardList
      isWide
      items={members}
      getKey={member => member.id}
      header={
        <Row role='radiogroup' gap='sm' paddingX='lg' align='flex-end'>
          <Column style={styles.nameCell} />
          {members[0]!.figures.map(({ label }, index) => (
            <HeaderCell
              key={label}
              label={label}
              isSelected={index === figureIndex}
              onPress={() => onSelectFigure(index)}
            />
          ))}
        </Row>
      }
      renderRow={member => <TableRow member={member} onPress={() => onOpenMember(member.id)} />}
    />
  )
}
