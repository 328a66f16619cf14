import type { ReportReason } from '@travel-safety/domain/api/reviews';
import type { ContributionContent } from '@travel-safety/domain/contributions/contribution';
import type { Generated, GeneratedAlways } from 'kysely';

export interface ContributionTables {
  contributions: {
    id: string;
    owner_id: string;
    content: ContributionContent | null;
    /** Set for a review that has not been deleted. */
    poi_id: GeneratedAlways<string | null>;
    revision: number;
    writer_install_id: string;
    created_at: Date;
    updated_at: Date;
  };
  photos: { contribution_id: string; id: string; full_jpeg: Buffer; thumbnail_jpeg: Buffer };
  review_reports: {
    reporter_id: string;
    review_id: string;
    reason: ReportReason;
    is_dismissed: Generated<boolean>;
    created_at: Date;
  };
  banned_authors: { user_id: string };
  blocks: {
    id: Generated<string>;
    blocker_id: string;
    author_id: string;
    review_id: string;
    created_at: Date;
  };
}
