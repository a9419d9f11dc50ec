import { router } from 'expo-router';
import { toCents } from '../../domain/money.js';
import { useFormat } from '../../hooks/useFormat';
import { getBillRoute, getBillTitle } from '../../lib/checkout/billLabels';
import { useStaff } from '../../providers/StaffContext';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

/** What a reviewer needs to judge a discount or gift, as the bill stood when it was asked for. */
export function DiscountRequestDetails({ request }) {
  const { t, formatMoney } = useFormat();
  const { chain } = useStaff();
  const { sessionId, memberName, reduction, amount, goodsName, listAmount, reductionAmount, amountDue } =
    request.payload;
  const percent = Math.round((100 * toCents(reductionAmount)) / toCents(listAmount));
  return (
    <>
      <Card>
        <Column gap="none">
          <Text variant="meta" color="muted">
            {goodsName ? t('checkout.request.gift', { name: goodsName, qty: reduction.qty }) : t('checkout.discount')}
          </Text>
          <Text variant="figure" fit>
            {formatMoney(amount)}
          </Text>
          <Text>{reduction.reason}</Text>
        </Column>
        <Divider />
        <ValueRow label={t('checkout.request.listValue')} value={formatMoney(listAmount)} />
        <ValueRow label={t('checkout.request.allReductions')} value={formatMoney(reductionAmount)} />
        <ValueRow
          label={t('checkout.request.share', { limit: Number(chain.discountLimitPct) })}
          value={`${percent}%`}
          color="warning"
        />
        <ValueRow label={t('checkout.request.dueIfApproved')} value={formatMoney(amountDue)} />
      </Card>
      <RowGroup>
        <ListRow
          icon="file-text"
          title={getBillTitle(t, request.payload)}
          subtitle={memberName ?? t('checkout.walkIn')}
          onPress={() => router.push(getBillRoute({ id: sessionId, storeId: request.storeId }))}
        />
      </RowGroup>
    </>
  );
}
