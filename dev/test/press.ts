import { screen, userEvent } from '@testing-library/react-native'

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }))
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name)
}
