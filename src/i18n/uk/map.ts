import type { map as english } from '../en/map';
import type { UkrainianMessages } from '../ukrainian-messages';

export const map: UkrainianMessages<typeof english> = {};
