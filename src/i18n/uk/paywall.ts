import type { paywall as english } from '../en/paywall';
import type { UkrainianMessages } from '../ukrainian-messages';

export const paywall: UkrainianMessages<typeof english> = {};
