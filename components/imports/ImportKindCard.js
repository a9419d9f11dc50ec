import { IMPORT_KINDS, MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../domain/imports/importKinds.js';
import { useFormat } from '../../hooks/useFormat';
import { buildTemplateFile } from '../../lib/imports/buildTemplateFile';
import { KIND_ICONS } from '../../lib/imports/importDisplay';
import { useServices } from '../../providers/ServicesProvider';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** Says what a kind of import does and which columns it reads, and offers an empty file with them. */
export function ImportKindCard({ kind }) {
  const { t, formatCount } = useFormat();
  const { documentService } = useServices();
  return (
    <Card gap="sm">
      <Row gap="sm">
        <IconTile icon={KIND_ICONS[kind]} />
        <Column gap="none" fill>
          <Text variant="section">{t(`imports.kinds.${kind}.title`)}</Text>
          <Text variant="meta" color="muted">
            {t('imports.limits', { megabytes: MAX_FILE_MEGABYTES, rows: formatCount(MAX_ROW_COUNT) })}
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
      <Button
        variant="link"
        icon="download"
        label={t('imports.template')}
        onPress={() => documentService.saveFile(buildTemplateFile(t, kind))}
      />
    </Card>
  );
}
