import { getSyncStatus } from './syncStatus'

const CURRENT_TIME = Date.parse('2027-01-12T10:00:00Z')
const SYNCED = {
  isSyncing: false,
  lastMasterSync: '2027-01-11T10:01:00Z',
  lastTxSync: null,
  lastError: null,
  pendingCount: 0,
  rejectedCount: 0,
}

test.each([
  ['synced', {}],
  ['pending', { pendingCount: 1 }],
  ['failed', { pendingCount: 1, lastError: 'timeout' }],
  ['failed', { rejectedCount: 1 }],
  ['failed', { lastMasterSync: '2027-01-11T09:59:00Z' }],
  ['syncing', { isSyncing: true, lastError: 'timeout' }],
])('the state is %s with %j', (expectedState, fields) => {
  expect(getSyncStatus({ ...SYNCED, ...fields }, CURRENT_TIME).state).toBe(expectedState)
})

test('a rejected record sets lastError', () => {
  expect(getSyncStatus({ ...SYNCED, rejectedCount: 1 }, CURRENT_TIME).lastError).toBe('record_rejected')
})
