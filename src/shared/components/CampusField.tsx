import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Campus} from '@domain/documents/campus';
import {queryCampuses} from '@domain/queries/campuses';
import {OptionCard, PickerField, ResourceView, Sheet, type FieldMessages} from '../design-system';
import {useQuery} from '../firebase';

interface CampusSheetProps {
  isOpen: boolean;
  title: string;
  selectedId: string | undefined;
  isSelectable?: (campus: Campus) => boolean;
  onSelect(campus: Campus): void;
  onClose: () => void;
}

export function CampusSheet(props: CampusSheetProps): ReactElement {
  const {isOpen, title, selectedId, isSelectable = () => true, onSelect, onClose} = props;
  const campuses = useQuery(queryCampuses(), {isCached: true});
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <ResourceView resource={campuses}>
        {allCampuses =>
          allCampuses.filter(isSelectable).map(campus => (
            <OptionCard
              key={campus.id}
              icon="school-outline"
              title={campus.name}
              subtitle={`${campus.shortName} · ${campus.city}`}
              isSelected={campus.id === selectedId}
              onPress={() => {
                onSelect(campus);
                onClose();
              }}
            />
          ))
        }
      </ResourceView>
    </Sheet>
  );
}

interface CampusFieldProps extends FieldMessages, Pick<CampusSheetProps, 'isSelectable'> {
  value: Campus | null;
  onChange(campus: Campus): void;
}

export function CampusField(props: CampusFieldProps): ReactElement {
  const {value, onChange, isSelectable, ...messages} = props;
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...messages}
        icon="school-outline"
        value={value?.name}
        placeholder={t('choose')}
        onPress={() => setIsOpen(true)}
      />
      <CampusSheet
        isOpen={isOpen}
        title={messages.label}
        selectedId={value?.id}
        isSelectable={isSelectable}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
