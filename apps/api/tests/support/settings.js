/** The environment that every test server needs, except `DATABASE_URL`. */
export const REQUIRED_SETTINGS = {
  JWT_SECRET: 'a secret that only the tests ever use',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'Teeward <hello@teeward.example>',
  PUBLIC_URL: 'http://teeward.example',
  HOST: '127.0.0.1',
  PORT: '0',
};
