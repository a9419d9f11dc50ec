// Integer arithmetic for the simulation, which shares no money code with the product that it checks.

export function parseCents(amount) {
  return Math.round(Number(amount) * 100);
}

export function formatCents(cents) {
  return (cents / 100).toFixed(2);
}

export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** The sum of `payments`, or of those made by `method`. */
export function sumPaymentCents(payments, method) {
  return sumBy(payments, (payment) => (!method || payment.method === method ? parseCents(payment.amount) : 0));
}
