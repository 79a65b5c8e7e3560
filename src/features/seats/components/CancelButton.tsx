import {useState, type ComponentProps, type ReactElement} from 'react';
import {Button, ConfirmDialog} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';

interface CancelButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'accessibilityLabel' | 'flex'
> {
  title: string;
  body: string;
  confirmLabel: string;
  dismissLabel: string;
  sendCancellation(): Promise<unknown>;
}

/** States what a cancellation costs or refunds, and sends it once the user confirms. */
export function CancelButton(props: CancelButtonProps): ReactElement {
  const {label, accessibilityLabel, flex, sendCancellation, ...dialogTexts} = props;
  const [isOpen, setIsOpen] = useState(false);
  const cancellation = useAction(sendCancellation);
  return (
    <>
      <Button
        isCompact
        variant="secondaryDanger"
        label={label}
        accessibilityLabel={accessibilityLabel}
        flex={flex}
        onPress={() => {
          cancellation.clearError();
          setIsOpen(true);
        }}
      />
      <ConfirmDialog
        {...dialogTexts}
        isDestructive
        isOpen={isOpen}
        onConfirm={cancellation}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
