import type { KeyValueStorage } from '@/shared/services'

const CREDENTIALS_KEY = 'credentials'

export interface Credentials {
  userId: string
  accessToken: string
  refreshToken: string
}

export async function loadCredentials(secureStorage: KeyValueStorage): Promise<Credentials | null> {
  const json = await secureStorage.getItem(CREDENTIALS_KEY)
  return json === null ? null : JSON.parse(json)
}

export function saveCredentials(secureStorage: KeyValueStorage, credentials: Credentials): Promise<void> {
  return secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials))
}

export function deleteCredentials(secureStorage: KeyValueStorage): Promise<void> {
  return secureStorage.removeItem(CREDENTIALS_KEY)
}
