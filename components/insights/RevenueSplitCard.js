import { toCents } from '../../domain/money.js';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { ComparisonBars } from './ComparisonBars';
import { InsightCard } from './InsightCard';

export function RevenueSplitCard({ insight, month, netRevenue, parts }) {
  const { t, formatMoney, formatMonth, formatPercent } = useFormat();
  const values = { month: formatMonth(month), amount: formatMoney(netRevenue) };
  const confirmation = {
    title: t('insights.revenueSplit.confirm', values),
    message: t('insights.recordOnly'),
    amount: netRevenue,
  };
  return (
    <InsightCard
      insight={insight}
      title={t('insights.revenueSplit.title', values)}
      message={t('insights.revenueSplit.message')}
      action={{ label: t('insights.revenueSplit.apply'), confirmation }}
    >
      <ComparisonBars
        total={toCents(netRevenue)}
        bars={parts.map(({ name, percent, amount }) => ({
          label: joinDetails([name, formatPercent(percent)]),
          value: toCents(amount),
          text: formatMoney(amount),
        }))}
      />
    </InsightCard>
  );
}
