import type { nearby as english } from '../en/nearby';
import type { UkrainianMessages } from '../ukrainian-messages';

export const nearby: UkrainianMessages<typeof english> = {
  introTitle: 'Знайдіть історію поруч',
  introMessage: 'Геолокація потрібна, щоб виміряти відстані. Ваші координати залишаються на телефоні.',
  useLocation: 'Шукати біля мене',
  allowInSettings: 'Дозволити геолокацію в налаштуваннях',
  choosePoint: 'Обрати точку на мапі',
  pickerHint: 'Посуньте мапу так, щоб позначка стала там, де шукати.',
  searchPlace: 'Або знайти за назвою',
  searchHere: 'Шукати тут',
  locating: 'Визначаємо, де ви…',
  aroundYou: 'Навколо вас',
  aroundPoint: 'Навколо точки',
  aroundPlace: 'Навколо: {{title}}',
  change: 'Змінити',
  emptyTitle: 'У радіусі {{radius}} нічого немає',
  emptyMessage: 'Ось найближчі місця.',
  resultLimit: 'Показуємо {{limit}} найближчих місць.',
};
