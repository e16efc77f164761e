import type { ImportKind, SheetOwner } from "@shelftrail/domain/api/imports";

export type ImportsParams = {
  SheetImportScreen: SheetOwner & { kind: ImportKind; importId?: string; paste?: boolean };
};
