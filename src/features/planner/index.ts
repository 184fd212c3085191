export * from './ui/PlanDoctorSheet'
