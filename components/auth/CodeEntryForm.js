import { formatIdentifier } from '../../domain/accounts/identifier.js';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  CODE_RESEND_DELAY_MS,
  MIN_PASSWORD_LENGTH,
  verifyCodeSchema,
} from '../../domain/accounts/schemas.js';
import { useCountdown } from '../../hooks/accounts/useCountdown';
import { useSignInApi } from '../../hooks/accounts/useSignInApi';
import { useFeedback } from '../../hooks/useFeedback';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../lib/design/tokens';
import { FormBody } from '../form/FormBody';
import { TextField } from '../form/TextField';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';
import { PasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';

function ResendButton({ identifier }) {
  const { t, language } = useFormat();
  const { showSuccess } = useFeedback();
  const { requestCode } = useSignInApi();
  const [secondsLeft, restartCountdown] = useCountdown(CODE_RESEND_DELAY_MS);

  async function handleResend() {
    await requestCode({ identifier, language });
    restartCountdown();
    showSuccess(t('signIn.codeResent'));
  }

  if (secondsLeft === 0) return <Button variant="link" label={t('signIn.resend')} onPress={handleResend} />;
  return (
    <Text color="muted" align="center" style={{ paddingVertical: spacing.sm }}>
      {t('signIn.resendIn', { secondsLeft })}
    </Text>
  );
}

/** Takes the code that was just sent to `identifier`, and with `setsPassword` a new password, and signs in. */
export function CodeEntryForm({ identifier, setsPassword = false, onChangeIdentifier, onSuccess }) {
  const { t } = useFormat();
  const { signInWithCode } = useSignInApi();
  const form = useForm({
    schema: verifyCodeSchema,
    input: { identifier },
    initialValues: setsPassword ? { code: '', newPassword: '' } : { code: '' },
    async onSubmit(input) {
      await signInWithCode(input);
      onSuccess?.();
    },
  });

  return (
    <Column gap="md">
      <Banner
        tone="accent"
        icon="send"
        message={t('signIn.codeSent', { identifier: formatIdentifier(identifier) })}
        actionLabel={onChangeIdentifier && t('signIn.change')}
        onPress={onChangeIdentifier}
      />
      <FormBody form={form}>
        <TextField
          name="code"
          label={t('signIn.code')}
          hint={t('signIn.codeHint', { minutes: CODE_LIFETIME_MINUTES })}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          maxLength={CODE_LENGTH}
          submitsForm
        />
        {setsPassword && (
          <PasswordField
            name="newPassword"
            label={t('signIn.newPassword')}
            hint={t('signIn.newPasswordHint', { limit: MIN_PASSWORD_LENGTH })}
            autoComplete="new-password"
          />
        )}
      </FormBody>
      <Column gap="xxs">
        <SubmitButton form={form} label={t(setsPassword ? 'signIn.savePassword' : 'signIn.continue')} />
        <ResendButton identifier={identifier} />
      </Column>
    </Column>
  );
}
