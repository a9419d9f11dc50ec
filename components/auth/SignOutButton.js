import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAccount } from '../../providers/AccountProvider';
import { selectCommands } from '../../state/queueSlice';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

const UNSENT_STATUSES = ['pending', 'rejected', 'unconfirmed'];

function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const { signOut } = useAccount();
  const commandNames = useSelector(selectCommands)
    .filter(({ status }) => UNSENT_STATUSES.includes(status))
    .map(({ commandName }) => commandName);

  if (commandNames.length === 0) {
    return (
      <ConfirmSheet
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('shell.signOut')}
        onConfirm={signOut}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t('signOut.unsentTitle', { count: commandNames.length })}
      message={t('signOut.unsentMessage')}
      confirmLabel={t('signOut.discard')}
      cancelLabel={t('signOut.stay')}
      isDestructive
      onConfirm={signOut}
      onClose={onClose}
    >
      <RowGroup>
        {[...new Set(commandNames)].map((commandName) => (
          <ListRow
            key={commandName}
            icon="upload-cloud"
            tone="warning"
            title={t(`commands.${commandName}`)}
            value={`× ${commandNames.filter((name) => name === commandName).length}`}
          />
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}

/** Asks first, and lists the queued commands that signing out would discard. Props go to the Button. */
export function SignOutButton(props) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="log-out"
        label={t('shell.signOut')}
        onPress={() => setIsConfirming(true)}
        {...props}
      />
      {isConfirming && <SignOutSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
