export type { ColorName, Tone } from './colors'
export * from './themes'
export * from './tokens'
