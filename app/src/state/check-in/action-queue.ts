import { z } from 'zod';
import type { ApiFailure } from '../../api/send-request';
import type { SecretStorage } from '../../ports';

// The whole queue is in secret storage, because an action can hold a PIN.
const QUEUE_KEY = 'check-in-queue';
const RETRYABLE_CODES = ['unreachable', 'internal_error', 'rate_limited', 'unauthorized'];

export const actionKindSchema = z.enum(['confirm', 'extend']);

const actionSchema = z.object({
  kind: actionKindSchema,
  checkInId: z.string(),
  /** Shared by the queued actions of one kind, so that pressing Extend again cannot extend twice. */
  idempotencyKey: z.string(),
  pin: z.string().optional(),
});

export type ActionKind = z.infer<typeof actionKindSchema>;
export type QueuedAction = z.infer<typeof actionSchema>;
export type ActionResult = { ok: true } | ApiFailure<string>;

interface ActionQueueOptions {
  secrets: SecretStorage;
  sendAction(action: QueuedAction): Promise<ActionResult>;
  onChange(kinds: ActionKind[]): void;
  /** Called for a refusal that no caller of `submitAction` is waiting for. */
  onRejected(action: QueuedAction, code: string): void;
}

interface ActionQueue {
  /** Persists `action`, then sends the queue. The failure `queued` means that `flushActions` will retry it. */
  submitAction(action: QueuedAction): Promise<ActionResult>;
  flushActions(): Promise<void>;
}

/** A persistent FIFO queue. No action replaces an earlier one, which may hold the duress PIN. */
export function createActionQueue({
  secrets,
  sendAction,
  onChange,
  onRejected,
}: ActionQueueOptions): ActionQueue {
  let actions: QueuedAction[] = [];
  let pendingFlush: Promise<void> | undefined;
  const awaitedResults = new Map<QueuedAction, ActionResult | undefined>();

  async function loadActions(): Promise<void> {
    actions = actionSchema.array().parse(JSON.parse((await secrets.get(QUEUE_KEY)) ?? '[]'));
    onChange(actions.map((action) => action.kind));
  }

  // An unreadable queue counts as empty. The screen then shows the check-in as running, which is true.
  const loading = loadActions().catch(() => undefined);

  async function storeActions(newActions: QueuedAction[]): Promise<void> {
    actions = newActions;
    onChange(actions.map((action) => action.kind));
    const write =
      actions.length > 0 ? secrets.set(QUEUE_KEY, JSON.stringify(actions)) : secrets.remove(QUEUE_KEY);
    // A keychain error must not keep the action from being sent.
    await write.catch(() => undefined);
  }

  async function sendActions(): Promise<void> {
    await loading;
    for (let action = actions[0]; action; action = actions[0]) {
      const result = await sendAction(action);
      if (!result.ok && RETRYABLE_CODES.includes(result.code)) break;
      if (awaitedResults.has(action)) awaitedResults.set(action, result);
      else if (!result.ok) onRejected(action, result.code);
      await storeActions(actions.slice(1));
    }
    pendingFlush = undefined;
  }

  function flushActions(): Promise<void> {
    return (pendingFlush ??= sendActions());
  }

  return {
    flushActions,
    async submitAction(submitted) {
      await loading;
      const sameKind = actions.filter(
        ({ kind, checkInId }) => kind === submitted.kind && checkInId === submitted.checkInId,
      );
      // Repeating a wrong PIN would use up her attempts.
      const duplicate = sameKind.find(({ pin }) => pin === submitted.pin);
      const action = duplicate ?? { ...(sameKind[0] ?? submitted), pin: submitted.pin };

      awaitedResults.set(action, undefined);
      if (!duplicate) await storeActions([...actions, action]);
      await flushActions();
      const result = awaitedResults.get(action);
      awaitedResults.delete(action);
      return result ?? { ok: false, code: 'queued' };
    },
  };
}
