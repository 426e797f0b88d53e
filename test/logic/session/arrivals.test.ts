import { expect, test } from 'vitest';
import { createSampleRoster, createSampleSchedule } from '@/dev/sampleData';
import { SHORT_NAMES } from '@/dev/sampleNames';
import { listAbsentMembers, resolveArrival } from '@/lib/session/arrivals';

const schedule = await createSampleSchedule({ playerCount: 10 });
const { members } = createSampleRoster(SHORT_NAMES.slice(0, 13));

test('a typed name finds its member whatever the case and width', () => {
  expect(resolveArrival(schedule, members, ' ｋｅｎｊｉ ')).toMatchObject({
    player: { key: 'member-10', label: 'Kenji' },
  });
});

test('the name of a player in the schedule resolves to that player', () => {
  expect(resolveArrival(schedule, [], 'aiko')).toEqual({ kind: 'player', player: schedule.players[0] });
});

test('an unknown name becomes a guest', () => {
  expect(resolveArrival(schedule, members, 'Zoe')).toMatchObject({
    player: { key: expect.stringMatching(/^guest-/), label: 'Zoe' },
  });
});

test('a name of 21 characters is refused', () => {
  expect(resolveArrival(schedule, members, 'x'.repeat(21))).toMatchObject({ kind: 'tooLong' });
});

test('suggestions ignore accents', () => {
  expect(listAbsentMembers(schedule, members, 'lucia ').map(({ name }) => name)).toEqual(['Lucía']);
});

test('suggestions are the absent members that match the text', () => {
  expect(listAbsentMembers(schedule, members, 'E').map(({ name }) => name)).toEqual(['Kenji', 'Mei']);
});
