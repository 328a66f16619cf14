import type { PlaceCategory } from '../content/place-category';
import { analyzeMessage, hasCue, type MessageAnalysis } from './analyze-message';
import { selectDistinctSigns } from './distinct-signs';
import { KNOWN_TOPICS, type Topic } from './topic';
import type { Strength } from './vocabulary/strength';
import { listFragments } from './wording/fragments';
import { scoreWording } from './wording/score-wording';

const SIGN_SCORES: Record<Strength, number> = { strong: 7, medium: 3, weak: 1 };
/** One weak sign does not establish a topic. */
const OTHER_TOPIC_SCORE = 1.5;
const MAX_WORDING_SCORE = 4;

/** The strongest sign sets the score. Each further sign adds 1, so that wordiness does not outweigh it. */
function scoreSigns(analysis: MessageAnalysis, topic: Topic): number {
  // "What is the weather tomorrow" names a day and is still no request for a plan.
  if (topic === 'other') return hasCue(analysis, 'otherSubject') ? SIGN_SCORES.strong : OTHER_TOPIC_SCORE;
  const [strongest, ...others] = selectDistinctSigns(
    analysis.topicSigns.filter(({ id }) => id.topic === topic),
  );
  return strongest ? SIGN_SCORES[strongest.id.strength] + others.length : 0;
}

export function classifyTopic(text: string): Topic {
  const analysis = analyzeMessage(text);
  // The words to translate can belong to any other topic.
  if (hasCue(analysis, 'translation')) return 'phrase';
  const fragments = listFragments(analysis.tokens);
  const topics: Topic[] = [...KNOWN_TOPICS, 'other'];
  const scores = topics.map((topic) => {
    const probability = 1 / (1 + Math.exp(-scoreWording(fragments, topic)));
    // The regression takes most unfamiliar questions for `other`, so that result counts half.
    const weight = topic === 'other' && hasCue(analysis, 'question') ? 0.5 : 1;
    return scoreSigns(analysis, topic) + weight * MAX_WORDING_SCORE * probability;
  });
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
