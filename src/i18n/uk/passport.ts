import type { passport as english } from '../en/passport';
import type { UkrainianMessages } from '../ukrainian-messages';

export const passport: UkrainianMessages<typeof english> = {};
