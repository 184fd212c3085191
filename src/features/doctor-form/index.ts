export * from './ui/DoctorForm'
