import { DomainError } from '../../domain/errors.js';
import { ACCESS } from '../../domain/permissions.js';
import { saveTopupOfferSchema } from '../../domain/promotions/schemas.js';
import { queryTopupOffers } from '../../domain/queries/promotions.js';

async function handleSaveTopupOffer({ documents, services }, input) {
  const { offerId = services.generateId(), amount, bonusAmount, active } = input;
  if (input.offerId) await documents.getRequired(`topupOffers/${offerId}`);
  const offers = await documents.list(queryTopupOffers());
  if (active && offers.some((offer) => offer.id !== offerId && offer.active && offer.amount === amount)) {
    throw new DomainError('OFFER_AMOUNT_TAKEN', `another active offer has amount ${amount}`, {
      field: 'amount',
      amount,
    });
  }
  documents.set(`topupOffers/${offerId}`, { amount, bonusAmount, active });
  return { offerId };
}

export const saveTopupOffer = { access: ACCESS.owner, schema: saveTopupOfferSchema, handler: handleSaveTopupOffer };
