import type { settings as english } from '../en/settings';
import type { UkrainianMessages } from '../ukrainian-messages';

export const settings: UkrainianMessages<typeof english> = {};
