import { queryDistributions } from '../../domain/queries/insights.js';
import { useFormat } from '../../hooks/useFormat';
import { usePagedCollection } from '../../hooks/useSubscription';
import { useStaff } from '../../providers/StaffContext';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ResourceView } from '../ui/ResourceView';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

/** The selected store's applied revenue splits and tax provisions. Shows nothing until there is one. */
export function DistributionList() {
  const { t, formatMoney, formatMonth } = useFormat();
  const { store } = useStaff();
  const resource = usePagedCollection(queryDistributions({ storeId: store.id }));
  if (resource.data?.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('insights.distributions', { store: store.name })} />
      <ResourceView resource={resource} showsAge={false}>
        {(distributions) => (
          <RowGroup>
            {distributions.map(({ id, kind, month, amount, parts }) => (
              <ListRow
                key={id}
                icon={kind === 'tax_note' ? 'file-text' : 'pie-chart'}
                title={t(`insights.distribution.${kind}`, { month: formatMonth(month) })}
                subtitle={parts.map((part) => `${part.name} ${formatMoney(part.amount)}`).join(' · ')}
                value={formatMoney(amount)}
              />
            ))}
          </RowGroup>
        )}
      </ResourceView>
      {resource.hasMore && <Button variant="link" label={t('insights.showEarlier')} onPress={resource.loadMore} />}
    </>
  );
}
