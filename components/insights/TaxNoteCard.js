import { compareAmounts, isPositiveAmount, negateAmount } from '../../domain/money.js';
import { useFormat } from '../../hooks/useFormat';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';
import { InsightCard } from './InsightCard';

export function TaxNoteCard({
  insight,
  month,
  isFinished,
  ratePct,
  threshold,
  netRevenue,
  estimate,
  thresholdDistance,
  platformFees,
  unspentTopups,
  deductions,
}) {
  const { t, formatMoney, formatMonth, formatPercent } = useFormat();
  const values = {
    month: formatMonth(month),
    amount: formatMoney(estimate),
    rate: formatPercent(ratePct),
    threshold: formatMoney(threshold),
  };
  const hasTax = isPositiveAmount(estimate);
  const isUnderThreshold = compareAmounts(thresholdDistance, 0) >= 0;
  const confirmation = {
    title: t('insights.taxNote.confirm', values),
    message: t('insights.recordOnly'),
    amount: estimate,
  };
  return (
    <InsightCard
      insight={insight}
      title={t(`insights.taxNote.${hasTax ? 'title' : 'noTax'}${isFinished ? '' : 'SoFar'}`, values)}
      message={t('insights.taxNote.message', values)}
      action={isFinished && hasTax && { label: t('insights.taxNote.apply'), confirmation }}
    >
      <Column gap="xxs">
        <ValueRow label={t('insights.taxNote.netRevenue')} value={formatMoney(netRevenue)} />
        <ValueRow
          label={t(isUnderThreshold ? 'insights.taxNote.underThreshold' : 'insights.taxNote.overThreshold')}
          value={formatMoney(isUnderThreshold ? thresholdDistance : negateAmount(thresholdDistance))}
        />
      </Column>
      <Divider />
      <Column gap="xxs">
        <Text variant="label" color="muted">
          {t('insights.taxNote.keptApart')}
        </Text>
        <ValueRow label={t('insights.taxNote.unspentTopups')} value={formatMoney(unspentTopups)} />
        <ValueRow label={t('insights.taxNote.platformFees')} value={formatMoney(platformFees)} />
      </Column>
      {deductions.map(({ name, amount, saving }) => (
        <ListRow
          key={name}
          icon="scissors"
          title={t(`insights.taxNote.deductions.${name}.title`)}
          subtitle={t(`insights.taxNote.deductions.${name}.hint`, { amount: formatMoney(amount) })}
          value={formatMoney(saving)}
          valueColor="accent"
          valueDetail={t('insights.taxNote.saving')}
        />
      ))}
    </InsightCard>
  );
}
