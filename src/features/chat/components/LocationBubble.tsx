import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import type {SharedLocation} from '@domain/documents/chat';
import {useDependencies} from '@/di';
import {
  AppText,
  Button,
  createThemedStyles,
  ErrorNotice,
  Icon,
  radii,
  Row,
  Sheet,
  space,
  Touchable,
} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {CampusMap, type MapPin} from '@/shared/map';

/** A small map with the nearest landmark. It opens a larger map, with a link for directions. */
export function LocationBubble(props: {location: SharedLocation; sender: string}): ReactElement {
  const {lat, lng, landmarkName} = props.location;
  const {t} = useTranslation('chat');
  const {system} = useDependencies();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openDirections = useAction(() =>
    system.openUrl(`https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`),
  );
  const title = landmarkName === null ? t('location.title') : t('location.near', {landmarkName});
  const pins: MapPin[] = [{id: 'shared', kind: 'user', lat, lng}];

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  const footer = (
    <>
      <ErrorNotice error={openDirections.error} />
      <Button icon="directions" label={t('location.directions')} onPress={openDirections.run} />
    </>
  );
  return (
    <>
      <Touchable
        aria-label={t('location.open', {sender: props.sender, title})}
        onPress={openSheet}
        style={styles.card}>
        <View aria-hidden style={styles.smallMap}>
          <CampusMap pins={pins} isInteractive={false} />
        </View>
        <Row gap="sm" style={styles.caption}>
          <Icon name="map-marker" size={20} color="green" />
          <AppText fill variant="label">
            {title}
          </AppText>
        </Row>
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        title={title}
        footer={footer}
        onClose={() => setIsSheetOpen(false)}>
        <View aria-hidden style={styles.largeMap}>
          <CampusMap pins={pins} />
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: {
    width: 224,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  smallMap: {height: 112, pointerEvents: 'none'},
  caption: {paddingHorizontal: space.md, paddingVertical: space.sm + 2},
  largeMap: {height: 320, overflow: 'hidden', borderRadius: radii.card},
}));
