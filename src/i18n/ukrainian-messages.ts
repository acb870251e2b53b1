type PluralBase<Key> = Key extends `${infer Base}_other` ? Base : never;

/** Every key of the English `Messages`, plus the two further plural forms that Ukrainian has. */
export type UkrainianMessages<Messages> = Record<
  keyof Messages | `${PluralBase<keyof Messages>}_${'few' | 'many'}`,
  string
>;
