import { formatPhone } from '../../help/format-phone';
import { defineMessages, type Lang, type LocalizedText } from '../../language';
import type { ReplyAction } from '../reply-action';

const screenLabels = defineMessages({
  en: {
    'check-in': 'Start a check-in',
    'emergency-numbers': 'Emergency numbers',
    'fake-call': 'Fake call',
    'transport-apps': 'Ride apps',
    embassy: 'My embassy',
    fares: 'Fare checker',
    phrases: 'All phrases',
    scams: 'All scams',
  },
  ka: {
    'check-in': 'უსაფრთხოების ტაიმერი',
    'emergency-numbers': 'საგანგებო ნომრები',
    'fake-call': 'ცრუ ზარი',
    'transport-apps': 'ტაქსის აპები',
    embassy: 'ჩემი საელჩო',
    fares: 'ფასის შემოწმება',
    phrases: 'ყველა ფრაზა',
    scams: 'ყველა თაღლითობა',
  },
  ru: {
    'check-in': 'Таймер безопасности',
    'emergency-numbers': 'Экстренные номера',
    'fake-call': 'Ложный звонок',
    'transport-apps': 'Приложения такси',
    embassy: 'Моё посольство',
    fares: 'Проверить цену',
    phrases: 'Все фразы',
    scams: 'Все схемы обмана',
  },
});

export function createScreenAction(screen: keyof typeof screenLabels.en, lang: Lang): ReplyAction {
  return { kind: 'screen', target: screen, label: screenLabels[lang][screen] };
}

export function createDialAction(phone: string): ReplyAction {
  return { kind: 'dial', target: phone, label: formatPhone(phone) };
}

export function createMapAction(
  kind: 'zone' | 'place',
  { id, name }: { id: string; name: LocalizedText },
  lang: Lang,
): ReplyAction {
  return { kind, target: id, label: name[lang] };
}

export function createArticleAction(
  kind: 'scam' | 'advice',
  { id, title }: { id: string; title: LocalizedText },
  lang: Lang,
): ReplyAction {
  return { kind, target: id, label: title[lang] };
}
