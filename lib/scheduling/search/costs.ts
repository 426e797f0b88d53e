/** The cost of each earlier partnership, opposition and group of the same four. */
export const PAIRING_COSTS = { partner: 10, opponent: 3, group: 2 } as const;

/** The constraints, strictest first. Each outweighs those below it, so the last ones are relaxed first. */
export const PENALTIES = {
  brokenFixedPair: 1e11,
  separatedPair: 1e9,
  previousPartner: 2e7,
  repeatedMatch: 1e6,
  consecutiveRest: 2e4,
  sameGenderTeam: 600,
} as const;

/** The objective is the mean of the cost after each round plus this share of the final cost. */
export const FINAL_COST_WEIGHT = 0.4;
