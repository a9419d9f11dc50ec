import { Tabs } from 'expo-router';
import { TabBar } from '../../../components/shell/TabBar';
import { useLayout } from '../../../hooks/useLayout';

export default function TabsLayout() {
  const { isTablet } = useLayout();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} isRail={isTablet} />}
    />
  );
}
