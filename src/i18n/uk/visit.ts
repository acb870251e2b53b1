import type { visit as english } from '../en/visit';
import type { UkrainianMessages } from '../ukrainian-messages';

export const visit: UkrainianMessages<typeof english> = {};
