import { PLATFORMS } from '../../domain/vouchers/platforms.js';

/** By the result of `getVoucherStage`. */
export const STAGE_STYLES = {
  unused: { icon: 'tag', tone: 'info' },
  receivable: { icon: 'clock', tone: 'warning' },
  paid: { icon: 'check', tone: 'accent' },
  refunded: { icon: 'rotate-ccw', tone: 'neutral' },
};

export function listPlatformOptions(t) {
  return PLATFORMS.map((platform) => ({ value: platform, label: t(`platforms.${platform}`) }));
}
