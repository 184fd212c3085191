import { useIsFocused } from '@react-navigation/native'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { act, renderHook, waitFor } from '@testing-library/react-native'
import { DatabaseContext, doctors, invalidateTableQueries } from '@/shared/database'
import { createDoctor, createTestDatabase } from '@test/database'
import { useFocusedQuery } from './useFocusedQuery'

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }))

/** Counts the doctors on a screen, hides that screen and commits one doctor. */
async function commitWhileHidden() {
  const database = await createTestDatabase()
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  const countDoctors = jest.fn(executor => executor.$count(doctors))
  const { result, rerender } = renderHook(
    isFocused => {
      useIsFocused.mockReturnValue(isFocused)
      return useFocusedQuery(['doctorCount'], countDoctors).data
    },
    {
      initialProps: true,
      wrapper: ({ children }) => (
        <QueryClientProvider client={client}>
          <DatabaseContext value={database}>{children}</DatabaseContext>
        </QueryClientProvider>
      ),
    },
  )
  await waitFor(() => expect(result.current).toBe(0))
  rerender(false)
  await createDoctor(database)
  await act(() => invalidateTableQueries(client, new Set(['doctors'])))
  return { countDoctors, result, focusScreen: () => rerender(true) }
}

test('a hidden screen does not read again after a commit', async () => {
  const { countDoctors } = await commitWhileHidden()

  expect(countDoctors).toHaveBeenCalledTimes(1)
})

test('a screen reads the missed commit when it regains the focus', async () => {
  const { result, focusScreen } = await commitWhileHidden()

  focusScreen()

  await waitFor(() => expect(result.current).toBe(1))
})
