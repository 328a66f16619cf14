import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  createContributor,
  getReviews,
  listContents,
  PLACE,
  REVIEW,
  saveContribution,
  saveWithPhoto,
} from '../support/contributions';
import { startTestServer } from '../support/test-server';

async function setUpReportedReview() {
  const server = await startTestServer();
  const author = await createContributor(server);
  const review = await saveWithPhoto(author, REVIEW);
  await (await createContributor(server)).post(`/v1/reviews/${review.id}/report`, { reason: 'abusive' });

  async function runCommand(...args: string[]) {
    const env = { DATABASE_URL: server.databaseUrl };
    const { stdout } = await promisify(execFile)(process.execPath, ['server/dist/moderate.js', ...args], {
      env,
    });
    return stdout.trim();
  }
  return { server, author, review, runCommand };
}

test('list prints the reported review', async () => {
  const { review, runCommand } = await setUpReportedReview();
  expect(JSON.parse(await runCommand('list'))).toMatchObject({
    id: review.id,
    text: REVIEW.text,
    reasons: ['abusive'],
  });
});

test('photos saves the review’s photo', async ({ onTestFinished }) => {
  const { review, runCommand } = await setUpReportedReview();
  const outputDirectory = await mkdtemp(`${tmpdir()}/moderation-`);
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  const image = await readFile(await runCommand('photos', review.id, outputDirectory));
  expect((await sharp(image).metadata()).width).toBe(640);
});

test('remove erases the review and its photo', async () => {
  const { server, author, review, runCommand } = await setUpReportedReview();
  await runCommand('remove', review.id);
  expect(await listContents(author)).toEqual([]);
  expect(await server.queryRows('SELECT id FROM photos')).toEqual([]);
});

test('dismiss closes the report and keeps the review', async () => {
  const { author, review, runCommand } = await setUpReportedReview();
  await runCommand('dismiss', review.id);
  expect(await runCommand('list')).toBe('');
  expect(await listContents(author)).toHaveLength(1);
});

test('ban erases all reviews of the author and keeps the private places', async () => {
  const { author, review, runCommand } = await setUpReportedReview();
  await saveContribution(author, { ...REVIEW, poiId: 'another-sight' });
  await saveContribution(author, PLACE);
  expect(await listContents(author)).toHaveLength(3);
  await runCommand('ban', review.id);
  expect(await listContents(author)).toEqual([PLACE]);
});

test('ban keeps the reviews of other authors', async () => {
  const { server, review, runCommand } = await setUpReportedReview();
  const otherAuthor = await createContributor(server);
  await saveContribution(otherAuthor, REVIEW);
  await runCommand('ban', review.id);
  expect((await getReviews(otherAuthor)).reviewCount).toBe(1);
});

test('a banned author can save a place but no review', async () => {
  const { author, review, runCommand } = await setUpReportedReview();
  await runCommand('ban', review.id);
  expect((await saveContribution(author, PLACE)).status).toBe(200);
  expect((await saveContribution(author, REVIEW)).body.code).toBe('author_banned');
});

test('unban lets the author of an erased review write again', async () => {
  const { author, review, runCommand } = await setUpReportedReview();
  await runCommand('ban', review.id);
  await runCommand('unban', review.id);
  expect((await saveContribution(author, REVIEW)).status).toBe(200);
});

test('ban with an unknown id fails with one line', async () => {
  const { runCommand } = await setUpReportedReview();
  await expect(runCommand('ban', 'abc')).rejects.toMatchObject({
    code: 1,
    stderr: 'No review has the id abc.\n',
  });
});

test('an unknown id fails with one line', async () => {
  const { runCommand } = await setUpReportedReview();
  await expect(runCommand('remove', 'abc')).rejects.toMatchObject({
    code: 1,
    stderr: 'No review with an open report has the id abc.\n',
  });
});
