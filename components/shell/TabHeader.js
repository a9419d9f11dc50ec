import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStaff } from '../../providers/StaffContext';
import { InboxButton } from '../inbox/InboxButton';
import { SyncBanner } from '../sync/SyncBanner';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { StoreSwitchSheet } from './StoreSwitchSheet';

/** The header of a tab: the store switch (or `eyebrow`) over the title, `children` as icon buttons, and the bell. */
export function TabHeader({ title, eyebrow, allowsAllStores = false, children }) {
  const { t } = useTranslation();
  const { store, stores, isAllStoresSelected } = useStaff();
  const [isSwitching, setIsSwitching] = useState(false);
  const storeLabel = allowsAllStores && isAllStoresSelected ? t('shell.allStores') : store.name;
  const canSwitch = !eyebrow && stores.length > 1;
  const Heading = canSwitch ? Touchable : View;

  return (
    <>
      <Row>
        <Heading
          style={{ flex: 1 }}
          {...(canSwitch && {
            label: t('shell.switchStoreFrom', { store: storeLabel }),
            onPress: () => setIsSwitching(true),
          })}
        >
          <Row gap="xxs">
            <Text variant="label" color="muted" numberOfLines={1}>
              {eyebrow ?? storeLabel}
            </Text>
            {canSwitch && <Icon name="chevron-down" size="small" color="muted" />}
          </Row>
          <Text variant="title" role="heading" numberOfLines={1}>
            {title}
          </Text>
        </Heading>
        {children}
        <InboxButton />
      </Row>
      <SyncBanner />
      {isSwitching && <StoreSwitchSheet allowsAllStores={allowsAllStores} onClose={() => setIsSwitching(false)} />}
    </>
  );
}
