# yaml-language-server: $schema=./collection.schema.json
id: imperial-china
order: 19
tier: premium
title: { en: Imperial China, uk: Імператорський Китай }
era: { en: 221 BCE–1912, uk: 221 до н. е. – 1912 }
region: { en: China, uk: Китай }
hue: 2
cover: forbidden-city
intro:
  en: >-
    The First Emperor expected his line to rule for ten thousand generations; it lasted fifteen years, but the office he
    invented lasted more than two thousand. The empire broke apart again and again, and each time somebody put it back
    together: a village official, a former beggar, horsemen from the steppe and the forests of Manchuria. All claimed
    that Heaven had withdrawn its mandate from the last dynasty and granted it to them. The claim had to be made visible
    in altars, tombs and palaces facing south. This journey visits the places where they made it, and asks how such
    different rulers came to be counted as one succession.
  uk: >-
    Перший імператор сподівався, що його рід правитиме десять тисяч поколінь; династія протрималася п’ятнадцять років,
    зате створений ним престол — понад дві тисячі. Імперія розпадалася знову й знову, і щоразу хтось її збирав:
    сільський урядовець, колишній жебрак, вершники зі степу та з лісів Маньчжурії. Усі вони твердили, що Небо відібрало
    мандат у попередньої династії й віддало його їм. Це право треба було унаочнити у вівтарях, гробницях і звернених на
    південь палацах. Подорож веде місцями, де це робили, і з’ясовує, як таких різних правителів почали вважати ланками
    одного ланцюга.
chapters:
  - id: qin-and-han
    title: { en: 'Qin and Han: inventing the empire', uk: 'Цінь і Хань: винайдення імперії' }
    summary:
      en: >-
        The Qin unite the warring states by force and soon collapse. The Han keep their system of government, add
        Confucius and rule for four centuries.
      uk: >-
        Цінь силою об’єднує ворожі царства й невдовзі гине. Хань зберігає її систему врядування, додає Конфуція і
        править чотири століття.
    places: [mount-tai, terracotta-army, han-yangling, temple-of-confucius-qufu]
  - id: northern-wei-and-tang
    title: { en: Northern Wei and Tang, uk: Північна Вей і Тан }
    summary:
      en: >-
        Conquerors from the steppe find in Buddhism a faith that they and their subjects can share. The Tang inherit it
        along with a reunited empire, and in the end turn on it.
      uk: >-
        Завойовники зі степу знаходять у буддизмі віру, спільну для них і для підданих. Тан успадковує її разом із
        возз’єднаною імперією, а зрештою вдається до гонінь.
    places: [yungang-grottoes, longmen-grottoes, mogao-caves, qianling-mausoleum, foguang-temple-wutai]
  - id: rival-thrones
    title: { en: Rival thrones and the Mongol conquest, uk: Трони-суперники й монгольське завоювання }
    summary:
      en: >-
        For three centuries several rulers at once call themselves Son of Heaven. The Mongols end the argument by
        conquering all who remain.
      uk: >-
        Три століття одразу кілька володарів називають себе Синами Неба. Монголи кладуть край суперечці, підкоривши
        всіх, хто лишився.
    places: [leifeng-pagoda, yingxian-wooden-pagoda, western-xia-tombs, xanadu-shangdu]
  - id: ming-order
    title: { en: The Ming order, uk: Лад династії Мін }
    summary:
      en: >-
        A peasant rebel expels the Mongols, and his son moves the capital to Beijing. Their dynasty builds most of what
        the world now pictures as old China.
      uk: >-
        Селянин-повстанець виганяє монголів, а його син переносить столицю до Пекіна. Їхня династія будує більшість
        того, що світ нині уявляє як старий Китай.
    places: [ming-xiaoling, forbidden-city, temple-of-heaven, great-wall-badaling]
  - id: qing-and-end-of-empire
    title: { en: The Qing and the end of empire, uk: Цін і кінець імперії }
    summary:
      en: >-
        Manchu emperors double the size of the realm, then meet enemies who have no wish for the Mandate of Heaven. In
        1912 the throne itself is abolished.
      uk: >-
        Маньчжурські імператори вдвічі розширюють державу, а тоді стикаються з ворогами, яким Небесний мандат ні до
        чого. 1912 року скасовано й сам престол.
    places: [mukden-palace, chengde-mountain-resort, old-summer-palace, summer-palace-beijing]
bibliography:
  sima-qian:
    kind: primary
    citation: 'Sima Qian (trans. Burton Watson), Records of the Grand Historian: Qin Dynasty (Columbia University Press, 1993)'
  ebrey-2010:
    kind: secondary
    citation: 'Patricia Buckley Ebrey, The Cambridge Illustrated History of China (Cambridge University Press, 2010)'
  steinhardt-2019:
    kind: archaeological
    citation: 'Nancy S. Steinhardt, Chinese Architecture: A History (Princeton University Press, 2019)'
  lewis-2009:
    kind: secondary
    citation: 'Mark Edward Lewis, China’s Cosmopolitan Empire: The Tang Dynasty (Harvard University Press, 2009)'
  mote-1999:
    kind: secondary
    citation: 'Frederick W. Mote, Imperial China 900–1800 (Harvard University Press, 1999)'
  rowe-2009:
    kind: secondary
    citation: 'William T. Rowe, China’s Last Empire: The Great Qing (Belknap Press of Harvard University Press, 2009)'
places:
  - id: mount-tai
    title: { en: Summit of Mount Tai, uk: Вершина гори Тайшань }
    locality: { en: Tai’an, uk: Тайань }
    date: { en: From 219 BCE, uk: від 219 до н. е. }
    country: CN
    kind: asian-gate
    backdrop: mountains
    lat: 36.25583
    lng: 117.10756
    role:
      en: >-
        In 219 BCE, two years after conquering the last rival kingdom, the First Emperor climbed the sacred peak of the
        east to report his success to Heaven. The scholars he consulted could not agree on the ancient rite, so he
        dismissed them and devised his own. A rainstorm caught him on the mountain, to their satisfaction. These feng
        and shan sacrifices became the highest claim a ruler could make, an announcement that the world was in perfect
        order, and only a handful ever dared it. The last was Zhenzong of the Song in 1008. Ordinary pilgrims have never
        stopped climbing.
      uk: >-
        219 року до н. е., через два роки після підкорення останнього царства-суперника, Перший імператор зійшов на
        священну гору сходу, щоб доповісти Небу про свій успіх. Учені, з якими він радився, не дійшли згоди щодо
        давнього обряду, тож він прогнав їх і вигадав власний. На горі його, їм на втіху, заскочила злива.
        Жертвоприношення фен і шань стали найвищим з обрядів: ними правитель сповіщав, що у світі панує досконалий лад.
        Наважилися на це одиниці; останнім був сунський Чжень-цзун 1008 року. Звичайні прочани сходять на гору й досі.
    lookFor:
      en: >-
        Near the top, a cliff some 13 metres high carries the gilded text in which the Tang emperor Xuanzong recorded
        his sacrifice of 725.
      uk: >-
        Біля вершини на скелі заввишки близько 13 метрів золотіє текст, у якому танський імператор Сюань-цзун описав
        своє жертвоприношення 725 року.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Mount Taishan”'
        url: https://whc.unesco.org/en/list/437
      - kind: secondary
        citation: 'Wikipedia contributors, “Mount Tai”'
        url: https://en.wikipedia.org/wiki/Mount_Tai
    works: [sima-qian, ebrey-2010]
    images:
      - file: mount-tai.webp
        credit: xiquinhosilva
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:50306-Taishan_%2849055660746%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/50306-Taishan_%2849055660746%29.jpg?width=1280
  - id: terracotta-army
    title: { en: Terracotta Army, uk: Теракотова армія }
    locality: { en: Xi’an, uk: Сіань }
    date: { en: c. 210 BCE, uk: бл. 210 до н. е. }
    country: CN
    kind: mound
    backdrop: hills
    lat: 34.38500
    lng: 109.27306
    role:
      en: >-
        The Qin state standardised script, coins, weights and even the width of cart axles, and it made an army for the
        afterlife in the same spirit. An estimated eight thousand life-size soldiers were assembled from stock parts,
        finished by hand and in many cases marked with the name of the foreman responsible. They stand about a kilometre
        and a half east of the First Emperor’s tomb mound, which has never been excavated. The historian Sima Qian
        describes 700,000 labourers and rivers of mercury, but says nothing of the figures. They were unknown until
        farmers digging a well struck them in 1974.
      uk: >-
        Держава Цінь уніфікувала письмо, монету, міри й навіть довжину возових осей, і військо для потойбіччя створила в
        тому самому дусі. Приблизно вісім тисяч воїнів у натуральну величину склали з типових деталей і допрацювали
        вручну; на багатьох стоїть ім’я відповідального майстра. Вони вишикувані десь за півтора кілометра на схід від
        кургану Першого імператора, якого ніколи не розкопували. Історик Сима Цянь пише про 700 тисяч робітників і ріки
        зі ртуті, але про статуї не згадує. Про них ніхто не знав, доки 1974 року на них не натрапили селяни, копаючи
        криницю.
    lookFor:
      en: >-
        The soldiers’ hands are curled around nothing: they once held real weapons, since looted, rotted or removed by
        archaeologists.
      uk: >-
        Руки воїнів стискають порожнечу: колись вони тримали справжню зброю, яка зотліла, була розграбована або вилучена
        археологами.
    reconstruction:
      en: >-
        The figures were found smashed under fallen roofs. Those now standing have been pieced together since 1974 and
        have lost almost all their bright paint.
      uk: >-
        Статуї знайшли розбитими під обваленими перекриттями. Ті, що стоять нині, зібрано з уламків після 1974 року;
        яскраве розфарбування вони майже повністю втратили.
    access:
      asOf: '2025-01'
      note:
        en: Tickets are issued by name against a passport, and daily numbers are capped. Book ahead for holidays.
        uk: Квитки іменні, їх оформлюють за паспортом, а денна кількість обмежена. На свята бронюйте заздалегідь.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Mausoleum of the First Qin Emperor”'
        url: https://whc.unesco.org/en/list/441
      - kind: secondary
        citation: 'Wikipedia contributors, “Terracotta Army”'
        url: https://en.wikipedia.org/wiki/Terracotta_Army
    works: [sima-qian, ebrey-2010]
    images:
      - file: terracotta-army.webp
        credit: Jmhullot
        license: CC BY 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Terracotta_Army%2C_View_of_Pit_1.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Terracotta_Army%2C_View_of_Pit_1.jpg?width=1280
  - id: han-yangling
    title: { en: Han Yangling Mausoleum, uk: Ханьський мавзолей Янлін }
    locality: { en: Xianyang, uk: Сяньян }
    date: { en: 153–126 BCE, uk: 153–126 до н. е. }
    country: CN
    kind: mound
    backdrop: hills
    lat: 34.44380
    lng: 108.94071
    role:
      en: >-
        The Han drew a lesson from the Qin’s collapse: keep the machinery, but run it gently. Emperor Jing, who died in
        141 BCE, held the land tax at one-thirtieth of the crop and softened punishments, though he crushed seven kings
        of his own family who rebelled. His tomb reflects that temper. Eighty-one pits fan out from the mound, and seals
        found in them suggest that they stood for departments of the court. Their clay staff are only a third of life
        size, and include women and eunuchs as well as soldiers. With them went herds of pottery pigs, sheep and dogs to
        stock the kitchens.
      uk: >-
        Династія Хань засвоїла урок падіння Цінь: державну машину зберегти, але не перевантажувати. Імператор Цзін-ді,
        який помер 141 року до н. е., тримав поземельний податок на рівні тридцятої частини врожаю і пом’якшив
        покарання, хоча повстання сімох князів із власного роду придушив. Його поміркованість позначилася й на гробниці.
        Від кургану променями розходиться 81 яма; знайдені в них печатки вказують, що вони відповідали двірським
        відомствам. Глиняні фігури втричі нижчі за людину, і серед них, крім воїнів, є жінки та євнухи. Для кухонь
        поклали цілі стада керамічних свиней, овець і собак.
    lookFor:
      en: >-
        Through the glass floor the figures look naked and armless, because their silk clothes and movable wooden arms
        have decayed.
      uk: >-
        Крізь скляну підлогу фігурки видно голими й безрукими: їхній шовковий одяг і рухомі дерев’яні руки зотліли.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Yangling Mausoleum of Han”'
        url: https://en.wikipedia.org/wiki/Yangling_Mausoleum_of_Han
    works: [ebrey-2010, steinhardt-2019]
  - id: temple-of-confucius-qufu
    title: { en: Temple of Confucius, uk: Храм Конфуція }
    locality: { en: Qufu, uk: Цюйфу }
    date: { en: From 478 BCE, uk: від 478 до н. е. }
    country: CN
    kind: timber-hall
    backdrop: forest
    lat: 35.59665
    lng: 116.98431
    role:
      en: >-
        Confucius died in 479 BCE without finding a ruler who would follow his advice, and tradition says his house
        became a shrine the next year. His fortunes turned under the Han. Their founder, who despised scholars,
        nonetheless sacrificed here in 195 BCE, and Emperor Wu made the Confucian classics the basis of official
        learning. Emperors gained a doctrine of loyalty, and officials a standard by which to judge emperors. Later
        dynasties, foreign ones most eagerly, enlarged the temple or ennobled the sage’s descendants, until three rooms
        had grown into nine courtyards with the yellow roofs of a palace.
      uk: >-
        Конфуцій помер 479 року до н. е., так і не знайшовши правителя, який дослухався б до його порад; за переказом,
        уже наступного року його дім став святилищем. Усе змінилося за династії Хань. Її засновник, хоч і зневажав
        книжників, приніс тут жертву 195 року до н. е., а імператор У-ді зробив конфуціанський канон основою державної
        освіти. Імператори дістали вчення про вірність, а чиновники — мірило, щоб судити імператорів. Наступні династії,
        а надто чужоземні, розширювали храм і вшановували нащадків мудреця, доки три кімнати не перетворилися на дев’ять
        дворів із жовтими палацовими дахами.
    lookFor:
      en: Ten stone columns wound with dragons line the front of the Dacheng Hall, each carved from a single block.
      uk: Уздовж фасаду зали Дачен стоять десять обвитих драконами колон, кожну з яких витесано з цілого каменя.
    reconstruction:
      en: >-
        Nothing of the ancient buildings remains. The temple was largely rebuilt after fires in 1499 and 1724, and
        statues destroyed by Red Guards in 1966 were replaced in the 1980s.
      uk: >-
        Від стародавніх будівель нічого не лишилося. Храм здебільшого відбудовано після пожеж 1499 і 1724 років, а
        статуї, знищені хунвейбінами 1966-го, замінено в 1980-х.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Temple and Cemetery of Confucius and the Kong Family Mansion in Qufu”'
        url: https://whc.unesco.org/en/list/704
      - kind: secondary
        citation: 'Wikipedia contributors, “Temple of Confucius, Qufu”'
        url: https://en.wikipedia.org/wiki/Temple_of_Confucius,_Qufu
    works: [ebrey-2010, steinhardt-2019]
  - id: yungang-grottoes
    title: { en: Yungang Grottoes, uk: Печери Юньґан }
    locality: { en: Datong, uk: Датун }
    date: { en: c. 460–525, uk: бл. 460–525 }
    country: CN
    kind: buddha
    backdrop: desert
    lat: 40.10972
    lng: 113.12222
    role:
      en: >-
        After the Han fell, north China passed through many hands before the Tuoba, a people from the steppe, united it
        as the Northern Wei. One of their emperors persecuted Buddhism in 446. His successor made amends, and around 460
        the monk Tanyao began five caves in the sandstone near the capital, each filled by a colossal Buddha and usually
        understood to honour one of the dynasty’s rulers. Northern monks had already solved the problem of bowing to a
        layman by declaring that the emperor was the Buddha of the present age. A foreign faith gave foreign rulers an
        authority that owed nothing to Confucius.
      uk: >-
        Після падіння Хань Північний Китай не раз переходив із рук у руки, доки степовий народ тоба не об’єднав його в
        державу Північна Вей. Один з її імператорів 446 року влаштував гоніння на буддизм. Наступник спокутував це, і
        близько 460 року чернець Таньяо заклав у пісковику біля столиці п’ять печер із велетенськими буддами; зазвичай
        вважають, що кожен ушановує одного з правителів династії. Північні ченці вже знали, як уклонятися мирянинові:
        вони оголосили імператора Буддою нинішньої доби. Чужоземна віра дала чужоземним володарям авторитет, незалежний
        від Конфуція.
    lookFor:
      en: >-
        Compare the clinging Central Asian robe of the open-air Buddha in Cave 20 with the loose Chinese gowns in the
        later Cave 6.
      uk: >-
        Порівняйте обтисле центральноазійське вбрання Будди у відкритій печері № 20 із просторими китайськими шатами в
        пізнішій печері № 6.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Yungang Grottoes”'
        url: https://whc.unesco.org/en/list/1039
      - kind: secondary
        citation: 'Wikipedia contributors, “Yungang Grottoes”'
        url: https://en.wikipedia.org/wiki/Yungang_Grottoes
    works: [ebrey-2010, steinhardt-2019]
    images:
      - file: yungang-grottoes.webp
        credit: Marcin Białek
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Yungang2.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Yungang2.jpg?width=1280
  - id: longmen-grottoes
    title: { en: Longmen Grottoes, uk: Печери Лунмень }
    locality: { en: Luoyang, uk: Лоян }
    date: { en: 5th–8th centuries, uk: V–VIII ст. }
    country: CN
    kind: buddha
    backdrop: hills
    lat: 34.55556
    lng: 112.46972
    role:
      en: >-
        In the 490s the Northern Wei moved their capital south to ancient Luoyang and ordered their nobles to adopt
        Chinese dress, speech and surnames. The carvers came too, and started on the limestone cliffs of the Yi River.
        Work continued under the Tang, until there were some 2,300 caves and niches, paid for by everyone from princes
        to silk traders. The largest holds a Vairocana Buddha 17 metres high, finished in about 675. An inscription
        records that Empress Wu gave twenty thousand strings of coins from her cosmetics allowance. Fifteen years later
        she cited a Buddhist prophecy to justify taking the throne herself.
      uk: >-
        У 490-х роках Північна Вей перенесла столицю на південь, до стародавнього Лояна, і звеліла своїй знаті перейняти
        китайський одяг, мову та прізвища. Переїхали й різьбярі, які взялися за вапнякові скелі над річкою Їхе. За
        династії Тан роботи тривали, і зрештою тут з’явилося близько 2300 печер і ніш, на які жертвували всі, від князів
        до торговців шовком. У найбільшій сидить 17-метровий будда Вайрочана, завершений близько 675 року. Напис
        повідомляє, що імператриця У дала на нього двадцять тисяч в’язок монет із коштів на рум’яна й пудру. Через
        п’ятнадцять років вона сама посіла трон, пославшись на буддійське пророцтво.
    lookFor:
      en: Square sockets in the cliff around the great Buddha held the beams of a roof that once sheltered the group.
      uk: У квадратних гніздах у скелі довкола великого Будди трималися балки даху, що колись накривав статуї.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Longmen Grottoes”'
        url: https://whc.unesco.org/en/list/1003
      - kind: secondary
        citation: 'Wikipedia contributors, “Longmen Grottoes”'
        url: https://en.wikipedia.org/wiki/Longmen_Grottoes
    works: [lewis-2009, steinhardt-2019]
    images:
      - file: longmen-grottoes.webp
        credit: Rialfver
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Longmen_Grottoes_3.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Longmen_Grottoes_3.jpg?width=1280
  - id: qianling-mausoleum
    title: { en: Qianling Mausoleum, uk: Мавзолей Цяньлін }
    locality: { en: 'Qian County, Shaanxi', uk: 'повіт Цяньсянь, Шеньсі' }
    date: { en: 684–706, uk: 684–706 }
    country: CN
    kind: mound
    backdrop: hills
    lat: 34.56918
    lng: 108.21473
    role:
      en: >-
        Tang emperors took whole mountains for their tombs, and this one holds two sovereigns. Gaozong was buried here
        in 684. His widow Wu Zetian deposed two sons, founded her own dynasty in 690 and became the only woman to rule
        China as emperor; she joined him in 706, after a coup had restored the Tang. The avenue of stone horses,
        ostriches and officials ends with sixty-one foreign chiefs and envoys, now headless, from a time when Tang power
        reached beyond the Pamirs. The main chamber has never been excavated, but the painted tombs of two grandchildren
        and a son are open nearby.
      uk: >-
        Імператори Тан брали собі за гробниці цілі гори, і в цій лежать двоє монархів. Ґао-цзуна поховали тут 684 року.
        Його вдова У Цзетянь усунула двох синів, 690 року заснувала власну династію і стала єдиною жінкою, що правила
        Китаєм із титулом імператора; її поховали поруч 706 року, коли переворот уже відновив Тан. Алею кам’яних коней,
        страусів і сановників завершують статуї 61 чужоземного вождя й посла, нині безголові, з часів, коли влада Тан
        сягала за Памір. Головної камери не розкопували, але неподалік відкрито розписані гробниці сина, онука й онуки
        подружжя.
    lookFor:
      en: >-
        Opposite Gaozong’s memorial stands the Wordless Stele, linked with Wu Zetian; all the writing on it was added by
        later visitors.
      uk: >-
        Навпроти стели Ґао-цзуна стоїть Стела без слів, яку пов’язують з У Цзетянь: усі написи на ній залишили пізніші
        відвідувачі.
    uncertainty:
      level: uncertain
      note:
        en: >-
          No source of the time explains why the stele was left blank. The idea that Wu wished posterity to judge her is
          a later guess.
        uk: >-
          Жодне тогочасне джерело не пояснює, чому стела лишилася чистою. Думка, ніби У Цзетянь віддала себе на суд
          нащадків, є пізнішим здогадом.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Qianling Mausoleum”'
        url: https://en.wikipedia.org/wiki/Qianling_Mausoleum
    works: [lewis-2009, steinhardt-2019]
  - id: foguang-temple-wutai
    title: { en: Foguang Temple, uk: Храм Фоґуан }
    locality: { en: Mount Wutai, uk: гори Утайшань }
    date: { en: '857', uk: '857' }
    country: CN
    kind: timber-hall
    backdrop: mountains
    lat: 38.86917
    lng: 113.38778
    role:
      en: >-
        In 845 an emperor short of money and devoted to Daoism closed some 4,600 Buddhist monasteries and returned a
        quarter of a million monks and nuns to the tax rolls. The policy died with him, and in 857 a woman from the
        capital, Ning Gongyu, paid for a new hall at this remote temple. The palaces of the Tang have all vanished, and
        this is the largest of the few timber buildings left from their age. In 1937 the architectural historians Liang
        Sicheng and Lin Huiyin reached it by mule. Lin made out the donor’s name in ink on a beam, which helped to fix
        the date.
      uk: >-
        845 року імператор, який потребував грошей і шанував даосизм, закрив близько 4600 буддійських монастирів і
        повернув чверть мільйона ченців і черниць до податкових списків. З його смертю гоніння скінчилися, і 857 року
        столична жителька Нін Ґун’юй оплатила нову залу в цьому віддаленому храмі. Усі палаци Тан зникли, а ця зала є
        найбільшою з кількох уцілілих дерев’яних будівель тієї доби. 1937 року сюди на мулах дісталися історики
        архітектури Лян Сичен і Лінь Хуейїнь. Лінь розгледіла на балці написане тушшю ім’я жертводавиці, і це допомогло
        встановити дату.
    lookFor:
      en: >-
        The bracket sets of the East Hall are about half as tall as the columns and carry the eaves out nearly four
        metres.
      uk: Кронштейни Східної зали сягають майже половини висоти колон і виносять дах уперед мало не на чотири метри.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Mount Wutai”'
        url: https://whc.unesco.org/en/list/1279
      - kind: secondary
        citation: 'Wikipedia contributors, “Foguang Temple”'
        url: https://en.wikipedia.org/wiki/Foguang_Temple
    works: [steinhardt-2019, lewis-2009]
    images:
      - file: foguang-temple-wutai.webp
        credit: Angus Cepka
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Foguang_Temple_9.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Foguang_Temple_9.JPG?width=1280
  - id: leifeng-pagoda
    title: { en: Leifeng Pagoda, uk: Пагода Лейфен }
    locality: { en: Hangzhou, uk: Ханчжоу }
    date: { en: c. 977; rebuilt 2002, uk: бл. 977; відбудова 2002 }
    country: CN
    kind: pagoda
    backdrop: hills
    lat: 30.23389
    lng: 120.14500
    role:
      en: >-
        When the Tang fell in 907, the south split into small kingdoms, and Wuyue, ruled from Hangzhou, was among the
        richest. Its last king, Qian Chu, built this pagoda above West Lake in the 970s, sealing tiny printed sutras
        into its bricks. In 978 he handed his state to the rising Song dynasty without a fight. The city he had spared
        became the Song capital after the north was lost in 1127. Reduced by fire to a brick stump, and famous as the
        prison of the White Snake of legend, the pagoda was undermined by people who took its bricks for luck.
      uk: >-
        Коли 907 року впала Тан, південь розпався на невеликі царства, і одним із найбагатших було У-Юе зі столицею в
        Ханчжоу. Його останній правитель Цянь Чу звів цю пагоду над озером Сіху в 970-х роках, замурувавши в цеглини
        крихітні друковані сутри. 978 року він без бою передав державу новій династії Сун. Збережене ним місто стало
        сунською столицею, коли 1127 року було втрачено північ. Після пожежі від пагоди лишився цегляний кістяк,
        уславлений як в’язниця легендарної Білої Змії; його підточили люди, які виймали цеглини на щастя.
    lookFor:
      en: On the lowest floor, the crumbled brick base of the real pagoda lies behind glass.
      uk: На найнижчому поверсі за склом лежить розкришена цегляна основа справжньої пагоди.
    reconstruction:
      en: >-
        The original collapsed in 1924. The present tower, of steel and copper with lifts, was built over its ruins and
        opened in 2002.
      uk: >-
        Первісна пагода завалилася 1924 року. Нинішню вежу зі сталі й міді, обладнану ліфтами, звели над руїнами й
        відкрили 2002 року.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “West Lake Cultural Landscape of Hangzhou”'
        url: https://whc.unesco.org/en/list/1334
      - kind: secondary
        citation: 'Wikipedia contributors, “Leifeng Pagoda”'
        url: https://en.wikipedia.org/wiki/Leifeng_Pagoda
    works: [mote-1999, steinhardt-2019]
    images:
      - file: leifeng-pagoda.webp
        credit: Bjoertvedt
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:West_Lake_IMG_8793_leifeng_pagoda.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/West_Lake_IMG_8793_leifeng_pagoda.jpg?width=1280
  - id: yingxian-wooden-pagoda
    title: { en: Wooden Pagoda of Yingxian, uk: Дерев’яна пагода в Їнсяні }
    locality: { en: Shanxi, uk: Шаньсі }
    date: { en: '1056', uk: '1056' }
    country: CN
    kind: pagoda
    backdrop: hills
    lat: 39.56528
    lng: 113.18194
    role:
      en: >-
        This part of the north lay outside the Song empire. It belonged to the Liao, a dynasty of Khitan horsemen, and
        by a treaty of 1005 the Song paid them silver and silk every year and addressed their ruler as a fellow emperor.
        The pagoda shows what the second Son of Heaven could do. Raised in 1056 and associated with the family of a Liao
        empress, it stands 67 metres high, the oldest large all-timber pagoda in China. Five storeys show outside, with
        four more hidden between them as bracing. It has come through repeated earthquakes and, in 1926, a warlord’s
        artillery.
      uk: >-
        Ця частина півночі лежала поза імперією Сун і належала Ляо, державі кочовиків-киданів; за договором 1005 року
        Сун щороку платила їм сріблом і шовком та визнавала їхнього володаря рівним імператором. Пагода показує, на що
        був здатен другий Син Неба. Її звели 1056 року й пов’язують із родиною однієї з імператриць Ляо. Заввишки 67
        метрів, вона є найстарішою великою цілком дерев’яною пагодою Китаю. Ззовні видно п’ять ярусів, а ще чотири
        сховано між ними для жорсткості. Вона пережила численні землетруси, а 1926 року — гарматний обстріл під час
        війни мілітаристів.
    lookFor:
      en: The bracket sets change from storey to storey; fifty-four different kinds have been counted.
      uk: >-
        Кронштейни змінюються від ярусу до ярусу: дослідники нарахували п’ятдесят чотири різновиди.
    access:
      asOf: '2025-09'
      note:
        en: The pagoda leans, and its upper floors are closed to visitors.
        uk: Пагода похилилася, тож верхні яруси закриті для відвідувачів.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Pagoda of Fogong Temple”'
        url: https://en.wikipedia.org/wiki/Pagoda_of_Fogong_Temple
    works: [steinhardt-2019, mote-1999]
  - id: western-xia-tombs
    title: { en: Western Xia Imperial Tombs, uk: Гробниці імператорів Західної Ся }
    locality: { en: Yinchuan, uk: Їньчуань }
    date: { en: 11th–13th centuries, uk: XI–XIII ст. }
    country: CN
    kind: mound
    backdrop: desert
    lat: 38.43504
    lng: 105.98717
    role:
      en: >-
        A third emperor announced himself in 1038. Yuanhao led the Tanguts, a people related to the Tibetans who
        controlled the trade corridor to the west, and he gave his state everything an empire required, including a
        script of some six thousand newly invented characters. Nine imperial tombs and more than two hundred lesser ones
        spread across the gravel below the Helan Mountains. Chinggis Khan died during the campaign that destroyed
        Western Xia in 1227, and the Mongols were thorough. They later commissioned official histories of the Song, Liao
        and Jin, but none for the Tanguts, whose writing had to be deciphered in the 20th century.
      uk: >-
        1038 року заявив про себе третій імператор. Юаньхао очолював тангутів, споріднений із тибетцями народ, що тримав
        торговий коридор на захід, і дав своїй державі все належне імперії, зокрема письмо з приблизно шести тисяч
        новостворених знаків. Дев’ять імператорських гробниць і понад двісті менших розкидано кам’янистою рівниною під
        горами Хеланьшань. Чингісхан помер під час походу, що 1227 року знищив Західну Ся, і монголи не знали пощади.
        Згодом вони замовили офіційні історії Сун, Ляо і Цзінь, але не тангутів, чиє письмо довелося розшифровувати у XX
        столітті.
    lookFor:
      en: >-
        Rows of holes in the earthen cones probably held the timbers of tiled eaves, which would have made each tomb
        look like a pagoda.
      uk: >-
        Ряди отворів у земляних конусах, імовірно, тримали балки черепичних дашків, з якими кожна гробниця скидалася на
        пагоду.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The memorial steles were smashed, and only Tomb 7 is securely matched to an emperor. Calling Tomb 3 Yuanhao’s
          is a conjecture.
        uk: >-
          Меморіальні стели розбито, тож надійно пов’язано з певним імператором лише гробницю № 7. Те, що гробниця № 3
          належить Юаньхао, є припущенням.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Xixia Imperial Tombs”'
        url: https://whc.unesco.org/en/list/1736
      - kind: secondary
        citation: 'Pleiades, place 915149950'
        url: https://pleiades.stoa.org/places/915149950
      - kind: secondary
        citation: 'Wikipedia contributors, “Western Xia mausoleums”'
        url: https://en.wikipedia.org/wiki/Western_Xia_mausoleums
    works: [mote-1999, steinhardt-2019]
    images:
      - file: western-xia-tombs.webp
        credit: Thebrainchamber1
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Western_Xia_mausoleums_12.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Western_Xia_mausoleums_12.jpg?width=1280
  - id: xanadu-shangdu
    title: { en: Xanadu (Shangdu), uk: Шанду (Ксанаду) }
    locality: { en: Inner Mongolia, uk: Внутрішня Монголія }
    date: { en: 1256–1369, uk: 1256–1369 }
    country: CN
    kind: bastion
    backdrop: hills
    lat: 42.35802
    lng: 116.18516
    role:
      en: >-
        Kublai, grandson of Chinggis Khan, had his Chinese adviser Liu Bingzhong lay out a city on the grassland in
        1256, and was proclaimed Great Khan here four years later. By 1279 he had finished off the Song and reunited
        China as emperor of the Yuan. Each summer he returned from what is now Beijing to be a Mongol again, hunting in
        a walled park and offering mare’s milk to the spirits. Marco Polo described a marble palace and a cane one that
        could be taken down like a tent; a retelling of his account inspired Coleridge’s “Kubla Khan”. Rebels burned the
        city in 1358.
      uk: >-
        Хубілай, онук Чингісхана, 1256 року доручив китайському радникові Лю Бінчжуну закласти місто серед степу, а
        через чотири роки був проголошений тут великим ханом. До 1279 року він здолав Сун і возз’єднав Китай як
        імператор династії Юань. Щоліта він повертався сюди з нинішнього Пекіна, щоб знову побути монголом: полював в
        обгородженому парку й жертвував духам кобиляче молоко. Марко Поло описав мармуровий палац і ще один, тростинний,
        який розбирали, мов намет; переказ його розповіді надихнув Колріджа на поему «Кубла-хан». 1358 року місто
        спалили повстанці.
    lookFor:
      en: >-
        Pass through the grass-covered walls, one enclosure inside another, to the high platform of the Muqing pavilion,
        where the khans held banquets.
      uk: Пройдіть крізь порослі травою пояси мурів до високої платформи павільйону Муцін, де хани влаштовували бенкети.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Site of Xanadu”'
        url: https://whc.unesco.org/en/list/1389
      - kind: secondary
        citation: 'Wikipedia contributors, “Shangdu”'
        url: https://en.wikipedia.org/wiki/Shangdu
    works: [mote-1999, steinhardt-2019]
    images:
      - file: xanadu-shangdu.webp
        credit: xiquinhosilva
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Xanadu_%2854565367991%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Xanadu_%2854565367991%29.jpg?width=1280
  - id: ming-xiaoling
    title: { en: Ming Xiaoling Mausoleum, uk: Мавзолей Мін Сяолін }
    locality: { en: Nanjing, uk: Нанкін }
    date: { en: 1381–1413, uk: 1381–1413 }
    country: CN
    kind: asian-gate
    backdrop: forest
    lat: 32.06031
    lng: 118.83457
    role:
      en: >-
        Zhu Yuanzhang lost his parents to famine and disease and had no ground to bury them in. He begged as a wandering
        monk, joined the rebels, and in 1368 drove out the Mongols to found the Ming. As the Hongwu emperor he abolished
        the post of chief minister, read the paperwork himself and executed tens of thousands in purges. His own burial
        took up a flank of Purple Mountain. Its sequence of courtyards, tower and round walled mound set the pattern for
        imperial tombs for five centuries. In February 1912 Sun Yat-sen came here to inform his spirit that the Manchus
        had fallen.
      uk: >-
        Чжу Юаньчжан утратив батьків через голод і пошесть і не мав клаптя землі, щоб їх поховати. Він жебрав як
        мандрівний чернець, пристав до повстанців, а 1368 року вигнав монголів і заснував династію Мін. Ставши
        імператором Хун’у, він скасував посаду першого міністра, сам читав усі папери і стратив у чистках десятки тисяч
        людей. Його власне поховання зайняло схил Пурпурової гори. Послідовність дворів, вежі й обмурованого круглого
        кургану на п’ять століть стала взірцем для імператорських гробниць. У лютому 1912 року Сунь Ятсен прийшов сюди
        сповістити його духові, що маньчжури втратили владу.
    lookFor:
      en: >-
        The Spirit Way, with its pairs of kneeling and standing animals, bends around a hill said to hold the tomb of
        the 3rd-century ruler Sun Quan.
      uk: >-
        Шлях духів із парами тварин, що по черзі лежать і стоять, огинає пагорб, де, за переказом, поховано Сунь Цюаня,
        володаря III століття.
    reconstruction:
      en: >-
        Almost all the timber buildings were destroyed in the Taiping Rebellion in the 1850s. The offering hall is a
        much smaller replacement, and the roofs of the main gate and tower are modern.
      uk: >-
        Майже всі дерев’яні споруди загинули в 1850-х, під час повстання тайпінів. Залу жертвоприношень відбудовано
        значно меншою, а дахи головної брами й вежі сучасні.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Imperial Tombs of the Ming and Qing Dynasties”'
        url: https://whc.unesco.org/en/list/1004
      - kind: secondary
        citation: 'Wikipedia contributors, “Xiao Mausoleum”'
        url: https://en.wikipedia.org/wiki/Xiao_Mausoleum
    works: [mote-1999, steinhardt-2019]
    images:
      - file: ming-xiaoling.webp
        credit: Zhangzhugang
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Nanjing_Ming_Xiaoling_2017.11.11_08-10-27.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Nanjing_Ming_Xiaoling_2017.11.11_08-10-27.jpg?width=1280
  - id: forbidden-city
    title: { en: Forbidden City, uk: Заборонене місто }
    locality: { en: Beijing, uk: Пекін }
    date: { en: 1406–1420, uk: 1406–1420 }
    country: CN
    kind: timber-hall
    backdrop: hills
    lat: 39.91583
    lng: 116.39083
    role:
      en: >-
        The Yongle emperor took the throne from his nephew in a civil war, and moved the capital north to his own power
        base. Timber was floated from the forests of Sichuan and floor tiles were fired in Suzhou for a palace nearly a
        kilometre long, finished in 1420. Its plan is a theory of government: gate after gate on one axis, leading to a
        man who sits facing south, as still as the Pole Star. Within months lightning burned the three main halls, and
        officials dared to call it Heaven’s verdict. Twenty-four emperors reigned from here. The last, Puyi, was evicted
        in 1924.
      uk: >-
        Імператор Юнле відібрав трон у небожа в міжусобній війні й переніс столицю на північ, де мав опору. Для палацу
        майже кілометр завдовжки, завершеного 1420 року, деревину сплавляли з лісів Сичуані, а плити для підлоги
        випалювали в Сучжоу. Його план — це ціла теорія влади: брама за брамою на одній осі ведуть до людини, що сидить
        обличчям на південь, непорушна, як Полярна зоря. Уже за кілька місяців блискавка спалила три головні зали, і
        чиновники наважилися назвати це вироком Неба. Звідси правили двадцять чотири імператори. Останнього, Пуї,
        виселили 1924 року.
    lookFor:
      en: >-
        Count the small beasts on the roof corners, which mark each building’s rank: only the Hall of Supreme Harmony
        has ten.
      uk: >-
        Порахуйте фігурки звірів на кутах дахів, що позначають ранг будівлі: десять має лише Зала вищої гармонії.
    reconstruction:
      en: >-
        The main halls burned and were rebuilt several times. The present Hall of Supreme Harmony dates from 1695–97 and
        is smaller than the first.
      uk: >-
        Головні зали кілька разів горіли, і їх зводили наново. Нинішню Залу вищої гармонії збудовано в 1695–1697 роках;
        вона менша за первісну.
    access:
      asOf: '2026-06'
      note:
        en: >-
          Entry is by advance booking with a passport; tickets are released seven days ahead and sell out. Closed on
          most Mondays.
        uk: >-
          Вхід лише за попереднім бронюванням із паспортом; квитки з’являються за сім днів і швидко закінчуються. У
          понеділок зазвичай зачинено.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Imperial Palaces of the Ming and Qing Dynasties in Beijing and Shenyang”'
        url: https://whc.unesco.org/en/list/439
      - kind: secondary
        citation: 'Wikipedia contributors, “Forbidden City”'
        url: https://en.wikipedia.org/wiki/Forbidden_City
    works: [mote-1999, steinhardt-2019]
    images:
      - file: forbidden-city.webp
        credit: N509FZ
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Hall_of_Supreme_Harmony_%2820241127120000%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Hall_of_Supreme_Harmony_%2820241127120000%29.jpg?width=1280
  - id: temple-of-heaven
    title: { en: Temple of Heaven, uk: Храм Неба }
    locality: { en: Beijing, uk: Пекін }
    date: { en: 1420–1530, uk: 1420–1530 }
    country: CN
    kind: pagoda
    backdrop: forest
    lat: 39.88220
    lng: 116.40660
    role:
      en: >-
        Here the man to whom everyone knelt did the kneeling. At the winter solstice, after three days of fasting, the
        emperor mounted an open marble altar before dawn, offered silk, jade and a bullock, and addressed Heaven as its
        subject. Floods or failed harvests would show that it was displeased with him. The Yongle emperor founded the
        precinct in 1420, on a site several times the size of his palace, and the Jiajing emperor added the Circular
        Mound in 1530. The rite so defined the monarchy that when President Yuan Shikai performed it in 1914, people
        rightly guessed that he wanted the throne.
      uk: >-
        Тут ставав на коліна той, перед ким падали ниць усі. У день зимового сонцестояння, після триденного посту,
        імператор удосвіта сходив на відкритий мармуровий вівтар, жертвував шовк, нефрит і бичка та звертався до Неба як
        його підданий. Повінь чи неврожай означали б, що воно ним невдоволене. Імператор Юнле заснував святилище 1420
        року на ділянці, в кілька разів більшій за його палац, а імператор Цзяцзін 1530 року додав Круглий вівтар. Обряд
        так міцно пов’язували з монархією, що коли 1914 року його здійснив президент Юань Шикай, усі слушно здогадалися:
        він прагне трону.
    lookFor:
      en: On top of the Circular Mound, nine slabs surround the centre stone, then eighteen, and so on up to eighty-one.
      uk: >-
        На верхній терасі Круглого вівтаря центральний камінь оточують дев’ять плит, далі вісімнадцять, і так до
        вісімдесяти однієї.
    reconstruction:
      en: >-
        The Hall of Prayer for Good Harvests burned after a lightning strike in 1889 and was rebuilt in the same form in
        the 1890s.
      uk: Зала молитов за врожай згоріла від удару блискавки 1889 року; у 1890-х її відбудували в тому самому вигляді.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Temple of Heaven: an Imperial Sacrificial Altar in Beijing”'
        url: https://whc.unesco.org/en/list/881
      - kind: secondary
        citation: 'Wikipedia contributors, “Temple of Heaven”'
        url: https://en.wikipedia.org/wiki/Temple_of_Heaven
    works: [steinhardt-2019, mote-1999]
    images:
      - file: temple-of-heaven.webp
        credit: Shujianyang
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Temple_of_Heaven_20160323_01.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Temple_of_Heaven_20160323_01.jpg?width=1280
  - id: great-wall-badaling
    title: { en: Great Wall at Badaling, uk: Великий китайський мур у Бадаліні }
    locality: { en: Beijing, uk: Пекін }
    date: { en: 16th century, uk: XVI ст. }
    country: CN
    kind: city-wall
    backdrop: mountains
    lat: 40.35428
    lng: 116.00649
    role:
      en: >-
        In 1449 the Oirat Mongols destroyed a Ming army at Tumu, not far beyond this pass, and captured the emperor
        himself. Afterwards the court could neither conquer the steppe nor bring itself to trade freely with it, so it
        built walls. Earlier dynasties had mostly used rammed earth; the brick and stone Great Wall of photographs is
        Ming work. The fort at Badaling dates from 1505, and the ramparts guarding this approach to Beijing were
        strengthened through the century. They did not save the dynasty. In 1644 rebels took the capital, and a Ming
        general further east opened the gates to the Manchus.
      uk: >-
        1449 року монголи-ойрати знищили військо імперії Мін під Туму, неподалік за цим перевалом, і взяли в полон
        самого імператора. Після того двір не міг ані підкорити степ, ані зважитися на вільну торгівлю з ним, тож
        будував мури. Давніші династії здебільшого трамбували землю; знайомий зі світлин Великий мур із цегли й каменю
        звели за Мін. Форт у Бадаліні постав 1505 року, а укріплення на цьому підступі до Пекіна посилювали ціле
        століття. Династії вони не врятували. 1644 року столицю взяли повстанці, а далі на сході один із полководців Мін
        відчинив браму маньчжурам.
    lookFor:
      en: The tall battlements are on the side that faced the enemy; the inner side mostly has just a low parapet.
      uk: Високі зубці стоять із боку, зверненого до ворога; з внутрішнього боку здебільшого є лише низький парапет.
    reconstruction:
      en: >-
        The stretch open to visitors was largely rebuilt in the 1950s and again in the 1980s, with new paving, parapets
        and towers.
      uk: >-
        Відкриту для відвідувачів ділянку значною мірою відбудували в 1950-х і 1980-х роках, оновивши бруківку, парапети
        й вежі.
    access:
      asOf: '2025-01'
      note:
        en: Daily numbers are capped, and tickets are booked by name with a passport.
        uk: Денна кількість відвідувачів обмежена; квитки іменні, їх бронюють за паспортом.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “The Great Wall”'
        url: https://whc.unesco.org/en/list/438
      - kind: secondary
        citation: 'Wikipedia contributors, “Badaling”'
        url: https://en.wikipedia.org/wiki/Badaling
    works: [mote-1999, ebrey-2010]
    images:
      - file: great-wall-badaling.webp
        credit: 'CEphoto, Uwe Aranas'
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Badaling_China_Great-Wall-of-China-06.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Badaling_China_Great-Wall-of-China-06.jpg?width=1280
  - id: mukden-palace
    title: { en: Mukden Palace, uk: Мукденський палац }
    locality: { en: Shenyang, uk: Шеньян }
    date: { en: 1625–1636, uk: 1625–1636 }
    country: CN
    kind: timber-hall
    backdrop: hills
    lat: 41.79583
    lng: 123.45000
    role:
      en: >-
        Beyond the wall, the next dynasty was rehearsing. Nurhaci, a former Ming vassal, had organised the Jurchen
        tribes into eight military “banners”, and in 1625 he made Shenyang his capital. His part of the palace is a camp
        turned into architecture: an octagonal hall like a khan’s tent, with ten pavilions for his commanders drawn up
        in front. His son Hong Taiji built courtyards in a more Chinese manner next door, set up ministries on the Ming
        model and renamed his people Manchus. In 1636 he proclaimed the Qing dynasty here, eight years before it had the
        chance to enter Beijing.
      uk: >-
        За Великим муром уже готувалася наступна династія. Нурхаці, колишній васал Мін, поділив племена чжурчженів на
        вісім військових «знамен», а 1625 року зробив Шеньян своєю столицею. Його частина палацу — це табір, що став
        архітектурою: восьмигранна зала, подібна до ханського намету, і десять павільйонів для воєначальників,
        вишикуваних перед нею. Його син Хунтайцзі звів поруч двори радше на китайський лад, створив міністерства за
        зразком імперії Мін і назвав свій народ маньчжурами. 1636 року він проголосив тут династію Цін, за вісім років
        до того, як їй випала нагода ввійти до Пекіна.
    lookFor:
      en: >-
        In the courtyard of the living quarters stands a pole with a bowl on top, where offerings were left for crows in
        shamanic rites.
      uk: >-
        У дворі житлових покоїв стоїть жердина з чашею нагорі: під час шаманських обрядів туди клали пожертви для ворон.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Imperial Palaces of the Ming and Qing Dynasties in Beijing and Shenyang”'
        url: https://whc.unesco.org/en/list/439
      - kind: secondary
        citation: 'Wikipedia contributors, “Mukden Palace”'
        url: https://en.wikipedia.org/wiki/Mukden_Palace
    works: [rowe-2009, mote-1999]
    images:
      - file: mukden-palace.webp
        credit: Gary Todd
        license: CC0
        sourceUrl: https://commons.wikimedia.org/wiki/File:2014_Manchu_Forbidden_City_Phoenix_Tower.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2014_Manchu_Forbidden_City_Phoenix_Tower.jpg?width=1280
  - id: chengde-mountain-resort
    title: { en: Chengde Mountain Resort, uk: Гірська резиденція в Ченде }
    locality: { en: Hebei, uk: Хебей }
    date: { en: 1703–1792, uk: 1703–1792 }
    country: CN
    kind: timber-hall
    backdrop: mountains
    lat: 40.98750
    lng: 117.93750
    role:
      en: >-
        A Qing ruler was Son of Heaven to the Chinese, khan to the Mongols and a bodhisattva to the Tibetans, and at
        Chengde he could be all three. The Kangxi emperor began this summer seat in 1703, on the road to his hunting
        grounds. With his grandson Qianlong’s additions it became the empire in miniature: southern lakes, a stretch of
        prairie for yurts and, outside the wall, temples that include a version of the Potala in Lhasa. In 1793 Qianlong
        received the British envoy Lord Macartney in a tent here. Britain’s requests for new ports and a resident
        ambassador were all refused.
      uk: >-
        Володар Цін був Сином Неба для китайців, ханом для монголів і бодгісатвою для тибетців, а в Ченде міг бути всіма
        трьома водночас. Імператор Кансі заклав цю літню резиденцію 1703 року при дорозі до своїх мисливських угідь.
        Після добудов його онука Цяньлуна вона стала імперією в мініатюрі: південні озера, клапоть степу для юрт, а за
        муром храми, серед яких є і подоба лхаської Потали. 1793 року Цяньлун прийняв тут у наметі британського посла
        лорда Макартні. На прохання відкрити нові порти й допустити постійного посла той дістав відмову.
    lookFor:
      en: >-
        The name board of the Lizheng Gate is written in five languages: Manchu, Mongolian, Chinese, Tibetan and Uyghur.
      uk: >-
        Назву брами Лічжен написано п’ятьма мовами: маньчжурською, монгольською, китайською, тибетською та уйгурською.
    reconstruction:
      en: >-
        Many garden pavilions were lost in the first half of the 20th century and have been rebuilt since the 1970s. The
        main palace halls are largely original.
      uk: >-
        Чимало садових павільйонів загинуло в першій половині XX століття; їх відбудовують від 1970-х. Головні палацові
        зали переважно автентичні.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Mountain Resort and its Outlying Temples, Chengde”'
        url: https://whc.unesco.org/en/list/703
      - kind: secondary
        citation: 'Wikipedia contributors, “Chengde Mountain Resort”'
        url: https://en.wikipedia.org/wiki/Chengde_Mountain_Resort
    works: [rowe-2009, mote-1999]
    images:
      - file: chengde-mountain-resort.webp
        credit: H2v5o68z
        license: CC0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Chengde_Mountain_Resort_21.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Chengde_Mountain_Resort_21.jpg?width=1280
  - id: old-summer-palace
    title: { en: Old Summer Palace (Yuanmingyuan), uk: Старий літній палац (Юаньмін’юань) }
    locality: { en: Beijing, uk: Пекін }
    date: { en: c. 1707–1860, uk: бл. 1707–1860 }
    country: CN
    kind: colonnade
    backdrop: forest
    lat: 40.01205
    lng: 116.30679
    role:
      en: >-
        Five Qing emperors preferred these gardens to the Forbidden City and governed from them for much of the year. In
        one corner Qianlong had Jesuits design baroque pavilions and fountains, adding Europe to his collection of
        landscapes. In October 1860, during the Second Opium War, French and British troops looted the palace. Lord
        Elgin then ordered it burned, in reprisal for the torture and death of men seized under a flag of truce. The
        hundreds of Chinese buildings were wooden and have almost wholly vanished. So the ruins that now stand for
        China’s humiliation by Europe are those of its European follies.
      uk: >-
        П’ятеро імператорів Цін воліли жити в цих садах, а не в Забороненому місті, і значну частину року правили
        звідси. Цяньлун доручив єзуїтам створити в одному з куточків парку барокові павільйони й фонтани, додавши до
        своєї колекції краєвидів Європу. У жовтні 1860 року, під час Другої опіумної війни, французькі та британські
        війська пограбували палац. Потім лорд Елгін наказав його спалити, щоб помститися за катування й загибель
        захоплених парламентерів. Сотні китайських будівель були дерев’яні й майже безслідно зникли. Тож символом
        приниження Китаю Європою стали руїни саме європейських павільйонів.
    lookFor:
      en: >-
        At the Haiyantang ruin, a giant stone shell marks the water clock whose twelve bronze animal heads were carried
        off.
      uk: >-
        Серед руїн Хайяньтану величезна кам’яна мушля позначає водяний годинник, дванадцять бронзових звіриних голів
        якого вивезли грабіжники.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Old Summer Palace”'
        url: https://en.wikipedia.org/wiki/Old_Summer_Palace
    works: [rowe-2009, ebrey-2010]
    images:
      - file: old-summer-palace.jpg
        credit: 颐园新居
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Yuanmingyuan_Haiyantang_20130126.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Yuanmingyuan_Haiyantang_20130126.JPG?width=1280
  - id: summer-palace-beijing
    title: { en: Summer Palace, uk: Літній палац }
    locality: { en: Beijing, uk: Пекін }
    date: { en: 1750; rebuilt 1886–1895, uk: 1750; відбудова 1886–1895 }
    country: CN
    kind: pagoda
    backdrop: hills
    lat: 39.99750
    lng: 116.26890
    role:
      en: >-
        The Empress Dowager Cixi dominated the court for nearly half a century, and rebuilt this lakeside park of
        Qianlong’s for her supposed retirement. Some of the money came through the navy’s accounts, a fact bitterly
        recalled when Japan destroyed the fleet in 1894–95. In 1898 her nephew, the Guangxu emperor, tried to reform the
        state in a hundred days. She stopped him, and kept him under guard in a courtyard here whenever she was in
        residence. They died a day apart in 1908, leaving the throne to the two-year-old Puyi. His abdication on 12
        February 1912 ended the succession that the First Emperor had begun.
      uk: >-
        Імператриця-вдова Цисі панувала при дворі майже пів століття й відбудувала цей приозерний парк Цяньлуна нібито
        для життя на спочинку. Частина грошей пройшла через рахунки флоту, і про це з гіркотою згадали, коли в 1894–1895
        роках Японія той флот знищила. 1898 року її небіж, імператор Ґуансюй, спробував за сто днів реформувати державу.
        Цисі спинила його й, перебуваючи тут, тримала під вартою в одному з дворів. Вони померли 1908 року з різницею в
        день, залишивши трон дворічному Пуї. Його зречення 12 лютого 1912 року поклало край низці володарів, яку почав
        Перший імператор.
    lookFor:
      en: >-
        In the Hall of Jade Ripples, brick walls built inside the side rooms to confine the emperor are still in place.
      uk: У Залі нефритових хвиль досі стоять цегляні стіни, зведені в бічних покоях, щоб ізолювати імператора.
    reconstruction:
      en: >-
        Anglo-French troops burned the park in 1860. Most buildings date from Cixi’s rebuilding of 1886–95, repaired
        after further damage in 1900.
      uk: >-
        1860 року парк спалили англо-французькі війська. Більшість споруд походить із відбудови Цисі 1886–1895 років;
        після нових руйнувань 1900 року їх полагодили.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Summer Palace, an Imperial Garden in Beijing”'
        url: https://whc.unesco.org/en/list/880
      - kind: secondary
        citation: 'Wikipedia contributors, “Summer Palace”'
        url: https://en.wikipedia.org/wiki/Summer_Palace
    works: [rowe-2009, ebrey-2010]
    images:
      - file: summer-palace-beijing.webp
        credit: Ermell
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Peking_Sommerpalast_Seventeen_Arch_Bridge-20071020-RM-123138.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Peking_Sommerpalast_Seventeen_Arch_Bridge-20071020-RM-123138.jpg?width=1280
