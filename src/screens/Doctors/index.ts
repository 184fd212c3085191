export * from './DoctorDetailScreen'
export * from './DoctorsScreen'
