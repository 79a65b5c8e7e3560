import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../services';
import {AppText} from '../basics/AppText';
import {Icon} from '../basics/Icon';
import {Row} from '../basics/Layout';
import {createThemedStyles} from '../theme';
import {radii, space} from '../tokens';

/** Renders nothing while the app is online. */
export function OfflineBanner(props: {text?: string; isFloating?: boolean}): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Row
      role="alert"
      aria-live="polite"
      gap="sm"
      style={[styles.banner, props.isFloating && styles.floating]}>
      <Icon name="wifi-off" size={18} color="onPrimary" />
      <AppText fill color="onPrimary">
        {props.text ?? t('offline.banner')}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(palette => ({
  banner: {paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: palette.banner},
  floating: {borderRadius: radii.tile},
}));
