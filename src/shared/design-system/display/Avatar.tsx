import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../basics/AppText';
import {usePalette} from '../theme';
import {radii, type Tone} from '../tokens';

const TONES: Tone[] = ['orange', 'blue', 'purple', 'green'];

function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.split(' ');
  return [firstWord, otherWords.at(-1) ?? '']
    .map(([initial = '']) => initial.toUpperCase())
    .join('');
}

export function Avatar({name, size = 48}: {name: string; size?: number}): ReactElement {
  const tone = TONES[(name.codePointAt(0) ?? 0) % TONES.length]!;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: usePalette().tones[tone].tint,
      }}>
      <AppText allowFontScaling={false} variant={size > 56 ? 'headline' : 'rowTitle'} color={tone}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}
