import { View } from 'react-native';
import { radius, sizes } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';
import { Text } from './Text';

function getInitials(name) {
  return name
    .trim()
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, tone = 'neutral', size = sizes.iconTile }) {
  const backgroundColor = useColors().tones[tone].fill;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor,
      }}
    >
      <Text variant="control" color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
