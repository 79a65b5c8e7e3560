import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useDependencies} from '@/di';
import {useAccount} from '@/shared/account';
import {useServices} from '@/shared/services';
import {MessageOutbox} from './data/MessageOutbox';
import {createMessageTransport} from './data/messageTransport';

const OutboxContext = createContext<MessageOutbox | null>(null);

export function useOutbox(): MessageOutbox {
  return useContext(OutboxContext)!;
}

/** Runs the outbox for the whole session, so that queued messages are sent from any screen. */
export function ChatProvider({children}: {children: ReactNode}): ReactElement {
  const {firebase, storage, crashReporter} = useDependencies();
  const {localStore, clock, connection, server} = useServices();
  const senderId = useAccount().user.id;
  const [outbox] = useState(() => {
    const transport = createMessageTransport({firestore: firebase.firestore, server, senderId});
    const {isOnline} = connection;
    return new MessageOutbox({transport, localStore, storage, clock, isOnline, crashReporter});
  });
  useEffect(() => outbox.start(), [outbox]);
  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}
