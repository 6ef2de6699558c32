import { useNavigation } from '@react-navigation/native';
import type { Note } from '@sqo/domain/courses';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { ListRow } from '../../../ui/ListRow';
import { Thumbnail } from '../../../ui/Thumbnail';
import { CourseLabel } from '../../courses/CourseLabel';
import { EverydayText } from '../EverydayText';

export function FoundNoteRow({ note: { id, courseId, text } }: { note: Note }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      kind="button"
      leading={<Thumbnail uri={undefined} icon={StickyNote} />}
      onPress={() => navigation.navigate('Note', { courseId, id })}
    >
      <EverydayText text={text} maxLength={60} />
      <CourseLabel id={courseId} detail="Note" />
    </ListRow>
  );
}
