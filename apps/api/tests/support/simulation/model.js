/**
 * The model test and the soak run the same operations against a `Simulation`.
 *
 * @typedef {object} Simulation
 * @property {object} model what the API has told its clients, from `createModel`
 * @property {object} gateway the stand-in gateway
 * @property {() => Date} getNow
 * @property {() => Promise<object>} createGolfer returns a seller and instructor with a `photoUrl`
 * @property {Function} send takes `(golfer, method, path, body)` and returns `{ ok, status, body }`
 *
 * @typedef {object} Operation
 * @property {number} weight its relative frequency
 * @property {(model: object) => object[]} listTargets the operation needs at least one
 * @property {(simulation: Simulation, target: object, chance: object) => Promise<void>} run
 */

export const createModel = (golfers) => ({
  golfers,
  events: [],
  seats: [],
  lessons: [],
  bookings: [],
  listings: [],
  orders: [],
  payments: [],
  blocks: [],
});

/** Operations concentrate on the newest records, so that golfers compete for them. */
export const listRecent = (records, count) => (
  records.filter(({ isClosed }) => !isClosed).slice(-count)
);

export const pickOtherGolfer = (model, golfer, chance) => (
  chance.pickone(model.golfers.filter((other) => other !== golfer))
);

export const closeRecord = (record) => Object.assign(record, { isClosed: true });

/** Records that `purchase.golfer` owes payment `id` for a seat, a booking or an order. */
export const recordPayment = (model, purchase, id) => {
  const payment = { id, purchase };
  model.payments.push(payment);
  Object.assign(purchase, { payment });
};

/** Records a response after which `purchase` must end up uncharged or refunded. */
export const expectRefund = (purchase) => {
  if (purchase.payment) Object.assign(purchase.payment, { isRefundExpected: true });
};
