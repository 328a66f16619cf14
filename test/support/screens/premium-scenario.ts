import { commonMessages } from '@travel-safety/app/src/i18n/common';
import { contributionFormMessages } from '@travel-safety/app/src/i18n/contribution-form';
import { contributionMessages } from '@travel-safety/app/src/i18n/contributions';
import { guardianMessages } from '@travel-safety/app/src/i18n/guardian';
import { paywallMessages } from '@travel-safety/app/src/i18n/paywall';
import { reviewMessages } from '@travel-safety/app/src/i18n/reviews';
import { signInMessages } from '@travel-safety/app/src/i18n/sign-in';
import { sosMessages } from '@travel-safety/app/src/i18n/sos';
import type { Lang } from '@travel-safety/domain/language';
import { ANNA_EMAIL, getSentCode } from '../accounts';
import { createContributor, createImage, PLACE, REVIEW, saveContribution } from '../contributions';
import { createHttpClient } from '../http-client';
import type { TestApp } from '../open-app';
import { fillField, pressControl, type Scenario } from './screen-state';

const PLACE_ID = '7a2f0c1e-3b0a-4a53-9d55-0c6f4a1b7a01';
const PHOTO_ID = '7a2f0c1e-3b0a-4a53-9d55-0c6f4a1b7a02';
const REVIEW_ID = '7a2f0c1e-3b0a-4a53-9d55-0c6f4a1b7a03';
const PLACE_NAME = 'Гостевой дом с синими воротами';
const USER_TEXT = 'Лучше приходить до заката.';
const QUESTIONS = { en: 'Is Vake safe?', ka: 'ვაკე უსაფრთხოა?', ru: 'В Ваке безопасно?' };

/** Gives Anna's account a pass and a place with a photo, and saves another traveller's review. */
async function seedContributions({ server }: TestApp) {
  const install = await createContributor(server, ANNA_EMAIL);
  const place = { ...PLACE, name: PLACE_NAME, text: USER_TEXT, photoIds: [PHOTO_ID] };
  const { path } = await saveContribution(install, place, PLACE_ID);
  const image = await createImage().jpeg().toBuffer();
  await install.put(`${path}/photos/${PHOTO_ID}`, { base64: image.toString('base64') });
  await saveContribution(await createContributor(server), { ...REVIEW, text: USER_TEXT }, REVIEW_ID);
}

async function leaveOneFreeQuestion({ page, server }: TestApp) {
  const token = await page.waitForFunction(() => localStorage.getItem('app.secret.install-token'));
  const install = createHttpClient(server.url, await token.jsonValue());
  for (let count = 0; count < 4; count++)
    await install.post('/v1/assistant/questions', { text: QUESTIONS.en, lang: 'en' });
}

/** A traveller who uses her last free question, then signs in to an account with Premium. */
export function buildPremiumScenario(lang: Lang): Scenario {
  const common = commonMessages[lang];
  const contributions = contributionMessages[lang];
  const form = contributionFormMessages[lang];
  const guardian = guardianMessages[lang];
  const reviews = reviewMessages[lang];
  const signIn = signInMessages[lang];

  let releaseQuestion: () => void;
  const questionReleased = new Promise<void>((resolve) => (releaseQuestion = resolve));
  const delayQuestion = ({ page }: TestApp) =>
    page.route('**/v1/assistant/questions', (route) => questionReleased.then(() => route.continue()));

  return {
    options: { path: '/guardian' },
    states: [
      { name: 'chat-empty', expectedText: guardian.suggestionsTitle },
      {
        name: 'chat-consent-dialog',
        setUp: leaveOneFreeQuestion,
        steps: [fillField(guardian.inputLabel, QUESTIONS[lang]), pressControl(guardian.send)],
        expectedText: guardian.consentTitle,
      },
      {
        name: 'chat-offline',
        device: { isOnline: false },
        steps: [pressControl(guardian.consentConfirm)],
        expectedText: guardian.unavailable,
      },
      {
        name: 'chat-waiting',
        device: { isOnline: true },
        steps: [delayQuestion, pressControl(common.retry)],
        expectedText: guardian.waiting,
      },
      {
        name: 'chat-last-free-reply',
        steps: [async () => releaseQuestion()],
        expectedText: guardian.upgrade,
      },
      {
        name: 'chat-emergency',
        steps: [pressControl(guardian.inDanger)],
        expectedText: sosMessages[lang].share,
      },
      {
        name: 'paywall-without-prices',
        device: { hasOffers: false },
        path: '/paywall',
        expectedText: paywallMessages[lang].noPricesTitle,
      },
      {
        name: 'paywall',
        device: { hasOffers: true },
        steps: [pressControl(common.retry)],
        expectedText: paywallMessages[lang].monthlySummary,
      },
      { name: 'sign-in', setUp: seedContributions, path: '/sign-in', expectedText: signIn.introTitle },
      {
        name: 'sign-in-code',
        steps: [fillField(signIn.emailAddress, ANNA_EMAIL), pressControl(signIn.sendCode)],
        expectedText: signIn.resend,
        async tearDown(app) {
          await fillField(signIn.code, getSentCode(app.server))(app);
          await app.expectText(guardian.unlimited);
        },
      },
      { name: 'my-places', path: '/my-places', expectedText: PLACE_NAME },
      { name: 'own-place', path: `/my-places/${PLACE_ID}`, expectedText: USER_TEXT },
      { name: 'own-place-edit', path: `/my-places/${PLACE_ID}/edit`, expectedText: form.editPlace },
      { name: 'photo', path: `/photos/${PLACE_ID}/${PHOTO_ID}`, expectedText: contributions.photo },
      {
        name: 'own-place-invalid',
        path: '/my-places/new',
        steps: [pressControl(common.save)],
        expectedText: form.errors.category,
      },
      { name: 'map-place-reviews', path: `/?placeId=${REVIEW.poiId}`, expectedText: USER_TEXT },
      { name: 'review-form', path: `/reviews/${REVIEW.poiId}`, expectedText: form.rating },
      { name: 'review-report', path: `/reviews/report/${REVIEW_ID}`, expectedText: reviews.reportQuestion },
      { name: 'blocked-authors-empty', path: '/reviews/blocked', expectedText: reviews.noBlocksTitle },
      { name: 'profile-signed-in', path: '/profile', expectedText: ANNA_EMAIL },
    ],
  };
}
