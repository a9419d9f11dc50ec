import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from './interactions';

/** Sets the TimeField labelled `label` to `time` through the platform's own picker. */
export async function pickTime(label, time) {
  await pressButton(label);
  const picker = await waitFor(() => screen.UNSAFE_getByType('DateTimePicker'));
  fireEvent(picker, 'change', { type: 'set' }, new Date(`2000-01-01T${time}:00Z`));
  if (Platform.OS === 'ios') await pressButton('Done');
  await screen.findByText(time);
}
