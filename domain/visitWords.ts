import type { ExceptionKind, VisitStatus } from "./api/visits";
import type { Translated } from "./language";

// Screens and exports call these things by the same names.

export const STATUS_NAMES: Record<VisitStatus, Translated> = {
  pending: { en: "Pending", pt: "Pendente" },
  checked_in: { en: "In progress", pt: "Em andamento" },
  done: { en: "Done", pt: "Concluída" },
  skipped: { en: "Skipped", pt: "Pulada" },
  missed: { en: "Missed", pt: "Perdida" },
};

export const EXCEPTION_NAMES: Record<ExceptionKind, Translated> = {
  outside_radius: { en: "Outside the radius", pt: "Fora do raio" },
  pin_unconfirmed: { en: "Pin to confirm", pt: "Pino a confirmar" },
  skipped: { en: "Skipped stop", pt: "Parada pulada" },
  no_position: { en: "No position", pt: "Sem localização" },
  mock_location: { en: "Simulated position", pt: "Localização simulada" },
  clock_wrong: { en: "Phone clock was wrong", pt: "Relógio do celular errado" },
  synced_late: { en: "Synced late", pt: "Recebida com atraso" },
  off_plan: { en: "Off the plan", pt: "Fora do roteiro" },
  left_open: { en: "Left open", pt: "Deixada em aberto" },
  after_deactivation: { en: "After deactivation", pt: "Após a desativação" },
  refused_change: { en: "Refused change", pt: "Alteração recusada" },
};
