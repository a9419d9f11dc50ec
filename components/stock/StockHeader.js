import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openGoodsEditor } from '../../lib/stock/stockRoutes';
import { useStaff } from '../../providers/StaffContext';
import { TabHeader } from '../shell/TabHeader';
import { IconButton } from '../ui/IconButton';
import { OptionSheet } from '../ui/OptionSheet';

const MENU_ITEMS = [
  { name: 'history', icon: 'clock', route: '/stock-history' },
  { name: 'categories', icon: 'tag', route: '/categories' },
  { name: 'warehouses', icon: 'home', route: '/warehouses' },
  { name: 'import', icon: 'upload', route: '/imports?kind=goods' },
];

export function StockHeader() {
  const { t } = useTranslation();
  const { can } = useStaff();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <TabHeader title={t('tabs.stock')}>
        {can('stock.manage') ? (
          <>
            <IconButton icon="plus" label={t('stock.addGoods')} onPress={() => openGoodsEditor()} />
            <IconButton icon="more-horizontal" label={t('common.more')} onPress={() => setIsMenuOpen(true)} />
          </>
        ) : (
          <IconButton icon="clock" label={t('stock.menu.history')} onPress={() => router.push('/stock-history')} />
        )}
      </TabHeader>
      {isMenuOpen && (
        <OptionSheet
          title={t('tabs.stock')}
          options={MENU_ITEMS.map(({ name, icon, route }) => ({
            value: route,
            icon,
            label: t(`stock.menu.${name}`),
            detail: t(`stock.menuHints.${name}`),
          }))}
          onSelect={(route) => router.push(route)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
