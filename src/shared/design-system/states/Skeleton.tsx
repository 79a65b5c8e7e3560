import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Column, Row} from '../basics/Layout';
import {usePalette} from '../theme';
import {durations, radii, space} from '../tokens';

/** Makes its `Bone`s shimmer together and announces that content is loading. */
export function Skeleton({children}: {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, {duration: durations.shimmerMs / 2}), -1, true));
  }, [opacity]);
  const shimmerStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{gap: space.md}, shimmerStyle]}>
      {children}
    </Animated.View>
  );
}

export function Bone({height, width}: {height: number; width?: DimensionValue}): ReactElement {
  const borderRadius = height > 48 ? radii.card : radii.tile;
  return <View style={{height, width, borderRadius, backgroundColor: usePalette().border}} />;
}

export function RowsSkeleton({rowCount = 5}: {rowCount?: number}): ReactElement {
  return (
    <Skeleton>
      {Array.from({length: rowCount}, (_, index) => (
        <Row key={index} gap="md" style={{paddingVertical: space.xs}}>
          <Bone height={40} width={40} />
          <Column fill gap="sm">
            <Bone height={14} width="70%" />
            <Bone height={12} width="45%" />
          </Column>
          <Bone height={14} width={48} />
        </Row>
      ))}
    </Skeleton>
  );
}

export function CardsSkeleton({heights}: {heights: number[]}): ReactElement {
  return (
    <Skeleton>
      {heights.map((height, index) => (
        <Bone key={index} height={height} />
      ))}
    </Skeleton>
  );
}
