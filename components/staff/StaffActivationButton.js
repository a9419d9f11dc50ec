import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** Deactivates an active staff member and reactivates a deactivated one, after asking. */
export function StaffActivationButton({ staffUser: { id, name, active } }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const [isConfirming, setIsConfirming] = useState(false);
  const action = active ? 'deactivate' : 'reactivate';
  const runCommand = useCommand(active ? 'deactivateStaff' : 'reactivateStaff');

  async function handleConfirm() {
    await runCommand({ userId: id });
    showSuccess(t(`staff.${action}.done`, { name }));
  }

  return (
    <>
      <Button
        flex={1}
        variant={active ? 'danger' : 'secondary'}
        label={t(`staff.${action}.label`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t(`staff.${action}.title`, { name })}
          message={t(`staff.${action}.message`)}
          confirmLabel={t(`staff.${action}.label`)}
          isDestructive={active}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
