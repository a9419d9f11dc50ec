import { encode } from 'uqr';

const QUIET_ZONE_MODULES = 4;

/** The QR code of `text` as an SVG `path` in a square of `size` modules. */
export function buildQrPath(text) {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULES });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return { path: squares.join(''), size };
}
