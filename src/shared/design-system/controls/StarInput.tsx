import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Path} from 'react-native-svg';
import {Row} from '../basics/Layout';
import {Touchable} from '../basics/Touchable';
import {usePalette} from '../theme';
import {space} from '../tokens';

const STAR_PATH = 'M12 2.6l2.9 6 6.5.9-4.7 4.6 1.1 6.5L12 17.5l-5.8 3.1 1.1-6.5L2.6 9.5l6.5-.9z';
const STAR_COUNTS = [1, 2, 3, 4, 5];

export function Star({isFilled, size}: {isFilled: boolean; size: number}): ReactElement {
  const {star, muted} = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={STAR_PATH}
        fill={isFilled ? star : 'none'}
        stroke={isFilled ? star : muted}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function StarInput(props: {value: number; onChange(stars: number): void}): ReactElement {
  const {t} = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('rating.prompt')} justify="center">
      {STAR_COUNTS.map(count => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t('rating.stars', {count})}
          aria-checked={count === props.value}
          onPress={() => props.onChange(count)}
          style={{padding: space.xs}}>
          <Star isFilled={count <= props.value} size={44} />
        </Touchable>
      ))}
    </Row>
  );
}
