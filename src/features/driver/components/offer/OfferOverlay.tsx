import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Column, createThemedStyles, elevations, radii, space} from '@/shared/design-system';
import {usePlacedOffer} from '../../hooks/usePlacedOffer';
import {OfferActions} from './OfferActions';
import {OfferDetails} from './OfferDetails';

/** The request card over any screen. At the top, it covers no keyboard and no primary button. */
export function OfferOverlay(): ReactElement | null {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const offer = usePlacedOffer('overlay');
  if (offer === null) {
    return null;
  }
  return (
    <Column key={offer.request.id} gap="md" style={[styles.card, {top: top + space.xs}]}>
      <OfferDetails offer={offer} />
      {!offer.isUnavailable && <OfferActions request={offer.request} />}
    </Column>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    padding: space.lg,
    borderRadius: radii.panel,
    borderWidth: 2,
    borderColor: palette.tones.green.text,
    backgroundColor: palette.card,
    boxShadow: elevations.floating,
  },
}));
