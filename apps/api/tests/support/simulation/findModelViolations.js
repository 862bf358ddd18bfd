import sql from 'sql-template-tag';

/** Compares what the API told its clients, in `model`, with the gateway's record. */
export default async function findModelViolations(ctx, { model, gateway }) {
  const intents = await gateway.intents();
  const rows = await ctx.db.rows(sql`
    SELECT p.id, p.provider_intent_id, o.listing_id, o.qty
    FROM payments p LEFT JOIN orders o ON o.payment_id = p.id`);
  const statusByIntentId = new Map(intents.map(({ intentId, status }) => [intentId, status]));
  const intentIdByPaymentId = new Map(rows.map((row) => [row.id, row.providerIntentId]));
  const getGatewayStatus = ({ id }) => statusByIntentId.get(intentIdByPaymentId.get(id));

  const retainedRows = rows.filter((row) => getGatewayStatus(row) === 'succeeded');
  const countSoldUnits = (listing) => retainedRows
    .filter(({ listingId }) => listingId === listing.id)
    .reduce((sum, { qty }) => sum + qty, 0);

  return Object.entries({
    acknowledged_charge_missing: model.payments.filter((payment) => (
      payment.isChargeExpected && !['succeeded', 'refunded'].includes(getGatewayStatus(payment))
    )),
    acknowledged_refund_missing: model.payments.filter((payment) => (
      payment.isRefundExpected && getGatewayStatus(payment) === 'succeeded'
    )),
    more_sold_than_supplied: model.listings.filter((listing) => (
      countSoldUnits(listing) > listing.suppliedCount
    )),
  })
    .filter(([, records]) => records.length > 0)
    .map(([name, records]) => ({ name, ids: records.map(({ id }) => id) }));
}
