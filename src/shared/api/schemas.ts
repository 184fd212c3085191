import type { components } from './generated'

/** The server's request and response bodies. A nested schema is named `Parent.Child`. */
export type ApiSchemas = components['schemas']
