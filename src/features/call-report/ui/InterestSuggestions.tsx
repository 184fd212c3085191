import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDatabaseMutation } from '@/shared/database'
import { useIsLargeText } from '@/shared/theme'
import { Badge, Button, Column, IconTile, Row, Text } from '@/shared/ui'
import { addInterest } from '../api/submittedCall'

export function InterestSuggestions({ doctorId, topics }: { doctorId: string; topics: string[] }) {
  const { t } = useTranslation(['calls', 'common'])
  // An added topic leaves `topics`, but its row stays as a confirmation.
  const [initialTopics] = useState(topics)
  const addTopic = useDatabaseMutation((executor, topic: string) => addInterest(executor, doctorId, topic))
  const isLargeText = useIsLargeText()
  return initialTopics.map(topic => {
    const isAdded = !topics.includes(topic)
    return (
      <Row key={topic} gap='md'>
        {!isLargeText && <IconTile icon='heart' tone='error' size={44} />}
        <Column flex={1}>
          <Text variant='rowTitle'>{t('submitted.liked', { topic })}</Text>
          <Text color='textSecondary'>
            {t(isAdded ? 'submitted.interestEffect' : 'submitted.interestQuestion')}
          </Text>
        </Column>
        {isAdded ? (
          <Badge icon='check' tone='primary' label={t('submitted.interestAdded')} />
        ) : (
          <Button
            label={t('common:actions.add')}
            accessibilityLabel={t('submitted.addInterest', { topic })}
            variant='secondary'
            isCompact
            onPress={() => addTopic.mutate(topic)}
          />
        )}
      </Row>
    )
  })
}
