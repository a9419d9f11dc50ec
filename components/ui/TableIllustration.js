import Svg, { Circle, Rect } from 'react-native-svg';
import { illustrationColors } from '../../lib/design/colors';
import { useColors } from '../../providers/ThemeProvider';

const POCKETS = [
  [12, 12],
  [100, 9],
  [188, 12],
  [12, 104],
  [100, 107],
  [188, 104],
];
const RACK = [
  [130, 58],
  [141, 52],
  [141, 64],
  [152, 46],
  [152, 58],
  [152, 70],
];

export function TableIllustration({ width = 200 }) {
  const { cloth, rail } = useColors();
  return (
    <Svg width={width} height={width * 0.58} viewBox="0 0 200 116" aria-hidden>
      <Rect width={200} height={116} rx={12} fill={rail} />
      <Rect x={9} y={9} width={182} height={98} rx={5} fill={cloth} />
      {POCKETS.map(([x, y]) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={6.5} fill={illustrationColors.pocket} />
      ))}
      <Circle cx={54} cy={58} r={6} fill={illustrationColors.cueBall} />
      {RACK.map(([x, y], index) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={6} fill={illustrationColors.rackBalls[index]} />
      ))}
    </Svg>
  );
}
