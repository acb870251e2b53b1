# yaml-language-server: $schema=./collection.schema.json
id: byzantium
order: 12
tier: premium
title: { en: Byzantium, uk: Візантія }
era: { en: 330–1461, uk: 330–1461 }
region: { en: Eastern Mediterranean, uk: Східне Середземномор’я }
hue: 285
cover: hagia-sophia-istanbul
intro:
  en: >-
    The Roman Empire outlived the fall of Rome by almost a thousand years. Its people spoke Greek, prayed under domes
    and called themselves Romans to the end; it was later scholars who named their state Byzantium. From Constantinople
    they lost half the world, won part of it back, and lost it again, to Arabs, Turks and fellow Christians in turn. How
    did a state so often defeated last so long? The answers lie in walls and water tanks, in monasteries and mosaics,
    and in an art so persuasive that even enemies copied it. The journey starts at the capital’s racecourse and ends on
    a hillside above Sparta, where the last emperor began his reign.
  uk: >-
    Римська імперія пережила падіння Рима майже на тисячу років. Її мешканці розмовляли грецькою, молилися під куполами
    й до кінця звали себе ромеями, тобто римлянами; Візантією їхню державу нарекли пізніші вчені. Правлячи з
    Константинополя, вони втратили пів світу, частину відвоювали і знову втрачали землі у війнах з арабами, турками та
    братами-християнами. Чому ж держава, яку так часто перемагали, протрималася так довго? Відповіді ховаються в мурах і
    цистернах, у монастирях і мозаїках, у мистецтві такому переконливому, що його наслідували навіть вороги. Подорож
    починається на столичному іподромі, а завершується на схилі над Спартою, де розпочав своє правління останній
    імператор.
chapters:
  - id: new-rome
    title: { en: New Rome, uk: Новий Рим }
    summary:
      en: >-
        Constantine and his successors give a town on the Bosporus what a capital needs: a stage, a wall, a water supply
        and the greatest church in the world.
      uk: >-
        Константин і його наступники дають місту на Босфорі все, що потрібно столиці: сцену, мури, запас води й
        найбільший храм у світі.
    places:
      - hippodrome-of-constantinople
      - theodosian-walls
      - basilica-cistern
      - hagia-sophia-istanbul
  - id: justinians-world
    title: { en: Justinian’s world, uk: Світ Юстиніана }
    summary:
      en: >-
        In the 6th century one emperor tries to put the Roman world back together. His builders and bishops mark its
        extent, from the Adriatic to Sinai.
      uk: >-
        У VI столітті один імператор намагається знову зібрати римський світ. Його будівничі та єпископи позначають межі
        цього світу від Адріатики до Синаю.
    places:
      - justiniana-prima
      - san-vitale-ravenna
      - euphrasian-basilica
      - saint-catherines-monastery-sinai
  - id: survival-and-revival
    title: { en: Survival and revival, uk: Виживання і відродження }
    summary:
      en: >-
        Stripped of Egypt and Syria, the empire holds on, quarrels over icons and recovers. Its churches grow smaller
        and more numerous, and its faith travels as far as Kyiv.
      uk: >-
        Утративши Єгипет і Сирію, імперія тримається, сперечається про ікони й повертає собі силу. Її храми меншають,
        зате множаться, а віра сягає аж Києва.
    places:
      - hagios-demetrios-thessaloniki
      - soganli-valley-churches
      - cattolica-di-stilo
      - chersonesus
      - hosios-loukas
      - saint-sophia-kyiv
      - saint-nicholas-of-the-roof
      - monastery-of-saint-john-patmos
  - id: after-1204
    title: { en: 'After 1204: the last flowering', uk: 'Після 1204 року: останній розквіт' }
    summary:
      en: >-
        Crusaders sack Constantinople and the empire breaks into pieces. The fragments are poor and quarrelsome, and
        they produce some of its finest art.
      uk: >-
        Хрестоносці грабують Константинополь, і імперія розпадається. Її уламки бідні й ворогують між собою, але саме
        вони творять чи не найкраще візантійське мистецтво.
    places:
      - saint-marks-basilica-venice
      - hagia-sophia-trabzon
      - chora-church
      - christ-pantocrator-nesebar
      - great-meteoron
      - mystras
bibliography:
  procopius-buildings:
    kind: primary
    citation: 'Procopius, Buildings (Loeb Classical Library, 1940)'
  herrin-2007:
    kind: secondary
    citation: 'Judith Herrin, Byzantium: The Surprising Life of a Medieval Empire (Princeton University Press, 2007)'
  treadgold-1997:
    kind: secondary
    citation: 'Warren Treadgold, A History of the Byzantine State and Society (Stanford University Press, 1997)'
  krautheimer-1986:
    kind: archaeological
    citation: 'Richard Krautheimer, Early Christian and Byzantine Architecture (Yale University Press, 1986)'
  nicol-1993:
    kind: secondary
    citation: 'Donald M. Nicol, The Last Centuries of Byzantium, 1261–1453 (Cambridge University Press, 1993)'
places:
  - id: hippodrome-of-constantinople
    title: { en: Hippodrome of Constantinople, uk: Константинопольський іподром }
    locality: { en: Istanbul, uk: Стамбул }
    date: { en: 4th century, uk: IV ст. }
    country: TR
    kind: stele
    backdrop: coast
    lat: 41.00638
    lng: 28.97593
    role:
      en: >-
        Constantine celebrated the dedication of his city here on 11 May 330. The racecourse adjoined his palace, as the
        Circus Maximus adjoined the palace in Rome, and he furnished it with trophies of the older world, including a
        bronze column of serpents from Delphi. This was where emperor and people met, and where the fans of the Blue and
        Green chariot teams could shout their grievances at him. In 532 the two factions united against Justinian, burnt
        much of the city and crowned a rival. His generals trapped the crowd inside and, by Procopius’ count, killed
        more than thirty thousand.
      uk: >-
        Тут 11 травня 330 року Константин святкував освячення свого міста. Іподром прилягав до палацу, як Великий цирк у
        Римі, і імператор прикрасив його трофеями давнішого світу, зокрема бронзовою Зміїною колоною з Дельфів. Саме тут
        володар зустрічався з народом, а вболівальники «синіх» і «зелених» колісничих могли прокричати йому свої кривди.
        532 року обидві партії об’єдналися проти Юстиніана, спалили чималу частину міста й коронували іншого
        претендента. Юстиніанові полководці затиснули натовп на іподромі й, за підрахунком Прокопія, перебили понад
        тридцять тисяч людей.
    lookFor:
      en: >-
        On the base of the Egyptian obelisk, find Theodosius I in the imperial box, holding a wreath for the winner.
      uk: >-
        На постаменті єгипетського обеліска знайдіть Феодосія I, який стоїть в імператорській ложі з вінком для
        переможця.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Areas of Istanbul”'
        url: https://whc.unesco.org/en/list/356
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, place 773739435'
        url: https://pleiades.stoa.org/places/773739435
      - kind: secondary
        citation: 'Wikipedia contributors, “Hippodrome of Constantinople”'
        url: https://en.wikipedia.org/wiki/Hippodrome_of_Constantinople
      - kind: primary
        citation: 'Procopius, History of the Wars, Book I'
    works: [herrin-2007, treadgold-1997]
  - id: theodosian-walls
    title: { en: Theodosian Walls, uk: Мури Феодосія }
    locality: { en: Istanbul, uk: Стамбул }
    date: { en: 413–447, uk: 413–447 }
    country: TR
    kind: city-wall
    backdrop: hills
    lat: 41.01806
    lng: 28.92333
    role:
      en: >-
        Three years after the Goths sacked Rome, the prefect Anthemius finished a wall to make sure the same could not
        happen in the East. In its completed form it ran for nearly six kilometres across the peninsula, and an attacker
        met a moat, an outer wall and then an inner wall with ninety-six towers. When an earthquake threw much of it
        down in 447, with Attila in the Balkans, it was repaired in sixty days. Avars, Arabs and Bulgars all failed
        here. The line was finally stormed on 29 May 1453, after weeks of fire from Mehmed II’s cannon.
      uk: >-
        Через три роки після того, як готи пограбували Рим, префект Антемій завершив мур, що мав уберегти Схід від такої
        долі. В остаточному вигляді укріплення перетинали півострів майже на шість кілометрів: на нападника чекали рів,
        зовнішня стіна, а за нею внутрішня з дев’яноста шістьма вежами. Коли 447 року землетрус повалив значну їх
        частину, а на Балканах стояв Аттіла, усе відбудували за шістдесят днів. Тут зазнали невдачі авари, араби й
        болгари. Узяти цю лінію штурмом вдалося лише 29 травня 1453 року, після багатьох тижнів обстрілу з гармат
        Мехмеда II.
    lookFor:
      en: >-
        Stand outside the walls to see the three levels of defence together; parts of the moat are still worked as
        vegetable gardens.
      uk: >-
        Станьте із зовнішнього боку, щоб побачити всі три лінії оборони разом; у рові подекуди й досі вирощують
        городину.
    reconstruction:
      en: >-
        Several stretches, notably around the Belgrade Gate, were rebuilt in new stone from the 1980s onwards. Others
        remain unrestored ruins.
      uk: >-
        Кілька ділянок, зокрема біля Белградської брами, від 1980-х років перемурували з нового каменю. Інші лишаються
        нереставрованими руїнами.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Areas of Istanbul”'
        url: https://whc.unesco.org/en/list/356
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, place 525483'
        url: https://pleiades.stoa.org/places/525483
      - kind: secondary
        citation: 'Wikipedia contributors, “Walls of Constantinople”'
        url: https://en.wikipedia.org/wiki/Walls_of_Constantinople
    works: [herrin-2007, treadgold-1997]
    images:
      - file: theodosian-walls.jpg
        credit: -jha-
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Theodosianische_Landmauer_in_Istanbul.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Theodosianische_Landmauer_in_Istanbul.jpg?width=1280
  - id: basilica-cistern
    title: { en: Basilica Cistern, uk: Цистерна Базиліка }
    locality: { en: Istanbul, uk: Стамбул }
    date: { en: 6th century, uk: VI ст. }
    country: TR
    kind: colonnade
    backdrop: coast
    lat: 41.00810
    lng: 28.97764
    role:
      en: >-
        Walls were useless without water, and Constantinople had almost none of its own. Aqueducts brought it from the
        forests of Thrace, but they ran low in summer and an enemy could cut them, so the city stored its supply in
        scores of cisterns. Justinian dug the largest covered one beneath a colonnaded court where lawyers prepared
        their cases. Its brick vaults rest on 336 columns, many of them second-hand, and it could hold about 80,000
        cubic metres. When the French scholar Pierre Gilles explored it in the 1540s, the householders above were
        catching fish through holes in their floors.
      uk: >-
        Без води мури були б ні до чого, а власної Константинополь майже не мав. Акведуки несли її з фракійських лісів,
        проте влітку міліли, та й ворог міг їх перерізати, тож місто тримало запас у десятках цистерн. Найбільшу з
        критих Юстиніан викопав під оточеним колонадою двором, де правники готувалися до процесів. Її цегляні склепіння
        спираються на 336 колон, часто взятих з інших будівель, а вміщала вона близько 80 тисяч кубометрів. Коли в
        1540-х її досліджував французький учений П’єр Жиль, мешканці будинків нагорі ловили рибу крізь отвори в підлозі.
    lookFor:
      en: >-
        In the far corner two marble heads of Medusa serve as column bases, one on its side and one upside down.
      uk: >-
        У дальньому кутку за бази колон правлять дві мармурові голови Медузи: одна лежить боком, друга перевернута.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Areas of Istanbul”'
        url: https://whc.unesco.org/en/list/356
      - kind: secondary
        citation: 'Wikipedia contributors, “Basilica Cistern”'
        url: https://en.wikipedia.org/wiki/Basilica_Cistern
    works: [procopius-buildings, herrin-2007]
  - id: hagia-sophia-istanbul
    title: { en: Hagia Sophia, uk: Свята Софія }
    locality: { en: Istanbul, uk: Стамбул }
    date: { en: 532–537, uk: 532–537 }
    country: TR
    kind: byzantine-church
    backdrop: coast
    lat: 41.00833
    lng: 28.98000
    role:
      en: >-
        The rioters of 532 burnt the cathedral, and Justinian replaced it in under six years. He entrusted the design to
        two mathematicians, Anthemius of Tralles and Isidore of Miletus, who set a dome some 31 metres wide on four
        arches and hid its supports behind marble and light. Procopius thought it seemed to hang from heaven. It fell in
        558 and was rebuilt higher. For nine centuries the empire staged its great ceremonies here, and envoys from Kyiv
        reported that they had not known whether they were in heaven or on earth. Mehmed II made it a mosque in 1453.
      uk: >-
        Повстанці 532 року спалили собор, і Юстиніан менш ніж за шість років звів новий. Проєкт він доручив двом
        математикам, Антемію з Тралл та Ісидору з Мілета: вони поставили купол завширшки близько 31 метра на чотири
        арки, а опори сховали за мармуром і світлом. Прокопієві здавалося, що купол звисає з неба. 558 року він
        обвалився, і його відбудували вищим. Дев’ять століть імперія справляла тут свої головні урочистості, а київські
        посли розповідали, що не знали, на небі вони чи на землі. 1453 року Мехмед II перетворив храм на мечеть.
    lookFor:
      en: >-
        In the south gallery, find the Deesis mosaic, whose faces are shaded with cubes small enough to pass for
        brushwork.
      uk: >-
        У південній галереї знайдіть мозаїку «Деісус»: обличчя на ній викладено такими дрібними кубиками, що вони
        здаються мазками пензля.
    access:
      asOf: '2025-06'
      note:
        en: >-
          A working mosque under restoration. Since January 2024 foreign sightseers have been admitted by ticket to the
          upper gallery only; dress modestly and avoid Friday midday prayers.
        uk: >-
          Тут діє мечеть і триває реставрація. Із січня 2024 року іноземних туристів пускають за квитками лише на верхню
          галерею; вдягайтеся скромно й оминайте час п’ятничної полуденної молитви.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Areas of Istanbul”'
        url: https://whc.unesco.org/en/list/356
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, place 307220778'
        url: https://pleiades.stoa.org/places/307220778
      - kind: secondary
        citation: 'Wikipedia contributors, “Hagia Sophia”'
        url: https://en.wikipedia.org/wiki/Hagia_Sophia
    works: [procopius-buildings, krautheimer-1986]
    images:
      - file: hagia-sophia-istanbul.webp
        credit: Arild Vågen
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Hagia_Sophia_Mars_2013.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Hagia_Sophia_Mars_2013.jpg?width=1280
  - id: justiniana-prima
    title: { en: Justiniana Prima (Caričin Grad), uk: Юстиніана Прима (Царичин Град) }
    locality: { en: Near Lebane, uk: Поблизу Лебане }
    date: { en: c. 530–615, uk: бл. 530–615 }
    country: RS
    kind: ruins
    backdrop: hills
    lat: 42.95200
    lng: 21.67000
    role:
      en: >-
        Justinian was born to Latin-speaking peasants in the Balkans, and as emperor he ordered a city built beside his
        native village. A law of 535 gave it an archbishop with authority over a swathe of provinces. On this ridge his
        engineers laid out porticoed streets, baths, an aqueduct and at least eight churches, but no theatre: the
        classical town was turning into a Christian fortress. It lasted about eighty years. As Avars and Slavs overran
        the Danube frontier the inhabitants left, and nobody built here again, so the plan of a 6th-century ideal city
        lies undisturbed.
      uk: >-
        Юстиніан народився на Балканах у родині латиномовних селян, а ставши імператором, наказав збудувати місто біля
        рідного села. Закон 535 року дав цьому місту архієпископа з владою над цілою низкою провінцій. На цьому узвишші
        інженери проклали вулиці з портиками, звели терми, акведук і щонайменше вісім церков, але жодного театру:
        античне місто перетворювалося на християнську фортецю. Воно проіснувало років вісімдесят. Коли авари та слов’яни
        прорвали дунайський кордон, мешканці пішли, і більше тут ніхто не будувався, тож план ідеального міста VI
        століття лишився недоторканим.
    lookFor:
      en: >-
        Stand in the circular plaza where the main streets cross, then follow the paving uphill to the cathedral and its
        baptistery.
      uk: >-
        Станьте на круглій площі, де перетинаються головні вулиці, а тоді підніміться бруком до собору з хрещальнею.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The ruins fit Procopius’ description and most scholars accept the identification, but no inscription naming
          the city has been found.
        uk: >-
          Руїни відповідають Прокопієвому опису, і більшість учених приймає це ототожнення, проте напису з назвою міста
          не знайдено.
    sources:
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, place 207193'
        url: https://pleiades.stoa.org/places/207193
      - kind: secondary
        citation: 'Wikipedia contributors, “Justiniana Prima”'
        url: https://en.wikipedia.org/wiki/Justiniana_Prima
    works: [procopius-buildings, krautheimer-1986]
  - id: san-vitale-ravenna
    title: { en: San Vitale, uk: Базиліка Сан-Вітале }
    locality: { en: Ravenna, uk: Равенна }
    date: { en: c. 526–547, uk: бл. 526–547 }
    country: IT
    kind: byzantine-church
    backdrop: coast
    lat: 44.42056
    lng: 12.19639
    role:
      en: >-
        Neither Justinian nor Theodora ever saw Ravenna, yet it is Ravenna that preserves their faces. The octagonal
        church was begun under the Ostrogothic kings, with 26,000 gold coins from a banker named Julianus. By the time
        it was consecrated in 547, Belisarius had taken the city for the empire, and two mosaic panels beside the altar
        announced the new order. Justinian carries a golden bowl for the bread and Theodora a cup for the wine, so that
        they attend every service. Outside, the war for Italy dragged on for years and ruined much of what it was meant
        to recover.
      uk: >-
        Ані Юстиніан, ані Феодора ніколи не бачили Равенни, проте саме завдяки їй світ знає їхні обличчя. Восьмикутний
        храм заклали ще за остготських королів коштом банкіра Юліана, який дав 26 тисяч золотих монет. До його освячення
        547 року Велізарій уже здобув місто для імперії, і дві мозаїки обабіч вівтаря сповістили про новий лад. Юстиніан
        несе золотий дискос для хліба, Феодора — чашу для вина, тож обоє присутні на кожній відправі. А за стінами ще
        роками точилася війна за Італію, спустошуючи те, що мала повернути.
    lookFor:
      en: >-
        Look at the hem of Theodora’s purple cloak, where the three Magi are shown bringing gifts of their own.
      uk: >-
        Погляньте на поділ пурпурового плаща Феодори: на ньому троє волхвів несуть власні дари.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Early Christian Monuments of Ravenna”'
        url: https://whc.unesco.org/en/list/788
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, place 73180225'
        url: https://pleiades.stoa.org/places/73180225
      - kind: secondary
        citation: 'Wikipedia contributors, “Basilica of San Vitale”'
        url: https://en.wikipedia.org/wiki/Basilica_of_San_Vitale
    works: [herrin-2007, krautheimer-1986]
    images:
      - file: san-vitale-ravenna.webp
        credit: Petar Milošević
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Apse_mosaic_-_Basilica_of_San_Vitale_%28Ravenna%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Apse_mosaic_-_Basilica_of_San_Vitale_%28Ravenna%29.jpg?width=1280
  - id: euphrasian-basilica
    title: { en: Euphrasian Basilica, uk: Євфразієва базиліка }
    locality: { en: Poreč, uk: Пореч }
    date: { en: Mid-6th century, uk: Середина VI ст. }
    country: HR
    kind: basilica
    backdrop: coast
    lat: 45.22861
    lng: 13.59361
    role:
      en: >-
        With the Adriatic back in imperial hands, even a small port could order the latest fashions by ship. Bishop
        Euphrasius rebuilt his cathedral with marble columns and lace-like capitals from the quarries near
        Constantinople, and left verses in the apse explaining how shabby the old one had been. He gave the centre of
        the mosaic to the enthroned Virgin, still a novelty in the West, and put himself in her company. Church, atrium,
        baptistery and bishop’s palace all survive together, so that one can walk through the whole headquarters of a
        bishop in Justinian’s empire.
      uk: >-
        Коли Адріатика повернулася під владу імперії, навіть невеликий порт міг виписати морем останні новинки. Єпископ
        Євфразій перебудував свій собор, замовивши мармурові колони й мереживні капітелі в каменярнях поблизу
        Константинополя, і лишив в апсиді вірші про те, яким убогим був старий храм. Центр мозаїки він віддав Богородиці
        на престолі, що на Заході було ще дивиною, а поруч зобразив себе. Церква, атріум, баптистерій і єпископський
        палац збереглися разом, тож тут можна обійти всю резиденцію архієрея Юстиніанової доби.
    lookFor:
      en: >-
        On the left of the apse mosaic, Euphrasius holds a model of the church in which you are standing.
      uk: >-
        Ліворуч на мозаїці апсиди Євфразій тримає модель храму, в якому ви стоїте.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Episcopal Complex of the Euphrasian Basilica in the Historic Centre of Poreč”'
        url: https://whc.unesco.org/en/list/809
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, place 467551058'
        url: https://pleiades.stoa.org/places/467551058
      - kind: secondary
        citation: 'Wikipedia contributors, “Euphrasian Basilica”'
        url: https://en.wikipedia.org/wiki/Euphrasian_Basilica
    works: [krautheimer-1986]
    images:
      - file: euphrasian-basilica.webp
        credit: Berthold Werner
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Croatia_Porec_Euphrasius_Basilika_BW_2014-10-08_10-47-48.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Croatia_Porec_Euphrasius_Basilika_BW_2014-10-08_10-47-48.jpg?width=1280
  - id: saint-catherines-monastery-sinai
    title: { en: Saint Catherine’s Monastery, uk: Монастир Святої Катерини }
    locality: { en: Sinai, uk: Синай }
    date: { en: 548–565, uk: 548–565 }
    country: EG
    kind: byzantine-church
    backdrop: desert
    lat: 28.55583
    lng: 33.97556
    role:
      en: >-
        At the far end of his empire Justinian built a granite fort and a church for the hermits who lived where Moses
        was believed to have seen the burning bush. The original roof beams carry prayers for the living emperor and the
        late Theodora, which fixes the date. Within a century Egypt had fallen to the Arabs, and the loss proved a kind
        of protection. When emperors turned against holy images in the 8th century, their orders did not reach Sinai.
        The monks therefore still have most of the earliest icons in existence, and a library in continuous use since
        antiquity.
      uk: >-
        На самому краю імперії Юстиніан збудував гранітну фортецю й церкву для пустельників, які жили там, де, за
        переказом, Мойсей бачив неопалиму купину. На первісних балках даху вирізьблено молитви за живого імператора й
        покійну Феодору, що й визначає дату. Менш як за століття Єгипет захопили араби, і ця втрата обернулася захистом.
        Коли у VIII столітті імператори виступили проти святих образів, їхні накази Синаю не сягали. Тому ченці досі
        зберігають більшість найдавніших ікон світу та бібліотеку, якою безперервно користуються з пізньої античності.
    lookFor:
      en: >-
        In the museum, study the 6th-century Christ painted in hot wax, whose two eyes seem to hold different
        expressions.
      uk: >-
        У музеї вдивіться в образ Христа VI століття, написаний гарячим воском: його праве й ліве око ніби мають різний
        вираз.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The monastery admits visitors in the morning only, and not every day; it closes on Sundays and Orthodox
          feasts. Check official travel advice for Sinai before choosing a route.
        uk: >-
          Монастир приймає відвідувачів лише зранку й не щодня; у неділю та православні свята він зачинений. Перш ніж
          обрати маршрут, перевірте офіційні поради щодо поїздок на Синай.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Saint Catherine Area”'
        url: https://whc.unesco.org/en/list/954
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, place 746826'
        url: https://pleiades.stoa.org/places/746826
      - kind: secondary
        citation: 'Wikipedia contributors, “Saint Catherine’s Monastery”'
        url: https://en.wikipedia.org/wiki/Saint_Catherine%27s_Monastery
    works: [procopius-buildings, herrin-2007]
    images:
      - file: saint-catherines-monastery-sinai.webp
        credit: Marc Ryckaert (MJJR)
        license: CC BY 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Katharinaklooster_R01.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Katharinaklooster_R01.jpg?width=1280
  - id: hagios-demetrios-thessaloniki
    title: { en: Hagios Demetrios, uk: Базиліка Святого Димитрія }
    locality: { en: Thessaloniki, uk: Салоніки }
    date: { en: 5th–7th centuries, uk: V–VII ст. }
    country: GR
    kind: basilica
    backdrop: coast
    lat: 40.63882
    lng: 22.94786
    role:
      en: >-
        From the 580s Slavs and Avars besieged Thessaloniki again and again, and Constantinople could send little help.
        The citizens held out and gave the credit to Demetrios, a martyr of Roman times, who was seen on the ramparts
        knocking attackers off their ladders. When his five-aisled basilica burnt in the 7th century they rebuilt it at
        once, in the worst years the empire had known. Its mosaics show him as a young official, at ease with the
        townspeople he protects. Two centuries later Cyril and Methodius, who were born in the city, took an alphabet to
        the Slavs.
      uk: >-
        Від 580-х років слов’яни та авари раз у раз облягали Фессалоніки, а Константинополь мало чим міг зарадити.
        Містяни вистояли й дякували за це Димитрієві, мученикові римських часів: його бачили на мурах, де він скидав
        нападників із драбин. Коли в VII столітті його п’ятинавна базиліка згоріла, її відразу відбудували, хоча імперія
        переживала найтяжчі роки. На мозаїках святий постає молодим сановником, який по-свійськи тримається з тими, кого
        боронить. Через два століття уродженці цього міста Кирило й Мефодій понесли слов’янам абетку.
    lookFor:
      en: >-
        On a pier by the sanctuary, the saint rests his hands on the shoulders of a bishop and a governor.
      uk: >-
        На стовпі біля вівтаря святий поклав руки на плечі єпископа й намісника.
    reconstruction:
      en: >-
        The great fire of 1917 gutted the church. It was largely rebuilt by 1949, incorporating the surviving columns,
        masonry and mosaic panels.
      uk: >-
        Велика пожежа 1917 року спустошила храм. До 1949 року його значною мірою звели наново, зберігши вцілілі колони,
        мурування та мозаїки.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Paleochristian and Byzantine Monuments of Thessalonika”'
        url: https://whc.unesco.org/en/list/456
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, place 115782359'
        url: https://pleiades.stoa.org/places/115782359
      - kind: secondary
        citation: 'Wikipedia contributors, “Hagios Demetrios”'
        url: https://en.wikipedia.org/wiki/Hagios_Demetrios
    works: [herrin-2007, krautheimer-1986]
    images:
      - file: hagios-demetrios-thessaloniki.webp
        credit: C messier
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%CE%9D%CE%B1%CF%8C%CF%82_%CE%91%CE%B3%CE%AF%CE%BF%CF%85_%CE%94%CE%B7%CE%BC%CE%B7%CF%84%CF%81%CE%AF%CE%BF%CF%85%2C_%CE%98%CE%B5%CF%83%CF%83%CE%B1%CE%BB%CE%BF%CE%BD%CE%AF%CE%BA%CE%B7_3785.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%CE%9D%CE%B1%CF%8C%CF%82_%CE%91%CE%B3%CE%AF%CE%BF%CF%85_%CE%94%CE%B7%CE%BC%CE%B7%CF%84%CF%81%CE%AF%CE%BF%CF%85%2C_%CE%98%CE%B5%CF%83%CF%83%CE%B1%CE%BB%CE%BF%CE%BD%CE%AF%CE%BA%CE%B7_3785.jpg?width=1280
  - id: soganli-valley-churches
    title: { en: Rock Churches of Soğanlı, uk: Скельні церкви Соганли }
    locality: { en: Cappadocia, uk: Каппадокія }
    date: { en: 9th–13th centuries, uk: IX–XIII ст. }
    country: TR
    kind: rock-cut
    backdrop: mountains
    lat: 38.34477
    lng: 34.97068
    role:
      en: >-
        For two centuries Cappadocia was a frontier that Arab armies raided almost every summer. When Byzantine generals
        pushed the border east in the 10th century, landowners and monks could at last spend on something besides
        defence. In valleys like this one they carved churches out of soft volcanic rock, complete with columns and
        arches that hold nothing up, and had them painted by travelling artists. An inscription in Karabaş Church
        records a redecoration paid for by the dignitary Michael Skepides in 1060–1061. Ten years later the Seljuk Turks
        won at Manzikert, and the Anatolian heartland slipped away.
      uk: >-
        Два століття Каппадокія була прикордонням, на яке арабські війська нападали чи не щоліта. Коли в X столітті
        візантійські полководці відсунули кордон на схід, землевласники й ченці нарешті змогли витрачатися не лише на
        оборону. У таких долинах вони висікали в м’якому вулканічному туфі церкви з колонами й арками, які нічого не
        тримають, і наймали мандрівних малярів. Напис у церкві Карабаш повідомляє, що в 1060–1061 роках її наново
        розписали коштом сановника Михаїла Скепіда. Через десять років турки-сельджуки перемогли під Манцикертом, і
        імперія почала втрачати серце Анатолії.
    lookFor:
      en: >-
        Find Kubbeli Church, where the tip of a rock cone has been carved on the outside to imitate a masonry dome.
      uk: >-
        Знайдіть церкву Куббелі: верхівку скельного конуса тут обтесали ззовні так, щоб вона скидалася на мурований
        купол.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Göreme National Park and the Rock Sites of Cappadocia”'
        url: https://whc.unesco.org/en/list/357
      - kind: secondary
        citation: 'Wikipedia contributors, “Soğanlı Valley”'
        url: https://en.wikipedia.org/wiki/So%C4%9Fanl%C4%B1_Valley
    works: [herrin-2007, treadgold-1997]
    images:
      - file: soganli-valley-churches.webp
        credit: prilfish
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:So%C4%9Fanl%C4%B1_Kubbeli_Church_-_25448891344.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/So%C4%9Fanl%C4%B1_Kubbeli_Church_-_25448891344.jpg?width=1280
  - id: cattolica-di-stilo
    title: { en: Cattolica di Stilo, uk: Каттоліка в Стіло }
    locality: { en: Calabria, uk: Калабрія }
    date: { en: c. 10th–11th centuries, uk: бл. X–XI ст. }
    country: IT
    kind: byzantine-church
    backdrop: mountains
    lat: 38.48019
    lng: 16.46836
    role:
      en: >-
        Long after Ravenna was lost, the toe of Italy remained Byzantine, with Greek speech, Greek bishops and hermits
        in the hills. This brick church on a ledge above Stilo is only about seven metres square, and shows the design
        that had replaced the great basilicas: a cross within a square, divided into nine bays by four columns and
        crowned by little domes. It suited small congregations and modest purses, and versions of it went up from
        Calabria to the Dnipro. The Normans took Bari, the empire’s last Italian stronghold, in 1071, the same year as
        Manzikert.
      uk: >-
        Ще довго після втрати Равенни південь Італії лишався візантійським, із грецькою мовою, грецькими єпископами та
        пустельниками в горах. Ця цегляна церква на уступі над Стіло має лише близько семи метрів завдовжки й завширшки.
        Вона показує тип храму, що заступив великі базиліки: хрест, вписаний у квадрат, який чотири колони ділять на
        дев’ять частин, і маленькі куполи вгорі. Така будова пасувала невеликим громадам зі скромними статками, і її
        варіанти зводили від Калабрії до Дніпра. Барі, останню італійську твердиню імперії, нормани взяли 1071 року, у
        рік Манцикерта.
    lookFor:
      en: >-
        The four columns are mismatched ancient pieces, and one stands on an upturned capital.
      uk: >-
        Усі чотири колони різні, бо взяті з давніших споруд, а одна стоїть на перевернутій капітелі.
    uncertainty:
      level: uncertain
      note:
        en: >-
          No record dates the church. Most proposals fall between the 9th and 11th centuries, and its original function
          is also unclear.
        uk: >-
          Жоден документ не датує церкву. Більшість припущень припадає на IX–XI століття; незрозуміле і її первісне
          призначення.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Cattolica di Stilo”'
        url: https://en.wikipedia.org/wiki/Cattolica_di_Stilo
    works: [treadgold-1997, krautheimer-1986]
  - id: hosios-loukas
    title: { en: Monastery of Hosios Loukas, uk: Монастир Осіос-Лукас }
    locality: { en: Near Distomo, uk: Поблизу Дістомо }
    date: { en: 10th–11th centuries, uk: X–XI ст. }
    country: GR
    kind: byzantine-church
    backdrop: mountains
    lat: 38.39514
    lng: 22.74632
    role:
      en: >-
        Luke of Steiris, a hermit and healer who died in 953, foretold that Crete would be won back from the Arabs under
        an emperor named Romanos. In 961 it was, and his tomb on the slopes of Helicon never lacked patrons again. The
        larger of its two churches dates from the early 11th century, when the empire stood at its medieval height. With
        the quarrel over images settled, each subject had its appointed place: Christ in the dome, the Virgin in the
        apse, Gospel scenes below, and ranks of saints nearest the worshipper. The mosaics of Kyiv’s Saint Sophia are
        close relatives.
      uk: >-
        Лука Елладський, пустельник і цілитель, який помер 953 року, провістив, що Крит відвоюють в арабів за імператора
        на ім’я Роман. 961 року так і сталося, і відтоді його гробниці на схилі Гелікону не бракувало жертводавців.
        Більший із двох тутешніх храмів зведено на початку XI століття, коли імперія сягнула вершини своєї
        середньовічної могутності. Суперечку про образи вже було залагоджено, і кожен сюжет мав своє місце: Христос у
        куполі, Богородиця в апсиді, нижче євангельські сцени, а найближче до вірян — ряди святих. Мозаїки Софії
        Київської — близька рідня тутешніх.
    lookFor:
      en: >-
        In the narthex mosaic of the Resurrection, Christ pulls Adam from his tomb above a scatter of broken locks and
        keys.
      uk: >-
        На мозаїці «Зішестя в пекло» в нартексі Христос виводить Адама з гробу, а під ногами в нього розкидано зламані
        замки та ключі.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Monasteries of Daphni, Hosios Loukas and Nea Moni of Chios”'
        url: https://whc.unesco.org/en/list/537
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, place 809327743'
        url: https://pleiades.stoa.org/places/809327743
      - kind: secondary
        citation: 'Wikipedia contributors, “Hosios Loukas”'
        url: https://en.wikipedia.org/wiki/Hosios_Loukas
    works: [herrin-2007, krautheimer-1986]
    images:
      - file: hosios-loukas.webp
        credit: Berthold Werner
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Hosios_Loukas_BW_2017-10-08_14-55-46.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Hosios_Loukas_BW_2017-10-08_14-55-46.jpg?width=1280
  - id: saint-nicholas-of-the-roof
    title: { en: Saint Nicholas of the Roof, uk: Церква Святого Миколая під Дахом }
    locality: { en: Kakopetria, uk: Какопетрія }
    date: { en: 11th century, uk: XI ст. }
    country: CY
    kind: byzantine-church
    backdrop: forest
    lat: 34.97730
    lng: 32.88950
    role:
      en: >-
        Cyprus returned to full Byzantine rule in 965, after three centuries of paying taxes to both emperor and caliph.
        Within a few decades painters who knew the art of the capital were at work in this small monastery church in the
        Troodos mountains. Their Transfiguration and Raising of Lazarus survive, and later generations kept adding to
        the walls for six hundred years, long after Richard the Lionheart had taken the island in 1191. The church owes
        its name to a second, steeply pitched roof, set over the dome and vaults to shed the mountain snow.
      uk: >-
        Кіпр повернувся під повну владу Візантії 965 року, після трьох століть сплати податків і імператорові, і
        халіфові. Минуло кілька десятиліть, і в цій маленькій монастирській церкві в горах Троодос уже працювали малярі,
        обізнані зі столичним мистецтвом. Їхні «Преображення» та «Воскрешення Лазаря» збереглися, а наступні покоління
        доповнювали розписи ще шістсот років, зокрема й довго після того, як 1191 року острів захопив Річард Левове
        Серце. Свою назву церква завдячує другому, стрімкому даху, яким накрили купол і склепіння, щоб на них не
        затримувався гірський сніг.
    lookFor:
      en: >-
        Note the barn-like outline from the path, then step inside and look up at the dome that it conceals.
      uk: >-
        Зі стежки церква схожа на клуню; зайдіть усередину й погляньте на купол, схований під цим дахом.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Painted Churches in the Troodos Region”'
        url: https://whc.unesco.org/en/list/351
      - kind: secondary
        citation: 'Wikipedia contributors, “Church of St. Nicholas of the Roof”'
        url: https://en.wikipedia.org/wiki/Church_of_St._Nicholas_of_the_Roof
    works: [herrin-2007, treadgold-1997]
    images:
      - file: saint-nicholas-of-the-roof.webp
        credit: 'Benutzer:Coranton. Coranton at German Wikipedia'
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Agios_Nikolaos_tis_Stegis.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Agios_Nikolaos_tis_Stegis.JPG?width=1280
  - id: monastery-of-saint-john-patmos
    title: { en: Monastery of Saint John, uk: Монастир Святого Івана Богослова }
    locality: { en: Patmos, uk: Патмос }
    date: { en: Founded 1088, uk: Засновано 1088 }
    country: GR
    kind: castle
    backdrop: coast
    lat: 37.30919
    lng: 26.54805
    role:
      en: >-
        Abbot Christodoulos was a refugee, driven from his monastery in Asia Minor by the Turkish advance after
        Manzikert. In 1088 he persuaded Alexios I Komnenos to grant him the whole of Patmos, where Saint John had
        received the Revelation, free of tax. The sea was so unsafe that he built the monastery as a castle. Seven years
        later the same hard-pressed emperor asked the pope for soldiers and got the First Crusade. Western armies and
        Italian fleets were now part of Byzantine life, first as allies and, before long, as a threat.
      uk: >-
        Ігумен Христодул був біженцем: із монастиря в Малій Азії його вигнав турецький наступ після Манцикерта. 1088
        року він переконав Олексія I Комніна віддати йому, звільнивши від податків, увесь Патмос, де святий Іван отримав
        Одкровення. На морі було так небезпечно, що обитель збудували як замок. Через сім років той самий імператор,
        якого тіснили звідусіль, попросив у папи вояків, а дістав Перший хрестовий похід. Відтоді західні армії та
        італійські флоти ввійшли в життя Візантії: спершу як союзники, а невдовзі як загроза.
    lookFor:
      en: >-
        Above the main gate, find the projecting opening from which the monks could drop stones on raiders.
      uk: >-
        Над головною брамою знайдіть навісну бійницю, з якої ченці могли скидати каміння на нападників.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “The Historic Centre (Chorá) with the Monastery of Saint-John the Theologian and the Cave of the Apocalypse on the Island of Pátmos”'
        url: https://whc.unesco.org/en/list/942
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, place 251542598'
        url: https://pleiades.stoa.org/places/251542598
      - kind: secondary
        citation: 'Wikipedia contributors, “Monastery of Saint John the Theologian”'
        url: https://en.wikipedia.org/wiki/Monastery_of_Saint_John_the_Theologian
    works: [herrin-2007, treadgold-1997]
    images:
      - file: monastery-of-saint-john-patmos.webp
        credit: Valeria Casali
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Chora_di_Patmos_con_il_Monastero_di_San_Giovanni_%22il_teologo%22.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Chora_di_Patmos_con_il_Monastero_di_San_Giovanni_%22il_teologo%22.JPG?width=1280
  - id: saint-marks-basilica-venice
    title: { en: Saint Mark’s Basilica, uk: Собор Святого Марка }
    locality: { en: Venice, uk: Венеція }
    date: { en: Begun c. 1063, uk: Закладено бл. 1063 }
    country: IT
    kind: byzantine-church
    backdrop: coast
    lat: 45.43444
    lng: 12.33972
    role:
      en: >-
        Venice began as a Byzantine outpost, and modelled its five-domed state church on the Holy Apostles in
        Constantinople. In 1204 the pupil robbed the teacher. The Fourth Crusade, deep in debt to Venice for its fleet,
        turned aside to back a claimant to the imperial throne, and ended by storming the city and plundering it for
        three days. Much of the Venetian share is still here: columns, marble panels, chalices, enamels and four gilded
        horses, probably from the Hippodrome, now kept indoors while copies stand on the façade. A Latin emperor ruled
        in Constantinople until 1261.
      uk: >-
        Венеція починалася як візантійський форпост і свій п’ятикупольний державний храм збудувала за взірцем
        константинопольської церкви Святих Апостолів. 1204 року учениця пограбувала вчителя. Учасники Четвертого
        хрестового походу, заборгувавши Венеції за флот, звернули з дороги, щоб підтримати претендента на імператорський
        трон, а скінчили штурмом міста й триденним грабунком. Чимало венеційської здобичі досі тут: колони, мармурові
        плити, чаші, емалі та четверо позолочених коней, імовірно з іподрому (нині вони всередині, а на фасаді стоять
        копії). Латинські імператори правили в Константинополі до 1261 року.
    lookFor:
      en: >-
        At the corner by the Doge’s Palace, one of the four porphyry emperors has a replacement foot; the missing piece
        was dug up in Istanbul.
      uk: >-
        На розі біля Палацу дожів один із чотирьох порфірових імператорів має дороблену ступню: втрачений уламок
        відкопали в Стамбулі.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Venice and its Lagoon”'
        url: https://whc.unesco.org/en/list/394
      - kind: secondary
        citation: 'Wikipedia contributors, “St Mark’s Basilica”'
        url: https://en.wikipedia.org/wiki/St_Mark%27s_Basilica
    works: [herrin-2007, krautheimer-1986]
    images:
      - file: saint-marks-basilica-venice.webp
        credit: Nino Barbieri
        license: CC BY-SA 2.5
        sourceUrl: https://commons.wikimedia.org/wiki/File:Venice_-_St._Marc%27s_Basilica_01.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Venice_-_St._Marc%27s_Basilica_01.jpg?width=1280
  - id: hagia-sophia-trabzon
    title: { en: Hagia Sophia of Trebizond, uk: Свята Софія Трапезундська }
    locality: { en: Trabzon, uk: Трабзон }
    date: { en: c. 1238–1263, uk: бл. 1238–1263 }
    country: TR
    kind: byzantine-church
    backdrop: coast
    lat: 41.00333
    lng: 39.69611
    role:
      en: >-
        In the very month that Constantinople fell to the crusaders, two grandsons of a former emperor seized Trebizond
        with help from Queen Tamar of Georgia. Their strip of Black Sea coast called itself an empire and lived on the
        caravan trade from Persia. Manuel I gave it a Hagia Sophia of its own. The paintings inside are purely
        Byzantine, while the deep porches recall Georgia and some of the carving could come from a Seljuk mosque. By
        diplomacy and well-placed marriages Trebizond outlasted the capital itself, surrendering to Mehmed II only in
        1461.
      uk: >-
        Того самого місяця, коли хрестоносці взяли Константинополь, двоє онуків колишнього імператора за підтримки
        грузинської цариці Тамари захопили Трапезунд. Їхня смуга чорноморського узбережжя звала себе імперією і жила з
        караванної торгівлі з Персією. Мануїл I дав їй власну Святу Софію. Розписи всередині суто візантійські, глибокі
        притвори нагадують про Грузію, а дещо з різьблення могло б прикрашати сельджуцьку мечеть. Завдяки дипломатії та
        вдалим шлюбам Трапезунд пережив саму столицю і здався Мехмедові II лише 1461 року.
    lookFor:
      en: >-
        Above the south porch, a worn frieze tells the story of Adam and Eve from right to left.
      uk: >-
        Над південним притвором вивітрений фриз оповідає історію Адама та Єви справа наліво.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The building has been a mosque again since 2013. Visit outside prayer times and expect some of the paintings
          to be screened.
        uk: >-
          Від 2013 року тут знову мечеть. Приходьте поза годинами молитви й зважайте, що частину розписів може бути
          закрито.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Hagia Sophia, Trabzon”'
        url: https://en.wikipedia.org/wiki/Hagia_Sophia,_Trabzon
    works: [krautheimer-1986, nicol-1993]
  - id: chora-church
    title: { en: Chora Church (Kariye Mosque), uk: Церква Хора (мечеть Каріє) }
    locality: { en: Istanbul, uk: Стамбул }
    date: { en: Decorated c. 1315–1321, uk: Оздоблено бл. 1315–1321 }
    country: TR
    kind: byzantine-church
    backdrop: hills
    lat: 41.03111
    lng: 28.93917
    role:
      en: >-
        The empire that regained its capital in 1261 was soon too poor to keep a navy, but its chief minister was very
        rich. Theodore Metochites governed by day and wrote on astronomy and Aristotle by night. He spent his fortune on
        this monastery by the land walls, covering its vaults with mosaics of the lives of Mary and Christ, full of
        fluttering cloaks, children and domestic detail. They are nearly contemporary with Giotto’s work in Padua.
        Overthrown and exiled in 1328, Metochites was allowed back to die here as a monk.
      uk: >-
        Імперія, що 1261 року повернула собі столицю, невдовзі не мала грошей навіть на флот, зате її перший міністр був
        дуже багатий. Феодор Метохіт удень урядував, а ночами писав про астрономію та Арістотеля. Свій статок він
        витратив на цей монастир біля міських мурів, укривши склепіння мозаїками з життя Марії та Христа, де повно
        розмаяних плащів, дітей і хатніх подробиць. Вони майже ровесниці падуанських фресок Джотто. 1328 року Метохіта
        скинули й заслали, але згодом дозволили повернутися, і він помер тут ченцем.
    lookFor:
      en: >-
        In the apse of the side chapel, a striding Christ hauls Adam and Eve from their tombs by the wrists.
      uk: >-
        В апсиді бічної каплиці Христос, широко ступаючи, за зап’ястя витягає Адама та Єву з гробів.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Reopened as a mosque in May 2024. Foreign visitors need a ticket, and sightseeing stops on Fridays and during
          prayers.
        uk: >-
          У травні 2024 року будівлю відкрили як мечеть. Іноземцям потрібен квиток; у п’ятницю та під час молитов
          туристів не пускають.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Areas of Istanbul”'
        url: https://whc.unesco.org/en/list/356
      - kind: secondary
        citation: 'Wikipedia contributors, “The Chora”'
        url: https://en.wikipedia.org/wiki/The_Chora
    works: [krautheimer-1986, nicol-1993]
  - id: christ-pantocrator-nesebar
    title: { en: Church of Christ Pantocrator, uk: Церква Христа Пантократора }
    locality: { en: Nesebar, uk: Несебир }
    date: { en: 13th–14th centuries, uk: XIII–XIV ст. }
    country: BG
    kind: byzantine-church
    backdrop: coast
    lat: 42.65875
    lng: 27.73328
    role:
      en: >-
        The port of Mesembria changed hands between Byzantium and Bulgaria so often that its churches cannot be sorted
        by nation. The Bulgarian tsars fought the emperors while copying their titles, their dress and their
        architecture. This church, usually linked with the reign of Ivan Alexander, follows the late Constantinople
        fashion of treating a wall like embroidery, with bands of stone and brick, blind arches and glazed ornaments.
        The rivalry exhausted both sides. Their last war, in 1364, was fought over this coast, ten years after the
        Ottomans had gained a foothold in Europe at Gallipoli.
      uk: >-
        Порт Месемврія так часто переходив від Візантії до Болгарії й назад, що його церкви годі поділити між народами.
        Болгарські царі воювали з імператорами й водночас переймали їхні титули, вбрання та архітектуру. Цей храм, який
        зазвичай пов’язують із правлінням Івана Александра, наслідує пізню константинопольську моду оздоблювати стіну,
        наче вишивку: смугами каменю й цегли, глухими арками, полив’яними прикрасами. Суперництво виснажило обидві
        держави. Їхня остання війна 1364 року точилася саме за це узбережжя, через десять років після того, як османи
        закріпилися в Європі, у Галліполі.
    lookFor:
      en: >-
        Follow the rows of little green-glazed bowls and four-leaf rosettes pressed into the mortar round the arches.
      uk: >-
        Простежте ряди зелених полив’яних мисочок і чотирипелюсткових розеток, утиснутих у розчин довкола арок.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Ancient City of Nessebar”'
        url: https://whc.unesco.org/en/list/217
      - kind: secondary
        citation: 'Wikipedia contributors, “Church of Christ Pantocrator, Nesebar”'
        url: https://en.wikipedia.org/wiki/Church_of_Christ_Pantocrator,_Nesebar
    works: [krautheimer-1986, nicol-1993]
    images:
      - file: christ-pantocrator-nesebar.webp
        credit: Chrumps
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Church_of_Christ_Pantocrator_Nesebar.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Church_of_Christ_Pantocrator_Nesebar.jpg?width=1280
  - id: great-meteoron
    title: { en: Great Meteoron Monastery, uk: Монастир Великий Метеор }
    locality: { en: Meteora, uk: Метеори }
    date: { en: 14th century, uk: XIV ст. }
    country: GR
    kind: byzantine-church
    backdrop: mountains
    lat: 39.72633
    lng: 21.62629
    role:
      en: >-
        Turkish raids drove the monk Athanasios from Mount Athos, and in the 1340s he found somewhere safer: the top of
        a rock pillar in Thessaly, which he named Meteoron, “suspended in the air”. His successor Ioasaph had been born
        John Uroš, of Serbian and Byzantine imperial blood, and gave up the rule of Thessaly to live here. He enlarged
        the church in 1387–1388, a few years before the Ottomans took the plain below. Reached only by ladder and net
        until the 1920s, such communities carried the empire’s liturgy, books and painting through the centuries without
        an emperor.
      uk: >-
        Турецькі набіги змусили ченця Афанасія покинути Афон, і в 1340-х він знайшов безпечніше місце: вершину скельного
        стовпа у Фессалії, яку назвав Метеором, тобто «завислим у повітрі». Його наступник Йоасаф, у миру Йован Урош,
        нащадок сербських і візантійських володарів, зрікся влади над Фессалією, щоб жити тут. У 1387–1388 роках він
        розбудував церкву, а за кілька років рівнину внизу захопили османи. Такі обителі, куди до 1920-х діставалися
        лише драбиною або в сітці, пронесли літургію, книги й малярство імперії крізь століття без імператора.
    lookFor:
      en: >-
        Find the tower with the windlass that once hauled up monks and provisions in a net.
      uk: >-
        Знайдіть вежу з коловоротом, яким колись піднімали в сітці ченців і припаси.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The monastery closes on Tuesdays, and on more days in winter. Entry is by a long stairway; shoulders must be
          covered, and men need long trousers and women a long skirt.
        uk: >-
          Монастир зачинений у вівторок, а взимку ще в деякі дні. До входу ведуть довгі сходи; плечі мають бути
          прикриті, чоловікам потрібні довгі штани, жінкам — довга спідниця.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Meteora”'
        url: https://whc.unesco.org/en/list/455
      - kind: secondary
        citation: 'Wikipedia contributors, “Monastery of Great Meteoron”'
        url: https://en.wikipedia.org/wiki/Monastery_of_Great_Meteoron
    works: [herrin-2007, nicol-1993]
  - id: mystras
    title: { en: Mystras, uk: Містра }
    locality: { en: Near Sparta, uk: Поблизу Спарти }
    date: { en: 1249–1460, uk: 1249–1460 }
    country: GR
    kind: byzantine-church
    backdrop: mountains
    lat: 37.07400
    lng: 22.36730
    role:
      en: >-
        A Frankish prince built the castle in 1249 and had to hand it over as part of his ransom. Below it grew the
        capital of the Morea, the one province that expanded while the rest of Byzantium shrank. Emperors’ sons governed
        from its palace, painters filled its churches, and the philosopher Plethon taught Plato, whom he later expounded
        to an eager audience in Florence. In January 1449 the ruler of Mystras was proclaimed emperor as Constantine XI.
        He left for Constantinople and died in its defence four years later. Mystras surrendered in 1460.
      uk: >-
        Франкський князь збудував цей замок 1249 року, а потім мусив віддати його як частину викупу за себе. Під замком
        виросла столиця Мореї, єдиної провінції, що розширювалася, поки решта Візантії меншала. У її палаці правили
        імператорські сини, малярі розписували її церкви, а філософ Плетон викладав Платона, якого згодом тлумачив
        захопленим слухачам у Флоренції. У січні 1449 року володаря Містри проголосили імператором Константином XI. Він
        вирушив до Константинополя і через чотири роки загинув, боронячи його. Містра здалася 1460 року.
    lookFor:
      en: >-
        In the cathedral floor, a slab with a double-headed eagle marks where tradition has Constantine XI crowned,
        though he probably never had a coronation.
      uk: >-
        Плита з двоголовим орлом у підлозі собору позначає місце, де, за переказом, коронували Константина XI, хоча
        коронації, найімовірніше, не було.
    reconstruction:
      en: >-
        The throne-room wing and other parts of the Palace of the Despots have been rebuilt and roofed in works begun in
        the 1980s.
      uk: >-
        Крило з тронною залою та інші частини палацу деспотів відбудовано й накрито дахом під час робіт, розпочатих у
        1980-х.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Archaeological Site of Mystras”'
        url: https://whc.unesco.org/en/list/511
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, place 410249370'
        url: https://pleiades.stoa.org/places/410249370
      - kind: secondary
        citation: 'Wikipedia contributors, “Mystras”'
        url: https://en.wikipedia.org/wiki/Mystras
    works: [krautheimer-1986, nicol-1993]
    images:
      - file: mystras.webp
        credit: Joyofmuseums
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Palace_at_Mystras_by_Joy_of_Museums.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Palace_at_Mystras_by_Joy_of_Museums.jpg?width=1280
