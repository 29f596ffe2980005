import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Card: undefined;
  Rifles: undefined;
  Settings: undefined;
};

export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  /** Without `rifleId`, a new rifle. With `isCopy`, a new rifle that starts as a copy. */
  RifleEditor: { rifleId?: string; isCopy?: boolean };
  /** `range` is in the display unit. */
  Shot: { range?: number };
  PointBlank: undefined;
  Truing: undefined;
  Print: undefined;
  ManualConditions: undefined;
  Calibrate: undefined;
  WidgetHelp: undefined;
  Backup: undefined;
  About: undefined;
};

/** The screens that share one rifle draft. */
export type EditorParams = {
  RifleForm: undefined;
  LoadPicker: { cartridgeId?: string };
  CustomLoads: undefined;
  /** Without `loadId`, a new load. */
  CustomLoadForm: { loadId?: string; cartridgeId?: string };
  Ruler: undefined;
};

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;
export type EditorScreenProps<Name extends keyof EditorParams> = NativeStackScreenProps<
  EditorParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation types `useNavigation` this way.
    interface RootParamList extends RootParams {}
  }
}
