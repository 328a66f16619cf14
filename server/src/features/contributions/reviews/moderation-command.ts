import { uuidSchema } from '@travel-safety/domain/contributions/contribution';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Database } from '../../../db/database';
import { StartupError } from '../../../startup-error';
import { findPhotoJpeg } from '../photos/queries';
import { eraseContribution, findContribution, lockOwner } from '../queries';
import { deleteBan, insertBan, listAuthorReviewIds } from './ban-queries';
import { dismissReports, listReportedReviews, type ReportedReview } from './moderation-queries';

const USAGE = `Usage: npm run -s moderate -- <command>
  list                                   Print each reported review as one line of JSON
  photos <review-id> <output-directory>  Save the review's photos
  remove <review-id>                     Erase the review and its photos
  dismiss <review-id>                    Keep the review and close its reports
  ban <review-id>                        Erase all reviews by its author and refuse new ones
  unban <review-id>                      Let its author write reviews again`;

/** Resolves to the lines to print. */
type ModerationCommand = (db: Database) => Promise<string[]>;

async function getReportedReview(db: Database, reviewId: string): Promise<ReportedReview> {
  const review = (await listReportedReviews(db)).find(({ id }) => id === reviewId);
  if (!review) throw new StartupError(`No review with an open report has the id ${reviewId}.`);
  return review;
}

async function listReports(db: Database): Promise<string[]> {
  // JSON escapes the C0 control characters, but not DEL and C1, which a terminal may also execute.
  return (await listReportedReviews(db)).map((review) =>
    JSON.stringify(review).replace(/\p{Cc}/gu, '\uFFFD'),
  );
}

async function savePhotos(db: Database, reviewId: string, outputDirectory: string): Promise<string[]> {
  const { id, photoIds } = await getReportedReview(db, reviewId);
  await mkdir(outputDirectory, { recursive: true });
  const filePaths: string[] = [];
  for (const photoId of photoIds) {
    const jpeg = await findPhotoJpeg(db, { id, photoId }, 'full');
    if (!jpeg) continue;
    const filePath = path.resolve(outputDirectory, `${photoId}.jpg`);
    await writeFile(filePath, jpeg);
    filePaths.push(filePath);
  }
  return filePaths;
}

async function removeReview(db: Database, reviewId: string): Promise<string[]> {
  const { id } = await getReportedReview(db, reviewId);
  await db.transaction().execute((transaction) => eraseContribution(transaction, id));
  return [`Removed review ${id}.`];
}

async function dismissReview(db: Database, reviewId: string): Promise<string[]> {
  const { id } = await getReportedReview(db, reviewId);
  await dismissReports(db, id);
  return [`Dismissed the reports of review ${id}.`];
}

/** Also accepts the id of a removed review, whose tombstone keeps the author. */
async function getAuthorId(db: Database, reviewId: string): Promise<string> {
  const review = uuidSchema.safeParse(reviewId).success && (await findContribution(db, reviewId));
  if (!review) throw new StartupError(`No review has the id ${reviewId}.`);
  return review.owner_id;
}

async function banAuthor(db: Database, reviewId: string): Promise<string[]> {
  const authorId = await getAuthorId(db, reviewId);
  const removedIds = await db.transaction().execute(async (transaction) => {
    // A save holds the same lock, so its review is either listed here or refused.
    await lockOwner(transaction, authorId);
    await insertBan(transaction, authorId);
    const ids = await listAuthorReviewIds(transaction, authorId);
    for (const id of ids) await eraseContribution(transaction, id);
    return ids;
  });
  return [`Banned the author of review ${reviewId}.`, ...removedIds.map((id) => `Removed review ${id}.`)];
}

async function unbanAuthor(db: Database, reviewId: string): Promise<string[]> {
  await deleteBan(db, await getAuthorId(db, reviewId));
  return [`The author of review ${reviewId} can write reviews.`];
}

/** Throws a `StartupError` with the usage when `args` name no command. */
export function parseModerationCommand(args: string[]): ModerationCommand {
  const [name, reviewId = '', outputDirectory = ''] = args;
  if (name === 'list' && args.length === 1) return listReports;
  if (name === 'photos' && args.length === 3) return (db) => savePhotos(db, reviewId, outputDirectory);
  if (name === 'remove' && args.length === 2) return (db) => removeReview(db, reviewId);
  if (name === 'dismiss' && args.length === 2) return (db) => dismissReview(db, reviewId);
  if (name === 'ban' && args.length === 2) return (db) => banAuthor(db, reviewId);
  if (name === 'unban' && args.length === 2) return (db) => unbanAuthor(db, reviewId);
  throw new StartupError(USAGE);
}
