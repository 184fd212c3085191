import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useCurrentUser } from '@/entities/session'
import { useDatabaseMutation } from '@/shared/database'
import { formatNumber } from '@/shared/i18n'
import { Button, FormField, Sheet, showToast, Text, type SheetVisibility } from '@/shared/ui'
import type { HolderBalance } from '../api/lotDetail'
import { returnStock } from '../api/movements'
import { createQuantitySchema, MAX_MOVEMENT_QUANTITY } from '../model/schemas'
import { QuantityInput } from './QuantityInput'

function ReturnForm({ holder, onSaved }: { holder: HolderBalance; onSaved: () => void }) {
  const { t } = useTranslation('samples')
  const user = useCurrentUser()
  const { name, product, lotNumber, balance } = holder
  const maximum = Math.min(balance, MAX_MOVEMENT_QUANTITY)
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ qty: createQuantitySchema(maximum) })),
    defaultValues: { qty: maximum },
  })
  const { mutateAsync: saveReturn, isSuccess } = useDatabaseMutation((executor, qty: number) =>
    returnStock(executor, user.id, { ...holder, qty }),
  )
  const submitForm = handleSubmit(async ({ qty }) => {
    await saveReturn(qty)
    onSaved()
    showToast(t('return.saved'))
  })
  return (
    <>
      <Text color='textSecondary'>
        {t('return.message', { name, product, lotNumber, qty: formatNumber(balance) })}
      </Text>
      <FormField control={control} name='qty'>
        {input => <QuantityInput {...input} label={t('return.quantity')} maximum={maximum} />}
      </FormField>
      <Button label={t('return.save')} isDisabled={isSuccess} onPress={submitForm} />
    </>
  )
}

export function ReturnSheet({ holder, ...visibility }: SheetVisibility & { holder: HolderBalance }) {
  const { t } = useTranslation('samples')
  return (
    <Sheet {...visibility} title={t('return.title')}>
      <ReturnForm holder={holder} onSaved={visibility.onClose} />
    </Sheet>
  )
}
