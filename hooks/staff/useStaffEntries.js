import { combineResources, mapResource } from '../../lib/resourceState';
import { useStaff } from '../../providers/StaffContext';
import { useDebouncedValue } from '../useDebouncedValue';
import { usePagedServerQuery, useServerQuery } from '../useServerQuery';

function matchesSearch({ name, identifier }, searchText) {
  const text = searchText.toLowerCase();
  return name.toLowerCase().includes(text) || identifier.includes(text);
}

/** The staff list's rows: invitations (`isInvitation`), then active staff, then deactivated staff. */
export function useStaffEntries({ storeId, searchText }) {
  const canInvite = useStaff().can('staff.manage');
  const searchedText = useDebouncedValue(searchText).trim();
  const staff = usePagedServerQuery('listStaff', { storeId, searchText: searchedText });
  const invitations = useServerQuery('listInvitations', canInvite ? { storeId } : null);
  const entries = mapResource(combineResources(canInvite ? { staff, invitations } : { staff }), (data) => [
    ...(data.invitations?.items ?? [])
      .filter((invitation) => matchesSearch(invitation, searchedText))
      .map((invitation) => ({ ...invitation, isInvitation: true })),
    ...data.staff,
  ]);
  return { ...entries, hasMore: staff.hasMore, loadMore: staff.loadMore };
}
