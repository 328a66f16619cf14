import { commonMessages } from '@travel-safety/app/src/i18n/common';
import { embassyMessages } from '@travel-safety/app/src/i18n/embassy';
import { fakeCallMessages } from '@travel-safety/app/src/i18n/fake-call';
import { guideMessages } from '@travel-safety/app/src/i18n/guides';
import { helpMessages } from '@travel-safety/app/src/i18n/help';
import { phraseMessages } from '@travel-safety/app/src/i18n/phrases';
import { pack } from '@travel-safety/content/pack';
import { type Lang, LANGUAGES } from '@travel-safety/domain/language';
import { test } from 'vitest';
import { openApp, type TestApp } from '../support/open-app';

interface ScreenVisit {
  button: string;
  expectedText: string;
  child?: ScreenVisit;
}

function listHelpVisits(lang: Lang): ScreenVisit[] {
  const embassy = embassyMessages[lang];
  const clinic = pack.places.find(({ category }) => category === 'clinic24')!;
  return [
    { button: helpMessages[lang].numbers, expectedText: pack.emergencyNumbers[1].detail[lang] },
    { button: helpMessages[lang].clinics, expectedText: clinic.careNote![lang] },
    {
      button: embassy.title,
      expectedText: embassy.abroadTitle,
      child: { button: embassy.change, expectedText: embassy.search },
    },
    {
      button: phraseMessages[lang].title,
      expectedText: 'პოლიცია გამოიძახეთ!',
      child: { button: 'დამეხმარეთ!', expectedText: lang === 'ru' ? 'дамехмарет!' : 'damekhmaret!' },
    },
    { button: fakeCallMessages[lang].title, expectedText: fakeCallMessages[lang].intro },
  ];
}

function listGuideVisits(lang: Lang): ScreenVisit[] {
  const t = guideMessages[lang];
  const [scam] = pack.scams;
  const [article] = pack.advice;
  return [
    { button: t.checkFare, expectedText: pack.routePrices[0].name[lang] },
    { button: t.transportApps, expectedText: t.transportStatuses.unavailable },
    {
      button: t.scamCategories[scam.category],
      expectedText: scam.title[lang],
      child: { button: scam.title[lang], expectedText: scam.steps[0][lang] },
    },
    { button: article.title[lang], expectedText: article.points[0][lang] },
  ];
}

async function visitScreen(app: TestApp, lang: Lang, { button, expectedText, child }: ScreenVisit) {
  await app.pressButton(button);
  await app.expectText(expectedText);
  if (child) await visitScreen(app, lang, child);
  await app.page.getByRole('button', { name: commonMessages[lang].back, exact: true }).click();
}

test.each(LANGUAGES)('every Help and Guides screen opens offline in %s', async (lang) => {
  const app = await openApp({
    path: '/help',
    lang,
    device: { isOnline: false },
    stored: { 'settings.nationality': 'AU' },
  });
  await app.page.context().setOffline(true);

  for (const visit of listHelpVisits(lang)) await visitScreen(app, lang, visit);
  await app.openTab(commonMessages[lang].tabs.guides);
  for (const visit of listGuideVisits(lang)) await visitScreen(app, lang, visit);
});
