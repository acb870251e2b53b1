import type { visit as english } from '../en/visit';
import type { UkrainianMessages } from '../ukrainian-messages';

export const visit: UkrainianMessages<typeof english> = {
  stamp: 'Штамп: {{title}}, {{date}}',
  verifiedStamp: 'Штамп: {{title}}, {{date}}, підтверджено геолокацією',
  photo: 'Ваше фото',
  photoUnavailable: 'Фото завантажиться, коли з’явиться зв’язок',
};
