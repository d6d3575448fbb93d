/** @jest-environment ./test/support/time-zone-environment.js */
import { getMacerationStatus } from './maceration-status';

declare function setTimeZone(timeZone: string): void;

function getStatusAt(timestamp: string, startDate: string, targetDays = 21) {
  return getMacerationStatus({ startDate, targetDays }, new Date(timestamp));
}

describe.each([
  { timeZone: 'UTC', offset: '+00:00', offsetMinutes: 0 },
  { timeZone: 'America/Los_Angeles', offset: '-08:00', offsetMinutes: 480 },
  { timeZone: 'Australia/Sydney', offset: '+11:00', offsetMinutes: -660 },
])('in $timeZone', ({ timeZone, offset, offsetMinutes }) => {
  beforeEach(() => setTimeZone(timeZone));

  test('the time zone applies', () => {
    expect(new Date('2027-01-10T12:00Z').getTimezoneOffset()).toBe(offsetMinutes);
  });

  test.each(['00:00', '23:59'])('three dates after the start is day 4 at %s', (time) => {
    expect(getStatusAt(`2027-01-10T${time}${offset}`, '2027-01-07')).toMatchObject({
      phase: 'running',
      dayNumber: 4,
      daysLeft: 18,
    });
  });

  test('the start date is day 1', () => {
    const status = getStatusAt(`2027-01-07T00:00${offset}`, '2027-01-07');
    expect(status).toMatchObject({ phase: 'running', dayNumber: 1, daysLeft: 21 });
  });

  test('a minute before the start date, it starts in 1 day', () => {
    const status = getStatusAt(`2027-01-06T23:59${offset}`, '2027-01-07');
    expect(status).toMatchObject({ phase: 'scheduled', daysUntilStart: 1 });
  });

  test('the last day is still running', () => {
    const status = getStatusAt(`2027-01-27T23:59${offset}`, '2027-01-07');
    expect(status).toMatchObject({ phase: 'running', dayNumber: 21, daysLeft: 1 });
  });

  test('it is ready from local midnight after the last day', () => {
    const midnight = `2027-01-28T00:00${offset}`;
    expect(getStatusAt(midnight, '2027-01-07')).toMatchObject({
      phase: 'ready',
      readyDate: new Date(midnight),
    });
  });

  test('days left never go below zero', () => {
    expect(getStatusAt(`2027-02-20T12:00${offset}`, '2027-01-07').daysLeft).toBe(0);
  });
});

describe.each([
  ['America/Los_Angeles', 'forward', '2027-03-13', '2027-03-15T00:00-07:00'],
  ['America/Los_Angeles', 'back', '2027-11-06', '2027-11-08T00:00-08:00'],
  ['Australia/Sydney', 'forward', '2027-10-02', '2027-10-04T00:00+11:00'],
  ['Australia/Sydney', 'back', '2027-04-03', '2027-04-05T00:00+10:00'],
])('in %s, when the clocks go %s on day 2', (timeZone, _, startDate, thirdMidnight) => {
  beforeEach(() => setTimeZone(timeZone));

  test('day 3 begins at local midnight', () => {
    expect(getStatusAt(thirdMidnight, startDate)).toMatchObject({ dayNumber: 3 });
  });

  test('day 2 lasts until local midnight', () => {
    const justBeforeMidnight = new Date(Date.parse(thirdMidnight) - 1).toISOString();
    expect(getStatusAt(justBeforeMidnight, startDate)).toMatchObject({ dayNumber: 2 });
  });

  test('a 2-day maceration is ready at that midnight', () => {
    expect(getStatusAt(thirdMidnight, startDate, 2).readyDate).toEqual(new Date(thirdMidnight));
  });
});
