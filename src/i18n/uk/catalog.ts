import type { catalog as english } from '../en/catalog';
import type { UkrainianMessages } from '../ukrainian-messages';

export const catalog: UkrainianMessages<typeof english> = {
  search: 'Пошук подорожей і місць',
  all: 'Усі',
  free: 'Безплатні',
  continue: 'Продовжити',
  nextPlace: 'Далі: {{title}}',
  places: 'Місця',
  noMatchTitle: 'Не знайдено: «{{query}}»',
  noMatchMessage: 'Спробуйте назву місця, міста чи країни українською або англійською.',
  showAll: 'Показати всі подорожі',
  emptyTitle: 'Тут поки немає подорожей',
  connectTitle: 'Під’єднайтеся, щоб завантажити подорожі',
  connectMessage: 'Після цього вони залишаться на телефоні.',
};
