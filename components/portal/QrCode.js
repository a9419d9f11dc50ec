import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { memberSizes, qrCodeColors } from '../../lib/design/members';
import { radius } from '../../lib/design/tokens';
import { buildQrPath } from '../../lib/portal/buildQrPath';

const FRAME_STYLE = { alignSelf: 'center', borderRadius: radius.card, backgroundColor: qrCodeColors.background };

export function QrCode({ text, label }) {
  const { path, size } = useMemo(() => buildQrPath(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={FRAME_STYLE}>
      <Svg width={memberSizes.qrCode} height={memberSizes.qrCode} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={qrCodeColors.module} />
      </Svg>
    </View>
  );
}
