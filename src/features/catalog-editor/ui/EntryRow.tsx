import { useTranslation } from 'react-i18next'
import type { CatalogEntry } from '@/shared/database'
import { formatNumber } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { Badge, IconTile, ListRow, Row } from '@/shared/ui'
import { RetirementButton } from './RetirementButton'

export const KIND_ICONS = { product: 'package', topic: 'tag', specialty: 'activity' } as const

function EntryIcon({ entry }: { entry: CatalogEntry }) {
  return <IconTile icon={KIND_ICONS[entry.kind]} tone={entry.isRetired ? 'neutral' : 'primary'} />
}

export function EntryRow({ entry }: { entry: CatalogEntry }) {
  const { t } = useTranslation('admin')
  return (
    <ListRow
      title={entry.name}
      subtitle={entry.isRetired ? t('catalog.retired') : undefined}
      leading={<EntryIcon entry={entry} />}
      trailing={<RetirementButton entry={entry} />}
    />
  )
}

export function ProductRow({ entry }: { entry: CatalogEntry }) {
  const { t } = useTranslation('admin')
  const navigation = useAppNavigation()
  const { id, kind, name, competitorBrands, isRetired, yearlySampleLimit, requiresSignature } = entry
  return (
    <ListRow
      title={name}
      subtitle={
        competitorBrands.length > 0
          ? t('catalog.competitors', { brands: competitorBrands.join(', ') })
          : t('catalog.noCompetitors')
      }
      leading={<EntryIcon entry={entry} />}
      hasChevron
      onPress={() => navigation.navigate('CatalogEntry', { kind, entryId: id })}
    >
      <Row gap='xs' wrap>
        {isRetired && <Badge label={t('catalog.retired')} />}
        {yearlySampleLimit !== null && (
          <Badge tone='info' label={t('catalog.limitBadge', { limit: formatNumber(yearlySampleLimit) })} />
        )}
        {requiresSignature && <Badge tone='accent' label={t('catalog.signatureBadge')} />}
      </Row>
    </ListRow>
  )
}
