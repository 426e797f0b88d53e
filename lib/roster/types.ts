import type { Gender } from '@/lib/scheduling/types';

export type Member = {
  /** At most 12 characters, because every match of a stored schedule repeats it. */
  id: string;
  name: string;
  createdAt: number;
  gender?: Gender;
  level?: number;
};

export type Roster = {
  /** In sort order. */
  members: Member[];
  attendingIds: string[];
};
