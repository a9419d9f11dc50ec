import { useTranslation } from 'react-i18next';
import { goBack } from '../../lib/navigation';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** The header of a pushed screen. `children` are its icon buttons; `onBack={null}` hides the back button. */
export function ScreenHeader({ title, subtitle, onBack = goBack, children }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      {onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
      <Column gap="none" fill>
        <Text variant="section" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row>{children}</Row>
    </Row>
  );
}
