export * from './AuditLogScreen'
export * from './DoctorAuditScreen'
