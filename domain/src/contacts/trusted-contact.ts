import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../input/person-name';
import { langSchema, phoneE164Schema } from '../input/schemas';

export const MAX_CONTACT_COUNT = 5;

export const trustedContactSchema = z.object({
  id: z.uuid(),
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  phoneE164: phoneE164Schema,
  lang: langSchema,
  isPrimary: z.boolean(),
});

export type TrustedContact = z.infer<typeof trustedContactSchema>;
