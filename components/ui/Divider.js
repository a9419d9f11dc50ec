import { View } from 'react-native';
import { sizes } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';

export function Divider({ style }) {
  return <View style={[{ height: sizes.border, backgroundColor: useColors().border }, style]} />;
}
