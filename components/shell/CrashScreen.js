import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** The error boundary of each route group. The command queue lives above it, so it keeps syncing. */
export function CrashScreen({ retry }) {
  const { t } = useTranslation();

  function handleRestart() {
    router.replace('/');
    return retry();
  }

  return (
    <Screen>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('shell.crashed')}
        message={t('shell.crashedHint')}
        action={{ label: t('shell.goHome'), onPress: handleRestart }}
      />
    </Screen>
  );
}
