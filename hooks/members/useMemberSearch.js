import { getMemberSearchTerm } from '../../domain/members/memberSearch.js';
import { queryMembers, queryMembersByLastVisit } from '../../domain/queries/members.js';
import { useStaff } from '../../providers/StaffContext';
import { useDebouncedValue } from '../useDebouncedValue';
import { usePagedCollection } from '../useSubscription';

/** A paged list of the members who match `searchText`. Without one, `order` is 'lastVisit' or 'newest'. */
export function useMemberSearch(searchText, order) {
  const { chain } = useStaff();
  const searchTerm = getMemberSearchTerm(useDebouncedValue(searchText), chain.country);
  const isSearching = searchTerm !== undefined;
  const spec = !isSearching && order === 'lastVisit' ? queryMembersByLastVisit() : queryMembers({ searchTerm });
  return { members: usePagedCollection(spec), isSearching };
}
