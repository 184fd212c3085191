import { createPublicHttpClient, type ApiSchemas } from '@/shared/api'
import { AppError } from '@/shared/lib'
import type { DeviceServices } from '@/shared/services'

export async function requestLogin(
  { config, network }: DeviceServices,
  body: ApiSchemas['LoginRequest'],
): Promise<ApiSchemas['LoginResponse']> {
  if ((await network.getConnectionType()) === 'none') {
    throw new AppError('offline_sign_in', 'The connection type is none')
  }
  const { data } = await createPublicHttpClient(config.apiUrl).post<ApiSchemas['LoginResponse']>(
    '/auth/login',
    body,
  )
  // A captive portal answers 200 with an HTML page.
  if (!data.refreshToken) {
    throw new AppError('network_error', 'The response of POST /auth/login has no refreshToken')
  }
  return data
}

export async function requestLogout({ config }: DeviceServices, refreshToken: string): Promise<void> {
  const headers = { Authorization: `Bearer ${refreshToken}` }
  await createPublicHttpClient(config.apiUrl).post('/auth/logout', undefined, { headers })
}
