import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DriverFeedback} from '@domain/documents/booking';
import {getAverageRating} from '@domain/documents/user';
import {queryDriverFeedback} from '@domain/queries/driver';
import {useAccount} from '@/shared/account';
import {
  AppText,
  Card,
  CardsSkeleton,
  Column,
  PagedList,
  Row,
  Screen,
  SectionTitle,
  Star,
} from '@/shared/design-system';
import {useQuery} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';

function StarRow({count, size}: {count: number; size: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('rating.stars', {count})}>
      {[1, 2, 3, 4, 5].map(position => (
        <Star key={position} isFilled={position <= count} size={size} />
      ))}
    </Row>
  );
}

function RatingHeader(): ReactElement | null {
  const {t} = useTranslation('driver');
  const {driverRating} = useAccount().user;
  const average = getAverageRating(driverRating);
  return average === null ? null : (
    <Column gap="lg">
      <Card align="center" gap="xs">
        <AppText variant="amount">{average.toFixed(1)}</AppText>
        <StarRow count={Math.round(average)} size={26} />
        <AppText variant="caption">{t('ratings.count', {count: driverRating.count})}</AppText>
      </Card>
      <Column>
        <SectionTitle title={t('ratings.comments')} />
        <AppText variant="caption">{t('ratings.anonymous')}</AppText>
      </Column>
    </Column>
  );
}

function FeedbackCard({feedback}: {feedback: DriverFeedback}): ReactElement {
  const {formatDay} = useFormatters();
  return (
    <Card gap="sm">
      <Row justify="space-between">
        <StarRow count={feedback.stars} size={18} />
        <AppText variant="caption">{formatDay(feedback.dayStartAt)}</AppText>
      </Row>
      <AppText color="heading">{feedback.comment}</AppText>
    </Card>
  );
}

export function DriverRatingsScreen(): ReactElement {
  const {t} = useTranslation('driver');
  const feedback = useQuery(queryDriverFeedback(useAccount().user.id), {isCached: true});
  return (
    <Screen isFixed title={t('ratings.title')}>
      <PagedList
        resource={feedback}
        header={<RatingHeader />}
        skeleton={<CardsSkeleton heights={[84, 84, 84]} />}
        renderItem={item => <FeedbackCard feedback={item} />}
        empty={{
          icon: 'comment-quote-outline',
          tone: 'yellow',
          title: t('ratings.emptyTitle'),
          body: t('ratings.emptyBody'),
        }}
      />
    </Screen>
  );
}
