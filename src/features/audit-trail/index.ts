export * from './ui/AuditLog'
export * from './ui/DoctorAuditTrail'
export * from './ui/MenuRows'
