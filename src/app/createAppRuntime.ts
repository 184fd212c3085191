import { SessionManager } from '@/entities/session'
import type { DeviceServices } from '@/shared/services'

/** The part of the app that runs without React. The entry point creates one per process. */
export interface AppRuntime {
  services: DeviceServices
  sessionManager: SessionManager
}

export function createAppRuntime(services: DeviceServices): AppRuntime {
  return { services, sessionManager: new SessionManager(services) }
}
