import {useEffect, useState} from 'react';

import {fetchInbox, type Inbox} from './developmentApi';
import {
  isSwitchOn,
  setSwitch,
  SWITCH_LABELS,
  type SwitchName,
} from './switches';

const INBOX_POLL_INTERVAL_MS = 1500;
const SWITCH_NAMES = Object.keys(SWITCH_LABELS) as SwitchName[];

/** Shows the app at phone size, beside the test logins, the latest mail and the switches. */
export const PreviewShell = () => {
  const [inbox, setInbox] = useState<Inbox | null>(null);
  const latestMail = inbox?.mails.at(-1);

  useEffect(() => {
    const intervalId = setInterval(
      () => fetchInbox().then(setInbox, () => setInbox(null)),
      INBOX_POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  return (
    <main className="shell">
      <iframe title="Purlbook" src={`${window.location.pathname}?frame`} />
      <aside>
        <h1>Purlbook preview</h1>
        <h3>Test logins</h3>
        {inbox === null && <p>Waiting for the API…</p>}
        {inbox?.logins.map(({email, description}) => (
          <dl key={email}>
            <dt>{email}</dt>
            <dd>{description}</dd>
          </dl>
        ))}
        <h3>Latest mail</h3>
        <p>
          {latestMail
            ? `${latestMail.subject} (${latestMail.recipient})`
            : 'None yet.'}
        </p>
        <h3>Phone</h3>
        {SWITCH_NAMES.map(name => (
          <label key={name}>
            <input
              type="checkbox"
              defaultChecked={isSwitchOn(name)}
              onChange={event => setSwitch(name, event.target.checked)}
            />{' '}
            {SWITCH_LABELS[name]}
          </label>
        ))}
      </aside>
    </main>
  );
};
