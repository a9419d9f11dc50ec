import { router } from 'expo-router';
import { useState } from 'react';
import { PAST_BILLS_ACCESS } from '../../domain/checkout/billAccess.js';
import { addDays } from '../../domain/time.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useNow';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { getBillRoute, getBillTitle } from '../../lib/checkout/billLabels';
import { BILL_STATUS_STYLES, PAYMENT_METHOD_STYLES } from '../../lib/design/checkout';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { useStaff } from '../../providers/StaffContext';
import { ChipRow } from '../ui/ChipRow';
import { ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { SplitView } from '../ui/SplitView';
import { BillScreen } from './BillScreen';

const EARLIER_DAY_OFFSETS = [-2, -3, -4, -5, -6];

function getPaymentText(t, { status, methods }) {
  if (status !== 'settled' || methods.length === 0) return t(`checkout.status.${status}`);
  return methods.length > 1 ? t('checkout.bills.split') : t(`checkout.payInFull.${methods[0]}`);
}

function BillRow({ bill, isSelected, onPress }) {
  const { t, formatMoney, formatTime } = useFormat();
  const { status, methods } = bill;
  const iconStyle = methods.length === 1 ? PAYMENT_METHOD_STYLES[methods[0]] : BILL_STATUS_STYLES[status];
  return (
    <ListRow
      {...iconStyle}
      title={joinDetails([getBillTitle(t, bill), bill.memberName])}
      subtitle={joinDetails([formatTime(bill.closedAt), bill.receiptNumber])}
      value={formatMoney(bill.amount)}
      valueColor={status === 'settled' ? 'text' : 'muted'}
      valueDetail={getPaymentText(t, bill)}
      aria-selected={isSelected}
      hasChevron={isSelected}
      onPress={onPress}
    />
  );
}

function DateChips({ date, onChange }) {
  const { t, formatDate } = useFormat();
  const today = useToday();
  const earlierDates = EARLIER_DAY_OFFSETS.map((offset) => addDays(today, offset));
  const options = [
    { value: null, label: t('common.today') },
    { value: addDays(today, -1), label: t('common.yesterday') },
    ...earlierDates.map((value) => ({ value, label: formatDate(value, 'medium') })),
  ];
  return <ChipRow options={options} value={date} onChange={onChange} />;
}

export function BillsScreen() {
  const { t } = useFormat();
  const { store, can } = useStaff();
  const { isTablet } = useLayout();
  const [date, setDate] = useState(null);
  const [typedText, setTypedText] = useState('');
  const [selectedId, setSelectedId] = useState(null);
  const searchText = useDebouncedValue(typedText.trim());
  const bills = usePagedServerQuery('listBills', { storeId: store.id, searchText, ...(date && { date }) });

  function handleOpen({ id }) {
    if (isTablet) setSelectedId(id);
    else router.push(getBillRoute({ id, storeId: store.id }));
  }

  const detail = isTablet && selectedId && (
    <BillScreen key={selectedId} storeId={store.id} sessionId={selectedId} onBack={null} />
  );
  return (
    <SplitView detail={detail}>
      <Screen
        scroll={false}
        header={
          <ScreenHeader title={t(date ? 'checkout.bills.earlier' : 'checkout.bills.title')} subtitle={store.name} />
        }
      >
        <SearchField label={t('checkout.bills.search')} value={typedText} onChangeText={setTypedText} />
        {can(PAST_BILLS_ACCESS) && <DateChips date={date} onChange={setDate} />}
        <ResourceList
          resource={bills}
          isSearching={searchText !== ''}
          empty={{ icon: 'file-text', title: t('checkout.bills.empty'), message: t('checkout.bills.emptyHint') }}
          renderItem={(bill) => (
            <BillRow bill={bill} isSelected={isTablet && bill.id === selectedId} onPress={() => handleOpen(bill)} />
          )}
        />
      </Screen>
    </SplitView>
  );
}
