import type { ReactElement } from 'react';
import { PaywallScreen } from '../features/premium/paywall-screen';
import { useNextRoute } from '../ui/use-next-route';

export default function PaywallRoute(): ReactElement {
  return <PaywallScreen nextRoute={useNextRoute()} />;
}
