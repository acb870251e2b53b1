import type { signIn as english } from '../en/sign-in';
import type { UkrainianMessages } from '../ukrainian-messages';

export const signIn: UkrainianMessages<typeof english> = {};
