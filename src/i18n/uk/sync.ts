import type { sync as english } from '../en/sync';
import type { UkrainianMessages } from '../ukrainian-messages';

export const sync: UkrainianMessages<typeof english> = {};
