import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isOnCampus} from '@domain/campusRules';
import {formatCoordinates, parseCoordinates} from '@domain/coordinateText';
import {LANDMARK_CATEGORIES, type Campus, type Landmark} from '@domain/documents/campus';
import {queryLandmarks} from '@domain/queries/campuses';
import {TEXT_LIMITS} from '@domain/text';
import {PendingScreen} from '@/shared/components';
import {ChipGroup, Column, FieldFrame, ListRow, TextField, Toggle} from '@/shared/design-system';
import {useQuery, useRequestId} from '@/shared/firebase';
import {CATEGORY_STYLES} from '@/shared/map';
import {useAppNavigation} from '@/shared/navigation';
import {useServices} from '@/shared/services';
import {CoordinatesField} from '../components/CoordinatesField';
import {EditorScreen, EDITOR_SKELETON_HEIGHTS} from '../components/EditorScreen';
import {PositionPicker} from '../components/PositionPicker';
import {parseLandmarkValues, toLandmarkValues} from '../forms/formValues';
import {useEditorForm} from '../hooks/useEditorForm';
import {withCampus, type CampusScreenProps} from './withCampus';

interface LandmarkFormProps {
  title: string;
  campus: Campus;
  landmarkId: string;
  landmarks: Landmark[];
}

function LandmarkForm({title, campus, landmarkId, landmarks}: LandmarkFormProps): ReactElement {
  const {t} = useTranslation('admin');
  const {server} = useServices();
  const navigation = useAppNavigation();
  const stored = landmarks.find(({id}) => id === landmarkId);
  const otherLandmarks = landmarks.filter(({id}) => id !== landmarkId);
  const form = useEditorForm(
    toLandmarkValues(stored),
    values => parseLandmarkValues(values, campus, otherLandmarks, stored),
    async landmark => {
      await server.call('saveLandmark', {campusId: campus.id, landmarkId, landmark});
      navigation.popTo('AdminLandmarks', {campusId: campus.id});
    },
  );
  const position = parseCoordinates(form.values.coordinates);

  const renderSwitch = (field: 'isPopular' | 'isActive'): ReactElement => (
    <ListRow
      title={t(`landmarks.${field}`)}
      subtitle={t(`landmarks.${field}Hint`)}
      trailing={
        <Toggle
          label={t(`landmarks.${field}`)}
          isOn={form.values[field]}
          onChange={isOn => form.setValues({[field]: isOn})}
        />
      }
    />
  );
  return (
    <EditorScreen title={title} subtitle={campus.name} saveLabel={t('landmarks.save')} form={form}>
      <TextField
        label={t('landmarks.name')}
        autoCapitalize="words"
        maxLength={TEXT_LIMITS.name}
        {...form.bindText('name')}
      />
      <CoordinatesField label={t('landmarks.position')} {...form.bindText('coordinates')} />
      <PositionPicker
        position={position && isOnCampus(position, campus.center) ? position : null}
        campusCenter={campus.center}
        otherLandmarks={otherLandmarks}
        onChange={tapped => form.setValues({coordinates: formatCoordinates(tapped)})}
      />
      <FieldFrame label={t('landmarks.category')}>
        <ChipGroup
          wrap
          label={t('landmarks.category')}
          choices={LANDMARK_CATEGORIES.map(value => ({
            value,
            label: t(`landmarks.categories.${value}`),
            icon: CATEGORY_STYLES[value].icon,
          }))}
          value={form.values.category}
          onChange={category => form.setValues({category})}
        />
      </FieldFrame>
      <TextField
        label={t('landmarks.aliases')}
        hint={t('landmarks.aliasesHint')}
        autoCapitalize="words"
        {...form.bindText('aliases')}
        returnKeyType="done"
      />
      <Column>
        {renderSwitch('isPopular')}
        {renderSwitch('isActive')}
      </Column>
    </EditorScreen>
  );
}

function LandmarkEditor({campus, route}: CampusScreenProps<'AdminLandmark'>): ReactElement {
  const {landmarkId} = route.params;
  const {t} = useTranslation('admin');
  const [newLandmarkId] = useRequestId();
  const landmarks = useQuery(queryLandmarks(campus.id));
  const title = landmarkId ? t('landmarks.edit') : t('landmarks.add');
  return landmarks.data ? (
    <LandmarkForm
      title={title}
      campus={campus}
      landmarkId={landmarkId ?? newLandmarkId}
      landmarks={landmarks.data}
    />
  ) : (
    <PendingScreen
      isPlain
      title={title}
      resource={landmarks}
      cardHeights={EDITOR_SKELETON_HEIGHTS}
    />
  );
}

export const LandmarkEditorScreen = withCampus(LandmarkEditor);
