import { CODE_LIFETIME } from '@teeward/rules/accounts/limits';
import { MINUTE } from '@teeward/rules/time';
import ActionBar from '../../components/layout/ActionBar';
import DocumentScreen from '../../components/legal/DocumentScreen';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';

const getSections = ({ operatorName, supportEmail }) => [
  {
    heading: 'Talk to us',
    paragraphs: [`Write to ${operatorName} at ${supportEmail}, from the address you sign in with. Include the order number or the event's name if there is one. We never ask for your password.`],
  },
  {
    heading: "My code didn't arrive",
    paragraphs: [`Check your spam folder and the address you typed, then choose Send a new code. Only the newest code works, for ${CODE_LIFETIME / MINUTE} minutes.`],
  },
  {
    heading: 'An order went wrong',
    paragraphs: ["Open it under Profile, Orders and choose Report a problem before it counts as delivered. The seller isn't paid while the problem is open."],
  },
  {
    heading: "I'm waiting for a refund",
    paragraphs: ['"Refund on its way" means that we have recorded it and keep sending it until the payment provider accepts. It goes back the way you paid.'],
  },
  {
    heading: 'Someone is bothering me',
    paragraphs: ["Open the menu on their profile to report or block them. They aren't told. If you are in danger, call your local emergency number first."],
  },
];

export default function SupportScreen() {
  const { clipboard, links } = useDevice();
  const showToast = useToast();

  const composeEmail = (address) => links.open(`mailto:${address}`).catch(() => {
    clipboard.copy(address);
    showToast(`This phone has no e-mail app, so we copied ${address} for you.`);
  });

  return (
    <DocumentScreen
      title="Support"
      getSections={getSections}
      renderFooter={({ supportEmail }) => (
        <ActionBar action={{ title: 'E-mail support', icon: 'mail-outline', onPress: () => composeEmail(supportEmail) }} />
      )}
    />
  );
}
