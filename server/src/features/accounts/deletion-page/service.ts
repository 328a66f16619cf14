import { MAX_ADDRESS_INPUT_LENGTH } from '@travel-safety/domain/api/accounts';
import { parseCode, parseSignInAddress } from '@travel-safety/domain/input/sign-in';
import type { Lang } from '@travel-safety/domain/language';
import { z } from 'zod';
import { generateToken } from '../../../secrets';
import type { AccountContext } from '../account-context';
import { deleteAccountByAddress } from '../deletion-service';
import type { deletionPageMessages } from './messages';

const fieldSchema = z.string().max(MAX_ADDRESS_INPUT_LENGTH);

/** The first step posts `address`. The second adds `formToken` and `code`. */
export const deletionFormSchema = z.object({
  address: fieldSchema,
  formToken: fieldSchema.optional(),
  code: fieldSchema.default(''),
});

export type DeletionForm = z.infer<typeof deletionFormSchema>;

export type DeletionError = keyof (typeof deletionPageMessages)['en']['errors'];

export type DeletionStep =
  | { kind: 'address'; address: string; error?: DeletionError }
  | { kind: 'code'; address: string; formToken: string; error?: DeletionError }
  | { kind: 'deleted'; error?: undefined };

async function confirmDeletion(
  context: AccountContext,
  { address, formToken, code: codeText }: Required<DeletionForm>,
): Promise<DeletionStep> {
  const retryStep: DeletionStep = { kind: 'code', address, formToken, error: 'code_incorrect' };
  const code = parseCode(codeText);
  if (!code.ok) return retryStep;
  const redemption = await context.codes.redeemCode(
    { purpose: 'deletion', address, requesterId: formToken },
    code.value,
  );
  if (!redemption.ok) {
    return redemption.code === 'code_incorrect'
      ? retryStep
      : { kind: 'address', address, error: redemption.code };
  }
  const deletion = await deleteAccountByAddress(context, address);
  return deletion.ok ? { kind: 'deleted' } : { kind: 'address', address, error: deletion.code };
}

/** Acts on a submitted form and returns the step to show next. */
export async function submitDeletionForm(
  context: AccountContext,
  form: DeletionForm,
  visitor: { lang: Lang; clientAddress: string },
): Promise<DeletionStep> {
  const parsedAddress = parseSignInAddress(form.address);
  if (!parsedAddress.ok) return { kind: 'address', address: form.address, error: 'invalid_address' };
  const address = parsedAddress.value;
  if (form.formToken)
    return confirmDeletion(context, { address, formToken: form.formToken, code: form.code });

  const formToken = generateToken();
  const result = await context.codes.sendCode({
    ...visitor,
    purpose: 'deletion',
    address,
    requesterId: formToken,
  });
  return result.ok ? { kind: 'code', address, formToken } : { kind: 'address', address, error: result.code };
}
