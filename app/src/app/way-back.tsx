import type { ReactElement } from 'react';
import { CheckInBanner } from '../features/check-in/check-in-banner';
import { WayBackScreen } from '../features/wayfinding/way-back-screen';

export default function WayBackRoute(): ReactElement {
  return <WayBackScreen checkInBanner={<CheckInBanner />} />;
}
