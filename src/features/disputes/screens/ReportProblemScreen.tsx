import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReportContext} from '@domain/callables/disputes';
import {getReportReasons} from '@domain/disputeRules';
import {EMERGENCY_NUMBER} from '@domain/documents/campus';
import type {LedgerReferenceType} from '@domain/documents/ledger';
import {TEXT_LIMITS} from '@domain/text';
import {useDependencies} from '@/di';
import {ImageField} from '@/features/images';
import {useAccount} from '@/shared/account';
import {
  CardsSkeleton,
  ChipGroup,
  Column,
  DiscardGuard,
  Divider,
  EmptyState,
  ErrorNotice,
  FieldFrame,
  InlineNotice,
  ResourceView,
  Screen,
  SubmitButton,
  TextField,
} from '@/shared/design-system';
import {useAction, useServerData} from '@/shared/firebase';
import type {ScreenProps} from '@/shared/navigation';
import {SubjectRow} from '../components/SubjectRow';
import {useReportForm, type ReportFormState} from '../hooks/useReportForm';

function EmergencyNotice(): ReactElement {
  const {t} = useTranslation('disputes');
  const {system} = useDependencies();
  const {securityPhone} = useAccount().campus;
  const call = useAction(() => system.openUrl(`tel:${securityPhone ?? EMERGENCY_NUMBER}`));
  return (
    <>
      <InlineNotice
        tone="red"
        icon="shield-alert-outline"
        title={t('report.dangerTitle')}
        text={t('report.dangerBody')}
        action={{label: t('report.call'), onPress: call.run}}
      />
      <ErrorNotice error={call.error} />
    </>
  );
}

interface ReportFieldsProps {
  refType: LedgerReferenceType;
  context: ReportContext;
  form: ReportFormState;
}

function ReportFields({refType, context, form}: ReportFieldsProps): ReactElement {
  const {t} = useTranslation(['disputes', 'common']);
  const {currency} = useAccount().campus;
  const reasons = getReportReasons(refType, context.role);
  return (
    <Column gap="lg">
      <Column>
        <SubjectRow subject={{...context, refType, currency}} />
        <Divider />
      </Column>
      <FieldFrame label={t('report.reason')} error={form.errors.reason}>
        <ChipGroup
          wrap
          label={t('report.reason')}
          choices={reasons.map(value => ({value, label: t(`reason.${value}`)}))}
          value={form.reason}
          onChange={form.setReason}
        />
      </FieldFrame>
      {form.reason === 'safety' && <EmergencyNotice />}
      <TextField
        multiline
        label={t('report.text')}
        hint={t('report.textHint')}
        maxLength={TEXT_LIMITS.message}
        error={form.errors.text}
        value={form.text}
        onChangeText={form.setText}
      />
      <ImageField
        label={t('common:optional', {label: t('report.photo')})}
        error={form.errors.photo}
        upload={form.photo}
      />
      {context.isFareHeld && (
        <InlineNotice tone="yellow" icon="lock-outline" text={t('report.holdNotice')} />
      )}
    </Column>
  );
}

export function ReportProblemScreen({
  route,
  navigation,
}: ScreenProps<'ReportProblem'>): ReactElement {
  const {t} = useTranslation(['disputes', 'common', 'errors']);
  const {refType, refId} = route.params;
  const context = useServerData('getReportContext', {refType, refId});
  // The form's state lives here, so that a failed reload of the context keeps the typed text.
  const form = useReportForm(route.params);
  const footer = context.data?.refusal === null && (
    <SubmitButton
      label={t('report.submit')}
      error={form.submit.error}
      isPending={form.submit.isPending}
      onPress={form.submit.run}
    />
  );
  return (
    <Screen isPlain title={t('common:reportProblem')} footer={footer}>
      <ResourceView resource={context} skeleton={<CardsSkeleton heights={[60, 120, 110, 76]} />}>
        {data =>
          data.refusal === null ? (
            <ReportFields refType={refType} context={data} form={form} />
          ) : (
            <EmptyState
              icon="flag-off-outline"
              tone="neutral"
              title={t('report.refusedTitle')}
              body={t(`errors:${data.refusal}`)}
              action={{label: t('report.leave'), variant: 'secondary', onPress: navigation.goBack}}
            />
          )
        }
      </ResourceView>
      <DiscardGuard hasUnsavedInput={form.text.trim() !== '' || form.photo.status !== 'empty'} />
    </Screen>
  );
}
