import type { nearby as english } from '../en/nearby';
import type { UkrainianMessages } from '../ukrainian-messages';

export const nearby: UkrainianMessages<typeof english> = {};
