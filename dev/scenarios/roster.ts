import { createSampleRoster } from '@/dev/sampleData';
import { JAPANESE_NAMES, LONG_NAMES, SHORT_NAMES } from '@/dev/sampleNames';
import type { StoredValues } from '@/dev/storedValues';
import { MAX_MEMBER_COUNT } from '@/lib/roster/members';
import type { Roster } from '@/lib/roster/types';
import { DEFAULT_SETUP_VALUES } from '@/lib/setup/defaultSetupValues';
import type { SetupValues } from '@/lib/setup/types';
import type { Scenario } from './Scenario';

const ABSENT_IDS = ['member-2', 'member-6', 'member-12', 'member-15'];

const ALL_OPTIONS: Partial<SetupValues> = {
  fixedPairs: [
    ['member-0', 'member-1'],
    ['member-2', 'member-3'],
  ],
  separatedPairs: [['member-4', 'member-5']],
  mixedDoubles: true,
  balanceLevels: true,
  keepScores: true,
};

/** Returns 18 members, of whom 14 attend. */
function createClubRoster(names: readonly string[] = SHORT_NAMES): Roster {
  const { members, attendingIds } = createSampleRoster(names.slice(0, 18));
  return { members, attendingIds: attendingIds.filter((id) => !ABSENT_IDS.includes(id)) };
}

function addTraits(roster: Roster): Roster {
  const members = roster.members.map((member, index) =>
    index % 5 === 4
      ? member
      : {
          ...member,
          gender: index % 2 === 0 ? ('female' as const) : ('male' as const),
          level: ((index * 3) % 5) + 1,
        },
  );
  return { ...roster, members };
}

function createLargestRoster(): Roster {
  const names = Array.from(
    { length: MAX_MEMBER_COUNT },
    (_, index) => `${SHORT_NAMES[index % 20]} ${String.fromCharCode(65 + Math.floor(index / 20))}.`,
  );
  return createSampleRoster(names, 23);
}

function createScenario(
  name: string,
  route: string,
  roster?: Roster,
  setup?: Partial<SetupValues>,
): Scenario {
  const createStoredValues = (): StoredValues => ({
    ...(roster && { roster }),
    ...(setup && { setup: { ...DEFAULT_SETUP_VALUES, ...setup } }),
  });
  return { name, route, createStoredValues };
}

export const rosterScenarios: Scenario[] = [
  createScenario('empty-roster', '/roster'),
  createScenario('full-roster', '/roster', createClubRoster()),
  createScenario('long-names-roster', '/roster', createClubRoster(LONG_NAMES)),
  createScenario('japanese-roster', '/roster', createSampleRoster(JAPANESE_NAMES, 3)),
  createScenario('largest-roster', '/roster', createLargestRoster()),
  createScenario('count-picker', '/count', undefined, { playerCount: 11 }),
  createScenario('setup', '/setup', createClubRoster(), { timerMinutes: 12 }),
  createScenario('setup-eight-players', '/setup', undefined, { mode: 'number', playerCount: 8 }),
  createScenario('setup-no-players', '/setup'),
  createScenario('setup-warning', '/setup', undefined, {
    mode: 'number',
    playerCount: 5,
    timerMinutes: 15,
    fixedPairs: [['#1', '#2']],
  }),
  createScenario('setup-conflict', '/setup', createClubRoster(LONG_NAMES), {
    start1234: true,
    fixedPairs: [['member-0', 'member-7']],
  }),
  createScenario('pairing', '/pairing', addTraits(createClubRoster()), ALL_OPTIONS),
  createScenario('pairing-long-names', '/pairing', addTraits(createClubRoster(LONG_NAMES)), ALL_OPTIONS),
];
