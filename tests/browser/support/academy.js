/** Adapts the `api` fixture to the interface that the integration tests' lesson factories take. */
export const toFactoryApi = (api) => ({ golfer: api.createGolfer, clock: api.ctx.clock });
