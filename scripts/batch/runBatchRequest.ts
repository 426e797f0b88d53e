import { z } from 'zod';
import { findOptionConflicts } from '@/lib/scheduling/findOptionConflicts';
import { findRelaxations } from '@/lib/scheduling/findRelaxations';
import { generateSchedule } from '@/lib/scheduling/generateSchedule';
import { createOpenRounds } from '@/lib/scheduling/rounds';
import { listValidCourtCounts, MAX_ROUND_COUNT } from '@/lib/scheduling/sizes';
import type { PlannedRound, ScheduleRequest } from '@/lib/scheduling/types';

const teamSchema = z.tuple([z.int(), z.int()]);

const changeSchema = z.object({
  roundIndex: z.int().min(0),
  activePlayers: z.array(z.int()),
  courtCount: z.int().optional(),
  sittingOutPlayers: z.array(z.int()).default([]),
});

const requestSchema = z.object({
  playerCount: z.int(),
  courtCount: z.int(),
  roundCount: z.int().min(1).max(MAX_ROUND_COUNT),
  seed: z.int(),
  start1234: z.boolean().default(false),
  mixGroups: z.boolean().default(false),
  changes: z.array(changeSchema).default([]),
  fixedPairs: z.array(teamSchema).optional(),
  separatedPairs: z.array(teamSchema).optional(),
  genders: z.array(z.enum(['female', 'male']).nullable()).optional(),
  levels: z.array(z.int().nullable()).optional(),
});

type BatchRequest = z.infer<typeof requestSchema>;

export type BatchResult = { elapsedMs: number; rounds: (PlannedRound & { relaxedCourts: number[] })[] };

/** Generates the schedule for one parsed line of the batch. Rejects when input is not a valid request. */
export async function runBatchRequest(input: unknown): Promise<BatchResult> {
  const parsed = requestSchema.safeParse(input);
  if (!parsed.success) throw new TypeError(z.prettifyError(parsed.error));
  const startTime = performance.now();
  const rounds = await generateWithChanges(parsed.data);
  const elapsedMs = performance.now() - startTime;
  const relaxations = findRelaxations(rounds, parsed.data.fixedPairs ?? []);
  return {
    elapsedMs,
    rounds: rounds.map((round, roundIndex) => ({
      ...round,
      relaxedCourts: relaxations[roundIndex].flatMap((found, courtIndex) =>
        found.length > 0 ? [courtIndex] : [],
      ),
    })),
  };
}

async function generateWithChanges(batchRequest: BatchRequest): Promise<PlannedRound[]> {
  const { changes, roundCount, genders, levels } = batchRequest;
  const playerCount = Math.max(
    batchRequest.playerCount,
    ...changes.flatMap(({ activePlayers }) => activePlayers.map((player) => player + 1)),
  );
  // genders and levels may omit the players who arrive later.
  const padEntries = <Entry>(entries: Entry[] | undefined): (Entry | null)[] | undefined =>
    entries && entries.length >= batchRequest.playerCount
      ? Array.from({ length: Math.max(playerCount, entries.length) }, (_, player) => entries[player] ?? null)
      : entries;
  const generateRounds = (rounds: ScheduleRequest['rounds']): Promise<PlannedRound[]> =>
    generateSchedule({
      ...batchRequest,
      playerCount,
      genders: padEntries(genders),
      levels: padEntries(levels),
      rounds,
    });

  let { courtCount } = batchRequest;
  validateSize(batchRequest.playerCount, courtCount);
  const [conflict] = findOptionConflicts({ ...batchRequest, playerCount });
  if (conflict)
    throw new RangeError(`the options have the conflict ${conflict.kind} for players [${conflict.players}]`);
  let rounds = await generateRounds(createOpenRounds(batchRequest.playerCount, courtCount, roundCount));

  for (const change of changes) {
    const { roundIndex, activePlayers } = change;
    if (roundIndex >= roundCount)
      throw new RangeError(`roundIndex ${roundIndex} is not below roundCount ${roundCount}`);
    courtCount = change.courtCount ?? courtCount;
    validateSize(activePlayers.length, courtCount);
    rounds = await generateRounds(
      rounds.map((round, index) => {
        if (index < roundIndex) return { kind: 'fixed', ...round };
        const sittingOutPlayers = index === roundIndex ? change.sittingOutPlayers : [];
        return { kind: 'open', courtCount, activePlayers, sittingOutPlayers };
      }),
    );
  }
  return rounds;
}

function validateSize(playerCount: number, courtCount: number): void {
  if (!listValidCourtCounts(playerCount).includes(courtCount)) {
    throw new RangeError(`courtCount ${courtCount} does not fit playerCount ${playerCount}`);
  }
}
