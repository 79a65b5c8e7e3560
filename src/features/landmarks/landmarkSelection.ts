import type {Landmark} from '@domain/documents/campus';
import {findNearest, getGreatCircleKm, type LatLng} from '@domain/geography';
import {toSearchKey} from '@domain/text';
import type {MapPin} from '@/shared/map';

const NEARBY_LIMIT_KM = 1.5;
const NO_MATCH = Infinity;

/** Lower is better: the whole name, its start, the starts of its words, then any part of it. */
function rankName(name: string, searchKey: string): number {
  const nameKey = toSearchKey(name);
  const nameWords = nameKey.split(' ');
  const matches = [
    nameKey === searchKey,
    nameKey.startsWith(searchKey),
    searchKey.split(' ').every(word => nameWords.some(nameWord => nameWord.startsWith(word))),
    nameKey.replace(/ /g, '').includes(searchKey.replace(/ /g, '')),
  ];
  return matches.includes(true) ? matches.indexOf(true) : NO_MATCH;
}

/** Matches names and aliases in any case, with or without accents. The best match is first. */
export function searchLandmarks(landmarks: Landmark[], text: string): Landmark[] {
  const searchKey = toSearchKey(text);
  return landmarks
    .map(landmark => ({
      landmark,
      rank: Math.min(
        ...[landmark.name, ...landmark.aliases].map(name => rankName(name, searchKey)),
      ),
    }))
    .filter(({rank}) => rank !== NO_MATCH)
    .sort((first, second) => first.rank - second.rank)
    .map(({landmark}) => landmark);
}

export function isNearby(first: LatLng, second: LatLng): boolean {
  return getGreatCircleKm(first, second) <= NEARBY_LIMIT_KM;
}

/** The nearest landmark, or undefined when the position is unknown or off campus. */
export function findNearbyLandmark(
  landmarks: Landmark[],
  position: LatLng | null,
): Landmark | undefined {
  if (position === null) {
    return undefined;
  }
  const nearest = findNearest(landmarks, position);
  return nearest && isNearby(nearest, position) ? nearest : undefined;
}

/** Popular landmarks come first, so they keep their pin where pins would overlap. */
export function toLandmarkPins(
  landmarks: Landmark[],
  onPress: (landmark: Landmark) => void,
): MapPin[] {
  return [...landmarks]
    .sort((first, second) => Number(second.isPopular) - Number(first.isPopular))
    .map(landmark => ({
      kind: 'landmark',
      id: landmark.id,
      lat: landmark.lat,
      lng: landmark.lng,
      category: landmark.category,
      label: landmark.name.replace(/^(Faculty|College|School) of /, ''),
      onPress: () => onPress(landmark),
    }));
}
