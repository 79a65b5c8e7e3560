import {parseCoordinates} from '../coordinateText';

test.each([
  '5.6505, -0.187',
  '5.6505,-0.187',
  ' 5.6505 -0.187 ',
  '5.6505\t-0.187',
  '(5.6505, −0.187)',
  '5,6505; -0,187',
  '5,6505, -0,187',
  '5.6505° N, 0.187° W',
  '5.6505n 0.187w',
  '5°39\'01.8"N 0°11\'13.2"W',
  '5° 39′ 1.8″ N, 0° 11′ 13.2″ W',
  'https://www.google.com/maps/@5.6505,-0.187,17z',
  'https://maps.google.com/?q=5.6505%2C-0.187',
  'https://www.google.com/maps/place/Balme/@5.6,-0.1,17z/data=!3m1!4b1!3d5.6505!4d-0.187',
])('reads %s', text => {
  expect(parseCoordinates(text)).toEqual({lat: 5.6505, lng: -0.187});
});

test.each([
  '',
  '5.6505',
  '5,6505',
  '5,6505,0,187',
  '95.1, 3.2',
  '0.187 W, 5.6505 N',
  'Balme Library',
  'https://maps.app.goo.gl/Xy12',
])('refuses "%s"', text => {
  expect(parseCoordinates(text)).toBeNull();
});
