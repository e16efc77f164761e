import {
  getRates,
  updateRates,
  type OwnRates,
  type Rates,
} from "@shelftrail/domain/api/statements";
import { z } from "zod";
import { Awaited, Dialog, NumberField, toast } from "../../components";
import { useApiQuery, useRecordForm, useServices, useSession, useTexts } from "../../hooks";
import { useFigures } from "./useFigures";

const FIELDS = ["visitCents", "kmCents"] as const;

/** Typed in whole units of the currency. */
const typed = (highest: number) =>
  z
    .number()
    .min(0)
    .max(highest)
    .nullable()
    .transform((amount) => amount && Math.round(amount * 100));
const ratesForm = z.object({ visitCents: typed(9_999_999), kmCents: typed(9999) });

interface Props {
  /** The company, or one person. */
  of: { id: string; name: string };
  onClose(): void;
}

function RatesForm({ of, onClose, rates, usual }: Props & { rates: OwnRates; usual?: Rates }) {
  const t = useTexts("statements");
  const { api } = useServices();
  const { company } = useSession();
  const { money } = useFigures(undefined);
  const say = (cents: number | null) => (cents === null ? t("common:none") : money(cents));
  const wording = (name: keyof Rates) => ({
    label: t(`rates.${name}`),
    show: (set: Rates) => say(set[name]),
  });
  const form = useRecordForm(ratesForm, {
    record: rates,
    update: updateRates,
    guard: false,
    read: (id) => api.call(getRates, { params: { id } }),
    formOf: ({ visitCents, kmCents }: OwnRates = rates) => ({
      visitCents: visitCents && visitCents / 100,
      kmCents: kmCents && kmCents / 100,
    }),
    bodyOf: (values: Rates) => values,
    labels: { visitCents: wording("visitCents"), kmCents: wording("kmCents") },
    onSaved() {
      toast.success(t("common:saved"));
      onClose();
    },
  });

  return (
    <Dialog
      title={usual ? t("rates.of", { name: of.name }) : t("rates.title")}
      message={t("rates.message")}
      edited={form.formState.isDirty}
      onClose={onClose}
      failure={form.refusal}
      action={{ label: t("common:save"), busy: form.saving, onPress: form.submit }}
    >
      {FIELDS.map((name) => (
        <NumberField
          key={name}
          optional
          control={form.control}
          name={name}
          label={t(`rates.${name}`)}
          unit={company.currency}
          hint={usual && t("rates.usual", { value: say(usual[name]) })}
        />
      ))}
    </Dialog>
  );
}

export default function RatesDialog({ of, onClose }: Props) {
  const t = useTexts("statements");
  const { company } = useSession();
  const own = useApiQuery(getRates, { params: { id: of.id } });
  const usual = useApiQuery(getRates, { params: { id: company.id } });
  if (own.data && usual.data)
    return (
      <RatesForm
        of={of}
        onClose={onClose}
        rates={own.data}
        usual={of.id === company.id ? undefined : usual.data}
      />
    );
  return (
    <Dialog title={t("rates.title")} onClose={onClose}>
      <Awaited query={own.data ? usual : own} />
    </Dialog>
  );
}
