import { createStore } from 'zustand/vanilla';
import { formatError } from '@/services/language/format';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

/** One toast shows at a time, and a new one replaces it. */
export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, action?: Toast['action']): void {
  toastStore.setState({ toast: { message, action } });
}

export function showErrorToast(error: unknown): void {
  showToast(formatError(error));
}

export function hideToast(): void {
  toastStore.setState({ toast: null });
}
