export const ABOUT_KEY = ['about'];
export const PROFILE_KEY = ['profile'];

export const getAbout = async (api) => (await api.get('/auth/about')).about;

export const getProfile = async (api) => (await api.get('/profile')).user;

export const createProfile = async (api, profile) => (await api.put('/profile', profile)).user;

export const updateProfile = async (api, changes) => (await api.patch('/profile', changes)).user;

export const savePayoutAccount = async (api, input) => (await api.put('/profile/payout-account', input)).user;
