import { role, userStatus, type Attention } from "@shelftrail/domain/api/users";
import { StyleSheet } from "react-native";
import { Column, Row, SearchBox, SelectField } from "../../components";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import type { TeamFilterParams } from "../../types/navigation/team";
import Chores from "./Chores";

interface Props {
  filter: TeamFilterParams;
  waiting?: Record<Attention, number>;
  onChange(change: TeamFilterParams): void;
}

export default function TeamFilters({ filter, waiting, onChange }: Props) {
  const t = useTexts("team");
  return (
    <Column gap={spacing.xs}>
      <Row wrap>
        <SearchBox
          label={t("search")}
          value={filter.q}
          onChange={(q) => onChange({ q: q || undefined })}
          style={styles.search}
        />
        <SelectField
          hideLabel
          label={t("labels.role")}
          value={filter.role}
          onChange={(chosen) => onChange({ role: chosen })}
          options={[
            { value: undefined, label: t("fields.anyRole") },
            ...role.options.map((value) => ({ value, label: t(`common:role.${value}`) })),
          ]}
          style={styles.select}
        />
        <SelectField
          hideLabel
          label={t("fields.status")}
          value={filter.status}
          onChange={(status) => onChange({ status })}
          options={[
            { value: undefined, label: t("fields.anyStatus") },
            ...userStatus.options.map((value) => ({
              value,
              label: t(`common:userStatus.${value}`),
            })),
          ]}
          style={styles.select}
        />
      </Row>
      <Chores
        waiting={waiting}
        chosen={filter.attention}
        onChoose={(attention) => onChange({ attention })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { flexBasis: 280, flexGrow: 6 },
  select: { flexBasis: 130, flexGrow: 1 },
});
