/** Every table. Each file beside this one adds those of its subject. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}
