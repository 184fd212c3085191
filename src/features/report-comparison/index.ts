export { readComparisonTable } from './api/memberFigures'
export * from './ui/MemberComparison'
