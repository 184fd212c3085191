import { useTranslation } from 'react-i18next'
import { useAdminRequest } from '@/entities/administration'
import type { CatalogEntry } from '@/shared/database'
import { requestConfirmation, showToast, TextButton } from '@/shared/ui'

/** Retires `entry`, or restores it if it is retired. */
export function RetirementButton({ entry: { id, name, isRetired } }: { entry: CatalogEntry }) {
  const { t } = useTranslation('admin')
  const sendRequest = useAdminRequest()
  const action = isRetired ? 'restore' : 'retire'

  const confirmRetirement = () =>
    requestConfirmation({
      icon: 'archive',
      title: t('catalog.retire.title', { name }),
      message: t('catalog.retire.message'),
      confirmLabel: t('catalog.retire.label'),
    })

  async function toggleRetirement() {
    if (isRetired || (await confirmRetirement())) {
      await sendRequest({ method: 'POST', url: `/catalog/${id}/${action}` })
      showToast(t(`catalog.${action}.done`, { name }))
    }
  }

  return (
    <TextButton
      label={t(`catalog.${action}.label`)}
      accessibilityLabel={t(`catalog.${action}.namedLabel`, { name })}
      onPress={toggleRetirement}
    />
  )
}
