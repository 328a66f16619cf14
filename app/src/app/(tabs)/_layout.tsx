import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { CheckInBanner } from '../../features/check-in/check-in-banner';
import { TabBar } from '../../features/shell/tab-bar';
import { usePreloadedTabs } from '../../features/shell/use-preloaded-tabs';
import { LiveShareBanner } from '../../features/sos/live-share-status';

// One element for all renders, so a tab change does not render the banners again.
const BANNERS = (
  <>
    <LiveShareBanner />
    <CheckInBanner />
  </>
);

export default function TabsLayout(): ReactElement {
  const preloadedTabs = usePreloadedTabs();
  return (
    <Tabs
      screenOptions={({ route }) => ({ headerShown: false, lazy: !preloadedTabs.includes(route.name) })}
      tabBar={(props) => <TabBar {...props}>{BANNERS}</TabBar>}
    />
  );
}
