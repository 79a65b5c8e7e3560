import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getAverageRating} from '@domain/documents/user';
import {TEXT_LIMITS} from '@domain/text';
import {useAccount} from '@/shared/account';
import {
  AppText,
  Avatar,
  Column,
  IconButton,
  Row,
  Sheet,
  Star,
  SubmitButton,
  TextField,
} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {useServices} from '@/shared/services';

function NameSheet({isOpen, onClose}: {isOpen: boolean; onClose: () => void}): ReactElement {
  const {t} = useTranslation(['account', 'common', 'signIn']);
  const {server} = useServices();
  const {user} = useAccount();
  const [typedName, setTypedName] = useState<string | null>(null);
  const name = typedName ?? user.name;
  const nameError = name.trim() === '' ? t('signIn:onboarding.nameMissing') : undefined;
  const save = useAction(async () => {
    if (nameError === undefined) {
      await server.call('changeName', {name});
      onClose();
    }
  });
  const footer = (
    <SubmitButton
      label={t('common:save')}
      error={save.error}
      isPending={save.isPending}
      onPress={save.run}
    />
  );
  return (
    <Sheet isOpen={isOpen} title={t('name.title')} onClose={onClose} footer={footer}>
      <TextField
        autoFocus
        label={t('signIn:onboarding.name')}
        hint={t('name.hint')}
        autoCapitalize="words"
        autoComplete="name"
        maxLength={TEXT_LIMITS.name}
        returnKeyType="done"
        error={nameError}
        value={name}
        onChangeText={setTypedName}
        onSubmitEditing={() => save.run()}
      />
    </Sheet>
  );
}

export function ProfileHeader(): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const {user, campus} = useAccount();
  const [isEditing, setIsEditing] = useState(false);
  const ratings = user.mode === 'driver' ? user.driverRating : user.riderRating;
  const rating = getAverageRating(ratings)?.toFixed(1);
  return (
    <Row gap="md">
      <Avatar name={user.name} size={68} />
      <Column fill>
        <AppText variant="headline">{user.name}</AppText>
        <AppText>
          {t('profile.summary', {role: t(`common:role.${user.role}`), campus: campus.shortName})}
        </AppText>
        {rating !== undefined && (
          <Row gap="xs">
            <Star isFilled size={14} />
            <AppText variant="caption" accessibilityLabel={t('profile.rating', {rating})}>
              {rating}
            </AppText>
          </Row>
        )}
      </Column>
      <IconButton
        icon="pencil-outline"
        variant="filled"
        label={t('profile.edit')}
        onPress={() => setIsEditing(true)}
      />
      <NameSheet isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </Row>
  );
}
