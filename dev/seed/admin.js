/** @param {import('./world.js').World} _world */
export default async function seedAdmin(_world) {
  // Nothing of this area is seeded.
}
