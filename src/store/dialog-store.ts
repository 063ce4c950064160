import { create } from "zustand";

interface Question {
  title: string;
  body: string;
  /** The label of the button that says yes. */
  action: string;
  /** The label of the button that says no, when "Cancel" would be unclear. */
  refusal?: string;
  destructive?: boolean;
}

export const useDialogStore = create<{ open: (Question & { answer(yes: boolean): void }) | null }>(() => ({
  open: null,
}));

/** Asks a yes-or-no question. A newer question answers the open one with no. */
export function confirm(question: Question): Promise<boolean> {
  useDialogStore.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useDialogStore.setState({ open: null });
      resolve(yes);
    };
    useDialogStore.setState({ open: { ...question, answer } });
  });
}
