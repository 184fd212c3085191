import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { useTerritories, useUsers } from '@/entities/user'
import type { Doctor } from '@/shared/database'
import { joinDetails } from '@/shared/lib'
import { IconTile, ListRow, PhoneRow, RowGroup } from '@/shared/ui'

export function DoctorProfile({ doctor, locationRow }: { doctor: Doctor; locationRow: ReactElement }) {
  const { t } = useTranslation('doctors')
  const user = useCurrentUser()
  const owner = useUsers().data?.find(({ id }) => id === doctor.ownerId)
  const territory = useTerritories().data?.find(({ id }) => id === doctor.territoryId)
  return (
    <RowGroup>
      {locationRow}
      {!!doctor.phone && <PhoneRow phone={doctor.phone} />}
      {!!doctor.registryId && (
        <ListRow
          title={doctor.registryId}
          subtitle={t('fields.registryId')}
          leading={<IconTile icon='award' />}
        />
      )}
      {owner && owner.id !== user.id && (
        <ListRow
          title={owner.name}
          subtitle={joinDetails(t('detail.owner'), territory?.name)}
          leading={<IconTile icon='user' />}
        />
      )}
    </RowGroup>
  )
}
