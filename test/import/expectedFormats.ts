/** What each fixture in test/fixtures/import holds, worked out from its text. */
export const EXPECTED_FORMATS = [
  {
    name: 'mysugr-en',
    readings: [
      '2025-08-09 09:42 164 AfterMeal café, then a walk',
      '2025-08-08 12:04 103 BeforeMeal',
      '2025-08-08 07:15 118 Fasting',
    ],
    exclusions: ['3 missingValue'],
  },
  {
    name: 'mysugr-da',
    readings: ['2025-01-30 19:28 167.4 AfterMeal træt', '2025-01-03 08:34 120.6 Fasting'],
  },
  {
    name: 'libreview-en',
    readings: ['2025-05-04 00:20 96 Bedtime', '2025-05-03 17:09 133 BeforeMeal'],
    exclusions: ['7 missingValue', '3 sensorValue', '4 sensorValue'],
  },
  {
    name: 'libreview-de',
    readings: ['2025-02-18 11:02 84 BeforeMeal'],
    exclusions: ['4 sensorValue'],
  },
  {
    name: 'accu-chek-en',
    delimiter: ';',
    readings: ['2025-07-24 13:15 191 AfterMeal', '2025-07-24 11:50 91 BeforeMeal'],
    exclusions: ['6 controlTest'],
  },
  {
    name: 'accu-chek-de',
    delimiter: ';',
    readings: ['2025-07-24 20:15 133.2 Bedtime', '2025-07-24 10:50 100.8 Fasting'],
    exclusions: ['6 controlTest'],
  },
  {
    name: 'contour-us',
    readings: [
      '2025-10-02 21:30 139 Bedtime',
      '2025-09-24 14:05 171 AfterMeal pasta',
      '2025-09-24 06:50 108 Fasting',
    ],
  },
  { name: 'contour-eu', readings: ['2025-09-24 06:50 99 BeforeMeal'] },
  {
    name: 'onetouch',
    readings: ['2026-08-01 20:41 152 AfterMeal late supper', '2026-07-29 06:46 89 BeforeMeal'],
    exclusions: ['3 otherMeasurement', '4 otherMeasurement', '5 otherMeasurement'],
  },
  {
    name: 'glucose-buddy',
    readings: [
      '2025-03-14 07:10 111.6 Fasting',
      '2025-03-04 20:45 126 Bedtime',
      '2025-03-04 14:10 171 AfterMeal rice',
    ],
    exclusions: ['3 otherMeasurement'],
  },
  { name: 'glooko', readings: ['2026-01-02 12:10 130 BeforeMeal', '2026-01-01 07:05 104 Fasting'] },
  {
    name: 'glucosio',
    readings: [
      '2025-03-15 16:00 118.8 BeforeMeal',
      '2025-03-14 19:40 147.6 AfterMeal',
      '2025-03-14 10:10 106.2 Fasting',
    ],
  },
  {
    name: 'apple-health',
    readings: ['2025-10-13 22:05 141 Bedtime', '2025-10-12 10:36 108.1 BeforeMeal'],
  },
  {
    name: 'home-made-list',
    readings: [
      '2025-03-15 07:00 109 Fasting',
      '2025-03-14 18:05 121 BeforeMeal',
      '2025-03-14 09:45 158 BeforeMeal toast',
      '2025-03-14 07:30 112 Fasting',
    ],
    exclusions: [
      '6 unclearValue',
      '7 outOfRange',
      '8 invalidDate',
      '10 invalidTime',
      '9 futureTime',
    ],
  },
  {
    name: 'home-made-grid',
    choices: { year: 1 },
    readings: [
      '2026-01-01 22:45 131 Bedtime',
      '2026-01-01 14:00 99 AfterMeal',
      '2026-01-01 12:00 99 BeforeMeal',
      '2025-12-31 22:01 120 Bedtime',
      '2025-12-31 22:00 120 Bedtime',
      '2025-12-31 10:00 150 AfterMeal',
      '2025-12-31 08:00 101 BeforeMeal',
    ],
    exclusions: ['6 summary'],
  },
];
