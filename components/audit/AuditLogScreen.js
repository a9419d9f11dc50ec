import { useState } from 'react';
import { useAuditText } from '../../hooks/audit/useAuditText';
import { useFormat } from '../../hooks/useFormat';
import { usePagedServerQuery, useServerQuery } from '../../hooks/useServerQuery';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { useStaff } from '../../providers/StaffContext';
import { Avatar } from '../ui/Avatar';
import { ChipRow } from '../ui/ChipRow';
import { ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { AuditEntrySheet } from './AuditEntrySheet';
import { FilterChip } from '../ui/FilterChip';

const SUMMARY_FACT_COUNT = 3;

function toOptions(namedItems) {
  return namedItems.map(({ id, name }) => ({ value: id, label: name }));
}

function AuditFilters({ filters, staffUsers, onChange }) {
  const { t, language } = useFormat();
  const { chainStores } = useStaff();
  const actionOptions = Object.entries(t('commands', { returnObjects: true }))
    .map(([value, label]) => ({ value, label }))
    .sort((left, right) => left.label.localeCompare(right.label, language));
  const chips = [
    { name: 'userId', icon: 'user', options: toOptions(staffUsers) },
    { name: 'storeId', icon: 'map-pin', options: toOptions(chainStores) },
    { name: 'commandName', icon: 'activity', options: actionOptions },
  ];
  return (
    <ChipRow>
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
  const staffUsers = useServerQuery('listStaff').data?.items ?? [];
  const describeEntry = useAuditText(staffUsers);

  function renderEntry(entry) {
    const { action, userName, storeName, time, facts } = describeEntry(entry);
    const summary = facts.slice(0, SUMMARY_FACT_COUNT).map(({ field, text }) => (field === 'qty' ? `× ${text}` : text));
    const byline = joinDetails([userName, storeName]);
    return (
      <ListRow
        leading={<Avatar name={userName} />}
        title={action}
        subtitle={[byline, joinDetails([...new Set(summary)])].filter(Boolean).join('\n')}
        trailing={
          <Text variant="meta" color="muted">
            {time}
          </Text>
        }
        hasChevron={false}
        onPress={() => setSelectedEntry(entry)}
      />
    );
  }

  return (
    <Screen scroll={false} header={<ScreenHeader title={t('audit.title')} subtitle={chain.name} />}>
      <AuditFilters filters={filters} staffUsers={staffUsers} onChange={setFilters} />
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
