import { fireEventAsync, screen, userEvent } from '@testing-library/react-native'
import { getToday } from '@/shared/lib'
import { createTestApp } from '@test/createTestApp'
import { LOT, SIGNATURE } from '@test/sampleFactories'

test('leaving with an unconfirmed signature requires confirmation', async () => {
  const app = await createTestApp()
  const sampleLines = [{ ...LOT, qty: 2 }]
  await app.renderScreen('Signature', { doctorName: 'Dr. Anita Rao', callDate: getToday(), sampleLines })
  await fireEventAsync(await screen.findByRole('img', { name: /sign/i }), 'change', SIGNATURE)

  await userEvent.press(screen.getByRole('button', { name: 'Back' }))

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen()
})
