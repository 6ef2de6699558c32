import { latestNoteFirst } from '@sqo/domain/courses';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';
import { newestFirst } from '../../data/searchIndex';
import type { ScreenProps } from '../../navigation/routes';
import { useAccountState } from '../../session/contexts';
import { Button } from '../../ui/Button';
import { counted } from '../../ui/counted';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { MenuSheet } from '../../ui/MenuSheet';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { usePaged } from '../../ui/usePaged';
import { ExportDialog } from '../export/ExportDialog';
import { FailedWrite } from '../outbox/FailedWrite';
import { MissingRecord } from '../outbox/MissingRecord';
import { SyncLine } from '../outbox/SyncLine';
import { QuestionRow } from '../questions/list/QuestionRow';
import { useTablesInFocus } from '../../session/useTablesInFocus';
import { CourseProgress } from '../study/CourseProgress';
import { CourseDialog } from './CourseDialog';
import { DeleteCourseDialog } from './DeleteCourseDialog';
import { NotesSection } from './NotesSection';
import { useCourse } from './useCourses';

const HOW_TO_FILL = 'Add a question here, or move some in from the Questions tab.';

const FILED = ['questions', 'notes'] as const;

export function CourseScreen({ navigation, route }: ScreenProps<'Course'>): ReactElement {
  const courseId = route.params.id;
  const course = useCourse(courseId);
  const tables = useTablesInFocus(FILED);
  const questions = useRowsOfCourse(tables.questions, courseId, newestFirst);
  const notes = useRowsOfCourse(tables.notes, courseId, latestNoteFirst);
  const paged = usePaged(questions);
  const online = useAccountState((state) => state.online);
  const [open, setOpen] = useState<'menu' | 'edit' | 'export' | 'delete'>();
  const close = (): void => setOpen(undefined);

  if (!course) return <MissingRecord kind="Course" />;
  const blank = questions.length + notes.length === 0;
  return (
    <Screen
      title={course.name}
      subtitle={counted(questions.length, 'question')}
      scroll={false}
      toolbar={<SyncLine />}
      actions={
        <IconButton
          icon={Ellipsis}
          label="Course options"
          color="ink"
          onPress={() => setOpen('menu')}
        />
      }
      footer={
        <Row>
          <Button
            grow
            label="Add question"
            variant="secondary"
            onPress={() => navigation.navigate('Capture', { courseId })}
          />
          <Button grow label="Add note" onPress={() => navigation.navigate('Note', { courseId })} />
        </Row>
      }
    >
      <List
        {...paged}
        recycleItems
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <QuestionRow question={item} withinCourse />}
        ListHeaderComponent={
          <Stack padded>
            <FailedWrite lane={courseId} />
            <CourseProgress courseId={courseId} />
            {!blank && (
              <>
                <NotesSection notes={notes} />
                <Section
                  title="Questions"
                  note={questions.length === 0 ? HOW_TO_FILL : undefined}
                />
              </>
            )}
          </Stack>
        }
        ListEmptyComponent={
          blank ? (
            <EmptyState
              drawing="pencil"
              title="A blank exercise book"
              message={`${HOW_TO_FILL} A note can guide their explanations.`}
            />
          ) : undefined
        }
      />
      {open === 'menu' && (
        <MenuSheet
          title={course.name}
          onClose={close}
          items={[
            { label: 'Rename or change colour', icon: Pencil, onPress: () => setOpen('edit') },
            {
              label: 'Export a printable sheet',
              icon: Printer,
              disabled: !online && 'Offline',
              onPress: () => setOpen('export'),
            },
            { label: 'Delete course', icon: Trash, danger: true, onPress: () => setOpen('delete') },
          ]}
        />
      )}
      {open === 'edit' && <CourseDialog course={course} onClose={close} />}
      {open === 'export' && <ExportDialog course={course} onClose={close} />}
      {open === 'delete' && (
        <DeleteCourseDialog
          course={course}
          questions={questions}
          noteCount={notes.length}
          onDeleted={() => navigation.goBack()}
          onClose={close}
        />
      )}
    </Screen>
  );
}

function useRowsOfCourse<Item extends { courseId: string | null }>(
  table: ReadonlyMap<string, Item>,
  courseId: string,
  order: (a: Item, b: Item) => number,
): Item[] {
  return useMemo(
    () => [...table.values()].filter((row) => row.courseId === courseId).sort(order),
    [table, courseId, order],
  );
}
