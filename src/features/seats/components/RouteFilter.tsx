import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAccount} from '@/shared/account';
import {CampusSheet, EndpointDot} from '@/shared/components';
import {
  AppText,
  Card,
  Column,
  Divider,
  Icon,
  IconButton,
  Row,
  sizes,
  space,
  Touchable,
} from '@/shared/design-system';
import type {OfferSearch} from '../hooks/useOfferSearch';

interface EndButtonProps {
  endpoint: 'pickup' | 'dropoff';
  label: string;
  campusName: string | undefined;
  onPress: () => void;
}

function EndButton({endpoint, label, campusName, onPress}: EndButtonProps): ReactElement {
  const {t} = useTranslation('seats');
  const text = campusName ?? t('intercity.anyCampus');
  return (
    <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={styles.end}>
      <EndpointDot endpoint={endpoint} />
      <AppText fill variant="rowTitle" color={campusName ? 'heading' : 'muted'} numberOfLines={2}>
        {text}
      </AppText>
      <Icon name="chevron-down" color="muted" />
    </Touchable>
  );
}

export function RouteFilter({search}: {search: OfferSearch}): ReactElement {
  const {t} = useTranslation('seats');
  const {currency} = useAccount().campus;
  const {origin, destination} = search.filter;
  const [openSheet, setOpenSheet] = useState<'origin' | 'destination' | null>(null);
  return (
    <Card isList style={styles.card}>
      <Row>
        <Column fill>
          <EndButton
            endpoint="pickup"
            label={t('intercity.from')}
            campusName={origin.name}
            onPress={() => setOpenSheet('origin')}
          />
          <Divider />
          <EndButton
            endpoint="dropoff"
            label={t('intercity.to')}
            campusName={destination?.name}
            onPress={() => setOpenSheet('destination')}
          />
        </Column>
        {destination && (
          <Column>
            <IconButton
              icon="swap-vertical"
              label={t('intercity.swap')}
              onPress={() => search.changeFilter({origin: destination, destination: origin})}
            />
            <IconButton
              icon="close"
              color="muted"
              label={t('intercity.clearDestination')}
              onPress={() => search.changeFilter({destination: null})}
            />
          </Column>
        )}
      </Row>
      <CampusSheet
        isOpen={openSheet === 'origin'}
        title={t('intercity.from')}
        selectedId={origin.id}
        isSelectable={campus => campus.currency === currency}
        onSelect={campus =>
          search.changeFilter({
            origin: campus,
            destination: campus.id === destination?.id ? origin : destination,
          })
        }
        onClose={() => setOpenSheet(null)}
      />
      <CampusSheet
        isOpen={openSheet === 'destination'}
        title={t('intercity.to')}
        selectedId={destination?.id}
        isSelectable={campus => campus.currency === currency && campus.id !== origin.id}
        onSelect={campus => search.changeFilter({destination: campus})}
        onClose={() => setOpenSheet(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingRight: space.sm},
  end: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.md},
});
