id: rome
order: 1
tier: free
title: { en: Ancient Rome, uk: Давній Рим }
era: { en: Antiquity, uk: Античність }
region: { en: Mediterranean, uk: Середземномор’я }
hue: 8
cover: forum
intro: { en: Intro of rome, uk: Вступ }
chapters:
  - id: city
    title: { en: Chapter, uk: Розділ }
    summary: { en: Summary, uk: Зміст }
    places: [forum, pantheon]
  - id: port
    title: { en: Chapter, uk: Розділ }
    summary: { en: Summary, uk: Зміст }
    places: [ostia]
places:
  - id: ostia
    title: { en: Ostia, uk: Остія }
    date: { en: 6th century, uk: VI ст. }
    country: IT
    kind: ruins
    backdrop: hills
    lat: 41.7558
    lng: 12.2917
    role: { en: Role of ostia, uk: Роль }
    lookFor: { en: Detail, uk: Деталь }
    sources:
      - { kind: secondary, citation: Article, url: 'https://example.com/article' }
      - { kind: primary, citation: Inscription }
    images:
      - { file: ostia.jpg, credit: Photographer, license: CC0 }
  - id: forum
    title: { en: Forum, uk: Форум }
    date: { en: 6th century, uk: VI ст. }
    country: IT
    kind: ruins
    backdrop: hills
    lat: 41.8925
    lng: 12.4853
    role: { en: Role of forum, uk: Роль }
    lookFor: { en: Detail, uk: Деталь }
    uncertainty: { level: disputed, note: { en: Doubt, uk: Сумнів } }
    reconstruction: { en: Rebuilt }
    access: { asOf: '2025-06', note: { en: Closed, uk: Зачинено } }
    sources:
      - { kind: secondary, citation: Article, url: 'https://example.com/article' }
      - { kind: primary, citation: Inscription }
    images:
      - { file: forum.jpg, credit: Photographer, license: CC0 }
  - id: pantheon
    title: { en: Pantheon, uk: Пантеон }
    date: { en: 6th century, uk: VI ст. }
    country: IT
    kind: ruins
    backdrop: hills
    lat: 41.8986
    lng: 12.4769
    role: { en: Role of pantheon, uk: Роль }
    lookFor: { en: Detail, uk: Деталь }
    sources:
      - { kind: secondary, citation: Article, url: 'https://example.com/article' }
      - { kind: primary, citation: Inscription }
    images:
      - { file: pantheon.jpg, credit: Photographer, license: CC0 }
