import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDependencies} from '@/di';
import {useAccount} from '@/shared/account';
import {
  AppText,
  Card,
  Column,
  ErrorNotice,
  Icon,
  ListRow,
  Screen,
  sizes,
  space,
  Touchable,
} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {MenuSection} from '../components/MenuSection';

const TOPICS = ['escrow', 'pin', 'cancel', 'topup', 'surcharge', 'report', 'lostPhone'] as const;

function HelpTopic({topic}: {topic: (typeof TOPICS)[number]}): ReactElement {
  const {t} = useTranslation('account');
  const {tariff} = useAccount().campus;
  const {formatAmount} = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const values = {fee: formatAmount(tariff.cancellationFee), percent: tariff.guestSurchargePct};
  return (
    <Column>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}>
        <AppText fill variant="rowTitle">
          {t(`help.topics.${topic}.question`)}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Touchable>
      {isExpanded && (
        <AppText style={styles.answer}>{t(`help.topics.${topic}.answer`, values)}</AppText>
      )}
    </Column>
  );
}

export function HelpScreen(): ReactElement {
  const {t} = useTranslation('account');
  const {system} = useDependencies();
  const {securityPhone} = useAccount().campus;
  const callSecurity = useAction(() => system.openUrl(`tel:${securityPhone}`));
  return (
    <Screen title={t('help.title')}>
      {securityPhone !== null && (
        <Card isList>
          <ListRow
            icon="shield-alert-outline"
            tone="red"
            title={t('help.security')}
            subtitle={securityPhone}
            onPress={callSecurity.run}
          />
        </Card>
      )}
      <ErrorNotice error={callSecurity.error} />
      <MenuSection title={t('help.questions')}>
        {TOPICS.map(topic => (
          <HelpTopic key={topic} topic={topic} />
        ))}
      </MenuSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  answer: {paddingBottom: space.md},
});
