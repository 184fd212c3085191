import type { ColumnField, ImportColumn } from './types'

/** Maps the column at `columnIndex` to `field`, and unmaps the column that had that field. */
export function assignField(
  columns: ImportColumn[],
  columnIndex: number,
  field: ColumnField | null,
): ImportColumn[] {
  return columns.map(column => {
    if (column.index === columnIndex) {
      return { ...column, field }
    }
    return column.field === field ? { ...column, field: null } : column
  })
}
