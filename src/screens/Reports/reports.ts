import type { ReportDefinition } from '@/entities/report'
import { engagementReport } from '@/features/report-engagement'
import { misReport } from '@/features/report-mis'
import { rcpaReport } from '@/features/report-rcpa'
import type { ReportKind } from '@/shared/navigation'

export const REPORTS: Record<ReportKind, ReportDefinition> = {
  mis: misReport,
  rcpa: rcpaReport,
  engagement: engagementReport,
}
