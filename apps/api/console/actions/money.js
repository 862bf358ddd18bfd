import { formatMoney } from '@teeward/rules/money/format';
import { DISPUTE_DECISIONS } from '@teeward/rules/shop/labels';
import { countOf } from '@teeward/rules/text';
import { findDispute } from '../../services/admin/disputeQueries.js';
import decideOpenDispute from '../../services/admin/disputes.decide.service.js';
import { findPayoutBatch } from '../../services/admin/payoutQueries.js';
import markPayoutBatchPaid from '../../services/admin/payouts.markPaid.service.js';
import { formatTotals } from '../viewHelpers.js';

const DISPUTE_NOTE = { label: 'Reason, shown to the buyer and the seller', isRequired: true };

/** @type {import('./index.js').AdminAction[]} */
export default [
  {
    resource: 'disputes',
    name: 'refund',
    findTarget: findDispute,
    note: DISPUTE_NOTE,
    getText: (dispute) => ({
      title: `Refund order ${dispute.number}?`,
      consequence: `${dispute.buyerName} gets ${formatMoney(dispute.totalMinor, dispute.currency)} back and ${dispute.userName} is paid nothing. This can't be undone.`,
      button: DISPUTE_DECISIONS.refunded,
      summary: `Decided order ${dispute.number} for the buyer`,
    }),
    execute: (tx, dispute, note) => decideOpenDispute(tx, dispute, { outcome: 'refunded', note }),
  },
  {
    resource: 'disputes',
    name: 'deliver',
    findTarget: findDispute,
    note: DISPUTE_NOTE,
    getText: (dispute) => ({
      title: `Mark order ${dispute.number} delivered?`,
      consequence: `${formatMoney(dispute.totalMinor - dispute.feeMinor, dispute.currency)} is released to ${dispute.userName} and ${dispute.buyerName} gets no refund. This can't be undone.`,
      button: DISPUTE_DECISIONS.delivered,
      summary: `Decided order ${dispute.number} for the seller`,
    }),
    execute: (tx, dispute, note) => decideOpenDispute(tx, dispute, { outcome: 'delivered', note }),
  },
  {
    resource: 'payouts',
    name: 'mark-paid',
    findTarget: findPayoutBatch,
    getText: (batch) => ({
      title: `Mark batch ${batch.number} paid?`,
      consequence: `Do this once you have sent ${formatTotals(batch.totals)} in ${countOf(batch.lineCount, 'transfer')}. Each golfer is told. This can't be undone.`,
      button: 'Mark paid',
      summary: `Marked batch ${batch.number} paid`,
    }),
    execute: (tx, batch) => markPayoutBatchPaid(tx, batch.id),
  },
];
