import type { LocalizedText } from '../language';
import { NO_NAME } from '../map/pack/tile-codec';
import { getPointDistance, type Point } from '../map/planar';
import { getHeadingDegrees } from './bearing';
import { getLegLengthM, type Leg, listLegPoints } from './graph/edge-point';
import { getMapName, type MapNames } from './map-name';
import type { WayKind } from './pack/graph-codec';

// A shorter section is a crossing or a staggered junction, and needs no instruction of its own.
const MIN_STEP_LENGTH_M = 25;
// A heading is taken over this many grid units, so that a rounded corner reads as one turn.
const HEADING_BASELINE = 15;
const MIN_TURN_DEGREES = 40;
/** A shorter way to the first street is within the error of a fix. */
export const MIN_LISTED_APPROACH_M = 30;

type Turn = 'start' | 'straight' | 'left' | 'right';
type Surface = 'street' | 'path' | 'steps';

const SURFACE_BY_KIND: Partial<Record<WayKind, Surface>> = { pavement: 'path', path: 'path', steps: 'steps' };

export interface RouteStep {
  name?: LocalizedText;
  surface: Surface;
  /** How she enters the step. */
  turn: Turn;
  headingDegrees: number;
  lengthM: number;
}

interface Section {
  nameIndex: number;
  surface: Surface;
  lengthM: number;
  points: Point[];
}

function toSection(leg: Leg): Section {
  const { kind, nameIndex } = leg.edge.way;
  const surface = SURFACE_BY_KIND[kind] ?? 'street';
  return { nameIndex, surface, lengthM: getLegLengthM(leg), points: listLegPoints(leg) };
}

function getInitialHeading(points: Point[]): number {
  const start = points[0] as Point;
  const end =
    points.find((point) => getPointDistance(start, point) >= HEADING_BASELINE) ?? (points.at(-1) as Point);
  return getHeadingDegrees({ start, end });
}

function getTurn(previous: Section, next: Section): Turn {
  const backwardHeading = getInitialHeading([...previous.points].reverse());
  const turnDegrees = ((getInitialHeading(next.points) - backwardHeading + 360) % 360) - 180;
  if (Math.abs(turnDegrees) < MIN_TURN_DEGREES) return 'straight';
  return turnDegrees > 0 ? 'right' : 'left';
}

/** She can follow a name round a bend. Without a name, each turn needs an instruction. */
function isContinuation(previous: Section, next: Section): boolean {
  if (previous.nameIndex !== next.nameIndex) return false;
  if (next.nameIndex !== NO_NAME) return (previous.surface === 'steps') === (next.surface === 'steps');
  return previous.surface === next.surface && getTurn(previous, next) === 'straight';
}

function mergeContinuations(sections: Section[]): Section[] {
  const merged: Section[] = [];
  for (const section of sections) {
    const previous = merged.at(-1);
    if (previous && isContinuation(previous, section)) {
      previous.lengthM += section.lengthM;
      previous.points.push(...section.points);
    } else merged.push(section);
  }
  return merged;
}

/** Part of a street often lacks its name in the data. */
function isUnnamedGap(previous: Section, section: Section, next: Section | undefined): boolean {
  return (
    section.nameIndex === NO_NAME &&
    section.surface === 'street' &&
    previous.nameIndex !== NO_NAME &&
    previous.nameIndex === next?.nameIndex &&
    getTurn(previous, section) === 'straight' &&
    getTurn(section, next) === 'straight'
  );
}

/** Adds the length of each section that needs no instruction to the one before it. Steps are always listed. */
function mergeMinorSections(sections: Section[]): Section[] {
  const merged: Section[] = [];
  sections.forEach((section, index) => {
    const previous = merged.at(-1);
    const isShort = section.lengthM < MIN_STEP_LENGTH_M && section.surface !== 'steps';
    if (previous && (isShort || isUnnamedGap(previous, section, sections[index + 1])))
      previous.lengthM += section.lengthM;
    else merged.push(section);
  });
  return merged;
}

export function listRouteSteps(legs: Leg[], names: MapNames): RouteStep[] {
  const sections = mergeContinuations(mergeMinorSections(mergeContinuations(legs.map(toSection))));
  return sections.map((section, index) => {
    const previous = sections[index - 1];
    return {
      name: section.nameIndex === NO_NAME ? undefined : getMapName(names, section.nameIndex),
      surface: section.surface,
      turn: previous ? getTurn(previous, section) : 'start',
      headingDegrees: getInitialHeading(section.points),
      lengthM: section.lengthM,
    };
  });
}

/** Returns the first left or right turn of `steps` and the distance to it, unless she has yet to reach their start. */
export function findNextTurn(
  steps: RouteStep[],
  approachM: number,
): { step: RouteStep; turn: 'left' | 'right'; distanceM: number } | undefined {
  if (approachM >= MIN_LISTED_APPROACH_M) return undefined;
  let distanceM = 0;
  for (const step of steps) {
    if (step.turn === 'left' || step.turn === 'right') return { step, turn: step.turn, distanceM };
    distanceM += step.lengthM;
  }
  return undefined;
}
