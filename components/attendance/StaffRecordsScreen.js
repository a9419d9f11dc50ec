import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinkedMonth } from '../../hooks/useLinkedMonth';
import { sizes } from '../../lib/design/tokens';
import { useStaff } from '../../providers/StaffContext';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ShiftRecords } from './ShiftRecords';

/** A manager's view of one staff member's shifts at the selected store. */
export function StaffRecordsScreen({ userId, name, month: linkedMonth, onBack }) {
  const { t } = useTranslation();
  const { store } = useStaff();
  const [month, setMonth] = useState(useLinkedMonth(linkedMonth));
  return (
    <Screen
      scroll={false}
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={name ?? t('attendance.title')} subtitle={store.name} onBack={onBack} />}
    >
      <ShiftRecords userId={userId} storeId={store.id} month={month} onChangeMonth={setMonth} />
    </Screen>
  );
}
