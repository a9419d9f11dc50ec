import { useDataExport } from '../../hooks/audit/useDataExport';
import { useFormat } from '../../hooks/useFormat';
import { sizes } from '../../lib/design/tokens';
import { useStaff } from '../../providers/StaffContext';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';

const CONTENTS = [
  { name: 'sales', icon: 'file-text', tone: 'accent' },
  { name: 'members', icon: 'users', tone: 'info' },
  { name: 'stock', icon: 'package', tone: 'warning' },
  { name: 'staff', icon: 'briefcase', tone: 'held' },
];

export function DataExportScreen() {
  const { t, formatCount, formatError } = useFormat();
  const { chain } = useStaff();
  const { status, fraction, recordCount, error, runExport } = useDataExport();
  const countValues = { recordCount: formatCount(recordCount) };
  const footer = (
    <Button
      flex={1}
      icon="download"
      label={t(status === 'failed' ? 'common.retry' : 'dataExport.start')}
      onPress={runExport}
    />
  );
  return (
    <Screen
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t('dataExport.title')} subtitle={chain.name} />}
      footer={footer}
    >
      {status === 'running' && (
        <Card isSubtle>
          <Text variant="strong">{t('dataExport.running', countValues)}</Text>
          <ProgressBar fraction={fraction} label={t('dataExport.title')} />
          <Text variant="meta" color="muted">
            {t('dataExport.runningHint')}
          </Text>
        </Card>
      )}
      {status === 'done' && <Banner tone="accent" message={t('dataExport.done', countValues)} />}
      {status === 'failed' && <Banner tone="danger" message={formatError(error)} />}
      <Text color="muted">{t('dataExport.intro')}</Text>
      <RowGroup>
        {CONTENTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`dataExport.contents.${name}.title`)}
            subtitle={t(`dataExport.contents.${name}.hint`)}
          />
        ))}
      </RowGroup>
      <Banner icon="lock" message={t('dataExport.privacy')} />
    </Screen>
  );
}
