import { formatDateTime, formatDayTitle, formatRelativeDate } from '../../../src/screens/history/dateLabels';

const TODAY = new Date(2027, 0, 7).getTime();

describe.each([
  [new Date(2027, 0, 7, 0, 0), 'Today', 'Jan 7, 00:00', 'Today, 00:00'],
  [new Date(2027, 0, 6, 23, 59), 'Yesterday', 'Jan 6, 23:59', 'Yesterday, 23:59'],
  [new Date(2027, 0, 4, 8, 30), 'Monday, January 4', 'Jan 4, 08:30', 'Jan 4'],
  [new Date(2026, 11, 31, 8, 30), 'December 31, 2026', 'Dec 31, 2026, 08:30', 'Dec 31, 2026'],
  [new Date(2027, 0, 8, 8, 30), 'Friday, January 8', 'Jan 8, 08:30', 'Jan 8'],
])('%s, seen on January 7', (date, dayTitle, dateTime, relativeDate) => {
  const timestamp = date.toISOString();

  test(`has the day title ${dayTitle}`, () => {
    expect(formatDayTitle(timestamp, TODAY)).toBe(dayTitle);
  });

  test(`has the History date ${dateTime}`, () => {
    expect(formatDateTime(timestamp, TODAY)).toBe(dateTime);
  });

  test(`has the Home date ${relativeDate}`, () => {
    expect(formatRelativeDate(timestamp, TODAY)).toBe(relativeDate);
  });
});
