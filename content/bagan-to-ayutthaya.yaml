# yaml-language-server: $schema=./collection.schema.json
id: bagan-to-ayutthaya
order: 17
tier: premium
title: { en: From Bagan to Ayutthaya, uk: Від Багана до Аюттхаї }
era: { en: 11th–19th centuries, uk: XI–XIX ст. }
region: { en: 'Myanmar, Thailand, Laos', uk: 'М’янма, Таїланд, Лаос' }
hue: 32
cover: wat-chaiwatthanaram
intro:
  en: >-
    A king on the Irrawaddy or the Mekong ruled because he had been good in former lives, and he had to keep proving it.
    Theravada Buddhism told him how: feed the monks, house the relics, raise a stupa. For eight hundred years Burmese,
    Thai and Lao rulers competed in generosity, sent to Sri Lanka for the purest teaching, and carried off one another’s
    holiest images in war. Their wooden palaces are almost all gone, while their gifts in brick and gold stand by the
    thousand. This journey follows one idea of kingship through five kingdoms, and through wars that a shared faith did
    nothing to soften.
  uk: >-
    Король на Іраваді чи Меконгу правив тому, що був праведним у минулих життях, і мусив доводити це знову й знову.
    Буддизм тхеравади підказував як: годувати ченців, берегти реліквії, зводити ступи. Вісімсот років бірманські,
    тайські й лаоські володарі змагалися в щедрості, посилали на Шрі-Ланку по найчистіше вчення й вивозили один в одного
    найшанованіші статуї як воєнну здобич. Їхні дерев’яні палаци майже всі зникли, а дари з цегли й золота стоять
    тисячами. Ця подорож простежує одне уявлення про владу в п’яти королівствах та у війнах, яких спільна віра аж ніяк
    не пом’якшувала.
chapters:
  - id: bagan
    title: { en: 'Bagan: a plain of merit', uk: 'Баган: рівнина благих справ' }
    summary:
      en: >-
        The first Burmese empire turns its rice into temples. More than two thousand still stand in one bend of the
        Irrawaddy.
      uk: >-
        Перша бірманська імперія перетворює свій рис на храми. Понад дві тисячі їх досі стоять в одному закруті Іраваді.
    places: [manuha-temple, ananda-temple, dhammayangyi-temple, mingalazedi-pagoda]
  - id: sukhothai
    title: { en: Sukhothai and the faith from Lanka, uk: Сукхотай і віра з Ланки }
    summary:
      en: >-
        Monks ordained in the Sri Lankan tradition travel north from the peninsula. They find eager patrons in Tai
        princes who have just thrown off Khmer rule.
      uk: >-
        Ченці, висвячені за ланкійською традицією, мандрують із півострова на північ. Там їх радо приймають тайські
        князі, які щойно скинули владу кхмерів.
    places:
      - wat-phra-mahathat-nakhon-si-thammarat
      - wat-mahathat-sukhothai
      - wat-si-chum-sukhothai
      - wat-chang-lom-si-satchanalai
  - id: lanna-and-lan-xang
    title: { en: Lanna and Lan Xang, uk: Ланна і Лансанг }
    summary:
      en: >-
        The kingdoms of a Million Rice Fields and a Million Elephants exchange monks, images and, briefly, a king. Both
        then have to reckon with Burma.
      uk: >-
        Королівства Мільйона рисових полів і Мільйона слонів обмінюються ченцями й святинями, а якийсь час мають і
        спільного короля. Згодом обом доводиться рахуватися з Бірмою.
    places:
      - wat-chedi-liam
      - wat-phra-that-doi-suthep
      - wat-chedi-luang-chiang-mai
      - phou-si
      - wat-xieng-thong
      - pha-that-luang
      - wat-sensoukharam
  - id: ayutthaya
    title: { en: 'Ayutthaya: rise, fall and heir', uk: 'Аюттхая: злет, падіння і спадок' }
    summary:
      en: >-
        A river port grows into one of Asia’s great cities and lasts four centuries. After its destruction in 1767, the
        survivors start again downstream.
      uk: >-
        Річковий порт виростає в одне з найбільших міст Азії і стоїть чотири століття. Після його знищення 1767 року
        вцілілі починають усе наново нижче за течією.
    places: [wat-mahathat-ayutthaya, wat-phra-si-sanphet, wat-chaiwatthanaram, king-narai-palace, wat-arun]
bibliography:
  ayutthaya-chronicles:
    kind: primary
    citation: 'Richard D. Cushman (trans.), David K. Wyatt (ed.), The Royal Chronicles of Ayutthaya (The Siam Society, 2000)'
  aung-thwin-1985:
    kind: secondary
    citation: 'Michael Aung-Thwin, Pagan: The Origins of Modern Burma (University of Hawai’i Press, 1985)'
  wyatt-2003:
    kind: secondary
    citation: 'David K. Wyatt, Thailand: A Short History (Yale University Press, 2003)'
  ongsakul-2005:
    kind: secondary
    citation: 'Sarasawadee Ongsakul, History of Lan Na (Silkworm Books, 2005)'
  stuart-fox-1998:
    kind: secondary
    citation: 'Martin Stuart-Fox, The Lao Kingdom of Lan Xang: Rise and Decline (White Lotus Press, 1998)'
  baker-phongpaichit-2017:
    kind: secondary
    citation: 'Chris Baker and Pasuk Phongpaichit, A History of Ayutthaya: Siam in the Early Modern World (Cambridge University Press, 2017)'
places:
  - id: manuha-temple
    title: { en: Manuha Temple, uk: Храм Манухи }
    locality: { en: Bagan, uk: Баган }
    date: { en: c. 1067, uk: бл. 1067 }
    country: MM
    kind: buddha
    backdrop: desert
    lat: 21.15333
    lng: 94.85917
    role:
      en: >-
        Burmese chronicles say that Bagan got its religion by force. When Manuha, the Mon king of Thaton, refused to
        share his Buddhist scriptures, King Anawrahta marched south in 1057 and brought home the books, the monks and
        Manuha himself. The captive is said to have sold a jewel to build this temple, praying that in no future life
        would he be conquered again. Three huge seated Buddhas and a reclining one fill its rooms almost to the walls.
        Generations of pilgrims have understood the tight fit as the king’s own account of what imprisonment felt like.
      uk: >-
        Бірманські хроніки розповідають, що свою віру Баган здобув силою. Коли Мануха, монський король Татхоуна,
        відмовився поділитися буддійськими священними книгами, король Аноратха 1057 року рушив на південь і привіз
        додому книги, ченців і самого Мануху. Бранець начебто продав коштовний камінь, щоб збудувати цей храм, і
        молився, аби в жодному з наступних життів його більше не підкорили. Три величезні статуї сидячого Будди й одна
        лежачого заповнюють приміщення майже до стін. Покоління прочан убачали в цій тісноті розповідь самого короля про
        неволю.
    lookFor:
      en: >-
        Edge along the wall in front of the central Buddha and look straight up: there is no room to step back and see
        him whole.
      uk: >-
        Протисніться вздовж стіни перед центральним Буддою й погляньте вгору: відступити, щоб побачити його цілком,
        нікуди.
    uncertainty:
      level: disputed
      note:
        en: >-
          The story was written down centuries later. Michael Aung-Thwin has argued that the conquest of Thaton is a
          legend, while other historians defend an early Mon influence on Bagan.
        uk: >-
          Цю історію записали через кілька століть. Майкл Аун-Твін доводив, що завоювання Татхоуна є легендою, тоді як
          інші історики обстоюють ранній монський вплив на Баган.
    reconstruction:
      en: >-
        The central roof fell in the earthquake of 1975 and badly damaged the largest seated Buddha. Both have since
        been rebuilt.
      uk: >-
        Під час землетрусу 1975 року центральний дах обвалився й сильно пошкодив найбільшу статую сидячого Будди. І дах,
        і статую згодом відбудували.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Myanmar is in civil war and many governments advise against travel. Fighting has affected districts and roads
          near Bagan.
        uk: >-
          У М’янмі триває громадянська війна, і багато урядів радять туди не їхати. Бої зачепили райони й дороги поблизу
          Багана.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Bagan”'
        url: https://whc.unesco.org/en/list/1588
      - kind: secondary
        citation: 'Wikipedia contributors, “Manuha Temple”'
        url: https://en.wikipedia.org/wiki/Manuha_Temple
    works: [aung-thwin-1985]
  - id: ananda-temple
    title: { en: Ananda Temple, uk: Храм Ананди }
    locality: { en: Bagan, uk: Баган }
    date: { en: c. 1090–1105, uk: бл. 1090–1105 }
    country: MM
    kind: tower-temple
    backdrop: desert
    lat: 21.17090
    lng: 94.86771
    role:
      en: >-
        Kyansittha, once Anawrahta’s general, came to the throne in 1084 and set out in long inscriptions what a
        Buddhist king was for: he would wipe away his people’s tears and feed them with his own hand. The temple
        credited to him teaches the faith just as thoroughly. Its plan is a cross, with a gilded Buddha over nine metres
        tall facing down each arm, one for each of the Buddhas who have appeared in this world age. Eighty stone reliefs
        in the corridors tell the life of Gautama, and hundreds of glazed plaques on the terraces show his earlier
        births.
      uk: >-
        Чанзіта, колишній полководець Аноратхи, посів трон 1084 року й у розлогих написах пояснив, навіщо потрібен
        буддійський король: він утиратиме людям сльози й годуватиме їх власною рукою. Приписуваний йому храм навчає віри
        так само ґрунтовно. У плані це хрест, і в кожне його рамено дивиться позолочена статуя понад дев’ять метрів
        заввишки, по одній на кожного будду нинішньої світової доби. Вісімдесят кам’яних рельєфів у коридорах оповідають
        життя Гаутами, а сотні полив’яних плиток на терасах — його попередні народження.
    lookFor:
      en: Walk towards the southern Buddha, whose face seems to smile from a distance and grow grave as you come close.
      uk: >-
        Підійдіть до південного Будди: здалеку він наче всміхається, а зблизька його обличчя суворішає.
    reconstruction:
      en: >-
        The eastern and western Buddhas are later replacements. The temple was extensively restored after the earthquake
        of 1975, and its spires were gilded in 1990.
      uk: >-
        Східну й західну статуї Будди створено пізніше замість утрачених. Після землетрусу 1975 року храм ґрунтовно
        відновили, а 1990-го позолотили його шпилі.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Myanmar is in civil war and many governments advise against travel. Fighting has affected districts and roads
          near Bagan.
        uk: >-
          У М’янмі триває громадянська війна, і багато урядів радять туди не їхати. Бої зачепили райони й дороги поблизу
          Багана.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Bagan”'
        url: https://whc.unesco.org/en/list/1588
      - kind: secondary
        citation: 'Wikipedia contributors, “Ananda Temple”'
        url: https://en.wikipedia.org/wiki/Ananda_Temple
    works: [aung-thwin-1985]
  - id: dhammayangyi-temple
    title: { en: Dhammayangyi Temple, uk: Храм Дхаммаянджі }
    locality: { en: Bagan, uk: Баган }
    date: { en: c. 1170, uk: бл. 1170 }
    country: MM
    kind: tower-temple
    backdrop: desert
    lat: 21.16199
    lng: 94.87295
    role:
      en: >-
        If building earned merit, could enough of it outweigh a crime? The chronicles say that Narathu smothered his
        father and poisoned his brother to get the throne, then began the most massive temple on the plain. He
        supposedly punished any mason who left room for a needle between two bricks. Within a few years he was dead,
        killed in one account by assassins from India dressed as priests, and the work seems never to have been
        finished. Whatever the truth of these tales, the bricklaying is the best in Bagan, with true pointed vaults of a
        kind that Angkor’s builders never used.
      uk: >-
        Якщо будівництво дає духовну заслугу, то чи можна ним переважити злочин? За хроніками, Нарату задушив батька й
        отруїв брата заради трону, а тоді заклав наймасивніший храм на рівнині. Він нібито карав кожного муляра, в якого
        між цеглинами проходила голка. За кілька років короля вбили, за однією з версій, переодягнені жерцями посланці з
        Індії, і роботи, схоже, так і не завершили. Хай скільки правди в цих оповідях, мурування тут найкраще в Багані,
        зі справжніми стрілчастими склепіннями, яких будівничі Ангкора не застосовували.
    lookFor:
      en: In the outer corridor, look for the openings to the inner one, blocked with brick.
      uk: У зовнішньому коридорі знайдіть закладені цеглою проходи до внутрішнього.
    uncertainty:
      level: uncertain
      note:
        en: >-
          Nobody knows why the inner passages were filled with rubble. Narathu’s role and the dates of his reign depend
          largely on much later chronicles.
        uk: >-
          Чому внутрішні проходи засипано битою цеглою, невідомо. Відомості про участь Нарату й роки його правління
          походять переважно зі значно пізніших хронік.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Myanmar is in civil war and many governments advise against travel. Fighting has affected districts and roads
          near Bagan.
        uk: >-
          У М’янмі триває громадянська війна, і багато урядів радять туди не їхати. Бої зачепили райони й дороги поблизу
          Багана.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Bagan”'
        url: https://whc.unesco.org/en/list/1588
      - kind: secondary
        citation: 'Wikipedia contributors, “Dhammayangyi Temple”'
        url: https://en.wikipedia.org/wiki/Dhammayangyi_Temple
    works: [aung-thwin-1985]
  - id: mingalazedi-pagoda
    title: { en: Mingalazedi Pagoda, uk: Пагода Мінгалазеді }
    locality: { en: Bagan, uk: Баган }
    date: { en: c. 1274–1284, uk: бл. 1274–1284 }
    country: MM
    kind: stupa
    backdrop: desert
    lat: 21.16137
    lng: 94.85773
    role:
      en: >-
        A prophecy ran that when this pagoda was finished the kingdom would fall to dust, and King Narathihapate is said
        to have halted work for years before a monk shamed him into going on. It proved to be Bagan’s last great stupa.
        The Mongols defeated his army in 1277, and he later abandoned the capital, going down in history as “the king
        who fled from the Chinese”. One of his sons poisoned him in 1287. Piety itself may have weakened the state: on
        one influential reading of the inscriptions, two centuries of donations had put much of the best land beyond the
        reach of tax.
      uk: >-
        Пророцтво віщувало, що із завершенням цієї пагоди королівство розсиплеться на порох, і король Наратіхапате
        начебто на кілька років спинив роботи, доки його не присоромив чернець. Вона стала останньою великою ступою
        Багана. 1277 року монголи розбили бірманське військо, а згодом король покинув столицю й увійшов в історію як
        «король, що втік від китайців». 1287 року його отруїв один із синів. Державу могла знесилити й сама побожність:
        за одним впливовим тлумаченням написів, два століття пожертв вивели з-під оподаткування значну частину найкращих
        земель.
    lookFor:
      en: >-
        Glazed plaques of the Buddha’s former lives line the three terraces, with empty sockets where others have been
        prised out.
      uk: >-
        Уздовж трьох терас тягнуться полив’яні плитки зі сценами минулих життів Будди; на місці виламаних лишилися
        порожні гнізда.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The pagoda is variously dated to 1274, 1277 and 1284. The tale of the prophecy comes from chronicles written
          long after the kingdom’s fall.
        uk: >-
          Пагоду датують по-різному: 1274, 1277 або 1284 роком. Оповідь про пророцтво походить із хронік, написаних
          значно пізніше за падіння королівства.
    access:
      asOf: '2025-06'
      note:
        en: Myanmar is in civil war and many governments advise against travel. Climbing the pagoda is prohibited.
        uk: У М’янмі триває громадянська війна, і багато урядів радять туди не їхати. Підійматися на пагоду заборонено.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Bagan”'
        url: https://whc.unesco.org/en/list/1588
      - kind: secondary
        citation: 'Wikipedia contributors, “Mingalazedi Pagoda”'
        url: https://en.wikipedia.org/wiki/Mingalazedi_Pagoda
    works: [aung-thwin-1985]
  - id: wat-phra-mahathat-nakhon-si-thammarat
    title: { en: Wat Phra Mahathat, uk: Ват-Пхра-Махатхат }
    locality: { en: Nakhon Si Thammarat, uk: Накхонсітхаммарат }
    date: { en: 13th century, uk: XIII ст. }
    country: TH
    kind: stupa
    backdrop: coast
    lat: 8.41139
    lng: 99.96667
    role:
      en: >-
        While Bagan declined, this port on the Malay Peninsula was in close touch with Sri Lanka, the island that
        Theravada Buddhists regarded as the keeper of the pure teaching. Its king Chandrabhanu even invaded the island
        twice, beginning in 1247. The great white stupa, believed to hold a tooth of the Buddha, copies the Sinhalese
        bell shape, and the monks who lived around it were prized for their Sinhalese learning. An inscription from
        Sukhothai, a thousand kilometres north, boasts that its chief monk, who had studied the scriptures from
        beginning to end, came from here.
      uk: >-
        Поки Баган занепадав, цей порт на Малайському півострові підтримував тісні зв’язки зі Шрі-Ланкою, яку буддисти
        тхеравади вважали хранителькою чистого вчення. Тутешній король Чандрабхану навіть двічі вторгався на острів,
        уперше 1247 року. Велика біла ступа, де, як вірять, зберігається зуб Будди, повторює сингальську форму дзвона, а
        ченців, які жили при ній, цінували за сингальську вченість. Напис із Сукхотаю, що лежить за тисячу кілометрів на
        північ, із гордістю повідомляє: тамтешній головний чернець, який вивчив канон від початку до кінця, прибув саме
        звідси.
    lookFor:
      en: >-
        In the gallery around the foot of the stupa, elephants push their heads out of the base as if carrying it, a Sri
        Lankan motif.
      uk: >-
        У галереї довкола підніжжя з основи ступи виступають голови слонів, які ніби тримають її на собі: це ланкійський
        мотив.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The stupa is usually dated to the 13th century, but local tradition and tests on bricks from its base suggest
          an older structure, whose form is unknown.
        uk: >-
          Ступу зазвичай датують XIII століттям, але місцевий переказ і аналіз цегли з її основи вказують на давнішу
          споруду, вигляд якої невідомий.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Wat Phra Mahathat Woramahawihan, Nakhon Si Thammarat”'
        url: https://whc.unesco.org/en/list/1761
      - kind: secondary
        citation: 'Wikipedia contributors, “Wat Phra Mahathat”'
        url: https://en.wikipedia.org/wiki/Wat_Phra_Mahathat
    works: [wyatt-2003]
    images:
      - file: wat-phra-mahathat-nakhon-si-thammarat.webp
        credit: Suwannee.payne
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%E0%B8%A7%E0%B8%B1%E0%B8%94%E0%B8%9E%E0%B8%A3%E0%B8%B0%E0%B8%A1%E0%B8%AB%E0%B8%B2%E0%B8%98%E0%B8%B2%E0%B8%95%E0%B8%B8%E0%B8%A7%E0%B8%A3%E0%B8%A1%E0%B8%AB%E0%B8%B2%E0%B8%A7%E0%B8%B4%E0%B8%AB%E0%B8%B2%E0%B8%A3.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%E0%B8%A7%E0%B8%B1%E0%B8%94%E0%B8%9E%E0%B8%A3%E0%B8%B0%E0%B8%A1%E0%B8%AB%E0%B8%B2%E0%B8%98%E0%B8%B2%E0%B8%95%E0%B8%B8%E0%B8%A7%E0%B8%A3%E0%B8%A1%E0%B8%AB%E0%B8%B2%E0%B8%A7%E0%B8%B4%E0%B8%AB%E0%B8%B2%E0%B8%A3.jpg?width=1280
  - id: wat-mahathat-sukhothai
    title: { en: Wat Mahathat of Sukhothai, uk: Ват-Махатхат у Сукхотаї }
    date: { en: 13th–14th centuries, uk: XIII–XIV ст. }
    country: TH
    kind: stupa
    backdrop: hills
    lat: 17.01688
    lng: 99.70370
    role:
      en: >-
        Around 1240 two Tai chiefs drove the Khmer commander out of Sukhothai and founded a kingdom of their own. At its
        centre, where a Khmer city would have had a temple-mountain, stood a monastery for a relic of the Buddha:
        Mahathat means “great relic”. It was renewed in the 1340s, when the princely monk Si Sattha is thought to have
        returned with more relics from Sri Lanka. Nearly two hundred lesser stupas gathered round it. The slender
        central spire, ending in a lotus bud, was Sukhothai’s own invention, and its copies in other towns show how far
        the kingdom’s influence ran.
      uk: >-
        Близько 1240 року двоє тайських вождів вигнали із Сукхотаю кхмерського воєначальника й заснували власне
        королівство. У його центрі, де кхмерське місто мало б храм-гору, постав монастир для реліквії Будди: «махатхат»
        означає «велика реліквія». Його оновили в 1340-х роках, коли, як вважають, чернець князівського роду Сі Саттха
        привіз зі Шрі-Ланки нові святині. Довкола виросло майже двісті менших ступ. Стрункий центральний шпиль із
        пуп’янком лотоса на вершині був власним винаходом Сукхотаю, і його повторення в інших містах показують, як
        далеко сягав вплив королівства.
    lookFor:
      en: A stucco procession of monks, palms pressed together, walks around the base of the central stupa.
      uk: Довкола основи центральної ступи йде ліплена процесія ченців зі складеними долонями.
    reconstruction:
      en: >-
        Many Buddha figures, columns and bases were remade or completed in restorations between the 1950s and the 1980s.
      uk: Чимало статуй Будди, колон і цоколів відтворено або доповнено під час реставрацій 1950–1980-х років.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Town of Sukhothai and Associated Historic Towns”'
        url: https://whc.unesco.org/en/list/574
      - kind: secondary
        citation: 'Wikidata contributors, item Q2552296'
        url: https://www.wikidata.org/wiki/Q2552296
    works: [wyatt-2003]
    images:
      - file: wat-mahathat-sukhothai.webp
        credit: Supanut Arunoprayote
        license: CC BY 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Wat_Mahathat%2C_Sukhothai_%28I%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Wat_Mahathat%2C_Sukhothai_%28I%29.jpg?width=1280
  - id: wat-si-chum-sukhothai
    title: { en: Wat Si Chum, uk: Ват-Сі-Чум }
    locality: { en: Sukhothai, uk: Сукхотай }
    date: { en: 14th century, uk: XIV ст. }
    country: TH
    kind: buddha
    backdrop: forest
    lat: 17.02708
    lng: 99.69329
    role:
      en: >-
        Sukhothai was a great power for barely a generation, and its later kings made their name by piety. One of them,
        Lithai, spent time as a monk and is credited with a treatise on heavens and hells. This shrine belongs to that
        bookish age. A seated Buddha some 15 metres high fills a roofless brick cube, first glimpsed through a tall slit
        in the front. Inside the wall runs a narrow stair whose ceiling slabs are engraved with tales of the Buddha’s
        former lives, captioned in early Thai. They are among the oldest Thai drawings, and were placed where almost no
        one could see them.
      uk: >-
        Великою державою Сукхотай був заледве одне покоління, і пізніші його королі уславилися побожністю. Один із них,
        Літхай, якийсь час був ченцем; йому приписують трактат про небеса й пекла. До тієї книжної доби належить це
        святилище. Сидячий Будда близько 15 метрів заввишки заповнює цегляний куб без даху, і спершу його видно лише
        крізь високу щілину у фасаді. У товщі стіни йдуть вузькі сходи, на плитах стелі яких вигравіювано оповіді про
        минулі життя Будди з давньотайськими підписами. Це одні з найстаріших тайських малюнків, і вмістили їх там, де
        їх майже ніхто не міг побачити.
    lookFor:
      en: >-
        The long fingers of the right hand, reaching down to call the earth to witness, have been gilded by worshippers.
      uk: Довгі пальці правиці, опущеної, щоб закликати землю у свідки, віряни вкрили сухозліткою.
    uncertainty:
      level: disputed
      note:
        en: >-
          Some scholars think the engraved slabs were moved here from Wat Mahathat. Others argue that they were made for
          this stair, in a tower that was never finished.
        uk: >-
          Одні дослідники вважають, що гравійовані плити перенесли сюди з Ват-Махатхату. Інші доводять, що їх зробили
          саме для цих сходів у вежі, якої так і не добудували.
    reconstruction:
      en: The badly decayed Buddha was rebuilt and resurfaced in the 1950s.
      uk: Сильно зруйновану статую Будди відбудували й наново потинькували в 1950-х роках.
    access:
      asOf: '2024-12'
      note:
        en: The stair inside the wall is closed to visitors.
        uk: Сходи в товщі стіни закриті для відвідувачів.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Town of Sukhothai and Associated Historic Towns”'
        url: https://whc.unesco.org/en/list/574
      - kind: secondary
        citation: 'Wikidata contributors, item Q13020832'
        url: https://www.wikidata.org/wiki/Q13020832
    works: [wyatt-2003]
    images:
      - file: wat-si-chum-sukhothai.webp
        credit: Khunkay
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Wat_srichum_03.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Wat_srichum_03.jpg?width=1280
  - id: wat-chang-lom-si-satchanalai
    title: { en: Wat Chang Lom, uk: Ват-Чанг-Лом }
    locality: { en: Si Satchanalai, uk: Сі-Сатчаналай }
    date: { en: 13th or 14th century, uk: XIII або XIV ст. }
    country: TH
    kind: stupa
    backdrop: forest
    lat: 17.43199
    lng: 99.78510
    role:
      en: >-
        Si Satchanalai was Sukhothai’s twin city, often governed by the heir to the throne and enriched by kilns whose
        pots travelled as far as Indonesia and Japan. At its centre the Sri Lankan model stands complete: a bell-shaped
        stupa carried on the backs of thirty-nine elephants. The inscription attributed to King Ram Khamhaeng tells how,
        in the 1280s, he had relics dug up, honoured them for a month and six days, and reburied them in the middle of
        this city under a stupa that took six years to build. This has long been taken to be that monument.
      uk: >-
        Сі-Сатчаналай був містом-близнюком Сукхотаю: ним часто правив спадкоємець трону, а збагачували його гончарні
        печі, посуд із яких доходив до Індонезії та Японії. У центрі міста ланкійський зразок відтворено повністю:
        дзвоноподібну ступу тримають на спинах тридцять дев’ять слонів. Напис, приписуваний королю Рамкхамхенгу,
        розповідає, як у 1280-х роках він звелів викопати реліквії, ушановував їх місяць і шість днів, а тоді знову
        поховав посеред цього міста під ступою, яку будували шість років. Здавна вважають, що йдеться саме про цю
        пам’ятку.
    lookFor:
      en: >-
        Where the stucco has fallen from the elephants, you can see the laterite blocks from which their bodies were
        built up.
      uk: Там, де зі слонів обсипався тиньк, видно латеритові блоки, з яких складено їхні тулуби.
    uncertainty:
      level: disputed
      note:
        en: >-
          Excavations have led some archaeologists to date the stupa to the 14th century, after Ram Khamhaeng. A
          minority of scholars also doubt the age of his inscription.
        uk: >-
          За результатами розкопок частина археологів датує ступу XIV століттям, тобто часом після Рамкхамхенга. Дехто з
          дослідників сумнівається й у давності його напису.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Town of Sukhothai and Associated Historic Towns”'
        url: https://whc.unesco.org/en/list/574
      - kind: secondary
        citation: 'Wikidata contributors, item Q38266982'
        url: https://www.wikidata.org/wiki/Q38266982
    works: [wyatt-2003]
  - id: wat-chedi-liam
    title: { en: Wat Chedi Liam, uk: Ват-Чеді-Ліам }
    locality: { en: Wiang Kum Kam, uk: Віанг-Кум-Кам }
    date: { en: c. 1288, uk: бл. 1288 }
    country: TH
    kind: stupa
    backdrop: forest
    lat: 18.75400
    lng: 98.99567
    role:
      en: >-
        Mangrai, a Tai ruler from the far north, founded the kingdom of Lanna by capturing the old Mon city of
        Haripunchai, today’s Lamphun. The conquered were centuries ahead of him in Buddhist learning, and he set about
        copying them. For his new town of Wiang Kum Kam he built this square, five-tiered stupa, a close imitation of
        one in the Mon capital, with sixty standing Buddhas in its niches. The site beside the Ping River kept flooding,
        and in 1296 he moved a few kilometres north to found Chiang Mai. Silt later buried most of the town, which
        archaeologists began to uncover in the 1980s.
      uk: >-
        Менграй, тайський володар із далекої півночі, заснував королівство Ланна, захопивши давнє монське місто
        Харіпунчай, нинішній Лампхун. Переможені на століття випереджали його в буддійській ученості, і він заходився їх
        наслідувати. У своєму новому місті Віанг-Кум-Кам він звів цю квадратну п’ятиярусну ступу з шістдесятьма статуями
        Будди в нішах, майже копію ступи з монської столиці. Місце над річкою Пінг раз у раз затоплювало, тож 1296 року
        король перебрався на кілька кілометрів північніше й заснував Чіангмай. Більшу частину старого міста згодом укрив
        намул; розкопувати його почали в 1980-х.
    lookFor:
      en: >-
        Count the niches: three on each side of each tier, shrinking as they rise.
      uk: >-
        Порахуйте ніші: по три з кожного боку на кожному ярусі, і що вище, то вони менші.
    reconstruction:
      en: >-
        A Mon merchant from Burma had the stupa renovated in 1908 by Burmese craftsmen. The stucco ornament and the
        present look of the Buddhas are theirs.
      uk: >-
        1908 року монський купець із Бірми оновив ступу, найнявши бірманських майстрів. Ліплений декор і нинішній вигляд
        статуй — їхня робота.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Wat Chedi Liam”'
        url: https://en.wikipedia.org/wiki/Wat_Chedi_Liam
    works: [ongsakul-2005]
  - id: wat-phra-that-doi-suthep
    title: { en: Wat Phra That Doi Suthep, uk: Ват-Пхратхат-Дой-Сутхеп }
    locality: { en: Chiang Mai, uk: Чіангмай }
    date: { en: Late 14th century, uk: кінець XIV ст. }
    country: TH
    kind: stupa
    backdrop: mountains
    lat: 18.80520
    lng: 98.92160
    role:
      en: >-
        In about 1369 King Kuena of Lanna invited a monk named Sumana to bring the Sri Lankan ordination north from
        Sukhothai. Sumana brought a relic too, and the chronicles say that it miraculously divided in two. One part was
        enshrined in the king’s flower garden. The other was put on the back of a white elephant, which was allowed to
        wander and climbed this mountain, trumpeted three times and died. The stupa on the spot placed the Buddha on
        heights that already belonged to the valley’s guardian spirits. Pilgrims toiled up on foot until volunteers led
        by the monk Khruba Siwichai finished a road in 1935.
      uk: >-
        Близько 1369 року король Ланни Куена запросив із Сукхотаю ченця Суману, щоб той запровадив на півночі ланкійську
        традицію висвячення. Сумана привіз і реліквію, яка, за хроніками, дивом розділилася надвоє. Одну частину поклали
        у святилище в королівському саду. Другу прилаштували на спину білому слонові й відпустили його; він зійшов на цю
        гору, тричі просурмив і помер. На тому місці звели ступу, і Будда оселився на горі, що вже належала
        духам-охоронцям долини. Прочани підіймалися сюди пішки, доки 1935 року добровольці на чолі з ченцем Кхруба
        Сівічаєм не проклали дорогу.
    lookFor:
      en: Four gilded filigree parasols, emblems of royalty, stand at the corners of the railing around the stupa.
      uk: На кутах огорожі довкола ступи стоять чотири ажурні позолочені парасолі, знаки королівської гідності.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Wat Phra That Doi Suthep”'
        url: https://en.wikipedia.org/wiki/Wat_Phra_That_Doi_Suthep
    works: [ongsakul-2005]
    images:
      - file: wat-phra-that-doi-suthep.webp
        credit: Supanut Arunoprayote
        license: CC BY 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Wat_Phra_That_Doi_Suthep_%28I%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Wat_Phra_That_Doi_Suthep_%28I%29.jpg?width=1280
  - id: wat-chedi-luang-chiang-mai
    title: { en: Wat Chedi Luang, uk: Ват-Чеді-Луанг }
    locality: { en: Chiang Mai, uk: Чіангмай }
    date: { en: c. 1391–1481, uk: бл. 1391–1481 }
    country: TH
    kind: stupa
    backdrop: mountains
    lat: 18.78694
    lng: 98.98639
    role:
      en: >-
        Begun to honour the dead King Kuena, this stupa was enlarged to a height of about 80 metres by Tilokarat, under
        whom Lanna fought Ayutthaya to a standstill and held a council to revise the scriptures. In its eastern niche he
        placed the Emerald Buddha, a small green image believed to protect whichever king possessed it. Then the
        kingdom’s luck ran out. An earthquake brought down the top of the stupa in 1545. A few years later a Lao prince
        who had briefly held the throne took the image home with him, and in 1558 Chiang Mai fell to the Burmese, who
        stayed for two centuries.
      uk: >-
        Цю ступу заклали на честь покійного короля Куени, а приблизно до 80 метрів її надбудував Тілокарат, за якого
        Ланна на рівних воювала з Аюттхаєю і скликала собор для звіряння канону. У східній ніші він поставив
        Смарагдового Будду, невелику зелену статую, що, як вірили, оберігає свого володаря. А тоді щастя відвернулося
        від королівства. 1545 року землетрус обвалив верхівку ступи. За кілька років лаоський принц, який недовго
        посідав тутешній трон, забрав статую на батьківщину, а 1558 року Чіангмай захопили бірманці й лишилися на два
        століття.
    lookFor:
      en: A replica of the Emerald Buddha, installed in the 1990s, sits high in the eastern niche.
      uk: Високо у східній ніші сидить копія Смарагдового Будди, установлена в 1990-х роках.
    reconstruction:
      en: >-
        The stairs, niches and most of the visible elephants were rebuilt in the early 1990s. The top was left broken
        because its shape is unknown.
      uk: >-
        Сходи, ніші та більшість наявних слонів відтворено на початку 1990-х. Верхівку не відбудовували, бо її форма
        невідома.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Wat Chedi Luang”'
        url: https://en.wikipedia.org/wiki/Wat_Chedi_Luang
    works: [ongsakul-2005, wyatt-2003]
    images:
      - file: wat-chedi-luang-chiang-mai.webp
        credit: Vyacheslav Argenberg
        license: CC BY 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Wat_Chedi_Luang%2C_Stupa%2C_Chiang_Mai%2C_Thailand.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Wat_Chedi_Luang%2C_Stupa%2C_Chiang_Mai%2C_Thailand.jpg?width=1280
  - id: phou-si
    title: { en: Mount Phou Si, uk: Гора Пхусі }
    locality: { en: Luang Prabang, uk: Луангпхабанг }
    date: { en: Stupa 1804, uk: ступа 1804 }
    country: LA
    kind: stupa
    backdrop: mountains
    lat: 19.89032
    lng: 102.13697
    role:
      en: >-
        From this hill you can see the first Lao capital, on a tongue of land between the Mekong and the Nam Khan. In
        1353 Fa Ngum, an exiled prince raised at Angkor, fought his way home and founded Lan Xang, the kingdom of a
        Million Elephants. Tradition says that the Khmer court then sent him monks and a golden Buddha, the Phra Bang,
        from which the town later took its name. Older cults outlasted even a royal ban. The hill was the home of a
        naga, one of the serpents who guarded the kingdom, and Buddhism simply made it the local Mount Meru as well.
      uk: >-
        З цього пагорба видно першу лаоську столицю на мисі між Меконгом і річкою Намкхан. 1353 року Фа Нгум,
        принц-вигнанець, вихований в Ангкорі, зі зброєю повернувся додому й заснував Лансанг, королівство Мільйона
        слонів. За переказом, кхмерський двір надіслав йому ченців і золоту статую Будди Пхабанг, від якої місто згодом
        дістало назву. Давніші культи пережили навіть королівську заборону. У пагорбі мешкав наг, один зі
        зміїв-охоронців королівства, а буддизм лише зробив його оселю ще й місцевою горою Меру.
    lookFor:
      en: At the foot of the stair opposite the former royal palace, little Wat Pa Huak keeps its 19th-century murals.
      uk: >-
        Біля підніжжя сходів, навпроти колишнього королівського палацу, у маленькому храмі Ват-Па-Хуак збереглися
        розписи XIX століття.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Town of Luang Prabang”'
        url: https://whc.unesco.org/en/list/479
      - kind: secondary
        citation: 'Wikipedia contributors, “Phou Si”'
        url: https://en.wikipedia.org/wiki/Phou_Si
    works: [stuart-fox-1998]
    images:
      - file: phou-si.webp
        credit: Basile Morin
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:View_of_Mount_Phou_Si_and_Mekong_bank_at_sunset_seen_from_Wat_Chomphet_in_Luang_Prabang_Laos.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/View_of_Mount_Phou_Si_and_Mekong_bank_at_sunset_seen_from_Wat_Chomphet_in_Luang_Prabang_Laos.jpg?width=1280
  - id: wat-xieng-thong
    title: { en: Wat Xieng Thong, uk: Ват-Сієнг-Тхонг }
    locality: { en: Luang Prabang, uk: Луангпхабанг }
    date: { en: 1559–1560, uk: 1559–1560 }
    country: LA
    kind: thai-hall
    backdrop: mountains
    lat: 19.89750
    lng: 102.14306
    role:
      en: >-
        Setthathirath was the Lao prince who reigned in Chiang Mai and left with the Emerald Buddha. Back in Lan Xang,
        he founded this monastery near the tip of the peninsula just as he was preparing to move the capital south to
        Vientiane. It remained under royal protection until the monarchy ended in 1975, and kings arrived for their
        ceremonies by the broad stair from the Mekong. The main hall, with roofs that sweep almost to the ground, shows
        how much Lao and Lanna builders shared. It escaped the sack of 1887, reportedly because the raiders’ leader, Đèo
        Văn Trị, had once been a novice here.
      uk: >-
        Сеттхатхірат і був тим лаоським принцом, який правив у Чіангмаї й поїхав звідти зі Смарагдовим Буддою.
        Повернувшись до Лансангу, він заснував цей монастир на краю мису саме тоді, коли готувався перенести столицю на
        південь, до В’єнтьяна. Обитель лишалася під королівською опікою до падіння монархії 1975 року, і на церемонії
        королі підіймалися сюди широкими сходами від Меконгу. Головна зала з дахами, що спадають майже до землі,
        показує, як багато спільного мали будівничі Лаосу й Ланни. Вона вціліла під час погрому 1887 року, начебто тому,
        що ватажок нападників Део Ван Чі був тут колись послушником.
    lookFor:
      en: The tree of life in coloured glass on the back wall looks ancient but was made around 1960.
      uk: Дерево життя з кольорового скла на задній стіні здається старовинним, але створене близько 1960 року.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Town of Luang Prabang”'
        url: https://whc.unesco.org/en/list/479
      - kind: secondary
        citation: 'Wikipedia contributors, “Wat Xieng Thong”'
        url: https://en.wikipedia.org/wiki/Wat_Xieng_Thong
    works: [stuart-fox-1998]
  - id: pha-that-luang
    title: { en: Pha That Luang, uk: Пха-Тхат-Луанг }
    locality: { en: Vientiane, uk: В’єнтьян }
    date: { en: '1566', uk: '1566' }
    country: LA
    kind: stupa
    backdrop: forest
    lat: 17.97617
    lng: 102.63425
    role:
      en: >-
        With the Burmese installed in Chiang Mai, Setthathirath moved his court in 1560 to Vientiane, further from their
        armies and closer to his ally Ayutthaya. A new capital needed a great relic, and in 1566 he built this stupa
        over an older shrine said to hold a piece of the Buddha’s breastbone. Its annual festival brought the kingdom’s
        lords together to make merit and renew their loyalty. A Dutch merchant, Gerrit van Wuysthoff, was received
        nearby in 1641 and marvelled at the quantity of gold. The stupa has outlasted the monarchy: in 1991 it replaced
        the hammer and sickle on the state emblem.
      uk: >-
        Коли в Чіангмаї утвердилися бірманці, Сеттхатхірат 1560 року переніс двір до В’єнтьяна, далі від їхніх військ і
        ближче до союзної Аюттхаї. Нова столиця потребувала великої реліквії, і 1566 року він звів цю ступу над давнішим
        святилищем, де нібито зберігалася частка грудної кістки Будди. На щорічне свято сюди з’їжджалася знать
        королівства, щоб скласти пожертви й підтвердити вірність. Голландський купець Герріт ван Вейстгоф, якого
        приймали неподалік 1641 року, дивувався кількості золота. Ступа пережила монархію: 1991 року вона замінила серп
        і молот на державному гербі.
    lookFor:
      en: Thirty small stupas ring the main spire, one for each of the perfections that lead to Buddhahood.
      uk: Головний шпиль оточують тридцять малих ступ, за числом досконалостей, що ведуть до стану будди.
    reconstruction:
      en: >-
        The stupa was abandoned after the Siamese sacked Vientiane in 1828, and treasure hunters later wrecked it. A
        French rebuilding of 1900 was replaced in the 1930s by the present one, based on Louis Delaporte’s drawings of
        1867.
      uk: >-
        Коли 1828 року сіамці сплюндрували В’єнтьян, ступу покинули, а згодом її зруйнували шукачі скарбів. Французи
        відбудували її 1900 року, а в 1930-х перебудували за малюнками Луї Делапорта 1867 року.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Pha That Luang”'
        url: https://en.wikipedia.org/wiki/Pha_That_Luang
    works: [stuart-fox-1998]
    images:
      - file: pha-that-luang.webp
        credit: Jialiang Gao www.peace-on-earth.org
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Pha_That_Luang_Vientiane_Laos.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Pha_That_Luang_Vientiane_Laos.jpg?width=1280
  - id: wat-sensoukharam
    title: { en: Wat Sensoukharam, uk: Ват-Сенсукхарам }
    locality: { en: Luang Prabang, uk: Луангпхабанг }
    date: { en: '1718', uk: '1718' }
    country: LA
    kind: thai-hall
    backdrop: mountains
    lat: 19.89560
    lng: 102.14200
    role:
      en: >-
        Lan Xang broke apart in a succession dispute, and by 1713 there were three small Lao kingdoms, each of which
        would become a vassal of Siam. This monastery was founded five years later under Kitsarat, the first king of a
        separate Luang Prabang. Its short name, Wat Sen, is popularly explained as “hundred thousand”, whether of river
        stones or of coins given for the work. It shows what survived when royal power shrank: the daily exchange in
        which townspeople feed the monks and gain merit in return. At dawn the monks still file along the street outside
        with their alms bowls.
      uk: >-
        Лансанг розпався через суперечку за престол, і до 1713 року на його місці були три невеликі лаоські королівства,
        кожне з яких згодом стало васалом Сіаму. Цей монастир заснували через п’ять років, за Кітсарата, першого короля
        окремого Луангпхабанга. Коротку назву Ват-Сен у народі тлумачать як «сто тисяч»: чи то річкових каменів, чи то
        пожертвуваних на будову монет. Тут видно, що лишилося, коли королівська влада змаліла: щоденний обмін, у якому
        містяни годують ченців і дістають за це заслугу. На світанку ченці й досі вервечкою йдуть цією вулицею з чашами
        для милостині.
    lookFor:
      en: The deep red walls of the main hall are covered inside and out with patterns stencilled in gold.
      uk: Темно-червоні стіни головної зали всередині та ззовні вкрито золотими трафаретними візерунками.
    reconstruction:
      en: The main hall owes its present form to 20th-century renovations, chiefly that of 1957.
      uk: Нинішнього вигляду головна зала набула під час перебудов XX століття, передусім 1957 року.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Town of Luang Prabang”'
        url: https://whc.unesco.org/en/list/479
      - kind: secondary
        citation: 'Wikipedia contributors, “Wat Sen”'
        url: https://en.wikipedia.org/wiki/Wat_Sen
    works: [stuart-fox-1998]
    images:
      - file: wat-sensoukharam.webp
        credit: Basile Morin
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Praying_bhikkhus_inside_Wat_Sensoukharam_in_Luang_Prabang_Laos.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Praying_bhikkhus_inside_Wat_Sensoukharam_in_Luang_Prabang_Laos.jpg?width=1280
  - id: wat-mahathat-ayutthaya
    title: { en: Wat Mahathat of Ayutthaya, uk: Ват-Махатхат в Аюттхаї }
    date: { en: Begun 1374, uk: від 1374 }
    country: TH
    kind: jungle-ruins
    backdrop: forest
    lat: 14.35694
    lng: 100.56750
    role:
      en: >-
        Ayutthaya, founded by tradition in 1351 where three rivers meet, was a port first, living off trade with China.
        Its kings were Theravada Buddhists who also took over the ceremony and royal language of Angkor, and their relic
        monastery shows the blend. An early chronicle dates it to 1374. The relics lay beneath a prang, a tower of Khmer
        descent, and one of the kingdom’s chief monks lived beside it. The tower fell in the 17th century, was rebuilt
        higher, and fell again in the early 20th. In 1956 excavators found the relic deposit still in place far below,
        in a nest of miniature stupas.
      uk: >-
        Аюттхая, заснована, за традицією, 1351 року біля злиття трьох річок, була насамперед портом і жила з торгівлі з
        Китаєм. Її королі сповідували тхераваду, але перейняли також церемоніал і двірську мову Ангкора, і в їхньому
        головному монастирі видно це поєднання. Одна з ранніх хронік датує його 1374 роком. Реліквії лежали під прангом,
        вежею кхмерського походження, а поруч жив один із найвищих ченців королівства. У XVII столітті вежа впала, її
        відбудували вищою, а на початку XX вона обвалилася знову. 1956 року археологи знайшли глибоко під нею неторкані
        реліквії у вкладених одна в одну мініатюрних ступах.
    lookFor:
      en: >-
        A sandstone Buddha head is held in the roots of a fig tree; visitors are asked to crouch so as not to stand
        above it.
      uk: У корінні фікуса затиснута голова Будди з пісковику; відвідувачів просять присідати, щоб не височіти над нею.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic City of Ayutthaya”'
        url: https://whc.unesco.org/en/list/576
      - kind: secondary
        citation: 'Wikipedia contributors, “Wat Mahathat (Ayutthaya)”'
        url: https://en.wikipedia.org/wiki/Wat_Mahathat_(Ayutthaya)
    works: [ayutthaya-chronicles, baker-phongpaichit-2017]
  - id: wat-phra-si-sanphet
    title: { en: Wat Phra Si Sanphet, uk: Ват-Пхра-Сі-Санпхет }
    locality: { en: Ayutthaya, uk: Аюттхая }
    date: { en: 15th–16th centuries, uk: XV–XVI ст. }
    country: TH
    kind: stupa
    backdrop: forest
    lat: 14.35583
    lng: 100.55833
    role:
      en: >-
        This was the kings’ own temple, inside the palace and without resident monks. Trailok, remembered for giving
        every subject a numerical rank, is said to have set the ground aside in 1448. In 1492 his son Ramathibodi II
        built two stupas for the ashes of his father and elder brother, and a third was later added for him. Their bell
        shape came from Sukhothai, which Ayutthaya had by then absorbed. Ramathibodi also cast a standing Buddha 16
        metres high and sheathed it in gold. When a Burmese army took the city in April 1767, the gold was stripped and
        the temple burned.
      uk: >-
        Це був власний храм королів: у межах палацу й без постійних ченців. Землю під нього начебто відвів 1448 року
        Трайлок, відомий тим, що надав кожному підданому числовий ранг. 1492 року його син Раматхібоді II звів дві ступи
        для праху батька й старшого брата, а третю згодом додали для нього самого. Форму дзвона запозичили із Сукхотаю,
        який Аюттхая на той час уже поглинула. Той самий король відлив 16-метрову статую Будди й укрив її золотом. Коли
        у квітні 1767 року місто взяло бірманське військо, золото здерли, а храм спалили.
    lookFor:
      en: >-
        Between the three stupas are the bases of square pavilions, which once alternated with them along a single
        platform.
      uk: Між трьома ступами видно основи квадратних павільйонів, що колись чергувалися з ними на спільній платформі.
    reconstruction:
      en: The three stupas were extensively restored in the 1950s; the halls around them were left as ruins.
      uk: Три ступи ґрунтовно відновили в 1950-х роках; зали довкола них залишили в руїнах.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic City of Ayutthaya”'
        url: https://whc.unesco.org/en/list/576
      - kind: secondary
        citation: 'Wikipedia contributors, “Wat Phra Si Sanphet”'
        url: https://en.wikipedia.org/wiki/Wat_Phra_Si_Sanphet
    works: [ayutthaya-chronicles, baker-phongpaichit-2017]
  - id: wat-chaiwatthanaram
    title: { en: Wat Chaiwatthanaram, uk: Ват-Чайваттханарам }
    locality: { en: Ayutthaya, uk: Аюттхая }
    date: { en: Begun 1630, uk: від 1630 }
    country: TH
    kind: tower-temple
    backdrop: forest
    lat: 14.34306
    lng: 100.54194
    role:
      en: >-
        Prasat Thong was a minister who had two young kings put to death before taking the throne in 1629. A usurper
        needed visible merit, and the next year he began this riverside monastery, reportedly on the site of his
        mother’s house. He also wanted an ancient pedigree, so he looked to Angkor. The plan is a diagram of the
        universe, with a central prang 35 metres high for Mount Meru, four smaller ones around it, and a gallery of 120
        Buddhas for the world’s outer wall. The large Buddhas in the eight side towers wear crowns and jewels, like the
        king himself.
      uk: >-
        Прасат Тхонг був міністром, який стратив двох юних королів і 1629 року сам посів трон. Узурпаторові потрібна
        була видима заслуга, тож наступного року він заклав над річкою цей монастир, начебто на місці материного дому.
        Хотів він і давнього родоводу, а тому взяв за взірець Ангкор. План монастиря є схемою всесвіту: центральний
        пранг заввишки 35 метрів означає гору Меру, довкола стоять чотири менші, а галерея зі 120 статуями Будди править
        за край світу. Великі будди у восьми бічних вежах носять корони й коштовності, як сам король.
    lookFor:
      en: Step into one of the side towers and look up for remains of the painted wooden ceiling.
      uk: >-
        Зайдіть в одну з бічних веж і погляньте вгору: там збереглися рештки розписаної дерев’яної стелі.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Wat Chaiwatthanaram”'
        url: https://en.wikipedia.org/wiki/Wat_Chaiwatthanaram
    works: [ayutthaya-chronicles, baker-phongpaichit-2017]
    images:
      - file: wat-chaiwatthanaram.webp
        credit: 'JJ Harrison (https://www.jjharrison.com.au/)'
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Wat_Chai_Watthanaram_-_Ayutthaya.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Wat_Chai_Watthanaram_-_Ayutthaya.jpg?width=1280
  - id: king-narai-palace
    title: { en: King Narai’s Palace, uk: Палац короля Нарая }
    locality: { en: Lopburi, uk: Лопбурі }
    date: { en: c. 1666, uk: бл. 1666 }
    country: TH
    kind: ruins
    backdrop: forest
    lat: 14.79972
    lng: 100.61000
    role:
      en: >-
        Narai was more curious about the world than about building monasteries. He spent much of each year at this
        palace, with its piped water and fountains, attended by Persian advisers and by a Greek adventurer, Constantine
        Phaulkon, who became his leading minister. He exchanged embassies with Louis XIV and in 1685 watched an eclipse
        of the moon near the town through Jesuit telescopes. The French hoped to convert him, and sent troops. Monks and
        nobles saw the religion itself in danger. In 1688, as Narai lay dying here, the commander of his elephants,
        Phetracha, seized power, executed Phaulkon and forced the French garrisons out.
      uk: >-
        Нарая більше цікавив світ, ніж будівництво монастирів. Значну частину року він проводив у цьому палаці з
        водогоном і фонтанами, в оточенні перських радників і грецького шукача пригод Константина Фаулкона, який став
        його найвпливовішим міністром. Король обмінювався посольствами з Людовиком XIV, а 1685 року спостерігав поблизу
        міста місячне затемнення в телескопи єзуїтів. Французи сподівалися навернути його й надіслали військо. Ченці та
        знать побачили в цьому загрозу самій вірі. 1688 року, коли Нарай помирав тут, командувач його бойових слонів
        Пхетрача захопив владу, стратив Фаулкона й змусив французькі залоги піти.
    lookFor:
      en: >-
        In the roofless Dusit Sawan hall, once lined with French mirrors, look past the pointed arches to the high
        window where the king appeared at audiences.
      uk: >-
        У залі Дусіт-Саван, нині без даху, а колись оздобленій французькими дзеркалами, знайдіть за стрілчастими арками
        високе вікно, у якому король з’являвся під час аудієнцій.
    reconstruction:
      en: >-
        King Mongkut reoccupied the abandoned palace in the 1850s, rebuilt the Chanthara Phisan hall and added a
        residence of his own. The other halls of Narai’s time remain ruins.
      uk: >-
        У 1850-х король Монгкут відновив покинутий палац, відбудував залу Чантхара-Пхісан і додав власну резиденцію.
        Інші зали часів Нарая лишаються руїнами.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “King Narai’s Palace”'
        url: https://en.wikipedia.org/wiki/King_Narai%27s_Palace
    works: [baker-phongpaichit-2017, wyatt-2003]
    images:
      - file: king-narai-palace.jpg
        credit: Heinrich Damm
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Lopbprnivet0306f.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Lopbprnivet0306f.jpg?width=1280
  - id: wat-arun
    title: { en: Wat Arun, uk: Ват-Арун }
    locality: { en: Bangkok, uk: Бангкок }
    date: { en: 18th century; tower 1851, uk: XVIII ст.; вежа 1851 }
    country: TH
    kind: tower-temple
    backdrop: coast
    lat: 13.74369
    lng: 100.48892
    role:
      en: >-
        Within months of Ayutthaya’s fall, a half-Chinese general named Taksin had defeated the Burmese garrison and
        chosen a new capital downriver at Thonburi. This old monastery became his palace chapel. In 1779 his commander
        Chakri captured Vientiane and brought back the Emerald Buddha, which was lodged here. Three years later Taksin
        was overthrown and executed, and Chakri, founder of the present dynasty, moved the court and then the image
        across the river to Bangkok, a city built partly with Ayutthaya’s bricks. His successors raised the great prang,
        completed in 1851, taller than any in the lost capital.
      uk: >-
        Уже за кілька місяців після падіння Аюттхаї полководець Таксін, наполовину китаєць, розбив бірманську залогу й
        обрав нову столицю нижче за течією, у Тхонбурі. Цей старий монастир став його палацовим храмом. 1779 року його
        воєначальник Чакрі взяв В’єнтьян і привіз звідти Смарагдового Будду, якого поставили тут. Через три роки Таксіна
        скинули і стратили, а Чакрі, засновник нинішньої династії, переніс двір, а згодом і статую, за річку, до
        Бангкока, збудованого почасти з цегли Аюттхаї. Його наступники звели великий пранг, завершений 1851 року, вищий
        за всі пранги втраченої столиці.
    lookFor:
      en: >-
        Close up, the flowers that cover the tower turn out to be pieces of Chinese porcelain, some of them whole
        saucers.
      uk: Зблизька квіти, що вкривають вежу, виявляються шматочками китайської порцеляни, а подекуди й цілими блюдцями.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Wat Arun”'
        url: https://en.wikipedia.org/wiki/Wat_Arun
    works: [wyatt-2003]
    images:
      - file: wat-arun.webp
        credit: Diliff
        license: CC BY 2.5
        sourceUrl: https://commons.wikimedia.org/wiki/File:Wat_Arun_from_Chao_Phraya_River.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Wat_Arun_from_Chao_Phraya_River.jpg?width=1280
