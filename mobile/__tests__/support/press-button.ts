import { act, fireEvent, screen } from '@testing-library/react-native'

/** Waits until the button is enabled, and presses it. */
export const pressButton = async (name: string) => {
  const button = await screen.findByRole('button', { name, disabled: false })
  // The handler of a button that opens a dialog resolves only when that dialog closes.
  await act(async () => void fireEvent.press(button))
}
