import WelcomeScreen from '../../screens/auth/WelcomeScreen';

export const signedOutScreens = [{ name: 'Welcome', component: WelcomeScreen }];

export const onboardingScreens = [];

/** Available both signed in and signed out. */
export const legalScreens = [];
