import { createDateFormatter } from '../dateFormat';

const TIME_MS = new Date(2027, 2, 9, 18, 5).getTime();

it.each([
  [true, '18:05'],
  [false, '6:05 PM'],
])(
  'formats a time with uses24HourClock %s as %s',
  (uses24HourClock, expectedText) => {
    expect(createDateFormatter('en', uses24HourClock).formatTime(TIME_MS)).toBe(
      expectedText,
    );
  },
);

it.each([
  ['en', 'Tuesday, March 9, 2027'],
  ['de', 'Dienstag, 9. März 2027'],
])('formats a day in %s as %s', (language, expectedText) => {
  expect(
    createDateFormatter(language, true).formatDateWithWeekday(TIME_MS),
  ).toBe(expectedText);
});
