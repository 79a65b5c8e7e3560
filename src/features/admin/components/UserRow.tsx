import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {UserAccount} from '@domain/documents/user';
import {Avatar, ListRow} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';

/** Opens the user's detail screen. */
export function UserRow(props: {user: UserAccount; trailing?: ReactNode}): ReactElement {
  const {user, trailing} = props;
  const {t} = useTranslation('common');
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<Avatar name={user.name} size={44} />}
      title={user.name}
      subtitle={[t(`role.${user.role}`), user.idNumber].filter(Boolean).join(' · ')}
      trailing={trailing}
      onPress={() => navigation.push('AdminUser', {campusId: user.campusId, userId: user.id})}
    />
  );
}
