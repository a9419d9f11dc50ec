import { getBillStatus } from '../../domain/checkout/billStatus.js';
import { isPositiveAmount } from '../../domain/money.js';
import { isUnsettled } from '../../domain/sessions/session.js';
import { useFormat } from '../../hooks/useFormat';
import { BILL_STATUS_STYLES } from '../../lib/design/checkout';
import { spacing } from '../../lib/design/tokens';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { useColors } from '../../providers/ThemeProvider';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

/** The head of a bill: its state and amount, the change to give on a new receipt, and why it was undone. */
export function BillSummary({ session, amountDue, isNew }) {
  const { t, formatDateTime, formatMoney, formatMessage } = useFormat();
  const { tones } = useColors();
  const { receipt, closure, reversal } = session;
  const status = getBillStatus(session);
  const statusStyle = BILL_STATUS_STYLES[status];
  return (
    <>
      <Column gap="xs" align="center" style={{ paddingVertical: spacing.xs }}>
        <IconTile {...statusStyle} isLarge />
        <Column gap="none" align="center">
          <Text variant="strong" color={statusStyle.tone}>
            {t(`checkout.status.${status}`)}
          </Text>
          <Text variant="figure" fit>
            {formatMoney(amountDue)}
          </Text>
          {!isUnsettled(session) && (
            <Text variant="meta" color="muted">
              {formatDateTime(session.closedAt, session.timezone)}
            </Text>
          )}
        </Column>
      </Column>
      {isNew && receipt?.change && isPositiveAmount(receipt.change) && (
        <Card
          accessible
          role="alert"
          style={{ backgroundColor: tones.warning.fill, borderColor: tones.warning.border }}
        >
          <ValueRow isTotal label={t('checkout.giveChange')} value={formatMoney(receipt.change)} />
        </Card>
      )}
      {closure && <Banner tone={statusStyle.tone} message={joinDetails([closure.userName, closure.reason])} />}
      {reversal && isUnsettled(session) && (
        <Banner tone="warning" message={formatMessage('checkout.reverse.note', reversal)} />
      )}
      {session.isArchived && <Banner icon="archive" message={t('checkout.archived')} />}
    </>
  );
}
