import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Coordinates } from '../domain/map/geometry';

/** Waits for the button named `name`, presses it, and flushes the updates that follow. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

/** Drags the FakeMapView until its camera settles on `center`. */
export function dragMap(center: Coordinates): void {
  fireEvent(screen.getByTestId('map'), 'gestureStart');
  fireEvent(screen.getByTestId('map'), 'cameraSettle', center);
}
