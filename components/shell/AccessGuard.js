import { useStaff } from '../../providers/StaffContext';
import { NoPermission } from '../ui/NoPermission';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/** Wraps every protected route, so that a link cannot open a screen that the user's role hides. */
export function AccessGuard({ access, children }) {
  if (useStaff().can(access)) return children;
  return (
    <Screen header={<ScreenHeader title="" />}>
      <NoPermission />
    </Screen>
  );
}
