# yaml-language-server: $schema=./collection.schema.json
id: silk-roads
order: 11
tier: free
title: { en: The Silk Roads, uk: Шовкові шляхи }
era: { en: 2nd century BCE – 19th century, uk: II ст. до н. е. – XIX ст. }
region: { en: From China to Anatolia, uk: Від Китаю до Анатолії }
hue: 182
cover: registan-samarkand
intro:
  en: >-
    Hardly anyone travelled the Silk Road from end to end, and nobody called it that until the 19th century. Goods moved
    in relays from one oasis to the next, and with them went things that weighed less and lasted longer: Buddhism,
    Islam, alphabets, the craft of making paper. This journey runs from east to west, and roughly forward in time. It
    begins among the cave temples and frontier posts of China, crosses the mountains to the homes of Sogdian merchants
    and the capitals of Turkic conquerors, and ends in an Ottoman silk market. The same question arises at every halt:
    who kept the road open, and what did they get for it?
  uk: >-
    Мало хто проходив Шовковий шлях від краю до краю, і до XIX століття ніхто його так не називав. Товари передавали від
    оази до оази, а з ними мандрувало те, що важило менше й жило довше: буддизм, іслам, абетки, уміння робити папір. Ця
    подорож веде зі сходу на захід і, загалом, від давніших часів до новіших. Вона починається серед печерних храмів і
    прикордонних застав Китаю, перетинає гори, за якими лежать домівки согдійських купців і столиці тюркських
    завойовників, а завершується на османському шовковому торзі. На кожній зупинці постає те саме питання: хто дбав, щоб
    дорога лишалася відкритою, і що він із цього мав?
chapters:
  - id: gansu-and-taklamakan
    title: { en: Through Gansu and around the Taklamakan, uk: Через Ганьсу й довкола Такла-Макану }
    summary:
      en: >-
        Chinese soldiers pushed west along a chain of oases. Buddhism came the other way and left its record in the
        cliffs.
      uk: >-
        Китайські вояки просувалися на захід ланцюгом оаз. Назустріч їм ішов буддизм, лишаючи свій літопис у скелях.
    places: [maijishan-grottoes, mogao-caves, yumen-pass, jiaohe-ruins, kizil-caves, id-kah-mosque-kashgar]
  - id: over-the-mountains
    title: { en: 'Over the mountains: monks and Sogdian merchants', uk: 'Через гори: ченці й согдійські купці' }
    summary:
      en: >-
        Beyond the Tian Shan and the Pamirs lived the middlemen of Asia. Their towns and monasteries show the region on
        either side of the coming of Islam.
      uk: >-
        За Тянь-Шанем і Паміром жили головні посередники Азії. Їхні міста й монастирі показують цей край до і після
        приходу ісламу.
    places: [tash-rabat, burana-tower, ancient-panjakent, ajina-tepa]
  - id: oasis-cities
    title: { en: Oasis cities of sultans and khans, uk: Оазові міста султанів і ханів }
    summary:
      en: >-
        Dynasties from the steppe took the irrigated cities and turned their taxes, tolls and plunder into domes.
      uk: >-
        Степові династії опановували міста на зрошуваних землях і обертали податки, мита та здобич на куполи.
    places:
      - ark-of-bukhara
      - sultan-sanjar-mausoleum-merv
      - yasawi-mausoleum-turkistan
      - gur-e-amir-samarkand
      - registan-samarkand
      - kunya-ark-khiva
  - id: caravans-west
    title: { en: 'Caravans west: the Caucasus and Anatolia', uk: 'Каравани на захід: Кавказ і Анатолія' }
    summary:
      en: >-
        Western Asia learned to raise its own silkworms. Inns, bridges and markets carried the crop on towards the
        Mediterranean.
      uk: >-
        Західна Азія навчилася сама розводити шовкопрядів. Через заїзди, мости й торги її шовк ішов далі, до
        Середземного моря.
    places: [sheki-caravanserai, ani-ruins, sultan-han-aksaray, koza-han-bursa]
bibliography:
  xuanzang-1996:
    kind: primary
    citation: 'Xuanzang, trans. Li Rongxi, The Great Tang Dynasty Record of the Western Regions (1996)'
  hansen-2012:
    kind: archaeological
    citation: 'Valerie Hansen, The Silk Road: A New History (Oxford University Press, 2012)'
  la-vaissiere-2005:
    kind: secondary
    citation: 'Étienne de la Vaissière, Sogdian Traders: A History (Brill, 2005)'
  starr-2013:
    kind: secondary
    citation: 'S. Frederick Starr, Lost Enlightenment: Central Asia’s Golden Age from the Arab Conquest to Tamerlane (2013)'
  golombek-wilber-1988:
    kind: secondary
    citation: 'Lisa Golombek and Donald Wilber, The Timurid Architecture of Iran and Turan (1988)'
  frankopan-2015:
    kind: secondary
    citation: 'Peter Frankopan, The Silk Roads: A New History of the World (Bloomsbury Publishing, 2015)'
places:
  - id: maijishan-grottoes
    title: { en: Maijishan Grottoes, uk: Печери Майцзішань }
    locality: { en: Tianshui, uk: Тяньшуй }
    date: { en: From c. 400, uk: Від бл. 400 }
    country: CN
    kind: buddha
    backdrop: forest
    lat: 34.35014
    lng: 106.00597
    role:
      en: >-
        Travellers heading west from Chang’an soon met the road’s most successful import. Buddhism had come from India
        by way of the oases, and around 400 monks began cutting shrines into this lone hill, named for its likeness to a
        stack of wheat. The rock was too coarse for fine carving, so sculptors modelled thousands of figures in clay.
        Under the Wei dynasties of the 5th and 6th centuries the foreign Buddha can be seen turning Chinese, growing
        slender and putting on a scholar’s flowing robes. In 540 a deposed empress, Yifu, was buried in the cliff.
      uk: >-
        Вирушивши з Чан’аня на захід, мандрівник невдовзі зустрічав найуспішніше з усього, що принесла ця дорога.
        Буддизм прийшов з Індії через оази, і близько 400 року ченці почали висікати святилища в самотній горі, названій
        за схожість зі скиртою пшениці. Порода була надто грубою для тонкого різьблення, тож тисячі постатей виліпили з
        глини. За династій Вей у V–VI століттях чужоземний Будда на очах стає китайцем: стрункішає і вбирається в широкі
        шати вченого. У 540 році в скелі поховали позбавлену титулу імператрицю Іфу.
    lookFor:
      en: >-
        From the walkways fixed to the cliff, look into the small niches for the faint smiles of the Wei clay figures.
      uk: >-
        З прикріплених до скелі галерей зазирніть у малі ніші: глиняні постаті доби Вей ледь помітно всміхаються.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Silk Roads: the Routes Network of Chang’an-Tianshan Corridor”'
        url: https://whc.unesco.org/en/list/1442
      - kind: secondary
        citation: 'Wikipedia contributors, “Maijishan Grottoes”'
        url: https://en.wikipedia.org/wiki/Maijishan_Grottoes
    works: [frankopan-2015]
    images:
      - file: maijishan-grottoes.webp
        credit: 颐园居
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Maijishan_Grottoes%2C_Tianshui_20260929.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Maijishan_Grottoes%2C_Tianshui_20260929.jpg?width=1280
  - id: mogao-caves
    title: { en: Mogao Caves, uk: Печери Моґао }
    locality: { en: Dunhuang, uk: Дуньхуан }
    date: { en: 4th–14th centuries, uk: IV–XIV ст. }
    country: CN
    kind: rock-cut
    backdrop: desert
    lat: 40.03722
    lng: 94.80417
    role:
      en: >-
        At Dunhuang the road divided to pass north and south of the Taklamakan. An inscription says that the monk Yuezun
        cut the first cave here in 366; over the next thousand years local rulers, families and clubs of laypeople paid
        for nearly five hundred painted chapels. In 1900 the caretaker Wang Yuanlu opened a chamber sealed early in the
        11th century and found tens of thousands of documents in Chinese, Tibetan, Sogdian and other languages. Aurel
        Stein and Paul Pelliot carried many to London and Paris, including a Diamond Sutra of 868, the oldest dated
        printed book.
      uk: >-
        У Дуньхуані дорога розгалужувалася, щоб обійти Такла-Макан із півночі та півдня. Напис свідчить, що першу печеру
        тут висік 366 року чернець Юецзунь; за наступне тисячоліття місцеві правителі, родини й товариства мирян
        оплатили майже п’ятсот розписаних молілень. У 1900 році доглядач Ван Юаньлу відкрив комору, замуровану на
        початку XI століття, і знайшов десятки тисяч документів китайською, тибетською, согдійською та іншими мовами.
        Аурель Стейн і Поль Пелліо вивезли чимало з них до Лондона й Парижа, зокрема «Діамантову сутру» 868 року,
        найдавнішу датовану друковану книгу.
    lookFor:
      en: >-
        The doorway of Cave 17, the “Library Cave”, is a small opening in the side of the corridor to Cave 16.
      uk: >-
        Вхід до печери 17, «Бібліотечної», — це невеликий отвір у бічній стіні коридору, що веде до печери 16.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Daily numbers are capped and visits are guided, with only a few caves shown; book well ahead.
        uk: >-
          Денну кількість відвідувачів обмежено, а з гідом показують лише кілька печер; бронюйте квитки заздалегідь.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Mogao Caves”'
        url: https://whc.unesco.org/en/list/440
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, no. 53922509'
        url: https://pleiades.stoa.org/places/53922509
      - kind: secondary
        citation: 'Wikipedia contributors, “Mogao Caves”'
        url: https://en.wikipedia.org/wiki/Mogao_Caves
    works: [hansen-2012]
    images:
      - file: mogao-caves.webp
        credit: Zhangzhugang
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Dunhuang_Mogao_Ku_2013.12.31_12-30-18.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Dunhuang_Mogao_Ku_2013.12.31_12-30-18.jpg?width=1280
  - id: yumen-pass
    title: { en: Yumen Pass (Jade Gate), uk: Юйменьґуань (Нефритова брама) }
    locality: { en: Dunhuang, uk: Дуньхуан }
    date: { en: c. 110 BCE, uk: бл. 110 до н. е. }
    country: CN
    kind: mud-brick
    backdrop: desert
    lat: 40.35217
    lng: 93.86383
    role:
      en: >-
        The Han emperor Wu drove the Xiongnu nomads from the Gansu corridor in 121 BCE and then lined it with walls and
        beacon towers. The Jade Gate, traditionally named after the stone brought in from Khotan, was where China ended
        and papers were checked. Wooden slips from the garrisons’ rubbish heaps record rations, signals and passing
        envoys. Much of the silk that reached this frontier came as army pay and diplomatic gifts, and so entered local
        markets. For later poets the gate meant exile: the spring wind, wrote Wang Zhihuan, never crosses it.
      uk: >-
        Ханьський імператор У-ді 121 року до н. е. витіснив кочовиків хунну з Ганьсуйського коридору, а потім укріпив
        його мурами й сигнальними вежами. Біля Нефритової брами, названої, за переказом, від каменю, який везли з
        Хотана, закінчувався Китай і перевіряли подорожні грамоти. Дерев’яні планки з гарнізонних смітників зберегли
        записи про пайки, сигнали та проїзд послів. Чимало шовку потрапляло на цей кордон як платня війську й
        дипломатичні дари, а відтак розходилося по місцевих ринках. Для пізніших поетів брама означала вигнання:
        весняний вітер, писав Ван Чжихуань, за неї не залітає.
    lookFor:
      en: >-
        In the stretch of Han wall nearby, layers of reeds still stick out between the courses of packed gravel.
      uk: >-
        На сусідньому відтинку ханьського муру між шарами втрамбованого гравію досі стирчить очерет.
    uncertainty:
      level: disputed
      note:
        en: >-
          The square fort is identified as the Jade Gate from documents found beside it. Scholars disagree over whether
          the pass itself stood here and whether it was moved.
        uk: >-
          Квадратний форт ототожнюють із Нефритовою брамою за знайденими поруч документами. Дослідники сперечаються, чи
          саме тут стояла застава і чи її не переносили.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Silk Roads: the Routes Network of Chang’an-Tianshan Corridor”'
        url: https://whc.unesco.org/en/list/1442
      - kind: secondary
        citation: 'Wikipedia contributors, “Yumen Pass”'
        url: https://en.wikipedia.org/wiki/Yumen_Pass
    works: [hansen-2012]
    images:
      - file: yumen-pass.webp
        credit: 张骐
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Yumenguan.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Yumenguan.jpg?width=1280
  - id: jiaohe-ruins
    title: { en: Ruins of Jiaohe, uk: Руїни Цзяохе }
    locality: { en: Turpan, uk: Турфан }
    date: { en: 2nd century BCE – 14th century, uk: II ст. до н. е. – XIV ст. }
    country: CN
    kind: ruins
    backdrop: desert
    lat: 42.95052
    lng: 89.06393
    role:
      en: >-
        Jiaohe needed no ramparts. It stands on a leaf-shaped plateau between two streams, with cliffs some thirty
        metres high, and its builders dug streets and rooms down into the ground. It was the capital of the Jushi
        kingdom, over which the Han and the Xiongnu fought repeatedly, and after 640 the first seat of the Tang
        protectorate of the west. Paper reused in graves elsewhere in the Turpan oasis preserves the everyday business
        of such towns: travel passes, loans, and sales of animals and slaves. Uyghur rulers followed, and the city was
        abandoned by about 1400.
      uk: >-
        Цзяохе не потребувало мурів. Місто стоїть на схожому на листок плато між двома річками, над урвищами заввишки
        близько тридцяти метрів, а його вулиці й кімнати вирізано просто в ґрунті. Це була столиця царства Цзюйші, за
        яке не раз воювали Хань і хунну, а після 640 року — перший осідок танського намісництва на заході. Списаний
        папір, ужитий у похованнях Турфанської оази, зберіг будні таких міст: подорожні грамоти, позики, купчі на худобу
        й рабів. Згодом тут правили уйгури, а приблизно до 1400 року місто спорожніло.
    lookFor:
      en: >-
        Along the sunken main street, find the line where natural earth ends and built wall begins.
      uk: >-
        На заглибленій головній вулиці знайдіть межу, де закінчується материковий ґрунт і починається зведена стіна.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Silk Roads: the Routes Network of Chang’an-Tianshan Corridor”'
        url: https://whc.unesco.org/en/list/1442
      - kind: secondary
        citation: 'Wikipedia contributors, “Jiaohe ruins”'
        url: https://en.wikipedia.org/wiki/Jiaohe_ruins
    works: [hansen-2012]
    images:
      - file: jiaohe-ruins.jpg
        credit: Colegota
        license: CC BY-SA 2.5 es
        sourceUrl: https://commons.wikimedia.org/wiki/File:Turpan-jiaohe-ruinas-d27.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Turpan-jiaohe-ruinas-d27.jpg?width=1280
  - id: kizil-caves
    title: { en: Kizil Caves, uk: Печери Кизил }
    locality: { en: Near Kucha, uk: Поблизу Кучі }
    date: { en: c. 3rd–8th centuries, uk: бл. III–VIII ст. }
    country: CN
    kind: rock-cut
    backdrop: desert
    lat: 41.78444
    lng: 82.50472
    role:
      en: >-
        The people of Kucha spoke an Indo-European language, wrote it in an Indian script and supported thousands of
        Buddhist monks. Their largest cave monastery has more than two hundred chambers above the Muzat River, painted
        in a manner that owes much to India and Iran and little to China. Kucha also produced the man who made Buddhism
        readable further east. Kumarajiva, son of a local princess, reached Chang’an in 401, and his Chinese Lotus Sutra
        is still recited. German expeditions cut out many of the murals before 1914; some were destroyed in the bombing
        of Berlin.
      uk: >-
        Мешканці Кучі говорили індоєвропейською мовою, писали індійським письмом і утримували тисячі буддійських ченців.
        Їхній найбільший печерний монастир має понад двісті приміщень над річкою Музарт; розписи тут багато чим
        завдячують Індії та Ірану й мало чим Китаю. З Кучі походив і той, хто зробив буддизм зрозумілим далі на сході.
        Кумараджива, син місцевої царівни, прибув до Чан’аня 401 року, і його китайський переклад «Лотосової сутри»
        читають досі. До 1914 року німецькі експедиції вирізали багато стінописів; частина їх загинула під час
        бомбардувань Берліна.
    lookFor:
      en: >-
        The vaults are divided into diamond shapes, many holding a single scene from the Buddha’s lives, picked out in
        lapis blue.
      uk: >-
        Склепіння поділено на ромби, і в багатьох уміщено по одній сцені з життів Будди; серед барв вирізняється
        лазуритова синь.
    uncertainty:
      level: disputed
      note:
        en: >-
          Radiocarbon results and studies of style give dates for the paintings that differ by as much as several
          centuries.
        uk: >-
          Радіовуглецевий і стилістичний аналізи дають дати розписів, що розходяться подекуди на кілька століть.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Silk Roads: the Routes Network of Chang’an-Tianshan Corridor”'
        url: https://whc.unesco.org/en/list/1442
      - kind: secondary
        citation: 'Wikipedia contributors, “Kizil Caves”'
        url: https://en.wikipedia.org/wiki/Kizil_Caves
    works: [hansen-2012, xuanzang-1996]
  - id: id-kah-mosque-kashgar
    title: { en: Id Kah Mosque, uk: Мечеть Ід-Ках }
    locality: { en: Kashgar, uk: Кашгар }
    date: { en: c. 1442, uk: бл. 1442 }
    country: CN
    kind: iwan
    backdrop: desert
    lat: 39.47227
    lng: 75.98411
    role:
      en: >-
        The two desert routes met again at Kashgar, below the passes to Fergana and India. Here the religious traffic
        changed: in the 10th century the Karakhanid ruler Satuq Bughra Khan accepted Islam, and over the next five
        hundred years it displaced Buddhism from the oases to the east. The city’s festival mosque is traditionally
        dated to 1442 and took much of its present form in the 19th century. It was long the centre of Uyghur public
        life. Since the Chinese state’s crackdown in Xinjiang intensified in 2017, journalists have reported a steep
        fall in the number who pray here.
      uk: >-
        Два пустельні шляхи знову сходилися в Кашгарі, під перевалами до Фергани та Індії. Звідси дорогою пішла інша
        віра: у X столітті караханідський правитель Сатук Богра-хан прийняв іслам, який за наступні п’ятсот років
        витіснив буддизм зі східних оаз. Святкову мечеть міста традиційно датують 1442 роком, а теперішнього вигляду
        вона набула здебільшого в XIX столітті. Довгий час це був осередок громадського життя уйгурів. Відколи 2017 року
        китайська влада посилила репресії в Сіньцзяні, журналісти повідомляють, що молільників тут різко поменшало.
    lookFor:
      en: >-
        Behind the yellow-brick gateway, cross the tree-filled court to the open prayer hall and its rows of green
        wooden columns.
      uk: >-
        За брамою з жовтої цегли пройдіть затіненим подвір’ям до відкритої молитовної зали з рядами зелених дерев’яних
        колон.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Expect identity checks and close surveillance in Xinjiang; tourists enter the mosque by ticket outside prayer
          times.
        uk: >-
          У Сіньцзяні будьте готові до перевірок документів і пильного нагляду; туристів пускають до мечеті за квитками
          поза часом молитви.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Id Kah Mosque”'
        url: https://en.wikipedia.org/wiki/Id_Kah_Mosque
    works: [frankopan-2015]
    images:
      - file: id-kah-mosque-kashgar.webp
        credit: N509FZ
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:H%C3%ABytgah_Mosque%2C_Kashi_%2820230923100109%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/H%C3%ABytgah_Mosque%2C_Kashi_%2820230923100109%29.jpg?width=1280
  - id: tash-rabat
    title: { en: Tash Rabat, uk: Таш-Рабат }
    locality: { en: At-Bashy range, uk: Хребет Ат-Баші }
    date: { en: Probably 15th century, uk: 'Імовірно, XV ст.' }
    country: KG
    kind: citadel
    backdrop: mountains
    lat: 40.82306
    lng: 75.28889
    role:
      en: >-
        North of Kashgar the caravans climbed into the Tian Shan, where snow can fall in any month. Tash Rabat, the
        “stone lodging”, is dug into the side of a valley more than 3,000 metres up, on a route towards Lake Issyk-Kul
        and the Fergana valley. About thirty dark rooms open off a corridor and a domed hall, all built of rough local
        stone. No town ever stood near it. Crossing these pastures depended on the herders who held them, and who could
        supply fresh animals and guides, or close the way.
      uk: >-
        На північ від Кашгара каравани піднімалися в Тянь-Шань, де сніг може випасти будь-якого місяця. Таш-Рабат,
        «кам’яний притулок», врізано у схил долини на висоті понад 3000 метрів, на шляху до Іссик-Кулю та Ферганської
        долини. Близько тридцяти темних кімнат прилягають до коридору й купольної зали; усе складено з грубого місцевого
        каменю. Міста поруч ніколи не було. Перехід через ці пасовища залежав від їхніх господарів-скотарів, які могли
        дати свіжих тварин і провідників, а могли й перекрити дорогу.
    lookFor:
      en: >-
        Stand under the dome and look for the patches of plaster that once covered the rough stonework.
      uk: >-
        Станьте під куполом і пошукайте рештки тиньку, що колись укривав грубе мурування.
    uncertainty:
      level: disputed
      note:
        en: >-
          Usually called a 15th-century caravanserai, the building has also been interpreted as a Christian or Buddhist
          monastery of about the 10th century.
        uk: >-
          Зазвичай споруду вважають караван-сараєм XV століття, проте її тлумачать і як християнський чи буддійський
          монастир приблизно X століття.
    reconstruction:
      en: >-
        The ruined building was heavily restored in the 1980s, and some of its stonework dates from then.
      uk: >-
        Напівзруйновану споруду ґрунтовно реставрували в 1980-х роках, і частина мурування походить із того часу.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The site is remote and high, with no public transport; snow can block the track outside summer.
        uk: >-
          Пам’ятка лежить далеко у високогір’ї, громадського транспорту немає; у холодну пору дорогу може замести
          снігом.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Tash Rabat”'
        url: https://en.wikipedia.org/wiki/Tash_Rabat
    works: [frankopan-2015]
  - id: burana-tower
    title: { en: Burana Tower, uk: Вежа Бурана }
    locality: { en: Near Tokmok, uk: Поблизу Токмока }
    date: { en: 11th century, uk: XI ст. }
    country: KG
    kind: minaret
    backdrop: mountains
    lat: 42.74648
    lng: 75.25038
    role:
      en: >-
        Sogdian settlers had strung market towns along the Chu valley by the time the pilgrim Xuanzang passed in about
        630. Three centuries later the valley belonged to the Karakhanids, among the first Turkic dynasties to adopt
        Islam, and this minaret marks the site generally identified as their capital, Balasagun. A native of the city,
        Yusuf, finished the Kutadgu Bilig in about 1070, a book of advice for rulers and the first great Islamic poem in
        a Turkic language. The town dwindled after the Mongol conquest. Earthquakes have reduced the tower from perhaps
        forty-five metres to under twenty-five.
      uk: >-
        Коли близько 630 року Чуйською долиною проходив прочанин Сюаньцзан, уздовж неї вже стояли торгові містечка
        согдійських переселенців. Через три століття долина належала Караханідам, одній із перших тюркських династій, що
        прийняли іслам, і цей мінарет позначає городище, яке зазвичай ототожнюють із їхньою столицею Баласагуном.
        Тутешній уродженець Юсуф близько 1070 року завершив «Кутадгу біліг», книгу порад володарям і першу велику
        мусульманську поему тюркською мовою. Після монгольського завоювання місто занепало. Землетруси вкоротили вежу: з
        приблизно сорока п’яти метрів лишилося менш як двадцять п’ять.
    lookFor:
      en: >-
        The bands of pattern on the shaft are made only by setting plain bricks at different depths and angles.
      uk: >-
        Візерункові пояси на стовбурі вежі утворено самою лише цеглою, покладеною під різними кутами й на різну глибину.
    reconstruction:
      en: >-
        The eroded octagonal base was refaced and the shaft repaired in the 1970s. The stone figures nearby were brought
        from other sites.
      uk: >-
        У 1970-х роках зруйновану восьмигранну основу облицювали наново, а стовбур полагодили. Кам’яні статуї поруч
        звезено з інших місць.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Silk Roads: the Routes Network of Chang’an-Tianshan Corridor”'
        url: https://whc.unesco.org/en/list/1442
      - kind: secondary
        citation: 'Wikipedia contributors, “Burana Tower”'
        url: https://en.wikipedia.org/wiki/Burana_Tower
    works: [starr-2013, xuanzang-1996]
  - id: ancient-panjakent
    title: { en: Ancient Panjakent, uk: Стародавній Пенджикент }
    date: { en: 5th–8th centuries, uk: V–VIII ст. }
    country: TJ
    kind: ruins
    backdrop: mountains
    lat: 39.48690
    lng: 67.61812
    role:
      en: >-
        The Sogdians were the great merchants of the overland routes, with colonies deep inside China, and Panjakent
        shows how they lived at home. Even in this small town about one house in three had wall paintings: banquets, the
        goddess Nana, the exploits of Rustam, fables known from both Aesop and India. Its last ruler, Dewashtich, fled
        from an Arab army to Mount Mugh in 722 and was captured and killed. Within about fifty years the town was empty.
        Nobody built over it, so archaeologists working since the 1940s have uncovered it street by street.
      uk: >-
        Согдійці були головними купцями суходільних шляхів і мали колонії в глибині Китаю, а Пенджикент показує, як вони
        жили вдома. Навіть у цьому невеликому місті приблизно кожен третій дім прикрашали стінописи: бенкети, богиня
        Нана, подвиги Рустама, байки, відомі і з Езопових, і з індійських збірок. Останній правитель Деваштич 722 року
        втік від арабського війська на гору Муг, але був схоплений і страчений. За якихось пів століття місто
        спорожніло. Його ніхто не забудував, тож археологи від 1940-х років розкривають тут вулицю за вулицею.
    lookFor:
      en: >-
        Trace the lanes and house walls among the mounds; the best murals are now in Dushanbe and the Hermitage.
      uk: >-
        Простежте між пагорбами провулки й стіни будинків; найкращі розписи нині зберігають у Душанбе та в Ермітажі.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Silk Roads: Zarafshan-Karakum Corridor”'
        url: https://whc.unesco.org/en/list/1675
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, no. 362094923'
        url: https://pleiades.stoa.org/places/362094923
    works: [hansen-2012, la-vaissiere-2005]
  - id: ajina-tepa
    title: { en: Buddhist Monastery of Ajina-Tepa, uk: Буддійський монастир Аджина-Тепа }
    locality: { en: Near Bokhtar, uk: Поблизу Бохтара }
    date: { en: 7th–8th centuries, uk: VII–VIII ст. }
    country: TJ
    kind: ruins
    backdrop: hills
    lat: 37.79803
    lng: 68.85436
    role:
      en: >-
        Buddhists in the Vakhsh valley were still building when Arab armies were already in Iran. This monastery of mud
        brick and rammed earth had two square courts, one for the monks’ cells and one for a stupa. In a corridor, Boris
        Litvinsky’s excavators uncovered in the 1960s a clay Buddha some thirteen metres long, lying at the moment of
        entering nirvana. The community lasted about a century and ended around the time of the conquest. Its plan may
        have outlived it: some scholars see in such courts, with a vaulted hall on each side, an ancestor of the
        madrasa.
      uk: >-
        Буддисти Вахшської долини ще будували, коли арабські війська вже стояли в Ірані. Цей монастир із сирцю та битої
        глини мав два квадратні двори: один із чернечими келіями, другий зі ступою. У 1960-х роках експедиція Бориса
        Литвинського розкопала в коридорі глиняного Будду завдовжки близько тринадцяти метрів, що лежить, відходячи в
        нірвану. Громада проіснувала десь століття і зникла в добу завоювання. Планування, можливо, пережило її: дехто з
        дослідників бачить у таких дворах зі склепінчастою залою з кожного боку попередника медресе.
    lookFor:
      en: >-
        Pick out the worn mound of the stupa in its court; the reclining Buddha is in the National Museum of Antiquities
        in Dushanbe.
      uk: >-
        Знайдіть посеред двору опливлий горб ступи; лежачий Будда тепер у Національному музеї старожитностей у Душанбе.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Cultural Heritage Sites of Ancient Khuttal”'
        url: https://whc.unesco.org/en/list/1627
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, no. 656996448'
        url: https://pleiades.stoa.org/places/656996448
      - kind: secondary
        citation: 'Wikipedia contributors, “Ajinateppa”'
        url: https://en.wikipedia.org/wiki/Ajinateppa
    images:
      - file: ajina-tepa.webp
        credit: Danny Roper
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Ajina-Tepa.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ajina-Tepa.jpg?width=1280
  - id: ark-of-bukhara
    title: { en: Ark of Bukhara, uk: Бухарський Арк }
    date: { en: Mainly 16th–20th centuries, uk: Переважно XVI–XX ст. }
    country: UZ
    kind: citadel
    backdrop: desert
    lat: 39.77778
    lng: 64.41028
    role:
      en: >-
        Bukhara’s rulers lived for well over a thousand years on this mound, which is made of their predecessors’ ruins.
        Under the Samanids in the 10th century the city became the capital of a Persian revival, and their silver coins
        travelled as far as Sweden. The young Ibn Sina, called in to treat the emir, was rewarded with the run of the
        royal library. The present buildings belong to the later khans and emirs, who kept their mint, treasury and
        prison here. Most of the interior burned when the Red Army bombarded the city in September 1920.
      uk: >-
        Понад тисячу років правителі Бухари жили на цьому пагорбі, що виріс із руїн осель їхніх попередників. За
        Саманідів у X столітті місто стало столицею перського відродження, а срібні монети династії доходили аж до
        Швеції. Юний Ібн Сіна, покликаний лікувати еміра, дістав у нагороду доступ до палацової бібліотеки. Теперішні
        будівлі лишилися від пізніших ханів та емірів, які тримали тут карбівню, скарбницю і в’язницю. Більша частина
        забудови згоріла у вересні 1920 року, коли місто бомбардувала Червона армія.
    lookFor:
      en: >-
        Beyond the open-air throne court, look across the bare ground where the rest of the palace town stood until
        1920.
      uk: >-
        За тронним двором просто неба огляньте пустище, де до 1920 року стояла решта палацового містечка.
    reconstruction:
      en: >-
        Much of the sloping brick facing of the walls, and parts of the gatehouse and courts, were rebuilt in the later
        20th century.
      uk: >-
        Значну частину похилого цегляного облицювання мурів, а почасти й браму та двори відбудовано в другій половині XX
        століття.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Bukhara”'
        url: https://whc.unesco.org/en/list/602
      - kind: secondary
        citation: 'Wikipedia contributors, “Ark of Bukhara”'
        url: https://en.wikipedia.org/wiki/Ark_of_Bukhara
    works: [starr-2013]
    images:
      - file: ark-of-bukhara.webp
        credit: Petar Milošević
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Ark_of_Bukhara_%28%D0%A6%D0%B8%D1%82%D0%B0%D0%B4%D0%B5%D0%BB%D1%8C_%D0%90%D1%80%D0%BA._Buxoro_arki%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ark_of_Bukhara_%28%D0%A6%D0%B8%D1%82%D0%B0%D0%B4%D0%B5%D0%BB%D1%8C_%D0%90%D1%80%D0%BA._Buxoro_arki%29.jpg?width=1280
  - id: sultan-sanjar-mausoleum-merv
    title: { en: Mausoleum of Sultan Sanjar, uk: Мавзолей султана Санджара }
    locality: { en: Merv, uk: Мерв }
    date: { en: c. 1157, uk: бл. 1157 }
    country: TM
    kind: mausoleum
    backdrop: desert
    lat: 37.66430
    lng: 62.16370
    role:
      en: >-
        Under the Seljuk sultan Sanjar, Merv was among the largest cities in the world, watered by canals from the
        Murghab. He died in 1157, soon after escaping three years of captivity among the Oghuz nomads, and was buried at
        its centre. The geographer Yaqut, who worked in the city’s ten libraries, wrote that the tomb’s blue dome could
        be seen a day’s journey away. He left just before the Mongols arrived in 1221 and massacred the inhabitants. The
        mausoleum, once hemmed in by a mosque and a palace, now stands alone on the plain.
      uk: >-
        За сельджуцького султана Санджара Мерв, напоєний каналами з Мургабу, був одним із найбільших міст світу. Султан
        помер 1157 року, невдовзі після втечі з трирічного полону в кочовиків-огузів, і його поховали в самому центрі
        столиці. Географ Якут, який працював у десяти тутешніх бібліотеках, писав, що блакитний купол гробниці видно за
        день дороги. Він виїхав незадовго до того, як 1221 року прийшли монголи й вирізали мешканців. Мавзолей, до якого
        колись тулилися мечеть і палац, тепер самотньо стоїть на рівнині.
    lookFor:
      en: >-
        Inside, look up at the interlacing ribs that form a star beneath the dome.
      uk: >-
        Усередині погляньте вгору: переплетені ребра утворюють під куполом зірку.
    reconstruction:
      en: >-
        The upper galleries were largely rebuilt, partly by conjecture, in the 20th century, and the whole tomb was
        restored in 2002–2004. Most of the painted ornament inside is a recreation.
      uk: >-
        Верхні галереї здебільшого відбудували у XX столітті, почасти за здогадом, а у 2002–2004 роках реставрували весь
        мавзолей. Більшість розписів усередині відтворено.
    access:
      asOf: '2025-06'
      note:
        en: >-
          A tourist visa for Turkmenistan normally requires an invitation and a tour arranged through a licensed agency.
        uk: >-
          Для туристичної візи до Туркменістану зазвичай потрібні запрошення й тур від ліцензованої агенції.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “State Historical and Cultural Park ‘Ancient Merv’”'
        url: https://whc.unesco.org/en/list/886
      - kind: secondary
        citation: 'Wikipedia contributors, “Tomb of Ahmad Sanjar”'
        url: https://en.wikipedia.org/wiki/Tomb_of_Ahmad_Sanjar
    works: [starr-2013]
    images:
      - file: sultan-sanjar-mausoleum-merv.webp
        credit: Peretz Partensky
        license: CC BY-SA 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Sultan_Sanjar_mausoleum.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Sultan_Sanjar_mausoleum.jpg?width=1280
  - id: yasawi-mausoleum-turkistan
    title: { en: Mausoleum of Khoja Ahmed Yasawi, uk: Мавзолей Ходжі Ахмеда Ясаві }
    locality: { en: Turkistan, uk: Туркестан }
    date: { en: 1389–1405, uk: 1389–1405 }
    country: KZ
    kind: mausoleum
    backdrop: desert
    lat: 43.29764
    lng: 68.27104
    role:
      en: >-
        Ahmed Yasawi, a Sufi teacher of the 12th century, is remembered for preaching Islam to the steppe in its own
        Turkic speech. Two centuries later Timur, at war with the Golden Horde and in need of the nomads’ goodwill,
        replaced the saint’s small tomb with this shrine. Its main hall, under a brick dome about eighteen metres
        across, received a two-tonne bronze cauldron cast in 1399. Builders brought from Iran tried out vaults and
        tilework here that they would use again in Samarkand. Work stopped when Timur died in 1405. Kazakh khans later
        chose to be buried beside the saint.
      uk: >-
        Ахмеда Ясаві, суфійського наставника XII століття, пам’ятають за те, що він проповідував іслам степовикам їхньою
        рідною тюркською мовою. Через два століття Тимур, який воював із Золотою Ордою і потребував прихильності
        кочовиків, звів цей мавзолей на місці скромної гробниці святого. У головній залі під цегляним куполом діаметром
        близько вісімнадцяти метрів поставили двотонний бронзовий казан, відлитий 1399 року. Привезені з Ірану майстри
        випробували тут склепіння й кахлі, які потім повторили в Самарканді. Зі смертю Тимура 1405 року роботи
        спинилися. Згодом біля святого заповідали ховати себе казахські хани.
    lookFor:
      en: >-
        The great portal was never tiled, and timbers still jut from its bare brick; walk round the back to see the
        finished surface.
      uk: >-
        Головний портал так і не облицювали, з його голої цегли досі стирчать колоди; обійдіть будівлю, щоб побачити
        завершене оздоблення.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Mausoleum of Khoja Ahmed Yasawi”'
        url: https://whc.unesco.org/en/list/1103
      - kind: secondary
        citation: 'Wikipedia contributors, “Mausoleum of Khoja Ahmed Yasawi”'
        url: https://en.wikipedia.org/wiki/Mausoleum_of_Khoja_Ahmed_Yasawi
    works: [golombek-wilber-1988]
    images:
      - file: yasawi-mausoleum-turkistan.webp
        credit: Petar Milošević
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Mausoleum_of_Khoja_Ahmed_Yasawi_in_Hazrat-e_Turkestan%2C_Kazakhstan.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Mausoleum_of_Khoja_Ahmed_Yasawi_in_Hazrat-e_Turkestan%2C_Kazakhstan.jpg?width=1280
  - id: gur-e-amir-samarkand
    title: { en: Gur-e Amir, uk: Гур-Емір }
    locality: { en: Samarkand, uk: Самарканд }
    date: { en: 1403–1404, uk: 1403–1404 }
    country: UZ
    kind: mausoleum
    backdrop: hills
    lat: 39.64833
    lng: 66.96889
    role:
      en: >-
        Timur sacked Delhi, Damascus and Baghdad, slaughtered their people and marched their craftsmen to Samarkand,
        which he meant to make the hub of Asia’s trade. He built this tomb for his grandson and chosen heir, Muhammad
        Sultan, who died in 1403. Two years later Timur himself died at Otrar, on his way to invade China, and was laid
        here too. Two of his sons, his grandson the astronomer Ulugh Beg and a revered holy man share the crypt. Soviet
        scientists who opened the graves in June 1941 confirmed the injured right leg that gave him his nickname, Timur
        the Lame, or Tamerlane.
      uk: >-
        Тимур сплюндрував Делі, Дамаск і Багдад, винищив їхніх мешканців, а ремісників погнав до Самарканда, який хотів
        зробити осердям азійської торгівлі. Цю гробницю він звів для онука й обраного спадкоємця Мухаммед-Султана, що
        помер 1403 року. Через два роки сам Тимур помер в Отрарі, вирушивши в похід на Китай, і його поховали тут-таки.
        У крипті лежать також двоє його синів, онук-астроном Улугбек і шанований духовний наставник. Радянські науковці,
        розкривши могили в червні 1941 року, підтвердили каліцтво правої ноги, від якого пішло прізвисько Тимур
        Кульгавий, або Тамерлан.
    lookFor:
      en: >-
        Timur’s marker is the slab of dark green jade among the paler stones; the real graves lie in the crypt below.
      uk: >-
        Надгробок Тимура — темно-зелена нефритова плита серед світліших каменів; справжні могили містяться внизу, у
        крипті.
    reconstruction:
      en: >-
        The dome’s tiles and the gilded interior were extensively renewed from the 1950s, and two fallen minarets were
        rebuilt in the 1990s.
      uk: >-
        Кахлі купола й позолочений інтер’єр ґрунтовно поновлювали від 1950-х років, а два завалені мінарети відбудували
        в 1990-х.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Samarkand – Crossroad of Cultures”'
        url: https://whc.unesco.org/en/list/603
      - kind: secondary
        citation: 'Wikipedia contributors, “Gur-e-Amir”'
        url: https://en.wikipedia.org/wiki/Gur-e-Amir
    works: [golombek-wilber-1988]
    images:
      - file: gur-e-amir-samarkand.webp
        credit: Arina Pan
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%D0%92%D0%B5%D1%87%D0%B5%D1%80%D0%BD%D0%B8%D0%B9_%D0%93%D1%83%D1%80-%D0%AD%D0%BC%D0%B8%D1%80.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%D0%92%D0%B5%D1%87%D0%B5%D1%80%D0%BD%D0%B8%D0%B9_%D0%93%D1%83%D1%80-%D0%AD%D0%BC%D0%B8%D1%80.jpg?width=1280
  - id: registan-samarkand
    title: { en: Registan, uk: Регістан }
    locality: { en: Samarkand, uk: Самарканд }
    date: { en: 1417–1660, uk: 1417–1660 }
    country: UZ
    kind: iwan
    backdrop: desert
    lat: 39.65472
    lng: 66.97557
    role:
      en: >-
        Samarkand’s main streets met at this “sandy place”, used for markets, proclamations and executions. Timur’s
        grandson Ulugh Beg built the college on its west side in 1417–1420 and gathered the mathematicians with whom he
        went on to catalogue more than a thousand stars. Two centuries later the governor Yalangtush Bahadur answered it
        with the Sher-Dor madrasa, then closed the square with the Tilya-Kori, on the site of a caravanserai. European
        ships were by then sailing directly to Asia, yet the inland cities, trading with India, Iran and Muscovy, could
        still afford to build on this scale.
      uk: >-
        Головні вулиці Самарканда сходилися на цьому «піщаному місці», де торгували, оголошували укази і страчували.
        Онук Тимура Улугбек у 1417–1420 роках звів медресе із західного боку площі й зібрав математиків, з якими згодом
        уклав каталог понад тисячі зір. Через два століття намісник Ялангтуш Бахадур поставив навпроти медресе Шердор, а
        тоді замкнув площу будівлею Тілля-Карі на місці караван-сараю. Європейські кораблі на той час уже ходили просто
        до Азії, проте міста в глибині материка, торгуючи з Індією, Іраном і Московією, ще могли будувати з таким
        розмахом.
    lookFor:
      en: >-
        Compare the stars over Ulugh Beg’s portal with the striped cats and human-faced suns on the Sher-Dor opposite.
      uk: >-
        Порівняйте зорі над порталом Улугбека зі смугастими хижаками та людиноликими сонцями на Шердорі навпроти.
    reconstruction:
      en: >-
        Soviet restorers straightened leaning minarets and replaced much of the tilework between the 1920s and 1980s.
        They also added the Tilya-Kori’s outer dome.
      uk: >-
        У 1920–1980-х роках радянські реставратори вирівняли похилені мінарети й замінили значну частину кахлів. Вони ж
        звели зовнішній купол Тілля-Карі.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Samarkand – Crossroad of Cultures”'
        url: https://whc.unesco.org/en/list/603
      - kind: secondary
        citation: 'Wikipedia contributors, “Registan”'
        url: https://en.wikipedia.org/wiki/Registan
    works: [golombek-wilber-1988]
    images:
      - file: registan-samarkand.webp
        credit: Ekrem Canli
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Registan_square_Samarkand.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Registan_square_Samarkand.jpg?width=1280
  - id: kunya-ark-khiva
    title: { en: Kunya-Ark, uk: Куня-Арк }
    locality: { en: Khiva, uk: Хіва }
    date: { en: 17th–19th centuries, uk: XVII–XIX ст. }
    country: UZ
    kind: citadel
    backdrop: desert
    lat: 41.37889
    lng: 60.35794
    role:
      en: >-
        Khiva shows the caravan world in its last age. The khans’ “old fortress”, begun in the 1680s and largely rebuilt
        in the early 19th century, held a mosque, mint, arsenal and harem against the town’s west wall. The khanate’s
        caravans now ran mostly north, to Orenburg and the Caspian, and one of its chief markets was in people: Persians
        and Russians seized by raiders and sold as slaves. Their captivity gave the Russian Empire a pretext for
        conquest in 1873. The khans kept a dependent throne until 1920, while the railways took over the carrying trade.
      uk: >-
        У Хіві караванний світ доживав свого віку. Ханська «стара фортеця», закладена в 1680-х роках і значно
        перебудована на початку XIX століття, вміщувала під західним муром міста мечеть, карбівню, арсенал і гарем.
        Каравани ханства ходили тепер здебільшого на північ, до Оренбурга й Каспію, а одним із головних товарів були
        люди: захоплених у набігах персів і росіян продавали в рабство. Їхня неволя дала Російській імперії привід для
        завоювання 1873 року. Хани зберігали залежний престол до 1920 року, тимчасом як перевезення перебирала на себе
        залізниця.
    lookFor:
      en: >-
        The round platform in the throne court carried a yurt, in which the khan received guests as his nomad ancestors
        had.
      uk: >-
        На круглому помості в тронному дворі ставили юрту, де хан приймав гостей за звичаєм кочових предків.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Itchan Kala”'
        url: https://whc.unesco.org/en/list/543
      - kind: secondary
        citation: 'Wikipedia contributors, “Konya Ark”'
        url: https://en.wikipedia.org/wiki/Konya_Ark
    works: [frankopan-2015]
    images:
      - file: kunya-ark-khiva.webp
        credit: Petar Milošević
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Konya_Ark_towers_%28%D0%A6%D0%B8%D1%82%D0%B0%D0%B4%D0%B5%D0%BB%D1%8C_%D0%9A%D1%83%D0%BD%D1%8F-%D0%90%D1%80%D0%BA%2C_Ko%CA%BBhna_ark%29%2C_Itchan_Kala%2C_Khiva.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Konya_Ark_towers_%28%D0%A6%D0%B8%D1%82%D0%B0%D0%B4%D0%B5%D0%BB%D1%8C_%D0%9A%D1%83%D0%BD%D1%8F-%D0%90%D1%80%D0%BA%2C_Ko%CA%BBhna_ark%29%2C_Itchan_Kala%2C_Khiva.jpg?width=1280
  - id: sheki-caravanserai
    title: { en: Upper Caravanserai, uk: Верхній караван-сарай }
    locality: { en: Sheki, uk: Шекі }
    date: { en: 18th–19th centuries, uk: XVIII–XIX ст. }
    country: AZ
    kind: courtyard-palace
    backdrop: mountains
    lat: 41.20088
    lng: 47.19366
    role:
      en: >-
        Much of the silk that reached Europe overland had never seen China. Silkworms were being raised around the
        Caspian by the early Middle Ages, and Sheki, among mulberry groves below the Greater Caucasus, made its living
        from them. After a mudflow wrecked the old town in 1772, it was rebuilt higher up, with airy attics for the
        worms and large inns for the buyers. In this one a merchant stored his bales at ground level and slept above
        them. When disease struck the silkworms of France and Italy in the mid-19th century, European dealers came here
        for healthy eggs.
      uk: >-
        Чимало шовку, що потрапляв до Європи суходолом, ніколи не бачило Китаю. Довкола Каспію шовкопрядів розводили вже
        в ранньому Середньовіччі, і Шекі, оточене шовковичними садами під Великим Кавказом, жило саме з них. Коли 1772
        року сель зруйнував старе місто, його відбудували вище, з просторими горищами для гусені й великими заїздами для
        покупців. У цьому заїзді купець складав паки внизу, а сам ночував над ними. У середині XIX століття, коли
        шовкопрядів Франції та Італії вразила хвороба, європейські торговці приїздили сюди по здорову грену.
    lookFor:
      en: >-
        Pause under the brick dome of the entrance before stepping into the court with its two storeys of arcades.
      uk: >-
        Затримайтеся під цегляним куполом входу, перш ніж вийти на подвір’я з двома ярусами аркад.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Azerbaijan’s land borders are closed to arriving travellers, so come by air. The building has long been used
          as a hotel; check that it is open to visitors.
        uk: >-
          Сухопутні кордони Азербайджану закрито на в’їзд, тож прибувати треба літаком. Будівлю віддавна використовували
          як готель; уточніть, чи пускають туди відвідувачів.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Sheki with the Khan’s Palace”'
        url: https://whc.unesco.org/en/list/1549
      - kind: secondary
        citation: 'Wikipedia contributors, “Shaki Caravanserai”'
        url: https://en.wikipedia.org/wiki/Shaki_Caravanserai
    images:
      - file: sheki-caravanserai.webp
        credit: Matti Blume
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Karvansaray%2C_Sheki_%28P1090448%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Karvansaray%2C_Sheki_%28P1090448%29.jpg?width=1280
  - id: ani-ruins
    title: { en: Ruins of Ani, uk: Руїни Ані }
    locality: { en: Near Kars, uk: Поблизу Карса }
    date: { en: 10th–13th centuries, uk: X–XIII ст. }
    country: TR
    kind: ruins
    backdrop: hills
    lat: 40.50750
    lng: 43.57278
    role:
      en: >-
        When war between Byzantium and the Arabs made the older roads unsafe, trade shifted through Ani, and in 961 the
        Bagratid king Ashot III made it the capital of Armenia. The architect Trdat, who also repaired the dome of Hagia
        Sophia, finished its cathedral soon after 1000. The city outlasted its kings and a Seljuk sack in 1064: in 1215
        the merchant Tigran Honents could pay for a painted church and list on its wall the shops, inn and mills that
        endowed it. Mongol conquest, an earthquake in 1319 and another shift of the routes slowly emptied the plateau.
      uk: >-
        Коли війни між Візантією та арабами зробили давніші дороги небезпечними, торгівля пішла через Ані, і 961 року
        цар Ашот III Багратуні зробив місто столицею Вірменії. Зодчий Трдат, який відновлював і купол Святої Софії,
        завершив тутешній собор невдовзі після 1000 року. Місто пережило своїх царів і сельджуцький погром 1064 року: у
        1215-му купець Тигран Оненц зміг оплатити розписану церкву й перелічити на її стіні подаровані їй крамниці,
        заїзд і млини. Монгольське завоювання, землетрус 1319 року та нове зміщення шляхів поволі спустошили плато.
    lookFor:
      en: >-
        Look down into the gorge for the two stumps of the medieval bridge, one in Türkiye and one in Armenia.
      uk: >-
        Погляньте в ущелину на дві опори середньовічного мосту: одна стоїть у Туреччині, друга у Вірменії.
    reconstruction:
      en: >-
        Stretches of the city walls and much of the so-called Merchant’s Palace were rebuilt in new stone in the 1990s.
      uk: >-
        Відтинки міських мурів і значну частину так званого Купецького палацу відбудували з нового каменю в 1990-х
        роках.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Ani lies on the closed Turkish–Armenian border and is reached only from the Turkish side; parts near the river
          are off limits.
        uk: >-
          Ані лежить на закритому турецько-вірменському кордоні, дістатися сюди можна лише з боку Туреччини; частина
          ділянок біля річки недоступна.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Archaeological Site of Ani”'
        url: https://whc.unesco.org/en/list/1518
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, no. 863739'
        url: https://pleiades.stoa.org/places/863739
      - kind: secondary
        citation: 'Wikipedia contributors, “Ani”'
        url: https://en.wikipedia.org/wiki/Ani
    images:
      - file: ani-ruins.jpg
        credit: Fragwürdig
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Ani_townwall.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ani_townwall.jpg?width=1280
  - id: sultan-han-aksaray
    title: { en: Sultan Han, uk: Караван-сарай Султан-хан }
    locality: { en: 'Sultanhanı, near Aksaray', uk: Султанхани поблизу Аксарая }
    date: { en: '1229', uk: '1229' }
    country: TR
    kind: iwan
    backdrop: desert
    lat: 38.24779
    lng: 33.54658
    role:
      en: >-
        The Seljuk sultans of Anatolia treated trade as state policy. They captured ports on the Black Sea and the
        Mediterranean, signed agreements with Venice and lined the roads between with fortified inns about a day’s march
        apart. This one, among the largest, was built in 1229 for Kayqubad I on the road from Konya to Aksaray, by an
        architect whose name links him to Damascus. It has an open court for summer and a vaulted hall, as tall as a
        church, for winter. Endowments at such inns paid for travellers’ food and the care of their animals.
      uk: >-
        Для сельджуцьких султанів Анатолії торгівля була державною справою. Вони здобули порти на Чорному й Середземному
        морях, уклали угоди з Венецією, а вздовж доріг поставили укріплені заїзди приблизно за день переходу один від
        одного. Цей, один із найбільших, постав 1229 року на шляху з Коньї до Аксарая на замовлення Кей-Кубада I; ім’я
        зодчого вказує на його зв’язок із Дамаском. Тут є відкрите подвір’я на літо і склепінчаста зала заввишки з
        церкву на зиму. Харчі для мандрівників і догляд за їхніми тваринами в таких заїздах оплачували з доброчинних
        фундацій.
    lookFor:
      en: >-
        The little mosque in the middle of the court is raised on four arches, clear of the pack animals.
      uk: >-
        Маленьку мечеть посеред подвір’я піднято на чотирьох арках, подалі від в’ючних тварин.
    reconstruction:
      en: >-
        The inn was restored in the 20th century and again in 2017–2019, when the cornices and the missing parts of the
        main portal were made in new stone.
      uk: >-
        Заїзд реставрували у XX столітті та знову у 2017–2019 роках, коли карнизи й утрачені частини головного порталу
        виклали з нового каменю.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Sultan Han”'
        url: https://en.wikipedia.org/wiki/Sultan_Han
    works: [frankopan-2015]
  - id: koza-han-bursa
    title: { en: Koza Han, uk: Караван-сарай Коза-хан }
    locality: { en: Bursa, uk: Бурса }
    date: { en: '1491', uk: '1491' }
    country: TR
    kind: courtyard-palace
    backdrop: mountains
    lat: 40.18430
    lng: 29.06347
    role:
      en: >-
        Caravans from Tabriz unloaded their Caspian silk in Bursa, the first great Ottoman capital, where agents from
        Florence and Genoa waited with woollen cloth and cash. Sultan Bayezid II opened this market inn in 1491 so that
        its rents would support his mosque in Istanbul. The bales were weighed and taxed, then sold on to Italy or to
        the city’s own weavers of velvet and brocade. Later Bursa raised its own silkworms, and the building took the
        name “Cocoon Han” from the sales held in its court each summer. The shops upstairs still sell silk.
      uk: >-
        Каравани з Тебриза розвантажували прикаспійський шовк у Бурсі, першій великій столиці Османів, де на них чекали
        агенти з Флоренції та Генуї із сукном і готівкою. Султан Баязид II відкрив цей торговий заїзд 1491 року, щоб
        орендна плата йшла на його мечеть у Стамбулі. Паки зважували, обкладали митом і продавали далі, до Італії або
        місцевим ткачам оксамиту й парчі. Згодом Бурса почала розводити власних шовкопрядів, і будівля дістала назву
        Коза-хан, тобто «коконовий заїзд», від торгів, що відбувалися на подвір’ї щоліта. У крамницях нагорі досі
        продають шовк.
    lookFor:
      en: >-
        From the upper gallery, look down on the small octagonal prayer room standing over a fountain among the tea
        tables.
      uk: >-
        З верхньої галереї погляньте на восьмигранну молільню, що стоїть над водограєм серед чайних столиків.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Bursa and Cumalıkızık: the Birth of the Ottoman Empire”'
        url: https://whc.unesco.org/en/list/1452
      - kind: secondary
        citation: 'Wikipedia contributors, “Koza Han”'
        url: https://en.wikipedia.org/wiki/Koza_Han
    works: [frankopan-2015]
