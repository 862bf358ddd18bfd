import { applyDefaults, clickFirst, fillField } from './helpers.js';

const IDENTITY_STEPS = [
  fillField('Display name', 'Robin V.'),
  fillField('Birth year', '1990'),
  clickFirst('radio', /Woman|Female/),
  clickFirst('switch', /accept the terms/),
  'Continue',
];

const GAME_STEPS = [
  fillField('Handicap', '14.2'), clickFirst('radio', 'Intermediate'), clickFirst('checkbox', 'Walking'), 'Continue',
];

export default {
  Welcome: { text: 'Find your people' },
  SignIn: { steps: ['Sign in'], text: 'Welcome back' },
  'SignIn-rejected': {
    steps: ['Sign in', fillField('E-mail', 'robin@example.com'), fillField('Password', 'wrong-password'), 'Sign in'],
    text: /don't match/,
  },
  SignUp: { steps: ['Create account'], text: 'Create your account' },
  ResetPassword: { steps: ['Sign in', 'Forgot password?'], text: 'Reset your password' },
  RedeemCode: {
    steps: ['Create account', fillField('E-mail', 'robin@example.com'), 'Send code'],
    text: 'Check your e-mail',
  },
  ...applyDefaults({ setUp: async (api) => ({ golfer: await api.createAccount() }) }, {
    Onboarding: { text: 'About you' },
    'Onboarding-menu': { steps: ['Account options'], text: 'Your account' },
    'Onboarding-game': { steps: IDENTITY_STEPS, text: 'Your game' },
    'Onboarding-schedule': { steps: [...IDENTITY_STEPS, ...GAME_STEPS], text: 'Where and when' },
  }),
};
