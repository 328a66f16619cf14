import { z } from 'zod';
import { foldText } from '../text/normalize';

/** Word stems in any of the three languages, folded with `foldText`. They are matched and never shown. */
export const keywordsSchema = z.array(z.string().trim().min(2).transform(foldText)).min(1);
