export * from './SignInScreen'
