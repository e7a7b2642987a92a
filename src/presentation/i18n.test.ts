import { messages as polishMessages } from '../locales/pl';
import { Formatter } from './formatter';

let mockEnglishEvaluationCount = 0;
jest.mock('../locales/en', () => {
  mockEnglishEvaluationCount += 1;
  return jest.requireActual('../locales/en');
});

test('another language evaluates the English catalogue only when it is asked for', () => {
  const formatter = new Formatter('mgdl', {}, 0, { language: 'pl', messages: polishMessages });
  expect(formatter.formatTiming('Fasting')).toBe('Na czczo');
  expect(mockEnglishEvaluationCount).toBe(0);

  expect(formatter.toEnglish().formatTiming('Fasting')).toBe('Fasting');
  expect(mockEnglishEvaluationCount).toBe(1);
});
