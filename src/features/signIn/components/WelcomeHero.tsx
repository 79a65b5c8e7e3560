import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Path} from 'react-native-svg';
import {
  AppText,
  brandColors,
  BrandMark,
  Gradient,
  Icon,
  radii,
  Row,
  space,
} from '@/shared/design-system';

const ROAD_PATH = 'M-20 160C60 160 70 92 170 98S300 30 410 30';
const ROAD_HEIGHT = 190;
const MIN_ROAD_SPACE = 150;

function RoadArtwork(): ReactElement {
  return (
    <View aria-hidden style={styles.road}>
      <Svg width="100%" height={ROAD_HEIGHT} viewBox="0 0 390 190" preserveAspectRatio="none">
        <Path
          d={ROAD_PATH}
          fill="none"
          stroke={brandColors.mint}
          strokeOpacity={0.14}
          strokeWidth={54}
        />
        <Path
          d={ROAD_PATH}
          fill="none"
          stroke={brandColors.mint}
          strokeOpacity={0.8}
          strokeWidth={3}
          strokeDasharray="11 11"
        />
      </Svg>
      <View style={styles.vehicle}>
        <Icon name="rickshaw" size={72} brandColor={brandColors.vehicle} />
      </View>
      <View style={styles.pin}>
        <Icon name="map-marker" size={46} color="onPrimary" />
      </View>
    </View>
  );
}

/** Takes the height that the form leaves, and drops its artwork when that is too little. */
export function WelcomeHero(): ReactElement {
  const {t} = useTranslation(['signIn', 'common']);
  const {top} = useSafeAreaInsets();
  const [hasRoadSpace, setHasRoadSpace] = useState(false);
  return (
    <View style={[styles.hero, {minHeight: top + space.xxl * 2}]}>
      <Gradient name="green" />
      <View style={[styles.texts, {paddingTop: top + space.xxl}]}>
        <Row gap="md">
          <BrandMark isInverted size={44} />
          <AppText role="heading" variant="headline" color="onPrimary">
            {t('common:appName')}
          </AppText>
        </Row>
        <View>
          <AppText variant="pageTitle" color="onPrimary">
            {t('taglineStart')}
          </AppText>
          <AppText variant="pageTitle" style={styles.taglineEnd}>
            {t('taglineEnd')}
          </AppText>
        </View>
      </View>
      <View
        style={styles.roadSpace}
        onLayout={event => setHasRoadSpace(event.nativeEvent.layout.height >= MIN_ROAD_SPACE)}>
        {hasRoadSpace && <RoadArtwork />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {flexGrow: 1, flexBasis: 0, overflow: 'hidden', marginBottom: -radii.panel},
  texts: {gap: space.xxl, paddingHorizontal: space.xxl},
  taglineEnd: {color: brandColors.mint},
  roadSpace: {flex: 1, justifyContent: 'center'},
  road: {height: ROAD_HEIGHT},
  vehicle: {position: 'absolute', left: '36%', top: 40},
  pin: {position: 'absolute', right: '7%', top: -12},
});
