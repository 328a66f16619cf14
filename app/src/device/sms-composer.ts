import { sendSMSAsync } from 'expo-sms';
import type { SmsComposer } from '../ports';

export const smsComposer: SmsComposer = {
  // No isAvailableAsync check: on both platforms, sendSMSAsync itself rejects when there is no composer.
  composeSms: async (recipients, body) => (await sendSMSAsync(recipients, body)).result,
};
