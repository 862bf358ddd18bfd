import { screen } from '@testing-library/react-native';
import { FIXED_USER } from '../../../../dev/stand-ins/signIn';
import createTestApp from '../support/testApp';
import {
  findAlert, pressButton, pressByRole, typeText,
} from '../support/interactions';

const SCOTTSDALE = {
  name: 'Scottsdale', label: 'Scottsdale, Arizona, United States', lat: 33.50921, lng: -111.89903, country: 'US',
};

async function renderFilledIdentityStep() {
  const app = createTestApp({ user: null });
  await app.render();
  await typeText('Display name', 'Robin K.');
  await typeText('Birth year', ' 1990 ');
  await pressByRole('radio', 'Prefer not to say');
  return app;
}

async function acceptTermsAndContinue() {
  await pressByRole('switch', "I'm 18 or older and accept the terms");
  await pressButton('Continue');
}

async function submitGameStep() {
  await pressByRole('switch', 'No handicap yet');
  await pressByRole('radio', 'New to golf');
  await pressByRole('checkbox', 'Learning');
  await pressButton('Continue');
}

describe('OnboardingScreen', () => {
  it('should require the age and terms confirmation', async () => {
    await renderFilledIdentityStep();

    await pressButton('Continue');

    expect(await findAlert("Confirm that you're 18 or older and accept the terms.")).toBeOnTheScreen();
  });

  it('should require a gender for own-gender visibility', async () => {
    await renderFilledIdentityStep();

    await pressByRole('switch', 'Show me only to golfers of my gender');
    await acceptTermsAndContinue();

    expect(await findAlert(/^Choose your gender/)).toBeOnTheScreen();
  });

  it('should require a handicap or "No handicap yet"', async () => {
    await renderFilledIdentityStep();
    await acceptTermsAndContinue();
    await screen.findByText('Your game');

    await pressButton('Continue');

    expect(await findAlert('Type your handicap, or switch on "No handicap yet".')).toBeOnTheScreen();
  });

  it('should require a home area', async () => {
    await renderFilledIdentityStep();
    await acceptTermsAndContinue();
    await submitGameStep();

    await pressButton('Save profile');

    expect(await findAlert('Choose your home area.')).toBeOnTheScreen();
  });

  it('should send the values of all three steps in one request', async () => {
    const { device, endpoints } = await renderFilledIdentityStep();
    device.location.getCurrentPosition.mockResolvedValue({ status: 'granted', lat: 33.5234, lng: -111.8876 });
    endpoints.setResponse('GET /places', { places: [SCOTTSDALE] });
    endpoints.setResponse('PUT /profile', { user: FIXED_USER });

    await acceptTermsAndContinue();
    await submitGameStep();
    await pressButton(/^Home area/);
    await pressButton('Use my location');
    await screen.findByText(SCOTTSDALE.label);
    await pressByRole('checkbox', 'Monday midday');
    await pressButton('Save profile');

    await screen.findByRole('tab', { name: 'Match' });
    expect(endpoints.getRequests('PUT /profile').map(({ body }) => body)).toEqual([{
      displayName: 'Robin K.',
      photoUrl: null,
      gender: 'undisclosed',
      ownGenderOnly: false,
      birthYear: 1990,
      acceptedTerms: true,
      handicap: null,
      level: 'new',
      vibeTags: ['learning'],
      homeLabel: 'Scottsdale, Arizona, United States',
      homeLat: 33.50921,
      homeLng: -111.89903,
      homeCountry: 'US',
      radiusKm: 40,
      availability: [[false, true, false, false], ...Array(6).fill([false, false, false, false])],
    }]);
  });

  it('should allow signing out before a profile exists', async () => {
    await createTestApp({ user: null }).render();

    await pressButton('Account options');
    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });
});
