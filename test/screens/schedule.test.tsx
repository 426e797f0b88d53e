import { act, fireEvent, screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { BackHandler, Platform } from 'react-native';
import { RestingCell } from '@/components/grid/RestingCell';
import { createSampleSchedule } from '@/dev/sampleData';
import { getScheduleValues } from '@/dev/storedValues';
import { HOUR_MS } from '@/lib/durations';
import { listMatches } from '@/lib/session/matches';
import { runPlanning } from '@/store/usePlanningStore';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { launchApp, restartApp } from '@/test/support/launchApp';
import { launchSchedule, readStoredSchedule } from '@/test/support/launchSchedule';
import { advanceTime, enterText, getControl, press } from '@/test/support/userActions';

jest.mock('expo-keep-awake');
// RestingCell renders exactly when its row does, so its calls count row renders.
jest.mock('@/components/grid/RestingCell', () => ({
  RestingCell: jest.fn(jest.requireActual('@/components/grid/RestingCell').RestingCell),
}));

const THREE_COURTS = { playerCount: 14, courtCount: 3, roundCount: 4 };
const TWO_COURTS = { roundCount: 4 };

const getCell = (round: number, court: number) => screen.getByTestId(`match-${round - 1}-${court - 1}`);
const listStates = (services: FakeServices) =>
  listMatches(readStoredSchedule(services)).map((match) => match.state);
const listRenderedRounds = () => [
  ...new Set(jest.mocked(RestingCell).mock.calls.map(([props]) => props.roundIndex)),
];

beforeEach(() => jest.clearAllMocks());

describe('the grid', () => {
  test('offers the way Home when there is no schedule', async () => {
    await launchApp({ route: '/schedule' });
    await press('Go to Home');
    expect(screen).toHavePathname('/');
  });

  test('reads a cell as one sentence', async () => {
    await launchSchedule({ playerCount: 5, courtCount: 1, roundCount: 2, start1234: true });
    expect(
      screen.getByLabelText('Round 1, court 1: Aiko and Ben against Carla and Dev, waiting'),
    ).toBeOnTheScreen();
  });

  test('names the resters of a round', async () => {
    await launchSchedule({ playerCount: 5, courtCount: 1, roundCount: 2, start1234: true });
    expect(screen.getByLabelText('Resting in round 1: Elena')).toBeOnTheScreen();
  });

  test('shows progress as done matches of all matches', async () => {
    await launchSchedule({ ...TWO_COURTS, doneRoundCount: 1 });
    expect(screen.getByRole('progressbar', { name: 'Matches played' })).toHaveAccessibilityValue({
      now: 2,
      max: 8,
    });
  });

  test('opens at the current round', async () => {
    await launchSchedule({ playerCount: 6, courtCount: 1, roundCount: 30, doneRoundCount: 27 });
    expect(getControl('Start round 28, court 1')).toBeOnTheScreen();
  });

  test('explains a warning', async () => {
    await launchSchedule({ playerCount: 4, courtCount: 1, roundCount: 4 });
    await press('Warning for round 4, court 1');
    expect(screen.getByText(/The same two pairs also meet in round [12]\./)).toBeOnTheScreen();
  });

  test('highlights a player whose name is tapped', async () => {
    await launchSchedule({ playerCount: 5, courtCount: 1, roundCount: 5 });
    fireEvent.press(screen.getAllByText('Aiko')[0]);
    expect(screen.getByText('Games 4 · Rests 1')).toBeOnTheScreen();
  });
});

describe('Start and End', () => {
  test('acceptance check 7: after Start all and End on court 2, courts 1 and 3 run and court 2 is faded', async () => {
    await launchSchedule(THREE_COURTS);
    await press('Start all, round 1');
    await press('End round 1, court 2');
    expect(screen.getAllByLabelText(/^Round 1, court [13]: .*playing$/)).toHaveLength(2);
    expect(getCell(1, 2)).toHaveStyle({ opacity: 0.4 });
    expect(getCell(1, 1)).toHaveStyle({ opacity: 1 });
  });

  test('a running cell shows the elapsed time', async () => {
    await launchSchedule(TWO_COURTS);
    await press('Start round 1, court 1');
    await advanceTime(65_000);
    expect(within(getCell(1, 1)).getByText('01:05')).toBeOnTheScreen();
  });

  test('Start gives haptic feedback', async () => {
    await launchSchedule(TWO_COURTS);
    await press('Start round 1, court 1');
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  test('a double tap on Start does not end the match', async () => {
    const { services } = await launchSchedule(TWO_COURTS);
    fireEvent.press(getControl('Start round 1, court 1'));
    await advanceTime(200);
    await press('End round 1, court 1');
    expect(listStates(services)[0]).toBe('running');
  });

  test('a double tap on Start all does not ask to start the next round', async () => {
    await launchSchedule(TWO_COURTS);
    fireEvent.press(getControl('Start all, round 1'));
    await advanceTime(200);
    await press('Start all, round 2');
    expect(screen.queryByText('Still playing')).toBeNull();
  });

  test('Undo of End restores the match with its start time', async () => {
    const { schedule, services } = await launchSchedule({ ...TWO_COURTS, runningCourtIndexes: [0] });
    await press('End round 1, court 1');
    await press('Undo');
    expect(readStoredSchedule(services)).toEqual(schedule);
  });

  test('Undo goes after 5 seconds', async () => {
    await launchSchedule(TWO_COURTS);
    await press('Start all, round 1');
    await advanceTime(4300);
    expect(getControl('Undo')).toBeOnTheScreen();
    await advanceTime(200);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('starting on a busy court ends its match after a confirmation', async () => {
    const { services } = await launchSchedule({ ...TWO_COURTS, runningCourtIndexes: [0, 1] });
    await press('Start all, round 2');
    await press('End and start');
    expect(listStates(services).slice(0, 4)).toEqual(['done', 'done', 'running', 'running']);
  });

  test('End and start is undone as one step', async () => {
    const { schedule, services } = await launchSchedule({ ...TWO_COURTS, runningCourtIndexes: [0, 1] });
    await press('Start all, round 2');
    await press('End and start');
    await press('Undo');
    expect(readStoredSchedule(services)).toEqual(schedule);
  });

  test('Start renders only its own row', async () => {
    await launchSchedule(THREE_COURTS);
    jest.mocked(RestingCell).mockClear();
    await press('Start all, round 1');
    expect(listRenderedRounds()).toEqual([0]);
  });

  test('the End that finishes a round renders that row and the next', async () => {
    await launchSchedule({ playerCount: 6, courtCount: 1, runningCourtIndexes: [0] });
    jest.mocked(RestingCell).mockClear();
    await press('End round 1, court 1');
    expect(listRenderedRounds()).toEqual([0, 1]);
  });

  test('a tick renders no row', async () => {
    await launchSchedule({ ...THREE_COURTS, runningCourtIndexes: [0, 1, 2] });
    jest.mocked(RestingCell).mockClear();
    await advanceTime(3000);
    expect(listRenderedRounds()).toEqual([]);
  });
});

describe('the timer', () => {
  async function startAndRestartAfter(durationMs: number, timerMinutes = 0) {
    const { services } = await launchSchedule({ ...TWO_COURTS, timerMinutes });
    await press('Start round 1, court 1');
    jest.setSystemTime(Date.now() + durationMs);
    await restartApp(services, '/schedule');
    return within(getCell(1, 1));
  }

  test('is right after a restart', async () => {
    expect((await startAndRestartAfter(600_000)).getByText('10:00')).toBeOnTheScreen();
  });

  test('shows hours for a match left running overnight', async () => {
    expect((await startAndRestartAfter(14 * HOUR_MS)).getByText('14:00:00')).toBeOnTheScreen();
  });

  test('shows no negative time after the clock is set back', async () => {
    expect((await startAndRestartAfter(-HOUR_MS)).getByText('00:00')).toBeOnTheScreen();
  });

  test('shows overtime past the timer minutes', async () => {
    expect((await startAndRestartAfter(60_000, 1)).getByText('Overtime')).toBeOnTheScreen();
  });
});

describe('Regenerate', () => {
  async function openRegenerate() {
    await press('More');
    await press('Regenerate');
  }

  test('acceptance check 5: gives other rests or pairings after a confirmation', async () => {
    const { schedule, services } = await launchSchedule(TWO_COURTS);
    await openRegenerate();
    expect(readStoredSchedule(services)).toEqual(schedule);
    await press('Regenerate');
    expect(readStoredSchedule(services).rounds).not.toEqual(schedule.rounds);
  });

  test('of the remaining rounds keeps the played ones', async () => {
    const { schedule, services } = await launchSchedule({ ...TWO_COURTS, doneRoundCount: 2 });
    await openRegenerate();
    await press('Remaining rounds');
    const { rounds } = readStoredSchedule(services);
    expect(rounds.slice(0, 2)).toEqual(schedule.rounds.slice(0, 2));
    expect(rounds.slice(2)).not.toEqual(schedule.rounds.slice(2));
  });

  test('from the start makes every match pending', async () => {
    const { services } = await launchSchedule({ ...TWO_COURTS, doneRoundCount: 2, runningCourtIndexes: [0] });
    await openRegenerate();
    await press('Start over');
    expect(new Set(listStates(services))).toEqual(new Set(['pending']));
  });
});

test("a sheet takes the screen reader's focus", async () => {
  const { services } = await launchSchedule(TWO_COURTS);
  await press('More');
  expect(services.screenReader.focusView).toHaveBeenCalledTimes(1);
});

test('a search that takes a while shows its progress', async () => {
  await launchSchedule(TWO_COURTS);
  act(
    () =>
      void runPlanning(
        ({ onProgress }) =>
          new Promise((resolve) => {
            onProgress?.(0.4);
            setTimeout(resolve, 1000);
          }),
      ),
  );
  await advanceTime(200);
  expect(screen.getByRole('progressbar', { name: 'Finding fair matches' })).toHaveAccessibilityValue({
    now: 40,
  });
  await advanceTime(1000);
});

describe('scores', () => {
  const KEEPING_SCORES = { ...TWO_COURTS, keepScores: true, start1234: true, runningCourtIndexes: [0] };

  test('End does not wait for the score', async () => {
    const { services } = await launchSchedule(KEEPING_SCORES);
    await press('End round 1, court 1');
    expect(getControl('Skip')).toBeOnTheScreen();
    expect(listStates(services)[0]).toBe('done');
  });

  test('a skipped score is entered later and survives a restart', async () => {
    const { services } = await launchSchedule(KEEPING_SCORES);
    await press('End round 1, court 1');
    await press('Skip');
    await press('Add score for round 1, court 1');
    await enterText('Aiko · Ben', '２１');
    await press('Increase Carla · Dev');
    await press('Save');
    await restartApp(services, '/schedule');
    expect(getControl('Edit score 21–1 for round 1, court 1')).toBeOnTheScreen();
  });

  test('a score that is not a number is explained and cannot be saved', async () => {
    await launchSchedule(KEEPING_SCORES);
    await press('End round 1, court 1');
    await enterText('Aiko · Ben', '6-4');
    expect(screen.getByText('Enter a whole number from 0 to 99.')).toBeOnTheScreen();
    expect(getControl('Save')).toBeDisabled();
  });

  test('End and start asks for the score of each match that it ends', async () => {
    await launchSchedule({ ...KEEPING_SCORES, runningCourtIndexes: [0, 1] });
    await press('Start all, round 2');
    await press('End and start');
    await press('Skip');
    expect(screen.getByText('Round 1 · Court 2')).toBeOnTheScreen();
  });

  test('an untouched entry cannot be saved as a draw', async () => {
    await launchSchedule(KEEPING_SCORES);
    await press('End round 1, court 1');
    expect(getControl('Save')).toBeDisabled();
  });

  test('closing the entry keeps a typed score', async () => {
    await launchSchedule(KEEPING_SCORES);
    await press('End round 1, court 1');
    await enterText('Aiko · Ben', '6');
    await press('Close');
    expect(getControl('Edit score 6–0 for round 1, court 1')).toBeOnTheScreen();
  });

  test('Undo of End closes the score entry', async () => {
    await launchSchedule(KEEPING_SCORES);
    await press('End round 1, court 1');
    await press('Undo');
    expect(screen.queryByText('Skip')).toBeNull();
  });
});

describe('Courtside', () => {
  test('starts and ends matches', async () => {
    const { services } = await launchSchedule(TWO_COURTS);
    await press('Courtside');
    await press('Start all, round 1');
    await press('End round 1, court 2');
    expect(listStates(services).slice(0, 2)).toEqual(['running', 'done']);
  });

  test('shows who rests next', async () => {
    const { schedule } = await launchSchedule({ mode: 'number', playerCount: 9 });
    await press('Courtside');
    expect(
      screen.getByLabelText(`Resting next: ${schedule.rounds[1].resting[0].slice(1)}`),
    ).toBeOnTheScreen();
  });

  test('keeps the screen awake', async () => {
    await launchSchedule(TWO_COURTS);
    expect(useKeepAwake).not.toHaveBeenCalled();
    await press('Courtside');
    expect(useKeepAwake).toHaveBeenCalled();
  });
});

describe('afterwards', () => {
  async function launchEarlierSchedule() {
    const earlier = await createSampleSchedule({ ...TWO_COURTS, doneRoundCount: 1 });
    const current = await createSampleSchedule({ ...TWO_COURTS, id: 2, runningCourtIndexes: [0] });
    return {
      earlier,
      services: await launchApp({ route: '/earlier/1', stored: getScheduleValues(earlier, current) }),
    };
  }

  test('Same players again makes a new schedule and keeps the finished one', async () => {
    const { schedule, services } = await launchSchedule({ roundCount: 2, doneRoundCount: 2 });
    await press('Same players again');
    expect(getControl('Start all, round 1')).toBeOnTheScreen();
    expect(readStoredSchedule(services, 2).players).toEqual(schedule.players);
    expect(readStoredSchedule(services, 1)).toEqual(schedule);
  });

  test('an earlier schedule has no Start', async () => {
    await launchEarlierSchedule();
    expect(screen.getByLabelText(/^Round 2, court 1:/)).toBeOnTheScreen();
    expect(screen.queryByText('Start')).toBeNull();
  });

  test('a schedule in progress is kept, with its matches ended, when another replaces it', async () => {
    const { services } = await launchEarlierSchedule();
    await press('Same players again');
    await press('Start the new one');
    expect(readStoredSchedule(services, 2).rounds[0].matches[0].state).toBe('done');
  });

  test('an unfinished earlier schedule can be continued', async () => {
    const { earlier, services } = await launchEarlierSchedule();
    await press('Continue this session');
    await press('Switch sessions');
    expect(screen).toHavePathname('/schedule');
    expect(readStoredSchedule(services, 3)).toEqual({ ...earlier, id: 3 });
  });
});

if (Platform.OS === 'android') {
  test("Android's Back closes a sheet and stays on the screen", async () => {
    await launchSchedule(TWO_COURTS);
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await press('More');
    const handleBack = addListener.mock.lastCall?.[1] as () => boolean;
    act(() => expect(handleBack()).toBe(true));
    expect(screen.queryByText('Regenerate')).toBeNull();
  });
}
