import { useTranslation } from 'react-i18next';
import { counterSizes } from '../../lib/design/counter';
import { radius, sizes, spacing } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const { stepperButtonWidth, stepperHeight } = counterSizes;
const FRAME_STYLE = { borderWidth: sizes.border, borderRadius: radius.control };
const QTY_STYLE = { minWidth: spacing.md };
const BUTTON_PROPS = {
  style: { width: stepperButtonWidth, height: stepperHeight, alignItems: 'center', justifyContent: 'center' },
  hitSlop: (sizes.touchTarget - stepperButtonWidth) / 2,
};

/** Without `onIncrease` the plus button is disabled. */
export function QuantityStepper({ name, qty, onDecrease, onIncrease }) {
  const { t } = useTranslation();
  return (
    <Row gap="none" style={[FRAME_STYLE, { borderColor: useColors().border }]}>
      <Touchable {...BUTTON_PROPS} label={t('order.oneLess', { name })} onPress={onDecrease}>
        <Icon name="minus" size="small" />
      </Touchable>
      <Text variant="number" align="center" style={QTY_STYLE} aria-label={t('order.qtyOf', { name, qty })}>
        {qty}
      </Text>
      <Touchable {...BUTTON_PROPS} label={t('order.oneMore', { name })} disabled={!onIncrease} onPress={onIncrease}>
        <Icon name="plus" size="small" />
      </Touchable>
    </Row>
  );
}
