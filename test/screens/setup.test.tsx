import { screen } from '@testing-library/react-native';
import { createSampleRoster } from '@/dev/sampleData';
import { SHORT_NAMES } from '@/dev/sampleNames';
import { listMatches, listMatchPlayers } from '@/lib/session/matches';
import { getPlayerLabels } from '@/lib/session/players';
import type { PlayerPair, Round } from '@/lib/session/types';
import { DEFAULT_SETUP_VALUES } from '@/lib/setup/defaultSetupValues';
import type { SetupValues } from '@/lib/setup/types';
import { useScheduleStore } from '@/store/useScheduleStore';
import { launchApp, restartApp } from '@/test/support/launchApp';
import { advanceTime, enterText, getControl, press } from '@/test/support/userActions';

const AIKO_AND_BEN: PlayerPair = ['member-0', 'member-1'];

async function openSetupByNumber(playerCount: number) {
  const services = await launchApp({ route: '/count' });
  await enterText('Players', String(playerCount));
  await press('Next');
  return services;
}

async function openSetupByName(names: readonly string[]) {
  await launchApp({ route: '/roster' });
  await enterText('Add member', names.join('\n'));
  await press(`Add ${names.length} members`);
  await press('Next');
}

function launchWithRoster(route: string, attendingCount: number, values: Partial<SetupValues> = {}) {
  const roster = createSampleRoster(SHORT_NAMES.slice(0, 8), attendingCount);
  return launchApp({ route, stored: { roster, setup: { ...DEFAULT_SETUP_VALUES, ...values } } });
}

async function generateSchedule() {
  await press('Generate');
  await advanceTime(1000);
  const { schedule } = useScheduleStore.getState();
  if (!schedule) throw new Error('Generate stored no schedule');
  return schedule;
}

async function pickPair(action: string, first: string, second: string) {
  for (const name of [action, first, second]) await press(name);
}

function getTeamKey(team: PlayerPair) {
  return [...team].sort().join();
}

function listTeamKeys({ matches }: Round) {
  return matches.flatMap(({ teamA, teamB }) => [getTeamKey(teamA), getTeamKey(teamB)]);
}

/** Returns the items that a round shares with the round before it. */
function findConsecutiveItems(itemsByRound: string[][]) {
  return itemsByRound
    .slice(1)
    .flatMap((items, index) => items.filter((item) => itemsByRound[index].includes(item)));
}

describe('acceptance checks', () => {
  test('acceptance check 1: 11 players disable 1 court and enable 2', async () => {
    await launchApp();
    await press(/^By number/);
    await enterText('Players', '11');
    await press('Next');
    expect(getControl('1 court')).toBeDisabled();
    expect(getControl('2 courts')).toBeEnabled();
  });

  test('acceptance check 3: 10 names on 2 courts play 8 of 10 rounds and never rest twice in a row', async () => {
    await openSetupByName(SHORT_NAMES.slice(0, 10));
    await press('2 courts');
    const schedule = await generateSchedule();
    const appearances = listMatches(schedule).flatMap(listMatchPlayers);
    const gameCounts = schedule.players.map(
      (player) => appearances.filter((key) => key === player.key).length,
    );
    expect(gameCounts).toEqual(Array(10).fill(8));
    expect(findConsecutiveItems(schedule.rounds.map((round) => round.resting))).toEqual([]);
  });

  test('acceptance check 4: 6 players in 12 rounds repeat no partner at once and no match at all', async () => {
    await openSetupByNumber(6);
    await enterText('Rounds', '12');
    const { rounds } = await generateSchedule();
    expect(findConsecutiveItems(rounds.map(listTeamKeys))).toEqual([]);
    expect(new Set(rounds.map((round) => listTeamKeys(round).sort().join(' vs '))).size).toBe(12);
  });

  test('acceptance check 6: Start from 1234 opens with A·B vs C·D', async () => {
    await openSetupByName(['A', 'B', 'C', 'D', 'E']);
    await press('Start from 1234');
    const { players, rounds } = await generateSchedule();
    const labels = getPlayerLabels(players);
    expect(listMatchPlayers(rounds[0].matches[0]).map((key) => labels[key])).toEqual(['A', 'B', 'C', 'D']);
    expect(screen).toHavePathname('/schedule');
  });
});

describe('Count picker', () => {
  test('the grid and the stepper set the same count', async () => {
    await launchApp({ route: '/count' });
    await press('19 players');
    await press('Increase Players');
    expect(getControl('20 players')).toBeChecked();
    expect(getControl('Increase Players')).toBeDisabled();
  });

  test('a count outside 4–20 disables Next with the reason', async () => {
    await launchApp({ route: '/count' });
    await enterText('Players', '21');
    expect(screen.getByRole('alert')).toHaveTextContent(/from 4 to 20/);
    expect(getControl('Next')).toBeDisabled();
  });
});

describe('Setup', () => {
  test('the defaults are 10 rounds with the timer and every option off', async () => {
    await openSetupByNumber(9);
    const schedule = await generateSchedule();
    expect(schedule.rounds).toHaveLength(10);
    expect(schedule).toMatchObject({
      timerMinutes: 0,
      start1234: false,
      mixGroups: false,
      fixedPairs: [],
      separatedPairs: [],
      mixedDoubles: false,
      balanceLevels: false,
      keepScores: false,
    });
  });

  test('values typed in full-width digits survive a restart', async () => {
    const services = await openSetupByNumber(13);
    await press('2 courts');
    await enterText('Timer minutes', '１５');
    await restartApp(services, '/setup');
    expect(screen.getByLabelText('Timer minutes')).toHaveDisplayValue('15');
    expect(getControl('2 courts')).toBeChecked();
  });

  test('an invalid round count disables Generate with the reason', async () => {
    await openSetupByNumber(8);
    await enterText('Rounds', '31');
    expect(screen.getByRole('alert')).toHaveTextContent(/from 1 to 30/);
    expect(getControl('Generate')).toBeDisabled();
  });

  test('What everyone gets follows the values', async () => {
    await openSetupByNumber(14);
    await enterText('Timer minutes', '12');
    for (const label of ['8–9 games', '1–2 rests', '2 h of play']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('Mix the two groups is hidden unless half of the players rest', async () => {
    await openSetupByNumber(8);
    expect(screen.queryByText('Mix the two groups')).toBeNull();
  });

  test('Mix the two groups reaches the schedule', async () => {
    await openSetupByNumber(8);
    await press('1 court');
    await press('Mix the two groups');
    expect((await generateSchedule()).mixGroups).toBe(true);
  });

  test('the announced perfect round robin has every partnership once', async () => {
    await openSetupByNumber(8);
    await press('Use 7');
    expect(screen.getByText(/^A perfect round robin/)).toBeOnTheScreen();
    const { rounds } = await generateSchedule();
    expect(new Set(rounds.flatMap(listTeamKeys)).size).toBe(28);
  });

  test('a link without attendees leads to the roster', async () => {
    await launchApp({ route: '/setup' });
    await press('Tick who came');
    expect(screen).toHavePathname('/roster');
  });
});

describe('Pairing options', () => {
  test('a fixed pair survives a restart and partners in every round', async () => {
    const services = await launchWithRoster('/pairing', 8);
    await pickPair('Add a fixed pair', 'Aiko', 'Ben');
    await press('Save');
    await restartApp(services, '/setup');
    const { rounds } = await generateSchedule();
    expect(rounds.filter((round) => listTeamKeys(round).includes(getTeamKey(AIKO_AND_BEN)))).toHaveLength(10);
  });

  test('numbered players who are kept apart never partner', async () => {
    await openSetupByNumber(8);
    await press('Pairing options, None');
    await pickPair('Keep two players apart', 'Player 1', 'Player 2');
    await press('Save');
    await press('Done');
    expect((await generateSchedule()).rounds.flatMap(listTeamKeys)).not.toContain('#1,#2');
  });

  test('genders survive a restart and make every team mixed', async () => {
    const services = await launchWithRoster('/pairing', 4, { roundCount: 2 });
    for (const name of ['Mixed doubles', /^Genders/, 'Aiko, Woman', 'Ben, Man', 'Carla, Woman', 'Dev, Man'])
      await press(name);
    await restartApp(services, '/setup');
    expect((await generateSchedule()).rounds.flatMap(listTeamKeys)).not.toContain('member-0,member-2');
  });

  test('the levels of numbered players survive a restart and balance the teams', async () => {
    const services = await launchWithRoster('/pairing', 0, { mode: 'number', playerCount: 4, roundCount: 1 });
    await press('Balance levels');
    await press(/^Levels/);
    for (const [index, level] of [1, 2, 4, 5].entries()) await press(`Player ${index + 1}, Level ${level}`);
    await restartApp(services, '/setup');
    expect((await generateSchedule()).rounds.flatMap(listTeamKeys)).toContain('#1,#4');
  });

  test('Keep scores reaches the schedule', async () => {
    await launchWithRoster('/pairing', 8);
    await press('Keep scores');
    await press('Done');
    expect((await generateSchedule()).keepScores).toBe(true);
  });

  test.each([
    ['Add a fixed pair', 'Carla', "Aiko can't have more than one fixed partner (Ben, Carla)."],
    ['Keep two players apart', 'Ben', "Aiko and Ben can't be both a fixed pair and kept apart."],
  ])('%s refuses a contradiction and names the players', async (action, partner, message) => {
    await launchWithRoster('/pairing', 8, { fixedPairs: [AIKO_AND_BEN] });
    await pickPair(action, 'Aiko', partner);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getControl('Save')).toBeDisabled();
  });

  test('a conflict with Start from 1234 disables Generate and names the players', async () => {
    await launchWithRoster('/setup', 8, { separatedPairs: [AIKO_AND_BEN] });
    await press('Start from 1234');
    expect(screen.getByRole('alert')).toHaveTextContent(/Aiko and Ben/);
    expect(getControl('Generate')).toBeDisabled();
  });

  test('an unattainable rule is a warning that still allows Generate', async () => {
    await launchWithRoster('/setup', 5, { fixedPairs: [AIKO_AND_BEN] });
    expect(screen.getByText(/games can't be shared equally/)).toBeOnTheScreen();
    expect(getControl('Generate')).toBeEnabled();
  });

  test('the pair of an absent member is paused', async () => {
    await launchWithRoster('/pairing', 7, { fixedPairs: [['member-0', 'member-7']] });
    expect(screen.getByText("Paused: Hana isn't here")).toBeOnTheScreen();
  });

  test('the pair of a deleted member is not applied', async () => {
    await launchWithRoster('/roster', 8, { fixedPairs: [AIKO_AND_BEN] });
    for (const name of ['Rename or delete Ben', 'Delete', 'Next']) await press(name);
    expect((await generateSchedule()).fixedPairs).toEqual([]);
  });

  test('removing a pair can be undone', async () => {
    await launchWithRoster('/pairing', 8, { fixedPairs: [AIKO_AND_BEN] });
    await press('Remove the fixed pair Aiko and Ben');
    expect(screen.queryByText('Aiko · Ben')).toBeNull();
    await press('Undo');
    expect(screen.getByText('Aiko · Ben')).toBeOnTheScreen();
  });
});
