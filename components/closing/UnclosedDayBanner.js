import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useClosingHint } from '../../hooks/closing/useClosingHint';
import { Banner } from '../ui/Banner';

/** Points out the selected store's oldest unclosed day to those who can close it. */
export function UnclosedDayBanner() {
  const { t } = useTranslation();
  const { text, isOverdue } = useClosingHint();
  if (!isOverdue) return null;
  return (
    <Banner
      tone="warning"
      icon="moon"
      message={text}
      actionLabel={t('closing.review')}
      onPress={() => router.push('/daily-close')}
    />
  );
}
