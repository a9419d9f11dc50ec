import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useFormField';
import { useStaff } from '../../providers/StaffContext';
import { TextField } from '../form/TextField';
import { MemberPickerSheet } from '../members/MemberPickerSheet';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

/** Who a reservation is for: the form's `member`, or its `guestName` and `phone`. */
export function GuestFields() {
  const { t } = useTranslation();
  const { can } = useStaff();
  const { value: member, setValue: setMember } = useFormField('member');
  const [isPicking, setIsPicking] = useState(false);

  if (member) {
    return (
      <RowGroup>
        <ListRow
          leading={<Avatar name={member.name} tone="accent" />}
          title={member.name}
          subtitle={member.tierName}
          trailing={<IconButton icon="x" isPlain label={t('common.remove')} onPress={() => setMember(null)} />}
        />
      </RowGroup>
    );
  }
  return (
    <>
      {can('member.view') && (
        <Button
          variant="secondary"
          icon="users"
          label={t('bookings.chooseMember')}
          onPress={() => setIsPicking(true)}
        />
      )}
      <TextField name="guestName" label={t('bookings.guestName')} autoCapitalize="words" />
      <TextField name="phone" label={t('bookings.phone')} inputMode="tel" />
      {isPicking && <MemberPickerSheet onSelect={setMember} onClose={() => setIsPicking(false)} />}
    </>
  );
}
