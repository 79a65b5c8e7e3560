import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Campus} from '@domain/documents/campus';
import {Card, ListRow, SectionTitle} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {useAppNavigation} from '@/shared/navigation';

const SECTIONS = [
  {
    key: 'service',
    rows: [
      {route: 'AdminVerification', icon: 'check-decagram-outline', tone: 'green'},
      {route: 'AdminUsers', icon: 'account-search-outline', tone: 'blue'},
      {route: 'AdminDisputes', icon: 'scale-balance', tone: 'orange'},
      {route: 'AdminPayments', icon: 'cash-multiple', tone: 'yellow'},
      {route: 'AdminEvents', icon: 'calendar-star', tone: 'purple'},
    ],
  },
  {
    key: 'campus',
    rows: [
      {route: 'AdminLandmarks', icon: 'map-marker-multiple-outline', tone: 'green'},
      {route: 'AdminFares', icon: 'tag-outline', tone: 'orange'},
      {route: 'AdminCampus', icon: 'school-outline', tone: 'blue'},
      {route: 'AdminAuditLog', icon: 'history', tone: 'neutral'},
      {route: 'AdminNewCampus', icon: 'plus', tone: 'neutral'},
    ],
  },
] as const;

export function AdminMenu({campus}: {campus: Campus}): ReactElement {
  const {id: campusId, tariff} = campus;
  const {t} = useTranslation('admin');
  const {navigate} = useAppNavigation();
  const {formatAmount} = useFormatters(campus);
  const fares = {base: formatAmount(tariff.baseFare), perKm: formatAmount(tariff.perKmFare)};
  return (
    <>
      {SECTIONS.map(({key, rows}) => (
        <Fragment key={key}>
          <SectionTitle title={t(`menu.${key}`)} />
          <Card isList>
            {rows.map(({route, ...tile}) => (
              <ListRow
                key={route}
                {...tile}
                title={t(`titles.${route}`)}
                subtitle={t(`menu.${route}`, fares)}
                onPress={() =>
                  route === 'AdminVerification'
                    ? navigate(route, {campusId, queue: 'ids'})
                    : navigate(route, {campusId})
                }
              />
            ))}
          </Card>
        </Fragment>
      ))}
    </>
  );
}
