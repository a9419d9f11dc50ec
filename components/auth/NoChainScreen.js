import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIdentifier } from '../../domain/accounts/identifier.js';
import { useFeedback } from '../../hooks/useFeedback';
import { useAccount } from '../../providers/AccountProvider';
import { MemberEntryButton } from '../portal/MemberEntryButton';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { WelcomeScreen } from './WelcomeScreen';

/** For a signed-in account that is staff nowhere. */
export function NoChainScreen() {
  const { t } = useTranslation();
  const { account, runtime, signOut } = useAccount();
  const { api } = runtime;
  const { showError } = useFeedback();

  // A chain that was created just before the app closed is missing from the token until this runs.
  useEffect(() => {
    let isMounted = true;
    api.refreshClaims().catch((error) => isMounted && showError(error));
    return () => {
      isMounted = false;
    };
  }, [api, showError]);

  return (
    <WelcomeScreen
      title={t('signIn.noChainTitle')}
      message={t('signIn.noChainMessage', { identifier: formatIdentifier(account.phone ?? account.email) })}
      footer={<Button flex={1} variant="secondary" icon="log-out" label={t('shell.signOut')} onPress={signOut} />}
    >
      <RowGroup>
        <ListRow
          icon="mail"
          tone="info"
          title={t('signIn.noChainStaff')}
          subtitle={t('signIn.noChainStaffHint')}
          onPress={signOut}
        />
        <ListRow
          icon="plus"
          title={t('signIn.newHall')}
          subtitle={t('signIn.noChainOwnerHint')}
          onPress={() => router.push('/new-hall')}
        />
      </RowGroup>
      <MemberEntryButton />
    </WelcomeScreen>
  );
}
