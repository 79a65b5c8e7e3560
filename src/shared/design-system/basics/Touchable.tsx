import type {ReactElement, ReactNode} from 'react';
import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import {PRESSED_OPACITY} from '../tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const PRESSED_STYLE = {opacity: PRESSED_OPACITY, transform: [{scale: 0.99}]};

/** The base of every control: it has a role and shows that it is pressed. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      style={({pressed}) => [style, pressed && PRESSED_STYLE]}
      {...props}
    />
  );
}
