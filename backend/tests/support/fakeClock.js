/** Noon in Portland, where the test homes are. */
const START_TIME = "2027-01-10T20:00:00.000Z";
export const TODAY = "2027-01-10";
export const DAY_MS = 24 * 60 * 60 * 1000;

export function createFakeClock() {
  let time = new Date(START_TIME);
  return {
    now: () => time,
    set(isoTime) {
      time = new Date(isoTime);
    },
    advance(milliseconds) {
      time = new Date(time.getTime() + milliseconds);
    },
    reset() {
      time = new Date(START_TIME);
    },
  };
}
