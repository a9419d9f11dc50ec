import { fireEvent, screen } from '@testing-library/react-native';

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
