import { fireEventAsync, screen } from '@testing-library/react-native';

export const pressByRole = async (role, name) => (
  fireEventAsync.press(await screen.findByRole(role, { name }))
);

export const pressButton = (name) => pressByRole('button', name);

export const typeText = async (label, text) => (
  fireEventAsync.changeText(await screen.findByLabelText(label), text)
);

export const findAlert = (name) => screen.findByRole('alert', { name });

export const pressText = async (text) => fireEventAsync.press(await screen.findByText(text));

export const pressLabel = async (label) => (
  fireEventAsync.press(await screen.findByLabelText(label))
);
