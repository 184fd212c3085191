export * from './DoctorFormScreen'
