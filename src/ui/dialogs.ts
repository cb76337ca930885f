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

/** Asks before acting. Closing the dialog is a no. */
export function askFirst(question: Question): Promise<boolean> {
  return new Promise((answer) => dialogState.queue.push(ref({ question, answer })));
}

/** Offers a list of actions. A false in the list is left out. */
export function offerActions(title: string, actions: (MenuAction | false)[]): void {
  dialogState.queue.push(ref({ title, actions: actions.filter((action) => action !== false) }));
}
