import { normalizeSearchTerm } from '../../domain/searchTerm.js';
import { combineResources, mapResource } from '../../lib/resourceState';
import { useStaff } from '../../providers/StaffContext';
import { useServerQuery } from '../useServerQuery';

function matchesSearch({ name, email, phone, identifier }, searchText) {
  const term = normalizeSearchTerm(searchText);
  const texts = [name, email, phone, identifier].filter(Boolean);
  return texts.some(
    (text) => normalizeSearchTerm(text).includes(term) || text.includes(searchText.trim().toLowerCase()),
  );
}

/** The staff list's rows: invitations (`isInvitation`), then active staff, then deactivated staff. */
export function useStaffEntries({ storeId, searchText }) {
  const canInvite = useStaff().can('staff.manage');
  const staff = useServerQuery('listStaff', { storeId });
  const invitations = useServerQuery('listInvitations', canInvite ? { storeId } : null);
  return mapResource(combineResources(canInvite ? { staff, invitations } : { staff }), (data) =>
    [
      ...(data.invitations?.items ?? []).map((invitation) => ({ ...invitation, isInvitation: true })),
      ...data.staff.items.filter(({ active }) => active),
      ...data.staff.items.filter(({ active }) => !active),
    ].filter((entry) => matchesSearch(entry, searchText)),
  );
}
