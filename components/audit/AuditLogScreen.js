import { useState } from 'react';
import { useAuditText } from '../../hooks/audit/useAuditText';
import { useFormat } from '../../hooks/useFormat';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { sizes } from '../../lib/design/tokens';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { useStaff } from '../../providers/StaffContext';
import { Avatar } from '../ui/Avatar';
import { ChipRow } from '../ui/ChipRow';
import { ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { AuditEntrySheet } from './AuditEntrySheet';
import { FilterChip } from '../ui/FilterChip';
import { StaffFilterChip } from './StaffFilterChip';

const SUMMARY_FACT_COUNT = 3;
const BARE_NUMBER_FIELDS = ['points', 'tableCount', 'rate'];

function AuditFilters({ filters, onChange }) {
  const { t, language } = useFormat();
  const { chainStores } = useStaff();
  const actionOptions = Object.entries(t('commands', { returnObjects: true }))
    .map(([value, label]) => ({ value, label }))
    .sort((left, right) => left.label.localeCompare(right.label, language));
  const chips = [
    { name: 'storeId', icon: 'map-pin', options: chainStores.map(({ id, name }) => ({ value: id, label: name })) },
    { name: 'commandName', icon: 'activity', options: actionOptions },
  ];
  return (
    <ChipRow>
      <StaffFilterChip userId={filters.userId} onChange={(userId) => onChange({ ...filters, userId })} />
      {chips.map(({ name, icon, options }) => (
        <FilterChip
          key={name}
          icon={icon}
          title={t(`audit.filters.${name}.title`)}
          anyLabel={t(`audit.filters.${name}.any`)}
          options={options}
          value={filters[name]}
          onChange={(value) => onChange({ ...filters, [name]: value })}
        />
      ))}
    </ChipRow>
  );
}

export function AuditLogScreen({ initialUserId = null }) {
  const { t } = useFormat();
  const { chain } = useStaff();
  const [filters, setFilters] = useState({ userId: initialUserId, storeId: null, commandName: null });
  const [selectedEntry, setSelectedEntry] = useState(null);

  const describeEntry = useAuditText();

  function summarizeFact({ field, text }) {
    if (field === 'qty') return `× ${text}`;
    return BARE_NUMBER_FIELDS.includes(field) ? `${t(`audit.fields.${field}`)} ${text}` : text;
  }

  function renderEntry(entry) {
    const { action, userName, storeName, time, facts } = describeEntry(entry);
    const summary = facts.slice(0, SUMMARY_FACT_COUNT).map(summarizeFact);
    const byline = joinDetails([time, userName, storeName]);
    return (
      <ListRow
        leading={<Avatar name={userName} />}
        title={action}
        subtitle={[byline, joinDetails([...new Set(summary)])].filter(Boolean).join('\n')}
        hasChevron={false}
        onPress={() => setSelectedEntry(entry)}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t('audit.title')} subtitle={chain.name} />}
    >
      <AuditFilters filters={filters} onChange={setFilters} />
      <ResourceList
        resource={usePagedServerQuery('listAuditEntries', filters)}
        empty={{ icon: 'list', tone: 'neutral', title: t('audit.empty'), message: t('audit.emptyHint') }}
        renderItem={renderEntry}
      />
      {selectedEntry && (
        <AuditEntrySheet
          entry={selectedEntry}
          description={describeEntry(selectedEntry)}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </Screen>
  );
}
