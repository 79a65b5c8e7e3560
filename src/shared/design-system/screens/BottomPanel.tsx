import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {createThemedStyles} from '../theme';
import {elevations, radii, space} from '../tokens';

interface BottomPanelProps {
  bottomInset: number;
  header?: ReactNode;
  footer?: ReactNode;
  /** The content brings its own list and fills the available height. */
  isFixed?: boolean;
  children: ReactNode;
}

/** A rounded panel as tall as its content. When space runs out, it scrolls above its footer. */
export function BottomPanel(props: BottomPanelProps): ReactElement {
  const {bottomInset, header, footer, isFixed, children} = props;
  const styles = useStyles();
  return (
    <View style={[styles.panel, isFixed && styles.fill, {paddingBottom: bottomInset}]}>
      {header}
      {isFixed ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={[styles.content, !!header && styles.contentUnderHeader]}>
          {children}
        </ScrollView>
      )}
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  panel: {
    flexShrink: 1,
    paddingTop: space.sm,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: palette.card,
    boxShadow: elevations.panel,
  },
  fill: {flex: 1},
  scroller: {flexGrow: 0},
  content: {gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md},
  contentUnderHeader: {paddingTop: space.xs},
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
}));
