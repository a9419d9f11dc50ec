import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useFormField } from '../../hooks/useFormField';
import { getWindowTone } from '../../lib/design/counter';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { RateWindowSheet } from './RateWindowSheet';
import { WeekPreview } from './WeekPreview';

/** The field `rateWindows`: its list, the sheet that edits one, and the week that they make. */
export function RateWindowsField() {
  const { t, formatMoney, formatWeekday } = useFormat();
  const { value: rateWindows, error, setValue } = useFormField('rateWindows');
  const [editedIndex, setEditedIndex] = useState(null);

  function replaceEditedWindow(...replacements) {
    setValue([...rateWindows.slice(0, editedIndex), ...replacements, ...rateWindows.slice(editedIndex + 1)]);
    setEditedIndex(null);
  }

  return (
    <>
      <Field label={t('tableSetup.windows')} hint={t('tableSetup.windowsHint')} error={error}>
        <RowGroup>
          {rateWindows.map(({ weekdays, startTime, endTime, rate }, index) => (
            <ListRow
              key={index}
              icon="clock"
              tone={getWindowTone(index)}
              title={`${startTime}–${endTime}`}
              subtitle={[...weekdays]
                .sort()
                .map((weekday) => formatWeekday(weekday))
                .join(' ')}
              value={t('common.perHour', { amount: formatMoney(rate) })}
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </RowGroup>
      </Field>
      <Button
        variant="secondary"
        icon="plus"
        label={t('tableSetup.addWindow')}
        onPress={() => setEditedIndex(rateWindows.length)}
      />
      <WeekPreview rateWindows={rateWindows} />
      {editedIndex !== null && (
        <RateWindowSheet
          rateWindow={rateWindows[editedIndex]}
          otherWindows={rateWindows.filter((_, index) => index !== editedIndex)}
          onSave={replaceEditedWindow}
          onRemove={() => replaceEditedWindow()}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
