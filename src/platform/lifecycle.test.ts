import { setAppState } from '@test/native'
import { lifecycle } from './lifecycle'

test('stays in the foreground while a system prompt covers the app', () => {
  setAppState('inactive')

  expect(lifecycle.isInForeground()).toBe(true)
})

test('reports each transition between foreground and background once', () => {
  const listener = jest.fn()
  lifecycle.addForegroundListener(listener)

  for (const state of ['inactive', 'background', 'inactive', 'active']) {
    setAppState(state)
  }

  expect(listener.mock.calls).toEqual([[false], [true]])
})
