import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { radius, sizes, spacing } from '../../lib/design/tokens';
import { useColors, useStyles } from '../../providers/ThemeProvider';
import { Column } from './Column';
import { Divider } from './Divider';
import { EmptyState } from './EmptyState';
import { PullToRefresh } from './PullToRefresh';
import { ResourceView } from './ResourceView';

/**
 * A virtualised list of `resource.data` inside `<Screen scroll={false}>`, with every state, pull to refresh and paging.
 * Rows are drawn as one card unless `hasCardItems`. `empty` holds EmptyState's props; `header` scrolls with the rows.
 */
export function ResourceList({
  resource,
  renderItem,
  empty,
  header,
  isSearching = false,
  hasCardItems = false,
  showsAge,
  ...props
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const colors = useColors();
  const isForbidden = resource.error?.reason === 'PERMISSION_DENIED';
  const items = (!isForbidden && resource.data) || [];
  const emptyProps = isSearching
    ? { icon: 'search', tone: 'neutral', title: t('states.noResults'), message: t('states.noResultsHint') }
    : empty;

  function renderRow({ item, index }) {
    if (hasCardItems) return <View style={styles.cardItem}>{renderItem(item, index)}</View>;
    return (
      <View style={[styles.row, index === 0 && styles.firstRow, index === items.length - 1 && styles.lastRow]}>
        {index > 0 && <Divider />}
        {renderItem(item, index)}
      </View>
    );
  }

  return (
    <View style={styles.list}>
      <FlatList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderRow}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={15}
        refreshControl={<PullToRefresh onRefresh={resource.retry} />}
        onEndReached={() => resource.hasMore && resource.loadMore()}
        ListHeaderComponent={
          <Column style={Boolean(header) && styles.header}>
            {header}
            <ResourceView resource={resource} showsAge={showsAge}>
              {() => items.length === 0 && !resource.hasMore && <EmptyState {...emptyProps} />}
            </ResourceView>
          </Column>
        }
        ListFooterComponent={
          resource.hasMore ? <ActivityIndicator color={colors.muted} style={styles.spinner} /> : null
        }
        {...props}
      />
    </View>
  );
}

function createStyles(colors) {
  return {
    list: { flex: 1, marginHorizontal: -spacing.md },
    content: { paddingHorizontal: spacing.md, paddingBottom: spacing.xl },
    header: { paddingBottom: spacing.sm },
    cardItem: { paddingBottom: spacing.sm },
    row: {
      paddingHorizontal: spacing.sm,
      borderLeftWidth: sizes.border,
      borderRightWidth: sizes.border,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    firstRow: { borderTopWidth: sizes.border, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    lastRow: {
      borderBottomWidth: sizes.border,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    spinner: { padding: spacing.md },
  };
}
