import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { queryInbox } from '../../domain/queries/core.js';
import { useCollection } from '../../hooks/useSubscription';
import { useStaff } from '../../providers/StaffContext';
import { IconButton } from '../ui/IconButton';

const MAX_COUNTED_MESSAGES = 100;

export function InboxButton() {
  const { t } = useTranslation();
  const { user } = useStaff();
  const count =
    useCollection({ ...queryInbox({ userId: user.id, readAt: null }), limit: MAX_COUNTED_MESSAGES }).data?.length ?? 0;
  return (
    <IconButton
      icon="bell"
      badgeCount={count}
      label={t('shell.inboxButton', { count })}
      onPress={() => router.push('/inbox')}
    />
  );
}
