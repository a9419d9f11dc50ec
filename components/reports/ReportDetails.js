import { useTranslation } from 'react-i18next';
import { useRowPress } from '../../hooks/reports/useRowPress';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLayout } from '../../hooks/useLayout';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { REPORT_ICONS } from '../../lib/reports/reportIcons';
import { ResourceList } from '../ui/ResourceList';
import { SearchField } from '../ui/SearchField';
import { ReportRow } from './ReportRow';
import { ReportRowTable } from './ReportRowTable';

/** The searchable rows of the report that `input` selects. */
export function ReportDetails({ input, searchText, onSearchTextChange }) {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { type, storeIds } = input;
  const searchedText = useDebouncedValue(searchText).trim();
  const resource = usePagedServerQuery('listReportRows', { ...input, searchText: searchedText });
  const handleRowPress = useRowPress(type);
  const showsStore = storeIds.length > 1;
  const empty = searchedText
    ? { icon: 'search', tone: 'neutral', title: t('states.noResults'), message: t('states.noResultsHint') }
    : { icon: REPORT_ICONS[type], title: t(`reports.types.${type}.empty`), message: t('reports.emptyHint') };

  return (
    <>
      <SearchField label={t(`reports.types.${type}.search`)} value={searchText} onChangeText={onSearchTextChange} />
      {isTablet ? (
        <ReportRowTable
          type={type}
          resource={resource}
          showsStore={showsStore}
          empty={empty}
          onPressRow={handleRowPress}
        />
      ) : (
        <ResourceList
          resource={resource}
          empty={empty}
          renderItem={(row) => <ReportRow type={type} row={row} showsStore={showsStore} onPress={handleRowPress} />}
        />
      )}
    </>
  );
}
