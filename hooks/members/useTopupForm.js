import { useRef } from 'react';
import { TOPUP_METHODS, topUpMemberSchema } from '../../domain/members/schemas.js';
import { amountSchema } from '../../domain/schemas.js';
import { useStaff } from '../../providers/StaffContext';
import { useCardChangeForm } from './useCardChangeForm';

/** A top-up takes the offer for its amount, whether that was tapped or typed. `submitTopup(method)` sends it. */
export function useTopupForm({ member, offers, onClose }) {
  const { store } = useStaff();
  const methodRef = useRef(TOPUP_METHODS[0]);

  function findOffer(amountText) {
    const amount = amountSchema.safeParse(amountText).data;
    return offers.find((offer) => offer.amount === amount);
  }

  const form = useCardChangeForm({
    commandName: 'topUpMember',
    schema: topUpMemberSchema,
    initialValues: { amount: '' },
    toInput: ({ amount }) => ({
      storeId: store.id,
      memberId: member.id,
      amount,
      method: methodRef.current,
      offerId: findOffer(amount)?.id,
    }),
    successKey: 'members.topup.success',
    onClose,
  });

  function submitTopup(method) {
    methodRef.current = method;
    return form.submitForm();
  }

  return { form, offer: findOffer(form.values.amount), submitTopup };
}
