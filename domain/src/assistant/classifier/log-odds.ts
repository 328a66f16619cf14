import type { Topic } from '../topic';
import { getFeatureValue } from './features';
import weightTables from './weights.json';

type Label = Topic | 'emergency';

/** Space-separated features under their common weight. */
export type WeightTable = Record<string, string>;

const weightsByLabel: Partial<Record<Label, Map<string, number>>> = {};

function parseWeights(table: WeightTable): Map<string, number> {
  const weights = new Map<string, number>();
  for (const [weightText, features] of Object.entries(table)) {
    const weight = Number(weightText);
    for (const feature of features.split(' ')) weights.set(feature, weight);
  }
  return weights;
}

/** Returns the log-odds that a message with these `features` has `label`, by logistic regression. */
export function predictLogOdds(features: string[], label: Label): number {
  const weights = (weightsByLabel[label] ??= parseWeights(weightTables[label]));
  return getFeatureValue(features) * features.reduce((sum, feature) => sum + (weights.get(feature) ?? 0), 0);
}
