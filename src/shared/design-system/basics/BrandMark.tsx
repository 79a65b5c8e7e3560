import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {usePalette} from '../theme';

/** A map pin with a forward chevron. */
export function BrandMark({size, isInverted}: {size: number; isInverted?: boolean}): ReactElement {
  const {primary, onPrimary} = usePalette();
  const [tileColor, pinColor] = isInverted ? [onPrimary, primary] : [primary, onPrimary];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width="48" height="48" rx="13" fill={tileColor} />
      <Path
        d="M24 7c-7.4 0-13 5.6-13 12.8C11 29 24 42 24 42s13-13 13-22.2C37 12.6 31.4 7 24 7z"
        fill={pinColor}
      />
      <Path
        d="M21.5 14.5 27.5 20l-6 5.5"
        fill="none"
        stroke={tileColor}
        strokeWidth="3.4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
