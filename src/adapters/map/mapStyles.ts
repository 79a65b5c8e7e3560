import type {MapStyleElement} from 'react-native-maps';

type MapColors = Record<'land' | 'park' | 'building' | 'road' | 'water' | 'text', string>;

/** Google's own places and transit are hidden, because the app draws the campus landmarks. */
function createMapStyle(colors: MapColors): MapStyleElement[] {
  const hidden = [{visibility: 'off'}];
  return [
    {elementType: 'geometry', stylers: [{color: colors.land}]},
    {elementType: 'labels.icon', stylers: hidden},
    {elementType: 'labels.text.fill', stylers: [{color: colors.text}]},
    {elementType: 'labels.text.stroke', stylers: [{color: colors.land}]},
    {featureType: 'administrative', stylers: hidden},
    {featureType: 'transit', stylers: hidden},
    {featureType: 'poi', elementType: 'labels', stylers: hidden},
    {featureType: 'poi', elementType: 'geometry', stylers: [{color: colors.park}]},
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{color: colors.building}],
    },
    {featureType: 'road', elementType: 'geometry', stylers: [{color: colors.road}]},
    {featureType: 'water', elementType: 'geometry', stylers: [{color: colors.water}]},
  ];
}

export const LIGHT_MAP_STYLE = createMapStyle({
  land: '#EEF0EE',
  park: '#DDEFDD',
  building: '#B9CDB9',
  road: '#FFFFFF',
  water: '#C7DFF5',
  text: '#4B5563',
});

export const DARK_MAP_STYLE = createMapStyle({
  land: '#111827',
  park: '#14261E',
  building: '#2C4638',
  road: '#374357',
  water: '#0C1F3A',
  text: '#9CA8BA',
});
