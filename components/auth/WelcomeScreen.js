import { accountSizes } from '../../lib/design/accounts';
import { spacing } from '../../lib/design/tokens';
import { Column } from '../ui/Column';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TableIllustration } from '../ui/TableIllustration';
import { Text } from '../ui/Text';

/** The frame of the screens that come before the tabs: the logo, or a back button with `hasBack`, over a headline. */
export function WelcomeScreen({ title, titleVariant = 'title', message, hasBack = false, footer, children }) {
  return (
    <Screen maxWidth={accountSizes.formWidth} header={hasBack && <ScreenHeader title="" />} footer={footer}>
      <Column gap="lg" style={{ flexGrow: 1, paddingTop: hasBack ? spacing.xs : spacing.xxxl }}>
        {!hasBack && <TableIllustration width={accountSizes.logoWidth} />}
        <Column gap="xxs">
          <Text variant={titleVariant} role="heading">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </Column>
        {children}
      </Column>
    </Screen>
  );
}
