import { RefreshControl } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useColors } from '../../providers/ThemeProvider';

/** For `refreshControl`. On Android the list passes its content and style through `props`. */
export function PullToRefresh({ onRefresh, ...props }) {
  const { accent, surface } = useColors();
  const [handleRefresh, isRefreshing] = useAction(async () => onRefresh());
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={surface}
      {...props}
    />
  );
}
