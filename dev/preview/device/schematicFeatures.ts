import {sortByDistance, type LatLng} from '@domain/geography';

export interface SchematicFeatures {
  landmarks: LatLng[];
  paths: [LatLng, LatLng][];
  buildings: (LatLng & {rotation: number})[];
}

const NEIGHBOUR_COUNT = 3;
const BUILDINGS_PER_LANDMARK = 4;
const BUILDING_DISTANCE_DEGREES = 0.00042;

const csvFiles = import.meta.glob<string>('../../../data/campuses/*.csv', {
  query: '?raw',
  import: 'default',
  eager: true,
});

function buildFeatures(csv: string): SchematicFeatures {
  const landmarks = [...csv.matchAll(/,(-?\d+\.\d+),(-?\d+\.\d+)/g)].map(([, lat, lng]) => ({
    lat: Number(lat),
    lng: Number(lng),
  }));
  return {
    landmarks,
    paths: landmarks.flatMap(landmark =>
      sortByDistance(landmarks, landmark)
        .slice(1, NEIGHBOUR_COUNT + 1)
        .map((neighbour): [LatLng, LatLng] => [landmark, neighbour]),
    ),
    buildings: landmarks.flatMap(({lat, lng}, landmarkIndex) =>
      Array.from({length: BUILDINGS_PER_LANDMARK}, (_, index) => {
        const angle = landmarkIndex * 2.4 + index * 1.7;
        const distance = BUILDING_DISTANCE_DEGREES * (1 + (index % 2) * 0.7);
        return {
          lat: lat + Math.sin(angle) * distance,
          lng: lng + Math.cos(angle) * distance,
          rotation: (landmarkIndex * 37) % 90,
        };
      }),
    ),
  };
}

/** Ground, paths and buildings made up around each campus's real landmarks. */
export const campusFeatures = Object.values(csvFiles).map(buildFeatures);
