/** A browser gets its notices by mail. */
export const createPushService = () => undefined;
