import type { Endpoint } from "@shelftrail/domain/api/endpoint";
import { editsBetween, mergeEdits, type MergeRules } from "@shelftrail/domain/rules/edits";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { DefaultValues, FieldValues } from "react-hook-form";
import { v4 as uuid } from "uuid";
import type { z } from "zod";
import { isRefusal } from "../services/api/errors";
import { useApiForm } from "./useApiForm";
import { useWrite } from "./useApiMutation";
import { useSettleClashes } from "./useConfirm";
import { useTexts } from "./useTexts";

type Fields = Record<string, unknown>;

/** How a field is named when two people changed it. `show` words a value that is not plain text. */
type Wording<Body> = string | { label: string; show(fields: Body): string };

interface Options<Typed, Sent, Saved, Body> extends MergeRules<NoInfer<keyof Body & string>> {
  /** As last fetched, or nothing for a new one. An untouched form follows it. */
  record: Saved | undefined;
  create?: Endpoint & { write: "create" };
  update: Endpoint & { write: "change" };
  /** Fetches the record again, once a save finds that it has changed. */
  read(id: string): Promise<Saved>;
  formOf(record: Saved | undefined): NoInfer<DefaultValues<Typed>>;
  /** Every field that the form can change. */
  bodyOf(values: Sent): Body | Promise<Body>;
  /** The record as `bodyOf` would give it, where that differs from the record's own fields. */
  fieldsOf?(record: Saved): NoInfer<Body>;
  /** Sent along with any change, and no field of the record. */
  alsoSend?(values: Sent): object;
  labels: NoInfer<{ [Name in keyof Body]-?: Wording<Body> }>;
  onSaved?(saved: Saved): unknown;
  /** Whether leaving with unsaved edits asks first. */
  guard?: boolean;
}

/**
 * The form of one office record. A new record carries its own id; a change says which version it
 * saw and holds only the edited fields. A colleague's other edits stay, and where both changed a
 * field the user chooses.
 */
export function useRecordForm<
  Typed extends FieldValues,
  Sent extends FieldValues,
  Saved extends { id: string; version: number },
  Body extends Fields,
>(schema: z.ZodType<Sent, Typed>, options: Options<Typed, Sent, Saved, Body>) {
  const { record, create, update, read, formOf, bodyOf, alsoSend, labels, guard } = options;
  const t = useTexts("common");
  const write = useWrite();
  const settle = useSettleClashes();
  const [newId] = useState(() => uuid());
  const seen = useRef(record);
  const lostReply = useRef(false);
  const fieldsOf = (saved: Saved): Fields => options.fieldsOf?.(saved) ?? saved;

  function plainly(value: unknown) {
    if (typeof value === "boolean") return t(value ? "yes" : "no");
    return [value ?? []].flat().join(", ") || t("none");
  }

  function inWords(name: string, current: Fields, mine: Fields) {
    const wording: Wording<Body> = labels[name];
    const { label, show } =
      typeof wording === "string"
        ? { label: wording, show: (fields: Body) => plainly(fields[name]) }
        : wording;
    return { label, mine: show({ ...current, ...mine } as Body), theirs: show(current as Body) };
  }

  async function change(base: Saved, edits: Fields, more?: object): Promise<Saved> {
    if (Object.keys(edits).length === 0) return base;
    try {
      const body = { ...edits, ...more, version: base.version };
      return (await write(update, { params: { id: base.id }, body })) as Saved;
    } catch (error) {
      if (!isRefusal(error) || error.status !== 409) throw error;
      const current = await read(base.id);
      if (current.version === base.version) throw error;
      const theirs = fieldsOf(current);
      const { edits: merged, clashes } = mergeEdits(fieldsOf(base), theirs, edits, options);
      const worded = clashes.map(({ name, mine }) => inWords(name, theirs, mine));
      const keepsMine = clashes.length > 0 ? await settle(worded) : [];
      if (!keepsMine) throw error;
      const kept = clashes.filter((_, index) => keepsMine[index]).map(({ mine }) => mine);
      return change(current, Object.assign(merged, ...kept), more);
    }
  }

  async function save(values: Sent) {
    const body = await bodyOf(values);
    let base = seen.current;
    if (!base) {
      base = (await write(create!, { body: { ...body, id: newId } }).catch((error: unknown) => {
        lostReply.current ||= !isRefusal(error);
        throw error;
      })) as Saved;
      // An earlier try may have been stored with what the form held then.
      if (!lostReply.current) return base;
    }
    return change(base, editsBetween(fieldsOf(base), body, options), alsoSend?.(values));
  }

  const form = useApiForm(schema, {
    guard,
    resetsItself: true,
    defaultValues: formOf(record),
    async onSubmit(values) {
      const saved = await save(values);
      show(saved);
      await options.onSaved?.(saved);
    },
  });

  function show(saved: Saved) {
    seen.current = saved;
    form.reset(formOf(saved));
  }

  const follow = useEffectEvent((fresh: Saved) => {
    if (!form.formState.isDirty && fresh.version > (seen.current?.version ?? 0)) show(fresh);
  });
  useEffect(() => record && follow(record), [record]);

  return form;
}
