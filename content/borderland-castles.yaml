# yaml-language-server: $schema=./collection.schema.json
id: borderland-castles
order: 6
tier: free
title: { en: Castles of the Borderland, uk: Замки пограниччя }
era: { en: 1300–1711, uk: 1300–1711 }
region: { en: Western and southern Ukraine, uk: Захід і південь України }
hue: 18
cover: kamianets-podilskyi-castle
intro:
  en: >-
    When the kingdom of Rus’ fell, every neighbour came for a share, and every one of them brought masons. Lithuanian
    princes walled Volhynia, Hungarian barons closed the Carpathian valleys, Genoese merchants fortified the Crimean
    coast and Polish kings guarded the Dnister. From the late 15th century they all faced the Ottoman sultan and the
    Crimean khan, whose raiders could reach almost any village in the land. Ukraine’s castles record four centuries in
    which the frontier never stayed put. This journey visits the builders on each side of it, watches tall towers sink
    into bastions as cannon improved, and ends among magnates who wanted a ballroom but did not yet dare do without the
    moat.
  uk: >-
    Коли впало Руське королівство, кожен сусід прийшов по свою частку, і кожен привів мулярів. Литовські князі
    обмурували Волинь, угорські барони замкнули карпатські долини, генуезькі купці укріпили кримське узбережжя, а
    польські королі стерегли Дністер. Від кінця XV століття всім їм довелося мати справу з османським султаном і
    кримським ханом, чиї загони могли дістатися чи не до кожного села. Замки України зберігають пам’ять про чотири
    століття, коли кордон не стояв на місці. Ця подорож знайомить із будівничими по обидва його боки, показує, як із
    розвитком артилерії високі вежі поступалися бастіонам, і завершується в гостях у магнатів, які вже хотіли бальної
    зали, але ще не зважувалися жити без рову.
chapters:
  - id: princes-of-volhynia
    title: { en: The princes of Volhynia, uk: Волинські князі }
    summary:
      en: >-
        Under Lithuanian rule, the old land of Rus’ keeps its faith, its language and its princes. Their castles hold
        off first Poland and then the steppe.
      uk: >-
        Під литовською владою давня руська земля зберігає свою віру, мову і князів. Їхні замки стримують спершу Польщу,
        а потім степ.
    places:
      - lubarts-castle-lutsk
      - kremenets-castle
      - ostroh-castle
      - dubno-castle
  - id: hungarys-mountain-gates
    title: { en: Hungary’s mountain gates, uk: Гірські брами Угорщини }
    summary:
      en: >-
        South of the Carpathians, castles watch the roads down from the passes. Their owners spend more time fighting
        kings, and each other, than invaders.
      uk: >-
        На південь від Карпат замки пильнують дороги з перевалів. Їхні власники частіше воюють із королями та один з
        одним, ніж із чужинцями.
    places:
      - serednie-castle
      - nevytske-castle
      - uzhhorod-castle
      - palanok-castle-mukachevo
  - id: genoese-khans-and-sultans
    title: { en: 'Genoese, khans and sultans', uk: 'Генуезці, хани й султани' }
    summary:
      en: >-
        Seen from the Black Sea, the frontier faces north. Italian merchants, Crimean khans and Moldavian princes build
        here, and the Ottomans come to dominate them all.
      uk: >-
        Якщо дивитися з Чорного моря, кордон пролягає на півночі. Тут будують італійські купці, кримські хани та
        молдавські господарі, а зрештою над усіма беруть гору османи.
    places:
      - sudak-fortress
      - chufut-kale
      - akkerman-fortress
      - khotyn-fortress
  - id: shield-of-podillia
    title: { en: The shield of Podillia, uk: Щит Поділля }
    summary:
      en: >-
        The Tatar trails run through Podillia, and Poland lines them with forts. In 1672 the sultan comes himself, and
        the shield breaks.
      uk: >-
        Через Поділля пролягають татарські шляхи, і Польща ставить уздовж них фортеці. 1672 року приходить сам султан, і
        щит не витримує.
    places:
      - medzhybizh-fortress
      - kamianets-podilskyi-castle
      - terebovlia-castle
      - okopy-holy-trinity-ramparts
  - id: from-fortress-to-palace
    title: { en: From fortress to palace, uk: Від фортеці до палацу }
    summary:
      en: >-
        Great families want Italian comfort within reach of Tatar raids. Their architects put a villa inside the
        bastions, and little by little the villa wins.
      uk: >-
        Великі роди прагнуть італійських вигод там, куди сягають татарські набіги. Архітектори ставлять віллу посеред
        бастіонів, і поступово вілла перемагає.
    places:
      - olesko-castle
      - zbarazh-castle
      - zolochiv-castle
      - pidhirtsi-castle
bibliography:
  beauplan-1660:
    kind: primary
    citation: 'Guillaume Le Vasseur de Beauplan, Description d’Ukranie (Jacques Cailloue, 1660)'
  aftanazy-1991:
    kind: secondary
    citation: 'Roman Aftanazy, Dzieje rezydencji na dawnych kresach Rzeczypospolitej (Zakład Narodowy im. Ossolińskich, 1991–1997)'
  magocsi-2015:
    kind: secondary
    citation: 'Paul Robert Magocsi, With Their Backs to the Mountains: A History of Carpathian Rus’ and Carpatho-Rusyns (Central European University Press, 2015)'
  davies-2007:
    kind: secondary
    citation: 'Brian L. Davies, Warfare, State and Society on the Black Sea Steppe, 1500–1700 (Routledge, 2007)'
  plamenytska-2012:
    kind: secondary
    citation: 'Olha Plamenytska, Castrum Camenecensis. Фортеця Кам’янець (Абетка, 2012)'
  finkel-2007:
    kind: archaeological
    citation: 'Caroline Finkel, Svitlana Bilyayeva, Richard Haddlesey, James Mathieu and Victor Ostapchuk, Historical-archaeological investigation of Akkerman fortress, Ukraine 2007 (British Institute at Ankara, 2007)'
places:
  - id: lubarts-castle-lutsk
    title: { en: Lubart’s Castle, uk: Замок Любарта }
    locality: { en: Lutsk, uk: Луцьк }
    date: { en: 14th–15th centuries, uk: XIV–XV ст. }
    country: UA
    kind: castle
    backdrop: hills
    lat: 50.73889
    lng: 25.32333
    role:
      en: >-
        Lubart, a son of the pagan ruler of Lithuania, accepted Orthodox baptism, married a local princess and in 1340
        claimed Volhynia. He spent four decades fighting Poland for it, and began replacing the timber fort above the
        river Styr with brick. His nephew Vytautas carried on the work. In 1429 Vytautas entertained the kings of Poland
        and Hungary here for weeks, with envoys from much of Europe, and Sigismund of Hungary proposed that his host
        should have a royal crown of his own. The Poles walked out. Vytautas died the next year, still waiting for it to
        arrive.
      uk: >-
        Любарт, син язичницького володаря Литви, охрестився у православ’я, одружився з місцевою князівною і 1340 року
        заявив права на Волинь. Чотири десятиліття він воював за неї з Польщею і почав замінювати дерев’яні укріплення
        над Стиром цегляними. Справу продовжив його небіж Вітовт. 1429 року він кілька тижнів приймав тут королів Польщі
        й Угорщини та послів із багатьох країн Європи, і угорський король Сигізмунд запропонував коронувати самого
        господаря. Поляки на знак протесту покинули з’їзд. Наступного року Вітовт помер, так і не дочекавшись корони.
    lookFor:
      en: >-
        On the Entrance Tower, pick out the older battlements that were bricked up when the tower was raised and given
        its Renaissance crest.
      uk: >-
        На В’їзній вежі відшукайте давніші зубці, які замурували, коли її надбудовували й увінчували ренесансним
        аттиком.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Lubart’s Castle”'
        url: https://en.wikipedia.org/wiki/Lubart%27s_Castle
    works: [aftanazy-1991]
    images:
      - file: lubarts-castle-lutsk.jpg
        credit: Roman Bekas
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%D0%92%D0%B5%D0%B6%D0%B0_%D0%BB%D1%83%D1%86%D1%8C%D0%BA%D0%BE%D0%B3%D0%BE_%D0%B7%D0%B0%D0%BC%D0%BA%D1%83.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%D0%92%D0%B5%D0%B6%D0%B0_%D0%BB%D1%83%D1%86%D1%8C%D0%BA%D0%BE%D0%B3%D0%BE_%D0%B7%D0%B0%D0%BC%D0%BA%D1%83.jpg?width=1280
  - id: kremenets-castle
    title: { en: Kremenets Castle, uk: Кременецький замок }
    date: { en: 13th–16th centuries, uk: XIII–XVI ст. }
    country: UA
    kind: ruins
    backdrop: hills
    lat: 50.09500
    lng: 25.73083
    role:
      en: >-
        Batu Khan looked up at this hill in the winter of 1240–1241, decided it could not be taken, and rode on. That
        reputation made it valuable to every later ruler. The Lithuanian grand dukes used the stone castle to lock up
        their troublesome kinsman Švitrigaila, who was sprung by his supporters in 1418. In 1536 it passed to Bona
        Sforza, the Italian queen of Poland, whose officials strengthened it and whose name the hill still bears.
        Cossacks finally captured and wrecked it in 1648, and nobody thought a fortress on such a summit worth
        repairing.
      uk: >-
        Узимку 1240–1241 років хан Батий поглянув на цю гору, вирішив, що її не взяти, і рушив далі. За таку славу її
        цінували всі наступні володарі. Великі князі литовські тримали в кам’яному замку свого неспокійного родича
        Свидригайла, аж поки 1418 року його визволили прибічники. 1536 року твердиня перейшла до польської королеви,
        італійки Бони Сфорци: її урядники зміцнили мури, а гора й досі зветься її ім’ям. 1648 року замок здобули й
        зруйнували козаки, і відбудовувати фортецю на такій вершині вже ніхто не захотів.
    lookFor:
      en: >-
        Pass through the pointed arch of the gate tower and cross to the far wall, where the whole town lies directly
        beneath you.
      uk: >-
        Пройдіть крізь стрілчасту арку надбрамної вежі до протилежного муру: усе місто опиниться просто під вами.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Kremenets Castle”'
        url: https://en.wikipedia.org/wiki/Kremenets_Castle
      - kind: primary
        citation: The Galician-Volhynian Chronicle
    works: [aftanazy-1991]
    images:
      - file: kremenets-castle.jpg
        credit: IgorTurzh
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%D0%97%D0%B0%D0%BB%D0%B8%D1%88%D0%BA%D0%B8_%D0%9A%D1%80%D0%B5%D0%BC%D0%B5%D0%BD%D0%B5%D1%86%D1%8C%D0%BA%D0%BE%D0%B3%D0%BE_%D0%B7%D0%B0%D0%BC%D0%BA%D1%83.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%D0%97%D0%B0%D0%BB%D0%B8%D1%88%D0%BA%D0%B8_%D0%9A%D1%80%D0%B5%D0%BC%D0%B5%D0%BD%D0%B5%D1%86%D1%8C%D0%BA%D0%BE%D0%B3%D0%BE_%D0%B7%D0%B0%D0%BC%D0%BA%D1%83.jpg?width=1280
  - id: ostroh-castle
    title: { en: Ostroh Castle, uk: Острозький замок }
    date: { en: 14th–16th centuries, uk: XIV–XVI ст. }
    country: UA
    kind: castle
    backdrop: hills
    lat: 50.32616
    lng: 26.52069
    role:
      en: >-
        This buttressed tower was the family seat of the Ostrozky princes, who came to own so many towns and villages
        that they defended the frontier like a state of their own. Kostiantyn Ostrozky beat the Tatars at Vyshnivets in
        1512 and the Muscovites at Orsha in 1514. His son Vasyl-Kostiantyn fought for the Orthodox Church with books.
        Around 1576 he founded an academy below the castle, and in 1581 his printer Ivan Fedorov issued the first
        complete printed Bible in Church Slavonic. Within two generations the male line had died out and the heirs were
        Catholics.
      uk: >-
        Ця вежа з контрфорсами була родовим гніздом князів Острозьких, які зібрали стільки міст і сіл, що боронили
        кордон, наче окрема держава. Костянтин Острозький розбив татар під Вишнівцем 1512 року й московитів під Оршею
        1514-го. Його син Василь-Костянтин воював за православну церкву книжками. Близько 1576 року він заснував під
        замком академію, а 1581 року його друкар Іван Федоров видав першу повну друковану Біблію церковнослов’янською
        мовою. За два покоління чоловіча лінія роду згасла, а спадкоємці стали католиками.
    lookFor:
      en: >-
        The Round Tower has gunports below and a Renaissance parapet above, dressed for war and for company at once.
      uk: >-
        Кругла вежа має внизу бійниці, а вгорі ренесансний аттик: вона вбрана і для війни, і для гостей.
    reconstruction:
      en: >-
        The Church of the Epiphany in the castle yard was rebuilt from ruins in 1887–1891, keeping its old north wall.
      uk: >-
        Богоявленську церкву на замковому подвір’ї відбудовано з руїн у 1887–1891 роках зі збереженням давньої північної
        стіни.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Ostroh Castle”'
        url: https://en.wikipedia.org/wiki/Ostroh_Castle
    works: [aftanazy-1991]
    images:
      - file: ostroh-castle.jpg
        credit: plf16
        license: Public domain
        sourceUrl: https://commons.wikimedia.org/wiki/File:Ukraine.Ostrog.Castle.MurovanaTower02.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ukraine.Ostrog.Castle.MurovanaTower02.jpg?width=1280
  - id: dubno-castle
    title: { en: Dubno Castle, uk: Дубенський замок }
    date: { en: 1492–17th century, uk: 1492 – XVII ст. }
    country: UA
    kind: bastion
    backdrop: hills
    lat: 50.41954
    lng: 25.74808
    role:
      en: >-
        The Ostrozkys kept their name at Ostroh and their money at Dubno. Kostiantyn built the stone castle in 1492 in a
        marshy bend of the Ikva, and the family filled it with treasure, archives and cannon. It withstood the Tatars in
        1577. Early in the next century his grandson Janusz modernised it in the Italian manner, with two low, thick
        bastions that could absorb artillery fire and sweep the ditch with their own. The investment paid off: while
        hilltop Kremenets fell in the Cossack wars, the castle at Dubno came through them untaken.
      uk: >-
        В Острозі князі Острозькі зберігали родове ім’я, а в Дубні — гроші. Костянтин збудував кам’яний замок 1492 року
        в болотистому закруті Ікви, і родина наповнила його скарбами, архівами та гарматами. 1577 року він витримав
        напад татар. На початку наступного століття Костянтинів онук Януш осучаснив його на італійський лад, додавши два
        низькі масивні бастіони, здатні витримувати артилерійський вогонь і прострілювати рів. Витрати виправдалися:
        Кременець на своїй горі впав під час козацьких воєн, а Дубенський замок тоді вистояв.
    lookFor:
      en: >-
        From the bridge, look along the ditch to the little sentry turrets perched on the points of the bastions.
      uk: >-
        З мосту погляньте вздовж рову на маленькі сторожові вежки, що примостилися на рогах бастіонів.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Dubno Castle”'
        url: https://en.wikipedia.org/wiki/Dubno_Castle
    works: [aftanazy-1991]
    images:
      - file: dubno-castle.jpg
        credit: 'Pavlo Boyko from Kyiv, Ukraine'
        license: CC BY-SA 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Castle_in_Dubno_Ukraine.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Castle_in_Dubno_Ukraine.jpg?width=1280
  - id: serednie-castle
    title: { en: Serednie Castle, uk: Середнянський замок }
    date: { en: Probably c. 1500, uk: 'Імовірно, бл. 1500' }
    country: UA
    kind: tower
    backdrop: hills
    lat: 48.53897
    lng: 22.49752
    role:
      en: >-
        Here is a castle reduced to essentials: one square tower on flat ground, halfway along the road from Uzhhorod to
        Mukachevo. Its walls are more than two and a half metres thick, and the door was on an upper floor, reached by
        steps that could be removed. Ditches and banks did the rest. In the 16th century it belonged to the Dobó family,
        whose István held Eger against the Ottomans in 1552 and is credited with the wine cellars dug nearby. The tower
        has been a ruin since the Rákóczi rising of 1703–1711.
      uk: >-
        У цьому замку немає нічого зайвого: одна чотирикутна вежа на рівнині, на півдорозі з Ужгорода до Мукачева. Її
        стіни завтовшки понад два з половиною метри, а вхід був на другому ярусі, куди вели сходи, які можна було
        прибрати. Решту оборони забезпечували рови й вали. У XVI столітті замок належав родині Добо; Іштванові Добо,
        який 1552 року відстояв від османів Егер, приписують викопані неподалік винні підвали. Від часів повстання
        Ракоці 1703–1711 років вежа стоїть руїною.
    lookFor:
      en: >-
        Step through the broken side of the tower to see the thickness of the wall in cross-section.
      uk: >-
        Зайдіть у вежу крізь пролом, щоб побачити товщу стіни в розрізі.
    uncertainty:
      level: disputed
      note:
        en: >-
          Tradition credits the Knights Templar in the 12th century. No document supports this, and excavations begun in
          2008 point to a date around 1500.
        uk: >-
          Традиція приписує замок тамплієрам XII століття. Жоден документ цього не підтверджує, а розкопки, розпочаті
          2008 року, вказують на час близько 1500 року.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Zamek w Seredniem” (in Polish)'
        url: https://pl.wikipedia.org/wiki/Zamek_w_Seredniem
    works: [magocsi-2015]
    images:
      - file: serednie-castle.jpg
        credit: VargaA
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Serednie_castle_2010_03.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Serednie_castle_2010_03.jpg?width=1280
  - id: nevytske-castle
    title: { en: Nevytske Castle, uk: Невицький замок }
    date: { en: 13th–17th centuries, uk: XIII–XVII ст. }
    country: UA
    kind: ruins
    backdrop: forest
    lat: 48.68083
    lng: 22.40917
    role:
      en: >-
        Where the river Uzh leaves the mountains, a volcanic spur commands the road from the Uzhok Pass and Halychyna
        beyond. In the early 14th century King Charles Robert, who had come from Naples to claim Hungary, took the
        district from rebellious barons and gave it to the Drugeths, a family who had come with him. They held this
        castle for three hundred years, adding ring after ring of walls and sometimes besieging one another in it. Their
        loyalty to the Catholic Habsburgs was its undoing: György I Rákóczi, the Protestant prince of Transylvania,
        wrecked it in 1644.
      uk: >-
        Там, де Уж виходить із гір, вулканічний відріг панує над дорогою з Ужоцького перевалу й Галичини. На початку XIV
        століття король Карл Роберт, який прибув по угорську корону з Неаполя, відібрав цей край у непокірних баронів і
        віддав Другетам, що приїхали разом із ним. Вони володіли замком триста років, додавали нові кільця мурів, а
        часом облягали в ньому одне одного. Занапастила твердиню їхня вірність католикам Габсбургам: 1644 року її
        зруйнував трансильванський князь-протестант Дєрдь I Ракоці.
    lookFor:
      en: >-
        Look up the Uzh valley from beside the walls to see how little room it leaves for an army to pass unnoticed.
      uk: >-
        Погляньте від мурів угору долиною Ужа: пройти нею непоміченим військо не мало змоги.
    reconstruction:
      en: >-
        The timber roofs of the towers are modern additions. A gale brought down the one on the keep in 2019, and
        rebuilding began in 2020.
      uk: >-
        Дерев’яні дахи веж — сучасні доповнення. 2019 року буря повалила дах донжона, а 2020-го його почали
        відбудовувати.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts. Parts of the ruin may be closed for restoration.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги. Частину руїн може бути закрито на реставрацію.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Nevytske Castle”'
        url: https://en.wikipedia.org/wiki/Nevytske_Castle
    works: [magocsi-2015]
    images:
      - file: nevytske-castle.jpg
        credit: Oprysnyk
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%D0%9D%D0%B5%D0%B2%D1%96%D1%86%D1%8C%D0%BA%D0%B8%D0%B9_%D0%97%D0%B0%D0%BC%D0%BE%D0%BA1.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%D0%9D%D0%B5%D0%B2%D1%96%D1%86%D1%8C%D0%BA%D0%B8%D0%B9_%D0%97%D0%B0%D0%BC%D0%BE%D0%BA1.jpg?width=1280
  - id: uzhhorod-castle
    title: { en: Uzhhorod Castle, uk: Ужгородський замок }
    date: { en: 14th–17th centuries, uk: XIV–XVII ст. }
    country: UA
    kind: castle
    backdrop: hills
    lat: 48.62167
    lng: 22.30669
    role:
      en: >-
        After the Ottoman victory at Mohács in 1526, Hungary split apart, and the Drugeths found their chief seat on the
        line between Habsburg territory and Transylvania. They rebuilt it for artillery, setting a square palace inside
        arrow-shaped bastions and a dry moat. They also fought with religion. In 1646, under the family’s protection,
        sixty-three Orthodox priests met in the castle church and accepted the authority of the pope while keeping their
        own liturgy. This Union of Uzhhorod founded the region’s Greek Catholic Church, which later used the castle as
        its seminary.
      uk: >-
        Після османської перемоги під Могачем 1526 року Угорщина розкололася, і головна резиденція Другетів опинилася на
        межі габсбурзьких володінь і Трансильванії. Вони перебудували її з огляду на артилерію, оточивши чотирикутний
        палац стрілоподібними бастіонами та сухим ровом. Зброєю була й релігія. 1646 року під покровительством родини
        шістдесят три православні священники зібралися в замковій церкві й визнали владу папи, зберігши власний обряд.
        Ця Ужгородська унія започаткувала греко-католицьку церкву краю, яка згодом розмістила в замку свою семінарію.
    lookFor:
      en: >-
        In the grounds beside the palace, find the low ruins of the church where the union was declared.
      uk: >-
        На подвір’ї біля палацу знайдіть невисокі руїни церкви, де проголосили унію.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Uzhhorod Castle”'
        url: https://en.wikipedia.org/wiki/Uzhhorod_Castle
    works: [magocsi-2015]
    images:
      - file: uzhhorod-castle.webp
        credit: Dmytro Petishkin
        license: CC BY 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Uzhhorod_castle_%2801%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Uzhhorod_castle_%2801%29.jpg?width=1280
  - id: palanok-castle-mukachevo
    title: { en: Palanok Castle, uk: Замок Паланок }
    locality: { en: Mukachevo, uk: Мукачево }
    date: { en: 14th–17th centuries, uk: XIV–XVII ст. }
    country: UA
    kind: castle
    backdrop: hills
    lat: 48.43151
    lng: 22.68780
    role:
      en: >-
        Three courtyards climb a lone volcanic hill above the plain. Fedir Koriatovych, a prince driven out of Podillia,
        made this his seat in the 1390s, and the Rákóczis of Transylvania later ringed it with bastions. Its best-known
        commander was Ilona Zrínyi, who held it against the Habsburg army from 1685 until January 1688, after the rest
        of her husband Imre Thököly’s rebellion had collapsed. Her young son Ferenc Rákóczi lived through the siege.
        When he led his own war for Hungarian independence, Mukachevo was again the last fortress to surrender, in 1711.
      uk: >-
        Три двори піднімаються самотньою вулканічною горою над рівниною. У 1390-х тут оселився вигнаний із Поділля князь
        Федір Коріатович, а згодом трансильванські Ракоці оточили замок бастіонами. Найвідомішою його захисницею була
        Ілона Зріні: вона трималася проти габсбурзького війська від 1685 року до січня 1688-го, коли повстання її
        чоловіка Імре Текелі вже скрізь зазнало поразки. Облогу пережив і її малий син Ференц Ракоці. Коли він сам
        очолив війну за незалежність Угорщини, Мукачево знову склало зброю останнім, 1711 року.
    lookFor:
      en: >-
        In the upper courtyard, look down the well, cut through the volcanic rock to a depth greater than the height of
        the hill.
      uk: >-
        У верхньому дворі зазирніть у колодязь: його пробили у вулканічній породі на глибину, більшу за висоту самої
        гори.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Palanok Castle”'
        url: https://en.wikipedia.org/wiki/Palanok_Castle
    works: [magocsi-2015]
    images:
      - file: palanok-castle-mukachevo.webp
        credit: Sanya7901
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Palanok_Castle_in_Mukachevo_%28Main_view%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Palanok_Castle_in_Mukachevo_%28Main_view%29.jpg?width=1280
  - id: sudak-fortress
    title: { en: Genoese Fortress, uk: Генуезька фортеця }
    locality: { en: Sudak, uk: Судак }
    date: { en: 1371–1469, uk: 1371–1469 }
    country: UA
    kind: castle
    backdrop: coast
    lat: 44.84155
    lng: 34.95785
    role:
      en: >-
        Soldaia, as Italians called it, was a port where the trade of the steppe met the sea; Marco Polo’s uncle owned a
        house here. Genoa seized it in 1365 and spent a century walling a fossil coral reef above the harbour. Consuls
        served for a year, and those who finished a tower signed it. The colonial statute of 1449 shows how tightly the
        place was run, fixing the pay of a small hired garrison and ordering the gates kept shut at night. None of it
        was enough in 1475, when an Ottoman fleet swept up Genoa’s Crimean towns.
      uk: >-
        Солдая, як звали її італійці, була портом, де степова торгівля виходила до моря; тут мав будинок дядько Марко
        Поло. Генуя захопила місто 1365 року й ціле століття обводила мурами скам’янілий кораловий риф над гаванню.
        Консулів призначали на рік, і той, хто завершував вежу, лишав на ній своє ім’я. Статут колоній 1449 року
        показує, який суворий тут був лад: він визначає платню невеликої найманої залоги й велить тримати браму вночі
        замкненою. Усе це не допомогло 1475 року, коли османський флот захопив кримські міста Генуї одне за одним.
    lookFor:
      en: >-
        Look for the slabs set into the towers, each with a Latin inscription, a date and the arms of a consul.
      uk: >-
        Шукайте вмуровані у вежі плити з латинським написом, датою та гербом консула.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Crimea is Ukrainian territory occupied by Russia since 2014: governments advise against all travel, and
          entering through Russia breaks Ukrainian law.
        uk: >-
          Крим — територія України, окупована Росією від 2014 року: уряди застерігають від будь-яких поїздок, а в’їзд
          через Росію порушує українське законодавство.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Genoese fortress, Sudak”'
        url: https://en.wikipedia.org/wiki/Genoese_fortress,_Sudak
      - kind: primary
        citation: Statute of Caffa and the Genoese colonies on the Black Sea (1449)
    images:
      - file: sudak-fortress.jpg
        credit: Serhii Zysko
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%D0%93%D0%B5%D0%BD%D1%83%D0%B5%D0%B7%D1%8C%D0%BA%D0%B0_%D1%84%D0%BE%D1%80%D1%82%D0%B5%D1%86%D1%8F._%D0%9F%D0%B0%D0%BD%D0%BE%D1%80%D0%B0%D0%BC%D0%B0.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%D0%93%D0%B5%D0%BD%D1%83%D0%B5%D0%B7%D1%8C%D0%BA%D0%B0_%D1%84%D0%BE%D1%80%D1%82%D0%B5%D1%86%D1%8F._%D0%9F%D0%B0%D0%BD%D0%BE%D1%80%D0%B0%D0%BC%D0%B0.jpg?width=1280
  - id: chufut-kale
    title: { en: Chufut-Kale, uk: Чуфут-Кале }
    locality: { en: Bakhchysarai, uk: Бахчисарай }
    date: { en: Medieval–19th century, uk: Середньовіччя – XIX ст. }
    country: UA
    kind: rock-cut
    backdrop: mountains
    lat: 44.74103
    lng: 33.92447
    role:
      en: >-
        The Crimean Khanate, against which so many of these castles were built, began as a small state that needed a
        refuge itself. In the mid-15th century Haji Giray, breaking away from the Golden Horde, based himself on this
        plateau, then called Qırq Yer, with cliffs on three sides. His successors moved down to a palace at Bakhchysarai
        and used the old stronghold for valuable prisoners, among them the Muscovite commander Vasily Sheremetev, who
        spent twenty-one years in Crimean captivity. The town was left to the Karaites, Turkic-speaking followers of the
        Hebrew Bible, who lived here until the 19th century.
      uk: >-
        Кримське ханство, проти якого звели стільки цих замків, починалося як невелика держава, що сама потребувала
        сховку. У середині XV століття Хаджі Ґерай, відокремившись від Золотої Орди, осів на цьому плато з урвищами з
        трьох боків, яке тоді звалося Кирк-Єр. Його наступники перебралися вниз, до бахчисарайського палацу, а в старій
        твердині тримали цінних бранців, зокрема московського воєводу Василя Шереметєва, який пробув у кримському полоні
        двадцять один рік. Місто лишилося караїмам, тюркомовним послідовникам єврейської Біблії, які жили тут до XIX
        століття.
    lookFor:
      en: >-
        Follow the deep cart ruts in the rock street to the mausoleum of Janike, daughter of Khan Tokhtamysh, who died
        in 1437.
      uk: >-
        Ідіть глибокими коліями, вибитими в кам’яній вулиці, до мавзолею доньки хана Тохтамиша Джаніке, яка померла 1437
        року.
    uncertainty:
      level: disputed
      note:
        en: >-
          Archaeologists date the first defences either to the 6th century or to the 10th–11th centuries.
        uk: >-
          Перші укріплення археологи датують або VI, або X–XI століттями.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Crimea is Ukrainian territory occupied by Russia since 2014: governments advise against all travel, and
          entering through Russia breaks Ukrainian law.
        uk: >-
          Крим — територія України, окупована Росією від 2014 року: уряди застерігають від будь-яких поїздок, а в’їзд
          через Росію порушує українське законодавство.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Chufut-Kale”'
        url: https://en.wikipedia.org/wiki/Chufut-Kale
    works: [davies-2007]
    images:
      - file: chufut-kale.jpg
        credit: Peter Ashton
        license: Public domain
        sourceUrl: https://commons.wikimedia.org/wiki/File:Cave_City.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Cave_City.jpg?width=1280
  - id: akkerman-fortress
    title: { en: Akkerman Fortress, uk: Аккерманська фортеця }
    locality: { en: Bilhorod-Dnistrovskyi, uk: Білгород-Дністровський }
    date: { en: 14th–15th centuries, uk: XIV–XV ст. }
    country: UA
    kind: castle
    backdrop: coast
    lat: 46.20059
    lng: 30.35070
    role:
      en: >-
        The trade road from Lviv reached the sea here, on the ruins of Greek Tyras, and the princes of Moldavia
        protected their richest port with about two kilometres of walls. Sultan Bayezid II came in person to take it in
        1484, with the Crimean khan at his side. Its fall all but closed the Black Sea to anyone but the Ottomans, who
        stayed for more than three centuries. For the lands to the north, Akkerman now meant a base for Tatar raids and
        a market for captives. Cossacks attacked it repeatedly in return, by land and by boat.
      uk: >-
        Тут, на руїнах грецької Тіри, виходив до моря торговий шлях зі Львова, і молдавські господарі захистили свій
        найбагатший порт мурами завдовжки близько двох кілометрів. 1484 року здобувати його прибув сам султан Баязид II
        разом із кримським ханом. Після падіння міста Чорне море стало майже внутрішнім морем османів, які лишилися тут
        на понад три століття. Для північних земель Аккерман відтоді означав базу татарських набігів і ринок бранців.
        Козаки у відповідь не раз нападали на нього і суходолом, і на чайках.
    lookFor:
      en: >-
        Walk along the landward ditch to appreciate its depth, then cross the yards to the citadel at the edge of the
        estuary.
      uk: >-
        Пройдіть уздовж рову з боку суходолу, щоб оцінити його глибину, а тоді перетніть двори до цитаделі над самим
        лиманом.
    uncertainty:
      level: disputed
      note:
        en: >-
          The citadel, the oldest part, has been attributed to the Genoese, the Golden Horde and the Moldavians, with
          dates from the 13th to the early 15th century.
        uk: >-
          Цитадель, найдавнішу частину фортеці, приписують генуезцям, Золотій Орді або молдаванам і датують від XIII до
          початку XV століття.
    access:
      asOf: '2025-12'
      note:
        en: >-
          The Odesa region is under frequent Russian missile and drone attack, and many governments advise against all
          travel; keep off the shore, where there may be mines.
        uk: >-
          Одещина часто зазнає ударів російських ракет і дронів, і чимало урядів радять утриматися від будь-яких
          поїздок; не виходьте на узбережжя, де можуть бути міни.
    sources:
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, place 903729115'
        url: https://pleiades.stoa.org/places/903729115
      - kind: secondary
        citation: 'Wikipedia contributors, “Bilhorod-Dnistrovskyi fortress”'
        url: https://en.wikipedia.org/wiki/Bilhorod-Dnistrovskyi_fortress
    works: [davies-2007, finkel-2007]
    images:
      - file: akkerman-fortress.jpg
        credit: Haidamac
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Bilhorod_Dnistrovsky_Akkerman_Fortress_01.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Bilhorod_Dnistrovsky_Akkerman_Fortress_01.JPG?width=1280
  - id: khotyn-fortress
    title: { en: Khotyn Fortress, uk: Хотинська фортеця }
    date: { en: 13th–18th centuries, uk: XIII–XVIII ст. }
    country: UA
    kind: castle
    backdrop: hills
    lat: 48.52194
    lng: 26.49833
    role:
      en: >-
        Moldavia’s princes raised these sheer walls in the 15th century to guard a crossing of the Dnister, and the
        crossing drew armies. In September 1621 the teenage Sultan Osman II arrived with a host of well over a hundred
        thousand, meaning to conquer Poland. Entrenched around the castle were the Polish-Lithuanian army and some forty
        thousand Cossacks under Petro Sahaidachny. They held for five weeks, until the sultan made peace. Osman was
        murdered by his own janissaries the next spring, and Sahaidachny died of his wound. The Cossacks, who had
        expected rights in return, were told to disband.
      uk: >-
        Молдавські господарі звели ці прямовисні мури в XV столітті, щоб стерегти переправу через Дністер, а переправа
        притягувала армії. У вересні 1621 року сюди прийшов юний султан Осман II із понад стотисячним військом, маючи
        намір підкорити Польщу. Довкола замку окопалися польсько-литовська армія та близько сорока тисяч козаків Петра
        Сагайдачного. Вони трималися п’ять тижнів, доки султан не пішов на мир. Наступної весни Османа вбили власні
        яничари, а Сагайдачний помер від рани. Козакам, які сподівалися здобути за це права, звеліли розійтися.
    lookFor:
      en: >-
        Look at the bands of red brick set into the pale walls, forming crosses and stepped patterns like embroidery.
      uk: >-
        Роздивіться на світлих мурах смуги з червоної цегли: хрести й східчасті візерунки нагадують вишивку.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Khotyn Fortress”'
        url: https://en.wikipedia.org/wiki/Khotyn_Fortress
    works: [davies-2007]
    images:
      - file: khotyn-fortress.webp
        credit: Ryzhkov Sergey
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%D0%A5%D0%BE%D1%82%D0%B8%D0%BD%D1%81%D1%8C%D0%BA%D0%B0_%D1%84%D0%BE%D1%80%D1%82%D0%B5%D1%86%D1%8F_%D0%B2_%D0%BC%D1%96%D1%81%D1%8F%D1%87%D0%BD%D1%83_%D0%BD%D1%96%D1%87.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%D0%A5%D0%BE%D1%82%D0%B8%D0%BD%D1%81%D1%8C%D0%BA%D0%B0_%D1%84%D0%BE%D1%80%D1%82%D0%B5%D1%86%D1%8F_%D0%B2_%D0%BC%D1%96%D1%81%D1%8F%D1%87%D0%BD%D1%83_%D0%BD%D1%96%D1%87.jpg?width=1280
  - id: medzhybizh-fortress
    title: { en: Medzhybizh Fortress, uk: Меджибізька фортеця }
    date: { en: 14th–16th centuries, uk: XIV–XVI ст. }
    country: UA
    kind: castle
    backdrop: hills
    lat: 49.43654
    lng: 27.41211
    role:
      en: >-
        Tatar raiders travelled along watersheds to avoid river crossings, and Medzhybizh lay between two of their main
        routes, the Black and Kuchman trails. From about 1540 it belonged to Mikołaj Sieniawski, a professional of
        border warfare who rose to command the Polish crown army. He rebuilt the older castle on the wedge of land where
        the Buzhok joins the Southern Buh, with gun towers and a yard big enough for cavalry and refugees. Raiders
        seldom stopped to besiege such places. The garrison’s work was to shelter the district, then ride out after a
        column slowed by its captives.
      uk: >-
        Татарські загони рухалися вододілами, оминаючи переправи, а Меджибіж лежав між двома їхніми головними шляхами,
        Чорним і Кучманським. Приблизно від 1540 року ним володів Миколай Сенявський, знавець прикордонної війни, який
        дослужився до великого коронного гетьмана. Він перебудував давніший замок на мисі, де Бужок впадає в Південний
        Буг, додавши гарматні вежі й розширивши двір, що вміщав і кінноту, і втікачів. Нападники рідко спинялися для
        облоги таких твердинь. Залога мала прихистити околицю, а тоді кинутися навздогін за чамбулом, обтяженим ясиром.
    lookFor:
      en: >-
        At the eastern tip, see how the rounded lobes of the great tower let guns cover both rivers.
      uk: >-
        На східному розі зверніть увагу, як заокруглені виступи великої вежі давали гарматам змогу прострілювати обидві
        річки.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Medzhybizh Fortress”'
        url: https://en.wikipedia.org/wiki/Medzhybizh_Fortress
    works: [aftanazy-1991, davies-2007]
    images:
      - file: medzhybizh-fortress.jpg
        credit: Kminfo
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%D0%9C%D0%B5%D0%B4%D0%B6%D0%B8%D0%B1%D1%96%D0%B7%D1%8C%D0%BA%D0%B8%D0%B9_%D0%B7%D0%B0%D0%BC%D0%BE%D0%BA_0448-1.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%D0%9C%D0%B5%D0%B4%D0%B6%D0%B8%D0%B1%D1%96%D0%B7%D1%8C%D0%BA%D0%B8%D0%B9_%D0%B7%D0%B0%D0%BC%D0%BE%D0%BA_0448-1.jpg?width=1280
  - id: kamianets-podilskyi-castle
    title: { en: Kamianets-Podilskyi Castle, uk: Кам’янець-Подільська фортеця }
    date: { en: 14th–17th centuries, uk: XIV–XVII ст. }
    country: UA
    kind: castle
    backdrop: hills
    lat: 48.67333
    lng: 26.56250
    role:
      en: >-
        The river Smotrych loops round Kamianets in a canyon, and the castle plugs the only neck of land. Built up by
        the Koriatovych princes and then by Polish kings, with contributions from popes, it was called a bulwark of
        Christendom and thought impregnable. In August 1672 Sultan Mehmed IV found town and castle held by about a
        thousand soldiers and five hundred townsmen. His miners and guns needed less than two weeks. As the surrender
        was being concluded, the powder store exploded, killing hundreds. Podillia became an Ottoman province for
        twenty-seven years, and the minaret added to the town’s cathedral still stands.
      uk: >-
        Смотрич огинає Кам’янець каньйоном, а замок перекриває єдиний перешийок. Його розбудовували князі Коріатовичі,
        потім польські королі, докладали коштів і папи; твердиню звали бастіоном християнства і вважали неприступною. У
        серпні 1672 року султан Мехмед IV застав у місті й замку лише близько тисячі вояків і п’ятисот озброєних міщан.
        Його саперам і гармашам не знадобилося й двох тижнів. Коли вже домовлялися про капітуляцію, вибухнув пороховий
        склад і загинули сотні людей. Поділля на двадцять сім років стало османською провінцією, а мінарет, прибудований
        до міської катедри, стоїть і досі.
    lookFor:
      en: >-
        Walk beyond the towers to the grassy ramparts of the New Castle, added around 1620 to keep siege guns at a
        distance.
      uk: >-
        Пройдіть за вежі до порослих травою валів Нового замку, насипаних близько 1620 року, щоб тримати облогові
        гармати на відстані.
    uncertainty:
      level: disputed
      note:
        en: >-
          Documents first mention the castle in the late 14th century. Some researchers see Rus’ work in it, and a
          Daco-Roman origin has been proposed but is widely rejected.
        uk: >-
          Документи вперше згадують замок наприкінці XIV століття. Деякі дослідники бачать у ньому давньоруське
          мурування; висунуто й дако-римську гіпотезу, яку більшість відкидає.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Kamianets-Podilskyi Castle”'
        url: https://en.wikipedia.org/wiki/Kamianets-Podilskyi_Castle
    works: [davies-2007, plamenytska-2012]
    images:
      - file: kamianets-podilskyi-castle.webp
        credit: Rbrechko
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:68-104-9007_Kamianets-Podilskyi_Fortress_RB_18_2.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/68-104-9007_Kamianets-Podilskyi_Fortress_RB_18_2.jpg?width=1280
  - id: terebovlia-castle
    title: { en: Terebovlia Castle, uk: Теребовлянський замок }
    date: { en: c. 1631, uk: бл. 1631 }
    country: UA
    kind: ruins
    backdrop: hills
    lat: 49.29939
    lng: 25.68328
    role:
      en: >-
        With Kamianets lost, small castles found themselves in the front line. In September 1675 an Ottoman and Tatar
        army surrounded this one, rebuilt some forty years earlier on the hill of an old Rus’ capital. Jan Samuel
        Chrzanowski had about eighty soldiers, a few gentry and some two hundred peasants and townsmen. When there was
        talk of surrender, the story goes, his wife Anna Dorota produced two knives and promised to use one on him and
        one on herself. They held out for more than two weeks, until King Jan Sobieski’s approach lifted the siege.
        Parliament made Chrzanowski a nobleman the following year.
      uk: >-
        Після втрати Кам’янця на передовій опинилися малі замки. У вересні 1675 року османсько-татарське військо оточило
        Теребовлянський, відбудований років за сорок до того на горі давньої княжої столиці. Ян Самуель Хшановський мав
        близько вісімдесяти вояків, жменю шляхти та зо дві сотні селян і міщан. Коли заговорили про здачу, його дружина
        Анна Дорота, за переказом, вихопила два ножі й пообіцяла одним заколоти чоловіка, а другим себе. Оборонці
        протрималися понад два тижні, доки наближення короля Яна Собеського не змусило ворога зняти облогу. Наступного
        року сейм надав Хшановському шляхетство.
    lookFor:
      en: >-
        Find the massive rounded tower at the castle’s narrow end and look through its gunports to gauge the thickness
        of the walls.
      uk: >-
        Знайдіть масивну заокруглену вежу у вузькому кінці замку й зазирніть у її бійниці, щоб оцінити товщину мурів.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Terebovlia Castle”'
        url: https://en.wikipedia.org/wiki/Terebovlia_Castle
    works: [aftanazy-1991, davies-2007]
    images:
      - file: terebovlia-castle.jpg
        credit: Zysko serhii
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%D0%9F%D0%B0%D0%BD%D0%BE%D1%80%D0%B0%D0%BC%D0%B0_%D1%81%D1%82%D1%96%D0%BD_%D0%B7%D0%B0%D0%BC%D0%BA%D1%83_%D0%B7_%D0%BF%D0%B0%D0%BC%D1%8F%D1%82%D0%BD%D0%B8%D0%BA%D0%BE%D0%BC.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%D0%9F%D0%B0%D0%BD%D0%BE%D1%80%D0%B0%D0%BC%D0%B0_%D1%81%D1%82%D1%96%D0%BD_%D0%B7%D0%B0%D0%BC%D0%BA%D1%83_%D0%B7_%D0%BF%D0%B0%D0%BC%D1%8F%D1%82%D0%BD%D0%B8%D0%BA%D0%BE%D0%BC.jpg?width=1280
  - id: okopy-holy-trinity-ramparts
    title: { en: Ramparts of the Holy Trinity, uk: Окопи Святої Трійці }
    locality: { en: Okopy, uk: Окопи }
    date: { en: '1692', uk: '1692' }
    country: UA
    kind: gate
    backdrop: hills
    lat: 48.53890
    lng: 26.41500
    role:
      en: >-
        Sobieski saved Vienna but could never retake Kamianets, so he tried to starve it. In 1692 Hetman Stanisław
        Jabłonowski threw two lines of earthworks across the narrow ridge between the Dnister and the Zbruch, some
        twenty kilometres from the Ottoman garrison. Cliffs protected the other sides. From here cavalry ambushed the
        supply convoys coming from Moldavia. The blockade made life in Kamianets miserable, although it was diplomats
        who recovered the town, at the Peace of Karlowitz in 1699. The fort saw action again in 1769, when Casimir
        Pulaski defended it against Russian troops.
      uk: >-
        Собеський урятував Відень, але повернути Кам’янець силою так і не зміг, тож спробував узяти його голодом. 1692
        року гетьман Станіслав Яблоновський перегородив двома лініями валів вузький хребет між Дністром і Збручем,
        кілометрів за двадцять від османської залоги. З інших боків укріплення захищали урвища. Звідси кіннота
        перехоплювала валки з припасами, що йшли з Молдавії. Блокада дуже дошкуляла Кам’янцю, проте повернули місто
        дипломати, за Карловицьким миром 1699 року. Знову воювати фортеці довелося 1769 року, коли Казимир Пуласький
        боронив її від російських військ.
    lookFor:
      en: >-
        Walk the village road from the Lviv Gate to the Kamianets Gate, and you have crossed the entire fortress.
      uk: >-
        Пройдіть сільською дорогою від Львівської брами до Кам’янецької, і ви перетнете всю фортецю.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Okopy Castle”'
        url: https://en.wikipedia.org/wiki/Okopy_Castle
    works: [davies-2007]
    images:
      - file: okopy-holy-trinity-ramparts.jpg
        credit: Rbrechko
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Okopy_Shafts_RB.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Okopy_Shafts_RB.jpg?width=1280
  - id: olesko-castle
    title: { en: Olesko Castle, uk: Олеський замок }
    date: { en: 14th–17th centuries, uk: XIV–XVII ст. }
    country: UA
    kind: castle
    backdrop: hills
    lat: 49.96834
    lng: 24.90056
    role:
      en: >-
        Poland and Lithuania fought for generations over this knoll in the marshes, on the border of Halychyna and
        Volhynia. Once the two were united it ceased to be a border post. After 1605 Jan Daniłowicz turned the oval ring
        of walls into a residence, with larger windows and carved doorways. Mykhailo Khmelnytsky, father of the future
        Cossack hetman, was in his service. In 1629 Daniłowicz’s daughter gave birth here to Jan Sobieski, during a
        thunderstorm and a Tatar raid according to the family story. The boy became the king who spent his life fighting
        on this frontier.
      uk: >-
        За цей пагорб серед боліт на межі Галичини й Волині Польща та Литва воювали кілька поколінь. Коли вони
        об’єдналися, замок перестав бути прикордонним. Після 1605 року Іван Данилович перетворив овальне кільце мурів на
        резиденцію з більшими вікнами та різьбленими порталами. У нього служив Михайло Хмельницький, батько майбутнього
        козацького гетьмана. 1629 року донька Даниловича народила тут Яна Собеського, за родинним переказом, під час
        грози й татарського набігу. Хлопчик став королем, який усе життя воював на цьому пограниччі.
    lookFor:
      en: >-
        Circle the hill to see how the palace walls curve, still following the medieval enclosure beneath them.
      uk: >-
        Обійдіть пагорб і зверніть увагу, як вигинаються стіни палацу, повторюючи обрис середньовічних мурів.
    reconstruction:
      en: >-
        An earthquake in 1838, two wars and a fire in 1951 left a shell. It was rebuilt as a museum, opened in 1975 with
        collections brought from elsewhere.
      uk: >-
        Після землетрусу 1838 року, двох воєн і пожежі 1951 року лишилися самі стіни. Замок відбудували й 1975 року
        відкрили як музей зі збірками, привезеними з інших місць.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Olesko Castle”'
        url: https://en.wikipedia.org/wiki/Olesko_Castle
    works: [aftanazy-1991]
    images:
      - file: olesko-castle.jpg
        credit: Lestat (Jan Mehlich)
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Olesko_-_Zamek_02.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Olesko_-_Zamek_02.jpg?width=1280
  - id: zbarazh-castle
    title: { en: Zbarazh Castle, uk: Збаразький замок }
    date: { en: c. 1620–1631, uk: бл. 1620–1631 }
    country: UA
    kind: bastion
    backdrop: hills
    lat: 49.66336
    lng: 25.78536
    role:
      en: >-
        Prince Krzysztof Zbaraski, who had studied in Italy, asked the Venetian architect Vincenzo Scamozzi for a
        fortified palace. What the Flemish engineer Hendrik van Peene built for him and his brother was plainer and
        tougher: a villa inside a square of casemated ramparts with four bastions. The test came in July 1649. Bohdan
        Khmelnytsky’s Cossacks and the Crimean khan trapped a Polish army under Jeremi Wiśniowiecki in the castle and
        the camp around it, where in six weeks the defenders were reduced to eating their horses. The siege ended with
        the Treaty of Zboriv, in which the king first recognised a self-governing Cossack territory.
      uk: >-
        Князь Криштоф Збаразький, який навчався в Італії, замовив проєкт укріпленого палацу венеційському архітекторові
        Вінченцо Скамоцці. Те, що збудував для нього та його брата фламандський інженер Генріх ван Пеєн, вийшло
        простішим і міцнішим: вілла у квадраті валів із казематами й чотирма бастіонами. Випробування настало в липні
        1649 року. Козаки Богдана Хмельницького разом із кримським ханом замкнули польське військо Яреми Вишневецького в
        замку й таборі довкола нього, і за шість тижнів обложеним довелося їсти власних коней. Облога завершилася
        Зборівським договором, у якому король уперше визнав самоврядну козацьку територію.
    lookFor:
      en: >-
        From outside the ditch, notice how little of the palace shows above the ramparts for a gunner to aim at.
      uk: >-
        Станьте за ровом і зауважте, як мало палацу видно над валами: гармашеві майже нема куди цілити.
    reconstruction:
      en: >-
        The palace and bastions were already ruinous when Russian troops wrecked the castle in 1914. Rebuilding began in
        the 1930s and resumed for the museum reserve founded in 1994.
      uk: >-
        Палац і бастіони вже були напівзруйновані, коли 1914 року замок сплюндрували російські війська. Відбудову почали
        в 1930-х і продовжили для заповідника, створеного 1994 року.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Zbarazh Castle”'
        url: https://en.wikipedia.org/wiki/Zbarazh_Castle
    works: [aftanazy-1991, davies-2007]
    images:
      - file: zbarazh-castle.jpg
        credit: Konstantin Brizhnichenko
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%D0%97%D0%B1%D0%B0%D1%80%D0%B0%D0%B7%D1%8C%D0%BA%D0%B8%D0%B9_%D0%B7%D0%B0%D0%BC%D0%BE%D0%BA_DSC7849.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%D0%97%D0%B1%D0%B0%D1%80%D0%B0%D0%B7%D1%8C%D0%BA%D0%B8%D0%B9_%D0%B7%D0%B0%D0%BC%D0%BE%D0%BA_DSC7849.jpg?width=1280
  - id: zolochiv-castle
    title: { en: Zolochiv Castle, uk: Золочівський замок }
    date: { en: 1634–1636, uk: 1634–1636 }
    country: UA
    kind: palace
    backdrop: hills
    lat: 49.80201
    lng: 24.90624
    role:
      en: >-
        Jakub Sobieski, the future king’s father, chose the Dutch system: earth ramparts faced with stone, cheap to
        raise and hard to breach. Behind them he built a comfortable house, with fireplaces and privies flushed by
        rainwater from the roof. The Ottomans took it in 1672. Jan Sobieski repaired it, and the round pavilion known as
        the Chinese Palace is associated with his French queen, Marie Casimire. Later states found the walls useful for
        a prison. In June 1941 the Soviet NKVD murdered more than six hundred inmates here; days later German troops and
        local people massacred the town’s Jews at the same spot.
      uk: >-
        Якуб Собеський, батько майбутнього короля, обрав голландську систему: земляні вали, обкладені каменем, які
        дешево насипати й важко пробити. За ними він звів зручний дім із камінами та вбиральнями, що їх промивала дощова
        вода з даху. 1672 року замок узяли османи. Ян Собеський відбудував його, а круглий павільйон, відомий як
        Китайський палац, пов’язують із його дружиною, француженкою Марією Казимирою. Пізнішим державам ці мури
        знадобилися для в’язниці. У червні 1941 року НКВС убив тут понад шістсот в’язнів, а за кілька днів на тому
        самому місці німецькі військові та місцеві мешканці вчинили масове вбивство євреїв міста.
    lookFor:
      en: >-
        Follow the ramparts to a sentry turret at the tip of a bastion, and see how much earth is packed behind the
        stone facing.
      uk: >-
        Пройдіть валами до сторожової вежки на розі бастіону й погляньте, яка товща землі лежить за кам’яним
        облицюванням.
    reconstruction:
      en: >-
        After use as a barracks, prison and college, the palaces were remade as a museum from 1986. The ravelin and
        bridge before the gate are reconstructions.
      uk: >-
        Палаци, що побували казармою, в’язницею та училищем, від 1986 року відновлювали під музей. Равелін і міст перед
        брамою — реконструкції.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Zolochiv Castle”'
        url: https://en.wikipedia.org/wiki/Zolochiv_Castle
    works: [aftanazy-1991]
    images:
      - file: zolochiv-castle.jpg
        credit: Oprysnyk
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%D0%97%D0%B0%D0%BC%D0%BE%D0%BA_%D0%97%D0%BE%D0%BB%D0%BE%D1%87%D1%96%D0%B213.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%D0%97%D0%B0%D0%BC%D0%BE%D0%BA_%D0%97%D0%BE%D0%BB%D0%BE%D1%87%D1%96%D0%B213.jpg?width=1280
  - id: pidhirtsi-castle
    title: { en: Pidhirtsi Castle, uk: Підгорецький замок }
    date: { en: 1635–1640, uk: 1635–1640 }
    country: UA
    kind: palace
    backdrop: hills
    lat: 49.94310
    lng: 24.98350
    role:
      en: >-
        Stanisław Koniecpolski, commander of the Polish crown army, had fought Swedes, Tatars and Cossacks and spent
        three years as a prisoner in Constantinople. He built Pidhirtsi to rest in. It shows bastions and a moat to the
        road, but on the other side three storeys of windows open on to the terraces of a lost Italian garden and the
        plain of Volhynia. The defences have become a pedestal. He died in 1646, with the frontier apparently pacified,
        two years before Khmelnytsky’s rising. Later owners, the Rzewuskis, filled the rooms with paintings and armour;
        war and a fire in 1956 left them bare.
      uk: >-
        Великий коронний гетьман Станіслав Конецпольський воював зі шведами, татарами й козаками і три роки пробув у
        константинопольському полоні. Підгірці він збудував для відпочинку. До дороги замок повернутий бастіонами й
        ровом, зате з другого боку три поверхи вікон дивляться на тераси колишнього італійського саду та волинську
        рівнину. Укріплення тут стали постаментом. Гетьман помер 1646 року, коли пограниччя здавалося втихомиреним, за
        два роки до повстання Хмельницького. Пізніші власники, Жевуські, наповнили зали картинами й обладунками; війни
        та пожежа 1956 року лишили голі стіни.
    lookFor:
      en: >-
        Read the Latin tablet over the gate, which says that war’s labours lead to victory, victory to triumph and
        triumph to rest.
      uk: >-
        Прочитайте латинський напис над брамою: вінець ратних трудів — перемога, перемоги — тріумф, а тріумфу —
        відпочинок.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The palace is usually attributed to Andrea dell’Aqua and the bastions to Guillaume de Beauplan, but neither
          attribution is securely documented.
        uk: >-
          Палац зазвичай приписують Андреа дель Акві, а бастіони — Гійомові де Боплану, проте надійних документальних
          підтверджень немає.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts. The palace is under restoration and only parts are open.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги. Палац реставрують, тож відкрито лише частину приміщень.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Pidhirtsi Castle”'
        url: https://en.wikipedia.org/wiki/Pidhirtsi_Castle
    works: [beauplan-1660, aftanazy-1991]
    images:
      - file: pidhirtsi-castle.jpg
        credit: Lestat (Jan Mehlich)
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Podhorce_-_Zamek_01A.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Podhorce_-_Zamek_01A.jpg?width=1280
