import { fireEvent, screen } from '@testing-library/react-native';
import { getScheduleValues } from '@/dev/storedValues';
import type { Schedule } from '@/lib/session/types';
import { buildSchedule } from '@/test/support/buildSchedule';
import { launchApp } from '@/test/support/launchApp';
import { advanceTime, getControl, press } from '@/test/support/userActions';

const IN_PROGRESS_ROUNDS = ['AB-CD 6:3 | E', 'AE-BC | D', 'AB-DE | C'];
const FINISHED_ROUNDS = ['AB-CD 6:0 | E', 'AE-BC 6:2 | D', 'AC-DE 6:5 | B'];
const SCORED = { keepScores: true };

function openSchedule(schedule: Schedule) {
  return launchApp({ route: '/schedule', stored: getScheduleValues(schedule) });
}

async function openTally(schedule: Schedule) {
  await openSchedule(schedule);
  await press('Tally');
}

async function openShareSheet(schedule = buildSchedule(IN_PROGRESS_ROUNDS, SCORED)) {
  const { exporter } = await openSchedule(schedule);
  await press('More');
  await press('Share or print');
  return exporter;
}

describe('tally', () => {
  test('shows planned games and rests before play', async () => {
    await openTally(buildSchedule(['AB-CD | E', 'AE-BC | D']));
    expect(screen.getByLabelText('E. Games: 1. Rests: 1.')).toBeOnTheScreen();
  });

  test('shows the counts so far during play', async () => {
    await openTally(buildSchedule(IN_PROGRESS_ROUNDS, SCORED));
    expect(screen.getByLabelText('E. Games: 0 of 2. Rests: 1 of 1.')).toBeOnTheScreen();
  });

  test('marks who came late and who left', async () => {
    await openTally(buildSchedule(['AB-CD done', 'AE-BC'], {}, { D: { hasLeft: true } }));
    expect(screen.getByLabelText('D. Games: 1 of 1. Rests: 0 of 0. Left after round 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('E. Games: 0 of 1. Rests: 0 of 0. Joined in round 2')).toBeOnTheScreen();
  });

  test('offers no standings unless scores are kept', async () => {
    await openTally(buildSchedule(['AB-CD']));
    expect(screen.queryByRole('radio', { name: 'Standings' })).toBeNull();
  });
});

describe('fairness', () => {
  beforeEach(async () => {
    await openTally(buildSchedule(IN_PROGRESS_ROUNDS, SCORED));
    await press('Fairness');
  });

  test('counts different partners and opponents', () => {
    const label = 'A. Games: 3. Rests: 0. Different partners: 2. Different opponents: 4.';
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('states the most frequent partnership', () => {
    expect(screen.getByText('No two players are partners more than 2 times.')).toBeOnTheScreen();
  });

  test('reads a row of the heat map as sentences', () => {
    expect(screen.getByLabelText('Partners of A. 2 times: B. Once: E. Never: C, D.')).toBeOnTheScreen();
  });

  test('switches the heat map to opponents', async () => {
    await press('Opponents');
    expect(screen.getByLabelText('Opponents of A. 2 times: C, D. Once: B, E.')).toBeOnTheScreen();
  });
});

describe('standings', () => {
  test('show a tie as a tie, and who has no score', async () => {
    await openTally(buildSchedule(IN_PROGRESS_ROUNDS, SCORED));
    await press('Standings');
    const label = 'Tied for rank 1: B. Won 1, drew 0, lost 0. Point difference +3. Win rate 100%.';
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
    expect(screen.getByText('No scored game yet: E')).toBeOnTheScreen();
  });

  test('lead back to the schedule while there is no score', async () => {
    await openTally(buildSchedule(['AB-CD'], SCORED));
    await press('Standings');
    await press('Back to the schedule');
    expect(screen.queryByText('No scores yet')).toBeNull();
  });
});

describe('summary', () => {
  test('counts matches, players and minutes', async () => {
    await openSchedule(buildSchedule(['AB-CD done | E', 'AE-BC done | D']));
    for (const label of ['2 matches', '5 players', '20 minutes']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('shows the first three ranks until all are requested', async () => {
    await openSchedule(buildSchedule(FINISHED_ROUNDS, SCORED));
    expect(screen.getAllByLabelText(/^Rank \d/)).toHaveLength(3);
    await press('Show all 5 players');
    expect(screen.getAllByLabelText(/^Rank \d/)).toHaveLength(5);
  });

  test('says when no score was entered', async () => {
    await openSchedule(buildSchedule(['AB-CD done'], SCORED));
    expect(screen.getByText('No scores were entered, so there are no standings.')).toBeOnTheScreen();
  });
});

describe('share', () => {
  test('prints the sheet', async () => {
    const exporter = await openShareSheet();
    await press('Print');
    expect(exporter.printedDocuments).toMatchObject([{ html: expect.stringContaining('Standings') }]);
  });

  test('shares the PDF', async () => {
    const exporter = await openShareSheet();
    await press('Share as PDF');
    expect(exporter.sharedDocuments).toMatchObject([{ fileName: 'Changeover-2027-01-03.pdf' }]);
  });

  test('shares the whole schedule as text', async () => {
    const exporter = await openShareSheet();
    await press('Share the whole schedule');
    expect(exporter.sharedTexts).toEqual([expect.stringMatching(/Round 1.*Round 3/s)]);
  });

  test('shares the current round as text', async () => {
    const exporter = await openShareSheet();
    await press('Share round 2');
    expect(exporter.sharedTexts).toEqual(['Round 2\nCourt 1: A·E vs B·C\nResting: D']);
  });

  test('offers no current round once the session is finished', async () => {
    await openShareSheet(buildSchedule(FINISHED_ROUNDS, SCORED));
    expect(screen.queryByRole('button', { name: /^Share round/ })).toBeNull();
  });

  test('shares once on a double tap', async () => {
    const exporter = await openShareSheet();
    fireEvent.press(getControl('Share round 2'));
    await advanceTime(100);
    await press('Share round 2');
    expect(exporter.sharedTexts).toHaveLength(1);
  });

  test('disables the other actions while a PDF is prepared', async () => {
    const exporter = await openShareSheet();
    jest.spyOn(exporter, 'sharePdf').mockReturnValue(new Promise(() => {}));
    await press('Share as PDF');
    expect(getControl('Share as PDF')).toBeBusy();
    expect(getControl('Print')).toBeDisabled();
  });

  test('shows a failure until a retry succeeds', async () => {
    const exporter = await openShareSheet();
    jest.spyOn(exporter, 'sharePdf').mockRejectedValueOnce(new Error('No space left on device'));
    await press('Share as PDF');
    expect(screen.getByText(/^Couldn't share the PDF/)).toBeOnTheScreen();
    await press('Retry');
    expect(screen.queryByText(/^Couldn't share the PDF/)).toBeNull();
    expect(exporter.sharedDocuments).toHaveLength(1);
  });

  test('shares an earlier schedule rather than the current one', async () => {
    const stored = getScheduleValues(buildSchedule(['WX-YZ done']), buildSchedule(['AB-CD'], { id: 2 }));
    const { exporter } = await launchApp({ route: '/earlier/1', stored });
    await press('Share or print');
    await press('Share the whole schedule');
    expect(exporter.sharedTexts).toEqual([expect.stringContaining('W·X vs Y·Z')]);
  });
});
