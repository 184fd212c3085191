import { useTranslation } from 'react-i18next'
import { IssueForm } from '@/features/sample-stock'
import type { ScreenProps } from '@/shared/navigation'
import { Header, Screen } from '@/shared/ui'

export function StockIssueScreen({ route }: ScreenProps<'StockIssue'>) {
  const { t } = useTranslation('samples')
  return (
    <Screen>
      <Header title={t('issue.title')} />
      <IssueForm {...route.params} />
    </Screen>
  )
}
