# yaml-language-server: $schema=./collection.schema.json
id: kyivan-rus
order: 1
tier: free
title: { en: Kyivan Rus’, uk: Київська Русь }
era: { en: 882–1340, uk: 882–1340 }
region: { en: Ukraine and Poland, uk: Україна й Польща }
hue: 215
cover: saint-sophia-kyiv
intro:
  en: >-
    In 988 a prince of Kyiv had his thunder god dragged to the Dnipro and thrown in. Within fifty years the descendants
    of river traders, who had burnt their dead under mounds, were hiring mosaicists from Constantinople and keeping
    libraries. How did it happen so fast, and what was left when the Mongols had passed? Rus’ was built of timber, and
    almost all of that has gone. What remains is earthworks, caves and a few dozen brick churches, many disguised by
    later centuries. This journey reads them alongside the chronicles, from pagan graves to Yaroslav’s capital, north to
    its rival Chernihiv, and west to the kingdom that outlived Kyiv’s fall by a century.
  uk: >-
    988 року київський князь звелів стягнути свого бога-громовержця до Дніпра й кинути у воду. За пів століття нащадки
    річкових купців, які спалювали небіжчиків і насипали над ними кургани, вже запрошували мозаїстів із Константинополя
    та збирали бібліотеки. Чому це сталося так швидко і що вціліло після монголів? Русь будувалася з дерева, і майже все
    це зникло. Лишилися вали, печери та кілька десятків мурованих храмів, часто невпізнанних під пізнішими шатами. Ця
    подорож веде до них із літописом у руках: від язичницьких могил до Ярославової столиці, на північ, до її суперника
    Чернігова, і на захід, до королівства, яке пережило падіння Києва на ціле століття.
chapters:
  - id: from-mounds-to-baptism
    title: { en: From burial mounds to baptism, uk: Від курганів до хрещення }
    summary:
      en: >-
        Scandinavian warbands and Slavic communities build a state on the river road to Constantinople. Then Volodymyr
        takes the emperor’s sister and the emperor’s faith.
      uk: >-
        Скандинавські дружини та слов’янські громади творять державу на річковому шляху до Константинополя. А тоді
        Володимир одружується із сестрою імператора і приймає його віру.
    places:
      - askolds-grave-kyiv
      - black-grave-chernihiv
      - bohyt-hillfort
      - chersonesus
      - church-of-the-tithes-kyiv
  - id: kyiv-of-yaroslav
    title: { en: Kyiv of Yaroslav and his heirs, uk: Київ Ярослава та його нащадків }
    summary:
      en: >-
        Yaroslav the Wise gives his capital a Saint Sophia and a Golden Gate, as Constantinople has. His descendants
        compete for the city, and each branch of the family leaves a monastery.
      uk: >-
        Ярослав Мудрий дає своїй столиці Софію та Золоті ворота, як у Константинополі. Його нащадки змагаються за місто,
        і кожна гілка роду лишає тут свій монастир.
    places:
      - saint-sophia-kyiv
      - golden-gate-kyiv
      - near-caves-kyiv-pechersk-lavra
      - saint-michaels-golden-domed-kyiv
      - saviour-at-berestove-kyiv
      - saint-cyrils-kyiv
  - id: chernihiv
    title: { en: 'Chernihiv, the rival city', uk: 'Чернігів, місто-суперник' }
    summary:
      en: >-
        The second city of Rus’ had its own dynasty and its own builders. A short walk here covers two centuries of
        architecture, from Byzantine import to local invention.
      uk: >-
        Друге місто Русі мало власну династію і власних будівничих. Коротка прогулянка тут охоплює два століття
        архітектури: від візантійських запозичень до місцевих винаходів.
    places:
      - transfiguration-cathedral-chernihiv
      - saint-anthonys-caves-chernihiv
      - borys-and-hlib-cathedral-chernihiv
      - piatnytska-church-chernihiv
  - id: halych-and-volhynia
    title: { en: Halych and Volhynia, uk: Галич і Волинь }
    summary:
      en: >-
        As Kyiv weakens, power gathers in the west, among salt roads and Catholic neighbours. Here a prince of Rus’
        survives the Mongols and accepts a crown from the pope.
      uk: >-
        Київ слабне, а сила зосереджується на заході, серед соляних шляхів і сусідів-католиків. Тут руський князь
        вистоює після монгольської навали та приймає корону від папи.
    places:
      - dormition-cathedral-volodymyr
      - saint-panteleimon-halych
      - tustan
      - wysoka-gorka-chelm
      - high-castle-lviv
bibliography:
  primary-chronicle:
    kind: primary
    citation: 'Samuel H. Cross and Olgerd P. Sherbowitz-Wetzor (trans.), The Russian Primary Chronicle: Laurentian Text (Mediaeval Academy of America, 1953)'
  galician-volynian-chronicle:
    kind: primary
    citation: 'George A. Perfecky (trans.), The Hypatian Codex, Part Two: The Galician-Volynian Chronicle (Wilhelm Fink Verlag, 1973)'
  franklin-shepard-1996:
    kind: secondary
    citation: 'Simon Franklin and Jonathan Shepard, The Emergence of Rus, 750–1200 (Longman, 1996)'
  dimnik-2003:
    kind: secondary
    citation: 'Martin Dimnik, The Dynasty of Chernigov, 1146–1246 (Cambridge University Press, 2003)'
  dimnik-2016:
    kind: secondary
    citation: 'Martin Dimnik, Power Politics in Kievan Rus’: Vladimir Monomakh and His Dynasty, 1054–1246 (PIMS, 2016)'
  karger-1958:
    kind: archaeological
    citation: 'Mikhail Karger, Древний Киев (1958–1961)'
places:
  - id: askolds-grave-kyiv
    title: { en: Askold’s Grave, uk: Аскольдова могила }
    locality: { en: Kyiv, uk: Київ }
    date: { en: 882; church 1810, uk: 882; церква 1810 }
    country: UA
    kind: domed-church
    backdrop: hills
    lat: 50.44389
    lng: 30.55139
    role:
      en: >-
        The story of the dynasty opens with a murder. In 882, says the Primary Chronicle, Oleh came down the Dnipro with
        warriors hidden in his boats, posed as a merchant and invited Kyiv’s rulers, Askold and Dir, to the shore. He
        showed them the boy Ihor, son of Rurik, told them they were no princes, and had them killed. Askold was buried
        on this hill, and Oleh declared Kyiv the mother of the towns of Rus’. A church of Saint Nicholas later marked
        the grave, which has led some to think Askold died a Christian. The present rotunda dates from 1810.
      uk: >-
        Історія династії починається з убивства. 882 року, оповідає «Повість минулих літ», Олег спустився Дніпром,
        сховавши воїнів у човнах, назвався купцем і покликав на берег київських володарів Аскольда й Діра. Він показав
        їм малого Ігоря, Рюрикового сина, заявив, що вони не князі, і звелів обох убити. Аскольда поховали на цій горі,
        а Київ Олег проголосив матір’ю городів руських. Згодом на могилі стала церква Святого Миколая, тому дехто
        вважає, що Аскольд помер християнином. Теперішню ротонду зведено 1810 року.
    lookFor:
      en: >-
        Look down through the trees to the Dnipro: whoever held these bluffs could stop every boat bound for
        Constantinople.
      uk: >-
        Погляньте крізь дерева на Дніпро: хто володів цими кручами, міг спинити кожен човен на шляху до Константинополя.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The site is traditional and no grave has been identified. The chronicle was compiled more than two centuries
          later, and its early dates are unreliable.
        uk: >-
          Місце вказує лише традиція, самого поховання не виявлено. Літопис укладено понад два століття по тому, і його
          ранні дати ненадійні.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Russian missiles and drones strike Kyiv often and many governments advise against travel, so check opening
          hours and take shelter during alerts.
        uk: >-
          Росія часто б’є по Києву ракетами й дронами, і чимало урядів радять утриматися від поїздок, тож уточнюйте
          години роботи, а під час тривоги йдіть в укриття.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Askold’s Grave”'
        url: https://en.wikipedia.org/wiki/Askold%27s_Grave
    works: [primary-chronicle, franklin-shepard-1996]
  - id: black-grave-chernihiv
    title: { en: Black Grave, uk: Чорна могила }
    locality: { en: Chernihiv, uk: Чернігів }
    date: { en: Late 10th century, uk: Кінець X ст. }
    country: UA
    kind: mound
    backdrop: hills
    lat: 51.48747
    lng: 31.29397
    role:
      en: >-
        On the eve of Christianity, a lord of Chernihiv was burnt on a pyre with his horses, mail and swords, and a
        mound some eleven metres high was heaped over the ashes. Dmytro Samokvasov opened it in 1872–1873. He found
        Byzantine gold coins, a small bronze figure often taken for Thor, and two aurochs drinking horns mounted in
        silver worked in the manner of the steppe. One funeral had drawn on Scandinavia, Constantinople and the nomad
        world at once. No chronicle mentions the dead man, although he was buried like a prince.
      uk: >-
        Напередодні хрещення чернігівського володаря спалили на вогнищі разом із кіньми, кольчугами й мечами, а над
        попелом насипали курган заввишки близько одинадцяти метрів. У 1872–1873 роках його розкопав Дмитро Самоквасов.
        Він знайшов візантійські золоті монети, бронзову фігурку, в якій часто вбачають Тора, і два турячі роги для
        пиття, окуті сріблом у степовому стилі. В одному похороні зійшлися Скандинавія, Константинополь і світ
        кочовиків. Жоден літопис не згадує небіжчика, хоча ховали його по-князівському.
    lookFor:
      en: >-
        Walk round the foot of the mound to judge how much earth was carried here by hand for a single funeral.
      uk: >-
        Обійдіть курган, щоб оцінити, скільки землі наносили сюди вручну задля одного похорону.
    uncertainty:
      level: uncertain
      note:
        en: >-
          Nobody knows who was buried here, or how many people. Prince Chornyi, the supposed founder of the city,
          belongs to legend.
        uk: >-
          Невідомо, кого і скількох людей тут поховано. Князь Чорний, нібито засновник міста, — постать легендарна.
    access:
      asOf: '2025-12'
      note:
        en: >-
          The Chernihiv region borders Russia and comes under frequent drone and missile attack; many governments advise
          against all travel.
        uk: >-
          Чернігівщина межує з Росією і часто зазнає ударів дронів і ракет; чимало урядів радять утриматися від
          будь-яких поїздок.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Black Grave”'
        url: https://en.wikipedia.org/wiki/Black_Grave
    works: [franklin-shepard-1996]
  - id: bohyt-hillfort
    title: { en: Bohyt Hillfort, uk: Городище Богит }
    locality: { en: Medobory Nature Reserve, uk: Заповідник «Медобори» }
    date: { en: 10th–13th centuries, uk: X–XIII ст. }
    country: UA
    kind: mound
    backdrop: forest
    lat: 49.18333
    lng: 26.16667
    role:
      en: >-
        The gods of Rus’ are known mostly from the Christians who overthrew them, so any trace of their worship is
        fought over. In 1848 a limestone pillar with four faces under one hat was pulled from the river Zbruch; it is
        now in Kraków. In 1984 Iryna Rusanova and Borys Tymoshchuk excavated this wooded summit nearby and reported a
        stone platform ringed by eight pits, with a square socket at its centre. They concluded that the idol had stood
        here, and that people went on sacrificing in these hills for more than two centuries after Kyiv was baptised.
      uk: >-
        Про богів Русі ми знаємо переважно від християн, які їх повалили, тож довкола кожного сліду давнього культу
        точаться суперечки. 1848 року зі Збруча витягли вапняковий стовп із чотирма обличчями під однією шапкою; нині
        він у Кракові. 1984 року Ірина Русанова й Борис Тимощук розкопали цю лісисту вершину неподалік і описали
        кам’яний майданчик в оточенні восьми ям із квадратним заглибленням посередині. Вони дійшли висновку, що ідол
        стояв саме тут, а жертви на цих пагорбах приносили ще понад два століття після хрещення Києва.
    lookFor:
      en: >-
        Trace the low stone ramparts under the trees, which ring the summit and divide it into separate enclosures.
      uk: >-
        Простежте під деревами невисокі кам’яні вали, що оперізують вершину й ділять її на окремі майданчики.
    uncertainty:
      level: disputed
      note:
        en: >-
          Critics see an ordinary fortified settlement here and no sanctuary. Some also argue that the Zbruch idol was
          carved in the 19th century.
        uk: >-
          Критики бачать тут звичайне укріплене поселення, а не святилище. Дехто також доводить, що Збруцького ідола
          витесали в XIX столітті.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts. The pin is approximate and lies in a nature reserve; arrange a visit with its
          office.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги. Позначка приблизна й розташована в природному
          заповіднику; про відвідини домовляйтеся з його адміністрацією.
    sources:
      - kind: secondary
        citation: 'Wikidata contributors, item Q2267559'
        url: https://www.wikidata.org/wiki/Q2267559
    works: [franklin-shepard-1996]
  - id: chersonesus
    title: { en: Chersonesus (Korsun), uk: Херсонес (Корсунь) }
    locality: { en: Sevastopol, uk: Севастополь }
    date: { en: 5th century BCE–14th century CE, uk: V ст. до н. е. – XIV ст. н. е. }
    country: UA
    kind: colonnade
    backdrop: coast
    lat: 44.61135
    lng: 33.49251
    role:
      en: >-
        This Greek city was already some fourteen centuries old, and Byzantium’s chief outpost north of the Black Sea,
        when Volodymyr of Kyiv besieged it. In the chronicle’s account, a man named Anastas shot an arrow into his camp
        with a message telling him where to cut the water pipes. Volodymyr’s price for returning the city was Anna,
        sister of Emperor Basil II, who badly needed Rus’ troops against a rebellion. The emperor’s price was baptism.
        The prince went home with a bride born in the purple, priests, the relics of Saint Clement and four bronze
        horses.
      uk: >-
        Цьому грецькому місту, головному форпосту Візантії на північ від Чорного моря, було вже близько чотирнадцяти
        століть, коли його обложив Володимир Київський. За літописом, корсунянин Анастас пустив у його табір стрілу з
        підказкою, де перекопати водогін. За повернення міста Володимир зажадав руки Анни, сестри імператора Василія II,
        якому конче потрібне було руське військо проти заколотників. Імператор натомість зажадав хрещення. Додому князь
        повернувся з багрянородною дружиною, священниками, мощами святого Климента й чотирма бронзовими кіньми.
    lookFor:
      en: >-
        Find the remains of the baptistery beside the great Uvarov Basilica, one of the places proposed for Volodymyr’s
        baptism.
      uk: >-
        Знайдіть залишки хрещальні біля великої Уваровської базиліки: це одне з гаданих місць хрещення Володимира.
    uncertainty:
      level: disputed
      note:
        en: >-
          Whether Volodymyr was baptised here or earlier, in or near Kyiv, was already argued in the chronicler’s day.
          The siege is variously dated to 988 or 989.
        uk: >-
          Чи Володимир охрестився тут, чи раніше, у Києві або поблизу нього, сперечалися ще за часів літописця. Облогу
          датують 988 або 989 роком.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Crimea is Ukrainian territory occupied by Russia since 2014: governments advise against all travel, and
          entering through Russia breaks Ukrainian law. The occupation authorities have built a large complex over part
          of the ancient suburb.
        uk: >-
          Крим — територія України, окупована Росією від 2014 року: уряди застерігають від будь-яких поїздок, а в’їзд
          через Росію порушує українське законодавство. Окупаційна влада звела великий комплекс на частині давнього
          передмістя.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Ancient City of Tauric Chersonese and its Chora”'
        url: https://whc.unesco.org/en/list/1411
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, place 226564'
        url: https://pleiades.stoa.org/places/226564
      - kind: secondary
        citation: 'Wikipedia contributors, “Chersonesus”'
        url: https://en.wikipedia.org/wiki/Chersonesus
    works: [primary-chronicle, franklin-shepard-1996]
    images:
      - file: chersonesus.webp
        credit: Dmitry A. Mottl
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Chersonesos_columns.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Chersonesos_columns.jpg?width=1280
  - id: church-of-the-tithes-kyiv
    title: { en: Church of the Tithes, uk: Десятинна церква }
    locality: { en: Kyiv, uk: Київ }
    date: { en: 989–996, uk: 989–996 }
    country: UA
    kind: ruins
    backdrop: hills
    lat: 50.45772
    lng: 30.51744
    role:
      en: >-
        Back from Korsun, Volodymyr sent for Greek masons and raised the first great masonry church in Rus’, assigning
        it a tenth of his revenues. In a town of log houses it had marble, mosaic floors and painted walls. Anastas, the
        man with the arrow, was put in charge, and both Volodymyr and Anna were buried inside. The church also saw the
        end of the age it began. In December 1240, as Batu Khan’s army broke into the city, people climbed on to its
        vaults with their belongings, and the chronicle says the walls fell under the weight.
      uk: >-
        Повернувшись із Корсуня, Володимир закликав грецьких майстрів, звів перший великий мурований храм Русі й віддав
        на нього десятину своїх прибутків. Серед дерев’яного міста постала будівля з мармуром, мозаїчною підлогою та
        розписами. Опікуватися нею доручили тому самому Анастасові, який пустив стрілу; тут поховали і Володимира, і
        Анну. Церква побачила й кінець доби, яку розпочала. У грудні 1240 року, коли військо Батия вдерлося до міста,
        люди з пожитками збилися на її склепіннях, і, за літописом, стіни завалилися під їхньою вагою.
    lookFor:
      en: >-
        Pace the stone outline beside the National Museum of the History of Ukraine, which marks the plan of the buried
        foundations.
      uk: >-
        Пройдіть уздовж кам’яного контуру біля Національного музею історії України: він позначає план фундаментів, що
        лежать під землею.
    uncertainty:
      level: uncertain
      note:
        en: >-
          Only foundations survive, and they allow very different reconstructions, from a domed basilica to a church
          with many domes.
        uk: >-
          Збереглися лише фундаменти, які допускають дуже різні реконструкції: від купольної базиліки до багатобанного
          храму.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Russian missiles and drones strike Kyiv often and many governments advise against travel, so check opening
          hours and take shelter during alerts.
        uk: >-
          Росія часто б’є по Києву ракетами й дронами, і чимало урядів радять утриматися від поїздок, тож уточнюйте
          години роботи, а під час тривоги йдіть в укриття.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Church of the Tithes”'
        url: https://en.wikipedia.org/wiki/Church_of_the_Tithes
    works: [primary-chronicle, karger-1958]
  - id: saint-sophia-kyiv
    title: { en: Saint Sophia Cathedral, uk: Софійський собор }
    locality: { en: Kyiv, uk: Київ }
    date: { en: 11th century, uk: XI ст. }
    country: UA
    kind: domed-church
    backdrop: hills
    lat: 50.45278
    lng: 30.51444
    role:
      en: >-
        The name was borrowed from Constantinople’s Great Church, and so were the craftsmen. Under thirteen domes they
        laid mosaics, of which some 260 square metres survive, and painted the prince’s family in procession in the
        nave. This was the seat of the metropolitan of Rus’ and the place where Yaroslav the Wise deposited the books
        his scribes had copied. His daughters married the kings of France, Norway and Hungary; he was buried here in
        1054. The white and green exterior is Cossack Baroque, but inside the 11th century is nearly whole, down to the
        prayers and complaints scratched in the plaster.
      uk: >-
        Назву запозичили у Великої церкви Константинополя, звідти ж прибули й майстри. Під тринадцятьма банями вони
        виклали мозаїки, з яких уціліло близько 260 квадратних метрів, а в центральній наві зобразили ходу княжої
        родини. Тут була кафедра митрополита Русі, сюди Ярослав Мудрий передав книги, переписані його писцями. Його
        доньки стали королевами Франції, Норвегії та Угорщини; самого князя поховали тут 1054 року. Біло-зелені шати
        собору — це козацьке бароко, проте всередині XI століття збереглося майже цілим, аж до молитов і скарг,
        видряпаних на тиньку.
    lookFor:
      en: >-
        After the mosaic Virgin Orans in the apse, climb the stair tower to find frescoes of the hippodrome of
        Constantinople.
      uk: >-
        Оглянувши мозаїчну Оранту в апсиді, підніміться сходовою вежею до фресок із константинопольським іподромом.
    uncertainty:
      level: disputed
      note:
        en: >-
          The chronicles credit Yaroslav, under 1017 or 1037. Some researchers argue from graffiti that Volodymyr began
          the church in 1011; many specialists reject that reading.
        uk: >-
          Літописи приписують заснування Ярославові під 1017 або 1037 роком. Частина дослідників на підставі графіті
          доводить, що храм заклав Володимир 1011 року; багато фахівців це заперечує.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Russian missiles and drones strike Kyiv often and many governments advise against travel, so check opening
          hours and take shelter during alerts. A blast in June 2025 brought down part of the cornice of the main apse.
        uk: >-
          Росія часто б’є по Києву ракетами й дронами, і чимало урядів радять утриматися від поїздок, тож уточнюйте
          години роботи, а під час тривоги йдіть в укриття. У червні 2025 року вибухова хвиля обвалила частину карниза
          головної апсиди.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Kyiv: Saint-Sophia Cathedral and Related Monastic Buildings, Kyiv-Pechersk Lavra”'
        url: https://whc.unesco.org/en/list/527
      - kind: secondary
        citation: 'Wikipedia contributors, “Saint Sophia Cathedral, Kyiv”'
        url: https://en.wikipedia.org/wiki/Saint_Sophia_Cathedral,_Kyiv
    works: [primary-chronicle, karger-1958]
    images:
      - file: saint-sophia-kyiv.webp
        credit: Rbrechko
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:80-391-0151_Kyiv_St.Sophia%27s_Cathedral_RB_18_2_%28cropped%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/80-391-0151_Kyiv_St.Sophia%27s_Cathedral_RB_18_2_%28cropped%29.jpg?width=1280
  - id: golden-gate-kyiv
    title: { en: Golden Gate, uk: Золоті ворота }
    locality: { en: Kyiv, uk: Київ }
    date: { en: c. 1037, uk: бл. 1037 }
    country: UA
    kind: gate
    backdrop: hills
    lat: 50.44833
    lng: 30.51306
    role:
      en: >-
        Yaroslav enclosed a city several times the size of his father’s with about three and a half kilometres of earth
        rampart, packed into oak frames. Its ceremonial entrance took the name of the gate through which emperors rode
        in triumph into Constantinople. Above the passage stood a church of the Annunciation, so that, as the preacher
        Ilarion explained, the archangel’s greeting to Mary would be addressed to the city too. The gate decayed after
        the Mongol siege, was buried in earth in the 18th century, and was dug out again in 1832.
      uk: >-
        Ярослав обвів місто, у кілька разів більше за батькове, валом завдовжки близько трьох із половиною кілометрів,
        насипаним на дубових клітях. Парадний в’їзд дістав назву брами, крізь яку імператори з тріумфом вступали до
        Константинополя. Над проїздом стояла церква Благовіщення, щоб, як пояснював проповідник Іларіон, архангелове
        вітання Марії стосувалося й міста. Після монгольської облоги ворота занепали, у XVIII столітті їх засипали
        землею, а 1832 року знову розкопали.
    lookFor:
      en: >-
        Go inside to see the two original walls, where rough stone alternates with thin bricks set in pink mortar.
      uk: >-
        Зайдіть усередину до двох автентичних стін, у яких дикий камінь чергується з тонкою плінфою на рожевому розчині.
    reconstruction:
      en: >-
        Everything seen from the street is a pavilion of 1982, built over the ruins. No image of the intact gate exists,
        so its form is conjectural.
      uk: >-
        Усе, що видно з вулиці, — павільйон, зведений над руїнами 1982 року. Зображень неушкоджених воріт немає, тому
        його форми гіпотетичні.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Russian missiles and drones strike Kyiv often and many governments advise against travel, so check opening
          hours and take shelter during alerts.
        uk: >-
          Росія часто б’є по Києву ракетами й дронами, і чимало урядів радять утриматися від поїздок, тож уточнюйте
          години роботи, а під час тривоги йдіть в укриття.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Golden Gate, Kyiv”'
        url: https://en.wikipedia.org/wiki/Golden_Gate,_Kyiv
    works: [primary-chronicle, karger-1958]
    images:
      - file: golden-gate-kyiv.webp
        credit: George Chernilevsky
        license: Public domain
        sourceUrl: https://commons.wikimedia.org/wiki/File:Golden_Gate_Kiev_2018_G1.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Golden_Gate_Kiev_2018_G1.jpg?width=1280
  - id: near-caves-kyiv-pechersk-lavra
    title: { en: Near Caves of the Lavra, uk: Ближні печери лаври }
    locality: { en: Kyiv, uk: Київ }
    date: { en: 11th century, uk: XI ст. }
    country: UA
    kind: cave
    backdrop: hills
    lat: 50.43400
    lng: 30.56140
    role:
      en: >-
        Many monasteries were founded by princes with silver and gold, the chronicle remarks, but this one by tears and
        fasting. Antonii, a man from Liubech who had taken his vows on Mount Athos, settled in a cave above the Dnipro
        around 1051. When disciples gathered, he withdrew to the next hill and dug again, beginning these passages.
        Under Abbot Feodosii the community adopted a rule from Constantinople, and it went on to supply bishops to all
        Rus’. Among the dead venerated here are the physician Ahapit, the icon painter Alipii and Nestor, the
        traditional author of the Primary Chronicle.
      uk: >-
        Багато монастирів поставили князі сріблом і золотом, зауважує літопис, а цей постав сльозами й постом. Антоній,
        уродженець Любеча, пострижений на Афоні, оселився в печері над Дніпром близько 1051 року. Коли довкола зібралися
        учні, він усамітнився на сусідньому пагорбі й знову взявся копати, започаткувавши ці ходи. За ігумена Феодосія
        братія прийняла константинопольський устав, а згодом давала єпископів усій Русі. Серед тих, чиї мощі тут
        шанують, — лікар Агапіт, іконописець Аліпій і Нестор, якому традиція приписує «Повість минулих літ».
    lookFor:
      en: >-
        Watch for small openings in the passage walls, through which walled-in recluses received bread and water.
      uk: >-
        Шукайте у стінах маленькі віконця, крізь які замурованим затворникам подавали хліб і воду.
    access:
      asOf: '2026-02'
      note:
        en: >-
          Russian missiles and drones strike Kyiv often and many governments advise against travel, so check opening
          hours and take shelter during alerts. Closed in 2023, the caves reopened in February 2026 for groups booked in
          advance; ask the Lavra reserve before you go.
        uk: >-
          Росія часто б’є по Києву ракетами й дронами, і чимало урядів радять утриматися від поїздок, тож уточнюйте
          години роботи, а під час тривоги йдіть в укриття. Печери, зачинені 2023 року, у лютому 2026-го відкрили для
          груп за попереднім записом; перед відвідинами зверніться до заповідника.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Kyiv: Saint-Sophia Cathedral and Related Monastic Buildings, Kyiv-Pechersk Lavra”'
        url: https://whc.unesco.org/en/list/527
      - kind: secondary
        citation: 'Wikipedia contributors, “Near Caves”'
        url: https://en.wikipedia.org/wiki/Near_Caves
    works: [primary-chronicle, franklin-shepard-1996]
  - id: saint-michaels-golden-domed-kyiv
    title: { en: Saint Michael’s Monastery, uk: Михайлівський Золотоверхий монастир }
    locality: { en: Kyiv, uk: Київ }
    date: { en: 1108–1113, uk: 1108–1113 }
    country: UA
    kind: baroque-church
    backdrop: hills
    lat: 50.45556
    lng: 30.52278
    role:
      en: >-
        Yaroslav’s grandson Sviatopolk, baptised Michael, was remembered in Kyiv for profiteering in salt, and his death
        in 1113 set off a riot. He also left this church to his patron saint, by tradition the first in Rus’ with a
        gilded dome, hence the name Golden-Domed. The figures in its mosaics are slimmer and livelier than Saint
        Sophia’s, with apostles who turn to one another as they walk. The Soviet authorities demolished the church in
        the 1930s for a government centre that was never completed. The Eucharist mosaic was moved to Saint Sophia; the
        figure of Saint Demetrius went to Moscow and has not come back.
      uk: >-
        Ярославів онук Святополк, у хрещенні Михаїл, запам’ятався киянам спекуляцією сіллю, а його смерть 1113 року
        спричинила повстання. Проте саме він звів своєму небесному покровителю цей храм, за переказом, перший на Русі з
        позолоченою банею, звідки й назва Золотоверхий. Постаті на його мозаїках стрункіші й жвавіші за софійські:
        апостоли на ходу обертаються один до одного. У 1930-х радянська влада знищила собор заради урядового центру,
        якого так і не добудувала. Мозаїку «Євхаристія» перенесли до Софії, а «Дмитрія Солунського» вивезли до Москви й
        не повернули.
    lookFor:
      en: >-
        Stand at the bell tower and look down the avenue to Saint Sophia, where the rescued mosaics are kept.
      uk: >-
        Станьте біля дзвіниці й погляньте вздовж проїзду на Софію, де зберігають урятовані мозаїки.
    reconstruction:
      en: >-
        The cathedral and bell tower were destroyed in 1934–1937 and rebuilt in 1997–2000 in their 18th-century Baroque
        form.
      uk: >-
        Собор і дзвіницю знищено в 1934–1937 роках і відбудовано в 1997–2000 роках у барокових формах XVIII століття.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Russian missiles and drones strike Kyiv often and many governments advise against travel, so check opening
          hours and take shelter during alerts.
        uk: >-
          Росія часто б’є по Києву ракетами й дронами, і чимало урядів радять утриматися від поїздок, тож уточнюйте
          години роботи, а під час тривоги йдіть в укриття.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “St. Michael’s Golden-Domed Monastery”'
        url: https://en.wikipedia.org/wiki/St._Michael%27s_Golden-Domed_Monastery
    works: [primary-chronicle, karger-1958]
    images:
      - file: saint-michaels-golden-domed-kyiv.webp
        credit: Rbrechko
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:80-391-9007_Kyiv_St.Michael%27s_Golden-Domed_Monastery_RB_18.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/80-391-9007_Kyiv_St.Michael%27s_Golden-Domed_Monastery_RB_18.jpg?width=1280
  - id: saviour-at-berestove-kyiv
    title: { en: Church of the Saviour at Berestove, uk: Церква Спаса на Берестові }
    locality: { en: Kyiv, uk: Київ }
    date: { en: Early 12th century, uk: Початок XII ст. }
    country: UA
    kind: domed-church
    backdrop: hills
    lat: 50.43739
    lng: 30.55492
    role:
      en: >-
        Berestove was the princes’ country seat, where Volodymyr the Great died in 1015. A century later it had a large
        church tied to the family of Volodymyr Monomakh, whom the Kyivans called in after the riot of 1113 and who was
        among the last to hold Rus’ together. His son Yurii Dolhorukyi fought for years to win Kyiv from his base in
        distant Suzdal, died after a feast in 1157, and was buried here while the townspeople looted his palaces. Only
        the western end still stands. Metropolitan Petro Mohyla made it into a small church in the 1640s.
      uk: >-
        Берестове було заміською резиденцією князів; тут 1015 року помер Володимир Великий. Через століття в селі стояв
        великий храм, пов’язаний із родиною Володимира Мономаха, якого кияни закликали після повстання 1113 року і який
        одним з останніх тримав Русь укупі. Його син Юрій Долгорукий роками домагався Києва з далекого Суздаля, помер
        після бенкету 1157 року й був похований тут, поки містяни грабували його двори. Від давньої будівлі вціліла
        тільки західна частина. У 1640-х митрополит Петро Могила перетворив її на невелику церкву.
    lookFor:
      en: >-
        On the bare western walls every second course of brick is recessed and hidden in mortar, which produces broad
        stripes.
      uk: >-
        На відкритих західних стінах кожен другий ряд плінфи заглиблено й сховано під розчином, через що мурування
        здається смугастим.
    uncertainty:
      level: uncertain
      note:
        en: >-
          No source records the construction. It is usually assigned to Monomakh’s reign, 1113–1125, but may be somewhat
          earlier.
        uk: >-
          Джерела не згадують про будівництво. Зазвичай його відносять до княжіння Мономаха (1113–1125), але храм може
          бути дещо давнішим.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Russian missiles and drones strike Kyiv often and many governments advise against travel, so check opening
          hours and take shelter during alerts.
        uk: >-
          Росія часто б’є по Києву ракетами й дронами, і чимало урядів радять утриматися від поїздок, тож уточнюйте
          години роботи, а під час тривоги йдіть в укриття.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Kyiv: Saint-Sophia Cathedral and Related Monastic Buildings, Kyiv-Pechersk Lavra”'
        url: https://whc.unesco.org/en/list/527
      - kind: secondary
        citation: 'Wikipedia contributors, “Church of the Saviour at Berestove”'
        url: https://en.wikipedia.org/wiki/Church_of_the_Saviour_at_Berestove
    works: [dimnik-2016, karger-1958]
  - id: saint-cyrils-kyiv
    title: { en: Saint Cyril’s Church, uk: Кирилівська церква }
    locality: { en: Kyiv, uk: Київ }
    date: { en: Mid-12th century, uk: Середина XII ст. }
    country: UA
    kind: domed-church
    backdrop: hills
    lat: 50.48309
    lng: 30.47177
    role:
      en: >-
        By 1139 Kyiv was a prize that cousins took from one another by force. That year it fell to Vsevolod Olhovych of
        Chernihiv, whose family made this monastery their foothold and burial place, on the northern approach where
        armies camped before an assault. His son Sviatoslav, the grey-haired prince who laments the feuds in The Tale of
        Ihor’s Campaign, was laid here in 1194. Behind the Baroque plaster the 12th-century building is almost intact,
        with some 800 square metres of fresco. In the 1880s the young Mikhail Vrubel added paintings of his own.
      uk: >-
        До 1139 року Київ уже став здобиччю, яку родичі силою відбирали один в одного. Того року його захопив
        чернігівський князь Всеволод Ольгович. Його рід зробив своєю опорою та усипальницею цей монастир на північних
        підступах, де війська ставали табором перед штурмом. 1194 року тут поховали Всеволодового сина Святослава, того
        сивого князя, що оплакує усобиці у «Слові о полку Ігоревім». Під бароковим тиньком майже повністю збереглася
        будівля XII століття з приблизно 800 квадратними метрами фресок. У 1880-х свої розписи додав молодий Михайло
        Врубель.
    lookFor:
      en: >-
        In the narthex, find the angel of the Last Judgement rolling up the sky like a scroll.
      uk: >-
        У нартексі знайдіть ангела зі сцени Страшного суду, який згортає небо в сувій.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Russian missiles and drones strike Kyiv often and many governments advise against travel, so check opening
          hours and take shelter during alerts.
        uk: >-
          Росія часто б’є по Києву ракетами й дронами, і чимало урядів радять утриматися від поїздок, тож уточнюйте
          години роботи, а під час тривоги йдіть в укриття.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “St. Cyril’s Monastery, Kyiv”'
        url: https://en.wikipedia.org/wiki/St._Cyril%27s_Monastery,_Kyiv
    works: [dimnik-2003, karger-1958]
  - id: transfiguration-cathedral-chernihiv
    title: { en: Transfiguration Cathedral, uk: Спасо-Преображенський собор }
    locality: { en: Chernihiv, uk: Чернігів }
    date: { en: Begun c. 1030, uk: Закладено бл. 1030 }
    country: UA
    kind: domed-church
    backdrop: hills
    lat: 51.48903
    lng: 31.30778
    role:
      en: >-
        For ten years Rus’ had two capitals. Mstyslav, prince of far-off Tmutorokan, defeated his brother Yaroslav at
        Lystven in 1024, and two years later they divided the realm along the Dnipro. Mstyslav settled in Chernihiv and
        began a cathedral fit for an equal. When he died after a hunt, around 1036, its walls stood as high as a man on
        horseback could reach, the chronicler says, and he was buried within them. He left no heir, and Yaroslav took
        everything. Finished in the following decades, the church rivals Saint Sophia as the oldest still standing in
        Rus’.
      uk: >-
        Десять років Русь мала дві столиці. Мстислав, князь далекої Тмуторокані, 1024 року розбив брата Ярослава під
        Лиственом, а через два роки вони поділили державу по Дніпру. Мстислав осів у Чернігові й заклав собор, гідний
        рівноправного володаря. Коли близько 1036 року він помер після ловів, стіни, каже літописець, сягали такої
        висоти, що вершник діставав рукою; там князя й поховали. Спадкоємця він не лишив, і все перейшло до Ярослава.
        Добудований у наступні десятиліття, храм змагається із Софією за звання найдавнішого з уцілілих на Русі.
    lookFor:
      en: >-
        Compare the two western towers: the left one held the 11th-century stair, while its twin and both spires were
        added in the 1790s.
      uk: >-
        Порівняйте дві західні вежі: у лівій ще в XI столітті були сходи, а праву й обидва шпилі додали в 1790-х.
    access:
      asOf: '2025-12'
      note:
        en: >-
          The Chernihiv region borders Russia and comes under frequent drone and missile attack; many governments advise
          against all travel.
        uk: >-
          Чернігівщина межує з Росією і часто зазнає ударів дронів і ракет; чимало урядів радять утриматися від
          будь-яких поїздок.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Transfiguration Cathedral, Chernihiv”'
        url: https://en.wikipedia.org/wiki/Transfiguration_Cathedral,_Chernihiv
    works: [primary-chronicle, franklin-shepard-1996]
  - id: saint-anthonys-caves-chernihiv
    title: { en: Saint Anthony’s Caves, uk: Антонієві печери }
    locality: { en: Chernihiv, uk: Чернігів }
    date: { en: From c. 1069, uk: Від бл. 1069 }
    country: UA
    kind: cave
    backdrop: hills
    lat: 51.47770
    lng: 31.28406
    role:
      en: >-
        Even a hermit could be caught up in princely quarrels. In 1069 Iziaslav of Kyiv regained his throne and turned
        on Antonii, founder of the Caves Monastery, whom he suspected of favouring his rival. Iziaslav’s brother
        Sviatoslav of Chernihiv had the old monk fetched away by night. Antonii took a liking to the Boldyni Hills and
        dug a cave there, close to a field of pagan burial mounds. Chernihiv thus gained a cave monastery to match
        Kyiv’s. Some 350 metres of passages survive, although the tall underground chapels were shaped many centuries
        later.
      uk: >-
        Навіть самітник не міг уникнути княжих чвар. 1069 року Ізяслав повернув собі київський стіл і розгнівався на
        засновника Печерського монастиря Антонія, запідозривши його у прихильності до суперника. Ізяславів брат,
        чернігівський князь Святослав, звелів уночі вивезти старого ченця. Антоній уподобав Болдині гори й викопав там
        печеру, поруч із язичницькими курганами. Так Чернігів дістав печерний монастир до пари київському. Збереглося
        близько 350 метрів ходів, хоча високі підземні церкви набули свого вигляду на багато століть пізніше.
    lookFor:
      en: >-
        Stop at the little church of Saint Elijah by the entrance, a rare Rus’ church whose dome stands without any
        piers.
      uk: >-
        Затримайтеся біля маленької Іллінської церкви при вході: це рідкісний для Русі безстовпний храм.
    access:
      asOf: '2025-12'
      note:
        en: >-
          The Chernihiv region borders Russia and comes under frequent drone and missile attack; many governments advise
          against all travel.
        uk: >-
          Чернігівщина межує з Росією і часто зазнає ударів дронів і ракет; чимало урядів радять утриматися від
          будь-яких поїздок.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Saint Anthony’s Caves”'
        url: https://en.wikipedia.org/wiki/Saint_Anthony%27s_Caves
    works: [primary-chronicle, franklin-shepard-1996]
  - id: borys-and-hlib-cathedral-chernihiv
    title: { en: Cathedral of Saints Borys and Hlib, uk: Борисоглібський собор }
    locality: { en: Chernihiv, uk: Чернігів }
    date: { en: c. 1120, uk: бл. 1120 }
    country: UA
    kind: domed-church
    backdrop: hills
    lat: 51.48923
    lng: 31.30709
    role:
      en: >-
        Borys and Hlib, sons of Volodymyr, were murdered in the succession struggle of 1015 and became the first saints
        of Rus’, honoured for refusing to fight an elder brother. Their relatives, who fought constantly, competed to
        build churches to them. Prince Davyd Sviatoslavych raised this one a few steps from Chernihiv’s cathedral and
        was buried in it in 1123. It shows a new taste: one dome on a compact block of even brickwork, with half-columns
        and rows of little arches like those of Romanesque Europe. Excavation turned up limestone capitals carved with
        beasts caught in interlace.
      uk: >-
        Володимирові сини Борис і Гліб загинули в боротьбі за престол 1015 року і стали першими святими Русі: їх
        шанували за відмову підняти руку на старшого брата. Родичі, які воювали безперестанку, навперейми ставили їм
        храми. Цей собор князь Давид Святославич звів за кілька кроків від чернігівського Спаса, і 1123 року його тут
        поховали. Будівля виявляє новий смак: одна баня на компактному об’ємі з рівних рядів плінфи, півколони й
        аркатурні пояси, як у романській Європі. Під час розкопок знайдено вапнякові капітелі зі звірами в плетінці.
    lookFor:
      en: >-
        The carved capitals on the façades are copies; compare them with the excavated stonework displayed inside.
      uk: >-
        Різьблені капітелі на фасадах — копії; порівняйте їх зі знайденим різьбленням, виставленим усередині.
    reconstruction:
      en: >-
        After war damage, Mykola Kholostenko removed the Baroque additions in the 1950s and rebuilt the upper parts in
        their presumed 12th-century form.
      uk: >-
        Після воєнних руйнувань Микола Холостенко в 1950-х розібрав барокові добудови й відтворив верхні частини в
        гаданих формах XII століття.
    access:
      asOf: '2025-12'
      note:
        en: >-
          The Chernihiv region borders Russia and comes under frequent drone and missile attack; many governments advise
          against all travel.
        uk: >-
          Чернігівщина межує з Росією і часто зазнає ударів дронів і ракет; чимало урядів радять утриматися від
          будь-яких поїздок.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Boris and Gleb Cathedral, Chernihiv”'
        url: https://en.wikipedia.org/wiki/Boris_and_Gleb_Cathedral,_Chernihiv
    works: [franklin-shepard-1996, dimnik-2003]
  - id: piatnytska-church-chernihiv
    title: { en: Piatnytska Church, uk: П’ятницька церква }
    locality: { en: Chernihiv, uk: Чернігів }
    date: { en: c. 1200, uk: бл. 1200 }
    country: UA
    kind: domed-church
    backdrop: hills
    lat: 51.49249
    lng: 31.30091
    role:
      en: >-
        In Chernihiv’s marketplace, builders stopped following Byzantium. Their church of Saint Paraskeva, patron of
        trade, climbs to its dome through three tiers of arches, so that a small building seems a tower. It suggests
        where the architecture of Rus’ was heading when the Mongols took the city in 1239. For centuries the design lay
        hidden under Baroque additions, until bombing in the Second World War split the church open. The restorer Pyotr
        Baranovsky reached the ruin in 1943, recognised what the broken walls contained, and gave nearly twenty years to
        putting it back together.
      uk: >-
        На чернігівському торгу будівничі перестали наслідувати Візантію. Їхня церква Святої Параскеви П’ятниці,
        покровительки торгівлі, здіймається до бані трьома ярусами арок, тож невелика споруда здається вежею. Вона
        підказує, куди прямувала архітектура Русі, коли 1239 року місто взяли монголи. Століттями цей задум ховався під
        бароковими добудовами, аж доки бомби Другої світової війни не розкололи храм. Реставратор Петро Барановський
        дістався до руїни 1943 року, зрозумів, що приховують розбиті стіни, і майже двадцять років складав їх докупи.
    lookFor:
      en: >-
        Step back until you can see the three tiers of arches rising to the drum, then come close for the brick lattice
        patterns.
      uk: >-
        Відійдіть, щоб побачити три яруси арок, які підносяться до підбанника, а тоді роздивіться зблизька сітчасті
        візерунки з цегли.
    reconstruction:
      en: >-
        The dome, most vaults and much of the west and south walls fell in 1943. They were rebuilt by 1962 from the
        evidence of the fallen fragments.
      uk: >-
        Баня, більшість склепінь і значна частина західної та південної стін упали 1943 року. До 1962 року їх
        відбудували, спираючись на вцілілі уламки.
    access:
      asOf: '2025-12'
      note:
        en: >-
          The Chernihiv region borders Russia and comes under frequent drone and missile attack; many governments advise
          against all travel.
        uk: >-
          Чернігівщина межує з Росією і часто зазнає ударів дронів і ракет; чимало урядів радять утриматися від
          будь-яких поїздок.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Piatnytska Church, Chernihiv”'
        url: https://en.wikipedia.org/wiki/Piatnytska_Church,_Chernihiv
    works: [dimnik-2003]
  - id: dormition-cathedral-volodymyr
    title: { en: Dormition Cathedral, uk: Успенський собор }
    locality: { en: Volodymyr, uk: Володимир }
    date: { en: c. 1160, uk: бл. 1160 }
    country: UA
    kind: domed-church
    backdrop: hills
    lat: 50.84111
    lng: 24.32028
    role:
      en: >-
        Mstyslav Iziaslavych, a great-grandson of Monomakh, built this cathedral for Volhynia and then left to claim
        Kyiv. He was driven out in 1169, when a coalition of his own relatives sacked the capital, and came home to be
        buried here. His descendants made their fortune in the west instead. In 1199 his son Roman joined Volhynia to
        Halych, creating the state that would carry Rus’ into the 14th century. When Roman’s son Danylo returned after
        the Mongol assault of 1241, the chronicle says, he found nobody alive in the town and this church filled with
        the dead.
      uk: >-
        Мстислав Ізяславич, правнук Мономаха, збудував цей собор для Волині, а тоді вирушив здобувати Київ. 1169 року
        родичі спільним походом вигнали його й пограбували столицю; князь повернувся додому, і тут його поховали.
        Нащадки шукали щастя вже на заході. 1199 року його син Роман об’єднав Волинь із Галичем, створивши державу, яка
        продовжила історію Русі до XIV століття. Коли Романів син Данило повернувся після монгольського штурму 1241
        року, то, за літописом, не застав у місті нікого живого, а ця церква була повна мертвих.
    lookFor:
      en: >-
        Follow the half-columns up the walls to the rounded gables, each of which is the end of a vault.
      uk: >-
        Простежте, як півколони ведуть угору до півкруглих закомар, кожна з яких повторює обрис склепіння.
    reconstruction:
      en: >-
        The church lay partly collapsed for much of the 19th century. Its vaults, dome and façades were rebuilt in
        1896–1900 in their presumed original form.
      uk: >-
        Значну частину XIX століття храм простояв напівзруйнованим. Склепіння, баню та фасади відбудовано в 1896–1900
        роках у гаданих первісних формах.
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
        citation: 'Wikipedia contributors, “Dormition Cathedral, Volodymyr”'
        url: https://en.wikipedia.org/wiki/Dormition_Cathedral,_Volodymyr
    works: [galician-volynian-chronicle, dimnik-2016]
  - id: saint-panteleimon-halych
    title: { en: Saint Panteleimon’s Church, uk: Церква Святого Пантелеймона }
    locality: { en: 'Shevchenkove, near Halych', uk: Шевченкове поблизу Галича }
    date: { en: c. 1194, uk: бл. 1194 }
    country: UA
    kind: domed-church
    backdrop: hills
    lat: 49.13367
    lng: 24.69437
    role:
      en: >-
        Princely Halych grew rich on salt and the Dnister trade, and had dozens of churches. This is the only one still
        standing. Its plan is Orthodox, with four piers and three apses, but it is built of squared white limestone, and
        its doorway could belong to an abbey in Hungary or Poland. Those neighbours were never far away: both sent
        armies to claim Halych after Prince Roman fell in battle in 1205, leaving two small sons. The church later
        passed to the Franciscans. Its walls carry centuries of scratched names and signs, the earliest of which help to
        date it.
      uk: >-
        Княжий Галич розбагатів на солі та дністровській торгівлі й мав десятки храмів. Донині вцілів лише цей. План у
        нього православний, із чотирма стовпами й трьома апсидами, проте зведено його з тесаного білого вапняку, а
        портал міг би належати абатству в Угорщині чи Польщі. Ці сусіди завжди були поруч: обидві держави посилали
        війська здобувати Галич після того, як 1205 року князь Роман загинув у бою, лишивши двох малих синів. Згодом
        храм перейшов до францисканців. На стінах століттями видряпували імена та знаки, і найдавніші з них допомагають
        його датувати.
    lookFor:
      en: >-
        Study the west portal, where one pair of slender columns appears to be tied in knots.
      uk: >-
        Роздивіться західний портал, де пару тонких колонок ніби зав’язано вузлами.
    reconstruction:
      en: >-
        The church was remodelled as a basilica around 1600 and shelled in the First World War. The present dome and
        roofline are a conjectural restoration of 1998.
      uk: >-
        Близько 1600 року храм перебудували на базиліку, а в Першу світову він потерпів від обстрілів. Теперішні баня й
        завершення стін — гіпотетична реставрація 1998 року.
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
        citation: 'Wikipedia contributors, “St. Pantaleon Church, Shevchenkove”'
        url: https://en.wikipedia.org/wiki/St._Pantaleon_Church,_Shevchenkove
    works: [galician-volynian-chronicle, dimnik-2016]
  - id: tustan
    title: { en: Tustan Rock Fortress, uk: Наскельна фортеця Тустань }
    locality: { en: Urych, uk: Урич }
    date: { en: c. 12th–16th centuries, uk: бл. XII–XVI ст. }
    country: UA
    kind: rock-cut
    backdrop: mountains
    lat: 49.19142
    lng: 23.40952
    role:
      en: >-
        The timber architecture of Rus’ has vanished, but here it left a mould. To guard a route by which salt crossed
        the Carpathians, carpenters wedged a fortress and toll post between sandstone crags, cutting a groove or socket
        for every beam. The wood rotted; about four thousand cuttings remain. From 1971 the architect Mykhailo Rozhko
        measured them, often hanging from a rope, and worked out walls, towers and living quarters five storeys high.
        His drawings are the best guide we have to the kind of stronghold that the Galician chronicle mentions on almost
        every page.
      uk: >-
        Дерев’яна архітектура Русі зникла, але тут вона лишила відбиток. Щоб стерегти шлях, яким через Карпати возили
        сіль, теслі вбудували між пісковиковими скелями фортецю з митницею, видовбавши паз або вруб для кожної колоди.
        Дерево зотліло, а близько чотирьох тисяч слідів збереглося. Від 1971 року архітектор Михайло Рожко обмірював їх,
        часто висячи на мотузці, і зрештою відтворив на папері стіни, вежі та п’ятиповерхове житло. Його креслення
        найкраще показують, якими були твердині, що їх галицький літопис згадує чи не на кожній сторінці.
    lookFor:
      en: >-
        Follow the vertical grooves up the rock faces: each marks where a log wall met the stone, and how high it rose.
      uk: >-
        Простежте вертикальні пази на скелях: кожен показує, де дерев’яна стіна прилягала до каменю і якої висоти
        сягала.
    uncertainty:
      level: uncertain
      note:
        en: >-
          Rozhko dated the first fortress to the 9th century, but most finds are later and the earliest written mentions
          belong to the 14th.
        uk: >-
          Рожко датував першу фортецю IX століттям, проте більшість знахідок пізніші, а найдавніші писемні згадки
          належать до XIV століття.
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
        citation: 'Wikipedia contributors, “Fortress of Tustan”'
        url: https://en.wikipedia.org/wiki/Fortress_of_Tustan
    works: [galician-volynian-chronicle]
    images:
      - file: tustan.jpg
        credit: Zysko serhii
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%D0%93%D0%BE%D1%80%D0%BE%D0%B4%D0%B8%D1%89%D0%B5_%D0%BB%D1%96%D1%82%D0%BE%D0%BF%D0%B8%D1%81%D0%BD%D0%BE%D0%B3%D0%BE_%D0%BC%D1%96%D1%81%D1%82%D0%B0._%D0%A2%D1%83%D1%81%D1%82%D0%B0%D0%BD%D1%8C._Panorama.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%D0%93%D0%BE%D1%80%D0%BE%D0%B4%D0%B8%D1%89%D0%B5_%D0%BB%D1%96%D1%82%D0%BE%D0%BF%D0%B8%D1%81%D0%BD%D0%BE%D0%B3%D0%BE_%D0%BC%D1%96%D1%81%D1%82%D0%B0._%D0%A2%D1%83%D1%81%D1%82%D0%B0%D0%BD%D1%8C._Panorama.jpg?width=1280
  - id: wysoka-gorka-chelm
    title: { en: King Danylo’s Residence, uk: Резиденція короля Данила }
    locality: { en: Chełm, uk: Холм }
    date: { en: 13th century, uk: XIII ст. }
    country: PL
    kind: mound
    backdrop: hills
    lat: 51.13258
    lng: 23.47940
    role:
      en: >-
        Danylo noticed this hill, now called Wysoka Górka, while hunting, his chronicler says, and made it his capital,
        Kholm. He invited Germans, Poles and craftsmen fleeing the Mongols, and built a church with stained glass and a
        floor of copper and tin that shone like a mirror. The town escaped the fate of Kyiv, yet Danylo still had to
        kneel before Batu Khan and drink fermented mare’s milk. In 1253 he accepted a crown from the pope, hoping for a
        crusade that never came. He was buried in Kholm in 1264. Polish archaeologists have uncovered his palace walls
        inside the mound.
      uk: >-
        Данило, оповідає його літописець, нагледів цю гору, теперішню Високу Гірку, на ловах і зробив її своєю столицею,
        Холмом. Він закликав німців, поляків і ремісників, що тікали від монголів, та збудував церкву з вітражами й
        підлогою з міді та олова, яка блищала, мов дзеркало. Місто уникло долі Києва, однак Данилові таки довелося стати
        на коліна перед Батиєм і пити кумис. 1253 року він прийняв корону від папи, сподіваючись на хрестовий похід,
        якого не дочекався. 1264 року короля поховали в Холмі. У товщі пагорба польські археологи відкрили мури його
        палацу.
    lookFor:
      en: >-
        From the mound, look across to the Baroque basilica, which stands on the site of the cathedral where Danylo was
        buried.
      uk: >-
        З пагорба погляньте на барокову базиліку: вона стоїть на місці собору, де поховали Данила.
    sources:
      - kind: secondary
        citation: 'Wikidata contributors, item Q9380218'
        url: https://www.wikidata.org/wiki/Q9380218
    works: [galician-volynian-chronicle]
  - id: high-castle-lviv
    title: { en: High Castle, uk: Високий замок }
    locality: { en: Lviv, uk: Львів }
    date: { en: 13th–14th centuries, uk: XIII–XIV ст. }
    country: UA
    kind: ruins
    backdrop: hills
    lat: 49.84833
    lng: 24.03889
    role:
      en: >-
        Lviv enters the chronicle in passing: around 1256 a fire at Kholm could be seen even from here. Named after
        Danylo’s son Lev, the town beneath this hill became the chief seat of the kingdom of Rus’, with Armenian and
        German quarters. The end came in 1340, when the last ruler, Yurii II, was poisoned. Within weeks Casimir III of
        Poland had seized the timber castle and carried off its treasury, including two crowns. He later rebuilt it in
        stone. Poland kept Halychyna and Lithuania took Volhynia, dividing the inheritance for the next two centuries.
      uk: >-
        Уперше літопис згадує Львів мимохідь: близько 1256 року пожежу Холма було видно навіть звідси. Назване на честь
        Данилового сина Лева, місто під цією горою стало головним осередком Руського королівства, з вірменською та
        німецькою дільницями. Кінець настав 1340 року, коли отруїли останнього володаря, Юрія II. За кілька тижнів
        польський король Казимир III захопив дерев’яний замок і вивіз скарбницю, зокрема дві корони. Згодом він
        відбудував твердиню з каменю. Галичина дісталася Польщі, Волинь — Литві, і цей поділ спадщини зберігався два
        століття.
    lookFor:
      en: >-
        Find the single stretch of wall below the summit, a remnant of the later Polish castle; the viewing mound above
        it was begun in 1869.
      uk: >-
        Знайдіть під вершиною єдиний уламок муру, що лишився від пізнішого польського замку; оглядовий курган над ним
        почали насипати 1869 року.
    uncertainty:
      level: disputed
      note:
        en: >-
          Historians disagree on whether Danylo or Lev founded Lviv, and on which of these hills carried the first
          princely fort.
        uk: >-
          Історики сперечаються, хто заснував Львів, Данило чи Лев, і на якому з цих пагорбів стояв перший княжий замок.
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
        citation: 'UNESCO World Heritage Centre, “L’viv – the Ensemble of the Historic Centre”'
        url: https://whc.unesco.org/en/list/865
      - kind: secondary
        citation: 'Wikipedia contributors, “Lviv High Castle”'
        url: https://en.wikipedia.org/wiki/Lviv_High_Castle
    works: [galician-volynian-chronicle]
    images:
      - file: high-castle-lviv.jpg
        credit: Viacheslav Galievskyi
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Lviv-park_Vysokyi_zamok-ruins_of_castle.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Lviv-park_Vysokyi_zamok-ruins_of_castle.jpg?width=1280
