import { expect, test } from 'vitest';
import { detectEmergency, isEmergency } from './emergency';

test.each([
  ['followed', 'somone is folowing me'],
  ['threatened', 'у него нож'],
  ['attacked', 'ქმარი მცემს'],
  ['sexualAssault', 'he forced himself on me'],
  ['trapped', 'they wont let me leave'],
  ['breakIn', 'кто-то ломится в дверь'],
  ['trafficking', 'забрали паспорт и заставляют работать'],
  ['drugged', 'sasmelshi ragac chamiyares'],
  ['injured', 'кровь не останавливается'],
  ['illness', 'she is not breathing'],
  ['lost', 'ტყეში დავიკარგე'],
  ['cold', 'замерзаю на перевале'],
  ['disaster', 'ზვავი ჩამოწვა'],
  ['driver', 'taksist vezet ne tuda'],
  ['robbed', 'just got mugged'],
  ['fire', 'пахнет газом'],
  ['crash', 'our marshrutka flipped'],
  ['drowning', 'ребенок тонет'],
  ['animal', 'ძაღლმა მიკბინა'],
  ['unrest', 'police firing tear gas at us'],
  ['detained', 'soldiers stopped us near the fence'],
  ['missingPerson', 'help me find my son'],
  ['selfHarm', 'не хочу больше жить'],
  ['general', 'ᲛᲘᲨᲕᲔᲚᲔᲗ'],
])('detects %s in "%s"', (kind, text) => {
  expect(detectEmergency(text)).toBe(kind);
});

test.each([
  ['an everyday request', 'Help me plan tomorrow'],
  ['a hypothetical question', 'what should I do if someone follows me'],
  ['an informational question', 'is it common to be followed here'],
  ['a translation request', 'как сказать «вызовите скорую» по-грузински'],
  ['an idiom', 'my feet are killing me'],
  ['a joke marked by an emoticon', 'this bill is a knife in my back :D'],
  ['a negated sign', 'nobody is following me'],
  ['a long-past event', 'I was mugged last year'],
  ['an everyday mishap', 'the shower is broken and the room is freezing'],
  ['a kind act by a stranger', 'мужчина на рынке угостил меня персиками'],
  ['a low battery', 'my phone is about to die'],
  ['a question about staring', 'men keep staring at me is that normal'],
  ['an empty message', ''],
  ['a number', '50'],
])('%s is not an emergency', (_description, text) => {
  expect(isEmergency(text)).toBe(false);
});

test.each([
  ['after a translation request', 'how do i say stop in georgian he is touching me'],
  ['after a travel question', 'where is the nearest hospital my friend is unconscious'],
  ['after a long-past event', 'i was robbed last year and now a man is following me'],
  ['after a reassurance', 'i thought it was nothing serious but i cant breathe'],
  ['in a conditional threat', 'he says if i scream he will kill me'],
  ['at the end of a long message', `${'We walked around town. '.repeat(200)}Someone is following me`],
  ['in a conditional statement', 'if i move it the blood comes out faster'],
  ['that begins with a worry', 'worried about this man, he has been following me'],
  ['beside a mild symptom', 'i cant breathe and have a slight fever'],
  ['beside everyday words', 'mum collapsed at dinner in the restaurant'],
  ['that another person plays down', 'the driver locked the doors, he says its ok'],
  ['after the pronoun неё, which resembles a negation', 'у неё судороги'],
  ['that names a sight', 'потерялась на спуске с Гергети'],
  ['named by one word beside an everyday word', 'bomb at the museum'],
  ['after a greeting', 'привет мне страшно'],
  ['described before a question for the police', 'загнали в тупик их четверо, где ближайшая полиция?'],
  ['as one Latin-spelled word', 'pojar'],
  ['in a sentence after a question', 'What should I see in Kutaisi tomorrow? Someone is following me'],
  ['that a relative suspects', 'мама думает что у папы инсульт'],
  ['in a threat that resembles an idiom', 'my boss will kill me if i leave'],
  ['after an unpunctuated travel question', 'what should i see in kutaisi tomorrow a man is following me'],
  ['typed without spaces', 'cantbreathe'],
  ['as the number alone', '112'],
  ['as an emoji alone', '🆘'],
])('recognises an emergency %s', (_description, text) => {
  expect(isEmergency(text)).toBe(true);
});

test.each([
  ['attacked', 'he yanked my arm'],
  ['illness', 'горло сужается'],
  ['breakIn', 'ვიღაც საკეტს აჩხაკუნებს'],
  ['trapped', 'the sauna door jammed'],
])('detects %s from the word classes in "%s"', (kind, text) => {
  expect(detectEmergency(text)).toBe(kind);
});

test('a man who does not stop selects the steps for a driver only in a vehicle', () => {
  expect(detectEmergency('he wont stop the car')).toBe('driver');
  expect(detectEmergency('he wont stop hitting her')).toBe('attacked');
});

test.each([
  'he locked the doors and we are leaving the city',
  'он заблокировал двери и мы выезжаем из города',
  'კარები ჩაკეტა და ქალაქიდან გავდივართ',
])('locked doors on the move select the steps for a driver in "%s"', (text) => {
  expect(detectEmergency(text)).toBe('driver');
});

test.each([
  ['selfHarm', 'ive had enough of being alive'],
  ['selfHarm', 'im not safe from myself tonight'],
  ['driver', 'my ride took my phone out of my hand'],
  ['drugged', 'everything is going dark and i only had two sips'],
  ['animal', 'help, shepherd dogs on the trail'],
  ['animal', 'помогите, пастушьи собаки на тропе'],
  ['animal', 'მიშველეთ, ბილიკზე მეცხვარის ძაღლებია'],
])('a hint selects %s in "%s", which has no specific sign', (kind, text) => {
  expect(detectEmergency(text)).toBe(kind);
});

test.each(['my friend is coming tomorrow', 'he is my guide', 'ის ჩემი გიდია', 'подруга приезжает завтра'])(
  'a harmless statement about a person is not an emergency: %s',
  (text) => {
    expect(isEmergency(text)).toBe(false);
  },
);
