// The polyfills must load before the modules that use them.
import 'intl-pluralrules'
import 'react-native-get-random-values'
import { useLayoutEffect } from 'react'
import { AppRegistry } from 'react-native'
import { App, createAppRuntime } from '@/app'
import { createDeviceServices, registerBackgroundFetch } from '@/platform'
import { name as appName } from './app.json'

const services = createDeviceServices()
const runtime = createAppRuntime(services)

/** `launchUrl` is set by SceneDelegate.swift. */
function Root({ launchUrl }) {
  useLayoutEffect(() => services.links.setLaunchUrl(launchUrl), [launchUrl])
  return <App runtime={runtime} />
}

registerBackgroundFetch(runtime.runBackgroundSync)
AppRegistry.registerComponent(appName, () => Root)
