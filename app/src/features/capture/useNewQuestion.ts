import { questionImagePath, questionText, type Question } from '@sqo/domain/questions';
import { useState } from 'react';
import { z } from 'zod';
import type { Photo } from '../../platform';
import { useAccount, usePlatform } from '../../session/contexts';
import { useDraftForm, type DraftForm } from '../../session/useDraftForm';
import { toast } from '../../ui/Toast';
import { useLeaveCapture } from './useLeaveCapture';

const draft = z.object({ typedText: questionText });

interface NewQuestion {
  form: DraftForm<z.input<typeof draft>, z.output<typeof draft>>;
  courseId: string | null;
  setCourseId: (courseId: string | null) => void;
}

/** A question until it is saved. A save that fails leaves it as it was. */
export function useNewQuestion(photo: Photo | null, firstCourseId?: string | null): NewQuestion {
  const account = useAccount();
  const { photos } = usePlatform();
  const leave = useLeaveCapture();
  const saved = (): ReadonlyMap<string, Question> => account.store.getState().tables.questions;
  const [id] = useState(() => account.newId());
  const [courseId, setCourseId] = useState(() =>
    firstCourseId === undefined ? lastCourseId(saved().values()) : firstCourseId,
  );

  // An unsaved photo does not outlast the app, and its text would not suit the next one.
  const draftId = photo ? null : 'question:new';
  const form = useDraftForm(draftId, draft, { typedText: '' }, async ({ typedText }) => {
    if (saved().has(id)) return;
    const path = questionImagePath(account.userId, id);
    if (photo) await account.photos.keep(path, (await photos.shrink(photo)).uri);
    const args = { id, courseId, typedText, hasPhoto: photo !== null, createdAt: Date.now() };
    try {
      await account.write({ type: 'question.create', args });
    } catch (error) {
      await account.photos.forget(path);
      throw error;
    }
    toast('Saved');
    leave(id);
  });
  return { form, courseId, setCourseId };
}

function lastCourseId(questions: Iterable<Question>): string | null {
  let last: Question | undefined;
  for (const question of questions) {
    if (question.source === 'phone' && question.createdAt >= (last?.createdAt ?? 0))
      last = question;
  }
  return last?.courseId ?? null;
}
