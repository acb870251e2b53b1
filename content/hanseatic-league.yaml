# yaml-language-server: $schema=./collection.schema.json
id: hanseatic-league
order: 22
tier: premium
title: { en: The Hanseatic League, uk: Ганзейський союз }
era: { en: 1159–1669, uk: 1159–1669 }
region: { en: Baltic and North Sea, uk: Балтика й Північне море }
hue: 345
cover: holstentor-lubeck
intro:
  en: >-
    The Hansa had no founding charter, no standing army and no agreed list of members, yet it could blockade a kingdom
    and win. It began as bands of German merchants travelling together for safety, and grew into a network of some two
    hundred towns bound by kinship, shared law and the Low German language. Its fortunes came from plain goods: salt,
    herring, grain, wax, cloth. This journey follows those cargoes from Lübeck along the Baltic, among brick churches
    and stepped gables, and out to the trading posts in Bruges, London and Bergen. It ends with the rise of states
    strong enough to say no.
  uk: >-
    Ганза не мала ні установчої грамоти, ні постійного війська, ні узгодженого переліку членів, а проте могла взяти в
    блокаду ціле королівство й перемогти. Вона почалася з гуртів німецьких купців, які задля безпеки мандрували разом, і
    виросла в мережу близько двохсот міст, поєднаних родинними зв’язками, спільним правом і нижньонімецькою мовою.
    Багатство їй давав простий крам: сіль, оселедці, збіжжя, віск, сукно. Ця подорож іде за вантажами від Любека вздовж
    Балтики, повз цегляні храми й східчасті фронтони, до контор у Брюгге, Лондоні та Бергені. А завершується вона появою
    держав, досить сильних, щоб сказати купцям «ні».
chapters:
  - id: salt-herring-and-the-cog
    title: { en: 'Salt, herring and the cog', uk: 'Сіль, оселедець і ког' }
    summary:
      en: >-
        A new port, a salt spring, a shoal of fish and a roomy ship add up to a business.
      uk: >-
        Новий порт, соляне джерело, косяки риби й місткий корабель разом дають прибуткову справу.
    places: [holstentor-lubeck, st-marys-church-lubeck, luneburg-saltworks, falsterbohus, bremen-cog]
  - id: east-along-the-baltic
    title: { en: East along the Baltic, uk: На схід уздовж Балтики }
    summary:
      en: >-
        Merchants follow furs, wax and grain eastwards, often beside crusaders, and build towns that look like home.
      uk: >-
        Купці йдуть на схід по хутро, віск і збіжжя, часто пліч-о-пліч із хрестоносцями, і будують міста, схожі на
        рідні.
    places:
      - drotten-church-visby
      - house-of-the-blackheads-riga
      - tallinn-town-hall
      - torun-cathedral
      - malbork-castle
      - artus-court-gdansk
  - id: trading-posts-abroad
    title: { en: Trading posts abroad, uk: Контори на чужині }
    summary:
      en: >-
        In other rulers’ cities the Hansa lives on privileges, and defends them by threatening to leave.
      uk: >-
        У містах чужих володарів Ганза живе з привілеїв і боронить їх погрозами виїхати.
    places: [belfry-of-bruges, steelyard-london, bryggen-bergen, house-of-perkunas-kaunas]
  - id: war-pride-and-decline
    title: { en: 'War, pride and decline', uk: 'Війна, гординя й занепад' }
    summary:
      en: >-
        The towns defeat a king of Denmark and celebrate in brick and stone. Then kings, and Dutch skippers, learn to do
        without them.
      uk: >-
        Міста перемагають данського короля й увічнюють тріумф у цеглі та камені. Потім королі й голландські шкіпери
        вчаться обходитися без них.
    places: [visby-city-wall, st-nicholas-church-stralsund, bremen-town-hall, kronborg-castle, hammershus]
bibliography:
  hoehlbaum-1876:
    kind: primary
    citation: 'Konstantin Höhlbaum (ed.), Hansisches Urkundenbuch, vol. 1 (1876)'
  dollinger-1970:
    kind: secondary
    citation: 'Philippe Dollinger, The German Hansa (Stanford University Press, 1970)'
  harreld-2015:
    kind: secondary
    citation: 'Donald J. Harreld (ed.), A Companion to the Hanseatic League (Brill, 2015)'
  hammel-kiesow-2000:
    kind: secondary
    citation: 'Rolf Hammel-Kiesow, Die Hanse (C. H. Beck, 2000)'
  gaimster-2005:
    kind: archaeological
    citation: 'David Gaimster, “A Parallel History: The Archaeology of Hanseatic Urban Culture in the Baltic c. 1200–1600”, World Archaeology 37(3) (2005)'
places:
  - id: holstentor-lubeck
    title: { en: Holstentor, uk: Гольштейнська брама }
    locality: { en: Lübeck, uk: Любек }
    date: { en: 1464–1478, uk: 1464–1478 }
    country: DE
    kind: gate
    backdrop: coast
    lat: 53.86620
    lng: 10.67970
    role:
      en: >-
        Refounded by Henry the Lion in 1159, Lübeck gave German merchants their own port on the Baltic. The road through
        this gate led to Hamburg, some sixty kilometres away, and goods carted along it avoided the dangerous voyage
        round Jutland. That short cut made Lübeck the hinge of northern trade and the usual meeting place of the
        Hanseatic towns. The city’s master builder Hinrich Helmstede gave the gate two faces: thick walls and gun ports
        towards Danish-ruled Holstein, rows of ornamental windows towards home. It began sinking into the marsh at once.
        In 1863 it escaped demolition by a single vote.
      uk: >-
        Любек, наново заснований Генріхом Левом 1159 року, дав німецьким купцям власний порт на Балтиці. Дорога крізь цю
        браму вела до Гамбурга, кілометрів за шістдесят, і товари, перевезені нею, оминали небезпечне плавання довкола
        Ютландії. Цей короткий шлях зробив Любек осердям північної торгівлі та звичним місцем з’їздів ганзейських міст.
        Міський будівничий Гінріх Гельмштеде дав брамі два обличчя: товсті мури з гарматними бійницями дивляться на
        підвладний Данії Гольштейн, а ряди ошатних вікон — на місто. Брама одразу почала грузнути в болоті. 1863 року її
        врятувала від знесення перевага в один голос.
    lookFor:
      en: >-
        See how the two towers lean towards each other, then look beside the gate for the row of gabled salt warehouses.
      uk: >-
        Подивіться, як дві вежі хиляться одна до одної, а тоді знайдіть поруч із брамою ряд соляних комор із гострими
        фронтонами.
    reconstruction:
      en: >-
        The gables are conjectural designs from the restoration completed in 1871, when much of the terracotta ornament
        was also replaced.
      uk: >-
        Фронтони відтворено за здогадом під час реставрації, завершеної 1871 року; тоді ж замінили чимало теракотових
        оздоб.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Hanseatic City of Lübeck”'
        url: https://whc.unesco.org/en/list/272
      - kind: secondary
        citation: 'Wikipedia contributors, “Holsten Gate”'
        url: https://en.wikipedia.org/wiki/Holsten_Gate
    works: [dollinger-1970, hammel-kiesow-2000]
    images:
      - file: holstentor-lubeck.webp
        credit: Christian Wolf (www.c-w-design.de)
        license: CC BY-SA 3.0 de
        sourceUrl: https://commons.wikimedia.org/wiki/File:Holstentor_in_L%C3%BCbeck_2015.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Holstentor_in_L%C3%BCbeck_2015.jpg?width=1280
  - id: st-marys-church-lubeck
    title: { en: St Mary’s Church, uk: Церква Святої Марії }
    locality: { en: Lübeck, uk: Любек }
    date: { en: c. 1250–1350, uk: бл. 1250–1350 }
    country: DE
    kind: gothic-church
    backdrop: coast
    lat: 53.86770
    lng: 10.68500
    role:
      en: >-
        Lübeck’s merchants built their parish church beside the town hall, on the highest ground, and made sure that it
        outdid the bishop’s cathedral. They had seen the Gothic of France and Flanders but had no building stone, so
        their masons translated it into brick, with vaults 38 metres high and twin spires of 125. The council kept its
        charters here, and the companies trading to Bergen, Novgorod and Scania had their own altars or pews. Dozens of
        churches around the Baltic took St Mary’s as their model, so that a sailor could recognise a Hanseatic town from
        the sea.
      uk: >-
        Любецькі купці поставили свою парафіяльну церкву біля ратуші, на найвищому місці, і подбали, щоб вона
        перевершила єпископський собор. Вони бачили готику Франції та Фландрії, але будівельного каменю не мали, тож
        муляри переклали її мовою цегли: склепіння сягають 38 метрів, а два шпилі — 125. Рада зберігала тут грамоти, а
        товариства, що торгували з Бергеном, Новгородом і Сконе, мали власні вівтарі чи лави. Десятки храмів довкола
        Балтики взяли цю церкву за взірець, тож моряк упізнавав ганзейське місто ще з моря.
    lookFor:
      en: >-
        Under the south tower, the bells lie smashed into the floor where they fell in 1942.
      uk: >-
        Під південною вежею лежать розбиті дзвони, вгрузлі в підлогу там, де вони впали 1942 року.
    reconstruction:
      en: >-
        The church burned out in the British air raid of March 1942. Its roofs, spires and damaged vaults were rebuilt
        in 1947–1959.
      uk: >-
        Церква вигоріла під час британського авіанальоту в березні 1942 року. Дахи, шпилі та пошкоджені склепіння
        відбудували в 1947–1959 роках.
    access:
      asOf: '2026-02'
      note:
        en: >-
          The interior is being restored over several years, with a period of complete closure announced from October
          2026; check before you go.
        uk: >-
          Реставрація інтер’єру триватиме кілька років, і з жовтня 2026 року церкву планують на певний час зачинити
          повністю; уточніть перед поїздкою.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Hanseatic City of Lübeck”'
        url: https://whc.unesco.org/en/list/272
      - kind: secondary
        citation: 'Wikipedia contributors, “St. Mary’s Church, Lübeck”'
        url: https://en.wikipedia.org/wiki/St._Mary%27s_Church,_L%C3%BCbeck
    works: [dollinger-1970]
  - id: luneburg-saltworks
    title: { en: Lüneburg Saltworks, uk: Люнебурзька солеварня }
    locality: { en: German Salt Museum, uk: Німецький музей солі }
    date: { en: 956–1980, uk: 956–1980 }
    country: DE
    kind: longhouse
    backdrop: forest
    lat: 53.24330
    lng: 10.40170
    role:
      en: >-
        The Church forbade meat on about a third of the days in the year, and fish could not travel without salt. The
        Baltic is too fresh to supply it, but under Lüneburg rose a spring of almost saturated brine. First recorded in
        956, the works grew to 54 boiling huts with four lead pans each, fired day and night and yielding around 20,000
        tonnes a year at their peak. The salt went north to Lübeck, from 1398 by canal. Cheaper sea salt from France
        eventually broke the trade, though boiling went on until 1980; the site is now a museum.
      uk: >-
        Приблизно третину днів у році Церква забороняла їсти м’ясо, а рибу без солі далеко не повезеш. Балтика для
        солеваріння надто прісна, зате під Люнебургом било джерело майже насиченої ропи. Солеварня, уперше згадана 956
        року, розрослася до 54 варниць із чотирма свинцевими панвами в кожній; вогонь горів удень і вночі, і в найкращі
        часи тут добували близько 20 тисяч тонн на рік. Сіль везли на північ до Любека, від 1398 року каналом. Зрештою
        торгівлю підірвала дешевша морська сіль із Франції, хоча виварювали тут до 1980 року; тепер це музей.
    lookFor:
      en: >-
        After the museum, walk into the old streets to the north, where houses tilt and bulge because the salt beneath
        them was pumped away.
      uk: >-
        Після музею пройдіться старими вулицями на північ: будинки там перекошені й випнуті, бо сіль з-під них викачали.
    reconstruction:
      en: >-
        The medieval huts are gone. The surviving works are of the 19th and 20th centuries, and the boiling hut shown to
        visitors is a recreation for the museum.
      uk: >-
        Середньовічні варниці не збереглися. Уцілілі споруди походять із XIX–XX століть, а варницю, яку показують
        відвідувачам, відтворено для музею.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “German Salt Museum”'
        url: https://en.wikipedia.org/wiki/German_Salt_Museum
    works: [dollinger-1970, harreld-2015]
  - id: falsterbohus
    title: { en: Falsterbohus, uk: Фальстербугус }
    locality: { en: Falsterbo, uk: Фальстербу }
    date: { en: 13th–16th centuries, uk: XIII–XVI ст. }
    country: SE
    kind: ruins
    backdrop: coast
    lat: 55.38623
    lng: 12.82923
    role:
      en: >-
        This sandy spit is where the salt met the fish. Late each summer herring crowded into the Sound, and thousands
        of fishermen, gutters, coopers and traders gathered for the Scania Market. Each Hanseatic town had its own plot,
        with booths and a bailiff who applied the law of home. The Danish king’s officers watched from this castle and
        collected dues that were among the crown’s best income. The towns destroyed it in 1311, and after 1370 held its
        successor for fifteen years. When the herring trade shifted to the North Sea the market withered, and in 1596
        the castle was given up for stone.
      uk: >-
        На цій піщаній косі сіль зустрічалася з рибою. Наприкінці кожного літа в Ересунн заходили косяки оселедця, і
        тисячі рибалок, чистильниць риби, бондарів та купців з’їжджалися на Сконський ярмарок. Ганзейські міста мали тут
        власні ділянки з ятками й фогтом, який судив за правом рідного міста. Урядники данського короля наглядали за
        всім із цього замку й збирали мито, одне з головних джерел доходу корони. 1311 року міста зруйнували замок, а
        після 1370-го п’ятнадцять років тримали відбудований. Коли промисел перемістився в Північне море, ярмарок
        занепав, і 1596 року замок віддали на камінь.
    lookFor:
      en: >-
        Find the square footing of the central tower, then trace the inner moat in the reeds; the outer one shows only
        to the south and east.
      uk: >-
        Знайдіть квадратний підмурок головної вежі, а тоді простежте в очереті внутрішній рів; зовнішній видно лише з
        півдня та сходу.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The pin marks the low castle ruin near the shore. The large building also called Falsterbohus is a former
          hotel of 1908.
        uk: >-
          Позначка вказує на невисокі руїни замку біля берега. Велика будівля з тією самою назвою — колишній готель 1908
          року.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Falsterbohus”'
        url: https://sv.wikipedia.org/wiki/Falsterbohus
    works: [dollinger-1970, harreld-2015]
    images:
      - file: falsterbohus.jpg
        credit: Hedning
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Falsterbohus_ruin.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Falsterbohus_ruin.jpg?width=1280
  - id: bremen-cog
    title: { en: Bremen Cog, uk: Бременський ког }
    locality: { en: Bremerhaven, uk: Бремергафен }
    date: { en: c. 1380, uk: бл. 1380 }
    country: DE
    kind: ship
    backdrop: coast
    lat: 53.53990
    lng: 8.57706
    role:
      en: >-
        Until dredgers struck this wreck in the Weser in 1962, the Hansa’s workhorse was known mainly from pictures on
        town seals. Tree rings show that its oak was felled in 1378. It seems to have been swept from the shipyard by a
        flood before it was finished, and never carried a cargo. About 23 metres long, flat-bottomed and high-sided,
        with a single square sail, it could have moved 80 to 90 tonnes with a crew of about ten. That ratio made it
        profitable to ship cheap, bulky things such as grain, beer and timber across a sea.
      uk: >-
        Доки 1962 року землечерпалка не натрапила на це судно у Везері, головного трудівника Ганзи знали переважно із
        зображень на міських печатках. Річні кільця свідчать, що дуби для нього зрубали 1378 року. Схоже, повінь зірвала
        його з верфі ще недобудованим, і вантажу воно так і не возило. Завдовжки близько 23 метрів, пласкодонне, з
        високими бортами й одним прямим вітрилом, воно могло б брати 80–90 тонн, маючи лише з десяток людей команди. За
        такого співвідношення ставало вигідно возити морем дешевий і громіздкий крам: збіжжя, пиво, деревину.
    lookFor:
      en: >-
        In the German Maritime Museum’s cog hall, compare the bottom planks, laid edge to edge, with the overlapping
        planks of the sides.
      uk: >-
        У залі кога в Німецькому морському музеї порівняйте дошки днища, покладені впритул, із дошками бортів, набраними
        внапуск.
    uncertainty:
      level: disputed
      note:
        en: >-
          The wreck was named from its likeness to ships on seals. Historians disagree over whether “cog” meant this way
          of building or any large cargo ship.
        uk: >-
          Судно назвали когом за схожістю із зображеннями на печатках. Історики сперечаються, чи означало це слово саме
          таку конструкцію, чи будь-який великий вантажний корабель.
    reconstruction:
      en: >-
        The hull was reassembled from some 2,000 pieces in the 1970s, then soaked in preservative for nearly two decades
        and unveiled in 2000.
      uk: >-
        Корпус зібрали в 1970-х роках із приблизно 2000 уламків, потім майже два десятиліття просочували консервантом і
        відкрили для огляду 2000 року.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Bremen cog”'
        url: https://en.wikipedia.org/wiki/Bremen_cog
    works: [dollinger-1970]
  - id: drotten-church-visby
    title: { en: Drotten Church Ruin, uk: Руїни церкви Дроттен }
    locality: { en: Visby, uk: Вісбю }
    date: { en: 13th century, uk: XIII ст. }
    country: SE
    kind: ruins
    backdrop: coast
    lat: 57.64176
    lng: 18.29520
    role:
      en: >-
        Gotland’s farmers were sailing to Novgorod long before the Germans came. In 1161 Henry the Lion confirmed a
        peace between the two groups, and the association of German merchants visiting Gotland became one of the seeds
        of the Hansa. Many settled in Visby, which for a century rivalled Lübeck and kept the treasure chest of the
        Novgorod trading post. Furs and wax paid for more than a dozen stone churches in one small town. This one, built
        about 1240 for a German parish and known by an old Norse word for the Lord, was abandoned at the Reformation,
        when Visby no longer needed so many.
      uk: >-
        Готландські селяни плавали до Новгорода задовго до появи німців. 1161 року Генріх Лев затвердив мир між ними, і
        товариство німецьких купців, що відвідували Готланд, стало одним із зародків Ганзи. Багато хто осів у Вісбю, яке
        ціле століття змагалося з Любеком і зберігало скарбницю новгородської контори. На гроші від хутра й воску в
        невеликому місті звели понад десяток мурованих храмів. Цей, зведений близько 1240 року для німецької парафії й
        названий давньоскандинавським словом, що означає «Господь», покинули за Реформації, коли змалілому місту стільки
        церков було вже ні до чого.
    lookFor:
      en: >-
        Look across the lane to the ruin of St Lars, a second full-sized church only a few steps away.
      uk: >-
        Погляньте через вуличку на руїни церкви Святого Ларса: ще один великий храм стоїть за кілька кроків.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Hanseatic Town of Visby”'
        url: https://whc.unesco.org/en/list/731
      - kind: secondary
        citation: 'Wikidata contributors, item Q10659436'
        url: https://www.wikidata.org/wiki/Q10659436
    works: [hoehlbaum-1876, dollinger-1970]
    images:
      - file: drotten-church-visby.webp
        credit: ArildV
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Drotten_September_2024_01.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Drotten_September_2024_01.jpg?width=1280
  - id: house-of-the-blackheads-riga
    title: { en: House of the Blackheads, uk: Будинок Чорноголових }
    locality: { en: Riga, uk: Рига }
    date: { en: from 1334, uk: з 1334 }
    country: LV
    kind: townhouse
    backdrop: coast
    lat: 56.94720
    lng: 24.10692
    role:
      en: >-
        Bishop Albert founded Riga in 1201 with crusaders and merchants shipped from Lübeck, at the mouth of the river
        road to Polatsk and Smolensk. Young men were sent out here to learn the trade, and those still unmarried joined
        the Brotherhood of Blackheads, whose emblem was the head of the African saint Maurice. From the 15th century
        they rented this hall, first mentioned in 1334, for banquets and carnival revels governed by detailed rules.
        Business ran on trust between people who had drunk together. The ornate Dutch-style gable came later, and the
        brotherhood stayed until 1939.
      uk: >-
        Єпископ Альберт заснував Ригу 1201 року разом із хрестоносцями й купцями, що припливли з Любека, на початку
        річкового шляху до Полоцька та Смоленська. Сюди посилали юнаків учитися торгівлі, і неодружені вступали до
        братства Чорноголових, емблемою якого була голова африканського святого Маврикія. Від XV століття вони винаймали
        цей дім, уперше згаданий 1334 року, для бенкетів і карнавальних гулянь за докладним статутом. Торгівля трималася
        на довірі між людьми, які разом пили. Пишний фронтон у нідерландському стилі з’явився пізніше, а братство
        залишалося тут до 1939 року.
    lookFor:
      en: >-
        Go down to the cellars, the only original part, which lay buried under the square for half a century.
      uk: >-
        Спустіться в підвали, єдину автентичну частину будинку, що пів століття пролежала засипаною під площею.
    reconstruction:
      en: >-
        Shelled in 1941 and demolished by the Soviet authorities in 1948, the house was built anew above ground in
        1996–1999.
      uk: >-
        Будинок, розбитий обстрілом 1941 року й знесений радянською владою 1948-го, наново звели над підвалами в
        1996–1999 роках.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Riga”'
        url: https://whc.unesco.org/en/list/852
      - kind: secondary
        citation: 'Wikipedia contributors, “House of the Blackheads (Riga)”'
        url: https://en.wikipedia.org/wiki/House_of_the_Blackheads_(Riga)
    works: [dollinger-1970, harreld-2015]
    images:
      - file: house-of-the-blackheads-riga.webp
        credit: Diliff
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:House_of_Blackheads_and_St._Peter%27s_Church_Tower%2C_Riga%2C_Latvia_-_Diliff.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/House_of_Blackheads_and_St._Peter%27s_Church_Tower%2C_Riga%2C_Latvia_-_Diliff.jpg?width=1280
  - id: tallinn-town-hall
    title: { en: Tallinn Town Hall, uk: Талліннська ратуша }
    date: { en: 1402–1404, uk: 1402–1404 }
    country: EE
    kind: townhouse
    backdrop: coast
    lat: 59.43715
    lng: 24.74550
    role:
      en: >-
        Law held the scattered towns together. In 1248 the Danish king granted Tallinn, then called Reval, the law of
        Lübeck, and for centuries hard cases went by ship to Lübeck’s council on appeal. A merchant could land here and
        know his rights. The councillors who met in this hall, given its present form in 1402–1404, were German-speaking
        traders who chose their own successors; Estonians, a large share of the inhabitants, had no seat. They grew rich
        on salt going east to Novgorod and furs coming back, since goods in transit had to pass through local hands.
      uk: >-
        Розкидані узбережжям міста єднав закон. 1248 року данський король надав Таллінну, тодішньому Ревелю, любецьке
        право, і складні справи століттями пливли на апеляцію до любецької ради. Купець, зійшовши тут на берег, знав
        свої права. Райці, що засідали в цій ратуші, яка набула нинішнього вигляду в 1402–1404 роках, були
        німецькомовними торговцями й самі обирали собі наступників; естонці, чимала частка мешканців, місця в раді не
        мали. Місто багатіло на солі, що йшла на схід до Новгорода, і на хутрі, що поверталося звідти, бо транзитний
        крам мусив пройти через місцеві руки.
    lookFor:
      en: >-
        Find the iron collar for offenders on a pillar of the arcade, then look up to the dragon waterspouts and the
        weathervane, Old Thomas.
      uk: >-
        Знайдіть на стовпі аркади залізний нашийник для покараних, а тоді погляньте на водостоки-дракони та флюгер
        Старий Томас.
    reconstruction:
      en: >-
        The spire burned in the Soviet air raid of March 1944 and was rebuilt in the early 1950s. The weathervane is a
        copy.
      uk: >-
        Шпиль згорів під час радянського авіанальоту в березні 1944 року, і на початку 1950-х його відбудували. Флюгер є
        копією.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre (Old Town) of Tallinn”'
        url: https://whc.unesco.org/en/list/822
      - kind: secondary
        citation: 'Wikipedia contributors, “Tallinn Town Hall”'
        url: https://en.wikipedia.org/wiki/Tallinn_Town_Hall
    works: [dollinger-1970, gaimster-2005]
    images:
      - file: tallinn-town-hall.webp
        credit: Medvedev
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Tallinn_Town_Hall.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Tallinn_Town_Hall.jpg?width=1280
  - id: torun-cathedral
    title: { en: Toruń Cathedral, uk: Торунський собор }
    date: { en: 13th–15th centuries, uk: XIII–XV ст. }
    country: PL
    kind: gothic-church
    backdrop: forest
    lat: 53.00926
    lng: 18.60613
    role:
      en: >-
        The Hansa reached far inland. Toruń, founded by the Teutonic Knights in the 1230s, lies some 200 kilometres up
        the Vistula, where it gathered Hungarian copper, Polish timber and grain, and wax and eastern goods from
        Volodymyr and Lviv. Its merchants enlarged their parish church of the two Saints John for two centuries, raising
        all three aisles to 27 metres. In 1500 they hung a seven-tonne bell, the Trumpet of God, in its blunt tower. One
        trader who moved here from Kraków, a dealer in copper, had a son in 1473 and named him after himself: Nicolaus
        Copernicus.
      uk: >-
        Ганза сягала далеко вглиб суходолу. Торунь, заснований тевтонськими лицарями в 1230-х роках, лежить кілометрів
        за двісті вгору Віслою; сюди сходилися угорська мідь, польське дерево та збіжжя, віск і східні товари з
        Володимира та Львова. Купці два століття розбудовували свою парафіяльну церкву Святих Іванів і піднесли всі три
        нави до 27 метрів. 1500 року на її присадкуватій вежі повісили семитонний дзвін «Труба Божа». В одного торговця
        міддю, який перебрався сюди з Кракова, 1473 року народився син, названий на честь батька: Миколай Коперник.
    lookFor:
      en: >-
        The tower’s one-handed clock faces the river, for the raftsmen; inside, find the font where Copernicus is
        believed to have been baptised.
      uk: >-
        Годинник з однією стрілкою на вежі звернений до річки, до плотарів; усередині знайдіть купіль, у якій, як
        вважають, охрестили Коперника.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Medieval Town of Toruń”'
        url: https://whc.unesco.org/en/list/835
      - kind: secondary
        citation: 'Wikipedia contributors, “Toruń Cathedral”'
        url: https://en.wikipedia.org/wiki/Toru%C5%84_Cathedral
    works: [dollinger-1970, gaimster-2005]
    images:
      - file: torun-cathedral.webp
        credit: 1bumer
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Toru%C5%84%2C_ko%C5%9Bci%C3%B3%C5%82_%C5%9Bw._Jan%C3%B3w_%28dzie%C5%84%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Toru%C5%84%2C_ko%C5%9Bci%C3%B3%C5%82_%C5%9Bw._Jan%C3%B3w_%28dzie%C5%84%29.jpg?width=1280
  - id: malbork-castle
    title: { en: Malbork Castle, uk: Замок Мальборк }
    date: { en: c. 1280–1410, uk: бл. 1280–1410 }
    country: PL
    kind: castle
    backdrop: forest
    lat: 54.03972
    lng: 19.02778
    role:
      en: >-
        The only prince counted as a member of the Hansa was a monk: the Grand Master of the Teutonic Order, who moved
        his seat here from Venice in 1309. The Order had conquered pagan Prussia, founded its towns and gone into
        business itself, exporting grain and holding a monopoly of amber. The profits helped to build the largest brick
        castle in Europe. Its towns valued the protection but resented the competition, more so after the Order’s defeat
        at Grunwald in 1410. In 1454 they rebelled, and in 1457 Gdańsk’s money helped the Polish king buy the castle
        from its unpaid garrison.
      uk: >-
        Єдиний володар, якого вважали членом Ганзи, був ченцем: великий магістр Тевтонського ордену, що 1309 року
        переніс сюди свій осідок із Венеції. Орден завоював язичницьку Пруссію, заснував там міста й сам узявся
        торгувати, вивозячи збіжжя й тримаючи монополію на бурштин. Прибутки допомогли звести найбільший цегляний замок
        Європи. Міста цінували захист, але нарікали на конкуренцію, надто після поразки ордену під Грюнвальдом 1410
        року. 1454-го вони повстали, а 1457 року гроші Гданська допомогли польському королю викупити замок у найманої
        залоги, якій не платили.
    lookFor:
      en: >-
        In the Summer Refectory, see the single pillar that carries the vault, and the cannonball in the wall said to
        have been aimed at it.
      uk: >-
        У Літній трапезній подивіться на єдину колону, що тримає склепіння, і на ядро в стіні, яким, за переказом, у неї
        цілили.
    reconstruction:
      en: >-
        Conrad Steinbrecht rebuilt much of the castle in 1882–1922. About half was destroyed in 1945 and rebuilt by
        Polish conservators; the church was finished in 2016.
      uk: >-
        Значну частину замку відбудував Конрад Штайнбрехт у 1882–1922 роках. 1945 року близько половини було зруйновано;
        польські реставратори відновили його, завершивши церкву 2016 року.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Castle of the Teutonic Order in Malbork”'
        url: https://whc.unesco.org/en/list/847
      - kind: secondary
        citation: 'Wikipedia contributors, “Malbork Castle”'
        url: https://en.wikipedia.org/wiki/Malbork_Castle
    works: [dollinger-1970, harreld-2015]
    images:
      - file: malbork-castle.webp
        credit: 'DerHexer; derivate work: Carschten'
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Panorama_of_Malbork_Castle%2C_part_4.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Panorama_of_Malbork_Castle%2C_part_4.jpg?width=1280
  - id: artus-court-gdansk
    title: { en: Artus Court, uk: Двір Артуса }
    locality: { en: Gdańsk, uk: Гданськ }
    date: { en: 1478–1481, uk: 1478–1481 }
    country: PL
    kind: townhouse
    backdrop: coast
    lat: 54.34894
    lng: 18.65358
    role:
      en: >-
        Baltic merchants liked to think of themselves as knights, and named their clubs after King Arthur. Gdańsk’s was
        the grandest, rebuilt after a fire as a star-vaulted hall on four granite pillars. Members sat in fraternities
        called benches, heard news from foreign guests and drank a great deal of beer. Outside, the grain of Poland and
        western Ukraine came down the Vistula to make this the richest port on the Baltic. More and more of it left in
        Dutch ships. Gdańsk welcomed the Hollanders whom Lübeck wanted to shut out, and prospered as the League’s common
        interest dissolved.
      uk: >-
        Балтійські купці любили уявляти себе лицарями й називали свої клуби на честь короля Артура. Гданський був
        найпишніший: після пожежі його відбудували як залу із зірчастим склепінням на чотирьох гранітних стовпах. Члени
        засідали братствами, що звалися лавами, слухали новини від чужоземних гостей і пили багато пива. Тим часом
        Віслою сплавляли збіжжя з Польщі та західноукраїнських земель, і воно зробило Гданськ найбагатшим портом
        Балтики. Дедалі більше зерна вивозили голландські судна. Місто радо приймало тих, кого Любек хотів витіснити, і
        процвітало, поки спільні інтереси Ганзи танули.
    lookFor:
      en: >-
        Find the stove of 1545–1546, over ten metres tall, whose tiles carry portraits of Catholic and Protestant rulers
        side by side.
      uk: >-
        Знайдіть піч 1545–1546 років заввишки понад десять метрів, на кахлях якої сусідять портрети католицьких і
        протестантських володарів.
    reconstruction:
      en: >-
        The hall was gutted in March 1945 and rebuilt after the war. The stove was reassembled in the 1990s, mostly from
        original tiles, and several lost paintings are reproductions.
      uk: >-
        Зала вигоріла в березні 1945 року, і після війни її відбудували. Піч склали наново в 1990-х, переважно з
        автентичних кахлів, а кілька втрачених картин замінено репродукціями.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Artus Court”'
        url: https://en.wikipedia.org/wiki/Artus_Court
    works: [dollinger-1970, harreld-2015]
  - id: belfry-of-bruges
    title: { en: Belfry and Halls of Bruges, uk: Белфорт і торгові ряди Брюгге }
    date: { en: 13th–15th centuries, uk: XIII–XV ст. }
    country: BE
    kind: tower
    backdrop: coast
    lat: 51.20827
    lng: 3.22482
    role:
      en: >-
        In Bruges the north met the Mediterranean. Hanseatic merchants brought furs, wax and grain, and bought Flemish
        cloth in the halls under this tower, along with spices and silk from the Italians. Privileged by Countess
        Margaret in 1252–1253, they formed one of the League’s four great offices, or Kontore, though here they lodged
        among the townspeople. Their best weapon was to leave. In 1358 the towns ordered a boycott of all Flanders,
        calling themselves in the decree the towns of the German Hansa, one of the first uses of the name. Two years
        later Flanders gave in.
      uk: >-
        У Брюгге Північ зустрічалася із Середземномор’ям. Ганзейці привозили хутро, віск і збіжжя, а купували
        фламандське сукно в рядах під цією вежею та прянощі й шовк в італійців. Діставши в 1252–1253 роках привілеї від
        графині Маргарити, вони утворили одну з чотирьох головних контор Ганзи, хоча мешкали тут просто серед містян.
        Найдужчою їхньою зброєю був від’їзд. 1358 року міста оголосили бойкот усій Фландрії й назвали себе в ухвалі
        містами Німецької Ганзи; це одна з перших згадок такої назви. За два роки Фландрія поступилася.
    lookFor:
      en: >-
        On the way up the 366 steps, stop at the treasury, where the city’s charters were locked behind wrought-iron
        grilles.
      uk: >-
        Долаючи 366 сходинок, зупиніться в скарбниці, де за кованими ґратами замикали міські грамоти.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Brugge”'
        url: https://whc.unesco.org/en/list/996
      - kind: secondary
        citation: 'Wikipedia contributors, “Belfry of Bruges”'
        url: https://en.wikipedia.org/wiki/Belfry_of_Bruges
    works: [hoehlbaum-1876, harreld-2015]
    images:
      - file: belfry-of-bruges.webp
        credit: 'CEphoto, Uwe Aranas'
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Bruges_Belgium_Belfry-02.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Bruges_Belgium_Belfry-02.jpg?width=1280
  - id: steelyard-london
    title: { en: The Steelyard, uk: Сталевий двір }
    locality: { en: London, uk: Лондон }
    date: { en: c. 1175–1598, uk: бл. 1175–1598 }
    country: GB
    kind: townhouse
    backdrop: coast
    lat: 51.51137
    lng: -0.09047
    role:
      en: >-
        Merchants of Cologne had a hall on this bank of the Thames by the 1170s. It grew into a walled Hanseatic enclave
        with its own wharf, crane and wine tavern, whose residents paid lower duty on English cloth than the English
        did. When that led to war, the Hansa won, and the peace of 1474 gave it the site outright. Hans Holbein painted
        its young merchants in the 1530s among their letters and seals. But England was building a trade of its own, and
        in 1598 Elizabeth I closed the Steelyard. Lübeck, Bremen and Hamburg finally sold the land in the 1850s.
      uk: >-
        Кельнські купці мали свій дім на цьому березі Темзи вже в 1170-х роках. Він виріс в обнесений муром ганзейський
        анклав із власною пристанню, краном і винарнею, мешканці якого платили за англійське сукно менше мита, ніж самі
        англійці. Коли через це дійшло до війни, Ганза перемогла, і мир 1474 року віддав їй ділянку у власність. У
        1530-х Ганс Гольбейн малював тутешніх молодих купців серед листів і печаток. Та Англія розбудовувала власну
        торгівлю, і 1598 року Єлизавета I закрила Сталевий двір. Землю Любек, Бремен і Гамбург продали аж у 1850-х.
    lookFor:
      en: >-
        Follow the riverside path through Steelyard Passage, under the railway, and find the commemorative plaque just
        outside it.
      uk: >-
        Пройдіть набережною крізь прохід Стіл’ярд під залізницею і знайдіть біля виходу з нього меморіальну дошку.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Nothing of the Steelyard stands above ground; Cannon Street station covers the site.
        uk: >-
          Від Сталевого двору над землею нічого не лишилося: на його місці стоїть вокзал Кеннон-стріт.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Steelyard”'
        url: https://en.wikipedia.org/wiki/Steelyard
    works: [hoehlbaum-1876, dollinger-1970]
  - id: bryggen-bergen
    title: { en: Bryggen, uk: Брюгген }
    locality: { en: Bergen, uk: Берген }
    date: { en: c. 1360–1754, uk: бл. 1360–1754 }
    country: 'NO'
    kind: townhouse
    backdrop: mountains
    lat: 60.39750
    lng: 5.32333
    role:
      en: >-
        Northern Norway had endless dried cod and too little grain. Lübeck had rye, and in 1284 showed with a blockade
        who needed whom. From about 1360 the German office occupied Bergen’s wharf, where fishermen took supplies on
        credit against next year’s catch. A thousand or more men lived here in summer, under their own law and forbidden
        to marry locally. Apprentices arrived as boys, endured violent initiation games and slept in unheated box beds,
        since fire was allowed only in separate kitchens and assembly rooms at the back. Of the four great Kontore, this
        alone survives as a quarter.
      uk: >-
        Північна Норвегія мала безліч сушеної тріски й замало хліба. Любек мав жито і 1284 року блокадою показав, хто
        від кого залежить. Приблизно від 1360 року бергенську пристань займала німецька контора, де рибалки брали
        припаси в борг під майбутній улов. Улітку тут мешкала тисяча чи й більше чоловіків, які жили за власним правом і
        не сміли одружуватися з місцевими. Учні прибували хлопчаками, терпіли жорстокі обряди посвяти й спали в холодних
        ліжках-шафах, бо вогонь дозволяли лише в окремих кухнях і залах для зібрань позаду. Із чотирьох головних контор
        тільки ця збереглася як цілий квартал.
    lookFor:
      en: >-
        Leave the painted fronts and go down one of the plank alleys, under the galleries and hoists, to the stone
        storehouses at the rear.
      uk: >-
        Відійдіть від барвистих фасадів і пройдіть дощаним завулком попід галереями й підіймачами до кам’яних комор у
        глибині.
    reconstruction:
      en: >-
        The wooden houses were rebuilt on the medieval plots after the fire of 1702. The northern part burned in 1955,
        and its six fronts are later replicas.
      uk: >-
        Дерев’яні будинки відбудували на середньовічних ділянках після пожежі 1702 року. Північна частина згоріла 1955
        року, і шість її фасадів є пізнішими копіями.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Bryggen”'
        url: https://whc.unesco.org/en/list/59
      - kind: secondary
        citation: 'Wikipedia contributors, “Bryggen”'
        url: https://en.wikipedia.org/wiki/Bryggen
    works: [dollinger-1970, harreld-2015]
    images:
      - file: bryggen-bergen.webp
        credit: Anna Anichkova
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Bergen_Bryggen_2986.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Bergen_Bryggen_2986.jpg?width=1280
  - id: house-of-perkunas-kaunas
    title: { en: House of Perkūnas, uk: Будинок Перкунаса }
    locality: { en: Kaunas, uk: Каунас }
    date: { en: c. 1500, uk: бл. 1500 }
    country: LT
    kind: townhouse
    backdrop: forest
    lat: 54.89551
    lng: 23.88617
    role:
      en: >-
        Besides its four great offices the Hansa kept dozens of small ones. The one in Kaunas opened about 1440, once
        the wars between Lithuania and the Teutonic Order had subsided, and lasted until the 1530s. Run mainly from
        Gdańsk, it sent wax, furs, timber and ash down the Nemunas and brought salt back. This merchant’s house near the
        river shows the Baltic brick style arriving with the cargoes, in a gable as elaborate as an altarpiece. Its name
        is a 19th-century fancy: a figurine found in a wall was taken for the thunder god Perkūnas.
      uk: >-
        Крім чотирьох головних контор, Ганза мала десятки малих. Каунаська відкрилася близько 1440 року, коли вщухли
        війни Литви з Тевтонським орденом, і проіснувала до 1530-х. Керували нею переважно з Гданська; униз Німаном вона
        відправляла віск, хутро, деревину й попіл, а назад везла сіль. Цей купецький дім поблизу річки показує, як разом
        із вантажами прибувала балтійська цегляна готика: його фронтон вигадливий, наче вівтар. Назва ж є фантазією XIX
        століття, коли знайдену в стіні статуетку визнали зображенням громовержця Перкунаса.
    lookFor:
      en: >-
        Study the gable’s interlacing arches and pinnacles, all assembled from specially shaped bricks.
      uk: >-
        Роздивіться переплетені арки й пінаклі фронтону, складені з фігурної цегли.
    uncertainty:
      level: uncertain
      note:
        en: >-
          Finds point to trade, but no document proves that this house was the Hanseatic office. It is dated to the late
          15th or the early 16th century.
        uk: >-
          Знахідки вказують на торгівлю, але жоден документ не доводить, що контора Ганзи містилася саме тут. Будинок
          датують кінцем XV або початком XVI століття.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “House of Perkūnas”'
        url: https://en.wikipedia.org/wiki/House_of_Perk%C5%ABnas
    works: [dollinger-1970]
  - id: visby-city-wall
    title: { en: Visby City Wall, uk: Міський мур Вісбю }
    date: { en: 13th–14th centuries, uk: XIII–XIV ст. }
    country: SE
    kind: city-wall
    backdrop: coast
    lat: 57.64028
    lng: 18.29444
    role:
      en: >-
        Visby’s burghers built their wall, nearly three and a half kilometres long, largely against the island’s own
        farmers, whom they were squeezing out of trade and fought in 1288. In July 1361 Valdemar IV of Denmark invaded
        Gotland. The country people made their last stand just outside the gates, which stayed shut; about 1,800 were
        killed and tipped into pits, some still in their armour. The town then surrendered and kept its privileges. For
        the other Hanseatic towns, a king who held both Visby and the herring coast was intolerable, and for once they
        prepared for war together.
      uk: >-
        Свій мур завдовжки майже три з половиною кілометри містяни Вісбю звели передусім проти готландських селян, яких
        витісняли з торгівлі та з якими воювали 1288 року. У липні 1361-го на острів удерся данський король Вальдемар
        IV. Селяни дали останній бій просто під брамами, які так і не відчинилися; близько 1800 полеглих скинули в ями,
        декого в обладунках. Місто після цього здалося й зберегло привілеї. Решта ганзейських міст не могла стерпіти
        короля, що володів і Вісбю, і оселедцевим узбережжям, тож цього разу вони готувалися до війни спільно.
    lookFor:
      en: >-
        From outside the landward wall, look for the first battlements, filled in and still visible where the wall was
        later heightened.
      uk: >-
        Із зовнішнього боку муру пошукайте первісні зубці: їх замурували, коли стіну надбудовували, але обриси видно
        досі.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Hanseatic Town of Visby”'
        url: https://whc.unesco.org/en/list/731
      - kind: secondary
        citation: 'Wikipedia contributors, “Visby City Wall”'
        url: https://en.wikipedia.org/wiki/Visby_City_Wall
    works: [dollinger-1970, hammel-kiesow-2000]
    images:
      - file: visby-city-wall.jpg
        credit: 'Guillaume Baviere from Copenhagen, Denmark'
        license: CC BY-SA 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Sweden_2018-08-07_%2844439123494%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Sweden_2018-08-07_%2844439123494%29.jpg?width=1280
  - id: st-nicholas-church-stralsund
    title: { en: St Nicholas’ Church, uk: Церква Святого Миколая }
    locality: { en: Stralsund, uk: Штральзунд }
    date: { en: from c. 1270, uk: з бл. 1270 }
    country: DE
    kind: gothic-church
    backdrop: coast
    lat: 54.31530
    lng: 13.09120
    role:
      en: >-
        After a first defeat, the towns allied at Cologne in 1367, taxed their own cargoes to pay for a fleet and sacked
        Copenhagen. The peace sealed at Stralsund on 24 May 1370 restored their privileges, gave them four castles on
        the Sound for fifteen years and even a say in the Danish succession. The Hansa was never stronger. St Nicholas,
        modelled on St Mary’s in Lübeck and standing against the town hall, was the victors’ own church. The council
        held sessions and received envoys here, among what grew to be 56 altars, many maintained by guilds and merchant
        families.
      uk: >-
        Зазнавши спершу поразки, міста 1367 року уклали союз у Кельні, обклали митом власні вантажі, щоб спорядити флот,
        і сплюндрували Копенгаген. Мир, скріплений у Штральзунді 24 травня 1370 року, повернув їм привілеї, віддав на
        п’ятнадцять років чотири замки над Ересунном і навіть дав голос у виборі данського короля. Сильнішою Ганза не
        була ніколи. Церква Святого Миколая, зведена впритул до ратуші на взірець любецької церкви Святої Марії, була
        власним храмом переможців. Рада засідала й приймала тут послів серед вівтарів, яких із часом стало 56; багато з
        них утримували цехи й купецькі родини.
    lookFor:
      en: >-
        In the south ambulatory, find the carved panels from the pew of the Riga traders, where bearded hunters gather
        furs and wild honey in the forest for a German merchant.
      uk: >-
        У південному обході хору знайдіть різьблені панелі з лави купців, що торгували з Ригою: бородаті мисливці
        добувають у лісі хутро й дикий мед для німецького торговця.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centres of Stralsund and Wismar”'
        url: https://whc.unesco.org/en/list/1067
      - kind: secondary
        citation: 'Wikipedia contributors, “St. Nicholas Church, Stralsund”'
        url: https://en.wikipedia.org/wiki/St._Nicholas_Church,_Stralsund
    works: [dollinger-1970, hammel-kiesow-2000]
  - id: bremen-town-hall
    title: { en: Bremen Town Hall and Roland, uk: Бременська ратуша і Роланд }
    date: { en: 1404–1612, uk: 1404–1612 }
    country: DE
    kind: palace
    backdrop: coast
    lat: 53.07597
    lng: 8.80747
    role:
      en: >-
        Bremen was an unruly member, expelled from the Hansa more than once, and its first loyalty was to its own
        freedom. In 1404 the council set up a stone Roland, five and a half metres tall, facing the cathedral of the
        archbishop who claimed to rule the city. The town hall followed at once, lined with statues of the emperor and
        electors, and gained its Renaissance front two centuries later. By then the League was fading; only nine towns
        were represented at its last diet in 1669. Bremen, Hamburg and Lübeck kept the name, and Bremen is still a city
        state.
      uk: >-
        Бремен був норовливим членом Ганзи, якого не раз із неї виключали, і понад усе дбав про власну свободу. 1404
        року рада поставила кам’яного Роланда заввишки п’ять із половиною метрів обличчям до собору архієпископа, що
        претендував на владу над містом. Одразу по тому звели ратушу зі статуями імператора й курфюрстів, а через два
        століття вона дістала ренесансний фасад. Союз на той час уже згасав: на останньому з’їзді 1669 року було
        представлено лише дев’ять міст. Назву ганзейських зберегли Бремен, Гамбург і Любек, а Бремен і досі є окремою
        федеральною землею.
    lookFor:
      en: >-
        Look at Roland’s shield, whose inscription claims that the city’s freedom was granted by Charlemagne.
      uk: >-
        Погляньте на щит Роланда: напис на ньому стверджує, що свободу місту дарував Карл Великий.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Town Hall and Roland on the Marketplace of Bremen”'
        url: https://whc.unesco.org/en/list/1087
      - kind: secondary
        citation: 'Wikidata contributors, item Q15238169'
        url: https://www.wikidata.org/wiki/Q15238169
    works: [dollinger-1970, hammel-kiesow-2000]
    images:
      - file: bremen-town-hall.webp
        credit: Olga Ernst (talk)
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Bremer_Rathaus_2021.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Bremer_Rathaus_2021.jpg?width=1280
  - id: kronborg-castle
    title: { en: Kronborg Castle, uk: Замок Кронборг }
    locality: { en: Helsingør, uk: Гельсінгер }
    date: { en: 1574–1585, uk: 1574–1585 }
    country: DK
    kind: castle
    backdrop: coast
    lat: 56.03861
    lng: 12.62194
    role:
      en: >-
        Bigger ships and better pilots made it practical to sail round Jutland, and every vessel that did so bypassed
        Lübeck. From about 1429 Eric of Pomerania charged them a toll here, where the Sound is four kilometres wide. The
        leading Hanseatic towns fought and won exemption, but could not close the strait to their rivals. By the 16th
        century most of the ships in the toll registers were Dutch. With the proceeds Frederick II rebuilt Eric’s
        fortress as a copper-roofed Renaissance palace, famous enough for Shakespeare to set Hamlet in it. The key to
        the Baltic now belonged to a king.
      uk: >-
        З більшими кораблями й кращими лоцманами плавання довкола Ютландії стало звичним, і кожне таке судно оминало
        Любек. Приблизно від 1429 року Ерік Померанський брав із них мито тут, де Ересунн має чотири кілометри
        завширшки. Провідні ганзейські міста зброєю здобули звільнення від нього, але закрити протоку для суперників не
        змогли. У XVI столітті більшість суден у митних книгах були вже голландськими. На ці гроші Фредерік II
        перебудував Ерікову фортецю на ренесансний палац під мідним дахом, такий славетний, що Шекспір оселив у ньому
        Гамлета. Ключ від Балтики тепер належав королю.
    lookFor:
      en: >-
        Stand by the guns on the seaward bastion and see how close Sweden is; until 1658 both shores were Danish.
      uk: >-
        Станьте біля гармат на приморському бастіоні й подивіться, як близько Швеція; до 1658 року обидва береги були
        данськими.
    reconstruction:
      en: >-
        Fire gutted the castle in 1629, sparing little but the chapel. Christian IV rebuilt it in the following decade,
        with much the same exterior.
      uk: >-
        1629 року замок вигорів, уціліла хіба що каплиця. Кристіан IV відбудував його впродовж наступного десятиліття,
        майже не змінивши зовнішнього вигляду.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Kronborg Castle”'
        url: https://whc.unesco.org/en/list/696
      - kind: secondary
        citation: 'Wikipedia contributors, “Kronborg”'
        url: https://en.wikipedia.org/wiki/Kronborg
    works: [dollinger-1970, harreld-2015]
    images:
      - file: kronborg-castle.webp
        credit: ArildV
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Kronborg_April_2026_11.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Kronborg_April_2026_11.jpg?width=1280
  - id: hammershus
    title: { en: Hammershus, uk: Гаммерсгус }
    locality: { en: Bornholm, uk: Борнгольм }
    date: { en: 13th–16th centuries, uk: XIII–XVI ст. }
    country: DK
    kind: ruins
    backdrop: coast
    lat: 55.27115
    lng: 14.75581
    role:
      en: >-
        Lübeck’s last success as a kingmaker was to help Frederick I to the Danish throne, and in 1525 it took Bornholm
        for fifty years in payment. Its governors enlarged this clifftop castle with the islanders’ forced labour. But
        the monarchies it had helped soon outgrew it. An attempt to dictate the next Danish succession ended in defeat
        in 1536, and a seven-year war with Sweden, Lübeck’s last at sea, gained nothing. In 1576 the garrison handed
        back the keys. The castle was abandoned in 1743 and used as a quarry. The Hansa was never dissolved; its members
        simply stopped coming.
      uk: >-
        Востаннє Любек вирішував долю корон, коли допоміг Фредерікові I здобути данський престол, і 1525 року як плату
        дістав на п’ятдесят років Борнгольм. Його намісники розбудували цей замок на скелі примусовою працею острів’ян.
        Та монархії, яким він допоміг, невдовзі його переросли. Спроба нав’язати Данії наступного короля скінчилася 1536
        року поразкою, а семирічна війна зі Швецією, остання морська війна Любека, нічого не дала. 1576 року залога
        повернула ключі. 1743-го замок покинули й почали розбирати на камінь. Ганзу ж ніхто не розпускав: її члени
        просто перестали з’їжджатися.
    lookFor:
      en: >-
        On the great Mantel Tower, find where the stone gives way to brick: the upper storeys are credited to the
        Lübeckers.
      uk: >-
        На великій Мантеловій вежі знайдіть межу між каменем і цеглою: горішні поверхи, як вважають, надбудували
        любекці.
    uncertainty:
      level: disputed
      note:
        en: >-
          The castle was long credited to an archbishop of Lund in the 13th century. Some researchers argue for a royal
          founder, and proposed dates differ by many decades.
        uk: >-
          Замок довго вважали спорудою лундського архієпископа XIII століття. Частина дослідників називає засновником
          короля, а запропоновані дати різняться на багато десятиліть.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Hammershus”'
        url: https://en.wikipedia.org/wiki/Hammershus
    works: [dollinger-1970, hammel-kiesow-2000]
    images:
      - file: hammershus.jpg
        credit: Unukorno
        license: CC BY 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Bornholm_Hammershus_01.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Bornholm_Hammershus_01.jpg?width=1280
