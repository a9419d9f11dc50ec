import { useTranslation } from 'react-i18next';
import { BACKSPACE_KEY } from '../../hooks/checkout/usePaymentDraft';
import { radius, sizes } from '../../lib/design/tokens';
import { playHaptic } from '../../lib/services/haptics';
import { useColors } from '../../providers/ThemeProvider';
import { Grid } from '../ui/Grid';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const KEYS = [...'123456789.0', BACKSPACE_KEY];
const KEY_STYLE = {
  minHeight: sizes.button,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.control,
};

/** For touch. A hardware keyboard types into the amount fields, so Tab skips these keys. */
export function Keypad({ onPressKey }) {
  const { t } = useTranslation();
  const backgroundColor = useColors().subtle;
  const labels = { '.': t('checkout.keypad.point'), [BACKSPACE_KEY]: t('checkout.keypad.backspace') };

  function handlePress(key) {
    playHaptic('tap');
    onPressKey(key);
  }

  return (
    <Grid columnCount={3}>
      {KEYS.map((key) => (
        <Touchable
          key={key}
          label={labels[key] ?? key}
          tabIndex={-1}
          style={[KEY_STYLE, { backgroundColor }]}
          onPress={() => handlePress(key)}
        >
          {key === BACKSPACE_KEY ? <Icon name="delete" size="large" /> : <Text variant="amount">{key}</Text>}
        </Touchable>
      ))}
    </Grid>
  );
}
