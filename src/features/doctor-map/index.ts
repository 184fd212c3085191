export * from './ui/DoctorMap'
export * from './ui/Explore'
export * from './ui/MapUnavailableState'
export * from './ui/RadiusMap'
