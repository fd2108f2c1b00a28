import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './account';
import type { FacilityRoutes } from './facilities';
import type { SetupRoutes } from './setup';

export type TabRoutes = {
  Home: undefined;
  Facilities: undefined;
  Reports: undefined;
  OpenTasks: undefined;
  Setup: undefined;
};

type CoreRoutes = {
  SignIn: undefined;
  FirstSync: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With a draft's id, only that facility's tag is accepted. */
  Scan: { renewDraftId: string } | undefined;
  /** A draft, never a facility: only a tag read can make one. */
  ReportEditor: { draftId: string };
  Signature: { draftId: string };
  UnsentReport: { reportId: string };
  ReportDetail: { reportId: string };
};

export type Routes = CoreRoutes & AccountRoutes & FacilityRoutes & SetupRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
