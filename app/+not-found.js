import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title={t('shell.notFound')}
        message={t('shell.notFoundHint')}
        action={{ label: t('shell.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
