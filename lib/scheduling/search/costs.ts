/** The cost of each earlier partnership, opposition and group of the same four. */
export const PAIRING_COSTS = { partner: 10, opponent: 3, group: 2 } as const;

/** The constraints, strictest first. Each outweighs those below it, so the last ones are relaxed first. */
export const PENALTIES = {
  brokenFixedPair: 1e10,
  separatedPair: 2e8,
  previousPartner: 5e6,
  repeatedMatch: 2e5,
  consecutiveRest: 5e3,
  sameGenderTeam: 400,
} as const;
