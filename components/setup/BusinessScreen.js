import { useState } from 'react';
import { sizes } from '../../lib/design/tokens';
import { formatHour } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { getCountryName } from '../../lib/setup/regions';
import { getTimezoneName } from '../../lib/setup/timezones';
import { useStaff } from '../../providers/StaffContext';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';
import { ChainSheet } from './ChainSheet';
import { StoreAddedSheet } from './StoreAddedSheet';
import { StoreSheet } from './StoreSheet';

function ChainCard() {
  const { t, language, formatPercent } = useFormat();
  const { chain } = useStaff();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card isSubtle>
      <Row justify="space-between">
        <Text variant="title">{chain.name}</Text>
        <IconButton icon="edit-2" label={t('business.editLabel')} onPress={() => setIsEditing(true)} />
      </Row>
      <ValueRow label={t('setup.country')} value={getCountryName(chain.country, language)} />
      <ValueRow label={t('setup.currency')} value={chain.currency} />
      <ValueRow label={t('business.discountLimitShort')} value={formatPercent(chain.discountLimitPct)} />
      {isEditing && <ChainSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

export function BusinessScreen() {
  const { t, language } = useFormat();
  const { chainStores } = useStaff();
  const [addedStore, setAddedStore] = useState(null);
  const [storeSheet, setStoreSheet] = useState(null);
  const stores = [...chainStores].sort(
    (left, right) =>
      right.active - left.active || left.createdAt - right.createdAt || left.name.localeCompare(right.name),
  );
  return (
    <Screen
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t('business.title')} />}
      footer={
        <Button flex={1} icon="plus" label={t('business.addStore')} onPress={() => setStoreSheet({ store: null })} />
      }
    >
      <ChainCard />
      <SectionHeader title={t('business.stores')} />
      <RowGroup>
        {stores.map((store) => (
          <ListRow
            key={store.id}
            icon="map-pin"
            tone={store.active ? 'accent' : 'neutral'}
            title={store.name}
            subtitle={t('business.storeSummary', {
              timezone: getTimezoneName(store.timezone, language),
              time: formatHour(store.openHour),
            })}
            trailing={!store.active && <Badge label={t('common.inactive')} />}
            onPress={() => setStoreSheet({ store })}
          />
        ))}
      </RowGroup>
      {storeSheet && (
        <StoreSheet store={storeSheet.store} onAdded={setAddedStore} onClose={() => setStoreSheet(null)} />
      )}
      {addedStore && <StoreAddedSheet store={addedStore} onClose={() => setAddedStore(null)} />}
    </Screen>
  );
}
