import type { PlaceCategory } from '../content/place-category';
import { analyzeMessage, hasCue, type MessageAnalysis } from './analyze-message';
import { selectDistinctSigns } from './distinct-signs';
import { KNOWN_TOPICS, type KnownTopic, type Topic } from './topic';
import type { Strength } from './vocabulary/strength';

const SIGN_SCORES: Record<Strength, number> = { strong: 7, medium: 3, weak: 1 };
const MIN_TOPIC_SCORE = 2;

/** The strongest sign sets the score. Each further sign adds 1, so that wordiness does not outweigh it. */
function scoreTopic({ topicSigns }: MessageAnalysis, topic: KnownTopic): number {
  const [strongest, ...others] = selectDistinctSigns(topicSigns.filter(({ id }) => id.topic === topic));
  return strongest ? SIGN_SCORES[strongest.id.strength] + others.length : 0;
}

export function classifyTopic(text: string): Topic {
  const analysis = analyzeMessage(text);
  // The words to translate can belong to any other topic.
  if (hasCue(analysis, 'translation')) return 'phrase';
  const scores = KNOWN_TOPICS.map((topic) => scoreTopic(analysis, topic));
  const bestScore = Math.max(...scores);
  // "What is the weather tomorrow" names a day and is still no request for a plan.
  const minScore = hasCue(analysis, 'otherSubject') ? SIGN_SCORES.strong : MIN_TOPIC_SCORE;
  if (bestScore < minScore) return 'other';
  return KNOWN_TOPICS[scores.indexOf(bestScore)] ?? 'other';
}

/** Returns the category of place that `text` asks for first, or null if it names none. */
export function detectPlaceCategory(text: string): PlaceCategory | null {
  const categories = analyzeMessage(text)
    .categories.sort((left, right) => left.start - right.start)
    .map(({ id }) => id);
  // Beside another category, a landmark or station only says where to look: "near the metro, any toilet".
  return (
    categories.find((category) => category !== 'landmark' && category !== 'metro') ?? categories[0] ?? null
  );
}
