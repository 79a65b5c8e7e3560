import type {ReactElement} from 'react';
import {CardsSkeleton, ResourceView, Screen} from '@/shared/design-system';
import type {Resource} from '@/shared/firebase';

interface PendingScreenProps {
  title: string;
  resource: Resource<unknown>;
  cardHeights: number[];
}

/** The loading, offline, error or not-found state of a screen whose document has not arrived. */
export function PendingScreen({title, resource, cardHeights}: PendingScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <ResourceView resource={resource} skeleton={<CardsSkeleton heights={cardHeights} />}>
        {() => null}
      </ResourceView>
    </Screen>
  );
}
