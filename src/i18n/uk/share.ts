import type { share as english } from '../en/share';
import type { UkrainianMessages } from '../ukrainian-messages';

export const share: UkrainianMessages<typeof english> = {};
