const defineClub = (clubType, flex, loft, hand = 'right') => ({
  category: 'clubs', clubType, flex, loft, hand,
});
const defineApparel = (size) => ({ category: 'apparel', size });
const ACCESSORY = { category: 'accessories' };

/**
 * By key: seller, brand, title, picture ("kind color"), details, condition, price and shipping in
 * minor units, quantity and description. Oldest first. The brands are fictional.
 */
export default {
  blades: ['hana', 'Kestrel', 'Muscle-back irons, 4–PW', 'irons black', defineClub('iron_set', 'stiff'), 'good', 36500, 2400, 1, 'Two seasons old, with honest bag chatter. Standard length and lie.'],
  chipper: ['nora', 'Linkside', 'Wide-sole sand wedge', 'wedge grey', defineClub('wedge', 'ladies', 56), 'good', 3200, 900, 1, 'Gets out of any bunker. I finally took a lesson instead.'],
  windshirt: ['tess', 'Heather & Gorse', 'Half-zip windshirt', 'jacket red', defineApparel('S'), 'like_new', 4200, 700, 1, 'Worn twice. Packs into its own pocket.'],
  mallet: ['ray', 'Truline', 'Centre-shaft mallet, 34"', 'putter red', defineClub('putter'), 'good', 9500, 1200, 1, 'Face balanced, with a midsize grip and its headcover.'],
  laser: ['curtis', 'Pinpoint', 'Pocket laser rangefinder', 'rangefinder white', ACCESSORY, 'good', 7900, 600, 1, 'Locks on to the flag out to 300 yards. New battery.'],
  sevenWood: ['imani', 'Arroyo', '7 wood, 21°', 'fairwayWood blue', defineClub('fairway_wood', 'regular', 21), 'good', 7000, 1250, 1, 'High and soft from 170. A few marks on the sole.'],
  sundayBag: ['morgan', 'Looper', 'Canvas Sunday bag', 'standBag tan', ACCESSORY, 'good', 5500, 1500, 1, 'Holds nine clubs. Perfect for a twilight nine.'],
  lobWedge: ['morgan', 'Kestrel', 'Lob wedge, 60°', 'wedge black', defineClub('wedge', 'regular', 60), 'like_new', 6800, 900, 1, 'Ten rounds old, and more loft than I can be trusted with.'],
  rescue: ['alex', 'Arroyo', '3 hybrid, 19°', 'hybrid black', defineClub('hybrid', 'extra_stiff', 19), 'good', 8500, 1100, 1, 'Tour shaft, tipped an inch. Flies flat.'],
  leftyIrons: ['jordan', 'Linkside', 'Left-handed irons, 6–SW', 'irons blue', defineClub('iron_set', 'regular', null, 'left'), 'good', 21000, 2400, 1, 'Forgiving cavity backs on graphite shafts. Regripped last spring.'],
  waterproof: ['moira', 'Heather & Gorse', 'Links waterproof jacket', 'jacket green', defineApparel('L'), 'new', 18900, 2200, 6, 'Taped seams and a quiet shell. Tested in a proper sideways rain.'],
  ropeCap: ['hank', 'Pecan Bend', 'Rope cap', 'cap orange', defineApparel('One size'), 'new', 2800, 500, 24, 'Five panels, a snap back and our pecan on the front.'],
  pushCart: ['sam', 'Looper', 'Three-wheel push cart', 'pushCart blue', ACCESSORY, 'fair', 6000, 3500, 1, 'Scuffed, but rolls true and folds in one move. The brake works.'],
  seniorDriver: ['nora', 'Linkside', 'Lightweight driver, 12°', 'driver white', defineClub('driver', 'senior', 12), 'good', 7500, 1250, 1, 'Draw biased and easy to launch. Comes with its headcover.'],
  bladePutter: ['elena', 'Truline', 'Milled blade putter, 33"', 'putter grey', defineClub('putter'), 'like_new', 16500, 1200, 1, 'From my teaching studio, and only ever used indoors.'],
  threeWood: ['brett', 'Arroyo', 'Tour 3 wood, 15°', 'fairwayWood black', defineClub('fairway_wood', 'extra_stiff', 15), 'good', 11900, 1250, 1, 'Low spin. No sky marks, and light wear on the face.'],
  spikeless: ['kim', 'Dewsweeper', 'Spikeless shoes', 'shoes white', defineApparel('US 10'), 'new', 11000, 0, 8, 'Waterproof leather that goes from the car to the first tee.'],
  starterHybrid: ['kim', 'Linkside', 'Women’s 5 hybrid, 26°', 'hybrid pink', defineClub('hybrid', 'ladies', 26), 'new', 9900, 1100, 5, 'The easiest club in the shop to get in the air.'],
  slopeLaser: ['kim', 'Pinpoint', 'Slope rangefinder', 'rangefinder black', ACCESSORY, 'new', 19900, 0, 7, 'A slope switch for competitions, and a magnet for the cart.'],
  glove: ['walt', 'Saguaro', 'Cabretta leather glove', 'glove white', { ...ACCESSORY, size: 'ML' }, 'new', 2200, 400, 60, 'Worn on the left hand. Thin, soft and good in the heat.'],
  balls: ['walt', 'Meridian', 'Tour balls, one dozen', 'balls green', ACCESSORY, 'new', 4400, 600, 80, 'Three pieces with a urethane cover. They stop where they land.'],
  shopCap: ['walt', 'Saguaro', 'Club crest cap', 'cap green', defineApparel('One size'), 'new', 2600, 500, 40, 'Light, vented and adjustable.'],
  gapWedge: ['walt', 'Kestrel', 'Milled gap wedge, 52°', 'wedge grey', defineClub('wedge', 'stiff', 52), 'new', 13900, 900, 12, 'Ten degrees of bounce. We bend loft and lie for free: just message us.'],
  lowSpinDriver: ['alex', 'Arroyo', 'Low-spin driver, 9°', 'driver navy', defineClub('driver', 'stiff', 9), 'like_new', 27500, 1250, 1, 'Six rounds old. Wrench and headcover included.'],
  sleeveless: ['morgan', 'Heather & Gorse', 'Women’s performance polo', 'polo pink', defineApparel('S'), 'like_new', 2400, 500, 1, 'A prize in the wrong size.'],
  standBag: ['tess', 'Looper', 'Light stand bag', 'standBag red', ACCESSORY, 'good', 8500, 1800, 1, 'Under four pounds, with a double strap. Every zip works.'],
  polo: ['walt', 'Saguaro', 'Piqué polo, navy', 'polo navy', defineApparel('M'), 'new', 3800, 0, 30, 'Breathable cotton blend with a collar that stays put.'],
  forgedIrons: ['ray', 'Kestrel', 'Forged irons, 5–PW', 'irons grey', defineClub('iron_set', 'regular'), 'good', 42000, 2400, 1, 'Six clubs on steel shafts. The grooves are sharp and the grips are new.'],
  leftyDriver: ['dana', 'Arroyo', 'Tour driver, 10.5°', 'driver black', defineClub('driver', 'stiff', 10.5, 'left'), 'like_new', 10000, 1250, 1, 'Played for half a season. The crown is spotless. Comes with its headcover.'],
};
