import DocumentScreen from '../../components/legal/DocumentScreen';

const getSections = ({ operatorName, supportEmail }) => [
  {
    heading: 'What we keep',
    paragraphs: [
      `${operatorName} keeps what Teeward needs to work: your e-mail address, a one-way hash of your password, your profile, and your swipes, messages, photos, events, bookings, listings, orders, addresses, payments, blocks and reports.`,
      'Our server logs which requests your account makes, and when. The app has no advertising or tracking, and never asks for a card number.',
    ],
  },
  {
    heading: 'Where you live',
    paragraphs: [
      "The app reads your phone's approximate location only when you ask it to, and uses it to find the nearest town. You can search for a town instead.",
      'Your home area is rounded to about a kilometre before it is stored. Other golfers see only a distance band, such as 5–15 km. We remove the location and other hidden details from every photo.',
    ],
  },
  {
    heading: 'What other golfers see',
    paragraphs: [
      "They see your name, photo, gender, handicap, level and vibes, the times when you're both free, and what you host, teach or sell. Anyone who can see an event can see who is going.",
      'They never see your e-mail address, birth year, home coordinates or payout account. A seller sees your shipping address only after you pay.',
    ],
  },
  {
    heading: 'Who else sees it',
    paragraphs: [
      'Our administrators can look up accounts, and they review reported content, applications, disputed orders and payouts. Chats are not end-to-end encrypted.',
      'Our e-mail provider carries the e-mails we send you, and our payment provider handles payments and payouts.',
    ],
  },
  {
    heading: 'On your phone',
    paragraphs: [
      "Your sign-in is kept in the phone's secure storage, and recent screens are saved for when you have no signal. Signing out removes both.",
    ],
  },
  {
    heading: 'Your choices',
    paragraphs: [
      'You can edit your profile, appear in Match only to golfers of your gender, block anyone and switch off each kind of notification.',
      'Deleting your account erases your profile, photos and saved addresses. Your messages stay in their chats without your name. We keep the records of payments, orders and disputes, with their photos, and your payout account if you are still owed money.',
      `For a copy of your data, or any question about it, write to ${supportEmail}.`,
    ],
  },
];

export default function PrivacyScreen() {
  return <DocumentScreen title="Privacy" getSections={getSections} />;
}
