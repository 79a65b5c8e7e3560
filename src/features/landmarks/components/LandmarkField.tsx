import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Landmark} from '@domain/documents/campus';
import {
  Column,
  PickerField,
  Sheet,
  space,
  TextField,
  type FieldMessages,
} from '@/shared/design-system';
import {LandmarkList} from './LandmarkList';

interface LandmarkFieldProps extends FieldMessages {
  landmarks: Landmark[];
  value: Pick<Landmark, 'name'> | null;
  onChange(landmark: Landmark): void;
}

/** A form field that chooses one landmark in a searchable sheet. */
export function LandmarkField(props: LandmarkFieldProps): ReactElement {
  const {landmarks, value, onChange, ...messages} = props;
  const {t} = useTranslation(['landmarks', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <PickerField
        {...messages}
        icon="map-marker-outline"
        value={value?.name}
        placeholder={t('common:choose')}
        onPress={() => {
          setSearchText('');
          setIsOpen(true);
        }}
      />
      <Sheet isFixed isOpen={isOpen} title={messages.label} onClose={() => setIsOpen(false)}>
        <Column style={{paddingHorizontal: space.lg}}>
          <TextField
            isLabelHidden
            icon="magnify"
            label={t('search')}
            placeholder={t('search')}
            autoCorrect={false}
            returnKeyType="search"
            value={searchText}
            onChangeText={setSearchText}
          />
        </Column>
        <LandmarkList
          landmarks={landmarks}
          searchText={searchText}
          onSelect={landmark => {
            onChange(landmark);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
