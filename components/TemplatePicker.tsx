import type { Template } from "@shelftrail/domain/api/templates";
import { folded } from "@shelftrail/domain/rules/folded";
import { useState } from "react";
import { useTexts } from "../hooks";
import { useTemplates } from "../hooks/useTemplates";
import { spacing } from "../constants/theme";
import { Awaited, ChipsField, Column, SearchBox, SkeletonBlock } from ".";

const SHOWN_AT_ONCE = 12;

interface Props {
  label?: string;
  value: readonly string[];
  onChange(ids: string[]): void;
  error?: string;
}

const titleOf = ({ name, brand }: Template) =>
  brand && !folded(name).includes(folded(brand)) ? `${name} · ${brand}` : name;

/** Chooses a stop's task templates. The promoter gets them in the order that they were chosen. */
export default function TemplatePicker({ label, value, onChange, error }: Props) {
  const t = useTexts("templates");
  const query = useTemplates();
  const [search, setSearch] = useState("");
  const all = query.data;
  if (!all) return <Awaited query={query} skeleton={<SkeletonBlock height={72} />} />;

  const found = all.filter((each) => folded(titleOf(each)).includes(folded(search)));
  const first = found.slice(0, SHOWN_AT_ONCE);
  const shown = all.filter((each) => value.includes(each.id) || first.includes(each));

  function hint() {
    if (all?.length === 0) return t("picker.none");
    if (found.length === 0) return t("common:list.noMatches");
    return found.length > first.length ? t("picker.more") : undefined;
  }

  return (
    <Column gap={spacing.xs}>
      <ChipsField
        label={label ?? t("common:sections.templates")}
        options={shown.map((each) => ({ value: each.id, label: titleOf(each) }))}
        value={value.filter((id) => all.some((each) => each.id === id))}
        onChange={onChange}
        hint={hint()}
        error={error}
      />
      {all.length > SHOWN_AT_ONCE && (
        <SearchBox label={t("search")} value={search} onChange={setSearch} />
      )}
    </Column>
  );
}
