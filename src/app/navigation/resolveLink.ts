import type { User } from '@/shared/database'
import type { RootParamList } from '@/shared/navigation'

// React Native's URL class parses only http and https addresses.
const LINK_PATTERN = /^callora:\/\/([a-z]+)\/([\w-]+)\/?(?:[?#].*)?$/
// The server's password page uses this link, which only brings the app to the foreground.
const LAUNCH_LINK_PATTERN = /^callora:\/\/home\/?$/

type Route = {
  [Name in keyof RootParamList]: { name: Name; params: RootParamList[Name] }
}[keyof RootParamList]

/** Returns the route that `url` opens for `role`. The route's screen reports an unknown ID. */
export function resolveLink(url: string, role: User['role']): Route | null {
  if (LAUNCH_LINK_PATTERN.test(url)) {
    return null
  }
  const [, resource, id = ''] = LINK_PATTERN.exec(url.toLowerCase()) ?? []
  switch (resource) {
    case 'collateral':
      return { name: 'Presenter', params: { collateralId: id } }
    case 'doctors':
      return role === 'admin'
        ? { name: 'LinkNotFound', params: { reason: 'forbidden' } }
        : { name: 'DoctorDetail', params: { doctorId: id } }
    default:
      return { name: 'LinkNotFound', params: { reason: 'unknown' } }
  }
}
