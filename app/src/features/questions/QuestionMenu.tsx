import { useNavigation } from '@react-navigation/native';
import type { Question } from '@sqo/domain/questions';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useAccount, useAccountState } from '../../session/contexts';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet } from '../../ui/MenuSheet';
import { toast } from '../../ui/Toast';

interface QuestionMenuProps {
  question: Question;
  onReviewAgain: () => void;
}

/** The header's button for all that can be done with a question but explaining it. */
export function QuestionMenu({ question, onReviewAgain }: QuestionMenuProps): ReactElement {
  const { id, imagePath } = question;
  const account = useAccount();
  const navigation = useNavigation();
  const answered = useAccountState((state) => state.tables.explanations.has(id));
  const [open, setOpen] = useState<'menu' | 'delete'>();
  const close = (): void => setOpen(undefined);
  const belongings = [imagePath && 'its photo', answered && 'its explanation'].filter(Boolean);

  async function remove(): Promise<void> {
    await account.write({ type: 'question.delete', args: { id } });
    navigation.goBack();
    toast('Question deleted');
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="More" color="ink" onPress={() => setOpen('menu')} />
      {open === 'menu' && (
        <MenuSheet
          title="Question"
          onClose={close}
          items={[
            {
              label: 'Edit question',
              icon: Pencil,
              onPress: () => navigation.navigate('EditQuestion', { id, part: 'typed' }),
            },
            imagePath !== null && {
              label: 'Another question from this photo',
              icon: ImagePlus,
              onPress: onReviewAgain,
            },
            {
              label: 'Share to room',
              icon: Send,
              onPress: () => navigation.navigate('ShareToRoom', { questionId: id }),
            },
            {
              label: 'Delete question',
              icon: Trash,
              danger: true,
              onPress: () => setOpen('delete'),
            },
          ]}
        />
      )}
      {open === 'delete' && (
        <ConfirmDialog
          danger
          title="Delete this question?"
          message={`It will be deleted for good${belongings.length ? `, with ${belongings.join(' and ')}` : ''}.`}
          confirmLabel="Delete"
          onConfirm={remove}
          onClose={close}
        />
      )}
    </>
  );
}
