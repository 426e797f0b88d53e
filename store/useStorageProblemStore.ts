import { create } from 'zustand';

export type StorageProblem = 'invalidData' | 'newerData';

export const useStorageProblemStore = create<{ problems: StorageProblem[] }>(() => ({ problems: [] }));

export function reportStorageProblem(problem: StorageProblem): void {
  useStorageProblemStore.setState(({ problems }) => ({ problems: [...new Set([...problems, problem])] }));
}

export function dismissStorageProblem(problem: StorageProblem): void {
  useStorageProblemStore.setState(({ problems }) => ({
    problems: problems.filter((item) => item !== problem),
  }));
}
