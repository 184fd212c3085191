export * from './DoctorsScreen'
