import { act, screen, userEvent } from '@testing-library/react-native';

export async function pressButtons(...names) {
  for (const name of names) {
    await userEvent.press(await screen.findByRole('button', { name }));
    // Flushes the promises that the press started.
    await act(async () => undefined);
  }
}
