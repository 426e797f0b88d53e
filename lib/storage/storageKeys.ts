export const FORMAT_VERSION = 1;

const KEY_PREFIX = `changeover/v${FORMAT_VERSION}/`;

export function getStorageKey(name: string): string {
  return KEY_PREFIX + name;
}

/** Returns the name that getStorageKey made key from, or undefined for a key of another format. */
export function parseStorageKey(key: string): string | undefined {
  return key.startsWith(KEY_PREFIX) ? key.slice(KEY_PREFIX.length) : undefined;
}

export function isNewerFormatKey(key: string): boolean {
  return Number(/^changeover\/v(\d+)\//.exec(key)?.[1]) > FORMAT_VERSION;
}

/** Returns the key that keeps a value of name that failed validation at timestamp. */
export function getQuarantineKey(name: string, timestamp: number): string {
  return `changeover/quarantine/${name}/${timestamp}`;
}
