import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinkedMonth } from '../../hooks/useLinkedMonth';
import { useServerQuery } from '../../hooks/useServerQuery';
import { sizes } from '../../lib/design/tokens';
import { useStaff } from '../../providers/StaffContext';
import { ResourceView } from '../ui/ResourceView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { MonthStepper } from './MonthStepper';
import { Payslip } from './Payslip';

export function MyPayScreen({ month: linkedMonth }) {
  const { t } = useTranslation();
  const { user } = useStaff();
  const [month, setMonth] = useState(useLinkedMonth(linkedMonth));
  const payslip = useServerQuery('getPayslip', { month, userId: user.id });
  return (
    <Screen
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t('payroll.myPay')} subtitle={user.name} />}
      onRefresh={payslip.retry}
    >
      <MonthStepper month={month} onChange={setMonth} />
      <ResourceView resource={payslip}>{(data) => <Payslip {...data} />}</ResourceView>
    </Screen>
  );
}
