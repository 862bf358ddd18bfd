/** Every seeded account has this password. */
export const PASSWORD = 'fairway-and-green';

export const emailOf = (key) => `${key}@teeward.example`;

const login = (key, name, role) => ({
  key, name, role, email: emailOf(key), password: PASSWORD,
});

/** The golfers whose stories the seed fills in most. `key` is theirs in seed/roster.js. */
export const LOGINS = [
  login('morgan', 'Morgan Reyes', 'Regular golfer'),
  login('alex', 'Alex Park', 'Host'),
  login('priya', 'Priya Nair', 'Beginner, no handicap'),
  login('elena', 'Elena Castillo', 'Instructor'),
  login('walt', 'Walt Brennan', 'Pro shop'),
];

export const ADMIN_LOGIN = login('admin', 'Admin', 'Admin console only');
