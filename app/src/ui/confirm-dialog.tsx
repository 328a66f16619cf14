import { createContext, type ReactElement, type ReactNode, useCallback, useContext, useState } from 'react';
import { Keyboard } from 'react-native';
import { commonMessages } from '../i18n/common';
import { useMessages } from '../i18n/language-context';
import { Button } from './button';
import { OverlayHost } from './overlay-host';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmRequest {
  title: string;
  body: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Aborting it closes the dialog as if she had cancelled. */
  signal?: AbortSignal;
}

type Confirm = (request: ConfirmRequest) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks a question and resolves to whether she confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm was called outside ConfirmProvider.');
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const t = useMessages(commonMessages);
  const [pending, setPending] = useState<(ConfirmRequest & { resolve(isConfirmed: boolean): void }) | null>(
    null,
  );

  const confirm = useCallback<Confirm>((request) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      setPending({ ...request, resolve });
      request.signal?.addEventListener('abort', () => {
        resolve(false);
        setPending((current) => (current?.resolve === resolve ? null : current));
      });
    });
  }, []);

  function resolveRequest(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  const dialog = pending && (
    <Sheet
      title={pending.title}
      onClose={() => resolveRequest(false)}
      footer={
        <>
          <Button
            label={pending.confirmLabel}
            variant={pending.isDestructive ? 'danger' : 'primary'}
            onPress={() => resolveRequest(true)}
          />
          <Button label={t.cancel} variant="secondary" onPress={() => resolveRequest(false)} />
        </>
      }
    >
      <Text color="textMuted">{pending.body}</Text>
    </Sheet>
  );

  return (
    <ConfirmContext.Provider value={confirm}>
      <OverlayHost overlay={dialog}>{children}</OverlayHost>
    </ConfirmContext.Provider>
  );
}
