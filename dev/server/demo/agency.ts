import { confirmEmail, createWorkspace, setPassword } from "@shelftrail/domain/api/accounts";
import { updateCompany } from "@shelftrail/domain/api/company";
import { createDocument, markDocumentRead } from "@shelftrail/domain/api/documents";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { createProduct } from "@shelftrail/domain/api/products";
import { updateProfile } from "@shelftrail/domain/api/profile";
import { updateRates } from "@shelftrail/domain/api/statements";
import { createStore } from "@shelftrail/domain/api/stores";
import { createTemplate, type StepInput } from "@shelftrail/domain/api/templates";
import { inviteUser } from "@shelftrail/domain/api/users";
import { DEMO_PASSWORD, DEMO_TEAM } from "../../logins";
import { letter, portrait, shelfPhoto } from "./artwork";
import { COFFEE, DEMO_STORES, DEMO_TEMPLATES, NEW_CLIENTS_TEMPLATE } from "./catalogue";
import { pick } from "./chance";
import { DEMO_PRODUCTS } from "./products";
import type { Player, Stage } from "./stage";
import { territoryOf } from "./territory";

export const DEMO_ZONE = "America/Sao_Paulo";
const COMPANY = "Vitrine Viva Trade";

async function hireTeam(stage: Stage, admin: Player): Promise<Player[]> {
  const hired = DEMO_TEAM.slice(1);
  let supervisorId: string | undefined;
  for (const person of hired) {
    if (person.role === "supervisor") {
      supervisorId = (await admin.call(inviteUser, { body: person })).id;
      continue;
    }
    const [near] = territoryOf(person.email, DEMO_STORES);
    const travelMode = pick(["car", "motorcycle", "transit"] as const, person.name);
    await admin.call(inviteUser, {
      body: {
        ...person,
        supervisorId,
        travelMode,
        homeLat: near.lat - 0.006,
        homeLon: near.lon + 0.005,
      },
    });
  }

  const team = await Promise.all(
    hired.map(async ({ email, name }) => {
      await stage.anyone.call(setPassword, {
        body: { code: await stage.codeMailedTo(email), password: DEMO_PASSWORD },
      });
      const player = await stage.enter(email);
      const { url } = await player.upload(uploadMedia, await portrait(name));
      await player.call(updateProfile, { body: { photoUrl: url } });
      return player;
    }),
  );
  return team.filter(({ role }) => role === "promoter");
}

async function shareDocuments(admin: Player, promoters: Player[]) {
  const share = async (title: string, file: Promise<Buffer>, neededAtDoor = false) => {
    const { url } = await admin.upload(uploadMedia, await file);
    const { id } = await admin.call(createDocument, {
      body: { title, fileUrl: url, audience: "all", neededAtDoor },
    });
    for (const reader of promoters.slice(pick([2, 3, 5], title)))
      await reader.call(markDocumentRead, { params: { id } });
  };
  const entry = [
    "To the store manager,",
    `The bearer of this letter works for ${COMPANY} and restocks and checks the products of Café Serra Alta and Sucos Pomar Vivo.`,
    "Scan the code on their badge to confirm that it is valid.",
  ];
  const safety = [
    "Wear closed shoes in the back room.",
    "Use a stepladder for the top shelf.",
    "Never leave boxes in an aisle.",
  ];
  await share("Safety in the store", letter("Safety in the store", safety));
  await share("Planogram: coffee aisle", shelfPhoto("planogram"));
  await share("Entry letter", letter("Entry letter", entry), true);
}

async function describeWork(admin: Player) {
  for (const body of DEMO_PRODUCTS) await admin.call(createProduct, { body });
  for (const { steps, ...template } of DEMO_TEMPLATES) {
    const audit: StepInput = {
      label: "Check each product",
      type: "products",
      required: true,
      fields: template.brand === COFFEE ? ["present", "price"] : ["present", "price", "expiry"],
    };
    // Drawing a photo for every past visit would take minutes.
    const asked = steps.map((step) =>
      step.type === "photo" ? { ...step, required: false } : step,
    );
    await admin.call(createTemplate, {
      body: { ...template, steps: template.brand ? asked.toSpliced(2, 0, audit) : asked },
    });
  }
  await admin.call(createTemplate, { body: NEW_CLIENTS_TEMPLATE });
}

export async function foundAgency(stage: Stage): Promise<void> {
  const { name, email } = DEMO_TEAM[0];
  await stage.anyone.call(createWorkspace, {
    body: { companyName: COMPANY, timezone: DEMO_ZONE, name, email, password: DEMO_PASSWORD },
  });
  await stage.anyone.call(confirmEmail, { body: { code: await stage.codeMailedTo(email) } });
  const admin = await stage.enter(email);
  await admin.call(updateCompany, {
    body: {
      currency: "BRL",
      mealBreak: { minutes: 60, from: "11:00", to: "14:30" },
      weeklyLimitMin: 44 * 60,
    },
  });
  await admin.call(updateRates, {
    params: { id: admin.companyId },
    body: { visitCents: 1800, kmCents: 90 },
  });
  for (const body of DEMO_STORES) await admin.call(createStore, { body });
  await describeWork(admin);
  await shareDocuments(admin, await hireTeam(stage, admin));
}
