export * from './LateCallScreen'
