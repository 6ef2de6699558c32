import { captureScreens } from '../features/capture/screens';
import { cardScreens } from '../features/cards/screens';
import { courseScreens } from '../features/courses/screens';
import { deviceScreens } from '../features/devices/screens';
import { outboxScreens } from '../features/outbox/screens';
import { profileScreens } from '../features/profile/screens';
import { questionScreens } from '../features/questions/screens';
import { roomScreens } from '../features/rooms/screens';
import { studyScreens } from '../features/study/screens';
import { wordScreens } from '../features/words/screens';

const { Questions, Courses, Messages, Devices, Profile, ...others } = {
  ...captureScreens,
  ...cardScreens,
  ...courseScreens,
  ...deviceScreens,
  ...outboxScreens,
  ...profileScreens,
  ...questionScreens,
  ...roomScreens,
  ...studyScreens,
  ...wordScreens,
};

export const tabScreens = { Questions, Courses, Messages, Devices, Profile };
export const stackScreens = others;
