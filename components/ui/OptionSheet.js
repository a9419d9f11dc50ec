import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Divider } from './Divider';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const MAX_UNSEARCHED_OPTIONS = 10;

/**
 * A menu or single choice. `options` are `{ value, label, detail, icon, tone }`; a long list gets a search field.
 * It calls `onClose` and then `onSelect(value)`, so `onSelect` may open the next sheet.
 */
export function OptionSheet({ title, subtitle, options, value, emptyMessage, onSelect, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  function renderOption(option) {
    const isSelected = option.value === value;
    function handlePress() {
      onClose();
      return onSelect(option.value);
    }
    return (
      <ListRow
        key={String(option.value)}
        title={option.label}
        subtitle={option.detail}
        icon={option.icon}
        tone={option.tone}
        hasChevron={false}
        aria-selected={isSelected}
        trailing={isSelected && <Icon name="check" color="accent" />}
        onPress={handlePress}
      />
    );
  }

  if (options.length <= MAX_UNSEARCHED_OPTIONS) {
    return (
      <Sheet title={title} subtitle={subtitle} onClose={onClose}>
        {options.length === 0 ? (
          <EmptyState icon="inbox" title={emptyMessage ?? t('states.noOptions')} />
        ) : (
          <RowGroup>{options.map(renderOption)}</RowGroup>
        )}
      </Sheet>
    );
  }
  const matches = options.filter(({ label, detail = '' }) =>
    `${label} ${detail}`.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  return (
    <Sheet title={title} subtitle={subtitle} scroll={false} onClose={onClose}>
      <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState icon="search" title={t('states.noResults')} message={t('states.noResultsHint')} />
        }
        renderItem={({ item }) => renderOption(item)}
      />
    </Sheet>
  );
}
