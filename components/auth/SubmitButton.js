import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

/** Reads "Retry" after a failure that no field caused, such as an unreachable server. */
export function SubmitButton({ form, label }) {
  const { t } = useTranslation();
  return (
    <Button
      label={form.status ? t('common.retry') : label}
      icon={form.status ? 'refresh-cw' : undefined}
      isLoading={form.isSubmitting}
      onPress={form.submitForm}
    />
  );
}
