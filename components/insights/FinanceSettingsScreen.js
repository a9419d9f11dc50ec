import { useSaveForm } from '../../hooks/useSaveForm';
import { useDocument } from '../../hooks/useSubscription';
import { goBack } from '../../lib/navigation';
import { mapResource } from '../../lib/resourceState';
import { useStaff } from '../../providers/StaffContext';
import { FormScreen } from '../form/FormScreen';
import { ResourceScreen } from '../ui/ResourceScreen';

function SettingsForm({ title, children, ...formOptions }) {
  const { store } = useStaff();
  const form = useSaveForm({
    ...formOptions,
    input: { storeId: store.id },
    onClose: goBack,
  });
  return (
    <FormScreen form={form} title={title} subtitle={store.name}>
      {children}
    </FormScreen>
  );
}

/** A form over part of the store's finance settings. `getInitialValues(settings)` picks that part. */
export function FinanceSettingsScreen({ getInitialValues, ...props }) {
  const { store } = useStaff();
  const resource = mapResource(useDocument(`financeSettings/${store.id}`), (settings) =>
    getInitialValues(settings ?? {}),
  );
  return (
    <ResourceScreen title={props.title} resource={resource}>
      {(initialValues) => <SettingsForm {...props} initialValues={initialValues} />}
    </ResourceScreen>
  );
}
