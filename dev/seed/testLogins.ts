/** @file The accounts that `npm run dev` creates in the Authentication emulator. */

const PASSWORD = 'dawnring-dev';

export const WEARER_HISTORY_DAY_COUNT = 90;

export const TEST_LOGINS = {
  newUser: { label: 'New user', email: 'new-user@example.com', password: PASSWORD },
  wearer: {
    label: `Wearer with ${WEARER_HISTORY_DAY_COUNT} days of history`,
    email: 'wearer@example.com',
    password: PASSWORD,
  },
};
