# yaml-language-server: $schema=./collection.schema.json
id: roman-empire
order: 4
tier: free
title: { en: The Roman Empire, uk: Римська імперія }
era: { en: 509 BCE–476 CE, uk: 509 до н. е. – 476 н. е. }
region: { en: Mediterranean and Europe, uk: Середземномор’я і Європа }
hue: 8
cover: colosseum
intro:
  en: >-
    For four centuries a traveller could go from Britain to the edge of the Sahara and pay all the way with coins
    bearing one man’s face. Yet Rome had begun by expelling its kings, and its emperors long pretended that the republic
    was still alive. How did one city hold perhaps sixty million people with so few officials? Part of the answer is the
    army. The rest is in the provincial towns, whose leading families competed to build Roman temples, arenas and
    aqueducts, and in time supplied the emperors. This journey starts in the Forum, follows the roads to the frontiers
    and ends in an empire that no longer needed Rome.
  uk: >-
    Чотири століття мандрівник міг проїхати від Британії до краю Сахари й усюди платити монетами з обличчям однієї
    людини. А проте Рим почав із вигнання своїх царів, і його імператори довго вдавали, ніби республіка досі жива. Як
    одне місто, маючи так мало урядовців, тримало під владою близько шістдесяти мільйонів людей? Почасти завдяки
    війську. Решту відповіді дають провінційні міста, де знатні родини навперейми зводили римські храми, арени й
    акведуки, а згодом дали державі й імператорів. Ця подорож починається на Форумі, веде дорогами до кордонів і
    завершується в імперії, якій Рим уже не був потрібен.
chapters:
  - id: from-republic-to-augustus
    title: { en: From republic to Augustus, uk: Від республіки до Августа }
    summary:
      en: >-
        A city governed by annually elected magistrates conquers the Mediterranean and falls into civil war. The last
        commander standing calls his rule peace.
      uk: >-
        Місто, яким керують щороку обирані магістрати, підкорює Середземномор’я й поринає в громадянські війни.
        Полководець, що пережив усіх суперників, називає свою владу миром.
    places: [roman-forum, appian-way, ara-pacis, maison-carree]
  - id: italy-of-the-emperors
    title: { en: Italy of the emperors, uk: Італія імператорів }
    summary:
      en: >-
        The wealth of three continents flows into Italy. It pays for small-town comforts, for spectacles and for the
        boldest concrete buildings of antiquity.
      uk: >-
        До Італії стікається багатство трьох континентів. Ним оплачують вигоди малих міст, видовища й найсміливіші
        бетонні споруди античності.
    places: [pompeii, colosseum, pantheon-rome, hadrians-villa]
  - id: life-in-the-provinces
    title: { en: Life in the provinces, uk: Життя у провінціях }
    summary:
      en: >-
        From the Atlantic to Asia Minor, towns largely run themselves. They measure their standing in running water,
        harbours, libraries and arenas.
      uk: >-
        Від Атлантики до Малої Азії міста здебільшого врядують самі. Свій престиж вони вимірюють водогонами, гаванями,
        бібліотеками й аренами.
    places: [pont-du-gard, tower-of-hercules, library-of-celsus, amphitheatre-of-el-jem]
  - id: soldiers-and-frontiers
    title: { en: Soldiers and frontiers, uk: Солдати й кордони }
    summary:
      en: >-
        The army is the empire’s greatest expense. It crushes revolts, founds towns and, once the conquests slow,
        settles down along thousands of kilometres of border.
      uk: >-
        Військо коштує імперії найдорожче. Воно придушує повстання, засновує міста, а коли завоювання вщухають, осідає
        вздовж тисяч кілометрів кордону.
    places: [masada, timgad, hadrians-wall-milecastle-39, saalburg]
  - id: the-empire-remade
    title: { en: The empire remade, uk: Перебудована імперія }
    summary:
      en: >-
        After fifty years of invasions and usurpers, soldier emperors from the Balkans rebuild the state. It has new
        capitals, a grander court and, before long, a new god.
      uk: >-
        Після пів століття вторгнень та узурпацій імператори-солдати з Балкан відбудовують державу. У неї нові столиці,
        пишніший двір, а невдовзі й новий Бог.
    places: [diocletians-palace, aula-palatina-trier, arch-of-constantine, villa-romana-del-casale]
bibliography:
  cooley-2009:
    kind: primary
    citation: 'Augustus (ed. A. E. Cooley), Res Gestae Divi Augusti: Text, Translation, and Commentary (Cambridge University Press, 2009)'
  beard-2015:
    kind: secondary
    citation: 'Mary Beard, SPQR: A History of Ancient Rome (Liveright, 2015)'
  claridge-2010:
    kind: archaeological
    citation: 'Amanda Claridge, Rome: An Oxford Archaeological Guide (2010)'
  ward-perkins:
    kind: secondary
    citation: 'J. B. Ward-Perkins, Roman Imperial Architecture (Yale, Pelican History of Art)'
  breeze-2011:
    kind: archaeological
    citation: 'David J. Breeze, The Frontiers of Imperial Rome (Pen & Sword, 2011)'
  potter-2004:
    kind: secondary
    citation: 'David S. Potter, The Roman Empire at Bay, AD 180–395 (Routledge, 2004)'
places:
  - id: roman-forum
    title: { en: Roman Forum, uk: Римський форум }
    locality: { en: Rome, uk: Рим }
    date: { en: From the 7th century BCE, uk: від VII ст. до н. е. }
    country: IT
    kind: colonnade
    backdrop: hills
    lat: 41.89220
    lng: 12.48520
    role:
      en: >-
        The republic did its business in this drained marsh between the Palatine and the Capitol. Senators met in the
        Curia, orators addressed the crowd from a platform hung with the rams of captured warships, and the treasury lay
        in the Temple of Saturn. In 44 BCE mourners burned Julius Caesar’s body at the eastern end of the square. His
        heir, the future Augustus, dedicated a temple to him on the spot and finished a new Senate house bearing the
        family name. The old institutions carried on meeting, now surrounded by the monuments of one dynasty.
      uk: >-
        На цьому осушеному болоті між Палатином і Капітолієм республіка вирішувала свої справи. Сенатори засідали в
        курії, оратори промовляли з трибуни, оздобленої таранами захоплених кораблів, а скарбницю зберігали в храмі
        Сатурна. У 44 році до н. е. на східному краю площі натовп спалив тіло Юлія Цезаря. Його спадкоємець, майбутній
        Август, освятив на тому місці храм Цезаря й добудував нову курію, названу родовим ім’ям. Давні установи
        працювали й далі, тільки тепер серед пам’ятників однієї династії.
    lookFor:
      en: >-
        Behind a wall in the Temple of Caesar, find the low core of the altar that marks his pyre, where people still
        leave flowers.
      uk: >-
        За стіною в храмі Цезаря знайдіть рештки вівтаря на місці його поховального вогнища: сюди й досі приносять
        квіти.
    reconstruction:
      en: >-
        The Curia is a rebuilding of about 300 CE, stripped of a later church and restored in the 1930s. The standing
        part of the Temple of Vesta was reassembled in the same decade with much new stone.
      uk: >-
        Нинішню курію звели наново близько 300 року, а в 1930-х звільнили від пізнішої церкви й відреставрували. Тоді ж
        склали фрагмент храму Вести, додавши багато нового каменю.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Rome, the Properties of the Holy See in that City Enjoying Extraterritorial Rights and San Paolo Fuori le Mura”'
        url: https://whc.unesco.org/en/list/91
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 502866838'
        url: https://pleiades.stoa.org/places/502866838
      - kind: secondary
        citation: 'Wikipedia contributors, “Roman Forum”'
        url: https://en.wikipedia.org/wiki/Roman_Forum
    works: [claridge-2010, cooley-2009]
    images:
      - file: roman-forum.webp
        credit: Stefano Lovato
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Il_Foro_Romano_verso_il_Colosseo_%2827556348350%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Il_Foro_Romano_verso_il_Colosseo_%2827556348350%29.jpg?width=1280
  - id: appian-way
    title: { en: Appian Way, uk: Аппієва дорога }
    locality: { en: Rome, uk: Рим }
    date: { en: From 312 BCE, uk: від 312 до н. е. }
    country: IT
    kind: road
    backdrop: hills
    lat: 41.84134
    lng: 12.53248
    role:
      en: >-
        Rome was still fighting the Samnites for central Italy when the censor Appius Claudius drove a road south to
        Capua in 312 BCE. It lengthened with each conquest until it reached Brindisi, the port for Greece and the East.
        Because burial was forbidden inside the city, families lined the first miles with tombs, where every traveller
        would read their names. The state used the same audience: after the defeat of Spartacus in 71 BCE, writes
        Appian, six thousand captives were crucified along the road from Capua to Rome.
      uk: >-
        Рим іще воював із самнітами за Центральну Італію, коли 312 року до н. е. цензор Аппій Клавдій проклав дорогу на
        південь, до Капуї. З кожним завоюванням вона довшала, аж поки сягнула Бриндізі, звідки пливли до Греції та на
        Схід. Ховати в межах міста заборонялося, тож уздовж перших миль родини ставили гробниці, щоб їхні імена читав
        кожен подорожній. На тих самих глядачів розраховувала й держава: після поразки Спартака 71 року до н. е., пише
        Аппіан, уздовж шляху з Капуї до Рима розіп’яли шість тисяч полонених.
    lookFor:
      en: >-
        Beyond the round tomb of Caecilia Metella, watch for stretches of large basalt paving stones grooved by wheels.
      uk: >-
        За круглою гробницею Цецилії Метелли шукайте ділянки з великих базальтових плит, у яких колеса протерли колії.
    sources:
      - kind: primary
        citation: 'Appian, Civil Wars, book 1'
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Via Appia. Regina Viarum”'
        url: https://whc.unesco.org/en/list/1708
      - kind: secondary
        citation: 'Wikipedia contributors, “Appian Way”'
        url: https://en.wikipedia.org/wiki/Appian_Way
    works: [claridge-2010]
    images:
      - file: appian-way.webp
        credit: Livioandronico2013
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Appian_Way.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Appian_Way.jpg?width=1280
  - id: ara-pacis
    title: { en: Ara Pacis, uk: Вівтар Миру }
    locality: { en: Rome, uk: Рим }
    date: { en: 13–9 BCE, uk: 13–9 до н. е. }
    country: IT
    kind: classical-temple
    backdrop: hills
    lat: 41.90639
    lng: 12.47556
    role:
      en: >-
        When Augustus came home from Spain and Gaul in 13 BCE, the Senate voted an altar to Augustan Peace. Its marble
        screen shows how he wished his power to be seen. There is no battle and no throne. The ruler walks in a
        religious procession with his toga drawn over his head, hardly taller than the priests around him. Behind him
        come his deputy Agrippa, the women of his household and their fidgeting children. That was the novelty: a
        monument of the republic now displayed one family, with its heirs already in line.
      uk: >-
        Коли 13 року до н. е. Август повернувся з Іспанії та Галлії, сенат ухвалив спорудити вівтар Августового миру.
        Мармурова огорожа показує, якою правитель хотів бачити свою владу в очах римлян. Тут немає ні битви, ні трону.
        Він іде в обрядовій процесії, накинувши тогу на голову, і ледь вивищується над жерцями. Слідом крокують його
        соратник Агриппа, жінки його дому та їхні непосидючі діти. У цьому й полягала новизна: на пам’ятнику республіки
        з’явилася одна родина, ще й з готовими спадкоємцями.
    lookFor:
      en: >-
        In the acanthus scrolls below the procession, search for lizards, frogs and a snake creeping towards a nest.
      uk: >-
        Серед пагонів аканта під процесією відшукайте ящірок, жаб і змію, що підкрадається до гнізда.
    reconstruction:
      en: >-
        The altar was reassembled from excavated fragments in 1938 beside the Mausoleum of Augustus, away from its
        original site. Casts and modern infill replace missing parts.
      uk: >-
        Вівтар зібрали з розкопаних уламків 1938 року на новому місці, біля мавзолею Августа. Відсутні частини замінено
        зліпками й сучасними вставками.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Rome, the Properties of the Holy See in that City Enjoying Extraterritorial Rights and San Paolo Fuori le Mura”'
        url: https://whc.unesco.org/en/list/91
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 816091000'
        url: https://pleiades.stoa.org/places/816091000
      - kind: secondary
        citation: 'Wikipedia contributors, “Ara Pacis”'
        url: https://en.wikipedia.org/wiki/Ara_Pacis
    works: [cooley-2009, claridge-2010]
  - id: maison-carree
    title: { en: Maison Carrée, uk: Мезон-Карре }
    locality: { en: Nîmes, uk: Нім }
    date: { en: Early 1st century CE, uk: початок I ст. }
    country: FR
    kind: classical-temple
    backdrop: hills
    lat: 43.83819
    lng: 4.35611
    role:
      en: >-
        The provinces understood quickly that Rome had a ruling family. Nemausus, a Gallic town turned colony, dedicated
        the chief temple of its forum to Gaius and Lucius Caesar, the grandsons whom Augustus had adopted as heirs. Both
        died young, Lucius in 2 CE and Gaius two years later. The builders followed the capital’s newest fashion, with a
        high podium, a deep porch and Corinthian columns. Later service as a house, a stable, a church and an archive
        kept a roof on it, and Thomas Jefferson took it as his model for the Virginia State Capitol.
      uk: >-
        У провінціях швидко зрозуміли, що Римом править родина. Немавс, галльське місто, яке стало колонією, присвятив
        головний храм свого форуму Гаєві та Луцію Цезарям, онукам, яких Август усиновив як спадкоємців. Обидва померли
        молодими: Луцій 2 року н. е., Гай на два роки пізніше. Будівничі наслідували найновішу столичну моду: високий
        подіум, глибокий портик, коринфські колони. Згодом споруда була житлом, стайнею, церквою й архівом, тому не
        лишалася без даху, а Томас Джефферсон узяв її за взірець для Капітолію штату Вірджинія.
    lookFor:
      en: >-
        The holes above the front columns held bronze letters, and from their pattern Jean-François Séguier worked out
        the lost dedication in 1758.
      uk: >-
        В отворах над колонами фасаду кріпилися бронзові літери: за їхнім розташуванням Жан-Франсуа Сег’є 1758 року
        відчитав утрачену посвяту.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “The Maison Carrée of Nîmes”'
        url: https://whc.unesco.org/en/list/1569
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 353133531'
        url: https://pleiades.stoa.org/places/353133531
      - kind: secondary
        citation: 'Wikipedia contributors, “Maison carrée”'
        url: https://en.wikipedia.org/wiki/Maison_carr%C3%A9e
    works: [ward-perkins]
    images:
      - file: maison-carree.webp
        credit: Krzysztof Golik
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Maison_Carree_in_Nimes_%2816%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Maison_Carree_in_Nimes_%2816%29.jpg?width=1280
  - id: pompeii
    title: { en: Pompeii, uk: Помпеї }
    date: { en: Buried in 79 CE, uk: засипано 79 р. }
    country: IT
    kind: colonnade
    backdrop: mountains
    lat: 40.75056
    lng: 14.48972
    role:
      en: >-
        Roman historians seldom noticed towns like this one, which sold wine and fish sauce and was still repairing
        earthquake damage when Vesuvius buried it in 79 CE. Under several metres of pumice and ash survived the people
        whom the histories leave out: bakers, fullers, barmaids, freed slaves who had made money. Their election notices
        are painted on the house fronts, and their debts, boasts and insults are scratched into the plaster. Digging
        began in 1748, and about a third of the town is still underground.
      uk: >-
        Римські історики рідко помічали такі міста, як це. Воно торгувало вином і рибним соусом і ще відбудовувалося
        після землетрусу, коли 79 року його засипав Везувій. Кілька метрів пемзи й попелу зберегли пам’ять про тих, кого
        оминають хроніки: пекарів, сукновалів, шинкарок, розбагатілих вільновідпущеників. На фасадах виведено їхні
        передвиборчі заклики, на тиньку видряпано борги, похвальби й образи. Розкопки почалися 1748 року, а близько
        третини міста й досі лежить під землею.
    lookFor:
      en: >-
        On the Via dell’Abbondanza, look for stepping stones across the street and shop counters with food jars sunk
        into them.
      uk: >-
        На вулиці Достатку зверніть увагу на камені, якими переходили вулицю, і на прилавки з умурованими корчагами для
        харчів.
    reconstruction:
      en: >-
        Many roofs, balconies and upper storeys were rebuilt during the 20th-century excavations, and several buildings
        again after Allied bombing in 1943.
      uk: >-
        Чимало дахів, балконів і верхніх поверхів відбудували під час розкопок XX століття, а деякі споруди ще раз після
        бомбардувань союзників 1943 року.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Tickets are issued in the visitor’s name and limited to 20,000 a day; book ahead in high season.
        uk: >-
          Квитки іменні, на день їх продають не більш як 20 000; у розпал сезону бронюйте заздалегідь.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Archaeological Areas of Pompei, Herculaneum and Torre Annunziata”'
        url: https://whc.unesco.org/en/list/829
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 433032'
        url: https://pleiades.stoa.org/places/433032
      - kind: secondary
        citation: 'Wikipedia contributors, “Pompeii”'
        url: https://en.wikipedia.org/wiki/Pompeii
    works: [beard-2015, ward-perkins]
    images:
      - file: pompeii.webp
        credit: 'Glen Scarborough from The Central Coast, Australia'
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Pompeii_%284873744179%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Pompeii_%284873744179%29.jpg?width=1280
  - id: colosseum
    title: { en: Colosseum, uk: Колізей }
    locality: { en: Rome, uk: Рим }
    date: { en: c. 70–80 CE, uk: бл. 70–80 }
    country: IT
    kind: amphitheatre
    backdrop: hills
    lat: 41.89028
    lng: 12.49222
    role:
      en: >-
        Vespasian won the throne in a civil war and had no famous ancestors to recommend him. So he drained the lake of
        Nero’s private palace and gave the ground to the public, building an amphitheatre with, it seems, the spoils of
        Jerusalem. His son Titus opened it in 80 CE with a hundred days of games. Some fifty thousand spectators watched
        beast hunts, executions and gladiators, seated strictly by rank, with senators at the ringside and women at the
        top. With elections gone, this was where an emperor faced his people and heard what they thought.
      uk: >-
        Веспасіан здобув владу в громадянській війні й не міг похвалитися славетними предками. Тож він осушив ставок
        приватного палацу Нерона й віддав цю землю народові, звівши амфітеатр, імовірно, коштом єрусалимської здобичі.
        Його син Тит відкрив арену 80 року стоденними іграми. Близько п’ятдесяти тисяч глядачів дивилися на цькування
        звірів, страти й бої гладіаторів, сидячи суворо за станами: сенатори біля арени, жінки на самій горі. Вибори
        відійшли в минуле, і саме тут імператор зустрічався з народом та чув його думку.
    lookFor:
      en: >-
        On the northern side, Roman numerals above the arches still number the entrances.
      uk: >-
        З північного боку над арками досі видно римські цифри, якими нумерували входи.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Entry is by timed ticket in the visitor’s name; book ahead and bring identification.
        uk: >-
          Вхід за іменним квитком на визначений час; бронюйте заздалегідь і візьміть посвідчення особи.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Rome, the Properties of the Holy See in that City Enjoying Extraterritorial Rights and San Paolo Fuori le Mura”'
        url: https://whc.unesco.org/en/list/91
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 285857974'
        url: https://pleiades.stoa.org/places/285857974
      - kind: secondary
        citation: 'Wikipedia contributors, “Colosseum”'
        url: https://en.wikipedia.org/wiki/Colosseum
    works: [claridge-2010, beard-2015]
    images:
      - file: colosseum.webp
        credit: Diliff
        license: CC BY-SA 2.5
        sourceUrl: https://commons.wikimedia.org/wiki/File:Colosseum_in_Rome%2C_Italy_-_April_2007.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Colosseum_in_Rome%2C_Italy_-_April_2007.jpg?width=1280
  - id: pantheon-rome
    title: { en: Pantheon, uk: Пантеон }
    locality: { en: Rome, uk: Рим }
    date: { en: c. 114–125 CE, uk: бл. 114–125 }
    country: IT
    kind: classical-temple
    backdrop: hills
    lat: 41.89861
    lng: 12.47694
    role:
      en: >-
        The inscription credits Agrippa, but his building had burned; stamps on the bricks show that this one went up
        more than a century later and was finished under Hadrian. Its dome, about 43 metres across, is still the largest
        ever made of unreinforced concrete, with heavy stone in the mix below and light volcanic rock near the top. The
        materials are a survey of what an emperor could command: granite shafts from Egypt, yellow marble from North
        Africa, purple-veined marble from Asia Minor. Consecration as a church in about 609 saved it from being
        quarried.
      uk: >-
        Напис називає будівничим Агриппу, проте його споруда згоріла; клейма на цеглі свідчать, що нинішню звели понад
        століття по тому й завершили за Адріана. Купол діаметром близько 43 метрів досі найбільший серед зроблених із
        неармованого бетону: унизу до суміші додавали важкий камінь, угорі легку вулканічну породу. Самі матеріали
        показують, чим розпоряджався імператор: гранітні колони з Єгипту, жовтий мармур із Північної Африки, мармур із
        пурпуровими прожилками з Малої Азії. Близько 609 року будівлю освятили як церкву, і це вберегло її від
        розбирання.
    lookFor:
      en: >-
        Beneath the open eye of the dome, find the small holes in the floor that drain away the rain.
      uk: >-
        Під відкритим оком купола знайдіть у підлозі невеликі отвори, куди стікає дощова вода.
    uncertainty:
      level: disputed
      note:
        en: >-
          Brick stamps lead some scholars to date the start of work to Trajan’s reign, while others credit Hadrian
          alone. Whether it was a temple of all the gods or chiefly a dynastic hall is also debated.
        uk: >-
          За клеймами на цеглі одні дослідники відносять початок робіт до правління Траяна, інші приписують усе
          Адріанові. Сперечаються й про те, чи був це храм усіх богів, чи передусім династична зала.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Rome, the Properties of the Holy See in that City Enjoying Extraterritorial Rights and San Paolo Fuori le Mura”'
        url: https://whc.unesco.org/en/list/91
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 128044615'
        url: https://pleiades.stoa.org/places/128044615
      - kind: secondary
        citation: 'Wikipedia contributors, “Pantheon, Rome”'
        url: https://en.wikipedia.org/wiki/Pantheon,_Rome
    works: [claridge-2010, ward-perkins]
    images:
      - file: pantheon-rome.webp
        credit: NikonZ7II
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Pantheon_%28Rome%29_-_Right_side_and_front.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Pantheon_%28Rome%29_-_Right_side_and_front.jpg?width=1280
  - id: hadrians-villa
    title: { en: Hadrian’s Villa, uk: Вілла Адріана }
    locality: { en: Tivoli, uk: Тіволі }
    date: { en: c. 118–138 CE, uk: бл. 118–138 }
    country: IT
    kind: colonnade
    backdrop: hills
    lat: 41.94194
    lng: 12.77528
    role:
      en: >-
        Hadrian spent about half his reign touring the provinces, and in Italy he preferred to govern from here, well
        away from the Senate. The estate covered more ground than Pompeii. It had baths, theatres, dining rooms cooled
        by running water and a private retreat on a round island, all filled with copies of Greek statues and reminders
        of Egypt, where his lover Antinous drowned in 130. Tunnels kept the carts and slaves out of sight. By now the
        centre of the empire was wherever the emperor happened to be.
      uk: >-
        Близько половини свого правління Адріан об’їжджав провінції, а в Італії волів керувати звідси, подалі від
        сенату. Маєток був більший за Помпеї. Тут були терми, театри, бенкетні зали з прохолодою від проточної води й
        особистий притулок на круглому острівці, усюди стояли копії грецьких статуй, і багато що нагадувало про Єгипет,
        де 130 року втопився коханий імператора Антіной. Вози й раби пересувалися тунелями, щоб не потрапляти на очі.
        Осердя імперії тепер було там, де перебував імператор.
    lookFor:
      en: >-
        At the far end of the long Canopus pool, find the curved masonry couch on which guests dined under a half-dome.
      uk: >-
        У дальньому кінці довгого басейну Канопа знайдіть півкругле муроване ложе, на якому гості бенкетували під
        напівкуполом.
    reconstruction:
      en: >-
        The colonnade beside the Canopus was re-erected in the 1950s. Its statues are casts of originals kept in the
        site museum.
      uk: >-
        Колонаду біля Канопа наново встановили в 1950-х роках. Статуї замінено зліпками, оригінали зберігають у музеї
        вілли.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Villa Adriana (Tivoli)”'
        url: https://whc.unesco.org/en/list/907
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 423127'
        url: https://pleiades.stoa.org/places/423127
      - kind: secondary
        citation: 'Wikipedia contributors, “Hadrian’s Villa”'
        url: https://en.wikipedia.org/wiki/Hadrian%27s_Villa
    works: [ward-perkins, beard-2015]
    images:
      - file: hadrians-villa.webp
        credit: Maddy16869
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Tivoli_-_Villa_Adriana_-_2025-09-07_22-58-20_001.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Tivoli_-_Villa_Adriana_-_2025-09-07_22-58-20_001.JPG?width=1280
  - id: pont-du-gard
    title: { en: Pont du Gard, uk: Пон-дю-Гар }
    locality: { en: Vers-Pont-du-Gard, uk: Вер-Пон-дю-Гар }
    date: { en: c. 50 CE, uk: бл. 50 }
    country: FR
    kind: aqueduct
    backdrop: hills
    lat: 43.94730
    lng: 4.53550
    role:
      en: >-
        Nîmes already had a good spring. What it wanted was the abundance expected of a Roman city, with baths,
        fountains and pipes to the best houses. Engineers found water near Uzès and led it along a winding channel some
        50 kilometres long that falls less than 13 metres from end to end. To hold that gradient across the Gardon they
        raised three tiers of arches almost 49 metres high, fitting the great blocks of the lower two without mortar.
        All this masonry supports a conduit little more than a metre wide.
      uk: >-
        Нім і без того мав добре джерело. Але йому хотілося достатку, який личив римському місту: терм, фонтанів, труб
        до найкращих будинків. Інженери знайшли воду біля Юзеса й повели її звивистим каналом завдовжки близько 50
        кілометрів, що на всьому шляху знижується менш ніж на 13 метрів. Щоб витримати цей ухил над річкою Гардон, вони
        звели три яруси арок заввишки майже 49 метрів, причому брили двох нижніх припасували без розчину. Усе це
        мурування тримає жолоб завширшки трохи більш як метр.
    lookFor:
      en: >-
        The stones jutting from the piers carried the builders’ scaffolding and were never trimmed off.
      uk: >-
        Камені, що стирчать з опор, тримали риштовання, і їх так і не стесали.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Pont du Gard (Roman Aqueduct)”'
        url: https://whc.unesco.org/en/list/344
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 149496'
        url: https://pleiades.stoa.org/places/149496
      - kind: secondary
        citation: 'Wikipedia contributors, “Pont du Gard”'
        url: https://en.wikipedia.org/wiki/Pont_du_Gard
    works: [ward-perkins]
    images:
      - file: pont-du-gard.webp
        credit: Krzysztof Golik
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Pont_du_Gard_%2830%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Pont_du_Gard_%2830%29.jpg?width=1280
  - id: tower-of-hercules
    title: { en: Tower of Hercules, uk: Вежа Геркулеса }
    locality: { en: A Coruña, uk: Ла-Корунья }
    date: { en: c. 100 CE, uk: бл. 100 }
    country: ES
    kind: tower
    backdrop: coast
    lat: 43.38583
    lng: -8.40639
    role:
      en: >-
        North-western Spain was the last part of the peninsula to be conquered, and to Mediterranean eyes it was the end
        of the earth. Within about a century there was enough shipping on the Atlantic route towards Gaul and Britain to
        justify a lighthouse at Brigantium. Unusually, we can name its likely designer: Gaius Sevius Lupus, an architect
        from present-day Coimbra, left a dedication to Mars on the rock at its foot. It is the only Roman lighthouse
        that still guides ships.
      uk: >-
        Північний захід Іспанії римляни підкорили останнім на півострові, і для мешканців Середземномор’я це був край
        світу. Та приблизно за століття атлантичним шляхом до Галлії та Британії ходило вже стільки суден, що в
        Бригантії знадобився маяк. Рідкісний випадок: ми знаємо ім’я його ймовірного творця. Гай Севій Луп, архітектор
        із теперішньої Коїмбри, лишив на скелі біля підніжжя посвяту Марсові. Це єдиний римський маяк, який досі вказує
        шлях кораблям.
    lookFor:
      en: >-
        The band spiralling up the outside recalls the lost Roman ramp; the ancient vaulted chambers are inside.
      uk: >-
        Спіральний пояс на фасадах нагадує про втрачений римський пандус, а античні склепінчасті камери збереглися
        всередині.
    reconstruction:
      en: >-
        The whole exterior and the top storey date from 1788–1790, when Eustaquio Giannini encased the Roman core, about
        34 metres high, in granite.
      uk: >-
        Усі фасади й верхній ярус з’явилися в 1788–1790 роках, коли Еустакіо Джанніні облицював гранітом римське ядро
        заввишки близько 34 метрів.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Tower of Hercules”'
        url: https://whc.unesco.org/en/list/1312
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 236686'
        url: https://pleiades.stoa.org/places/236686
      - kind: secondary
        citation: 'Wikipedia contributors, “Tower of Hercules”'
        url: https://en.wikipedia.org/wiki/Tower_of_Hercules
    images:
      - file: tower-of-hercules.webp
        credit: Diego Delso
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Torre_de_H%C3%A9rcules%2C_La_Coru%C3%B1a%2C_Espa%C3%B1a%2C_2015-09-24%2C_DD_11.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Torre_de_H%C3%A9rcules%2C_La_Coru%C3%B1a%2C_Espa%C3%B1a%2C_2015-09-24%2C_DD_11.jpg?width=1280
  - id: library-of-celsus
    title: { en: Library of Celsus, uk: Бібліотека Цельса }
    locality: { en: Ephesus, uk: Ефес }
    date: { en: Early 2nd century CE, uk: початок II ст. }
    country: TR
    kind: classical-temple
    backdrop: hills
    lat: 37.93914
    lng: 27.34075
    role:
      en: >-
        Tiberius Julius Celsus Polemaeanus came from a Greek family, probably of Sardis, commanded Roman troops, became
        consul in 92 and returned east as governor of Asia. The conquered were beginning to run the empire. His son
        Aquila honoured him with a public library in the middle of Ephesus, with money set aside to buy books, and
        placed his marble sarcophagus in a chamber beneath the reading room. The inscriptions beside the steps set out
        his career twice, once in Greek and once in Latin, for a man at home in both.
      uk: >-
        Тиберій Юлій Цельс Полемеан походив із грецької родини, ймовірно із Сард, командував римським військом, 92 року
        став консулом і повернувся на схід намісником Азії. Підкорені починали керувати імперією. Його син Аквіла
        вшанував батька публічною бібліотекою в середмісті Ефеса, відписав гроші на купівлю книжок, а мармуровий
        саркофаг поставив у склепі під читальною залою. Написи обабіч сходів викладають кар’єру Цельса двічі, грецькою й
        латиною: обидві мови були для нього своїми.
    lookFor:
      en: >-
        Read the Greek labels under the four statues in the niches, among them Sophia (wisdom), Arete (virtue) and
        Episteme (knowledge).
      uk: >-
        Прочитайте грецькі підписи під чотирма статуями в нішах: серед них Софія (мудрість), Арете (чеснота) й Епістеме
        (знання).
    reconstruction:
      en: >-
        Austrian archaeologists re-erected the fallen façade in 1970–1978 from original blocks and new parts. The
        statues are copies; the originals are in Vienna.
      uk: >-
        Австрійські археологи підняли завалений фасад у 1970–1978 роках, поєднавши автентичні блоки з новими деталями. У
        нішах стоять копії статуй, оригінали зберігають у Відні.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Ephesus”'
        url: https://whc.unesco.org/en/list/1018
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 165409128'
        url: https://pleiades.stoa.org/places/165409128
      - kind: secondary
        citation: 'Wikipedia contributors, “Library of Celsus”'
        url: https://en.wikipedia.org/wiki/Library_of_Celsus
    works: [ward-perkins]
    images:
      - file: library-of-celsus.webp
        credit: Benh LIEU SONG
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Ephesus_Celsus_Library_Fa%C3%A7ade.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ephesus_Celsus_Library_Fa%C3%A7ade.jpg?width=1280
  - id: amphitheatre-of-el-jem
    title: { en: Amphitheatre of El Jem, uk: Амфітеатр в Ель-Джемі }
    date: { en: 3rd century CE, uk: III ст. }
    country: TN
    kind: amphitheatre
    backdrop: desert
    lat: 35.29639
    lng: 10.70694
    role:
      en: >-
        Olive oil made Thysdrus so rich that this inland African town built an arena for perhaps 35,000 people, probably
        more than lived in it. It stands free on the plain, like the Colosseum that it imitates. Such wealth attracted
        the tax collector. In 238 local landowners killed an imperial finance officer and proclaimed the elderly
        governor, Gordian, emperor. He lasted about three weeks, but the Senate had taken his side, and by the end of
        that year his teenage grandson held the throne.
      uk: >-
        Оливкова олія так збагатила Тісдр, що це африканське місто далеко від моря спорудило арену приблизно на 35 000
        глядачів, мабуть, більше, ніж мало мешканців. Вона стоїть просто на рівнині, без опори на схил, як і її взірець
        Колізей. Таке багатство вабило збирачів податків. У 238 році місцеві землевласники вбили імператорського
        прокуратора й проголосили імператором літнього намісника Гордіана. Той протримався близько трьох тижнів, але
        сенат став на його бік, і ще до кінця року трон посів його онук-підліток.
    lookFor:
      en: >-
        Go down into the galleries under the arena to see the cells and shafts from which animals were hoisted.
      uk: >-
        Спустіться в галереї під ареною, щоб побачити камери й шахти, якими підіймали звірів.
    uncertainty:
      level: uncertain
      note:
        en: >-
          No building inscription survives. The usual date of about 238 and the link with Gordian are inferences, and
          the arena may never have been finished.
        uk: >-
          Будівельного напису не збереглося. Звична дата, близько 238 року, і зв’язок із Гордіаном є припущеннями;
          можливо, арену так і не добудували.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Amphitheatre of El Jem”'
        url: https://whc.unesco.org/en/list/38
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 136366606'
        url: https://pleiades.stoa.org/places/136366606
      - kind: secondary
        citation: 'Wikipedia contributors, “Amphitheatre of El Jem”'
        url: https://en.wikipedia.org/wiki/Amphitheatre_of_El_Jem
    works: [ward-perkins]
    images:
      - file: amphitheatre-of-el-jem.webp
        credit: Skander zarrad
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Amphith%C3%A9%C3%A2tre_d%E2%80%99El_Jem_vue_aerienne_%282023%29_1.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Amphith%C3%A9%C3%A2tre_d%E2%80%99El_Jem_vue_aerienne_%282023%29_1.jpg?width=1280
  - id: masada
    title: { en: Masada, uk: Масада }
    date: { en: Besieged in 73 or 74 CE, uk: облога 73 або 74 р. }
    country: IL
    kind: ruins
    backdrop: desert
    lat: 31.31556
    lng: 35.35389
    role:
      en: >-
        Herod the Great, Rome’s client king in Judaea, stocked this rock above the Dead Sea with palaces, storerooms and
        cisterns. After Jerusalem fell in 70 CE it sheltered the last Jewish rebels, who threatened nothing of
        importance. Rome came for them anyway. Flavius Silva marched the Tenth Legion into the desert, ringed the
        mountain with a wall and eight camps, and raised a ramp for his battering ram against the western cliff. The dry
        air has preserved the whole apparatus, the most complete Roman siege works to be seen anywhere.
      uk: >-
        Ірод Великий, залежний від Риму цар Юдеї, облаштував на цій скелі над Мертвим морем палаци, комори й цистерни.
        Після падіння Єрусалима 70 року тут трималися останні юдейські повстанці, які вже нічому серйозно не
        загрожували. Рим однаково прийшов по них. Флавій Сільва привів у пустелю Десятий легіон, оточив гору муром і
        вісьмома таборами, а до західного урвища підвів насип для тарана. Сухе повітря вберегло все це: такого повного
        комплексу римських облогових споруд немає більше ніде.
    lookFor:
      en: >-
        From the rim, pick out the square outlines of the Roman camps and the wall that links them.
      uk: >-
        З краю плато роздивіться чотирикутники римських таборів і мур, що їх сполучає.
    uncertainty:
      level: disputed
      note:
        en: >-
          Josephus is the only source for the story that 960 defenders chose death over capture. Excavation found few
          human remains, and scholars disagree about how much of his account is true.
        uk: >-
          Про те, що 960 оборонців обрали смерть замість полону, розповідає лише Йосиф Флавій. Розкопки виявили мало
          людських решток, і вчені по-різному оцінюють правдивість його оповіді.
    reconstruction:
      en: >-
        Many walls were partly rebuilt after the excavations of 1963–1965. A painted black line separates the original
        masonry below from the restoration above.
      uk: >-
        Багато стін частково відбудували після розкопок 1963–1965 років. Чорна лінія відділяє автентичне мурування внизу
        від відновленого вгорі.
    access:
      asOf: '2026-01'
      note:
        en: >-
          Several governments advise against non-essential travel to Israel because of the risk of armed conflict, and
          the direct road from Jerusalem crosses the occupied West Bank. Check current advice.
        uk: >-
          Через загрозу збройного конфлікту низка держав радить не їхати до Ізраїлю без нагальної потреби, а пряма
          дорога з Єрусалима пролягає окупованим Західним берегом. Перевірте чинні рекомендації.
    sources:
      - kind: primary
        citation: 'Josephus, The Jewish War, book 7'
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Masada”'
        url: https://whc.unesco.org/en/list/1040
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 687968'
        url: https://pleiades.stoa.org/places/687968
      - kind: secondary
        citation: 'Wikipedia contributors, “Masada”'
        url: https://en.wikipedia.org/wiki/Masada
    works: [beard-2015]
    images:
      - file: masada.webp
        credit: Godot13
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:ISR-2016-Masada_04.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/ISR-2016-Masada_04.jpg?width=1280
  - id: timgad
    title: { en: Timgad, uk: Тімгад }
    date: { en: Founded in 100 CE, uk: засновано 100 р. }
    country: DZ
    kind: triumphal-arch
    backdrop: mountains
    lat: 35.48424
    lng: 6.46867
    role:
      en: >-
        A legionary who survived his twenty-five years could expect money or land. In 100 CE Trajan had the Third
        Augustan Legion lay out a town for veterans below the Aurès Mountains, and the surveyors drew what they knew: a
        square about 355 metres on each side, divided into equal blocks. It came with a forum and soon acquired a
        theatre, a library and more than a dozen bathhouses. Within two generations the settlers’ families had outgrown
        the plan, and suburbs spread along the roads at whatever angle suited them.
      uk: >-
        Легіонер, який пережив двадцять п’ять років служби, міг розраховувати на гроші або землю. У 100 році за наказом
        Траяна Третій Августів легіон заклав біля підніжжя гір Орес місто для ветеранів. Землеміри накреслили те, до
        чого звикли: квадрат зі стороною близько 355 метрів, поділений на однакові квартали. Місто мало форум, а згодом
        і театр, бібліотеку та понад десяток терм. За два покоління родинам поселенців стало затісно в цьому плані, і
        передмістя розрослися вздовж доріг, як кому було зручно.
    lookFor:
      en: >-
        Climb to the top of the theatre to see the street grid whole, with the Arch of Trajan marking its western edge.
      uk: >-
        Підніміться на верхні ряди театру, щоб побачити всю сітку вулиць і арку Траяна на її західній межі.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Most visitors need a visa for Algeria. Official warnings mainly concern the border regions; check current
          advice for your route.
        uk: >-
          Більшості мандрівників потрібна алжирська віза. Офіційні застереження стосуються переважно прикордоння;
          перевірте чинні рекомендації для свого маршруту.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Timgad”'
        url: https://whc.unesco.org/en/list/194
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 334636'
        url: https://pleiades.stoa.org/places/334636
      - kind: secondary
        citation: 'Wikipedia contributors, “Timgad”'
        url: https://en.wikipedia.org/wiki/Timgad
    works: [ward-perkins]
    images:
      - file: timgad.webp
        credit: Bernard Gagnon
        license: CC BY 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Arch_of_Trajan_%28Timgad%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Arch_of_Trajan_%28Timgad%29.jpg?width=1280
  - id: hadrians-wall-milecastle-39
    title: { en: 'Hadrian’s Wall, Milecastle 39', uk: 'Вал Адріана, мильовий форт 39' }
    locality: { en: Northumberland, uk: Нортумберленд }
    date: { en: From 122 CE, uk: від 122 }
    country: GB
    kind: city-wall
    backdrop: hills
    lat: 55.00360
    lng: -2.37576
    role:
      en: >-
        Virgil had promised Rome an empire without limit. Hadrian, who visited Britain in 122, marked the limit with a
        wall 80 Roman miles long from the Tyne to the Solway. The plan called for a guarded gate every mile, and the
        legions followed it even here on the crags, where hardly anyone could have wished to pass. This fortlet housed a
        small detachment of auxiliaries, non-citizen soldiers whose units had been raised as far away as Spain, Dacia
        and Syria. It stayed in use until late in the fourth century.
      uk: >-
        Вергілій обіцяв Римові владу без меж. Адріан, який 122 року відвідав Британію, межу провів: мур завдовжки 80
        римських миль від Тайну до затоки Солвей. За планом на кожній милі мала бути брама з вартою, і легіони
        дотрималися його навіть тут, на скелях, де навряд чи хтось захотів би пройти. У цьому форті стояв невеликий
        загін допоміжних військ. У них служили негромадяни, а самі підрозділи формували аж в Іспанії, Дакії та Сирії.
        Фортом користувалися до кінця IV століття.
    lookFor:
      en: >-
        From the slope above, make out the two opposed gateways and the low footings inside, most of them Roman and one
        probably an 18th-century milking house.
      uk: >-
        Зі схилу над фортом видно дві брами, одну навпроти одної, і низькі підмурки всередині: більшість із них римські,
        а один, імовірно, лишився від доїльні XVIII століття.
    uncertainty:
      level: disputed
      note:
        en: >-
          Scholars disagree over whether the Wall was meant to be defended against attack or mainly to control movement.
          Nowhere does it survive high enough to show whether it had a walkway.
        uk: >-
          Учені сперечаються, чи мур мав стримувати напади, чи передусім давав змогу контролювати пересування. Ніде він
          не зберігся на таку висоту, щоб було видно, чи мав бойовий хід.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Frontiers of the Roman Empire”'
        url: https://whc.unesco.org/en/list/430
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 967060395'
        url: https://pleiades.stoa.org/places/967060395
      - kind: secondary
        citation: 'Wikipedia contributors, “Milecastle 39”'
        url: https://en.wikipedia.org/wiki/Milecastle_39
    works: [breeze-2011]
    images:
      - file: hadrians-wall-milecastle-39.webp
        credit: Adam Cuerden
        license: Public domain
        sourceUrl: https://commons.wikimedia.org/wiki/File:Milecastle_39_on_Hadrian%27s_Wall.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Milecastle_39_on_Hadrian%27s_Wall.jpg?width=1280
  - id: saalburg
    title: { en: Saalburg Roman Fort, uk: Римський форт Заальбург }
    locality: { en: Bad Homburg, uk: Бад-Гомбург }
    date: { en: c. 90–260 CE, uk: бл. 90–260 }
    country: DE
    kind: gate
    backdrop: forest
    lat: 50.27150
    lng: 8.56666
    role:
      en: >-
        Between the Rhine and the Danube the frontier ran overland for some 550 kilometres as a line of palisades,
        ditches and watchtowers. From about 135 the Second Cohort of Raetians, roughly five hundred strong, guarded this
        pass in the Taunus hills. Their life was mostly peaceful routine. A village of traders and families grew outside
        the gate, and its wells have yielded worn shoes, tools and wooden buckets. Around 260, with raids multiplying
        and troops drawn off to civil wars, Rome gave up the land beyond the Rhine and the forest returned.
      uk: >-
        Між Рейном і Дунаєм кордон тягнувся суходолом близько 550 кілометрів: частоколи, рови, сторожові вежі. Приблизно
        від 135 року цей перевал у горах Таунус охороняла Друга когорта ретів, десь п’ятсот вояків. Їхнє життя
        здебільшого минало в мирних буднях. За брамою виросло селище торговців і солдатських родин, у криницях якого
        знайшли стоптане взуття, знаряддя й дерев’яні відра. Близько 260 року, коли набіги почастішали, а війська
        відтягнули на громадянські війни, Рим полишив землі за Рейном, і сюди повернувся ліс.
    lookFor:
      en: >-
        The Latin inscription over the main gate looks Roman but names Kaiser Wilhelm II.
      uk: >-
        Латинський напис над головною брамою схожий на римський, але називає кайзера Вільгельма II.
    reconstruction:
      en: >-
        The walls, gates, headquarters and granary were rebuilt on the Roman foundations in 1897–1907 for Wilhelm II,
        and more buildings were added later. The original walls were plastered white.
      uk: >-
        Мури, брами, штаб і зерносховище відбудували на римських підмурках у 1897–1907 роках з волі Вільгельма II; інші
        споруди додали пізніше. Первісні мури вкривав білий тиньк.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Frontiers of the Roman Empire”'
        url: https://whc.unesco.org/en/list/430
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 109297'
        url: https://pleiades.stoa.org/places/109297
      - kind: secondary
        citation: 'Wikipedia contributors, “Saalburg”'
        url: https://en.wikipedia.org/wiki/Saalburg
    works: [breeze-2011]
    images:
      - file: saalburg.jpg
        credit: Ekem
        license: Public domain
        sourceUrl: https://commons.wikimedia.org/wiki/File:Saalburg_Main_Gate_%28Porta_Praetoria%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Saalburg_Main_Gate_%28Porta_Praetoria%29.jpg?width=1280
  - id: diocletians-palace
    title: { en: Diocletian’s Palace, uk: Палац Діоклетіана }
    locality: { en: Split, uk: Спліт }
    date: { en: c. 295–305 CE, uk: бл. 295–305 }
    country: HR
    kind: colonnade
    backdrop: coast
    lat: 43.50806
    lng: 16.43833
    role:
      en: >-
        More than twenty emperors had come and gone in fifty years when the army chose Diocletian, a Dalmatian of humble
        birth, in 284. He shared power among four rulers, overhauled taxation and persecuted the Christians. Then, in
        305, he did what no emperor had done and retired of his own accord, to this walled residence on his native
        coast. Urged to return, he is said to have pointed to his cabbages. In the seventh century refugees from nearby
        Salona moved in and made it a town. The persecutor’s mausoleum became their cathedral.
      uk: >-
        За п’ятдесят років змінилося понад двадцять імператорів, перш ніж 284 року військо обрало Діоклетіана,
        далматинця незнатного роду. Він поділив владу між чотирма правителями, реформував податки й переслідував
        християн. А 305 року зробив те, чого не робив жоден імператор: добровільно пішов на спочинок до цієї обнесеної
        мурами резиденції на рідному узбережжі. Коли його вмовляли повернутися, він нібито послався на свою капусту. У
        VII столітті тут оселилися втікачі із сусідньої Салони й перетворили палац на місто. Мавзолей гонителя став
        їхнім собором.
    lookFor:
      en: >-
        In the Peristyle, a dark stone sphinx brought from Egypt still lies beside the way into the mausoleum.
      uk: >-
        У Перистилі біля входу до мавзолею досі лежить привезений з Єгипту сфінкс із темного каменю.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historical Complex of Split with the Palace of Diocletian”'
        url: https://whc.unesco.org/en/list/97
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 834862588'
        url: https://pleiades.stoa.org/places/834862588
      - kind: secondary
        citation: 'Wikipedia contributors, “Diocletian’s Palace”'
        url: https://en.wikipedia.org/wiki/Diocletian%27s_Palace
    works: [potter-2004, ward-perkins]
    images:
      - file: diocletians-palace.webp
        credit: Following Hadrian
        license: CC BY-SA 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Peristyle_of_Diocletian%27s_Palace%2C_Split_%2811908116224%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Peristyle_of_Diocletian%27s_Palace%2C_Split_%2811908116224%29.jpg?width=1280
  - id: aula-palatina-trier
    title: { en: Aula Palatina, uk: Базиліка Константина }
    locality: { en: Trier, uk: Трір }
    date: { en: c. 310 CE, uk: бл. 310 }
    country: DE
    kind: basilica
    backdrop: hills
    lat: 49.75333
    lng: 6.64333
    role:
      en: >-
        Emperors now lived within reach of the frontiers, and Trier on the Moselle became a capital. Constantine,
        proclaimed by his father’s troops in 306, held court in this audience hall, 67 metres long and about 30 high.
        Marble lined the walls and hot air ran under the floor. Petitioners crossed its whole length towards a figure
        enthroned in the apse, and the favoured few knelt to kiss his purple robe. Augustus had posed as a citizen among
        citizens; three centuries later nobody saw any need for the pretence.
      uk: >-
        Імператори тепер жили ближче до кордонів, і Трір на Мозелі став столицею. Константин, якого 306 року проголосило
        правителем батькове військо, давав аудієнції в цій залі завдовжки 67 метрів і заввишки близько 30. Стіни вкривав
        мармур, під підлогою йшло гаряче повітря. Прохачі долали всю залу, наближаючись до постаті на троні в апсиді, а
        обрані ставали навколішки й цілували пурпурові шати. Август удавав громадянина серед громадян; через три
        століття потреби прикидатися вже ніхто не бачив.
    lookFor:
      en: >-
        The windows in the middle of the apse are smaller than their neighbours, which makes the place of the throne
        seem farther away.
      uk: >-
        Середні вікна апсиди менші за сусідні, тому місце трону здається дальшим, ніж є.
    reconstruction:
      en: >-
        The east and south walls, largely demolished for an archbishop’s palace, were rebuilt in 1846–1856 when the hall
        became a Protestant church. The roof and bare interior date from repairs after a fire in 1944.
      uk: >-
        Східну й південну стіни, майже розібрані задля палацу архієпископа, відбудували в 1846–1856 роках, коли зала
        стала протестантською церквою. Дах і голий інтер’єр з’явилися під час відновлення після пожежі 1944 року.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Roman Monuments, Cathedral of St Peter and Church of Our Lady in Trier”'
        url: https://whc.unesco.org/en/list/367
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 780510607'
        url: https://pleiades.stoa.org/places/780510607
      - kind: secondary
        citation: 'Wikipedia contributors, “Aula Palatina”'
        url: https://en.wikipedia.org/wiki/Aula_Palatina
    works: [ward-perkins, potter-2004]
  - id: arch-of-constantine
    title: { en: Arch of Constantine, uk: Арка Константина }
    locality: { en: Rome, uk: Рим }
    date: { en: 315 CE, uk: '315' }
    country: IT
    kind: triumphal-arch
    backdrop: hills
    lat: 41.88983
    lng: 12.49061
    role:
      en: >-
        In 312 Constantine defeated his rival Maxentius at the Milvian Bridge and came to give the credit to the God of
        the Christians. The Senate, still largely pagan, had to find words for this. Its inscription says that he won
        “by the prompting of the divinity”, without saying which, and there is no cross anywhere on the arch. Much of
        the sculpture was taken from monuments of Trajan, Hadrian and Marcus Aurelius, with heads recut as the new
        rulers. Constantine seldom came to see it. In 330 he dedicated a capital of his own on the Bosporus.
      uk: >-
        У 312 році Константин розбив свого суперника Максенція біля Мульвійського мосту й згодом приписав перемогу Богові
        християн. Сенат, іще здебільшого язичницький, мусив дібрати для цього слова. Напис повідомляє, що імператор
        переміг «з натхнення божества», не уточнюючи якого, а хреста на арці немає ніде. Значну частину скульптур узяли
        з пам’ятників Траяна, Адріана й Марка Аврелія, перетесавши голови на портрети нових правителів. Константин бував
        тут рідко. У 330 році він освятив власну столицю на Босфорі.
    lookFor:
      en: >-
        Compare the supple hunters in the round Hadrianic reliefs with the squat, regimented figures of the
        fourth-century frieze just below.
      uk: >-
        Порівняйте гнучкі постаті мисливців на круглих рельєфах часів Адріана з присадкуватими, вишикуваними в ряд
        фігурами фриза IV століття під ними.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Rome, the Properties of the Holy See in that City Enjoying Extraterritorial Rights and San Paolo Fuori le Mura”'
        url: https://whc.unesco.org/en/list/91
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 874299107'
        url: https://pleiades.stoa.org/places/874299107
      - kind: secondary
        citation: 'Wikipedia contributors, “Arch of Constantine”'
        url: https://en.wikipedia.org/wiki/Arch_of_Constantine
    works: [claridge-2010, potter-2004]
  - id: villa-romana-del-casale
    title: { en: Villa Romana del Casale, uk: Вілла дель Казале }
    locality: { en: Piazza Armerina, uk: П’яцца-Армерина }
    date: { en: 4th century CE, uk: IV ст. }
    country: IT
    kind: colonnade
    backdrop: hills
    lat: 37.36472
    lng: 14.33455
    role:
      en: >-
        While emperors campaigned, the great landowners of the late empire lived like sovereigns on their estates. This
        one, in inland Sicily, has about 3,500 square metres of mosaic, probably laid by craftsmen from North Africa.
        Along a corridor some 60 metres long, soldiers trap antelopes, a rhinoceros and tiger cubs and ship them to the
        arenas of Rome: the whole known world, pictured as a supply line. The western empire had about 150 years left.
        The house outlasted it, until medieval mudslides sealed the floors.
      uk: >-
        Поки імператори воювали, великі землевласники пізньої імперії жили у своїх маєтках як володарі. У цьому маєтку в
        глибині Сицилії близько 3500 квадратних метрів мозаїк, викладених, імовірно, майстрами з Північної Африки.
        Уздовж коридору завдовжки десь 60 метрів вояки ловлять антилоп, носорога й тигренят і везуть їх морем на римські
        арени: увесь відомий світ постає постачальником столиці. Західній імперії лишалося близько 150 років. Будинок
        пережив її, а в середньовіччі його підлоги сховалися під зсувами ґрунту.
    lookFor:
      en: >-
        In the Corridor of the Great Hunt, find the elephant being hauled up a ship’s gangplank.
      uk: >-
        У коридорі Великого полювання знайдіть слона, якого тягнуть трапом на корабель.
    uncertainty:
      level: disputed
      note:
        en: >-
          The owner is unknown. The excavator proposed the emperor Maximian; most scholars now favour a senator of the
          highest rank, but differ on which.
        uk: >-
          Власник невідомий. Керівник розкопок вважав ним імператора Максиміана; нині більшість дослідників схиляється
          до сенатора найвищого рангу, але називає різні імена.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Villa Romana del Casale”'
        url: https://whc.unesco.org/en/list/832
      - kind: secondary
        citation: 'Wikipedia contributors, “Villa Romana del Casale”'
        url: https://en.wikipedia.org/wiki/Villa_Romana_del_Casale
    works: [ward-perkins, potter-2004]
    images:
      - file: villa-romana-del-casale.webp
        credit: Berthold Werner
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Villa_Romana_del_Casale_BW_2025-04-28_11-11-12.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Villa_Romana_del_Casale_BW_2025-04-28_11-11-12.jpg?width=1280
