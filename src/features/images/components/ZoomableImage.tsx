import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {ImageZoom} from '../hooks/useImageZoom';

interface ZoomableImageProps {
  uri: string;
  label: string;
  zoom: ImageZoom;
}

export function ZoomableImage({uri, label, zoom}: ZoomableImageProps): ReactElement {
  const {transform, viewportProps} = zoom;
  const transformStyle = useAnimatedStyle(() => {
    const {x, y, scale} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });
  return (
    <View style={styles.viewport} {...viewportProps}>
      <Animated.View style={[styles.content, transformStyle]}>
        <Image
          accessible
          alt={label}
          source={{uri}}
          resizeMode="contain"
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  content: {flex: 1, pointerEvents: 'none'},
});
