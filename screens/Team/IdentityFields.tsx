import type { Member } from "@shelftrail/domain/api/users";
import { RadioField, SelectField, TextField } from "../../components";
import { useTexts } from "../../hooks";
import { useOffice } from "../../hooks/useTeam";
import type { MemberControl } from "./memberForm";

const ROLES = ["promoter", "supervisor", "admin"] as const;

interface Props {
  control: MemberControl;
  /** Absent for someone who is being invited. */
  member?: Member;
  onSubmit(): void;
}

export default function IdentityFields({ control, member, onSubmit }: Props) {
  const t = useTexts("team");
  const supervisors = useOffice()
    .filter(
      ({ id, status }) =>
        id === member?.supervisorId || (status !== "inactive" && id !== member?.id),
    )
    .map(({ id, name }) => ({ value: id, label: name }));
  const joined = member !== undefined && member.status !== "pending";

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t("labels.name")}
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={onSubmit}
      />
      {(!joined || member.email !== "") && (
        <TextField
          control={control}
          name="email"
          label={t("labels.email")}
          hint={member && t(joined ? "fields.emailFixed" : "fields.emailResends")}
          disabled={joined}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={onSubmit}
        />
      )}
      <TextField
        control={control}
        name="phone"
        label={t("labels.phone")}
        hint={t(member ? "fields.phoneSignsIn" : "fields.phoneHint")}
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={onSubmit}
      />
      <RadioField
        control={control}
        name="role"
        label={t("labels.role")}
        options={ROLES.map((value) => ({
          value,
          label: t(`common:role.${value}`),
          hint: t(`roles.${value}`),
        }))}
      />
      <SelectField
        control={control}
        name="supervisorId"
        label={t("labels.supervisor")}
        optional
        options={[{ value: null, label: t("fields.nobody") }, ...supervisors]}
      />
    </>
  );
}
