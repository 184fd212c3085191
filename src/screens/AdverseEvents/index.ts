export * from './AdverseEventDetailScreen'
export * from './AdverseEventFormScreen'
export * from './AdverseEventsScreen'
export * from './UnforwardedEventsScreen'
