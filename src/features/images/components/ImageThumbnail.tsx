import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, View, type DimensionValue} from 'react-native';
import type {PickedImage} from '@/di';
import {createThemedStyles, Icon, radii, Touchable, usePalette} from '@/shared/design-system';
import {toDataUri} from '../data/pickedImages';
import {useStoredImage} from '../hooks/useStoredImage';
import {ImageViewer} from './ImageViewer';

/** The edge of a square, or a rectangle. The image is cropped to fill it. */
type FrameSize = number | {width: DimensionValue; height: number};

const DEFAULT_SIZE = 64;

function useFrameStyle(size: FrameSize): object[] {
  return [useStyles().frame, typeof size === 'number' ? {width: size, height: size} : size];
}

interface ImageThumbnailProps {
  imageId: string;
  /** What the image shows, such as "Photo of the item". */
  label: string;
  size?: FrameSize;
}

/** A stored image that opens the full-screen viewer. Once seen, it also shows offline. */
export function ImageThumbnail(props: ImageThumbnailProps): ReactElement {
  const {imageId, label, size = DEFAULT_SIZE} = props;
  const {t} = useTranslation('images');
  const {muted} = usePalette();
  const frameStyle = useFrameStyle(size);
  const thumbnail = useStoredImage(imageId, 'thumbnail');
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  if (thumbnail.status === 'loading') {
    return (
      <View accessible role="progressbar" aria-label={label} style={frameStyle}>
        <ActivityIndicator aria-hidden color={muted} />
      </View>
    );
  }
  if (thumbnail.status !== 'loaded') {
    const isRemoved = thumbnail.status === 'removed';
    return (
      <Touchable
        aria-label={t(isRemoved ? 'thumbnail.removed' : 'thumbnail.retry', {label})}
        onPress={thumbnail.retry}
        style={frameStyle}>
        <Icon name={isRemoved ? 'image-off-outline' : 'refresh'} color="muted" />
      </Touchable>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('thumbnail.open', {label})}
        onPress={() => setIsViewerOpen(true)}
        style={frameStyle}>
        <Image aria-hidden source={{uri: thumbnail.uri}} style={StyleSheet.absoluteFill} />
      </Touchable>
      {isViewerOpen && (
        <ImageViewer
          imageId={imageId}
          label={label}
          thumbnailUri={thumbnail.uri}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

/** An image that is still only on the phone. Decorative: the text beside it states its status. */
export function PickedImagePreview(props: {image: PickedImage; size?: FrameSize}): ReactElement {
  const {image, size = DEFAULT_SIZE} = props;
  return (
    <View aria-hidden style={useFrameStyle(size)}>
      <Image source={{uri: toDataUri(image)}} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: palette.fill,
  },
}));
