import { useState } from 'react';
import { DomainError } from '../../domain/errors.js';
import { getRateAt } from '../../domain/sessions/sessionClock.js';
import { useSessionCommands } from '../../hooks/sessions/useSessionCommands';
import { useFormat } from '../../hooks/useFormat';
import { useClockValue } from '../../hooks/useNow';
import { playHaptic } from '../../lib/services/haptics';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { useStaff } from '../../providers/StaffContext';
import { MemberPickerSheet } from '../members/MemberPickerSheet';
import { CoachPickerSheet } from '../order/CoachPickerSheet';
import { PackagePickerSheet } from '../order/PackagePickerSheet';
import { PackageVoucherSheet } from '../order/PackageVoucherSheet';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

const OPTIONS = [
  { name: 'member', field: 'member', icon: 'user', tone: 'accent', Picker: MemberPickerSheet, access: 'member.view' },
  { name: 'coach', field: 'coach', icon: 'award', tone: 'info', Picker: CoachPickerSheet },
  { name: 'package', field: 'sessionPackage', icon: 'clock', tone: 'warning', Picker: PackagePickerSheet },
  { name: 'voucher', field: 'sessionPackage', icon: 'maximize', tone: 'held', Picker: PackageVoucherSheet },
];

/** A voucher and a package fill the same field, and each row shows only its own kind. */
function getOptionValue(choices, { name, field }) {
  const value = choices[field];
  return field !== 'sessionPackage' || Boolean(value?.voucherCode) === (name === 'voucher') ? value : null;
}

export function OpenTableSheet({ table, isOccupied, reservation, onOpened, onClose }) {
  const { t, formatRate, formatTime } = useFormat();
  const { store, can } = useStaff();
  const commands = useSessionCommands();
  const rate = useClockValue((timestampMs) => getRateAt(table, { timestampMs, timezone: store.timezone }));
  const [choices, setChoices] = useState({});
  const [pickedOption, setPickedOption] = useState(null);
  const setChoice = (field, value) => setChoices({ ...choices, [field]: value });

  // Each choice is a command of its own, so that a refused coach or voucher does not undo the opening.
  async function handleStart() {
    const { label } = table;
    if (isOccupied) throw new DomainError('TABLE_OCCUPIED', `table ${table.id} was opened meanwhile`, { label });
    const session = await commands.openSession(table);
    if (choices.member) await commands.setSessionMember(session, choices.member);
    if (choices.sessionPackage) await commands.setSessionPackage(session, choices.sessionPackage);
    if (choices.coach) await commands.startCoach(session, choices.coach);
    playHaptic('success');
    onClose();
    onOpened(session.id);
  }

  function renderOption(option) {
    const value = getOptionValue(choices, option);
    const title = t(`order.options.${option.name}`);
    const rowProps = { icon: option.icon, tone: option.tone, title };
    if (!value) {
      const subtitle = t(`tables.optionHints.${option.name}`);
      return <ListRow key={option.name} {...rowProps} subtitle={subtitle} onPress={() => setPickedOption(option)} />;
    }
    const clearLabel = t('tables.clearOption', { option: title });
    return (
      <ListRow
        key={option.name}
        {...rowProps}
        subtitle={joinDetails([value.name, value.tierName, value.voucherCode])}
        trailing={<IconButton isPlain icon="x" label={clearLabel} onPress={() => setChoice(option.field, null)} />}
      />
    );
  }

  return (
    <Sheet
      title={t('tables.openTitle', { label: table.label })}
      subtitle={joinDetails([table.tableTypeName, formatRate(rate)])}
      footer={<Button flex={1} icon="play" label={t('tables.start')} onPress={handleStart} />}
      onClose={onClose}
    >
      {reservation && (
        <Banner
          icon="calendar"
          message={t('tables.bookedBy', { name: reservation.guestName, time: formatTime(reservation.startAt) })}
        />
      )}
      <RowGroup>{OPTIONS.filter(({ access }) => !access || can(access)).map(renderOption)}</RowGroup>
      {pickedOption && (
        <pickedOption.Picker
          onSelect={(value) => setChoice(pickedOption.field, value)}
          onClose={() => setPickedOption(null)}
        />
      )}
    </Sheet>
  );
}
