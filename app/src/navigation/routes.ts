import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabName = 'Questions' | 'Courses' | 'Messages' | 'Devices' | 'Profile';

/** The routes that features open on each other. A feature adds its private ones to this interface. */
export interface Routes {
  Home: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
  Capture: { courseId?: string } | undefined;
  Question: { id: string };
  Course: { id: string };
  Room: { id: string };
  ShareToRoom: { questionId: string };
  Device: { id: string };
  Study: { courseId?: string } | undefined;
  Words: undefined;
  Cards: undefined;
  Outbox: undefined;
}

export type RouteList = { [Name in keyof Routes]: Routes[Name] };
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<RouteList, Name>;

/** What a feature adds to the navigator: screens of the stack, and tabs of Home. */
export type Screens = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> } & {
  [Name in TabName]?: ComponentType;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- where `useNavigation` looks for its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends Routes {}
  }
}
