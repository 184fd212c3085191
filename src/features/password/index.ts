export * from './ui/ChangePasswordForm'
export * from './ui/ChangePasswordRow'
export * from './ui/ForgotPasswordForm'
