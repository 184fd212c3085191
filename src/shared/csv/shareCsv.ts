import Papa from 'papaparse'
import type { Sharing } from '@/shared/services'

/** Null and undefined become empty cells. Pass numbers as numbers, so that a negative one is not escaped. */
export type CsvRow = (string | number | null | undefined)[]

// Excel reads a file without the mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff'
// The default pattern of `escapeFormulae` does not match a multi-line cell.
const FORMULA_PATTERN = /^[=+\-@\t\r]/

/** Opens the share sheet with `rows` as the file `baseName`.csv. */
export function shareCsv(sharing: Sharing, baseName: string, rows: CsvRow[]): Promise<void> {
  return sharing.shareFile({
    name: `${baseName}.csv`,
    mimeType: 'text/csv',
    content: BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN }),
  })
}
