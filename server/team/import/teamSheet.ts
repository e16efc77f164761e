import { email as emailField } from "@shelftrail/domain/api/fields";
import { identityFields, phone as phoneField, type User } from "@shelftrail/domain/api/users";
import { digitsIn } from "../../sheets/read/cells";
import { mostly } from "../../sheets/read/columns";
import type { ReadRow, SheetReader } from "../../sheets/read/parseSheet";
import { EMAIL_CLUES, PHONE_CLUES } from "../../sheets/read/personColumns";
import {
  PLACE_CLUES,
  readAddress,
  readPosition,
  readTown,
  type Place,
} from "../../sheets/read/placeColumns";
import { RowRefusal } from "../../sheets/read/sheetRow";
import { NOTES, REMARKS } from "./remarks";
import { ROLE, TIME_OF_DAY, TRAVEL_MODE, WORK_DAYS } from "./teamCells";

/** What a row says of a person. What it leaves blank is undefined, and stays as it is. */
export type PersonValues = Pick<User, "name" | "email"> &
  Place &
  Partial<Pick<User, "phone" | "role" | "travelMode" | "shiftStart" | "shiftEnd" | "workDays">> & {
    /** A name or an e-mail. */
    supervisor: string;
    address: string;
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
    email: { ...EMAIL_CLUES, byValues: true },
    phone: PHONE_CLUES,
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

  hasEnough: ({ name, email, phone }) => name !== undefined && (email ?? phone) !== undefined,

  readRow(row) {
    const name = row.checked(
      "name",
      shape.name,
      `${row.text("name")} ${row.text("lastName")}`.trim(),
    );
    const email = row.checked("email", emailField) ?? "";
    // Beside an e-mail, a phone that cannot be used does not cost the row.
    const digits = digitsIn(row, "phone");
    const phone = email
      ? phoneField.safeParse(digits).data
      : row.checked("phone", phoneField, digits || row.text("phone"));
    if (digits && !phone) row.notes.push(NOTES.notAPhone(digits));
    if (!name || !(email || phone)) throw new RowRefusal(REMARKS.incomplete);
    const { point, fault } = readPosition(row);
    if (fault) row.notes.push(fault);
    return {
      name,
      email,
      phone,
      role: row.parsed("role", ROLE),
      supervisor: row.text("supervisor"),
      travelMode: row.parsed("travelMode", TRAVEL_MODE),
      shiftStart: row.parsed("shiftStart", TIME_OF_DAY),
      shiftEnd: row.parsed("shiftEnd", TIME_OF_DAY),
      workDays: row.parsed("workDays", WORK_DAYS),
      // A town alone says where someone works, not where their day starts.
      address: row.text("address") && readAddress(row).slice(0, 300),
      point,
      ...readTown(row),
    };
  },
};
