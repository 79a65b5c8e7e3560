import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CampusDetails} from '@domain/campusRules';
import {COUNTRY_SETTINGS, type CountryCode, type Tariff} from '@domain/documents/campus';
import {Divider, SectionTitle} from '@/shared/design-system';
import {useRequestId} from '@/shared/firebase';
import {useServices} from '@/shared/services';
import {CampusFields} from '../components/CampusFields';
import {EditorScreen} from '../components/EditorScreen';
import {ExampleFares} from '../components/ExampleFares';
import {TariffFields} from '../components/TariffFields';
import {
  parseCampusValues,
  parseTariffValues,
  toCampusValues,
  toTariffValues,
  type CampusValues,
  type TariffValues,
} from '../forms/formValues';
import {useAdministeredCampus} from '../hooks/useAdministeredCampus';
import {useEditorForm, type ParsedForm} from '../hooks/useEditorForm';
import {withCampus, type CampusScreenProps} from './withCampus';

function parseNewCampus(
  values: CampusValues & TariffValues,
): ParsedForm<{details: CampusDetails; tariff: Tariff}> {
  const details = parseCampusValues(values);
  const tariff = parseTariffValues(values, COUNTRY_SETTINGS[values.countryCode].currency);
  return {
    result: {details: details.result, tariff: tariff.result},
    errors: [...details.errors, ...tariff.errors],
  };
}

function NewCampusEditor({campus, navigation}: CampusScreenProps<'AdminNewCampus'>): ReactElement {
  const {t} = useTranslation('admin');
  const {server} = useServices();
  const {selectCampus} = useAdministeredCampus();
  const [newCampusId] = useRequestId();
  const form = useEditorForm(
    {...toCampusValues(campus.countryCode), ...toTariffValues(campus.tariff)},
    parseNewCampus,
    async settings => {
      await server.call('createCampus', {...settings, campusId: campus.id, newCampusId});
      selectCampus(newCampusId);
      navigation.replace('AdminLandmarks', {campusId: newCampusId});
    },
  );
  const {currency} = COUNTRY_SETTINGS[form.values.countryCode];

  function changeCountry(countryCode: CountryCode): void {
    if (countryCode !== form.values.countryCode) {
      // Amounts in one currency are no starting point for the other.
      const tariff = countryCode === campus.countryCode ? campus.tariff : undefined;
      form.setValues({countryCode, ...toTariffValues(tariff)});
    }
  }

  return (
    <EditorScreen
      title={t('titles.AdminNewCampus')}
      saveLabel={t('campus.create')}
      footnote={t('campus.createFootnote')}
      form={form}>
      <CampusFields form={form} onCountryChange={changeCountry} />
      <Divider />
      <SectionTitle title={t('titles.AdminFares')} />
      <TariffFields form={form} currency={currency} />
      <ExampleFares values={form.values} currency={currency} />
    </EditorScreen>
  );
}

export const NewCampusScreen = withCampus(NewCampusEditor);
