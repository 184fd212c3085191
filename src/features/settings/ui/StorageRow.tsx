import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useStorageUsage } from '@/entities/collateral'
import { formatFileSize } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { useDeviceServices } from '@/shared/services'
import { Button, Column, MenuRow, Sheet, useSheet } from '@/shared/ui'
import { useRemoveDownloads } from '../model/useRemoveDownloads'

function FreeSpaceRow() {
  const { t } = useTranslation('more')
  const { fileSystem } = useDeviceServices()
  const { data: freeSpaceText } = useQuery({
    queryKey: ['freeBytes'],
    queryFn: () => fileSystem.getFreeBytes(),
    select: formatFileSize,
  })
  return <MenuRow icon='hard-drive' tone='neutral' title={t('storage.freeSpace')} valueText={freeSpaceText} />
}

export function StorageRow() {
  const { t } = useTranslation('more', { keyPrefix: 'storage' })
  const navigation = useAppNavigation()
  const sheet = useSheet()
  const removeDownloads = useRemoveDownloads()
  const { itemCount = 0, sizeBytes = 0 } = useStorageUsage().data ?? {}
  const sizeText = itemCount > 0 ? formatFileSize(sizeBytes) : undefined

  function openLibrary() {
    sheet.close()
    navigation.navigate('Tabs', { screen: 'Library' })
  }

  function requestRemoval() {
    sheet.close()
    return removeDownloads()
  }

  return (
    <>
      <MenuRow
        icon='hard-drive'
        tone='neutral'
        title={t('title')}
        valueText={sizeText}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={t('title')} layout='rows'>
        <MenuRow
          icon='download'
          title={t('downloads')}
          subtitle={t('itemCount', { count: itemCount })}
          valueText={sizeText}
        />
        <FreeSpaceRow />
        <Column gap='md' paddingX='lg' paddingY='sm'>
          <Button label={t('openLibrary')} icon='book-open' variant='secondary' onPress={openLibrary} />
          {itemCount > 0 && (
            <Button label={t('removeAll')} icon='trash-2' variant='danger' onPress={requestRemoval} />
          )}
        </Column>
      </Sheet>
    </>
  )
}
