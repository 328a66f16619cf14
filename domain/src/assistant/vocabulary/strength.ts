import type { LocalizedText } from '../../language';

/**
 * A strong sign states the matter ("he is following me"), a medium sign names it ("stalker"), and a weak
 * sign is a circumstance that often comes with it ("behind").
 */
export const STRENGTHS = ['strong', 'medium', 'weak'] as const;

export type Strength = (typeof STRENGTHS)[number];

export type Signs = Record<Strength, LocalizedText>;
