# yaml-language-server: $schema=./collection.schema.json
id: khmer-empire
order: 2
tier: free
title: { en: The Khmer Empire, uk: Кхмерська імперія }
era: { en: 802–1431, uk: 802–1431 }
region: { en: Southeast Asia, uk: Південно-Східна Азія }
hue: 158
cover: angkor-wat
intro:
  en: >-
    For six centuries, a Khmer king proved his right to rule by building a mountain. Around these temples of brick and
    sandstone spread Angkor, a city of canals, rice fields and reservoirs up to eight kilometres long, whose roads ran
    deep into today’s Thailand and Laos. Its houses and palaces were wooden and its books were palm leaves, and all have
    rotted away. What remains is what was given to the gods. This journey reads the empire from those gifts, from the
    first shrines on the Mekong to the face towers of the Bayon, and asks how such a state was held together and why its
    kings finally left.
  uk: >-
    Шість століть кхмерський цар доводив своє право на владу тим, що зводив гору. Довкола цих храмів із цегли й
    пісковику розкинувся Ангкор: місто каналів, рисових полів і водосховищ до восьми кілометрів завдовжки, дороги якого
    сягали вглиб сучасних Таїланду й Лаосу. Будинки й палаци тут були дерев’яні, книжки писали на пальмовому листі, і
    все це зотліло. Лишилося те, що дарували богам. За цими дарами й простежимо історію імперії, від перших святилищ на
    Меконгу до веж із ликами в Байоні, щоб зрозуміти, на чому трималася така держава і чому царі зрештою покинули
    столицю.
chapters:
  - id: before-angkor
    title: { en: Before Angkor, uk: До Ангкора }
    summary:
      en: >-
        Small kingdoms along the Mekong take up Indian gods and Sanskrit verse. By the 880s one dynasty has settled by
        the Great Lake and worked out what a Khmer capital should look like.
      uk: >-
        Невеликі царства над Меконгом переймають індійських богів і санскритську поезію. До 880-х років одна з династій
        осідає біля Великого озера й визначає, якою має бути кхмерська столиця.
    places: [phnom-da, vat-phou, sambor-prei-kuk, preah-ko, bakong]
  - id: rival-capitals
    title: { en: Rival capitals of the tenth century, uk: Столиці-суперниці X століття }
    summary:
      en: >-
        Angkor is founded, deserted for Koh Ker and reoccupied, all within sixty years. Each move calls for a new
        temple, and courtiers begin to build as finely as kings.
      uk: >-
        За якихось шістдесят років Ангкор засновують, покидають заради Кох-Кера й заселяють знову. Кожен переїзд
        потребує нового храму, а придворні починають будувати не гірше за царів.
    places: [phnom-bakheng, koh-ker, pre-rup, banteay-srei]
  - id: empire-at-its-height
    title: { en: The empire at its height, uk: Імперія в зеніті }
    summary:
      en: >-
        Two kings named Suryavarman fight their way to the throne a century apart. Their realm crosses the Dangrek
        Mountains, and its rice and labour pay for Angkor Wat.
      uk: >-
        Двоє царів на ім’я Сур’яварман з різницею у століття здобувають трон зброєю. Їхня держава сягає за гори Дангрек,
        а її рис і робочі руки дають змогу звести Ангкор-Ват.
    places: [preah-vihear-temple, baphuon, west-mebon, prasat-phimai, angkor-wat, phanom-rung]
  - id: jayavarman-vii-and-after
    title: { en: Jayavarman VII and after, uk: Джаяварман VII і його наступники }
    summary:
      en: >-
        A Buddhist king drives out the Chams and builds more than any ruler before him. After him the stone temples all
        but stop, and the court eventually moves south to the river ports.
      uk: >-
        Цар-буддист виганяє чамів і будує більше за будь-кого з попередників. Після нього кам’яних храмів майже не
        зводять, а двір зрештою перебирається на південь, до річкових портів.
    places: [ta-prohm, preah-khan-angkor, spean-praptos, bayon, terrace-of-the-leper-king]
bibliography:
  zhou-daguan:
    kind: primary
    citation: 'Zhou Daguan (trans. Peter Harris), A Record of Cambodia: The Land and Its People (Silkworm Books)'
  coe-2003:
    kind: secondary
    citation: 'Michael D. Coe, Angkor and the Khmer Civilization (Thames & Hudson, 2003)'
  higham-2001:
    kind: archaeological
    citation: 'Charles Higham, The Civilization of Angkor (University of California Press, 2001)'
  glaize-1944:
    kind: archaeological
    citation: 'Maurice Glaize, The Monuments of the Angkor Group (1944)'
  coedes-1968:
    kind: secondary
    citation: 'George Cœdès, The Indianized States of Southeast Asia (University of Hawaii Press, 1968)'
places:
  - id: phnom-da
    title: { en: Phnom Da, uk: Пном-Да }
    locality: { en: Angkor Borei, uk: Ангкор-Борей }
    date: { en: 6th–11th centuries, uk: VI–XI ст. }
    country: KH
    kind: tower-temple
    backdrop: hills
    lat: 10.96425
    lng: 104.98876
    role:
      en: >-
        The story starts in the Mekong delta, in the trading realm that Chinese envoys called Funan. The walled town of
        Angkor Borei, settled by about 400 BCE, was linked by canal to the port of Óc Eo, and Indian gods arrived along
        with the cargoes. On this hill just outside the town, sculptors gave them some of their earliest Cambodian
        bodies: an eight-armed Vishnu, and Krishna holding up a mountain with one hand. The statues are now in museums
        in Phnom Penh, Paris and Cleveland. The tower on the summit was added centuries later, when Angkor still
        honoured the place.
      uk: >-
        Ця історія починається в дельті Меконгу, у торговельній державі, яку китайські посли називали Фунань. Укріплене
        місто Ангкор-Борей, заселене вже близько 400 року до н. е., сполучалося каналом із портом Ок-Ео, і разом із
        товарами сюди прибували індійські боги. На цьому пагорбі за містом скульптори створили їхні образи, одні з
        найдавніших у Камбоджі: восьмирукого Вішну та Крішну, що однією рукою тримає гору. Нині статуї зберігають музеї
        Пномпеня, Парижа й Клівленда. Вежу на вершині звели на кілька століть пізніше: Ангкор і далі шанував це місце.
    lookFor:
      en: Find the small cave shrines cut into the hillside below the laterite tower.
      uk: Знайдіть невеликі печерні святилища, висічені у схилі нижче від латеритової вежі.
    uncertainty:
      level: disputed
      note:
        en: >-
          The statues were long assigned to the 6th-century king Rudravarman on the strength of a much later
          inscription. Many art historians now place them in the 7th century.
        uk: >-
          Статуї довго пов’язували з царем Рудраварманом (VI ст.), спираючись на значно пізніший напис. Нині багато
          мистецтвознавців датують їх VII століттям.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Angkor Borei and Phnom Da”'
        url: https://en.wikipedia.org/wiki/Angkor_Borei_and_Phnom_Da
    works: [coe-2003, higham-2001]
  - id: vat-phou
    title: { en: Vat Phou, uk: Ват-Пху }
    locality: { en: Champasak, uk: Чампасак }
    date: { en: 5th–13th centuries, uk: V–XIII ст. }
    country: LA
    kind: jungle-ruins
    backdrop: mountains
    lat: 14.84892
    lng: 105.81572
    role:
      en: >-
        Before the Khmers built mountains, they worshipped real ones. The peak above Vat Phou ends in a natural pillar
        of rock, which was taken for a linga, the emblem of Shiva, set there by no human hand. An inscription shows a
        king named Devanika honouring the spot in the 5th century, and a city grew on the Mekong bank below. Chinese
        historians knew of a holy mountain in Chenla, the inland power that succeeded Funan, and probably meant this
        one. Angkor’s rulers kept up the cult: most of the buildings date from the 11th and 12th centuries, and a road
        joined them to the capital.
      uk: >-
        Перш ніж зводити гори, кхмери поклонялися справжнім. Вершину над Ват-Пху вінчає природний скельний стовп, у
        якому вбачали нерукотворний лінгам, символ Шиви. Напис свідчить, що вже в V столітті це місце вшановував цар
        Деваніка, а внизу, на березі Меконгу, виросло місто. Китайські історики знали про священну гору в Ченлі, державі
        в глибині материка, що прийшла на зміну Фунані, і, ймовірно, мали на увазі саме цю. Володарі Ангкора
        підтримували культ: більшість споруд належить до XI–XII століть, а зі столицею їх сполучала дорога.
    lookFor:
      en: >-
        Behind the upper sanctuary, a spring drips from the cliff; its water was once channelled inside to bathe the
        linga day and night.
      uk: >-
        За верхнім святилищем зі скелі сочиться джерело: колись його воду відводили всередину, щоб вона день і ніч
        омивала лінгам.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Vat Phou and Associated Ancient Settlements within the Champasak Cultural Landscape”'
        url: https://whc.unesco.org/en/list/481
      - kind: secondary
        citation: 'Wikipedia contributors, “Vat Phou”'
        url: https://en.wikipedia.org/wiki/Vat_Phou
    works: [higham-2001, coedes-1968]
    images:
      - file: vat-phou.webp
        credit: Basile Morin
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Ruined_northern_palace_with_blue_sky_in_the_Khmer_Hindu_temple_complex_of_Wat_Phou_Champasak_Laos.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ruined_northern_palace_with_blue_sky_in_the_Khmer_Hindu_temple_complex_of_Wat_Phou_Champasak_Laos.jpg?width=1280
  - id: sambor-prei-kuk
    title: { en: Sambor Prei Kuk, uk: Самбор-Прей-Кук }
    locality: { en: Kampong Thom Province, uk: провінція Кампонгтхом }
    date: { en: 7th century, uk: VII ст. }
    country: KH
    kind: tower-temple
    backdrop: forest
    lat: 12.86728
    lng: 105.04003
    role:
      en: >-
        In the early 7th century Ishanavarman I brought much of Cambodia under one rule and governed it from here, at
        Ishanapura. The history of China’s Sui dynasty credits his city with twenty thousand families and describes
        courtiers touching their heads to the ground three times before the throne. More than a hundred brick shrines
        survive in the forest, the chief ones gathered in three walled groups. His kingdom fell apart within a few
        generations, but its habits lasted: a central tower, enclosures one inside another, and inscriptions that praise
        the god in Sanskrit and list his servants in Khmer.
      uk: >-
        На початку VII століття Ішанаварман I об’єднав значну частину Камбоджі й правив нею звідси, з Ішанапури. За
        хронікою китайської династії Суй, у його місті жило двадцять тисяч родин, а придворні тричі торкалися чолом
        землі перед троном. У лісі збереглося понад сто цегляних святилищ; головні утворюють три обнесені мурами групи.
        За кілька поколінь царство розпалося, проте його звичаї лишилися: центральна вежа, огорожі одна в одній і
        написи, що славлять бога санскритом, а його слуг перелічують кхмерською.
    lookFor:
      en: >-
        On the octagonal towers, look for the “flying palaces”, miniature mansions carved in the brick and carried by
        winged creatures.
      uk: >-
        На восьмигранних вежах шукайте «летючі палаци»: вирізьблені в цеглі мініатюрні будівлі, які несуть крилаті
        істоти.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Temple Zone of Sambor Prei Kuk, Archaeological Site of Ancient Ishanapura”'
        url: https://whc.unesco.org/en/list/1532
      - kind: secondary
        citation: 'Wikipedia contributors, “Sambor Prei Kuk”'
        url: https://en.wikipedia.org/wiki/Sambor_Prei_Kuk
    works: [higham-2001, coe-2003]
    images:
      - file: sambor-prei-kuk.webp
        credit: PsamatheM
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Sambor_Prei_Kuk-nX-24.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Sambor_Prei_Kuk-nX-24.jpg?width=1280
  - id: preah-ko
    title: { en: Preah Ko, uk: Преа-Ко }
    locality: { en: 'Roluos, Siem Reap', uk: 'Ролуос, Сіємреап' }
    date: { en: '879', uk: '879' }
    country: KH
    kind: tower-temple
    backdrop: forest
    lat: 13.34390
    lng: 103.97272
    role:
      en: >-
        Later inscriptions date the empire from 802, when Jayavarman II had himself consecrated universal monarch in the
        Kulen hills. He left no inscription of his own, and this temple in his last capital, Hariharalaya, is one of the
        earliest witnesses to his memory. Indravarman I, who was no son of the previous king, dedicated its six brick
        towers in 879. He gave the central one to the deified founder and those on either side to his own father and
        maternal grandfather, with their wives in the row behind. The arrangement placed a newcomer’s family beside the
        man from whom all authority came.
      uk: >-
        Пізніші написи ведуть лік імперії від 802 року, коли Джаяварман II прийняв у горах Кулен посвяту як володар
        світу. Власних написів він не залишив, і цей храм у його останній столиці Харіхаралаї є одним із найраніших
        свідчень пам’яті про нього. Індраварман I, який не був сином попереднього царя, освятив шість цегляних веж 879
        року. Середню він присвятив обожненому засновникові, бічні — своєму батькові й дідові по матері, а задній ряд —
        їхнім дружинам. Так рід нового правителя опинився поруч із тим, від кого походила вся влада.
    lookFor:
      en: >-
        Patches of finely modelled lime stucco still cling to the brick, and three kneeling bulls, which give the temple
        its name, face the towers.
      uk: >-
        На цеглі досі тримаються фрагменти тонкого вапняного ліплення, а навпроти веж лежать три бики, від яких храм
        дістав назву.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Angkor”'
        url: https://whc.unesco.org/en/list/668
      - kind: secondary
        citation: 'Pleiades, place 615575177'
        url: https://pleiades.stoa.org/places/615575177
      - kind: secondary
        citation: 'Wikipedia contributors, “Preah Ko”'
        url: https://en.wikipedia.org/wiki/Preah_Ko
    works: [glaize-1944, coedes-1968]
  - id: bakong
    title: { en: Bakong, uk: Баконг }
    locality: { en: 'Roluos, Siem Reap', uk: 'Ролуос, Сіємреап' }
    date: { en: '881', uk: '881' }
    country: KH
    kind: tower-temple
    backdrop: forest
    lat: 13.33599
    lng: 103.97412
    role:
      en: >-
        Indravarman I vowed to start digging within five days of taking the throne, and the result was a reservoir
        nearly four kilometres long. Next came the shrine to his ancestors, and then, in 881, the Bakong: five terraces
        faced with sandstone and ringed by moats, an image of Mount Meru in the cosmic ocean. The linga on top was
        called Indreshvara, fusing the king’s name with Shiva’s. This was the first great Khmer temple-mountain in
        stone, and it completed a programme of waterworks, ancestor temple and pyramid that ambitious successors would
        repeat for three hundred years.
      uk: >-
        Індраварман I присягнув, що почне копати не пізніш як за п’ять днів після сходження на трон, і так з’явилося
        водосховище майже чотири кілометри завдовжки. Далі постало святилище предків, а 881 року — Баконг: п’ять
        облицьованих пісковиком терас в оточенні ровів, образ гори Меру серед світового океану. Лінгам на вершині звався
        Індрешвара, поєднуючи імена царя і Шиви. Це був перший великий кхмерський храм-гора з каменю. Він завершив
        програму, яку честолюбні наступники повторюватимуть триста років: водойма, храм предків, піраміда.
    lookFor:
      en: Stone elephants stand at the corners of the lower three terraces, growing smaller as the pyramid rises.
      uk: >-
        На кутах трьох нижніх терас стоять кам’яні слони: що вище, то менші.
    reconstruction:
      en: >-
        The central tower, itself a 12th-century replacement, had collapsed. Maurice Glaize reassembled it from fallen
        blocks between 1936 and 1943.
      uk: >-
        Центральна вежа, зведена у XII столітті замість первісної, лежала в руїнах. У 1936–1943 роках Моріс Глез наново
        склав її з упалих блоків.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Angkor”'
        url: https://whc.unesco.org/en/list/668
      - kind: secondary
        citation: 'Wikipedia contributors, “Bakong”'
        url: https://en.wikipedia.org/wiki/Bakong
    works: [glaize-1944, higham-2001]
  - id: phnom-bakheng
    title: { en: Phnom Bakheng, uk: Пном-Бакхенг }
    locality: { en: 'Angkor, Siem Reap', uk: 'Ангкор, Сіємреап' }
    date: { en: c. 900, uk: бл. 900 }
    country: KH
    kind: tower-temple
    backdrop: hills
    lat: 13.42381
    lng: 103.85600
    role:
      en: >-
        Angkor begins on this hill. Indravarman’s son Yashovarman I, who came to power in 889, left his father’s capital
        and laid out a new one, Yashodharapura, a name the city kept for five centuries. His masons cut the summit rock
        into five terraces and faced them with sandstone, then set 108 towers around a central shrine. To the north-east
        his labourers banked up the East Baray, a reservoir over seven kilometres long. Later kings shifted the centre
        of the city again and again, but in all that time only one of them tried ruling from somewhere else.
      uk: >-
        На цьому пагорбі починається Ангкор. Син Індравармана Яшоварман I, який прийшов до влади 889 року, покинув
        батькову столицю й заклав нову, Яшодхарапуру; цю назву місто зберігало п’ять століть. Каменярі витесали у
        скельній вершині п’ять терас, облицювали їх пісковиком і поставили довкола головного святилища 108 веж. На
        північному сході насипали вали Східного Барая, водосховища понад сім кілометрів завдовжки. Наступні царі не раз
        переносили центр міста, але за весь цей час лише один спробував правити з іншого місця.
    lookFor:
      en: >-
        From the top terrace, find the towers of Angkor Wat to the south-east and the long sheet of the West Baray to
        the west.
      uk: З верхньої тераси знайдіть вежі Ангкор-Вату на південному сході й довге плесо Західного Барая на заході.
    access:
      asOf: '2024-12'
      note:
        en: Numbers on the summit are capped at about 300 at a time, so queues form well before sunset.
        uk: На вершину пускають близько 300 людей водночас, тож черга збирається задовго до заходу сонця.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Angkor”'
        url: https://whc.unesco.org/en/list/668
      - kind: secondary
        citation: 'Wikipedia contributors, “Phnom Bakheng”'
        url: https://en.wikipedia.org/wiki/Phnom_Bakheng
    works: [glaize-1944, coe-2003]
    images:
      - file: phnom-bakheng.webp
        credit: Satdeep Gill
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Phnom_Bakheng_temple_at_Angkor%2C_Cambodia.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Phnom_Bakheng_temple_at_Angkor%2C_Cambodia.jpg?width=1280
  - id: koh-ker
    title: { en: Koh Ker, uk: Кох-Кер }
    locality: { en: Preah Vihear Province, uk: провінція Преа-Віхеа }
    date: { en: 921–944, uk: 921–944 }
    country: KH
    kind: tower-temple
    backdrop: forest
    lat: 13.78306
    lng: 104.53722
    role:
      en: >-
        By 921 Jayavarman IV was issuing orders like a king from his own seat in the dry forest north-east of Angkor,
        while Yashovarman’s sons still reigned. When the whole realm came to him in 928, he stayed put. In about twenty
        years Koh Ker acquired a reservoir, dozens of shrines, a seven-tiered pyramid some 35 metres high, and statues
        of wrestlers and duelling heroes caught in mid-movement. The court returned to Angkor in 944. Looters carried
        off many of the statues from the 1970s onwards, and since 2013 foreign museums and collectors have been handing
        them back.
      uk: >-
        Уже 921 року Джаяварман IV видавав накази по-царськи зі своєї резиденції в сухих лісах на північний схід від
        Ангкора, хоча там іще правили сини Яшовармана. Коли 928 року йому дісталася вся держава, переїжджати він не
        став. За якихось двадцять років у Кох-Кері з’явилися водосховище, десятки святилищ, семиярусна піраміда близько
        35 метрів заввишки та статуї борців і героїв, що застигли в розпалі двобою. 944 року двір повернувся до Ангкора.
        Від 1970-х чимало статуй вивезли грабіжники, а з 2013 року закордонні музеї та колекціонери їх повертають.
    lookFor:
      en: >-
        In the small shrines east of the main temple, huge stone lingas still stand on their pedestals, almost filling
        the rooms.
      uk: >-
        У малих святилищах на схід від головного храму досі стоять на постаментах величезні кам’яні лінгами, що
        заповнюють майже все приміщення.
    access:
      asOf: '2025-12'
      note:
        en: >-
          The area was once mined, so keep to marked paths. The north of the province saw border fighting in 2025; check
          travel advice.
        uk: >-
          Місцевість колись була замінована, тож не сходьте з позначених стежок. 2025 року на півночі провінції точилися
          прикордонні бої; перевірте рекомендації щодо подорожей.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Koh Ker: Archaeological Site of Ancient Lingapura or Chok Gargyar”'
        url: https://whc.unesco.org/en/list/1667
      - kind: secondary
        citation: 'Wikipedia contributors, “Koh Ker”'
        url: https://en.wikipedia.org/wiki/Koh_Ker
    works: [higham-2001, coedes-1968]
    images:
      - file: koh-ker.webp
        credit: PsamatheM
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:04-Koh_Ker-nX-15.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/04-Koh_Ker-nX-15.jpg?width=1280
  - id: pre-rup
    title: { en: Pre Rup, uk: Пре-Руп }
    locality: { en: 'Angkor, Siem Reap', uk: 'Ангкор, Сіємреап' }
    date: { en: '961', uk: '961' }
    country: KH
    kind: tower-temple
    backdrop: forest
    lat: 13.43547
    lng: 103.92045
    role:
      en: >-
        Rajendravarman brought the court back from Koh Ker and, his poets say, restored a city that had long stood
        empty. He also turned semi-independent principalities into provinces and sent an army against Champa. Pre Rup,
        dedicated in 961 or early 962 just south of the East Baray, was the state temple of this tighter kingdom: five
        brick towers on a steep laterite pyramid. Its foundation stele carries nearly three hundred Sanskrit stanzas,
        tracing his descent to rulers older than Angkor. The modern name, “turning the body”, recalls a cremation rite
        and comes from much later local tradition.
      uk: >-
        Раджендраварман повернув двір із Кох-Кера і, за словами його поетів, відродив місто, що довго стояло пусткою.
        Він також перетворив напівнезалежні князівства на провінції й послав військо на Чампу. Пре-Руп, освячений 961
        або на початку 962 року на південь від Східного Барая, був головним храмом цієї міцнішої держави: п’ять цегляних
        веж на крутій латеритовій піраміді. Його стела містить майже триста санскритських строф і виводить рід царя від
        володарів, давніших за Ангкор. Сучасна назва, «обертання тіла», нагадує про обряд кремації й походить зі значно
        пізнішого місцевого переказу.
    lookFor:
      en: The stone “sarcophagus” at the foot of the east stair was more probably the base for a statue of Shiva’s bull.
      uk: Кам’яний «саркофаг» біля підніжжя східних сходів, найімовірніше, був постаментом для статуї бика Шиви.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Angkor”'
        url: https://whc.unesco.org/en/list/668
      - kind: secondary
        citation: 'Wikipedia contributors, “Pre Rup”'
        url: https://en.wikipedia.org/wiki/Pre_Rup
    works: [glaize-1944, coe-2003]
    images:
      - file: pre-rup.webp
        credit: No(0)GoodNamesLeft
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:02f-Pre_Rup_%28NgnL%29-07032.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/02f-Pre_Rup_%28NgnL%29-07032.jpg?width=1280
  - id: banteay-srei
    title: { en: Banteay Srei, uk: Бантеай-Срей }
    locality: { en: Siem Reap Province, uk: провінція Сіємреап }
    date: { en: '967', uk: '967' }
    country: KH
    kind: tower-temple
    backdrop: forest
    lat: 13.59888
    lng: 103.96285
    role:
      en: >-
        No king built this temple. Its founders were Yajnavaraha, a scholar who advised Rajendravarman and tutored his
        heir, and Yajnavaraha’s younger brother. That two courtiers could command such work in 967 shows how rich the
        great families around the throne had become. The shrines are tiny, with doorways too low to enter upright, and
        their hard pink sandstone is carved as closely as sandalwood. Here whole episodes from the Indian epics fill the
        pediments, among the first to do so in Khmer art. In 1923 the young André Malraux, later France’s minister of
        culture, was arrested for removing several of the reliefs.
      uk: >-
        Цей храм збудував не цар. Його заснували Яджнявараха, учений радник Раджендравармана й наставник спадкоємця, та
        його молодший брат. Те, що 967 року двоє придворних могли замовити таку роботу, показує, як розбагатіли
        наближені до трону роди. Святилища крихітні, у двері не ввійти, не схилившись, а твердий рожевий пісковик укрито
        різьбленням, мов сандалове дерево. Фронтони заповнюють цілі епізоди індійського епосу, одні з перших у
        кхмерському мистецтві. 1923 року молодого Андре Мальро, майбутнього міністра культури Франції, заарештували за
        те, що він виламав тут кілька рельєфів.
    lookFor:
      en: >-
        On the east pediment of the southern library, the many-headed Ravana shakes Mount Kailasa while animals flee and
        Uma clings to Shiva.
      uk: >-
        На східному фронтоні південної бібліотеки багатоголовий Равана трясе гору Кайлас: звірі тікають, а Ума горнеться
        до Шиви.
    reconstruction:
      en: >-
        Henri Marchal dismantled and reassembled the temple in the 1930s, the first full use of anastylosis at Angkor.
        The kneeling guardians are largely replicas.
      uk: >-
        У 1930-х роках Анрі Маршаль розібрав і наново склав храм, уперше в Ангкорі повністю застосувавши метод
        анастилозу. Фігури вартових здебільшого є копіями.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Angkor”'
        url: https://whc.unesco.org/en/list/668
      - kind: secondary
        citation: 'Wikipedia contributors, “Banteay Srei”'
        url: https://en.wikipedia.org/wiki/Banteay_Srei
    works: [glaize-1944, coe-2003]
    images:
      - file: banteay-srei.webp
        credit: Olaf Tausch
        license: CC BY 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Banteay_Srei_32a.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Banteay_Srei_32a.jpg?width=1280
  - id: preah-vihear-temple
    title: { en: Temple of Preah Vihear, uk: Храм Преа-Віхеа }
    locality: { en: Dangrek Mountains, uk: гори Дангрек }
    date: { en: 11th–12th centuries, uk: XI–XII ст. }
    country: KH
    kind: jungle-ruins
    backdrop: mountains
    lat: 14.39056
    lng: 104.68028
    role:
      en: >-
        Suryavarman I won the throne in a civil war, and in 1011 made his officials swear loyalty in blood. He then
        marked out his realm with lingas bearing his name, one of them at this older hermitage on the edge of the
        Dangrek escarpment. Under him and Suryavarman II it grew into a processional way 800 metres long, climbing
        through five gateways to a cliff some 500 metres above the plain. The ridge then lay well inside the empire. It
        is now a frontier: the International Court of Justice awarded the temple to Cambodia in 1962, and Thai and
        Cambodian troops have repeatedly fought around it.
      uk: >-
        Сур’яварман I здобув трон у міжусобній війні й 1011 року змусив урядовців присягнути йому на крові. Згодом він
        позначив свої володіння лінгамами, названими його ім’ям; один поставили в цій давній обителі на краю уступу
        Дангрек. За нього та за Сур’явармана II вона перетворилася на 800-метровий шлях для процесій, що крізь п’ять
        брам підіймається до урвища на висоті близько 500 метрів над рівниною. Тоді хребет лежав у глибині імперії.
        Тепер це кордон: 1962 року Міжнародний суд ООН визнав храм камбоджійським, а таїландські й камбоджійські війська
        не раз воювали довкола нього.
    lookFor:
      en: The whole temple runs north to south, following the slope of the ridge, where most Khmer temples face east.
      uk: >-
        Увесь храм витягнутий з півночі на південь, за схилом хребта, тоді як більшість кхмерських храмів звернена на
        схід.
    access:
      asOf: '2026-02'
      note:
        en: >-
          The temple was closed in 2025, when border fighting badly damaged it and left unexploded ordnance. Governments
          advise against travel here.
        uk: >-
          Храм закрили 2025 року: прикордонні бої сильно його пошкодили й залишили нерозірвані боєприпаси. Уряди радять
          сюди не їхати.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Temple of Preah Vihear”'
        url: https://whc.unesco.org/en/list/1224
      - kind: secondary
        citation: 'Wikipedia contributors, “Preah Vihear”'
        url: https://en.wikipedia.org/wiki/Preah_Vihear
    works: [coe-2003, higham-2001]
    images:
      - file: preah-vihear-temple.webp
        credit: PsamatheM
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:03_Prasat_Preah_Vihear-nX-06478.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/03_Prasat_Preah_Vihear-nX-06478.jpg?width=1280
  - id: baphuon
    title: { en: Baphuon, uk: Бапуон }
    locality: { en: 'Angkor, Siem Reap', uk: 'Ангкор, Сіємреап' }
    date: { en: 11th century, uk: XI ст. }
    country: KH
    kind: tower-temple
    backdrop: forest
    lat: 13.44377
    lng: 103.85617
    role:
      en: >-
        The enlarged empire of the 11th century raised its state temple next to the royal palace, and made it the
        largest pyramid Angkor had yet seen. More than two centuries later the Chinese visitor Zhou Daguan admired a
        tower of bronze here, taller even than the golden tower of the Bayon. It was more than its builders could safely
        support. The stone skin held a core of sand, which shifted with the monsoons and brought down whole terraces.
        Around the 15th century, Buddhists reused stone from the upper levels to turn the west side into an enormous
        reclining Buddha.
      uk: >-
        В XI столітті імперія розрослася, і її новий головний храм, зведений поруч із царським палацом, став найбільшою
        пірамідою, яку доти бачив Ангкор. Через два з лишком століття китайський мандрівник Чжоу Даґуань милувався тут
        «бронзовою вежею», вищою навіть за золоту вежу Байону. Та задум перевершив можливості будівничих. Кам’яна
        оболонка тримала піщане осердя, яке зсувалося під мусонними зливами й обвалювало цілі тераси. Приблизно в XV
        столітті буддисти використали камінь верхніх ярусів, щоб перетворити західний бік храму на велетенського
        лежачого Будду.
    lookFor:
      en: >-
        Stand well back from the west face until the head of the reclining Buddha, some 70 metres long in all, emerges
        from the masonry.
      uk: >-
        Відійдіть подалі від західного фасаду, доки в кладці не проступить голова лежачого Будди, уся постать якого
        сягає близько 70 метрів.
    uncertainty:
      level: disputed
      note:
        en: >-
          The temple is traditionally credited to Udayadityavarman II, around 1060. Radiocarbon dates from its iron
          clamps, published in 2015, point instead to his predecessor Suryavarman I.
        uk: >-
          Храм традиційно приписують Удаядітьяварманові II і датують приблизно 1060 роком. Проте радіовуглецеві дати
          його залізних скоб, оприлюднені 2015 року, вказують на попереднього царя, Сур’явармана I.
    reconstruction:
      en: >-
        French conservators took the temple apart in the 1960s; war stopped the work and the records were lost. Some
        300,000 blocks were sorted and the temple reassembled between 1995 and 2011.
      uk: >-
        У 1960-х роках французькі реставратори розібрали храм; війна перервала роботи, а документацію було втрачено. У
        1995–2011 роках близько 300 тисяч блоків розсортували і храм склали наново.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Angkor”'
        url: https://whc.unesco.org/en/list/668
      - kind: secondary
        citation: 'Wikipedia contributors, “Baphuon”'
        url: https://en.wikipedia.org/wiki/Baphuon
    works: [glaize-1944, zhou-daguan]
    images:
      - file: baphuon.webp
        credit: Balon Greyjoy
        license: Public domain
        sourceUrl: https://commons.wikimedia.org/wiki/File:20191210_Baphuon_Temple_east_entrance-2.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/20191210_Baphuon_Temple_east_entrance-2.jpg?width=1280
  - id: west-mebon
    title: { en: West Mebon, uk: Західний Мебон }
    locality: { en: 'Angkor, Siem Reap', uk: 'Ангкор, Сіємреап' }
    date: { en: 11th century, uk: XI ст. }
    country: KH
    kind: jungle-ruins
    backdrop: coast
    lat: 13.43464
    lng: 103.80011
    role:
      en: >-
        The largest thing the Khmers ever built is the lake around this island. The West Baray, eight kilometres by two,
        was banked up by hand in the 11th century and still holds water. At its centre a wall with small towers enclosed
        a pond, and in the pond lay a bronze Vishnu more than five metres long, asleep on the ocean between one creation
        and the next. His head and shoulders were dug up in 1936, reportedly after a villager dreamed that an image was
        asking to be freed. They now belong to the National Museum in Phnom Penh.
      uk: >-
        Найбільше з усього, що збудували кхмери, — озеро довкола цього острова. Вали Західного Барая, вісім кілометрів
        на два, насипали вручну в XI столітті, і він досі тримає воду. У його центрі мур із невеликими вежами оточував
        ставок, а посеред ставка лежав бронзовий Вішну понад п’ять метрів завдовжки: бог спав на водах океану між двома
        творіннями світу. Його голову й плечі відкопали 1936 року, начебто після того, як селянинові наснилася статуя,
        що просила її визволити. Нині знахідка належить Національному музею в Пномпені.
    lookFor:
      en: Within the enclosure, a causeway leads from the east to the central platform where the bronze was found.
      uk: Усередині огорожі зі сходу тягнеться насипна доріжка до центральної платформи, де знайшли бронзову статую.
    uncertainty:
      level: disputed
      note:
        en: >-
          Scholars have long argued over whether the barays mainly fed rice fields or served ritual. Surveys have found
          inlets and outlets, but how much farming depended on them is unsettled.
        uk: >-
          Науковці давно сперечаються, для чого передусім слугували бараї: для зрошення полів чи для обрядів.
          Дослідження виявили підвідні й відвідні канали, але наскільки від них залежало рільництво, не з’ясовано.
    reconstruction:
      en: Most of the enclosure wall had fallen. It has been dismantled and rebuilt in stages since 2012.
      uk: Більша частина огорожі обвалилася. Від 2012 року її поетапно розбирають і відбудовують.
    access:
      asOf: '2024-12'
      note:
        en: The island is reached by hired boat from the south bank. Restoration work may limit entry.
        uk: На острів дістаються найнятим човном із південного берега. Через реставрацію вхід може бути обмежений.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Angkor”'
        url: https://whc.unesco.org/en/list/668
      - kind: secondary
        citation: 'Wikipedia contributors, “West Mebon”'
        url: https://en.wikipedia.org/wiki/West_Mebon
    works: [glaize-1944, higham-2001]
  - id: prasat-phimai
    title: { en: Prasat Phimai, uk: Прасат-Пхімай }
    locality: { en: Nakhon Ratchasima Province, uk: провінція Накхонратчасіма }
    date: { en: c. 1080–1110, uk: бл. 1080–1110 }
    country: TH
    kind: tower-temple
    backdrop: forest
    lat: 15.22067
    lng: 102.49386
    role:
      en: >-
        In 1080 the throne passed to Jayavarman VI, whose family seems to have come from the plateau north of the
        Dangrek Mountains, in today’s Thailand. This house of Mahidharapura would produce the builders of both Angkor
        Wat and the Bayon. Phimai was the chief temple of its home region, at the end of a highway running more than 200
        kilometres from the capital. Unusually for its time, it was dedicated to a tantric form of Buddhism, though
        scenes from the Ramayana cover the outside. Its tower, swelling and then tapering like a bud, is often seen as
        the model for those of Angkor Wat.
      uk: >-
        1080 року трон перейшов до Джаявармана VI, чий рід, схоже, походив із плато на північ від гір Дангрек, у
        сучасному Таїланді. З цієї династії Махідхарапура вийдуть будівничі і Ангкор-Вату, і Байону. Пхімай був головним
        храмом її рідного краю; тут закінчувався шлях зі столиці завдовжки понад 200 кілометрів. Храм був осередком
        тантричного буддизму, що на той час траплялося рідко, хоча ззовні його вкривають сцени з «Рамаяни». Його вежу,
        що ширшає, а тоді звужується, наче пуп’янок, часто вважають зразком для веж Ангкор-Вату.
    lookFor:
      en: >-
        Check a compass at the naga bridge: the temple faces south-south-east, roughly towards Angkor.
      uk: >-
        Погляньте на компас на мосту з нагами: храм звернений на південь із відхиленням на схід, приблизно в бік
        Ангкора.
    reconstruction:
      en: >-
        Thailand’s Fine Arts Department reassembled the main tower from its fallen stones in 1964–69, with French
        advice.
      uk: >-
        У 1964–1969 роках Департамент образотворчих мистецтв Таїланду за участі французьких фахівців наново склав
        головну вежу з упалих каменів.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Phimai Historical Park”'
        url: https://en.wikipedia.org/wiki/Phimai_Historical_Park
    works: [higham-2001, coe-2003]
  - id: angkor-wat
    title: { en: Angkor Wat, uk: Ангкор-Ват }
    locality: { en: 'Angkor, Siem Reap', uk: 'Ангкор, Сіємреап' }
    date: { en: c. 1113–1150, uk: бл. 1113–1150 }
    country: KH
    kind: tower-temple
    backdrop: forest
    lat: 13.41250
    lng: 103.86667
    role:
      en: >-
        Suryavarman II took power, an inscription says, by leaping onto his rival’s elephant and killing him. He went on
        to attack Champa and Đại Việt, reopen relations with China, and build the temple-mountain that no successor
        tried to outdo. Dedicated to Vishnu, it rises 65 metres inside a moat more than five kilometres round. Its
        sandstone came from quarries at the foot of the Kulen hills, and the main work took little more than one reign.
        Angkor Wat was never lost to the forest: Buddhist monks stayed on after the court left, and a Japanese pilgrim
        wrote on one of its pillars in 1632.
      uk: >-
        Сур’яварман II, як розповідає напис, здобув владу, стрибнувши на слона свого суперника й убивши його. Потім він
        воював із Чампою і Дайв’єтом, відновив зв’язки з Китаєм і звів храм-гору, якого жоден наступник не намагався
        перевершити. Присвячений Вішну, храм здіймається на 65 метрів, а рів довкола нього тягнеться на понад п’ять
        кілометрів. Пісковик везли з каменярень біля підніжжя гір Кулен, і основні роботи тривали трохи довше за одне
        царювання. Ліс ніколи не поглинав Ангкор-Вату: після від’їзду двору тут лишилися буддійські ченці, а 1632 року
        японський прочанин зробив напис на одній із колон.
    lookFor:
      en: In the south gallery, find Suryavarman himself, seated on a low throne under a crowd of parasols.
      uk: >-
        У південній галереї знайдіть самого Сур’явармана: він сидить на низькому троні під безліччю парасоль.
    uncertainty:
      level: disputed
      note:
        en: >-
          The temple faces west, unlike most at Angkor. Some scholars take this as a sign that it was the king’s
          funerary temple; others explain it by Vishnu’s link with that direction.
        uk: >-
          На відміну від більшості храмів Ангкора, цей звернений на захід. Одні дослідники вбачають у цьому ознаку
          заупокійного храму царя, інші пояснюють це зв’язком Вішну із заходом.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Angkor”'
        url: https://whc.unesco.org/en/list/668
      - kind: secondary
        citation: 'Pleiades, place 835369289'
        url: https://pleiades.stoa.org/places/835369289
      - kind: secondary
        citation: 'Wikipedia contributors, “Angkor Wat”'
        url: https://en.wikipedia.org/wiki/Angkor_Wat
    works: [glaize-1944, coe-2003]
    images:
      - file: angkor-wat.webp
        credit: Bjørn Christian Tørrissen
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Angkor_Wat.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Angkor_Wat.jpg?width=1280
  - id: phanom-rung
    title: { en: Phanom Rung, uk: Пханом-Рунг }
    locality: { en: Buriram Province, uk: провінція Бурірам }
    date: { en: 12th century, uk: XII ст. }
    country: TH
    kind: tower-temple
    backdrop: hills
    lat: 14.53194
    lng: 102.94033
    role:
      en: >-
        The empire ran on bargains with regional lords, and Phanom Rung shows how grandly they lived. It stands on the
        rim of an extinct volcano beside the road from Angkor to Phimai. Its inscriptions celebrate Narendraditya, a
        kinsman of Suryavarman II who fought in the king’s wars and then withdrew here as an ascetic devoted to Shiva. A
        paved avenue, bridges edged with serpents and a long stair lead up to his pink sandstone tower. One lintel,
        stolen in the 1960s, surfaced at the Art Institute of Chicago and came home in 1988 after a campaign that
        included a Thai rock song.
      uk: >-
        Імперія трималася на домовленостях із місцевими володарями, і Пханом-Рунг показує, з яким розмахом вони жили.
        Храм стоїть на краю згаслого вулкана при дорозі з Ангкора до Пхімая. Його написи славлять Нарендрадітью, родича
        Сур’явармана II, який воював у царських походах, а потім усамітнився тут як аскет, відданий Шиві. До вежі з
        рожевого пісковику ведуть брукована алея, мости зі зміями-нагами й довгі сходи. Одну з різьблених перемичок,
        украдену в 1960-х, виявили в Чиказькому інституті мистецтв; 1988 року її повернули після кампанії, до якої
        долучилися навіть тайські рок-музиканти.
    lookFor:
      en: The returned lintel of the reclining Vishnu is over the east door, below a dancing Shiva.
      uk: Повернута перемичка з лежачим Вішну міститься над східним входом, під зображенням Шиви в танці.
    reconstruction:
      en: The Fine Arts Department dismantled and reassembled the ruined temple between 1971 and 1988.
      uk: У 1971–1988 роках Департамент образотворчих мистецтв розібрав зруйнований храм і склав його наново.
    access:
      asOf: '2025-12'
      note:
        en: >-
          The temple is within 50 kilometres of Cambodia, in a zone that some governments advised avoiding during the
          border fighting of 2025. Check travel advice before you go.
        uk: >-
          Храм стоїть менш ніж за 50 кілометрів від Камбоджі, у зоні, якої деякі уряди радили уникати під час
          прикордонних боїв 2025 року. Перед поїздкою перевірте рекомендації щодо подорожей.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Phanom Rung Historical Park”'
        url: https://en.wikipedia.org/wiki/Phanom_Rung_Historical_Park
    works: [higham-2001]
  - id: ta-prohm
    title: { en: Ta Prohm, uk: Та-Пром }
    locality: { en: 'Angkor, Siem Reap', uk: 'Ангкор, Сіємреап' }
    date: { en: '1186', uk: '1186' }
    country: KH
    kind: jungle-ruins
    backdrop: forest
    lat: 13.43500
    lng: 103.88917
    role:
      en: >-
        Jayavarman VII was crowned in the early 1180s, after years of usurpation and a Cham invasion, and he rebuilt the
        state around Mahayana Buddhism. In 1186 he dedicated this monastery to his mother in the form of Prajnaparamita,
        the Perfection of Wisdom. Its stele sets out the cost with an accountant’s care: 12,640 people attached to the
        temple, 615 of them dancers, and nearly 80,000 in all to keep it supplied. The same text counts 102 hospitals
        across the kingdom. French conservators chose to leave Ta Prohm among its trees, so the wilderness you see has
        been carefully pruned and propped for a century.
      uk: >-
        Джаяварман VII коронувався на початку 1180-х, після років узурпацій і чамської навали, й перебудував державу на
        засадах буддизму махаяни. 1186 року він присвятив цей монастир своїй матері в образі Праджняпараміти, Досконалої
        Мудрості. Стела з бухгалтерською ретельністю перелічує витрати: при храмі було 12 640 людей, серед них 615
        танцівниць, а загалом його утримували майже 80 тисяч. За тим самим написом, у царстві діяли 102 лікарні.
        Французькі реставратори вирішили залишити Та-Пром серед дерев, тож ці хащі вже століття дбайливо підрізають і
        підпирають.
    lookFor:
      en: >-
        Tell the two invaders apart: the thick, pale roots belong to spung trees and the fine nets to strangler figs.
      uk: >-
        Розрізніть двох загарбників: товсте світле коріння належить тетрамелесам, а тонке плетиво — фікусам-душителям.
    reconstruction:
      en: >-
        The Archaeological Survey of India has reassembled a collapsed gallery, a causeway and the Hall of Dancers since
        the 2000s. Much of the rest lies as it fell.
      uk: >-
        Від 2000-х років Археологічна служба Індії наново склала обвалену галерею, мощений перехід і Залу танцівниць.
        Значна частина решти лежить так, як упала.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Angkor”'
        url: https://whc.unesco.org/en/list/668
      - kind: secondary
        citation: 'Pleiades, place 241021040'
        url: https://pleiades.stoa.org/places/241021040
      - kind: secondary
        citation: 'Wikipedia contributors, “Ta Prohm”'
        url: https://en.wikipedia.org/wiki/Ta_Prohm
    works: [glaize-1944, higham-2001]
    images:
      - file: ta-prohm.webp
        credit: No(0)GoodNamesLeft
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:02f-Ta_Prohm_%28NgnL%29-06394.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/02f-Ta_Prohm_%28NgnL%29-06394.jpg?width=1280
  - id: preah-khan-angkor
    title: { en: Preah Khan, uk: Преа-Кхан }
    locality: { en: 'Angkor, Siem Reap', uk: 'Ангкор, Сіємреап' }
    date: { en: '1191', uk: '1191' }
    country: KH
    kind: jungle-ruins
    backdrop: forest
    lat: 13.46196
    lng: 103.87159
    role:
      en: >-
        Five years after honouring his mother, Jayavarman VII dedicated this temple to his father in the likeness of
        Lokeshvara, the bodhisattva of compassion. Its stele says that it stands where the king won a bloody victory,
        usually taken to be over the Chams. Preah Khan was a monastery, a school and a small city, and it found room for
        every loyalty in the kingdom: Buddhist shrines at the centre, Vishnu to the west, Shiva to the north, and more
        than four hundred deities in all. The inscription also lists 121 “houses of fire”, way stations spaced along the
        royal roads.
      uk: >-
        Ушанувавши матір, Джаяварман VII через п’ять років присвятив цей храм батькові в образі Локешвари, бодгісатви
        співчуття. Стела повідомляє, що храм стоїть на місці кривавої перемоги царя, як зазвичай вважають, над чамами.
        Преа-Кхан був монастирем, школою і невеликим містом, де знайшлося місце для всіх культів держави: буддійські
        святилища в центрі, Вішну на заході, Шива на півночі, загалом понад чотириста божеств. Напис згадує також 121
        «дім вогню»: так звали станції вздовж царських доріг.
    lookFor:
      en: >-
        Near the east entrance stands a two-storey pavilion on round columns, unlike anything else at Angkor and of
        unknown purpose.
      uk: >-
        Біля східного входу стоїть двоповерховий павільйон на круглих колонах: подібного в Ангкорі немає, а його
        призначення невідоме.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Angkor”'
        url: https://whc.unesco.org/en/list/668
      - kind: secondary
        citation: 'Pleiades, place 836684868'
        url: https://pleiades.stoa.org/places/836684868
      - kind: secondary
        citation: 'Wikipedia contributors, “Preah Khan”'
        url: https://en.wikipedia.org/wiki/Preah_Khan
    works: [glaize-1944, coe-2003]
    images:
      - file: preah-khan-angkor.webp
        credit: Diego Delso
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Preah_Khan%2C_Angkor%2C_Camboya%2C_2013-08-17%2C_DD_25.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Preah_Khan%2C_Angkor%2C_Camboya%2C_2013-08-17%2C_DD_25.JPG?width=1280
  - id: spean-praptos
    title: { en: Spean Praptos, uk: Міст Спеан-Праптос }
    locality: { en: Kampong Kdei, uk: Кампонг-Кдей }
    date: { en: c. 1200, uk: бл. 1200 }
    country: KH
    kind: bridge
    backdrop: forest
    lat: 13.12667
    lng: 104.33889
    role:
      en: >-
        Rice, tribute and war elephants moved around the empire on about a thousand kilometres of raised highway, and
        this is the finest of the bridges that carried them. It takes the south-eastern road over the Chikreng River,
        some 60 kilometres from Angkor, and is usually credited to Jayavarman VII. Khmer masons did not use the true
        arch. They edged each course of laterite a little beyond the one below, which allowed only narrow openings, so a
        crossing of 86 metres needed twenty-one of them. The main road to Phnom Penh ran over it until a bypass opened
        in the 2000s.
      uk: >-
        Рис, данина й бойові слони рухалися імперією насипними шляхами загальною довжиною близько тисячі кілометрів, і
        це найкращий із мостів на них. Ним південно-східна дорога перетинає річку Чікренг приблизно за 60 кілометрів від
        Ангкора; будівництво зазвичай приписують Джаяварманові VII. Справжньої арки кхмерські муляри не застосовували.
        Кожен ряд латериту вони трохи висували над попереднім, тож прогони виходили вузькими, і на 86 метрів їх
        знадобився двадцять один. Головне шосе на Пномпень проходило цим мостом, аж доки у 2000-х не відкрили об’їзд.
    lookFor:
      en: Climb down the bank to see that the piers take up about as much of the riverbed as the openings do.
      uk: >-
        Спустіться до води: опори займають приблизно стільки ж річища, скільки й прогони між ними.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Spean Praptos”'
        url: https://en.wikipedia.org/wiki/Spean_Praptos
    works: [coe-2003, higham-2001]
  - id: bayon
    title: { en: Bayon, uk: Байон }
    locality: { en: 'Angkor, Siem Reap', uk: 'Ангкор, Сіємреап' }
    date: { en: c. 1200, uk: бл. 1200 }
    country: KH
    kind: tower-temple
    backdrop: forest
    lat: 13.44125
    lng: 103.85874
    role:
      en: >-
        At the centre of Angkor Thom, his new walled city, Jayavarman VII raised the last of the great state temples and
        the only one built for the Buddha. Gods from the provinces were given chapels around the main shrine, making the
        building a map of the realm, and huge calm faces look out from dozens of towers. The plan changed repeatedly as
        it rose, which explains the cramped, dark courtyards. In a later return to Shiva’s worship, Buddha images were
        chiselled away. The central statue was found in pieces at the bottom of a shaft in 1933.
      uk: >-
        У центрі Ангкор-Тхома, свого нового укріпленого міста, Джаяварман VII звів останній із великих державних храмів
        і єдиний серед них, присвячений Будді. Боги провінцій дістали каплиці довкола головного святилища, тож будівля
        стала мапою держави, а з десятків веж дивляться величезні спокійні лики. Задум не раз змінювали під час
        будівництва, звідси тісні й темні дворики. Коли згодом відновився культ Шиви, зображення Будди стесали. Уламки
        головної статуї знайшли 1933 року на дні колодязя.
    lookFor:
      en: In the outer south gallery, below the naval battle, ordinary people cook, haggle and bet on a cockfight.
      uk: >-
        У зовнішній південній галереї, під сценою битви на воді, прості люди куховарять, торгуються й роблять ставки на
        півнячих боях.
    uncertainty:
      level: disputed
      note:
        en: >-
          No inscription says whose faces these are. Lokeshvara, Brahma, a tantric Buddhist deity and the king himself
          have all been proposed.
        uk: >-
          Жоден напис не каже, чиї це лики. Дослідники називають Локешвару, Брахму, тантричне буддійське божество й
          самого царя.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Angkor”'
        url: https://whc.unesco.org/en/list/668
      - kind: secondary
        citation: 'Pleiades, place 96853716'
        url: https://pleiades.stoa.org/places/96853716
      - kind: secondary
        citation: 'Wikipedia contributors, “Bayon”'
        url: https://en.wikipedia.org/wiki/Bayon
    works: [glaize-1944, zhou-daguan]
    images:
      - file: bayon.webp
        credit: 'Radek Kucharski from Warsaw, Poland'
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Bayon_Temple_in_Angkor_%2852157290152%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Bayon_Temple_in_Angkor_%2852157290152%29.jpg?width=1280
  - id: terrace-of-the-leper-king
    title: { en: Terrace of the Leper King, uk: Тераса Прокаженого царя }
    locality: { en: 'Angkor, Siem Reap', uk: 'Ангкор, Сіємреап' }
    date: { en: 12th–13th centuries, uk: XII–XIII ст. }
    country: KH
    kind: jungle-ruins
    backdrop: forest
    lat: 13.44756
    lng: 103.85886
    role:
      en: >-
        This terrace overlooks the royal square, where in 1296–97 Zhou Daguan watched fireworks and saw the king ride
        out on an elephant, holding the sacred sword. The city was still rich, but it was changing. Theravada monks
        worshipped in wooden halls, and war with the Siamese had wasted the countryside. Long droughts and violent
        floods later damaged the canals, while sea trade drew the elite towards Phnom Penh. Chronicles date Angkor’s
        capture by Ayutthaya to 1431. The statue that names the terrace, blotched with lichen, was taken for a legendary
        leper king; an inscription on it names the judge of the dead.
      uk: >-
        Тераса виходить на царську площу, де в 1296–1297 роках Чжоу Даґуань дивився на феєрверки й бачив, як цар
        виїздить на слоні зі священним мечем. Місто ще було багатим, але змінювалося. Ченці тхеравади молилися в
        дерев’яних залах, а війна із сіамцями спустошила села. Згодом тривалі посухи й сильні повені пошкодили канали, а
        морська торгівля переманила знать ближче до Пномпеня. Захоплення Ангкора Аюттхаєю хроніки датують 1431 роком.
        Укриту плямами лишайнику статую, що дала терасі назву, вважали легендарним прокаженим царем, хоча в написі на
        ній ідеться про суддю померлих.
    lookFor:
      en: >-
        Walk the narrow trench behind the outer wall, where an earlier face of serpents and underworld deities stayed
        sharp because it was buried.
      uk: >-
        Пройдіть вузьким проходом за зовнішньою стіною: давніший фасад зі зміями й підземними божествами добре зберігся,
        бо був засипаний.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The terrace’s purpose is unknown. The idea that it was the royal cremation ground rests mainly on the statue’s
          identification as Yama, god of death.
        uk: >-
          Призначення тераси невідоме. Припущення, що тут кремували царів, спирається переважно на ототожнення статуї з
          богом смерті Ямою.
    reconstruction:
      en: >-
        French conservators rebuilt both carved walls, finishing in the 1990s, and the passage between them is modern.
        The statue is a copy; the original is in Phnom Penh.
      uk: >-
        Французькі реставратори переклали обидві різьблені стіни, завершивши роботи в 1990-х; прохід між ними сучасний.
        Статуя є копією, оригінал зберігають у Пномпені.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Angkor”'
        url: https://whc.unesco.org/en/list/668
      - kind: secondary
        citation: 'Wikipedia contributors, “Terrace of the Leper King”'
        url: https://en.wikipedia.org/wiki/Terrace_of_the_Leper_King
    works: [glaize-1944, zhou-daguan]
