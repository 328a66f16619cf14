import { expect, test } from 'vitest';
import { LANGUAGES } from '../language';
import { getEmergencyGuidance } from './emergency-guidance';
import { EMERGENCY_KINDS } from './emergency-kind';

test.each(LANGUAGES)('all guidance in %s is a line that begins with 112, then two or three steps', (lang) => {
  for (const kind of EMERGENCY_KINDS) {
    expect(getEmergencyGuidance(kind, lang)).toMatch(/^112 .+(\n• .+){2,3}$/);
  }
});
