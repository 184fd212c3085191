export * from './ChangePasswordScreen'
export * from './ForgotPasswordScreen'
