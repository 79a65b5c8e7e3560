import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView} from 'react-native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {SignInDestination} from '@domain/callables/signIn';
import type {CountryCode} from '@domain/documents/campus';
import {hasErrorCode} from '@domain/errors';
import {
  AppText,
  BottomPanel,
  Column,
  LightStatusBar,
  SegmentedChoice,
  SubmitButton,
  TextField,
  useBottomInset,
} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {useErrorText} from '@/shared/i18n/useErrorText';
import {useServices} from '@/shared/services';
import {CountryCodeButton} from '../components/CountryCodeButton';
import {WelcomeHero} from '../components/WelcomeHero';
import {usePendingSignInResumption} from '../pendingSignIn';
import type {SignInRoutes} from '../signInRoutes';

const CHANNELS = ['phone', 'email'] as const;

export function WelcomeScreen({
  navigation,
}: NativeStackScreenProps<SignInRoutes, 'Welcome'>): ReactElement {
  const {t} = useTranslation('signIn');
  const {server} = useServices();
  const bottomInset = useBottomInset();
  const [channel, setChannel] = useState<SignInDestination['channel']>('phone');
  const [countryCode, setCountryCode] = useState<CountryCode>('NG');
  const [addresses, setAddresses] = useState({phone: '', email: ''});
  const isPhone = channel === 'phone';
  usePendingSignInResumption();

  const sendCode = useAction(async () => {
    const destination = {channel, countryCode, address: addresses[channel]};
    const {address, resendAt} = await server.call('requestSignInCode', {destination});
    navigation.navigate('EnterCode', {destination: {...destination, address}, resendAt});
  });
  const isAddressError = hasErrorCode(sendCode.error, 'invalidPhone', 'invalidEmail');
  const addressError = useErrorText(isAddressError ? sendCode.error : null);

  const footer = (
    <SubmitButton
      label={t('sendCode')}
      footnote={t('privacy')}
      error={isAddressError ? null : sendCode.error}
      isPending={sendCode.isPending}
      onPress={sendCode.run}
    />
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{flex: 1}}>
      <LightStatusBar />
      <WelcomeHero />
      <BottomPanel footer={footer} bottomInset={bottomInset}>
        <Column gap="xs">
          <AppText role="heading" variant="headline">
            {t('title')}
          </AppText>
          <AppText color="muted">{t('subtitle')}</AppText>
        </Column>
        <SegmentedChoice
          label={t('channelLabel')}
          choices={CHANNELS.map(value => ({value, label: t(`channel.${value}`)}))}
          value={channel}
          onChange={value => {
            setChannel(value);
            sendCode.clearError();
          }}
        />
        <TextField
          key={channel}
          isLabelHidden
          label={t(`addressLabel.${channel}`)}
          placeholder={isPhone ? t(`phonePlaceholder.${countryCode}`) : t('emailPlaceholder')}
          leading={isPhone && <CountryCodeButton value={countryCode} onChange={setCountryCode} />}
          inputMode={isPhone ? 'tel' : 'email'}
          autoComplete={isPhone ? 'tel' : 'email'}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={254}
          returnKeyType="send"
          error={addressError}
          value={addresses[channel]}
          onChangeText={address => {
            setAddresses({...addresses, [channel]: address});
            sendCode.clearError();
          }}
          onSubmitEditing={() => sendCode.run()}
        />
      </BottomPanel>
    </KeyboardAvoidingView>
  );
}
