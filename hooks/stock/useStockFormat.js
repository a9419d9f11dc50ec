import { joinDetails } from '../../lib/i18n/joinDetails';
import { useFormat } from '../useFormat';

/** `useFormat`, with the formats of quantities and warehouse names. */
export function useStockFormat() {
  const format = useFormat();

  function formatQty(qty) {
    return `${qty < 0 ? '−' : ''}${format.formatCount(Math.abs(qty))}`;
  }

  return {
    ...format,
    formatQty,
    formatQtyChange: (qty) => `${qty > 0 ? '+' : ''}${formatQty(qty)}`,
    /** Takes an item of `useWarehouses`, and names its store unless that is `ownStoreId`. */
    formatWarehouse: ({ label, store }, ownStoreId) =>
      store.id === ownStoreId ? label : joinDetails([store.name, label]),
  };
}
