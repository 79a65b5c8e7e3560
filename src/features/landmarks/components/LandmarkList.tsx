import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {LANDMARK_CATEGORIES, type Landmark, type LandmarkCategory} from '@domain/documents/campus';
import {getRoadDistanceKm, type LatLng} from '@domain/geography';
import {useAccount} from '@/shared/account';
import {ChipGroup, Column, Divider, EmptyState, ErrorNotice, space} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {useServices} from '@/shared/services';
import {searchLandmarks} from '../landmarkSelection';
import {LandmarkRow} from './LandmarkRow';
import {NoLandmarksState} from './NoLandmarksState';

type Filter = 'popular' | 'favourites' | 'all' | LandmarkCategory;

interface LandmarkListProps {
  landmarks: Landmark[];
  searchText: string;
  /** Each row shows its road distance from here. */
  origin?: LatLng;
  onSelect(landmark: Landmark): void;
}

function applyFilter(landmarks: Landmark[], filter: Filter, favouriteIds: string[]): Landmark[] {
  const favourites = landmarks.filter(({id}) => favouriteIds.includes(id));
  switch (filter) {
    case 'all':
      return landmarks;
    case 'favourites':
      return favourites;
    case 'popular':
      return [...new Set([...favourites, ...landmarks.filter(({isPopular}) => isPopular)])];
    default:
      return landmarks.filter(({category}) => category === filter);
  }
}

/** Category chips above a list. It needs no connection, except to change a favourite. */
export function LandmarkList({
  landmarks,
  searchText,
  origin,
  onSelect,
}: LandmarkListProps): ReactElement {
  const {t} = useTranslation('landmarks');
  const {user, campus} = useAccount();
  const {server} = useServices();
  const {formatDistance} = useFormatters();
  const hasPopular = landmarks.some(({isPopular}) => isPopular);
  const [filter, setFilter] = useState<Filter>(hasPopular ? 'popular' : 'all');
  const favouriteIds = user.favouriteLandmarkIds;
  const toggleFavourite = useAction((landmarkId: string) =>
    server.call('setFavouriteLandmark', {
      landmarkId,
      isFavourite: !favouriteIds.includes(landmarkId),
    }),
  );

  const isOwnCampus = landmarks[0]?.campusId === campus.id;
  const filters: Filter[] = [
    ...(hasPopular ? (['popular'] as const) : []),
    'all',
    ...(isOwnCampus ? (['favourites'] as const) : []),
    ...LANDMARK_CATEGORIES.filter(category => landmarks.some(other => other.category === category)),
  ];
  const isSearching = searchText.trim() !== '';
  const emptyKey = !isSearching && filter === 'favourites' ? 'noFavourites' : 'noMatch';
  if (landmarks.length === 0) {
    return <NoLandmarksState />;
  }

  return (
    <Column fill>
      <Column gap="xs" style={styles.header}>
        {!isSearching && (
          <ChipGroup
            label={t('filterLabel')}
            choices={filters.map(value => ({value, label: t(`filter.${value}`)}))}
            value={filter}
            onChange={setFilter}
          />
        )}
        <ErrorNotice error={toggleFavourite.error} />
      </Column>
      <FlatList
        data={
          isSearching
            ? searchLandmarks(landmarks, searchText)
            : applyFilter(landmarks, filter, isOwnCampus ? favouriteIds : [])
        }
        keyExtractor={landmark => landmark.id}
        initialNumToRender={8}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={emptyKey === 'noMatch' ? 'map-search-outline' : 'star-outline'}
            title={t(`${emptyKey}.title`)}
            body={t(`${emptyKey}.body`)}
          />
        }
        renderItem={({item}) => (
          <LandmarkRow
            landmark={item}
            distanceText={
              origin && formatDistance(getRoadDistanceKm(origin, item, campus.roadDistanceFactor))
            }
            isFavourite={isOwnCampus ? favouriteIds.includes(item.id) : undefined}
            onSelect={() => onSelect(item)}
            onToggleFavourite={() => toggleFavourite.run(item.id)}
          />
        )}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: space.lg, paddingTop: space.sm},
  list: {flexGrow: 1, paddingLeft: space.lg, paddingRight: space.sm, paddingBottom: space.lg},
});
