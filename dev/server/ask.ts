import { mapPack } from '@travel-safety/content/map-pack';
import { pack } from '@travel-safety/content/pack';
import { questionSchema } from '@travel-safety/domain/api/assistant';
import { createBriefingBuilder } from '@travel-safety/domain/assistant/briefing/briefing';
import { classifyTopic } from '@travel-safety/domain/assistant/classify-topic';
import { detectEmergency } from '@travel-safety/domain/assistant/emergency';
import { getEmergencyGuidance } from '@travel-safety/domain/assistant/emergency-guidance';
import type { Topic } from '@travel-safety/domain/assistant/topic';
import { createAtlas } from '@travel-safety/domain/map/atlas';
import { getGeorgiaIsoDate } from '@travel-safety/domain/time/georgia-time';
import { describePosition } from '@travel-safety/domain/wayfinding/describe-position';
import { localizeDescription } from '@travel-safety/domain/wayfinding/description-text';
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { composeLocalReply } from './local-assistant-engine';

type OutputLine = { emergency: boolean; topic: Topic; reply: string } | { error: string };

/** A time with no offset is Georgia time, and one with no date is today. */
function parseTime(time: string | number): Date {
  if (typeof time === 'number') return new Date(time);
  const dateTime = /^\d\d?:\d\d$/.test(time)
    ? `${getGeorgiaIsoDate(new Date())}T${time.padStart(5, '0')}`
    : time.replace(' ', 'T');
  if (!/^\d{4}-\d\d-\d\dT/.test(dateTime)) return new Date(NaN);
  return new Date(/(Z|[+-]\d\d:?\d\d)$/.test(dateTime) ? dateTime : `${dateTime}+04:00`);
}

const inputSchema = questionSchema.safeExtend({
  time: z
    .union([z.string(), z.number()])
    .transform(parseTime)
    .pipe(z.date('must be an ISO 8601 date and time, or HH:MM').min(0).max(Date.UTC(3000, 0)))
    .nullish(),
});

const atlas = createAtlas(pack, mapPack);
const buildBriefing = createBriefingBuilder(pack, atlas);

function processInputLine(line: string): OutputLine {
  let json: unknown;
  try {
    json = JSON.parse(line.trim());
  } catch (error) {
    return { error: `The line is not valid JSON: ${(error as Error).message}` };
  }
  const { data: question, error } = inputSchema.safeParse(json);
  if (error)
    return {
      error: error.issues.map(({ path, message }) => `${path.join('.') || 'line'}: ${message}`).join('; '),
    };

  const emergencyKind = detectEmergency(question.text);
  if (emergencyKind) {
    return {
      emergency: true,
      topic: classifyTopic(question.text),
      reply: getEmergencyGuidance(emergencyKind, question.lang),
    };
  }
  const { lat, lng } = question;
  const isLocated = typeof lat === 'number' && typeof lng === 'number';
  const description = isLocated ? localizeDescription(describePosition(atlas, { lat, lng })) : undefined;
  const briefing = buildBriefing({ description, ...question }, question.time ?? new Date());
  return { emergency: false, topic: briefing.topic, reply: composeLocalReply(question, briefing) };
}

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  console.log(JSON.stringify(processInputLine(line)));
}
