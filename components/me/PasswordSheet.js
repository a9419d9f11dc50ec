import { useState } from 'react';
import { formatIdentifier } from '../../domain/accounts/identifier.js';
import { useSignInApi } from '../../hooks/accounts/useSignInApi';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useStaff } from '../../providers/StaffContext';
import { CodeEntryForm } from '../auth/CodeEntryForm';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** A code proves the user rather than the current password, which someone who signs in by code never had. */
export function PasswordSheet({ onClose }) {
  const { t, language } = useFormat();
  const { user, chain } = useStaff();
  const { requestCode } = useSignInApi();
  const { showSuccess } = useFeedback();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const identifier = user.email ?? user.phone;

  async function handleSendCode() {
    await requestCode({ identifier, language });
    setIsCodeSent(true);
  }

  function handleSuccess() {
    showSuccess(t('me.passwordSaved'));
    onClose();
  }

  return (
    <Sheet title={t('me.password')} onClose={onClose}>
      {isCodeSent ? (
        <CodeEntryForm identifier={identifier} setsPassword onSuccess={handleSuccess} />
      ) : (
        <>
          <Text color="muted">
            {t('me.passwordMessage', { identifier: formatIdentifier(identifier, chain.country) })}
          </Text>
          <Button icon="send" label={t('signIn.sendCode')} onPress={handleSendCode} />
        </>
      )}
    </Sheet>
  );
}
