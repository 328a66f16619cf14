import { accountMessages } from '@travel-safety/app/src/i18n/account';
import { checkInSetupMessages } from '@travel-safety/app/src/i18n/check-in-setup';
import { checkInStatusMessages } from '@travel-safety/app/src/i18n/check-in-status';
import { commonMessages } from '@travel-safety/app/src/i18n/common';
import { contactMessages } from '@travel-safety/app/src/i18n/contacts';
import { guardianMessages } from '@travel-safety/app/src/i18n/guardian';
import { liveShareMessages } from '@travel-safety/app/src/i18n/live-share';
import { mapMessages } from '@travel-safety/app/src/i18n/map';
import { pinMessages } from '@travel-safety/app/src/i18n/pin';
import { sosMessages } from '@travel-safety/app/src/i18n/sos';
import type { Lang } from '@travel-safety/domain/language';
import { breakCheckInForm, enterPin } from '../check-in-app';
import { MUM, NINO } from '../sample-contacts';
import { pressControl, type Scenario } from './screen-state';

// No Latin letters, so that the translation check needs no exception for them.
const CONTACTS = [
  { ...NINO, name: 'ნინო ჭავჭავაძე-ბარათაშვილი', lang: 'ka' },
  { ...MUM, name: 'Мама' },
];

/** A traveller with contacts: SOS, and a check-in from its form to the all-clear. */
export function buildCheckInScenario(lang: Lang): Scenario {
  const account = accountMessages[lang];
  const common = commonMessages[lang];
  const contacts = contactMessages[lang];
  const pin = pinMessages[lang];
  const setup = checkInSetupMessages[lang];
  const sos = sosMessages[lang];
  const status = checkInStatusMessages[lang];
  return {
    options: { path: '/profile', stored: { contacts: CONTACTS, 'settings.travellerName': 'Анна' } },
    states: [
      { name: 'profile', expectedText: contacts.primaryBadge },
      { name: 'contact', path: `/contacts/${NINO.id}`, expectedText: contacts.edit },
      {
        name: 'contact-delete-dialog',
        steps: [pressControl(contacts.deleteContact)],
        expectedText: contacts.deleteBody,
        tearDown: pressControl(common.cancel),
      },
      { name: 'alert-preview', path: '/alert-preview', expectedText: setup.previewIntro },
      { name: 'pin', path: '/check-in-pin', expectedText: pin.offTitle },
      {
        name: 'pin-pad-mismatch',
        steps: [
          pressControl(pin.set),
          (app) => enterPin(app, '1234', pin.newPin),
          (app) => enterPin(app, '4321', pin.repeatPin),
        ],
        expectedText: pin.mismatch,
        tearDown: pressControl(common.close),
      },
      {
        name: 'check-in-pin-removed',
        async setUp(app) {
          await app.pressButton(pin.set);
          await enterPin(app, '1234', pin.newPin);
          await enterPin(app, '1234', pin.repeatPin);
          await app.pressButton(pin.remove);
          await app.expectText(pin.offTitle);
        },
        path: '/check-in',
        expectedText: pin.recentChangeBody(''),
      },
      {
        name: 'check-in-offline',
        device: { isOnline: false },
        path: '/check-in?minutes=45',
        expectedText: setup.offlineTitle,
      },
      { name: 'check-in-form', device: { isOnline: true }, expectedText: setup.preview },
      { name: 'check-in-running', steps: [pressControl(setup.start)], expectedText: status.detailsTitle },
      { name: 'sos', steps: [pressControl(/^SOS$/)], expectedText: sos.title },
      {
        name: 'sos-shared',
        steps: [pressControl(sos.share)],
        expectedText: liveShareMessages[lang].statuses.live.title,
        tearDown: pressControl(common.close),
      },
      { name: 'map-with-banners', path: '/', expectedText: mapMessages[lang].youAreHere },
      {
        name: 'guardian-with-banners',
        path: '/guardian',
        expectedText: guardianMessages[lang].suggestionsTitle,
      },
      {
        name: 'dialog-over-banners',
        path: '/profile',
        steps: [pressControl(account.deleteData)],
        expectedText: account.deleteStopsCheckIn,
        tearDown: pressControl(common.cancel),
      },
      {
        name: 'check-in-alerted',
        path: '/check-in',
        steps: [(app) => app.advanceMinutes(45)],
        expectedText: status.phases.alerted,
      },
      {
        name: 'check-in-queued',
        device: { isOnline: false },
        steps: [pressControl(status.imSafe)],
        expectedText: status.waitingForInternet,
      },
      { name: 'check-in-ended', device: { isOnline: true }, expectedText: status.allClearTitle },
      {
        name: 'crash',
        setUp: breakCheckInForm,
        steps: [pressControl(status.startAnother)],
        expectedText: common.crashTitle,
      },
    ],
  };
}
