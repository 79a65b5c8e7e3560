import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  AppText,
  darkPalette,
  IconButton,
  InlineNotice,
  IsDarkContext,
  Row,
  sizes,
  space,
} from '@/shared/design-system';
import {useIsOnline} from '@/shared/services';
import {useImageZoom} from '../hooks/useImageZoom';
import {useStoredImage} from '../hooks/useStoredImage';
import {ZoomableImage} from './ZoomableImage';

interface ImageViewerProps {
  imageId: string;
  label: string;
  /** Shown until the full size has loaded. */
  thumbnailUri: string;
  onClose: () => void;
}

/** A full-screen image, dark in both themes. It is shown while it is mounted. */
export function ImageViewer(props: ImageViewerProps): ReactElement {
  const {imageId, label, thumbnailUri, onClose} = props;
  const {t} = useTranslation(['images', 'common']);
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const fullSize = useStoredImage(imageId, 'fullSize');
  const zoom = useImageZoom();
  const canRetry = isOnline && fullSize.status === 'failed';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}>
      <IsDarkContext value>
        <StatusBar barStyle="light-content" />
        <View style={[styles.viewer, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
          <Row gap="xs" style={styles.header}>
            <IconButton icon="close" label={t('common:close')} onPress={onClose} />
            <AppText fill role="heading" variant="cardTitle" numberOfLines={2}>
              {label}
            </AppText>
            <IconButton
              icon={zoom.isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
              label={t(zoom.isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
              onPress={zoom.toggle}
            />
          </Row>
          <ZoomableImage
            uri={fullSize.status === 'loaded' ? fullSize.uri : thumbnailUri}
            label={label}
            zoom={zoom}
          />
          {fullSize.status !== 'loaded' && (
            <View style={[styles.notice, {bottom: insets.bottom + space.lg}]}>
              <InlineNotice
                text={t(isOnline ? `viewer.${fullSize.status}` : 'viewer.offline')}
                action={canRetry ? {label: t('common:retry'), onPress: fullSize.retry} : undefined}
              />
            </View>
          )}
        </View>
      </IsDarkContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: darkPalette.page},
  header: {minHeight: sizes.header, paddingHorizontal: space.xs},
  notice: {position: 'absolute', left: space.lg, right: space.lg},
});
