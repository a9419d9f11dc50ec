import { useClockValue } from '../../hooks/useNow';
import { Text } from '../ui/Text';

/** Shows `getText(serverNow)`. Only this text renders again when the time changes it. */
export function ClockText({ getText, ...props }) {
  return <Text {...props}>{useClockValue(getText)}</Text>;
}
