/** @param {import('./world.js').World} _world */
export default async function seedSocial(_world) {
  // Nothing of this area is seeded.
}
