import { useTranslation } from 'react-i18next'
import type { ScreenProps } from '@/shared/navigation'
import { Button, EmptyState, Header, Screen } from '@/shared/ui'

export function LinkNotFoundScreen({ navigation, route }: ScreenProps<'LinkNotFound'>) {
  const { t } = useTranslation('library')
  return (
    <Screen>
      <Header />
      <EmptyState
        icon='link'
        tone='neutral'
        title={t(`link.${route.params.reason}Title`)}
        message={t(`link.${route.params.reason}`)}
      >
        <Button label={t('link.close')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  )
}
