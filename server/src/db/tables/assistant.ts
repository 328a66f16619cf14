import type { Lang } from '@travel-safety/domain/language';

export interface AttemptRow {
  id: string;
  install_id: string;
  /** A keyed hash of the question's id and text. Neither the text nor the reply is stored. */
  question_hash: Buffer;
  is_answered: boolean;
  expires_at: Date;
}

export interface AssistantTables {
  assistant_usage: { install_id: string; used_count: number };
  assistant_attempts: AttemptRow;
  assistant_reports: { id: string; user_id: string; lang: Lang; reply: string; created_at: Date };
}
