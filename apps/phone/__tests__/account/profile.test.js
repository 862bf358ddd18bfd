import { screen, waitFor } from '@testing-library/react-native';
import { FIXED_USER } from '../../../../dev/stand-ins/signIn';
import createTestApp from '../support/testApp';
import { pressButton, typeText } from '../support/interactions';

describe('ProfileScreen', () => {
  it.each([[-2.4, '+2.4'], [0, '0.0'], [null, 'None yet']])('should show handicap %p as %p', async (handicap, expected) => {
    await createTestApp({ user: { handicap } }).render('profile');

    expect(await screen.findByLabelText(`Handicap: ${expected}`)).toBeOnTheScreen();
  });

  it("should share the link to the golfer's share page", async () => {
    const app = createTestApp();
    await app.render('profile');

    await pressButton('Share profile');

    expect(app.device.share.shareText)
      .toHaveBeenCalledWith(expect.stringContaining(`https://teeward.example/share/golfers/${FIXED_USER.id}`));
  });
});

describe('ProfileEditorScreen', () => {
  async function renderEditor(user) {
    const app = createTestApp({ user });
    app.endpoints.setResponse('PATCH /profile', { user: FIXED_USER });
    await app.render('profile/edit');
    return app;
  }

  async function saveProfile({ endpoints }) {
    await pressButton('Save profile');
    await screen.findByText('Profile saved');
    return endpoints.getRequests('PATCH /profile')[0].body;
  }

  it('should send only the edited fields', async () => {
    const app = await renderEditor({ handicap: -2.4 });

    await typeText('Display name', 'Robin K.');

    expect(await saveProfile(app)).toEqual({ displayName: 'Robin K.' });
  });

  it('should send a null photoUrl after the photo is removed', async () => {
    const app = await renderEditor({ photoUrl: `/photos/${FIXED_USER.id}.jpg` });

    await pressButton('Change photo');
    await pressButton('Remove photo');

    expect(await saveProfile(app)).toEqual({ photoUrl: null });
  });

  it('should disable saving while a photo uploads', async () => {
    const { device, endpoints } = await renderEditor();
    device.photoPicker.pick.mockResolvedValue({ status: 'picked', photos: [{ uri: 'file:///me.jpg', file: 'bytes' }] });
    endpoints.setResponse('POST /photos', () => new Promise(() => {}));

    await pressButton('Add a photo');
    await pressButton('Take a photo');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Save profile' })).toBeDisabled());
  });
});

describe('PayoutSetupScreen', () => {
  it('should return to the previous screen with the updated profile', async () => {
    const app = createTestApp();
    app.endpoints.setResponse('PUT /profile/payout-account', ({ body }) => ({ user: { ...FIXED_USER, ...body } }));
    await app.render('profile');

    await pressButton(/^Payout account/);
    await typeText('Payout account ID', 'acct_4417');
    await pressButton('Save payout account');

    expect(await screen.findByText('Ready for payouts')).toBeOnTheScreen();
  });
});
