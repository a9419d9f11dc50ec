import { router } from 'expo-router';
import { sizes, spacing } from '../../lib/design/tokens';
import { Column } from '../ui/Column';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TableIllustration } from '../ui/TableIllustration';
import { Text } from '../ui/Text';

/** The frame of the steps before a member's card opens. */
export function WelcomeLayout({ title, message, children }) {
  return (
    <Screen maxWidth={sizes.sheetWidth} header={router.canGoBack() && <ScreenHeader title="" />}>
      <Column gap="md" align="center" style={{ paddingTop: spacing.xl, paddingBottom: spacing.xs }}>
        <TableIllustration />
        <Column gap="xxs">
          <Text variant="title" role="heading" align="center">
            {title}
          </Text>
          <Text color="muted" align="center">
            {message}
          </Text>
        </Column>
      </Column>
      {children}
    </Screen>
  );
}
