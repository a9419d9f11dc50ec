import { spacing } from '../../lib/design/tokens';
import { Divider } from './Divider';
import { Row } from './Row';
import { Text } from './Text';

export function SectionHeader({ title, children }) {
  return (
    <Row style={{ marginTop: spacing.xxs }}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      <Divider style={{ flex: 1 }} />
      {children}
    </Row>
  );
}
