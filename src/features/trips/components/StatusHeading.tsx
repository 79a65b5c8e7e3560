import {useEffect, type ReactElement, type ReactNode} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';
import {AppText, Column, Row} from '@/shared/design-system';
import type {StatusText} from '../hooks/useTripStatusText';

export function StatusHeading({
  title,
  detail,
  trailing,
}: StatusText & {trailing?: ReactNode}): ReactElement {
  // VoiceOver has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [title]);
  return (
    <Row gap="md">
      <Column fill>
        <AppText role="heading" aria-live="polite" variant="headline">
          {title}
        </AppText>
        <AppText color="muted">{detail}</AppText>
      </Column>
      {trailing}
    </Row>
  );
}
