import { useState } from 'react';
import { addDays } from '../../domain/time.js';
import { getArchiveCutoffDate } from '../../domain/archive/archiveCutoff.js';
import { DomainError } from '../../domain/errors.js';
import { ARCHIVE_PRESETS, resolvePeriod } from '../../domain/reports/periods.js';
import { periodSchema } from '../../domain/reports/schemas.js';
import { validateInput } from '../../domain/schemas.js';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { DateRangeSheet } from '../ui/DateRangeSheet';

/** Chooses a period among `presets` or from the calendar. */
export function PeriodChips({ presets, period, onChange }) {
  const { t } = useFormat();
  const { showError } = useFeedback();
  const today = useToday();
  const [isChoosing, setIsChoosing] = useState(false);
  const maxDate = presets === ARCHIVE_PRESETS ? addDays(getArchiveCutoffDate(today), -1) : today;

  function handleRangeSelect(range) {
    const { data, issues } = validateInput(periodSchema, { preset: 'custom', ...range });
    if (data) onChange(data);
    else showError(new DomainError(issues[0].reason, `range ${range.startDate} to ${range.endDate} is invalid`));
  }

  return (
    <>
      <ChipRow
        options={presets.map((preset) => ({ value: preset, label: t(`reports.presets.${preset}`) }))}
        value={period.preset}
        onChange={(preset) => onChange({ preset })}
      >
        <Chip
          icon="calendar"
          isIconOnly
          label={t('common.chooseDates')}
          isSelected={period.preset === 'custom'}
          onPress={() => setIsChoosing(true)}
        />
      </ChipRow>
      {isChoosing && (
        <DateRangeSheet
          range={resolvePeriod(period, today)}
          maxDate={maxDate}
          onSelect={handleRangeSelect}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
