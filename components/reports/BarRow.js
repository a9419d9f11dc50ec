import { View } from 'react-native';
import { sizes, spacing } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ROW_STYLE = { minHeight: sizes.row, paddingVertical: spacing.sm, gap: spacing.xxs, justifyContent: 'center' };

/** One bar of a ranking. `fraction` is its value relative to the largest; a negative one has another colour. */
export function BarRow({ title, value, detail, fraction, trailing, onPress }) {
  const colors = useColors();
  const Container = onPress ? Touchable : View;
  const label = [title, value, detail].filter(Boolean).join(', ');
  return (
    <Container style={ROW_STYLE} {...(onPress ? { onPress, label } : { accessible: true, 'aria-label': label })}>
      <Row>
        <Text variant="strong" numberOfLines={2} style={{ flex: 1 }}>
          {title}
        </Text>
        <Text variant="number">{value}</Text>
        {onPress && <Icon name="chevron-right" size="small" color="muted" />}
      </Row>
      <ProgressBar
        label={title}
        fraction={Math.abs(fraction)}
        fillColor={fraction < 0 ? colors.tones.info.border : undefined}
      />
      {Boolean(detail || trailing) && (
        <Row justify="space-between">
          <Text variant="meta" color="muted">
            {detail}
          </Text>
          {trailing}
        </Row>
      )}
    </Container>
  );
}
