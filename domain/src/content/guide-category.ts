// Separate from the schemas, so the app can import these values without their dependencies.

export const PHRASE_CATEGORIES = ['emergency', 'harassment', 'medical', 'police', 'taxi', 'money'] as const;
export type PhraseCategory = (typeof PHRASE_CATEGORIES)[number];

export const SCAM_CATEGORIES = ['taxi', 'exchange', 'bar', 'street'] as const;
export type ScamCategory = (typeof SCAM_CATEGORIES)[number];

export const TRANSPORT_TYPES = ['ride', 'scooter'] as const;
