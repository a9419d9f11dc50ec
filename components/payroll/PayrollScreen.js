import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMonth } from '../../domain/time.js';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import { mapResource } from '../../lib/resourceState';
import { useStaff } from '../../providers/StaffContext';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SplitView } from '../ui/SplitView';
import { FinaliseButton } from './FinaliseButton';
import { MonthStepper } from './MonthStepper';
import { PayrollLineRow } from './PayrollLineRow';
import { PayrollSummary } from './PayrollSummary';
import { PayrollTable } from './PayrollTable';
import { StaffPayslipScreen } from './StaffPayslipScreen';

/** The lines of the resource `payroll` below `header`: one sortable table on a wide screen, and rows on a phone. */
function PayrollLines({ payroll, header, onPressLine }) {
  const { t } = useTranslation();
  const showsTable = useLayout().isTablet && payroll.data?.lines.length > 0;
  return (
    <ResourceList
      resource={mapResource(payroll, ({ lines }) => (showsTable ? [{ id: 'table', lines }] : lines))}
      header={header}
      hasCardItems={showsTable}
      empty={{ icon: 'users', title: t('payroll.noLines'), message: t('payroll.noLinesHint') }}
      renderItem={(item) =>
        showsTable ? (
          <PayrollTable lines={item.lines} onPressLine={onPressLine} />
        ) : (
          <PayrollLineRow line={item} onPress={() => onPressLine(item)} />
        )
      }
    />
  );
}

export function PayrollScreen() {
  const { t } = useTranslation();
  const { chain } = useStaff();
  const { isDesktop } = useLayout();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  const [selectedUserId, setSelectedUserId] = useState(null);
  const payroll = useServerQuery('getPayroll', { month });
  const isCurrentMonth = month === currentMonth;
  const hasLines = payroll.data?.lines.length > 0;
  const isFinalisable = hasLines && !isCurrentMonth && payroll.data.period === null;

  function handlePressLine({ id: userId }) {
    if (isDesktop) setSelectedUserId(userId);
    else router.push({ pathname: '/payroll/[userId]', params: { userId, month } });
  }

  const listHeader = (
    <>
      <MonthStepper month={month} onChange={setMonth} />
      {hasLines && (
        <PayrollSummary month={month} isCurrentMonth={isCurrentMonth} payroll={payroll.data} onChangeMonth={setMonth} />
      )}
    </>
  );
  const detail = isDesktop && selectedUserId && (
    <StaffPayslipScreen userId={selectedUserId} month={month} onBack={null} />
  );
  return (
    <SplitView detail={detail}>
      <Screen
        scroll={false}
        header={<ScreenHeader title={t('payroll.title')} subtitle={chain.name} />}
        footer={isFinalisable && <FinaliseButton month={month} payroll={payroll} />}
      >
        <PayrollLines payroll={payroll} header={listHeader} onPressLine={handlePressLine} />
      </Screen>
    </SplitView>
  );
}
