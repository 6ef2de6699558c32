import type { Course } from '@sqo/domain/courses';
import { exportEndpoints, requireFitsSheet } from '@sqo/domain/export';
import { Refusal } from '@sqo/domain/refusals';
import type { ReactElement } from 'react';
import type { Api } from '../../data/api';
import type { SharedFile } from '../../platform';
import { useAccount, useAccountState, usePlatform } from '../../session/contexts';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { counted } from '../../ui/counted';

interface ExportDialogProps {
  /** Without one, all of the account's data is exported. */
  course?: Course;
  onClose: () => void;
}

function fileOf(api: Api, course: Course | undefined): SharedFile {
  const { archive, sheet } = exportEndpoints;
  const { headers } = api;
  if (!course)
    return {
      name: 'Study Question Organizer.zip',
      type: archive.reply,
      url: api.urlOf(archive, {}),
      headers,
    };
  const name = course.name.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim() || 'Course';
  return {
    name: `${name}.html`,
    type: sheet.reply,
    url: api.urlOf(sheet, { params: course }),
    headers,
  };
}

export function ExportDialog({ course, onClose }: ExportDialogProps): ReactElement {
  const { api, sync } = useAccount();
  const { sharing } = usePlatform();
  const online = useAccountState((state) => state.online);
  const hasFailed = useAccountState((state) => state.outbox.some((entry) => entry.failure));
  const questions = useAccountState((state) => state.tables.questions);
  const count = [...questions.values()].filter(
    ({ courseId }) => !course || courseId === course.id,
  ).length;

  async function share(): Promise<void> {
    if (course) requireFitsSheet(count);
    await sync.deliver();
    await sharing.shareDownload(fileOf(api, course)).catch(() => {
      throw new Refusal(
        'unreachable',
        "Couldn't fetch the export. Check your connection and free space, or try again later.",
      );
    });
  }

  const contents = course
    ? `A page to print, with ${counted(count, 'question')} first and the answers at the back.`
    : `A zip file with ${counted(count, 'question')}, your photos and everything else in your account.`;
  return (
    <ConfirmDialog
      title={course ? 'Export a printable sheet' : 'Export all your data'}
      message={hasFailed ? `${contents} Changes that could not be sent are not in it.` : contents}
      confirmLabel="Export"
      disabled={!online && 'Offline'}
      onConfirm={share}
      onClose={onClose}
    />
  );
}
