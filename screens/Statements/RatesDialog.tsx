import {
  getRates,
  updateRates,
  type DatedRates,
  type OwnRates,
  type Rates,
} from "@shelftrail/domain/api/statements";
import { addDays } from "@shelftrail/domain/rules/dates";
import { newRatesStart, paysAnything } from "@shelftrail/domain/rules/rates";
import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { AppText, Awaited, DateField, Dialog, NumberField, toast } from "../../components";
import {
  useApiQuery,
  useFormat,
  useRecordForm,
  useServices,
  useSession,
  useTexts,
  useToday,
} from "../../hooks";
import { useFigures } from "./useFigures";

const FIELDS = ["visitCents", "kmCents"] as const;

const EARLIER_SHOWN = 3;

const inCents = (amount: number | null) => amount && Math.round(amount * 100);

/** Typed in whole units of the currency. */
const typed = (highest: number) => z.number().min(0).max(highest).nullable().transform(inCents);
const ratesForm = z.object({
  visitCents: typed(9_999_999),
  kmCents: typed(9999),
  startsOn: z.string().nullable(),
});

interface Props {
  /** The company, or one person. */
  of: { id: string; name: string };
  onClose(): void;
}

function RatesForm({ of, onClose, rates, usual }: Props & { rates: OwnRates; usual: OwnRates }) {
  const t = useTexts("statements");
  const { api } = useServices();
  const { company } = useSession();
  const format = useFormat();
  const today = useToday();
  const figures = useFigures(undefined);
  const isPerson = rates.id !== usual.id;
  const say = (cents: number | null) => (cents === null ? t("common:none") : figures.money(cents));
  const wording = (name: keyof Rates) => ({
    label: t(`rates.${name}`),
    show: (set: Rates) => say(set[name]),
  });
  const form = useRecordForm(ratesForm, {
    record: rates,
    update: updateRates,
    guard: false,
    read: (id) => api.call(getRates, { params: { id } }),
    formOf: ({ visitCents, kmCents, startsOn }: OwnRates = rates) => ({
      visitCents: visitCents && visitCents / 100,
      kmCents: kmCents && kmCents / 100,
      startsOn,
    }),
    bodyOf: (values: DatedRates) => values,
    alsoSend: ({ startsOn }) => ({ startsOn }),
    labels: {
      visitCents: wording("visitCents"),
      kmCents: wording("kmCents"),
      startsOn: {
        label: t("rates.startsOn"),
        show: ({ startsOn }) => (startsOn ? format.day(startsOn, "dated") : t("rates.always")),
      },
    },
    onSaved() {
      toast.success(t("common:saved"));
      onClose();
    },
  });
  const { control, getValues, setValue } = form;

  const [visit, km] = useWatch({ control, name: FIELDS });
  const entered = { visitCents: inCents(visit), kmCents: inCents(km) };
  const suggested = newRatesStart(entered, rates, usual, today);
  const lastSuggested = useRef(suggested);
  // The day follows the rates until the user chooses one.
  useEffect(() => {
    if (getValues("startsOn") === lastSuggested.current) setValue("startsOn", suggested);
    lastSuggested.current = suggested;
  }, [getValues, setValue, suggested]);

  return (
    <Dialog
      title={isPerson ? t("rates.of", { name: of.name }) : t("rates.title")}
      edited={form.formState.isDirty}
      onClose={onClose}
      failure={form.refusal}
      action={{ label: t("common:save"), busy: form.saving, onPress: form.submit }}
    >
      {FIELDS.map((name) => (
        <NumberField
          key={name}
          optional
          control={control}
          name={name}
          label={t(`rates.${name}`)}
          unit={company.currency}
          hint={isPerson ? t("rates.usual", { value: say(usual[name]) }) : undefined}
        />
      ))}
      <DateField
        control={control}
        name="startsOn"
        label={t("rates.startsOn")}
        placeholder={t("rates.always")}
        hint={t("rates.startsOnHint")}
        onClear={() => setValue("startsOn", null, { shouldDirty: true })}
      />
      {rates.earlier.slice(0, EARLIER_SHOWN).map((earlier, place) => {
        const { startsOn } = [rates, ...rates.earlier][place];
        return (
          startsOn &&
          paysAnything(earlier) && (
            <AppText key={startsOn} variant="small" muted>
              {t("rates.until", {
                day: format.day(addDays(startsOn, -1), "dated"),
                rates: figures.rates(earlier),
              })}
            </AppText>
          )
        );
      })}
    </Dialog>
  );
}

export default function RatesDialog({ of, onClose }: Props) {
  const t = useTexts("statements");
  const { company } = useSession();
  const own = useApiQuery(getRates, { params: { id: of.id } });
  const usual = useApiQuery(getRates, { params: { id: company.id } });
  if (own.data && usual.data)
    return <RatesForm of={of} onClose={onClose} rates={own.data} usual={usual.data} />;
  return (
    <Dialog title={t("rates.title")} onClose={onClose}>
      <Awaited query={own.data ? usual : own} />
    </Dialog>
  );
}
