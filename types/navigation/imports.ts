export type ImportsParams = {
  SheetImportScreen: { kind: "stores" | "team" };
};
