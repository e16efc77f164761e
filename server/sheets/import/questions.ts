import { createHash } from "node:crypto";
import { LEAVE_OUT, type ImportQuestion } from "@shelftrail/domain/api/imports";
import type { Language, Translated } from "@shelftrail/domain/language";
import { RowRefusal } from "../read/sheetRow";

export interface Choice {
  value: string;
  label: string | Translated;
  detail?: string;
}

export interface Doubt {
  kind: ImportQuestion["kind"];
  text: Translated;
  /** The likeliest first. */
  options: Choice[];
  /** Whether an answer that is none of the options will do. */
  accepts?(answer: string): boolean;
  /** What holds until it is answered. Without this, its rows are left out meanwhile. */
  assumed?: string;
  /** How the sheet itself can settle it. */
  fix?: Translated;
}

/** Their answers must fit in one field of a form. */
const MOST_QUESTIONS = 1000;

/** What one import must be told. Each topic is asked about once, for all of its rows. */
export class Questions {
  private readonly asked = new Map<string, { question: ImportQuestion; refusal: RowRefusal }>();

  constructor(
    private readonly answers: Record<string, string>,
    private readonly language: Language,
  ) {}

  /** The answer that holds. Throws a `RowRefusal` while there is none. */
  ask(topic: string, row: number | undefined, doubt: () => Doubt): string {
    const entry = this.asked.get(topic) ?? this.pose(topic, row, doubt());
    this.asked.set(topic, entry);
    const { question, refusal } = entry;
    if (row !== undefined) question.rows += 1;
    if (question.answer === null || question.answer === LEAVE_OUT) throw refusal;
    return question.answer;
  }

  /** Past the limit a question is not shown, so it needs no options. */
  get hasRoom() {
    return this.asked.size < MOST_QUESTIONS;
  }

  /** Those about the whole sheet first. */
  list(): ImportQuestion[] {
    return [...this.asked.values()]
      .map(({ question }) => question)
      .sort((a, b) => Number(b.assumed) - Number(a.assumed))
      .slice(0, MOST_QUESTIONS);
  }

  private pose(topic: string, firstRow: number | undefined, doubt: Doubt) {
    const { kind, text, options, accepts, assumed, fix } = doubt;
    const key = createHash("sha256").update(topic).digest("hex").slice(0, 16);
    const given = this.answers[key] ?? "";
    const isValid =
      options.some(({ value }) => value === given) ||
      accepts?.(given) ||
      (given === LEAVE_OUT && !assumed);
    const question: ImportQuestion = {
      key,
      kind,
      message: text[this.language],
      firstRow,
      rows: 0,
      options: options.map(({ label, ...option }) => ({
        ...option,
        label: typeof label === "string" ? label : label[this.language],
      })),
      answer: isValid ? given : (assumed ?? null),
      assumed: assumed !== undefined,
    };
    const why = fix ? { en: `${text.en} ${fix.en}`, pt: `${text.pt} ${fix.pt}` } : text;
    return {
      question,
      refusal: new RowRefusal(why, { question: key, isFinal: question.answer === LEAVE_OUT }),
    };
  }
}
