import { ADMIN_LOGIN, LOGINS, PASSWORD } from './logins.js';

const table = (rows) => {
  const widthOf = (column) => Math.max(...rows.map((row) => row[column].length));
  return rows
    .map((row) => `  ${row.map((cell, column) => cell.padEnd(widthOf(column))).join('  ')}`.trimEnd())
    .join('\n');
};

export const describeAddresses = (addresses) => table(Object.entries(addresses));

export const describeLogins = (seeded) => {
  if (!seeded) return 'There are no test logins, since only an empty database is seeded: set DATABASE_URL to a new one to get them.';
  const rows = [...LOGINS, ADMIN_LOGIN].map(({ email, name, role }) => [email, name, role]);
  return `Test logins, all with the password ${PASSWORD}\n${table(rows)}`;
};
