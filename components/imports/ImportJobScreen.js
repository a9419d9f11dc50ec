import { useFormat } from '../../hooks/useFormat';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { useDocument } from '../../hooks/useSubscription';
import { sizes } from '../../lib/design/tokens';
import { goBack } from '../../lib/navigation';
import { mapResource } from '../../lib/resourceState';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ResourceList } from '../ui/ResourceList';
import { ResourceScreen } from '../ui/ResourceScreen';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { ImportCounts } from './ImportCounts';
import { ImportProgressScreen } from './ImportProgressScreen';
import { getOutcomeKey, OutcomeRow } from './OutcomeRow';

function ImportResult({ importJob: { id: importId, storeId, kind, fileName, status, counts } }) {
  const { t } = useFormat();
  const issues = usePagedServerQuery('listImportIssues', { storeId, importId });
  const header = (
    <>
      {status === 'done' ? (
        <Banner tone="accent" message={t('imports.finished')} />
      ) : (
        <Banner message={t('imports.stoppedMessage')} />
      )}
      <ImportCounts kind={kind} counts={counts} tense="done" />
      {issues.data?.length > 0 && <SectionHeader title={t('imports.issues')} />}
    </>
  );
  return (
    <Screen
      scroll={false}
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t(`imports.kinds.${kind}.title`)} subtitle={fileName} />}
      footer={<Button flex={1} label={t('common.done')} onPress={goBack} />}
    >
      <ResourceList
        resource={issues}
        header={header}
        empty={{ icon: 'check-circle', title: t('imports.noIssues') }}
        keyExtractor={getOutcomeKey}
        renderItem={(outcome) => <OutcomeRow outcome={outcome} />}
      />
    </Screen>
  );
}

/** The progress and then the result of an import. Unless it `isJustConfirmed`, an unfinished one opens paused. */
export function ImportJobScreen({ importId, isJustConfirmed }) {
  const { t } = useFormat();
  const resource = mapResource(useDocument(`imports/${importId}`), (importJob) =>
    importJob?.status === 'uploaded' ? null : importJob,
  );
  return (
    <ResourceScreen title={t('imports.title')} resource={resource}>
      {(importJob) =>
        importJob.status === 'running' ? (
          <ImportProgressScreen importJob={importJob} startsPaused={!isJustConfirmed} />
        ) : (
          <ImportResult importJob={importJob} />
        )
      }
    </ResourceScreen>
  );
}
