# yaml-language-server: $schema=./collection.schema.json
id: modernism
order: 5
tier: free
title: { en: Modernism, uk: Модернізм }
era: { en: 1911–1973, uk: 1911–1973 }
region: { en: Worldwide, uk: Увесь світ }
hue: 195
cover: brasilia-cathedral
intro:
  en: >-
    In 1911 two young architects wrapped a German factory in glass, and within fifty years whole capitals were being
    built on their ideas. Steel and reinforced concrete had relieved the wall of its load, and a generation shaken by
    war decided that everything else could be rethought too: the kitchen, the hospital ward, the street. This journey
    starts at the Bauhaus, visits the clients who agreed to live inside experiments, and follows the new architecture to
    Africa, the Americas, India and Australia. It served socialists, industrialists and colonial governors alike. Roofs
    leaked and budgets burst, yet the room you are in probably owes it something.
  uk: >-
    1911 року двоє молодих архітекторів одягли німецьку фабрику в скло, а за пів століття за їхніми ідеями вже будували
    цілі столиці. Сталь і залізобетон звільнили стіну від навантаження, і приголомшене війною покоління вирішило, що
    переосмислити можна й усе інше: кухню, лікарняну палату, вулицю. Ця подорож починається в Баугаузі, веде до
    замовників, які погодилися жити всередині експерименту, а далі слідом за новою архітектурою до Африки, обох Америк,
    Індії та Австралії. Вона однаково служила соціалістам, промисловцям і колоніальним губернаторам. Дахи протікали,
    кошториси тріщали, проте кімната, у якій ви зараз, напевно, чимось їй завдячує.
chapters:
  - id: the-bauhaus
    title: { en: The Bauhaus, uk: Баугауз }
    summary:
      en: >-
        Walter Gropius begins with a factory and goes on to found a school. It lasts fourteen years and is driven out of
        three cities.
      uk: >-
        Вальтер Ґропіус починає з фабрики, а згодом засновує школу. Вона проіснує чотирнадцять років, і її виженуть із
        трьох міст.
    places: [fagus-factory, haus-am-horn, bauhaus-dessau, masters-houses-dessau]
  - id: new-ways-to-live-and-work
    title: { en: New ways to live and work, uk: Жити й працювати по-новому }
    summary:
      en: >-
        In under a decade, from Utrecht to Kharkiv, architects redesign the house, the office, the factory and the
        hospital around light and air.
      uk: >-
        Менш ніж за десятиліття архітектори від Утрехта до Харкова наново вигадують дім, установу, фабрику й лікарню,
        дбаючи передусім про світло та повітря.
    places:
      - rietveld-schroder-house
      - derzhprom-kharkiv
      - van-nelle-factory
      - villa-tugendhat
      - villa-savoye
      - paimio-sanatorium
  - id: beyond-europe
    title: { en: Beyond Europe, uk: За межами Європи }
    summary:
      en: >-
        The style called international meets local stone, brick, climate and politics, and comes out different every
        time.
      uk: >-
        Стиль, названий інтернаціональним, зустрічається з місцевим каменем, цеглою, кліматом і політикою й щоразу стає
        іншим.
    places: [fallingwater, cinema-impero-asmara, pampulha-casino, unam-central-library, cristo-obrero-atlantida]
  - id: concrete-and-new-capitals
    title: { en: Concrete and new capitals, uk: Бетон і нові столиці }
    summary:
      en: >-
        After 1945 governments become the great clients. Concrete is left bare, then curved into parliaments, a
        cathedral and an opera house.
      uk: >-
        Після 1945 року головними замовниками стають уряди. Бетон залишають оголеним, а потім ліплять із нього
        парламенти, собор і оперний театр.
    places:
      - unite-d-habitation-marseille
      - chandigarh-capitol-complex
      - national-congress-brasilia
      - brasilia-cathedral
      - sydney-opera-house
bibliography:
  gropius-1935:
    kind: primary
    citation: 'Walter Gropius, The New Architecture and the Bauhaus (1935)'
  le-corbusier-1923:
    kind: primary
    citation: 'Le Corbusier, Vers une architecture (1923)'
  frampton-1980:
    kind: secondary
    citation: 'Kenneth Frampton, Modern Architecture: A Critical History (Thames & Hudson, 1980)'
  curtis-1982:
    kind: secondary
    citation: 'William J. R. Curtis, Modern Architecture since 1900 (1982)'
  crawford-2022:
    kind: secondary
    citation: 'Christina E. Crawford, Spatial Revolution: Architecture and Planning in the Early Soviet Union (Cornell University Press, 2022)'
  holston-1989:
    kind: secondary
    citation: 'James Holston, The Modernist City: An Anthropological Critique of Brasília (University of Chicago Press, 1989)'
places:
  - id: fagus-factory
    title: { en: Fagus Factory, uk: Фабрика «Фагус» }
    locality: { en: Alfeld, uk: Альфельд }
    date: { en: 1911–1925, uk: 1911–1925 }
    country: DE
    kind: modernist-block
    backdrop: hills
    lat: 51.98370
    lng: 9.81256
    role:
      en: >-
        Carl Benscheidt had fallen out with his employer, a maker of shoe lasts, and set up a rival works just across
        the railway. He wanted passengers to notice it. The layout was already drawn by Eduard Werner when, in 1911, he
        gave the exteriors to Walter Gropius and Adolf Meyer, both lately of Peter Behrens’s office. They shrank the
        walls to slim piers of yellow brick and ran steel-framed glass up three storeys between them. Eight years before
        the Bauhaus opened, much of its architecture was already here. The factory still makes lasts.
      uk: >-
        Карл Беншайдт посварився зі своїм роботодавцем, виробником взуттєвих колодок, і заснував власну фабрику одразу
        по той бік залізниці. Він хотів, щоб її помічали пасажири. Планування вже розробив Едуард Вернер, коли 1911 року
        фасади доручили Вальтерові Ґропіусу й Адольфові Маєру, які щойно пішли з бюро Петера Беренса. Від стін вони
        залишили тільки вузькі пілони із жовтої цегли, а між ними на три поверхи підняли скло в сталевих рамах. До
        відкриття Баугаузу лишалося вісім років, а його архітектура багато в чому вже склалася. Колодки тут виготовляють
        і досі.
    lookFor:
      en: >-
        Find the corner of the main block where two sheets of glass meet with no pier, and the stair landings seem to
        hang behind them.
      uk: >-
        Знайдіть ріг головного корпусу, де дві скляні площини сходяться без опори, а сходові майданчики за ними ніби
        висять у повітрі.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Fagus Factory in Alfeld”'
        url: https://whc.unesco.org/en/list/1368
      - kind: secondary
        citation: 'Wikipedia contributors, “Fagus Factory”'
        url: https://en.wikipedia.org/wiki/Fagus_Factory
    works: [gropius-1935, frampton-1980]
    images:
      - file: fagus-factory.webp
        credit: Ralf König
        license: CC BY 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Alfeld_UNESCO-Welterbe-Fagus-Werk_Aussenansicht-08_2022-05-04-16-58-54_CCBY_Ralf-Koenig.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Alfeld_UNESCO-Welterbe-Fagus-Werk_Aussenansicht-08_2022-05-04-16-58-54_CCBY_Ralf-Koenig.jpg?width=1280
  - id: haus-am-horn
    title: { en: Haus am Horn, uk: Будинок «Ам Горн» }
    locality: { en: Weimar, uk: Веймар }
    date: { en: '1923', uk: '1923' }
    country: DE
    kind: modernist-house
    backdrop: hills
    lat: 50.97390
    lng: 11.33940
    role:
      en: >-
        By 1923 the government of Thuringia wanted to see what its money had bought, so the four-year-old Bauhaus staged
        an exhibition and built a house for it in four months. The design came from a painter, Georg Muche: small rooms
        set round a tall central living room, for a family without servants. Students furnished it. Marcel Breuer made
        furniture, Alma Buscher fitted out the nursery, and Benita Otte and Ernst Gebhardt planned a kitchen with a
        continuous worktop. It remained the school’s only building in Weimar. A right-wing government halved the budget
        the following year.
      uk: >-
        1923 року уряд Тюрингії захотів побачити, на що йдуть його гроші, тож Баугауз, якому минуло чотири роки,
        улаштував виставку й за чотири місяці звів для неї будинок. Проєкт запропонував художник Георг Мухе: маленькі
        кімнати довкола високої вітальні, для родини без прислуги. Обставляли дім студенти. Марсель Броєр зробив меблі,
        Альма Бушер облаштувала дитячу, а Беніта Отте й Ернст Гебгардт спланували кухню із суцільною стільницею. Інших
        будівель у Веймарі школа так і не звела. Наступного року правий уряд урізав її бюджет удвічі.
    lookFor:
      en: >-
        Stand in the living room, lit from high windows, and see how the other rooms open off it with almost no
        corridor.
      uk: >-
        Станьте у вітальні, освітленій вікнами під стелею, і подивіться, як решта кімнат прилягає до неї майже без
        коридорів.
    reconstruction:
      en: >-
        The house is original, but most of its 1923 furnishings were lost. Many pieces on show are copies or outline
        models made for the reopening in 2019.
      uk: >-
        Сам будинок автентичний, але більшість обстановки 1923 року втрачено. Чимало експонатів — копії або контурні
        макети, виготовлені до відкриття 2019 року.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Bauhaus and its Sites in Weimar, Dessau and Bernau”'
        url: https://whc.unesco.org/en/list/729
      - kind: secondary
        citation: 'Wikipedia contributors, “Haus am Horn”'
        url: https://en.wikipedia.org/wiki/Haus_am_Horn
    works: [frampton-1980]
    images:
      - file: haus-am-horn.webp
        credit: Steffen Schmitz (more photos)
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Weimar%2C_Haus_am_Horn%2C_2019-09_CN-02.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Weimar%2C_Haus_am_Horn%2C_2019-09_CN-02.jpg?width=1280
  - id: bauhaus-dessau
    title: { en: Bauhaus Building, uk: Будівля Баугаузу }
    locality: { en: Dessau, uk: Дессау }
    date: { en: 1925–1926, uk: 1925–1926 }
    country: DE
    kind: modernist-block
    backdrop: forest
    lat: 51.83920
    lng: 12.22670
    role:
      en: >-
        Pushed out of Weimar, the school accepted an offer from Dessau, home of the Junkers aircraft works. Gropius gave
        each function its own wing: glass-walled workshops, a trade school, a block of 28 student studios, and a bridge
        of offices over the road. There is no main façade, and the building has to be walked round to be understood. It
        opened on 4 December 1926 with lamps, lettering and tubular steel seats designed in the school. Nazi councillors
        forced its closure in 1932. After a last few months in Berlin, the teachers scattered and took the curriculum
        with them.
      uk: >-
        Витіснена з Веймара, школа прийняла запрошення Дессау, міста авіазаводів Юнкерса. Кожній функції Ґропіус відвів
        окреме крило: засклені майстерні, ремісниче училище, корпус із 28 студентськими ательє та міст із кабінетами над
        дорогою. Головного фасаду немає: щоб зрозуміти будівлю, її треба обійти. Вона відкрилася 4 грудня 1926 року зі
        світильниками, написами й кріслами зі сталевих трубок, спроєктованими в самій школі. 1932 року нацисти в міській
        раді домоглися її закриття. Після кількох останніх місяців у Берліні викладачі роз’їхалися світом, забравши із
        собою навчальну програму.
    lookFor:
      en: >-
        On the main staircase, look for the chains and wheels that open a whole row of windows at once.
      uk: >-
        На головних сходах пошукайте ланцюги й коліщата, що відчиняють одразу цілий ряд вікон.
    reconstruction:
      en: >-
        The workshop wing’s glass wall was destroyed in an air raid in 1945. It was recreated in 1976, in aluminium
        instead of steel.
      uk: >-
        Скляну стіну корпусу майстерень знищив авіаналіт 1945 року. Її відтворили 1976 року, замінивши сталь алюмінієм.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Bauhaus and its Sites in Weimar, Dessau and Bernau”'
        url: https://whc.unesco.org/en/list/729
      - kind: secondary
        citation: 'Wikipedia contributors, “Bauhaus Dessau”'
        url: https://en.wikipedia.org/wiki/Bauhaus_Dessau
    works: [gropius-1935, curtis-1982]
  - id: masters-houses-dessau
    title: { en: Masters’ Houses, uk: Будинки майстрів }
    locality: { en: Dessau, uk: Дессау }
    date: { en: 1925–1926, uk: 1925–1926 }
    country: DE
    kind: modernist-house
    backdrop: forest
    lat: 51.84300
    lng: 12.22200
    role:
      en: >-
        In a pine wood a short walk from the school, the city built a house for the director and three pairs for his
        staff. Gropius made each pair from one plan, mirrored and turned through ninety degrees, to show that standard
        parts need not be dull. László Moholy-Nagy lived next to Lyonel Feininger, Georg Muche next to Oskar Schlemmer,
        Wassily Kandinsky next to Paul Klee. The houses were filmed and photographed as advertisements for modern
        living. Their tenants had ideas of their own: behind the white walls, Klee and Kandinsky painted their rooms in
        dozens of colours.
      uk: >-
        У сосновому гаю неподалік школи місто збудувало дім для директора й три спарені будинки для викладачів. Кожну
        пару Ґропіус склав з одного плану, віддзеркаленого й повернутого на дев’яносто градусів, аби довести, що типові
        елементи не конче нудні. Ласло Могой-Надь мешкав поруч із Ліонелем Файнінгером, Георг Мухе — з Оскаром
        Шлеммером, Василь Кандинський — із Паулем Клее. Будинки знімали на кіно- й фотоплівку як рекламу сучасного
        побуту. Мешканці ж мали власні погляди: за білими стінами Клее й Кандинський пофарбували свої кімнати в десятки
        кольорів.
    lookFor:
      en: >-
        In Kandinsky’s living room, find the niche covered in gold leaf.
      uk: >-
        У вітальні Кандинського знайдіть нішу, вкриту сухозліткою.
    reconstruction:
      en: >-
        The Gropius and Moholy-Nagy houses were bombed in 1945. The deliberately blank concrete versions, by Bruno
        Fioretti Marquez, were finished in 2014.
      uk: >-
        Будинки Ґропіуса й Могой-Надя розбомбили 1945 року. Навмисно узагальнені бетонні об’єми на їхньому місці, проєкт
        бюро «Бруно Фіоретті Маркес», завершено 2014 року.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Bauhaus and its Sites in Weimar, Dessau and Bernau”'
        url: https://whc.unesco.org/en/list/729
    works: [gropius-1935, frampton-1980]
  - id: rietveld-schroder-house
    title: { en: Rietveld Schröder House, uk: Будинок Рітвельда — Шредер }
    locality: { en: Utrecht, uk: Утрехт }
    date: { en: '1924', uk: '1924' }
    country: NL
    kind: modernist-house
    backdrop: forest
    lat: 52.08533
    lng: 5.14760
    role:
      en: >-
        Truus Schröder, a widow with three children, wanted to live with as few walls as possible. She turned to Gerrit
        Rietveld, a furniture maker who had never built a house, and they designed it together. At the end of a dark
        brick terrace they assembled white and grey planes with lines of red, yellow and blue, the fullest realisation
        in a building of the Dutch movement De Stijl. The upper floor is a single room by day; at night, sliding panels
        divide it into bedrooms. Schröder lived here for sixty years, until her death in 1985.
      uk: >-
        Трюс Шредер, удова з трьома дітьми, хотіла дім, у якому було б якнайменше стін. Вона звернулася до Герріта
        Рітвельда, мебляра, який не збудував іще жодного дому, і проєкт вони створили разом. У торці ряду темних
        цегляних будинків постала композиція з білих і сірих площин із червоними, жовтими й синіми лініями, найповніше
        архітектурне втілення нідерландського руху «Де Стейл». Удень горішній поверх — одна кімната, а на ніч розсувні
        панелі ділять його на спальні. Шредер прожила тут шістдесят років, до самої смерті 1985 року.
    lookFor:
      en: >-
        Watch the upstairs corner window being opened: both leaves swing out and the corner of the room disappears.
      uk: >-
        Подивіться, як відчиняють наріжне вікно нагорі: обидві стулки розходяться назовні, і кут кімнати зникає.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The house admits small numbers at set times; book ahead through the Centraal Museum.
        uk: >-
          До будинку пускають невеликими групами у визначений час; бронюйте заздалегідь через Центральний музей Утрехта.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Rietveld Schröderhuis (Rietveld Schröder House)”'
        url: https://whc.unesco.org/en/list/965
      - kind: secondary
        citation: 'Wikipedia contributors, “Rietveld Schröder House”'
        url: https://en.wikipedia.org/wiki/Rietveld_Schr%C3%B6der_House
    works: [curtis-1982, frampton-1980]
    images:
      - file: rietveld-schroder-house.webp
        credit: 'User:Husky'
        license: CC BY 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Rietveld_Schr%C3%B6derhuis_HayKranen-20.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Rietveld_Schr%C3%B6derhuis_HayKranen-20.JPG?width=1280
  - id: derzhprom-kharkiv
    title: { en: Derzhprom, uk: Держпром }
    locality: { en: Kharkiv, uk: Харків }
    date: { en: 1925–1928, uk: 1925–1928 }
    country: UA
    kind: modernist-block
    backdrop: hills
    lat: 50.00659
    lng: 36.22725
    role:
      en: >-
        While Le Corbusier’s cities of towers stayed on paper, Kharkiv, then capital of Soviet Ukraine, built a piece of
        the future city at full size. The House of State Industry gathered the republic’s industrial trusts into three
        groups of reinforced concrete blocks, curving round a vast new square and joined by bridges high above the
        streets. Sergei Serafimov, Samuil Kravets and Mark Felger won the competition in 1925; the engineer Pavlo
        Rottert finished it in three years, largely with shovels and horse carts. In 1934 the capital moved to Kyiv, and
        by then Stalin’s regime had turned against Constructivism.
      uk: >-
        Поки міста хмарочосів Ле Корбюзьє лишалися на папері, Харків, тодішня столиця радянської України, звів фрагмент
        міста майбутнього в натуральну величину. Будинок державної промисловості зібрав трести республіки в трьох групах
        залізобетонних корпусів, що дугою охоплюють величезну нову площу й сполучені переходами високо над вулицями.
        Конкурс 1925 року виграли Сергій Серафимов, Самуїл Кравець і Марк Фельгер; інженер Павло Роттерт упорався з
        будівництвом за три роки, маючи здебільшого лопати й кінні підводи. 1934 року столицю перенесли до Києва, а
        сталінський режим на той час уже відкинув конструктивізм.
    lookFor:
      en: >-
        Walk along the curve of Freedom Square and watch the bridges, set at different heights, slide across one
        another.
      uk: >-
        Пройдіть дугою майдану Свободи й простежте, як переходи, підняті на різну висоту, насуваються один на одного.
    access:
      asOf: '2026-01'
      note:
        en: >-
          Kharkiv is near the front and under frequent Russian attack, and many governments advise against all travel; a
          guided bomb damaged Derzhprom on 28 October 2024.
        uk: >-
          Харків лежить поблизу фронту й часто зазнає російських ударів, тож уряди багатьох країн радять утриматися від
          будь-яких поїздок; 28 жовтня 2024 року Держпром пошкодила керована авіабомба.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Derzhprom”'
        url: https://en.wikipedia.org/wiki/Derzhprom
    works: [crawford-2022]
    images:
      - file: derzhprom-kharkiv.webp
        credit: Konstantin Brizhnichenko
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%D0%91%D1%83%D0%B4%D0%B8%D0%BD%D0%BE%D0%BA_%D0%B4%D0%B5%D1%80%D0%B6%D0%BF%D1%80%D0%BE%D0%BC%D0%B8%D1%81%D0%BB%D0%BE%D0%B2%D0%BE%D1%81%D1%82%D1%96%2C_%D0%A5%D0%B0%D1%80%D0%BA%D1%96%D0%B2_DJI_0068.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%D0%91%D1%83%D0%B4%D0%B8%D0%BD%D0%BE%D0%BA_%D0%B4%D0%B5%D1%80%D0%B6%D0%BF%D1%80%D0%BE%D0%BC%D0%B8%D1%81%D0%BB%D0%BE%D0%B2%D0%BE%D1%81%D1%82%D1%96%2C_%D0%A5%D0%B0%D1%80%D0%BA%D1%96%D0%B2_DJI_0068.jpg?width=1280
  - id: van-nelle-factory
    title: { en: Van Nelle Factory, uk: Фабрика «Ван Нелле» }
    locality: { en: Rotterdam, uk: Роттердам }
    date: { en: 1925–1931, uk: 1925–1931 }
    country: NL
    kind: modernist-block
    backdrop: coast
    lat: 51.92278
    lng: 4.43361
    role:
      en: >-
        Kees van der Leeuw, a partner in the Van Nelle firm and a committed Theosophist, believed that people packing
        coffee, tea and tobacco deserved daylight, showers and a sports ground. The architects Johannes Brinkman and
        Leendert van der Vlugt, with the engineer Jan Gerko Wiebenga, carried the floors on mushroom-headed concrete
        columns so that the outer walls could be almost all glass. Raw goods went in at the top and came down a storey
        with each stage of processing. Le Corbusier, who visited in 1932, thought it the finest sight the modern age had
        to offer. Production ended in the 1990s, and the halls now hold offices and events.
      uk: >-
        Кес ван дер Леу, співвласник фірми «Ван Нелле» й переконаний теософ, вважав, що люди, які фасують каву, чай і
        тютюн, заслуговують на денне світло, душові та спортивний майданчик. Архітектори Йоганнес Брінкман і Лендерт ван
        дер Флюгт разом з інженером Яном Герко Вібенгою сперли перекриття на грибоподібні бетонні колони, тож зовнішні
        стіни стали майже цілком скляними. Сировина надходила нагору й після кожного етапу обробки спускалася на поверх
        нижче. Ле Корбюзьє побував тут 1932 року й назвав фабрику найпрекраснішим видовищем сучасної доби. Виробництво
        припинили в 1990-х, і тепер у цехах офіси та зали для заходів.
    lookFor:
      en: >-
        Look up at the sloping glazed conveyor bridges, then at the round tearoom on the roof of the tobacco factory.
      uk: >-
        Погляньте на похилі засклені галереї конвеєрів, а тоді на круглу чайну на даху тютюнового корпусу.
    uncertainty:
      level: disputed
      note:
        en: >-
          Mart Stam worked in the architects’ office during the design. Some historians credit him with its most radical
          features; others give them to Van der Vlugt.
        uk: >-
          Під час проєктування в бюро працював Март Стам. Одні історики приписують найсміливіші рішення йому, інші
          віддають їх ван дер Флюгтові.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The complex is a workplace, and visitors see the interiors on pre-booked guided tours.
        uk: >-
          У комплексі працюють офіси, тож інтер’єри показують на екскурсіях за попереднім записом.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Van Nellefabriek”'
        url: https://whc.unesco.org/en/list/1441
      - kind: secondary
        citation: 'Wikipedia contributors, “Van Nelle Factory”'
        url: https://en.wikipedia.org/wiki/Van_Nelle_Factory
    works: [frampton-1980, curtis-1982]
    images:
      - file: van-nelle-factory.webp
        credit: F.Eveleens
        license: CC BY 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Rotterdam_van_nelle_fabriek.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Rotterdam_van_nelle_fabriek.jpg?width=1280
  - id: villa-tugendhat
    title: { en: Villa Tugendhat, uk: Вілла Тугендгат }
    locality: { en: Brno, uk: Брно }
    date: { en: 1929–1930, uk: 1929–1930 }
    country: CZ
    kind: modernist-house
    backdrop: hills
    lat: 49.20722
    lng: 16.61583
    role:
      en: >-
        Grete and Fritz Tugendhat, both from Jewish textile families, let Ludwig Mies van der Rohe show what modernism
        could do when cost hardly mattered. A steel frame left the main floor as one flowing space, divided by a slab of
        Moroccan onyx and a curve of Macassar ebony. Two of the great garden windows sink into the floor at the touch of
        a button. The family had eight years here before fleeing in 1938; the Gestapo then seized the house. In 1992
        Czech and Slovak leaders met at the villa to agree the division of Czechoslovakia.
      uk: >-
        Грета й Фріц Тугендгати, обоє з єврейських родин текстильних промисловців, дали Людвігові Місу ван дер Рое змогу
        показати, на що здатен модернізм, коли грошей майже не рахують. Завдяки сталевому каркасу головний поверх став
        єдиним плинним простором, який розділяють плита марокканського оніксу й півколо макасарського ебену. Два
        величезні вікна в сад опускаються під підлогу від натискання кнопки. Родина прожила тут вісім років і 1938-го
        втекла, а дім захопило гестапо. 1992 року чеські й словацькі лідери домовилися на віллі про поділ
        Чехословаччини.
    lookFor:
      en: >-
        Look at the onyx wall when the sun is low: the light passes into the stone and turns it red.
      uk: >-
        Придивіться до оніксової стіни, коли сонце стоїть низько: світло проникає в камінь, і він червоніє.
    reconstruction:
      en: >-
        The large panes and most of the furniture are replicas from the restoration of 2010–2012. The ebony wall was
        rebuilt with original panels found in a university canteen.
      uk: >-
        Великі шибки й більшість меблів відтворено під час реставрації 2010–2012 років. Ебенову стіну відновили з
        використанням первісних панелей, знайдених в університетській їдальні.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The interior is shown on guided tours, which often sell out months ahead.
        uk: >-
          Інтер’єри показують лише з екскурсією, і квитки часто розкуповують за кілька місяців.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Tugendhat Villa in Brno”'
        url: https://whc.unesco.org/en/list/1052
      - kind: secondary
        citation: 'Wikipedia contributors, “Villa Tugendhat”'
        url: https://en.wikipedia.org/wiki/Villa_Tugendhat
    works: [frampton-1980, curtis-1982]
    images:
      - file: villa-tugendhat.webp
        credit: Thomas Ledl
        license: CC BY 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Villa_Tugendhat%2C_Brno.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Villa_Tugendhat%2C_Brno.jpg?width=1280
  - id: villa-savoye
    title: { en: Villa Savoye, uk: Вілла Савой }
    locality: { en: Poissy, uk: Пуассі }
    date: { en: 1928–1931, uk: 1928–1931 }
    country: FR
    kind: modernist-house
    backdrop: forest
    lat: 48.92442
    lng: 2.02834
    role:
      en: >-
        Le Corbusier had reduced the new architecture to five points: stilts, a free plan, a free façade, ribbon windows
        and a roof garden. A weekend house for Pierre and Eugénie Savoye, designed with his cousin Pierre Jeanneret, let
        him demonstrate all five in an open meadow. Even the curve of the ground floor follows the turn of a car. The
        photographs went round the world, while Madame Savoye wrote to report that it was raining in the hall and in her
        bathroom. The town later planned to demolish the derelict house for a school; international protest saved it.
      uk: >-
        Ле Корбюзьє звів нову архітектуру до п’яти принципів: стовпи-опори, вільний план, вільний фасад, стрічкові вікна
        й сад на даху. Заміський дім П’єра й Ежені Савой, спроєктований разом із кузеном П’єром Жаннере, дав йому змогу
        показати всі п’ять посеред відкритої луки. Навіть вигин першого поверху повторює траєкторію автомобіля. Світлини
        вілли обійшли світ, а пані Савой тим часом писала архітекторові, що дощ іде в передпокої та в її ванній. Згодом
        місто збиралося знести занедбаний будинок заради школи; урятували його міжнародні протести.
    lookFor:
      en: >-
        Take the ramp from the washbasin in the hall to the roof, where the route ends at an opening that frames the
        Seine valley.
      uk: >-
        Підніміться пандусом від умивальника в передпокої на дах, де шлях завершується прорізом, що обрамлює долину
        Сени.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “The Architectural Work of Le Corbusier, an Outstanding Contribution to the Modern Movement”'
        url: https://whc.unesco.org/en/list/1321
      - kind: secondary
        citation: 'Wikipedia contributors, “Villa Savoye”'
        url: https://en.wikipedia.org/wiki/Villa_Savoye
    works: [le-corbusier-1923, curtis-1982]
  - id: paimio-sanatorium
    title: { en: Paimio Sanatorium, uk: Санаторій у Пайміо }
    date: { en: 1929–1933, uk: 1929–1933 }
    country: FI
    kind: modernist-block
    backdrop: forest
    lat: 60.46500
    lng: 22.73528
    role:
      en: >-
        Before antibiotics, the treatment for tuberculosis was rest, sun and fresh air, so the building itself had to be
        the medicine. Alvar and Aino Aalto designed this one, deep in a Finnish pine forest, for a person lying down.
        Ceilings were painted a restful shade, lamps were kept out of the patient’s sight, and washbasins were angled so
        that running water would not wake a room-mate. Long balconies faced the sun. The bent plywood armchair made for
        the lounges is still in production. In 2026 the sanatorium joined the World Heritage List with other works by
        the Aaltos.
      uk: >-
        До появи антибіотиків туберкульоз лікували спокоєм, сонцем і свіжим повітрям, тож ліками мала стати сама
        будівля. Алвар та Айно Аалто спроєктували цей санаторій у глибині фінського соснового лісу для людини, яка
        лежить. Стелі пофарбували в заспокійливий колір, лампи прибрали з поля зору хворого, а вмивальникам надали
        такого нахилу, щоб вода не будила сусіда. Довгі балкони звернули до сонця. Крісло з гнутої фанери, створене для
        кімнат відпочинку, випускають досі. 2026 року санаторій разом з іншими творами Аалто внесли до Списку
        всесвітньої спадщини.
    lookFor:
      en: >-
        Climb the main staircase, with its yellow floor and shallow steps made for people short of breath.
      uk: >-
        Підніміться головними сходами з жовтим покриттям і низькими східцями, розрахованими на людей із задишкою.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Most of the historic interiors are shown only on guided tours; book ahead.
        uk: >-
          Більшість історичних інтер’єрів показують лише з екскурсією; бронюйте заздалегідь.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Aalto Works”'
        url: https://whc.unesco.org/en/list/1752
      - kind: secondary
        citation: 'Wikipedia contributors, “Paimio Sanatorium”'
        url: https://en.wikipedia.org/wiki/Paimio_Sanatorium
    works: [curtis-1982, frampton-1980]
  - id: fallingwater
    title: { en: Fallingwater, uk: Будинок над водоспадом }
    locality: { en: 'Mill Run, Pennsylvania', uk: 'Мілл-Ран, Пенсільванія' }
    date: { en: 1935–1937, uk: 1935–1937 }
    country: US
    kind: modernist-house
    backdrop: forest
    lat: 39.90639
    lng: -79.46806
    role:
      en: >-
        The Kaufmanns, owners of a Pittsburgh department store, expected a weekend house with a view of their waterfall.
        Frank Lloyd Wright put them on top of it. In his late sixties, and written off by admirers of the younger
        Europeans, he took their flat concrete planes and anchored them to a core of sandstone quarried on the estate.
        The terraces reach out over Bear Run like the rock ledges beneath. The house revived his career and appeared
        behind him on the cover of Time in 1938. Its cantilevers sagged from the start and were secured with steel
        cables in 2002.
      uk: >-
        Кауфмани, власники універмагу в Піттсбурзі, сподівалися на заміський дім із краєвидом на свій водоспад. Френк
        Ллойд Райт оселив їх просто над ним. Архітекторові було під сімдесят, і прихильники молодших європейців уже
        вважали його постаттю з минулого, а він узяв їхні пласкі бетонні площини й закріпив у ядрі з пісковику,
        видобутого тут-таки в маєтку. Тераси нависають над струмком Бер-Ран, як скельні уступи під ними. Будинок
        відродив кар’єру Райта й 1938 року з’явився за його плечима на обкладинці «Тайму». Консолі прогиналися від
        самого початку, і 2002 року їх укріпили сталевими тросами.
    lookFor:
      en: >-
        At the living-room hearth, see the natural boulder that rises through the waxed stone floor.
      uk: >-
        Біля каміна у вітальні зверніть увагу на природний валун, що проступає крізь навощену кам’яну підлогу.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The interior is seen on tours that should be booked ahead; regular tours pause in winter.
        uk: >-
          Інтер’єри оглядають з екскурсією, яку слід бронювати заздалегідь; узимку в регулярних екскурсіях є перерва.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “The 20th-Century Architecture of Frank Lloyd Wright”'
        url: https://whc.unesco.org/en/list/1496
      - kind: secondary
        citation: 'Wikipedia contributors, “Fallingwater”'
        url: https://en.wikipedia.org/wiki/Fallingwater
    works: [curtis-1982, frampton-1980]
    images:
      - file: fallingwater.webp
        credit: Carol M. Highsmith
        license: Public domain
        sourceUrl: https://commons.wikimedia.org/wiki/File:Fallingwater_2007.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Fallingwater_2007.jpg?width=1280
  - id: cinema-impero-asmara
    title: { en: Cinema Impero, uk: Кінотеатр «Імперо» }
    locality: { en: Asmara, uk: Асмара }
    date: { en: '1937', uk: '1937' }
    country: ER
    kind: modernist-block
    backdrop: mountains
    lat: 15.33666
    lng: 38.94018
    role:
      en: >-
        Modernism also travelled with armies. Asmara was Italy’s base for the invasion of Ethiopia in 1935, and in six
        years it filled with settlers, streamlined garages, bars and apartment blocks. Mario Messina’s cinema was named
        after the empire Mussolini had just proclaimed; its dark red front resembles a radio set, dials and all.
        Eritreans supplied the labour for this city and were segregated within it by racial laws. They later made it
        their own. The centre came through a thirty-year war of independence almost intact, and Eritrea secured its
        World Heritage listing in 2017.
      uk: >-
        Модернізм мандрував і з арміями. Асмара була базою італійського вторгнення до Ефіопії 1935 року й за шість років
        наповнилася переселенцями, обтічними гаражами, барами та житловими будинками. Кінотеатр Маріо Мессіни назвали на
        честь імперії, яку щойно проголосив Муссоліні; його темно-червоний фасад нагадує радіоприймач із ручками
        налаштування. Еритрейці будували це місто власними руками, а расові закони відмежовували їх у ньому від білих.
        Згодом вони зробили його своїм. Центр майже неушкодженим пережив тридцятирічну війну за незалежність, і 2017
        року Еритрея домоглася внесення його до Списку всесвітньої спадщини.
    lookFor:
      en: >-
        From across Harnet Avenue, pick out the columns of round lamps on the façade and the name spelled vertically
        beside them.
      uk: >-
        З протилежного боку проспекту Гарнет роздивіться стовпчики круглих ліхтарів на фасаді й назву, викладену поруч
        згори донизу.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Most visitors need a visa in advance and a permit to leave Asmara. Several governments advise against travel
          near Eritrea’s borders; check current advice.
        uk: >-
          Більшості мандрівників потрібні заздалегідь оформлена віза й дозвіл на виїзд з Асмари. Уряди низки країн не
          радять наближатися до кордонів Еритреї; перевірте чинні рекомендації.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Asmara: A Modernist African City”'
        url: https://whc.unesco.org/en/list/1550
      - kind: secondary
        citation: 'Wikipedia contributors, “Cinema Impero”'
        url: https://en.wikipedia.org/wiki/Cinema_Impero
    images:
      - file: cinema-impero-asmara.webp
        credit: sailko
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Asmara%2C_cinema_impero%2C_07.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Asmara%2C_cinema_impero%2C_07.JPG?width=1280
  - id: pampulha-casino
    title: { en: Pampulha Casino, uk: Казино в Пампульї }
    locality: { en: Belo Horizonte, uk: Белу-Оризонті }
    date: { en: 1940–1943, uk: 1940–1943 }
    country: BR
    kind: modernist-house
    backdrop: hills
    lat: -19.85183
    lng: -43.97372
    role:
      en: >-
        In 1940 the mayor of Belo Horizonte, Juscelino Kubitschek, asked the young Oscar Niemeyer for a group of
        buildings that would draw the rich to a new suburb on an artificial lake. The casino came first. Niemeyer took
        Le Corbusier’s columns and ramps and put them to work for pleasure, with mirrors, polished stone and a rounded
        dance hall, in gardens by Roberto Burle Marx. Brazil banned gambling in 1946, and in 1957 the building became an
        art museum. By then Kubitschek was president and had called on the same architect for a capital city.
      uk: >-
        1940 року мер Белу-Оризонті Жуселіну Кубічек замовив молодому Оскарові Німеєру кілька будівель, які мали
        привабити заможних містян до нового передмістя над штучним озером. Першим постало казино. Німеєр узяв колони й
        пандуси Ле Корбюзьє і поставив їх на службу розвагам, додавши дзеркала, полірований камінь та округлу
        танцювальну залу; сади розпланував Роберту Бурле Маркс. 1946 року Бразилія заборонила азартні ігри, а 1957-го
        будівля стала художнім музеєм. На той час Кубічек уже був президентом і покликав того самого архітектора
        будувати столицю.
    lookFor:
      en: >-
        From the lakeside, see how the square gaming hall joins the rounded glass drum of the dance hall.
      uk: >-
        З берега озера подивіться, як прямокутна гральна зала сполучається з округлим скляним об’ємом танцювальної.
    access:
      asOf: '2026-03'
      note:
        en: >-
          The building, now the Pampulha Art Museum, has been closed since 2019. A restoration put out to tender in
          March 2026 is expected to take more than two years.
        uk: >-
          Будівля, де нині Художній музей Пампульї, зачинена з 2019 року. Реставрація, тендер на яку оголосили в березні
          2026-го, має тривати понад два роки.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Pampulha Modern Ensemble”'
        url: https://whc.unesco.org/en/list/1493
      - kind: secondary
        citation: 'Wikipedia contributors, “Pampulha Art Museum”'
        url: https://en.wikipedia.org/wiki/Pampulha_Art_Museum
    works: [frampton-1980, curtis-1982]
    images:
      - file: pampulha-casino.webp
        credit: Rafael Lemieszek Pinheiro
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Fachada_do_Museu_de_Arte_da_Pampulha.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Fachada_do_Museu_de_Arte_da_Pampulha.jpg?width=1280
  - id: unam-central-library
    title: { en: UNAM Central Library, uk: Центральна бібліотека УНАМ }
    locality: { en: Mexico City, uk: Мехіко }
    date: { en: 1950–1956, uk: 1950–1956 }
    country: MX
    kind: modernist-block
    backdrop: mountains
    lat: 19.33362
    lng: -99.18715
    role:
      en: >-
        Juan O’Gorman had built some of Mexico’s starkest functionalist houses before deciding that bare walls said
        nothing to his countrymen. At the national university’s new campus, laid out on a lava field, he had ten almost
        windowless floors of book stacks to work with. He designed the library with Gustavo Saavedra and Juan Martínez
        de Velasco, then covered it in some 4,000 square metres of mosaic, mostly naturally coloured stone collected
        across the country. The north wall shows the world before the conquest, the south the colonial age, and the
        narrow ends the modern world and the university.
      uk: >-
        Хуан О’Горман збудував чи не найсуворіші функціоналістські будинки Мексики, перш ніж дійшов висновку, що голі
        стіни нічого не промовляють до його співвітчизників. У новому містечку Національного автономного університету,
        розпланованому на лавовому полі, він дістав десять майже глухих поверхів книгосховища. Бібліотеку він
        спроєктував із Густаво Сааведрою та Хуаном Мартінесом де Веласко, а тоді вкрив мозаїкою площею близько 4000
        квадратних метрів, переважно з природного кольорового каменю з усієї країни. Північна стіна показує світ до
        конкісти, південна — колоніальну добу, а торці присвячено сучасному світові та університетові.
    lookFor:
      en: >-
        On the south wall, the two great circles that look like eyes are the universes of Ptolemy and Copernicus.
      uk: >-
        Два великі кола на південній стіні, схожі на очі, зображують системи світу Птолемея і Коперника.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Central University City Campus of the Universidad Nacional Autónoma de México (UNAM)”'
        url: https://whc.unesco.org/en/list/1250
      - kind: secondary
        citation: 'Wikipedia contributors, “Central Library (UNAM)”'
        url: https://en.wikipedia.org/wiki/Central_Library_(UNAM)
    works: [curtis-1982]
    images:
      - file: unam-central-library.webp
        credit: Daniel Case
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Main_UNAM_library_from_southeast.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Main_UNAM_library_from_southeast.jpg?width=1280
  - id: cristo-obrero-atlantida
    title: { en: Church of Cristo Obrero, uk: Церква Христа Робітника }
    locality: { en: Estación Atlántida, uk: Естасьйон-Атлантида }
    date: { en: 1958–1960, uk: 1958–1960 }
    country: UY
    kind: modernist-shell
    backdrop: coast
    lat: -34.74400
    lng: -55.76600
    role:
      en: >-
        Eladio Dieste was an engineer who roofed warehouses, and he was asked for little more than a cheap shed for a
        working people’s parish. Uruguay had to import steel but had good bricks and bricklayers, so he built in thin
        brickwork, lightly reinforced, and let shape supply the strength. The side walls start as straight lines on the
        ground and swell into waves as they rise to meet an undulating vault. There is not one column. Finished in 1960,
        the year Brasília was inaugurated, the church showed that a small country could be modern with what it already
        had.
      uk: >-
        Еладіо Дієсте був інженером і перекривав склади, а замовили йому, по суті, дешевий ангар для робітничої парафії.
        Сталь Уругвай мусив імпортувати, зате мав добру цеглу й мулярів, тож Дієсте будував із тонкої, злегка армованої
        кладки, якій міцності надає сама форма. Бічні стіни починаються на землі прямими лініями, а вгорі розходяться
        хвилями й зустрічають так само хвилясте склепіння. Тут немає жодної колони. Завершена 1960 року, коли відкривали
        Бразиліа, церква довела, що мала країна може бути сучасною з тим, що вже має.
    lookFor:
      en: >-
        Step inside the free-standing bell tower and look up the spiral of steps projecting from its perforated wall.
      uk: >-
        Зайдіть до окремої дзвіниці й погляньте вгору на спіраль східців, що виступають з ажурної стіни.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “The work of engineer Eladio Dieste: Church of Atlántida”'
        url: https://whc.unesco.org/en/list/1612
      - kind: secondary
        citation: 'Wikipedia contributors, “Iglesia de Cristo Obrero y Nuestra Señora de Lourdes”'
        url: https://en.wikipedia.org/wiki/Iglesia_de_Cristo_Obrero_y_Nuestra_Se%C3%B1ora_de_Lourdes
    images:
      - file: cristo-obrero-atlantida.webp
        credit: Nicolas Barriola
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Iglesia_Atl%C3%A1ntida_Dieste_7.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Iglesia_Atl%C3%A1ntida_Dieste_7.jpg?width=1280
  - id: unite-d-habitation-marseille
    title: { en: Unité d’Habitation, uk: Марсельська житлова одиниця }
    locality: { en: Marseille, uk: Марсель }
    date: { en: 1947–1952, uk: 1947–1952 }
    country: FR
    kind: modernist-block
    backdrop: coast
    lat: 43.26137
    lng: 5.39618
    role:
      en: >-
        France’s post-war housing shortage at last gave Le Corbusier a state commission. He answered with a small town
        in one block: 337 flats for about 1,600 people, raised on massive legs, with shops halfway up and a nursery
        school and running track at the top. Two-storey flats interlock round internal streets, so that most face both
        the hills and the sea. He left the concrete as it came from the wooden moulds and called it béton brut, a phrase
        that helped to name Brutalism. Housing authorities everywhere copied the slab, usually leaving out the
        amenities.
      uk: >-
        Повоєнна житлова криза у Франції нарешті принесла Ле Корбюзьє державне замовлення. Він відповів цілим містечком
        в одному корпусі: на масивних опорах стоять 337 квартир для приблизно 1600 людей, на середніх поверхах
        розмістилися крамниці, а нагорі — дитячий садок і бігова доріжка. Дворівневі помешкання зчеплені довкола
        внутрішніх вулиць, тож більшість виходить і на пагорби, і на море. Бетон він залишив таким, яким той вийшов із
        дерев’яної опалубки, і назвав «бетон брют»; звідси почасти й назва бруталізму. Корпус-пластину копіювали
        повсюди, зазвичай заощаджуючи на всіх цих зручностях.
    lookFor:
      en: >-
        Find the Modulor, the man with a raised arm whose proportions govern the building, cast into the concrete near
        the entrance.
      uk: >-
        Біля входу знайдіть відтиснутий у бетоні Модулор, постать із піднятою рукою, за пропорціями якої розраховано
        весь будинок.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “The Architectural Work of Le Corbusier, an Outstanding Contribution to the Modern Movement”'
        url: https://whc.unesco.org/en/list/1321
      - kind: secondary
        citation: 'Wikipedia contributors, “Unité d’habitation”'
        url: https://en.wikipedia.org/wiki/Unit%C3%A9_d%27habitation
    works: [le-corbusier-1923, curtis-1982]
  - id: chandigarh-capitol-complex
    title: { en: Capitol Complex, uk: Капітолій }
    locality: { en: Chandigarh, uk: Чандігарх }
    date: { en: 1951–1962, uk: 1951–1962 }
    country: IN
    kind: modernist-block
    backdrop: mountains
    lat: 30.75923
    lng: 76.80456
    role:
      en: >-
        Partition in 1947 left Lahore in Pakistan and Indian Punjab without a capital. Jawaharlal Nehru wanted a new
        city that owed nothing to the past. Pierre Jeanneret, Maxwell Fry, Jane Drew and young Indian architects
        designed most of it, while Le Corbusier kept the government quarter for himself. Against the Himalayan foothills
        he spaced out a High Court, a Secretariat a quarter of a kilometre long and an Assembly whose chamber recalls a
        cooling tower. Deep screens and parasol roofs answer the sun and monsoon. Much of the concrete was carried up on
        labourers’ heads.
      uk: >-
        Після поділу Британської Індії 1947 року Лахор відійшов Пакистанові, й індійський Пенджаб лишився без столиці.
        Джавахарлал Неру хотів нового міста, нічим не зобов’язаного минулому. Більшу його частину спроєктували П’єр
        Жаннере, Максвелл Фрай, Джейн Дрю та молоді індійські архітектори, а урядовий квартал Ле Корбюзьє залишив собі.
        На тлі передгір’я Гімалаїв він розставив Високий суд, Секретаріат завдовжки чверть кілометра й Асамблею із
        залою, схожою на градирню. Від сонця й мусону захищають глибокі сонцерізи та дахи-парасолі. Чималу частину
        бетону робітники винесли нагору на головах.
    lookFor:
      en: >-
        Stand before the High Court’s three giant piers, painted green, yellow and red, then find the Open Hand turning
        in the wind.
      uk: >-
        Станьте перед трьома велетенськими пілонами Високого суду, зеленим, жовтим і червоним, а тоді знайдіть «Відкриту
        руку», що обертається від вітру.
    access:
      asOf: '2025-06'
      note:
        en: >-
          This is a guarded government site, open only on guided tours from its visitor centre; bring a passport or
          other photo ID.
        uk: >-
          Це урядова територія під охороною, куди пускають лише з екскурсією від туристичного центру; візьміть паспорт
          або інший документ із фото.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “The Architectural Work of Le Corbusier, an Outstanding Contribution to the Modern Movement”'
        url: https://whc.unesco.org/en/list/1321
      - kind: secondary
        citation: 'Wikipedia contributors, “Chandigarh Capitol Complex”'
        url: https://en.wikipedia.org/wiki/Chandigarh_Capitol_Complex
    works: [curtis-1982, frampton-1980]
    images:
      - file: chandigarh-capitol-complex.webp
        credit: Chetanstr
        license: CC BY 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Capital_Complex_Chandigarh.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Capital_Complex_Chandigarh.jpg?width=1280
  - id: national-congress-brasilia
    title: { en: National Congress, uk: Національний конгрес }
    locality: { en: Brasília, uk: Бразиліа }
    date: { en: 1958–1960, uk: 1958–1960 }
    country: BR
    kind: modernist-block
    backdrop: hills
    lat: -15.79980
    lng: -47.86417
    role:
      en: >-
        President Kubitschek promised fifty years of progress in five, and on 21 April 1960 he inaugurated a capital on
        a plateau that had been savannah four years earlier. Lúcio Costa drew the plan as two crossing axes. At the head
        of the ceremonial one Niemeyer set the Congress: twin office towers, a dome for the Senate and an open bowl for
        the Deputies. Brasília was the modernist city complete, zoned by function and scaled for the car. The migrant
        workers who built it mostly ended up in satellite towns, and from 1964 a military dictatorship ruled from the
        new capital.
      uk: >-
        Президент Кубічек обіцяв п’ятдесят років поступу за п’ять і 21 квітня 1960 року відкрив столицю на плато, де ще
        за чотири роки до того була савана. Лусіу Коста накреслив план як дві перехрещені осі. На чолі парадної Німеєр
        поставив Конгрес: дві офісні вежі, купол для Сенату й розкриту чашу для Палати депутатів. Бразиліа стала
        цілісним модерністським містом, поділеним на функціональні зони й розрахованим на автомобіль. Заробітчани, які
        його збудували, здебільшого опинилися в містах-супутниках, а від 1964 року тут урядувала військова диктатура.
    lookFor:
      en: >-
        Look at how little of the great bowl touches the flat roof it stands on.
      uk: >-
        Зверніть увагу, якою малою частиною величезна чаша торкається плаского даху.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Brasilia”'
        url: https://whc.unesco.org/en/list/445
      - kind: secondary
        citation: 'Wikipedia contributors, “Brazilian National Congress”'
        url: https://en.wikipedia.org/wiki/Brazilian_National_Congress
    works: [holston-1989, curtis-1982]
    images:
      - file: national-congress-brasilia.webp
        credit: Gribiche (Rob Sinclair)
        license: CC BY-SA 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Congresso_Nacional.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Congresso_Nacional.jpg?width=1280
  - id: brasilia-cathedral
    title: { en: Cathedral of Brasília, uk: Кафедральний собор у Бразиліа }
    date: { en: 1958–1970, uk: 1958–1970 }
    country: BR
    kind: modernist-shell
    backdrop: hills
    lat: -15.79833
    lng: -47.87556
    role:
      en: >-
        Beside rows of identical ministries, Niemeyer made a cathedral out of one part repeated sixteen times. The
        curved concrete ribs, calculated by the engineer and poet Joaquim Cardozo, lean together and flare out again,
        with only glass between them. The frame was standing by 1960, then waited bare for a decade until the church was
        dedicated in 1970. The floor lies below ground, so worshippers descend a dark passage before coming out into the
        light. The movement that had begun with factories was now using structure to stir emotion, much as Gothic masons
        had.
      uk: >-
        Поруч із шеренгами однакових міністерств Німеєр склав собор з одного елемента, повтореного шістнадцять разів.
        Вигнуті бетонні ребра, які розрахував інженер і поет Жоакін Кардозу, сходяться докупи й знову розкриваються, а
        між ними лише скло. Каркас стояв уже 1960 року, але ціле десятиліття лишався голим: храм освятили 1970-го.
        Підлога лежить нижче від рівня землі, тож віряни спускаються темним проходом і аж тоді виходять на світло. Рух,
        що почався з фабрик, тепер зворушував самою конструкцією, як колись це робили готичні майстри.
    lookFor:
      en: >-
        As you leave the tunnel, look up at the three angels hung on cables beneath Marianne Peretti’s blue and green
        glass, first installed around 1990.
      uk: >-
        Вийшовши з тунелю, погляньте на трьох ангелів, підвішених на тросах під синьо-зеленими вітражами Маріанни
        Перетті, уперше встановленими близько 1990 року.
    reconstruction:
      en: >-
        The stained glass cracked in the heat and was remade to Peretti’s design in 2009–2012, when the outer glazing
        was also replaced. The concrete frame is original.
      uk: >-
        Вітражі потріскалися від спеки, і у 2009–2012 роках їх виготовили наново за малюнком Перетті; тоді ж замінили
        зовнішнє скління. Бетонний каркас автентичний.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Brasilia”'
        url: https://whc.unesco.org/en/list/445
      - kind: secondary
        citation: 'Wikipedia contributors, “Cathedral of Brasília”'
        url: https://en.wikipedia.org/wiki/Cathedral_of_Bras%C3%ADlia
    works: [holston-1989, curtis-1982]
    images:
      - file: brasilia-cathedral.webp
        credit: Mariordo (Mario Roberto Durán Ortiz)
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Brasilia_Catedral_08_2005_03.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Brasilia_Catedral_08_2005_03.jpg?width=1280
  - id: sydney-opera-house
    title: { en: Sydney Opera House, uk: Сіднейський оперний театр }
    date: { en: 1959–1973, uk: 1959–1973 }
    country: AU
    kind: modernist-shell
    backdrop: coast
    lat: -33.85706
    lng: 151.21490
    role:
      en: >-
        Jørn Utzon, a little-known Dane, won the 1957 competition with sketches of roofs that nobody knew how to build.
        Work on the podium began anyway. Ove Arup’s engineers spent years, and early computer time, on the problem
        before all the shells were cut from the surface of one imaginary sphere, which allowed their ribs to be cast in
        repeated pieces. Utzon resigned in 1966 after the state withheld his fees, and never saw the building finished.
        It opened in 1973, ten years late and at over fourteen times the estimate, as faith in modernism’s grand
        projects was ebbing.
      uk: >-
        Маловідомий данець Йорн Утзон виграв конкурс 1957 року з ескізами дахів, яких ніхто не вмів збудувати. Подіум
        усе одно почали зводити. Інженери Ове Арупа роками шукали розв’язку, залучивши перші комп’ютери, аж доки всі
        оболонки вирізали з поверхні однієї уявної сфери, і ребра вдалося складати з однакових відлитих деталей. 1966
        року, коли уряд штату припинив йому платити, Утзон пішов із проєкту й завершеної будівлі так і не побачив. Театр
        відкрили 1973 року, на десять років пізніше й більш ніж у чотирнадцять разів дорожче, ніж планували. Віра у
        великі проєкти модернізму тоді вже згасала.
    lookFor:
      en: >-
        Go close to the shells: what looked plain white is a chevron pattern of glossy white and matt cream tiles, over
        a million in all.
      uk: >-
        Підійдіть до оболонок упритул: суцільна білина виявиться «ялинкою» з глянцевих білих і матових кремових плиток,
        яких тут понад мільйон.
    uncertainty:
      level: disputed
      note:
        en: >-
          The spherical geometry is usually credited to Utzon, but accounts from his office and from Arup’s differ over
          how much the engineers contributed.
        uk: >-
          Сферичну геометрію зазвичай приписують Утзонові, проте у свідченнях його бюро та бюро Арупа внесок інженерів
          оцінено по-різному.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Sydney Opera House”'
        url: https://whc.unesco.org/en/list/166
      - kind: secondary
        citation: 'Wikipedia contributors, “Sydney Opera House”'
        url: https://en.wikipedia.org/wiki/Sydney_Opera_House
    works: [curtis-1982]
    images:
      - file: sydney-opera-house.webp
        credit: Dietmar Rabich
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Sydney_%28AU%29%2C_Opera_House_--_2019_--_2152.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Sydney_%28AU%29%2C_Opera_House_--_2019_--_2152.jpg?width=1280
