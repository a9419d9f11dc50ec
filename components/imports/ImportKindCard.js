import { useTranslation } from 'react-i18next';
import { IMPORT_KINDS } from '../../domain/imports/importKinds.js';
import { KIND_ICONS } from '../../lib/imports/importDisplay';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** Says what a kind of import does and which columns it reads. */
export function ImportKindCard({ kind, limitsText }) {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <Row gap="sm">
        <IconTile icon={KIND_ICONS[kind]} />
        <Column gap="none" fill>
          <Text variant="section">{t(`imports.kinds.${kind}.title`)}</Text>
          <Text variant="meta" color="muted">
            {limitsText}
          </Text>
        </Column>
      </Row>
      <Text color="muted">{t(`imports.kinds.${kind}.hint`)}</Text>
      <Row wrap gap="xxs">
        {Object.entries(IMPORT_KINDS[kind].fields).map(([field, { isRequired }]) => (
          <Badge
            key={field}
            tone={isRequired ? 'accent' : 'neutral'}
            label={
              isRequired
                ? t('imports.requiredField', { field: t(`imports.fields.${field}`) })
                : t(`imports.fields.${field}`)
            }
          />
        ))}
      </Row>
    </Card>
  );
}
