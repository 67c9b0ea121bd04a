/** A Saturday, in the machine's time zone. Every test starts at this time. */
export const NOW = new Date("2027-01-09T18:00:00");
export const TODAY = "2027-01-09";
