import { MIN_AGE } from '@teeward/rules/golfers/limits';
import { EARNINGS_HELD_AFTER_END, ORDER_FEE_PERCENT, REFUND_WINDOW_AFTER_CHANGE } from '@teeward/rules/money/limits';
import { REFUND_NOTICE_TEXT } from '@teeward/rules/money/refunds';
import { BUYER_MAY_CANCEL_AFTER, DELIVERED_AFTER, UNSHIPPED_REFUNDED_AFTER } from '@teeward/rules/shop/limits';
import { DAY, HOUR } from '@teeward/rules/time';
import DocumentScreen from '../../components/legal/DocumentScreen';

const getSections = ({ operatorName, supportEmail }) => [
  {
    heading: 'Using Teeward',
    paragraphs: [
      `These terms are between you and ${operatorName}, which runs this app. You must be ${MIN_AGE} or older, describe yourself truthfully and keep your password to yourself.`,
      'Events, lessons and gear come from other golfers, instructors and pro shops, who are responsible for what they offer. Joining an event does not book a tee time with the course: the host does that.',
    ],
  },
  {
    heading: 'Fair play',
    paragraphs: [
      "Don't harass, threaten or impersonate anyone. Don't post hateful or obscene content, or sell counterfeit or stolen goods. What you post stays yours, and you allow us to show it in Teeward.",
      "You can report a golfer, listing, event or message, and block any golfer. We may remove content and suspend or remove accounts that break these terms. A suspension cancels and refunds that golfer's future events, lessons and unshipped sales.",
    ],
  },
  {
    heading: 'Events',
    paragraphs: [
      `Leave a paid event more than ${REFUND_NOTICE_TEXT} before it starts and you get a full refund. After that, you are refunded only if another golfer pays for your seat.`,
      `You are always refunded if the host cancels or removes you. If the time or venue changes, you have ${REFUND_WINDOW_AFTER_CHANGE / HOUR} hours, up to the start, to leave with a full refund.`,
    ],
  },
  {
    heading: 'Lessons',
    paragraphs: [
      `Cancel more than ${REFUND_NOTICE_TEXT} before a lesson and you get a full refund. A later cancellation is not refunded.`,
      `You are always refunded if the instructor cancels. If the time or venue changes, you have ${REFUND_WINDOW_AFTER_CHANGE / HOUR} hours, up to the start, to cancel with a full refund.`,
    ],
  },
  {
    heading: 'Buying gear',
    paragraphs: [
      `You pay the price and shipping shown at checkout. You may cancel an order that hasn't shipped after ${BUYER_MAY_CANCEL_AFTER / DAY} days, and it is refunded automatically after ${UNSHIPPED_REFUNDED_AFTER / DAY}.`,
      `An order counts as delivered when you mark it received, or ${DELIVERED_AFTER / DAY} days after it ships. Report any problem before then. If you and the seller can't settle it, we decide whether it is refunded.`,
    ],
  },
  {
    heading: 'Getting paid',
    paragraphs: [
      `You need a payout account to sell gear or charge for an event or lesson. We keep ${ORDER_FEE_PERCENT}% of the price of gear, and nothing from shipping, tickets or lessons.`,
      `Money from a sale becomes yours on delivery. Money from an event or lesson becomes yours ${EARNINGS_HELD_AFTER_END / DAY} days after it ends.`,
    ],
  },
  {
    heading: 'Leaving',
    paragraphs: [
      `You can delete your account in Settings once you have no open sales. Send questions about these terms to ${supportEmail}.`,
    ],
  },
];

export default function TermsScreen() {
  return <DocumentScreen title="Terms" getSections={getSections} />;
}
