import { identityFields, type User } from "@shelftrail/domain/api/users";
import type { Point } from "@shelftrail/domain/rules/geo";
import { mostly } from "../../sheets/read/columns";
import type { ReadRow, SheetReader } from "../../sheets/read/parseSheet";
import { PLACE_CLUES, readAddress, readPosition } from "../../sheets/read/placeColumns";
import { RowRefusal } from "../../sheets/read/sheetRow";
import { REMARKS } from "./remarks";
import { ROLE, TIME_OF_DAY, TRAVEL_MODE, WORK_DAYS } from "./teamCells";

/** What a row says of a person. What it leaves blank is undefined, and stays as it is. */
export type PersonValues = Pick<User, "name" | "email"> &
  Partial<Pick<User, "role" | "travelMode" | "shiftStart" | "shiftEnd" | "workDays">> & {
    /** A name or an e-mail. */
    supervisor: string;
    address: string;
    point?: Point;
  };
export type PersonRow = ReadRow<PersonValues>;

const { shape } = identityFields;

export const teamSheet: SheetReader<"team", PersonValues> = {
  kind: "team",
  clues: {
    name: {
      titles:
        "full name, nome completo, nombre completo, name, nome, nombre, first name, primeiro nome, nombres",
      maybe:
        "promotor, promoter, colaborador, funcionário, empleado, employee, employee name, pessoa",
      starts: "nome, nombre",
    },
    lastName: { titles: "last name, surname, sobrenome, apellido, apellidos" },
    email: {
      titles: "e-mail, correo, correo electrónico, e-mail address, endereço de e-mail, mail",
      starts: "email, correo",
      fits: mostly((text) => text.includes("@")),
      byValues: true,
    },
    role: {
      titles: "role, função, cargo, rol, papel, perfil, puesto",
      fits: mostly(ROLE.parse),
      byValues: true,
    },
    supervisor: {
      titles:
        "supervisor e-mail, e-mail do supervisor, supervisor, supervisora, nome do supervisor, manager, gestor, líder",
    },
    travelMode: {
      titles: "travel mode, meio de transporte, medio de transporte",
      maybe: "transporte, transport, veículo, vehículo, vehicle, deslocamento",
      fits: mostly(TRAVEL_MODE.parse),
    },
    shiftStart: {
      titles: "shift start, início da jornada, início do turno, hora de entrada",
      maybe: "start, início, entrada",
      fits: mostly(TIME_OF_DAY.parse),
    },
    shiftEnd: {
      titles:
        "shift end, fim da jornada, fin de jornada, fim do turno, hora de saída, hora de salida",
      maybe: "end, fim, fin, saída, salida",
      fits: mostly(TIME_OF_DAY.parse),
    },
    workDays: {
      titles: "work days, dias de trabalho, días de trabajo",
      maybe: "days, dias",
      fits: mostly(WORK_DAYS.parse),
    },
    ...PLACE_CLUES,
  },

  hasEnough: ({ name, email }) => name !== undefined && email !== undefined,

  readRow(row) {
    const name = row.checked(
      "name",
      shape.name,
      `${row.text("name")} ${row.text("lastName")}`.trim(),
    );
    const email = row.checked("email", shape.email);
    if (!name || !email) throw new RowRefusal(REMARKS.incomplete);
    const { point, fault } = readPosition(row);
    if (fault) row.notes.push(fault);
    return {
      name,
      email,
      role: row.parsed("role", ROLE),
      supervisor: row.text("supervisor"),
      travelMode: row.parsed("travelMode", TRAVEL_MODE),
      shiftStart: row.parsed("shiftStart", TIME_OF_DAY),
      shiftEnd: row.parsed("shiftEnd", TIME_OF_DAY),
      workDays: row.parsed("workDays", WORK_DAYS),
      // A town alone says where someone works, not where their day starts.
      address: row.text("address") && readAddress(row).slice(0, 300),
      point,
    };
  },
};
