import { beforeEach } from 'vitest';

/** Friday 8 January 2027, 10:00 in London. */
const START_TIME = '2027-01-08T10:00:00Z';

let currentTime = new Date(START_TIME);

/** A clock that moves only when a test moves it. */
export const clock = {
  now: () => currentTime,
  setTime(time) {
    currentTime = new Date(time);
  },
  advanceTime({ hours = 0, minutes = 0, seconds = 0 }) {
    currentTime = new Date(currentTime.getTime() + ((hours * 60 + minutes) * 60 + seconds) * 1000);
  },
};

beforeEach(() => clock.setTime(START_TIME));
