import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AttentionCounts} from '@domain/callables/admin';
import {Card, ListRow, SectionTitle, type IconName, type Tone} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';

interface AttentionItem {
  kind: keyof AttentionCounts;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

export function AttentionList(props: {campusId: string; counts: AttentionCounts}): ReactElement {
  const {campusId, counts} = props;
  const {t} = useTranslation('admin');
  const {navigate} = useAppNavigation();
  const openPayments = (): void => navigate('AdminPayments', {campusId});
  const items: AttentionItem[] = [
    {
      kind: 'openDisputes',
      icon: 'scale-balance',
      tone: 'red',
      onPress: () => navigate('AdminDisputes', {campusId}),
    },
    {kind: 'paymentAlerts', icon: 'alert-outline', tone: 'red', onPress: openPayments},
    {
      kind: 'shuttlesNeedingDriver',
      icon: 'bus-alert',
      tone: 'purple',
      onPress: () => navigate('AdminEvents', {campusId}),
    },
    {kind: 'balanceRequests', icon: 'bank-transfer-out', tone: 'yellow', onPress: openPayments},
    {
      kind: 'pendingDrivers',
      icon: 'steering',
      tone: 'green',
      onPress: () => navigate('AdminVerification', {campusId, queue: 'drivers'}),
    },
    {
      kind: 'pendingIds',
      icon: 'card-account-details-outline',
      tone: 'blue',
      onPress: () => navigate('AdminVerification', {campusId, queue: 'ids'}),
    },
  ];
  const openItems = items.filter(({kind}) => counts[kind] > 0);
  return (
    <>
      <SectionTitle title={t('attention.title')} />
      <Card isList>
        {openItems.map(({kind, ...rowProps}) => (
          <ListRow key={kind} title={t(`attention.${kind}`, {count: counts[kind]})} {...rowProps} />
        ))}
        {openItems.length === 0 && (
          <ListRow
            icon="check-all"
            tone="green"
            title={t('attention.none')}
            subtitle={t('attention.noneBody')}
          />
        )}
      </Card>
    </>
  );
}
