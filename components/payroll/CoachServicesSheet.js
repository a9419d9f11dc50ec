import { useChainStore } from '../../hooks/useChainStore';
import { useFormat } from '../../hooks/useFormat';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { formatCommissionRule } from '../../lib/payroll/formatPay';
import { ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';
import { Sheet } from '../ui/Sheet';

function ServiceRow({ service }) {
  const { t, formatDate, formatMoney, formatMinutes } = useFormat();
  const { name: storeName } = useChainStore(service.storeId);
  const { isReversal, isAfterFinalising, tableLabel } = service;
  const details = [
    storeName,
    tableLabel,
    isReversal && t('payroll.billReversed'),
    isAfterFinalising && t('payroll.inLaterPayslip'),
  ];
  return (
    <ListRow
      icon={isReversal ? 'rotate-ccw' : 'target'}
      tone={isReversal ? 'danger' : 'held'}
      title={formatDate(service.date, 'medium')}
      subtitle={joinDetails(details)}
      value={formatMoney(service.amount)}
      valueColor={isReversal ? 'danger' : 'text'}
      valueDetail={formatMinutes(Math.abs(service.billedMinutes))}
    />
  );
}

export function CoachServicesSheet({ line, onClose }) {
  const format = useFormat();
  const { t, formatMonth } = format;
  const services = usePagedServerQuery('listCoachServices', { month: line.period, userId: line.userId });
  return (
    <Sheet
      scroll={false}
      title={t('payroll.services')}
      subtitle={joinDetails([formatMonth(line.period), formatCommissionRule(format, line.services.rule)])}
      onClose={onClose}
    >
      <ResourceList
        resource={services}
        empty={{ icon: 'archive', title: t('payroll.noServices'), message: t('payroll.noServicesHint') }}
        renderItem={(service) => <ServiceRow service={service} />}
      />
    </Sheet>
  );
}
