import { View } from 'react-native';
import { sumAmounts, toCents } from '../../domain/money.js';
import { useFormat } from '../../hooks/useFormat';
import { getSplitStatus } from '../../lib/checkout/splitStatus';
import { PAYMENT_METHOD_STYLES } from '../../lib/design/checkout';
import { radius, sizes, spacing } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const BAR_STYLE = {
  height: sizes.progressBar,
  flexDirection: 'row',
  gap: spacing.xxs / 2,
  borderRadius: radius.pill,
  overflow: 'hidden',
};

/** Each payment's share of the amount due, in its method's colour. */
export function SplitBar({ plan }) {
  const { t, formatMoney } = useFormat();
  const { tones } = useColors();
  const status = getSplitStatus(plan);
  return (
    <Column gap="xs">
      <View aria-hidden style={[BAR_STYLE, { backgroundColor: tones.neutral.fill }]}>
        {plan.payments.map(({ method, amount, voucherCode }) => (
          <View
            key={voucherCode ?? method}
            style={{ flex: toCents(amount), backgroundColor: tones[PAYMENT_METHOD_STYLES[method].tone].border }}
          />
        ))}
        {status.name === 'remaining' && <View style={{ flex: toCents(plan.remainingAmount) }} />}
      </View>
      <Row justify="space-between" aria-live="polite">
        <Text variant="meta" color="muted">
          {t('checkout.split.entered', { amount: formatMoney(sumAmounts([plan.paidAmount, plan.change])) })}
        </Text>
        <Text variant="meta" color={status.color}>
          {t(`checkout.split.${status.name}`, { amount: formatMoney(status.amount) })}
        </Text>
      </Row>
    </Column>
  );
}
