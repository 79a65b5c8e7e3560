import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Landmark} from '@domain/documents/campus';
import {Column, IconButton, ListRow, Row} from '@/shared/design-system';
import {CATEGORY_STYLES} from '@/shared/map';

interface LandmarkRowProps {
  landmark: Landmark;
  distanceText: string | undefined;
  /** Undefined hides the star. */
  isFavourite: boolean | undefined;
  onSelect(): void;
  onToggleFavourite(): void;
}

export function LandmarkRow(props: LandmarkRowProps): ReactElement {
  const {landmark, distanceText, isFavourite, onSelect, onToggleFavourite} = props;
  const {t} = useTranslation('landmarks');
  const {name, aliases, category} = landmark;
  return (
    <Row>
      <Column fill>
        <ListRow
          {...CATEGORY_STYLES[category]}
          title={name}
          subtitle={aliases.join(' · ') || t(`category.${category}`)}
          trailing={distanceText ?? null}
          onPress={onSelect}
        />
      </Column>
      {isFavourite !== undefined && (
        <IconButton
          icon={isFavourite ? 'star' : 'star-outline'}
          color={isFavourite ? 'star' : 'muted'}
          label={t(isFavourite ? 'removeFavourite' : 'addFavourite', {name})}
          onPress={onToggleFavourite}
        />
      )}
    </Row>
  );
}
