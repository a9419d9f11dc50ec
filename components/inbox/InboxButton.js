import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUnreadMessages } from '../../hooks/inbox/useUnreadMessages';
import { IconButton } from '../ui/IconButton';

export function InboxButton() {
  const { t } = useTranslation();
  const count = useUnreadMessages().length;
  return (
    <IconButton
      icon="bell"
      badgeCount={count}
      label={t('shell.inboxButton', { count })}
      onPress={() => router.push('/inbox')}
    />
  );
}
