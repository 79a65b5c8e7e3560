import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {queryAnyCampusWallet} from '@domain/queries/admin';
import {useQuery} from '@/shared/firebase';
import {useServices} from '@/shared/services';
import {CampusFields} from '../components/CampusFields';
import {EditorScreen} from '../components/EditorScreen';
import {parseCampusValues, toCampusValues} from '../forms/formValues';
import {useEditorForm} from '../hooks/useEditorForm';
import {withCampus, type CampusScreenProps} from './withCampus';

function CampusEditor({campus, navigation}: CampusScreenProps<'AdminCampus'>): ReactElement {
  const {t} = useTranslation('admin');
  const {server} = useServices();
  const hasNoWallet = useQuery(queryAnyCampusWallet(campus.id)).data?.length === 0;
  const form = useEditorForm(
    toCampusValues(campus.countryCode, campus),
    values => parseCampusValues(values, campus),
    async details => {
      await server.call('updateCampus', {campusId: campus.id, details});
      navigation.popTo('AdminHome');
    },
  );
  return (
    <EditorScreen
      title={t('titles.AdminCampus')}
      subtitle={campus.name}
      saveLabel={t('campus.save')}
      footnote={
        form.values.countryCode === campus.countryCode ? undefined : t('campus.currencyChanged')
      }
      form={form}>
      <CampusFields
        form={form}
        onCountryChange={hasNoWallet ? countryCode => form.setValues({countryCode}) : undefined}
      />
    </EditorScreen>
  );
}

export const CampusEditorScreen = withCampus(CampusEditor);
