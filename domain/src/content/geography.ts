import { z } from 'zod';
import { type Region, REGION_NAMES } from './region';

export const regionSchema = z.enum(Object.keys(REGION_NAMES) as Region[]);

/** An open ring of `[lat, lng]` vertices: the first vertex is not repeated at the end. */
export const polygonSchema = z.array(z.tuple([z.number(), z.number()])).min(3, 'needs at least 3 vertices');

export type Polygon = z.infer<typeof polygonSchema>;
