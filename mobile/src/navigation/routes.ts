import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PendingLink } from '../domain/social/pendingLink';

export type TabParamList = {
  Today: undefined;
  /** `addedId` is the program, test or topic to scroll to. */
  Plan: { addedId?: string } | undefined;
  Medals: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  SignIn: { link: PendingLink } | undefined;
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Study: undefined;
  Record: undefined;
  /** `isNew` is true only directly after Submit. */
  Result: { sessionId: string; isNew?: boolean };
  Goal: undefined;
  Program: { programId: string };
  Import: undefined;
  TestRunner: { testId: string };
  Library: undefined;
  Reports: undefined;
  Paywall: undefined;
  Settings: undefined;
  SavedContent: undefined;
  Legal: { document: 'terms' | 'privacy' };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
