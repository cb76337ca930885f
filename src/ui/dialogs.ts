import type { IconName } from "@/ui/icons";
import type { Tone } from "@/ui/theme";
import { proxy, ref } from "valtio";

export interface Question {
  title: string;
  text?: string;
  /** Names the action, such as "Delete dive". */
  confirm: string;
  /** In place of "Cancel". */
  decline?: string;
  /** `alarm` for a destructive action. */
  tone?: Tone;
}

export interface MenuAction {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

export type Dialog =
  { question: Question; answer: (agreed: boolean) => void } | { title: string; actions: MenuAction[] };

/** Dialogs wait their turn; `DialogHost` shows the first. */
export const dialogState = proxy<{ queue: Dialog[] }>({ queue: [] });

const wordsOf = (dialog: Dialog) => JSON.stringify(dialog);

/** False for a dialog that is already waiting, as after a double tap. */
function enqueue(dialog: Dialog): boolean {
  const isNew = dialogState.queue.every((waiting) => wordsOf(waiting) !== wordsOf(dialog));
  if (isNew) dialogState.queue.push(ref(dialog));
  return isNew;
}

/** Asks before acting. Closing the dialog is a no. */
export function askFirst(question: Question): Promise<boolean> {
  return new Promise((answer) => enqueue({ question, answer }) || answer(false));
}

/** Offers a list of actions. A false in the list is left out. */
export function offerActions(title: string, actions: (MenuAction | false)[]): void {
  enqueue({ title, actions: actions.filter((action) => action !== false) });
}
