import type {ReactElement} from 'react';
import {CardsSkeleton, ResourceView, Screen} from '../design-system';
import type {Resource} from '../firebase';

interface PendingScreenProps {
  title: string;
  resource: Resource<unknown>;
  cardHeights: number[];
  /** The same as on the loaded screen, so that the background does not change. */
  isPlain?: boolean;
}

/** The loading, offline, error or not-found state of a screen whose data has not arrived. */
export function PendingScreen(props: PendingScreenProps): ReactElement {
  const {resource, cardHeights, ...screenProps} = props;
  return (
    <Screen {...screenProps}>
      <ResourceView resource={resource} skeleton={<CardsSkeleton heights={cardHeights} />}>
        {() => null}
      </ResourceView>
    </Screen>
  );
}
