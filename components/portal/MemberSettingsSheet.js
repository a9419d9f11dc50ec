import { useState } from 'react';
import { formatPhone } from '../../domain/phone.js';
import { useCommand } from '../../hooks/useCommand';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../providers/MembershipContext';
import { RemovePinSheet } from '../members/RemovePinSheet';
import { SetPinSheet } from '../members/SetPinSheet';
import { SignOutButton } from '../auth/SignOutButton';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

export function MemberSettingsSheet({ onClose }) {
  const { t, formatInstantDate } = useFormat();
  const { chainId, hall, member } = useMembership();
  const setOwnPin = useCommand('setOwnPin');
  const removeOwnPin = useCommand('removeOwnPin');
  const [pinAction, setPinAction] = useState(null);
  if (pinAction === 'remove') return <RemovePinSheet onRemove={() => removeOwnPin({ chainId })} onClose={onClose} />;
  if (pinAction === 'set') {
    return <SetPinSheet hasPin={member.hasPin} onSave={(pin) => setOwnPin({ chainId, pin })} onClose={onClose} />;
  }

  const subtitle = t('members.subtitle', {
    phone: formatPhone(member.phone, hall.country),
    month: formatInstantDate(member.createdAt, 'monthShort'),
  });
  return (
    <Sheet title={member.name} subtitle={subtitle} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="lock"
          title={t(member.hasPin ? 'members.pin.change' : 'members.pin.set')}
          subtitle={t('members.pin.purpose')}
          onPress={() => setPinAction('set')}
        />
        {member.hasPin && (
          <ListRow
            icon="unlock"
            tone="neutral"
            title={t('members.pin.remove')}
            onPress={() => setPinAction('remove')}
          />
        )}
      </RowGroup>
      <SignOutButton />
    </Sheet>
  );
}
