import {createContext, useContext} from 'react';
import type {AppDependencies} from './AppDependencies';

export type * from './AppDependencies';
export type * from './componentProps';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  return useContext(DependenciesContext)!;
}
