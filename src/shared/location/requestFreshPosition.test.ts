import { requestFreshPosition } from './requestFreshPosition'

const TIMEOUT_MS = 5000

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function startRequest({ permission = 'granted', signal = undefined } = {}) {
  const stopWatch = jest.fn()
  const watchPosition = jest.fn(() => stopWatch)
  const result = requestFreshPosition(
    { location: { watchPosition }, permissions: { requestPermission: async () => permission } },
    { requiredAccuracyM: 100, timeoutMs: TIMEOUT_MS, signal },
  )
  await jest.advanceTimersByTimeAsync(0)
  const watch = watchPosition.mock.lastCall?.[0]
  const emitPosition = fields =>
    watch.onPosition({ lat: 12, lng: 77, accuracyM: 10, timestamp: Date.now(), ...fields })
  return { result, watch, stopWatch, emitPosition }
}

test('a position at the required accuracy is accurate', async () => {
  const { result, emitPosition } = await startRequest()

  emitPosition({ accuracyM: 100 })

  expect(await result).toMatchObject({ status: 'accurate', position: { accuracyM: 100 } })
})

test('the timeout reports the best coarse position', async () => {
  const { result, emitPosition } = await startRequest()

  emitPosition({ accuracyM: 3000 })
  emitPosition({ accuracyM: 400 })
  emitPosition({ accuracyM: 900 })
  jest.advanceTimersByTime(TIMEOUT_MS)

  expect(await result).toMatchObject({ status: 'coarse', position: { accuracyM: 400 } })
})

test('a position that is ten minutes old is ignored', async () => {
  const { result, emitPosition } = await startRequest()

  emitPosition({ timestamp: Date.now() - 600_000 })
  jest.advanceTimersByTime(TIMEOUT_MS)

  expect(await result).toEqual({ status: 'timeout', position: null })
})

test('a denied permission starts no watch', async () => {
  const { result, watch } = await startRequest({ permission: 'denied' })

  expect(await result).toEqual({ status: 'denied', position: null })
  expect(watch).toBeUndefined()
})

test('disabled location services are reported', async () => {
  const { result, watch } = await startRequest()

  watch.onError('location_disabled')

  expect(await result).toEqual({ status: 'disabled', position: null })
})

test('aborting stops the watch', async () => {
  const abortController = new AbortController()
  const { result, stopWatch } = await startRequest({ signal: abortController.signal })

  abortController.abort()
  await result

  expect(stopWatch).toHaveBeenCalledTimes(1)
})
