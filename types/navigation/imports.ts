import type { ImportKind } from "@shelftrail/domain/api/imports";

export type ImportsParams = {
  SheetImportScreen: { kind: ImportKind; importId?: string };
};
