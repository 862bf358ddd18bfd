import { expect } from '@playwright/test';

// A string `name` must match in full. `scope` is a page or a locator.

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getHeading = (scope, name) => scope.getByRole('heading', { name, exact: true });

export const getTextbox = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export const getAlert = (scope, text) => scope.getByRole('alert').filter({ hasText: text });

/** Screens lower in the stack stay in the DOM, so text is matched among visible elements only. */
export const getVisibleText = (scope, text, { exact = true } = {}) => (
  scope.getByText(text, { exact }).filter({ visible: true })
);

export const clickButton = (scope, name) => getButton(scope, name).click();

export const expectHeading = (scope, name) => expect(getHeading(scope, name)).toBeVisible();

/** Expects a visible element that contains `text`. */
export const expectText = (scope, text) => (
  expect(getVisibleText(scope, text, { exact: false })).toBeVisible()
);
