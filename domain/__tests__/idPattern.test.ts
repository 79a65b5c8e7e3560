import {findPatternProblem} from '../idPattern';

test.each([
  String.raw`\d{9}`,
  String.raw`^[A-Z]{3,4}/\d{4}/\d{3,4}$`,
  String.raw`[A-Z]+/\d+/\d+`,
  String.raw`(CSC|MTH|PHY|CHM)/\d{2}/\d+|PG\d{6}`,
  String.raw`(?:\d{2}/){2}[A-Z(+*)|]{3}\(\d\)`,
  String.raw`[A-Z]{2}(/\d{2})+`,
])('accepts the pattern %s', pattern => {
  expect(findPatternProblem(pattern)).toBeNull();
});

test.each([
  String.raw`(\d+)+X`,
  String.raw`(\d+?)*?X`,
  String.raw`(\d|\d\d)+X`,
  String.raw`([A-Z0-9]{1,4}/?){1,20}`,
  String.raw`(?=(\d*)*X)\d{9}`,
  String.raw`(?<year>\d+){2,}`,
  String.raw`\d*\d*\d*\d*\d*\d*\d*\d*X`,
  `${String.raw`\d?`.repeat(30)}X`,
  `${'(1|1)'.repeat(30)}X`,
  '((((){40}){40}){40}){40}',
  '(){999999999}',
])('refuses the slow pattern %s', pattern => {
  expect(findPatternProblem(pattern)).toBe('patternTooSlow');
});

test.each(['[A-Z', '(\\d{4}', '*1', 'A)(B', '\\d{4,2}'])(
  'refuses the invalid pattern %s',
  pattern => {
    expect(findPatternProblem(pattern)).toBe('patternInvalid');
  },
);
