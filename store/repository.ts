import type { KeyValueStorage } from '@/lib/services/KeyValueStorage';
import { Repository } from '@/lib/storage/Repository';
import { getTranslator } from './useSettingsStore';
import { reportStorageProblem } from './useStorageProblemStore';
import { showToast } from './useToastStore';

let repository: Repository | undefined;

export function getRepository(): Repository {
  if (!repository) throw new Error('getRepository was called before openRepository');
  return repository;
}

function reportWriteError(): void {
  const { t } = getTranslator();
  showToast({
    message: t('common.saveFailed'),
    isError: true,
    action: { label: t('common.retry'), onPress: () => void getRepository().flush() },
  });
}

export function openRepository(storage: KeyValueStorage): void {
  repository = new Repository(storage, {
    onWriteError: reportWriteError,
    onInvalidValue: () => reportStorageProblem('invalidData'),
  });
}
