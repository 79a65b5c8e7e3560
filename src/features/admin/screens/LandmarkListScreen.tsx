import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Landmark} from '@domain/documents/campus';
import {queryLandmarks} from '@domain/queries/campuses';
import {toSearchKey} from '@domain/text';
import {Badge, Button, ListRow, PagedList, Screen} from '@/shared/design-system';
import {useQuery} from '@/shared/firebase';
import {CATEGORY_STYLES} from '@/shared/map';
import type {ScreenProps} from '@/shared/navigation';
import {ListSearchField} from '../components/ListSearchField';

export function LandmarkListScreen(props: ScreenProps<'AdminLandmarks'>): ReactElement {
  const {navigation, route} = props;
  const {campusId} = route.params;
  const {t} = useTranslation('admin');
  const [text, setText] = useState('');
  const landmarks = useQuery(queryLandmarks(campusId));
  const searchKey = toSearchKey(text);
  const matches = landmarks.data?.filter(({name, aliases}) =>
    [name, ...aliases].some(label => toSearchKey(label).includes(searchKey)),
  );

  function renderBadge({isActive, isPopular}: Landmark): ReactElement | undefined {
    if (!isActive) {
      return <Badge tone="neutral" label={t('landmarks.inactive')} />;
    }
    return isPopular ? <Badge tone="green" label={t('landmarks.popular')} /> : undefined;
  }

  const searchField = (
    <ListSearchField label={t('landmarks.search')} value={text} onChangeText={setText} />
  );
  const addButton = (
    <Button
      icon="plus"
      label={t('landmarks.add')}
      onPress={() => navigation.navigate('AdminLandmark', {campusId})}
    />
  );
  const hasNoLandmarks = landmarks.data?.length === 0;
  return (
    <Screen isFixed isPlain title={t('titles.AdminLandmarks')} footer={addButton}>
      <PagedList
        resource={{...landmarks, data: matches}}
        header={hasNoLandmarks ? undefined : searchField}
        separator="divider"
        empty={{
          icon: 'map-marker-plus-outline',
          title: t(hasNoLandmarks ? 'landmarks.empty' : 'landmarks.noMatch'),
          body: t(hasNoLandmarks ? 'landmarks.emptyBody' : 'landmarks.noMatchBody'),
        }}
        renderItem={landmark => (
          <ListRow
            {...CATEGORY_STYLES[landmark.category]}
            title={landmark.name}
            subtitle={[t(`landmarks.categories.${landmark.category}`), ...landmark.aliases].join(
              ' · ',
            )}
            trailing={renderBadge(landmark)}
            onPress={() =>
              navigation.navigate('AdminLandmark', {campusId, landmarkId: landmark.id})
            }
          />
        )}
      />
    </Screen>
  );
}
