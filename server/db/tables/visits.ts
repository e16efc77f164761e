import type { StepType } from "@shelftrail/domain/api/templates";
import type { AnswerValue, ExceptionKind, Visit } from "@shelftrail/domain/api/visits";
import type { Translated } from "@shelftrail/domain/language";
import type { Generated, GeneratedAlways } from "kysely";
import type { CompanyRow, DefaultJson, Instant, Json } from "./columns";

type Given = "routeId" | "promoterId" | "date" | "storeId" | "seq" | "plannedMin";
type Computed = "onPlan" | "minutesInStore" | "revision";

type VisitColumn<Field extends keyof Visit> = Field extends Given
  ? Visit[Field]
  : Field extends Computed
    ? GeneratedAlways<Visit[Field]>
    : Field extends `${string}At`
      ? Instant | null
      : Field extends "decisions"
        ? DefaultJson<Visit[Field]>
        : Generated<Visit[Field]>;

declare module "." {
  interface Tables {
    visits: CompanyRow & {
      [Field in keyof Visit]: VisitColumn<Field>;
    } & {
      editedTemplateIds: GeneratedAlways<string[]>;
      published: Generated<boolean>;
      waiting: Generated<boolean>;
      generated: Generated<boolean>;
      withdrawnFor: string | null;
    };
    keptChanges: CompanyRow & {
      visitId: string;
      clientId: string;
      turn: GeneratedAlways<number>;
      body: string;
      sentAt: Instant;
      receivedAt: Instant;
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
