import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {Conversation} from '@domain/documents/chat';
import {Column, IconButton, InlineNotice, ListRow, Sheet} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';
import type {Thread} from '../hooks/useThread';

export function ConversationMenu(props: {
  conversation: Conversation;
  role: Thread['role'];
}): ReactElement {
  const {refType, refId, routeDescription} = props.conversation;
  const {t} = useTranslation(['chat', 'common']);
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openMenu(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function openBooking(): void {
    setIsOpen(false);
    if (refType === 'seat') {
      navigation.navigate('Ticket', {bookingId: refId}, {pop: true});
    } else {
      navigation.navigate('Trip', {kind: refType, tripId: refId}, {pop: true});
    }
  }

  function openReport(): void {
    setIsOpen(false);
    navigation.navigate('ReportProblem', {refType, refId});
  }

  return (
    <>
      <IconButton icon="dots-vertical" label={t('menu.title')} onPress={openMenu} />
      <Sheet isOpen={isOpen} title={t('menu.title')} onClose={() => setIsOpen(false)}>
        <Column>
          {props.role === 'customer' && (
            <ListRow
              icon="map-marker-path"
              tone="green"
              title={t(`menu.view.${refType}`)}
              subtitle={routeDescription}
              onPress={openBooking}
            />
          )}
          <ListRow
            icon="flag-outline"
            tone="red"
            title={t('common:reportProblem')}
            onPress={openReport}
          />
        </Column>
        <InlineNotice icon="shield-lock-outline" text={t('menu.privacy')} />
      </Sheet>
    </>
  );
}
