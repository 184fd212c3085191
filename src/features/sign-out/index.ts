export * from './model/useSignOut'
