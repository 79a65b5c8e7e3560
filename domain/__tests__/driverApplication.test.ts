import {parsePlate} from '../driverApplication';

test.each([
  ['kja 482 xy', 'NG', 'KJA-482XY'],
  ['KJA482XY', 'NG', 'KJA-482XY'],
  [' kja–482-xy ', 'NG', 'KJA-482XY'],
  ['aa 123 kja', 'NG', 'AA-123-KJA'],
  ['gr123421', 'GH', 'GR 1234-21'],
  ['GR-123-Z', 'GH', 'GR 123-Z'],
] as const)('normalises the plate "%s" in %s to %s', (text, countryCode, expectedPlate) => {
  expect(parsePlate(text, countryCode)).toBe(expectedPlate);
});

test.each(['', 'A1', '123456', 'YELLOW', 'KJA-482XY-KJA-482XY', 'KJA#482'])(
  'refuses "%s" as a plate',
  text => {
    expect(parsePlate(text, 'NG')).toBeNull();
  },
);
