/** Two sightings further apart than this are not of one steady aim. */
const STEADY_WITHIN_MS = 2000;

/**
 * Filters a camera's readings. One frame can be misread, and a rack shows several tubes, so a code
 * passes only when two readings in a row agree. It then does not pass again until another has.
 */
export function steadyReading(): (code: string, at: number) => boolean {
  let last: { code: string; at: number } | undefined;
  let passed: string | undefined;
  return (code, at) => {
    const agrees = last?.code === code && at - last.at <= STEADY_WITHIN_MS;
    last = { code, at };
    if (!agrees || code === passed) return false;
    passed = code;
    return true;
  };
}
