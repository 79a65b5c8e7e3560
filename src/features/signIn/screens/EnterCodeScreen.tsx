import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {signInWithCustomToken} from 'firebase/auth';
import {SIGN_IN_CODE_LENGTH} from '@domain/callables/signIn';
import {hasErrorCode} from '@domain/errors';
import {useDependencies} from '@/di';
import {
  AppText,
  Button,
  DigitsField,
  ErrorNotice,
  InlineNotice,
  Screen,
  SubmitButton,
} from '@/shared/design-system';
import {useAction, useRequestId} from '@/shared/firebase';
import {formatMinutesAndSeconds} from '@/shared/formatting';
import {useErrorText} from '@/shared/i18n/useErrorText';
import {useNow, useServices} from '@/shared/services';
import {usePendingSignInStorage} from '../pendingSignIn';
import type {SignInRoutes} from '../signInRoutes';

/** `+2348021234567` → `+234 802 123 4567`. An e-mail address is returned unchanged. */
function formatAddress(address: string): string {
  return address.replace(/^(\+\d{3})(\d+)(\d{3})(\d{4})$/, '$1 $2 $3 $4');
}

export function EnterCodeScreen({
  route: {params},
}: NativeStackScreenProps<SignInRoutes, 'EnterCode'>): ReactElement {
  const {destination} = params;
  const {t} = useTranslation('signIn');
  const {auth} = useDependencies().firebase;
  const {server} = useServices();
  const now = useNow(1000);
  const [requestId] = useRequestId();
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState(params.resendAt);
  const clearPendingSignIn = usePendingSignInStorage({destination, resendAt});

  const signIn = useAction(async (digits: string) => {
    const {token} = await server.call('verifySignInCode', {destination, code: digits, requestId});
    await signInWithCustomToken(auth, token);
    clearPendingSignIn();
  });
  const resend = useAction(async () => {
    setResendAt((await server.call('requestSignInCode', {destination})).resendAt);
    changeCode('');
  });
  const isCodeError = hasErrorCode(signIn.error, 'codeWrongOrExpired');
  const codeError = useErrorText(isCodeError ? signIn.error : null);

  function changeCode(digits: string): void {
    setCode(digits);
    signIn.clearError();
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) {
      void signIn.run(digits);
    }
  }

  const footer = (
    <SubmitButton
      label={t('code.submit')}
      disabledReason={code.length < SIGN_IN_CODE_LENGTH ? t('code.incomplete') : undefined}
      error={isCodeError ? null : signIn.error}
      isPending={signIn.isPending}
      onPress={() => signIn.run(code)}
    />
  );
  const isWaiting = now < resendAt;
  const time = formatMinutesAndSeconds(resendAt - now);
  return (
    <Screen isPlain title={t('code.title')} footer={footer}>
      <AppText>{t('code.sentTo', {address: formatAddress(destination.address)})}</AppText>
      <DigitsField
        isOneTimeCode
        isLabelHidden
        label={t('code.label')}
        digitCount={SIGN_IN_CODE_LENGTH}
        error={codeError}
        value={code}
        onChange={changeCode}
      />
      {resendAt !== params.resendAt && isWaiting && (
        <InlineNotice tone="green" icon="check-circle-outline" text={t('code.resent')} />
      )}
      <ErrorNotice error={resend.error} />
      <Button
        variant="text"
        label={isWaiting ? t('code.resendIn', {time}) : t('code.resend')}
        isDisabled={isWaiting}
        isPending={resend.isPending}
        onPress={resend.run}
      />
    </Screen>
  );
}
