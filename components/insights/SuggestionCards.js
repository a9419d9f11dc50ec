import { PAYOUT_DUE_DAYS } from '../../domain/insights/overduePayouts.js';
import { STAFF_WINDOW_DAYS } from '../../domain/insights/staffAnomalies.js';
import { SALES_WINDOW_DAYS } from '../../domain/insights/stockouts.js';
import { ACCESS } from '../../domain/permissions.js';
import { useFormat } from '../../hooks/useFormat';
import { ProgressBar } from '../ui/ProgressBar';
import { ComparisonBars } from './ComparisonBars';
import { InsightCard } from './InsightCard';

export function StockoutCard({ insight, goodsId, name, qty, soldQty, daysLeft, reorderQty }) {
  const { t } = useFormat();
  return (
    <InsightCard
      insight={insight}
      title={t(daysLeft === 0 ? 'insights.stockout.titleToday' : 'insights.stockout.title', { name, count: daysLeft })}
      message={t('insights.stockout.message', { qty, soldQty, days: SALES_WINDOW_DAYS, reorderQty })}
      action={{
        label: t('insights.reviewPurchase'),
        access: 'stock.manage',
        route: { pathname: '/purchases/new', params: { goodsId, qty: reorderQty } },
      }}
    />
  );
}

export function StaffAnomalyCard({
  insight,
  userId,
  name,
  exceptionKind,
  eventCount,
  expectedCount,
  billCount,
  amount,
}) {
  const { t, formatMoney } = useFormat();
  return (
    <InsightCard
      insight={insight}
      title={t(`insights.staffAnomaly.title.${exceptionKind}`, { name })}
      message={t('insights.staffAnomaly.message', {
        eventCount,
        billCount,
        days: STAFF_WINDOW_DAYS,
        amount: formatMoney(amount),
      })}
      action={{
        label: t('insights.reviewActivity'),
        access: ACCESS.owner,
        route: { pathname: '/audit-log', params: { userId } },
      }}
    >
      <ComparisonBars
        bars={[
          { label: name, value: eventCount },
          { label: t('insights.staffAnomaly.usual'), value: expectedCount },
        ]}
      />
    </InsightCard>
  );
}

export function OverduePayoutsCard({ insight, platform, voucherCount, amount, oldestDays }) {
  const { t, formatMoney } = useFormat();
  return (
    <InsightCard
      insight={insight}
      title={t('insights.overduePayouts.title', { platform: t(`platforms.${platform}`), amount: formatMoney(amount) })}
      message={t('insights.overduePayouts.message', { count: voucherCount, dueDays: PAYOUT_DUE_DAYS, oldestDays })}
      action={{
        label: t('insights.reviewPayout'),
        access: 'voucher.manage',
        route: { pathname: '/platform-orders', params: { storeId: insight.storeId, platform } },
      }}
    />
  );
}

export function NotEnoughHistoryCard({ insight, historyDays, requiredDays }) {
  const { t } = useFormat();
  const title = t('insights.notEnoughHistory.title', { count: requiredDays - historyDays });
  return (
    <InsightCard
      insight={insight}
      title={title}
      message={t('insights.notEnoughHistory.message', { historyDays, requiredDays })}
    >
      <ProgressBar label={title} fraction={historyDays / requiredDays} />
    </InsightCard>
  );
}
