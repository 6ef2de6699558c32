import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useAccountState } from '../../session/contexts';
import { Button } from '../../ui/Button';
import { counted } from '../../ui/counted';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Rows } from '../../ui/Rows';
import { TabScreen } from '../../ui/TabScreen';
import { OnceFetched } from '../outbox/OnceFetched';
import { SyncLine } from '../outbox/SyncLine';
import { CourseBar } from '../study/CourseProgress';
import { BookCover } from './BookCover';
import { CourseDialog } from './CourseDialog';
import { useCourses } from './useCourses';

export function CoursesScreen(): ReactElement {
  const navigation = useNavigation();
  const courses = useCourses();
  const questions = useCountByCourse('questions');
  const notes = useCountByCourse('notes');
  const [creating, setCreating] = useState(false);
  return (
    <TabScreen
      title="Courses"
      toolbar={<SyncLine />}
      footer={<Button label="New course" icon={Plus} onPress={() => setCreating(true)} />}
    >
      {courses.length === 0 ? (
        <OnceFetched what="courses">
          <EmptyState
            drawing="setSquare"
            title="No courses yet"
            message="A course keeps a subject's questions together, with notes that guide its explanations."
          />
        </OnceFetched>
      ) : (
        <Rows>
          {courses.map(({ id, name, color }) => (
            <ListRow
              key={id}
              leading={<BookCover color={color} />}
              title={name}
              subtitle={`${counted(questions.get(id) ?? 0, 'question')} · ${counted(notes.get(id) ?? 0, 'note')}`}
              onPress={() => navigation.navigate('Course', { id })}
            >
              <CourseBar courseId={id} />
            </ListRow>
          ))}
        </Rows>
      )}
      {creating && <CourseDialog onClose={() => setCreating(false)} />}
    </TabScreen>
  );
}

function useCountByCourse(name: 'questions' | 'notes'): Map<string | null, number> {
  const table = useAccountState((state) => state.tables[name]);
  return useMemo(() => {
    const counts = new Map<string | null, number>();
    for (const { courseId } of table.values())
      counts.set(courseId, (counts.get(courseId) ?? 0) + 1);
    return counts;
  }, [table]);
}
