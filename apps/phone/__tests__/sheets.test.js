import { screen } from '@testing-library/react-native';
import { pressButton } from './support/interactions';
import createTestApp from './support/testApp';

const openFilterSheet = async () => {
  await createTestApp().render('events');
  await pressButton('Filters');
  await screen.findByRole('button', { name: 'Show events' });
};

// Queries skip the elements that are hidden from screen readers.
describe('Screen readers', () => {
  it('should not reach the screen behind a sheet', async () => {
    await openFilterSheet();

    expect(screen.queryByRole('tab', { name: 'Events' })).toBeNull();
  });

  it('should not reach a sheet behind another sheet', async () => {
    await openFilterSheet();

    await pressButton(/^First day/);

    expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Show events' })).toBeNull();
  });

  it('should reach the screen again after the sheet closes', async () => {
    await openFilterSheet();

    await pressButton('Close');

    expect(await screen.findByRole('tab', { name: 'Events' })).toBeOnTheScreen();
  });
});
