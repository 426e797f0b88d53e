import { screen } from '@testing-library/react-native';
import { createSampleRoster, type SampleOptions } from '@/dev/sampleData';
import { SHORT_NAMES } from '@/dev/sampleNames';
import { findPlayerMatch } from '@/lib/session/matches';
import { getPlayerLabels } from '@/lib/session/players';
import { restartApp } from '@/test/support/launchApp';
import { launchSchedule, readStoredSchedule } from '@/test/support/launchSchedule';
import { enterText, getControl, press } from '@/test/support/userActions';

const SESSION = { playerCount: 9, roundCount: 4, doneRoundCount: 1 };

async function openPlayersSheet(options: SampleOptions = {}) {
  const launch = await launchSchedule(
    { ...SESSION, ...options },
    { roster: createSampleRoster(SHORT_NAMES, 9) },
  );
  await press('Players');
  return launch;
}

describe('a late arrival plays the next round', () => {
  test('as a member', async () => {
    const { services } = await openPlayersSheet();
    await press('Add Jo');
    expect(findPlayerMatch(readStoredSchedule(services).rounds[1], 'member-9')).toBeDefined();
  });

  test('under a new name, after a restart too', async () => {
    const { services } = await openPlayersSheet();
    await enterText('Add a late arrival', ' Zoe ');
    await press('Add');
    await restartApp(services, '/schedule');
    expect(screen.getByLabelText(/^Round 2, court \d: .*Zoe/)).toBeOnTheScreen();
  });

  test('under the next number', async () => {
    const { services } = await openPlayersSheet({ mode: 'number' });
    await press('Add player 10');
    expect(findPlayerMatch(readStoredSchedule(services).rounds[1], '#10')).toBeDefined();
  });
});

test('a name that is already playing is refused by name, and the text stays', async () => {
  await openPlayersSheet();
  await enterText('Add a late arrival', 'AIKO');
  await press('Add');
  expect(screen.getByText('Aiko is already in this session.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('AIKO')).toBeOnTheScreen();
});

test('closing the sheet asks before it drops a typed name', async () => {
  await openPlayersSheet();
  await enterText('Add a late arrival', 'Zoe');
  await press('Close');
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

test('a player who left is gone from the unstarted rounds', async () => {
  await openPlayersSheet();
  await press('Aiko has left');
  await press('Close');
  expect(screen.queryAllByLabelText(/[Rr]ound [234][,:].*Aiko/)).toEqual([]);
  expect(screen.getByLabelText(/[Rr]ound 1[,:].*Aiko/)).toBeOnTheScreen();
});

test('a player who left can be brought back after a restart', async () => {
  const { services } = await openPlayersSheet();
  await press('Aiko has left');
  await restartApp(services, '/schedule');
  await press('Players');
  await press('Bring back Aiko');
  await press('Close');
  expect(screen.getByLabelText(/[Rr]ound 2[,:].*Aiko/)).toBeOnTheScreen();
});

test('a player sits out the next round', async () => {
  const { services } = await openPlayersSheet();
  await press('Ben sits out the next round');
  await restartApp(services, '/schedule');
  expect(screen.getByLabelText('Resting in round 2: Ben')).toBeOnTheScreen();
});

test('a sit-out can be cancelled', async () => {
  const { services } = await openPlayersSheet();
  await press('Ben sits out the next round');
  await press('Cancel the sit-out of Ben');
  expect(readStoredSchedule(services).rounds[1].sittingOut).toEqual([]);
});

test('a departure that no longer fits the courts offers the count that does', async () => {
  const { services } = await openPlayersSheet({ playerCount: 12, courtCount: 3 });
  await press('Aiko has left');
  await press('Use 2 courts');
  expect(readStoredSchedule(services).rounds.map((round) => round.matches.length)).toEqual([3, 2, 2, 2]);
});

test('declining the offered court count changes nothing', async () => {
  const { schedule, services } = await openPlayersSheet({ playerCount: 12, courtCount: 3 });
  await press('Aiko has left');
  await press('Cancel');
  expect(readStoredSchedule(services)).toEqual(schedule);
});

test.each([
  [{ playerCount: 4, courtCount: 1 }, 'Player 1 has left', /at least 4 players/],
  [{ playerCount: 20, courtCount: 3 }, 'Add player 21', /up to 20 players/],
])('with %j, "%s" says why not and changes nothing', async (size, controlName, reason) => {
  const { schedule, services } = await openPlayersSheet({ mode: 'number', ...size });
  await press(controlName);
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(readStoredSchedule(services)).toEqual(schedule);
});

test('the court count changes for the unstarted rounds', async () => {
  const { services } = await openPlayersSheet();
  await press('1 court');
  expect(readStoredSchedule(services).rounds.map((round) => round.matches.length)).toEqual([2, 1, 1, 1]);
});

test.each([
  ['Add a round', 5],
  ['Remove an unplayed round', 3],
])('"%s" leaves %i rounds', async (controlName, roundCount) => {
  const { services } = await openPlayersSheet();
  await press(controlName);
  expect(readStoredSchedule(services).rounds).toHaveLength(roundCount);
});

test.each([
  'Add Jo',
  'Aiko has left',
  'Ben sits out the next round',
  '1 court',
  'Add a round',
  'Remove an unplayed round',
])('"%s" can be undone', async (controlName) => {
  const { schedule, services } = await openPlayersSheet();
  await press(controlName);
  await press('Undo');
  expect(readStoredSchedule(services)).toEqual(schedule);
});

test('a departure that cancels a match says so first', async () => {
  const { schedule } = await openPlayersSheet({ playerCount: 8, runningCourtIndexes: [0] });
  await press(`${getPlayerLabels(schedule.players)[schedule.rounds[1].matches[1].teamA[0]]} has left`);
  expect(screen.getByText(/the match on court 2 in round 2 is cancelled/)).toBeOnTheScreen();
});

test('a departure from a pending match names the rester who steps in', async () => {
  const { schedule } = await openPlayersSheet({ runningCourtIndexes: [0] });
  const labels = getPlayerLabels(schedule.players);
  const { matches, resting } = schedule.rounds[1];
  const name = labels[matches[1].teamA[0]];
  await press(`${name} has left`);
  expect(screen.getByText(`${name} has left. ${labels[resting[0]]} steps in.`)).toBeOnTheScreen();
});

test('a departure during a sit-out offers fewer courts for that round', async () => {
  await openPlayersSheet();
  await press('Aiko sits out the next round');
  await press('Ben has left');
  expect(screen.getByText(/leaves 7 players for the next round, enough for 1 court/)).toBeOnTheScreen();
});

test('an arrival after the last round has started is told to add a round', async () => {
  await openPlayersSheet({ doneRoundCount: 4 });
  await press('Add Jo');
  expect(screen.getByText('Jo added. Add a round to play on.')).toBeOnTheScreen();
});

test('two players swap in a pending round', async () => {
  await launchSchedule({ playerCount: 4, courtCount: 1, roundCount: 2, start1234: true });
  await press('Swap players in round 1');
  await press('Ben');
  await press('Carla');
  expect(
    screen.getByLabelText('Round 1, court 1: Aiko and Carla against Ben and Dev, waiting'),
  ).toBeOnTheScreen();
});

test('a rester replaces an injured player in a running match', async () => {
  const { schedule } = await launchSchedule({
    ...SESSION,
    doneRoundCount: 0,
    start1234: true,
    runningCourtIndexes: [0, 1],
  });
  const rester = getPlayerLabels(schedule.players)[schedule.rounds[0].resting[0]];
  await press('More');
  await press('Swap or substitute');
  await press('Aiko');
  expect(getControl('Carla')).toBeDisabled();
  await press(rester);
  expect(
    screen.getByLabelText(`Round 1, court 1: ${rester} and Ben against Carla and Dev, playing`),
  ).toBeOnTheScreen();
});
