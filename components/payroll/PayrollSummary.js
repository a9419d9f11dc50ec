import { isMissingPunch } from '../../domain/attendance/shifts.js';
import { useFormat } from '../../hooks/useFormat';
import { Banner } from '../ui/Banner';
import { SectionHeader } from '../ui/SectionHeader';
import { DefaultRuleRow } from './DefaultRuleRow';
import { PayTotalCard } from './PayTotalCard';
import { UnpairedPunches } from './UnpairedPunches';

function PeriodBanner({ month, payroll: { refusal, dueMonth }, onChangeMonth }) {
  const { t, formatMonth, formatError } = useFormat();
  if (dueMonth && dueMonth < month) {
    const message = t('payroll.monthDue', { month: formatMonth(dueMonth) });
    return <Banner tone="warning" message={message} onPress={() => onChangeMonth(dueMonth)} />;
  }
  if (!refusal) return null;
  return (
    <Banner tone={refusal.reason === 'PAYROLL_UNPAIRED_PUNCH' ? 'warning' : 'info'} message={formatError(refusal)} />
  );
}

/** What stands above the lines of a `getPayroll` result: its total, and whatever keeps it from being finalised. */
export function PayrollSummary({ month, isCurrentMonth, payroll, onChangeMonth }) {
  const { t } = useFormat();
  const { totals, period, unpairedShifts } = payroll;
  return (
    <>
      <PayTotalCard title={t('payroll.totalPayroll')} amounts={totals} finalisedAt={period?.finalisedAt} />
      <PeriodBanner month={month} payroll={payroll} onChangeMonth={onChangeMonth} />
      {!period && <DefaultRuleRow />}
      <UnpairedPunches shifts={isCurrentMonth ? unpairedShifts.filter(isMissingPunch) : unpairedShifts} />
      <SectionHeader title={t('payroll.staff')} />
    </>
  );
}
