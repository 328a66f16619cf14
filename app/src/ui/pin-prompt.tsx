import { createContext, type ReactElement, type ReactNode, useCallback, useContext, useState } from 'react';
import { Keyboard } from 'react-native';
import { OverlayHost } from './overlay-host';
import { type PinRequest, PinSheet } from './pin-sheet';

type PromptForPin = (request: PinRequest) => Promise<string | null>;

const PinPromptContext = createContext<PromptForPin | null>(null);

/** Returns a function that shows the PIN pad and resolves to the accepted PIN, or `null` when she closes it. */
export function usePinPrompt(): PromptForPin {
  const promptForPin = useContext(PinPromptContext);
  if (!promptForPin) throw new Error('usePinPrompt was called outside PinPromptProvider.');
  return promptForPin;
}

export function PinPromptProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheet, setSheet] = useState<ReactElement | null>(null);

  const promptForPin = useCallback<PromptForPin>((request) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      function closeSheet(pin: string | null): void {
        // A slow `validatePin` can finish after she has closed this sheet and opened another.
        setSheet((current) => (current === newSheet ? null : current));
        resolve(pin);
      }
      const newSheet = <PinSheet key={request.title} {...request} onDone={closeSheet} />;
      setSheet(newSheet);
    });
  }, []);

  return (
    <PinPromptContext.Provider value={promptForPin}>
      <OverlayHost overlay={sheet}>{children}</OverlayHost>
    </PinPromptContext.Provider>
  );
}
