import { useState } from 'react';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** `payroll` is the resource of `getPayroll`, loaded. */
export function FinaliseButton({ month, payroll }) {
  const { t, formatMoney, formatMonth } = useFormat();
  const { showSuccess } = useFeedback();
  const finalisePayroll = useCommand('finalisePayroll');
  const [isConfirming, setIsConfirming] = useState(false);
  const { lines, totals, refusal } = payroll.data;
  const unpaidLines = lines.filter((line) => line.workedMinutes > 0 && !line.hasBasePay);
  const monthName = formatMonth(month);

  async function handleConfirm() {
    try {
      await finalisePayroll({ month, expectedTotal: totals.total });
    } catch (error) {
      // The refusal may come from figures that changed, so the next attempt confirms the current ones.
      payroll.retry();
      throw error;
    }
    showSuccess(t('payroll.finalised', { month: monthName }));
  }

  return (
    <>
      <Button
        flex={1}
        icon="lock"
        label={t('payroll.finaliseMonth', { month: monthName })}
        disabled={refusal !== null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('payroll.finaliseTitle', { amount: formatMoney(totals.total) })}
          message={t('payroll.finaliseMessage', { month: monthName })}
          confirmLabel={t('payroll.finalise')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        >
          {unpaidLines.length > 0 && (
            <Banner
              tone="warning"
              message={t('payroll.workedWithoutPay', { count: unpaidLines.length, name: unpaidLines[0].userName })}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
