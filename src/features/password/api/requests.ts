import type { AxiosInstance, AxiosResponse } from 'axios'
import { createPublicHttpClient, type ApiSchemas } from '@/shared/api'
import { AppError } from '@/shared/lib'

/** A captive portal answers 200 with an HTML page. */
function requireNoContent({ status }: AxiosResponse): void {
  if (status !== 204) {
    throw new AppError('network_error', `status is ${status}; expected 204`)
  }
}

export async function requestPasswordReset(
  apiUrl: string,
  body: ApiSchemas['PasswordResetRequest'],
): Promise<void> {
  requireNoContent(await createPublicHttpClient(apiUrl).post('/auth/password-reset', body))
}

export async function requestPasswordChange(
  http: AxiosInstance,
  body: ApiSchemas['PasswordChangeRequest'],
): Promise<void> {
  requireNoContent(await http.put('/auth/password', body))
}
