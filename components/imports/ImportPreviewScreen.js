import { router } from 'expo-router';
import { useState } from 'react';
import { IMPORT_KINDS, WRITING_ACTIONS } from '../../domain/imports/importKinds.js';
import { useCommand } from '../../hooks/useCommand';
import { useFormat } from '../../hooks/useFormat';
import { sizes } from '../../lib/design/tokens';
import { IMPORT_TIMEOUT_MS } from '../../lib/imports/importDisplay';
import { useStaff } from '../../providers/StaffContext';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/ChipRow';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ImportCounts } from './ImportCounts';
import { getOutcomeKey, OutcomeRow } from './OutcomeRow';

/** `preview` is the result of `previewImport` for `input`, which `startImport` takes too. */
export function ImportPreviewScreen({ upload, input, preview, onBack, onStarted }) {
  const { t, formatMessage } = useFormat();
  const { store } = useStaff();
  const startImport = useCommand('startImport', { timeoutMs: IMPORT_TIMEOUT_MS });
  const { kind, fileName, importId } = upload;
  const { counts, samples, totalAmount } = preview;
  const actions = IMPORT_KINDS[kind].actions.filter((action) => counts[action] > 0);
  const [shownAction, setShownAction] = useState(actions.includes('refused') ? 'refused' : actions[0]);
  const [isConfirming, setIsConfirming] = useState(false);
  const writeCount = WRITING_ACTIONS.reduce((total, action) => total + (counts[action] ?? 0), 0);
  const outcomes = samples[shownAction];

  async function handleConfirm() {
    await startImport(input);
    onStarted();
    router.push(`/imports/${importId}?confirmed=true`);
  }

  const listHeader = (
    <>
      <ImportCounts kind={kind} counts={counts} tense="planned" />
      {writeCount === 0 && <Banner message={t('imports.nothingToImport')} />}
      <ChipRow
        options={actions.map((value) => ({ value, label: t(`imports.planned.${value}`) }))}
        value={shownAction}
        onChange={setShownAction}
      />
      {outcomes.length < counts[shownAction] && (
        <Banner message={t('imports.firstRowsShown', { count: outcomes.length })} />
      )}
    </>
  );
  const importLabel = t('imports.importRows', { count: writeCount });
  return (
    <Screen
      scroll={false}
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t('imports.preview')} subtitle={fileName} onBack={onBack} />}
      footer={<Button flex={1} label={importLabel} disabled={writeCount === 0} onPress={() => setIsConfirming(true)} />}
    >
      <ResourceList
        resource={{ data: outcomes }}
        header={listHeader}
        showsAge={false}
        refreshControl={undefined}
        keyExtractor={getOutcomeKey}
        renderItem={(outcome) => <OutcomeRow outcome={outcome} />}
      />
      {isConfirming && (
        <ConfirmSheet
          title={importLabel}
          message={formatMessage(`imports.kinds.${kind}.confirm`, { amount: totalAmount, store: store.name })}
          confirmLabel={t('imports.confirm')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
