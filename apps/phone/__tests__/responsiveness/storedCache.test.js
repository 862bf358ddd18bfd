import { screen } from '@testing-library/react-native';
import { CACHE_KEY } from '../../src/services/cache';
import createPopulatedApp from '../support/populatedApp';

jest.useFakeTimers();

describe('the cache', () => {
  // Android can destroy the root view while the JavaScript runtime keeps running.
  it('should stay in storage after the root view unmounts', async () => {
    const app = createPopulatedApp();
    await app.render('shop');
    await screen.findByText('Tour driver');

    await screen.unmountAsync();
    await jest.advanceTimersByTimeAsync(5000);

    expect(await app.device.storage.getItem(CACHE_KEY)).toContain('Tour driver');
  });
});
