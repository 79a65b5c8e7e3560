import type {ComponentType} from 'react';
import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {AppRoutes} from './routes';

export type {RouteSelection, TabRoutes} from './routes';

// React Navigation requires a type alias; an interface has no implicit index signature.
export type RouteParams = {[Name in keyof AppRoutes]: AppRoutes[Name]};
export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<RouteParams, Name>;
export type StackNavigation = NativeStackNavigationProp<RouteParams>;

/** The stack screens that a feature registers. */
export type FeatureScreens = {[Name in keyof AppRoutes]?: ComponentType<ScreenProps<Name>>};

export function useAppNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}
