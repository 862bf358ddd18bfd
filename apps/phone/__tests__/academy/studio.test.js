import { fireEvent, screen } from '@testing-library/react-native';
import { createPage } from '../../../../dev/stand-ins/endpoints';
import { buildOffering, buildSession } from '../support/academyFixtures';
import { pressText } from '../support/interactions';
import createTestApp from '../support/testApp';

const SESSION_PATH = '/offerings/offering-1/sessions/session-1';

const renderAsInstructor = async (path) => {
  const app = createTestApp({ user: { isInstructor: true } });
  const offering = buildOffering({
    active: false, actions: ['edit'], sessions: [buildSession({ actions: ['edit', 'cancel'] })],
  });
  const user = {
    id: 'student-1', displayName: 'Priya Nair', handicap: null, level: 'new',
  };
  app.endpoints.setResponse('GET /offerings/mine', createPage('offerings', [offering]));
  app.endpoints.setResponse('GET /offerings/offering-1', { offering });
  app.endpoints.setResponse(`GET ${SESSION_PATH}/bookings`, createPage('bookings', [{ id: 'booking-1', user, canMessage: true }]));
  await app.render(path);
  return app;
};

describe('Studio', () => {
  it('should mark an inactive offering as hidden', async () => {
    await renderAsInstructor('studio');

    expect(await screen.findByText('Hidden')).toBeOnTheScreen();
  });
});

describe('OfferingEditor', () => {
  it('should ask for a payout account once there is a price', async () => {
    await renderAsInstructor('studio');
    await pressText('New offering');
    const priceInput = await screen.findByLabelText('Price per golfer');
    expect(screen.queryByText('Set up payouts')).toBeNull();

    fireEvent.changeText(priceInput, '40');

    expect(await screen.findByText('Set up payouts')).toBeOnTheScreen();
  });

  it('should require a location', async () => {
    await renderAsInstructor('studio');
    await pressText('New offering');
    await pressText('Save offering');

    expect(await screen.findByText('Choose a place.')).toBeOnTheScreen();
  });
});

describe('SessionBookings', () => {
  it('should list the students', async () => {
    await renderAsInstructor('offerings/offering-1');
    await pressText('1 of 4 booked');

    expect(await screen.findByText('Priya Nair')).toBeOnTheScreen();
  });
});

describe('SessionEditor', () => {
  it("should show the server's error and keep the input", async () => {
    const app = await renderAsInstructor('offerings/offering-1');
    const message = 'That overlaps another time of this offering.';
    app.endpoints.setError(`PATCH ${SESSION_PATH}`, {
      status: 400, code: 'invalid', message, fields: { startsAt: message },
    });
    await pressText('1 of 4 booked');
    await pressText('Edit time');
    fireEvent.changeText(await screen.findByLabelText('Length in minutes'), '120');
    await pressText('Save time');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Length in minutes')).toHaveDisplayValue('120');
  });
});

describe('Apply', () => {
  it("should require a shop's name", async () => {
    const app = createTestApp();
    app.endpoints.setResponse('GET /applications', createPage('applications'));
    await app.render('apply/shop');
    await pressText('Send application');

    expect(await screen.findByText("The shop's name is required.")).toBeOnTheScreen();
  });

  it("should show the admin's note after a rejection", async () => {
    const app = createTestApp();
    app.endpoints.setResponse('GET /applications', createPage('applications', [{
      role: 'instructor', state: 'rejected', details: 'Teaching since 2015.', decisionNote: 'Please add your member number.',
    }]));
    await app.render('apply/instructor');

    expect(await screen.findByText(/Please add your member number/)).toBeOnTheScreen();
  });
});
