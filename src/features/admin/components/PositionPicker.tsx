import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Landmark} from '@domain/documents/campus';
import type {LatLng} from '@domain/geography';
import {Button, Column, radii, Sheet} from '@/shared/design-system';
import {CampusMap, type MapPin} from '@/shared/map';

interface PositionPickerProps {
  position: LatLng | null;
  campusCenter: LatLng;
  otherLandmarks: Landmark[];
  onChange(position: LatLng): void;
}

const PREVIEW_SPAN_DEGREES = 0.001;
const CAMPUS_SPAN_DEGREES = 0.004;

function getCorners({lat, lng}: LatLng, spanDegrees: number): LatLng[] {
  return [
    {lat: lat - spanDegrees, lng: lng - spanDegrees},
    {lat: lat + spanDegrees, lng: lng + spanDegrees},
  ];
}

/** A preview of the position, and a full-height map on which a tap sets it. */
export function PositionPicker(props: PositionPickerProps): ReactElement {
  const {position, campusCenter, otherLandmarks, onChange} = props;
  const {t} = useTranslation(['admin', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const pins: MapPin[] = [
    ...(position ? [{...position, id: 'position', kind: 'pickup' as const}] : []),
    ...otherLandmarks
      .filter(landmark => landmark.isActive)
      .map(({id, lat, lng, name, category}): MapPin => {
        return {id, lat, lng, category, label: name, kind: 'landmark'};
      }),
  ];
  // It omits `position`, so that a tap does not move the camera.
  const campusFocus = [...otherLandmarks, ...getCorners(campusCenter, CAMPUS_SPAN_DEGREES)];
  const doneButton = (
    <Button
      label={position ? t('landmarks.usePosition') : t('landmarks.tapMap')}
      isDisabled={position === null}
      onPress={() => setIsOpen(false)}
    />
  );
  return (
    <Column gap="sm">
      {position && (
        <View aria-hidden style={styles.preview}>
          <CampusMap
            isInteractive={false}
            pins={pins}
            focus={getCorners(position, PREVIEW_SPAN_DEGREES)}
          />
        </View>
      )}
      <Button
        isCompact
        variant="secondary"
        icon="map-outline"
        label={t('landmarks.chooseOnMap')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isFixed
        isOpen={isOpen}
        title={t('landmarks.mapTitle')}
        footer={doneButton}
        onClose={() => setIsOpen(false)}>
        <Column fill>
          <CampusMap pins={pins} focus={campusFocus} onPress={onChange} />
        </Column>
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: {height: 150, borderRadius: radii.card, overflow: 'hidden', pointerEvents: 'none'},
});
