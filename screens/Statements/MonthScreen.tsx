import { exportMonth, month as monthField } from "@shelftrail/domain/api/months";
import {
  exportPromoterStatements,
  listBrandStatements,
  listPromoterStatements,
} from "@shelftrail/domain/api/statements";
import { addDays, dayIn } from "@shelftrail/domain/rules/dates";
import { monthBefore, monthOn } from "@shelftrail/domain/rules/months";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { Row, Screen, SegmentedField, SelectField, type Action } from "../../components";
import {
  useDownload,
  useLanguage,
  usePagedQuery,
  useServices,
  useSession,
  useTexts,
  useToday,
} from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import BrandsOfMonth from "./BrandsOfMonth";
import CloseDialog from "./CloseDialog";
import MonthPill from "./MonthPill";
import PromotersOfMonth from "./PromotersOfMonth";
import RatesDialog from "./RatesDialog";
import { useFigures } from "./useFigures";

/** For so many days, the month that has just ended is the one that people come for. */
const CLOSING_DAYS = 10;
const MONTHS_OFFERED = 36;

/** Not one from before the company began. */
function usualMonth(today: string, began: string) {
  const lately = addDays(today, -CLOSING_DAYS);
  return monthOn(lately < began && began <= today ? began : lately);
}

function monthsUpTo(last: string) {
  const months = [last];
  while (months.length < MONTHS_OFFERED) months.push(monthBefore(months[months.length - 1]));
  return months;
}

const followLink = (href: string) =>
  Object.assign(document.createElement("a"), { href, download: "" }).click();

export default function MonthScreen({ navigation, route: { params } }: ScreenProps<"MonthScreen">) {
  const t = useTexts("statements");
  const today = useToday();
  const language = useLanguage();
  const { api } = useServices();
  const { user, company } = useSession();
  const { download, downloading } = useDownload();
  const [asking, setAsking] = useState<"close" | "rates">();
  const month =
    monthField.safeParse(params?.month).data ??
    usualMonth(today, dayIn(company.timezone, company.createdAt));

  const brands = usePagedQuery(listBrandStatements, { query: { month } });
  const promoters = usePagedQuery(listPromoterStatements, { query: { month } });
  const state = brands.data?.pages[0];
  const figures = useFigures(state);
  const hasBrands = !state || brands.items.length > 0;
  const tab = params?.tab === "promoters" || !hasBrands ? "promoters" : "brands";

  const everything: Action = {
    label: t("downloadAll"),
    icon: "folder-download-outline",
    busy: downloading === exportMonth,
    onPress() {
      const request = { params: { month }, query: { language } };
      // It can be gigabytes, which a browser takes straight to disk only when it follows a link.
      if (Platform.OS === "web") followLink(api.urlOf(exportMonth, request));
      else download(exportMonth, request);
    },
  };
  const hasFigures =
    brands.items.length > 0 ||
    promoters.hasNextPage ||
    promoters.items.some(
      ({ days, absentDays, adjustments }) => days + absentDays > 0 || adjustments,
    );
  const canClose = state !== undefined && state.ended && !state.closedAt && hasFigures;
  const isClosed = Boolean(state?.closedAt);
  const close = () => setAsking(undefined);

  return (
    <Screen
      title={t("title")}
      badge={state && <MonthPill state={state} />}
      scroll={false}
      mainAction={
        canClose
          ? { label: t("close.action"), icon: "lock-outline", onPress: () => setAsking("close") }
          : isClosed && everything
      }
      menu={[
        !isClosed && everything,
        ...(["xlsx", "csv"] as const).map((format): Action => ({
          label: t(`promoterSheet.${format}`),
          icon: "download",
          onPress: () => download(exportPromoterStatements[format], { query: { month } }),
        })),
        user.role === "admin" && {
          label: t("rates.title"),
          icon: "cash-edit",
          onPress: () => setAsking("rates"),
        },
      ]}
    >
      <Row wrap>
        <SelectField
          hideLabel
          label={t("title")}
          options={[...new Set([...monthsUpTo(monthOn(today)), month])].map((value) => ({
            value,
            label: figures.month(value),
          }))}
          value={month}
          onChange={(chosen) => navigation.setParams({ month: chosen })}
          style={styles.choice}
        />
        {hasBrands && (
          <SegmentedField
            hideLabel
            label={t("show")}
            options={(["brands", "promoters"] as const).map((value) => ({
              value,
              label: t(value),
            }))}
            value={tab}
            onChange={(chosen) => navigation.setParams({ tab: chosen })}
            style={styles.choice}
          />
        )}
      </Row>
      {tab === "brands" ? (
        <BrandsOfMonth month={month} query={brands} />
      ) : (
        <PromotersOfMonth month={month} query={promoters} />
      )}
      {asking === "close" && <CloseDialog month={month} onClose={close} />}
      {asking === "rates" && <RatesDialog of={company} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, maxWidth: 400, width: 240 } });
