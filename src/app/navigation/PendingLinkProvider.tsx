import { StackActions, useNavigation } from '@react-navigation/native'
import { createContext, use, useEffect, useState, type ReactNode } from 'react'
import { useCurrentUser } from '@/entities/session'
import { useDeviceServices } from '@/shared/services'
import { resolveLink } from './resolveLink'

const PendingLinkContext = createContext<{ url: string; setUrl: (url: null) => void } | null>(null)

/** Holds the last incoming link until `usePendingLinkNavigation` opens it, after sign-in and the first sync. */
export function PendingLinkProvider({ children }: { children: ReactNode }) {
  const { links } = useDeviceServices()
  const [url, setUrl] = useState<string | null>(null)

  useEffect(() => {
    void links.getInitialUrl().then(initialUrl => setUrl(laterUrl => laterUrl ?? initialUrl))
    return links.addUrlListener(setUrl)
  }, [links])

  return <PendingLinkContext value={url ? { url, setUrl } : null}>{children}</PendingLinkContext>
}

/** Opens each pending link above the current screen, so that an open form or call keeps its state. */
export function usePendingLinkNavigation(): void {
  const pendingLink = use(PendingLinkContext)
  const navigation = useNavigation()
  const { role } = useCurrentUser()

  useEffect(() => {
    if (pendingLink) {
      const route = resolveLink(pendingLink.url, role)
      pendingLink.setUrl(null)
      if (route) {
        navigation.dispatch(StackActions.push(route.name, route.params))
      }
    }
  }, [pendingLink, navigation, role])
}
