import RedeemCodeScreen from '../../screens/auth/RedeemCodeScreen';
import RequestCodeScreen from '../../screens/auth/RequestCodeScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import WelcomeScreen from '../../screens/auth/WelcomeScreen';
import AboutScreen from '../../screens/legal/AboutScreen';
import PrivacyScreen from '../../screens/legal/PrivacyScreen';
import SupportScreen from '../../screens/legal/SupportScreen';
import TermsScreen from '../../screens/legal/TermsScreen';
import OnboardingScreen from '../../screens/onboarding/OnboardingScreen';
import DeleteAccountScreen from '../../screens/profile/DeleteAccountScreen';

export const signedOutScreens = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignUp', component: RequestCodeScreen },
  { name: 'ResetPassword', component: RequestCodeScreen },
  { name: 'RedeemCode', component: RedeemCodeScreen },
];

export const onboardingScreens = [
  { name: 'Onboarding', component: OnboardingScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];

/** Available both signed in and signed out. */
export const legalScreens = [
  { name: 'Terms', path: 'terms', component: TermsScreen },
  { name: 'Privacy', path: 'privacy', component: PrivacyScreen },
  { name: 'Support', path: 'support', component: SupportScreen },
  { name: 'About', path: 'about', component: AboutScreen },
];
