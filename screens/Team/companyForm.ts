import { updateCompany, type Company } from "@shelftrail/domain/api/company";
import { speedTable } from "@shelftrail/domain/api/speeds";
import type { Control } from "react-hook-form";
import type { z } from "zod";

export const companyForm = updateCompany.body.required().extend({ speeds: speedTable });
export type CompanyControl = Control<
  z.input<typeof companyForm>,
  unknown,
  z.output<typeof companyForm>
>;

export const settingsOf = ({ name, timezone, speeds, holidays }: Company) => ({
  name,
  timezone,
  speeds,
  holidays,
});
