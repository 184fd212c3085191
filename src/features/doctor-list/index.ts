export * from './ui/DoctorList'
