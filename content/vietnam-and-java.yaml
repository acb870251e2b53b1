# yaml-language-server: $schema=./collection.schema.json
id: vietnam-and-java
order: 24
tier: premium
title: { en: Kingdoms of Vietnam and Java, uk: Царства В’єтнаму та Яви }
era: { en: 4th–19th centuries, uk: IV–XIX ст. }
region: { en: Vietnam and Indonesia, uk: В’єтнам та Індонезія }
hue: 170
cover: borobudur
intro:
  en: >-
    Ships sailing between India and China had to wait months for the monsoon to turn, and ideas came ashore while they
    waited. The Chams of the Vietnamese coast and the kings of Java chose Shiva, the Buddha and Sanskrit. The Vietnamese
    of the Red River, after a thousand years of Chinese rule, kept China’s script and examinations and used them to stay
    independent. None of them simply copied: India has nothing like Borobudur. These kingdoms traded, intermarried and
    raided one another, and all three saw off the armies of Kublai Khan. This journey crosses the sea between them to
    see what each made of its borrowings, and which survived.
  uk: >-
    Кораблі на шляху між Індією та Китаєм місяцями чекали зміни мусону, і тим часом на берег сходили ідеї. Чами на
    в’єтнамському узбережжі й царі Яви обрали Шиву, Будду та санскрит. В’єтнамці з долини Червоної річки після тисячі
    років китайського панування зберегли китайське письмо й іспити та скористалися ними, щоб лишитися незалежними. Ніхто
    з них не обмежився наслідуванням: нічого подібного до Боробудуру в Індії немає. Ці держави торгували, родичалися й
    воювали між собою, і всі три дали відсіч військам Хубілая. Подорож перетинає море між ними, щоб показати, що кожна
    зробила із запозиченого і яка з них вистояла.
chapters:
  - id: champa
    title: { en: 'Champa: towers by the sea', uk: 'Чампа: вежі над морем' }
    summary:
      en: >-
        A string of river-mouth kingdoms grows rich on passing ships and raises brick towers to Hindu gods. For five
        centuries it fights a losing contest with its northern neighbour.
      uk: >-
        Низка царств у гирлах річок багатіє на морській торгівлі та зводить цегляні вежі індуїстським богам. П’ять
        століть вона змагається з північним сусідом і зрештою програє.
    places: [my-son-sanctuary, po-nagar, po-klong-garai, vijaya-citadel]
  - id: sailendra-and-mataram
    title: { en: Sailendra and Mataram, uk: Шайлендри й Матарам }
    summary:
      en: >-
        In about two hundred years, the rice plains of Central Java pay for some of the largest Buddhist and Hindu
        temples ever built. Then the court moves east.
      uk: >-
        За якихось двісті років коштом рисових рівнин Центральної Яви постають одні з найбільших буддійських та
        індуїстських храмів світу. Потім двір переїжджає на схід.
    places: [candi-arjuna-dieng, borobudur, ratu-boko, prambanan]
  - id: dai-viet
    title: { en: Đại Việt, uk: Дайв’єт }
    summary:
      en: >-
        Free of China from the 10th century, Vietnamese rulers build a capital, a civil service and a school of Buddhism
        of their own. They have to defend them more than once.
      uk: >-
        Звільнившись від Китаю в X столітті, в’єтнамські володарі створюють власну столицю, чиновництво й школу
        буддизму. Боронити все це доводиться не раз.
    places: [thang-long-imperial-citadel, temple-of-literature-hanoi, yen-tu, ho-dynasty-citadel]
  - id: singhasari-and-majapahit
    title: { en: Singhasari and Majapahit, uk: Сінгасарі й Маджапахіт }
    summary:
      en: >-
        East Java’s kings worship Shiva and the Buddha together and claim tribute from across the archipelago. As the
        ports turn to Islam, the old religion withdraws to the mountains.
      uk: >-
        Царі Східної Яви шанують Шиву разом із Буддою і вимагають данини з усього архіпелагу. Коли порти приймають
        іслам, давня віра відступає в гори.
    places: [candi-singhasari, trowulan-museum, candi-penataran, candi-sukuh]
  - id: nguyen-lords-and-emperors
    title: { en: Nguyễn lords and emperors, uk: Князі та імператори Нгуєн }
    summary:
      en: >-
        On land that once was Cham, one family builds a state and eventually unites Vietnam. Its independence lasts some
        eighty years.
      uk: >-
        На колишніх чамських землях один рід будує державу і зрештою об’єднує В’єтнам. Незалежною його імперія лишається
        близько вісімдесяти років.
    places: [thien-mu-pagoda, japanese-bridge-hoi-an, hue-imperial-city, tomb-of-tu-duc]
bibliography:
  desawarnana:
    kind: primary
    citation: 'Mpu Prapanca (trans. S. Robson), Desawarnana (Nagarakretagama) (1995)'
  hardy-2009:
    kind: archaeological
    citation: 'Andrew Hardy et al. (eds.), Champa and the Archaeology of Mỹ Sơn (Vietnam) (NUS Press, 2009)'
  miksic-1990:
    kind: secondary
    citation: 'John Miksic, Borobudur: Golden Tales of the Buddhas (Periplus, 1990)'
  taylor-2013:
    kind: secondary
    citation: 'K. W. Taylor, A History of the Vietnamese (Cambridge University Press, 2013)'
  kinney-klokke-kieven:
    kind: archaeological
    citation: 'Ann R. Kinney et al., Worshiping Siva and Buddha: The Temple Art of East Java (University of Hawai’i Press, 2003)'
  coedes-1968:
    kind: secondary
    citation: 'George Cœdès, The Indianized States of Southeast Asia (University of Hawaii Press, 1968)'
places:
  - id: my-son-sanctuary
    title: { en: Mỹ Sơn Sanctuary, uk: Святилище Мішон }
    locality: { en: Near Hội An, uk: поблизу Хойана }
    date: { en: 4th–13th centuries, uk: IV–XIII ст. }
    country: VN
    kind: jungle-ruins
    backdrop: mountains
    lat: 15.76324
    lng: 108.12445
    role:
      en: >-
        Around 400 a king named Bhadravarman gave this valley to Shiva for ever, and had the gift recorded in Sanskrit.
        His people, the Chams, were seafarers who spoke a language related to Malay. Their kingdom here followed one
        river, with a port at the mouth, a capital upstream and this sanctuary under a holy mountain. After fire
        destroyed the first temple, kings rebuilt in brick and kept adding towers until the 13th century. French
        scholars counted about seventy buildings. In August 1969 American bombers struck the valley, then a guerrilla
        base, and the tallest tower was reduced to a heap.
      uk: >-
        Близько 400 року цар Бхадраварман навічно подарував цю долину Шиві й звелів записати дарчу санскритом. Його
        піддані, чами, були мореплавцями й говорили мовою, спорідненою з малайською. Їхнє тутешнє царство тяглося вздовж
        однієї річки: порт у гирлі, столиця вище за течією і це святилище під священною горою. Коли перший храм згорів,
        царі відбудували його з цегли й додавали нові вежі аж до XIII століття. Французькі дослідники нарахували близько
        сімдесяти споруд. У серпні 1969 року долину, де тоді була партизанська база, розбомбила американська авіація, і
        від найвищої вежі лишилася купа цегли.
    lookFor:
      en: The old bricks meet with almost no visible joint, and the ornament was carved into them after they were laid.
      uk: Давні цеглини прилягають майже без швів, а орнамент на них різьбили вже по готовій кладці.
    reconstruction:
      en: >-
        Several towers have been partly rebuilt with old and new brick by Polish, Italian and Indian teams since the
        1980s, including those of groups G and A.
      uk: >-
        Від 1980-х польські, італійські та індійські фахівці частково відбудували зі старої й нової цегли кілька веж,
        зокрема в групах G і A.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “My Son Sanctuary”'
        url: https://whc.unesco.org/en/list/949
      - kind: secondary
        citation: 'Wikipedia contributors, “Mỹ Sơn”'
        url: https://en.wikipedia.org/wiki/M%E1%BB%B9_S%C6%A1n
    works: [hardy-2009, coedes-1968]
    images:
      - file: my-son-sanctuary.webp
        credit: Chainwit.
        license: CC BY 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:2024_-_M%E1%BB%B9_S%C6%A1n_Group_B%2C_C_and_D_-_img_23.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2024_-_M%E1%BB%B9_S%C6%A1n_Group_B%2C_C_and_D_-_img_23.jpg?width=1280
  - id: po-nagar
    title: { en: Po Nagar, uk: По-Нагар }
    locality: { en: Nha Trang, uk: Нячанг }
    date: { en: 8th–13th centuries, uk: VIII–XIII ст. }
    country: VN
    kind: tower-temple
    backdrop: coast
    lat: 12.26528
    lng: 109.19556
    role:
      en: >-
        Champa was less a single state than a chain of harbours, and the southern one of Kauthara had its own protector,
        the Lady of the Realm. Sanskrit inscriptions call her Bhagavati and pair her with Shiva. Her hilltop temple
        could be seen from the sea, which was a risk: in 774 raiders in ships, often thought to be Javanese, burned it,
        and in the 10th century the Khmers carried off her golden statue. Each time she was restored. When Vietnamese
        settlers took the region in the 17th century they adopted her as Thiên Y A Na, and both peoples still come to
        her spring festival.
      uk: >-
        Чампа була радше ланцюгом гаваней, ніж єдиною державою, і одна з південних, Каутхара, мала власну заступницю,
        Володарку країни. Санскритські написи звуть її Бхагаваті й поєднують із Шивою. Її храм на пагорбі було видно з
        моря, що приваблювало ворогів: 774 року його спалили нападники на кораблях, яких часто вважають яванцями, а в X
        столітті кхмери вивезли золоту статую богині. Щоразу святиню відновлювали. Коли в XVII столітті край зайняли
        в’єтнамські поселенці, вони прийняли богиню під ім’ям Тхієн І А На, і на її весняне свято досі сходяться обидва
        народи.
    lookFor:
      en: Above the door of the main tower, a four-armed deity dances between two musicians.
      uk: Над входом до головної вежі між двома музиками танцює чотирируке божество.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Po Nagar”'
        url: https://en.wikipedia.org/wiki/Po_Nagar
    works: [coedes-1968, hardy-2009]
    images:
      - file: po-nagar.webp
        credit: Makarenko Sasha
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Th%C3%A1p_B%C3%A0_PONAGAR_-_panoramio.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Th%C3%A1p_B%C3%A0_PONAGAR_-_panoramio.jpg?width=1280
  - id: po-klong-garai
    title: { en: Po Klong Garai, uk: По-Клонг-Гарай }
    locality: { en: Phan Rang, uk: Фанранг }
    date: { en: c. 1300, uk: бл. 1300 }
    country: VN
    kind: tower-temple
    backdrop: hills
    lat: 11.60113
    lng: 108.94678
    role:
      en: >-
        These three towers are usually credited to Jaya Simhavarman III, who as a prince had helped to wear down a
        Mongol invasion in the 1280s. He married a Javanese princess and then, in 1306, a Vietnamese one, paying for the
        second match with two northern provinces, including the site of Huế. He died within a year, and the land was
        never recovered. The temple now bears the name of a legendary king remembered for his dams and canals. This dry
        southern region, Panduranga, kept Cham rulers until 1832, and Cham priests still open the sanctuary each autumn
        for the Kate festival.
      uk: >-
        Ці три вежі зазвичай приписують Джая Сімхаварманові III, який іще принцом у 1280-х допоміг виснажити монгольське
        військо. Він одружився з яванською принцесою, а 1306 року ще й із в’єтнамською, віддавши за другий шлюб дві
        північні провінції, зокрема землю, де нині стоїть Хюе. Не минуло й року, як цар помер, а повернути ці краї не
        вдалося. Тепер храм носить ім’я легендарного правителя, якого пам’ятають за греблі й канали. У цій посушливій
        південній області, Пандуранзі, чамські володарі трималися до 1832 року, а чамські жерці й досі щоосені
        відчиняють святилище на свято Кате.
    lookFor:
      en: A six-armed Shiva dances over the entrance, and the linga inside bears a human face, honoured as the king’s.
      uk: Над входом танцює шестирукий Шива, а лінгам усередині має людське обличчя, яке шанують як царське.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Po Klong Garai Temple”'
        url: https://en.wikipedia.org/wiki/Po_Klong_Garai_Temple
    works: [coedes-1968, hardy-2009]
  - id: vijaya-citadel
    title: { en: Citadel of Vijaya (Đồ Bàn), uk: Цитадель Віджая (Добан) }
    locality: { en: An Nhơn, uk: Анньон }
    date: { en: 11th–15th centuries, uk: XI–XV ст. }
    country: VN
    kind: tower-temple
    backdrop: hills
    lat: 13.92869
    lng: 109.07518
    role:
      en: >-
        Vijaya was the strongest Cham capital of the later centuries, and its defeat was far from inevitable. It
        outlasted Khmer and Mongol occupations. A Vietnamese king was killed attacking it in 1377, and in those same
        years Cham fleets repeatedly sacked Thăng Long, today’s Hanoi. But Đại Việt had more farmers, more officials
        and, by the next century, firearms. In 1471 Lê Thánh Tông stormed the city; his chroniclers claim that more than
        40,000 people were killed and 30,000 taken captive. Champa shrank to a southern remnant, and the coast lay open
        to Vietnamese settlement.
      uk: >-
        Віджая була наймогутнішою чамською столицею пізніх століть, і її поразка зовсім не була неминучою. Вона пережила
        кхмерську й монгольську окупації. 1377 року під її стінами загинув в’єтнамський володар, і в ті самі роки
        чамський флот не раз плюндрував Тханглонг, нинішній Ханой. Проте Дайв’єт мав більше селян, більше чиновників, а
        в наступному столітті ще й вогнепальну зброю. 1471 року Ле Тхань Тонг узяв місто штурмом; за словами його
        літописців, понад 40 тисяч людей загинуло, а 30 тисяч потрапило в полон. Від Чампи лишився уламок на півдні, і
        узбережжя відкрилося для в’єтнамських поселенців.
    lookFor:
      en: >-
        Find the Cánh Tiên tower, the one Cham building still standing inside the walls, and the two stone elephants
        nearby.
      uk: Знайдіть вежу Каньтьєн, єдину вцілілу чамську споруду в межах валів, і двох кам’яних слонів неподалік.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The Tây Sơn rebels built their own capital on the site in the 1770s, and it is unclear how much of the
          surviving ramparts is Cham. The date when Vijaya became a capital is also in doubt.
        uk: >-
          У 1770-х повстанці-тейшони збудували тут власну столицю, і неясно, яка частина вцілілих валів є чамською.
          Непевна й дата, коли Віджая стала столицею.
    access:
      asOf: '2024-12'
      note:
        en: >-
          The remains are scattered among villages and fields inside ramparts over seven kilometres round; the pin is
          approximate.
        uk: >-
          Рештки розкидано серед сіл і полів у кільці валів завдовжки понад сім кілометрів; позначка на мапі приблизна.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Vijaya (Champa)”'
        url: https://en.wikipedia.org/wiki/Vijaya_(Champa)
    works: [taylor-2013, hardy-2009]
  - id: candi-arjuna-dieng
    title: { en: Candi Arjuna, uk: Чанді Арджуна }
    locality: { en: Dieng Plateau, uk: плато Дієнг }
    date: { en: 7th–8th centuries, uk: VII–VIII ст. }
    country: ID
    kind: tower-temple
    backdrop: mountains
    lat: -7.20509
    lng: 109.90684
    role:
      en: >-
        Some of Java’s oldest stone temples stand two thousand metres up, on a cold, marshy plateau among steaming
        craters. Mountains were probably the home of ancestral spirits long before anyone here had heard of Shiva, and
        the name Dieng is usually explained as “place of the gods”. Candi Arjuna is a single small chamber under a
        tiered roof, much like the shrines of south India. There is no sign of Indian conquest or colonists: local
        chiefs chose the new religion for themselves. Within about a century, their successors would go from this to
        Borobudur. The temples’ names, taken from Mahabharata heroes, were given much later.
      uk: >-
        Одні з найдавніших кам’яних храмів Яви стоять на висоті двох тисяч метрів, на холодному заболоченому плато серед
        кратерів, що парують. Гори, ймовірно, були оселею духів предків задовго до того, як тут почули про Шиву, а назву
        Дієнг зазвичай тлумачать як «місце богів». Чанді Арджуна — це одне невелике приміщення під ярусним дахом,
        подібне до святилищ Південної Індії. Слідів індійського завоювання чи колонізації немає: місцеві вожді самі
        обрали нову віру. Десь за століття їхні наступники пройдуть шлях від цього храму до Боробудуру. Імена героїв
        «Махабхарати» храми дістали значно пізніше.
    lookFor:
      en: Low in the north wall, a stone spout carried away the water poured over the linga inside.
      uk: >-
        Унизу північної стіни є кам’яний жолоб: ним витікала вода, якою омивали лінгам усередині.
    uncertainty:
      level: uncertain
      note:
        en: >-
          No inscription names the builder or gives a date. Estimates from style range from the late 7th century to the
          late 8th.
        uk: >-
          Жоден напис не називає ні будівничого, ні дати. За стилем храм датують у межах від кінця VII до кінця VIII
          століття.
    sources:
      - kind: secondary
        citation: 'Wikidata contributors, item Q11157349'
        url: https://www.wikidata.org/wiki/Q11157349
    works: [coedes-1968, miksic-1990]
  - id: borobudur
    title: { en: Borobudur, uk: Боробудур }
    locality: { en: Central Java, uk: Центральна Ява }
    date: { en: c. 780–830, uk: бл. 780–830 }
    country: ID
    kind: stupa
    backdrop: mountains
    lat: -7.60793
    lng: 110.20384
    role:
      en: >-
        The Sailendras, “Lords of the Mountain”, were Mahayana Buddhists who dominated Central Java for less than a
        century. In that time they wrapped a hill in more than a million blocks of volcanic stone, making a monument
        with no rooms that has to be read by walking. Pilgrims circle four galleries lined with some 1,300 narrative
        panels, following the Buddha’s lives and a young man’s search for wisdom, with the view shut out. Then they
        emerge onto open round terraces, where the stories stop and seventy-two Buddhas sit half hidden in latticed
        stupas. The great stupa at the centre is sealed.
      uk: >-
        Шайлендри, «володарі гори», сповідували буддизм махаяни й панували на Центральній Яві менш ніж століття. За цей
        час вони обклали пагорб понад мільйоном блоків вулканічного каменю, створивши пам’ятку без приміщень, яку треба
        читати на ходу. Прочани обходять чотири галереї з приблизно 1300 сюжетними рельєфами про життя Будди та про
        юнака, що шукає мудрості, і краєвиду звідти не видно. А тоді виходять на відкриті круглі тераси, де оповіді
        вщухають і сидять сімдесят два будди, напівсховані в ажурних ступах. Велика ступа в центрі глухо замурована.
    lookFor:
      en: >-
        On the north side of the first gallery, in the lower row, find the outrigger ships of the kind that carried
        Java’s trade.
      uk: >-
        З північного боку першої галереї, у нижньому ряду рельєфів, знайдіть кораблі з балансирами: на таких Ява вела
        свою торгівлю.
    uncertainty:
      level: disputed
      note:
        en: >-
          No foundation inscription survives. Scholars read the monument variously as a stupa, a mandala or a dynastic
          mountain, and its design changed during construction.
        uk: >-
          Напису про заснування не збереглося. Дослідники тлумачать пам’ятку як ступу, мандалу або династичну гору; до
          того ж її задум змінювався під час будівництва.
    reconstruction:
      en: >-
        Theodoor van Erp rebuilt the round terraces in 1907–11. Indonesia and UNESCO dismantled the galleries and
        reassembled them on concrete foundations in 1973–83.
      uk: >-
        У 1907–1911 роках Теодор ван Ерп відбудував круглі тераси. У 1973–1983 роках Індонезія та ЮНЕСКО розібрали
        галереї й наново склали їх на бетонній основі.
    access:
      asOf: '2024-12'
      note:
        en: >-
          Climbing the monument needs a separate timed ticket, with a guide and special sandals. Numbers are limited, so
          book ahead.
        uk: >-
          Щоб піднятися на пам’ятку, потрібен окремий квиток на певний час; ідуть із гідом і в спеціальних сандалях.
          Кількість місць обмежена, тож бронюйте заздалегідь.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Borobudur Temple Compounds”'
        url: https://whc.unesco.org/en/list/592
      - kind: secondary
        citation: 'Wikipedia contributors, “Borobudur”'
        url: https://en.wikipedia.org/wiki/Borobudur
    works: [miksic-1990, coedes-1968]
    images:
      - file: borobudur.webp
        credit: Romain Pontida
        license: CC BY-SA 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Stuppas_at_Borobudur_temple%2C_Java%2C_Indonesia_%2848965820467%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Stuppas_at_Borobudur_temple%2C_Java%2C_Indonesia_%2848965820467%29.jpg?width=1280
  - id: ratu-boko
    title: { en: Ratu Boko, uk: Рату-Боко }
    locality: { en: Near Yogyakarta, uk: поблизу Джок’якарти }
    date: { en: 8th–9th centuries, uk: VIII–IX ст. }
    country: ID
    kind: ruins
    backdrop: hills
    lat: -7.77000
    lng: 110.48889
    role:
      en: >-
        On this plateau the passage from Buddhist to Hindu rule can be followed in writing. An inscription of 792
        records a monastery named Abhayagiri, after a famous house in Sri Lanka, founded under the Sailendras.
        Inscriptions of about 856 from the same hill celebrate a nobleman who set up lingas to Shiva. At around that
        date the Sailendras disappear from Java, and a prince of their line turns up ruling in Sumatra. Some historians
        have imagined his last stand here. The remains are unlike any temple: gateways, terraces, bathing pools and
        stone platforms for wooden halls, with a view across the plain to Mount Merapi.
      uk: >-
        На цьому плато перехід від буддійської влади до індуїстської можна простежити за написами. Один, 792 року,
        згадує заснований за Шайлендрів монастир Абхаягірі, названий на честь славетної обителі на Шрі-Ланці. Інші,
        викарбувані на тому самому пагорбі близько 856 року, славлять вельможу, який поставив лінгами Шиви. Десь тоді
        Шайлендри зникають з Яви, а принц із їхнього роду з’являється як правитель на Суматрі. Дехто з істориків
        припускав, що саме тут він дав останній бій. Руїни не схожі на храм: брами, тераси, купальні й кам’яні платформи
        для дерев’яних зал із краєвидом на рівнину та вулкан Мерапі.
    lookFor:
      en: Walk past the double gateway to the far terraces, where round and rectangular pools are cut into the bedrock.
      uk: Пройдіть від подвійної брами до дальніх терас, де у скелі висічено круглі й прямокутні басейни.
    uncertainty:
      level: disputed
      note:
        en: >-
          The site is popularly called a palace. Scholars have argued for a monastery, a fortified residence, or one and
          then the other.
        uk: >-
          У народі це місце звуть палацом. Науковці вбачають у ньому монастир, укріплену резиденцію або спершу одне, а
          потім друге.
    reconstruction:
      en: >-
        The gateways and several walls and platforms were reassembled from fallen stone, in work begun under Dutch rule
        and continued by Indonesia from 1952.
      uk: >-
        Брами, частину мурів і платформ наново склали з упалого каміння: роботи почали за нідерландського правління, а
        від 1952 року їх продовжила Індонезія.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Ratu Boko”'
        url: https://en.wikipedia.org/wiki/Ratu_Boko
    works: [coedes-1968, miksic-1990]
  - id: prambanan
    title: { en: Prambanan, uk: Прамбанан }
    locality: { en: Near Yogyakarta, uk: поблизу Джок’якарти }
    date: { en: c. 856, uk: бл. 856 }
    country: ID
    kind: tower-temple
    backdrop: mountains
    lat: -7.75200
    lng: 110.49122
    role:
      en: >-
        The Hindu kings of Mataram matched Borobudur with height. Their temple to Shiva rises 47 metres, flanked by
        towers for Brahma and Vishnu and once ringed by 224 small shrines. It is generally identified with a sanctuary
        described in an inscription of 856 and linked to King Rakai Pikatan, whose queen is thought to have been a
        Buddhist Sailendra princess; large Buddhist temples stand undisturbed next door. Its glory was short. By 929 the
        court had moved to East Java, driven perhaps by eruptions of Merapi or drawn by the sea trade, and earthquakes
        eventually brought the towers down.
      uk: >-
        Індуїстські царі Матараму відповіли на Боробудур висотою. Їхній храм Шиви здіймається на 47 метрів; обабіч
        стоять вежі Брахми й Вішну, а довкола колись було 224 малі святилища. Його зазвичай ототожнюють із храмом,
        описаним у написі 856 року, і пов’язують із царем Ракаєм Пікатаном, дружиною якого, як вважають, була буддистка
        з роду Шайлендрів; великих буддійських храмів по сусідству ніхто не чіпав. Слава тривала недовго. До 929 року
        двір перебрався на Східну Яву, чи то через виверження Мерапі, чи то заради морської торгівлі, а вежі зрештою
        повалили землетруси.
    lookFor:
      en: >-
        Follow the Ramayana clockwise from the east stair of the Shiva temple until the monkeys start building their
        causeway to Lanka.
      uk: >-
        Від східних сходів храму Шиви йдіть за годинниковою стрілкою вздовж сцен «Рамаяни», аж доки мавпи не почнуть
        мостити шлях на Ланку.
    reconstruction:
      en: >-
        The Shiva temple was reassembled between 1918 and 1953 and the other main towers by the 1990s, with repairs
        after the 2006 earthquake. Most small shrines remain in pieces.
      uk: >-
        Храм Шиви наново склали в 1918–1953 роках, інші головні вежі — до 1990-х; після землетрусу 2006 року їх
        ремонтували. Більшість малих святилищ досі лежить у руїнах.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Prambanan Temple Compounds”'
        url: https://whc.unesco.org/en/list/642
      - kind: secondary
        citation: 'Wikipedia contributors, “Prambanan”'
        url: https://en.wikipedia.org/wiki/Prambanan
    works: [coedes-1968, miksic-1990]
    images:
      - file: prambanan.webp
        credit: Jakub Hałun
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Widok_na_%C5%9Bwi%C4%85tyni%C4%99_Prambanan_na_Jawie%2C_20220818_1315_9157.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Widok_na_%C5%9Bwi%C4%85tyni%C4%99_Prambanan_na_Jawie%2C_20220818_1315_9157.jpg?width=1280
  - id: thang-long-imperial-citadel
    title: { en: Imperial Citadel of Thăng Long, uk: Імператорська цитадель Тханглонг }
    locality: { en: Hanoi, uk: Ханой }
    date: { en: From 1010, uk: від 1010 }
    country: VN
    kind: asian-gate
    backdrop: forest
    lat: 21.03752
    lng: 105.83862
    role:
      en: >-
        The first independent Vietnamese dynasties sheltered among limestone crags. In 1010 Lý Thái Tổ felt secure
        enough to move into the open delta, to the old fortress of the Chinese governors, and renamed it Thăng Long,
        “Rising Dragon”. It remained the seat of power for most of eight centuries. The Mongols occupied it three times
        in the 13th century, and each time had to withdraw. Digging for a new parliament building in 2002 exposed palace
        foundations, wells and terracotta phoenixes, dynasty upon dynasty. North Vietnam’s generals directed their war
        from a bunker a few steps behind the old throne hall.
      uk: >-
        Перші незалежні в’єтнамські династії ховалися серед вапнякових скель. 1010 року Лі Тхай То відчув достатню силу,
        щоб перебратися у відкриту дельту, до старої фортеці китайських намісників, і назвав її Тханглонг, «Дракон, що
        злітає». Вона лишалася осідком влади більшу частину наступних восьми століть. У XIII столітті монголи тричі її
        займали і щоразу мусили відступити. Розкопки на місці нового парламенту 2002 року відкрили фундаменти палаців,
        криниці й теракотових феніксів, шар за шаром, династію за династією. Генерали Північного В’єтнаму керували
        війною з бункера за кілька кроків від колишньої тронної зали.
    lookFor:
      en: Stone dragons carved in 1467 still flank the steps of the Kính Thiên hall, which the French demolished.
      uk: Кам’яні дракони 1467 року досі стережуть сходи зали Кіньтхієн, яку знесли французи.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Central Sector of the Imperial Citadel of Thang Long - Hanoi”'
        url: https://whc.unesco.org/en/list/1328
      - kind: secondary
        citation: 'Wikipedia contributors, “Imperial Citadel of Thăng Long”'
        url: https://en.wikipedia.org/wiki/Imperial_Citadel_of_Th%C4%83ng_Long
    works: [taylor-2013]
    images:
      - file: thang-long-imperial-citadel.webp
        credit: katiebordner
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Central_Sector_of_the_Imperial_Citadel_of_Thang_Long_-_Hanoi.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Central_Sector_of_the_Imperial_Citadel_of_Thang_Long_-_Hanoi.jpg?width=1280
  - id: temple-of-literature-hanoi
    title: { en: Temple of Literature, uk: Храм літератури }
    locality: { en: Hanoi, uk: Ханой }
    date: { en: '1070', uk: '1070' }
    country: VN
    kind: asian-gate
    backdrop: forest
    lat: 21.02861
    lng: 105.83556
    role:
      en: >-
        Đại Việt kept China out partly by mastering China’s methods. The annals date this temple of Confucius to 1070,
        the first examinations to 1075 and a college for the sons of the elite to the year after. The system came into
        its own under Lê Thánh Tông, the conqueror of Vijaya, who governed through scholars chosen every three years. In
        1484 he ordered the names of successful candidates cut in stone, and the first inscription declares that people
        of talent are the life force of the state. Eighty-two steles survive, recording about 1,300 graduates of
        examinations held between 1442 and 1779.
      uk: >-
        Дайв’єт стримував Китай почасти тим, що опанував його ж методи. Літописи датують цей храм Конфуція 1070 роком,
        перші іспити — 1075-м, а школу для синів знаті — наступним. Розквіту система досягла за Ле Тхань Тонга,
        завойовника Віджаї, який правив через учених, відбираючи їх що три роки. 1484 року він наказав карбувати імена
        тих, хто склав іспит, на камені, і перший напис проголошує талановитих людей життєвою силою держави. Збереглося
        вісімдесят дві стели з іменами близько 1300 лауреатів іспитів 1442–1779 років.
    lookFor:
      en: >-
        The heads of the tortoises that carry the steles were rubbed smooth by students hoping for luck, before barriers
        went up.
      uk: Голови черепах, що тримають стели, відполірували студенти, які терли їх на щастя, доки не з’явилася огорожа.
    reconstruction:
      en: >-
        The college buildings in the last courtyard were destroyed in the war with France in 1946–47; the present ones
        date from 2000. The other halls are centuries later than the foundation.
      uk: >-
        Будівлі школи в останньому дворі зруйновано під час війни з Францією в 1946–1947 роках; нинішні зведено 2000
        року. Інші зали з’явилися через кілька століть після заснування храму.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Temple of Literature, Hanoi”'
        url: https://en.wikipedia.org/wiki/Temple_of_Literature,_Hanoi
    works: [taylor-2013]
    images:
      - file: temple-of-literature-hanoi.webp
        credit: Jakub Hałun
        license: CC BY 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Third_Courtyard%2C_Temple_of_Literature%2C_Hanoi%2C_Vietnam%2C_20240123_0947_3141.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Third_Courtyard%2C_Temple_of_Literature%2C_Hanoi%2C_Vietnam%2C_20240123_0947_3141.jpg?width=1280
  - id: yen-tu
    title: { en: Mount Yên Tử, uk: Гора Єнти }
    locality: { en: Quảng Ninh Province, uk: провінція Куангнінь }
    date: { en: From 1299, uk: від 1299 }
    country: VN
    kind: pagoda
    backdrop: mountains
    lat: 21.16167
    lng: 106.71722
    role:
      en: >-
        Trần Nhân Tông led his country through the Mongol invasions of 1285 and 1288. Five years after the second
        victory, still in his thirties, he passed the throne to his son, and in 1299 he came to live on this mountain as
        a monk. Here he founded Trúc Lâm, the Bamboo Grove, a Vietnamese school of Zen which taught that awakening could
        be found in the midst of worldly duties. He never quite gave those up: on a visit to Champa he promised his
        daughter to its king, the match that won two provinces. He died in these hills in 1308.
      uk: >-
        Чан Нян Тонг очолював країну під час монгольських навал 1285 і 1288 років. Через п’ять років після другої
        перемоги, ще не маючи сорока, він передав трон синові, а 1299 року оселився на цій горі ченцем. Тут він заснував
        Чуклам, «Бамбуковий гай», в’єтнамську школу дзен, яка вчила, що пробудження можливе й серед мирських обов’язків.
        Сам він їх до кінця не зрікся: відвідуючи Чампу, пообіцяв її цареві свою доньку, і цей шлюб приніс Дайв’єтові
        дві провінції. Помер він у цих горах 1308 року.
    lookFor:
      en: Below Hoa Yên Pagoda, the stone Huệ Quang tower, built for his relics, stands among the tombs of later monks.
      uk: Нижче від пагоди Хоаєн серед гробниць пізніших ченців стоїть кам’яна вежа Хюекуанг, зведена для його мощей.
    reconstruction:
      en: >-
        The temples on the pilgrim path have been rebuilt many times, and the Huệ Quang tower keeps only its original
        base. The bronze shrine on the summit was installed in 2007.
      uk: >-
        Храми вздовж прочанської стежки багато разів перебудовували, а у вежі Хюекуанг первісною лишилася тільки основа.
        Бронзове святилище на вершині встановлено 2007 року.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Yen Tu-Vinh Nghiem-Con Son, Kiep Bac Complex of Monuments and Landscapes”'
        url: https://whc.unesco.org/en/list/1732
      - kind: secondary
        citation: 'Wikipedia contributors, “Yên Tử Mountain”'
        url: https://en.wikipedia.org/wiki/Y%C3%AAn_T%E1%BB%AD_Mountain
    works: [taylor-2013]
    images:
      - file: yen-tu.webp
        credit: Bach Giang Nguyen
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Chua-yen-tu-ngay-nay.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Chua-yen-tu-ngay-nay.jpg?width=1280
  - id: ho-dynasty-citadel
    title: { en: Citadel of the Hồ Dynasty, uk: Цитадель династії Хо }
    locality: { en: Thanh Hóa Province, uk: провінція Тханьхоа }
    date: { en: '1397', uk: '1397' }
    country: VN
    kind: city-wall
    backdrop: hills
    lat: 20.07806
    lng: 105.60472
    role:
      en: >-
        Hồ Quý Ly was a minister in a hurry. He issued paper money, limited the size of estates and in 1397 forced the
        failing Trần court to move to this new capital in his home province, which the annals say was built in three
        months. In 1400 he took the throne. The walls, nearly 900 metres a side, are faced with limestone blocks, some
        weighing over twenty tonnes. His son is said to have warned that he feared no battle, only that the people would
        not follow. When the Ming invaded in 1406–07, few did, and China ruled the country again for twenty years.
      uk: >-
        Міністр Хо Куї Лі не гаяв часу. Він запровадив паперові гроші, обмежив розміри маєтків, а 1397 року змусив
        ослаблий двір династії Чан переїхати до нової столиці у своїй рідній провінції; за літописами, її збудували за
        три місяці. 1400 року він сам посів трон. Мури, майже по 900 метрів із кожного боку, облицьовано вапняковими
        блоками, деякі з них важать понад двадцять тонн. Його син начебто застерігав, що боїться не битви, а лише того,
        що народ не піде за ними. Коли в 1406–1407 роках вторглося військо імперії Мін, так і сталося, і Китай знову
        правив країною двадцять років.
    lookFor:
      en: >-
        The three arches of the south gate are built of wedge-shaped blocks; beyond them, fields cover the site of the
        palaces.
      uk: Три арки південної брами складено з клинуватих блоків; за ними на місці палаців лежать поля.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Citadel of the Ho Dynasty”'
        url: https://whc.unesco.org/en/list/1358
      - kind: secondary
        citation: 'Wikipedia contributors, “Citadel of the Hồ Dynasty”'
        url: https://en.wikipedia.org/wiki/Citadel_of_the_H%E1%BB%93_Dynasty
    works: [taylor-2013]
    images:
      - file: ho-dynasty-citadel.webp
        credit: Loi Nguyen Duc
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Ho_dynasty%27s_citadel%2C_Vietnam.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ho_dynasty%27s_citadel%2C_Vietnam.jpg?width=1280
  - id: candi-singhasari
    title: { en: Candi Singhasari, uk: Чанді Сінгасарі }
    locality: { en: Near Malang, uk: поблизу Маланга }
    date: { en: c. 1300, uk: бл. 1300 }
    country: ID
    kind: tower-temple
    backdrop: mountains
    lat: -7.88775
    lng: 112.66391
    role:
      en: >-
        Kertanagara of Singhasari sent expeditions to Sumatra and Bali, practised tantric rites and was honoured as
        Shiva and Buddha in one. When Kublai Khan demanded his submission, he sent the envoy back with a mutilated face.
        In 1292, before the Mongol fleet could arrive, a rebel vassal killed him in his palace. Kertanagara’s son-in-law
        Wijaya then persuaded the invaders to destroy the rebel, turned on them, drove them back to their ships and
        founded Majapahit. This temple in the old capital is usually taken to be the dead king’s memorial. Most of its
        statues were shipped to the Netherlands, which returned six in 2023–24.
      uk: >-
        Кертанагара, цар Сінгасарі, посилав війська на Суматру й Балі, виконував тантричні обряди, і його шанували як
        Шиву й Будду в одній особі. Коли Хубілай зажадав покори, він відіслав посла назад зі спотвореним обличчям. 1292
        року, ще до прибуття монгольського флоту, царя вбив у палаці бунтівний васал. Тоді царів зять Віджая намовив
        прибульців знищити бунтівника, а потім напав на них самих, відкинув до кораблів і заснував Маджапахіт. Цю
        споруду в старій столиці зазвичай вважають поминальним храмом Кертанагари. Більшість його статуй вивезли до
        Нідерландів; шість повернули у 2023–2024 роках.
    lookFor:
      en: >-
        The monster heads high on the tower are fully carved while those over the lower doors are only roughed out,
        showing that work went from the top down.
      uk: >-
        Голови чудовиськ угорі вежі вирізьблено повністю, а над нижніми входами лише намічено: отже, працювали згори
        донизу.
    uncertainty:
      level: uncertain
      note:
        en: >-
          It is not known whether the temple was begun by Kertanagara or built after his death, or why it was left
          unfinished.
        uk: Невідомо, чи храм заклав сам Кертанагара, чи його звели після смерті царя, і чому роботу не завершили.
    reconstruction:
      en: >-
        The colonial archaeological service dismantled and reassembled the temple in the 1930s, leaving the top
        incomplete.
      uk: У 1930-х колоніальна археологічна служба розібрала храм і склала його наново, не відтворюючи верхівки.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Singhasari temple”'
        url: https://en.wikipedia.org/wiki/Singhasari_temple
    works: [kinney-klokke-kieven, desawarnana]
  - id: trowulan-museum
    title: { en: Trowulan Site Museum, uk: Музей городища Тровулан }
    locality: { en: Near Mojokerto, uk: поблизу Моджокерто }
    date: { en: 14th–15th centuries, uk: XIV–XV ст. }
    country: ID
    kind: jungle-ruins
    backdrop: forest
    lat: -7.56000
    lng: 112.38083
    role:
      en: >-
        In 1365 the court poet Prapanca described a capital with thick red-brick walls, and listed nearly a hundred
        lands, from Sumatra to New Guinea, that owed tribute to King Hayam Wuruk. Modern Indonesia looks back to this
        Majapahit as its forerunner. The city lies under the villages and cane fields around this museum, across roughly
        a hundred square kilometres dotted with gateways, reservoirs and bathing places. The finds show town life as no
        temple can: roof tiles, well linings, Chinese coins, Vietnamese ceramics, terracotta faces of foreign traders
        and clay money boxes in the shape of pigs.
      uk: >-
        1365 року придворний поет Прапанча описав столицю з товстими мурами з червоної цегли й перелічив майже сто
        земель, від Суматри до Нової Гвінеї, що мали платити данину цареві Хаяму Вуруку. Сучасна Індонезія вважає
        Маджапахіт своїм попередником. Місто лежить під селами й полями цукрової тростини довкола музею, на площі
        близько ста квадратних кілометрів, де розкидано брами, водойми й купальні. Знахідки показують міське життя так,
        як не покаже жоден храм: черепиця, цямриння криниць, китайські монети, в’єтнамська кераміка, теракотові обличчя
        чужоземних купців і глиняні скарбнички у формі свиней.
    lookFor:
      en: Across the road is the Segaran, a brick-lined reservoir 375 metres long from the days of the capital.
      uk: Через дорогу лежить Сегаран, обмурована цеглою столична водойма завдовжки 375 метрів.
    uncertainty:
      level: disputed
      note:
        en: >-
          Historians disagree over whether Prapanca’s list describes real rule or a looser web of trade and homage.
          Direct control may not have gone far beyond East Java, Madura and Bali.
        uk: >-
          Історики сперечаються, що стоїть за переліком Прапанчі: справжня влада чи лише мережа торговельних і васальних
          зв’язків. Пряме правління могло обмежуватися Східною Явою, Мадурою та Балі.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Trowulan Museum”'
        url: https://en.wikipedia.org/wiki/Trowulan_Museum
    works: [desawarnana, kinney-klokke-kieven]
  - id: candi-penataran
    title: { en: Candi Penataran, uk: Чанді Пенатаран }
    locality: { en: Near Blitar, uk: поблизу Блітара }
    date: { en: 1197–1454, uk: 1197–1454 }
    country: ID
    kind: tower-temple
    backdrop: mountains
    lat: -8.01611
    lng: 112.20917
    role:
      en: >-
        Majapahit’s largest surviving sanctuary was dedicated to the Lord of the Mountain, and the mountain was Kelud,
        one of Java’s most violent volcanoes. Dates carved here run from 1197 to 1454, and Prapanca records Hayam Wuruk
        coming to worship on his royal tours. The symmetry of Prambanan has gone. Three courtyards follow one after
        another, with the holiest at the back, as in Balinese temples today. The reliefs have changed too: the heroes of
        the Ramayana appear flat and in profile, like shadow puppets. After seven centuries, the borrowed forms had
        become entirely Javanese.
      uk: >-
        Найбільше з уцілілих святилищ Маджапахіту присвячено Володареві гори, а гора ця — Келуд, один із найгрізніших
        вулканів Яви. Викарбувані тут дати охоплюють 1197–1454 роки, а Прапанча згадує, що Хаям Вурук молився тут під
        час об’їздів країни. Від симетрії Прамбанану не лишилося нічого. Три двори йдуть один за одним, і найсвятіший
        лежить у глибині, як у сучасних балійських храмах. Змінилися й рельєфи: герої «Рамаяни» пласкі й повернуті в
        профіль, наче ляльки театру тіней. За сім століть запозичені форми стали цілком яванськими.
    lookFor:
      en: >-
        On the Naga Temple, richly dressed figures hold up the bodies of great serpents that loop around the top of the
        walls.
      uk: На Храмі нагів пишно вбрані постаті підтримують тіла величезних зміїв, що обвивають верх стін.
    reconstruction:
      en: >-
        The Dated Temple and the Naga Temple were reassembled in the early 20th century. Of the main temple only the
        terraces stand.
      uk: Храм із датою та Храм нагів наново склали на початку XX століття. Від головного храму лишилися тільки тераси.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Penataran”'
        url: https://en.wikipedia.org/wiki/Penataran
    works: [kinney-klokke-kieven, desawarnana]
  - id: candi-sukuh
    title: { en: Candi Sukuh, uk: Чанді Сукух }
    locality: { en: Mount Lawu, uk: гора Лаву }
    date: { en: c. 1437, uk: бл. 1437 }
    country: ID
    kind: step-pyramid
    backdrop: mountains
    lat: -7.62740
    lng: 111.13118
    role:
      en: >-
        By the 1430s Majapahit was weakened by civil war, and the ports of the north coast were turning to Islam. High
        on Mount Lawu, far from both court and coast, someone built one of Java’s last Hindu sanctuaries, and it looks
        like none before it. The main shrine is a plain, flat-topped pyramid, which may hark back to the terraces raised
        for ancestors before Indian gods arrived. Around it are giant turtles, frank sexual carvings and scenes of the
        hero Bhima. Several reliefs tell of release from a curse. Within a century Majapahit was gone, and its religion
        lived on chiefly in Bali.
      uk: >-
        У 1430-х Маджапахіт був ослаблений міжусобною війною, а порти північного узбережжя приймали іслам. Високо на
        горі Лаву, далеко і від двору, і від моря, хтось збудував одне з останніх індуїстських святилищ Яви, не схоже на
        жодне попереднє. Головний храм — проста зрізана піраміда, що, можливо, наслідує тераси, які зводили предкам іще
        до приходу індійських богів. Довкола неї велетенські черепахи, відверті еротичні рельєфи та сцени з героєм
        Бхімою. Кілька рельєфів оповідають про звільнення від прокляття. Не минуло й століття, як Маджапахіт зник, а
        його віра збереглася головно на Балі.
    lookFor:
      en: >-
        Find the relief of a smithy, where an elephant-headed figure dances between the smith and the man at the
        bellows.
      uk: Знайдіть рельєф із кузнею, де між ковалем і помічником біля міхів танцює постать зі слонячою головою.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The builders are unknown, and so are the rites held here. Ancestor worship, fertility and the purification of
          souls have all been proposed.
        uk: >-
          Невідомо ні хто збудував святилище, ні які обряди тут відправляли. Припускають культ предків, культ родючості
          й очищення душ.
    reconstruction:
      en: The main pyramid was subsiding, and was dismantled and reassembled in 2015–16.
      uk: Головна піраміда просідала, тож у 2015–2016 роках її розібрали і склали наново.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Sukuh”'
        url: https://en.wikipedia.org/wiki/Sukuh
    works: [kinney-klokke-kieven]
  - id: thien-mu-pagoda
    title: { en: Thiên Mụ Pagoda, uk: Пагода Тхієнму }
    locality: { en: Huế, uk: Хюе }
    date: { en: '1601', uk: '1601' }
    country: VN
    kind: pagoda
    backdrop: hills
    lat: 16.45360
    lng: 107.54481
    role:
      en: >-
        Fearing for his life at court, Nguyễn Hoàng got himself appointed in 1558 to govern the southern frontier, the
        land once ceded by Champa. His family turned the posting into a separate state. The story goes that an old woman
        in red had appeared on this hill and foretold that a true lord would build a pagoda here; in 1601 he obliged,
        and named it for the Heavenly Lady. Buddhism gave the Nguyễn a common language with their mixed population of
        settlers and Chams. A descendant cast the great bell in 1710, and Emperor Thiệu Trị added the seven-storey tower
        in 1844.
      uk: >-
        Боячись за своє життя при дворі, Нгуєн Хоанг 1558 року домігся призначення намісником південного прикордоння,
        земель, які колись віддала Чампа. Його рід перетворив намісництво на окрему державу. Розповідають, що на цьому
        пагорбі з’являлася стара жінка в червоному й віщувала: істинний володар збудує тут пагоду. 1601 року Нгуєн Хоанг
        так і зробив, назвавши її на честь Небесної Пані. Буддизм дав Нгуєнам спільну мову з їхніми підданими, і
        переселенцями, і чамами. Один із нащадків відлив 1710 року великий дзвін, а імператор Тхієу Чі 1844 року додав
        семиярусну вежу.
    lookFor:
      en: >-
        Behind the main hall is the Austin car that took the monk Thích Quảng Đức to his self-immolation in Saigon in
        1963.
      uk: >-
        За головною залою стоїть автомобіль «Остін», яким чернець Тхіть Куанг Дик 1963 року приїхав на місце
        самоспалення в Сайгоні.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Complex of Hué Monuments”'
        url: https://whc.unesco.org/en/list/678
      - kind: secondary
        citation: 'Wikipedia contributors, “Thiên Mụ Temple”'
        url: https://en.wikipedia.org/wiki/Thi%C3%AAn_M%E1%BB%A5_Temple
    works: [taylor-2013]
    images:
      - file: thien-mu-pagoda.webp
        credit: 'CEphoto, Uwe Aranas'
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Hue_Vietnam_Thien-Mu-Temple-and-Pagoda-01.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Hue_Vietnam_Thien-Mu-Temple-and-Pagoda-01.jpg?width=1280
  - id: japanese-bridge-hoi-an
    title: { en: Japanese Bridge, uk: Японський міст }
    locality: { en: Hội An, uk: Хойан }
    date: { en: 17th century, uk: XVII ст. }
    country: VN
    kind: bridge
    backdrop: coast
    lat: 15.87719
    lng: 108.32597
    role:
      en: >-
        The Nguyễn lords held off their far more populous northern rivals with cannon, and paid for them through Hội An,
        at the mouth of the same river that had served the Chams of Mỹ Sơn. Ming China banned direct trade with Japan,
        so merchants from both countries met here to exchange silk for silver, each in their own quarter. The Japanese
        are credited with this covered bridge. After the shogun forbade overseas voyages in 1635 their community
        dwindled, and Chinese residents maintained the bridge and its small shrine. The river later silted up and trade
        moved to Đà Nẵng, leaving the old town intact.
      uk: >-
        Князі Нгуєн стримували значно численніших північних суперників гарматами, а гроші на них давав Хойан у гирлі
        тієї самої річки, що служила чамам Мішону. Китай доби Мін забороняв пряму торгівлю з Японією, тож купці обох
        країн зустрічалися тут і міняли шовк на срібло, живучи в окремих кварталах. Цей критий міст приписують японцям.
        Коли 1635 року сьоґун заборонив заморські плавання, їхня громада змаліла, і про міст та його невеликий храм
        дбали вже китайці. Згодом річка замулилася, торгівля перейшла до Дананга, а старе місто лишилося неторканим.
    lookFor:
      en: >-
        A pair of monkeys guards one end and a pair of dogs the other, said to mark the zodiac years in which work began
        and ended.
      uk: >-
        Один кінець мосту стереже пара мавп, другий — пара собак: кажуть, це знаки років, коли почали й закінчили
        будівництво.
    uncertainty:
      level: uncertain
      note:
        en: No record of the construction survives. The often quoted date of 1593 is a tradition.
        uk: Документів про будівництво не збереглося. Часто згадуваний 1593 рік відомий лише з переказу.
    reconstruction:
      en: >-
        The bridge was rebuilt or repaired in 1763, 1817, 1875 and later, then completely dismantled and reassembled in
        2022–24.
      uk: >-
        Міст перебудовували або лагодили 1763, 1817, 1875 років й пізніше, а у 2022–2024 роках повністю розібрали і
        склали наново.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Hoi An Ancient Town”'
        url: https://whc.unesco.org/en/list/948
      - kind: secondary
        citation: 'Wikipedia contributors, “Japanese Bridge”'
        url: https://en.wikipedia.org/wiki/Japanese_Bridge
    works: [taylor-2013]
    images:
      - file: japanese-bridge-hoi-an.webp
        credit: Steffen Schmitz (more photos)
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:H%E1%BB%99i_An%2C_Ch%C3%B9a_C%E1%BA%A7u%2C_2020-01_CN-04.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/H%E1%BB%99i_An%2C_Ch%C3%B9a_C%E1%BA%A7u%2C_2020-01_CN-04.jpg?width=1280
  - id: hue-imperial-city
    title: { en: Imperial City of Huế, uk: Імператорське місто в Хюе }
    date: { en: 1804–1833, uk: 1804–1833 }
    country: VN
    kind: asian-gate
    backdrop: hills
    lat: 16.46944
    lng: 107.57778
    role:
      en: >-
        Nguyễn Ánh survived the rebellion that wiped out most of his family, fought for a quarter of a century, and in
        1802 became Emperor Gia Long, ruling from the Chinese border to the Gulf of Thailand. His capital borrows from
        two directions. The outer ramparts, ten kilometres round, follow the French science of Vauban, while the palace
        within is a smaller Beijing, complete with a forbidden city. His son Minh Mạng added the Noon Gate in 1833, a
        year after abolishing the last Cham principality. On that gate, in August 1945, Emperor Bảo Đại handed his seal
        and sword to Hồ Chí Minh’s delegates.
      uk: >-
        Нгуєн Ань уцілів у повстанні, що винищило майже весь його рід, воював чверть століття і 1802 року став
        імператором Зя Лонгом, володарем земель від китайського кордону до Сіамської затоки. Його столиця поєднала два
        запозичення. Зовнішні укріплення завдовжки десять кілометрів зведено за французькою системою Вобана, а палац
        усередині — це зменшений Пекін, навіть із власним забороненим містом. Його син Мінь Манг додав Полуденну браму
        1833 року, через рік після скасування останнього чамського князівства. На цій брамі в серпні 1945 року імператор
        Бао Дай передав печатку й меч посланцям Хо Ші Міна.
    lookFor:
      en: >-
        The nine bronze dynastic urns before the Thế Miếu temple are cast with the rivers, mountains, plants and animals
        of the united country.
      uk: >-
        На дев’яти бронзових династичних урнах перед храмом Тхем’єу відлито річки, гори, рослини й тварин об’єднаної
        країни.
    reconstruction:
      en: >-
        Fighting in 1947 and 1968 destroyed most of the palace. Galleries and halls have been rebuilt since the 1990s,
        including the Kiến Trung Palace, reopened in 2024.
      uk: >-
        Бої 1947 і 1968 років знищили більшу частину палацу. Від 1990-х відбудовують галереї та зали, зокрема палац
        Кієнчунг, відкритий 2024 року.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Complex of Hué Monuments”'
        url: https://whc.unesco.org/en/list/678
      - kind: secondary
        citation: 'Wikipedia contributors, “Imperial City of Huế”'
        url: https://en.wikipedia.org/wiki/Imperial_City_of_Hu%E1%BA%BF
    works: [taylor-2013]
    images:
      - file: hue-imperial-city.webp
        credit: Supanut Arunoprayote
        license: CC BY 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Gate_in_Imperial_City%2C_Hu%E1%BA%BF_%28III%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Gate_in_Imperial_City%2C_Hu%E1%BA%BF_%28III%29.jpg?width=1280
  - id: tomb-of-tu-duc
    title: { en: Tomb of Tự Đức, uk: Гробниця Ти Дика }
    locality: { en: Huế, uk: Хюе }
    date: { en: 1864–1867, uk: 1864–1867 }
    country: VN
    kind: timber-hall
    backdrop: forest
    lat: 16.43250
    lng: 107.56600
    role:
      en: >-
        Tự Đức was a fine Confucian scholar faced with steam gunboats. In 1862 he ceded three southern provinces to
        France, and two years later he began this walled garden of pines and pavilions, driving the labourers so hard
        that they joined a revolt. He used it for sixteen years as a retreat, fishing and writing verse. Having no son
        to compose his epitaph, he wrote it himself and admitted his failure to protect the country. He died in July
        1883. A month later French ships shelled the forts below Huế, and the court accepted a protectorate, ending nine
        centuries of almost unbroken independence.
      uk: >-
        Ти Дик був тонким знавцем конфуціанства, якому випало мати справу з паровими канонерками. 1862 року він віддав
        Франції три південні провінції, а через два роки заклав цей обмурований сад із соснами й павільйонами, так
        виснажуючи робітників, що ті пристали до заколоту. Шістнадцять років він усамітнювався тут, рибалив і складав
        вірші. Не маючи сина, який написав би йому епітафію, він склав її сам і визнав, що не вберіг країни. Помер він у
        липні 1883 року. За місяць французькі кораблі обстріляли форти під Хюе, і двір прийняв протекторат, що поклав
        край дев’яти століттям майже безперервної незалежності.
    lookFor:
      en: >-
        The stele with his confession, nearly five thousand characters long, stands in its own pavilion before the
        grave.
      uk: Стела з його сповіддю, що налічує майже п’ять тисяч ієрогліфів, стоїть в окремому павільйоні перед могилою.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The exact spot where the emperor lies is unknown. A popular but unproven story says that he was buried in
          secret somewhere else.
        uk: >-
          Де саме лежить імператор, невідомо. За поширеним, але не підтвердженим переказом, його таємно поховали в
          іншому місці.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Complex of Hué Monuments”'
        url: https://whc.unesco.org/en/list/678
      - kind: secondary
        citation: 'Wikipedia contributors, “Tomb of Tự Đức”'
        url: https://en.wikipedia.org/wiki/Tomb_of_T%E1%BB%B1_%C4%90%E1%BB%A9c
    works: [taylor-2013]
    images:
      - file: tomb-of-tu-duc.webp
        credit: LÊ TẤN LỘC
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Xung_Khi%C3%AAm_T%E1%BA%A1%2C_L%C4%83ng_T%E1%BB%B1_%C4%90%E1%BB%A9c.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Xung_Khi%C3%AAm_T%E1%BA%A1%2C_L%C4%83ng_T%E1%BB%B1_%C4%90%E1%BB%A9c.JPG?width=1280
