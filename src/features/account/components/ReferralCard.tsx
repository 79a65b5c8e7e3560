import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDependencies} from '@/di';
import {useAccount} from '@/shared/account';
import {
  AppText,
  Column,
  ErrorNotice,
  Gradient,
  IconButton,
  radii,
  Row,
  space,
} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';

export function ReferralCard(): ReactElement {
  const {t} = useTranslation('account');
  const {system} = useDependencies();
  const code = useAccount().user.referralCode;
  const [isCopied, setIsCopied] = useState(false);
  const share = useAction(() => system.shareText(t('referral.message', {code})));

  function copyCode(): void {
    system.copyText(code);
    setIsCopied(true);
  }

  return (
    <Column gap="xs" style={styles.card}>
      <Gradient name="green" />
      <Row gap="sm">
        <Column fill>
          <AppText color="onPrimary">{t('referral.title')}</AppText>
          <AppText variant="headline" color="onPrimary" style={styles.code}>
            {code}
          </AppText>
        </Column>
        <IconButton
          icon={isCopied ? 'check' : 'content-copy'}
          variant="floating"
          color="green"
          label={t('referral.copy')}
          onPress={copyCode}
        />
        <IconButton
          icon="share-variant-outline"
          variant="floating"
          color="green"
          label={t('referral.share')}
          onPress={share.run}
        />
      </Row>
      <AppText aria-live="polite" variant="caption" color="onPrimary">
        {t(isCopied ? 'referral.copied' : 'referral.body')}
      </AppText>
      <ErrorNotice error={share.error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {padding: space.lg, borderRadius: radii.card, overflow: 'hidden'},
  code: {letterSpacing: 3},
});
