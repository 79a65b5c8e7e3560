import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {ConfirmDialog} from './ConfirmDialog';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks before the user goes back from unsaved input. A form leaves after saving through `replace`
 * or `popTo`, or through `goBack` once `hasUnsavedInput` is false.
 */
export function DiscardGuard({hasUnsavedInput}: {hasUnsavedInput: boolean}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({data: {action}}) =>
    BACK_ACTION_TYPES.includes(action.type)
      ? setBlockedAction(action)
      : navigation.dispatch(action),
  );
  return (
    <ConfirmDialog
      isDestructive
      isOpen={blockedAction !== null}
      title={t('discard.title')}
      body={t('discard.body')}
      confirmLabel={t('discard.confirm')}
      dismissLabel={t('discard.keep')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
