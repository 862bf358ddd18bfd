import { advanceClock } from './clock.js';
import { getJson, postJson } from './devApi.js';
import { getElement } from './dom.js';

const showBehaviour = ({ behaviour }) => {
  const { confirm, refund } = getElement('gateway').elements;
  confirm.value = behaviour.confirm;
  refund.value = behaviour.refund;
};

export const refreshGateway = async () => showBehaviour(await getJson('/dev/gateway'));

export const setGatewayOutcome = async (operation, outcome) => {
  showBehaviour(await postJson('/dev/gateway', { [operation]: outcome }));
  // Runs the sweep, so that pending payments and owed refunds get the new outcome immediately.
  await advanceClock(0);
};
