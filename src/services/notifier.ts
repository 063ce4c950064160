export interface Notifier {
  notify(title: string, body?: string): void;
}

export interface Notice {
  title: string;
  body?: string;
}

const waiting: Notice[] = [];
let show: ((notice: Notice) => void) | null = null;

/** Shows an in-app toast. A notice raised with no screen waits for one. */
export const notifier: Notifier = {
  notify(title, body) {
    if (show) show({ title, body });
    else waiting.push({ title, body });
  },
};

/** Called by the view that draws toasts. Returns the call that detaches it. */
export function receiveNotices(listener: (notice: Notice) => void): () => void {
  show = listener;
  for (const notice of waiting.splice(0)) listener(notice);
  return () => {
    show = null;
  };
}
