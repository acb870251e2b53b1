import type { saved as english } from '../en/saved';
import type { UkrainianMessages } from '../ukrainian-messages';

export const saved: UkrainianMessages<typeof english> = {};
