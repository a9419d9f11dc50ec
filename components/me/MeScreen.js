import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getWallClock } from '../../domain/time.js';
import { useRoles } from '../../hooks/staff/useRoles';
import { useClockValue } from '../../hooks/useNow';
import { useStaff } from '../../providers/StaffContext';
import { ShiftCard } from '../attendance/ShiftCard';
import { SignOutButton } from '../auth/SignOutButton';
import { UnfinishedImportBanners } from '../imports/UnfinishedImportBanners';
import { StoreSwitchSheet } from '../shell/StoreSwitchSheet';
import { TabHeader } from '../shell/TabHeader';
import { PermissionSummary } from '../staff/PermissionSummary';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { MeLinks } from './MeLinks';
import { MeSettings } from './MeSettings';

function getDayPeriod(hour) {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function RoleAndStoreChips() {
  const { t } = useTranslation();
  const { user, store } = useStaff();
  const roleName = useRoles().getRoleName(user.roleId);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Row wrap style={{ rowGap: 0 }}>
      <Chip icon="shield" label={roleName} onPress={() => setOpenSheet('role')} />
      <Chip
        icon="map-pin"
        trailingIcon="chevron-down"
        label={store.name}
        aria-label={t('shell.switchStoreFrom', { store: store.name })}
        onPress={() => setOpenSheet('store')}
      />
      {openSheet === 'role' && (
        <Sheet title={roleName} subtitle={t('me.roleHint')} onClose={closeSheet}>
          <PermissionSummary permissions={user.permissions} />
        </Sheet>
      )}
      {openSheet === 'store' && <StoreSwitchSheet onClose={closeSheet} />}
    </Row>
  );
}

export function MeScreen() {
  const { t } = useTranslation();
  const { user, store } = useStaff();
  const dayPeriod = useClockValue((now) =>
    getDayPeriod(getWallClock({ timestampMs: now, timezone: store.timezone }).hour),
  );
  return (
    <Screen isTab header={<TabHeader eyebrow={t(`me.greetings.${dayPeriod}`)} title={user.name} />}>
      <RoleAndStoreChips />
      <UnfinishedImportBanners />
      <ShiftCard />
      <MeLinks />
      <MeSettings />
      <SignOutButton />
    </Screen>
  );
}
