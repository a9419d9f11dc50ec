import { useFormat } from '../../hooks/useFormat';
import { BarRow } from '../reports/BarRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { ChangeBadge } from './ChangeBadge';

export function StoreRanking({ ranking, onPressStore }) {
  const { t, formatCents } = useFormat();
  const largestCents = Math.max(ranking[0].revenueCents, 1);
  return (
    <>
      <SectionHeader title={t('dashboard.stores')} />
      <RowGroup>
        {ranking.map(({ store, revenueCents, transactionCount, changePct }, index) => (
          <BarRow
            key={store.id}
            title={`${index + 1}. ${store.name}`}
            value={formatCents(revenueCents)}
            detail={t('dashboard.billCount', { count: transactionCount })}
            fraction={revenueCents / largestCents}
            trailing={changePct !== null && <ChangeBadge changePct={changePct} />}
            onPress={() => onPressStore(store.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
