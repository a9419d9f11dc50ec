import { View } from 'react-native';
import { sizes, spacing } from '../../lib/design/tokens';
import { Column } from './Column';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_STYLE = {
  minHeight: sizes.row,
  paddingVertical: spacing.xs,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
};
const VALUE_STYLE = { maxWidth: '50%' };

/** `icon` and `tone`, or a `leading` element, start the row; `value` with `valueDetail`, and `trailing`, end it. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  valueColor,
  valueDetail,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  ...props
}) {
  const Container = onPress ? Touchable : View;
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Container style={ROW_STYLE} {...(onPress && { onPress, label })} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column gap="none" fill>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" color="muted" numberOfLines={5}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value === undefined ? null : (
        <Column gap="none" align="flex-end" style={VALUE_STYLE}>
          <Text variant="number" color={valueColor} align="right">
            {value}
          </Text>
          {valueDetail ? (
            <Text variant="meta" color="muted" align="right">
              {valueDetail}
            </Text>
          ) : null}
        </Column>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="muted" />}
    </Container>
  );
}
