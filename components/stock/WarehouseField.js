import { ChoiceField } from '../form/ChoiceField';

/** A choice among the store's warehouses. A store with only its sales warehouse has nothing to choose. */
export function WarehouseField({ stock: { storeWarehouses }, ...props }) {
  if (storeWarehouses.length === 1) return null;
  return <ChoiceField options={storeWarehouses.map(({ id, label }) => ({ value: id, label }))} {...props} />;
}
