import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStaffResource } from '../../hooks/useStaffResource';
import { FormatContext } from '../../providers/FormatContext';
import { StaffContext } from '../../providers/StaffContext';
import { SignOutButton } from '../auth/SignOutButton';
import { PushAlerts } from '../inbox/PushAlerts';
import { StoreChoiceScreen } from '../setup/StoreChoiceScreen';
import { EmptyState } from '../ui/EmptyState';
import { ResourceView } from '../ui/ResourceView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/** Renders `children` once the user, the chain and a store are known. */
export function StaffGate({ children }) {
  const { t } = useTranslation();
  const { resource, staff, isDeactivated } = useStaffResource();
  const currency = staff?.chain.currency;
  const timezone = staff?.store?.timezone ?? 'UTC';
  const formatSettings = useMemo(() => ({ currency, timezone }), [currency, timezone]);

  if (isDeactivated || !staff) {
    return (
      <Screen
        header={<ScreenHeader title={t('shell.appName')} onBack={null} />}
        footer={(isDeactivated || resource.error) && <SignOutButton flex={1} />}
      >
        {isDeactivated ? (
          <EmptyState
            icon="user-x"
            tone="neutral"
            title={t('shell.deactivated')}
            message={t('shell.deactivatedHint')}
          />
        ) : (
          <ResourceView resource={resource}>{() => null}</ResourceView>
        )}
      </Screen>
    );
  }
  return (
    <StaffContext value={staff}>
      <FormatContext value={formatSettings}>
        <View testID="signed-in" style={{ flex: 1 }}>
          <PushAlerts />
          {staff.store ? (
            children
          ) : (
            <View testID="store-picker" style={{ flex: 1 }}>
              <StoreChoiceScreen />
            </View>
          )}
        </View>
      </FormatContext>
    </StaffContext>
  );
}
