import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../lib/design/tokens';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { DiscardSheet } from './DiscardSheet';
import { FormBody } from './FormBody';
import { FormError } from './FormError';

/** A full-screen form from `useForm` or `useCommandForm`. Leaving with unsaved changes asks first. */
export function FormScreen({ form, title, subtitle, submitLabel, headerActions, onBack, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(form.dirty && !form.isSubmitting, ({ data }) => setBlockedAction(data.action));

  const header = (
    <ScreenHeader title={title} subtitle={subtitle} onBack={onBack}>
      {headerActions}
    </ScreenHeader>
  );
  // A long form's error may be scrolled out of view, so the footer reports it.
  const footer = (
    <Column gap="xs" fill>
      <FormError form={form} pointsToFields />
      <Button label={submitLabel ?? t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </Column>
  );
  return (
    <Screen header={header} footer={footer} maxWidth={sizes.formWidth}>
      <FormBody form={form} hidesError>
        {children}
      </FormBody>
      {blockedAction && (
        <DiscardSheet onDiscard={() => navigation.dispatch(blockedAction)} onClose={() => setBlockedAction(null)} />
      )}
    </Screen>
  );
}
