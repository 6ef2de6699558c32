import type { QuestionSource, QuestionStatus } from '@sqo/domain/questions';
import type { Tone } from '../../../ui/theme';

export const STATUSES: Record<QuestionStatus, { label: string; tone: Tone }> = {
  saved: { label: 'Saved', tone: 'neutral' },
  explaining: { label: 'Explaining', tone: 'info' },
  explained: { label: 'Explained', tone: 'good' },
  failed: { label: 'Failed', tone: 'danger' },
};

export const SOURCES: Record<QuestionSource, { label: string }> = {
  phone: { label: 'Phone' },
  calculator: { label: 'Calculator' },
};
