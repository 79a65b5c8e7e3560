import {useContext, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {AppText} from '../basics/AppText';
import {Column, Row} from '../basics/Layout';
import {IconButton} from '../controls/IconButton';
import {OfflineBanner} from '../states/OfflineBanner';
import {createThemedStyles} from '../theme';
import {sizes, space} from '../tokens';

/** The bottom safe area that a screen must leave free; inside a tab, the tab bar covers it. */
export function useBottomInset(): number {
  const {bottom} = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** Light status bar icons while a screen with a dark top is in focus. */
export function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab's root: a large title and no back button. */
  isRoot?: boolean;
  /** Between the back button and the title, such as an avatar. */
  headerLeading?: ReactNode;
  headerAction?: ReactNode;
  /** The content brings its own list, so the screen neither scrolls nor pads it. */
  isFixed?: boolean;
  /** The card colour as the background, for forms and plain lists. */
  isPlain?: boolean;
  /** Stays at the bottom, above the keyboard. It holds the primary action. */
  footer?: ReactNode;
  offlineText?: string;
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const {title, subtitle, isRoot, headerLeading, headerAction, isFixed, isPlain, footer} = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the screen would otherwise leave free twice.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, isPlain && styles.plain]}>
      <View style={[!isRoot && styles.headerBar, {paddingTop: top}]}>
        <Row gap="xs" style={isRoot ? styles.rootHeader : styles.header}>
          {!isRoot && (
            <IconButton icon="arrow-left" label={t('back')} onPress={navigation.goBack} />
          )}
          {headerLeading}
          <Column fill>
            <AppText role="heading" variant={isRoot ? 'pageTitle' : 'cardTitle'} numberOfLines={2}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption" numberOfLines={isRoot ? 2 : 1}>
                {subtitle}
              </AppText>
            )}
          </Column>
          {headerAction}
        </Row>
      </View>
      <OfflineBanner text={props.offlineText} />
      {isFixed ? (
        <Column fill>{props.children}</Column>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {props.children}
        </ScrollView>
      )}
      <View style={[!!footer && styles.footerBar, {paddingBottom: bottomInset}]}>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(palette => ({
  screen: {flex: 1, backgroundColor: palette.page},
  plain: {backgroundColor: palette.card},
  headerBar: {borderBottomWidth: 1, borderColor: palette.fill, backgroundColor: palette.card},
  header: {minHeight: sizes.header, paddingLeft: space.xs, paddingRight: space.sm},
  rootHeader: {minHeight: sizes.header, paddingTop: space.sm, paddingHorizontal: space.lg},
  content: {flexGrow: 1, gap: space.md, padding: space.lg},
  footerBar: {borderTopWidth: 1, borderColor: palette.fill, backgroundColor: palette.card},
  footer: {gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md},
}));
