import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {getColor, usePalette, type ColorName} from '../theme';
import {radii, type Tone} from '../tokens';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A value of `brandColors`, for artwork. */
  brandColor?: string;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({name, size = 22, color = 'heading', brandColor}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={brandColor ?? getColor(palette, color)}
    />
  );
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({name, tone = 'neutral', size = 40}: IconTileProps): ReactElement {
  const backgroundColor = usePalette().tones[tone].tint;
  const borderRadius = size > 48 ? radii.card : radii.tile;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}>
      <Icon name={name} size={Math.round(size / 2) + 1} color={tone} />
    </View>
  );
}
