import { useState } from 'react';
import { isPositiveAmount, negateAmount } from '../../domain/money.js';
import { isRemovalReasonRequired } from '../../domain/sessions/goodsLineChanges.js';
import { useSessionCommands } from '../../hooks/sessions/useSessionCommands';
import { useFormat } from '../../hooks/useFormat';
import { counterSizes } from '../../lib/design/counter';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { useRuntime } from '../../providers/AccountProvider';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { QuantityStepper } from './QuantityStepper';
import { RemoveLineSheet } from './RemoveLineSheet';

const AMOUNT_STYLE = { minWidth: counterSizes.lineAmountWidth };

function OrderLineRow({ title, subtitle, amount, color, children }) {
  const { formatMoney } = useFormat();
  const trailing = (
    <Row>
      {children}
      <Text variant="number" color={color} align="right" style={AMOUNT_STYLE}>
        {formatMoney(amount)}
      </Text>
    </Row>
  );
  return <ListRow title={title} subtitle={subtitle} trailing={trailing} />;
}

/** The bill's rows. Table time is itemised only when the timer card's one rate does not explain it. */
export function OrderLines({ session, totals, goods, onAddGoods }) {
  const { t, formatMinutes, formatMoney, formatRate } = useFormat();
  const { getNow } = useRuntime();
  const commands = useSessionCommands();
  const [removedLineId, setRemovedLineId] = useState(null);
  const removedLine = session.lines.find(({ id }) => id === removedLineId);
  const rateLines = totals.tableLine?.rateLines ?? [];
  const isItemised = rateLines.length > 1 || session.package !== null || session.rateChanges.length > 0;
  const formatTimeCharge = (line) =>
    joinDetails([formatMinutes(line.billedMinutes), formatRate(line.rateCentsPerHour)]);

  function handleDecrease(line) {
    if (isRemovalReasonRequired(line, 1, getNow())) return setRemovedLineId(line.id);
    return commands.removeGoodsLine(session, line);
  }

  function getPriceText({ giftReason, chargedPrice, unitPrice }) {
    if (giftReason) return t('order.gift', { reason: giftReason });
    return t(chargedPrice === unitPrice ? 'order.eachPrice' : 'order.memberPrice', {
      price: formatMoney(chargedPrice),
    });
  }

  function renderGoodsLine(line) {
    const item = !line.giftReason && goods.find(({ id }) => id === line.refId);
    return (
      <OrderLineRow key={line.id} title={line.name} subtitle={getPriceText(line)} amount={line.amount}>
        <QuantityStepper
          name={line.name}
          qty={line.qty}
          onDecrease={() => handleDecrease(line)}
          onIncrease={item ? () => onAddGoods(item) : null}
        />
      </OrderLineRow>
    );
  }

  function renderCoachLine(line) {
    const title = t('checkout.lines.coach', { name: line.name });
    return (
      <OrderLineRow key={line.id} title={title} subtitle={formatTimeCharge(line)} amount={line.amount}>
        {line.endedAt === null && (
          <Chip
            icon="stop-circle"
            label={t('order.stopCoach')}
            aria-label={t('order.stopCoachNamed', { name: line.name })}
            onPress={() => commands.stopCoach(session, line)}
          />
        )}
      </OrderLineRow>
    );
  }

  function renderReduction(title, subtitle, amount) {
    if (!isPositiveAmount(amount)) return null;
    return <OrderLineRow title={title} subtitle={subtitle} amount={negateAmount(amount)} color="accent" />;
  }

  return (
    <>
      <RowGroup>
        {session.package && (
          <OrderLineRow
            title={session.package.name}
            subtitle={joinDetails([t('order.options.package'), session.package.voucherCode])}
            amount={session.package.price}
          />
        )}
        {isItemised &&
          rateLines.map((line) => (
            <OrderLineRow
              key={line.rateCentsPerHour}
              title={t('builtInCategories.table')}
              subtitle={formatTimeCharge(line)}
              amount={line.amount}
            />
          ))}
        {totals.lines.filter(({ kind }) => kind === 'coach').map(renderCoachLine)}
        {totals.lines.filter(({ kind }) => kind === 'goods').map(renderGoodsLine)}
        {renderReduction(t('order.coupon'), session.coupon?.name, totals.couponAmount)}
        {renderReduction(t('checkout.discount'), session.discount?.reason, totals.discountAmount)}
      </RowGroup>
      {removedLine && <RemoveLineSheet session={session} line={removedLine} onClose={() => setRemovedLineId(null)} />}
    </>
  );
}
