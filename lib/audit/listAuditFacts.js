// The recorded fields that make sense to a reader, in display order, each with the way to show it.
const FIELD_FORMATS = {
  tableLabel: 'text',
  userId: 'staff',
  coachId: 'staff',
  memberName: 'text',
  subject: 'text',
  name: 'text',
  label: 'text',
  fileName: 'text',
  identifier: 'text',
  phone: 'text',
  previousPhone: 'text',
  code: 'text',
  receiptNumber: 'text',
  qty: 'text',
  points: 'text',
  tableCount: 'text',
  amount: 'money',
  price: 'money',
  memberPrice: 'money',
  faceValue: 'money',
  rate: 'text',
  method: 'method',
  roleId: 'role',
  storeIds: 'stores',
  permissions: 'permissions',
  decision: 'decision',
  date: 'date',
  startDate: 'date',
  endDate: 'date',
  month: 'month',
  reason: 'text',
  note: 'text',
  comment: 'text',
};

function isPresent(value) {
  return value !== undefined && value !== null && value.length !== 0;
}

/** What an audit entry recorded, as `{ field, text }`. `formatters` has a function for each format above. */
export function listAuditFacts({ input, details }, formatters) {
  const values = { ...input, ...details };
  return Object.entries(FIELD_FORMATS)
    .filter(([field]) => isPresent(values[field]))
    .map(([field, format]) => ({ field, text: formatters[format](values[field]) }))
    .filter(({ text }) => Boolean(text));
}
