/** A document is valid through its expiry day. */
export const hasExpired = ({ expiresAt }: { expiresAt: string | null }, today: string) =>
  expiresAt !== null && expiresAt < today;
