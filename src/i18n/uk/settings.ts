import type { settings as english } from '../en/settings';
import type { UkrainianMessages } from '../ukrainian-messages';

export const settings: UkrainianMessages<typeof english> = {
  guestTitle: 'Ваш паспорт чекає',
  guestMessage: 'Увійдіть, щоб зберігати місця й додавати візити.',
  signInRequired: 'Увійдіть, щоб керувати обліковим записом.',
  unnamedUser: 'Мандрівник',
  googleAccount: 'Вхід через Google',
  preferencesGroup: 'Параметри',
  dataGroup: 'Ваші дані',

  displayName: 'Ім’я',
  nameNotSet: 'Не вказано',
  nameLabel: 'Ваше ім’я',
  nameHint: 'Його видно на картці прогресу й за публічним посиланням. Залиште поле порожнім, щоб ділитися без імені.',
  nameTooLong: 'Ім’я може мати щонайбільше {{max}} знаків',
  saveName: 'Зберегти ім’я',
  discardNameTitle: 'Відкинути нове ім’я?',
  discardNameMessage: 'Його ще не збережено.',
  discard: 'Відкинути',

  activeUntil: 'Діє до {{date}}',
  premiumEnded: 'Закінчилася {{date}}',
  paymentDue: 'Оновіть спосіб оплати до {{date}}',

  language: 'Мова',
  system: 'Як на телефоні',
  languageHint: 'Текст, який ще не перекладено, показуємо іншою мовою з маленькою позначкою EN або UK.',
  appearance: 'Тема',
  light: 'Світла',
  dark: 'Темна',

  location: 'Геолокація',
  locationHint: 'Геолокація необов’язкова, а ваші координати не залишають телефона.',
  locationGranted: 'Дозволено',
  locationUndetermined: 'Не вибрано',
  locationDenied: 'Заборонено',
  systemSettingsFailed: 'Щоб змінити це, відкрийте налаштування телефона й виберіть Vikha.',

  none: 'Немає',
  sync: 'Синхронізація',
  synced: 'Усе актуальне',
  syncRejected: 'Потребує уваги',
  export: 'Експортувати мої дані',
  exportHint: 'Візити, нотатки, фото та збережене',
  exporting: 'Готуємо архів…',

  signOut: 'Вийти',
  signOutTitle: 'Вийти?',
  signOutMessage: 'Ваш паспорт залишиться в обліковому записі, а з цього телефона зникне.',
  signOutUnsynced_one:
    '{{count}} зміну ще не синхронізовано. Усе несинхронізоване буде приховано на цьому телефоні, доки ви знову не ввійдете тут у цей обліковий запис.',
  signOutUnsynced_few:
    '{{count}} зміни ще не синхронізовано. Їх буде приховано на цьому телефоні, доки ви знову не ввійдете тут у цей обліковий запис.',
  signOutUnsynced_many:
    '{{count}} змін ще не синхронізовано. Їх буде приховано на цьому телефоні, доки ви знову не ввійдете тут у цей обліковий запис.',
  signOutUnsynced_other:
    '{{count}} зміни ще не синхронізовано. Їх буде приховано на цьому телефоні, доки ви знову не ввійдете тут у цей обліковий запис.',

  deleteAccount: 'Видалити обліковий запис',
  deleteTitle: 'Видалення',
  deleteHeading: 'Цю дію не можна скасувати',
  deleteMessage: 'Обліковий запис буде видалено одразу, і ви вийдете з нього на всіх пристроях.',
  deletedGroup: 'Що буде видалено',
  deletedVisits: 'Візити й нотатки',
  deletedPhotos: 'Фото',
  deletedSaves: 'Збережені місця',
  deletedLink: 'Публічне посилання',
  cancelSubscriptionTitle: 'Скасуйте Premium окремо',
  cancelSubscriptionMessage:
    'Видалення облікового запису не скасовує підписки. Якщо вона у вас є, скасуйте її в {{store}}, інакше кошти списуватимуться й далі.',
  deleteForever: 'Видалити назавжди',
  deleteConfirmTitle: 'Видалити обліковий запис?',
  deleteConfirmMessage: 'Ваші візити, нотатки, фото та збережені місця зникнуть назавжди.',
  deleteConfirm: 'Видалити',
  accountDeleted: 'Ваш обліковий запис видалено',

  about: 'Про Vikha',
  version: 'Версія {{version}}',
  nameOrigin: 'Віха вказує шлях у дорозі й позначає поворотну подію в історії.',
  methodHeading: 'Як створено тексти',
  method:
    'Тексти обома мовами написала мовна модель штучного інтелекту, і історик їх іще не перевіряв. Модель також дібрала місця, їхні позначки та книжки до них.',
  methodAdvice:
    'Кожне місце має список джерел. Звіртеся з ними, перш ніж цитувати, а перед поїздкою перевірте, чи відкрито доступ.',
  labelsHeading: 'Що означають позначки',
  uncertainMeaning:
    'Дата, будівничий чи призначення під сумнівом: історики сперечаються або бракує свідчень. Подробиці є на сторінці місця.',
  reconstructedMeaning:
    'Чимало з того, що ви бачите, згодом відбудували, зібрали наново або перенесли. Що саме, сказано на сторінці місця.',
  creditsHeading: 'Подяки',
  wikidataCredit: 'Координати від дописувачів · CC0',
  wikipediaCredit: 'Назви й координати від дописувачів',
  unescoCredit: 'Список всесвітньої спадщини',
  pleiadesCredit:
    'Давні місця від Ancient World Mapping Center та Institute for the Study of the Ancient World · CC\u00a0BY\u00a03.0',
  geonamesCredit: 'Координати · CC BY 4.0',
  commonsCredit: 'Фото. Біля кожного вказано автора й ліцензію',
  naturalEarthCredit: 'Обриси суходолу й водойм · Суспільне надбання',
  fontCredit: 'Шрифт · SIL Open Font License 1.1',
  privacy: 'Політика конфіденційності',
  privacyLink: 'Конфіденційність',
  terms: 'Умови користування',
  termsLink: 'Умови',
  exportIncompleteTitle: 'Деякі зміни є лише на цьому телефоні',
  exportIncompleteMessage: 'До архіву не ввійдуть чернетки, а також візити й фото, які ще не синхронізовано.',
  exportAnyway: 'Усе одно експортувати',
  syncPending_one: '{{count}} зміна в черзі',
  syncPending_few: '{{count}} зміни в черзі',
  syncPending_many: '{{count}} змін у черзі',
  syncPending_other: '{{count}} зміни в черзі',
};
