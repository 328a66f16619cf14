import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Database } from '../../../db/database';
import { StartupError } from '../../../startup-error';
import { findPhotoJpeg } from '../photos/queries';
import { eraseContribution } from '../queries';
import { dismissReports, listReportedReviews, type ReportedReview } from './moderation-queries';

const USAGE = `Usage: npm run -s moderate -- <command>
  list                                   Print each reported review as one line of JSON
  photos <review-id> <output-directory>  Save the review's photos
  remove <review-id>                     Erase the review and its photos
  dismiss <review-id>                    Keep the review and close its reports`;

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

/** Throws a `StartupError` with the usage when `args` name no command. */
export function parseModerationCommand(args: string[]): ModerationCommand {
  const [name, reviewId = '', outputDirectory = ''] = args;
  if (name === 'list' && args.length === 1) return listReports;
  if (name === 'photos' && args.length === 3) return (db) => savePhotos(db, reviewId, outputDirectory);
  if (name === 'remove' && args.length === 2) return (db) => removeReview(db, reviewId);
  if (name === 'dismiss' && args.length === 2) return (db) => dismissReview(db, reviewId);
  throw new StartupError(USAGE);
}
