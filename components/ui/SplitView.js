import { View } from 'react-native';
import { sizes } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';

/** Shows `detail` in a pane beside `children`. Screens pass it on wide layouts and push a route otherwise. */
export function SplitView({ detail, children }) {
  const paneStyle = {
    width: '50%',
    maxWidth: sizes.detailPaneWidth,
    borderLeftWidth: sizes.border,
    borderLeftColor: useColors().border,
  };
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      <View style={{ flex: 1 }}>{children}</View>
      {detail ? <View style={paneStyle}>{detail}</View> : null}
    </View>
  );
}
