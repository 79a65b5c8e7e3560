import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {useServices} from '@/shared/services';
import {EditorScreen} from '../components/EditorScreen';
import {calculateExamples, ExampleFares, TYPICAL_DISTANCE_KM} from '../components/ExampleFares';
import {TariffFields} from '../components/TariffFields';
import {parseTariffValues, toTariffValues} from '../forms/formValues';
import {useEditorForm} from '../hooks/useEditorForm';
import {withCampus, type CampusScreenProps} from './withCampus';

function FareEditor({campus, navigation}: CampusScreenProps<'AdminFares'>): ReactElement {
  const {t} = useTranslation('admin');
  const {server} = useServices();
  const {formatAmount} = useFormatters(campus);
  const form = useEditorForm(
    toTariffValues(campus.tariff),
    values => parseTariffValues(values, campus.currency),
    async tariff => {
      await server.call('updateTariff', {campusId: campus.id, tariff});
      navigation.popTo('AdminHome');
    },
  );
  const {result: newTariff, errors} = parseTariffValues(form.values, campus.currency);
  const examples = calculateExamples(newTariff, TYPICAL_DISTANCE_KM);
  // Beside the button, because a small phone shows the full examples only after scrolling.
  const summary = t('fares.summary', {
    distance: TYPICAL_DISTANCE_KM,
    shared: formatAmount(examples.shared),
    charter: formatAmount(examples.charter),
  });
  return (
    <EditorScreen
      title={t('titles.AdminFares')}
      subtitle={campus.name}
      saveLabel={t('fares.save')}
      footnote={errors.length === 0 ? summary : undefined}
      form={form}>
      <TariffFields form={form} currency={campus.currency} />
      <ExampleFares values={form.values} currency={campus.currency} currentTariff={campus.tariff} />
      <AppText variant="caption">{t('fares.newBookingsOnly')}</AppText>
    </EditorScreen>
  );
}

export const FareEditorScreen = withCampus(FareEditor);
