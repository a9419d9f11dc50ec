import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createChainSchema } from '../../domain/setup/schemas.js';
import { useDeviceCountry } from '../../hooks/accounts/useDeviceCountry';
import { useCommand } from '../../hooks/useCommand';
import { useForm } from '../../hooks/useForm';
import { getCountryCurrency } from '../../lib/setup/regions';
import { useRuntime } from '../../providers/AccountProvider';
import { useServices } from '../../providers/ServicesProvider';
import { WelcomeScreen } from '../auth/WelcomeScreen';
import { FormBody } from '../form/FormBody';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { ChainFields } from './ChainFields';

export function CreateChainScreen() {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { generateId } = useServices();
  const country = useDeviceCountry();
  const createChain = useCommand('createChain');
  const [chainId] = useState(() => generateId());
  const isCreatedRef = useRef(false);
  const form = useForm({
    schema: createChainSchema,
    input: { chainId },
    initialValues: { ownerName: '', name: '', country, currency: getCountryCurrency(country) },
    async onSubmit(input) {
      if (!isCreatedRef.current) await createChain(input);
      isCreatedRef.current = true;
      // The new token names the chain, which leaves the sign-in routes.
      await api.refreshClaims();
    },
  });

  return (
    <WelcomeScreen
      hasBack
      title={t('setup.chainTitle')}
      message={t('setup.chainMessage')}
      footer={
        <Button flex={1} label={t('setup.createChain')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <FormBody form={form}>
        <TextField name="ownerName" label={t('setup.ownerName')} autoComplete="name" autoCapitalize="words" />
        <ChainFields suggestsCurrency />
      </FormBody>
    </WelcomeScreen>
  );
}
