import { router } from 'expo-router';
import { useState } from 'react';
import { isMissingPunch } from '../../domain/attendance/shifts.js';
import { addMonths, getMonth } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useStaff } from '../../providers/StaffContext';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { ResourceView } from '../ui/ResourceView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { SplitView } from '../ui/SplitView';
import { DefaultRuleRow } from './DefaultRuleRow';
import { FinaliseButton } from './FinaliseButton';
import { MonthStepper } from './MonthStepper';
import { PayrollLines } from './PayrollLines';
import { PayTotalCard } from './PayTotalCard';
import { StaffPayslipScreen } from './StaffPayslipScreen';
import { UnpairedPunches } from './UnpairedPunches';

function PeriodBanner({ month, refusal, lastFinalisedMonth, onChangeMonth }) {
  const { t, formatMonth, formatError } = useFormat();
  const dueMonth = lastFinalisedMonth && addMonths(lastFinalisedMonth, 1);
  if (dueMonth && dueMonth < month) {
    const message = t('payroll.monthDue', { month: formatMonth(dueMonth) });
    return <Banner tone="warning" message={message} onPress={() => onChangeMonth(dueMonth)} />;
  }
  if (!refusal) return null;
  return (
    <Banner tone={refusal.reason === 'PAYROLL_UNPAIRED_PUNCH' ? 'warning' : 'info'} message={formatError(refusal)} />
  );
}

function PayrollPeriod({ month, isCurrentMonth, payroll, onChangeMonth, onPressLine }) {
  const { t } = useFormat();
  const { lines, totals, period, unpairedShifts } = payroll;
  if (lines.length === 0) {
    return <EmptyState icon="users" title={t('payroll.noLines')} message={t('payroll.noLinesHint')} />;
  }
  return (
    <>
      <PayTotalCard title={t('payroll.totalPayroll')} amounts={totals} finalisedAt={period?.finalisedAt} />
      <PeriodBanner month={month} onChangeMonth={onChangeMonth} {...payroll} />
      <UnpairedPunches shifts={isCurrentMonth ? unpairedShifts.filter(isMissingPunch) : unpairedShifts} />
      <SectionHeader title={t('payroll.staff')} />
      <PayrollLines lines={lines} onPressLine={onPressLine} />
      {!period && <DefaultRuleRow />}
    </>
  );
}

export function PayrollScreen() {
  const { t } = useFormat();
  const { chain } = useStaff();
  const { isDesktop } = useLayout();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  const [selectedUserId, setSelectedUserId] = useState(null);
  const payroll = useServerQuery('getPayroll', { month });
  const isCurrentMonth = month === currentMonth;
  const isFinalisable = !isCurrentMonth && payroll.data?.period === null && payroll.data.lines.length > 0;

  function handlePressLine({ id: userId }) {
    if (isDesktop) setSelectedUserId(userId);
    else router.push({ pathname: '/payroll/[userId]', params: { userId, month } });
  }

  const detail = isDesktop && selectedUserId && (
    <StaffPayslipScreen userId={selectedUserId} month={month} onBack={null} />
  );
  return (
    <SplitView detail={detail}>
      <Screen
        header={<ScreenHeader title={t('payroll.title')} subtitle={chain.name} />}
        footer={isFinalisable && <FinaliseButton month={month} payroll={payroll} />}
        onRefresh={payroll.retry}
      >
        <MonthStepper month={month} onChange={setMonth} />
        <ResourceView resource={payroll}>
          {(data) => (
            <PayrollPeriod
              month={month}
              isCurrentMonth={isCurrentMonth}
              payroll={data}
              onChangeMonth={setMonth}
              onPressLine={handlePressLine}
            />
          )}
        </ResourceView>
      </Screen>
    </SplitView>
  );
}
