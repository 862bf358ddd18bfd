export const getAbout = async (api) => (await api.get('/auth/about')).about;

export const getProfile = async (api) => (await api.get('/profile')).user;
