import Feather from '@expo/vector-icons/Feather';
import { getColor } from '../../lib/design/colors';
import { iconSizes } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';

export function Icon({ name, size = 'medium', color = 'text' }) {
  return <Feather name={name} size={iconSizes[size]} color={getColor(useColors(), color)} aria-hidden />;
}
