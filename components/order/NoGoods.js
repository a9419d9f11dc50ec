import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../providers/StaffContext';
import { EmptyState } from '../ui/EmptyState';
import { ResourceView } from '../ui/ResourceView';

/** What shows in place of the goods tiles: the catalogue's state, no search results, or an empty catalogue. */
export function NoGoods({ resource, isSearching }) {
  const { t } = useTranslation();
  const canAddGoods = useStaff().can('stock.manage');
  const action = {
    icon: 'plus',
    variant: 'secondary',
    label: t('order.newGoods'),
    onPress: () => router.push('/goods/edit'),
  };
  return (
    <ResourceView resource={resource} showsAge={false}>
      {() =>
        isSearching ? (
          <EmptyState icon="search" tone="neutral" title={t('states.noResults')} message={t('states.noResultsHint')} />
        ) : (
          <EmptyState
            icon="coffee"
            title={t('order.noGoods')}
            message={t(canAddGoods ? 'order.noGoodsHint' : 'order.noGoodsForStaffHint')}
            action={canAddGoods ? action : null}
          />
        )
      }
    </ResourceView>
  );
}
