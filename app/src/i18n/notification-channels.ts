import { defineMessages } from '@travel-safety/domain/language';

export const channelMessages = defineMessages({
  en: { reminder: 'Check-in reminders', ringing: 'Calls' },
  ka: { reminder: 'უსაფრთხოების ტაიმერის შეხსენებები', ringing: 'ზარები' },
  ru: { reminder: 'Напоминания таймера безопасности', ringing: 'Звонки' },
});
