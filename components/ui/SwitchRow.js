import { Pressable, Switch } from 'react-native';
import { useColors } from '../../providers/ThemeProvider';
import { ListRow } from './ListRow';
import { Row } from './Row';

/** The label toggles the switch too, because the switch alone is a small target. */
export function SwitchRow({ label, hint, value, onChange, disabled }) {
  const colors = useColors();
  return (
    <Row gap="sm">
      <Pressable
        accessible={false}
        focusable={false}
        disabled={disabled}
        style={{ flex: 1 }}
        onPress={() => onChange(!value)}
      >
        <ListRow title={label} subtitle={hint} />
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ true: colors.accent, false: colors.border }}
        thumbColor={colors.onCloth}
        activeThumbColor={colors.onCloth}
      />
    </Row>
  );
}
