import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SubmitButton} from '@/shared/design-system';
import type {Action} from '@/shared/firebase';

/** Asks the server to verify a pending top-up, and says so when it is still pending. */
export function TopupCheckButton({verify}: {verify: Action<[]>}): ReactElement {
  const {t} = useTranslation('wallet');
  const [isChecked, setIsChecked] = useState(false);
  return (
    <SubmitButton
      label={t('topup.check')}
      error={verify.error}
      isPending={verify.isPending}
      footnote={isChecked && !verify.isPending ? t('topup.stillPending') : undefined}
      onPress={async () => setIsChecked(await verify.run())}
    />
  );
}
