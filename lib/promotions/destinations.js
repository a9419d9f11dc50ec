import { router } from 'expo-router';

export const PROMOTIONS_ACCESS = ['promotion.manage', 'booking.manage'];

/** The tiles of the Promotions screen by section. `name` selects their text under `promotions.destinations`. */
export const PROMOTION_SECTIONS = {
  activities: [
    { name: 'coupons', route: '/coupons', icon: 'tag', tone: 'accent', access: 'promotion.manage' },
    { name: 'offers', route: '/topup-offers', icon: 'plus-circle', tone: 'accent', access: 'promotion.manage' },
    { name: 'packages', route: '/packages', icon: 'clock', tone: 'info', access: 'promotion.manage' },
    { name: 'bookings', route: '/bookings', icon: 'calendar', tone: 'info', access: PROMOTIONS_ACCESS },
  ],
  membership: [
    { name: 'tiers', route: '/tiers', icon: 'award', tone: 'warning', access: 'promotion.manage' },
    { name: 'rewards', route: '/point-rewards', icon: 'star', tone: 'warning', access: 'promotion.manage' },
    { name: 'memberLink', route: '/member-link', icon: 'smartphone', tone: 'held', access: PROMOTIONS_ACCESS },
  ],
};

export function openCouponEditor({ id }) {
  router.push({ pathname: '/coupons/edit', params: { couponId: id } });
}
