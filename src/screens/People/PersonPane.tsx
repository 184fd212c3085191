import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { PersonDetail } from '@/features/people'
import { Screen } from '@/shared/ui'
import { EditPersonButton } from './EditPersonButton'
import { UserQueryView } from './UserQueryView'

export function PersonPane({ userId }: { userId: string }) {
  const insets = useSafeAreaInsets()
  return (
    <Screen style={{ paddingTop: insets.top }}>
      <UserQueryView userId={userId}>
        {(user, users) => (
          <PersonDetail user={user} users={users} headingActions={<EditPersonButton userId={userId} />} />
        )}
      </UserQueryView>
    </Screen>
  )
}
