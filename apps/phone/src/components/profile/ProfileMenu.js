import MenuSection from './MenuSection';

export default function ProfileMenu({ me }) {
  return (
    <MenuSection
      title="Buying and selling"
      items={[
        {
          icon: 'wallet-outline', title: 'Payout account', subtitle: me.payoutAccountId ? 'Set up' : 'Not set up yet', screen: 'PayoutSetup',
        },
      ]}
    />
  );
}
