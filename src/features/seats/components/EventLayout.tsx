import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {CampusEvent} from '@domain/documents/seats';
import {useDependencies} from '@/di';
import {useAccount} from '@/shared/account';
import {
  brandColors,
  createThemedStyles,
  IconButton,
  LightStatusBar,
  OfflineBanner,
  radii,
  Row,
  sizes,
  space,
} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {useAppNavigation} from '@/shared/navigation';
import {EventBackdrop, EventHeading} from './EventCard';

interface EventLayoutProps {
  event: CampusEvent;
  footer?: ReactNode;
  children: ReactNode;
}

/** The event's heading on a gradient, and a panel that scrolls over it. */
export function EventLayout({event, footer, children}: EventLayoutProps): ReactElement {
  const {t} = useTranslation(['seats', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {system} = useDependencies();
  const {top, bottom} = useSafeAreaInsets();
  const formatters = useFormatters();
  const shareText = t('events.shareText', {
    title: event.title,
    time: formatters.formatDayAndTime(event.startsAt),
    venue: event.venue.name,
    code: useAccount().user.referralCode,
  });
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <LightStatusBar />
      <View style={styles.backdrop}>
        <EventBackdrop artworkSize={200} />
      </View>
      <Row justify="space-between" style={[styles.controls, {marginTop: top}]}>
        <IconButton
          variant="floating"
          icon="arrow-left"
          label={t('common:back')}
          onPress={navigation.goBack}
        />
        <IconButton
          variant="floating"
          icon="share-variant-outline"
          label={t('events.share')}
          onPress={() => system.shareText(shareText)}
        />
      </Row>
      <OfflineBanner />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <EventHeading isLarge event={event} formatters={formatters} />
        </View>
        <View style={styles.panel}>{children}</View>
      </ScrollView>
      <View style={[styles.footerBar, {paddingBottom: bottom}]}>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(palette => ({
  screen: {flex: 1, backgroundColor: brandColors.gradients.purple[1]},
  backdrop: {position: 'absolute', top: 0, left: 0, right: 0, height: 360, overflow: 'hidden'},
  controls: {minHeight: sizes.header + space.xs, paddingHorizontal: space.lg},
  content: {flexGrow: 1},
  heading: {padding: space.lg, paddingTop: space.xxl},
  panel: {
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: palette.card,
  },
  footerBar: {backgroundColor: palette.card},
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: palette.fill,
  },
}));
