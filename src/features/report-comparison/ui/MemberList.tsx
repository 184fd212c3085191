import { formatFigure } from '@/entities/report'
import { useIsLargeText } from '@/shared/theme'
import { Avatar, CardList, Chip, ChipScroller, Column, ProgressBar, Row, Text, Touchable } from '@/shared/ui'
import type { RankedMember } from '../model/rankMembers'

export interface RankingProps {
  /** Must not be empty. */
  members: RankedMember[]
  figureIndex: number
  onSelectFigure: (figureIndex: number) => void
  onOpenMember: (repId: string) => void
}

function MemberRow({
  member: { name, figure, fraction },
  onPress,
}: {
  member: RankedMember
  onPress: () => void
}) {
  const isLargeText = useIsLargeText()
  return (
    <Touchable aria-label={`${name}: ${formatFigure(figure)}, ${figure.detail}`} onPress={onPress}>
      <Row gap='md' paddingX='lg' paddingY='md'>
        {!isLargeText && <Avatar name={name} />}
        <Column flex={1} gap='xs'>
          <Row gap='xs' justify='space-between' wrap>
            <Text variant='rowTitle'>{name}</Text>
            <Text variant='section' color={figure.value === null ? 'textSecondary' : 'text'}>
              {formatFigure(figure)}
            </Text>
          </Row>
          <ProgressBar fraction={fraction} accessibilityLabel={figure.label} />
          <Text variant='caption' color='textSecondary' align='right'>
            {figure.detail}
          </Text>
        </Column>
      </Row>
    </Touchable>
  )
}

/** Displays the selected figure only. */
export function MemberList({ members, figureIndex, onSelectFigure, onOpenMember }: RankingProps) {
  return (
    <CardList
      items={members}
      getKey={member => member.id}
      header={
        <ChipScroller>
          {members[0]!.figures.map(({ label }, index) => (
            <Chip
              key={label}
              role='radio'
              label={label}
              isSelected={index === figureIndex}
              onPress={() => onSelectFigure(index)}
            />
          ))}
        </ChipScroller>
      }
      renderRow={member => <MemberRow member={member} onPress={() => onOpenMember(member.id)} />}
    />
  )
}
