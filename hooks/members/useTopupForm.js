import { useRef } from 'react';
import { topupAmountSchema } from '../../domain/members/schemas.js';
import { useStaff } from '../../providers/StaffContext';
import { useCommand } from '../useCommand';
import { useForm } from '../useForm';
import { useFormat } from '../useFormat';
import { usePostingFeedback } from './usePostingFeedback';

/** A top-up takes the offer for its amount, whether that was tapped or typed. `submitWith(method)` sends it. */
export function useTopupForm({ member, offers, onSuccess }) {
  const { formatMessage } = useFormat();
  const { store } = useStaff();
  const showPosted = usePostingFeedback();
  const topUpMember = useCommand('topUpMember', { movesMoney: true });
  const methodRef = useRef(null);
  const findOffer = (amount) => offers.find((offer) => offer.amount === amount);

  const form = useForm({
    schema: topupAmountSchema,
    initialValues: { amount: '' },
    async onSubmit({ amount }) {
      const { balanceAfter, businessDate } = await topUpMember({
        storeId: store.id,
        memberId: member.id,
        amount,
        method: methodRef.current,
        offerId: findOffer(amount)?.id,
      });
      showPosted(formatMessage('members.topup.success', { amount, balance: balanceAfter }), businessDate);
      onSuccess();
    },
  });

  function submitWith(method) {
    methodRef.current = method;
    return form.submitForm();
  }

  const amount = topupAmountSchema.safeParse(form.values).data?.amount;
  return { form, amount, offer: findOffer(amount), submitWith };
}
