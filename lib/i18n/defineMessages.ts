import type { Language } from './languages';

/** A string with `%{name}` placeholders, or plural forms that the `count` parameter selects. */
export type Message = string | { one: string; other: string };

export type Messages<Key extends string> = Record<Language, Record<Key, Message>>;

/** Returns messages unchanged. A key that is missing from any language is a type error. */
export function defineMessages<Key extends string>(messages: Messages<Key>): Messages<Key> {
  return messages;
}
