import type { PlaceCategory } from '../content/place-category';
import { analyzeMessage, hasCue, type MessageAnalysis } from './analyze-message';
import { extractFeatures } from './classifier/features';
import { predictLogOdds } from './classifier/log-odds';
import { selectDistinctSigns } from './distinct-signs';
import { KNOWN_TOPICS, type Topic } from './topic';
import type { Strength } from './vocabulary/strength';

const SIGN_SCORES: Record<Strength, number> = { strong: 7, medium: 3, weak: 1 };
/** The classifier takes most unfamiliar messages for `other`, and questions most of all. */
const OTHER_TOPIC_SCORES = { statement: 0, question: -2 };
/** Below this, the classifier's best topic is a guess, and "I do not know" is the better reply. */
const MIN_LOG_ODDS_WITHOUT_SIGN = -0.5;

function scoreOtherTopic(analysis: MessageAnalysis): number {
  // "What is the weather tomorrow" names a day and is still no request for a plan.
  if (hasCue(analysis, 'otherSubject')) return SIGN_SCORES.strong;
  return OTHER_TOPIC_SCORES[hasCue(analysis, 'question') ? 'question' : 'statement'];
}

/** The strongest sign sets the score. Each further sign adds 1, so that wordiness does not outweigh it. */
function scoreSigns(analysis: MessageAnalysis, topic: Topic): number {
  const [strongest, ...others] = selectDistinctSigns(
    analysis.topicSigns.filter(({ id }) => id.topic === topic),
  );
  return strongest ? SIGN_SCORES[strongest.id.strength] + others.length : 0;
}

function scoreTopic(analysis: MessageAnalysis, features: string[], topic: Topic): number {
  const logOdds = predictLogOdds(features, topic);
  if (topic === 'other') return scoreOtherTopic(analysis) + logOdds;
  const signScore = scoreSigns(analysis, topic);
  return signScore > 0 || logOdds >= MIN_LOG_ODDS_WITHOUT_SIGN ? signScore + logOdds : -Infinity;
}

export function classifyTopic(text: string): Topic {
  const analysis = analyzeMessage(text);
  // The words to translate can belong to any other topic.
  if (hasCue(analysis, 'translation')) return 'phrase';
  const features = extractFeatures(analysis);
  const topics: Topic[] = [...KNOWN_TOPICS, 'other'];
  const scores = topics.map((topic) => scoreTopic(analysis, features, topic));
  const bestTopic = topics[scores.indexOf(Math.max(...scores))] ?? 'other';
  // "Is it safe to walk in Vake at night?" asks about the area, on any night.
  const isAboutArea = hasCue(analysis, 'namedPlaceSafety') && !hasCue(analysis, 'specificOuting');
  return bestTopic === 'tonight' && isAboutArea ? 'area' : bestTopic;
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
