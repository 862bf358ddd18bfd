import {
  requestResetCode, requestSignUpCode, resetPassword, verifySignUp,
} from '../../services/authService';

/**
 * The two flows that exchange an e-mailed code for a session, keyed by the route of their first
 * screen. `formatSentMessage` must be true whether or not `email` has an account.
 */
export default {
  SignUp: {
    requestCode: requestSignUpCode,
    redeemCode: verifySignUp,
    title: 'Create your account',
    description: "We'll e-mail you a code to check that the address is yours. Other golfers never see it.",
    formatSentMessage: (email) => `We've written to ${email}. If it's new to Teeward, the e-mail has your code.`,
    passwordLabel: 'Password',
    submitTitle: 'Create account',
  },
  ResetPassword: {
    requestCode: requestResetCode,
    redeemCode: resetPassword,
    title: 'Reset your password',
    description: "We'll e-mail you a code to choose a new one. That signs you out on every other phone.",
    formatSentMessage: (email) => `If ${email} has a Teeward account, a code is on its way.`,
    passwordLabel: 'New password',
    submitTitle: 'Reset password',
  },
};
