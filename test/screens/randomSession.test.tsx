// A model-based test: random user actions, after each of which every view of the session has to agree.
import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { listMatches, listMatchPlayers, listRunningMatches } from '@/lib/session/matches';
import { getPlayerLabels } from '@/lib/session/players';
import { isFinished, listCourtMatches } from '@/lib/session/progress';
import type { Schedule } from '@/lib/session/types';
import { useScheduleStore } from '@/store/useScheduleStore';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { restartApp } from '@/test/support/launchApp';
import { launchSchedule, readStoredSchedule } from '@/test/support/launchSchedule';
import { advanceTime, press } from '@/test/support/userActions';

const TIMER_MINUTES = 2;
const ACTION_COUNT = 25;
const SCREEN_STATES = { pending: 'waiting', running: 'playing', done: 'finished' };
const WIDGET_STATES = { pending: 'waiting', running: 'playing', done: 'done' };

/** Presses one of the controls whose label matches, if there is any. */
async function pressAny(label: RegExp, choice = 0) {
  const controls = screen.queryAllByLabelText(label);
  if (controls.length === 0) return;
  fireEvent.press(controls[choice % controls.length]);
  await advanceTime(600);
}

const actions = {
  async start(choice: number) {
    await pressAny(/^Start (all, round|round)/, choice);
    await pressAny(/^End and start$/);
  },
  async startAll() {
    await pressAny(/^Start all/);
    await pressAny(/^End and start$/);
  },
  end: (choice: number) => pressAny(/^End round/, choice),
  undo: () => pressAny(/^Undo$/),
  async replan(choice: number) {
    await press('Players');
    await pressAny(/^Add player|has left$|^Bring back|sits out|^Add a round|^Remove an/, choice);
    await pressAny(/^Use \d court|^Mark as left/);
    await press('Close');
  },
  async regenerate(choice: number) {
    await press('More');
    await press('Regenerate');
    await pressAny(/^(Regenerate|Remaining rounds|Start over)$/, choice);
  },
  wait: () => advanceTime(70_000),
  restart: (_choice: number, services: FakeServices) => restartApp(services, '/schedule'),
};

function expectScreenToShow(schedule: Schedule) {
  const labels = getPlayerLabels(schedule.players);
  const expectedSentences = listMatches(schedule).map((match) => {
    const [a, b, c, d] = listMatchPlayers(match).map((key) => labels[key]);
    return `Round ${match.roundIndex + 1}, court ${match.courtIndex + 1}: ${a} and ${b} against ${c} and ${d}, ${SCREEN_STATES[match.state]}`;
  });
  const sentences = screen.getAllByLabelText(/^Round \d+, court/).map((cell) => cell.props['aria-label']);
  expect(sentences.sort()).toEqual(expectedSentences.sort());
}

function expectSurfacesToShow(schedule: Schedule, { notifier, widgetBridge }: FakeServices) {
  const runningMatches = listRunningMatches(schedule);
  const deadlines = runningMatches.map((match) => match.startedAt + TIMER_MINUTES * 60_000);
  expect(new Set(notifier.scheduledAlerts.map((alert) => alert.deadline))).toEqual(
    new Set(deadlines.filter((deadline) => deadline > Date.now())),
  );
  expect(notifier.lockScreen?.courts.filter((court) => court.state === 'playing').length ?? 0).toBe(
    runningMatches.length,
  );
  const courts = listCourtMatches(schedule).map(({ courtIndex, state }) => ({
    courtIndex,
    state: WIDGET_STATES[state],
  }));
  expect(widgetBridge.lastPayload).toMatchObject(isFinished(schedule) ? { kind: 'message' } : { courts });
}

test.each([1, 2, 3])(
  'storage, the screen, the alerts and the widget agree through random session %i',
  async (seed) => {
    // The app's own seeds come from expo-crypto; fixing them makes a failure repeatable.
    jest
      .spyOn(jest.requireMock('expo-crypto'), 'getRandomValues')
      .mockImplementation(() => Uint32Array.of(seed));
    const { services } = await launchSchedule({
      mode: 'number',
      playerCount: 7 + seed,
      roundCount: 3,
      timerMinutes: TIMER_MINUTES,
    });
    const actionNames = fc.constantFrom(...(Object.keys(actions) as (keyof typeof actions)[]));

    for (const [name, choice] of fc.sample(fc.tuple(actionNames, fc.nat(1000)), {
      seed,
      numRuns: ACTION_COUNT,
      unbiased: true,
    })) {
      await actions[name](choice, services);
      const schedule = readStoredSchedule(services);
      expect(useScheduleStore.getState().schedule).toEqual(schedule);
      expectScreenToShow(schedule);
      expectSurfacesToShow(schedule, services);
    }
  },
);
