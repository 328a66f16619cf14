import { expect, test } from 'vitest';
import { classifyTopic, detectPlaceCategory } from './classify-topic';

test.each([
  ['where am I', 'area'],
  ['რა ვნახო ქუთაისში', 'plan'],
  ['skolko stoit taksi', 'fare'],
  ['what should I watch for tonight', 'tonight'],
  ['Is it safe to walk around Marjanishvili at night?', 'area'],
  ['Безопасно ли гулять по Марджанишвили ночью?', 'area'],
  ['მარჯანიშვილზე ღამით სეირნობა უსაფრთხოა?', 'area'],
  ['Is it safe to go out in Vake tonight?', 'tonight'],
  ['should I tip', 'other'],
  ['common taxi scams', 'scam'],
  ['где аптека', 'nearest'],
  ['how do I say where is the nearest pharmacy', 'phrase'],
  ['what is the weather tomorrow', 'other'],
])('the topic of "%s" is %s', (text, topic) => {
  expect(classifyTopic(text)).toBe(topic);
});

test.each([
  ['where can I buy ibuprofen', 'pharmacy'],
  ['где снять деньги', 'atm'],
  ['uaxloesi saavadmyofo', 'hospital'],
  ['I need a doctor nearby', 'clinic24'],
  ['closest metro', 'metro'],
  ['near the metro, is there a toilet', 'toilet'],
  ['what is near me', null],
])('the place category of "%s" is %s', (text, category) => {
  expect(detectPlaceCategory(text)).toBe(category);
});
