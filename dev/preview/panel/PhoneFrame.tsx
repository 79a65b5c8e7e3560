import {useEffect, useRef, useState, type ReactElement} from 'react';
import type {LatLng} from '@domain/geography';
import {DEFAULT_POSITION} from '../../appFakes/FakeDevice';
import {TEST_LOGINS} from '../../seed/testLogins';
import type {PreviewHandle} from '../device/main';
import {postControl} from './controlClient';

const POSITIONS: Record<string, LatLng | null> = {
  'At New Hall': DEFAULT_POSITION,
  'At Main Gate': {lat: 6.5177, lng: 3.3852},
  'At Faculty of Science': {lat: 6.5153, lng: 3.3994},
  'At Legon Hall': {lat: 5.6496, lng: -0.1882},
  'Location off': null,
};

export function PhoneFrame({name}: {name: string}): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isOffline, setIsOffline] = useState(false);
  const [sharedText, setSharedText] = useState<string>();

  function getHandle(): PreviewHandle | undefined {
    return frameRef.current?.contentWindow?.oyenko;
  }

  async function signIn(userId: string): Promise<void> {
    await getHandle()?.signOut();
    if (userId !== 'none') {
      await getHandle()?.signIn((await postControl<{token: string}>('token', {userId})).token);
    }
  }

  useEffect(() => {
    const interval = setInterval(() => setSharedText(getHandle()?.device.sharedTexts.at(-1)), 500);
    return () => clearInterval(interval);
  }, []);

  return (
    <section className="phone" aria-label={name}>
      <div className="controls">
        <select aria-label="Test login" value="" onChange={event => signIn(event.target.value)}>
          <option value="">Sign in as…</option>
          {Object.values(TEST_LOGINS).map(login => (
            <option key={login.userId} value={login.userId}>
              {login.label}
            </option>
          ))}
          <option value="none">Signed out</option>
        </select>
        <select
          aria-label="Position"
          onChange={event =>
            getHandle()?.device.coordinates.set(POSITIONS[event.target.value] ?? null)
          }>
          {Object.keys(POSITIONS).map(label => (
            <option key={label}>{label}</option>
          ))}
        </select>
        <label>
          <input
            type="checkbox"
            checked={isOffline}
            onChange={({target: {checked}}) => {
              setIsOffline(checked);
              getHandle()?.device.isConnected.set(!checked);
            }}
          />
          Offline
        </label>
      </div>
      <iframe ref={frameRef} title={name} src={`/device.html?name=${name}`} />
      {sharedText && <p>Shared: {sharedText}</p>}
    </section>
  );
}
