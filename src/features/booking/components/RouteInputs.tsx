import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EndpointDot} from '@/shared/components';
import {
  AppText,
  Column,
  createThemedStyles,
  IconButton,
  radii,
  Row,
  sizes,
  space,
  TextField,
  Touchable,
} from '@/shared/design-system';
import type {Endpoint, RouteDraft} from '../hooks/useRouteDraft';

interface RouteInputsProps {
  draft: RouteDraft;
  searchText: string;
  onSearchTextChange(text: string): void;
  onSubmitSearch(): void;
}

const ENDPOINTS: Endpoint[] = ['pickup', 'dropoff'];

/** The active end is a search field; the other shows its landmark and becomes active on a tap. */
export function RouteInputs(props: RouteInputsProps): ReactElement {
  const {draft, searchText, onSearchTextChange, onSubmitSearch} = props;
  const {t} = useTranslation('booking');
  const styles = useStyles();
  const [tappedEnd, setTappedEnd] = useState<Endpoint | null>(null);

  function changeSearchText(text: string): void {
    // A position that arrives during the search would otherwise move it to the other end.
    draft.setActiveEnd(draft.activeEnd);
    onSearchTextChange(text);
  }

  function renderEnd(endpoint: Endpoint): ReactElement {
    const label = t(`route.label.${endpoint}`);
    const name = draft.ends[endpoint]?.name;
    const text = name ?? t(`route.placeholder.${endpoint}`);
    if (endpoint === draft.activeEnd) {
      return (
        <TextField
          key={endpoint}
          isLabelHidden
          isHighlighted
          label={label}
          placeholder={text}
          leading={<EndpointDot endpoint={endpoint} />}
          autoCorrect={false}
          autoFocus={endpoint === tappedEnd}
          returnKeyType="search"
          value={searchText}
          onChangeText={changeSearchText}
          onSubmitEditing={onSubmitSearch}
        />
      );
    }
    return (
      <Touchable
        key={endpoint}
        aria-label={`${label}: ${text}`}
        style={styles.inactiveEnd}
        onPress={() => {
          onSearchTextChange('');
          setTappedEnd(endpoint);
          draft.setActiveEnd(endpoint);
        }}>
        <EndpointDot endpoint={endpoint} />
        <AppText fill variant="input" color={name ? 'heading' : 'muted'} numberOfLines={1}>
          {text}
        </AppText>
        {endpoint === 'pickup' && draft.isPickupNearest && (
          <AppText variant="caption">{t('route.nearest')}</AppText>
        )}
      </Touchable>
    );
  }

  return (
    <Row gap="xs" style={styles.container}>
      <Column fill gap="sm">
        {ENDPOINTS.map(renderEnd)}
      </Column>
      <IconButton icon="swap-vertical" label={t('route.swap')} onPress={draft.swapEnds} />
    </Row>
  );
}

const useStyles = createThemedStyles(palette => ({
  container: {paddingTop: space.lg, paddingLeft: space.lg, paddingRight: space.sm},
  inactiveEnd: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    paddingHorizontal: space.lg,
    borderRadius: radii.card,
    backgroundColor: palette.fill,
  },
}));
