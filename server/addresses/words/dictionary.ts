export type WordKind = "name" | "type" | "title" | "link" | "number" | "postcode";

// Each group is the spellings of one word, and its first is the key that all of them are indexed
// under. Words that share an abbreviation share a key, so "st" finds both Street and Saint.
const GROUPS: [WordKind, string][] = [
  [
    "type",
    `r rua rue, av ave avda aven avenida avenue avinguda, al alam alameda, tv tr trav travessa,
     pc pca prc praca plaza pza placa, est estr estrada, rod rodovia, lg lgo lrg largo, bc beco,
     vd viad viaduto, psg pass passagem pasaje pje, vie viela, lad ladeira, ac acesso, calle cl cll,
     carrer, cra carrera, ctra carretera, paseo pso, st street, rd road, blvd bulevar boulevard,
     ln lane, pl place platz, ct court, ter terr terrace, cir circle, sq square, hwy highway,
     pkwy parkway, way, aly alley, str strasse`,
  ],
  [
    "title",
    `dr doutor doctor drive, dra doutora, prof professor profesor, profa professora, eng engo engenheiro,
     gen gal general, cel coronel, cap capitao, ten tte tenente, sgt sarg sargento, maj major,
     mal marechal, brig brigadeiro, alm almte almirante, cmte comandante, com comend comendador,
     pres presidente, gov governador, sen senador, dep deputado, ver vereador, pref prefeito,
     min ministro, cons conselheiro, des desemb desembargador, emb embaixador, jorn jornalista,
     pe padre, fr frei, con conego, mons monsenhor, card cardeal, visc visconde, br barao, dom, dona,
     s sao san south, sta santa, sto santo, st saint, nsa nossa, sra senhora, mt mount, ft fort,
     jd jdm jardim, vl vila, pq pque parque, cj conj conjunto, jr junior,
     n north, w west, e east, nw northwest, ne northeast, sw southwest, se southeast`,
  ],
  ["link", "de da do das dos del dels di du, of, the, la las los el, y and"],
];

const UNITS = [
  "um uma uno primeiro primeira primero one first",
  "dois duas segundo segunda two second ii",
  "tres terceiro terceira three third iii",
  "quatro cuatro four fourth iv",
  "cinco five fifth",
  "seis six sixth vi",
  "sete siete seven seventh vii",
  "oito ocho eight eighth viii",
  "nove nueve nine ninth ix",
  "dez diez tenth",
  "onze once eleventh xi",
  "doze doce twelfth xii",
  "treze trece thirteenth xiii",
  "catorze quatorze catorce fourteenth xiv",
  "quinze quince fifteenth xv",
  "dezesseis dezasseis dieciseis sixteenth xvi",
  "dezessete dezassete diecisiete seventeenth xvii",
  "dezoito dieciocho eighteenth xviii",
  "dezenove dezanove diecinueve nineteenth xix",
];

const TENS = [
  "vinte veinte twenty twentieth xx",
  "trinta treinta thirty thirtieth",
  "quarenta cuarenta forty fortieth",
  "cinquenta cincuenta fifty fiftieth",
  "sessenta sesenta sixty sixtieth",
  "setenta seventy seventieth",
  "oitenta ochenta eighty eightieth",
  "noventa ninety ninetieth",
];

type Entry = [spelling: string, { key: string; kind: WordKind }];

function entries(group: string, kind: WordKind, key?: number): Entry[] {
  const spellings = group.trim().split(/\s+/);
  return spellings.map((spelling) => [spelling, { key: String(key ?? spellings[0]), kind }]);
}

/** Words with more than one spelling, in Portuguese, Spanish and English. */
export const DICTIONARY = new Map([
  ...GROUPS.toReversed().flatMap(([kind, groups]) =>
    groups.split(",").flatMap((group) => entries(group, kind)),
  ),
  ...UNITS.flatMap((group, i) => entries(group, "name", i + 1)),
  ...TENS.flatMap((group, i) => entries(group, "name", (i + 2) * 10)),
]);

/** Words that say where in a building or town a door is. Some are also the names of towns. */
export const NOTE_WORDS = new Set(
  `loja lojas lj sala quadra qd lote lt bloco anexo terreo piso andar box galpao fundos frente casa
   km centro local unit suite ste floor downtown`.split(/\s+/),
);
