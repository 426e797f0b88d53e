import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleRoster } from '@/dev/sampleData';
import { SHORT_NAMES } from '@/dev/sampleNames';
import { MAX_LIST_LENGTH } from '@/lib/roster/parseNameList';
import { useRosterStore } from '@/store/useRosterStore';
import { launchApp, restartApp } from '@/test/support/launchApp';
import { advanceTime, enterText, getControl, press } from '@/test/support/userActions';

const FOUR_NAMES = SHORT_NAMES.slice(0, 4);
const OVERLONG_NAME = 'Bartholomew Featherstonehaugh';

function launchRoster(names: readonly string[] = FOUR_NAMES, attendingCount?: number) {
  return launchApp({ route: '/roster', stored: { roster: createSampleRoster(names, attendingCount) } });
}

function createNames(count: number) {
  return Array.from({ length: count }, (_, index) => `Member ${index + 1}`);
}

function getMemberNames() {
  return useRosterStore.getState().members.map((member) => member.name);
}

async function submitText(text: string) {
  await enterText('Add member', text);
  await press('Add');
}

describe('attendance', () => {
  test('acceptance check 2: an empty roster shows its message and disables Next', async () => {
    await launchApp({ route: '/roster' });
    expect(screen.getByText('Add your members to begin')).toBeOnTheScreen();
    expect(getControl('Next')).toBeDisabled();
  });

  test.each([
    [3, 'At least 4 needed. 1 to go.'],
    [22, 'At most 20 can play. Untick 2.'],
  ])('Next is disabled with its reason for %i attendees', async (count, reason) => {
    await launchRoster(createNames(count));
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(getControl('Next')).toBeDisabled();
  });

  test('a tick survives a restart', async () => {
    const services = await launchRoster(FOUR_NAMES, 3);
    await press('Dev');
    await restartApp(services, '/roster');
    expect(getControl('Dev')).toBeChecked();
    expect(screen.getByText('Attending: 4')).toBeOnTheScreen();
  });

  test('All ticks everyone', async () => {
    await launchRoster(FOUR_NAMES, 0);
    await press('All');
    expect(screen.getByText('Attending: 4')).toBeOnTheScreen();
  });

  test('Clear can be undone', async () => {
    await launchRoster(FOUR_NAMES, 3);
    await press('Clear');
    expect(screen.getByText('Attending: 0')).toBeOnTheScreen();
    await press('Undo');
    expect(screen.getByText('Attending: 3')).toBeOnTheScreen();
  });

  test('typing finds a member of a large roster', async () => {
    await launchRoster(createNames(500), 0);
    await enterText('Add member', 'ber 499');
    await press('Member 499');
    expect(useRosterStore.getState().attendingIds).toEqual(['member-498']);
  });
});

describe('adding a name', () => {
  test('Return adds the normalized name as attending and empties the field', async () => {
    await launchRoster([]);
    await enterText('Add member', '  Ｍｅｉ ');
    fireEvent(screen.getByLabelText('Add member'), 'submitEditing');
    await advanceTime(100);
    expect(getControl('Mei')).toBeChecked();
    expect(screen.getByLabelText('Add member')).toHaveDisplayValue('');
  });

  test('text under composition is passed back unchanged', async () => {
    await launchRoster([]);
    await enterText('Add member', 'たなｋ　');
    expect(screen.getByLabelText('Add member').props.value).toBe('たなｋ　');
  });

  test.each([
    ['ben', /“Ben” is already a member/],
    [OVERLONG_NAME, /“Bartholomew Featherstonehaugh” has 29 characters/],
    ['', /Type a name first/],
    [', ;', /no names in that text/],
  ])('%j is refused with a message and stays in the field', async (text, message) => {
    await launchRoster();
    await submitText(text);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Add member')).toHaveDisplayValue(text);
    expect(getMemberNames()).toEqual(FOUR_NAMES);
  });

  test('a 501st member is refused', async () => {
    await launchRoster(createNames(500));
    await submitText('Mei');
    expect(screen.getByRole('alert')).toHaveTextContent(/full at 500/);
  });

  test.each([
    ['Next', '/setup'],
    ['Back', '/'],
  ])('%s asks before discarding typed text', async (button, expectedPathname) => {
    await launchRoster();
    await enterText('Add member', 'Mei');
    await press(button);
    expect(screen).toHavePathname('/roster');
    await press('Discard');
    expect(screen).toHavePathname(expectedPathname);
  });
});

describe('pasting a list', () => {
  test('names are added only after the preview', async () => {
    await launchRoster([]);
    await enterText('Add member', 'Sunday\r\n1. Mei\r\n2. Noah、Omar');
    expect(getMemberNames()).toEqual([]);
    await press('Add 3 members');
    expect(getMemberNames()).toEqual(['Mei', 'Noah', 'Omar']);
  });

  test('an unticked name is left out', async () => {
    await launchRoster([]);
    await submitText('Mei, Noah');
    await press('Mei');
    await press('Add 1 member');
    expect(getMemberNames()).toEqual(['Noah']);
  });

  test('an existing member is named and ticked instead of added', async () => {
    await launchRoster(FOUR_NAMES, 0);
    await enterText('Add member', 'BEN\nMei');
    expect(screen.getByText(/Already on the roster.*: Ben$/)).toBeOnTheScreen();
    await press('Add 1 member');
    expect(screen.getByText('Attending: 2')).toBeOnTheScreen();
  });

  test('an overlong name is named and stays in the field', async () => {
    await launchRoster([]);
    await enterText('Add member', `Mei\n${OVERLONG_NAME}`);
    expect(screen.getByText(/Over 20 characters.*Featherstonehaugh$/)).toBeOnTheScreen();
    await press('Add 1 member');
    expect(screen.getByLabelText('Add member')).toHaveDisplayValue(OVERLONG_NAME);
  });

  test('an overlong title is named and does not stay in the field', async () => {
    await launchRoster([]);
    await enterText('Add member', 'Sunday doubles at Riverside Park\n1. Mei\n2. Noah');
    expect(screen.getByText(/^Not read as a name.*Riverside Park$/)).toBeOnTheScreen();
    await press('Add 2 members');
    expect(screen.getByLabelText('Add member')).toHaveDisplayValue('');
  });

  test('two columns can be read as full names', async () => {
    await launchRoster([]);
    await enterText('Add member', 'Mei\tChen\nNoah\tKim');
    await press('One full name');
    await press('Add 2 members');
    expect(getMemberNames()).toEqual(['Mei Chen', 'Noah Kim']);
  });

  test('closing the preview keeps the text', async () => {
    await launchRoster([]);
    await enterText('Add member', 'Mei\nNoah');
    await press('Close');
    expect(screen.getByLabelText('Add member').props.value).toBe('Mei\nNoah');
  });

  test('a list beyond the capacity is refused', async () => {
    await launchRoster();
    await enterText('Add member', createNames(499).join('\n'));
    expect(screen.getByRole('alert')).toHaveTextContent(/holds 500 members. Untick 3/);
    expect(getControl('Add 499 members')).toBeDisabled();
  });

  test('text beyond MAX_LIST_LENGTH is refused', async () => {
    await launchRoster([]);
    await enterText('Add member', 'Mei\n'.repeat(MAX_LIST_LENGTH));
    expect(screen.getByRole('alert')).toHaveTextContent(/too long to paste/);
  });
});

describe('editing', () => {
  test('a member can be renamed to another case of the same name', async () => {
    await launchRoster();
    await press('Rename or delete Ben');
    await enterText('Name', 'BEN');
    await press('Save');
    expect(getControl('BEN')).toBeChecked();
  });

  test("renaming to another member's name is refused", async () => {
    await launchRoster();
    await press('Rename or delete Ben');
    await enterText('Name', 'aiko');
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/“Aiko” is already a member/);
  });

  test('an unsaved rename survives a cancelled discard', async () => {
    await launchRoster();
    await press('Rename or delete Ben');
    await enterText('Name', 'Benji');
    await press('Close');
    await press('Cancel');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Benji');
  });

  test('Undo restores a deleted member at the same index', async () => {
    await launchRoster();
    await press('Rename or delete Ben');
    await press('Delete');
    expect(getMemberNames()).toEqual(['Aiko', 'Carla', 'Dev']);
    await press('Undo');
    expect(getMemberNames()).toEqual(FOUR_NAMES);
  });

  test('the swipe action deletes its member', async () => {
    await launchRoster(['Aiko']);
    fireEvent.press(screen.getByText('Delete', { includeHiddenElements: true }));
    await advanceTime(0);
    expect(screen.getByText('Add your members to begin')).toBeOnTheScreen();
  });

  test('Reorder moves members', async () => {
    await launchRoster();
    await press('Members');
    await press('Reorder');
    await press('Move Dev to the top');
    await press('Move Aiko down');
    expect(getMemberNames()).toEqual(['Dev', 'Ben', 'Aiko', 'Carla']);
  });

  test('Sort by name can be undone', async () => {
    await launchRoster(['Zoe', 'ángel', 'Ben']);
    await press('Members');
    await press('Sort by name');
    expect(getMemberNames()).toEqual(['ángel', 'Ben', 'Zoe']);
    await press('Undo');
    expect(getMemberNames()).toEqual(['Zoe', 'ángel', 'Ben']);
  });
});
