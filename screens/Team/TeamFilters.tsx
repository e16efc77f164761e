import { attention, role, userStatus, type Attention } from "@shelftrail/domain/api/users";
import { ScrollView, StyleSheet } from "react-native";
import { Chip, Column, Row, SearchBox, SelectField } from "../../components";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import type { TeamFilterParams } from "../../types/navigation/team";

const ICONS = { photo: "camera-account", badge: "badge-account-alert-outline" } as const;

interface Props {
  filter: TeamFilterParams;
  waiting?: Record<Attention, number>;
  onChange(change: TeamFilterParams): void;
}

export default function TeamFilters({ filter, waiting, onChange }: Props) {
  const t = useTexts("team");
  const chores = attention.options.filter((kind) => waiting?.[kind] || filter.attention === kind);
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
          label={t("fields.role")}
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
      {chores.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.chores}
          contentContainerStyle={styles.chips}
        >
          {chores.map((kind) => (
            <Chip
              key={kind}
              icon={ICONS[kind]}
              label={t(`counts.${kind}`, { count: waiting?.[kind] ?? 0 })}
              selected={filter.attention === kind}
              onPress={() => onChange({ attention: filter.attention === kind ? undefined : kind })}
            />
          ))}
        </ScrollView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { flexBasis: 280, flexGrow: 6 },
  select: { flexBasis: 130, flexGrow: 1 },
  chores: { marginBottom: -spacing.sm, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
