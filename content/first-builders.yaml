# yaml-language-server: $schema=./collection.schema.json
id: first-builders
order: 26
tier: premium
title: { en: The First Builders, uk: Перші будівничі }
era: { en: c. 9500–2500 BCE, uk: бл. 9500–2500 до н. е. }
region: { en: Near East and Europe, uk: Близький Схід і Європа }
hue: 75
cover: stonehenge
intro:
  en: >-
    People raised monuments before they had pottery, metal, wheels or even fields. Soon after the last Ice Age, hunters
    in Anatolia began standing carved pillars in rings. Over the next seven thousand years, as farming spread from the
    Near East to Orkney, one community after another put enormous effort into walls, mines, tombs and circles of stone.
    They left no writing, so we know none of their names and not a word of what they believed. What persuaded people
    with no states, and little sign of kings, to work together on such a scale? This journey follows the evidence
    westwards, and says where it runs out.
  uk: >-
    Люди почали зводити монументи раніше, ніж у них з’явилися кераміка, метал, колесо й навіть поля. Невдовзі після
    останнього зледеніння мисливці Анатолії заходилися ставити колами різьблені стовпи. Наступні сім тисяч років, поки
    рільництво ширилося від Близького Сходу до Оркнейських островів, громада за громадою вкладала величезну працю в
    мури, копальні, гробниці й кам’яні кола. Письма вони не мали, тож ми не знаємо ні їхніх імен, ні бодай слова про
    їхню віру. Що спонукало людей, які жили без держав і, схоже, без царів, працювати гуртом із таким розмахом? Ця
    подорож іде за свідченнями на захід і показує, де вони уриваються.
chapters:
  - id: the-first-to-settle
    title: { en: The first to settle, uk: Перші осілі }
    summary:
      en: >-
        In the warming Near East, hunters and gatherers stop moving. Shared buildings come first, and fields and herds
        follow.
      uk: >-
        Клімат Близького Сходу теплішає, і мисливці та збирачі перестають кочувати. Спершу з’являються спільні споруди,
        а вже потім поля й отари.
    places: [gobekli-tepe, karahan-tepe, tell-es-sultan-jericho, catalhoyuk, khirokitia]
  - id: farmers-across-europe
    title: { en: Farmers across Europe, uk: Рільники освоюють Європу }
    summary:
      en: >-
        Farming families move into the forests, lake shores and black-earth plains. They build in timber and clay, so
        their largest works have almost vanished.
      uk: >-
        Родини рільників просуваються в ліси, на береги озер і чорноземні рівнини. Вони будують із дерева та глини, тому
        їхні найбільші споруди майже зникли.
    places: [goseck-circle, spiennes-flint-mines, unteruhldingen-pile-dwellings, talianky]
  - id: great-stones
    title: { en: 'Great stones, from the Atlantic to Malta', uk: Великі камені від Атлантики до Мальти }
    summary:
      en: >-
        Along Europe’s western and southern coasts, farmers start moving boulders. They make rows, rings, temples and
        houses for the dead far more solid than their own.
      uk: >-
        На західних і південних узбережжях Європи рільники починають зрушувати брили. Вони ставлять ряди, кола, храми й
        оселі для померлих, набагато міцніші за власні.
    places:
      - almendres-cromlech
      - carnac-menec-alignments
      - gavrinis-cairn
      - dolmen-of-menga
      - hal-saflieni-hypogeum
      - hagar-qim
  - id: circles-and-tombs
    title: { en: Circles and tombs of the far isles, uk: Кола й гробниці далеких островів }
    summary:
      en: >-
        Farming reaches Britain and Ireland late, around 4000 BCE. A thousand years later, ideas and even stones are
        travelling between Orkney, the Boyne and Salisbury Plain.
      uk: >-
        До Британії та Ірландії рільництво приходить пізно, близько 4000 року до н. е. Через тисячу років між Оркнеями,
        долиною Бойну й Солсберійською рівниною вже мандрують ідеї і навіть камені.
    places: [newgrange, avebury, stonehenge, stones-of-stenness, skara-brae]
bibliography:
  schmidt-2012:
    kind: archaeological
    citation: 'Klaus Schmidt, Göbekli Tepe: A Stone Age Sanctuary in South-Eastern Anatolia (ex oriente, 2012)'
  hodder-2006:
    kind: archaeological
    citation: 'Ian Hodder, The Leopard’s Tale: Revealing the Mysteries of Çatalhöyük (Thames & Hudson, 2006)'
  fowler-2015:
    kind: secondary
    citation: 'Chris Fowler, Jan Harding and Daniela Hofmann (eds), The Oxford Handbook of Neolithic Europe (Oxford University Press, 2015)'
  scarre-2011:
    kind: archaeological
    citation: 'C. Scarre, Landscapes of Neolithic Brittany (Oxford University Press, 2011)'
  trump-2002:
    kind: archaeological
    citation: 'D. H. Trump, Malta: Prehistory and Temples (Midsea Books, 2002)'
  bradley-2007:
    kind: secondary
    citation: 'Richard Bradley, The Prehistory of Britain and Ireland (Cambridge University Press, 2007)'
places:
  - id: gobekli-tepe
    title: { en: Göbekli Tepe, uk: Гебеклі-Тепе }
    locality: { en: Şanlıurfa, uk: Шанлиурфа }
    date: { en: c. 9500–8000 BCE, uk: бл. 9500–8000 до н. е. }
    country: TR
    kind: megalith
    backdrop: hills
    lat: 37.22306
    lng: 38.92250
    role:
      en: >-
        Archaeologists used to assume that monuments had to wait for farming, which would supply the spare food and
        labour. Then, in 1995, Klaus Schmidt began digging on this limestone ridge and found rings of T-shaped pillars
        up to five and a half metres tall, carved with foxes, boars, snakes and vultures. The bones in the rubble were
        of wild gazelle and aurochs, and the grain was wild too. Hunters and gatherers had done all this with stone
        tools, more than six thousand years before Stonehenge. The pillars seem to be persons: the crossbar is a head
        without a face.
      uk: >-
        Раніше археологи вважали, що монументи неможливі без рільництва, яке дає надлишок харчів і вільні руки. Та 1995
        року Клаус Шмідт почав копати на цьому вапняковому пасмі й відкрив кола з Т-подібних стовпів заввишки до п’яти з
        половиною метрів, укритих зображеннями лисиць, вепрів, змій і грифів. Кістки в завалах належали диким газелям і
        турам, зерно теж було диким. Усе це зробили кам’яними знаряддями мисливці та збирачі більш як за шість тисяч
        років до Стоунгенджа. Стовпи, схоже, зображають постаті: поперечина — це голова без обличчя.
    lookFor:
      en: >-
        The two central pillars of Building D have arms down their sides and long fingers meeting above a belt.
      uk: >-
        На двох центральних стовпах споруди D видно руки з довгими пальцями, що сходяться над поясом.
    uncertainty:
      level: disputed
      note:
        en: >-
          Schmidt saw an uninhabited sanctuary that was buried on purpose. Since houses and cisterns were found, his
          successors have argued for a settlement, filled in largely by landslips.
        uk: >-
          Шмідт бачив тут незаселене святилище, яке навмисно засипали. Після відкриття жител і водозбірників його
          наступники доводять, що це було поселення, занесене переважно зсувами.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Göbekli Tepe”'
        url: https://whc.unesco.org/en/list/1572
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 245438984'
        url: https://pleiades.stoa.org/places/245438984
      - kind: secondary
        citation: 'Wikipedia contributors, “Göbekli Tepe”'
        url: https://en.wikipedia.org/wiki/G%C3%B6bekli_Tepe
    works: [schmidt-2012]
    images:
      - file: gobekli-tepe.webp
        credit: Teomancimit
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:G%C3%B6bekli_Tepe%2C_Urfa.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/G%C3%B6bekli_Tepe%2C_Urfa.jpg?width=1280
  - id: karahan-tepe
    title: { en: Karahan Tepe, uk: Карахан-Тепе }
    locality: { en: Tektek Mountains, uk: гори Тектек }
    date: { en: c. 9400–8000 BCE, uk: бл. 9400–8000 до н. е. }
    country: TR
    kind: megalith
    backdrop: hills
    lat: 37.09160
    lng: 39.30270
    role:
      en: >-
        Göbekli Tepe had neighbours. About a dozen related sites are now known in the hills around Şanlıurfa, and at
        this one, excavated under Necmi Karul since 2019, the builders cut their rooms down into the bedrock. Beside a
        large round hall lies a sunken chamber in which ten phallic pillars were left standing as the stone was carved
        away around them. People figure more prominently here than at Göbekli Tepe: a seated man well over two metres
        tall, his ribs showing, came to light in 2023. A whole region evidently shared the same stories.
      uk: >-
        Гебеклі-Тепе мало сусідів. Серед пагорбів довкола Шанлиурфи тепер відомо з десяток споріднених пам’яток. На цій,
        яку від 2019 року досліджує експедиція Неджмі Карула, будівничі заглиблювали приміщення просто в скелю. Поруч із
        великою круглою залою є камера з десятьма фалічними стовпами: їх лишили стояти, вибравши камінь довкола.
        Зображень людей тут більше, ніж у Гебеклі-Тепе: 2023 року знайшли статую сидячого чоловіка з випнутими ребрами,
        заввишки понад два метри. Вочевидь, цілий край жив спільними переказами.
    lookFor:
      en: >-
        A human head on a long, snake-like neck juts from the wall of the pillared chamber.
      uk: >-
        Зі стіни камери зі стовпами виступає людська голова на довгій, наче зміїній, шиї.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The use of the rock-cut chambers is unknown, though channels suggest rites involving liquid. Only a small part
          of the site has been dug, and its dates are provisional.
        uk: >-
          Призначення скельних камер невідоме, хоча жолоби натякають на обряди з рідиною. Розкопано лише малу частину
          пам’ятки, і датування поки що попереднє.
    sources:
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 293884662'
        url: https://pleiades.stoa.org/places/293884662
      - kind: secondary
        citation: 'Wikipedia contributors, “Karahan Tepe”'
        url: https://en.wikipedia.org/wiki/Karahan_Tepe
    works: [schmidt-2012]
  - id: tell-es-sultan-jericho
    title: { en: Tell es-Sultan, uk: Тель-ес-Султан }
    locality: { en: Jericho, uk: Єрихон }
    date: { en: c. 8300 BCE, uk: бл. 8300 до н. е. }
    country: PS
    kind: mound
    backdrop: desert
    lat: 31.87172
    lng: 35.44456
    role:
      en: >-
        A spring that never fails kept people on this spot in the Jordan Valley until their collapsed mud houses had
        made a hill. Early on, while they were still learning to grow cereals, they built a stone wall, cut a ditch in
        the rock and raised a tower eight and a half metres high with a staircase inside. Kathleen Kenyon reached it in
        the 1950s, far below any layer that could have concerned Joshua. Higher up she found skulls whose faces had been
        remodelled in plaster, with shells for eyes.
      uk: >-
        Невичерпне джерело тримало людей на цьому місці в долині Йордану так довго, що з їхніх завалених глиняних осель
        виріс пагорб. Вони ще тільки вчилися вирощувати злаки, а вже звели кам’яний мур, видовбали в скелі рів і
        поставили вежу заввишки вісім із половиною метрів зі сходами всередині. Кетлін Кеньйон дісталася до неї в 1950-х
        роках, значно глибше за будь-який шар, що міг би стосуватися Ісуса Навина. Вище вона знайшла черепи з
        виліпленими з тиньку обличчями й мушлями замість очей.
    lookFor:
      en: >-
        Look down into Kenyon’s deep trench at the round tower; the opening in its top leads to the stairs.
      uk: >-
        Зазирніть у глибоку траншею Кеньйон: отвір на верхівці круглої вежі веде до сходів.
    uncertainty:
      level: disputed
      note:
        en: >-
          Kenyon took the wall and tower for defences. Others interpret the wall as flood protection and the tower as a
          ceremonial building.
        uk: >-
          Кеньйон вважала мур і вежу оборонними. Інші дослідники бачать у мурі захист від паводків, а у вежі обрядову
          споруду.
    access:
      asOf: '2026-01'
      note:
        en: >-
          Jericho is in the Israeli-occupied West Bank. Checkpoints can close without notice and several governments
          warn against travel; check current advice.
        uk: >-
          Єрихон лежить на окупованому Ізраїлем Західному березі. Блокпости можуть закрити без попередження, а низка
          держав застерігає від поїздок; перевірте чинні рекомендації.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Ancient Jericho/Tell es-Sultan”'
        url: https://whc.unesco.org/en/list/1687
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 687917'
        url: https://pleiades.stoa.org/places/687917
      - kind: secondary
        citation: 'Wikipedia contributors, “Tell es-Sultan”'
        url: https://en.wikipedia.org/wiki/Tell_es-Sultan
    images:
      - file: tell-es-sultan-jericho.webp
        credit: Berthold Werner
        license: Public domain
        sourceUrl: https://commons.wikimedia.org/wiki/File:Jericho_BW_1.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Jericho_BW_1.jpg?width=1280
  - id: catalhoyuk
    title: { en: Çatalhöyük, uk: Чатал-Гююк }
    locality: { en: Konya Plain, uk: рівнина Конья }
    date: { en: c. 7100–5950 BCE, uk: бл. 7100–5950 до н. е. }
    country: TR
    kind: mud-brick
    backdrop: hills
    lat: 37.66750
    lng: 32.82833
    role:
      en: >-
        With farming established, the effort that had gone into communal halls went into the home. Çatalhöyük had almost
        no streets, and no temple or chief’s residence has been found. Its mud-brick houses were packed wall to wall;
        people walked across the roofs and climbed down ladders beside their ovens. They replastered the rooms
        constantly, painted them with leopards and hunts, set bulls’ horns in the benches and buried the dead beneath
        the sleeping platforms. When a house grew old they filled it in and built the same plan on top, for more than a
        thousand years.
      uk: >-
        Коли рільництво усталилося, сили, що раніше йшли на громадські зали, почали вкладати в оселю. У Чатал-Гююку
        майже не було вулиць, не знайдено тут ні храму, ні житла вождя. Будинки із сирцю тулилися стіна до стіни; люди
        ходили дахами й спускалися додому драбиною біля печі. Вони раз у раз білили кімнати, малювали на стінах
        леопардів і лови, вмуровували в лави бичачі роги, а померлих ховали під лежанками. Старий дім засипали й зводили
        на ньому такий самий, і так тривало понад тисячу років.
    lookFor:
      en: >-
        See the replica rooms by the entrance, then notice the double walls in the excavation itself: each household
        built its own, hard against the neighbour’s.
      uk: >-
        Огляньте відтворені кімнати біля входу, а в самому розкопі зверніть увагу на подвійні стіни: кожна родина
        ставила власну впритул до сусідської.
    uncertainty:
      level: disputed
      note:
        en: >-
          The population was long put at 3,500 to 8,000. A study of 2024 argues that far fewer houses were in use at
          once, and suggests 600 to 800.
        uk: >-
          Населення довго оцінювали в 3500–8000 осіб. Автори дослідження 2024 року доводять, що одночасно заселених
          будинків було значно менше, і називають 600–800 мешканців.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Neolithic Site of Çatalhöyük”'
        url: https://whc.unesco.org/en/list/1405
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 483473194'
        url: https://pleiades.stoa.org/places/483473194
      - kind: secondary
        citation: 'Wikipedia contributors, “Çatalhöyük”'
        url: https://en.wikipedia.org/wiki/%C3%87atalh%C3%B6y%C3%BCk
    works: [hodder-2006]
    images:
      - file: catalhoyuk.webp
        credit: Murat Özsoy 1958
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%C3%87atalh%C3%B6y%C3%BCk%2C_7400_BC%2C_Konya%2C_Turkey_-_UNESCO_World_Heritage_Site%2C_03.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%C3%87atalh%C3%B6y%C3%BCk%2C_7400_BC%2C_Konya%2C_Turkey_-_UNESCO_World_Heritage_Site%2C_03.jpg?width=1280
  - id: khirokitia
    title: { en: Khirokitia, uk: Хірокітія }
    date: { en: c. 7000–5500 BCE, uk: бл. 7000–5500 до н. е. }
    country: CY
    kind: mud-brick
    backdrop: hills
    lat: 34.79673
    lng: 33.34372
    role:
      en: >-
        Farming travelled by boat. Cyprus had no sheep, goats or fallow deer before people came, so the ancestors of
        these villagers had to ferry them, with seed corn, across some seventy kilometres of open sea. On the island
        they went their own way, building round houses long after the mainland had turned to rectangles, and making
        bowls from stone instead of clay. A household was a cluster of small flat-roofed cells around a yard. The whole
        hillside was closed off by a thick wall, rebuilt farther out when the village grew, which implies decisions that
        bound everyone.
      uk: >-
        Рільництво мандрувало й човнами. На Кіпрі не водилися ні вівці, ні кози, ні лані, тож предкам тутешніх селян
        довелося везти їх разом із посівним зерном через сімдесят кілометрів відкритого моря. На острові вони пішли
        власним шляхом: будували круглі житла, коли на материку давно перейшли до прямокутних, а миски робили з каменю,
        не з глини. Оселя складалася з кількох хатинок із пласкими дахами довкола подвір’я. Увесь схил замикав товстий
        мур, який перенесли далі, коли село розрослося, а отже, тут ухвалювали рішення, обов’язкові для всіх.
    lookFor:
      en: >-
        Pass the five replica houses at the foot of the hill and find the earlier village wall, a ribbon of stone once
        taken for the main street.
      uk: >-
        Проминувши п’ять відтворених хатин біля підніжжя, знайдіть давніший мур поселення: цю кам’яну смугу колись мали
        за головну вулицю.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Choirokoitia”'
        url: https://whc.unesco.org/en/list/848
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 755568222'
        url: https://pleiades.stoa.org/places/755568222
      - kind: secondary
        citation: 'Wikipedia contributors, “Khirokitia”'
        url: https://en.wikipedia.org/wiki/Khirokitia
    images:
      - file: khirokitia.jpg
        credit: Ophelia2
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Khirokitia2.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Khirokitia2.jpg?width=1280
  - id: goseck-circle
    title: { en: Goseck Circle, uk: Гозецьке коло }
    date: { en: c. 4800 BCE, uk: бл. 4800 до н. е. }
    country: DE
    kind: palisade
    backdrop: hills
    lat: 51.19826
    lng: 11.86472
    role:
      en: >-
        A few centuries after farming reached central Europe, a fashion swept its villages. More than a hundred
        communities dug circular ditches and set rings of posts inside them, and within about three hundred years they
        had all stopped. Goseck’s circle, some 70 metres across, was spotted from the air in 1991 as a mark in the
        crops. Two of its three gates face roughly the points where the sun rises and sets at midwinter. Pits and the
        ditch held cattle skulls and some human bones. The palisades shut out the landscape, leaving those inside with
        each other and the sky.
      uk: >-
        Через кілька століть після приходу рільництва до Центральної Європи її селами прокотилася мода. Понад сто громад
        викопали кільцеві рови й поставили всередині кола зі стовпів, а років за триста всі це облишили. Коло в Гозеку,
        діаметром близько 70 метрів, помітили 1991 року з літака як слід у посівах. Двоє з трьох його воріт звернені
        приблизно туди, де сонце сходить і заходить у день зимового сонцестояння. У ямах і рові лежали черепи худоби й
        трохи людських кісток. Частоколи затуляли краєвид, і ті, хто був усередині, бачили тільки одне одного та небо.
    lookFor:
      en: >-
        Stand at the centre and sight through the south-eastern gate, then clap to hear the palisade echo.
      uk: >-
        Станьте в центрі й подивіться крізь південно-східні ворота, а тоді плесніть у долоні, щоб почути луну від
        частоколу.
    uncertainty:
      level: disputed
      note:
        en: >-
          The circle is promoted as a solar observatory. Many archaeologists accept the midwinter alignment but see a
          place of assembly and ritual, and doubt that it served as a calendar.
        uk: >-
          Коло популяризують як сонячну обсерваторію. Багато археологів визнають орієнтацію на сонцестояння, але бачать
          тут місце зібрань та обрядів і сумніваються, що воно правило за календар.
    reconstruction:
      en: >-
        Nothing survived above ground. The ditch, bank and oak palisades were recreated on the excavated lines in 2005;
        the height of the posts is a guess.
      uk: >-
        Над землею не вціліло нічого. Рів, вал і дубові частоколи 2005 року відтворили за даними розкопок; висоту
        стовпів визначено здогадно.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Goseck Circle”'
        url: https://en.wikipedia.org/wiki/Goseck_Circle
    works: [fowler-2015]
  - id: spiennes-flint-mines
    title: { en: Flint Mines of Spiennes, uk: Крем’яні копальні Сп’єнна }
    locality: { en: Mons, uk: Монс }
    date: { en: c. 4300–2200 BCE, uk: бл. 4300–2200 до н. е. }
    country: BE
    kind: cave
    backdrop: hills
    lat: 50.41999
    lng: 3.98258
    role:
      en: >-
        Every field and every timber building began with an axe, and flint picked off the surface is often flawed by
        frost. At Spiennes people went down for better. Using picks of flint and antler, they sank shafts about a metre
        wide as far as 16 metres into the chalk, passing poorer seams to reach the one they wanted, and left pillars to
        support the galleries. Over some two thousand years they riddled about a hundred hectares with thousands of
        pits. The axes and long blades roughed out at the surface travelled to villages many days’ walk away.
      uk: >-
        Кожне поле й кожна дерев’яна будівля починалися із сокири, а кремінь, зібраний на поверхні, часто потрісканий
        від морозу. У Сп’єнні по кращий спускалися під землю. Кайлами з кременю та оленячого рогу люди пробивали в
        крейді шахти завширшки близько метра й завглибшки до 16 метрів, минаючи гірші пласти заради потрібного, а в
        штреках лишали опорні стовпи. За дві тисячі років вони зрили тисячами шахт близько ста гектарів. Заготовки сокир
        і довгі пластини, оббиті на поверхні, потрапляли до сіл за багато днів ходи звідси.
    lookFor:
      en: >-
        Underground, follow the band of black flint along the white wall and look for pick marks in the chalk.
      uk: >-
        Під землею простежте за смугою чорного кременю на білій стіні й пошукайте в крейді сліди кайла.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The visitor centre opens from spring to autumn. Descents into the mine are by ladder, limited in number and
          closed to young children; book ahead.
        uk: >-
          Центр для відвідувачів працює з весни до осені. У шахту спускаються драбиною, кількість місць обмежена, малих
          дітей не допускають; бронюйте заздалегідь.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Neolithic Flint Mines at Spiennes (Mons)”'
        url: https://whc.unesco.org/en/list/1006
      - kind: secondary
        citation: 'Wikipedia contributors, “Neolithic flint mines of Spiennes”'
        url: https://en.wikipedia.org/wiki/Neolithic_flint_mines_of_Spiennes
    works: [fowler-2015]
    images:
      - file: spiennes-flint-mines.webp
        credit: Jean-Pol GRANDMONT
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Spiennes_-_Mini%C3%A8res_n%C3%A9olithiques_de_silex_%281%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Spiennes_-_Mini%C3%A8res_n%C3%A9olithiques_de_silex_%281%29.jpg?width=1280
  - id: unteruhldingen-pile-dwellings
    title: { en: Pile Dwellings of Unteruhldingen, uk: Пальові житла в Унтерульдінгені }
    locality: { en: Lake Constance, uk: Боденське озеро }
    date: { en: c. 3900–850 BCE, uk: бл. 3900–850 до н. е. }
    country: DE
    kind: longhouse
    backdrop: coast
    lat: 47.72607
    lng: 9.22766
    role:
      en: >-
        The Stone Age was mostly an age of wood, and the lakes around the Alps are where the wood survived. From about
        3900 BCE farmers built villages on posts along the shore of Lake Constance, and whatever they dropped sank into
        airless mud: linen, fishing nets, hats of tree bast, bread, lumps of birch tar with tooth marks. Tree rings date
        their timbers to the year, and show that a village often lasted only a decade or two before people moved on. The
        museum here lets you walk through houses rebuilt from such finds.
      uk: >-
        Кам’яна доба була переважно дерев’яною, і саме в озерах довкола Альп це дерево вціліло. Приблизно від 3900 року
        до н. е. рільники ставили на берегах Боденського озера села на палях, і все, що падало їм із рук, тонуло в мулі
        без доступу повітря: полотно, рибальські сіті, капелюхи з лика, хліб, грудки березового дьогтю зі слідами зубів.
        Річні кільця датують колоди з точністю до року й показують, що село часто стояло лише десять чи двадцять років,
        а далі люди переселялися. У тутешньому музеї можна пройтися житлами, відтвореними за такими знахідками.
    lookFor:
      en: >-
        Compare the two houses of 1922 with the most recent ones to see how a century of digging has changed the
        picture.
      uk: >-
        Порівняйте два будинки 1922 року з найновішими, щоб побачити, як століття розкопок змінило уявлення про ці села.
    reconstruction:
      en: >-
        All the houses are replicas of Neolithic and Bronze Age buildings, put up in stages since 1922. The real remains
        lie under water nearby.
      uk: >-
        Усі будинки — реконструкції жител неоліту та бронзової доби, їх зводили поетапно від 1922 року. Справжні рештки
        лежать неподалік під водою.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Pfahlbaumuseum Unteruhldingen”'
        url: https://en.wikipedia.org/wiki/Pfahlbaumuseum_Unteruhldingen
    works: [fowler-2015]
    images:
      - file: unteruhldingen-pile-dwellings.webp
        credit: AngMoKio
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Pfahlbaumuseum_Unteruhldingen_amk.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Pfahlbaumuseum_Unteruhldingen_amk.jpg?width=1280
  - id: talianky
    title: { en: Talianky Trypillia Settlement, uk: Трипільське поселення Тальянки }
    locality: { en: Cherkasy region, uk: Черкащина }
    date: { en: c. 3800 BCE, uk: бл. 3800 до н. е. }
    country: UA
    kind: longhouse
    backdrop: hills
    lat: 48.80500
    lng: 30.53500
    role:
      en: >-
        At about the time that the first cities were forming in Mesopotamia, farmers of the Trypillia culture laid out a
        settlement of more than 300 hectares in the Ukrainian forest-steppe. Some two thousand houses of timber and clay
        stood in concentric ovals around an open centre. Excavations begun by Volodymyr Kruts in 1981 have produced
        painted pottery, advanced kilns and clay models of sledges, but no palace or rich quarter. The houses were
        eventually burned, apparently on purpose, and their baked remains show so clearly on magnetic surveys that the
        plan can be drawn without digging.
      uk: >-
        Приблизно тоді, коли в Месопотамії складалися перші міста, рільники трипільської культури розпланували в
        українському лісостепу поселення площею понад 300 гектарів. Близько двох тисяч будинків із дерева та глини
        стояли концентричними овалами довкола незабудованої середини. Розкопки, які 1981 року розпочав Володимир Круц,
        дали мальований посуд, досконалі гончарні горни й глиняні моделі саней, але не виявили ні палацу, ні багатого
        кварталу. Зрештою будинки спалювали, очевидно навмисно, і їхні обпалені рештки так чітко видно на магнітній
        зйомці, що план можна накреслити без розкопок.
    lookFor:
      en: >-
        Take in the length of the ploughed plateau, more than three kilometres, then see the finds and replica houses in
        neighbouring Lehedzyne.
      uk: >-
        Огляньте розоране плато завдовжки понад три кілометри, а тоді подивіться на знахідки й відтворені житла в
        сусідньому Легедзиному.
    uncertainty:
      level: disputed
      note:
        en: >-
          Scholars disagree over how many houses stood at once, and whether such sites were permanent towns or seasonal
          gathering places. Estimates run from a few thousand people to about 15,000.
        uk: >-
          Учені сперечаються, скільки будинків стояло одночасно і чи були такі поселення постійними протомістами, чи
          місцями сезонних зібрань. Оцінки коливаються від кількох тисяч мешканців до приблизно 15 000.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Russian missiles and drones strike the Cherkasy region, and many governments advise against travel to Ukraine.
          The site lies under farmland, and the pin is approximate.
        uk: >-
          Черкащину атакують російські ракети й дрони, а багато держав радять не їхати до України. Поселення лежить під
          полями, позначка на мапі приблизна.
    sources:
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 102929719'
        url: https://pleiades.stoa.org/places/102929719
      - kind: secondary
        citation: 'Wikipedia contributors, “Talianki (archaeological site)”'
        url: https://en.wikipedia.org/wiki/Talianki_(archaeological_site)
    works: [fowler-2015]
  - id: almendres-cromlech
    title: { en: Almendres Cromlech, uk: Кромлех Алмендріш }
    locality: { en: Évora, uk: Евора }
    date: { en: 6th–4th millennia BCE, uk: VI–IV тис. до н. е. }
    country: PT
    kind: megalith
    backdrop: forest
    lat: 38.55750
    lng: -8.06108
    role:
      en: >-
        When farming reached Portugal, hunters and shellfish gatherers still held the great estuaries, and the
        newcomers’ way of life took root inland. On a slope near Évora, facing the sunrise, early herders began standing
        rounded granite boulders on end. Some 95 remain among the cork oaks, in two joined enclosures that seem to have
        been enlarged and rearranged over many generations. A few carry faint crooks, discs or schematic faces, so the
        stones may represent an assembly of people. If the usual dating is right, this is among the oldest stone
        monuments in Europe.
      uk: >-
        Коли рільництво дійшло до Португалії, у великих гирлах річок іще жили мисливці та збирачі молюсків, тож новий
        спосіб життя прижився далі від моря. На зверненому до сходу сонця схилі біля Евори перші скотарі почали ставити
        сторч округлі гранітні валуни. Серед коркових дубів їх лишилося близько 95, у двох суміжних огорожах, які,
        схоже, розширювали й перебудовували протягом багатьох поколінь. На кількох ледь видно ґирлиґи, кружала чи
        схематичні обличчя, тож камені, можливо, зображають людське зібрання. Якщо усталене датування правильне, це один
        із найдавніших кам’яних монументів Європи.
    lookFor:
      en: >-
        Come early or late in the day, when low sunlight brings out the worn carvings on the flattened faces of the
        larger stones.
      uk: >-
        Приходьте вранці або надвечір, коли низьке сонце увиразнює стерте різьблення на пласких боках більших каменів.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The stones have not been dated directly. Their age is inferred from nearby settlements and the style of the
          carvings.
        uk: >-
          Прямих дат для каменів немає. Їхній вік визначають за сусідніми поселеннями й стилем різьблення.
    reconstruction:
      en: >-
        Most of the stones had fallen by the time the site was recorded in 1964. Archaeologists later re-erected them,
        guided by the excavated sockets.
      uk: >-
        Коли 1964 року пам’ятку вперше описали, більшість каменів лежала. Згодом археологи підняли їх, орієнтуючись на
        розкопані гнізда.
    access:
      asOf: '2024-09'
      note:
        en: >-
          To limit erosion, visitors follow a set circuit around the stones.
        uk: >-
          Щоб стримати ерозію ґрунту, для відвідувачів проклали маршрут довкола каменів.
    sources:
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 304492393'
        url: https://pleiades.stoa.org/places/304492393
      - kind: secondary
        citation: 'Wikipedia contributors, “Almendres Cromlech”'
        url: https://en.wikipedia.org/wiki/Almendres_Cromlech
    works: [fowler-2015]
  - id: carnac-menec-alignments
    title: { en: Ménec Alignments, uk: Ряди менгірів Менек }
    locality: { en: Carnac, uk: Карнак }
    date: { en: c. 4500–3300 BCE, uk: бл. 4500–3300 до н. е. }
    country: FR
    kind: megalith
    backdrop: forest
    lat: 47.59333
    lng: -3.07972
    role:
      en: >-
        Southern Brittany took the standing stone and multiplied it. At Le Ménec more than a thousand run in eleven rows
        for about a kilometre, and further alignments carry the line on for three kilometres more. This coast had
        unusual wealth and, for once, signs of powerful individuals: the huge mounds nearby cover single burials with
        polished axes of Alpine jade and green beads from Spain. The rows may have grown gradually, each stone added by
        a family or for an occasion, so that the gathering and hauling mattered as much as the result.
      uk: >-
        У Південній Бретані менгіри ставили вже цілими полями. У Менеку їх понад тисяча: одинадцять рядів тягнуться
        приблизно на кілометр, а інші групи продовжують цю лінію ще на три. Це узбережжя було незвично багатим і, що
        рідкість, зберегло сліди могутніх осіб: велетенські кургани поблизу вкривають поодинокі поховання зі шліфованими
        сокирами з альпійського жадеїту й зеленим намистом з Іспанії. Можливо, ряди росли поступово, і кожен камінь
        додавала окрема родина або з окремої нагоди, тож зібратися й притягти його важило не менше, ніж результат.
    lookFor:
      en: >-
        Walk from east to west and watch the stones grow from below waist height to about four metres.
      uk: >-
        Ідіть зі сходу на захід і стежте, як камені виростають: спершу вони нижчі за пояс, а наприкінці сягають майже
        чотирьох метрів.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The purpose of the rows is unknown. Processional ways, boundaries, memorials and astronomical sightlines have
          all been proposed.
        uk: >-
          Призначення рядів невідоме. У них убачали дороги для процесій, межі, пам’ятні знаки й астрономічні орієнтири.
    reconstruction:
      en: >-
        Many of the stones were lying flat in the 19th century and were set up again from the 1880s, not always in their
        exact places.
      uk: >-
        У XIX столітті багато каменів лежало на землі; від 1880-х років їх ставили знову, не завжди точно на первісне
        місце.
    access:
      asOf: '2025-07'
      note:
        en: >-
          From April to September the fenced rows can be entered only with a guide; they are visible from the
          surrounding paths all year.
        uk: >-
          Від квітня до вересня за огорожу пускають лише з екскурсоводом; з навколишніх стежок ряди видно цілий рік.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Megaliths of Carnac and of the shores of Morbihan”'
        url: https://whc.unesco.org/en/list/1725
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 242742173'
        url: https://pleiades.stoa.org/places/242742173
      - kind: secondary
        citation: 'Wikipedia contributors, “Carnac stones”'
        url: https://en.wikipedia.org/wiki/Carnac_stones
    works: [scarre-2011]
    images:
      - file: carnac-menec-alignments.webp
        credit: Myrabella
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Alignement_Menec_Carnac.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Alignement_Menec_Carnac.jpg?width=1280
  - id: gavrinis-cairn
    title: { en: Cairn of Gavrinis, uk: Гробниця Гавріні }
    locality: { en: Gulf of Morbihan, uk: затока Морбіан }
    date: { en: c. 4000 BCE, uk: бл. 4000 до н. е. }
    country: FR
    kind: mound
    backdrop: coast
    lat: 47.57193
    lng: -2.89857
    role:
      en: >-
        The island was a hill beside a river when this tomb was built; the sea has risen since. A passage 14 metres long
        leads into the cairn, and nearly every slab along it is covered with nested arcs like enormous fingerprints,
        pecked out with quartz pebbles where daylight hardly reaches. The builders already had a past to deal with. In
        the 1980s the hidden top of the capstone was found to bear part of a carving of horned animals, which joins the
        capstone of a tomb at Locmariaquer, four kilometres away. Both came from one older standing stone.
      uk: >-
        Коли будували цю гробницю, острів був пагорбом над річкою: море піднялося пізніше. Углиб кам’яного насипу веде
        коридор завдовжки 14 метрів, і майже кожну його плиту вкривають концентричні дуги, схожі на велетенські відбитки
        пальців. Їх вибито кварцовою галькою там, куди ледве сягає денне світло. Будівничі вже мали справу зі спадщиною
        попередників. У 1980-х роках на прихованому верхньому боці плити перекриття виявили частину зображення рогатих
        тварин, яке продовжується на перекритті гробниці в Локмар’якері, за чотири кілометри звідси. Обидві плити —
        уламки одного давнішого менгіра.
    lookFor:
      en: >-
        Among the swirling lines of the passage, pick out the long, pointed axe blades carved in relief.
      uk: >-
        Серед вихору ліній у коридорі знайдіть рельєфні зображення довгих загострених сокир.
    access:
      asOf: '2025-07'
      note:
        en: >-
          Reached by boat from Larmor-Baden on booked guided visits, from spring to autumn only.
        uk: >-
          Дістатися можна лише човном із Лармор-Бадена, з екскурсією за попереднім записом, від весни до осені.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Megaliths of Carnac and of the shores of Morbihan”'
        url: https://whc.unesco.org/en/list/1725
      - kind: secondary
        citation: 'Wikipedia contributors, “Gavrinis”'
        url: https://en.wikipedia.org/wiki/Gavrinis
    works: [scarre-2011]
    images:
      - file: gavrinis-cairn.webp
        credit: Myrabella
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Cairn_Gavrinis_exterieur.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Cairn_Gavrinis_exterieur.jpg?width=1280
  - id: dolmen-of-menga
    title: { en: Dolmen of Menga, uk: Дольмен Менга }
    locality: { en: Antequera, uk: Антекера }
    date: { en: c. 3800–3600 BCE, uk: бл. 3800–3600 до н. е. }
    country: ES
    kind: dolmen
    backdrop: mountains
    lat: 37.02402
    lng: -4.54846
    role:
      en: >-
        The largest of Menga’s roof slabs weighs about 150 tonnes, several times as much as any stone at Stonehenge, and
        it is of a soft rock that would have cracked if dropped. The builders brought 32 such blocks downhill from a
        quarry, sank the uprights deep into bedrock sockets and leaned them inwards at a consistent angle. Nearly all
        Iberian tombs open towards the sunrise. Menga faces a mountain instead, La Peña de los Enamorados, where people
        had already painted a rock shelter.
      uk: >-
        Найбільша плита перекриття Менги важить близько 150 тонн, у кілька разів більше за будь-який камінь Стоунгенджа,
        до того ж вона з м’якої породи й тріснула б від падіння. Будівничі спустили з каменярні 32 брили, глибоко
        посадили опори в гнізда, видовбані в скелі, і нахилили їх досередини під однаковим кутом. Майже всі гробниці
        Піренейського півострова відкриваються на схід сонця. Менга натомість дивиться на гору Пенья-де-лос-Енаморадос,
        де люди ще раніше розписали скельний навіс.
    lookFor:
      en: >-
        Turn round inside the chamber: the entrance frames a mountain shaped like an upturned human face.
      uk: >-
        Обернувшись у камері, ви побачите в отворі входу гору, схожу на звернене до неба людське обличчя.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Antequera Dolmens Site”'
        url: https://whc.unesco.org/en/list/1501
      - kind: secondary
        citation: 'Wikipedia contributors, “Dolmen of Menga”'
        url: https://en.wikipedia.org/wiki/Dolmen_of_Menga
    works: [fowler-2015]
  - id: hal-saflieni-hypogeum
    title: { en: Ħal Saflieni Hypogeum, uk: Гіпогей Хал-Сафлієні }
    locality: { en: Paola, uk: Паола }
    date: { en: c. 4000–2500 BCE, uk: бл. 4000–2500 до н. е. }
    country: MT
    kind: cave
    backdrop: hills
    lat: 35.86956
    lng: 14.50688
    role:
      en: >-
        Workmen cutting a cistern for new houses broke through the roof of this underground cemetery in 1902. Below lay
        three levels of chambers, hollowed out of the limestone with antler and stone over many centuries, and the
        mingled bones of what was estimated at seven thousand people. Malta’s islanders had given their dead a copy of
        the architecture of the living. The finest rooms have uprights, lintels and overhanging roof courses that
        support nothing, being carved from solid rock. Since the temples above ground have all lost their roofs, this is
        some of the best evidence of how they looked.
      uk: >-
        У 1902 році робітники, що довбали водозбірник для нових будинків, пробили стелю цього підземного некрополя.
        Унизу виявилися три яруси камер, які століттями вирубували у вапняку рогом і каменем, та перемішані кістки, за
        оцінками, семи тисяч людей. Мешканці Мальти дали своїм померлим копію архітектури живих. У найкращих залах є
        опори, перемички й навислі ряди склепіння, які нічого не тримають, бо витесані із суцільної скелі. Наземні храми
        дахів не зберегли, тож це одне з найкращих свідчень про їхній первісний вигляд.
    lookFor:
      en: >-
        Spirals painted in red ochre still wind across the ceiling of the so-called Oracle Room.
      uk: >-
        Стелею так званої Кімнати оракула досі в’ються спіралі, намальовані червоною вохрою.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Only about 80 visitors a day are admitted, and tickets often sell out weeks ahead. Children under six may not
          enter.
        uk: >-
          На день пускають лише близько 80 відвідувачів, і квитки часто розкуповують за кілька тижнів. Дітям до шести
          років вхід заборонено.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Ħal Saflieni Hypogeum”'
        url: https://whc.unesco.org/en/list/130
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 477527423'
        url: https://pleiades.stoa.org/places/477527423
      - kind: secondary
        citation: 'Wikipedia contributors, “Ħal Saflieni Hypogeum”'
        url: https://en.wikipedia.org/wiki/%C4%A6al_Saflieni_Hypogeum
    works: [trump-2002]
    images:
      - file: hal-saflieni-hypogeum.webp
        credit: xiquinhosilva
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Hal_Saflieni_Hypogeum_%E2%80%93_Middle_Level_%E2%80%93_The_Central_Chamber.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Hal_Saflieni_Hypogeum_%E2%80%93_Middle_Level_%E2%80%93_The_Central_Chamber.jpg?width=1280
  - id: hagar-qim
    title: { en: Ħaġar Qim, uk: Хаджар-Ім }
    locality: { en: Qrendi, uk: Кренді }
    date: { en: c. 3600–2500 BCE, uk: бл. 3600–2500 до н. е. }
    country: MT
    kind: megalith
    backdrop: coast
    lat: 35.82778
    lng: 14.44222
    role:
      en: >-
        A population of a few thousand, on islands with no metal, produced some of the earliest free-standing stone
        buildings with a designed front. Ħaġar Qim has a curved façade of dressed slabs, a bench along its foot and a
        central doorway leading to rounded rooms. One stone in its outer wall is more than six metres long. Excavators
        from 1839 onwards found altars and statuettes of very fat figures of no clear sex. Around 2500 BCE temple
        building stopped throughout Malta, perhaps as drought and worn-out soil overtook the farmers who fed it.
      uk: >-
        Кілька тисяч людей на островах без металу створили одні з найдавніших наземних кам’яних будівель із продуманим
        фасадом. У Хаджар-Імі він увігнутий, складений із тесаних плит, з лавою біля підніжжя й дверима посередині, що
        ведуть до заокруглених зал. Один із каменів зовнішньої стіни має понад шість метрів завдовжки. Під час розкопок,
        розпочатих 1839 року, тут знайшли вівтарі й статуетки дуже огрядних постатей невизначеної статі. Близько 2500
        року до н. е. храми перестали будувати на всій Мальті, можливо через посуху й виснаження ґрунтів, які годували
        будівничих.
    lookFor:
      en: >-
        Find the oval hole in one chamber wall, through which the rising sun shines at midsummer.
      uk: >-
        Знайдіть у стіні однієї із зал овальний отвір, крізь який світить вранішнє сонце в дні літнього сонцестояння.
    reconstruction:
      en: >-
        The upper part of the façade was restored in the 20th century. The carved altar and spiral slab are replicas of
        originals now in Valletta.
      uk: >-
        Верхню частину фасаду відновили у XX столітті. Різьблений вівтар і плиту зі спіралями замінено копіями,
        оригінали зберігають у Валлетті.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Megalithic Temples of Malta”'
        url: https://whc.unesco.org/en/list/132
      - kind: secondary
        citation: 'Wikipedia contributors, “Ħaġar Qim”'
        url: https://en.wikipedia.org/wiki/%C4%A6a%C4%A1ar_Qim
    works: [trump-2002]
    images:
      - file: hagar-qim.webp
        credit: Diego Delso
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Complejo_de_%C4%A6a%C4%A1ar_Qim%2C_isla_de_Malta%2C_Malta%2C_2021-08-25%2C_DD_63.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Complejo_de_%C4%A6a%C4%A1ar_Qim%2C_isla_de_Malta%2C_Malta%2C_2021-08-25%2C_DD_63.jpg?width=1280
  - id: newgrange
    title: { en: Newgrange, uk: Ньюгрейндж }
    locality: { en: Boyne Valley, uk: долина Бойну }
    date: { en: c. 3200 BCE, uk: бл. 3200 до н. е. }
    country: IE
    kind: mound
    backdrop: hills
    lat: 53.69473
    lng: -6.47557
    role:
      en: >-
        On 21 December 1967 the excavator Michael O’Kelly stood alone in the chamber and saw the rising sun come through
        a slot above the door and reach along 19 metres of passage to his feet. It stayed for about seventeen minutes.
        The whole mound, some 85 metres across, had been planned around that moment, and its corbelled roof still keeps
        out the rain. DNA published in 2020 showed that one man buried here was the child of very close relatives. Some
        read that as the mark of a sacred dynasty; others find one fragment of skull too little to go on.
      uk: >-
        21 грудня 1967 року археолог Майкл О’Келлі стояв сам у камері й побачив, як промінь вранішнього сонця пройшов
        крізь щілину над входом і 19-метровим коридором дістався його ніг. Світло трималося близько сімнадцяти хвилин.
        Увесь курган діаметром десь 85 метрів спланували заради цієї миті, а його ступінчасте склепіння досі не
        пропускає дощу. Дослідження ДНК, оприлюднене 2020 року, показало, що один із похованих тут чоловіків народився
        від дуже близьких родичів. Одні вбачають у цьому ознаку священної династії, іншим одного уламка черепа для
        такого висновку замало.
    lookFor:
      en: >-
        Above the entrance stone with its spirals are two openings: the lower for people and the upper for the sun.
      uk: >-
        За вхідним каменем зі спіралями видно два отвори: нижній для людей, верхній для сонця.
    uncertainty:
      level: disputed
      note:
        en: >-
          O’Kelly believed that the quartz found in front of the mound had fallen from a near-vertical wall. Others
          argue that it lay on the slope or formed a pavement.
        uk: >-
          О’Келлі вважав, що кварц, знайдений перед курганом, обвалився з майже прямовисної стіни. Інші доводять, що ним
          було вкрито схил або вимощено майданчик.
    reconstruction:
      en: >-
        The white façade was built against a concrete wall after the excavations of 1962–1975, and the entrance recess
        is modern. The passage and chamber are largely original.
      uk: >-
        Білий фасад виклали на бетонній стіні за підсумками розкопок 1962–1975 років; ніша біля входу теж сучасна.
        Коридор і камера переважно автентичні.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Entry is only by booked tour from the Brú na Bóinne Visitor Centre.
        uk: >-
          Потрапити сюди можна лише з екскурсією за попереднім записом, від центру для відвідувачів Бру-на-Бойн.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Brú na Bóinne – Archaeological Ensemble of the Bend of the Boyne”'
        url: https://whc.unesco.org/en/list/659
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 79612'
        url: https://pleiades.stoa.org/places/79612
      - kind: secondary
        citation: 'Wikipedia contributors, “Newgrange”'
        url: https://en.wikipedia.org/wiki/Newgrange
    works: [bradley-2007]
    images:
      - file: newgrange.webp
        credit: Barbara y Eugenio
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Bru_na_Boinne_-_Newgrange.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Bru_na_Boinne_-_Newgrange.jpg?width=1280
  - id: avebury
    title: { en: Avebury, uk: Ейвбері }
    locality: { en: Wiltshire, uk: Вілтшир }
    date: { en: c. 2850–2200 BCE, uk: бл. 2850–2200 до н. е. }
    country: GB
    kind: megalith
    backdrop: hills
    lat: 51.42861
    lng: -1.85417
    role:
      en: >-
        A tomb chamber admits a handful of people. The monuments that followed were made for crowds, and Avebury is so
        large that part of a village now fits inside it. Its ditch, dug with antler picks, was originally about nine
        metres deep, with a bank of white chalk on the outside, where it would be useless for defence. Within stood the
        largest stone circle known, of about a hundred unshaped sarsens, enclosing two smaller rings. Medieval villagers
        buried many of the stones, and their descendants broke up others with fire to build houses.
      uk: >-
        Камера гробниці вміщує жменьку людей. Наступні монументи будували вже для натовпів, і Ейвбері такий великий, що
        всередині тепер стоїть частина села. Його рів, викопаний кайлами з оленячого рогу, мав близько дев’яти метрів
        завглибшки, а вал із білої крейди насипали ззовні, де для оборони він ні до чого. Усередині стояло найбільше з
        відомих кам’яних кіл, приблизно зі ста необроблених брил пісковику, а в ньому ще два менші. У середньовіччі
        селяни закопали багато каменів, а їхні нащадки розколювали інші вогнем, щоб мурувати з них хати.
    lookFor:
      en: >-
        At the southern entrance, stand beside the two huge portal stones, then follow the avenue of paired stones
        leading away towards West Kennet.
      uk: >-
        Біля південного входу станьте поруч із двома величезними брилами, а тоді пройдіть алеєю парних каменів у бік
        Вест-Кеннета.
    reconstruction:
      en: >-
        Alexander Keiller dug up and re-erected many of the stones in the 1930s, and marked the places of lost ones with
        concrete posts.
      uk: >-
        У 1930-х роках Александер Кейллер відкопав і знову поставив багато каменів, а місця втрачених позначив бетонними
        стовпчиками.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Stonehenge, Avebury and Associated Sites”'
        url: https://whc.unesco.org/en/list/373
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 834766850'
        url: https://pleiades.stoa.org/places/834766850
      - kind: secondary
        citation: 'Wikipedia contributors, “Avebury”'
        url: https://en.wikipedia.org/wiki/Avebury
    works: [bradley-2007]
  - id: stonehenge
    title: { en: Stonehenge, uk: Стоунгендж }
    locality: { en: Wiltshire, uk: Вілтшир }
    date: { en: c. 3000–2500 BCE, uk: бл. 3000–2500 до н. е. }
    country: GB
    kind: megalith
    backdrop: hills
    lat: 51.17889
    lng: -1.82611
    role:
      en: >-
        It began as a ditched enclosure and cremation cemetery. Five centuries later came the sarsens, dressed to shape,
        jointed like carpentry and aligned on midsummer sunrise and midwinter sunset. The materials were gathered from
        the length of the island: the smaller bluestones from west Wales, and the Altar Stone, according to research
        published in 2024, from north-east Scotland, some 700 kilometres away. People brought animals from far off to
        winter feasts at nearby Durrington Walls. Within a few generations newcomers arrived with metal, and effort
        shifted to burial mounds for individuals.
      uk: >-
        Спершу це був обведений ровом майданчик, де ховали спалених небіжчиків. Через п’ять століть з’явилися брили
        пісковику: обтесані, з’єднані по-теслярськи й зорієнтовані на схід сонця в літнє сонцестояння та захід у зимове.
        Матеріал збирали з усього острова: менші «блакитні камені» походять із західного Уельсу, а Вівтарний камінь, за
        дослідженням 2024 року, з північного сходу Шотландії, за якихось 700 кілометрів. На зимові бенкети в сусідньому
        Даррінгтон-Воллсі худобу приганяли здалеку. За кілька поколінь прийшли нові люди з металом, і сили почали
        віддавати курганам для окремих осіб.
    lookFor:
      en: >-
        The knob on top of the tallest stone is a tenon that once fitted a socket in its fallen lintel.
      uk: >-
        Виступ на верхівці найвищого каменя — це шип, що колись входив у гніздо поваленої тепер перемички.
    uncertainty:
      level: disputed
      note:
        en: >-
          Beyond the solstice alignment and the burials, its purpose is argued over: a place of the ancestors, a healing
          shrine and a monument of unification all have supporters.
        uk: >-
          Певними є лише орієнтація на сонцестояння та поховання. Про призначення сперечаються: тут бачать оселю
          предків, місце зцілення або пам’ятник об’єднання племен.
    reconstruction:
      en: >-
        Between 1901 and 1964 many stones were straightened and set in concrete. A trilithon that fell in 1797 was
        re-erected in 1958.
      uk: >-
        Між 1901 і 1964 роками багато каменів вирівняли й закріпили бетоном. Триліт, що впав 1797 року, знову поставили
        1958-го.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Stonehenge, Avebury and Associated Sites”'
        url: https://whc.unesco.org/en/list/373
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 509089189'
        url: https://pleiades.stoa.org/places/509089189
      - kind: secondary
        citation: 'Wikipedia contributors, “Stonehenge”'
        url: https://en.wikipedia.org/wiki/Stonehenge
    works: [bradley-2007]
    images:
      - file: stonehenge.webp
        credit: Sumit Surai
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Stonehenge_from_the_north.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Stonehenge_from_the_north.jpg?width=1280
  - id: stones-of-stenness
    title: { en: Stones of Stenness, uk: Камені Стеннеса }
    locality: { en: Orkney, uk: Оркнейські острови }
    date: { en: c. 3100–2900 BCE, uk: бл. 3100–2900 до н. е. }
    country: GB
    kind: megalith
    backdrop: coast
    lat: 58.99389
    lng: -3.20806
    role:
      en: >-
        Orkney looks remote on a modern map, but the idea of a stone circle inside a ditch may have started here.
        Stenness is centuries older than the great rings of southern England, and the grooved style of pottery found in
        it seems to have spread from these islands across Britain and Ireland. Of eleven or twelve thin flagstone
        blades, four still stand, the tallest over five metres, on a neck of land between two lochs. The layout repeats
        that of the houses in the adjoining village of Barnhouse, as if the builders had made one home large enough for
        everybody.
      uk: >-
        На сучасній мапі Оркнеї здаються далекою околицею, але задум кам’яного кола в кільці рову, можливо, народився
        саме тут. Стеннес на кілька століть давніший за великі кола Південної Англії, а знайдена в ньому жолобчаста
        кераміка, схоже, поширилася з цих островів на всю Британію та Ірландію. З одинадцяти чи дванадцяти тонких плит
        на перешийку між двома озерами стоять чотири, найвища має понад п’ять метрів. План кола повторює план жител
        сусіднього селища Барнгаус, ніби будівничі звели один дім, у якому вистачило б місця всім.
    lookFor:
      en: >-
        At the centre of the ring, a square of kerbstones outlines a large hearth.
      uk: >-
        У центрі кола квадрат із кам’яних плит окреслює велике вогнище.
    reconstruction:
      en: >-
        A tenant farmer destroyed one stone and toppled another in 1814. Fallen stones were set up again in 1906–1907.
      uk: >-
        У 1814 році фермер-орендар розбив один камінь і повалив ще один. Повалені камені знову поставили в 1906–1907
        роках.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Heart of Neolithic Orkney”'
        url: https://whc.unesco.org/en/list/514
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 203544459'
        url: https://pleiades.stoa.org/places/203544459
      - kind: secondary
        citation: 'Wikipedia contributors, “Standing Stones of Stenness”'
        url: https://en.wikipedia.org/wiki/Standing_Stones_of_Stenness
    works: [bradley-2007]
    images:
      - file: stones-of-stenness.webp
        credit: Stevekeiretsu
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Standing_Stones_of_Stenness%2C_Aug_2014.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Standing_Stones_of_Stenness%2C_Aug_2014.jpg?width=1280
  - id: skara-brae
    title: { en: Skara Brae, uk: Скара-Брей }
    locality: { en: Orkney, uk: Оркнейські острови }
    date: { en: c. 3100–2500 BCE, uk: бл. 3100–2500 до н. е. }
    country: GB
    kind: ruins
    backdrop: coast
    lat: 59.04871
    lng: -3.34175
    role:
      en: >-
        After so many tombs and circles, here are the builders at home. A storm in 1850 is said to have stripped the
        dunes from a cluster of houses sunk for warmth in their own household refuse and linked by low covered passages.
        Timber was scarce on Orkney, so the furniture was made of flagstone and is still in place: box beds, shelves, a
        central hearth, small tanks in the floor. The inhabitants kept cattle and sheep, grew barley, fished and made
        bone beads. Their houses are all much alike, and none is fit for a chief.
      uk: >-
        Після стількох гробниць і кіл нарешті можна побачити будівничих удома. Розповідають, що буря 1850 року відкрила
        з-під дюн кілька жител, заглиблених задля тепла в купи побутових відходів і сполучених низькими критими
        переходами. Дерева на Оркнеях бракувало, тому меблі робили з кам’яних плит, і вони досі на місці: ліжка-скрині,
        полиці, вогнище посередині, невеликі резервуари в підлозі. Мешканці тримали корів і овець, сіяли ячмінь,
        рибалили й робили кістяне намисто. Усі їхні оселі дуже схожі, і жодна не скидається на дім вождя.
    lookFor:
      en: >-
        In House 1, the stone dresser stands directly opposite the door, the first thing that a guest would see.
      uk: >-
        У будинку № 1 кам’яний мисник стоїть просто навпроти дверей, тож гість бачив його найперше.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Heart of Neolithic Orkney”'
        url: https://whc.unesco.org/en/list/514
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 80606012'
        url: https://pleiades.stoa.org/places/80606012
      - kind: secondary
        citation: 'Wikipedia contributors, “Skara Brae”'
        url: https://en.wikipedia.org/wiki/Skara_Brae
    works: [bradley-2007]
    images:
      - file: skara-brae.webp
        credit: Dr. John F. Burka
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Orkney_Skara_Brae.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Orkney_Skara_Brae.jpg?width=1280
