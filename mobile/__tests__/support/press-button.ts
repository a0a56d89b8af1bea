import { act, fireEvent, screen } from '@testing-library/react-native'

/** Waits until the button is enabled, and presses it. */
export const pressButton = async (name: string) => {
  const button = await screen.findByRole('button', { name, disabled: false })
  await act(async () => fireEvent.press(button))
}
