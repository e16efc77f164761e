import { REASON_LENGTH, updateCompany, type Company } from "@shelftrail/domain/api/company";
import { text } from "@shelftrail/domain/api/fields";
import { speedTable } from "@shelftrail/domain/api/speeds";
import type { Control } from "react-hook-form";
import { z } from "zod";

export const companyForm = updateCompany.body
  .omit({ version: true })
  .required()
  .extend({
    speeds: speedTable,
    notDoneReasons: z.array(text(REASON_LENGTH)).overwrite((rows) => rows.filter(Boolean)),
    refusedEntryReason: text(REASON_LENGTH)
      .nullable()
      .overwrite((reason) => reason || null),
  });
export type SettingsValues = z.output<typeof companyForm>;
export type CompanyControl = Control<z.input<typeof companyForm>, unknown, SettingsValues>;

export const settingsOf = ({ id, createdAt, version, ...settings }: Company) => settings;
