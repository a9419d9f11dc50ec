import { useTranslation } from 'react-i18next';
import { useStoreForm } from '../../hooks/setup/useStoreForm';
import { useFeedback } from '../../hooks/useFeedback';
import { useStaff } from '../../providers/StaffContext';
import { SignOutButton } from '../auth/SignOutButton';
import { WelcomeScreen } from '../auth/WelcomeScreen';
import { FormBody } from '../form/FormBody';
import { Button } from '../ui/Button';
import { StoreFields } from './StoreFields';

export function FirstStoreScreen() {
  const { t } = useTranslation();
  const { chain } = useStaff();
  const { showSuccess } = useFeedback();
  const form = useStoreForm({ onSuccess: () => showSuccess(t('business.storeAdded')) });
  return (
    <WelcomeScreen
      title={t('setup.firstStoreTitle')}
      message={t('setup.firstStoreMessage', { chainName: chain.name })}
      footer={
        <Button flex={1} label={t('setup.createStore')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <FormBody form={form}>
        <StoreFields />
      </FormBody>
      <SignOutButton variant="link" style={{ marginTop: 'auto' }} />
    </WelcomeScreen>
  );
}
