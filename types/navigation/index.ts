import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { AccountParams } from "./account";
import type { BadgeParams } from "./badge";
import type { BrandsParams } from "./brands";
import type { DocumentsParams } from "./documents";
import type { FieldParams } from "./field";
import type { ImportsParams } from "./imports";
import type { ProposalsParams } from "./proposals";
import type { ReportsParams } from "./reports";
import type { RoutesParams } from "./routes";
import type { StatementsParams } from "./statements";
import type { StoresParams } from "./stores";
import type { TeamParams } from "./team";
import type { TemplatesParams } from "./templates";
import type { WeekParams } from "./week";

/** Every screen's parameters. They are part of its address, so each one is text. */
type ScreenParams = AccountParams &
  BadgeParams &
  BrandsParams &
  DocumentsParams &
  FieldParams &
  ImportsParams &
  ProposalsParams &
  ReportsParams &
  RoutesParams &
  StatementsParams &
  StoresParams &
  TeamParams &
  TemplatesParams &
  WeekParams;

export type ScreenName = keyof ScreenParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;

/** `Sections` is the tab navigator, which lies at the bottom of the stack. */
export type StackParams = ScreenParams & { Sections: undefined };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenParams {
      Sections: undefined;
    }
  }
}
