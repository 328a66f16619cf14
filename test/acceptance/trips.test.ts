import { mapPack } from '@travel-safety/content/map-pack';
import { describe, expect, test } from 'vitest';
import { commonMessages } from '../../app/src/i18n/common';
import { contactMessages } from '../../app/src/i18n/contacts';
import { onboardingMessages } from '../../app/src/i18n/onboarding';
import { getPagePath, waitForDueAlerts } from '../support/check-ins';
import { expectUi, openApp, type OpenAppOptions } from '../support/open-app';
import { NINO } from '../support/sample-contacts';

const hasStreets = mapPack.manifest !== null;
const KUTAISI_AIRPORT = { lat: 42.1822, lng: 42.4654 };
const MARJANISHVILI = { lat: 41.7165, lng: 44.7965 };
const MESTIA = { lat: 43.0445, lng: 42.7275 };
const KORULDI_TRAIL = { lat: 43.075, lng: 42.715 };

/** Goes through onboarding on a fresh install, allowing location and adding Nino. */
async function installApp(options: OpenAppOptions) {
  const app = await openApp({ ...options, isFreshInstall: true });
  const { page, pressButton } = app;
  const { lang } = options;
  const labels = contactMessages[lang];
  await pressButton(onboardingMessages[lang].continue);
  await pressButton(onboardingMessages[lang].allowLocation);
  await page.getByLabel(labels.name).fill(NINO.name);
  await page.getByLabel(labels.phone).fill(NINO.phoneE164);
  await page.getByLabel(labels.travellerName).fill('Anna');
  await page.getByRole('checkbox', { name: labels.consent }).click();
  await pressButton(commonMessages[lang].save);
  await page.getByTestId('here-reading').waitFor();
  return app;
}

describe('in Russian, landing in Kutaisi at 03:00 with no SIM', () => {
  const landInKutaisi = () =>
    installApp({
      lang: 'ru',
      serverOptions: { startTime: '2027-01-09T03:00:00+04:00' },
      device: { position: KUTAISI_AIRPORT, isOnline: false, composerResult: 'error' },
    });

  test('SOS says that nobody was told, where she is, and to stay in the terminal', async () => {
    const { page, pressSos, pressButton, expectText } = await landInKutaisi();
    await pressSos();
    await pressButton('Отправить геопозицию');
    await expectText(/Никто не оповещён.*попросите кого-нибудь рядом/);
    await pressButton('Где я');
    await expectText(/^Я здесь: Аэропорт Кутаиси$/);
    await pressButton('Дойти до помощи');
    await expectText('обратитесь к персоналу');
    await expectText(/в терминале/);
    await expectUi(page.getByText('Где могут быть люди')).toHaveCount(0);
  });

  test('her typed address gives a card for the driver and a fair fare', async () => {
    const { page, pressButton, expectText } = await landInKutaisi();
    await pressButton('Дорога назад');
    await pressButton('Найти улицу');
    await page
      .getByLabel('Улица, город или место')
      .fill(hasStreets ? 'гостиница, ул. Церетели 15, Кутаиси' : 'Сапичхия 15');
    await page.getByTestId('search-result').first().click();
    await pressButton('Сохранить');
    await pressButton('Карточка для таксиста');
    await expectUi(page.getByTestId('street-sign')).toHaveText(
      hasStreets ? /წერეთლის ქუჩა15ქუთაისი$/ : /საფიჩხია.*15ქუთაისი$/,
    );

    await pressButton('Проверить цену');
    await expectText(hasStreets ? /Около \d\d км по дороге/ : 'Введите расстояние сами');
    if (!hasStreets) await page.getByLabel('Расстояние, км').fill('25');
    await page.getByLabel('Просят').fill('50');
    await expectText('Цена разумная');
    await page.getByLabel('Просят').fill('100');
    await expectText('Слишком дорого');
  });
});

test('in English, followed in Tbilisi at night with no free questions left, she reaches help', async () => {
  const { page, openTab, pressButton, expectText, waitForDeviceEvent } = await installApp({
    lang: 'en',
    serverOptions: { startTime: '2027-01-09T01:30:00+04:00' },
    device: { position: MARJANISHVILI },
    stored: { 'guardian.freeQuestionsUsed': 5 },
  });
  await openTab('Guardian');
  await pressButton("I'm in danger");
  await expectUi(page.getByTestId('position-summary')).toContainText(
    hasStreets ? 'Konstitutsii Street' : 'Marjanishvili',
  );
  await pressButton('Call 112');
  expect(await waitForDeviceEvent('dialler')).toMatchObject({ target: '112' });
  await pressButton('Share location');
  expect((await waitForDeviceEvent('sms-composer')).text).toContain('Marjanishvili, Tbilisi');
  await pressButton('Close');

  await pressButton('Walk to help');
  await expectUi(page.getByText('We do not know whether a place is open now')).toBeInViewport();
  await expectUi(page.getByTestId('help-option').filter({ hasText: 'Metro' })).toHaveCount(0);
  await page.getByTestId('help-option').filter({ hasText: 'Police' }).first().click();
  await expectText(hasStreets ? 'Streets in order' : 'Direction only, not a route');
});

describe('in Georgian, on a day hike from Mestia, "I\'m safe" pressed with no signal', () => {
  const NOTE = 'ქორულდის ტბები';

  /** Starts an 8 h check-in at 09:00, and confirms it offline at 14:00. */
  async function confirmOnTrail() {
    const app = await installApp({
      lang: 'ka',
      serverOptions: { startTime: '2027-07-09T09:00:00+04:00' },
      device: { position: MESTIA },
    });
    await app.openTab('დახმარება');
    await app.pressButton('უსაფრთხოების ტაიმერი');
    await app.expectText('დადასტურებას ინტერნეტი სჭირდება');
    await app.page.getByRole('radio', { name: '8 სთ' }).click();
    await app.page.getByLabel('შენიშვნა').fill(NOTE);
    await app.pressButton('ტაიმერის ჩართვა');
    await app.page.getByRole('timer').waitFor();
    await app.setDevice({ isOnline: false, position: KORULDI_TRAIL });
    await app.advanceMinutes(300);
    await app.pressButton('უსაფრთხოდ ვარ');
    await app.expectText(/განგაში გაიგზავნება: 17:0\d/);
    return app;
  }

  test('alerts nobody when she is back in signal before the deadline', async () => {
    const app = await confirmOnTrail();
    await expectUi(app.page.getByRole('button', { name: 'დამატება: +30' })).toHaveCount(0);
    await app.advanceMinutes(120);
    await app.setDevice({ isOnline: true, position: MESTIA });
    await app.expectText('ტაიმერი დასრულდა');
    await app.advanceMinutes(90);
    await waitForDueAlerts(app.server);
    expect(app.server.outbox).toEqual([]);
  });

  test('becomes an all-clear when she is back after it', async () => {
    const app = await confirmOnTrail();
    const { server } = app;
    await app.advanceMinutes(200);
    await waitForDueAlerts(server);
    await app.expectText('განგაში შესაძლოა უკვე მიუვიდათ');
    const fetchAlertPage = async () => (await fetch(server.url + getPagePath(server.outbox[0].body))).text();
    expect(await fetchAlertPage()).toMatch(new RegExp(`მესტია.*${NOTE}`, 's'));

    await app.setDevice({ isOnline: true, position: MESTIA });
    await app.expectText('განგაშის გაუქმებას ვაგზავნით');
    await expectUi
      .poll(() => server.outbox.map(({ body }) => body).join('\n'))
      .toMatch(/^Anna დროულად არ გამოგვეხმაურა.*43\.0445.*განგაში გაუქმებულია\.$/s);
    expect(await fetchAlertPage()).toContain('მდებარეობა წაშლილია');
  });
});
