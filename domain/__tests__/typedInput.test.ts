import {parseIdNumber} from '../idNumber';
import {abbreviateName, normalizeLine} from '../text';
import {getStartOfDay} from '../time';

const oau = {idRegex: '[A-Z]{3,4}/\\d{4}/\\d{3,4}', staffIdRegex: '[A-Z0-9/-]{4,15}'};

test.each(['XYZ/2023/999', 'xyz 2023 999', ' xyz-2023-999 ', 'XYZ / 2023 / 999'])(
  'reads "%s" as the matric number XYZ/2023/999',
  text => {
    expect(parseIdNumber(text, 'student', oau)).toBe('XYZ/2023/999');
  },
);

test('refuses a matric number that only contains a match', () => {
  expect(parseIdNumber('XYZ/2023/99999', 'student', oau)).toBeNull();
});

test('checks a staff ID against the staff pattern', () => {
  expect(parseIdNumber('ss-4021', 'staff', oau)).toBe('SS-4021');
});

test('a name keeps its accents and loses extra spaces', () => {
  expect(normalizeLine('  Ọláolúwa   Yɛboah ')).toBe('Ọláolúwa Yɛboah');
});

test.each([
  ['Tunde Babatunde Adeyemi', 'Tunde A.'],
  ['Akosua', 'Akosua'],
])('abbreviates %s as %s', (name, expected) => {
  expect(abbreviateName(name)).toBe(expected);
});

test.each([
  ['Africa/Lagos', '2027-01-10T23:00:00.000Z'],
  ['Africa/Accra', '2027-01-10T00:00:00.000Z'],
])('at 23:30 UTC the day in %s began at %s', (timeZone, expected) => {
  expect(new Date(getStartOfDay(Date.UTC(2027, 0, 10, 23, 30), timeZone)).toISOString()).toBe(
    expected,
  );
});
