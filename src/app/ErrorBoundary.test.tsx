import { renderAsync, screen } from '@testing-library/react-native'
import { createFakeDevice } from '@test/createFakeDevice'
import { pressButton } from '@test/press'
import { Text } from '@/shared/ui'
import { createAppRuntime } from './createAppRuntime'
import { ErrorBoundary } from './ErrorBoundary'
import { AppProviders } from './providers/AppProviders'

test('a restart after a render error mounts the content again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined)
  const Content = jest.fn(() => {
    throw new Error('Simulated render error')
  })
  await renderAsync(
    <AppProviders runtime={createAppRuntime(createFakeDevice().services)}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </AppProviders>,
  )
  Content.mockReturnValue(<Text>Home</Text>)

  await pressButton('Restart Callora')

  expect(screen.getByText('Home')).toBeVisible()
})
