import { useTranslation } from 'react-i18next'
import { AppError, extractPhoneNumber } from '@/shared/lib'
import { useDeviceServices } from '@/shared/services'
import { Touchable } from '../buttons/Touchable'
import { IconTile } from '../display/Tiles'
import { showErrorToast } from '../feedback/toastStore'
import { ListRow } from './ListRow'

/** Opens the dialer when it is pressed. */
export function PhoneRow({ phone }: { phone: string }) {
  const { t } = useTranslation()
  const { links } = useDeviceServices()
  const openDialer = () =>
    links
      .openUrl(`tel:${extractPhoneNumber(phone)}`)
      .catch(cause =>
        showErrorToast(new AppError('dialer_unavailable', 'No app handles tel: URLs', { cause })),
      )
  return (
    <Touchable aria-label={t('actions.dial', { phone })} onPress={openDialer}>
      <ListRow title={phone} leading={<IconTile icon='phone' />} hasChevron />
    </Touchable>
  )
}
