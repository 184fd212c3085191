import { useTranslation } from 'react-i18next'
import { useTerritories } from '@/entities/user'
import { MemberOverview, useTeamDay } from '@/features/team-overview'
import { joinDetails } from '@/shared/lib'
import type { ScreenProps } from '@/shared/navigation'
import { Button, EmptyState, Footer, Header, QueryView, Screen, Skeleton } from '@/shared/ui'
import { AddPlanButton } from './AddPlanButton'

export function TeamMemberScreen({ navigation, route }: ScreenProps<'TeamMember'>) {
  const { t } = useTranslation(['team', 'common'])
  const { repId } = route.params
  const query = useTeamDay()
  const day = query.data?.find(({ member }) => member.id === repId)
  const territory = useTerritories().data?.find(({ id }) => id === day?.member.territoryId)
  return (
    <Screen key={repId}>
      <Header
        title={day?.member.name}
        caption={day && joinDetails(t(`common:roles.${day.member.role}`), territory?.name)}
      />
      <QueryView query={query} skeleton={<Skeleton shape='cards' />}>
        {() =>
          day ? (
            <>
              <MemberOverview day={day} />
              <Footer>
                <AddPlanButton rep={day.member} />
              </Footer>
            </>
          ) : (
            <EmptyState
              icon='user-x'
              tone='neutral'
              title={t('member.notFoundTitle')}
              message={t('member.notFoundMessage')}
            >
              <Button label={t('common:actions.close')} onPress={navigation.goBack} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  )
}
