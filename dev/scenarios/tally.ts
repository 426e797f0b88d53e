import { createSampleSchedule } from '@/dev/sampleData';
import { JAPANESE_NAMES, LONG_NAMES } from '@/dev/sampleNames';
import { getScheduleValues } from '@/dev/storedValues';
import type { Exporter } from '@/lib/services/Exporter';
import { applyChange } from '@/lib/session/applyChange';
import type { SessionChange } from '@/lib/session/SessionChange';
import type { Schedule } from '@/lib/session/types';
import type { Scenario } from './Scenario';

/** Returns 13 players on 3 courts for 4 rounds, after which three leave, one arrives and 2 courts remain. */
async function createChangedSchedule(): Promise<Schedule> {
  const changes: SessionChange[] = [
    { kind: 'removePlayer', key: 'member-1' },
    { kind: 'removePlayer', key: 'member-4' },
    { kind: 'removePlayer', key: 'member-9' },
    { kind: 'addPlayer', player: { key: 'guest-1', label: 'Zoe' } },
  ];
  let schedule = await createSampleSchedule({
    playerCount: 13,
    courtCount: 3,
    doneRoundCount: 4,
    keepScores: true,
  });
  for (const change of changes) schedule = await applyChange(schedule, change, { seed: 1 });
  return schedule;
}

function createScenario(name: string, createSchedule: () => Promise<Schedule>): Scenario {
  return {
    name,
    route: '/schedule',
    createStoredValues: async () => getScheduleValues(await createSchedule()),
  };
}

function createExporterScenario(name: string, runExport: () => Promise<void>): Scenario {
  const exporter: Exporter = {
    printDocument: runExport,
    sharePdf: runExport,
    shareText: runExport,
    deleteExportedFiles: async () => {},
  };
  return { ...createScenario(name, createSampleSchedule), createServices: () => ({ exporter }) };
}

export const tallyScenarios: Scenario[] = [
  createScenario('changed-attendance', createChangedSchedule),
  createScenario('no-scores-yet', () => createSampleSchedule({ keepScores: true })),
  createScenario('finished-without-scores', () =>
    createSampleSchedule({ names: JAPANESE_NAMES, roundCount: 6, doneRoundCount: 6 }),
  ),
  createScenario('finished-long-names', () =>
    createSampleSchedule({
      names: LONG_NAMES,
      playerCount: 20,
      courtCount: 3,
      roundCount: 30,
      doneRoundCount: 30,
      keepScores: true,
    }),
  ),
  createExporterScenario('export-pending', () => new Promise(() => {})),
  createExporterScenario('export-failing', () => Promise.reject(new Error('No space left on device'))),
];
