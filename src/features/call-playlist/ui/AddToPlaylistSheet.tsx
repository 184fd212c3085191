import { useTranslation } from 'react-i18next'
import { CollateralThumbnail, formatCollateralType, useAvailableCollateral } from '@/entities/collateral'
import { joinDetails } from '@/shared/lib'
import { useConnectionType } from '@/shared/services'
import { Button, OptionSheet, type SheetVisibility } from '@/shared/ui'

interface AddToPlaylistSheetProps extends SheetVisibility {
  collateralIds: string[]
  onChange: (collateralIds: string[]) => void
}

export function AddToPlaylistSheet({ collateralIds, ...props }: AddToPlaylistSheetProps) {
  const { t } = useTranslation(['calls', 'common'])
  const { data: items = [] } = useAvailableCollateral()
  const isOffline = useConnectionType() === 'none'
  return (
    <OptionSheet
      {...props}
      isMultiple
      title={t('playlist.add')}
      value={collateralIds}
      options={items.map(item => ({
        value: item.id,
        label: item.title,
        description: joinDetails(
          formatCollateralType(item.type),
          isOffline && item.localVersion === null
            ? t('playlist.unavailableOffline')
            : item.products.join(', '),
        ),
        leading: <CollateralThumbnail item={item} width={56} />,
      }))}
      emptyMessage={t('playlist.emptyLibrary')}
      footer={<Button label={t('common:actions.done')} flex={1} onPress={props.onClose} />}
    />
  )
}
