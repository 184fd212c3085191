export * from './DueDoctorsScreen'
