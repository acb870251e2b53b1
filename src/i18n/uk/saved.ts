import type { saved as english } from '../en/saved';
import type { UkrainianMessages } from '../ukrainian-messages';

export const saved: UkrainianMessages<typeof english> = {
  emptyTitle: 'Зберігайте місця, які хочете побачити.',
  guestMessage: 'Увійдіть, щоб скласти список для наступної поїздки.',
  otherPlaces: 'Інші місця',
  remove: 'Прибрати',
  removed: 'Прибрано: {{title}}',
  exportGpx: 'Експортувати в GPX',
  exportHint: 'Експортуйте в GPX, щоб бачити ці місця в застосунку з офлайн-мапами.',
  exportName: 'Vikha: збережені місця',
};
