import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { CheckInBanner } from '../../features/check-in/check-in-banner';
import { TabBar } from '../../features/shell/tab-bar';
import { LiveShareBanner } from '../../features/sos/live-share-status';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <TabBar {...props}>
          <LiveShareBanner />
          <CheckInBanner />
        </TabBar>
      )}
    />
  );
}
