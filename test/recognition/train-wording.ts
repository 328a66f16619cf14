import { tokenizeText } from '@travel-safety/domain/assistant/matching/tokenize';
import { listFragments } from '@travel-safety/domain/assistant/wording/fragments';
import type { WeightTable } from '@travel-safety/domain/assistant/wording/score-wording';
import { createHash } from 'node:crypto';
import { LABELS, type readLabelledMessages } from './score-messages';

export const WEIGHTS_PATH = 'domain/src/assistant/wording/weights.json';

const EPOCH_COUNT = 12;
const LEARNING_RATE = 0.02;
const MIN_FRAGMENT_COUNT = 3;
/** Smaller weights are dropped and the rest are rounded, to keep the app's bundle small. */
const MIN_WEIGHTS = { emergency: 0.075, topic: 0.175 };
const WEIGHT_STEP = 0.06;

const NATIVE_LETTERS = 'აბგდევზთიკლმნოპჟრსტუფქღყშჩცძწჭხჯჰабвгдеёжзийклмнопрстуфхцчшщыэюяъь';
const LATIN_SPELLINGS = `a b g d e v z t i k l m n o p j r s t u f q g y sh ch c dz w ch x j h
  a b v g d e e zh z i y k l m n o p r s t u f h c ch sh sch y e yu ya`.split(/\s+/);

type Example = { label: string; fragments: string[] };
type Parameter = { fragment: string; weight: number };

function romanizeText(text: string) {
  return text.replace(/[ა-ჰа-яё]/g, (letter) => LATIN_SPELLINGS[NATIVE_LETTERS.indexOf(letter)] ?? '');
}

/** Adds the Latin spelling of each message, and shuffles by hash so that training is repeatable. */
function createExamples(messages: ReturnType<typeof readLabelledMessages>): Example[] {
  return messages
    .flatMap(({ label, text }) =>
      [...new Set([text.toLowerCase(), romanizeText(text.toLowerCase())])].map((spelling) => ({
        label,
        fragments: listFragments(tokenizeText(spelling)),
        hash: createHash('sha256').update(spelling).digest().readUInt32BE(),
      })),
    )
    .sort((left, right) => left.hash - right.hash);
}

/** Fits a logistic regression of `label` against all other labels, by stochastic gradient descent. */
function fitWeights(examples: Example[], label: string) {
  const parameters = new Map<string, Parameter>();
  function getParameter(fragment: string) {
    const parameter = parameters.get(fragment) ?? { fragment, weight: 0 };
    parameters.set(fragment, parameter);
    return parameter;
  }
  const rows = examples.map((example) => ({
    expected: Number(example.label === label),
    inputs: example.fragments.map(getParameter),
  }));
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const { expected, inputs } of rows) {
      const logOdds = inputs.reduce((sum, { weight }) => sum + weight, 0);
      const step = LEARNING_RATE * (expected - 1 / (1 + Math.exp(-logOdds)));
      for (const input of inputs) input.weight += step;
    }
  }
  return [...parameters.values()];
}

/** Rare fragments would let the regression memorise single examples. */
function removeRareFragments(examples: Example[]): Example[] {
  const counts = new Map<string, number>();
  for (const fragment of examples.flatMap(({ fragments }) => fragments)) {
    counts.set(fragment, (counts.get(fragment) ?? 0) + 1);
  }
  return examples.map(({ label, fragments }) => ({
    label,
    fragments: fragments.filter((fragment) => (counts.get(fragment) ?? 0) >= MIN_FRAGMENT_COUNT),
  }));
}

function createWeightTable(parameters: Parameter[], minWeight: number) {
  const table: WeightTable = {};
  for (const { fragment, weight } of parameters.sort((left, right) => right.weight - left.weight)) {
    if (Math.abs(weight) < minWeight) continue;
    const key = (Math.round(weight / WEIGHT_STEP) * WEIGHT_STEP).toFixed(2);
    table[key] = table[key] ? `${table[key]} ${fragment}` : fragment;
  }
  return table;
}

/** Returns the weight table of each label. */
export function trainWording(messages: ReturnType<typeof readLabelledMessages>) {
  const examples = removeRareFragments(createExamples(messages));
  return Object.fromEntries(
    LABELS.map((label) => {
      const minWeight = label === 'emergency' ? MIN_WEIGHTS.emergency : MIN_WEIGHTS.topic;
      return [label, createWeightTable(fitWeights(examples, label), minWeight)];
    }),
  );
}
