import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {COUNTRY_SETTINGS, type CountryCode} from '@domain/documents/campus';
import {AppText, Icon, OptionCard, Sheet, sizes, Touchable} from '@/shared/design-system';

const COUNTRY_CODES = Object.keys(COUNTRY_SETTINGS) as CountryCode[];

interface CountryCodeButtonProps {
  value: CountryCode;
  onChange(countryCode: CountryCode): void;
}

export function CountryCodeButton({value, onChange}: CountryCodeButtonProps): ReactElement {
  const {t} = useTranslation('signIn');
  const [isOpen, setIsOpen] = useState(false);
  const {dialCode} = COUNTRY_SETTINGS[value];
  return (
    <>
      <Touchable
        aria-label={t('countryButton', {dialCode})}
        onPress={() => setIsOpen(true)}
        style={styles.button}>
        <AppText variant="section">{dialCode}</AppText>
        <Icon name="chevron-down" size={20} />
      </Touchable>
      <Sheet isOpen={isOpen} title={t('chooseCountry')} onClose={() => setIsOpen(false)}>
        {COUNTRY_CODES.map(countryCode => (
          <OptionCard
            key={countryCode}
            title={t(`country.${countryCode}`)}
            subtitle={COUNTRY_SETTINGS[countryCode].dialCode}
            isSelected={countryCode === value}
            onPress={() => {
              onChange(countryCode);
              setIsOpen(false);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 2},
});
