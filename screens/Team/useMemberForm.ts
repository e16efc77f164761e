import { getUser, inviteUser, updateUser, type Member } from "@shelftrail/domain/api/users";
import { useRecordForm, useServices, useTexts } from "../../hooks";
import { useOffice } from "../../hooks/useTeam";
import { memberForm, valuesOf, type Values } from "./memberForm";
import { useFieldWords } from "./useFieldWords";

/** The form that invites a person, or edits one. */
export function useMemberForm(member: Member | undefined, onSaved: (saved: Member) => unknown) {
  const t = useTexts("team");
  const { api } = useServices();
  const words = useFieldWords();
  const office = useOffice();
  return useRecordForm(memberForm, {
    record: member,
    create: inviteUser,
    update: updateUser,
    read: (id) => api.call(getUser, { params: { id } }),
    formOf: valuesOf,
    bodyOf: (values: Values) => values,
    sets: ["workDays"],
    together: [["homeLat", "homeLon"]],
    labels: {
      ...words.forForm("name", "email", "phone", "role", "travelMode", "shiftStart", "shiftEnd"),
      ...words.forForm("workDays", "mealBreak", "weeklyLimitMin"),
      supervisorId: {
        label: words.label("supervisor"),
        show: ({ supervisorId }) =>
          office.find(({ id }) => id === supervisorId)?.name ?? t("fields.nobody"),
      },
      homeLat: {
        label: words.label("home"),
        show: ({ homeLat, homeLon }) =>
          [homeLat, homeLon].flatMap((degrees) => degrees?.toFixed(5) ?? []).join(", ") ||
          t("common:none"),
      },
      homeLon: words.label("home"),
    },
    onSaved,
  });
}
