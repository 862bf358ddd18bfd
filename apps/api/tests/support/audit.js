import sql from 'sql-template-tag';
import runAudit from '../../services/audit/audit.run.service.js';

const isCharged = ({ status }) => ['succeeded', 'refunded'].includes(status);

const isSameCharge = (payment, intent) => Boolean(payment && intent)
  && isCharged(payment) && isCharged(intent)
  && payment.amountMinor === intent.amountMinor && payment.currency === intent.currency;

const compareWithGateway = async (ctx, gateway) => {
  const intents = await gateway.intents();
  const payments = await ctx.db.rows(sql`SELECT *, provider_intent_id AS intent_id FROM payments`);
  const [intentsById, paymentsByIntentId] = [intents, payments]
    .map((records) => new Map(records.map((record) => [record.intentId, record])));
  const isRefunded = ({ intentId }) => intentsById.get(intentId)?.status === 'refunded';

  return Object.entries({
    orphaned_charge: intents.filter(isCharged)
      .filter((intent) => !isSameCharge(paymentsByIntentId.get(intent.intentId), intent)),
    missing_charge: payments.filter(isCharged)
      .filter((payment) => !isSameCharge(payment, intentsById.get(payment.intentId))),
    lost_refund: payments.filter((payment) => payment.refundOwedAt && !isRefunded(payment)),
    unrecorded_refund: payments.filter((payment) => isRefunded(payment) && payment.status !== 'refunded'),
  })
    .filter(([, records]) => records.length > 0)
    .map(([name, records]) => ({ name, ids: records.map(({ intentId }) => intentId) }));
};

/**
 * Returns the audit's violations and every difference from the stand-in `gateway`'s record. Call it
 * once pending payments are settled and owed refunds are sent.
 */
export default async function findViolations(ctx, gateway) {
  return [...(await runAudit(ctx)).violations, ...await compareWithGateway(ctx, gateway)];
}
