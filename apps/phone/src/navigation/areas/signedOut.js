export const signedOutScreens = [
  { name: 'Welcome', load: () => require('../../screens/auth/WelcomeScreen') },
  { name: 'SignIn', load: () => require('../../screens/auth/SignInScreen') },
  { name: 'SignUp', load: () => require('../../screens/auth/RequestCodeScreen') },
  { name: 'ResetPassword', load: () => require('../../screens/auth/RequestCodeScreen') },
  { name: 'RedeemCode', load: () => require('../../screens/auth/RedeemCodeScreen') },
];

export const onboardingScreens = [
  { name: 'Onboarding', load: () => require('../../screens/onboarding/OnboardingScreen') },
  { name: 'DeleteAccount', load: () => require('../../screens/profile/DeleteAccountScreen') },
];

/** Available both signed in and signed out. */
export const legalScreens = [
  { name: 'Terms', path: 'terms', load: () => require('../../screens/legal/TermsScreen') },
  { name: 'Privacy', path: 'privacy', load: () => require('../../screens/legal/PrivacyScreen') },
  { name: 'Support', path: 'support', load: () => require('../../screens/legal/SupportScreen') },
  { name: 'About', path: 'about', load: () => require('../../screens/legal/AboutScreen') },
];
