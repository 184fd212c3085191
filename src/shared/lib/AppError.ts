/** An expected failure. `code` selects the user's text in the `errors` namespace; `message` is for developers. */
export class AppError extends Error {
  readonly code: string

  constructor(code: string, message: string, options?: ErrorOptions) {
    super(message, options)
    this.code = code
  }
}
