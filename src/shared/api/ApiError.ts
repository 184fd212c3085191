import { AxiosError, isAxiosError, isCancel } from 'axios'
import { z } from 'zod'
import { AppError } from '@/shared/lib'

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.array(z.string())).optional(),
})

/** A failed request. Besides the server's codes, `code` can be `canceled`, `timeout`, `network_error` or `server_error`. */
export class ApiError extends AppError {
  readonly statusCode?: number
  readonly fieldErrors?: Record<string, string[]>

  constructor({ code, message, fieldErrors }: z.infer<typeof errorBodySchema>, statusCode?: number) {
    super(code, message)
    this.statusCode = statusCode
    this.fieldErrors = fieldErrors
  }
}

/** Converts an axios error to an `ApiError` and returns any other value unchanged. */
export function convertRequestError(error: unknown): unknown {
  if (isCancel(error)) {
    return new ApiError({ code: 'canceled', message: 'The request was canceled' })
  }
  if (!isAxiosError(error)) {
    return error
  }
  const { code, message, response } = error
  if (!response) {
    return new ApiError({ code: code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error', message })
  }
  const body = errorBodySchema.safeParse(response.data)
  return new ApiError(body.data ?? { code: 'server_error', message }, response.status)
}
