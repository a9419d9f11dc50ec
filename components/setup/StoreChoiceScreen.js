import { ACCESS } from '../../domain/permissions.js';
import { MINUTE_MS } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useStaff } from '../../providers/StaffContext';
import { SignOutButton } from '../auth/SignOutButton';
import { WelcomeScreen } from '../auth/WelcomeScreen';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { FirstStoreScreen } from './FirstStoreScreen';

/** Shown while no store is selected: the picker, or for a new owner the form that creates the first store. */
export function StoreChoiceScreen() {
  const { t, formatTime } = useFormat();
  const { user, stores, selectStore, can } = useStaff();
  const now = useNow(MINUTE_MS);
  const hasStores = stores.length > 0;
  if (!hasStores && can(ACCESS.owner)) return <FirstStoreScreen />;

  const hasSeveralTimezones = stores.some(({ timezone }) => timezone !== stores[0].timezone);
  return (
    <WelcomeScreen
      title={t(hasStores ? 'shell.chooseStore' : 'setup.noStoreTitle')}
      message={t(hasStores ? 'setup.chooseStoreMessage' : 'setup.noStoreMessage', { name: user.name })}
    >
      <RowGroup>
        {stores.map(({ id, name, timezone }) => (
          <ListRow
            key={id}
            icon="map-pin"
            title={name}
            subtitle={hasSeveralTimezones && t('setup.storeTime', { time: formatTime(now, timezone) })}
            onPress={() => selectStore(id)}
          />
        ))}
      </RowGroup>
      <SignOutButton variant="link" style={{ marginTop: 'auto' }} />
    </WelcomeScreen>
  );
}
