import DateTimePicker from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useColors, useStyles } from '../../providers/ThemeProvider';
import { Button } from '../ui/Button';
import { createInputStyles } from '../ui/Input';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

// The native picker takes a Date; a fixed UTC day keeps the device's time zone out of the value.
function getPickerProps(time) {
  return { mode: 'time', is24Hour: true, timeZoneName: 'UTC', value: new Date(`2000-01-01T${time}:00Z`) };
}

function formatPickedTime(date) {
  return date.toISOString().slice(11, 16);
}

function TimePartPicker({ label, optionCount, value, onChange }) {
  const styles = useStyles(createInputStyles);
  const options = Array.from({ length: optionCount }, (_, index) => String(index).padStart(2, '0'));
  return (
    <Picker aria-label={label} selectedValue={value} onValueChange={onChange} style={[styles.frame, styles.input]}>
      {options.map((option) => (
        <Picker.Item key={option} label={option} value={option} />
      ))}
    </Picker>
  );
}

/** The system dialog on Android, a wheel in a sheet on iOS, and two lists on the web, where datetimepicker is empty. */
export function TimePicker({ title, time, onSelect, onClose }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [draft, setDraft] = useState(time);
  const [hour, minute] = draft.split(':');

  function confirmTime(pickedTime) {
    onClose();
    onSelect(pickedTime);
  }

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...getPickerProps(time)}
        onChange={(event, date) => (event.type === 'set' ? confirmTime(formatPickedTime(date)) : onClose())}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button flex={1} label={t('common.done')} onPress={() => confirmTime(draft)} />}
    >
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...getPickerProps(draft)}
          display="spinner"
          textColor={colors.text}
          onChange={(_, date) => setDraft(formatPickedTime(date))}
        />
      ) : (
        <Row>
          <TimePartPicker
            label={t('common.hour')}
            optionCount={24}
            value={hour}
            onChange={(nextHour) => setDraft(`${nextHour}:${minute}`)}
          />
          <TimePartPicker
            label={t('common.minute')}
            optionCount={60}
            value={minute}
            onChange={(nextMinute) => setDraft(`${hour}:${nextMinute}`)}
          />
        </Row>
      )}
    </Sheet>
  );
}
