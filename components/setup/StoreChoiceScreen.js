import { useTranslation } from 'react-i18next';
import { useStaff } from '../../providers/StaffContext';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function StoreChoiceScreen() {
  const { t } = useTranslation();
  const { chain, stores, selectStore } = useStaff();
  return (
    <Screen header={<ScreenHeader title={t('shell.chooseStore')} subtitle={chain.name} onBack={null} />}>
      <RowGroup>
        {stores.map(({ id, name }) => (
          <ListRow key={id} icon="map-pin" title={name} onPress={() => selectStore(id)} />
        ))}
      </RowGroup>
    </Screen>
  );
}
