import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';

import { IsTabScreenContext } from '@/components/layout/tab-screen-context';
import { TabBar, type TabDefinition } from '@/components/navigation/tab-bar';

const CUSTOMER_TABS: TabDefinition[] = [
  { name: 'index', label: 'Home', icon: House },
  { name: 'requests', label: 'Requests', icon: Wrench },
  { name: 'bookings', label: 'Bookings', icon: CalendarDays },
  { name: 'payments', label: 'Payments', icon: Wallet },
  { name: 'more', label: 'More', icon: LayoutGrid },
];

const STAFF_TABS: TabDefinition[] = [
  { name: 'queue', label: 'Queue', icon: Inbox },
  { name: 'tickets', label: 'Tickets', icon: Wrench },
  { name: 'amenities', label: 'Amenities', icon: CalendarDays },
  { name: 'news', label: 'News', icon: Megaphone },
];

export function CustomerTabs() {
  return <TabNavigator tabs={CUSTOMER_TABS} />;
}

export function StaffTabs() {
  return <TabNavigator tabs={STAFF_TABS} />;
}

function TabNavigator({ tabs }: { tabs: TabDefinition[] }) {
  return (
    <IsTabScreenContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <TabBar
            tabs={tabs}
            selectedName={state.routes[state.index]?.name}
            onSelect={navigation.navigate}
          />
        )}
      >
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </IsTabScreenContext>
  );
}
