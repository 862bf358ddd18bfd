export const signIn = (api, input) => api.post('/auth/sign-in', input);

export const requestSignUpCode = (api, input) => api.post('/auth/sign-up', input);

export const verifySignUp = (api, input) => api.post('/auth/verify', input);

export const requestResetCode = (api, input) => api.post('/auth/forgot-password', input);

export const resetPassword = (api, input) => api.post('/auth/reset-password', input);

export const changePassword = (api, input) => api.put('/profile/password', input);

export const deleteAccount = (api, input) => api.delete('/account', input);
