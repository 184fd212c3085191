import type { ComponentType, ReactNode } from 'react'
import type { Executor } from '@/shared/database'
import type { ReportScope } from '@/shared/navigation'
import type { CsvTable } from './csv'
import type { Figure } from './figures'

export interface ReportViewProps {
  scope: ReportScope
  /** Rendered below the headline figures. */
  children?: ReactNode
}

export interface ReportDefinition {
  View: ComponentType<ReportViewProps>
  /** Returns the figures by which team members are compared, in the same order for every scope. */
  readFigures(executor: Executor, scope: ReportScope): Promise<Figure[]>
  readCsvTables(executor: Executor, scope: ReportScope): Promise<CsvTable[]>
}
