import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IntakeDraft } from '../records/types';
import type { TakeMode } from '../take/types';

export type DrawerParams = {
  Home: undefined;
  History: undefined;
  Songs: undefined;
  Settings: undefined;
  Account: undefined;
};

export type RootParams = {
  Drawer: NavigatorScreenParams<DrawerParams>;
  Permission: undefined;
  Ready: undefined;
  Intake: { mode: TakeMode };
  /** The result of the take that has just ended. */
  Result: undefined;
  SavedResult: { intakeId: string };
  Compare: { intakeIds: [string, string] };
  /** Songs above a Result. It takes the intake itself, which may not be saved yet. */
  FindSongs: { intake: IntakeDraft };
  SongForm: { songId?: string };
  ShareCard: { intake: IntakeDraft };
  Export: undefined;
};

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
