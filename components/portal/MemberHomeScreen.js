import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerQueryPolling } from '../../hooks/portal/useServerQueryPolling';
import { sizes } from '../../lib/design/tokens';
import { goBack } from '../../lib/navigation';
import { useMembership } from '../../providers/MembershipContext';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { BookingPage } from './BookingPage';
import { MemberCodeSheet } from './MemberCodeSheet';
import { MemberSettingsSheet } from './MemberSettingsSheet';
import { OwnCardPage } from './OwnCardPage';
import { ReserveTableSheet } from './ReserveTableSheet';

const PAGES = {
  card: { Page: OwnCardPage, ActionSheet: MemberCodeSheet, icon: 'maximize' },
  book: { Page: BookingPage, ActionSheet: ReserveTableSheet, icon: 'calendar' },
};

export function MemberHomeScreen() {
  const { t } = useTranslation();
  const { hall, member } = useMembership();
  const [pageName, setPageName] = useState('card');
  const [OpenSheet, setOpenSheet] = useState(null);
  const { Page, ActionSheet, icon } = PAGES[pageName];
  const openSheet = (Sheet) => setOpenSheet(() => Sheet);

  useServerQueryPolling();

  const header = (
    <>
      <ScreenHeader title={hall.name} subtitle={member.name} onBack={router.canGoBack() ? goBack : null}>
        <IconButton icon="settings" label={t('portal.settings')} onPress={() => openSheet(MemberSettingsSheet)} />
      </ScreenHeader>
      <SegmentedControl
        options={Object.keys(PAGES).map((value) => ({ value, label: t(`portal.pages.${value}.name`) }))}
        value={pageName}
        onChange={setPageName}
      />
    </>
  );
  const footer = (
    <Button flex={1} icon={icon} label={t(`portal.pages.${pageName}.action`)} onPress={() => openSheet(ActionSheet)} />
  );
  return (
    <Screen scroll={false} maxWidth={sizes.formWidth} header={header} footer={footer}>
      <Page />
      {OpenSheet && <OpenSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
