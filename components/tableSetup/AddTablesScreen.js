import { useTranslation } from 'react-i18next';
import { queryStoreTables } from '../../domain/queries/core.js';
import { createTablesSchema } from '../../domain/tables/schemas.js';
import { getNextTableNumber, listTableLabels } from '../../domain/tables/tableLabels.js';
import { useFeedback } from '../../hooks/useFeedback';
import { useCommandForm } from '../../hooks/useForm';
import { useCollection } from '../../hooks/useSubscription';
import { goBack } from '../../lib/navigation';
import { useStaff } from '../../providers/StaffContext';
import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { Badge } from '../ui/Badge';
import { Field } from '../ui/Field';
import { Grid } from '../ui/Grid';
import { ResourceScreen } from '../ui/ResourceScreen';
import { Row } from '../ui/Row';
import { TablePricingFields } from './TablePricingFields';

const labelRangeSchema = createTablesSchema.pick({ prefix: true, firstNumber: true, tableCount: true });
const DEFAULT_PREFIX = 'T';

function AddTablesForm({ tables }) {
  const { t } = useTranslation();
  const { store } = useStaff();
  const { showSuccess } = useFeedback();
  const usedLabels = tables.map(({ label }) => label);
  const getFirstNumber = (prefix) => String(getNextTableNumber(usedLabels, prefix.trim()));
  const form = useCommandForm({
    commandName: 'createTables',
    schema: createTablesSchema,
    input: { storeId: store.id },
    initialValues: {
      prefix: DEFAULT_PREFIX,
      firstNumber: getFirstNumber(DEFAULT_PREFIX),
      tableCount: '6',
      rate: '',
      tableTypeId: null,
    },
    onSuccess({ tableIds }) {
      showSuccess(t('tableSetup.added', { count: tableIds.length }));
      goBack();
    },
  });
  const labelRange = labelRangeSchema.safeParse(form.values).data;

  return (
    <FormScreen
      form={form}
      title={t('tableSetup.add.tables')}
      subtitle={store.name}
      submitLabel={t('tableSetup.saveTables')}
    >
      <TextField
        name="prefix"
        label={t('tableSetup.prefix')}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={(prefix) => form.setValues({ ...form.values, prefix, firstNumber: getFirstNumber(prefix) })}
      />
      <Grid gap="sm">
        <TextField name="firstNumber" label={t('tableSetup.firstNumber')} inputMode="numeric" />
        <TextField name="tableCount" label={t('tableSetup.tableCount')} inputMode="numeric" />
      </Grid>
      <TablePricingFields />
      {labelRange && (
        <Field label={t('tableSetup.preview')}>
          <Row wrap>
            {listTableLabels(labelRange).map((label) => (
              <Badge key={label} label={label} tone="accent" />
            ))}
          </Row>
        </Field>
      )}
    </FormScreen>
  );
}

export function AddTablesScreen() {
  const { t } = useTranslation();
  const { store } = useStaff();
  return (
    <ResourceScreen
      title={t('tableSetup.add.tables')}
      resource={useCollection(queryStoreTables({ storeId: store.id }))}
    >
      {(tables) => <AddTablesForm tables={tables} />}
    </ResourceScreen>
  );
}
