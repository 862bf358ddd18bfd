export const FIXED_USER = {
  id: '5b0e7c0e-6a54-4f0b-9a55-0d5c5f0a7e01',
  email: 'morgan@teeward.example',
  displayName: 'Morgan Reyes',
  photoUrl: null,
  gender: 'female',
  birthYear: 1988,
  handicap: 16.8,
  level: 'intermediate',
  vibeTags: ['relaxed', 'walking'],
  availability: Array.from({ length: 7 }, (_, dayIndex) => [dayIndex >= 5, false, false, false]),
  homeLat: 33.51,
  homeLng: -111.9,
  homeLabel: 'Scottsdale, Arizona, United States',
  homeCountry: 'US',
  radiusKm: 40,
  ownGenderOnly: false,
  isInstructor: false,
  isShop: false,
  shopName: null,
  payoutAccountId: null,
  status: 'active',
  createdAt: '2030-01-01T00:00:00.000Z',
};

export const FIXED_CREDENTIALS = {
  accountId: FIXED_USER.id, accessToken: 'fixed-access-token', refreshToken: 'fixed-refresh-token',
};

/** Registers the sign-in routes on `endpoints`. Any password signs in as `user`. */
export default function createSignIn(endpoints, user = FIXED_USER) {
  endpoints.setResponse('POST /auth/sign-in', { ...FIXED_CREDENTIALS, user });
  endpoints.setResponse('POST /auth/refresh', FIXED_CREDENTIALS);
  endpoints.setResponse('POST /auth/sign-out', {});
  endpoints.setResponse('GET /profile', { user });

  return {
    /** Makes sign-in and token refresh respond with 401 and `message`. */
    rejectCredentials: (message = "That e-mail and password don't match.") => {
      const error = { status: 401, code: 'unauthenticated', message };
      endpoints.setError('POST /auth/sign-in', error);
      endpoints.setError('POST /auth/refresh', error);
    },
  };
}
