import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

/** `trailing` shows while the field is empty; otherwise a button clears it. */
export function SearchField({ label, value, onChangeText, trailing, ...props }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton icon="x" isPlain color="muted" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
  );
  return (
    <Input
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={60}
      leading={<Icon name="search" color="muted" />}
      trailing={value ? clearButton : trailing}
      {...props}
    />
  );
}
