import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useChainId } from '../../hooks/useChainId';
import { clearLastHallId } from '../../lib/portal/lastHall';
import { useAccount } from '../../providers/AccountProvider';
import { Button } from '../ui/Button';

/** Staff are led to Me instead, whose sign-out first warns about commands that are still queued. */
export function SignOutButton() {
  const { t } = useTranslation();
  const { signOut } = useAccount();
  const isStaff = Boolean(useChainId());

  async function handleSignOut() {
    await clearLastHallId();
    await signOut();
  }

  return isStaff ? (
    <Button variant="link" label={t('portal.backToWork')} onPress={() => router.dismissTo('/me')} />
  ) : (
    <Button variant="link" label={t('shell.signOut')} onPress={handleSignOut} />
  );
}
