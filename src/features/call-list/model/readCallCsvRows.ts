import { getCallSeconds, listCalls, type CallFilter, type CallSummary } from '@/entities/call'
import type { CsvRow } from '@/shared/csv'
import type { Executor } from '@/shared/database'
import { formatTime, i18n } from '@/shared/i18n'

const t = i18n.getFixedT(null, ['reports', 'calls'])

/** Returns a header row and one row for each call that the list displays for `filter`. */
export async function readCallCsvRows(executor: Executor, filter: CallFilter): Promise<CsvRow[]> {
  const flagTexts = { true: t('csv.yes'), false: t('csv.no'), null: null }
  const formatFlag = (flag: boolean | null) => flagTexts[`${flag}`]
  const columns: [header: string, getCell: (call: CallSummary) => CsvRow[number]][] = [
    [t('csv.date'), call => call.callDate],
    [t('csv.checkIn'), call => formatTime(call.checkInAt)],
    [t('csv.minutes'), call => Math.round(getCallSeconds(call) / 60)],
    [t('csv.rep'), call => call.repName],
    [t('csv.doctor'), call => call.doctorName],
    [t('csv.specialty'), call => call.doctorSpecialty],
    [t('csv.class'), call => call.doctorClass],
    [t('csv.products'), call => call.productsDiscussed.join(', ')],
    [t('csv.samples'), call => call.sampleCount],
    [t('csv.feedback'), call => call.feedbackScore],
    [t('csv.note'), call => call.note],
    [t('csv.nextVisit'), call => call.nextVisit],
    [t('csv.distance'), call => call.distanceM],
    [t('calls:flags.offLocation'), call => formatFlag(call.offLocation)],
    [t('calls:flags.noPosition'), call => formatFlag(call.lacksPosition)],
    [t('calls:flags.late'), call => formatFlag(call.isLate)],
    [t('calls:flags.voided'), call => formatFlag(call.isVoided)],
  ]
  const calls = await listCalls(executor, filter)
  return [
    columns.map(([header]) => header),
    ...calls.map(call => columns.map(([, getCell]) => getCell(call))),
  ]
}
