import type { LocalizedText } from '../language';
import { NO_NAME } from '../map/pack/tile-codec';
import { getPointDistance, type Point } from '../map/planar';
import { getHeadingDegrees } from './bearing';
import { getLegLengthM, type Leg, listLegPoints } from './graph/edge-point';
import { getMapName, type MapNames } from './map-name';

// A shorter stretch is a crossing or a jog, and needs no instruction of its own.
const MIN_STEP_LENGTH_M = 25;
// A heading is taken over this many grid units, so that a rounded corner reads as one turn.
const HEADING_BASELINE = 15;
const MIN_TURN_DEGREES = 40;

type Turn = 'start' | 'straight' | 'left' | 'right';
type Surface = 'street' | 'path' | 'steps';

export interface RouteStep {
  name?: LocalizedText;
  surface: Surface;
  /** How she enters the step. */
  turn: Turn;
  headingDegrees: number;
  lengthM: number;
}

interface Stretch {
  nameIndex: number;
  surface: Surface;
  lengthM: number;
  points: Point[];
}

function toStretch(leg: Leg): Stretch {
  const { kind, nameIndex } = leg.edge.way;
  const surface = kind === 'path' || kind === 'steps' ? kind : 'street';
  return { nameIndex, surface, lengthM: getLegLengthM(leg), points: listLegPoints(leg) };
}

function getInitialHeading(points: Point[]): number {
  const start = points[0] as Point;
  const end =
    points.find((point) => getPointDistance(start, point) >= HEADING_BASELINE) ?? (points.at(-1) as Point);
  return getHeadingDegrees({ start, end });
}

function getTurn(previous: Stretch, next: Stretch): Turn {
  const backwardHeading = getInitialHeading([...previous.points].reverse());
  const turnDegrees = ((getInitialHeading(next.points) - backwardHeading + 360) % 360) - 180;
  if (Math.abs(turnDegrees) < MIN_TURN_DEGREES) return 'straight';
  return turnDegrees > 0 ? 'right' : 'left';
}

/** She can follow a name round a bend. Without a name, each turn needs an instruction. */
function isContinuation(previous: Stretch, next: Stretch): boolean {
  if (previous.nameIndex !== next.nameIndex) return false;
  if (next.nameIndex !== NO_NAME) return (previous.surface === 'steps') === (next.surface === 'steps');
  return previous.surface === next.surface && getTurn(previous, next) === 'straight';
}

function mergeContinuations(stretches: Stretch[]): Stretch[] {
  const merged: Stretch[] = [];
  for (const stretch of stretches) {
    const previous = merged.at(-1);
    if (previous && isContinuation(previous, stretch)) {
      previous.lengthM += stretch.lengthM;
      previous.points.push(...stretch.points);
    } else merged.push(stretch);
  }
  return merged;
}

/** Part of a street often lacks its name in the data. */
function isUnnamedGap(previous: Stretch, stretch: Stretch, next: Stretch | undefined): boolean {
  return (
    stretch.nameIndex === NO_NAME &&
    stretch.surface === 'street' &&
    previous.nameIndex !== NO_NAME &&
    previous.nameIndex === next?.nameIndex &&
    getTurn(previous, stretch) === 'straight' &&
    getTurn(stretch, next) === 'straight'
  );
}

/** Adds the length of each stretch that needs no instruction to the one before it. Steps are always listed. */
function absorbMinorStretches(stretches: Stretch[]): Stretch[] {
  const kept: Stretch[] = [];
  stretches.forEach((stretch, index) => {
    const previous = kept.at(-1);
    const isShort = stretch.lengthM < MIN_STEP_LENGTH_M && stretch.surface !== 'steps';
    if (previous && (isShort || isUnnamedGap(previous, stretch, stretches[index + 1])))
      previous.lengthM += stretch.lengthM;
    else kept.push(stretch);
  });
  return kept;
}

export function listRouteSteps(legs: Leg[], names: MapNames): RouteStep[] {
  const stretches = mergeContinuations(absorbMinorStretches(mergeContinuations(legs.map(toStretch))));
  return stretches.map((stretch, index) => {
    const previous = stretches[index - 1];
    return {
      name: stretch.nameIndex === NO_NAME ? undefined : getMapName(names, stretch.nameIndex),
      surface: stretch.surface,
      turn: previous ? getTurn(previous, stretch) : 'start',
      headingDegrees: getInitialHeading(stretch.points),
      lengthM: stretch.lengthM,
    };
  });
}

/** Returns the first left or right turn of `steps`, and the distance to it along them. */
export function findNextTurn(
  steps: RouteStep[],
): { step: RouteStep; turn: 'left' | 'right'; distanceM: number } | undefined {
  let distanceM = 0;
  for (const step of steps) {
    if (step.turn === 'left' || step.turn === 'right') return { step, turn: step.turn, distanceM };
    distanceM += step.lengthM;
  }
  return undefined;
}
