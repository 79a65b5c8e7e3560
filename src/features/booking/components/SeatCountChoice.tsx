import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_SHARED_SEATS} from '@domain/fares';
import {AppText, createThemedStyles, radii, Row, sizes, Touchable} from '@/shared/design-system';

const SEAT_COUNTS = Array.from({length: MAX_SHARED_SEATS}, (_, index) => index + 1);

export function SeatCountChoice(props: {
  value: number;
  onChange(seats: number): void;
}): ReactElement {
  const {t} = useTranslation(['booking', 'common']);
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('seats')} gap="sm">
      <AppText fill variant="rowTitle">
        {t('seats')}
      </AppText>
      {SEAT_COUNTS.map(count => {
        const isSelected = count === props.value;
        return (
          <Touchable
            key={count}
            role="radio"
            aria-label={t('common:seats', {count})}
            aria-checked={isSelected}
            onPress={() => props.onChange(count)}
            style={[styles.seat, isSelected && styles.selected]}>
            <AppText variant="rowTitle" color={isSelected ? 'onPrimary' : 'body'}>
              {count}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(palette => ({
  seat: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: palette.fill,
  },
  selected: {backgroundColor: palette.primary},
}));
