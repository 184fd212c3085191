// Instants are ISO 8601 strings in UTC with milliseconds. Dates are `YYYY-MM-DD`.
// A column's property name equals the field name in the API.
export * from './adverseEvents'
export * from './calls'
export * from './collateral'
export * from './customers'
export * from './organization'
export * from './planning'
export * from './rcpa'
export * from './samples'
export * from './sync'
