import { router } from 'expo-router';
import { useState } from 'react';
import { queryStartedImports } from '../../domain/queries/imports.js';
import { useFormat } from '../../hooks/useFormat';
import { usePagedCollection } from '../../hooks/useSubscription';
import { sizes } from '../../lib/design/tokens';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { KIND_ICONS } from '../../lib/imports/importDisplay';
import { pickImportFile } from '../../lib/imports/pickImportFile';
import { useStaff } from '../../providers/StaffContext';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/ChipRow';
import { ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { ImportKindCard } from './ImportKindCard';
import { UnfinishedImportBanners } from './UnfinishedImportBanners';

function ImportRow({ importJob }) {
  const { t, formatDateTime } = useFormat();
  const { id, kind, fileName, createdAt, rowCount, status } = importJob;
  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      tone="neutral"
      title={fileName}
      subtitle={joinDetails([formatDateTime(createdAt), t('imports.rowCount', { count: rowCount })])}
      trailing={
        status !== 'done' && (
          <Badge label={t(`imports.statuses.${status}`)} tone={status === 'running' ? 'warning' : 'neutral'} />
        )
      }
      onPress={() => router.push(`/imports/${id}`)}
    />
  );
}

export function ImportFileScreen({ kinds, kind, onKindChange, onFile }) {
  const { t, formatError } = useFormat();
  const { store, user } = useStaff();
  const earlierImports = usePagedCollection(queryStartedImports({ userId: user.id, storeId: store.id, kind }));
  const [fileError, setFileError] = useState(null);

  async function handleChooseFile() {
    setFileError(null);
    try {
      const file = await pickImportFile();
      if (file) await onFile(file);
    } catch (error) {
      setFileError(error);
    }
  }

  return (
    <Screen
      scroll={false}
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t('imports.title')} subtitle={store.name} />}
      footer={<Button flex={1} icon="upload" label={t('imports.chooseFile')} onPress={handleChooseFile} />}
    >
      {kinds.length > 1 && (
        <ChipRow
          options={kinds.map((value) => ({ value, label: t(`imports.kinds.${value}.name`) }))}
          value={kind}
          onChange={onKindChange}
        />
      )}
      {fileError && <Banner tone="danger" message={formatError(fileError)} />}
      <ResourceList
        resource={earlierImports}
        header={
          <>
            <UnfinishedImportBanners />
            <ImportKindCard kind={kind} />
            <SectionHeader title={t('imports.earlier')} />
          </>
        }
        empty={{ icon: 'inbox', tone: 'neutral', title: t('imports.empty'), message: t('imports.emptyHint') }}
        renderItem={(importJob) => <ImportRow importJob={importJob} />}
      />
    </Screen>
  );
}
