import { Redirect } from 'expo-router';
import { TABS } from '../../lib/navigation';
import { useStaff } from '../../providers/StaffContext';

export default function FirstTabRoute() {
  const { can } = useStaff();
  return <Redirect href={`/${TABS.find(({ access }) => can(access)).name}`} />;
}
