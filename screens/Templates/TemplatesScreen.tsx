import { stepType, type Template } from "@shelftrail/domain/api/templates";
import { folded } from "@shelftrail/domain/rules/folded";
import { useState } from "react";
import {
  AppText,
  Card,
  Column,
  DataList,
  Dialog,
  Pill,
  Row,
  Screen,
  SearchBox,
  type Action,
} from "../../components";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import { useTemplates } from "../../hooks/useTemplates";
import type { ScreenProps } from "../../types/navigation";
import ExampleList from "./ExampleList";
import { STEP_ICONS } from "./stepIcons";

function StepTypes({ steps }: Pick<Template, "steps">) {
  const t = useTexts("templates");
  const used = stepType.options.filter((type) => steps.some((step) => step.type === type));
  return (
    <Row wrap gap={spacing.xs}>
      {used.map((type) => (
        <Pill key={type} soft tone="info" icon={STEP_ICONS[type]} label={t(`kind.${type}`)} />
      ))}
    </Row>
  );
}

export default function TemplatesScreen({ navigation, route }: ScreenProps<"TemplatesScreen">) {
  const t = useTexts("templates");
  const { q = "" } = route.params ?? {};
  const query = useTemplates();
  const all = query.data ?? [];
  const open = ({ id }: Template) =>
    navigation.navigate("TemplateEditorScreen", { templateId: id });
  const add: Action = {
    label: t("add"),
    icon: "plus",
    onPress: () => navigation.navigate("TemplateEditorScreen"),
  };
  const [choosing, setChoosing] = useState(false);
  const fromExample: Action = {
    label: t("fromExample"),
    icon: "lightbulb-outline",
    onPress: () => setChoosing(true),
  };

  function sizeOf({ steps }: Template) {
    const count = steps.filter((step) => step.required).length;
    return `${t("steps", { count: steps.length })}, ${count ? t("required", { count }) : t("noneRequired")}`;
  }

  return (
    <Screen
      title={t("common:sections.templates")}
      scroll={false}
      mainAction={all.length > 0 && add}
      actions={[all.length > 0 && fromExample]}
    >
      {all.length > 0 && (
        <SearchBox
          label={t("search")}
          value={q}
          onChange={(text) => navigation.setParams({ q: text || undefined })}
        />
      )}
      <DataList
        query={query}
        items={all.filter(({ name, brand }) =>
          folded(`${name} ${brand ?? ""}`).includes(folded(q)),
        )}
        keyOf={({ id }) => id}
        filtered={all.length > 0}
        empty={{
          icon: "clipboard-check-outline",
          title: t("emptyTitle"),
          message: t("emptyMessage"),
          action: { ...add, label: t("addFirst") },
          secondAction: fromExample,
        }}
        onPressItem={open}
        columns={[
          { title: t("name"), flex: 3, render: ({ name }) => name },
          { title: t("brand"), flex: 2, render: ({ brand }) => brand ?? "–" },
          { title: t("stepsTitle"), flex: 2.3, render: sizeOf },
          { title: t("asks"), flex: 7, render: ({ steps }) => <StepTypes steps={steps} /> },
        ]}
        renderCard={(template) => (
          <Card gap={spacing.sm} onPress={() => open(template)}>
            <Column gap={2}>
              <AppText variant="title">{template.name}</AppText>
              <AppText variant="small" muted>
                {[template.brand, sizeOf(template)].filter(Boolean).join(" · ")}
              </AppText>
            </Column>
            <StepTypes steps={template.steps} />
          </Card>
        )}
      />
      <Dialog visible={choosing} title={t("fromExample")} onClose={() => setChoosing(false)}>
        <ExampleList
          onPick={(example) => {
            setChoosing(false);
            navigation.navigate("TemplateEditorScreen", { example });
          }}
        />
      </Dialog>
    </Screen>
  );
}
