import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useStaff } from '../../providers/StaffContext';
import { IconButton } from '../ui/IconButton';
import { OptionSheet } from '../ui/OptionSheet';
import { AdjustBalanceSheet } from './AdjustBalanceSheet';
import { EditMemberSheet } from './EditMemberSheet';
import { RemovePinSheet } from './RemovePinSheet';
import { SetPinSheet } from './SetPinSheet';

function listMenuItems({ hasPin }, can) {
  return [
    can('member.create') && { value: 'profile', icon: 'user', labelKey: 'members.editProfile' },
    can('member.create') &&
      (!hasPin || can('member.adjust')) && {
        value: 'setPin',
        icon: 'lock',
        labelKey: hasPin ? 'members.pin.change' : 'members.pin.set',
      },
    can('member.adjust') && hasPin && { value: 'removePin', icon: 'unlock', labelKey: 'members.pin.remove' },
    can('member.adjust') && { value: 'adjustBalance', icon: 'sliders', labelKey: 'members.adjust.balanceTitle' },
  ].filter(Boolean);
}

export function MemberEditMenu({ member }) {
  const { t } = useTranslation();
  const { can, store } = useStaff();
  const setMemberPin = useCommand('setMemberPin');
  const removeMemberPin = useCommand('removeMemberPin');
  const [sheetName, setSheetName] = useState(null);
  const options = listMenuItems(member, can).map((item) => ({ ...item, label: t(item.labelKey) }));
  if (options.length === 0) return null;

  const target = { storeId: store.id, memberId: member.id };
  const closeSheet = () => setSheetName(null);
  return (
    <>
      <IconButton icon="edit-2" label={t('members.edit')} onPress={() => setSheetName('menu')} />
      {sheetName === 'menu' && (
        <OptionSheet title={member.name} options={options} onSelect={setSheetName} onClose={closeSheet} />
      )}
      {sheetName === 'profile' && <EditMemberSheet member={member} onClose={closeSheet} />}
      {sheetName === 'setPin' && (
        <SetPinSheet hasPin={member.hasPin} onSave={(pin) => setMemberPin({ ...target, pin })} onClose={closeSheet} />
      )}
      {sheetName === 'removePin' && <RemovePinSheet onRemove={() => removeMemberPin(target)} onClose={closeSheet} />}
      {sheetName === 'adjustBalance' && <AdjustBalanceSheet member={member} onClose={closeSheet} />}
    </>
  );
}
