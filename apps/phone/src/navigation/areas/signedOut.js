export const signedOutScreens = [];

export const onboardingScreens = [];

/** Available both signed in and signed out. */
export const legalScreens = [];
