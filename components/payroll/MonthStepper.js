import { addMonths, getMonth } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** Steps through the months up to the current one. */
export function MonthStepper({ month, onChange }) {
  const { t, formatMonth } = useFormat();
  const currentMonth = getMonth(useToday());
  return (
    <Row justify="space-between">
      <IconButton
        isPlain
        icon="chevron-left"
        label={t('payroll.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text variant="section">{formatMonth(month)}</Text>
      <IconButton
        isPlain
        icon="chevron-right"
        label={t('payroll.nextMonth')}
        disabled={month >= currentMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
