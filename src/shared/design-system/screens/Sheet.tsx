import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Modal, Pressable, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../basics/AppText';
import {Row} from '../basics/Layout';
import {IconButton} from '../controls/IconButton';
import {usePalette} from '../theme';
import {durations, space} from '../tokens';
import {BottomPanel} from './BottomPanel';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** A full-height sheet whose content brings its own list. */
  isFixed?: boolean;
  children: ReactNode;
}

/** Drawn above every open sheet, whose native modal covers the rest of the app. */
export const SheetBannerContext = createContext<ComponentType<{onCloseSheet(): void}> | null>(null);

const SLIDE_DISTANCE = 80;

function SheetContent({
  isOpen,
  title,
  onClose,
  footer,
  isFixed,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const Banner = useContext(SheetBannerContext);
  const {scrim} = usePalette();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  useEffect(() => {
    const duration = isOpen ? durations.enterMs : durations.exitMs;
    progress.set(withTiming(isOpen ? 1 : 0, {duration}));
  }, [isOpen, progress]);
  const fadeStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - progress.get()) * SLIDE_DISTANCE}],
  }));
  const header = (
    <Row style={styles.header}>
      <AppText fill role="heading" variant="cardTitle">
        {title}
      </AppText>
      <IconButton icon="close" label={t('close')} color="muted" onPress={onClose} />
    </Row>
  );
  return (
    <Animated.View style={[styles.fill, {backgroundColor: scrim}, fadeStyle]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.positioner, {paddingTop: insets.top + space.xxl}]}>
        <Animated.View style={[isFixed ? styles.fill : styles.shrink, slideStyle]}>
          <BottomPanel
            header={header}
            footer={footer}
            isFixed={isFixed}
            bottomInset={insets.bottom}>
            {children}
          </BottomPanel>
        </Animated.View>
      </KeyboardAvoidingView>
      {Banner && isOpen && <Banner onCloseSheet={onClose} />}
    </Animated.View>
  );
}

/** A modal bottom sheet. Android's back button and a tap outside close it. */
export function Sheet(props: SheetProps): ReactElement | null {
  const {isOpen, title, onClose} = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }
  useEffect(() => {
    if (!isOpen && isMounted) {
      const timeout = setTimeout(() => setIsMounted(false), durations.exitMs);
      return () => clearTimeout(timeout);
    }
  }, [isOpen, isMounted]);
  return isMounted ? (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <SheetContent {...props} />
    </Modal>
  ) : null;
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  positioner: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  header: {paddingLeft: space.lg, paddingRight: space.sm, paddingBottom: space.xs},
});
