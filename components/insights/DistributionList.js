import { queryDistributions } from '../../domain/queries/insights.js';
import { useFormat } from '../../hooks/useFormat';
import { usePagedCollection } from '../../hooks/useSubscription';
import { useStaff } from '../../providers/StaffContext';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ResourceView } from '../ui/ResourceView';
import { SectionHeader } from '../ui/SectionHeader';
import { ValueRow } from '../ui/ValueRow';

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
        {(distributions) =>
          distributions.map(({ id, kind, month, amount, parts }) => (
            <Card key={id} gap="xxs">
              <ListRow
                icon={kind === 'tax_note' ? 'file-text' : 'pie-chart'}
                title={t(`insights.distribution.${kind}`, { month: formatMonth(month) })}
                value={formatMoney(amount)}
              />
              {parts.map((part, index) => (
                <ValueRow key={index} label={part.name} value={formatMoney(part.amount)} />
              ))}
            </Card>
          ))
        }
      </ResourceView>
      {resource.hasMore && <Button variant="link" label={t('insights.showEarlier')} onPress={resource.loadMore} />}
    </>
  );
}
