export * from './rcpaReport'
export * from './ui/DoctorShareList'
export * from './ui/RcpaEntryList'
