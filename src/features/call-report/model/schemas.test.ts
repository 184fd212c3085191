import { lateCallSchema } from './lateCallSchema'
import { EMPTY_REPORT, reportSchema } from './reportSchema'

const REPORT = { ...EMPTY_REPORT, productsDiscussed: ['Tensora'], feedbackScore: 4 }
const LATE_CALL = { ...REPORT, doctorId: 'a', callDate: '2026-03-09', startTime: '10:00', durationMinutes: 5 }

const getInvalidPaths = (schema, values) =>
  schema.safeParse(values).error?.issues.map(issue => issue.path.join('.')) ?? []
const createSamples = qty => ({ sampleLines: [{ product: 'Tensora', lotNumber: null, qty }] })

beforeAll(() => jest.useFakeTimers({ now: new Date(2026, 2, 10, 12) }))
afterAll(() => jest.useRealTimers())

test.each([
  { feedbackScore: 1 },
  { feedbackScore: 5 },
  createSamples(1),
  createSamples(999),
  { nextVisit: '2026-03-11' },
])('a report accepts %j', fields => {
  expect(getInvalidPaths(reportSchema, { ...REPORT, ...fields })).toEqual([])
})

test.each([
  ['no product', { productsDiscussed: [] }, 'productsDiscussed'],
  ['no rating', { feedbackScore: null }, 'feedbackScore'],
  ['a rating of 6', { feedbackScore: 6 }, 'feedbackScore'],
  ['a quantity of 0', createSamples(0), 'sampleLines.0.qty'],
  ['a quantity of 1000', createSamples(1000), 'sampleLines.0.qty'],
  ['a note of 4001 characters', { note: 'a'.repeat(4001) }, 'note'],
  ['a next visit today', { nextVisit: '2026-03-10' }, 'nextVisit'],
])('a report rejects %s', (_name, fields, expectedPath) => {
  expect(getInvalidPaths(reportSchema, { ...REPORT, ...fields })).toEqual([expectedPath])
})

test.each(['2026-03-03', '2026-03-10'])('a late call accepts the date %s', callDate => {
  expect(getInvalidPaths(lateCallSchema, { ...LATE_CALL, callDate })).toEqual([])
})

test.each([
  ['a date eight days ago', { callDate: '2026-03-02' }, 'callDate'],
  ['a date in the future', { callDate: '2026-03-11' }, 'callDate'],
  ['a time later today', { callDate: '2026-03-10', startTime: '12:30' }, 'startTime'],
  ['a duration of 0', { durationMinutes: 0 }, 'durationMinutes'],
  ['no doctor', { doctorId: '' }, 'doctorId'],
])('a late call rejects %s', (_name, fields, expectedPath) => {
  expect(getInvalidPaths(lateCallSchema, { ...LATE_CALL, ...fields })).toContain(expectedPath)
})
