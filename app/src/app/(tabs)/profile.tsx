import type { ReactElement } from 'react';
import { AccountSection } from '../../features/account/account-section';
import { CheckInSection } from '../../features/check-in/check-in-section';
import { ContactsSection } from '../../features/contacts/contacts-section';
import { MyPlacesSection } from '../../features/contributions/my-places-section';
import { GuardianConsentSection } from '../../features/guardian/consent-section';
import { NationalitySection } from '../../features/help/nationality-section';
import { SubscriptionSection } from '../../features/premium/subscription-section';
import { MapViewSection } from '../../features/map/map-view-section';
import { AboutSection } from '../../features/profile/about-section';
import { LanguageSection } from '../../features/profile/language-section';
import { ProfileScreen } from '../../features/profile/profile-screen';

export default function ProfileRoute(): ReactElement {
  return (
    <ProfileScreen>
      <ContactsSection />
      <CheckInSection />
      <LanguageSection />
      <NationalitySection />
      <SubscriptionSection />
      <MyPlacesSection />
      <MapViewSection />
      <GuardianConsentSection />
      <AccountSection />
      <AboutSection />
    </ProfileScreen>
  );
}
