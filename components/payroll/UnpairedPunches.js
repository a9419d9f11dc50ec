import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ResolvePunchSheet } from '../attendance/ResolvePunchSheet';
import { ShiftRow } from '../attendance/ShiftRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

/** The `shifts` that keep a period from being finalised. A running one ends when its staff member clocks out. */
export function UnpairedPunches({ shifts }) {
  const { t } = useTranslation();
  const [selectedShift, setSelectedShift] = useState(null);
  if (shifts.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('payroll.unpairedPunches')} />
      <RowGroup>
        {shifts.map((shift) => (
          <ShiftRow
            key={shift.id}
            shift={shift}
            showsName
            onPress={shift.status === 'running' ? undefined : () => setSelectedShift(shift)}
          />
        ))}
      </RowGroup>
      {selectedShift && <ResolvePunchSheet shift={selectedShift} onClose={() => setSelectedShift(null)} />}
    </>
  );
}
