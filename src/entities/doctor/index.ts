export * from './api/queries'
export * from './model/hooks'
export * from './model/targeting'
export * from './ui/DoctorIdentity'
