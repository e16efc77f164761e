import pg from "pg";

/** Whether a statement failed on this named constraint or unique index. */
const violates = (error: unknown, constraint: string) =>
  error instanceof pg.DatabaseError && error.constraint === constraint;

/** For `.catch`: turns the breach of one constraint into the refusal that explains it. */
export const onViolation = (constraint: string, problem: () => Error) => (error: unknown) => {
  throw violates(error, constraint) ? problem() : error;
};
