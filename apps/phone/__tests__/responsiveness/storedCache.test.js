import {
  act, fireEvent, screen, waitFor,
} from '@testing-library/react-native';
import { CACHE_KEY } from '../../src/services/cache';
import createPopulatedApp from '../support/populatedApp';

jest.useFakeTimers();

const runPendingWrites = () => act(() => jest.advanceTimersByTimeAsync(3000));

describe('the cache', () => {
  // Android can destroy the root view while the JavaScript runtime keeps running.
  it('should stay in storage after the root view unmounts', async () => {
    const app = createPopulatedApp();
    await app.render('shop');
    await screen.findByText('Tour driver');

    await screen.unmountAsync();
    await runPendingWrites();

    expect(await app.device.storage.getItem(CACHE_KEY)).toContain('Tour driver');
  });

  it('should not be written again by a search, which is not persisted', async () => {
    const app = createPopulatedApp();
    await app.render('shop');
    await screen.findByText('Tour driver');
    await runPendingWrites();
    const setItem = jest.spyOn(app.device.storage, 'setItem');

    fireEvent.changeText(screen.getByLabelText('Search clubs, apparel, brands'), 'driver');
    await waitFor(() => expect(app.endpoints.getRequests('GET /listings').at(-1).query.q).toBe('driver'));
    await runPendingWrites();

    expect(setItem).not.toHaveBeenCalled();
  });
});
