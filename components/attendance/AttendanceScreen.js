import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMonth } from '../../domain/time.js';
import { useOwnLeaveDates } from '../../hooks/attendance/useOwnLeaveDates';
import { useToday } from '../../hooks/useNow';
import { sizes } from '../../lib/design/tokens';
import { useStaff } from '../../providers/StaffContext';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CorrectionSheet } from './CorrectionSheet';
import { LeaveSheet } from './LeaveSheet';
import { MissingPunchSheet } from './MissingPunchSheet';
import { OwnRequestList } from './OwnRequestList';
import { ShiftCard } from './ShiftCard';
import { ShiftRecords } from './ShiftRecords';
import { ShiftSheet } from './ShiftSheet';

const SECTION_NAMES = ['records', 'requests'];

function OwnRecords({ onPressShift }) {
  const { user } = useStaff();
  const [month, setMonth] = useState(getMonth(useToday()));
  return (
    <ShiftRecords
      userId={user.id}
      month={month}
      leaveDates={useOwnLeaveDates(month)}
      header={<ShiftCard />}
      onChangeMonth={setMonth}
      onPressShift={onPressShift}
    />
  );
}

export function AttendanceScreen() {
  const { t } = useTranslation();
  const { store } = useStaff();
  const [sectionName, setSectionName] = useState('records');
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  const footer = (
    <>
      <Button
        flex={1}
        variant="secondary"
        label={t('attendance.correctPunch')}
        onPress={() => setSheet({ name: 'correction', storeId: store.id })}
      />
      <Button flex={1} label={t('attendance.requestLeave')} onPress={() => setSheet({ name: 'leave' })} />
    </>
  );
  return (
    <Screen
      scroll={false}
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t('attendance.title')} subtitle={store.name} />}
      footer={footer}
    >
      <SegmentedControl
        options={SECTION_NAMES.map((value) => ({ value, label: t(`attendance.sections.${value}`) }))}
        value={sectionName}
        onChange={setSectionName}
      />
      {sectionName === 'records' ? (
        <OwnRecords onPressShift={(shift) => setSheet({ name: 'shift', shift })} />
      ) : (
        <OwnRequestList />
      )}
      {sheet?.name === 'shift' && (
        <ShiftSheet
          shift={sheet.shift}
          onFixTime={(punch) => setSheet({ name: 'correction', storeId: sheet.shift.storeId, punch })}
          onAddTime={(punch) => setSheet({ name: 'missingPunch', storeId: sheet.shift.storeId, punch })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'correction' && (
        <CorrectionSheet storeId={sheet.storeId} replacedPunch={sheet.punch} onClose={closeSheet} />
      )}
      {sheet?.name === 'missingPunch' && (
        <MissingPunchSheet storeId={sheet.storeId} punch={sheet.punch} onClose={closeSheet} />
      )}
      {sheet?.name === 'leave' && <LeaveSheet onClose={closeSheet} />}
    </Screen>
  );
}
