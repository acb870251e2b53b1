# yaml-language-server: $schema=./collection.schema.json
id: mughal-empire
order: 21
tier: premium
title: { en: The Mughal Empire, uk: Імперія Великих Моголів }
era: { en: 1526–1857, uk: 1526–1857 }
region: { en: South Asia, uk: Південна Азія }
hue: 330
cover: taj-mahal
intro:
  en: >-
    The man who founded the Mughal Empire did not much like India. Babur, a descendant of Timur driven out of Samarkand,
    complained of the heat and missed the melons of home. Yet his heirs married Rajput princesses, had Sanskrit epics
    put into Persian and came to rule well over a hundred million people, whose harvests paid for one of the richest
    courts on earth. They never settled how the throne should pass, so sons fought fathers and brothers killed brothers,
    and each winner built to prove his right. Follow the family through its gardens, forts and tombs, from a hillside in
    Kabul to an empty grave in Delhi.
  uk: >-
    Засновник імперії Великих Моголів не надто любив Індію. Бабур, вигнаний із Самарканда нащадок Тимура, нарікав на
    спеку й сумував за рідними динями. Проте його спадкоємці одружувалися з раджпутськими князівнами, замовляли перські
    переклади санскритського епосу і зрештою мали значно більш як сто мільйонів підданих, чиї врожаї утримували один із
    найбагатших дворів світу. Порядку успадкування вони так і не встановили, тож сини воювали з батьками, брати вбивали
    братів, а кожен переможець будував, щоб довести своє право. Пройдіть за цією родиною її садами, фортецями й
    гробницями, від гірського схилу в Кабулі до порожньої могили в Делі.
chapters:
  - id: babur-and-humayun
    title:
      en: 'Babur and Humayun: a throne won, lost and regained'
      uk: 'Бабур і Хумаюн: здобутий, утрачений і повернений трон'
    summary:
      en: >-
        One battle gave Babur northern India. His son lost it to an abler Afghan and spent fifteen years getting it
        back.
      uk: >-
        Одна битва віддала Бабурові Північну Індію. У його сина її відібрав здібніший афганець, і повертати втрачене
        довелося п’ятнадцять років.
    places: [gardens-of-babur-kabul, purana-qila-delhi, rohtas-fort, humayuns-tomb-delhi]
  - id: akbar
    title: { en: Akbar builds an empire, uk: Акбар будує імперію }
    summary:
      en: >-
        In a reign of almost fifty years, Akbar turned a precarious conquest into a state, with Hindu princes among its
        highest officers.
      uk: >-
        За майже пів століття правління Акбар перетворив хитке завоювання на державу, серед найвищих сановників якої
        були індуські князі.
    places: [agra-fort, buland-darwaza-fatehpur-sikri, amber-fort, akbars-tomb-sikandra]
  - id: jahangir-and-nur-jahan
    title: { en: Jahangir and Nur Jahan, uk: Джахангір і Нур-Джахан }
    summary:
      en: >-
        An emperor with a collector’s eye shared power with his Persian wife. Their court was often on the road between
        Agra, Lahore and Kashmir.
      uk: >-
        Імператор, завзятий колекціонер, ділив владу з дружиною-персіянкою. Їхній двір раз у раз мандрував між Агрою,
        Лахором і Кашміром.
    places: [lahore-fort, hiran-minar, shalimar-bagh-srinagar, itimad-ud-daulah-agra]
  - id: shah-jahan
    title: { en: Shah Jahan’s age of marble, uk: Мармурова доба Шах-Джахана }
    summary:
      en: >-
        The fifth emperor went over plans with his architects in person. Symmetry and white marble became the public
        face of his rule.
      uk: >-
        П’ятий імператор особисто розглядав креслення зі своїми зодчими. Симетрія та білий мармур стали обличчям його
        влади.
    places: [taj-mahal, mehtab-bagh-agra, red-fort-delhi, jama-masjid-delhi]
  - id: aurangzeb-and-after
    title: { en: Aurangzeb and the long twilight, uk: Аурангзеб і довгі сутінки }
    summary:
      en: >-
        The empire reached its greatest extent under Aurangzeb. After his death in 1707 the provinces went their own
        way, until only the title was left.
      uk: >-
        За Аурангзеба імперія сягнула найширших меж. Після його смерті 1707 року провінції відпадали одна за одною, аж
        поки лишився тільки титул.
    places: [bibi-ka-maqbara, badshahi-mosque-lahore, lalbagh-fort-dhaka, zafar-mahal-mehrauli]
bibliography:
  babur-1996:
    kind: primary
    citation: 'Babur, trans. Wheeler M. Thackston, The Baburnama: Memoirs of Babur, Prince and Emperor (1996)'
  jahangir-1999:
    kind: primary
    citation: 'Jahangir, trans. Wheeler M. Thackston, The Jahangirnama: Memoirs of Jahangir, Emperor of India (Oxford University Press, 1999)'
  asher-1992:
    kind: secondary
    citation: 'Catherine B. Asher, Architecture of Mughal India (Cambridge University Press, 1992)'
  richards-1993:
    kind: secondary
    citation: 'John F. Richards, The Mughal Empire (Cambridge University Press, 1993)'
  koch-2006:
    kind: secondary
    citation: 'Ebba Koch, The Complete Taj Mahal and the Riverfront Gardens of Agra (Thames and Hudson, 2006)'
  dalrymple-2006:
    kind: secondary
    citation: 'William Dalrymple, The Last Mughal: The Fall of a Dynasty, Delhi 1857 (Bloomsbury, 2006)'
places:
  - id: gardens-of-babur-kabul
    title: { en: Gardens of Babur, uk: Сади Бабура }
    locality: { en: Kabul, uk: Кабул }
    date: { en: Early 16th century, uk: Початок XVI ст. }
    country: AF
    kind: garden
    backdrop: mountains
    lat: 34.50300
    lng: 69.16000
    role:
      en: >-
        Driven out of Central Asia by the Uzbeks, Babur took Kabul in 1504, aged twenty-one. His frank memoirs describe
        its fruit, its wild tulips and the gardens he laid out for drinking parties beside running water. From here he
        marched on India, and in 1526 his guns and mounted archers destroyed the sultan of Delhi’s far larger army at
        Panipat. He died in Agra four years later, still homesick, and his body was eventually brought back to this
        terraced slope. His descendants visited as pilgrims, and made walled gardens wherever they ruled.
      uk: >-
        Витіснений узбеками з Центральної Азії, Бабур здобув Кабул 1504 року, маючи двадцять один рік. У своїх відвертих
        спогадах він описує тутешні плоди, дикі тюльпани й сади, які розбивав для бенкетів біля проточної води. Звідси
        він рушив на Індію, і 1526 року його гармати та кінні лучники знищили під Паніпатом значно більше військо
        делійського султана. Через чотири роки він помер в Агрі, так і не позбувшись туги за домом, і згодом його тіло
        перевезли на цей терасований схил. Нащадки приїздили сюди як прочани й закладали обмуровані сади всюди, де
        правили.
    lookFor:
      en: >-
        Babur’s grave lies open to the sky near the top, just above the small marble mosque given by Shah Jahan.
      uk: >-
        Могила Бабура лежить просто неба у верхній частині саду, над маленькою мармуровою мечеттю, дарунком Шах-Джахана.
    reconstruction:
      en: >-
        Wrecked in the fighting of the 1990s, the walls, terraces, water channel and grave enclosure were rebuilt in
        2002–2008 by the Aga Khan Trust for Culture.
      uk: >-
        Після руйнівних боїв 1990-х років мури, тераси, канал і огорожу могили відбудував у 2002–2008 роках Фонд
        культури Ага-хана.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Many governments advise against all travel to Afghanistan. The Taliban authorities barred women from Kabul’s
          parks in 2022.
        uk: >-
          Уряди багатьох країн застерігають від будь-яких поїздок до Афганістану. У 2022 році талібська влада заборонила
          жінкам відвідувати кабульські парки.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Gardens of Babur”'
        url: https://en.wikipedia.org/wiki/Gardens_of_Babur
    works: [babur-1996, asher-1992]
  - id: purana-qila-delhi
    title: { en: Purana Qila, uk: Пурана-Кіла }
    locality: { en: Delhi, uk: Делі }
    date: { en: 1533–1545, uk: 1533–1545 }
    country: IN
    kind: citadel
    backdrop: forest
    lat: 28.60944
    lng: 77.24417
    role:
      en: >-
        Babur’s son Humayun founded a city here in 1533 and called it Dinpanah, the Refuge of the Faith. Seven years
        later he was a refugee himself, beaten twice by the Afghan commander Sher Shah Sur, who took over the citadel
        and went on building. Humayun wandered through Sindh to Iran and regained Delhi only in 1555. He had six months
        to enjoy it. In January 1556, coming down from the roof of his library, he heard the call to prayer, caught his
        foot in his robe and fell. His heir, Akbar, was thirteen.
      uk: >-
        Син Бабура Хумаюн заснував тут 1533 року місто й назвав його Дінпанах, Притулок віри. Через сім років притулку
        шукав уже він сам, двічі розбитий афганським воєначальником Шер-шахом Сурі, який зайняв цитадель і продовжив
        будівництво. Хумаюн поневірявся Сіндом, дістався Ірану й повернув собі Делі аж 1555 року. Тішитися цим йому
        судилося пів року. У січні 1556-го, спускаючись із даху своєї бібліотеки, він почув заклик до молитви,
        заплутався ногою в халаті й розбився. Його спадкоємцеві Акбару було тринадцять.
    lookFor:
      en: >-
        The two-storey octagon called the Sher Mandal is traditionally identified as the library where Humayun fell.
      uk: >-
        Двоярусний восьмигранник Шер-Мандал за традицією вважають тією бібліотекою, де впав Хумаюн.
    uncertainty:
      level: disputed
      note:
        en: >-
          Scholars differ over which of the walls, gates and buildings are Humayun’s and which are Sher Shah’s.
        uk: >-
          Дослідники не дійшли згоди, які з мурів, брам і будівель звів Хумаюн, а які Шер-шах.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Purana Qila”'
        url: https://en.wikipedia.org/wiki/Purana_Qila
    works: [asher-1992]
    images:
      - file: purana-qila-delhi.jpg
        credit: Varun Shiv Kapur
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Purana_Qila_ramparts%2C_Delhi.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Purana_Qila_ramparts%2C_Delhi.jpg?width=1280
  - id: rohtas-fort
    title: { en: Rohtas Fort, uk: Форт Рохтас }
    locality: { en: Near Jhelum, uk: Поблизу Джелама }
    date: { en: 1540s, uk: 1540-ві }
    country: PK
    kind: citadel
    backdrop: hills
    lat: 32.96528
    lng: 73.57642
    role:
      en: >-
        This fort was built to keep the Mughals out. Sher Shah began it in 1541 on the road from Kabul, to block
        Humayun’s return and overawe the local Gakhars, who had stayed loyal to the exile. Four kilometres of wall
        follow the edges of the ravines. When Humayun did come back, in 1555, the garrison left without a fight. Sher
        Shah’s other works served his enemies better. In a reign of five years he repaired the great road across
        northern India, assessed taxes by measuring fields and issued a standard silver rupee, all of which Akbar
        inherited.
      uk: >-
        Цю фортецю збудували, щоб не пустити Моголів. Шер-шах заклав її 1541 року на дорозі з Кабула, аби перекрити
        Хумаюнові шлях назад і приборкати місцевих гакхарів, які лишилися вірними вигнанцеві. Чотири кілометри мурів
        тягнуться краями ярів. Коли 1555 року Хумаюн таки повернувся, залога пішла без бою. Інші справи Шер-шаха
        придалися його ворогам більше. За п’ять років правління він відновив великий шлях через Північну Індію,
        запровадив оподаткування за обміром полів і почав карбувати стандартну срібну рупію. Усе це успадкував Акбар.
    lookFor:
      en: >-
        The Sohail Gate combines massive bastions with carved balconies and finely jointed stone.
      uk: >-
        У брамі Сохайл масивні бастіони поєднано з різьбленими балконами й ретельно припасованим каменем.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Several governments advise caution in Pakistan, or reconsidering the trip, because of terrorism and unrest;
          check current advice for Punjab.
        uk: >-
          Через тероризм і заворушення уряди низки країн радять бути в Пакистані обережними або відкласти поїздку;
          перевірте чинні рекомендації щодо Пенджабу.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Rohtas Fort”'
        url: https://whc.unesco.org/en/list/586
      - kind: secondary
        citation: 'Wikipedia contributors, “Rohtas Fort”'
        url: https://en.wikipedia.org/wiki/Rohtas_Fort
    works: [richards-1993]
    images:
      - file: rohtas-fort.webp
        credit: Hussain Khalid
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Rohtas_Fort_%28Jhelum%2C_Pakistan%29_-_World_Heritage_Site.jpeg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Rohtas_Fort_%28Jhelum%2C_Pakistan%29_-_World_Heritage_Site.jpeg?width=1280
  - id: humayuns-tomb-delhi
    title: { en: Humayun’s Tomb, uk: Гробниця Хумаюна }
    locality: { en: Delhi, uk: Делі }
    date: { en: c. 1562–1572, uk: бл. 1562–1572 }
    country: IN
    kind: mausoleum
    backdrop: forest
    lat: 28.59326
    lng: 77.25060
    role:
      en: >-
        The least successful of the early emperors received the dynasty’s first great monument. Its architect, Mirak
        Mirza Ghiyas, came from a Herat family and had worked in Bukhara. He gave it the high double dome of Timur’s
        cities, faced it in the red sandstone and white marble of Delhi’s sultans and set it in a garden quartered by
        water channels. It told the young Akbar’s subjects that the family meant to stay. So many relatives were later
        buried here that it became a dynastic cemetery, and in 1857 the last emperor surrendered to the British in its
        grounds.
      uk: >-
        Найменш удатний із ранніх імператорів дістав першу велику пам’ятку династії. Її зодчий Мірак Мірза Гіяс походив
        із гератської родини і працював у Бухарі. Він дав гробниці високий подвійний купол, як у містах Тимура,
        облицював її червоним пісковиком і білим мармуром за звичаєм делійських султанів і поставив у саду, поділеному
        каналами начетверо. Піддані юного Акбара мали зрозуміти: ця родина прийшла надовго. Згодом тут поховали стільки
        родичів, що гробниця стала династичним некрополем, а 1857 року саме тут останній імператор здався британцям.
    lookFor:
      en: >-
        In the central chamber, a prayer niche is outlined in the pierced stone screen that faces Mecca.
      uk: >-
        У центральній залі обриси міхраба вирізьблено в ажурній кам’яній решітці, оберненій до Мекки.
    uncertainty:
      level: disputed
      note:
        en: >-
          Tradition credits the tomb to Humayun’s widow Bega Begum; a number of historians argue that Akbar was the real
          patron.
        uk: >-
          Традиція приписує спорудження гробниці вдові Хумаюна Бега-бегум; низка істориків доводить, що справжнім
          замовником був Акбар.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Humayun’s Tomb, Delhi”'
        url: https://whc.unesco.org/en/list/232
      - kind: secondary
        citation: 'Wikipedia contributors, “Humayun’s tomb”'
        url: https://en.wikipedia.org/wiki/Humayun%27s_tomb
    works: [asher-1992]
    images:
      - file: humayuns-tomb-delhi.webp
        credit: Jakub Hałun
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:20191205_Grobowiec_Humajuna_w_Delhi_1055_6794.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/20191205_Grobowiec_Humajuna_w_Delhi_1055_6794.jpg?width=1280
  - id: agra-fort
    title: { en: Agra Fort, uk: Форт Агри }
    date: { en: 1565–1573, uk: 1565–1573 }
    country: IN
    kind: citadel
    backdrop: hills
    lat: 27.17958
    lng: 78.02130
    role:
      en: >-
        Once free of his guardians, Akbar replaced an old brick fort on the Yamuna with red sandstone walls over twenty
        metres high. His historian Abul Fazl counted more than five hundred buildings inside, in the styles of Bengal
        and Gujarat, the two ends of the growing empire. The nobles who attended him here, whether Turks, Iranians,
        Afghans or Rajputs, were each given a numbered rank that fixed their pay and the horsemen they owed. His
        grandson Shah Jahan rebuilt the riverside palaces in marble, and spent his last eight years confined in them by
        his own son.
      uk: >-
        Позбувшись опікунів, Акбар замінив стару цегляну фортецю над Ямуною мурами з червоного пісковику заввишки понад
        двадцять метрів. Його історик Абул-Фазл налічив усередині більш як п’ятсот будівель у стилях Бенгалії та
        Гуджарату, двох протилежних країв дедалі більшої імперії. Кожен вельможа при цьому дворі, чи то тюрк, іранець,
        афганець, чи раджпут, діставав числовий ранг, що визначав його платню й кількість вершників, яких він мав
        виставити. Онук Акбара Шах-Джахан перебудував палаци над річкою в мармурі й провів у них останні вісім років як
        бранець власного сина.
    lookFor:
      en: >-
        Go from the carved sandstone brackets of the Jahangiri Mahal, Akbar’s work, straight into Shah Jahan’s white
        marble next door.
      uk: >-
        Від різьблених пісковикових кронштейнів Джахангірі-Махалу, зведеного за Акбара, перейдіть просто до білого
        мармуру Шах-Джахана.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Agra Fort”'
        url: https://whc.unesco.org/en/list/251
      - kind: secondary
        citation: 'Wikipedia contributors, “Agra Fort”'
        url: https://en.wikipedia.org/wiki/Agra_Fort
    works: [koch-2006, richards-1993]
    images:
      - file: agra-fort.webp
        credit: Jakub Hałun
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:20191204_Moat_and_walls_of_Agra_Fort_0925_6582.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/20191204_Moat_and_walls_of_Agra_Fort_0925_6582.jpg?width=1280
  - id: buland-darwaza-fatehpur-sikri
    title: { en: Buland Darwaza, uk: Буланд-Дарваза }
    locality: { en: Fatehpur Sikri, uk: Фатехпур-Сікрі }
    date: { en: c. 1575, uk: бл. 1575 }
    country: IN
    kind: iwan
    backdrop: hills
    lat: 27.09443
    lng: 77.66287
    role:
      en: >-
        The Sufi Salim Chishti promised Akbar a son, and when the boy was born in 1569 the emperor resolved to build a
        capital on the holy man’s ridge. This gate to its mosque, rising some 54 metres from the road, is usually linked
        to the conquest of Gujarat in 1573, which gave the empire its seaports. In the city behind it Akbar listened to
        Sunnis, Shias, Hindus, Jains, Zoroastrians and Jesuits dispute, and formed his policy of “peace with all”. He
        left for the north-west frontier in 1585, and the court never settled here again.
      uk: >-
        Суфій Салім Чішті напророчив Акбарові сина, і коли 1569 року хлопчик народився, імператор вирішив збудувати
        столицю на пагорбі, де жив праведник. Цю браму її мечеті, що здіймається над дорогою приблизно на 54 метри,
        зазвичай пов’язують із завоюванням Гуджарату 1573 року, яке дало імперії морські порти. У місті за брамою Акбар
        слухав диспути сунітів, шиїтів, індусів, джайнів, зороастрійців та єзуїтів і виробив свою політику «миру з
        усіма». У 1585 році він вирушив на північно-західний кордон, і двір більше ніколи тут не осідав.
    lookFor:
      en: >-
        An inscription in the archway quotes Jesus as saying that the world is a bridge, to be crossed and not built
        upon.
      uk: >-
        Напис у проході брами наводить слова, приписані Ісусові: світ є мостом, яким треба пройти, не будуючи на ньому
        дому.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The gate is generally dated to the 1570s, but it bears an inscription about the Deccan campaign of 1601, and
          some accounts give that year instead.
        uk: >-
          Браму зазвичай датують 1570-ми роками, але на ній є напис про деканський похід 1601 року, тож подекуди
          наводять саме цю дату.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Fatehpur Sikri”'
        url: https://whc.unesco.org/en/list/255
      - kind: secondary
        citation: 'Wikipedia contributors, “Buland Darwaza”'
        url: https://en.wikipedia.org/wiki/Buland_Darwaza
    works: [asher-1992, richards-1993]
    images:
      - file: buland-darwaza-fatehpur-sikri.webp
        credit: Marcin Białek
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Fatehput_Sikiri_Buland_Darwaza_gate_2010.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Fatehput_Sikiri_Buland_Darwaza_gate_2010.jpg?width=1280
  - id: amber-fort
    title: { en: Amber Fort, uk: Форт Амбер }
    locality: { en: Near Jaipur, uk: Поблизу Джайпура }
    date: { en: From c. 1592, uk: Від бл. 1592 }
    country: IN
    kind: citadel
    backdrop: hills
    lat: 26.98590
    lng: 75.85070
    role:
      en: >-
        In 1562 the raja of this minor Hindu kingdom gave his daughter in marriage to Akbar. She became the mother of
        the next emperor, and her kinsmen became partners in the empire. Rajputs who resisted, as at Chittor, could be
        massacred; those who served kept their lands and their gods, and grew rich. Man Singh of Amber commanded Mughal
        armies from Kabul to Bengal and began this palace with the proceeds. His descendant Jai Singh I, another
        imperial general, added a columned audience hall, a formal garden and mirrored rooms in the manner of the court
        he served.
      uk: >-
        У 1562 році раджа цього невеликого індуського князівства віддав доньку за Акбара. Вона стала матір’ю наступного
        імператора, а її родичі — співучасниками імперської влади. На раджпутів, що чинили опір, як у Читторі, могла
        чекати різанина; ті, хто служив, зберігали свої землі та своїх богів і багатіли. Ман Сінгх з Амбера водив
        могольські війська від Кабула до Бенгалії і на здобуті статки заклав цей палац. Його нащадок Джай Сінгх I, теж
        імперський полководець, додав колонну залу прийомів, регулярний сад і дзеркальні покої на зразок двору, якому
        служив.
    lookFor:
      en: >-
        Over the gate to the private apartments, the god Ganesha sits amid painted flowers of Mughal design.
      uk: >-
        Над брамою до приватних покоїв серед мальованих квітів у могольському стилі сидить бог Ганеша.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Hill Forts of Rajasthan”'
        url: https://whc.unesco.org/en/list/247
      - kind: secondary
        citation: 'Wikipedia contributors, “Amber Fort”'
        url: https://en.wikipedia.org/wiki/Amber_Fort
    works: [asher-1992, richards-1993]
    images:
      - file: amber-fort.webp
        credit: Pim58
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:A_View_of_the_Watching_Domes_in_the_Amer_Fort.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/A_View_of_the_Watching_Domes_in_the_Amer_Fort.jpg?width=1280
  - id: akbars-tomb-sikandra
    title: { en: Akbar’s Tomb, uk: Гробниця Акбара }
    locality: { en: 'Sikandra, Agra', uk: 'Сікандра, Агра' }
    date: { en: 1605–1613, uk: 1605–1613 }
    country: IN
    kind: iwan
    backdrop: forest
    lat: 27.22056
    lng: 77.95056
    role:
      en: >-
        Akbar’s last years were soured by his son Salim, who set up a rival court and had Abul Fazl murdered. Yet in
        1605 Salim succeeded, as Jahangir, to an empire stretching from Kabul to Bengal, and the tomb became his duty.
        He records in his memoirs that he inspected the work in 1608, disliked it and had parts rebuilt. The result
        resembles no other imperial tomb: a stack of open pavilions with no dome, ending in a marble court under the
        sky. In 1688 Jat rebels plundered it, a sign that the empire’s grip on its own heartland was weakening.
      uk: >-
        Останні роки Акбара затьмарив син Салім, який завів окремий двір і наказав убити Абул-Фазла. Та 1605 року саме
        він під іменем Джахангір успадкував імперію від Кабула до Бенгалії, і гробниця стала його обов’язком. У спогадах
        він пише, що 1608 року оглянув будову, лишився невдоволений і звелів частину переробити. Споруда не схожа на
        жодну іншу імператорську усипальню: яруси відкритих павільйонів без купола, завершені мармуровим двором просто
        неба. У 1688 році її пограбували повстанці-джати, і це був знак, що імперія втрачає владу навіть над своїм
        осердям.
    lookFor:
      en: >-
        The four white minarets on the inlaid gateway anticipate those of the Taj Mahal.
      uk: >-
        Чотири білі мінарети над інкрустованою брамою провіщають мінарети Тадж-Махалу.
    reconstruction:
      en: >-
        The tops of the gateway’s four minarets, lost by the late 18th century, were rebuilt in the early 20th on Lord
        Curzon’s orders.
      uk: >-
        Верхівки чотирьох мінаретів брами, утрачені до кінця XVIII століття, відбудували на початку XX за наказом лорда
        Керзона.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Akbar’s tomb”'
        url: https://en.wikipedia.org/wiki/Akbar%27s_tomb
    works: [jahangir-1999, asher-1992]
  - id: lahore-fort
    title: { en: Lahore Fort, uk: Лахорський форт }
    date: { en: 16th–17th centuries, uk: XVI–XVII ст. }
    country: PK
    kind: citadel
    backdrop: hills
    lat: 31.58838
    lng: 74.31540
    role:
      en: >-
        The Mughal capital was wherever the emperor happened to be, and Lahore, on the way to both Kabul and Kashmir,
        often had the honour. Akbar rebuilt its fort in fired brick. Jahangir added a residential court and began the
        Picture Wall, finished under his son: more than four hundred metres of tile mosaic and painting, with elephant
        fights, polo players and winged angels. It reflects a ruler who collected European prints and boasted that he
        could tell which of his artists had painted an eyebrow. He is buried across the river, as is his wife Nur Jahan.
      uk: >-
        Столиця Моголів була там, де перебував імператор, і Лахорові, що лежить на шляху і до Кабула, і до Кашміру,
        часто випадала ця честь. Акбар перебудував тутешню фортецю з випаленої цегли. Джахангір додав житловий двір і
        розпочав Картинну стіну, завершену за його сина: понад чотириста метрів кахляної мозаїки та розписів із боями
        слонів, гравцями в поло й крилатими ангелами. У ній видно володаря, який збирав європейські гравюри й хвалився,
        що впізнає, котрий із його художників намалював брову. Він похований за річкою, як і його дружина Нур-Джахан.
    lookFor:
      en: >-
        Before going up the broad steps made for elephants, walk along the foot of the Picture Wall and pick out its
        figures.
      uk: >-
        Перш ніж піднятися широкими сходами для слонів, пройдіть уздовж Картинної стіни й роздивіться її постаті.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Several governments advise caution in Pakistan, or reconsidering the trip, because of terrorism and unrest;
          check current advice for Punjab.
        uk: >-
          Через тероризм і заворушення уряди низки країн радять бути в Пакистані обережними або відкласти поїздку;
          перевірте чинні рекомендації щодо Пенджабу.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Fort and Shalamar Gardens in Lahore”'
        url: https://whc.unesco.org/en/list/171
      - kind: secondary
        citation: 'Wikipedia contributors, “Lahore Fort”'
        url: https://en.wikipedia.org/wiki/Lahore_Fort
    works: [jahangir-1999, asher-1992]
    images:
      - file: lahore-fort.jpg
        credit: Rohaan Bhatti
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Lahore_Fort_view_from_Baradari.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Lahore_Fort_view_from_Baradari.jpg?width=1280
  - id: hiran-minar
    title: { en: Hiran Minar, uk: Хіран-Мінар }
    locality: { en: Sheikhupura, uk: Шейхупура }
    date: { en: c. 1606–1620, uk: бл. 1606–1620 }
    country: PK
    kind: minaret
    backdrop: forest
    lat: 31.74301
    lng: 73.95520
    role:
      en: >-
        Jahangir raised this tower over the grave of an antelope. The animal, Mansraj, had been his best decoy and
        fighter, and in its memory he forbade the hunting of antelope on the surrounding plain. A great tank and a
        pavilion followed. The same man had his kills totalled, arriving at more than seventeen thousand, and filled his
        memoirs with exact notes on the breeding of cranes and the look of a turkey. Hunting was also a way of
        governing, since it took the emperor through the provinces with what amounted to an army.
      uk: >-
        Цю вежу Джахангір поставив над могилою антилопи. Самець на ім’я Мансрадж був його найкращою живою приманкою та
        бійцем, і на згадку про нього імператор заборонив полювати на антилоп на довколишній рівнині. Згодом з’явилися
        великий став і павільйон. Той самий Джахангір звелів підрахувати свою мисливську здобич, якої вийшло понад
        сімнадцять тисяч голів, і заповнив спогади точними нотатками про гніздування журавлів та вигляд індика.
        Полювання було й способом правити: імператор об’їжджав провінції з почтом, що дорівнював війську.
    lookFor:
      en: >-
        Ramps on the sides of the tank let animals come down to drink, in full view of the pavilion on the water.
      uk: >-
        Пандусами з боків ставу звірі спускалися на водопій, і з павільйону посеред води їх було чудово видно.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Several governments advise caution in Pakistan, or reconsidering the trip, because of terrorism and unrest;
          check current advice for Punjab.
        uk: >-
          Через тероризм і заворушення уряди низки країн радять бути в Пакистані обережними або відкласти поїздку;
          перевірте чинні рекомендації щодо Пенджабу.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Hiran Minar”'
        url: https://en.wikipedia.org/wiki/Hiran_Minar
    works: [jahangir-1999, asher-1992]
  - id: shalimar-bagh-srinagar
    title: { en: Shalimar Bagh, uk: Шалімар-Баг }
    locality: { en: Srinagar, uk: Срінагар }
    date: { en: c. 1620, uk: бл. 1620 }
    country: IN
    kind: garden
    backdrop: mountains
    lat: 34.14972
    lng: 74.87306
    role:
      en: >-
        Kashmir, annexed by Akbar in 1586, offered what Babur had missed in India: cool air, spring flowers and water
        that ran downhill. Jahangir and Nur Jahan hauled the court over the passes summer after summer. Around 1620 he
        had his son, the future Shah Jahan, lead a stream through this garden beside Dal Lake. As later extended, it
        works as a palace without a roof, rising from a terrace for public audiences to one for the emperor and a last
        for the women of his household. Jahangir died in 1627 on the road down from Kashmir.
      uk: >-
        Кашмір, приєднаний Акбаром 1586 року, мав усе, чого Бабурові бракувало в Індії: прохолоду, весняні квіти й воду,
        що сама біжить згори. Джахангір і Нур-Джахан літо за літом перевозили двір через перевали. Близько 1620 року
        імператор доручив синові, майбутньому Шах-Джахану, провести потік через цей сад біля озера Дал. Згодом
        розширений, сад улаштовано як палац без даху: він підіймається від тераси для прилюдних прийомів до
        імператорської, а далі до жіночої. Джахангір помер 1627 року дорогою з Кашміру.
    lookFor:
      en: >-
        Small niches behind the cascades held lamps at night, so that the water fell in front of the flames.
      uk: >-
        У малі ніші за каскадами ввечері ставили світильники, і вода спадала перед вогнями.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Srinagar is in Indian-administered Kashmir, a disputed territory to which several governments advise against
          travel.
        uk: >-
          Срінагар лежить у підконтрольній Індії частині спірного Кашміру, від поїздок до якої застерігають уряди низки
          країн.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Shalimar Bagh, Srinagar”'
        url: https://en.wikipedia.org/wiki/Shalimar_Bagh,_Srinagar
    works: [jahangir-1999, asher-1992]
  - id: itimad-ud-daulah-agra
    title: { en: Tomb of Itimad-ud-Daulah, uk: Гробниця Ітімад-уд-Даули }
    locality: { en: Agra, uk: Агра }
    date: { en: 1622–1628, uk: 1622–1628 }
    country: IN
    kind: mausoleum
    backdrop: forest
    lat: 27.19250
    lng: 78.03139
    role:
      en: >-
        Ghiyas Beg left Iran nearly penniless and rose to be Jahangir’s chief minister, with the title Itimad-ud-Daulah,
        “Pillar of the State”. His widowed daughter married the emperor in 1611 and, as Nur Jahan, issued orders and had
        coins struck in her name, as no other Mughal empress did. She built this tomb for her parents. It is small, but
        sheathed entirely in white marble inlaid with coloured stones, a treatment that the next reign made its own. The
        family kept its place too: Ghiyas Beg’s granddaughter was Mumtaz Mahal, for whom the Taj was built.
      uk: >-
        Гіяс-бек покинув Іран майже без гроша, а став головним міністром Джахангіра з титулом Ітімад-уд-Даула, «Опора
        держави». Його овдовіла донька 1611 року вийшла за імператора і, знана згодом як Нур-Джахан, видавала укази та
        карбувала монету від власного імені, чого не робила жодна інша могольська імператриця. Цю гробницю вона звела
        для батьків. Будівля невелика, зате суціль укрита білим мармуром з інкрустацією кольоровим камінням; за
        наступного імператора цей прийом став улюбленим. Зберегла становище й родина: онукою Гіяс-бека була
        Мумтаз-Махал, для якої збудували Тадж-Махал.
    lookFor:
      en: >-
        Among the inlaid patterns are cypresses, wine flasks and cups, the images of paradise in Persian poetry.
      uk: >-
        Серед інкрустацій знайдіть кипариси, винні глеки й чаші, образи раю з перської поезії.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Tomb of I’timād-ud-Daulah”'
        url: https://en.wikipedia.org/wiki/Tomb_of_I%27tim%C4%81d-ud-Daulah
    works: [koch-2006, asher-1992]
  - id: taj-mahal
    title: { en: Taj Mahal, uk: Тадж-Махал }
    locality: { en: Agra, uk: Агра }
    date: { en: 1632–1648, uk: 1632–1648 }
    country: IN
    kind: mausoleum
    backdrop: forest
    lat: 27.17500
    lng: 78.04194
    role:
      en: >-
        Mumtaz Mahal died in 1631, giving birth to her fourteenth child while accompanying Shah Jahan on campaign. The
        court historians say that grief turned his beard white. They are equally clear that her tomb was meant to
        proclaim his reign to posterity. It is planned as an image of her house in paradise, and the Quranic verses on
        the gate invite the soul at peace to enter God’s garden. Materials are ranked like courtiers, with red sandstone
        for the attendant buildings and white marble for the mausoleum. The emperor was buried beside her in 1666.
      uk: >-
        Мумтаз-Махал померла 1631 року, народжуючи чотирнадцяту дитину, коли супроводжувала Шах-Джахана в поході.
        Придворні історики пишуть, що від горя в нього посивіла борода. Не приховують вони й того, що гробниця мала
        уславити його правління перед нащадками. Її задумано як образ райської оселі померлої, і вірші Корану на брамі
        запрошують заспокоєну душу ввійти до Божого саду. Матеріали мають тут свої ранги, наче придворні: червоний
        пісковик для допоміжних будівель, білий мармур для мавзолею. У 1666 році імператора поховали поруч із дружиною.
    lookFor:
      en: >-
        Mumtaz Mahal’s cenotaph lies exactly on the central axis; Shah Jahan’s, added beside it, breaks the symmetry of
        the chamber.
      uk: >-
        Кенотаф Мумтаз-Махал стоїть точно на головній осі; кенотаф Шах-Джахана, доданий збоку, порушує симетрію зали.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Taj Mahal”'
        url: https://whc.unesco.org/en/list/252
      - kind: secondary
        citation: 'Wikipedia contributors, “Taj Mahal”'
        url: https://en.wikipedia.org/wiki/Taj_Mahal
    works: [koch-2006, asher-1992]
    images:
      - file: taj-mahal.webp
        credit: Yann; edited by King of Hearts
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Taj_Mahal%2C_Agra%2C_India_edit2.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Taj_Mahal%2C_Agra%2C_India_edit2.jpg?width=1280
  - id: mehtab-bagh-agra
    title: { en: Mehtab Bagh, uk: Мехтаб-Баг }
    locality: { en: Agra, uk: Агра }
    date: { en: 17th century, uk: XVII ст. }
    country: IN
    kind: garden
    backdrop: forest
    lat: 27.17975
    lng: 78.04190
    role:
      en: >-
        Mughal Agra faced its river. More than forty gardens, mansions and tombs lined the Yamuna, and the court moved
        between them by boat. The “Moonlight Garden” lies directly opposite the Taj Mahal and matches its width. The
        river flooded it as early as 1652, as Prince Aurangzeb reported to his father, and it slowly vanished under
        silt. Its ruins fed the story, started by the French jeweller Tavernier, that Shah Jahan had begun a second tomb
        here, later imagined in black. Excavations in the 1990s found a pool, fountains and plant remains, and no trace
        of a tomb.
      uk: >-
        Могольська Агра була обернена до річки. Уздовж Ямуни тяглося понад сорок садів, садиб і гробниць, між якими двір
        пересувався човнами. «Місячний сад» лежить просто навпроти Тадж-Махалу й має таку саму ширину. Уже 1652 року
        його затопила повінь, про що принц Аурангзеб доповів батькові, і поволі він зник під намулом. Руїни живили
        пущену французьким ювеліром Таверньє оповідь, ніби Шах-Джахан почав тут другу гробницю, яку згодом уявляли
        чорною. Розкопки 1990-х років виявили басейн, водограї та рештки рослин, але жодного сліду гробниці.
    lookFor:
      en: >-
        Near the river bank, find the outline of the octagonal pool that is thought to have reflected the Taj.
      uk: >-
        Біля берега знайдіть обриси восьмикутного басейну, у якому, як вважають, відбивався Тадж.
    reconstruction:
      en: >-
        The paths and planting are a modern recreation, laid out after the excavations of the 1990s.
      uk: >-
        Доріжки й насадження відтворено в наш час, після розкопок 1990-х років.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Mehtab Bagh”'
        url: https://en.wikipedia.org/wiki/Mehtab_Bagh
    works: [koch-2006]
  - id: red-fort-delhi
    title: { en: Red Fort, uk: Червоний форт }
    locality: { en: Delhi, uk: Делі }
    date: { en: 1639–1648, uk: 1639–1648 }
    country: IN
    kind: citadel
    backdrop: hills
    lat: 28.65583
    lng: 77.24028
    role:
      en: >-
        Finding Agra too cramped for his processions, Shah Jahan founded a new Delhi, Shahjahanabad, with this palace at
        its head. A channel called the Stream of Paradise ran through the marble pavilions, and the emperor sat on the
        jewelled Peacock Throne. Nader Shah of Iran carried the throne off in 1739. After the rising of 1857 the British
        demolished most of the interior and put up barracks. The fort kept its meaning as the seat of Indian
        sovereignty, which is why Nehru raised the flag of independent India over its Lahore Gate in August 1947.
      uk: >-
        Агра стала затісною для процесій Шах-Джахана, і він заснував нове Делі, Шахджаханабад, осердям якого став цей
        палац. Крізь мармурові павільйони біг канал, названий Райським потоком, а імператор сидів на всипаному
        коштовностями Павичевому троні. У 1739 році трон вивіз іранський володар Надір-шах. Після повстання 1857 року
        британці знесли більшу частину внутрішньої забудови й поставили казарми. Проте форт лишився символом верховної
        влади в Індії, і саме тому в серпні 1947 року Неру підняв над його Лахорською брамою прапор незалежної держави.
    lookFor:
      en: >-
        High behind the screened-off throne in the public audience hall, a small Florentine inlay shows Orpheus playing
        to the animals; binoculars help.
      uk: >-
        У залі прилюдних прийомів, високо за відгородженим троном, є маленька флорентійська мозаїка з Орфеєм, що грає
        звірам; стане в пригоді бінокль.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Red Fort Complex”'
        url: https://whc.unesco.org/en/list/231
      - kind: secondary
        citation: 'Wikipedia contributors, “Red Fort”'
        url: https://en.wikipedia.org/wiki/Red_Fort
    works: [asher-1992, dalrymple-2006]
    images:
      - file: red-fort-delhi.webp
        credit: Syed Sajidul Islam
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Red_Fort_-Delhi_-Delhi_-SSI_022.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Red_Fort_-Delhi_-Delhi_-SSI_022.jpg?width=1280
  - id: jama-masjid-delhi
    title: { en: Jama Masjid, uk: Джама-Масджид }
    locality: { en: Delhi, uk: Делі }
    date: { en: 1650–1656, uk: 1650–1656 }
    country: IN
    kind: mosque
    backdrop: hills
    lat: 28.65083
    lng: 77.23306
    role:
      en: >-
        Shah Jahan’s new city was a family undertaking. His daughter Jahanara laid out the market of Chandni Chowk, his
        wives endowed mosques, and he reserved this rocky rise for the Friday mosque, then the largest in India. He came
        from the fort in procession to hear the sermon read in his name, which, with the coinage, was the formal proof
        of who ruled. It was his last great building. A year after its completion he fell ill, and his four sons went to
        war. The winner, Aurangzeb, paraded the eldest, Dara Shukoh, through these streets before having him killed.
      uk: >-
        Нове місто Шах-Джахана будувала вся родина. Донька Джаханара розпланувала торгову вулицю Чандні-Чоук, дружини
        фундували мечеті, а цей скелястий пагорб він приберіг для п’ятничної мечеті, тоді найбільшої в Індії. Імператор
        урочисто прибував із форту слухати проповідь, у якій згадували його ім’я: це, як і карбування монети,
        засвідчувало, хто править. Це його остання велика будівля. Через рік після її завершення він захворів, і четверо
        його синів почали війну. Переможець, Аурангзеб, провіз найстаршого, Дару Шукоха, цими вулицями на глум, а потім
        наказав убити.
    lookFor:
      en: >-
        The panels above the prayer hall’s arches look like scripture but are mostly Persian praise of the mosque and
        its builder.
      uk: >-
        Написи над арками молитовної зали скидаються на священний текст, але це здебільшого перська хвала мечеті та її
        будівничому.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Jama Masjid, Delhi”'
        url: https://en.wikipedia.org/wiki/Jama_Masjid,_Delhi
    works: [asher-1992, richards-1993]
  - id: bibi-ka-maqbara
    title: { en: Bibi Ka Maqbara, uk: Бібі-ка-Макбара }
    locality: { en: Chhatrapati Sambhajinagar (Aurangabad), uk: Чхатрапаті-Самбхаджинагар (Аурангабад) }
    date: { en: c. 1660, uk: бл. 1660 }
    country: IN
    kind: mausoleum
    backdrop: hills
    lat: 19.90139
    lng: 75.32083
    role:
      en: >-
        Aurangzeb’s chief wife, Dilras Banu, died after childbirth in 1657, and her tomb was designed by Ata-Allah, son
        of the architect credited with the Taj Mahal. It is narrower and steeper than its model, and cost a small
        fraction as much. It stands in the Deccan, far south of Agra, where Aurangzeb would spend his last twenty-five
        years overthrowing two sultanates and failing to subdue the Marathas. The wars enlarged the empire and exhausted
        it. He lies at nearby Khuldabad, by his own wish in a plain grave open to the sky.
      uk: >-
        Головна дружина Аурангзеба Ділрас Бану померла після пологів 1657 року, і її гробницю спроєктував Ата-Аллах, син
        зодчого, якому приписують Тадж-Махал. Вона вужча й стрімкіша за свій взірець, а коштувала в багато разів менше.
        Стоїть вона на Декані, далеко на південь від Агри. Тут Аурангзеб провів останні двадцять п’ять років: повалив
        два султанати, але так і не впокорив маратхів. Ці війни розширили імперію й виснажили її. Сам він лежить
        неподалік, у Хулдабаді, за власним заповітом у простій могилі без даху.
    lookFor:
      en: >-
        Find the line on the walls where marble stops and finely moulded plaster takes over.
      uk: >-
        Знайдіть на стінах межу, де закінчується мармур і починається тонко виліплений тиньк.
    uncertainty:
      level: disputed
      note:
        en: >-
          The tomb is often credited to the couple’s son Azam Shah. He was a child when it was built, and many
          historians regard Aurangzeb as the patron.
        uk: >-
          Гробницю часто приписують синові подружжя Азам-шаху. Під час будівництва той був дитиною, тож багато істориків
          вважає замовником Аурангзеба.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Bibi Ka Maqbara”'
        url: https://en.wikipedia.org/wiki/Bibi_Ka_Maqbara
    works: [asher-1992, richards-1993]
  - id: badshahi-mosque-lahore
    title: { en: Badshahi Mosque, uk: Мечеть Бадшахі }
    locality: { en: Lahore, uk: Лахор }
    date: { en: 1671–1673, uk: 1671–1673 }
    country: PK
    kind: mosque
    backdrop: hills
    lat: 31.58806
    lng: 74.30944
    role:
      en: >-
        Having imprisoned his father, Aurangzeb rested his claim to rule on piety and justice. He copied the Quran by
        hand, commissioned a digest of Islamic law and spent little on palaces. His one colossal building is this
        mosque, supervised by his foster brother Fidai Khan, with a court that holds tens of thousands. He also had
        prominent temples demolished and in 1679 restored the tax on non-Muslims, even while employing more Hindu nobles
        than any predecessor; his record is fiercely argued over today. Under Sikh and then British rule the mosque
        served for a time as a military store.
      uk: >-
        Ув’язнивши батька, Аурангзеб обґрунтовував свою владу побожністю і справедливістю. Він власноруч переписував
        Коран, замовив звід ісламського права й мало витрачав на палаци. Його єдина велетенська будівля — ця мечеть із
        подвір’ям на десятки тисяч людей, зведена під наглядом молочного брата Фідаї-хана. Водночас він наказував
        руйнувати відомі храми, а 1679 року відновив податок на немусульман, хоча мав на службі більше індуських
        вельмож, ніж будь-хто з попередників; про нього запекло сперечаються й досі. За сикхів, а потім британців мечеть
        певний час була військовим складом.
    lookFor:
      en: >-
        Behind the plain red exterior, the prayer hall is covered in flowers modelled in raised plaster.
      uk: >-
        За стриманим червоним фасадом молитовну залу вкривають рельєфні ліплені квіти.
    reconstruction:
      en: >-
        The tops of the minarets, lost in a 19th-century earthquake, were rebuilt and the court repaved in sandstone
        during repairs of 1939–1960.
      uk: >-
        Верхівки мінаретів, утрачені під час землетрусу XIX століття, відбудували, а подвір’я перемостили пісковиком під
        час ремонту 1939–1960 років.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Several governments advise caution in Pakistan, or reconsidering the trip, because of terrorism and unrest;
          check current advice for Punjab.
        uk: >-
          Через тероризм і заворушення уряди низки країн радять бути в Пакистані обережними або відкласти поїздку;
          перевірте чинні рекомендації щодо Пенджабу.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Badshahi Mosque”'
        url: https://en.wikipedia.org/wiki/Badshahi_Mosque
    works: [asher-1992, richards-1993]
    images:
      - file: badshahi-mosque-lahore.webp
        credit: Muhammad Umair Mirza
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Panoramic_View_of_Badshahi_Mosque%2C_Lahore.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Panoramic_View_of_Badshahi_Mosque%2C_Lahore.jpg?width=1280
  - id: lalbagh-fort-dhaka
    title: { en: Lalbagh Fort, uk: Форт Лалбаг }
    locality: { en: Dhaka, uk: Дакка }
    date: { en: 1678–1688, uk: 1678–1688 }
    country: BD
    kind: mausoleum
    backdrop: forest
    lat: 23.71903
    lng: 90.38806
    role:
      en: >-
        Bengal’s rice, silk and muslin made it the province that paid for Aurangzeb’s wars. His son Azam began this
        riverside residence as governor in 1678 and was soon recalled. The next governor, Shaista Khan, never finished
        it; tradition says that he thought it unlucky after his daughter Pari Bibi died in 1684. When the English East
        India Company tried force against him two years later, he drove it out of its post at Hugli. Within eighty years
        the positions were reversed: in 1765 a Mughal emperor signed over Bengal’s revenues to the Company.
      uk: >-
        Завдяки рису, шовку й мусліну саме Бенгалія оплачувала війни Аурангзеба. Його син Азам, ставши намісником,
        заклав 1678 року цю резиденцію над річкою, але невдовзі був відкликаний. Наступний намісник, Шаїста-хан, її не
        добудував: за переказом, він визнав місце нещасливим, коли 1684 року померла його донька Парі Бібі. Через два
        роки англійська Ост-Індська компанія спробувала діяти проти нього силою, і він вигнав її з факторії в Хуглі. Не
        минуло й вісімдесяти років, як ролі змінилися: 1765 року могольський імператор передав Компанії право збирати
        податки в Бенгалії.
    lookFor:
      en: >-
        Pari Bibi’s tomb uses marble and black stone brought from far inland to a delta that builds in brick.
      uk: >-
        Для гробниці Парі Бібі мармур і чорний камінь везли здалеку, адже в дельті будують із цегли.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Lalbagh Fort”'
        url: https://en.wikipedia.org/wiki/Lalbagh_Fort
    works: [asher-1992, richards-1993]
    images:
      - file: lalbagh-fort-dhaka.webp
        credit: Shmunmun
        license: Public domain
        sourceUrl: https://commons.wikimedia.org/wiki/File:Dhaka_Lalbagh_Fort_5.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Dhaka_Lalbagh_Fort_5.JPG?width=1280
  - id: zafar-mahal-mehrauli
    title: { en: Zafar Mahal, uk: Зафар-Махал }
    locality: { en: 'Mehrauli, Delhi', uk: 'Мехраулі, Делі' }
    date: { en: c. 1820–1848, uk: бл. 1820–1848 }
    country: IN
    kind: iwan
    backdrop: forest
    lat: 28.51921
    lng: 77.18017
    role:
      en: >-
        The last Mughal palace is a modest retreat beside a Sufi shrine, built by emperors who lived on a British
        pension. Bahadur Shah II, who wrote Urdu poetry under the name Zafar, added its tall gateway in 1847–1848 and is
        said to have chosen his burial place here among his forebears. In May 1857 soldiers in revolt against the
        Company proclaimed him their leader; he was eighty-one. The British stormed Delhi, shot two of his sons and a
        grandson, tried him and shipped him to Rangoon. He died there in 1862 and was put in an unmarked grave.
      uk: >-
        Останній палац Моголів — скромна заміська оселя біля суфійської святині, збудована імператорами, що жили на
        британську пенсію. Бахадур-шах II, який писав вірші мовою урду під іменем Зафар, додав у 1847–1848 роках високу
        браму і, кажуть, обрав собі тут місце для могили серед предків. У травні 1857 року повсталі проти Компанії
        солдати проголосили його своїм провідником; йому був вісімдесят один рік. Британці взяли Делі штурмом,
        розстріляли двох його синів і онука, а його самого судили й вислали до Рангуна. Там він помер 1862 року і був
        похований у безіменній могилі.
    lookFor:
      en: >-
        In the marble enclosure beside the small mosque, an empty plot between the royal graves is pointed out as
        Zafar’s.
      uk: >-
        У мармуровій огорожі біля маленької мечеті показують порожнє місце між імператорськими могилами, призначене для
        Зафара.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Zafar Mahal (Mehrauli)”'
        url: https://en.wikipedia.org/wiki/Zafar_Mahal_(Mehrauli)
    works: [dalrymple-2006, asher-1992]
    images:
      - file: zafar-mahal-mehrauli.jpg
        credit: Ekabhishek
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Zafar_Mahal%2C_Mehrauli.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Zafar_Mahal%2C_Mehrauli.jpg?width=1280
