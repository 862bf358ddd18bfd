import { renderAsync, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry, Linking } from 'react-native';
import './nativeModules';

describe('the production entry point', () => {
  it('should render the signed-out app with the real device services', async () => {
    axios.defaults.adapter = () => Promise.reject(new Error('Network Error'));
    Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    jest.requireActual('../../index');
    const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === 'Teeward');
    const Teeward = getComponent();

    await renderAsync(<Teeward />);

    expect(await screen.findByText('Teeward')).toBeOnTheScreen();
  });
});
