import type { NavigationContainerRef } from '@react-navigation/native';
import type { Question } from '@sqo/domain/questions';
import { excerpt } from '@sqo/domain/reading/excerpt';
import { splitMath } from '@sqo/domain/reading/math';
import { plainSpans } from '@sqo/domain/reading/plainText';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { RouteList } from '../../navigation/routes';
import { useAccount, usePlatform } from '../../session/contexts';

const QUOTED_LENGTH = 80;

/** Tells of each finished explanation, unless its question is being looked at. */
export function useExplanationNotices(navigation: NavigationContainerRef<RouteList>): void {
  const { notifications } = usePlatform();
  const { onEvent, store } = useAccount();
  useEffect(
    () =>
      onEvent((event) => {
        if (event.type !== 'explanation_ready') return;
        const id = event.questionId;
        const route = navigation.getCurrentRoute();
        const open = route?.name === 'Question' && route.params.id === id;
        if (open && AppState.currentState === 'active') return;
        void notifications.show({
          title: 'Explanation ready',
          body: firstWords(store.getState().tables.questions.get(id)) || 'Tap to read it.',
          target: { kind: 'question', id },
        });
      }),
    [navigation, notifications, onEvent, store],
  );
}

/** Of the question alone: any part of its explanation could spoil the answer. */
function firstWords(question: Question | undefined): string {
  const words = question?.correctedText ?? question?.readAs ?? question?.typedText ?? '';
  return plainSpans(excerpt(splitMath(words), QUOTED_LENGTH));
}
