/** A `PAYMENT_GATEWAY` module for the HTTP processor of `processorServer.js`. */
export default function createGateway() {
  const post = async (path, body) => {
    const response = await fetch(`${process.env.PROCESSOR_URL}${path}`, {
      method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`The processor responded with ${response.status}.`);
    return response.json();
  };
  return {
    createIntent: (purpose, amountMinor, currency) => post('/intents', { purpose, amountMinor, currency }),
    confirm: (intentId) => post(`/intents/${intentId}/confirm`),
    refund: (intentId) => post(`/intents/${intentId}/refund`),
  };
}
