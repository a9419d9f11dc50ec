import { useState } from 'react';
import { resolvePeriod } from '../../domain/reports/periods.js';
import { REPORTS } from '../../domain/reports/reportTypes.js';
import { periodSchema } from '../../domain/reports/schemas.js';
import { getStoreDate } from '../../domain/time.js';
import { useStoreScope } from '../../hooks/reports/useStoreScope';
import { useFormat } from '../../hooks/useFormat';
import { useClockValue } from '../../hooks/useNow';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { formatRange } from '../../lib/reports/periodLabels';
import { useStaff } from '../../providers/StaffContext';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ExportSheet } from './ExportSheet';
import { PeriodChips } from './PeriodChips';
import { ReportDetails } from './ReportDetails';
import { ReportStoreSheet } from './ReportStoreSheet';
import { ReportSummary } from './ReportSummary';

const SECTIONS = ['summary', 'details'];

function getInitialPeriod(presets, requestedPeriod) {
  const period = periodSchema.safeParse(requestedPeriod).data;
  return [...presets, 'custom'].includes(period?.preset) ? period : { preset: presets[0] };
}

/** `requestedStoreId` and `requestedPeriod` come from the route and may be missing or invalid. */
export function ReportScreen({ type, requestedStoreId, requestedPeriod }) {
  const format = useFormat();
  const { t } = format;
  const { stores } = useStaff();
  const { presets } = REPORTS[type];
  const [storeId, setStoreId] = useState(requestedStoreId);
  const [period, setPeriod] = useState(() => getInitialPeriod(presets, requestedPeriod));
  const [section, setSection] = useState(SECTIONS[0]);
  const [searchText, setSearchText] = useState('');
  const [sheetName, setSheetName] = useState(null);
  const scope = useStoreScope(storeId);
  const today = useClockValue((now) => getStoreDate(scope.stores[0], now));
  const input = { type, storeIds: scope.stores.map(({ id }) => id), period };
  const subtitle = joinDetails([scope.name, formatRange(format, resolvePeriod(period, today), today)]);
  const closeSheet = () => setSheetName(null);

  function handleNarrow(narrowing) {
    setStoreId(narrowing.storeId ?? scope.storeId);
    setPeriod(narrowing.period ?? period);
    setSearchText(narrowing.searchText ?? '');
    setSection('details');
  }

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader title={t(`reports.types.${type}.title`)} subtitle={subtitle}>
          {stores.length > 1 && (
            <IconButton icon="map-pin" label={t('shell.chooseStore')} onPress={() => setSheetName('store')} />
          )}
          <IconButton icon="download" label={t('reports.export.title')} onPress={() => setSheetName('export')} />
        </ScreenHeader>
      }
    >
      <PeriodChips presets={presets} period={period} onChange={setPeriod} />
      <SegmentedControl
        options={SECTIONS.map((value) => ({ value, label: t(`reports.sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'summary' ? (
        <ReportSummary input={input} onNarrow={handleNarrow} />
      ) : (
        <ReportDetails input={input} searchText={searchText} onSearchTextChange={setSearchText} />
      )}
      {sheetName === 'store' && <ReportStoreSheet storeId={scope.storeId} onSelect={setStoreId} onClose={closeSheet} />}
      {sheetName === 'export' && (
        <ExportSheet
          input={{ ...input, searchText: section === 'details' ? searchText.trim() : '' }}
          subtitle={subtitle}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
