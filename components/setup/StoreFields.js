import { formatHour, listCountryTimezones, MINUTE_MS } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useFormField } from '../../hooks/useFormField';
import { useNow } from '../../hooks/useNow';
import { getTimezoneName } from '../../lib/setup/timezones';
import { useStaff } from '../../providers/StaffContext';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';

const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({ value: hour, label: formatHour(hour) }));

export function StoreFields() {
  const { t, language, formatTime } = useFormat();
  const { chain } = useStaff();
  const now = useNow(MINUTE_MS);
  const { value: selectedTimezone } = useFormField('timezone');
  const describeTime = (timezone) => t('setup.storeTime', { time: formatTime(now, timezone) });
  const timezoneOptions = [...new Set([selectedTimezone, ...listCountryTimezones(chain.country)])].map((timezone) => ({
    value: timezone,
    label: getTimezoneName(timezone, language),
    detail: describeTime(timezone),
  }));
  return (
    <>
      <TextField name="name" label={t('setup.storeName')} autoCapitalize="words" />
      <SelectField
        name="timezone"
        label={t('setup.timezone')}
        hint={describeTime(selectedTimezone)}
        options={timezoneOptions}
      />
      <SelectField name="openHour" label={t('setup.openHour')} hint={t('setup.openHourHint')} options={HOUR_OPTIONS} />
    </>
  );
}
