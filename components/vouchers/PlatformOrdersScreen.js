import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PLATFORMS } from '../../domain/vouchers/platforms.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLayout } from '../../hooks/useLayout';
import { usePagedServerQuery, useServerQuery } from '../../hooks/useServerQuery';
import { useStaff } from '../../providers/StaffContext';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { OptionSheet } from '../ui/OptionSheet';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { SplitView } from '../ui/SplitView';
import { PayoutSheet } from './PayoutSheet';
import { ReceivablesCard } from './ReceivablesCard';
import { VoucherDetail } from './VoucherDetail';
import { VoucherFilters } from './VoucherFilters';
import { VoucherFormSheet } from './VoucherFormSheet';
import { VoucherRow } from './VoucherRow';

const DEALS_ROUTE = '/platform-orders/deals';
const MENU_ITEMS = [
  { name: 'deals', icon: 'bookmark', route: DEALS_ROUTE },
  { name: 'importStatement', icon: 'file-text', route: '/imports?kind=statement' },
  { name: 'importVouchers', icon: 'upload', route: '/imports?kind=vouchers' },
];

/** The filters that a link asks for. An undefined `storeId` means every store. */
function getInitialFilters({ user, store, stores }, storeId, platform) {
  const linkedStore = stores.find(({ id }) => id === storeId) ?? store;
  return {
    storeId: storeId === 'all' && user.allStores ? undefined : linkedStore.id,
    platform: PLATFORMS.find((id) => id === platform),
  };
}

export function PlatformOrdersScreen({ initialStoreId, initialPlatform }) {
  const { t } = useTranslation();
  const staff = useStaff();
  const { isTablet } = useLayout();
  const [filters, setFilters] = useState(() => getInitialFilters(staff, initialStoreId, initialPlatform));
  const [searchText, setSearchText] = useState('');
  const [selectedCode, setSelectedCode] = useState(null);
  const [sheetName, setSheetName] = useState(null);
  const { storeId, platform, filter, startDate } = filters;
  const vouchers = usePagedServerQuery('listVouchers', { ...filters, searchText: useDebouncedValue(searchText) });
  const receivables = useServerQuery('getReceivables', { storeId });

  const selectedVoucher = vouchers.data?.find(({ id }) => id === selectedCode);
  const detail = selectedVoucher && (
    <VoucherDetail voucher={selectedVoucher} isPane={isTablet} onClose={() => setSelectedCode(null)} />
  );
  const changeFilters = (changes) => setFilters({ ...filters, ...changes });
  const closeSheet = () => setSheetName(null);
  const formStoreId = storeId ?? staff.store.id;

  const header = (
    <ScreenHeader
      title={t('vouchers.title')}
      subtitle={staff.stores.find(({ id }) => id === storeId)?.name ?? t('shell.allStores')}
    >
      <IconButton icon="more-horizontal" label={t('common.more')} onPress={() => setSheetName('menu')} />
    </ScreenHeader>
  );
  const footer = (
    <>
      <Button flex={1} variant="secondary" label={t('vouchers.add')} onPress={() => setSheetName('add')} />
      <Button flex={1} label={t('vouchers.recordPayout')} onPress={() => setSheetName('payout')} />
    </>
  );
  const noMatchesState = {
    icon: 'filter',
    tone: 'neutral',
    title: t('states.noResults'),
    message: t('vouchers.noMatchesHint'),
    action: { label: t('vouchers.clearFilters'), variant: 'secondary', onPress: () => setFilters({ storeId }) },
  };
  const noVouchersState = {
    icon: 'tag',
    title: t('vouchers.empty'),
    message: t('vouchers.emptyHint'),
    action: { label: t('vouchers.deals.title'), variant: 'secondary', onPress: () => router.push(DEALS_ROUTE) },
  };
  const listHeader = (
    <>
      {receivables.data && !searchText && (
        <ReceivablesCard
          platforms={receivables.data.platforms}
          onSelect={(selectedPlatform) => changeFilters({ platform: selectedPlatform, filter: 'receivable' })}
        />
      )}
      <VoucherFilters filters={filters} onChange={changeFilters} />
    </>
  );
  return (
    <SplitView detail={isTablet && detail}>
      <Screen scroll={false} header={header} footer={footer}>
        <SearchField label={t('vouchers.search')} value={searchText} onChangeText={setSearchText} />
        <ResourceList
          resource={{ ...vouchers, retry: () => Promise.all([vouchers.retry(), receivables.retry()]) }}
          header={listHeader}
          isSearching={Boolean(searchText)}
          empty={platform || filter || startDate ? noMatchesState : noVouchersState}
          renderItem={(voucher) => (
            <VoucherRow voucher={voucher} showsStore={!storeId} onPress={() => setSelectedCode(voucher.id)} />
          )}
        />
        {!isTablet && detail}
        {sheetName === 'menu' && (
          <OptionSheet
            title={t('vouchers.title')}
            options={MENU_ITEMS.map(({ name, icon, route }) => ({
              value: route,
              icon,
              label: t(`vouchers.menu.${name}`),
              detail: t(`vouchers.menu.${name}Hint`),
            }))}
            onSelect={(route) => router.push(route)}
            onClose={closeSheet}
          />
        )}
        {sheetName === 'add' && <VoucherFormSheet storeId={formStoreId} onClose={closeSheet} />}
        {sheetName === 'payout' && (
          <PayoutSheet
            storeId={formStoreId}
            platform={platform ?? receivables.data?.platforms[0]?.platform ?? PLATFORMS[0]}
            onClose={closeSheet}
          />
        )}
      </Screen>
    </SplitView>
  );
}
