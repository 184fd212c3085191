import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { formatFigure } from '@/entities/report'
import { Badge, ListRow, Row, RowGroup, SectionHeader, SegmentedControl } from '@/shared/ui'
import type { EngagementData } from '../api/readEngagementData'
import { SEGMENT_KINDS } from '../model/figures'
import { getAverageTime } from '../model/summaries'
import { LikeBadge } from './LikeBadge'

export function PreferencesSection({ segments }: Pick<EngagementData, 'segments'>) {
  const { t } = useTranslation(['reports', 'doctors'])
  const [kind, setKind] = useState<keyof typeof segments>('specialty')
  if (segments[kind].length === 0) {
    return null
  }
  return (
    <>
      <SectionHeader title={t('engagement.preferences')} />
      <SegmentedControl
        options={SEGMENT_KINDS.map(value => ({ value, label: t(`engagement.segments.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <RowGroup>
        {segments[kind].map(segment => (
          <ListRow
            key={segment.name}
            title={
              kind === 'doctorClass' ? t('doctors:classLabel', { doctorClass: segment.name }) : segment.name
            }
            subtitle={t('engagement.prefers', { title: segment.topContent })}
            trailing={<LikeBadge likeCount={segment.likeCount} />}
          >
            <Row gap='xs' wrap>
              {segment.viewCount > 0 && (
                <Badge
                  icon='clock'
                  label={t('engagement.perSlide', { time: formatFigure(getAverageTime(segment)) })}
                />
              )}
              {!!segment.topTopic && <Badge icon='tag' tone='primary' label={segment.topTopic} />}
            </Row>
          </ListRow>
        ))}
      </RowGroup>
    </>
  )
}
