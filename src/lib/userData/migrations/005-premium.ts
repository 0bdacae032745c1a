/** One row, present only while the backend's last verdict on the stored token was Premium. */
export const createPremiumTables = [
  'CREATE TABLE device_premium (id INTEGER PRIMARY KEY CHECK (id = 1), verified_at INTEGER NOT NULL) STRICT',
];
