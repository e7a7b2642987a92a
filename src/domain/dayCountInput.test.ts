import { parseDayCount } from './dayCountInput';

test.each([
  '45',
  ' 45 ',
  '045',
  '0045',
  '45 days',
  '45 day',
  '45 Days.',
  '45d',
  '45.',
  '45,0',
  '+45',
  '４５',
  '٤٥',
  '۴۵',
  '\u00a045\n',
])('parses %j as 45', (text) => {
  expect(parseDayCount(text)).toEqual({ dayCount: 45 });
});

test.each([1, 365])('accepts the bound %d', (dayCount) => {
  expect(parseDayCount(String(dayCount))).toEqual({ dayCount });
});

describe.each([
  ['empty', ['', '  ']],
  ['notNumeric', ['ten', 'days', '3 months', '4 5', '1e2', '0x10', '30-60']],
  ['notInteger', ['4.5', '4,5', '.5', '0.045', '.100']],
  ['tooSmall', ['0', '000', '-5']],
  ['tooLarge', ['366', '1,000', '1.000', '10,000', '99999999999999999999']],
])('error %s', (error, texts) => {
  test.each(texts)('is returned for %j', (text) => {
    expect(parseDayCount(text)).toEqual({ error });
  });
});
