import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useIsFocused } from '@react-navigation/native'
import { useApi, type ApiSchemas } from '@/shared/api'
import type { User } from '@/shared/database'
import { useIsOnline } from '@/shared/services'

/** Reloads after a new invitation, and when the screen's focus or the connection returns. */
export function useUserSummary({ id, invitationExpiresAt }: User) {
  const { http } = useApi()
  const isOnline = useIsOnline()
  const isFocused = useIsFocused()
  return useQuery({
    queryKey: ['userSummary', id, invitationExpiresAt],
    queryFn: async () => (await http.get<ApiSchemas['UserSummary']>(`/users/${id}/summary`)).data,
    enabled: isOnline && isFocused,
    placeholderData: keepPreviousData,
  })
}
