import { Column } from './Column';

export function Row({ gap = 'xs', align = 'center', justify, wrap = false, style, ...props }) {
  const rowStyle = { flexDirection: 'row', justifyContent: justify, flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} style={[rowStyle, style]} {...props} />;
}
