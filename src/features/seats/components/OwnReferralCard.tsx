import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDependencies} from '@/di';
import {useAccount} from '@/shared/account';
import {
  AppText,
  Column,
  createThemedStyles,
  IconButton,
  radii,
  Row,
  space,
} from '@/shared/design-system';

export function OwnReferralCard(): ReactElement {
  const {t} = useTranslation('seats');
  const {system} = useDependencies();
  const {referralCode: code} = useAccount().user;
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Row style={useStyles().card}>
      <Column fill>
        <AppText variant="rowTitle">{t('referral.yourCode', {code})}</AppText>
        <AppText aria-live="polite" variant="caption" color="body">
          {t(isCopied ? 'referral.copied' : 'referral.yourCodeHint')}
        </AppText>
      </Column>
      <IconButton
        icon={isCopied ? 'check' : 'content-copy'}
        color="purple"
        label={t('referral.copy')}
        onPress={() => {
          system.copyText(code);
          setIsCopied(true);
        }}
      />
      <IconButton
        icon="share-variant-outline"
        color="purple"
        label={t('referral.share')}
        onPress={() => system.shareText(t('referral.shareText', {code}))}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: {
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radii.card,
    backgroundColor: palette.tones.purple.tint,
  },
}));
