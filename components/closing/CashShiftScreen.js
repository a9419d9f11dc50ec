import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { describeVariance, formatShiftHours } from '../../lib/closing/formatClosing';
import { sizes } from '../../lib/design/tokens';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { useStaff } from '../../providers/StaffContext';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { CashMovementList } from './CashMovementList';
import { CashMovementSheet } from './CashMovementSheet';
import { CountCashSheet } from './CountCashSheet';
import { CountedShiftSheet } from './CountedShiftSheet';
import { OpenShiftCard } from './OpenShiftCard';
import { StartShiftSheet } from './StartShiftSheet';

function CountedShiftRow({ shift, onPress }) {
  const format = useFormat();
  const { label, tone } = describeVariance(format, shift.variance);
  return (
    <ListRow
      title={shift.openedByName}
      subtitle={joinDetails([format.formatDate(shift.businessDate), formatShiftHours(format, shift)])}
      value={label}
      valueColor={tone}
      valueDetail={format.formatMoney(shift.countedAmount)}
      onPress={onPress}
    />
  );
}

export function CashShiftScreen() {
  const { t } = useFormat();
  const { store } = useStaff();
  const shifts = usePagedServerQuery('listCashShifts', { storeId: store.id });
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const showCountedShift = (shift) => setSheet({ name: 'counted', shift });
  const openShift = shifts.firstPage?.openShift;
  const hasHistory = shifts.data?.length > 0;

  const listHeader = (openShift || hasHistory) && (
    <>
      {openShift ? (
        <>
          <OpenShiftCard
            shift={openShift}
            onMoveCash={(kind) => setSheet({ name: 'movement', shift: openShift, kind })}
          />
          <CashMovementList movements={openShift.movements} />
        </>
      ) : (
        <Banner message={t('closing.noOpenShift')} />
      )}
      <SectionHeader title={t('closing.earlierShifts')} />
    </>
  );
  const action = openShift
    ? { icon: 'lock', label: t('closing.countAndEnd'), onPress: () => setSheet({ name: 'count', shift: openShift }) }
    : { icon: 'unlock', label: t('closing.startShift'), onPress: () => setSheet({ name: 'start' }) };
  return (
    <Screen
      scroll={false}
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t('closing.cashShift')} subtitle={store.name} />}
      footer={shifts.firstPage && <Button flex={1} {...action} />}
    >
      <ResourceList
        resource={shifts}
        header={listHeader}
        empty={{ icon: 'inbox', title: t('closing.noCountedShifts'), message: t('closing.noCountedShiftsHint') }}
        renderItem={(shift) => <CountedShiftRow shift={shift} onPress={() => showCountedShift(shift)} />}
      />
      {sheet?.name === 'start' && <StartShiftSheet previousShift={shifts.data[0]} onClose={closeSheet} />}
      {sheet?.name === 'movement' && <CashMovementSheet shift={sheet.shift} kind={sheet.kind} onClose={closeSheet} />}
      {sheet?.name === 'count' && (
        <CountCashSheet shift={sheet.shift} onCounted={showCountedShift} onClose={closeSheet} />
      )}
      {sheet?.name === 'counted' && <CountedShiftSheet shift={sheet.shift} onClose={closeSheet} />}
    </Screen>
  );
}
