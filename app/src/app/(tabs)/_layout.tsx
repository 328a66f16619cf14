import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { CheckInBanner } from '../../features/check-in/check-in-banner';
import { TabBar } from '../../features/shell/tab-bar';
import { usePreloadedTabs } from '../../features/shell/use-preloaded-tabs';
import { LiveShareBanner } from '../../features/sos/live-share-status';

export default function TabsLayout(): ReactElement {
  const preloadedTabs = usePreloadedTabs();
  return (
    <Tabs
      screenOptions={({ route }) => ({ headerShown: false, lazy: !preloadedTabs.includes(route.name) })}
      tabBar={(props) => (
        <TabBar {...props}>
          <LiveShareBanner />
          <CheckInBanner />
        </TabBar>
      )}
    />
  );
}
