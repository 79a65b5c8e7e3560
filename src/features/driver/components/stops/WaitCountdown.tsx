import type {ReactElement} from 'react';
import {AppText, Icon, Row} from '@/shared/design-system';

/** Not a live region, unlike `InlineNotice`: a screen reader would announce every second. */
export function WaitCountdown({text}: {text: string}): ReactElement {
  return (
    <Row gap="sm">
      <Icon name="timer-sand" size={20} color="muted" />
      <AppText fill variant="caption">
        {text}
      </AppText>
    </Row>
  );
}
