import { useState } from 'react';
import { useImportRunner } from '../../hooks/imports/useImportRunner';
import { useCommand } from '../../hooks/useCommand';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { sizes } from '../../lib/design/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { ImportCounts } from './ImportCounts';

export function ImportProgressScreen({ importJob, startsPaused }) {
  const { t, formatCount, formatError } = useFormat();
  const isOnline = useIsOnline();
  const { error, isPaused, pauseImport, resumeImport } = useImportRunner(importJob, { startsPaused });
  const stopImport = useCommand('stopImport');
  const [isStopping, setIsStopping] = useState(false);
  const { id: importId, storeId, kind, fileName, counts, processedCount, entryCount } = importJob;
  const progressText = t('imports.progress', { done: formatCount(processedCount), total: formatCount(entryCount) });

  const footer = isPaused ? (
    <>
      <Button flex={1} variant="danger" label={t('imports.stop')} onPress={() => setIsStopping(true)} />
      <Button flex={1} icon="play" label={t('imports.resume')} onPress={resumeImport} />
    </>
  ) : (
    <Button flex={1} variant="secondary" icon="pause" label={t('imports.pause')} onPress={pauseImport} />
  );
  return (
    <Screen
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t(`imports.kinds.${kind}.title`)} subtitle={fileName} />}
      footer={footer}
    >
      {error && <Banner tone="danger" message={formatError(error)} />}
      {!isOnline && <Banner tone="warning" icon="wifi-off" message={t('imports.offline')} />}
      <Card isSubtle>
        <Text variant="amount">{progressText}</Text>
        <ProgressBar fraction={processedCount / entryCount} label={progressText} />
        <Text variant="meta" color="muted">
          {t(isPaused ? 'imports.pausedHint' : 'imports.progressHint')}
        </Text>
      </Card>
      <ImportCounts kind={kind} counts={counts} tense="done" />
      {isStopping && (
        <ConfirmSheet
          title={t('imports.stopTitle')}
          message={t('imports.stopMessage')}
          confirmLabel={t('imports.stopConfirm')}
          isDestructive
          onConfirm={() => stopImport({ storeId, importId })}
          onClose={() => setIsStopping(false)}
        />
      )}
    </Screen>
  );
}
