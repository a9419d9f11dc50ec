import { useImportRunner } from '../../hooks/imports/useImportRunner';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { useDocument } from '../../hooks/useSubscription';
import { sizes } from '../../lib/design/tokens';
import { goBack } from '../../lib/navigation';
import { mapResource } from '../../lib/resourceState';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { ResourceList } from '../ui/ResourceList';
import { ResourceScreen } from '../ui/ResourceScreen';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { ImportCounts } from './ImportCounts';
import { getOutcomeKey, OutcomeRow } from './OutcomeRow';

function ProgressCard({ processedCount, entryCount }) {
  const { t, formatCount } = useFormat();
  const progressText = t('imports.progress', { done: formatCount(processedCount), total: formatCount(entryCount) });
  return (
    <Card isSubtle>
      <Text variant="amount">{progressText}</Text>
      <ProgressBar fraction={processedCount / entryCount} label={progressText} />
      <Text variant="meta" color="muted">
        {t('imports.progressHint')}
      </Text>
    </Card>
  );
}

function ImportIssues({ importJob }) {
  const { t } = useFormat();
  const issues = usePagedServerQuery('listImportIssues', { storeId: importJob.storeId, importId: importJob.id });
  const header = (
    <>
      <Banner tone="accent" message={t('imports.finished')} />
      <ImportCounts kind={importJob.kind} counts={importJob.counts} tense="done" />
      {issues.data?.length > 0 && <SectionHeader title={t('imports.issues')} />}
    </>
  );
  return (
    <ResourceList
      resource={issues}
      header={header}
      empty={{ icon: 'check-circle', title: t('imports.noIssues') }}
      keyExtractor={getOutcomeKey}
      renderItem={(outcome) => <OutcomeRow outcome={outcome} />}
    />
  );
}

function ImportProgress({ importJob }) {
  const { t, formatError } = useFormat();
  const isOnline = useIsOnline();
  const { error, resume } = useImportRunner(importJob);
  const { kind, fileName, status, counts } = importJob;
  const isDone = status === 'done';
  const action = isDone
    ? { label: t('common.done'), onPress: goBack }
    : error && { label: t('imports.resume'), onPress: resume };
  return (
    <Screen
      scroll={!isDone}
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t(`imports.kinds.${kind}.title`)} subtitle={fileName} />}
      footer={action && <Button flex={1} {...action} />}
    >
      {isDone ? (
        <ImportIssues importJob={importJob} />
      ) : (
        <>
          {error && <Banner tone="danger" message={formatError(error)} />}
          {!isOnline && <Banner tone="warning" icon="wifi-off" message={t('imports.offline')} />}
          <ProgressCard processedCount={importJob.processedCount} entryCount={importJob.entryCount} />
          <ImportCounts kind={kind} counts={counts} tense="done" />
        </>
      )}
    </Screen>
  );
}

export function ImportProgressScreen({ importId }) {
  const { t } = useFormat();
  const resource = mapResource(useDocument(`imports/${importId}`), (importJob) =>
    importJob?.status === 'uploaded' ? null : importJob,
  );
  return (
    <ResourceScreen title={t('imports.title')} resource={resource}>
      {(importJob) => <ImportProgress importJob={importJob} />}
    </ResourceScreen>
  );
}
