/** The public OpenTimestamps calendars and a public Esplora API. None needs an account. */
export const ledgerDefaults = {
  calendarUrls: [
    "https://a.pool.opentimestamps.org",
    "https://b.pool.opentimestamps.org",
    "https://a.pool.eternitywall.com",
    "https://ots.btc.catallaxy.com",
  ],
  upgradeUrls: [
    "https://*.calendar.opentimestamps.org",
    "https://*.calendar.eternitywall.com",
    "https://*.calendar.catallaxy.com",
  ],
  headerSourceUrl: "https://blockstream.info/api",
};
