# yaml-language-server: $schema=./collection.schema.json
id: carpathian-wooden-churches
order: 9
tier: free
title: { en: Carpathian Wooden Churches, uk: Дерев’яні церкви Карпат }
era: { en: 1450–1830, uk: 1450–1830 }
region: { en: The Carpathians, uk: Карпати }
hue: 28
cover: ladomirova-church
intro:
  en: >-
    Give a mountain village an axe and a forest, and it will build its own idea of heaven. Across the Carpathians the
    method was much the same: logs laid one on another, locked at the corners and covered in shingles. The results
    differ from one valley to the next, because here the Latin and Byzantine halves of Christendom met, and carpenters
    borrowed freely from both. Gothic spires rise over icon screens, and Baroque domes are made of split fir. In the
    20th century new borders and deportations cut many of these churches off from the people who built them. This
    journey through four countries teaches you to tell whose church it is from the roofline alone.
  uk: >-
    Дайте гірському селу сокиру та ліс, і воно збудує власний образ неба. По всіх Карпатах будували майже однаково:
    клали колоду на колоду, в’язали їх у кутах і вкривали ґонтом. Проте в кожній долині виходило по-своєму, бо тут
    сходилися латинська та візантійська половини християнського світу, і теслі вільно запозичували в обох. Готичні шпилі
    здіймаються над іконостасами, а барокові бані зроблено з колотої ялиці. У XX столітті нові кордони й депортації
    розлучили чимало цих храмів із громадами, які їх звели. Ця подорож чотирма країнами навчить вас упізнавати, чия
    перед вами церква, за самим обрисом даху.
chapters:
  - id: catholics-and-lutherans
    title: { en: Catholics and Lutherans build in timber, uk: Католики й лютерани будують із дерева }
    summary:
      en: >-
        In the western foothills, guild carpenters translate the Gothic parish church into logs. Later, Protestants turn
        to wood because they are allowed nothing better.
      uk: >-
        У західних передгір’ях цехові теслі перекладають готичний парафіяльний костел мовою зрубу. Згодом до дерева
        вдаються протестанти, бо нічого кращого їм не дозволяють.
    places:
      - haczow-church
      - tvrdosin-church
      - sekowa-church
      - hronsek-church
  - id: oldest-tserkvas-of-halychyna
    title: { en: The oldest tserkvas of Halychyna, uk: Найдавніші церкви Галичини }
    summary:
      en: >-
        An Eastern-rite church, or tserkva, is three log rooms in a row, open upwards into the roof. The earliest
        survivors stand in the villages and craftsmen’s suburbs below the mountains.
      uk: >-
        Церква східного обряду — це три зруби в ряд, відкриті всередині вгору. Найдавніші з уцілілих стоять у селах і
        ремісничих передмістях на підступах до гір.
    places:
      - potelych-church
      - radruz-church
      - rohatyn-holy-spirit-church
      - saint-george-drohobych
  - id: boyko-and-hutsul-highlands
    title: { en: Boyko and Hutsul highlands, uk: Бойківські та гуцульські верховини }
    summary:
      en: >-
        Higher up, each district has its own silhouette. The Boykos raise three stepped towers with the tallest in the
        middle; the Hutsuls build in the shape of a cross.
      uk: >-
        Вище в горах кожен край має свій силует. Бойки ставлять три ступінчасті верхи з найвищим посередині, а гуцули
        будують у формі хреста.
    places:
      - uzhok-church
      - kryvka-church-lviv
      - smolnik-church
      - yasinia-church
  - id: lemko-towers
    title: { en: Lemko towers, uk: Лемківські вежі }
    summary:
      en: >-
        Living between Poles and Slovaks, the Lemkos put a Western bell tower on an Eastern church. North of the ridge
        their villages were emptied in the 1940s; south of it the old liturgy goes on.
      uk: >-
        Живучи між поляками та словаками, лемки поставили західну дзвіницю на східну церкву. На північ від хребта їхні
        села спорожніли в 1940-х, а на південь від нього досі правлять давню літургію.
    places:
      - powroznik-church
      - bodruzal-church
      - ladomirova-church
      - brunary-church
  - id: spires-of-maramures
    title: { en: The spires of Maramureș, uk: Шпилі Мармарощини }
    summary:
      en: >-
        In northern Romania, villages of peasant nobles set Gothic steeples on small, dark Byzantine interiors, and
        carry the art of building in wood to its greatest height.
      uk: >-
        На півночі Румунії села дрібної шляхти ставлять готичні шпилі над тісними й темними візантійськими інтер’єрами
        та підносять дерев’яне будівництво на найбільшу висоту.
    places:
      - ieud-hill-church
      - barsana-old-church
      - desesti-church
      - plopis-church
bibliography:
  buxton-1981:
    kind: secondary
    citation: 'David Buxton, The Wooden Churches of Eastern Europe: An Introductory Survey (Cambridge University Press, 1981)'
  brykowski-1981:
    kind: secondary
    citation: 'Ryszard Brykowski, Drewniana architektura kościelna w Małopolsce XV wieku (1981)'
  prybieha-carpathian-churches:
    kind: secondary
    citation: 'L. V. Prybieha, Дерев’яні храми Українських Карпат'
  brykowski-1986:
    kind: secondary
    citation: 'Ryszard Brykowski, Łemkowska drewniana architektura cerkiewna w Polsce, na Słowacji i Rusi Zakarpackiej (Zakład Narodowy im. Ossolińskich, 1986)'
  babos-2004:
    kind: secondary
    citation: 'Alexandru Baboș, Tracing a Sacred Building Tradition: Wooden Churches, Carpenters and Founders in Maramureș until the Turn of the 18th Century (Lund University, 2004)'
places:
  - id: haczow-church
    title: { en: Church of the Assumption, uk: Костел Внебовзяття Діви Марії }
    locality: { en: Haczów, uk: Гачів }
    date: { en: c. 1459, uk: бл. 1459 }
    country: PL
    kind: wooden-church
    backdrop: hills
    lat: 49.67036
    lng: 21.89008
    role:
      en: >-
        The largest Gothic log church in Europe was long thought to date from 1624. Then, in the 1950s, medieval
        paintings were found on its walls, and tree rings have since shown that its firs were felled around 1459. The
        carpenters, working for a village of Polish and German settlers, copied a masonry church: a broad nave, a
        narrower chancel and one steep roof over both. The paintings of about 1494 run straight across the logs, with
        the Passion, a giant Saint Christopher and the murder of Saint Stanislaus. Remember this long single ridge,
        because the Eastern churches will break it into three.
      uk: >-
        Найбільший готичний зрубний храм Європи довго датували 1624 роком. Але в 1950-х на його стінах відкрили
        середньовічні розписи, а річні кільця згодом показали, що ялиці для нього зрубали близько 1459 року. Теслі, які
        працювали для села польських і німецьких поселенців, наслідували мурований костел: широка нава, вужчий
        пресвітерій і один стрімкий дах над обома. Розписи, виконані близько 1494 року, лягли просто на бруси: Страсті,
        велетенський святий Христофор, убивство святого Станіслава. Запам’ятайте цей довгий суцільний гребінь даху, бо
        східні церкви розділять його натроє.
    lookFor:
      en: >-
        Look under the eaves on the south side of the chancel for four beam ends carved into human faces.
      uk: >-
        Пошукайте під звисом даху на південній стіні пресвітерія чотири кінці балок, вирізьблені у вигляді людських
        облич.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Wooden Churches of Southern Małopolska”'
        url: https://whc.unesco.org/en/list/1053
      - kind: secondary
        citation: 'Wikipedia contributors, “Assumption of Holy Mary Church, Haczów”'
        url: https://en.wikipedia.org/wiki/Assumption_of_Holy_Mary_Church,_Hacz%C3%B3w
    works: [buxton-1981, brykowski-1981]
    images:
      - file: haczow-church.webp
        credit: Lucekbb
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Hacz%C3%B3w_old_latin_church.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Hacz%C3%B3w_old_latin_church.jpg?width=1280
  - id: tvrdosin-church
    title: { en: All Saints’ Church, uk: Костел Усіх Святих }
    locality: { en: Tvrdošín, uk: Тврдошин }
    date: { en: 15th century, uk: XV ст. }
    country: SK
    kind: wooden-church
    backdrop: mountains
    lat: 49.33667
    lng: 19.55917
    role:
      en: >-
        The same Gothic carpentry crossed the mountains to Orava, on the trade road between Poland and Hungary. This
        small log church in the town cemetery keeps its medieval walls and roof frame, while its interior records every
        change of faith since. Protestants held it in the 17th century, when the nave gained a panelled ceiling painted
        with flowers; the pulpit dates from 1654. With the Catholics’ return came a Baroque altar crowded with saints.
        The Gothic altarpiece was broken up, and its central Lamentation went to a Budapest museum in 1919.
      uk: >-
        Те саме готичне теслярство перейшло через гори на Ораву, якою пролягав торговий шлях між Польщею та Угорщиною.
        Невеликий зрубний костел на міському цвинтарі зберіг середньовічні стіни та крокви, а його інтер’єр пам’ятає всі
        пізніші зміни віри. У XVII столітті храм належав протестантам, і тоді нава дістала касетонну стелю, розмальовану
        квітами; амвон датовано 1654 роком. З поверненням католиків з’явився бароковий вівтар, на якому тісно від
        святих. Готичний вівтар розібрали, і його центральне «Оплакування» 1919 року потрапило до будапештського музею.
    lookFor:
      en: >-
        Compare the painted flowers on the nave ceiling, no two alike, with the starry sky over the altar.
      uk: >-
        Порівняйте мальовані квіти на стелі нави, серед яких немає двох однакових, із зоряним небом над вівтарем.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Wooden Churches of the Slovak part of the Carpathian Mountain Area”'
        url: https://whc.unesco.org/en/list/1273
      - kind: secondary
        citation: 'Wikipedia contributors, “Church of All Saints of Tvrdošín”'
        url: https://en.wikipedia.org/wiki/Church_of_All_Saints_of_Tvrdo%C5%A1%C3%ADn
    works: [buxton-1981]
    images:
      - file: tvrdosin-church.webp
        credit: 'János Korom Dr. from Wien, Austria'
        license: CC BY-SA 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Wooden_Church%2C_Tvrdo%C5%A1%C3%ADn.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Wooden_Church%2C_Tvrdo%C5%A1%C3%ADn.jpg?width=1280
  - id: sekowa-church
    title: { en: Church of Saints Philip and James, uk: Костел Святих Пилипа і Якова }
    locality: { en: Sękowa, uk: Сенкова }
    date: { en: c. 1520, uk: бл. 1520 }
    country: PL
    kind: wooden-church
    backdrop: hills
    lat: 49.63059
    lng: 21.18605
    role:
      en: >-
        A wooden church lasts as long as its bottom logs stay dry, and at Sękowa the roof comes almost to the ground to
        see to it. The Gothic core dates from about 1520. In the 18th century it gained a tower on open posts and a wide
        arcade, called soboty, “Saturdays”, supposedly because parishioners from distant farms sheltered there the night
        before Mass. Painters made the silhouette famous in Poland. That did not protect it in 1914–1915, when the front
        stood at nearby Gorlice and soldiers stripped the church for trench timber and firewood.
      uk: >-
        Дерев’яний храм стоїть доти, доки сухі його підвалини, і в Сенковій заради цього дах спускається майже до землі.
        Готичне ядро зведено близько 1520 року. У XVIII столітті до нього додали вежу на відкритих стовпах і широке
        піддашшя, яке поляки звуть «соботами»: нібито тому, що парафіяни з далеких осель ночували там із суботи на
        недільну месу. Художники прославили цей силует на всю Польщу. Та це не вберегло його в 1914–1915 роках, коли
        фронт стояв під сусідніми Горлицями і вояки розбирали костел на окопи та дрова.
    lookFor:
      en: >-
        Stand beneath the tower, which is open at the bottom, and look up into its frame of leaning posts and braces.
      uk: >-
        Станьте під відкритою знизу вежею й погляньте вгору на її каркас із похилих стовпів і розкосів.
    reconstruction:
      en: >-
        Little more than a skeleton was left in 1915. The church was rebuilt from 1918 and its arcades reconstructed in
        the 1950s; few of the old furnishings survive.
      uk: >-
        1915 року від костелу лишився майже самий кістяк. Його відбудовували від 1918 року, а піддашшя відтворили в
        1950-х; з давнього опорядження збереглося небагато.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Wooden Churches of Southern Małopolska”'
        url: https://whc.unesco.org/en/list/1053
    works: [buxton-1981]
    images:
      - file: sekowa-church.webp
        credit: Sebastian Mierzwa
        license: CC BY-SA 3.0 pl
        sourceUrl: https://commons.wikimedia.org/wiki/File:S%C4%99kowa%2C_ko%C5%9Bci%C3%B3%C5%82_pw._%C5%9Bw._Filipa_i_Jakuba_%281%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/S%C4%99kowa%2C_ko%C5%9Bci%C3%B3%C5%82_pw._%C5%9Bw._Filipa_i_Jakuba_%281%29.jpg?width=1280
  - id: hronsek-church
    title: { en: Articular Church, uk: Артикулярна церква }
    locality: { en: Hronsek, uk: Гронсек }
    date: { en: 1725–1726, uk: 1725–1726 }
    country: SK
    kind: wooden-church
    backdrop: hills
    lat: 48.64894
    lng: 19.15490
    role:
      en: >-
        Pressed by rebellion, the Habsburgs conceded in 1681 that Protestants could have two churches in each of several
        Hungarian counties. The conditions remembered locally were meant to humiliate: timber only, no tower, a site
        outside the town and a year to finish. The Lutherans of Hronsek began in October 1725 and held the dedication
        the following October. Their unknown builder used a timber frame, a rarity in this land of log walls, to make a
        cross-shaped hall with five doors and 1,100 seats. Benches rise in galleries as in a theatre, so that everyone
        can hear the sermon.
      uk: >-
        Під тиском повстання Габсбурги 1681 року дозволили протестантам мати по два храми в кількох угорських комітатах.
        Умови, про які тут досі пам’ятають, мали принизити: тільки дерево, жодної вежі, місце поза містом і рік на всю
        роботу. Лютерани Гронсека почали в жовтні 1725 року, а наступного жовтня освятили храм. Невідомий майстер
        застосував каркасну конструкцію, рідкісну в цьому краї зрубів, і створив хрещату залу з п’ятьма входами та 1100
        місцями. Лави на хорах піднімаються, як у театрі, щоб кожен чув проповідь.
    lookFor:
      en: >-
        See which of the altar’s six paintings of 1771 is on show; they are changed with the seasons of the church year.
      uk: >-
        Подивіться, котру з шести вівтарних картин 1771 року виставлено: їх міняють упродовж церковного року.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Wooden Churches of the Slovak part of the Carpathian Mountain Area”'
        url: https://whc.unesco.org/en/list/1273
      - kind: secondary
        citation: 'Wikipedia contributors, “Wooden articular church of Hronsek”'
        url: https://en.wikipedia.org/wiki/Wooden_articular_church_of_Hronsek
    works: [buxton-1981]
    images:
      - file: hronsek-church.webp
        credit: Arpad
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Dreven%C3%BD_kostol_Hronsek.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Dreven%C3%BD_kostol_Hronsek.JPG?width=1280
  - id: potelych-church
    title: { en: Holy Spirit Church in Potelych, uk: Церква Святого Духа в Потеличі }
    date: { en: '1502', uk: '1502' }
    country: UA
    kind: wooden-church
    backdrop: hills
    lat: 50.20861
    lng: 23.55082
    role:
      en: >-
        Potelych was a town of potters, and by tradition they paid for this church in 1502, after Tatars had burnt its
        predecessor. It is the oldest wooden church in the Lviv region and shows the Eastern plan at its plainest: a
        room for the women, a larger nave for the men and a sanctuary, with the nave’s logs stepping inwards to form a
        pyramid. Between the 1620s and 1640s local painters covered the walls with the Passion. They worked in the years
        before Khmelnytsky’s rising, and gave the people of the Gospel the faces and gestures of their own neighbours.
      uk: >-
        Потелич був містом гончарів, і, за переказом, саме їхнім коштом 1502 року звели цю церкву замість спаленої
        татарами. Це найдавніший дерев’яний храм Львівщини, і східний план постає тут у найпростішому вигляді: бабинець
        для жінок, більша нава для чоловіків і вівтар, причому вінці нави, поступово звужуючись, утворюють намет. У
        1620–1640-х роках місцеві малярі вкрили стіни сценами Страстей. Працюючи напередодні повстання Хмельницького,
        вони надали учасникам євангельської драми облич і жестів власних сусідів.
    lookFor:
      en: >-
        On the north wall of the nave, read the Passion frame by frame, in rows like the pages of a picture book.
      uk: >-
        На північній стіні нави прочитайте Страсті сцена за сценою: вони йдуть рядами, наче сторінки книжки з малюнками.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts. Carry your passport, as the Polish border is close.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги. Майте при собі паспорт: поруч польський кордон.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Wooden Tserkvas of the Carpathian Region in Poland and Ukraine”'
        url: https://whc.unesco.org/en/list/1424
      - kind: secondary
        citation: 'Wikipedia contributors, “Descent of the Holy Spirit Church”'
        url: https://en.wikipedia.org/wiki/Descent_of_the_Holy_Spirit_Church
    works: [buxton-1981, prybieha-carpathian-churches]
    images:
      - file: potelych-church.webp
        credit: Андрій Банний
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:The_Church_of_the_Holy_Spirit.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/The_Church_of_the_Holy_Spirit.JPG?width=1280
  - id: radruz-church
    title: { en: Saint Paraskeva’s in Radruż, uk: Церква Святої Параскеви в Радружі }
    date: { en: Late 16th century, uk: Кінець XVI ст. }
    country: PL
    kind: wooden-church
    backdrop: forest
    lat: 50.17640
    lng: 23.40107
    role:
      en: >-
        Carpenters trained in Gothic methods built this church for an Orthodox parish, and the precision of their fir
        and oak walls is one reason it has changed so little. With its tall belfry and enclosure it doubled as the
        village refuge. During the Tatar raid of 1672, local legend says, the headman’s wife Maria gave herself up to
        save those inside. The border drawn after the Second World War passed just behind the churchyard, separating
        Radruż from nearby Potelych, and the Ukrainian villagers were deported. Their church is now a museum.
      uk: >-
        Цю церкву для православної парафії звели теслі готичного вишколу, і точність їхніх ялицевих та дубових зрубів —
        одна з причин, чому вона так мало змінилася. Разом із високою дзвіницею та огорожею храм правив селу за сховище.
        Під час татарського набігу 1672 року, як оповідає місцева легенда, війтова дружина Марія сама пішла в полон, щоб
        урятувати тих, хто був усередині. Кордон, проведений після Другої світової війни, проліг одразу за цвинтарем,
        відділивши Радруж від недалекого Потелича, а українців із села виселили. Їхня церква тепер музей.
    lookFor:
      en: >-
        Walk round under the deep arcade on posts, which keeps the rain off the lowest logs, and examine the corner
        joints.
      uk: >-
        Обійдіть церкву під широким піддашшям на стовпах, що береже нижні вінці від дощу, і роздивіться кутові
        з’єднання.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The often quoted date of 1583, and the role of the royal official Jan Płaza as founder, rest on a document
          that is now lost.
        uk: >-
          Часто згадувана дата 1583 року та фундаторство старости Яна Плази спираються на документ, який нині втрачено.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The church stands beside the Ukrainian border, which cannot be crossed here. Carry identification and keep to
          the road.
        uk: >-
          Церква стоїть біля самого українського кордону, перетинати який тут не можна. Майте при собі документи й не
          сходьте з дороги.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Wooden Tserkvas of the Carpathian Region in Poland and Ukraine”'
        url: https://whc.unesco.org/en/list/1424
    works: [buxton-1981]
  - id: rohatyn-holy-spirit-church
    title: { en: Holy Spirit Church in Rohatyn, uk: Церква Святого Духа в Рогатині }
    date: { en: Probably 16th century, uk: 'Імовірно, XVI ст.' }
    country: UA
    kind: wooden-church
    backdrop: hills
    lat: 49.41028
    lng: 24.60291
    role:
      en: >-
        A dark log exterior could hide the most expensive thing a community owned. In 1650, in the middle of the Cossack
        war, the lay brotherhood of this craftsmen’s suburb installed an iconostasis five tiers high, carved, silvered
        and gilded. It is one of the oldest to survive largely complete in Ukraine. The order of its icons is Byzantine,
        but the painters knew Renaissance art and gave their saints rounded faces and real weight. Local tradition adds
        that Roxelana, wife of Süleyman the Magnificent, was the daughter of a priest here, although no document of her
        time says so.
      uk: >-
        За темними зрубами могла ховатися найдорожча річ, яку мала громада. 1650 року, у розпал козацької війни,
        братство цього ремісничого передмістя встановило п’ятиярусний іконостас, різьблений, сріблений і золочений. Це
        один із найдавніших в Україні іконостасів, що збереглися майже повністю. Порядок ікон у ньому візантійський,
        проте малярі знали мистецтво Ренесансу й дали своїм святим округлі обличчя та живу тілесність. Місцевий переказ
        додає, що донькою тутешнього священника була Роксолана, дружина Сулеймана Пишного, хоча жоден тогочасний
        документ цього не засвідчує.
    lookFor:
      en: >-
        Read the iconostasis from the bottom up: the principal icons, then the feasts, the apostles and the prophets.
      uk: >-
        Читайте іконостас знизу вгору: намісні ікони, далі празники, апостоли та пророки.
    uncertainty:
      level: disputed
      note:
        en: >-
          An inscription inside has been read as 1598, but researchers have dated the building anywhere from the late
          15th century to the 1640s.
        uk: >-
          Напис усередині прочитують як 1598 рік, однак дослідники датують будівлю по-різному: від кінця XV століття до
          1640-х років.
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
        citation: 'UNESCO World Heritage Centre, “Wooden Tserkvas of the Carpathian Region in Poland and Ukraine”'
        url: https://whc.unesco.org/en/list/1424
    works: [buxton-1981, prybieha-carpathian-churches]
  - id: saint-george-drohobych
    title: { en: Saint George’s Church, uk: Церква Святого Юра }
    locality: { en: Drohobych, uk: Дрогобич }
    date: { en: 16th–17th centuries, uk: XVI–XVII ст. }
    country: UA
    kind: wooden-church
    backdrop: hills
    lat: 49.34774
    lng: 23.49944
    role:
      en: >-
        A log building can be taken apart and sold. Drohobych lived by boiling salt, and when its saltworkers’ quarter
        needed a church in the 1650s it is said to have paid in salt for one from the village of Nadiiv, and hauled it
        home with oxen. The carpenter Hryhorii Teslia gave it its present form, with three swelling domes on octagons
        and an arcaded gallery leading to an upper chapel. Then Stefan Medytsky and his assistants painted almost every
        surface inside. The plain pyramids of Potelych had grown into a Baroque equal to any in brick.
      uk: >-
        Зрубну будівлю можна розібрати й продати. Дрогобич жив із солеваріння, і коли в 1650-х передмістю солеварів
        знадобилася церква, її, за переказом, виміняли на сіль у селі Надієві та привезли волами. Теперішнього вигляду
        храмові надав майстер Григорій Тесля: три пишні бані на восьмериках і аркадна галерея, що веде до горішньої
        каплиці. Потім Стефан Медицький із помічниками розписав усередині майже кожну поверхню. Прості намети Потелича
        перетворилися тут на бароко, що не поступається мурованому.
    lookFor:
      en: >-
        Stand in the middle of the nave and look up to where the painted square turns into an octagon and then a dome.
      uk: >-
        Станьте посеред нави й погляньте вгору, де розписаний четверик переходить у восьмерик, а той у баню.
    uncertainty:
      level: disputed
      note:
        en: >-
          Tradition dates the first building to about 1500, but tree rings show that the sampled timbers were felled in
          the 1590s. Historians disagree on how much of the church came from Nadiiv.
        uk: >-
          Традиція відносить первісну будівлю приблизно до 1500 року, проте річні кільця свідчать, що досліджену
          деревину зрубано в 1590-х. Історики сперечаються, яка частина церкви походить із Надієва.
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
        citation: 'UNESCO World Heritage Centre, “Wooden Tserkvas of the Carpathian Region in Poland and Ukraine”'
        url: https://whc.unesco.org/en/list/1424
      - kind: secondary
        citation: 'Wikipedia contributors, “St. George’s Church, Drohobych”'
        url: https://en.wikipedia.org/wiki/St._George%27s_Church,_Drohobych
    works: [buxton-1981, prybieha-carpathian-churches]
  - id: uzhok-church
    title: { en: Saint Michael’s in Uzhok, uk: Михайлівська церква в Ужку }
    date: { en: '1745', uk: '1745' }
    country: UA
    kind: wooden-church
    backdrop: mountains
    lat: 48.98401
    lng: 22.85459
    role:
      en: >-
        Most village carpenters are anonymous, but two are known here: Pavlo Toniv of Bitlia and Ivan Tsyhanyn of
        Tykhyi, who finished this church below the Uzhok Pass in 1745. They came from opposite sides of the watershed,
        and their design draws on both. The great stepped roof over the nave is Boyko, while the square bell tower above
        the entrance belongs to the valleys running down to Hungary. A broad skirt of shingles ties the parts together.
        Villagers say that the church first stood higher up the slope, and was brought down to spare old people the
        climb.
      uk: >-
        Сільські теслі здебільшого безіменні, але тут відомі двоє: Павло Тонів із Бітлі та Іван Циганин із Тихого, які
        1745 року завершили цю церкву під Ужоцьким перевалом. Майстри походили з різних боків вододілу й поєднали звичаї
        обох. Великий ступінчастий верх над навою бойківський, а чотиригранна вежа-дзвіниця над входом властива долинам,
        що збігають до Угорщини. Широке ґонтове опасання зв’язує всі частини докупи. У селі кажуть, що спершу церква
        стояла вище на схилі, а вниз її перенесли, щоб старим людям не доводилося дертися вгору.
    lookFor:
      en: >-
        Look beneath the lowest roof at the brackets that carry it, which are simply wall logs left long and cut in
        steps.
      uk: >-
        Зазирніть під опасання: його тримають випусти вінців, які залишили довшими й обтесали сходинками.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts. Uzhok is in the border zone, where documents are checked.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги. Ужок лежить у прикордонній смузі, де перевіряють
          документи.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Wooden Tserkvas of the Carpathian Region in Poland and Ukraine”'
        url: https://whc.unesco.org/en/list/1424
    works: [buxton-1981, prybieha-carpathian-churches]
    images:
      - file: uzhok-church.webp
        credit: Elke Wetzig (Elya)
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Wooden_Church_St._Michael_of_Ushok%2C_Ukraine.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Wooden_Church_St._Michael_of_Ushok%2C_Ukraine.jpg?width=1280
  - id: kryvka-church-lviv
    title: { en: Saint Nicholas Church from Kryvka, uk: Церква Святого Миколая з Кривки }
    locality: { en: Lviv, uk: Львів }
    date: { en: '1763', uk: '1763' }
    country: UA
    kind: wooden-church
    backdrop: forest
    lat: 49.84488
    lng: 24.06641
    role:
      en: >-
        Boyko builders gained height by narrowing a log tower, raising a short wall on it and narrowing it again, and at
        Kryvka they repeated the trick until the three towers looked like spruce trees. A shell damaged the church in
        the First World War, and in the 1920s the parish built a larger one. Many old churches were lost in just that
        way. This one was saved by the art historian Mykhailo Drahan and by Metropolitan Andrei Sheptytsky, who paid to
        bring it to Lviv for the Studite monks. The city’s open-air museum later grew up around it.
      uk: >-
        Бойківські майстри набирали висоту заломами: звужували зруб, ставили на нього невисоку стінку і звужували знову.
        У Кривці вони повторювали цей прийом, доки три верхи не стали схожі на смереки. У Першу світову війну церкву
        пошкодив снаряд, а в 1920-х парафія звела більшу. Саме так загинуло чимало старих храмів. Цей урятували
        мистецтвознавець Михайло Драган і митрополит Андрей Шептицький, чиїм коштом його перевезли до Львова для
        ченців-студитів. Згодом довкола церкви виріс міський музей просто неба.
    lookFor:
      en: >-
        Count the steps of the central tower, then check the Boyko rule that it must overtop the other two.
      uk: >-
        Полічіть заломи середнього верху й перевірте бойківське правило: він має бути вищим за два інші.
    reconstruction:
      en: >-
        The church was dismantled in Kryvka in 1930 and reassembled, with repairs, on this site in Lviv.
      uk: >-
        1930 року церкву розібрали в Кривці, а тоді, полагодивши, склали на цьому місці у Львові.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Western Ukraine is far from the front, but martial law applies and Russian air strikes reach it, so check
          travel advice and heed alerts. The church is inside the Shevchenkivskyi Hai open-air museum.
        uk: >-
          Захід України далеко від фронту, але й тут діє воєнний стан і трапляються російські повітряні удари, тож
          стежте за офіційними порадами та зважайте на тривоги. Церква стоїть на території музею просто неба
          «Шевченківський гай».
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Kryvka Church”'
        url: https://en.wikipedia.org/wiki/Kryvka_Church
    works: [buxton-1981, prybieha-carpathian-churches]
  - id: smolnik-church
    title: { en: Saint Michael’s in Smolnik, uk: Михайлівська церква у Смільнику }
    date: { en: '1791', uk: '1791' }
    country: PL
    kind: wooden-church
    backdrop: mountains
    lat: 49.20944
    lng: 22.68778
    role:
      en: >-
        This church once stood in the middle of a village. Its three square rooms, each under a plain pyramid roof,
        preserve the simplest form of the Boyko type, and very few like it remain in Poland. After the Second World War
        Smolnik lay just inside the Soviet Union. In 1951 the two states exchanged strips of territory, and the land
        passed to Poland without its people, who were resettled in Soviet Ukraine. Their houses were pulled down and a
        state farm kept hay in the church. Repaired from 1969, it has served Roman Catholics since the 1970s.
      uk: >-
        Колись ця церква стояла посеред села. Три її квадратні зруби, кожен під простим наметовим верхом, зберігають
        найпростішу форму бойківського типу, і в Польщі таких лишилися одиниці. Після Другої світової війни Смільник
        опинився на самому краю Радянського Союзу. 1951 року дві держави обмінялися ділянками території, і ця земля
        відійшла до Польщі без людей: їх переселили вглиб радянської України. Хати розібрали, а в церкві державне
        господарство тримало сіно. 1969 року її почали ремонтувати, і від 1970-х вона служить римо-католикам.
    lookFor:
      en: >-
        From the ring of old trees, look over the empty meadows where the houses of the congregation stood.
      uk: >-
        З-під старих дерев, що оточують церкву, погляньте на порожні луки, де стояли хати парафіян.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Wooden Tserkvas of the Carpathian Region in Poland and Ukraine”'
        url: https://whc.unesco.org/en/list/1424
      - kind: secondary
        citation: 'Wikipedia contributors, “St. Michael Archangel’s Church, Smolnik”'
        url: https://en.wikipedia.org/wiki/St._Michael_Archangel%27s_Church,_Smolnik
    works: [buxton-1981]
    images:
      - file: smolnik-church.webp
        credit: Sebastian Mierzwa
        license: CC BY-SA 3.0 pl
        sourceUrl: https://commons.wikimedia.org/wiki/File:Cerkiew_%C5%9Bw._Micha%C5%82a_Archanio%C5%82a_w_Smolniku_%2818%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Cerkiew_%C5%9Bw._Micha%C5%82a_Archanio%C5%82a_w_Smolniku_%2818%29.jpg?width=1280
  - id: yasinia-church
    title: { en: Church of the Ascension, uk: Вознесенська (Струківська) церква }
    locality: { en: Yasinia, uk: Ясіня }
    date: { en: '1824', uk: '1824' }
    country: UA
    kind: wooden-church
    backdrop: mountains
    lat: 48.25514
    lng: 24.34458
    role:
      en: >-
        The Hutsuls, herdsmen of the highest Ukrainian ranges, added a room on each side of the nave and turned the row
        of three into a cross. This church above the Black Tysa is among the best-proportioned examples, with four short
        gabled arms round a single octagonal tower. It is called Strukivska after Ivan Struk, who in legend was caught
        by early snow and had to abandon his flock in an ash grove here. He came back in spring to find the sheep alive,
        with new lambs, and founded a church and a village in thanks.
      uk: >-
        Гуцули, пастухи найвищих українських хребтів, додали по зрубу з обох боків нави й перетворили тридільний ряд на
        хрест. Ця церква над Чорною Тисою — один із найгармонійніших зразків: чотири короткі рамена під двосхилими
        дахами оточують єдиний восьмигранний верх. Струківською її звуть за ім’ям Івана Струка. За легендою, його
        заскочив ранній сніг, і він мусив покинути отару в тутешньому ясеневому гаю. Повернувшись навесні, Струк знайшов
        овець живими, ще й з ягнятами, і на подяку заснував церкву та село.
    lookFor:
      en: >-
        Compare the church with its belfry of 1813, which makes the same change from a square base to an octagon.
      uk: >-
        Порівняйте церкву з дзвіницею 1813 року: у ній квадратна основа так само переходить у восьмерик.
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
        citation: 'UNESCO World Heritage Centre, “Wooden Tserkvas of the Carpathian Region in Poland and Ukraine”'
        url: https://whc.unesco.org/en/list/1424
    works: [buxton-1981, prybieha-carpathian-churches]
  - id: powroznik-church
    title: { en: Saint James’s Church, uk: Церква Святого Якова }
    locality: { en: Powroźnik, uk: Поворозник }
    date: { en: '1600', uk: '1600' }
    country: PL
    kind: wooden-church
    backdrop: mountains
    lat: 49.36972
    lng: 20.95042
    role:
      en: >-
        The oldest surviving Lemko church was built in 1600, four years after the Union of Brest offered Orthodox
        believers a way to keep their rite under the pope. Its village belonged to the Catholic bishops of Kraków, and
        the building gradually took on the look of that mixed world. A tower with sloping walls, like those of Polish
        parish churches, went up over the women’s room in about 1780, and Baroque cupolas crowned all three parts. The
        original sanctuary, now the sacristy, keeps wall paintings of 1607, among the earliest in any wooden tserkva.
      uk: >-
        Найдавнішу з уцілілих лемківських церков збудовано 1600 року, через чотири роки після того, як Берестейська унія
        запропонувала православним зберегти свій обряд під владою папи. Село належало краківським католицьким єпископам,
        і храм поступово набував рис цього мішаного світу. Близько 1780 року над бабинцем постала вежа з похилими
        стінами, як у польських парафіяльних костелах, а всі три частини увінчали барокові маківки. Первісний вівтар,
        нині ризниця, зберігає стінопис 1607 року, один із найраніших у дерев’яних церквах.
    lookFor:
      en: >-
        Ask to see the sacristy, where the paintings cover both the log walls and the vault.
      uk: >-
        Попросіть показати ризницю, де розписи вкривають і зрубні стіни, і склепіння.
    reconstruction:
      en: >-
        Threatened by floods, the church was moved about 150 metres in 1813–1814 and reassembled with a new sanctuary.
      uk: >-
        Через загрозу повеней у 1813–1814 роках церкву перенесли приблизно на 150 метрів і склали з новим вівтарним
        зрубом.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Wooden Tserkvas of the Carpathian Region in Poland and Ukraine”'
        url: https://whc.unesco.org/en/list/1424
    works: [buxton-1981, brykowski-1986]
    images:
      - file: powroznik-church.webp
        credit: Sebastian Mierzwa
        license: CC BY-SA 3.0 pl
        sourceUrl: https://commons.wikimedia.org/wiki/File:Powro%C5%BAnik%2C_cerkiew_pw._%C5%9Bw._Jakuba_M%C5%82odszego_Aposto%C5%82a_%282%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Powro%C5%BAnik%2C_cerkiew_pw._%C5%9Bw._Jakuba_M%C5%82odszego_Aposto%C5%82a_%282%29.jpg?width=1280
  - id: bodruzal-church
    title: { en: Saint Nicholas Church, uk: Церква Святого Миколая }
    locality: { en: Bodružal, uk: Бодружал }
    date: { en: '1658', uk: '1658' }
    country: SK
    kind: wooden-church
    backdrop: forest
    lat: 49.35250
    lng: 21.70775
    role:
      en: >-
        On the southern side of the Dukla Pass, the Lemko rule is easy to read: three towers descend like steps from the
        belfry in the west to the sanctuary in the east. This is one of the oldest Eastern-rite wooden churches in
        Slovakia, built twelve years after the Union of Uzhhorod began to bring the region’s Rusyn parishes under Rome.
        Inside, 18th-century wall paintings and a Baroque iconostasis taught scripture to a congregation that could
        seldom read. Armies fought over the pass in both world wars, but the villagers stayed, and the Greek Catholic
        liturgy is still sung here.
      uk: >-
        На південному боці Дуклянського перевалу лемківське правило видно відразу: три верхи спускаються сходинками від
        дзвіниці на заході до вівтаря на сході. Це одна з найдавніших дерев’яних церков східного обряду в Словаччині; її
        звели через дванадцять років після того, як Ужгородська унія почала приводити русинські парафії краю під владу
        Рима. Стінопис XVIII століття й бароковий іконостас навчали Святого Письма громаду, в якій мало хто вмів читати.
        За перевал билися в обох світових війнах, проте селяни лишилися, і тут досі співають греко-католицьку літургію.
    lookFor:
      en: >-
        Step back to the log fence on the long side to see all three towers in descending order.
      uk: >-
        Відійдіть до дерев’яної огорожі з довгого боку церкви, щоб побачити, як один за одним нижчають три верхи.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Wooden Churches of the Slovak part of the Carpathian Mountain Area”'
        url: https://whc.unesco.org/en/list/1273
      - kind: secondary
        citation: 'Wikipedia contributors, “Church of Saint-Nicolas of Bodružal”'
        url: https://en.wikipedia.org/wiki/Church_of_Saint-Nicolas_of_Bodru%C5%BEal
    works: [buxton-1981, brykowski-1986]
    images:
      - file: bodruzal-church.webp
        credit: Henryk Bielamowicz
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Bodru%C5%BEal%2C_cerkiew_%C5%9Bw._Miko%C5%82aja%2C_widok_ze_strony_po%C5%82udniowej.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Bodru%C5%BEal%2C_cerkiew_%C5%9Bw._Miko%C5%82aja%2C_widok_ze_strony_po%C5%82udniowej.jpg?width=1280
  - id: ladomirova-church
    title: { en: Saint Michael’s in Ladomirová, uk: Михайлівська церква в Ладомировій }
    date: { en: '1742', uk: '1742' }
    country: SK
    kind: wooden-church
    backdrop: hills
    lat: 49.32833
    lng: 21.62639
    role:
      en: >-
        By 1742 Lemko carpenters had seen the Baroque steeples of the towns and knew how to make them out of shingles.
        At Ladomirová they piled up tiered roofs, little lanterns and onion bulbs, and finished each tower with an iron
        cross. The iconostasis, of about the same date, surrounds its saints with carved vines and acanthus. The village
        lies on the road from the Dukla Pass, where one of the costliest mountain battles of the Second World War was
        fought in 1944. Some of the icons were destroyed; the badly damaged church was repaired two years later.
      uk: >-
        До 1742 року лемківські теслі вже надивилися на барокові вежі міст і навчилися робити такі самі з ґонту. У
        Ладомировій вони поставили один на одного ярусні дахи, ліхтарики й цибулясті маківки, а кожен верх завершили
        залізним хрестом. В іконостасі приблизно того самого часу святих оточують різьблені виноградні лози й акант.
        Село лежить на дорозі з Дуклянського перевалу, де 1944 року точилася одна з найкривавіших гірських битв Другої
        світової війни. Частина ікон тоді загинула, а дуже пошкоджений храм через два роки полагодили.
    lookFor:
      en: >-
        In the nave, look up to where the square of log walls turns into an eight-sided vault, a rarity in this region.
      uk: >-
        У наві погляньте вгору: квадратний зруб переходить у восьмигранне склепіння, рідкісне в цьому краї.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Wooden Churches of the Slovak part of the Carpathian Mountain Area”'
        url: https://whc.unesco.org/en/list/1273
      - kind: secondary
        citation: 'Wikipedia contributors, “Church of Saint Michael the Archangel of Ladomirová”'
        url: https://en.wikipedia.org/wiki/Church_of_Saint_Michael_the_Archangel_of_Ladomirov%C3%A1
    works: [buxton-1981, brykowski-1986]
    images:
      - file: ladomirova-church.webp
        credit: Henryk Bielamowicz
        license: CC BY 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Ladomirov%C3%A1%2C_cerkiew_%C5%9Bw._Micha%C5%82a_Archanio%C5%82a_%28HB2%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ladomirov%C3%A1%2C_cerkiew_%C5%9Bw._Micha%C5%82a_Archanio%C5%82a_%28HB2%29.jpg?width=1280
  - id: brunary-church
    title: { en: Saint Michael’s in Brunary, uk: Михайлівська церква у Брунарах }
    date: { en: 1797; enlarged 1831, uk: 1797; розширено 1831 }
    country: PL
    kind: wooden-church
    backdrop: hills
    lat: 49.53389
    lng: 21.03222
    role:
      en: >-
        Under Austrian rule, Lemko churches drew ever closer to their Latin neighbours. When Brunary enlarged its church
        in 1830–1831, the carpenters merged the old sanctuary with the nave, added a new one and put in flat ceilings,
        making a long hall beneath the three traditional cupolas. An inscription in Cyrillic honours Emperor Francis I.
        The parish ended in 1947, when Poland’s communist government deported the remaining Lemkos to the north and west
        of the country in Operation Vistula. Roman Catholic settlers took over the building and kept its iconostasis,
        and because they used it, it survived.
      uk: >-
        Під австрійською владою лемківські церкви дедалі більше уподібнювалися до сусідніх костелів. Розширюючи храм у
        Брунарах у 1830–1831 роках, теслі об’єднали старий вівтар із навою, прибудували новий і настелили пласкі стелі,
        тож під трьома традиційними банями утворилася довга зала. Кириличний напис ушановує цісаря Франца I. Парафії не
        стало 1947 року, коли комуністична влада Польщі під час акції «Вісла» депортувала решту лемків на північ і захід
        країни. Будівлю перейняли римо-католицькі поселенці; вони зберегли іконостас, і саме завдяки їхнім відправам
        храм уцілів.
    lookFor:
      en: >-
        Most of the wall painting dates from the late 19th century; look in the nave for fragments of the older Baroque
        layer.
      uk: >-
        Більшість стінопису походить із кінця XIX століття; пошукайте в наві фрагменти давнішого, барокового шару.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Wooden Tserkvas of the Carpathian Region in Poland and Ukraine”'
        url: https://whc.unesco.org/en/list/1424
    works: [buxton-1981, brykowski-1986]
    images:
      - file: brunary-church.webp
        credit: Jerzy Strzelecki
        license: CC BY 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Brunary1%28js%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Brunary1%28js%29.jpg?width=1280
  - id: ieud-hill-church
    title: { en: Ieud Hill Church, uk: Церква на Пагорбі в Єуді }
    date: { en: Probably early 17th century, uk: 'Імовірно, початок XVII ст.' }
    country: RO
    kind: wooden-church
    backdrop: hills
    lat: 47.67646
    lng: 24.23635
    role:
      en: >-
        The Romanians of Maramureș included many petty nobles who farmed like peasants and founded churches like lords.
        Their Orthodox faith had little standing in the kingdom of Hungary, and they built in wood, borrowing the
        steeple of Gothic town churches. This one, linked by tradition with the medieval voivode Balc, shows the classic
        form: a narrow vaulted nave under a double roof, with the tower riding on the ridge. Alexandru Ponehalschi
        painted the interior in about 1782. The Ieud Codex, one of the early manuscripts in Romanian, is said to have
        been found in its loft.
      uk: >-
        Серед румунів Мармарощини було чимало дрібних шляхтичів, які господарювали по-селянському, а церкви фундували
        по-панському. Їхня православна віра мала в Угорському королівстві небагато прав, і будували вони з дерева,
        запозичивши шпиль у готичних міських храмів. Ця церква, яку переказ пов’язує із середньовічним воєводою Балком,
        має класичну форму: вузька склепінчаста нава під подвійним дахом і вежа верхи на гребені. Близько 1782 року
        інтер’єр розписав Александру Понехальський. Кажуть, що саме на її горищі знайшли Єудський кодекс, один із ранніх
        рукописів румунською мовою.
    lookFor:
      en: >-
        Just inside, find the ladder to the tower, notched from a single tree trunk.
      uk: >-
        Одразу за входом знайдіть драбину на вежу, витесану з одного стовбура.
    uncertainty:
      level: disputed
      note:
        en: >-
          Local tradition dates the church to 1364. Most specialists place it in the 17th century, and some in the 18th.
        uk: >-
          Місцева традиція датує церкву 1364 роком. Більшість фахівців відносить її до XVII століття, а дехто — до
          XVIII.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Wooden Churches of Maramureş”'
        url: https://whc.unesco.org/en/list/904
      - kind: secondary
        citation: 'Wikipedia contributors, “Ieud Hill Church”'
        url: https://en.wikipedia.org/wiki/Ieud_Hill_Church
    works: [buxton-1981, babos-2004]
  - id: barsana-old-church
    title: { en: Bârsana Old Church, uk: Стара церква в Бирсані }
    date: { en: c. 1711, uk: бл. 1711 }
    country: RO
    kind: wooden-church
    backdrop: hills
    lat: 47.82083
    lng: 24.05583
    role:
      en: >-
        The noble priest Ioan Ștefanca and his sons built this little church of the Presentation of the Virgin for a
        monastery, in thanks for surviving the plague of 1710. After the Habsburg authorities closed the monastery, the
        villagers carried the building to Jbâr Hill and made it their parish church. In 1806 they hired Toader Hodor,
        who had clearly seen Baroque and Rococo interiors. He glued strips of cloth over the joints, limewashed the oak,
        and painted garlands, scrolls and figures in swirling motion. It is Central European court fashion, fitted into
        a room the size of a cottage.
      uk: >-
        Священник-шляхтич Іоан Штефанка із синами збудував цю церковцю Введення Богородиці для монастиря на подяку за
        порятунок від чуми 1710 року. Коли габсбурзька влада закрила обитель, селяни перенесли храм на пагорб Жбир і
        зробили його парафіяльним. 1806 року вони найняли Тоадера Ходора, який вочевидь бачив інтер’єри бароко й рококо.
        Він заклеїв щілини смугами полотна, побілив дубові стіни вапном і намалював гірлянди, завитки та постаті у
        вихорі руху. Так придворна мода Центральної Європи вмістилася в приміщенні завбільшки з хату.
    lookFor:
      en: >-
        Search the outer walls for the marks cut into the beams so that they could be put back in the right order.
      uk: >-
        Пошукайте на зовнішніх стінах позначки, вирізані на брусах, щоб скласти їх у правильному порядку.
    uncertainty:
      level: uncertain
      note:
        en: >-
          Tree rings point to 1711, although 1720 is still often quoted. Accounts differ on whether the church was moved
          once or twice.
        uk: >-
          Річні кільця вказують на 1711 рік, хоча досі часто називають 1720-й. Немає згоди щодо того, переносили церкву
          один раз чи двічі.
    reconstruction:
      en: >-
        The church was taken apart and re-erected on this hill around 1806, when the two-storey porch was added.
      uk: >-
        Близько 1806 року церкву розібрали і знову склали на цьому пагорбі, додавши двоярусний ґанок.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Wooden Churches of Maramureş”'
        url: https://whc.unesco.org/en/list/904
    works: [buxton-1981, babos-2004]
    images:
      - file: barsana-old-church.webp
        credit: Țetcu Mircea Rareș
        license: CC BY-SA 3.0 ro
        sourceUrl: https://commons.wikimedia.org/wiki/File:BarsanaMM2012_%28114%29.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/BarsanaMM2012_%28114%29.JPG?width=1280
  - id: desesti-church
    title: { en: Saint Paraskeva’s in Desești, uk: Церква Святої Параскеви в Десешті }
    date: { en: c. 1770–1780, uk: бл. 1770–1780 }
    country: RO
    kind: wooden-church
    backdrop: mountains
    lat: 47.77413
    lng: 23.85527
    role:
      en: >-
        This church in the Mara valley was still new when Radu Munteanu came to paint it in 1780, and his work survives
        almost complete. He was a villager himself, with a few strong colours and a gift for telling a story. The women,
        who stood in the outer room, faced a Last Judgement in which the nations of the world as Maramureș knew them
        wait in their own costumes: Jews, Turks, Tatars, Germans and Franks. The last Tatar raid on the region, in 1717,
        was then still within living memory.
      uk: >-
        Ця церква в долині Мари була ще новою, коли 1780 року її взявся розписувати Раду Мунтяну, і його праця
        збереглася майже повністю. Він і сам був селянином, мав кілька яскравих фарб і хист оповідача. Жінки, які стояли
        в бабинці, бачили перед собою Страшний суд, де у своїх строях чекають вироку народи світу, яким його знала
        Мармарощина: євреї, турки, татари, німці та франки. Останній татарський набіг на цей край, 1717 року, старі люди
        тоді ще пам’ятали.
    lookFor:
      en: >-
        In the nave, find Sodom and Gomorrah, whose destruction is shown by painting the buildings upside down.
      uk: >-
        Знайдіть у наві Содом і Гоморру: їхню загибель маляр передав, зобразивши будинки догори дриґом.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Wooden Churches of Maramureş”'
        url: https://whc.unesco.org/en/list/904
      - kind: secondary
        citation: 'Wikipedia contributors, “Saint Parascheva Church, Desești”'
        url: https://en.wikipedia.org/wiki/Saint_Parascheva_Church,_Dese%C8%99ti
    works: [buxton-1981, babos-2004]
    images:
      - file: desesti-church.webp
        credit: Chainwit.
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Dese%C8%99ti_-_Saint_Parascheva_Church_UNESCO_WHS_%282023%29_-_img_20.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Dese%C8%99ti_-_Saint_Parascheva_Church_UNESCO_WHS_%282023%29_-_img_20.jpg?width=1280
  - id: plopis-church
    title: { en: Church of the Holy Archangels, uk: Церква Святих Архангелів }
    locality: { en: Plopiș, uk: Плопіш }
    date: { en: 1796–1798, uk: 1796–1798 }
    country: RO
    kind: wooden-church
    backdrop: hills
    lat: 47.59166
    lng: 23.77115
    role:
      en: >-
        Forty-nine families built this church, and forty-nine coins have been found in its altar with the record of its
        consecration in 1811. The villagers had finished the oak walls years earlier, then had to save up for a painter.
        With the giant spire of neighbouring Șurdești in view, they chose proportion over record height, and covered the
        nave with an unusual three-lobed vault. The tradition was near its end. Officials and bishops increasingly
        favoured masonry, and in the 19th century villages that could afford brick pulled their old churches down. Most
        of those that remain belonged to places too small or too poor.
      uk: >-
        Цю церкву збудували сорок дев’ять родин, і стільки ж монет знайшли в її престолі разом із грамотою про освячення
        1811 року. Дубові стіни селяни звели набагато раніше, а потім мусили збирати гроші на маляра. Маючи перед очима
        велетенський шпиль сусіднього села Шурдешть, вони обрали не рекордну висоту, а пропорції, і перекрили наву
        незвичним трилопатевим склепінням. Традиція добігала кінця. Урядовці та єпископи дедалі більше схилялися до
        мурованих храмів, і в XIX столітті села, яким вистачало коштів на цеглу, розбирали старі церкви. Уціліли
        здебільшого ті, чиї громади були замалі або забідні.
    lookFor:
      en: >-
        Look for the four miniature turrets at the foot of the spire, a motif taken from the stone towers of
        Transylvanian towns.
      uk: >-
        Роздивіться чотири маленькі вежки біля основи шпиля: цей мотив запозичено в кам’яних веж трансильванських міст.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Wooden Churches of Maramureş”'
        url: https://whc.unesco.org/en/list/904
      - kind: secondary
        citation: 'Wikipedia contributors, “Church of the Archangels Michael and Gabriel, Plopiș”'
        url: https://en.wikipedia.org/wiki/Church_of_the_Archangels_Michael_and_Gabriel,_Plopi%C8%99
    works: [buxton-1981]
    images:
      - file: plopis-church.webp
        credit: Țetcu Mircea Rareș
        license: CC BY-SA 3.0 ro
        sourceUrl: https://commons.wikimedia.org/wiki/File:PlopisMM_%28153%29.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/PlopisMM_%28153%29.JPG?width=1280
