import type { collection as english } from '../en/collection';
import type { UkrainianMessages } from '../ukrainian-messages';

export const collection: UkrainianMessages<typeof english> = {
  more: 'Більше',
  less: 'Згорнути',
  start: 'Почати',
  continue: 'Продовжити',
  readAgain: 'Перечитати',
  unlock: 'Відкрити з Premium',
  chapterComplete: 'Завершено',
  chapterLabel: 'Розділ {{numeral}}, {{title}}, відвідано {{visited}} з {{total}}',
  textUnavailable: 'Під’єднайтеся, щоб завантажити цю розповідь.',
};
