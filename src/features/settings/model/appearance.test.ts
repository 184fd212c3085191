import { createFakeDevice } from '@test/createFakeDevice'
import { restoreAppearance } from './appearance'

test.each([
  ['dark', 'dark'],
  ['unknown', 'system'],
])('the stored value %s restores %s', async (storedValue, expectedAppearance) => {
  const { services } = createFakeDevice()
  await services.preferences.setItem('appearance', storedValue)

  await restoreAppearance(services)

  expect(services.display.setColorScheme).toHaveBeenCalledWith(expectedAppearance)
})

test('a read failure restores the system appearance', async () => {
  const { services } = createFakeDevice()
  jest.spyOn(services.preferences, 'getItem').mockRejectedValue(new Error('Read failed'))

  await restoreAppearance(services)

  expect(services.display.setColorScheme).toHaveBeenCalledWith('system')
})
