import type { User } from '@/shared/database'

export type UserStatus = 'active' | 'invited' | 'disabled'

export function getUserStatus(user: User): UserStatus {
  if (!user.active) {
    return 'disabled'
  }
  return user.invitationExpiresAt ? 'invited' : 'active'
}

export function hasExpiredInvitation({ active, invitationExpiresAt }: User): boolean {
  return active && invitationExpiresAt !== null && Date.parse(invitationExpiresAt) <= Date.now()
}
