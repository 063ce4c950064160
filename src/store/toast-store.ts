import { create } from "zustand";

import type { Notice } from "@/services/notifier";

const MOST_SHOWN = 3;

export const useToastStore = create<{ toasts: (Notice & { id: number })[] }>(() => ({ toasts: [] }));

let lastId = 0;

/** A repeat replaces the toast that it repeats. */
export function showToast(notice: Notice): void {
  useToastStore.setState(({ toasts }) => {
    const others = toasts.filter(({ title, body }) => title !== notice.title || body !== notice.body);
    return { toasts: [...others, { ...notice, id: ++lastId }].slice(-MOST_SHOWN) };
  });
}

export function dismissToast(id: number): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}
