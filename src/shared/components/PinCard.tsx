import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText, Column, createThemedStyles, radii, Row, space} from '../design-system';

export function PinCard(props: {title: string; hint: string; pin: string}): ReactElement {
  const {title, hint, pin} = props;
  const styles = useStyles();
  const digits = [...pin];
  return (
    <Row gap="md" style={styles.card}>
      <Column fill>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption" color="body">
          {hint}
        </AppText>
      </Column>
      <Row accessible role="img" aria-label={`${title}: ${digits.join(' ')}`} gap="xs">
        {digits.map((digit, index) => (
          <View key={index} style={styles.digit}>
            <AppText variant="headline" color="green">
              {digit}
            </AppText>
          </View>
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: {padding: space.md, borderRadius: radii.card, backgroundColor: palette.tones.green.tint},
  digit: {
    minWidth: 30,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: space.sm,
    backgroundColor: palette.card,
  },
}));
