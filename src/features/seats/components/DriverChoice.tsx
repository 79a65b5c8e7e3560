import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {userPaths, type UserAccount} from '@domain/documents/user';
import {queryShuttleDrivers} from '@domain/queries/seats';
import {VEHICLE_ICONS} from '@/shared/components';
import {
  OptionCard,
  PagedList,
  PickerField,
  Sheet,
  type FieldMessages,
} from '@/shared/design-system';
import {useDocument, useQuery} from '@/shared/firebase';

interface DriverChoiceProps {
  campusId: string;
  driverId: string | null;
  onChange(driverId: string): void;
}

function DriverOption(props: {
  driver: UserAccount;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const {driver, ...optionProps} = props;
  const {t} = useTranslation(['seats', 'common']);
  const vehicle = useDocument(userPaths.vehicle(driver.id)).data;
  const subtitle = vehicle
    ? `${vehicle.make} · ${vehicle.plate} · ${t('common:seats', {count: vehicle.seats})}`
    : t('common:loading');
  return (
    <OptionCard
      {...optionProps}
      icon={VEHICLE_ICONS[vehicle?.type ?? 'car']}
      title={driver.name}
      subtitle={subtitle}
    />
  );
}

function DriverOptions({campusId, driverId, onChange}: DriverChoiceProps): ReactElement {
  const {t} = useTranslation('seats');
  return (
    <PagedList
      resource={useQuery(queryShuttleDrivers(campusId))}
      empty={{icon: 'steering', title: t('admin.noDriversTitle'), body: t('admin.noDriversBody')}}
      renderItem={driver => (
        <DriverOption
          driver={driver}
          isSelected={driver.id === driverId}
          onPress={() => onChange(driver.id)}
        />
      )}
    />
  );
}

/** The campus's approved drivers with their vehicles. */
export function DriverSheet(
  props: DriverChoiceProps & {isOpen: boolean; footer?: ReactNode; onClose: () => void},
): ReactElement {
  const {isOpen, footer, onClose, ...choice} = props;
  const {t} = useTranslation('seats');
  return (
    <Sheet isFixed isOpen={isOpen} title={t('admin.driver')} footer={footer} onClose={onClose}>
      <DriverOptions {...choice} />
    </Sheet>
  );
}

export function DriverField(props: DriverChoiceProps & FieldMessages): ReactElement {
  const {campusId, driverId, onChange, ...messages} = props;
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const driver = useDocument(driverId === null ? null : userPaths.user(driverId)).data;
  return (
    <>
      <PickerField
        {...messages}
        icon="steering"
        value={driver?.name}
        placeholder={t(driverId === null ? 'choose' : 'loading')}
        onPress={() => setIsOpen(true)}
      />
      <DriverSheet
        isOpen={isOpen}
        campusId={campusId}
        driverId={driverId}
        onChange={chosenId => {
          onChange(chosenId);
          setIsOpen(false);
        }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
