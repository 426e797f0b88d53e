import type { Preview } from '@/scripts/preview/openPreview';
import type { Screenshot } from './Screenshot';

const SETTLE_TIME_MS = 500;
const CHAT_LIST =
  'Sunday doubles\n1. Aiko\n2. Marta\n3. Yusuf\n4. marta\n5. Bartholomew Featherstonehaugh\n6. Wen';
const SPREADSHEET_ROWS = 'Marta\tSilva\nYusuf\tDemir\nWen\tZhao';

async function enterText({ page }: Preview, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
  await page.waitForTimeout(SETTLE_TIME_MS);
}

function enterNames(preview: Preview, text: string): Promise<void> {
  return enterText(preview, preview.t('roster.addMember'), text);
}

async function swipeRow({ page }: Preview, name: string): Promise<void> {
  await page.getByRole('checkbox', { name }).hover();
  const box = await page.getByRole('checkbox', { name }).boundingBox();
  if (!box) throw new Error(`row "${name}" is not visible`);
  await page.mouse.down();
  await page.mouse.move(0, box.y + box.height / 2, { steps: 10 });
  await page.mouse.up();
  await page.waitForTimeout(SETTLE_TIME_MS);
}

async function pressAll(preview: Preview, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await preview.press(name);
}

export const rosterScreenshots: Screenshot[] = [
  { name: 'roster', scenario: 'full-roster' },
  { name: 'roster-empty', scenario: 'empty-roster' },
  { name: 'roster-long-names', scenario: 'long-names-roster' },
  { name: 'roster-too-few', scenario: 'japanese-roster' },
  { name: 'roster-search', scenario: 'largest-roster', prepare: (preview) => enterNames(preview, 'lucia') },
  { name: 'roster-no-match', scenario: 'largest-roster', prepare: (preview) => enterNames(preview, 'Marta') },
  { name: 'roster-swipe', scenario: 'full-roster', prepare: (preview) => swipeRow(preview, 'Ben') },
  { name: 'roster-duplicate', scenario: 'full-roster', prepare: (preview) => enterNames(preview, 'BEN\n') },
  { name: 'roster-paste', scenario: 'full-roster', prepare: (preview) => enterNames(preview, CHAT_LIST) },
  {
    name: 'roster-paste-columns',
    scenario: 'largest-roster',
    prepare: (preview) => enterNames(preview, SPREADSHEET_ROWS),
  },
  {
    name: 'roster-paste-added',
    scenario: 'empty-roster',
    prepare: async (preview) => {
      await enterNames(preview, CHAT_LIST);
      await preview.press(preview.t('roster.importNames', { count: 4 }));
    },
  },
  {
    name: 'roster-edit',
    scenario: 'full-roster',
    prepare: ({ press, t }) => press(t('roster.editMember', { name: 'Ben' })),
  },
  {
    name: 'roster-discard',
    scenario: 'full-roster',
    prepare: async (preview) => {
      await enterNames(preview, 'Marta');
      await preview.press(preview.t('common.next'));
    },
  },
  { name: 'roster-menu', scenario: 'full-roster', prepare: ({ press, t }) => press(t('roster.menu')) },
  {
    name: 'roster-reorder',
    scenario: 'long-names-roster',
    prepare: (preview) => pressAll(preview, preview.t('roster.menu'), preview.t('roster.reorder')),
  },
  { name: 'count', scenario: 'count-picker' },
  {
    name: 'count-invalid',
    scenario: 'count-picker',
    prepare: (preview) => enterText(preview, preview.t('setup.players'), '25'),
  },
  { name: 'setup', scenario: 'setup' },
  {
    name: 'setup-invalid',
    scenario: 'setup',
    prepare: (preview) => enterText(preview, preview.t('setup.rounds'), '31'),
  },
  {
    name: 'setup-round-robin',
    scenario: 'setup-eight-players',
    prepare: ({ press, t }) => press(t('setup.usePerfect', { count: 7 })),
  },
  {
    name: 'setup-split-size',
    scenario: 'setup-eight-players',
    prepare: ({ press, t }) => press(t('common.courtCount', { count: 1 })),
  },
  { name: 'setup-warning', scenario: 'setup-warning' },
  { name: 'setup-conflict', scenario: 'setup-conflict' },
  { name: 'setup-no-players', scenario: 'setup-no-players' },
  { name: 'pairing', scenario: 'pairing' },
  {
    name: 'pairing-empty',
    scenario: 'setup',
    prepare: ({ press, t }) => press(new RegExp(`^${t('pairing.title')}`)),
  },
  { name: 'pairing-long-names', scenario: 'pairing-long-names' },
  {
    name: 'pairing-picker',
    scenario: 'pairing',
    prepare: (preview) => pressAll(preview, preview.t('pairing.fixedPairsAdd'), 'Aiko', 'Dev'),
  },
  {
    name: 'pairing-picker-numbers',
    scenario: 'setup-eight-players',
    prepare: (preview) =>
      pressAll(
        preview,
        new RegExp(`^${preview.t('pairing.title')}`),
        preview.t('pairing.separatedPairsAdd'),
        preview.t('pairing.numberedPlayer', { number: 3 }),
      ),
  },
  {
    name: 'pairing-genders',
    scenario: 'pairing-long-names',
    prepare: ({ press, t }) => press(new RegExp(`^${t('pairing.genderTitle')},`)),
  },
  {
    name: 'pairing-levels',
    scenario: 'pairing',
    prepare: ({ press, t }) => press(new RegExp(`^${t('pairing.levelTitle')},`)),
  },
];
