import { useTranslation } from 'react-i18next'
import { createReportRows, getExportName } from '@/entities/report'
import { MemberComparison, readComparisonTable } from '@/features/report-comparison'
import { ExportButton } from '@/shared/csv'
import type { ScreenProps } from '@/shared/navigation'
import { DrillDownScreen } from './DrillDownScreen'
import { REPORTS } from './reports'

export function ReportComparisonScreen({ route: { params } }: ScreenProps<'ReportComparison'>) {
  const { t } = useTranslation('reports')
  const { scope, kind } = params
  const report = REPORTS[kind]
  const title = t('comparison.reportTitle', { report: t(`kinds.${kind}`) })
  return (
    <DrillDownScreen
      title={title}
      scope={scope}
      actions={
        <ExportButton
          baseName={getExportName(title, scope)}
          readRows={async executor =>
            createReportRows(title, scope, [await readComparisonTable(executor, scope, report)])
          }
        />
      }
    >
      <MemberComparison kind={kind} report={report} scope={scope} />
    </DrillDownScreen>
  )
}
