import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

/** Presses the button named `name` and lets the work that it starts settle. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}
