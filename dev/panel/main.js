import { openFragmentPath, saveFragmentPath } from './appFrame.js';
import { advanceClock, refreshClock } from './clock.js';
import { getElement, reportErrors } from './dom.js';
import { refreshGateway, setGatewayOutcome } from './gateway.js';
import refreshInbox from './inbox.js';
import showLoginsAndCities from './logins.js';

const POLL_INTERVAL_MS = 1500;

const pollDevApi = async () => {
  saveFragmentPath();
  await reportErrors('connection-error', () => Promise.all([refreshClock(), refreshGateway(), refreshInbox()]));
  setTimeout(pollDevApi, POLL_INTERVAL_MS);
};

getElement('gateway').addEventListener('change', ({ target }) => {
  reportErrors('action-error', () => setGatewayOutcome(target.name, target.value));
});
for (const button of getElement('clock-steps').children) {
  button.addEventListener('click', () => reportErrors('action-error', () => advanceClock(Number(button.value))));
}
window.addEventListener('hashchange', openFragmentPath);

openFragmentPath();
reportErrors('action-error', showLoginsAndCities);
pollDevApi();
