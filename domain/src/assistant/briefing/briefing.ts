import type { Question } from '../../api/assistant';
import type { ContentPack } from '../../content/pack';
import type { Score } from '../../content/zone';
import type { LatLng } from '../../geo/coordinates';
import { isAbroad } from '../../map/abroad';
import type { Atlas } from '../../map/atlas';
import { getDaytimeDarkness } from '../../map/darkness';
import { getScoreWord } from '../../map/score';
import { formatGeorgiaDateTime } from '../../text/format';
import { getGeorgiaHour } from '../../time/georgia-time';
import { type Period, periodAt } from '../../time/period';
import { HOUR_MS } from '../../time/units';
import { classifyTopic, detectPlaceCategory } from '../classify-topic';
import { createLocationFinder } from '../locations/location-finder';
import { listNamedLocations } from '../locations/named-locations';
import { listPlaceNames } from '../locations/unknown-name';
import { createMatcher, type Match } from '../matching/matcher';
import { type Token, tokenizeText } from '../matching/tokenize';
import type { ReplyAction } from '../reply-action';
import type { Topic } from '../topic';
import { KNOWN_WORDS } from '../vocabulary/known-words';
import { readFigures } from './figures';
import { gatherFindings } from './gather-findings';
import type { Inquiry } from './inquiry';
import { resolveGenericName } from './local-names';
import { resolveMapNames } from './map-locations';
import { type Subject, SUBJECT_WORDS } from './subject-words';

/** Everything of ours that an engine may state in its reply to one question. */
export interface Briefing {
  topic: Topic;
  localTime: string;
  isDark: boolean;
  /** The zone that she is in, with its score now. */
  zone: { name: string; score: Score; label: string } | null;
  /** Whole sentences in her language, the direct answer first. Empty when we know nothing on the subject. */
  facts: string[];
  actions: ReplyAction[];
}

export type BriefingBuilder = (question: Question, now: Date) => Briefing;

type TextAnalysis = Pick<Inquiry, 'text' | 'subjects' | 'locations' | 'category' | 'figures'> & {
  topic: Topic;
};

const MAX_ACTION_COUNT = 4;
const MIN_CORRECTED_LENGTH = 7;

/** Accepts a corrected typing error only in one long word. In a phrase it turns "closest metro" into "metro closes". */
function isReliableMatch({ isExact, tokenIndexes, start }: Match<Subject>, tokens: Token[]): boolean {
  return isExact || (tokenIndexes.length === 1 && (tokens[start]?.text.length ?? 0) >= MIN_CORRECTED_LENGTH);
}

function getAskedPeriod({ figures, subjects }: TextAnalysis, now: Date): Period {
  if (figures.hour !== null)
    return periodAt(new Date(now.getTime() + (figures.hour - getGeorgiaHour(now)) * HOUR_MS));
  if (subjects.has('night')) return 'night';
  return subjects.has('day') ? 'day' : periodAt(now);
}

/** Completes a follow-up such as "and at night?" from the previous question. */
function mergeFollowUp(current: TextAnalysis, previous: TextAnalysis): TextAnalysis {
  const hasOwnPlace = current.locations.length > 0 || listPlaceNames(current.text).length > 0;
  const locations = hasOwnPlace ? current.locations : previous.locations;
  if (current.topic !== 'other' && current.topic !== previous.topic) return { ...current, locations };
  return {
    topic: previous.topic,
    text: hasOwnPlace ? current.text : `${current.text}\n${previous.text}`,
    category: current.category ?? previous.category,
    subjects: new Set(
      [...previous.subjects, ...current.subjects].filter(
        (subject) => subject !== 'night' || !current.subjects.has('day'),
      ),
    ),
    locations,
    figures: hasOwnPlace
      ? current.figures
      : {
          ...current.figures,
          km: current.figures.km ?? previous.figures.km,
          quoteGel: current.figures.quoteGel ?? previous.figures.quoteGel,
        },
  };
}

/** Resolves the names whose meaning depends on her position or on the map data. */
function resolveLocations(inquiry: Inquiry): Inquiry {
  const locations = resolveMapNames({ ...inquiry, locations: resolveGenericName(inquiry) });
  const hasUnknownPlace = locations.length === 0 && listPlaceNames(inquiry.text).length > 0;
  return { ...inquiry, locations, hasUnknownPlace };
}

/** Indexes `content`, and returns the pure function that briefs an engine on a question. */
export function createBriefingBuilder(content: ContentPack, atlas: Atlas): BriefingBuilder {
  const findLocations = createLocationFinder(listNamedLocations(content));
  const matchSubjects = createMatcher({
    concepts: (Object.keys(SUBJECT_WORDS) as Subject[]).map((id) => ({ id, phrases: SUBJECT_WORDS[id] })),
    knownWords: KNOWN_WORDS,
  });

  function analyzeText(text: string): TextAnalysis {
    const tokens = tokenizeText(text);
    const matches = matchSubjects(tokens)
      .filter((match) => isReliableMatch(match, tokens))
      // The town of Gori has the Latin spelling of the Russian for "mountains".
      .filter(({ start }) => tokens[start]?.text !== 'gori');
    return {
      text,
      topic: classifyTopic(text),
      subjects: new Set(matches.map(({ id }) => id)),
      locations: findLocations(tokens),
      category: detectPlaceCategory(text),
      figures: readFigures(text),
    };
  }

  function analyzeQuestion({ text, history }: Question): TextAnalysis {
    const current = analyzeText(text);
    const previousTurn = history.filter(({ role }) => role === 'user').at(-1);
    const isBareAnswer =
      tokenizeText(text).length <= 2 && (current.locations.length > 0 || current.figures.km !== null);
    const isFollowUp = current.subjects.has('followUp') || isBareAnswer;
    return previousTurn && isFollowUp ? mergeFollowUp(current, analyzeText(previousTurn.text)) : current;
  }

  function isOutsideGeorgia(position: LatLng): boolean {
    const { kind, occupied } = atlas.readArea(position, 'day');
    return kind === 'unrated' && occupied?.kind !== 'inside' && isAbroad(atlas, position);
  }

  return (question, now) => {
    const { lang, lat, lng } = question;
    const analysis = analyzeQuestion(question);
    const reportedPosition = typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
    const position = reportedPosition && !isOutsideGeorgia(reportedPosition) ? reportedPosition : null;
    const inquiry: Inquiry = {
      ...analysis,
      content,
      atlas,
      findLocations,
      lang,
      now,
      position,
      isAbroad: reportedPosition !== null && position === null,
      hasUnknownPlace: false,
      period: getAskedPeriod(analysis, now),
      description: question.description?.[lang],
      nationality: question.nationality ?? null,
    };
    const { facts, actions } = gatherFindings(resolveLocations(inquiry), analysis.topic);
    const period = periodAt(now);
    const reading = position && atlas.readArea(position, period);
    return {
      topic: analysis.topic,
      localTime: formatGeorgiaDateTime(now, lang),
      isDark: period === 'night' || (position !== null && getDaytimeDarkness(position, now) !== null),
      zone:
        reading?.kind === 'inside'
          ? {
              name: reading.zone.name[lang],
              score: reading.score,
              label: getScoreWord(reading.zone, period, lang),
            }
          : null,
      facts: [...new Set(facts)],
      actions: actions
        .filter(({ label }, index) => actions.findIndex((other) => other.label === label) === index)
        .slice(0, MAX_ACTION_COUNT),
    };
  };
}
