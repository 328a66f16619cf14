/** In order of precedence: when two kinds have equal evidence, the earlier kind selects the guidance. */
export const EMERGENCY_KINDS = [
  'selfHarm',
  'fire',
  'drowning',
  'disaster',
  'crash',
  'detained',
  'unrest',
  'animal',
  'drugged',
  'driver',
  'trafficking',
  'sexualAssault',
  'breakIn',
  'robbed',
  'missingPerson',
  'threatened',
  'attacked',
  'cold',
  'injured',
  'illness',
  'trapped',
  'followed',
  'lost',
  'general',
] as const;

export type EmergencyKind = (typeof EMERGENCY_KINDS)[number];
