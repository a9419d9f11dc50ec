import { sizes, spacing } from '../../lib/design/tokens';
import { Button } from './Button';
import { Column } from './Column';
import { IconTile } from './IconTile';
import { Text } from './Text';

const STATE_STYLE = {
  paddingVertical: spacing.xxl,
  paddingHorizontal: spacing.md,
  maxWidth: sizes.detailPaneWidth,
  alignSelf: 'center',
};

/** Says what belongs here and offers the action that fills it. `action` holds the props of a Button. */
export function EmptyState({ icon, tone = 'accent', illustration, title, message, action }) {
  return (
    <Column gap="md" align="center" style={STATE_STYLE}>
      {illustration ?? <IconTile icon={icon} tone={tone} isLarge />}
      <Column gap="xs" align="center">
        <Text variant={illustration ? 'title' : 'section'} role="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button style={{ paddingHorizontal: spacing.lg }} {...action} />}
    </Column>
  );
}
