export type { ColorName, Tone } from './colors'
export * from './fontScale'
export * from './themes'
export * from './tokens'
