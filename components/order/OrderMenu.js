import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOwnVoidAllowed } from '../../domain/checkout/voidRules.js';
import { isTimeFinal } from '../../domain/sessions/timerChanges.js';
import { useSessionCommands } from '../../hooks/sessions/useSessionCommands';
import { useClockValue } from '../../hooks/useNow';
import { formatSessionTitle } from '../../lib/sessions/formatSession';
import { useStaff } from '../../providers/StaffContext';
import { BillHistorySheet } from '../checkout/BillHistorySheet';
import { CloseBillSheet } from '../checkout/CloseBillSheet';
import { DiscountSheet } from '../checkout/DiscountSheet';
import { GiftSheet } from '../checkout/GiftSheet';
import { MemberPickerSheet } from '../members/MemberPickerSheet';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { CoachPickerSheet } from './CoachPickerSheet';
import { DetachSheet } from './DetachSheet';
import { PackagePickerSheet } from './PackagePickerSheet';
import { PackageVoucherSheet } from './PackageVoucherSheet';
import { TransferSheet } from './TransferSheet';

/** Groups of the actions that apply. An action opens `NextSheet`, or calls `runCommand`. */
function listActionGroups({ session, commands, can, isVoidAllowed }) {
  const { member, tableId, hasTableTime } = session;
  const setMember = (nextMember) => commands.setSessionMember(session, nextMember);
  const setPackage = (nextPackage) => commands.setSessionPackage(session, nextPackage);
  const startCoach = (coach) => commands.startCoach(session, coach);
  const canAddPackage = hasTableTime && !session.package;
  const hasGoods = session.lines.some(({ kind }) => kind === 'goods');

  const additions = [
    !member &&
      can('member.view') && { name: 'member', icon: 'user', NextSheet: MemberPickerSheet, onSelect: setMember },
    member && { name: 'removeMember', icon: 'user-x', detail: member.name, runCommand: () => setMember(null) },
    tableId && !session.heldAt && { name: 'coach', icon: 'award', NextSheet: CoachPickerSheet, onSelect: startCoach },
    canAddPackage && { name: 'package', icon: 'clock', NextSheet: PackagePickerSheet, onSelect: setPackage },
    canAddPackage && { name: 'voucher', icon: 'maximize', NextSheet: PackageVoucherSheet, onSelect: setPackage },
    session.package && {
      name: 'removePackage',
      icon: 'x',
      detail: session.package.name,
      runCommand: () => setPackage(null),
    },
  ];
  const changes = [
    hasTableTime && !isTimeFinal(session) && { name: 'transfer', icon: 'repeat', NextSheet: TransferSheet },
    tableId && { name: 'detach', icon: 'corner-down-right', NextSheet: DetachSheet },
    can('table.settle') && { name: 'discount', icon: 'percent', NextSheet: DiscountSheet },
    can('table.settle') && hasGoods && { name: 'gift', icon: 'gift', NextSheet: GiftSheet },
    { name: 'history', icon: 'list', NextSheet: BillHistorySheet },
  ];
  const closings = [
    isVoidAllowed && { name: 'void', icon: 'slash', NextSheet: CloseBillSheet, kind: 'void' },
    can('session.reverse') && { name: 'writeOff', icon: 'log-out', NextSheet: CloseBillSheet, kind: 'write_off' },
  ];
  return [
    { tone: 'accent', actions: additions.filter(Boolean) },
    { tone: 'info', actions: changes.filter(Boolean) },
    { tone: 'danger', actions: closings.filter(Boolean) },
  ];
}

/** The bill's menu, which gives way to the sheet of the chosen action. `onClosed` follows a void or write-off. */
export function OrderMenu({ session, onClosed, onClose }) {
  const { t } = useTranslation();
  const { user, can } = useStaff();
  const commands = useSessionCommands();
  const isOwnVoid = useClockValue((now) => isOwnVoidAllowed(session, { userId: user.id, now }));
  const [chosenAction, setChosenAction] = useState(null);

  if (chosenAction) {
    const { NextSheet, onSelect, kind } = chosenAction;
    return <NextSheet session={session} kind={kind} onSelect={onSelect} onClosed={onClosed} onClose={onClose} />;
  }

  async function handlePress(action) {
    if (action.NextSheet) return setChosenAction(action);
    await action.runCommand();
    return onClose();
  }

  const groups = listActionGroups({ session, commands, can, isVoidAllowed: isOwnVoid || can('session.reverse') });
  return (
    <Sheet title={formatSessionTitle(t, session)} onClose={onClose}>
      {groups.map(({ tone, actions }) => (
        <RowGroup key={tone}>
          {actions.map((action) => (
            <ListRow
              key={action.name}
              icon={action.icon}
              tone={tone}
              title={t(`order.options.${action.name}`)}
              subtitle={action.detail}
              hasChevron={Boolean(action.NextSheet)}
              onPress={() => handlePress(action)}
            />
          ))}
        </RowGroup>
      ))}
    </Sheet>
  );
}
