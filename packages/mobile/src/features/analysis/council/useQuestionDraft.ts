import { atom, useAtom } from 'jotai';

import { useUserId } from '../../account/session';

const draftAtom = atom<{ userId: string | null; question: string } | null>(null);

/** Keeps a typed question when its author leaves the form, and hides it from any other user. */
export function useQuestionDraft(): [string, (question: string) => void] {
  const userId = useUserId();
  const [draft, setDraft] = useAtom(draftAtom);
  return [draft?.userId === userId ? draft.question : '', (question) => setDraft({ userId, question })];
}
