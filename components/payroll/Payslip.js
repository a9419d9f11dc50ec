import { useState } from 'react';
import { sumShiftMinutes } from '../../domain/attendance/shifts.js';
import { negateAmount } from '../../domain/money.js';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { formatCommissionFormula, formatItemFormula } from '../../lib/payroll/formatPay';
import { ShiftRow } from '../attendance/ShiftRow';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';
import { CoachServicesSheet } from './CoachServicesSheet';
import { PayTotalCard } from './PayTotalCard';

function RateItemRow({ item, amount }) {
  const format = useFormat();
  const { t, formatDate, formatMoney } = format;
  return (
    <ListRow
      title={t(`payroll.items.${item.kind}`)}
      subtitle={formatItemFormula(format, item)}
      value={formatMoney(amount)}
      valueDetail={[...new Set([item.startDate, item.endDate])].map((date) => formatDate(date)).join(' – ')}
    />
  );
}

function BaseSection({ line }) {
  const { t, formatMinutes, formatMonth } = useFormat();
  const [isListingShifts, setIsListingShifts] = useState(false);
  const { baseItems, shifts } = line;
  const workedText = formatMinutes(sumShiftMinutes(shifts));
  return (
    <>
      <SectionHeader title={t('payroll.base')} />
      <RowGroup>
        {baseItems.length === 0 && <ListRow title={t('payroll.noBasePay')} subtitle={t('payroll.noBasePayHint')} />}
        {baseItems.map((item) => (
          <RateItemRow key={`${item.kind}${item.startDate}`} item={item} amount={item.amount} />
        ))}
        {shifts.length > 0 && (
          <ListRow
            icon="clock"
            tone="info"
            title={t('payroll.shiftCount', { count: shifts.length })}
            subtitle={workedText}
            onPress={() => setIsListingShifts(true)}
          />
        )}
      </RowGroup>
      {isListingShifts && (
        <Sheet
          title={t('attendance.shifts')}
          subtitle={joinDetails([formatMonth(line.period), workedText])}
          onClose={() => setIsListingShifts(false)}
        >
          <RowGroup>
            {shifts.map((shift) => (
              <ShiftRow key={shift.id} shift={shift} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

function CommissionSection({ line }) {
  const format = useFormat();
  const { t, formatMoney, formatMinutes } = format;
  const [isListingServices, setIsListingServices] = useState(false);
  const { services } = line;
  if (services.serviceCount === 0) return null;
  return (
    <>
      <SectionHeader title={t('payroll.commission')} />
      <RowGroup>
        <ListRow
          title={t('payroll.coaching')}
          subtitle={formatCommissionFormula(format, services)}
          value={formatMoney(services.amount)}
        />
        <ListRow
          icon="target"
          tone="held"
          title={t('payroll.serviceCount', { count: services.serviceCount })}
          subtitle={joinDetails([formatMinutes(services.billedMinutes), formatMoney(services.serviceRevenue)])}
          onPress={() => setIsListingServices(true)}
        />
      </RowGroup>
      {isListingServices && <CoachServicesSheet line={line} onClose={() => setIsListingServices(false)} />}
    </>
  );
}

function DeductionSection({ items, onRemove }) {
  const { t, formatMoney } = useFormat();
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('payroll.deductions')} />
      <RowGroup>
        {items.map((item) =>
          item.kind === 'manual' ? (
            <ListRow
              key={item.id}
              title={item.reason}
              subtitle={t('payroll.enteredBy', { name: item.byUserName })}
              value={formatMoney(negateAmount(item.amount))}
              trailing={
                onRemove && (
                  <IconButton
                    isPlain
                    icon="trash-2"
                    label={t('payroll.removeDeduction')}
                    onPress={() => onRemove(item)}
                  />
                )
              }
            />
          ) : (
            <RateItemRow key={item.startDate} item={item} amount={negateAmount(item.amount)} />
          ),
        )}
      </RowGroup>
    </>
  );
}

function AdjustmentSection({ adjustments }) {
  const { t, formatMonth, formatSignedMoney } = useFormat();
  if (adjustments.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('payroll.adjustments')} />
      <RowGroup>
        {adjustments.map(({ month, total }) => (
          <ListRow
            key={month}
            title={formatMonth(month)}
            subtitle={t('payroll.adjustmentHint')}
            value={formatSignedMoney(total)}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** The result of `getPayslip`, itemised. With `onRemoveDeduction`, manual deductions can be removed. */
export function Payslip({ line, finalisedAt, onRemoveDeduction }) {
  const { t } = useFormat();
  if (!line) return <EmptyState icon="file-text" title={t('payroll.noPayslip')} message={t('payroll.noPayslipHint')} />;
  return (
    <>
      <PayTotalCard title={t('payroll.totalPay')} amounts={line} finalisedAt={finalisedAt} />
      <BaseSection line={line} />
      <CommissionSection line={line} />
      <DeductionSection items={line.deductionItems} onRemove={onRemoveDeduction} />
      <AdjustmentSection adjustments={line.adjustments} />
    </>
  );
}
