import { weakMapMemoize } from "reselect";

import { useCurrentUser } from "@/data/hooks/rows";
import { getCurrency } from "@/domain/reports/rates";
import { getLanguage, useLocaleSettings } from "@/i18n";
import { createMoneyFormatters, type MoneyFormatters } from "@/lib/money";

const getMoneyFormatters = weakMapMemoize(createMoneyFormatters);

/** Formats amounts in the user's currency, with the separators of their language and region. */
export function useMoneyFormatters(): MoneyFormatters {
  const { locale } = useLocaleSettings();
  const [regionSuffix = ""] = /-[A-Z]{2}\b/.exec(locale) ?? [];
  return getMoneyFormatters(getLanguage(locale) + regionSuffix, getCurrency(useCurrentUser()));
}
