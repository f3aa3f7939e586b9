import { SECOND_MS } from '@kievit/domain';
import { act, fireEvent, screen } from 'expo-router/testing-library';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTimers(0);
}

export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets the app preload its screens. React applies the updates of one `act` together, so the time passes in steps. */
export async function waitUntilIdle(): Promise<void> {
  for (let step = 0; step < 10; step++) await advanceTimers(SECOND_MS);
}
