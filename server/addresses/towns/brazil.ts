const STATES = new Map(
  `11RO 12AC 13AM 14RR 15PA 16AP 17TO 21MA 22PI 23CE 24RN 25PB 26PE 27AL 28SE 29BA
   31MG 32ES 33RJ 35SP 41PR 42SC 43RS 50MS 51MT 52GO 53DF`
    .split(/\s+/)
    .map((state) => [state.slice(0, 2), state.slice(2)]),
);

/** Brazil's municipalities among GeoNames' counties. An IBGE code begins with its state's. */
export const brazilianMunicipalities = (counties: ReadonlyMap<string, string>) =>
  [...counties]
    .filter(([code]) => code.startsWith("BR."))
    .map(([code, name]) => {
      const [, admin1, ibgeCode] = code.split(".");
      return { name, admin1, ibgeCode, state: STATES.get(ibgeCode.slice(0, 2)) ?? "" };
    });
