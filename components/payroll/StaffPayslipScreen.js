import { router } from 'expo-router';
import { useState } from 'react';
import { useCanEditPay } from '../../hooks/payroll/useCanEditPay';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useLinkedMonth } from '../../hooks/useLinkedMonth';
import { useServerQuery } from '../../hooks/useServerQuery';
import { sizes } from '../../lib/design/tokens';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ResourceView } from '../ui/ResourceView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { DeductionSheet } from './DeductionSheet';
import { Payslip } from './Payslip';

function RemoveDeductionSheet({ deduction, onClose }) {
  const { t, formatMoney } = useFormat();
  const { showSuccess } = useFeedback();
  const removeDeduction = useCommand('removeDeduction');

  async function handleConfirm() {
    await removeDeduction({ deductionId: deduction.id });
    showSuccess(t('payroll.removed'));
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('payroll.removeDeductionTitle', { amount: formatMoney(deduction.amount) })}
      message={deduction.reason}
      confirmLabel={t('common.remove')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}

/** One staff member's line of the payroll, with what lies behind it. */
export function StaffPayslipScreen({ userId, month: linkedMonth, onBack }) {
  const { t, formatMonth } = useFormat();
  const month = useLinkedMonth(linkedMonth);
  const payslip = useServerQuery('getPayslip', { month, userId });
  const [isAddingDeduction, setIsAddingDeduction] = useState(false);
  const [removedDeduction, setRemovedDeduction] = useState(null);
  const line = payslip.data?.line;
  const isEditable = useCanEditPay(userId) && Boolean(line) && !payslip.data.isLocked;

  const footer = line && (
    <>
      <Button
        flex={1}
        variant="secondary"
        label={t('payroll.settings')}
        onPress={() => router.push(`/pay-settings/${userId}`)}
      />
      {isEditable && <Button flex={1} label={t('payroll.addDeduction')} onPress={() => setIsAddingDeduction(true)} />}
    </>
  );
  return (
    <Screen
      maxWidth={sizes.formWidth}
      header={
        <ScreenHeader title={line?.userName ?? t('payroll.title')} subtitle={formatMonth(month)} onBack={onBack} />
      }
      footer={footer}
      onRefresh={payslip.retry}
    >
      <ResourceView resource={payslip}>
        {(data) => <Payslip {...data} onRemoveDeduction={isEditable ? setRemovedDeduction : null} />}
      </ResourceView>
      {isAddingDeduction && <DeductionSheet line={line} onClose={() => setIsAddingDeduction(false)} />}
      {removedDeduction && (
        <RemoveDeductionSheet deduction={removedDeduction} onClose={() => setRemovedDeduction(null)} />
      )}
    </Screen>
  );
}
