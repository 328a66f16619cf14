import type { Lang, LocalizedText } from '../language';
import { EMERGENCY_NUMBER } from '../sos/emergency-number';
import type { EmergencyKind } from './emergency-kind';
import { FIRST_STEPS_EN } from './first-steps/en';
import { FIRST_STEPS_KA } from './first-steps/ka';
import { FIRST_STEPS_RU } from './first-steps/ru';

const CALL_INSTRUCTION: LocalizedText = {
  en: 'call now and say where you are.',
  ka: 'დარეკეთ ახლავე და უთხარით, სად ხართ.',
  ru: 'позвоните сейчас и скажите, где вы.',
};

const FIRST_STEPS = { en: FIRST_STEPS_EN, ka: FIRST_STEPS_KA, ru: FIRST_STEPS_RU };

/** Returns the fixed reply for `kind`: a line that begins with 112, then one first step a line. */
export function getEmergencyGuidance(kind: EmergencyKind, lang: Lang): string {
  const steps = FIRST_STEPS[lang][kind].map((step) => `• ${step}`);
  return [`${EMERGENCY_NUMBER} — ${CALL_INSTRUCTION[lang]}`, ...steps].join('\n');
}
