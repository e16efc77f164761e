import { metresBetween, type Point } from "@shelftrail/domain/rules/geo";
import type { AddressPoint } from "../../server/addresses/load/addressPoint";
import { loadAddresses } from "../../server/addresses/load/loadAddresses";
import type { Database } from "../../server/db/database";

interface DemoStreet {
  name: string;
  /** In the order that the street passes them. */
  districts: string[];
  firstNumber: number;
  lastNumber: number;
  /** From the first number to the last. */
  path: Point[];
}

// Real streets of São Paulo. Their courses and numbers are model-written and only approximate.
const STREETS = `
Avenida Paulista | Paraíso, Bela Vista, Consolação | 2600 | -23.5712 -46.6443, -23.5648 -46.6519, -23.5614 -46.6559, -23.5555 -46.6630
Rua Augusta | Consolação, Cerqueira César | 3000 | -23.5492 -46.6462, -23.5535 -46.6548, -23.5582 -46.6603, -23.5665 -46.6690
Rua da Consolação | República, Consolação, Cerqueira César | 3700 | -23.5478 -46.6410, -23.5487 -46.6515, -23.5552 -46.6628, -23.5640 -46.6715
Avenida Rebouças | Cerqueira César, Pinheiros | 3900 | -23.5560 -46.6655, -23.5635 -46.6765, -23.5700 -46.6905, -23.5730 -46.6980
Avenida Brigadeiro Faria Lima | Pinheiros, Jardim Paulistano, Itaim Bibi | 4500 | -23.5600 -46.6965, -23.5672 -46.6932, -23.5775 -46.6868, -23.5865 -46.6820, -23.5960 -46.6790
Avenida Brigadeiro Luís Antônio | Bela Vista, Jardim Paulista | 5000 | -23.5520 -46.6372, -23.5600 -46.6430, -23.5675 -46.6490, -23.5785 -46.6610, -23.5860 -46.6700
Alameda Santos | Paraíso, Cerqueira César | 2500 | -23.5728 -46.6445, -23.5660 -46.6528, -23.5572 -46.6635
Rua Oscar Freire | Jardim Paulista, Pinheiros | 2600 | -23.5690 -46.6630, -23.5625 -46.6695, -23.5530 -46.6790
Rua Teodoro Sampaio | Cerqueira César, Pinheiros | 2900 | -23.5540 -46.6710, -23.5610 -46.6825, -23.5680 -46.6945
Rua dos Pinheiros | Pinheiros | 1500 | -23.5645 -46.6785, -23.5665 -46.6855, -23.5690 -46.6920
Avenida Angélica | Santa Cecília, Higienópolis | 2700 | -23.5320 -46.6535, -23.5430 -46.6570, -23.5545 -46.6630
Avenida São João | Centro, República, Santa Cecília | 2200 | -23.5452 -46.6348, -23.5410 -46.6435, -23.5350 -46.6535
Avenida Ipiranga | República | 1300 | -23.5475 -46.6460, -23.5425 -46.6405, -23.5385 -46.6365
Rua Vinte e Cinco de Março | Centro | 1300 | -23.5485 -46.6305, -23.5435 -46.6320, -23.5385 -46.6315
Avenida da Liberdade | Liberdade | 1100 | -23.5525 -46.6350, -23.5575 -46.6372, -23.5620 -46.6390
Rua Vergueiro | Liberdade, Paraíso, Vila Mariana | 4000 | -23.5622 -46.6390, -23.5755 -46.6405, -23.5860 -46.6350, -23.5925 -46.6280
Rua Domingos de Morais | Vila Mariana | 3200 | -23.5770 -46.6400, -23.5890 -46.6345, -23.5990 -46.6368, -23.6050 -46.6372
Avenida Jabaquara | Mirandópolis, Saúde | 3000 | -23.6052 -46.6372, -23.6185 -46.6392, -23.6310 -46.6415
Avenida Ibirapuera | Indianópolis, Moema | 3500 | -23.5915 -46.6510, -23.6040 -46.6615, -23.6150 -46.6715
Avenida Santo Amaro | Vila Nova Conceição, Brooklin, Santo Amaro | 7000 | -23.5865 -46.6715, -23.6050 -46.6765, -23.6250 -46.6865, -23.6420 -46.7000
Avenida Engenheiro Luís Carlos Berrini | Cidade Monções | 1900 | -23.5975 -46.6905, -23.6055 -46.6940, -23.6135 -46.6965
Rua Heitor Penteado | Sumaré, Vila Madalena | 2200 | -23.5490 -46.6820, -23.5460 -46.6915, -23.5390 -46.6995
Avenida Pompeia | Pompeia | 2500 | -23.5245 -46.6805, -23.5335 -46.6875, -23.5430 -46.6915
Rua Clélia | Água Branca, Lapa | 2300 | -23.5258 -46.6825, -23.5245 -46.6935, -23.5235 -46.7045
Rua Voluntários da Pátria | Santana | 4500 | -23.5185 -46.6275, -23.5020 -46.6265, -23.4820 -46.6300
Rua da Mooca | Mooca, Alto da Mooca | 4800 | -23.5525 -46.6245, -23.5560 -46.6030, -23.5610 -46.5820
Rua Tuiuti | Tatuapé | 3000 | -23.5270 -46.5785, -23.5400 -46.5755, -23.5525 -46.5715`;

export const DEMO_STREETS: DemoStreet[] = STREETS.trim()
  .split("\n")
  .map((line) => {
    const [name, districts, lastNumber, path] = line.split(" | ");
    return {
      name,
      districts: districts.split(", "),
      firstNumber: 1,
      lastNumber: Number(lastNumber),
      path: path.split(", ").map((corner) => {
        const [lat, lon] = corner.split(" ").map(Number);
        return { lat, lon };
      }),
    };
  });

function along(path: readonly Point[], share: number): Point {
  const legs = path.slice(1).map((corner, i) => metresBetween(path[i], corner));
  let left = share * legs.reduce((sum, metres) => sum + metres);
  let leg = 0;
  while (leg < legs.length - 1 && left > legs[leg]) left -= legs[leg++];
  const at = (axis: keyof Point) =>
    Number(
      (path[leg][axis] + ((path[leg + 1][axis] - path[leg][axis]) * left) / legs[leg]).toFixed(6),
    );
  return { lat: at("lat"), lon: at("lon") };
}

/** The position and district of one house number. */
export function demoDoor(street: DemoStreet, number: number): AddressPoint {
  const share = (number - street.firstNumber) / (street.lastNumber - street.firstNumber + 1);
  return {
    ...along(street.path, share),
    street: street.name,
    number,
    shop: "",
    district: street.districts[Math.floor(share * street.districts.length)],
    city: "São Paulo",
    region: "SP",
    postcode: "",
  };
}

const NUMBERS_APART = 50;

/** Every fiftieth number is a known door, and the search interpolates the rest. */
export const loadDemoStreets = ({ addressPool }: Database) =>
  loadAddresses(addressPool, {
    name: "demo streets",
    batches: DEMO_STREETS.map((street) =>
      Array.from({ length: street.lastNumber / NUMBERS_APART + 1 }, (_, i) =>
        demoDoor(street, Math.max(street.firstNumber, i * NUMBERS_APART)),
      ),
    ),
  });
