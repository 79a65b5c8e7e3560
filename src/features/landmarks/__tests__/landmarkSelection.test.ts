import {findNearbyLandmark, searchLandmarks} from '../landmarkSelection';

const landmarks = [
  {name: 'Faculty of Social Sciences', aliases: ['FSS']},
  {name: 'Faculty of Science', aliases: ['FOS']},
  {name: 'Main Gate', aliases: ['First Gate'], lat: 6.5177, lng: 3.38517},
  {name: 'King Jaja Hall', aliases: []},
  {name: 'Students’ Clinic', aliases: []},
  {name: 'Odùduwà Hall', aliases: []},
];

test.each([
  ['FOS', 'Faculty of Science'],
  [' first  gate ', 'Main Gate'],
  ['jaja', 'King Jaja Hall'],
  ['maingate', 'Main Gate'],
  ["students' clinic", 'Students’ Clinic'],
  ['oduduwa', 'Odùduwà Hall'],
  ['faculty of science', 'Faculty of Science'],
  ['soc sci', 'Faculty of Social Sciences'],
])('"%s" finds %s first', (text, expectedName) => {
  expect(searchLandmarks(landmarks, text)[0].name).toBe(expectedName);
});

test('a position off campus has no nearby landmark', () => {
  expect(findNearbyLandmark([landmarks[2]], {lat: 6.6, lng: 3.35})).toBeUndefined();
});
