import { create } from 'zustand';

export type Toast = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

/** An error has its own slot, so that a failed write and the Undo of the same change show together. */
type ToastState = { status: Toast | null; error: Toast | null };

export const useToastStore = create<ToastState>(() => ({ status: null, error: null }));

/** Replaces the visible toast of the same kind. */
export function showToast(toast: Toast): void {
  useToastStore.setState(toast.isError ? { error: toast } : { status: toast });
}

/** Does nothing when another toast has replaced toast. */
export function dismissToast(toast: Toast): void {
  useToastStore.setState(({ status, error }) => ({
    status: status === toast ? null : status,
    error: error === toast ? null : error,
  }));
}
