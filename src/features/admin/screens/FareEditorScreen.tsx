import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '@/shared/services';
import {EditorScreen} from '../components/EditorScreen';
import {ExampleFares} from '../components/ExampleFares';
import {TariffFields} from '../components/TariffFields';
import {parseTariffValues, toTariffValues} from '../forms/formValues';
import {useEditorForm} from '../hooks/useEditorForm';
import {withCampus, type CampusScreenProps} from './withCampus';

function FareEditor({campus, navigation}: CampusScreenProps<'AdminFares'>): ReactElement {
  const {t} = useTranslation('admin');
  const {server} = useServices();
  const form = useEditorForm(
    toTariffValues(campus.tariff),
    values => parseTariffValues(values, campus.currency),
    async tariff => {
      await server.call('updateTariff', {campusId: campus.id, tariff});
      navigation.popTo('AdminHome');
    },
  );
  return (
    <EditorScreen
      title={t('titles.AdminFares')}
      subtitle={campus.name}
      saveLabel={t('fares.save')}
      footnote={t('fares.footnote')}
      form={form}>
      <TariffFields form={form} currency={campus.currency} />
      <ExampleFares values={form.values} currency={campus.currency} currentTariff={campus.tariff} />
    </EditorScreen>
  );
}

export const FareEditorScreen = withCampus(FareEditor);
