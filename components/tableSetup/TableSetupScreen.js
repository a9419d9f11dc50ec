import { router } from 'expo-router';
import { useState } from 'react';
import { queryStoreTables } from '../../domain/queries/core.js';
import { useTableTypes } from '../../hooks/sessions/useTableTypes';
import { useFormat } from '../../hooks/useFormat';
import { useCollection } from '../../hooks/useSubscription';
import { sizes } from '../../lib/design/tokens';
import { useStaff } from '../../providers/StaffContext';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { EditTableSheet } from './EditTableSheet';

function TableList() {
  const { t, formatRate } = useFormat();
  const { store } = useStaff();
  const tables = useCollection(queryStoreTables({ storeId: store.id }));
  const [editedTable, setEditedTable] = useState(null);
  return (
    <>
      <ResourceList
        resource={tables}
        empty={{ icon: 'grid', title: t('tableSetup.empty'), message: t('tableSetup.emptyHint') }}
        renderItem={(table) => (
          <ListRow
            title={table.label}
            subtitle={table.tableTypeName}
            value={formatRate(table.rateCentsPerHour)}
            trailing={!table.active && <Badge label={t('common.inactive')} />}
            onPress={() => setEditedTable(table)}
          />
        )}
      />
      {editedTable && <EditTableSheet table={editedTable} onClose={() => setEditedTable(null)} />}
    </>
  );
}

function TableTypeList() {
  const { t } = useFormat();
  return (
    <ResourceList
      resource={useTableTypes()}
      empty={{ icon: 'clock', title: t('tableSetup.noTypes'), message: t('tableSetup.noTypesHint') }}
      renderItem={({ id, name, rateWindows }) => (
        <ListRow
          icon="clock"
          title={name}
          subtitle={t('tableSetup.windowCount', { count: rateWindows.length })}
          onPress={() => router.push({ pathname: '/table-setup/type', params: { tableTypeId: id } })}
        />
      )}
    />
  );
}

const SECTIONS = {
  tables: { List: TableList, addRoute: '/table-setup/new' },
  types: { List: TableTypeList, addRoute: '/table-setup/type' },
};

export function TableSetupScreen() {
  const { t } = useFormat();
  const { store } = useStaff();
  const [sectionName, setSectionName] = useState('tables');
  const { List, addRoute } = SECTIONS[sectionName];
  return (
    <Screen
      scroll={false}
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t('tableSetup.title')} subtitle={store.name} />}
      footer={
        <Button flex={1} icon="plus" label={t(`tableSetup.add.${sectionName}`)} onPress={() => router.push(addRoute)} />
      }
    >
      <SegmentedControl
        options={Object.keys(SECTIONS).map((value) => ({ value, label: t(`tableSetup.sections.${value}`) }))}
        value={sectionName}
        onChange={setSectionName}
      />
      <List />
    </Screen>
  );
}
