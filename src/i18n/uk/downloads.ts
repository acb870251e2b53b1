import type { downloads as english } from '../en/downloads';
import type { UkrainianMessages } from '../ukrainian-messages';

export const downloads: UkrainianMessages<typeof english> = {
  title: 'Завантаження',
  notStarted: 'Завантажити подорож',
  message: 'Усі тексти й фото залишаться на телефоні, тож читати можна без зв’язку. Мапа працює лише онлайн.',
  inProgress: 'Завантажується',
  waiting: 'Чекаємо на зв’язок',
  waitingMessage: 'Завантаження продовжиться, щойно з’явиться зв’язок.',
  interrupted: 'Завантаження перервано',
  interruptedMessage: 'Перевірте зв’язок і вільне місце на телефоні. Спробуємо ще раз автоматично.',
  progress: '{{downloaded}} з {{total}}',
  complete: 'Доступно офлайн',
  remove: 'Видалити завантаження',
  removeNamed: 'Видалити завантаження: {{title}}',
  cancel: 'Скасувати завантаження',
  locked: 'Недоступно до поновлення Premium',
  total: '{{size}} на цьому телефоні',
  emptyTitle: 'Завантажте подорож, щоб читати її без зв’язку.',
};
