import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {LOOPBACK_HOST} from '../ports';

export async function startMailServer(
  port: number,
  onMessage: (address: string, text: string) => void,
): Promise<void> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({text = ''}) => {
        session.envelope.rcptTo.forEach(({address}) => onMessage(address, text.trim()));
        callback();
      }, callback);
    },
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
}
