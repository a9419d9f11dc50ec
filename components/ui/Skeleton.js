import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, sizes } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';
import { Column } from './Column';

const BLOCK_OPACITIES = [1, 0.8, 0.6, 0.4, 0.2];

export function Skeleton() {
  const { t } = useTranslation();
  const backgroundColor = useColors().tones.neutral.fill;
  return (
    <Column testID="loading" accessible role="progressbar" aria-label={t('states.loading')}>
      {BLOCK_OPACITIES.map((opacity) => (
        <View key={opacity} style={{ height: sizes.row, borderRadius: radius.card, backgroundColor, opacity }} />
      ))}
    </Column>
  );
}
