import { z } from 'zod';
import {
  COURT_RANGES,
  MAX_LEVEL,
  MAX_ROUND_COUNT,
  MIN_LEVEL,
  MIN_PLAYER_COUNT,
} from '@/lib/scheduling/sizes';
import { listMatchPlayers } from '@/lib/session/matches';
import type { Schedule } from '@/lib/session/types';

export const genderSchema = z.enum(['female', 'male']);
export const levelSchema = z.int().min(MIN_LEVEL).max(MAX_LEVEL);
const playerPairSchema = z.tuple([z.string(), z.string()]);

/** The options that Setup remembers and a schedule stores. */
export const optionFields = {
  start1234: z.boolean(),
  mixGroups: z.boolean(),
  fixedPairs: z.array(playerPairSchema),
  separatedPairs: z.array(playerPairSchema),
  mixedDoubles: z.boolean(),
  balanceLevels: z.boolean(),
  keepScores: z.boolean(),
};

const matchFields = {
  courtIndex: z.int().min(0).lt(COURT_RANGES.length),
  teamA: playerPairSchema,
  teamB: playerPairSchema,
};

const matchSchema = z.discriminatedUnion('state', [
  z.object({ ...matchFields, state: z.literal('pending') }),
  z.object({ ...matchFields, state: z.literal('running'), startedAt: z.number() }),
  z.object({
    ...matchFields,
    state: z.literal('done'),
    startedAt: z.number(),
    endedAt: z.number(),
    score: z.object({ teamA: z.int().min(0), teamB: z.int().min(0) }).optional(),
  }),
]);

const roundSchema = z.object({
  matches: z.array(matchSchema).min(1),
  resting: z.array(z.string()),
  sittingOut: z.array(z.string()),
});

const playerSchema = z.object({
  key: z.string(),
  label: z.string(),
  gender: genderSchema.optional(),
  level: levelSchema.optional(),
  hasLeft: z.boolean().optional(),
});

function hasOnlyKnownPlayers({ players, rounds, fixedPairs, separatedPairs }: Schedule): boolean {
  const knownKeys = new Set(players.map((player) => player.key));
  const roundKeys = rounds.flatMap((round) => [
    ...round.matches.flatMap(listMatchPlayers),
    ...round.resting,
    ...round.sittingOut,
  ]);
  return [...roundKeys, ...fixedPairs.flat(), ...separatedPairs.flat()].every((key) => knownKeys.has(key));
}

export const scheduleSchema: z.ZodType<Schedule> = z
  .object({
    id: z.int().min(1),
    seed: z.int(),
    createdAt: z.number(),
    mode: z.enum(['name', 'number']),
    players: z.array(playerSchema).min(MIN_PLAYER_COUNT),
    courtCount: z.int().min(1).max(COURT_RANGES.length),
    timerMinutes: z.int().min(0),
    ...optionFields,
    rounds: z.array(roundSchema).min(1).max(MAX_ROUND_COUNT),
  })
  .refine(hasOnlyKnownPlayers);
