import { checkInSetupMessages } from '@travel-safety/app/src/i18n/check-in-setup';
import { commonMessages } from '@travel-safety/app/src/i18n/common';
import { contactMessages } from '@travel-safety/app/src/i18n/contacts';
import { contributionMessages } from '@travel-safety/app/src/i18n/contributions';
import { embassyMessages } from '@travel-safety/app/src/i18n/embassy';
import { helpMessages } from '@travel-safety/app/src/i18n/help';
import { mapMessages } from '@travel-safety/app/src/i18n/map';
import { onboardingMessages } from '@travel-safety/app/src/i18n/onboarding';
import { premiumMessages } from '@travel-safety/app/src/i18n/premium';
import { searchMessages } from '@travel-safety/app/src/i18n/search';
import { sosMessages } from '@travel-safety/app/src/i18n/sos';
import { wayBackMessages } from '@travel-safety/app/src/i18n/way-back';
import { whereAmIMessages } from '@travel-safety/app/src/i18n/where-am-i';
import type { Lang } from '@travel-safety/domain/language';
import { fillField, pressControl, type Scenario } from './screen-state';

/** A traveller who skips every step of onboarding: the empty, refused and offline states. */
export function buildFirstRunScenario(lang: Lang): Scenario {
  const common = commonMessages[lang];
  const contacts = contactMessages[lang];
  const embassy = embassyMessages[lang];
  const onboarding = onboardingMessages[lang];
  const premium = premiumMessages[lang];
  const search = searchMessages[lang];
  const sos = sosMessages[lang];
  const { deniedTitle, locatingTitle } = whereAmIMessages[lang];
  return {
    options: { isFreshInstall: true },
    states: [
      { name: 'onboarding-language', path: '/onboarding', expectedText: onboarding.welcomeTitle },
      {
        name: 'onboarding-location',
        steps: [pressControl(onboarding.continue)],
        expectedText: onboarding.locationTitle,
      },
      {
        name: 'onboarding-contact',
        steps: [pressControl(onboarding.notNow)],
        expectedText: onboarding.contactTitle,
      },
      {
        name: 'map-no-location',
        device: { locationPermission: 'denied' },
        steps: [pressControl(onboarding.skip)],
        expectedText: mapMessages[lang].locationOffTitle,
      },
      {
        name: 'sos-no-contact',
        steps: [pressControl(/^SOS$/), pressControl(sos.share)],
        expectedText: sos.noContactTitle,
        tearDown: pressControl(common.close),
      },
      { name: 'profile-empty', path: '/profile', expectedText: contacts.add },
      {
        name: 'contact-invalid',
        path: '/contacts/new',
        steps: [fillField(contacts.phone, '555'), pressControl(common.save)],
        expectedText: contacts.consentMissing,
      },
      {
        name: 'discard-dialog',
        steps: [pressControl(common.back)],
        expectedText: common.discardTitle,
        tearDown: pressControl(common.discardConfirm),
      },
      {
        name: 'check-in-no-contact',
        path: '/check-in',
        expectedText: checkInSetupMessages[lang].noContactTitle,
      },
      { name: 'where-am-i-denied', path: '/where-am-i', expectedText: deniedTitle },
      { name: 'walk-to-help-denied', path: '/walk-to-help', expectedText: deniedTitle },
      { name: 'way-back-empty', path: '/way-back', expectedText: wayBackMessages[lang].emptyTitle },
      { name: 'clinics-no-position', path: '/clinics', expectedText: helpMessages[lang].noPosition },
      { name: 'nationality', path: '/nationality', expectedText: embassy.search },
      {
        name: 'nationality-no-match',
        steps: [fillField(embassy.search, '000')],
        expectedText: embassy.noMatchTitle,
      },
      { name: 'search-empty', path: '/search', expectedText: search.field },
      {
        name: 'search-no-match',
        steps: [fillField(search.field, 'abcdefghijklmnop')],
        expectedText: search.noMatchTitle,
      },
      { name: 'my-places-empty', path: '/my-places', expectedText: contributionMessages[lang].emptyTitle },
      {
        name: 'paywall-offline',
        device: { isOnline: false },
        path: '/paywall',
        steps: [pressControl(premium.restore)],
        expectedText: premium.failures.unverified.title,
        tearDown: pressControl(common.cancel),
      },
      {
        name: 'where-am-i-locating',
        device: { locationPermission: 'granted', isGpsResponsive: false },
        path: '/where-am-i',
        expectedText: locatingTitle,
      },
      {
        name: 'sos-locating',
        steps: [pressControl(/^SOS$/), pressControl(sos.share), pressControl(sos.pickRecipient)],
        expectedText: sos.locating,
      },
    ],
  };
}
