import { useMemo } from 'react';
import { queryCategories, queryGoods } from '../../domain/queries/stock.js';
import { combineResources, mapResource } from '../../lib/resourceState';
import { useFormat } from '../useFormat';
import { useCollection } from '../useSubscription';

function useListByName(spec, includeInactive) {
  const { language } = useFormat();
  const resource = useCollection(spec, { isCached: true });
  const { data } = resource;
  const sortedItems = useMemo(() => {
    const collator = new Intl.Collator(language);
    return data
      ?.filter((item) => includeInactive || item.active)
      .sort((left, right) => collator.compare(left.name, right.name));
  }, [data, includeInactive, language]);
  return mapResource(resource, () => sortedItems);
}

/** A cached resource of the chain's active `{ goods, categories }`, by name. Each array is stable until it changes. */
export function useCatalog({ includeInactive = false } = {}) {
  return combineResources({
    goods: useListByName(queryGoods(), includeInactive),
    categories: useListByName(queryCategories(), includeInactive),
  });
}
