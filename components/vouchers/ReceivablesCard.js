import { sumCounters } from '../../domain/ledger/counters.js';
import { OVERDUE_DAY_COUNT } from '../../domain/vouchers/voucher.js';
import { useFormat } from '../../hooks/useFormat';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** `platforms` is the result of `getReceivables`. */
export function ReceivablesCard({ platforms, onSelect }) {
  const { t, formatCents } = useFormat();
  const totals = sumCounters(
    platforms.map(({ receivableCents, receivableCount, overdueCount }) => ({
      receivableCents,
      receivableCount,
      overdueCount,
    })),
  );
  return (
    <Card>
      <Column gap="xxs">
        <Text variant="meta" color="muted">
          {t('vouchers.receivables')}
        </Text>
        <Text variant="figure" fit>
          {formatCents(totals.receivableCents)}
        </Text>
        <Row wrap>
          <Text variant="meta" color="muted">
            {totals.receivableCount
              ? t('vouchers.count', { count: totals.receivableCount })
              : t('vouchers.nothingOwed')}
          </Text>
          {totals.overdueCount > 0 && (
            <Badge
              tone="warning"
              icon="clock"
              label={t('vouchers.overdue', { count: totals.overdueCount, days: OVERDUE_DAY_COUNT })}
            />
          )}
        </Row>
      </Column>
      {platforms.length > 0 && (
        <Column gap="none">
          {platforms.map(({ platform, receivableCents, receivableCount, oldestAgeDays }) => (
            <Column key={platform} gap="none">
              <Divider />
              <ListRow
                title={t(`platforms.${platform}`)}
                subtitle={
                  oldestAgeDays > 0 ? t('vouchers.oldest', { count: oldestAgeDays }) : t('vouchers.allFromToday')
                }
                value={formatCents(receivableCents)}
                valueDetail={t('vouchers.count', { count: receivableCount })}
                onPress={() => onSelect(platform)}
              />
            </Column>
          ))}
        </Column>
      )}
    </Card>
  );
}
