import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { catalog } from '@/lib/i18n/catalog';
import type { Message, Messages } from '@/lib/i18n/defineMessages';
import { LANGUAGES } from '@/lib/i18n/languages';

const SOURCE_DIRECTORIES = ['app', 'components', 'lib', 'store'];
const MESSAGES_DIRECTORY = path.join('lib', 'i18n', 'messages');

const entries = Object.entries<Messages<never>>(catalog).flatMap(([area, messages]) =>
  Object.keys(messages.en).map((name) => ({
    key: `${area}.${name}`,
    translations: LANGUAGES.map((language) => (messages[language] as Record<string, Message>)[name]),
  })),
);

function listForms(message: Message): string[] {
  return typeof message === 'string' ? [message] : Object.values(message);
}

function listPlaceholders(message: Message): string[] {
  return [
    ...new Set(
      listForms(message)
        .join()
        .match(/%\{\w+\}/g),
    ),
  ].sort();
}

/** English plural forms that do not show count still receive it, so another language is free to show it. */
function hasSamePlaceholders([english, ...others]: Message[]): boolean {
  const expected = listPlaceholders(english);
  const isCountOptional = typeof english !== 'string' && !expected.includes('%{count}');
  return others.every((message) => {
    const actual = listPlaceholders(message).filter((name) => !(isCountOptional && name === '%{count}'));
    return actual.join() === expected.join();
  });
}

function readProductSource(): string {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((name) => path.join(directory, name)),
  )
    .filter((filePath) => /\.tsx?$/.test(filePath) && !filePath.startsWith(MESSAGES_DIRECTORY))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

/**
 * A key is used as a string literal, or through a template such as `area.${kind}Label` whose kind occurs as a
 * string literal or a property name.
 */
function listUnusedKeys(keys: string[], source: string): string[] {
  const literals = new Set(source.match(/(?<=['"])[\w.]+(?=['"])|(?<=^ +)\w+(?=:)/gm));
  const templates = Array.from(
    source.matchAll(/`(\w+)\.(\w*)\$\{[^}]+\}(\w*)`/g),
    ([, area, prefix, suffix]) => new RegExp(`^${area}\\.${prefix}(\\w+)${suffix}$`),
  );
  return keys.filter(
    (key) => !literals.has(key) && !templates.some((template) => literals.has(template.exec(key)?.[1] ?? '')),
  );
}

test('every message has the same placeholders in every language', () => {
  const mismatches = entries.filter(({ translations }) => !hasSamePlaceholders(translations));
  expect(mismatches).toEqual([]);
});

test('no translation is empty or has a malformed placeholder', () => {
  const invalidForms = entries
    .flatMap(({ translations }) => translations.flatMap(listForms))
    .filter((form) => form === '' || /[{}]/.test(form.replace(/%\{\w+\}/g, '')));
  expect(invalidForms).toEqual([]);
});

test('every message key is used', () => {
  const keys = entries.map(({ key }) => key);
  expect(listUnusedKeys(keys, readProductSource())).toEqual([]);
});
