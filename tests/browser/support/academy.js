/** Adapts the `api` fixture to the interface that the integration tests' lesson factories take. */
export const toFactoryApi = (api) => ({ golfer: api.createGolfer, clock: api.ctx.clock });

export const clickButton = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

/** Screens lower in the stack stay in the DOM, so text is matched among visible elements only. */
export const getVisibleText = (page, text) => (
  page.getByText(text, { exact: true }).filter({ visible: true })
);
