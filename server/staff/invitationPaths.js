/** The top-level look-up from an identifier's hash to the chain that invited it last. */
export function getInvitationLookupPath(invitationId) {
  return `/invitationLookups/${invitationId}`;
}
