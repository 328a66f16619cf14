import type { Topic } from '../topic';
import weightTables from './weights.json';

export type WordingLabel = Topic | 'emergency';

/** Space-separated fragments under their common weight. */
export type WeightTable = Record<string, string>;

/** The sum of weights grows with the length of a message, and the evidence does not. */
const MAX_LOG_ODDS = 5;

const weightsByLabel: Partial<Record<WordingLabel, Map<string, number>>> = {};

function parseWeights(table: WeightTable): Map<string, number> {
  const weights = new Map<string, number>();
  for (const [weightText, fragments] of Object.entries(table)) {
    const weight = Number(weightText);
    for (const fragment of fragments.split(' ')) weights.set(fragment, weight);
  }
  return weights;
}

/** Returns the log-odds that a message with these `fragments` has `label`, by logistic regression. */
export function scoreWording(fragments: string[], label: WordingLabel): number {
  const weights = (weightsByLabel[label] ??= parseWeights(weightTables[label]));
  const logOdds = fragments.reduce((sum, fragment) => sum + (weights.get(fragment) ?? 0), 0);
  return Math.max(-MAX_LOG_ODDS, Math.min(logOdds, MAX_LOG_ODDS));
}
