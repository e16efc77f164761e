import { moneyIn } from "@shelftrail/domain/rules/money";
import { useSession } from "./useSession";
import { useLanguage } from "./useTexts";

/** Amounts in the company's currency and the user's language. */
export const useMoney = () => moneyIn(useSession().company.currency, useLanguage());
