import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TripKind} from '@domain/documents/trip';
import {AppText, IconTile, Row, Touchable} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';

const TILE_STYLE = {flex: 1, alignItems: 'center', gap: 6} as const;

export function ServiceTiles({
  onChooseRoute,
}: {
  onChooseRoute: (kind: TripKind) => void;
}): ReactElement {
  const {t} = useTranslation('home');
  const {navigate} = useAppNavigation();
  const tiles = [
    {key: 'ride', icon: 'rickshaw', tone: 'green', onPress: () => onChooseRoute('ride')},
    {key: 'intercity', icon: 'bus-side', tone: 'blue', onPress: () => navigate('IntercityList')},
    {
      key: 'delivery',
      icon: 'package-variant-closed',
      tone: 'orange',
      onPress: () => onChooseRoute('delivery'),
    },
    {key: 'events', icon: 'ticket-outline', tone: 'purple', onPress: () => navigate('EventList')},
  ] as const;
  return (
    <Row align="flex-start">
      {tiles.map(({key, icon, tone, onPress}) => (
        <Touchable key={key} aria-label={t(`tiles.${key}`)} onPress={onPress} style={TILE_STYLE}>
          <IconTile name={icon} tone={tone} size={58} />
          <AppText variant="label" align="center">
            {t(`tiles.${key}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}
