import { z } from 'zod';
import { type Region, REGION_NAMES } from './region';

export const regionSchema = z.enum(Object.keys(REGION_NAMES) as Region[]);

/** An open ring of `[lat, lng]` vertices. A repeated vertex, such as a GIS tool's closing one, is dropped. */
export const polygonSchema = z
  .array(z.tuple([z.number(), z.number()]))
  .overwrite((vertices) =>
    vertices.filter((vertex, index) => String(vertex) !== String(vertices[(index + 1) % vertices.length])),
  )
  .min(3, 'needs at least 3 distinct vertices');

export type Polygon = z.infer<typeof polygonSchema>;
