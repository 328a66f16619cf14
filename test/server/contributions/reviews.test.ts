import { expect, test } from 'vitest';
import { ANNA_EMAIL, createSignedInInstall, signIn } from '../../support/accounts';
import {
  createContributor,
  getReviews,
  REVIEW,
  saveContribution,
  saveWithPhoto,
  saveWithPhotoId,
} from '../../support/contributions';
import { grantPremium } from '../../support/premium';
import { startTestServer } from '../../support/test-server';

/** `reader` has Premium and has not signed in. */
async function setUpReview() {
  const server = await startTestServer();
  const author = await createContributor(server);
  const reader = await server.createInstall();
  await grantPremium(reader);
  const review = await saveWithPhoto(author, REVIEW);
  return {
    server,
    author,
    reader,
    review,
    blockAuthor: () => reader.post(`/v1/reviews/${review.id}/block-author`),
  };
}

test('a review discloses neither its author nor its day', async () => {
  const { reader, review } = await setUpReview();
  expect((await getReviews(reader)).reviews).toEqual([
    { id: review.id, rating: 4, text: REVIEW.text, month: '2027-01', photoIds: [review.photoId] },
  ]);
});

test('her own review counts in the average and is not listed', async () => {
  const { server, author } = await setUpReview();
  await saveContribution(await createContributor(server), { ...REVIEW, rating: 1 });
  expect(await getReviews(author)).toMatchObject({
    reviewCount: 2,
    averageRating: 2.5,
    reviews: [{ rating: 1 }],
  });
});

test('a photo is not listed before it is uploaded', async () => {
  const { server, author } = await setUpReview();
  await saveWithPhotoId(await createContributor(server), REVIEW);
  expect((await getReviews(author)).reviews).toMatchObject([{ photoIds: [] }]);
});

test('the oldest of 11 reviews is alone on the second page', async () => {
  const { server, reader, review } = await setUpReview();
  for (let index = 0; index < 10; index++) await saveContribution(await createContributor(server), REVIEW);
  const firstPage = await getReviews(reader);
  expect(firstPage.hasMore).toBe(true);
  const secondPage = await getReviews(reader, `?afterId=${firstPage.reviews.at(-1).id}`);
  expect(secondPage).toMatchObject({ hasMore: false, reviews: [{ id: review.id }] });
});

test('a reported review is hidden from the reporter only', async () => {
  const { server, reader, review } = await setUpReview();
  await reader.post(`/v1/reviews/${review.id}/report`, { reason: 'abusive' });
  expect((await getReviews(reader)).reviews).toEqual([]);
  expect((await getReviews(await createContributor(server))).reviews).toHaveLength(1);
});

test('a block also hides the author’s later reviews', async () => {
  const { author, reader, blockAuthor } = await setUpReview();
  await blockAuthor();
  await saveContribution(author, { ...REVIEW, text: 'Posted again.' });
  expect((await getReviews(reader)).reviews).toEqual([]);
});

test('unblocking shows the reviews again', async () => {
  const { reader, blockAuthor } = await setUpReview();
  await blockAuthor();
  const [block] = (await reader.get('/v1/blocks')).body.blocks;
  await reader.delete(`/v1/blocks/${block.id}`);
  expect((await getReviews(reader)).reviews).toHaveLength(1);
});

test('the author cannot remove a block', async () => {
  const { author, reader, blockAuthor } = await setUpReview();
  await blockAuthor();
  const [block] = (await reader.get('/v1/blocks')).body.blocks;
  await author.delete(`/v1/blocks/${block.id}`);
  expect((await getReviews(reader)).reviews).toEqual([]);
});

test('a block survives signing in to an existing account', async () => {
  const { server, reader, blockAuthor } = await setUpReview();
  await blockAuthor();
  await createSignedInInstall(server, ANNA_EMAIL);
  await signIn(server, reader, ANNA_EMAIL);
  expect((await getReviews(reader)).reviews).toEqual([]);
});
