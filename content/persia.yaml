# yaml-language-server: $schema=./collection.schema.json
id: persia
order: 25
tier: premium
title: { en: Persia, uk: Персія }
era: { en: c. 1300 BCE – 1925 CE, uk: бл. 1300 до н. е. – 1925 н. е. }
region: { en: Iran and Turkmenistan, uk: Іран і Туркменістан }
hue: 235
cover: ali-qapu-isfahan
intro:
  en: >-
    Iran has been conquered by Macedonians, Arabs, Turks and Mongols, and each in turn learned to rule like a Persian
    king. The pattern was set in the 6th century BCE, when Cyrus and Darius built an empire from the Aegean to the Indus
    and governed its many peoples as King of Kings. Later dynasties half forgot their names but kept returning to their
    cliffs, their titles and their idea of a just monarch favoured by heaven. This journey follows that idea for three
    thousand years, through changes of language and religion, from an Elamite temple tower to the domes of Isfahan and
    the palace of the shahs who had to concede a constitution.
  uk: >-
    Іран завойовували македонці, араби, тюрки й монголи, і всі вони зрештою вчилися правити, як перські царі. Взірець
    склався в VI столітті до н. е., коли Кір і Дарій створили державу від Егейського моря до Інду й стали над її
    народами царями царів. Пізніші династії майже забули їхні імена, але раз у раз поверталися до їхніх скель, титулів
    та уявлення про справедливого володаря, якому сприяє небо. Ця подорож простежує долю цієї ідеї впродовж трьох
    тисячоліть, крізь зміни мов і релігій: від еламської храмової вежі до куполів Ісфагана й палацу шахів, які мусили
    погодитися на конституцію.
chapters:
  - id: elam-and-achaemenids
    title: { en: Elam and the Great Kings, uk: Елам і великі царі }
    summary:
      en: >-
        The Persians learned statecraft from an older neighbour, then in thirty years conquered the largest empire the
        world had yet seen.
      uk: >-
        Перси навчилися державної справи в давнішого сусіда, а тоді за тридцять років здобули найбільшу імперію, яку
        доти бачив світ.
    places:
      - chogha-zanbil
      - tomb-of-cyrus-pasargadae
      - bisotun-inscription
      - palace-of-darius-susa
      - persepolis
      - naqsh-e-rostam
  - id: parthians-and-sasanians
    title: { en: 'Parthians and Sasanians: the rivals of Rome', uk: 'Парфяни й Сасаніди: суперники Риму' }
    summary:
      en: >-
        After Alexander’s successors, two Iranian dynasties ruled for almost nine centuries and halted Rome’s advance to
        the east.
      uk: >-
        Після наступників Александра дві іранські династії правили майже дев’ять століть і спинили просування Риму на
        схід.
    places: [old-nisa, bishapur, shushtar-waterworks, takht-e-soleyman, sarvestan-monument]
  - id: after-the-conquests
    title: { en: Persia after the conquests, uk: Персія після завоювань }
    summary:
      en: >-
        Iran became Muslim and kept its own language. Its ministers and masons went on to serve Turkic sultans and
        Mongol khans.
      uk: >-
        Іран став мусульманським, але зберіг свою мову. Його візири й муляри служили згодом тюркським султанам і
        монгольським ханам.
    places: [arg-e-bam, gonbad-e-qabus, jameh-mosque-isfahan, alamut-castle, soltaniyeh-dome]
  - id: safavids-and-qajars
    title: { en: 'Safavids and Qajars: the shahs return', uk: 'Сефевіди й Каджари: повернення шахів' }
    summary:
      en: >-
        A family of Sufi masters reunited the country and made it Shia. Their successors had to face Russia, Britain and
        their own subjects.
      uk: >-
        Рід суфійських наставників знову об’єднав країну і зробив її шиїтською. Наступникам довелося мати справу з
        Росією, Британією та власними підданими.
    places: [sheikh-safi-shrine-ardabil, ali-qapu-isfahan, shah-mosque-isfahan, golestan-palace-tehran]
bibliography:
  kuhrt-2007:
    kind: primary
    citation: 'Amélie Kuhrt, The Persian Empire: A Corpus of Sources from the Achaemenid Period (Routledge, 2007)'
  potts-1999:
    kind: archaeological
    citation: 'D. T. Potts, The Archaeology of Elam (Cambridge University Press, 1999)'
  briant-2002:
    kind: secondary
    citation: 'Pierre Briant, From Cyrus to Alexander: A History of the Persian Empire (Eisenbrauns, 2002)'
  daryaee-2009:
    kind: secondary
    citation: 'Touraj Daryaee, Sasanian Persia: The Rise and Fall of an Empire (I. B. Tauris, 2009)'
  morgan-1988:
    kind: secondary
    citation: 'David Morgan, Medieval Persia 1040–1797 (Longman, 1988)'
  amanat-2017:
    kind: secondary
    citation: 'Abbas Amanat, Iran: A Modern History (2017)'
places:
  - id: chogha-zanbil
    title: { en: Ziggurat of Chogha Zanbil, uk: Зикурат Чога-Занбіль }
    locality: { en: Khuzestan, uk: Хузестан }
    date: { en: 14th or 13th century BCE, uk: XIV або XIII ст. до н. е. }
    country: IR
    kind: step-pyramid
    backdrop: desert
    lat: 32.00833
    lng: 48.52083
    role:
      en: >-
        Long before there were Persians in Iran there was Elam, by turns the trading partner and the terror of Babylon.
        Its king Untash-Napirisha founded a holy city here and dedicated the temple tower to two gods, one of lowland
        Susa and one of the highlands, binding the halves of his realm together. The tower once stood about fifty metres
        high, twice what remains. The city was never finished, and the Assyrians ravaged the region in the 640s BCE. The
        Persians who settled Elam’s highlands took over its scribes, its court dress and its language of administration.
      uk: >-
        Задовго до появи персів в Ірані існував Елам, то торговий партнер Вавилона, то його пострах. Еламський цар
        Унташ-Напіріша заснував тут священне місто й присвятив храмову вежу двом богам, покровителям рівнинних Суз і
        нагір’я, поєднавши так обидві половини держави. Колись вежа сягала близько п’ятдесяти метрів, удвічі більше, ніж
        тепер. Міста так і не добудували, а в 640-х роках до н. е. край спустошили ассирійці. Перси, що осіли на
        еламському нагір’ї, перейняли його писарів, придворний одяг і мову діловодства.
    lookFor:
      en: >-
        At regular intervals in the brick facing runs a course inscribed in cuneiform with the king’s dedication.
      uk: >-
        У цегляному облицюванні через рівні проміжки тягнуться ряди з клинописною посвятою царя.
    uncertainty:
      level: disputed
      note:
        en: >-
          Scholars place Untash-Napirisha’s reign either at about 1340–1300 BCE or at about 1275–1240 BCE, depending on
          which Babylonian they take to be his father-in-law.
        uk: >-
          Правління Унташ-Напіріші датують або приблизно 1340–1300, або 1275–1240 роками до н. е., залежно від того,
          кого з вавилонян вважають його тестем.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Many governments advise against all travel to Iran, where war broke out in February 2026 and foreigners risk
          arbitrary detention.
        uk: >-
          Уряди багатьох країн застерігають від будь-яких поїздок до Ірану: у лютому 2026 року там спалахнула війна, а
          іноземцям загрожує свавільне затримання.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Tchogha Zanbil”'
        url: https://whc.unesco.org/en/list/113
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, no. 459393126'
        url: https://pleiades.stoa.org/places/459393126
      - kind: secondary
        citation: 'Wikipedia contributors, “Chogha Zanbil”'
        url: https://en.wikipedia.org/wiki/Chogha_Zanbil
    works: [potts-1999]
    images:
      - file: chogha-zanbil.webp
        credit: Adam Jones from Kelowna, BC, Canada
        license: CC BY-SA 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Gateway_with_Lock_-_Ziggurat_-_Choqa_Zanbil_-_Southwestern_Iran_%287423726460%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Gateway_with_Lock_-_Ziggurat_-_Choqa_Zanbil_-_Southwestern_Iran_%287423726460%29.jpg?width=1280
  - id: tomb-of-cyrus-pasargadae
    title: { en: Tomb of Cyrus, uk: Гробниця Кіра }
    locality: { en: Pasargadae, uk: Пасаргади }
    date: { en: c. 530 BCE, uk: бл. 530 до н. е. }
    country: IR
    kind: step-pyramid
    backdrop: hills
    lat: 30.19392
    lng: 53.16719
    role:
      en: >-
        Cyrus began as the ruler of a small highland kingdom. Between 550 and 539 BCE he overthrew the Medes, Croesus of
        Lydia and the king of Babylon, and he held his conquests by honouring their gods; the Bible remembers him for
        letting the Jewish exiles go home. At Pasargadae he set masons from Lydia and Ionia to build pavilions in an
        irrigated park. His tomb is a plain gabled chamber on six steps. Alexander, finding it robbed in 324 BCE,
        ordered it repaired, for he wished to be seen as Cyrus’s heir. Medieval villagers revered it as the grave of
        Solomon’s mother.
      uk: >-
        Кір починав володарем невеликого гірського царства. Між 550 і 539 роками до н. е. він здолав мідійців,
        лідійського Креза й царя Вавилона, а завойоване втримував, шануючи місцевих богів; Біблія пам’ятає його за
        дозвіл юдейським вигнанцям повернутися додому. У Пасаргадах каменярі з Лідії та Іонії звели для нього павільйони
        серед зрошуваного парку. Його гробниця — проста камера під двосхилим дахом на шести сходинах. Александр,
        заставши її 324 року до н. е. пограбованою, наказав усе відновити, бо хотів, щоб у ньому бачили спадкоємця Кіра.
        У Середньовіччі її шанували як могилу Соломонової матері.
    lookFor:
      en: >-
        The great blocks were laid without mortar; holes at the joints show where their metal clamps were dug out.
      uk: >-
        Величезні блоки покладено без розчину; вибоїни на стиках показують, звідки видовбали металеві скоби.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The tomb bears no ancient inscription. Its identification, though generally accepted, rests on descriptions by
          Greek writers.
        uk: >-
          На гробниці немає давнього напису. Її ототожнення, хоч і загальновизнане, спирається на описи грецьких
          авторів.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Many governments advise against all travel to Iran, where war broke out in February 2026 and foreigners risk
          arbitrary detention.
        uk: >-
          Уряди багатьох країн застерігають від будь-яких поїздок до Ірану: у лютому 2026 року там спалахнула війна, а
          іноземцям загрожує свавільне затримання.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Pasargadae”'
        url: https://whc.unesco.org/en/list/1106
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, no. 547628631'
        url: https://pleiades.stoa.org/places/547628631
      - kind: secondary
        citation: 'Wikipedia contributors, “Tomb of Cyrus the Great”'
        url: https://en.wikipedia.org/wiki/Tomb_of_Cyrus_the_Great
    works: [briant-2002, kuhrt-2007]
    images:
      - file: tomb-of-cyrus-pasargadae.webp
        credit: Bernd81
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Pasargad_Tomb_Cyrus3.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Pasargad_Tomb_Cyrus3.jpg?width=1280
  - id: bisotun-inscription
    title: { en: Bisotun Inscription, uk: Бехістунський напис }
    locality: { en: Near Kermanshah, uk: Поблизу Керманшаха }
    date: { en: c. 520 BCE, uk: бл. 520 до н. е. }
    country: IR
    kind: rock-cut
    backdrop: mountains
    lat: 34.38833
    lng: 47.43667
    role:
      en: >-
        Darius was at best a distant relative of Cyrus, and he took the throne in 522 BCE by killing the man who sat on
        it. Half the empire rebelled. On this cliff above the road from Babylon to Ecbatana he gave his version: the
        dead man was an impostor, the rebels were liars, and the god Ahura Mazda had granted him nineteen victories in a
        single year. The text is in Elamite, Babylonian and Old Persian, whose script may have been devised for the
        purpose. Henry Rawlinson’s copies, made from ladders between 1835 and 1847, helped to unlock cuneiform.
      uk: >-
        Дарій був щонайбільше далеким родичем Кіра, а престол здобув 522 року до н. е., убивши того, хто на ньому сидів.
        Пів імперії повстало. На скелі над дорогою з Вавилона до Екбатан він виклав свою версію: убитий був самозванцем,
        заколотники брехунами, а бог Ахура-Мазда дарував йому дев’ятнадцять перемог за один рік. Текст написано
        еламською, вавилонською та давньоперською, письмо для якої, можливо, створили саме з цієї нагоди. Копії, які
        Генрі Роулінсон зробив із драбин у 1835–1847 роках, допомогли розшифрувати клинопис.
    lookFor:
      en: >-
        With binoculars, find Darius with his foot on his rival, facing nine captives roped at the neck.
      uk: >-
        У бінокль видно Дарія, що наступив ногою на суперника, і дев’ятьох бранців перед ним, зв’язаних за шиї.
    uncertainty:
      level: disputed
      note:
        en: >-
          Many historians suspect that the “impostor” Gaumata was really Cyrus’s son Bardiya, and that Darius invented
          the story to cover a usurpation.
        uk: >-
          Багато істориків підозрює, що «самозванець» Гаумата насправді був сином Кіра Бардією, а Дарій вигадав цю
          історію, щоб приховати узурпацію.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Many governments advise against all travel to Iran, where war broke out in February 2026 and foreigners risk
          arbitrary detention.
        uk: >-
          Уряди багатьох країн застерігають від будь-яких поїздок до Ірану: у лютому 2026 року там спалахнула війна, а
          іноземцям загрожує свавільне затримання.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Bisotun”'
        url: https://whc.unesco.org/en/list/1222
      - kind: secondary
        citation: 'Wikidata contributors, item Q6547997'
        url: https://www.wikidata.org/wiki/Q6547997
    works: [kuhrt-2007, briant-2002]
    images:
      - file: bisotun-inscription.webp
        credit: PersianDutchNetwork
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Behistun_Inscription_in_Persia_ca._520_BC-_UNESCO_World_Heritage_Site.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Behistun_Inscription_in_Persia_ca._520_BC-_UNESCO_World_Heritage_Site.jpg?width=1280
  - id: palace-of-darius-susa
    title: { en: Palace of Darius, uk: Палац Дарія }
    locality: { en: Susa, uk: Сузи }
    date: { en: c. 520–490 BCE, uk: бл. 520–490 до н. е. }
    country: IR
    kind: ruins
    backdrop: desert
    lat: 32.19222
    lng: 48.24889
    role:
      en: >-
        Secure on the throne, Darius turned conquests into a system of provinces, fixed tribute and post roads, and made
        Elam’s ancient capital one of its centres. The Royal Road ran from here to Sardis, ninety days away on foot. The
        palace’s foundation text reads like a map of his dominions: cedar from Lebanon, gold from Sardis and Bactria,
        ivory from Nubia and India, Ionian stonecutters, Babylonian brickmakers. To Greeks and Jews this was the seat of
        Persian power, the setting of both Aeschylus’s Persians and the Book of Esther. Its glazed-brick archers are now
        in the Louvre.
      uk: >-
        Утвердившись на престолі, Дарій перетворив завоювання на систему провінцій, сталої данини й поштових доріг, а
        давню столицю Еламу зробив одним із її центрів. Звідси Царська дорога вела до Сардів, куди було дев’яносто днів
        пішки. Закладний напис палацу нагадує мапу його володінь: кедр із Лівану, золото із Сардів і Бактрії, слонова
        кістка з Нубії та Індії, іонійські каменярі, вавилонські цеглярі. Для греків і юдеїв саме тут був осідок
        перської влади, місце дії Есхілових «Персів» і Книги Естер. Палацові лучники з полив’яної цегли нині в Луврі.
    lookFor:
      en: >-
        Among the column bases of the audience hall lie pieces of the bull capitals that carried its roof some twenty
        metres up.
      uk: >-
        Серед баз колон зали прийомів лежать уламки капітелей із биками, що тримали дах на висоті близько двадцяти
        метрів.
    reconstruction:
      en: >-
        The low walls that outline the courts and rooms were built up in the 20th century over the excavated plan.
      uk: >-
        Низькі стіни, що окреслюють двори й покої, надбудовано у XX столітті за розкопаним планом.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Many governments advise against all travel to Iran, where war broke out in February 2026 and foreigners risk
          arbitrary detention.
        uk: >-
          Уряди багатьох країн застерігають від будь-яких поїздок до Ірану: у лютому 2026 року там спалахнула війна, а
          іноземцям загрожує свавільне затримання.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Susa”'
        url: https://whc.unesco.org/en/list/1455
      - kind: secondary
        citation: 'Wikipedia contributors, “Palace of Darius in Susa”'
        url: https://en.wikipedia.org/wiki/Palace_of_Darius_in_Susa
    works: [kuhrt-2007, potts-1999]
    images:
      - file: palace-of-darius-susa.webp
        credit: Carole Raddato from Frankfurt, Germany
        license: CC BY-SA 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Susa%2C_capital_of_Elam_and_of_the_Achaemenid_Empire%2C_Iran_%2847686678372%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Susa%2C_capital_of_Elam_and_of_the_Achaemenid_Empire%2C_Iran_%2847686678372%29.jpg?width=1280
  - id: persepolis
    title: { en: Persepolis, uk: Персеполь }
    date: { en: c. 518–330 BCE, uk: бл. 518–330 до н. е. }
    country: IR
    kind: colonnade
    backdrop: mountains
    lat: 29.93500
    lng: 52.89000
    role:
      en: >-
        In the Persian homeland, Darius and his son Xerxes built a picture of the empire as they wished it to be. Its
        reliefs show no battles. Twenty-three delegations bring camels, cloth and vessels to the king, each led gently
        by the hand. Thousands of clay tablets found in the fortifications give the working reality, listing rations of
        barley and wine for labourers from many lands, with extra for new mothers. Alexander emptied the treasury and
        burned the palaces in 330 BCE, as calculated revenge for the burning of Athens or, in another ancient account,
        at the end of a drunken party.
      uk: >-
        На батьківщині персів Дарій і його син Ксеркс збудували образ імперії, якою хотіли її бачити. На рельєфах немає
        битв. Двадцять три посольства несуть цареві тканини й посуд, ведуть верблюдів, а очільника кожного посольства
        лагідно тримає за руку придворний. Тисячі глиняних табличок, знайдених у фортечному мурі, показують будні: пайки
        ячменю та вина для робітників із багатьох країв, з надбавкою для породіль. У 330 році до н. е. Александр
        спорожнив скарбницю і спалив палаци: чи то свідомо мстячись за спалені Афіни, чи то, за іншою античною оповіддю,
        наприкінці п’яного бенкету.
    lookFor:
      en: >-
        On the Apadana’s eastern stairs, tell the delegations apart by their hats, shoes and animals.
      uk: >-
        На східних сходах Ападани спробуйте розрізнити посольства за шапками, взуттям і тваринами.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Many governments advise against all travel to Iran, where war broke out in February 2026 and foreigners risk
          arbitrary detention.
        uk: >-
          Уряди багатьох країн застерігають від будь-яких поїздок до Ірану: у лютому 2026 року там спалахнула війна, а
          іноземцям загрожує свавільне затримання.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Persepolis”'
        url: https://whc.unesco.org/en/list/114
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, no. 922695'
        url: https://pleiades.stoa.org/places/922695
      - kind: secondary
        citation: 'Wikipedia contributors, “Persepolis”'
        url: https://en.wikipedia.org/wiki/Persepolis
    works: [briant-2002, kuhrt-2007]
    images:
      - file: persepolis.webp
        credit: Alborzagros
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Gate_of_All_Nations%2C_Persepolis.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Gate_of_All_Nations%2C_Persepolis.jpg?width=1280
  - id: naqsh-e-rostam
    title: { en: Naqsh-e Rostam, uk: Накш-е Рустам }
    locality: { en: Near Persepolis, uk: Поблизу Персеполя }
    date: { en: c. 490 BCE – 4th century CE, uk: бл. 490 до н. е. – IV ст. н. е. }
    country: IR
    kind: rock-cut
    backdrop: mountains
    lat: 29.98889
    lng: 52.87472
    role:
      en: >-
        Darius had his tomb cut high in this cliff, with a palace front for a door and the peoples of the empire holding
        up his platform. His epitaph says that he was a friend to the right, kept his temper and was a good horseman and
        archer. Three successors copied the design. Seven centuries later the Sasanians, a new dynasty from the same
        province, carved their own investitures and victories directly beneath, attaching themselves to predecessors of
        whom they probably knew little. In time they too were forgotten here, and the figures were taken for the epic
        hero Rostam.
      uk: >-
        Дарій звелів висікти собі гробницю високо в цій скелі: вхід має вигляд палацового фасаду, а поміст царя тримають
        народи імперії. Епітафія каже, що він був другом правди, умів стримувати гнів, добре їздив верхи і стріляв із
        лука. Троє наступників повторили цей зразок. Через сім століть Сасаніди, нова династія з тієї самої області,
        вирізьбили просто під гробницями сцени своєї інвеститури та перемог, долучаючись до попередників, про яких,
        мабуть, мало що знали. Згодом тут забули і їх, а в постатях стали вбачати епічного героя Рустама.
    lookFor:
      en: >-
        Below the tomb of Darius, a Roman emperor bends his knee before the horse of Shapur I.
      uk: >-
        Під гробницею Дарія римський імператор схиляє коліно перед конем Шапура I.
    uncertainty:
      level: uncertain
      note:
        en: >-
          Only the tomb of Darius I is identified by inscription; the other three are assigned by inference. The purpose
          of the stone tower facing them is unknown.
        uk: >-
          Написом засвідчено лише гробницю Дарія I; решту три приписують царям за непрямими ознаками. Призначення
          кам’яної вежі навпроти невідоме.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Many governments advise against all travel to Iran, where war broke out in February 2026 and foreigners risk
          arbitrary detention.
        uk: >-
          Уряди багатьох країн застерігають від будь-яких поїздок до Ірану: у лютому 2026 року там спалахнула війна, а
          іноземцям загрожує свавільне затримання.
    sources:
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, no. 922685'
        url: https://pleiades.stoa.org/places/922685
      - kind: secondary
        citation: 'Wikipedia contributors, “Naqsh-e Rostam”'
        url: https://en.wikipedia.org/wiki/Naqsh-e_Rostam
    works: [kuhrt-2007, daryaee-2009]
  - id: old-nisa
    title: { en: Old Nisa, uk: Стара Ніса }
    locality: { en: Near Ashgabat, uk: Поблизу Ашгабата }
    date: { en: 2nd century BCE – 1st century CE, uk: II ст. до н. е. – I ст. н. е. }
    country: TM
    kind: mud-brick
    backdrop: mountains
    lat: 37.95115
    lng: 58.21241
    role:
      en: >-
        Iran was won back from Alexander’s Greek successors by horsemen from the edge of the steppe. The Parthian kings,
        whose archers would destroy a Roman army at Carrhae in 53 BCE, kept this walled precinct in their first homeland
        and called it Mithradatkirt. What they stored here shows a court at ease in several worlds. Excavators found
        marble goddesses in the Greek manner, dozens of ivory drinking horns carved with Olympian gods and griffins, and
        more than two thousand potsherds on which clerks had recorded deliveries of wine in Parthian.
      uk: >-
        У грецьких наступників Александра Іран відвоювали вершники з краю степу. Парфянські царі, чиї лучники 53 року до
        н. е. знищать римське військо під Каррами, мали на своїй першій батьківщині цю обмуровану резиденцію і звали її
        Мітрадаткерт. Тутешні скарби свідчать, що двір почувався своїм у кількох світах. Археологи знайшли мармурових
        богинь грецького зразка, десятки ритонів зі слонової кістки з олімпійськими богами й грифонами та понад дві
        тисячі черепків, на яких писарі парфянською мовою обліковували привезене вино.
    lookFor:
      en: >-
        In the Square Hall, look for the remains of brick piers shaped like four columns joined together.
      uk: >-
        У Квадратній залі знайдіть рештки цегляних опор у формі чотирьох зрощених колон.
    uncertainty:
      level: disputed
      note:
        en: >-
          Old Nisa has been interpreted as a royal residence, a ceremonial centre and a sanctuary for dead kings. No
          royal tombs have been found.
        uk: >-
          Стару Нісу тлумачать як царську резиденцію, церемоніальний центр або святилище померлих царів. Царських
          гробниць тут не знайдено.
    access:
      asOf: '2025-06'
      note:
        en: >-
          A tourist visa for Turkmenistan normally requires an invitation and a tour arranged through a licensed agency.
        uk: >-
          Для туристичної візи до Туркменістану зазвичай потрібні запрошення й тур від ліцензованої агенції.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Parthian Fortresses of Nisa”'
        url: https://whc.unesco.org/en/list/1242
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, no. 480215076'
        url: https://pleiades.stoa.org/places/480215076
      - kind: secondary
        citation: 'Wikipedia contributors, “Nisa, Turkmenistan”'
        url: https://en.wikipedia.org/wiki/Nisa,_Turkmenistan
    images:
      - file: old-nisa.webp
        credit: David Stanley
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Nisa_Fortress.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Nisa_Fortress.jpg?width=1280
  - id: bishapur
    title: { en: Bishapur, uk: Бішапур }
    locality: { en: Near Kazerun, uk: Поблизу Казеруна }
    date: { en: c. 266, uk: бл. 266 }
    country: IR
    kind: ruins
    backdrop: mountains
    lat: 29.77778
    lng: 51.57083
    role:
      en: >-
        The Sasanians overthrew the Parthians in 224 and were the first to call their state Eranshahr, the realm of the
        Iranians. Their second king, Shapur I, boasted that one Roman emperor had died fighting him, a second had paid
        ransom and a third, Valerian, had been taken alive in 260. He founded this city in the years that followed. It
        borrows freely from the defeated, with a grid of streets and floor mosaics of dancers and musicians (now in
        museums), probably laid by craftsmen deported from Roman Syria. In the neighbouring gorge he had his victories
        carved on the rock.
      uk: >-
        Сасаніди повалили парфян 224 року й першими назвали свою державу Ераншахром, царством іранців. Другий їхній цар,
        Шапур I, хвалився, що один римський імператор загинув у війні з ним, другий сплатив викуп, а третього,
        Валеріана, 260 року взято живцем. У наступні роки він заснував це місто. У ньому багато запозичено в
        переможених: прямокутну сітку вулиць і підлогові мозаїки з танцівницями й музиками, викладені, імовірно,
        майстрами, вивезеними з римської Сирії; нині мозаїки зберігають у музеях. У сусідній ущелині цар звелів
        вирізьбити свої перемоги на скелях.
    lookFor:
      en: >-
        Steps lead down into a sunken cube of fine masonry, with channels that brought water round its floor.
      uk: >-
        Сходи ведуть у заглиблений куб із добірного тесаного каменю, до підлоги якого жолобами підводили воду.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The sunken building is called a temple of the water goddess Anahita, but no inscription confirms it.
        uk: >-
          Заглиблену споруду називають храмом богині вод Анахіти, але жоден напис цього не підтверджує.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Many governments advise against all travel to Iran, where war broke out in February 2026 and foreigners risk
          arbitrary detention.
        uk: >-
          Уряди багатьох країн застерігають від будь-яких поїздок до Ірану: у лютому 2026 року там спалахнула війна, а
          іноземцям загрожує свавільне затримання.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Sassanid Archaeological Landscape of Fars Region”'
        url: https://whc.unesco.org/en/list/1568
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, no. 922740'
        url: https://pleiades.stoa.org/places/922740
      - kind: secondary
        citation: 'Wikipedia contributors, “Bishapur”'
        url: https://en.wikipedia.org/wiki/Bishapur
    works: [daryaee-2009]
    images:
      - file: bishapur.webp
        credit: Behnam9395
        license: CC0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Ceremonial_Hall_of_Bishapur_%28Kazerun%29_2.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ceremonial_Hall_of_Bishapur_%28Kazerun%29_2.jpg?width=1280
  - id: shushtar-waterworks
    title: { en: Shushtar Waterworks, uk: Гідротехнічні споруди Шуштара }
    date: { en: From the 3rd century, uk: Від III ст. }
    country: IR
    kind: bridge
    backdrop: desert
    lat: 32.04412
    lng: 48.85843
    role:
      en: >-
        Sasanian armies were paid from the land tax, so the kings invested in water. At Shushtar the Karun, Iran’s
        largest river, was divided by weirs and an artificial channel, the Gargar, to irrigate a plain that came to be
        known for sugar cane and orchards. The key work was a combined dam and bridge about five hundred metres long.
        Now a ruin, it is called Band-e Kaisar, “Caesar’s dam”, and medieval historians say that Shapur made the captive
        Valerian and his soldiers build it. Repaired by one dynasty after another, the system was still turning
        millstones in the 20th century.
      uk: >-
        Сасанідське військо утримували з поземельного податку, тож царі вкладали кошти у воду. У Шуштарі найповноводнішу
        річку Ірану Карун розділили греблями та штучним руслом Гаргар, щоб зросити рівнину, яка згодом уславилася
        цукровою тростиною й садами. Головною спорудою була гребля-міст завдовжки близько п’ятисот метрів. Нині це
        руїна, яку звуть Банд-е Кайсар, «Цезарева гребля»; середньовічні історики розповідають, що Шапур змусив будувати
        її полоненого Валеріана з його вояками. Династія за династією лагодила систему, і вона крутила жорна ще у XX
        столітті.
    lookFor:
      en: >-
        At the mills, water bursts from tunnels cut through the cliff and falls into the Gargar below.
      uk: >-
        Біля млинів вода виривається з пробитих у скелі тунелів і спадає в Гаргар.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The role of Roman prisoners is known only from much later writers and the style of the masonry. Parts of the
          system may be older, and the mills are far younger.
        uk: >-
          На участь римських полонених указують лише значно пізніші автори й характер мурування. Частини системи можуть
          бути давнішими, а млини набагато молодші.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Many governments advise against all travel to Iran, where war broke out in February 2026 and foreigners risk
          arbitrary detention.
        uk: >-
          Уряди багатьох країн застерігають від будь-яких поїздок до Ірану: у лютому 2026 року там спалахнула війна, а
          іноземцям загрожує свавільне затримання.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Shushtar Historical Hydraulic System”'
        url: https://whc.unesco.org/en/list/1315
      - kind: secondary
        citation: 'Wikipedia contributors, “Shushtar Historical Hydraulic System”'
        url: https://en.wikipedia.org/wiki/Shushtar_Historical_Hydraulic_System
    works: [daryaee-2009]
    images:
      - file: shushtar-waterworks.webp
        credit: Darafsh
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Shushtar_Historical_Hydraulic_System_Darafsh_%286%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Shushtar_Historical_Hydraulic_System_Darafsh_%286%29.jpg?width=1280
  - id: takht-e-soleyman
    title: { en: Takht-e Soleyman, uk: Тахт-е Солейман }
    locality: { en: Near Takab, uk: Поблизу Текаба }
    date: { en: 5th–7th centuries, uk: V–VII ст. }
    country: IR
    kind: ruins
    backdrop: mountains
    lat: 36.60472
    lng: 47.23417
    role:
      en: >-
        Sasanian teaching held that kingship and religion were twins. Three great fires burned for the Zoroastrian
        realm, and the one belonging to kings and warriors, Adur Gushnasp, was kept here, beside a deep lake that wells
        up on top of a hill. Clay sealings found in the ruins bear its name. Kings are said to have come on foot after
        their coronation. In the 620s, answering the Persian sack of Jerusalem, the emperor Heraclius wrecked the
        sanctuary. That war exhausted both empires, and within thirty years Arab armies had brought Sasanian rule to an
        end.
      uk: >-
        Сасанідське вчення називало царську владу й віру близнюками. У зороастрійській державі горіли три великі вогні,
        і той, що належав царям і воїнам, Адур-Гушнасп, зберігали тут, біля глибокого джерельного озера на вершині
        пагорба. Його ім’я стоїть на глиняних відбитках печаток, знайдених у руїнах. Кажуть, що після коронації царі
        приходили сюди пішки. У 620-х роках, у відповідь на сплюндрування персами Єрусалима, святиню зруйнував імператор
        Іраклій. Та війна виснажила обидві імперії, і не минуло й тридцяти років, як арабські війська поклали край владі
        Сасанідів.
    lookFor:
      en: >-
        The brick piers of the fire temple lie north of the lake; the tall broken wall nearby was reused in a Mongol
        summer palace.
      uk: >-
        Цегляні опори храму вогню стоять на північ від озера; високий уламок стіни поруч увійшов згодом до монгольського
        літнього палацу.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Many governments advise against all travel to Iran, where war broke out in February 2026 and foreigners risk
          arbitrary detention.
        uk: >-
          Уряди багатьох країн застерігають від будь-яких поїздок до Ірану: у лютому 2026 року там спалахнула війна, а
          іноземцям загрожує свавільне затримання.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Takht-e Soleyman”'
        url: https://whc.unesco.org/en/list/1077
      - kind: secondary
        citation: 'Wikipedia contributors, “Takht-e Soleymān”'
        url: https://en.wikipedia.org/wiki/Takht-e_Soleym%C4%81n
    works: [daryaee-2009]
    images:
      - file: takht-e-soleyman.webp
        credit: Elaheabed
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Takhte_Soleyman_%285%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Takhte_Soleyman_%285%29.jpg?width=1280
  - id: sarvestan-monument
    title: { en: Sarvestan Palace, uk: Сарвестанський палац }
    locality: { en: Fars, uk: Фарс }
    date: { en: c. 7th–9th centuries, uk: бл. VII–IX ст. }
    country: IR
    kind: iwan
    backdrop: desert
    lat: 29.19556
    lng: 53.23083
    role:
      en: >-
        Alone on a plain south-east of Shiraz stands a summary of what Sasanian builders handed on. One element is the
        iwan, a vaulted hall open at one end. The other is the dome set over a square room by means of squinches, small
        arches thrown across the corners. Nearly every great Iranian mosque would be composed of these two parts. The
        building was long shown as a hunting lodge of the 5th-century king Bahram Gur. Radiocarbon dates from its
        timbers point instead to the time of the Arab conquest and after, when masons went on building as they had under
        the kings.
      uk: >-
        На рівнині на південний схід від Шираза самотньо стоїть споруда, у якій зібрано головне зі спадку сасанідських
        будівничих. Перший складник — айван, склепінчаста зала, відкрита з одного боку. Другий — купол, поставлений над
        квадратним приміщенням за допомогою тромпів, малих арок, перекинутих через кути. З цих двох частин
        складатиметься майже кожна велика іранська мечеть. Будівлю довго вважали мисливським палацом царя V століття
        Бахрама Гура. Проте радіовуглецеві дати її деревини вказують на добу арабського завоювання й пізніші часи, коли
        муляри й далі будували так, як за царів.
    lookFor:
      en: >-
        Stand under the broken main dome and see how the corners of the square room turn into a circle of brick.
      uk: >-
        Станьте під проваленим головним куполом і простежте, як кути квадратної зали переходять у цегляне коло.
    uncertainty:
      level: disputed
      note:
        en: >-
          Traditionally called a Sasanian palace, it has been reinterpreted as a Zoroastrian fire temple of the early
          Islamic period. Its function is still unsettled.
        uk: >-
          Споруду традиційно називають сасанідським палацом, але тлумачать і як зороастрійський храм вогню
          ранньоісламської доби. Її призначення остаточно не з’ясовано.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Many governments advise against all travel to Iran, where war broke out in February 2026 and foreigners risk
          arbitrary detention.
        uk: >-
          Уряди багатьох країн застерігають від будь-яких поїздок до Ірану: у лютому 2026 року там спалахнула війна, а
          іноземцям загрожує свавільне затримання.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Sassanid Archaeological Landscape of Fars Region”'
        url: https://whc.unesco.org/en/list/1568
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, no. 522588456'
        url: https://pleiades.stoa.org/places/522588456
      - kind: secondary
        citation: 'Wikipedia contributors, “Sarvestan Palace”'
        url: https://en.wikipedia.org/wiki/Sarvestan_Palace
    images:
      - file: sarvestan-monument.webp
        credit: Erik Albers
        license: CC BY 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Sarvestan_Palace_front.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Sarvestan_Palace_front.JPG?width=1280
  - id: arg-e-bam
    title: { en: Arg-e Bam, uk: Цитадель Арг-е Бам }
    locality: { en: Bam, uk: Бам }
    date: { en: Mainly 7th–19th centuries, uk: Переважно VII–XIX ст. }
    country: IR
    kind: citadel
    backdrop: desert
    lat: 29.11686
    lng: 58.36848
    role:
      en: >-
        The Arab conquest joined Iran to a market that reached from Spain to the Indus, and its towns boomed. Bam, on
        the desert road to the east, lived on underground channels, or qanats, that watered its date palms and cotton.
        By the 10th century geographers were praising its impregnable citadel and its cloth, which sold as far away as
        Egypt. Islam spread gradually through such places, while Persian remained the language of the street. The walled
        town, constantly renewed in mud brick, was inhabited into the 19th century, with the governor above and the
        bazaar below.
      uk: >-
        Арабське завоювання долучило Іран до ринку, що простягався від Іспанії до Інду, і його міста розквітли. Бам,
        розташований на пустельній дорозі на схід, жив завдяки підземним каналам, кяризам, які напували фінікові пальми
        й бавовник. У X столітті географи вже вихваляли його неприступну цитадель і тканини, що їх продавали аж у
        Єгипті. Іслам поширювався в таких місцях поступово, а мовою вулиці лишалася перська. В обмурованому місті, яке
        раз у раз поновлювали із сирцю, жили ще в XIX столітті: намісник нагорі, базар унизу.
    lookFor:
      en: >-
        Walk up the bazaar street and compare the smooth rebuilt walls with the shattered quarters on either side.
      uk: >-
        Ідучи базарною вулицею, порівняйте гладенькі відбудовані стіни зі зруйнованими кварталами обабіч.
    reconstruction:
      en: >-
        The earthquake of December 2003, which killed more than 26,000 people, levelled most of the site. The gate, main
        street and citadel have been largely rebuilt since.
      uk: >-
        Землетрус у грудні 2003 року, що забрав понад 26 тисяч життів, зруйнував більшу частину пам’ятки. Відтоді браму,
        головну вулицю й цитадель значною мірою відбудовано.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Many governments advise against all travel to Iran, where war broke out in February 2026 and foreigners risk
          arbitrary detention.
        uk: >-
          Уряди багатьох країн застерігають від будь-яких поїздок до Ірану: у лютому 2026 року там спалахнула війна, а
          іноземцям загрожує свавільне затримання.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Bam and its Cultural Landscape”'
        url: https://whc.unesco.org/en/list/1208
      - kind: secondary
        citation: 'Wikipedia contributors, “Arg-e Bam”'
        url: https://en.wikipedia.org/wiki/Arg-e_Bam
    images:
      - file: arg-e-bam.webp
        credit: Arteen Arakel Lalabekyan
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Wiki_Loves_Monuments_2018_Iran_-_Kerman_-_Anar_-_Arg-e_Bam_-_Picture_11.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Wiki_Loves_Monuments_2018_Iran_-_Kerman_-_Anar_-_Arg-e_Bam_-_Picture_11.jpg?width=1280
  - id: gonbad-e-qabus
    title: { en: Gonbad-e Qabus, uk: Вежа Гонбад-е Кабус }
    date: { en: 1006–1007, uk: 1006–1007 }
    country: IR
    kind: minaret
    backdrop: hills
    lat: 37.25812
    lng: 55.16899
    role:
      en: >-
        As the caliphs of Baghdad weakened, Iranian princes took power again and traced their pedigrees to the ancient
        kings. Qabus ibn Wushmgir, who ruled the south-eastern shore of the Caspian, was a poet, an astrologer and a
        patron of the scientist al-Biruni, and so cruel that his officers deposed him. He built his tomb in his
        lifetime: a shaft of plain fired brick more than fifty metres high. Its inscription is in Arabic but gives the
        year twice, by the Muslim calendar and by the old Persian solar one. In the same years Ferdowsi was finishing
        the Shahnameh, the Book of Kings.
      uk: >-
        Коли багдадські халіфи ослабли, владу знову перебрали іранські князі, які виводили свій рід від давніх царів.
        Кабус ібн Вушмгір, володар південно-східного узбережжя Каспію, був поетом, астрологом, покровителем ученого
        аль-Біруні й людиною такою жорстокою, що його скинули власні воєначальники. Гробницю він збудував за життя: це
        стовп із гладкої випаленої цегли заввишки понад п’ятдесят метрів. Напис на ній арабський, але рік подано двічі,
        за мусульманським календарем і за давнім перським сонячним. У ті самі роки Фірдоусі завершував «Шахнаме», Книгу
        царів.
    lookFor:
      en: >-
        Between the ten sharp flanges, two bands of brick lettering are the only ornament on the shaft.
      uk: >-
        Єдина оздоба вежі — два пояси цегляних літер між десятьма гострими ребрами.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Many governments advise against all travel to Iran, where war broke out in February 2026 and foreigners risk
          arbitrary detention.
        uk: >-
          Уряди багатьох країн застерігають від будь-яких поїздок до Ірану: у лютому 2026 року там спалахнула війна, а
          іноземцям загрожує свавільне затримання.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Gonbad-e Qābus”'
        url: https://whc.unesco.org/en/list/1398
      - kind: secondary
        citation: 'Wikipedia contributors, “Gonbad-e Qabus (tower)”'
        url: https://en.wikipedia.org/wiki/Gonbad-e_Qabus_(tower)
    images:
      - file: gonbad-e-qabus.webp
        credit: Lars Holmer
        license: CC BY 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Gonbad_Kavus%2C_Golestan_Province%2C_Iran_-_panoramio.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Gonbad_Kavus%2C_Golestan_Province%2C_Iran_-_panoramio.jpg?width=1280
  - id: jameh-mosque-isfahan
    title: { en: Jameh Mosque of Isfahan, uk: П’ятнична мечеть Ісфагана }
    date: { en: From c. 771; domes 1086–1089, uk: Від бл. 771; куполи 1086–1089 }
    country: IR
    kind: iwan
    backdrop: desert
    lat: 32.66972
    lng: 51.68528
    role:
      en: >-
        The Seljuk Turks conquered Iran in the 11th century and left its government to Persians. The greatest of these,
        the vizier Nizam al-Mulk, wrote a manual teaching his sultan to rule like a Sasanian king. In 1086–1087 he
        inserted a huge brick dome into Isfahan’s old columned mosque; his rival Taj al-Mulk promptly built a smaller
        and finer one at the other end. In the next century four iwans were raised around the court. Forms once used for
        palaces and fire temples had become the standard plan of the Iranian mosque.
      uk: >-
        Тюрки-сельджуки завоювали Іран в XI столітті, а врядування полишили персам. Найвидатніший із них, візир Нізам
        аль-Мульк, написав для свого султана настанову, як правити за прикладом сасанідських царів. У 1086–1087 роках
        він вбудував у стару колонну мечеть Ісфагана величезний цегляний купол; його суперник Тадж аль-Мульк одразу звів
        на протилежному кінці менший і довершеніший. У наступному столітті довкола двору постали чотири айвани. Форми,
        що колись служили палацам і храмам вогню, стали звичним планом іранської мечеті.
    lookFor:
      en: >-
        In the north dome chamber, follow the lines of bare brick from the floor up to the five-pointed star in the
        vault.
      uk: >-
        У північній купольній залі простежте лінії голої цегли від підлоги до п’ятипроменевої зірки у склепінні.
    access:
      asOf: '2026-10'
      note:
        en: >-
          UNESCO confirmed war damage to the mosque in March 2026. Many governments advise against all travel to Iran.
        uk: >-
          У березні 2026 року в ЮНЕСКО підтвердили, що мечеть пошкоджено внаслідок війни. Уряди багатьох країн
          застерігають від будь-яких поїздок до Ірану.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Masjed-e Jāmé of Isfahan”'
        url: https://whc.unesco.org/en/list/1397
      - kind: secondary
        citation: 'Wikipedia contributors, “Jameh Mosque of Isfahan”'
        url: https://en.wikipedia.org/wiki/Jameh_Mosque_of_Isfahan
    works: [morgan-1988]
    images:
      - file: jameh-mosque-isfahan.webp
        credit: Diego Delso
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Gran_Mezquita_de_Isfah%C3%A1n%2C_Isfah%C3%A1n%2C_Ir%C3%A1n%2C_2016-09-20%2C_DD_23.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Gran_Mezquita_de_Isfah%C3%A1n%2C_Isfah%C3%A1n%2C_Ir%C3%A1n%2C_2016-09-20%2C_DD_23.jpg?width=1280
  - id: alamut-castle
    title: { en: Alamut Castle, uk: Фортеця Аламут }
    locality: { en: Alborz Mountains, uk: Гори Ельбурс }
    date: { en: 1090–1256, uk: 1090–1256 }
    country: IR
    kind: ruins
    backdrop: mountains
    lat: 36.44472
    lng: 50.58611
    role:
      en: >-
        In 1090 the Ismaili preacher Hasan-i Sabbah took this rock by converting its garrison, and from it he defied the
        Seljuks for thirty-four years. Too few to meet armies in the field, his followers killed commanders and
        ministers with the knife, and claimed Nizam al-Mulk among their first victims. A term of abuse for the sect gave
        Europe the word “assassin”. The drugged youths and pleasure garden of Marco Polo’s tale are legend; the real
        castle had cisterns, storerooms and a library in which the astronomer Nasir al-Din Tusi worked. It surrendered
        to the Mongols in 1256.
      uk: >-
        У 1090 році ісмаїлітський проповідник Хасан ібн Саббах заволодів цією скелею, навернувши її залогу, і тридцять
        чотири роки протистояв звідси Сельджукам. Його послідовників було замало для відкритого бою, тож вони вбивали
        воєначальників і візирів кинджалами, а однією з перших своїх жертв називали Нізам аль-Мулька. Лайливе прізвисько
        секти дало Європі слово «асасин». Одурманені юнаки й сад насолод з оповіді Марко Поло — легенда; у справжній
        фортеці були цистерни, комори й бібліотека, де працював астроном Насир ад-Дін Тусі. У 1256 році Аламут здався
        монголам.
    lookFor:
      en: >-
        At the top of the steep climb, find the cisterns cut into the rock that let the garrison outlast sieges.
      uk: >-
        Здолавши крутий підйом, знайдіть висічені в скелі цистерни, завдяки яким залога витримувала облоги.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Many governments advise against all travel to Iran, where war broke out in February 2026 and foreigners risk
          arbitrary detention.
        uk: >-
          Уряди багатьох країн застерігають від будь-яких поїздок до Ірану: у лютому 2026 року там спалахнула війна, а
          іноземцям загрожує свавільне затримання.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Alamūt Castle and Related Fortifications”'
        url: https://whc.unesco.org/en/list/1770
      - kind: secondary
        citation: 'Wikipedia contributors, “Alamut Castle”'
        url: https://en.wikipedia.org/wiki/Alamut_Castle
    works: [morgan-1988]
    images:
      - file: alamut-castle.webp
        credit: Ninara from Helsinki, Finland
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:2008iran._Iran%2C_Alamut_Castle_%282573255326%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2008iran._Iran%2C_Alamut_Castle_%282573255326%29.jpg?width=1280
  - id: soltaniyeh-dome
    title: { en: Dome of Soltaniyeh, uk: Мавзолей у Солтаніє }
    date: { en: c. 1302–1313, uk: бл. 1302–1313 }
    country: IR
    kind: mausoleum
    backdrop: hills
    lat: 36.43380
    lng: 48.79594
    role:
      en: >-
        The Mongols devastated Iran, and within three generations were among its greatest patrons. Öljeitü, a descendant
        of Genghis Khan, was baptised a Christian, tried Buddhism and then moved between Sunni and Shia Islam. On these
        summer pastures he built a capital, with his own tomb at its heart, while his vizier Rashid al-Din compiled a
        history of the world from China to the Franks. The city has all but gone. Its turquoise dome, about twenty-five
        metres across and fifty high, is an early example of the double shell later used at Samarkand and the Taj Mahal.
      uk: >-
        Монголи спустошили Іран, а за три покоління стали одними з найщедріших його меценатів. Олджейту, нащадок
        Чингісхана, був охрещений, захоплювався буддизмом, а потім вагався між сунізмом і шиїзмом. На цих літніх
        пасовищах він збудував столицю з власною гробницею посередині, тимчасом як його візир Рашид ад-Дін укладав
        історію світу від Китаю до країни франків. Від міста майже нічого не лишилося. Бірюзовий купол, близько двадцяти
        п’яти метрів у діаметрі й п’ятдесяти заввишки, є раннім зразком подвійної оболонки, яку згодом застосували в
        Самарканді й Тадж-Махалі.
    lookFor:
      en: >-
        Climb to the outer gallery, whose carved and painted vaults resemble the pages of an illuminated manuscript.
      uk: >-
        Підніміться на зовнішню галерею: її різьблені й розмальовані склепіння нагадують сторінки ілюмінованого
        рукопису.
    reconstruction:
      en: >-
        Much of the dome’s turquoise tiling is modern, laid in restorations since the 1970s.
      uk: >-
        Значна частина бірюзових кахлів купола сучасна: їх клали під час реставрацій, починаючи з 1970-х років.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Many governments advise against all travel to Iran, where war broke out in February 2026 and foreigners risk
          arbitrary detention.
        uk: >-
          Уряди багатьох країн застерігають від будь-яких поїздок до Ірану: у лютому 2026 року там спалахнула війна, а
          іноземцям загрожує свавільне затримання.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Soltaniyeh”'
        url: https://whc.unesco.org/en/list/1188
      - kind: secondary
        citation: 'Wikipedia contributors, “Dome of Soltaniyeh”'
        url: https://en.wikipedia.org/wiki/Dome_of_Soltaniyeh
    works: [morgan-1988]
    images:
      - file: soltaniyeh-dome.webp
        credit: Farzad Yousefian
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Gonbad_Soltaniye.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Gonbad_Soltaniye.jpg?width=1280
  - id: sheikh-safi-shrine-ardabil
    title: { en: Shrine of Sheikh Safi al-Din, uk: Святиня шейха Сефі ад-Діна }
    locality: { en: Ardabil, uk: Ардебіль }
    date: { en: 14th–17th centuries, uk: XIV–XVII ст. }
    country: IR
    kind: mausoleum
    backdrop: mountains
    lat: 38.24861
    lng: 48.29139
    role:
      en: >-
        Safi al-Din, who died in 1334, was a Sunni mystic respected by the Mongol court. His descendants turned his
        brotherhood into an army of Turkmen devotees, and in 1501 one of them, the fourteen-year-old Ismail, took
        Tabriz, assumed the old title of shah and declared Twelver Shiism the religion of his realm. Imposed by force at
        first, it has set Iran apart from most of its neighbours ever since. The Safavids lavished gifts on their
        ancestor’s shrine, where Ismail too is buried. The Ardabil Carpet, now in London, is thought to have been made
        for it.
      uk: >-
        Сефі ад-Дін, який помер 1334 року, був сунітським містиком, шанованим при монгольському дворі. Нащадки
        перетворили його братство на військо відданих туркоманів, і 1501 року один із них, чотирнадцятирічний Ісмаїл,
        узяв Тебриз, прийняв давній титул шаха й проголосив державною вірою шиїзм дванадцяти імамів. Спершу накинута
        силою, ця віра відтоді вирізняє Іран з-поміж більшості сусідів. Сефевіди щедро обдаровували святиню предка, де
        поховано й самого Ісмаїла. Вважають, що саме для неї виткали Ардебільський килим, який нині зберігають у
        Лондоні.
    lookFor:
      en: >-
        The sheikh’s round tomb tower is covered with the word “Allah”, repeated in turquoise brick.
      uk: >-
        Круглу вежу над могилою шейха вкриває слово «Аллах», багато разів викладене бірюзовою цеглою.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Many governments advise against all travel to Iran, where war broke out in February 2026 and foreigners risk
          arbitrary detention.
        uk: >-
          Уряди багатьох країн застерігають від будь-яких поїздок до Ірану: у лютому 2026 року там спалахнула війна, а
          іноземцям загрожує свавільне затримання.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Sheikh Safi al-din Khānegāh and Shrine Ensemble in Ardabil”'
        url: https://whc.unesco.org/en/list/1345
      - kind: secondary
        citation: 'Wikipedia contributors, “Sheikh Safi al-Din Khānegāh and Shrine Ensemble”'
        url: https://en.wikipedia.org/wiki/Sheikh_Safi_al-Din_Kh%C4%81neg%C4%81h_and_Shrine_Ensemble
    works: [morgan-1988, amanat-2017]
    images:
      - file: sheikh-safi-shrine-ardabil.webp
        credit: MAF70
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Sheikh_Safi_Al_Din_Ardabili_Tomb.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Sheikh_Safi_Al_Din_Ardabili_Tomb.jpg?width=1280
  - id: ali-qapu-isfahan
    title: { en: Ali Qapu Palace, uk: Палац Алі-Капу }
    locality: { en: Isfahan, uk: Ісфаган }
    date: { en: c. 1590–1644, uk: бл. 1590–1644 }
    country: IR
    kind: courtyard-palace
    backdrop: desert
    lat: 32.65714
    lng: 51.67667
    role:
      en: >-
        Shah Abbas I broke the power of the Turkmen chiefs who had made his dynasty, built an army of converted slaves
        from the Caucasus and paid for it with a royal monopoly on silk. In 1598 he moved the capital to Isfahan. Its
        new square, more than half a kilometre long, put the bazaar at one end, the mosque at the other and the king in
        between. Ali Qapu began as the gate to his gardens and grew upwards into a palace. From the columned terrace,
        added under Abbas II, the court watched polo and parades with its foreign guests.
      uk: >-
        Шах Аббас I зламав силу туркоманських вождів, які привели його династію до влади, створив військо з навернених
        кавказьких невільників і оплачував його з царської монополії на шовк. У 1598 році він переніс столицю до
        Ісфагана. На новій площі завдовжки понад пів кілометра з одного кінця був базар, з другого мечеть, а між ними
        шах. Алі-Капу спершу був брамою до його садів, а потім виріс угору й став палацом. З колонної тераси, доданої за
        Аббаса II, двір разом із чужоземними гостями дивився на гру в поло й паради.
    lookFor:
      en: >-
        In the music room on the top floor, the plaster vaults are pierced with niches shaped like flasks and vases.
      uk: >-
        У музичній залі на верхньому поверсі гіпсові склепіння прорізано нішами у формі карафок і ваз.
    access:
      asOf: '2026-10'
      note:
        en: >-
          War damage to the palace was reported in March 2026. Many governments advise against all travel to Iran.
        uk: >-
          У березні 2026 року повідомляли, що палац пошкоджено внаслідок війни. Уряди багатьох країн застерігають від
          будь-яких поїздок до Ірану.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Meidan Emam, Esfahan”'
        url: https://whc.unesco.org/en/list/115
      - kind: secondary
        citation: 'Wikipedia contributors, “Ali Qapu”'
        url: https://en.wikipedia.org/wiki/Ali_Qapu
    works: [amanat-2017, morgan-1988]
    images:
      - file: ali-qapu-isfahan.webp
        credit: Amir Pashaei
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%C4%80l%C4%AB_Q%C4%81p%C5%AB_in_golden_time.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%C4%80l%C4%AB_Q%C4%81p%C5%AB_in_golden_time.jpg?width=1280
  - id: shah-mosque-isfahan
    title: { en: Shah Mosque, uk: Шахська мечеть }
    locality: { en: Isfahan, uk: Ісфаган }
    date: { en: 1611 – c. 1630, uk: 1611 – бл. 1630 }
    country: IR
    kind: iwan
    backdrop: desert
    lat: 32.65481
    lng: 51.67778
    role:
      en: >-
        The first Safavids had been revered by their soldiers as almost divine. Abbas preferred the steadier support of
        Shia jurists, and this mosque, begun in 1611, presented him as the guardian of orthodox worship. It also drew
        Friday crowds from the old Seljuk centre to his new bazaar. He was in a hurry: the portal is in slow, hand-cut
        tile mosaic, but most of the interior uses square tiles painted in several colours at once. Even so he died in
        1629 before it was complete. Since the revolution of 1979 its official name has been the Imam Mosque.
      uk: >-
        Перших Сефевідів їхні вояки шанували майже як богів. Аббас волів мати надійнішу опору в шиїтських правниках, і
        ця мечеть, закладена 1611 року, показувала його охоронцем правовірного богослужіння. А ще вона переманювала
        п’ятничні натовпи зі старого сельджуцького центру до його нового базару. Шах поспішав: портал укрито копіткою
        мозаїкою з вирізаних уручну шматочків, а більшу частину інтер’єру — квадратними кахлями, розписаними відразу
        кількома барвами. Та все одно він помер 1629 року, не дочекавшись завершення. Після революції 1979 року її
        офіційно називають мечеттю Імама.
    lookFor:
      en: >-
        Just inside the portal, the passage turns you through about 45 degrees, from the line of the square to the
        direction of Mecca.
      uk: >-
        Одразу за порталом прохід повертає приблизно на 45 градусів, від осі площі в бік Мекки.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Many governments advise against all travel to Iran, where war broke out in February 2026 and foreigners risk
          arbitrary detention.
        uk: >-
          Уряди багатьох країн застерігають від будь-яких поїздок до Ірану: у лютому 2026 року там спалахнула війна, а
          іноземцям загрожує свавільне затримання.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Meidan Emam, Esfahan”'
        url: https://whc.unesco.org/en/list/115
      - kind: secondary
        citation: 'Wikipedia contributors, “Shah Mosque (Isfahan)”'
        url: https://en.wikipedia.org/wiki/Shah_Mosque_(Isfahan)
    works: [amanat-2017, morgan-1988]
  - id: golestan-palace-tehran
    title: { en: Golestan Palace, uk: Палац Голестан }
    locality: { en: Tehran, uk: Тегеран }
    date: { en: Mainly 19th century, uk: Переважно XIX ст. }
    country: IR
    kind: courtyard-palace
    backdrop: mountains
    lat: 35.67972
    lng: 51.42028
    role:
      en: >-
        The Qajars made Tehran their capital in 1786 and staged the old kingship with care: Fath-Ali Shah’s marble
        throne is carried by sculpted figures, like those at Persepolis. But they lost the Caucasus to Russia and sold
        concessions to British speculators. Naser al-Din Shah, a keen photographer who toured Europe three times,
        rebuilt the palace with mirrored halls and a clock tower. Ten years after his assassination, mass protests
        forced his son to grant a parliament in 1906. The Pahlavis, who replaced the dynasty in 1925, still came here to
        be crowned, until the monarchy itself fell in 1979.
      uk: >-
        Каджари зробили Тегеран столицею 1786 року й дбайливо відтворювали образ давньої царської влади: мармуровий трон
        Фатх-Алі-шаха тримають різьблені постаті, як у Персеполі. Проте Кавказ вони втратили у війнах із Росією, а
        британським ділкам продавали концесії. Насер ад-Дін-шах, завзятий фотограф, який тричі об’їхав Європу,
        перебудував палац, додавши дзеркальні зали й годинникову вежу. Через десять років після його вбивства, у
        1906-му, масові протести змусили його сина погодитися на парламент. Пахлаві, що заступили Каджарів 1925 року, ще
        коронувалися тут, аж поки 1979-го впала сама монархія.
    lookFor:
      en: >-
        Among the pink and yellow flowers of the courtyard tiles, look for little landscapes in the European manner.
      uk: >-
        Серед рожевих і жовтих квітів на кахлях двору пошукайте маленькі краєвиди в європейській манері.
    access:
      asOf: '2026-10'
      note:
        en: >-
          An air strike nearby damaged the palace’s windows, woodwork and mirrored halls at the start of the 2026 war.
          Many governments advise against all travel to Iran.
        uk: >-
          На початку війни 2026 року авіаудар поблизу пошкодив вікна, дерев’яне оздоблення та дзеркальні зали палацу.
          Уряди багатьох країн застерігають від будь-яких поїздок до Ірану.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Golestan Palace”'
        url: https://whc.unesco.org/en/list/1422
      - kind: secondary
        citation: 'Wikipedia contributors, “Golestan Palace”'
        url: https://en.wikipedia.org/wiki/Golestan_Palace
    works: [amanat-2017]
