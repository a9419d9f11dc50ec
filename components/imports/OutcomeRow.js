import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../lib/design/tokens';
import { ACTION_STYLES, formatIssue } from '../../lib/imports/importDisplay';
import { Column } from '../ui/Column';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function getOutcomeKey({ rowNumber, label }) {
  return `${rowNumber}/${label}`;
}

export function OutcomeRow({ outcome }) {
  const format = useFormat();
  const { t, formatMoney } = format;
  const { rowNumber, label, action, amount, issue } = outcome;
  const position = rowNumber === null ? t('imports.notInFile') : t('imports.row', { rowNumber });
  return (
    <Column gap="none">
      <ListRow
        {...ACTION_STYLES[action]}
        title={label || position}
        subtitle={label && position}
        value={amount ? formatMoney(amount) : undefined}
      />
      {issue && (
        <Text variant="meta" color={ACTION_STYLES[action].tone} style={{ paddingBottom: spacing.sm }}>
          {formatIssue(format, issue)}
        </Text>
      )}
    </Column>
  );
}
