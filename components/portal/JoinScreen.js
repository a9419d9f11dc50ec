import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../domain/phone.js';
import { joinHallSchema } from '../../domain/portal/schemas.js';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useCommandForm } from '../../hooks/useForm';
import { useAccount } from '../../providers/AccountProvider';
import { useMembership } from '../../providers/MembershipContext';
import { SignOutButton } from '../auth/SignOutButton';
import { FormBody } from '../form/FormBody';
import { TextField } from '../form/TextField';
import { PinField } from '../members/PinField';
import { Button } from '../ui/Button';
import { HallStoreField } from './HallStoreField';
import { PortalBenefits } from './PortalBenefits';
import { WelcomeLayout } from './WelcomeLayout';

function JoinForm() {
  const { t } = useTranslation();
  const { chainId, hall, homeStore } = useMembership();
  const { showSuccess } = useFeedback();
  const form = useCommandForm({
    commandName: 'joinHall',
    schema: joinHallSchema,
    input: { chainId },
    initialValues: { name: '', pin: '', storeId: homeStore.id },
    onSuccess: () => showSuccess(t('portal.join.success', { name: hall.name })),
  });
  return (
    <FormBody form={form}>
      <TextField name="name" label={t('portal.join.name')} autoComplete="name" autoCapitalize="words" />
      <HallStoreField label={t('portal.join.store')} />
      <PinField label={t('members.pin.optional')} hint={t('portal.join.pinHint')} />
      <Button label={t('portal.join.submit')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </FormBody>
  );
}

function getJoinStep({ phone }, { hasUnlinkedCard, openStores }) {
  if (!phone) return 'phoneNeeded';
  if (hasUnlinkedCard) return 'cardFound';
  return openStores.length > 0 ? 'newMember' : 'notOpen';
}

export function JoinScreen() {
  const { t } = useTranslation();
  const { account } = useAccount();
  const membership = useMembership();
  const { chainId, hall } = membership;
  const linkOwnCard = useCommand('linkOwnCard');
  const step = getJoinStep(account, membership);
  const phone = account.phone && formatPhone(account.phone, hall.country);
  return (
    <WelcomeLayout title={hall.name} message={t(`portal.join.steps.${step}`, { phone })}>
      {step === 'newMember' && <JoinForm />}
      {step === 'cardFound' && <Button label={t('portal.join.openCard')} onPress={() => linkOwnCard({ chainId })} />}
      {step === 'cardFound' && <PortalBenefits />}
      <SignOutButton variant="link" />
    </WelcomeLayout>
  );
}
