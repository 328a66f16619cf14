import { z } from 'zod';
import { MAX_NAME_LENGTH, type NameError, parsePersonName } from '../input/person-name';

const NAME_ERROR_MESSAGES: Record<NameError, string> = {
  empty: 'must not be empty',
  'too-long': `must have at most ${MAX_NAME_LENGTH} characters`,
  'contains-link': 'must not contain a link, an e-mail address or a phone number',
};

export const travellerNameSchema = z.string().transform((text, context) => {
  const name = parsePersonName(text);
  if (name.ok) return name.value;
  context.addIssue(NAME_ERROR_MESSAGES[name.reason]);
  return z.NEVER;
});
