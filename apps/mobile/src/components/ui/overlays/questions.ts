import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** `null` leaves only the confirming button, for a notice. */
  cancelLabel?: string | null;
  danger?: boolean;
}

export interface PendingQuestion extends Question {
  resolve: (confirmed: boolean) => void;
}

export const useQuestions = create<PendingQuestion[]>(() => []);

/** Shows a dialog once those before it are answered. Back, Escape and Cancel all give `false`. */
export function askUser(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    useQuestions.setState((queue) => [...queue, { ...question, resolve }], true);
  });
}

export function answer(question: PendingQuestion, confirmed: boolean): void {
  useQuestions.setState((queue) => queue.filter((other) => other !== question), true);
  question.resolve(confirmed);
}

export function declineAll(): void {
  for (const question of useQuestions.getState()) answer(question, false);
}
