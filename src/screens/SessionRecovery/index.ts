export * from './SessionRecoveryScreen'
