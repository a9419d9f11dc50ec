import { Switch } from 'react-native';
import { useColors } from '../../providers/ThemeProvider';
import { ListRow } from './ListRow';

export function SwitchRow({ label, hint, value, onChange, disabled }) {
  const colors = useColors();
  const control = (
    <Switch
      aria-label={label}
      value={value}
      disabled={disabled}
      onValueChange={onChange}
      trackColor={{ true: colors.accent, false: colors.border }}
      thumbColor={colors.onCloth}
      activeThumbColor={colors.onCloth}
    />
  );
  return <ListRow title={label} subtitle={hint} trailing={control} />;
}
