import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PaywallScreen } from '../features/premium/paywall-screen';

// A deep link can set `next`, and the router would open any other URL outside the app.
const APP_PATH_PATTERN = /^\/(?![/\\])/;

export default function PaywallRoute(): ReactElement {
  const { next } = useLocalSearchParams();
  const isAppPath = typeof next === 'string' && APP_PATH_PATTERN.test(next);
  return <PaywallScreen nextRoute={isAppPath ? next : undefined} />;
}
