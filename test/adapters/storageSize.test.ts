import { createSampleSchedule } from '@/dev/sampleData';
import { getScheduleValues, writeStoredValues } from '@/dev/storedValues';
import { MAX_MEMBER_COUNT } from '@/lib/roster/members';
import { MAX_NAME_LENGTH } from '@/lib/roster/names';
import type { Member } from '@/lib/roster/types';
import { MAX_PLAYER_COUNT, MAX_ROUND_COUNT, MAX_TOTAL_PLAYER_COUNT } from '@/lib/scheduling/sizes';
import { listMatches } from '@/lib/session/matches';
import { MAX_SCORE, setScore } from '@/lib/session/matchTransitions';
import type { PlayerPair, Schedule } from '@/lib/session/types';
import { MAX_EARLIER_SCHEDULE_COUNT } from '@/store/useScheduleStore';
import { MemoryStorage } from '@/test/fakes/MemoryStorage';

const ANDROID_DATABASE_LIMIT_BYTES = 6 * 1024 * 1024;

/** Every field is set, ids have 12 characters, and each character of a name takes 3 bytes. */
const members: Member[] = Array.from({ length: MAX_MEMBER_COUNT }, (_, index) => ({
  id: String(index).padStart(12, '0'),
  name: '藤'.repeat(MAX_NAME_LENGTH),
  createdAt: Date.now(),
  gender: 'female',
  level: 5,
}));

/** Returns a finished schedule of 20 players, 3 courts and 30 rounds, with scores, pairs and 20 players who left. */
async function createLargestSchedule(): Promise<Schedule> {
  const players = members.slice(0, MAX_TOTAL_PLAYER_COUNT).map(({ id, name, gender, level }, index) => ({
    key: id,
    label: name,
    gender,
    level,
    hasLeft: index >= MAX_PLAYER_COUNT,
  }));
  const schedule = await createSampleSchedule({
    players: players.slice(0, MAX_PLAYER_COUNT),
    courtCount: 3,
    roundCount: MAX_ROUND_COUNT,
    doneRoundCount: MAX_ROUND_COUNT,
    seed: 2 ** 32 - 1,
  });
  const pairs = Array.from({ length: MAX_PLAYER_COUNT }, (_, index): PlayerPair => [
    players[2 * index].key,
    players[2 * index + 1].key,
  ]);
  return listMatches(schedule).reduce<Schedule>(
    (result, match) => setScore(result, match, { teamA: MAX_SCORE, teamB: MAX_SCORE }),
    { ...schedule, players, fixedPairs: pairs.slice(0, 10), separatedPairs: pairs.slice(10) },
  );
}

test("the largest history and roster fit in AsyncStorage's 6 MB on Android", async () => {
  const schedule = await createLargestSchedule();
  const schedules = Array.from({ length: MAX_EARLIER_SCHEDULE_COUNT + 1 }, (_, index) => ({
    ...schedule,
    id: index + 1,
  }));
  const storage = new MemoryStorage();
  await writeStoredValues(storage, {
    roster: { members, attendingIds: members.map((member) => member.id) },
    ...getScheduleValues(...schedules),
  });
  const byteCount = Buffer.byteLength([...storage.values].flat().join(''));
  expect(byteCount).toBeLessThan(ANDROID_DATABASE_LIMIT_BYTES);
});
