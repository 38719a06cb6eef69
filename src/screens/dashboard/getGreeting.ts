const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

/** Returns the greeting for the local hour of `time`. */
export function getGreeting(time: Date): string {
  const hour = time.getHours();
  if (hour < AFTERNOON_START_HOUR) return 'Good morning';
  return hour < EVENING_START_HOUR ? 'Good afternoon' : 'Good evening';
}
