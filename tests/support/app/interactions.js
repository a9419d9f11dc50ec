import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits for the enabled control with the accessible `name` and presses it. A sheet's control wins over one behind it. */
export async function pressButton(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false, busy: false });
  fireEvent.press(controls.at(-1));
}

export function pressTab(name) {
  return pressButton(name, 'tab');
}

export async function typeInto(label, text) {
  const inputs = await screen.findAllByLabelText(label);
  fireEvent.changeText(inputs.at(-1), text);
}

/** Waits until `text` is on screen at least once. */
export async function expectText(text) {
  const [element] = await screen.findAllByText(text);
  expect(element).toBeOnTheScreen();
}

/** Waits until `text` is gone. `toBeNull` would serialise the React tree on each failed poll, blocking for seconds. */
export async function expectNoText(text) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
