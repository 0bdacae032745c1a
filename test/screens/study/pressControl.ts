import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/renderApp';

/** Presses the first match, and lets its database write finish. */
export async function pressControl(role, name) {
  fireEvent.press((await screen.findAllByRole(role, { name }))[0]);
  await advanceTime(50);
}

export const pressButton = (name) => pressControl('button', name);
export const pressRadio = (name) => pressControl('radio', name);
