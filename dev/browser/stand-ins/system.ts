import type { Dialler, SmsComposer, SystemActions } from '@travel-safety/app/src/ports';
import { recordEvent, simulatedDevice } from '../simulated-device';

export const dialler: Dialler = {
  dialNumber: async (number) => recordEvent({ kind: 'dialler', target: number }),
};

export const smsComposer: SmsComposer = {
  async composeSms(recipients, body) {
    const { composerResult } = simulatedDevice.getState();
    if (composerResult === 'error') throw new Error('SMS is not available on this device.');
    recordEvent({ kind: 'sms-composer', target: recipients.join(', '), text: body });
    return composerResult;
  },
};

export const system: SystemActions = {
  shareText: async (text) => recordEvent({ kind: 'share-sheet', text }),
  copyText: async (text) => recordEvent({ kind: 'clipboard', text }),
  openUrl: async (url) => recordEvent({ kind: 'browser', text: url }),
  openSettings: async () => recordEvent({ kind: 'settings' }),
};
