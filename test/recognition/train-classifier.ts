import { analyzeMessage } from '@travel-safety/domain/assistant/analyze-message';
import { extractFeatures, getFeatureValue } from '@travel-safety/domain/assistant/classifier/features';
import type { WeightTable } from '@travel-safety/domain/assistant/classifier/log-odds';
import { createHash } from 'node:crypto';
import { LABELS, type readLabelledMessages } from './score-messages';

export const WEIGHTS_PATH = 'domain/src/assistant/classifier/weights.json';

const EPOCH_COUNT = 12;
const LEARNING_RATE = 4;
/** Each step omits this share of the features, so that no single feature decides a result. */
const DROPOUT_RATE = 0.3;
/** Rarer features would let the classifier memorise single examples. */
const MIN_FEATURE_COUNT = 2;
/** Smaller weights are dropped and the rest are rounded, to keep the app's bundle small. */
const MIN_WEIGHTS = { emergency: 0.72, topic: 1.6 };
const WEIGHT_STEP = 0.5;

type Example = { label: string; features: string[] };
type Parameter = { feature: string; weight: number; count: number; positiveCount: number; stepScale: number };

/** Shuffles by hash, so that training is repeatable. */
function createExamples(messages: ReturnType<typeof readLabelledMessages>): Example[] {
  return messages
    .map(({ label, text }) => ({
      label,
      features: extractFeatures(analyzeMessage(text)),
      hash: createHash('sha256').update(text).digest().readUInt32BE(),
    }))
    .sort((left, right) => left.hash - right.hash);
}

/** The naive Bayes log-count ratio: how unevenly a feature is divided between the two classes. */
function getLogCountRatio({ count, positiveCount }: Parameter, positiveShare: number) {
  const smoothing = 2;
  const positiveRate = positiveCount / positiveShare + smoothing;
  const negativeRate = (count - positiveCount) / (1 - positiveShare) + smoothing;
  return Math.log(positiveRate / negativeRate);
}

/** The Park-Miller generator, with a fixed seed so that training is repeatable. */
function createSeededRandom() {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Fits a logistic regression of `label` against all other labels, by stochastic gradient descent. */
function fitWeights(examples: Example[], label: string) {
  const parameters = new Map<string, Parameter>();
  const rows = examples.map(({ features, label: exampleLabel }) => {
    const expected = Number(exampleLabel === label);
    const inputs = features.map((feature) => {
      const parameter = parameters.get(feature) ?? {
        feature,
        weight: 0,
        count: 0,
        positiveCount: 0,
        stepScale: 0,
      };
      parameters.set(feature, parameter);
      parameter.count++;
      parameter.positiveCount += expected;
      return parameter;
    });
    return { expected, inputs, value: getFeatureValue(features) };
  });
  const positiveShare = rows.filter(({ expected }) => expected).length / rows.length;
  const frequentParameters = [...parameters.values()].filter(({ count }) => count >= MIN_FEATURE_COUNT);
  for (const parameter of frequentParameters) {
    // The ratio of a vocabulary concept is inflated, since the vocabulary is tuned on these examples.
    const isConcept = parameter.feature.startsWith('@');
    parameter.stepScale = isConcept ? 1 : Math.abs(getLogCountRatio(parameter, positiveShare));
  }
  const getRandomNumber = createSeededRandom();
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const learningRate = LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    for (const { expected, inputs, value } of rows) {
      const activeInputs = inputs.filter(() => getRandomNumber() >= DROPOUT_RATE);
      const logOdds = value * activeInputs.reduce((sum, { weight }) => sum + weight, 0);
      const step = learningRate * value * (expected - 1 / (1 + Math.exp(-logOdds)));
      for (const input of activeInputs) input.weight += step * input.stepScale;
    }
  }
  return frequentParameters;
}

function createWeightTable(parameters: Parameter[], minWeight: number) {
  const table: WeightTable = {};
  for (const { feature, weight } of parameters.sort((left, right) => right.weight - left.weight)) {
    if (Math.abs(weight) < minWeight) continue;
    const key = (Math.round(weight / WEIGHT_STEP) * WEIGHT_STEP).toFixed(1);
    table[key] = table[key] ? `${table[key]} ${feature}` : feature;
  }
  return table;
}

/** Returns the weight table of each label. Emergencies have no topic, so topics are trained without them. */
export function trainClassifier(messages: ReturnType<typeof readLabelledMessages>) {
  const examples = createExamples(messages);
  const topicExamples = examples.filter(({ label }) => label !== 'emergency');
  return Object.fromEntries(
    LABELS.map((label) => [
      label,
      label === 'emergency'
        ? createWeightTable(fitWeights(examples, label), MIN_WEIGHTS.emergency)
        : createWeightTable(fitWeights(topicExamples, label), MIN_WEIGHTS.topic),
    ]),
  );
}
