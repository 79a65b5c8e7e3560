import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {queryOpenBalanceRequests, queryOpenPaymentAlerts} from '@domain/queries/payments';
import {CardsSkeleton, PagedList, Screen, SegmentedChoice} from '@/shared/design-system';
import {useQuery, type PagedResource} from '@/shared/firebase';
import type {ScreenProps} from '@/shared/navigation';
import {BalanceRequestCard} from '../components/BalanceRequestCard';
import {PaymentAlertCard} from '../components/PaymentAlertCard';

type Section = 'requests' | 'alerts';

function appendCount(label: string, {data, hasMore}: PagedResource<unknown>): string {
  return data?.length ? `${label} (${data.length}${hasMore ? '+' : ''})` : label;
}

export function AdminPaymentsScreen({route}: ScreenProps<'AdminPayments'>): ReactElement {
  const {t} = useTranslation('wallet');
  const requests = useQuery(queryOpenBalanceRequests(route.params.campusId));
  const alerts = useQuery(queryOpenPaymentAlerts(route.params.campusId));
  const [chosenSection, setChosenSection] = useState<Section | null>(null);
  if (chosenSection === null && requests.data && alerts.data) {
    setChosenSection(requests.data.length === 0 && alerts.data.length > 0 ? 'alerts' : 'requests');
  }
  const section = chosenSection ?? 'requests';

  const skeleton = <CardsSkeleton heights={[200, 200]} />;
  const header = (
    <SegmentedChoice<Section>
      label={t('admin.section')}
      choices={[
        {value: 'requests', label: appendCount(t('admin.requests'), requests)},
        {value: 'alerts', label: appendCount(t('admin.alerts'), alerts)},
      ]}
      value={section}
      onChange={setChosenSection}
    />
  );
  return (
    <Screen isFixed title={t('admin.title')}>
      {section === 'requests' ? (
        <PagedList
          resource={requests}
          header={header}
          skeleton={skeleton}
          empty={{
            icon: 'cash-refund',
            title: t('admin.noRequestsTitle'),
            body: t('admin.noRequestsBody'),
          }}
          renderItem={request => <BalanceRequestCard key={request.requestId} request={request} />}
        />
      ) : (
        <PagedList
          resource={alerts}
          header={header}
          skeleton={skeleton}
          empty={{
            icon: 'scale-balance',
            title: t('admin.noAlertsTitle'),
            body: t('admin.noAlertsBody'),
          }}
          renderItem={alert => <PaymentAlertCard alert={alert} />}
        />
      )}
    </Screen>
  );
}
