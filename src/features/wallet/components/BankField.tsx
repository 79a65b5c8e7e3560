import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {createBankSearch} from '@domain/bankSearch';
import type {Bank} from '@domain/documents/payment';
import {useAccount} from '@/shared/account';
import {
  ListRow,
  PagedList,
  PickerField,
  Sheet,
  space,
  TextField,
  type IconName,
} from '@/shared/design-system';
import type {Resource} from '@/shared/firebase';
import {useBanks} from '../hooks/useBanks';

export function getBankIcon(bank: Bank | null): IconName {
  return bank?.type === 'mobileMoney' ? 'cellphone' : 'bank-outline';
}

function BankSearch({
  banks,
  onSelect,
}: {
  banks: Resource<Bank[]>;
  onSelect(bank: Bank): void;
}): ReactElement {
  const {t} = useTranslation('wallet');
  const [searchText, setSearchText] = useState('');
  const searchBanks = useMemo(() => banks.data && createBankSearch(banks.data), [banks.data]);
  const matches = searchBanks?.(searchText).map(bank => ({id: bank.code, bank}));
  return (
    <>
      <View style={styles.search}>
        <TextField
          isLabelHidden
          label={t('account.search')}
          placeholder={t('account.search')}
          icon="magnify"
          autoCorrect={false}
          autoCapitalize="none"
          maxLength={60}
          returnKeyType="search"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        resource={{...banks, data: matches, hasMore: false, loadMore: () => undefined}}
        separator="divider"
        empty={{
          icon: 'bank-outline',
          tone: 'neutral',
          title: t('account.noBankTitle'),
          body: t('account.noBankBody'),
        }}
        renderItem={({bank}) => (
          <ListRow
            icon={getBankIcon(bank)}
            title={bank.name}
            subtitle={bank.type === 'mobileMoney' ? t('account.mobileMoney') : undefined}
            onPress={() => onSelect(bank)}
          />
        )}
      />
    </>
  );
}

export function BankField({
  value,
  onChange,
}: {
  value: Bank | null;
  onChange(bank: Bank): void;
}): ReactElement {
  const {t} = useTranslation(['wallet', 'common']);
  const label = t(`account.bank.${useAccount().campus.currency}`);
  const banks = useBanks();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        icon={getBankIcon(value)}
        value={value?.name}
        placeholder={t('common:choose')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isFixed isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <BankSearch
          banks={banks}
          onSelect={bank => {
            onChange(bank);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({search: {paddingHorizontal: space.lg}});
