// The round trip from the output to the input, measured from clicks that the input heard.

const LONGEST_ROUND_TRIP_SECONDS = 0.8;
const MATCH_SECONDS = 0.002;
/** An onset is reported this long before its attack. */
const ONSET_LEAD_SECONDS = 0.0005;

/** Returns undefined unless every click but at most one was heard after the same delay. */
export function measureRoundTrip(
  clickSeconds: readonly number[],
  onsetSeconds: readonly number[],
): number | undefined {
  const delays = clickSeconds
    .flatMap((click) => onsetSeconds.map((onset) => onset + ONSET_LEAD_SECONDS - click))
    .filter((delay) => delay >= 0 && delay <= LONGEST_ROUND_TRIP_SECONDS);
  const agreeing = delays
    .map((delay) => delays.filter((other) => Math.abs(other - delay) <= MATCH_SECONDS))
    .reduce((best, group) => (group.length > best.length ? group : best), []);
  if (agreeing.length < Math.max(3, clickSeconds.length - 1)) return undefined;
  return agreeing.sort((first, second) => first - second)[Math.floor(agreeing.length / 2)];
}
