/** In order of precedence: when two topics have equal evidence, the earlier topic is chosen. */
export const KNOWN_TOPICS = ['phrase', 'scam', 'fare', 'nearest', 'tonight', 'plan', 'area'] as const;

export type KnownTopic = (typeof KNOWN_TOPICS)[number];

export type Topic = KnownTopic | 'other';
