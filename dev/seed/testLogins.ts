export const TEST_PASSWORD = 'rotorvia-dev-1';

/** The accounts of the development database. */
export const TEST_LOGINS = {
  engineer: { description: 'With data', email: 'engineer@riverside.example' },
  technician: { description: 'Colleague', email: 'technician@riverside.example' },
  empty: { description: 'No data', email: 'engineer@northfield.example' },
};
