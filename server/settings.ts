import { existsSync } from "node:fs";
import { z } from "zod";

const strongSecret = z
  .string()
  .refine((secret) => secret.length >= 32 && new Set(secret).size >= 10, {
    error: "needs 32 or more random characters; make one with `openssl rand -hex 32`",
  });

const databaseUrl = z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://");

const storage = z.object({
  MEDIA_DIR: z.string().default(""),
  S3_URL: z
    .url({ protocol: /^https?$/ })
    .regex(/\/\/[^/]+\/[^/]/, "must name a bucket, as in https://host/bucket")
    .optional(),
  S3_REGION: z.string().default("us-east-1"),
  S3_KEY_ID: z.string().default(""),
  S3_SECRET: z.string().default(""),
});
export type StorageSettings = z.infer<typeof storage>;

function requireStorage(settings: StorageSettings, context: z.RefinementCtx) {
  const needed = settings.S3_URL ? (["S3_KEY_ID", "S3_SECRET"] as const) : (["MEDIA_DIR"] as const);
  for (const name of needed.filter((each) => !settings[each]))
    context.addIssue({ code: "custom", path: [name], message: "is not set" });
}

const environment = storage.extend({
  DATABASE_URL: databaseUrl,
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  APP_SECRET: strongSecret,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  PUSH_URL: z.url().default("https://exp.host/--/api/v2/push/send"),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  OPEN_SIGN_UP: z.stringbool().default(false),
  PRIVACY_URL: z.url({ protocol: /^https?$/ }).optional(),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, "must be a version such as 1.2.0")
    .optional(),
  METRICS_TOKEN: strongSecret.optional(),
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
});

export type Settings = z.infer<typeof environment>;

function read<Schema extends z.ZodType>(schema: Schema, source: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(Object.entries(source).filter(([, value]) => value));
  const result = schema.safeParse(given, {
    error: (issue) => (issue.input === undefined ? "is not set" : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join(".")}: ${issue.message}`);
  throw new Error(`Check these settings, in the environment or in .env:\n${lines.join("\n")}`);
}

/** The environment, with `.env` filling in what it leaves unset. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync(".env")) process.loadEnvFile(".env");
  return process.env;
}

export function readSettings(source: NodeJS.ProcessEnv): Settings {
  const settings = read(environment.superRefine(requireStorage), source);
  return { ...settings, PUBLIC_URL: new URL(settings.PUBLIC_URL).origin };
}

export const readStorageSettings = (source: NodeJS.ProcessEnv) =>
  read(storage.superRefine(requireStorage), source);

export const readDatabaseUrl = (source: NodeJS.ProcessEnv) =>
  read(environment.pick({ DATABASE_URL: true }), source).DATABASE_URL;
