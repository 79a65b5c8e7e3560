import type {ReactElement, ReactNode} from 'react';
import type {Departure} from '@domain/documents/seats';
import {RouteSummary} from '@/shared/components';
import {AppText, Card, Column, Row, Touchable} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';

interface DepartureCardProps {
  departure: Departure;
  badge: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

/** The time and route of an offer or shuttle, above `children`. */
export function DepartureCard(props: DepartureCardProps): ReactElement {
  const {departure, badge, onPress, children} = props;
  const {formatTime, formatDay} = useFormatters();
  const day = formatDay(departure.departAt);
  const card = (
    <Card gap="md">
      <Row gap="sm">
        <Column fill>
          <AppText variant="cardTitle">{formatTime(departure.departAt)}</AppText>
          <AppText variant="caption">
            {departure.kind === 'shuttle' ? `${day} · ${departure.eventTitle}` : day}
          </AppText>
        </Column>
        {badge}
      </Row>
      <RouteSummary isInset origin={departure.origin} destination={departure.destination} />
      {children}
    </Card>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}
