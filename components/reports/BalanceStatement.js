import { fromCents } from '../../domain/money.js';
import { listBalanceMovements } from '../../domain/reports/figures.js';
import { useFormat } from '../../hooks/useFormat';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

function BalanceCheck({ differenceCents, memberBalanceCents }) {
  const { t, formatCents } = useFormat();
  if (differenceCents !== 0) {
    const messageKey = differenceCents > 0 ? 'reports.check.cardsHigher' : 'reports.check.cardsLower';
    return <Banner tone="danger" message={t(messageKey, { amount: formatCents(Math.abs(differenceCents)) })} />;
  }
  const message =
    memberBalanceCents === null
      ? t('reports.check.matches')
      : t('reports.check.matchesAmount', { amount: formatCents(memberBalanceCents) });
  return <Banner tone="accent" message={message} />;
}

/** The way from the opening to the closing card balance, and the check against the members' cards. */
export function BalanceStatement({ figures, isWholeChain }) {
  const { t, formatCents, formatSignedMoney } = useFormat();
  return (
    <>
      <Card>
        <ValueRow label={t('reports.figures.openingCents')} value={formatCents(figures.openingCents)} />
        <Divider />
        {listBalanceMovements(figures).map(({ name, cents }) => (
          <ValueRow
            key={name}
            label={t(`reports.figures.${name}`)}
            value={cents === 0 ? formatCents(0) : formatSignedMoney(fromCents(cents))}
            color={cents > 0 ? 'accent' : undefined}
          />
        ))}
        <Divider />
        <ValueRow isTotal label={t('reports.figures.closingCents')} value={formatCents(figures.closingCents)} />
        {!isWholeChain && (
          <Text variant="meta" color="muted">
            {t('reports.check.storeShare')}
          </Text>
        )}
      </Card>
      <BalanceCheck {...figures} />
    </>
  );
}
