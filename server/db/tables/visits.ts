import type { StepType } from "@shelftrail/domain/api/templates";
import type {
  AnswerValue,
  ExceptionKind,
  VisitFlag,
  VisitStatus,
} from "@shelftrail/domain/api/visits";
import type { Translated } from "@shelftrail/domain/language";
import type { Generated, GeneratedAlways } from "kysely";
import type { CompanyRow, Instant, Json } from "./columns";

declare module "." {
  interface Tables {
    visits: CompanyRow & {
      id: Generated<string>;
      routeId: string;
      promoterId: string;
      date: string;
      storeId: string;
      seq: number;
      plannedMin: number;
      plannedArrival: string | null;
      templateIds: Generated<string[]>;
      editedTemplateIds: GeneratedAlways<string[]>;
      status: Generated<VisitStatus>;
      published: Generated<boolean>;
      cancelled: Generated<boolean>;
      flags: Generated<VisitFlag[]>;
      checkInAt: Instant | null;
      checkInLat: number | null;
      checkInLon: number | null;
      checkInAccuracyM: number | null;
      checkInDistM: number | null;
      outsideRadius: Generated<boolean>;
      checkOutAt: Instant | null;
      skippedAt: Instant | null;
      skipReason: string | null;
      checkInReceivedAt: Instant | null;
      endReceivedAt: Instant | null;
      revision: GeneratedAlways<number>;
    };
    answers: CompanyRow & {
      id: string;
      visitId: string;
      templateId: string;
      templateVersion: number;
      stepId: string;
      label: string;
      type: StepType;
      position: number;
      value: Json<AnswerValue>;
      answeredAt: Instant;
      clientId: string;
    };
    exceptions: CompanyRow & {
      id: Generated<string>;
      kind: ExceptionKind;
      promoterId: string;
      visitId: string | null;
      date: string;
      raisedAt: Instant;
      changeKey: string | null;
      changeBody: string | null;
      refusal: Json<Translated> | null;
      closedAt: Instant | null;
      closedBy: string | null;
      note: string | null;
    };
  }
}
