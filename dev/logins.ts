import type { Role } from "@shelftrail/domain/api/users";

export const DEMO_PASSWORD = "shelftrail-demo";

const login = (name: string, mailbox: string, role: Role) => ({
  name,
  email: `${mailbox}@vitrineviva.test`,
  role,
});

/** The demo agency's invented people. The first is its admin. */
export const DEMO_TEAM = [
  login("Helena Prado", "helena", "admin"),
  login("Rafael Nogueira", "rafael", "supervisor"),
  login("Camila Duarte", "camila", "promoter"),
  login("Tiago Meireles", "tiago", "promoter"),
  login("Beatriz Sampaio", "beatriz", "supervisor"),
  login("Joana Figueiró", "joana", "promoter"),
  login("Wesley Tavares", "wesley", "promoter"),
  login("Luana Okamoto", "luana", "promoter"),
  login("Davi Albuquerque", "davi", "promoter"),
  login("Priscila Arantes", "priscila", "promoter"),
  login("Marcos Vinícius Teles", "marcos", "promoter"),
];

/** Those whom the sign-in screen offers with one tap. */
export const DEMO_LOGINS = DEMO_TEAM.slice(0, 4);
