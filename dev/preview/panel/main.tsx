import {useEffect, useState, type ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@domain/time';
import type {ControlState} from '../../controlProtocol';
import {fetchControlState, postControl} from './controlClient';
import {PhoneFrame} from './PhoneFrame';

const CLOCK_STEPS = {
  '+1 min': MINUTE_MS,
  '+5 min': 5 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
};
const POLL_INTERVAL_MS = 1000;

function Preview(): ReactElement {
  const [state, setState] = useState<ControlState>();
  const [hasSecondPhone, setHasSecondPhone] = useState(false);

  useEffect(() => {
    const refreshState = (): Promise<void> => fetchControlState().then(setState);
    void refreshState();
    const interval = setInterval(refreshState, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  if (!state) {
    return <p>Connecting…</p>;
  }
  // An app learns the server's time when it starts, so a clock change restarts the phones.
  return (
    <>
      <PhoneFrame key={`first-${state.clockOffsetMs}`} name="first-phone" />
      {hasSecondPhone && <PhoneFrame key={`second-${state.clockOffsetMs}`} name="second-phone" />}
      <aside>
        <h1>Oyenko dev panel</h1>
        <label>
          <input
            type="checkbox"
            checked={hasSecondPhone}
            onChange={event => setHasSecondPhone(event.target.checked)}
          />
          Second phone, for a driver
        </label>
        <label>
          <input
            type="checkbox"
            defaultChecked={state.isDriverSimulated}
            onChange={event => postControl('simulated-driver', {isEnabled: event.target.checked})}
          />
          Simulated driver on each campus
        </label>
        <h2>Server clock</h2>
        <p>{new Date(state.now).toLocaleString('en-GB', {timeZone: 'Africa/Lagos'})} in Lagos</p>
        <div className="controls">
          {Object.entries(CLOCK_STEPS).map(([label, advanceMs]) => (
            <button key={label} onClick={() => postControl('clock', {advanceMs})}>
              {label}
            </button>
          ))}
        </div>
        <h2>Received codes</h2>
        {state.messages.length === 0 && <p>Sign in with any mobile number or e-mail address.</p>}
        {state.messages.slice(0, 5).map(({address, text}, index) => (
          <p key={index}>
            <b>{text.split(' ')[0]}</b> for {address}
          </p>
        ))}
      </aside>
    </>
  );
}

createRoot(document.getElementById('root')!).render(<Preview />);
