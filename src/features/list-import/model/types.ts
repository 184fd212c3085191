import type { ApiSchemas } from '@/shared/api'
import type { RootParamList } from '@/shared/navigation'

export type ImportKind = RootParamList['Import']['kind']
export type ImportPreview = ApiSchemas['ImportPreview']
export type ImportResult = ApiSchemas['ImportResult']
export type ImportColumn = ApiSchemas['ImportPreview.ImportColumn']
export type ImportRow = ApiSchemas['ImportPreview.ImportRow']
export type RowProblem = ApiSchemas['ImportPreview.RowProblem']
export type RowStatus = ApiSchemas['ImportPreview.RowStatus']
export type ColumnField = ApiSchemas['ImportPreview.ColumnField']
