import { renderAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';
import InProcessSocket from '../../../../dev/stand-ins/emitter';
import createEndpoints from '../../../../dev/stand-ins/endpoints';
import createSignIn, { FIXED_CREDENTIALS, FIXED_USER } from '../../../../dev/stand-ins/signIn';
import App from '../../App';
import createTestDevice from './testDevice';

const ABOUT = {
  currency: 'USD', publicUrl: 'https://teeward.example', operatorName: 'Teeward Ltd', supportEmail: 'help@teeward.example',
};

/**
 * Creates the stand-ins for one test. Set responses on `endpoints`, then call `render(path)` to
 * render the whole app, opened by the deep link `teeward://<path>`. `user` overrides the profile.
 */
export default function createTestApp({ isSignedIn = true, isOnline = true, user = {} } = {}) {
  const device = createTestDevice({ credentials: isSignedIn ? FIXED_CREDENTIALS : null, isOnline });
  const socket = new InProcessSocket();
  const endpoints = createEndpoints();
  const signIn = createSignIn(endpoints, user && { ...FIXED_USER, ...user });
  endpoints.setResponse('GET /auth/about', { about: ABOUT });
  const server = { url: ABOUT.publicUrl, http: endpoints.http, createSocket: () => socket };

  const render = (path) => {
    Linking.getInitialURL.mockResolvedValue(path ? `teeward://${path}` : null);
    Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
    return renderAsync(<App device={device} server={server} />);
  };

  return {
    device, endpoints, signIn, socket, render,
  };
}
