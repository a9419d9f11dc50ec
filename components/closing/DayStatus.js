import { router } from 'expo-router';
import { listReversedBills } from '../../domain/closing/dayReport.js';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../lib/design/tokens';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const STATUS_BADGES = {
  open: { tone: 'warning', icon: 'unlock' },
  closing: { tone: 'warning', icon: 'loader' },
  closed: { tone: 'accent', icon: 'lock' },
};

/** The headline of a `getDailyClose` result, and whatever needs attention on that date. */
export function DayStatus({ day }) {
  const { t, formatDate, formatDateTime, formatMoney } = useFormat();
  const { date, status, report, reopenings, uncountedShift } = day;
  const reversedBills = status === 'open' ? listReversedBills(report) : [];
  const details = [t('closing.revenueFromBills', { count: report.totals.transactionCount })];
  if (status === 'closed') {
    details.push(t('closing.closedBy', { name: report.closedByName, time: formatDateTime(report.closedAt) }));
  }
  return (
    <>
      <Card isSubtle gap="xxs" style={{ padding: spacing.md }}>
        <Row justify="space-between" wrap>
          <Text variant="section">{formatDate(date, 'full')}</Text>
          <Badge label={t(`closing.status.${status}`)} {...STATUS_BADGES[status]} />
        </Row>
        <Text variant="figure" fit>
          {formatMoney(report.totals.revenue)}
        </Text>
        <Text variant="meta" color="muted">
          {details.join('\n')}
        </Text>
        {report.note ? <Text>{report.note}</Text> : null}
      </Card>
      {status === 'closing' && <Banner tone="warning" message={t('closing.interrupted')} />}
      {uncountedShift && (
        <Banner tone="warning" message={t('errors.CASH_SHIFT_UNCOUNTED', { name: uncountedShift.openedByName })} />
      )}
      {reversedBills.map(({ sessionId, amount }) => (
        <Banner
          key={sessionId}
          tone="warning"
          message={t('closing.reversedBill', { amount: formatMoney(amount) })}
          onPress={() => router.push(`/order/${sessionId}`)}
        />
      ))}
      {report.summaryDifferences?.length > 0 && <Banner message={t('closing.summaryRepaired')} />}
      {reopenings.map(({ id, byUserName, at, reason }) => (
        <Banner
          key={id}
          icon="rotate-ccw"
          message={t('closing.reopenedBy', { name: byUserName, time: formatDateTime(at), reason })}
        />
      ))}
    </>
  );
}
