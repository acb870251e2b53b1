# Every text that needs Premium contains LOCKED.
id: byzantium
order: 2
tier: premium
title: { en: Byzantium, uk: Візантія }
era: { en: Antiquity, uk: Античність }
region: { en: Mediterranean, uk: Середземномор’я }
hue: 8
cover: hagia-sophia
intro: { en: Intro of byzantium, uk: Вступ }
chapters:
  - id: domes
    title: { en: Chapter, uk: Розділ }
    summary: { en: LOCKED Summary, uk: LOCKED Зміст }
    places: [hagia-sophia, ravenna, pantheon]
places:
  - id: hagia-sophia
    title: { en: Hagia Sophia, uk: Свята Софія }
    date: { en: 6th century, uk: VI ст. }
    country: TR
    kind: ruins
    backdrop: hills
    lat: 41.0086
    lng: 28.9802
    role: { en: LOCKED Role of hagia-sophia, uk: LOCKED Роль }
    lookFor: { en: LOCKED Detail, uk: LOCKED Деталь }
    sources:
      - { kind: secondary, citation: LOCKED Article, url: 'https://example.com/LOCKED' }
      - { kind: primary, citation: LOCKED Inscription }
    images:
      - { file: hagia-sophia.jpg, credit: Photographer, license: CC0 }
  - id: ravenna
    title: { en: Ravenna, uk: Равенна }
    date: { en: 6th century, uk: VI ст. }
    country: IT
    kind: ruins
    backdrop: hills
    lat: 44.4206
    lng: 12.1964
    role: { en: LOCKED Role of ravenna, uk: LOCKED Роль }
    lookFor: { en: LOCKED Detail, uk: LOCKED Деталь }
    uncertainty: { level: disputed, note: { en: LOCKED Doubt, uk: LOCKED Сумнів } }
    reconstruction: { en: LOCKED Rebuilt }
    access: { asOf: '2025-06', note: { en: LOCKED Closed, uk: LOCKED Зачинено } }
    sources:
      - { kind: secondary, citation: LOCKED Article, url: 'https://example.com/LOCKED' }
      - { kind: primary, citation: LOCKED Inscription }
    images:
      - { file: ravenna.jpg, credit: LOCKED Photographer, license: CC0 }
