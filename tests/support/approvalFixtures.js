/** Files a day of leave as `actor` and returns the input of `reviewRequest` for it, without the decision. */
export async function requestLeave(chain, actor = chain.coach) {
  const { storeId } = chain;
  await actor.execute('requestLeave', {
    storeId,
    startDate: '2027-01-20',
    endDate: '2027-01-20',
    isPaid: true,
    reason: 'Wedding',
  });
  const [request] = await chain.documents.list({ path: 'requests' });
  return { storeId, requestId: request.id };
}
