import { View } from 'react-native';
import { radius, sizes } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'accent', isLarge = false }) {
  const size = isLarge ? sizes.emptyStateIcon : sizes.iconTile;
  const style = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: isLarge ? radius.large : radius.small,
    backgroundColor: useColors().tones[tone].fill,
  };
  return (
    <View style={style}>
      <Icon name={icon} color={tone} size={isLarge ? 'hero' : 'medium'} />
    </View>
  );
}
