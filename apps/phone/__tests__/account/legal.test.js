import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import createTestApp from '../support/testApp';

describe('legal screens', () => {
  it.each(['Terms', 'Privacy', 'Support'])("should show the operator's name and address on %s while signed out", async (title) => {
    await createTestApp({ isSignedIn: false }).render();

    await pressButton(title);

    expect(await screen.findByText(/Teeward Ltd/)).toBeOnTheScreen();
    expect(screen.getByText(/help@teeward\.example/)).toBeOnTheScreen();
  });

  it('should credit GeoNames and Natural Earth on About', async () => {
    await createTestApp().render('about');

    expect(await screen.findByText(/GeoNames.*CC BY 4\.0/)).toBeOnTheScreen();
    expect(screen.getByText(/Natural Earth/)).toBeOnTheScreen();
  });

  it('should open the e-mail app with the support address', async () => {
    const app = createTestApp();
    await app.render('support');

    await pressButton('E-mail support');

    expect(app.device.links.open).toHaveBeenCalledWith('mailto:help@teeward.example');
  });

  it('should copy the support address when no app handles mailto', async () => {
    const app = createTestApp();
    app.device.links.open.mockRejectedValue(new Error('No activity found'));
    await app.render('support');

    await pressButton('E-mail support');

    expect(app.device.clipboard.copy).toHaveBeenCalledWith('help@teeward.example');
  });
});
