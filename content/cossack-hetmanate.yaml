# yaml-language-server: $schema=./collection.schema.json
id: cossack-hetmanate
order: 14
tier: premium
title: { en: The Cossack Hetmanate, uk: Козацька Гетьманщина }
era: { en: 1550–1803, uk: 1550–1803 }
region: { en: Ukraine and Moldova, uk: Україна й Молдова }
hue: 46
cover: upper-lavra-kyiv
intro:
  en: >-
    In 1648 an army of frontiersmen rose against the Polish crown and found itself running a country. The Cossacks had
    begun as hunters and raiders below the Dnipro rapids, electing their leaders by shouting and deposing them the same
    way. Now their regiments became provinces and their commander, the hetman, a head of state. Hemmed in by Poland,
    Muscovy and the Ottomans, the Hetmanate needed a protector, and spent more than a century trying to survive the one
    it chose. In that time it built schools, wrote an early constitution and created a Baroque of its own. Follow it
    from an island in the river to the palace of the last hetman.
  uk: >-
    1648 року військо людей із пограниччя повстало проти польської корони й несподівано для себе опинилося на чолі
    країни. Козаки починали як мисливці та здобичники за дніпровими порогами, що обирали ватажків криком і так само їх
    скидали. Тепер їхні полки стали округами, а полководець, гетьман, — главою держави. Затиснута між Польщею, Московією
    та османами, Гетьманщина потребувала протектора й понад століття намагалася вціліти під рукою того, якого обрала. За
    цей час вона заснувала школи, уклала одну з ранніх конституцій і створила власне бароко. Пройдіть її шлях від
    острова на Дніпрі до палацу останнього гетьмана.
chapters:
  - id: free-men-of-the-dnipro
    title: { en: Free men of the Dnipro, uk: Вільні люди Дніпра }
    summary:
      en: >-
        Beyond the rapids, runaways and adventurers form an army. Polish kings need it in wartime and fear it in peace,
        and the Orthodox Church finds in it a defender.
      uk: >-
        За порогами втікачі й шукачі пригод гуртуються у військо. Польські королі потребують його на війні та бояться в
        мирний час, а православна церква знаходить у ньому оборонця.
    places:
      - khortytsia
      - trakhtemyriv
      - brotherhood-monastery-kyiv
      - khotyn-fortress
      - kodak-fortress
  - id: khmelnytskys-state
    title: { en: Khmelnytsky’s state, uk: Держава Хмельницького }
    summary:
      en: >-
        A private quarrel becomes a revolution. In nine years Bohdan Khmelnytsky builds a state, and makes an alliance
        whose meaning is still contested.
      uk: >-
        Приватна сварка переростає в революцію. За дев’ять років Богдан Хмельницький будує державу й укладає союз, про
        зміст якого сперечаються досі.
    places:
      - chyhyryn
      - zbarazh-castle
      - pereiaslav-fortress
      - subotiv
      - khmelnytsky-monument-kyiv
  - id: cossack-baroque
    title: { en: Cossack Baroque, uk: Козацьке бароко }
    summary:
      en: >-
        East of the Dnipro the Hetmanate survives the Ruin and grows rich. Colonels and hetmans turn into patrons, and
        white churches with pear-shaped domes rise over their towns.
      uk: >-
        На Лівобережжі Гетьманщина переживає Руїну й багатіє. Полковники та гетьмани стають меценатами, і над їхніми
        містами здіймаються білі храми з грушоподібними банями.
    places:
      - saint-nicholas-cathedral-nizhyn
      - mhar-monastery
      - upper-lavra-kyiv
      - lyzohub-house-sedniv
      - chernihiv-collegium
      - saint-catherine-chernihiv
  - id: mazepa-and-the-last-hetman
    title: { en: Mazepa’s gamble and the last hetman, uk: Вибір Мазепи й останній гетьман }
    summary:
      en: >-
        In 1708 Mazepa sides with Sweden against the tsar and loses. Russia takes the next seventy years to dismantle
        what is left of Cossack self-rule.
      uk: >-
        1708 року Мазепа стає на бік Швеції проти царя і програє. Наступні сімдесят років Росія крок за кроком нищить
        те, що лишилося від козацького самоврядування.
    places:
      - kochubei-house-baturyn
      - baturyn-citadel
      - poltava-battlefield
      - bender-fortress
      - trinity-cathedral-samar
      - rozumovsky-palace-baturyn
bibliography:
  eyewitness-chronicle:
    kind: primary
    citation: 'Anonymous (attributed to Roman Rakushka-Romanovsky), The Eyewitness Chronicle'
  beauplan-1660:
    kind: primary
    citation: 'Guillaume Le Vasseur de Beauplan, Description d’Ukranie (Jacques Cailloue, 1660)'
  plokhy-2001:
    kind: secondary
    citation: 'Serhii Plokhy, The Cossacks and Religion in Early Modern Ukraine (Oxford University Press, 2001)'
  tairova-yakovleva-2020:
    kind: secondary
    citation: 'Tatiana Tairova-Yakovleva, Ivan Mazepa and the Russian Empire (2020)'
  kohut-1988:
    kind: secondary
    citation: 'Zenon E. Kohut, Russian Centralism and Ukrainian Autonomy: Imperial Absorption of the Hetmanate (1988)'
  mezentsev-2006:
    kind: archaeological
    citation: 'Volodymyr Mezentsev, Report on the Excavations at Baturyn in 2006 (2006)'
places:
  - id: khortytsia
    title: { en: Khortytsia Island, uk: Острів Хортиця }
    locality: { en: Zaporizhzhia, uk: Запоріжжя }
    date: { en: 16th–18th centuries, uk: XVI–XVIII ст. }
    country: UA
    kind: palisade
    backdrop: hills
    lat: 47.81997
    lng: 35.10012
    role:
      en: >-
        Zaporizhzhia means the land beyond the rapids, where no royal official could easily follow. Men came down each
        spring to fish, hunt and rob Tatar herdsmen, and some stayed. In the 1550s Prince Dmytro Vyshnevetsky gathered
        them in a fort on the islet of Mala Khortytsia, beside this twelve-kilometre island of granite and steppe, and
        held it until the khan drove him out. Later Cossacks built a succession of such strongholds downstream, each
        called the Sich. Women were barred, officers were elected, and from the reeds fleets of open boats set out to
        raid as far as Constantinople.
      uk: >-
        Запорожжя — це край за порогами, куди королівському урядникові було нелегко дістатися. Щовесни сюди спускалися
        рибалити, полювати й грабувати татарських чабанів, і дехто лишався. У 1550-х князь Дмитро Вишневецький зібрав
        цих людей у замку на Малій Хортиці, поруч із цим скелястим степовим островом завдовжки дванадцять кілометрів, і
        тримався там, доки його не витіснив хан. Згодом козаки одну за одною ставили нижче за течією такі твердині, і
        кожна звалася Січчю. Жінок туди не пускали, старшину обирали, а з плавнів виходили флотилії чайок, що сягали
        самого Константинополя.
    lookFor:
      en: >-
        From the northern cliffs, look towards the dam, whose reservoir drowned the rapids in 1932.
      uk: >-
        З північних скель погляньте на греблю, водосховище якої 1932 року затопило пороги.
    uncertainty:
      level: disputed
      note:
        en: >-
          Historians disagree on whether Vyshnevetsky’s fort counts as the first Sich. None is securely attested on the
          main island.
        uk: >-
          Історики сперечаються, чи можна вважати замок Вишневецького першою Січчю. На самій Великій Хортиці існування
          Січі надійно не засвідчено.
    reconstruction:
      en: >-
        The timber Sich on the island is a composite replica, begun in 2004, and does not stand on the site of an
        original.
      uk: >-
        Дерев’яна Січ на острові — узагальнена реконструкція, розпочата 2004 року; справжньої Січі на її місці не було.
    access:
      asOf: '2026-03'
      note:
        en: >-
          Zaporizhzhia is close to the front and is bombed frequently, and governments advise against all travel. Only
          the north-eastern part of the island, around the museum and the replica Sich, is open; the pin marks the
          middle of the island.
        uk: >-
          Запоріжжя розташоване поблизу фронту й часто зазнає бомбардувань; уряди застерігають від будь-яких поїздок.
          Відкрито лише північно-східну частину острова, біля музею та відтвореної Січі; позначка вказує на середину
          острова.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Khortytsia”'
        url: https://en.wikipedia.org/wiki/Khortytsia
    works: [beauplan-1660, plokhy-2001]
  - id: trakhtemyriv
    title: { en: Trakhtemyriv, uk: Трахтемирів }
    date: { en: 16th–17th centuries, uk: XVI–XVII ст. }
    country: UA
    kind: mound
    backdrop: hills
    lat: 49.97672
    lng: 31.33627
    role:
      en: >-
        Unable to suppress the Cossacks, the Polish crown tried hiring a few. In 1578 King Stefan Batory enrolled some
        five hundred on a paid register. By the 1590s they held this town in a bend of the Dnipro, and its monastery was
        later assigned as a hospital for the old and wounded. Tradition remembers it as their arsenal and first capital.
        The register itself became a standing cause of revolt, since it always had room for far fewer men than called
        themselves Cossacks. The wars of the later 17th century destroyed both town and monastery.
      uk: >-
        Не маючи сили приборкати козаків, польська корона спробувала декого з них найняти. 1578 року король Стефан
        Баторій вписав близько п’ятисот осіб до платного реєстру. У 1590-х козаки вже володіли цим містечком у закруті
        Дніпра, а його монастир згодом призначили на шпиталь для старих і поранених. Традиція вважає Трахтемирів їхнім
        арсеналом і першою столицею. Сам реєстр раз у раз ставав причиною повстань: у ньому завжди було значно менше
        місць, ніж людей, які звали себе козаками. Війни другої половини XVII століття знищили і містечко, і монастир.
    lookFor:
      en: >-
        Climb one of the bluffs to see how the Dnipro, now the Kaniv reservoir, wraps round the peninsula, making it a
        natural fortress.
      uk: >-
        Підніміться на одну з круч і подивіться, як Дніпро, нині Канівське водосховище, огинає півострів, роблячи його
        природною фортецею.
    uncertainty:
      level: disputed
      note:
        en: >-
          Later Cossack tradition, repeated in many reference works, says that Batory granted the town in 1578. No such
          charter is known, and historians who have examined the sources call it a legend.
        uk: >-
          Пізніша козацька традиція, яку повторює чимало довідників, твердить, що містечко надав Баторій 1578 року.
          Такої грамоти не знайдено, і дослідники джерел вважають це легендою.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Central Ukraine comes under Russian missile and drone attack and many governments advise against travel;
          curfews apply and alerts may close museums. The pin marks an almost deserted village reached by rough tracks;
          no Cossack buildings survive.
        uk: >-
          Центральна Україна зазнає ударів російських ракет і дронів, і чимало урядів радять утриматися від поїздок; діє
          комендантська година, а музеї можуть зачинятися на час тривоги. Позначка вказує на майже безлюдне село, куди
          ведуть ґрунтові дороги; козацьких будівель не збереглося.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Trakhtemyriv”'
        url: https://en.wikipedia.org/wiki/Trakhtemyriv
    works: [beauplan-1660, plokhy-2001]
  - id: brotherhood-monastery-kyiv
    title: { en: Brotherhood Monastery and Academy, uk: Братський монастир і академія }
    locality: { en: Kyiv, uk: Київ }
    date: { en: Founded 1615, uk: Засновано 1615 }
    country: UA
    kind: monastery
    backdrop: hills
    lat: 50.46556
    lng: 30.52056
    role:
      en: >-
        In 1615 the noblewoman Halshka Hulevychivna gave her plot in Podil for an Orthodox monastery and school, at a
        time when the crown favoured union with Rome. Hetman Petro Sahaidachny joined the brotherhood that ran them,
        together with the entire Zaporozhian Host, and in 1620 his men guarded the consecration of new Orthodox bishops.
        The Cossacks had acquired a cause. From 1632 Petro Mohyla remade the school on Jesuit lines, teaching Latin,
        rhetoric and philosophy. As the Mohyla Academy it educated the people who would run the Hetmanate, among them
        Ivan Mazepa and Pylyp Orlyk.
      uk: >-
        1615 року шляхтянка Галшка Гулевичівна подарувала свою садибу на Подолі під православний монастир і школу, хоча
        корона тоді підтримувала унію з Римом. Гетьман Петро Сагайдачний вступив до братства, що ними опікувалося, разом
        з усім Військом Запорозьким, а 1620 року його люди охороняли висвячення нових православних єпископів. Козацтво
        здобуло ідею, за яку варто воювати. Від 1632 року Петро Могила реформував школу на єзуїтський зразок, із
        латиною, риторикою та філософією. Могилянська академія виховала тих, хто керуватиме Гетьманщиною, зокрема Івана
        Мазепу й Пилипа Орлика.
    lookFor:
      en: >-
        In the courtyard find the Old Academic Building, whose ground floor was paid for by Mazepa.
      uk: >-
        На подвір’ї знайдіть Староакадемічний корпус, перший поверх якого зведено коштом Мазепи.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Russian missiles and drones strike Kyiv often and many governments advise against travel, so check opening
          hours and take shelter during alerts. The site is a university campus, and entry may need a pass.
        uk: >-
          Росія часто б’є по Києву ракетами й дронами, і чимало урядів радять утриматися від поїздок, тож уточнюйте
          години роботи, а під час тривоги йдіть в укриття. Це територія університету, тож для входу може знадобитися
          перепустка.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Brotherhood Monastery”'
        url: https://en.wikipedia.org/wiki/Brotherhood_Monastery
    works: [plokhy-2001]
  - id: kodak-fortress
    title: { en: Kodak Fortress, uk: Фортеця Кодак }
    locality: { en: Stari Kodaky, uk: Старі Кодаки }
    date: { en: 1635–1639, uk: 1635–1639 }
    country: UA
    kind: bastion
    backdrop: hills
    lat: 48.38139
    lng: 35.13669
    role:
      en: >-
        To cut the Sich off from recruits and supplies, Poland built an earthwork fort above the first rapid in 1635.
        Within weeks Ivan Sulyma’s Cossacks had stormed it by night and killed the garrison; he was executed in Warsaw.
        The French engineer Beauplan, who worked on the fort, tells the story in his description of Ukraine. It was
        rebuilt far larger in 1639. A later chronicle has the Polish commander asking his Cossack officers what they
        thought of it, and a captain named Bohdan Khmelnytsky answering in Latin that what hands have made, hands can
        destroy. Kodak surrendered to his men in 1648.
      uk: >-
        Щоб відрізати Січ від поповнення та припасів, Польща 1635 року спорудила над першим порогом земляну фортецю. Уже
        за кілька тижнів козаки Івана Сулими взяли її нічним штурмом і перебили залогу; самого Сулиму стратили у
        Варшаві. Про це розповідає у своєму «Описі України» французький інженер Боплан, який працював на будівництві.
        1639 року фортецю відбудували значно більшою. За пізнішим літописом, польський гетьман спитав козацьку старшину,
        якої вона думки про укріплення, і сотник Богдан Хмельницький відповів латиною: що руками створено, те руками й
        руйнується. 1648 року Кодак здався його війську.
    lookFor:
      en: >-
        Follow the surviving rampart to the edge of the flooded quarry that swallowed most of the fort in the 20th
        century.
      uk: >-
        Пройдіть уцілілим валом до краю затопленого кар’єру, який у XX столітті поглинув більшу частину фортеці.
    access:
      asOf: '2025-12'
      note:
        en: >-
          The Dnipropetrovsk region is on the front line and under frequent Russian attack; governments advise against
          all travel.
        uk: >-
          Дніпропетровщина — прифронтова область, що часто зазнає російських ударів; уряди застерігають від будь-яких
          поїздок.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Kodak fortress”'
        url: https://en.wikipedia.org/wiki/Kodak_fortress
    works: [beauplan-1660, plokhy-2001]
    images:
      - file: kodak-fortress.jpg
        credit: Яцура
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%D0%92%D0%B0%D0%BB%D0%B8_%D0%9A%D0%BE%D0%B4%D0%B0%D1%86%D1%8C%D0%BA%D0%BE%D1%97_%D1%84%D0%BE%D1%80%D1%82%D0%B5%D1%86%D1%96.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%D0%92%D0%B0%D0%BB%D0%B8_%D0%9A%D0%BE%D0%B4%D0%B0%D1%86%D1%8C%D0%BA%D0%BE%D1%97_%D1%84%D0%BE%D1%80%D1%82%D0%B5%D1%86%D1%96.jpg?width=1280
  - id: chyhyryn
    title: { en: 'Chyhyryn, the Hetman’s Capital', uk: Гетьманська столиця Чигирин }
    date: { en: 1648–1678, uk: 1648–1678 }
    country: UA
    kind: bastion
    backdrop: hills
    lat: 49.07722
    lng: 32.64914
    role:
      en: >-
        In 1648 Khmelnytsky allied with the Crimean khan and routed three Polish armies. Peasants rose behind him,
        killing landlords, Catholic clergy and many thousands of Jews. By the year’s end he ruled the middle Dnipro, and
        he governed it from the small border town where he had served as a captain. Envoys from Muscovy, Sweden,
        Transylvania and the sultan waited on him below this hill. After his death the state split in the civil wars
        that Ukrainians call the Ruin. An Ottoman army besieged Chyhyryn in 1677, returned in 1678, and left it a heap
        of rubble.
      uk: >-
        1648 року Хмельницький уклав союз із кримським ханом і розгромив три польські армії. За ним піднялися селяни,
        вбиваючи панів, католицьке духівництво й багато тисяч євреїв. До кінця року він володів Середньою
        Наддніпрянщиною і правив нею з прикордонного містечка, де колись був сотником. Під цією горою він приймав послів
        Московії, Швеції, Трансильванії та султана. Після його смерті держава розкололася в усобицях, відомих як Руїна.
        Османське військо облягало Чигирин 1677 року, повернулося 1678-го й лишило від нього купу каміння.
    lookFor:
      en: >-
        Climb Castle Hill to the Doroshenko Bastion and look down on the hetman’s compound beside the river Tiasmyn.
      uk: >-
        Підніміться на Замкову гору до бастіону Дорошенка й погляньте згори на гетьманську резиденцію біля Тясмину.
    reconstruction:
      en: >-
        The hetman’s residence is a conjectural reconstruction, begun in the 2000s. The bastion on the hill was rebuilt
        over excavated remains in the same period.
      uk: >-
        Гетьманська резиденція — гіпотетична реконструкція, розпочата у 2000-х. Тоді ж на розкопаних залишках
        відбудували бастіон на горі.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Central Ukraine comes under Russian missile and drone attack and many governments advise against travel;
          curfews apply and alerts may close museums. The pin marks the town; head for Castle Hill.
        uk: >-
          Центральна Україна зазнає ударів російських ракет і дронів, і чимало урядів радять утриматися від поїздок; діє
          комендантська година, а музеї можуть зачинятися на час тривоги. Позначка вказує на місто; прямуйте до Замкової
          гори.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Chyhyryn”'
        url: https://en.wikipedia.org/wiki/Chyhyryn
    works: [eyewitness-chronicle, plokhy-2001]
  - id: pereiaslav-fortress
    title: { en: Site of Pereiaslav Fortress, uk: Місце Переяславської фортеці }
    date: { en: '1654', uk: '1654' }
    country: UA
    kind: mound
    backdrop: hills
    lat: 50.06423
    lng: 31.46298
    role:
      en: >-
        Repeatedly abandoned by the khan, Khmelnytsky needed another ally. In January 1654 a council in this fortified
        regimental town agreed to accept the protection of the Orthodox tsar of Muscovy. The misunderstanding began the
        same day. In the Dormition church the hetman asked the envoy, Vasily Buturlin, to swear on the tsar’s behalf to
        uphold Cossack liberties, as a Polish king would. Buturlin replied that the tsar did not swear oaths to
        subjects. After hours of argument the Cossacks swore anyway. They believed they had made a contract; Moscow
        recorded a submission.
      uk: >-
        Хан не раз покидав Хмельницького, і гетьман потребував іншого союзника. У січні 1654 року рада в цьому
        укріпленому полковому місті погодилася прийняти протекцію православного московського царя. Непорозуміння
        почалося того ж дня. В Успенській церкві гетьман зажадав, щоб посол Василь Бутурлін від царевого імені присягнув
        шанувати козацькі вольності, як це зробив би польський король. Бутурлін відповів, що цар підданим не присягає.
        Після кількох годин суперечок козаки все ж склали присягу. Вони вважали, що уклали договір; Москва записала це
        як підданство.
    lookFor:
      en: >-
        Little of the fortress is visible, so find the Dormition church, a 19th-century successor to the one where the
        oath was taken.
      uk: >-
        Від фортеці майже нічого не видно, тож знайдіть Успенську церкву XIX століття, наступницю тієї, де складали
        присягу.
    uncertainty:
      level: disputed
      note:
        en: >-
          The agreement has been read as a military alliance, a protectorate and an incorporation. The Ukrainian
          originals are lost, and the main account of the council is the Muscovite envoy’s.
        uk: >-
          Угоду тлумачать як військовий союз, протекторат або приєднання. Українські оригінали документів утрачено, а
          головне джерело про раду — звіт московського посла.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Central Ukraine comes under Russian missile and drone attack and many governments advise against travel;
          curfews apply and alerts may close museums.
        uk: >-
          Центральна Україна зазнає ударів російських ракет і дронів, і чимало урядів радять утриматися від поїздок; діє
          комендантська година, а музеї можуть зачинятися на час тривоги.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Zamek w Perejasławiu” (in Polish)'
        url: https://pl.wikipedia.org/wiki/Zamek_w_Perejas%C5%82awiu
    works: [eyewitness-chronicle, plokhy-2001]
  - id: subotiv
    title: { en: 'Subotiv, Khmelnytsky’s Estate', uk: 'Суботів, маєток Хмельницького' }
    date: { en: Church 1653, uk: Церква 1653 }
    country: UA
    kind: baroque-church
    backdrop: hills
    lat: 49.09610
    lng: 32.55541
    role:
      en: >-
        The revolution started over this farm. In 1647 a Polish official, Daniel Czapliński, seized it, and Khmelnytsky,
        a loyal officer of about fifty, could get no redress from the courts or the king. He fled to the Sich. As hetman
        he came back and built Saint Elijah’s, a thick-walled white church with loopholes in its curling gable, and he
        was buried in it in August 1657. He had hoped to found a dynasty, but his ablest son, Tymish, was already dead,
        and sixteen-year-old Yurii could not hold the colonels together.
      uk: >-
        Революція почалася через цей хутір. 1647 року його захопив польський урядник Даніель Чаплинський, і
        Хмельницький, вірний короні сотник років п’ятдесяти, не знайшов правди ні в судах, ні в короля. Він утік на Січ.
        Повернувшись гетьманом, збудував Іллінську церкву, білу, товстостінну, з бійницями у фігурному фронтоні, і в
        серпні 1657 року його в ній поховали. Він сподівався заснувати династію, проте найздібніший син Тиміш на той час
        уже загинув, а шістнадцятирічний Юрій не зміг утримати полковників укупі.
    lookFor:
      en: >-
        Compare the church’s gable with its picture on the old five-hryvnia note, then look for the loopholes.
      uk: >-
        Порівняйте фронтон церкви з його зображенням на старій п’ятигривневій банкноті, а тоді відшукайте бійниці.
    uncertainty:
      level: uncertain
      note:
        en: >-
          Khmelnytsky’s remains have not been found. One tradition says Polish troops threw them out in 1664, another
          that Cossacks had hidden them.
        uk: >-
          Останків Хмельницького не знайдено. За одним переказом, їх 1664 року викинули польські вояки, за іншим —
          козаки встигли їх переховати.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Central Ukraine comes under Russian missile and drone attack and many governments advise against travel;
          curfews apply and alerts may close museums. The pin marks the village rather than the church.
        uk: >-
          Центральна Україна зазнає ударів російських ракет і дронів, і чимало урядів радять утриматися від поїздок; діє
          комендантська година, а музеї можуть зачинятися на час тривоги. Позначка вказує на село, а не на саму церкву.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Subotiv”'
        url: https://en.wikipedia.org/wiki/Subotiv
    works: [eyewitness-chronicle, plokhy-2001]
  - id: khmelnytsky-monument-kyiv
    title: { en: Bohdan Khmelnytsky Monument, uk: Пам’ятник Богданові Хмельницькому }
    locality: { en: Kyiv, uk: Київ }
    date: { en: '1888', uk: '1888' }
    country: UA
    kind: statue
    backdrop: hills
    lat: 50.45371
    lng: 30.51695
    role:
      en: >-
        In December 1648 Khmelnytsky rode into Kyiv, where students hailed him as a Moses who had freed his people from
        Polish bondage. Soon afterwards he began to speak of himself as the ruler of Rus’. The statue outside Saint
        Sophia shows what the Russian Empire later made of him. Mikhail Mikeshin’s first design had the horse driving a
        Polish noble, a Jesuit and a Jew off a cliff; these figures were dropped, but the plinth was inscribed to a
        Russia “one and indivisible”. Those words are long gone. Ukrainians have claimed the same horseman as the
        founder of their state.
      uk: >-
        У грудні 1648 року Хмельницький в’їхав до Києва, і спудеї вітали його як Мойсея, що визволив свій народ із
        польської неволі. Невдовзі він заговорив про себе як про володаря Русі. Пам’ятник біля Софії показує, що зробила
        з нього згодом Російська імперія. У першому проєкті Михайла Микешина кінь скидав зі скелі польського шляхтича,
        єзуїта та єврея; від цих фігур відмовилися, але на постаменті з’явився напис про «єдину неподільну Росію». Тих
        слів давно немає. Українці бачать у тому самому вершникові засновника своєї держави.
    lookFor:
      en: >-
        Notice how small the rough granite plinth is for the horse: the money ran out, and stone left over from a bridge
        was used.
      uk: >-
        Зауважте, який малий для такого коня грубий гранітний постамент: гроші скінчилися, тож узяли камінь, що лишився
        від будівництва мосту.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Russian missiles and drones strike Kyiv often and many governments advise against travel, so check opening
          hours and take shelter during alerts. The statue was boxed in against blasts in 2022 and may still be hidden.
        uk: >-
          Росія часто б’є по Києву ракетами й дронами, і чимало урядів радять утриматися від поїздок, тож уточнюйте
          години роботи, а під час тривоги йдіть в укриття. 2022 року пам’ятник закрили захисною конструкцією, тож його
          може бути не видно.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Bohdan Khmelnytsky Monument, Kyiv”'
        url: https://en.wikipedia.org/wiki/Bohdan_Khmelnytsky_Monument,_Kyiv
    works: [plokhy-2001]
  - id: saint-nicholas-cathedral-nizhyn
    title: { en: Saint Nicholas Cathedral, uk: Миколаївський собор }
    locality: { en: Nizhyn, uk: Ніжин }
    date: { en: 1650s–1660s, uk: 1650–1660-ті }
    country: UA
    kind: baroque-church
    backdrop: hills
    lat: 51.04822
    lng: 31.88683
    role:
      en: >-
        Nizhyn was the seat of one of the largest regiments, commanded by Khmelnytsky’s brothers-in-law Ivan and Vasyl
        Zolotarenko, and its Cossacks wanted a church to match. The builders took the plan that village carpenters knew
        best, a cross with a tower over each arm and a fifth in the middle, and carried it out in brick. The result
        became a pattern for the whole Hetmanate. Politics went less well. At the Black Council outside the town in
        1663, rank-and-file Cossacks acclaimed Moscow’s candidate as hetman, and Vasyl Zolotarenko, one of the losers,
        was beheaded.
      uk: >-
        Ніжин був осередком одного з найбільших полків, яким командували шурини Хмельницького Іван і Василь Золотаренки,
        і тутешні козаки хотіли мати гідний полку храм. Будівничі взяли план, найкраще знайомий сільським теслям, —
        хрест із верхом над кожним раменом і п’ятим посередині, — і втілили його в цеглі. Собор став взірцем для всієї
        Гетьманщини. У політиці велося гірше. На Чорній раді під містом 1663 року козацька чернь проголосила гетьманом
        московського ставленика, а Василеві Золотаренку, одному з переможених, відтяли голову.
    lookFor:
      en: >-
        Walk all the way round: the four arms are so alike that the church has no real front or back.
      uk: >-
        Обійдіть собор довкола: чотири його рамена такі схожі, що він не має ні справжнього чола, ні тилу.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The brick cathedral is dated either to 1655–1658, under the Zolotarenkos, or to 1668.
        uk: >-
          Мурований собор датують або 1655–1658 роками, часом Золотаренків, або 1668 роком.
    reconstruction:
      en: >-
        Later additions were removed and the Baroque domes and façade ornament recreated in a restoration of the late
        20th century.
      uk: >-
        Під час реставрації наприкінці XX століття розібрано пізніші прибудови й відтворено барокові бані та оздоблення
        фасадів.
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
        citation: 'Wikipedia contributors, “St. Nicholas Cathedral, Nizhyn”'
        url: https://en.wikipedia.org/wiki/St._Nicholas_Cathedral,_Nizhyn
    works: [eyewitness-chronicle]
  - id: mhar-monastery
    title: { en: Mhar Monastery, uk: Мгарський монастир }
    locality: { en: Near Lubny, uk: Поблизу Лубен }
    date: { en: Cathedral 1684–1692, uk: Собор 1684–1692 }
    country: UA
    kind: baroque-church
    backdrop: forest
    lat: 50.03074
    lng: 33.05527
    role:
      en: >-
        Princess Raina Vyshnevetska endowed this Orthodox house above the river Sula in 1619; her son Jeremi turned
        Catholic and became the Cossacks’ fiercest enemy. With such magnates swept away, hetmans took over their role as
        patrons. Ivan Samoilovych began the Transfiguration Cathedral in 1684, hiring Johann Baptist, a master from
        Vilnius, who crossed the old domed church of Rus’ with a Western basilica. Three years later Samoilovych was
        denounced by his own officers and sent to Siberia. The building was finished by the man who gained most from his
        fall, the new hetman Ivan Mazepa.
      uk: >-
        Княгиня Раїна Вишневецька обдарувала цю православну обитель над Сулою 1619 року; її син Ярема перейшов у
        католицтво і став найлютішим ворогом козаків. Коли таких магнатів змело повстання, роль меценатів перебрали
        гетьмани. Іван Самойлович заклав Преображенський собор 1684 року, запросивши віленського майстра Йогана
        Баптиста, який поєднав давньоруський банний храм із західною базилікою. Через три роки на Самойловича донесла
        власна старшина, і його заслали до Сибіру. Завершив будівництво той, хто найбільше виграв від його падіння, —
        новий гетьман Іван Мазепа.
    lookFor:
      en: >-
        Look closely at the 18th-century stucco on the cathedral walls, where folk flowers and tendrils spread among the
        classical pilasters.
      uk: >-
        Придивіться до ліплення XVIII століття на стінах собору: між класичними пілястрами в’ються квіти й пагони в
        народному дусі.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Central Ukraine comes under Russian missile and drone attack and many governments advise against travel;
          curfews apply and alerts may close museums.
        uk: >-
          Центральна Україна зазнає ударів російських ракет і дронів, і чимало урядів радять утриматися від поїздок; діє
          комендантська година, а музеї можуть зачинятися на час тривоги.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Mhar Monastery”'
        url: https://en.wikipedia.org/wiki/Mhar_Monastery
    works: [eyewitness-chronicle, tairova-yakovleva-2020]
  - id: upper-lavra-kyiv
    title: { en: Kyiv Pechersk Lavra (Upper Lavra), uk: Києво-Печерська лавра (Верхня) }
    locality: { en: Kyiv, uk: Київ }
    date: { en: 1690s–1745, uk: 1690-ті – 1745 }
    country: UA
    kind: baroque-church
    backdrop: hills
    lat: 50.43393
    lng: 30.55838
    role:
      en: >-
        Mazepa ruled for twenty-one years, became one of the richest men in eastern Europe, and spent lavishly on the
        holiest place in Ukraine. He paid for the Lavra’s circuit of walls, the church of All Saints over its north gate
        and the renewal of its 11th-century cathedral. By dressing the monuments of Rus’ in Baroque gables and gilded
        domes, he presented the hetmans as heirs of the old princes of Kyiv. After he broke with the tsar in 1708, the
        Russian Church placed him under anathema on Peter I’s orders, and for two centuries he was ritually cursed in
        churches built with his money.
      uk: >-
        Мазепа правив двадцять один рік, став одним із найбагатших людей Східної Європи й щедро витрачався на найбільшу
        святиню України. Його коштом зведено лаврські мури й церкву Всіх Святих над північною брамою, оновлено собор XI
        століття. Вбираючи пам’ятки Русі в барокові фронтони й золочені бані, він показував гетьманів спадкоємцями
        давніх київських князів. Коли 1708 року він порвав із царем, російська церква з наказу Петра I наклала на нього
        анафему, і два століття його врочисто проклинали у храмах, збудованих на його ж гроші.
    lookFor:
      en: >-
        On the church of All Saints over the Economic Gate, find Mazepa’s coat of arms, once effaced and now restored.
      uk: >-
        На церкві Всіх Святих над Економічною брамою знайдіть герб Мазепи, колись знищений, а тепер відновлений.
    reconstruction:
      en: >-
        The Dormition Cathedral was blown up in November 1941 and rebuilt in 1998–2000. The walls, gate churches and
        Great Bell Tower are original.
      uk: >-
        Успенський собор підірвано в листопаді 1941 року й відбудовано в 1998–2000 роках. Мури, надбрамні церкви та
        Велика дзвіниця автентичні.
    access:
      asOf: '2026-06'
      note:
        en: >-
          Russian missiles and drones strike Kyiv often and many governments advise against travel, so check opening
          hours and take shelter during alerts. A Russian strike on 15 June 2026 set fire to the roof of the Dormition
          Cathedral, which now has a temporary covering; ask the Lavra reserve what is open.
        uk: >-
          Росія часто б’є по Києву ракетами й дронами, і чимало урядів радять утриматися від поїздок, тож уточнюйте
          години роботи, а під час тривоги йдіть в укриття. 15 червня 2026 року від російського удару загорівся дах
          Успенського собору, і тепер храм має тимчасове покриття; дізнайтеся в заповіднику, що відкрито.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Kyiv: Saint-Sophia Cathedral and Related Monastic Buildings, Kyiv-Pechersk Lavra”'
        url: https://whc.unesco.org/en/list/527
      - kind: secondary
        citation: 'Wikipedia contributors, “Kyiv Pechersk Lavra”'
        url: https://en.wikipedia.org/wiki/Kyiv_Pechersk_Lavra
    works: [tairova-yakovleva-2020]
    images:
      - file: upper-lavra-kyiv.webp
        credit: Moahim
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:2018_-_%D0%9A%D0%BE%D0%BC%D0%BF%D0%BB%D0%B5%D0%BA%D1%81_%D0%9A%D0%B8%D1%94%D0%B2%D0%BE-%D0%9F%D0%B5%D1%87%D0%B5%D1%80%D1%81%D1%8C%D0%BA%D0%BE%D1%97_%D0%BB%D0%B0%D0%B2%D1%80%D0%B8.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2018_-_%D0%9A%D0%BE%D0%BC%D0%BF%D0%BB%D0%B5%D0%BA%D1%81_%D0%9A%D0%B8%D1%94%D0%B2%D0%BE-%D0%9F%D0%B5%D1%87%D0%B5%D1%80%D1%81%D1%8C%D0%BA%D0%BE%D1%97_%D0%BB%D0%B0%D0%B2%D1%80%D0%B8.jpg?width=1280
  - id: lyzohub-house-sedniv
    title: { en: Lyzohub Stone House, uk: Кам’яниця Лизогубів }
    locality: { en: Sedniv, uk: Седнів }
    date: { en: c. 1690, uk: бл. 1690 }
    country: UA
    kind: townhouse
    backdrop: hills
    lat: 51.64166
    lng: 31.56767
    role:
      en: >-
        A generation after driving out the landlords, Cossack officers were becoming landlords themselves. Yakiv
        Lyzohub, colonel of Chernihiv and a commander at the capture of Azov in 1696, gathered villages and mills and
        built this house on his estate above the river Snov. Its plan is that of a peasant cottage, with rooms on either
        side of a passage, but carried out in thick brick over deep cellars. It is among the oldest masonry homes east
        of the Dnipro. His descendants became imperial gentry, and in the 1840s were hosts here to the poet Taras
        Shevchenko.
      uk: >-
        Минуло покоління, відколи вигнали панів, і козацька старшина сама почала ставати панством. Чернігівський
        полковник Яків Лизогуб, один із керівників здобуття Азова 1696 року, зібрав чимало сіл і млинів і звів цей дім у
        своєму маєтку над Сновом. План у нього як у селянської хати, з кімнатами обабіч сіней, от тільки стіни товсті,
        цегляні, а під ними глибокі льохи. Це один із найдавніших мурованих житлових будинків Лівобережжя. Нащадки
        полковника стали імперськими дворянами й у 1840-х приймали в Седневі Тараса Шевченка.
    lookFor:
      en: >-
        Imagine the house without its battlemented tower, a romantic addition of the 19th century.
      uk: >-
        Уявіть будинок без зубчастої вежі: це романтична прибудова XIX століття.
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
        citation: 'Wikipedia contributors, “Lyzohubiv’s Stone House”'
        url: https://en.wikipedia.org/wiki/Lyzohubiv%27s_Stone_House
    works: [tairova-yakovleva-2020, kohut-1988]
  - id: chernihiv-collegium
    title: { en: Chernihiv Collegium, uk: Чернігівський колегіум }
    date: { en: 1700–1702, uk: 1700–1702 }
    country: UA
    kind: tower
    backdrop: hills
    lat: 51.48923
    lng: 31.30606
    role:
      en: >-
        A state run by chancelleries needed educated clerks. In 1700 Archbishop Ioan Maksymovych, with Mazepa’s backing,
        opened the first college in the Hetmanate east of the Dnipro, modelled on the academy in Kyiv. The sons of
        priests, Cossacks and townsmen studied Latin, poetics and rhetoric, and many went on to careers across the
        tsar’s empire. The building associated with it, part of the cathedral monastery, is covered in ornament made of
        shaped brick and ceramic. In the 1950s restorers found a clay plaque bearing Mazepa’s arms and recording his
        gift, which had been hidden after his disgrace.
      uk: >-
        Державі, якою керували канцелярії, потрібні були освічені писарі. 1700 року архієпископ Іоан Максимович за
        підтримки Мазепи відкрив перший на Лівобережжі колегіум на зразок Київської академії. Сини священників, козаків
        і міщан вивчали тут латину, поетику й риторику, і чимало з них згодом зробили кар’єру по всій царській імперії.
        Пов’язаний із колегіумом будинок кафедрального монастиря суціль укритий оздобами з фігурної цегли та кераміки. У
        1950-х реставратори знайшли керамічну дошку з гербом Мазепи й написом про його пожертву, заховану після
        гетьманової опали.
    lookFor:
      en: >-
        Search the bell tower for the ceramic reliefs of Christ and the Virgin set among the brick columns and niches.
      uk: >-
        Відшукайте на дзвіниці керамічні рельєфи Христа й Богородиці серед цегляних колонок і ніш.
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
        citation: 'Wikipedia contributors, “Chernihiv Collegium”'
        url: https://en.wikipedia.org/wiki/Chernihiv_Collegium
    works: [tairova-yakovleva-2020]
  - id: saint-catherine-chernihiv
    title: { en: Saint Catherine’s Church, uk: Катерининська церква }
    locality: { en: Chernihiv, uk: Чернігів }
    date: { en: Consecrated 1715, uk: Освячено 1715 }
    country: UA
    kind: baroque-church
    backdrop: hills
    lat: 51.48714
    lng: 31.30536
    role:
      en: >-
        The Lyzohubs built this church in memory of Colonel Yakiv and the Chernihiv Cossacks who stormed Ottoman Azov
        for Peter I in 1696. It stands alone on a spur above the road from Kyiv, and brings the design first tried at
        Nizhyn to its full height: five faceted towers pressed together, each open inside right up to its dome. The
        victory it commemorates belonged to the years when tsar and hetman were friends. By the time it was consecrated,
        in 1715, Mazepa was dead and a Russian minister was supervising his successor.
      uk: >-
        Лизогуби збудували цю церкву на пам’ять про полковника Якова та чернігівських козаків, які 1696 року здобували
        для Петра I османський Азов. Вона самотою стоїть на мисі над київським шляхом і сповна розвиває задум, уперше
        випробуваний у Ніжині: п’ять гранчастих веж тісно зімкнулися, і кожна всередині відкрита аж до бані. Перемога,
        яку вона вшановує, припала на роки, коли цар і гетьман приятелювали. Коли 1715 року храм освятили, Мазепи вже не
        було серед живих, а за його наступником наглядав російський міністр.
    lookFor:
      en: >-
        Approach from the Kyiv road and watch the five gilded domes merge and separate as your angle changes.
      uk: >-
        Підходьте з боку київського шляху й дивіться, як п’ять золочених бань то зливаються, то розходяться.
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
        citation: 'Wikipedia contributors, “Catherine’s Church, Chernihiv”'
        url: https://en.wikipedia.org/wiki/Catherine%27s_Church,_Chernihiv
    works: [tairova-yakovleva-2020]
  - id: kochubei-house-baturyn
    title: { en: Kochubei House, uk: Будинок Кочубея }
    locality: { en: Baturyn, uk: Батурин }
    date: { en: Late 17th century, uk: Кінець XVII ст. }
    country: UA
    kind: townhouse
    backdrop: forest
    lat: 51.33640
    lng: 32.87800
    role:
      en: >-
        Vasyl Kochubei, the Hetmanate’s chief judge, was Mazepa’s old comrade until 1704, when the hetman, in his
        sixties, fell in love with Kochubei’s young daughter Motria, his own goddaughter. Her parents refused the match.
        A few years later Kochubei informed Peter I that Mazepa was secretly dealing with his enemies. It was true, but
        the tsar trusted his hetman, had the judge tortured and handed him over to be beheaded in July 1708. Three
        months later Mazepa joined the Swedes. This low brick house is the only building of his capital that remains.
      uk: >-
        Генеральний суддя Василь Кочубей був давнім товаришем Мазепи, доки 1704 року гетьман, якому було за шістдесят,
        не закохався в його юну доньку Мотрю, свою хрещеницю. Батьки не дали згоди на шлюб. За кілька років Кочубей
        доніс Петрові I, що Мазепа потай зноситься з його ворогами. Це була правда, але цар довіряв гетьманові: суддю
        катували й видали на страту, і в липні 1708 року йому відтяли голову. Через три місяці Мазепа перейшов до
        шведів. Цей невисокий цегляний будинок — єдина споруда, що лишилася від його столиці.
    lookFor:
      en: >-
        Go down to the vaulted cellars, which are said to have held the prisoners of the General Court.
      uk: >-
        Спустіться до склепінчастих підвалів, де, як вважають, тримали в’язнів Генерального суду.
    reconstruction:
      en: >-
        Altered over the centuries and badly damaged in the 20th, the house was extensively restored in the 1970s and
        again in the 2000s.
      uk: >-
        Будинок не раз перебудовували, а в XX столітті він зазнав тяжких руйнувань; його ґрунтовно відновили в 1970-х і
        вдруге у 2000-х.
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
        citation: 'Wikipedia contributors, “Kochubey House”'
        url: https://en.wikipedia.org/wiki/Kochubey_House
    works: [tairova-yakovleva-2020, mezentsev-2006]
  - id: baturyn-citadel
    title: { en: Baturyn Citadel, uk: Цитадель Батуринської фортеці }
    date: { en: 1669–1708, uk: 1669–1708 }
    country: UA
    kind: palisade
    backdrop: hills
    lat: 51.34262
    lng: 32.88688
    role:
      en: >-
        Peter’s long war with Sweden was consuming Cossack regiments and threatening their autonomy, and when Charles
        XII turned towards Ukraine, Mazepa changed sides. He left his artillery and stores in his capital above the
        river Seim. The tsar’s general Aleksandr Menshikov got there first. On 2 November 1708, by the old calendar, his
        troops took Baturyn, killed garrison and townspeople alike, and burnt it. Ukrainian historians put the dead at
        between eleven and fifteen thousand. The news frightened most Cossacks into obedience. Since the 1990s
        archaeologists have been uncovering burnt houses and the graves of women and children.
      uk: >-
        Довга війна Петра зі Швецією виснажувала козацькі полки й загрожувала автономії, тож коли Карл XII повернув в
        Україну, Мазепа перейшов на його бік. Артилерію та припаси він лишив у своїй столиці над Сеймом. Царський
        генерал Олександр Меншиков устиг туди першим. 2 листопада 1708 року за старим стилем його військо взяло Батурин,
        вирізало і залогу, і мешканців, а місто спалило. Українські історики оцінюють кількість загиблих в 11–15 тисяч.
        Ця звістка змусила більшість козаків скоритися. Від 1990-х археологи відкривають тут спалені оселі й поховання
        жінок і дітей.
    lookFor:
      en: >-
        Visit the crypt under the wooden Resurrection church, where remains found in the excavations have been reburied.
      uk: >-
        Зайдіть у крипту під дерев’яною Воскресенською церквою, де перепоховано останки, знайдені під час розкопок.
    reconstruction:
      en: >-
        The timber walls, towers and church and the masonry hetman’s house were built in 2008 on the original site,
        using excavated plans and analogies.
      uk: >-
        Дерев’яні стіни, вежі й церкву та мурований гетьманський будинок зведено 2008 року на первісному місці за даними
        розкопок і аналогіями.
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
        citation: 'Wikipedia contributors, “Baturyn Fortress Citadel”'
        url: https://en.wikipedia.org/wiki/Baturyn_Fortress_Citadel
    works: [tairova-yakovleva-2020, mezentsev-2006]
    images:
      - file: baturyn-citadel.jpg
        credit: Сергій Одрібець
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%D0%A6%D0%B8%D1%82%D0%B0%D0%B4%D0%B5%D0%BB%D1%8C_%D0%BF%D0%B0%D0%BD%D0%BE%D1%80%D0%B0%D0%BC%D0%B0.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%D0%A6%D0%B8%D1%82%D0%B0%D0%B4%D0%B5%D0%BB%D1%8C_%D0%BF%D0%B0%D0%BD%D0%BE%D1%80%D0%B0%D0%BC%D0%B0.jpg?width=1280
  - id: poltava-battlefield
    title: { en: Poltava Battlefield, uk: Поле Полтавської битви }
    date: { en: '1709', uk: '1709' }
    country: UA
    kind: mound
    backdrop: hills
    lat: 49.63134
    lng: 34.55286
    role:
      en: >-
        The Swedish army that attacked here in the summer of 1709 had lost its supply train, endured the coldest winter
        in memory and was short of powder. Charles XII, shot in the foot, was carried on a litter. His infantry lost a
        third of its strength getting past a line of Russian redoubts, then advanced against far greater numbers, and by
        noon was destroyed. Cossacks stood on both sides and had little part in the fighting. The day made Russia a
        great power and settled the Hetmanate’s future: its rulers never again had a foreign policy of their own.
      uk: >-
        Шведське військо, що пішло тут у наступ улітку 1709 року, втратило обоз, пережило найлютішу на людській пам’яті
        зиму й мало обмаль пороху. Пораненого в ногу Карла XII носили на ношах. Його піхота втратила третину сил,
        пробиваючись крізь лінію російських редутів, потім рушила на значно численнішого ворога й до полудня була
        розгромлена. Козаки стояли по обидва боки й у самому бою майже не брали участі. Цей день зробив Росію великою
        державою і вирішив долю Гетьманщини: відтоді її правителі вже не вели власної зовнішньої політики.
    lookFor:
      en: >-
        Follow the granite obelisks that mark the presumed sites of the redoubts to see how the line split the Swedish
        advance.
      uk: >-
        Пройдіть уздовж гранітних обелісків на ймовірних місцях редутів, щоб зрозуміти, як ця лінія розсікла шведський
        наступ.
    reconstruction:
      en: >-
        The two full-size earthwork redoubts on the field are replicas, built in 1953 and 2009.
      uk: >-
        Два земляні редути в натуральну величину — реконструкції 1953 і 2009 років.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Central Ukraine comes under Russian missile and drone attack and many governments advise against travel;
          curfews apply and alerts may close museums.
        uk: >-
          Центральна Україна зазнає ударів російських ракет і дронів, і чимало урядів радять утриматися від поїздок; діє
          комендантська година, а музеї можуть зачинятися на час тривоги.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Battle of Poltava”'
        url: https://en.wikipedia.org/wiki/Battle_of_Poltava
    works: [tairova-yakovleva-2020]
  - id: bender-fortress
    title: { en: Bender (Tighina) Fortress, uk: Бендерська фортеця (Тягиня) }
    date: { en: 16th–18th centuries, uk: XVI–XVIII ст. }
    country: MD
    kind: castle
    backdrop: hills
    lat: 46.83764
    lng: 29.48508
    role:
      en: >-
        Charles and Mazepa fled across the steppe to the shelter of this Ottoman fortress on the Dnister, rebuilt for
        Süleyman the Magnificent after 1538. Mazepa died in nearby Varnița that autumn. In April 1710 the exiles elected
        his chancellor, Pylyp Orlyk, and made him sign terms. The hetman was to consult a general council three times a
        year, keep the treasury separate from his own purse and stop officers from exploiting ordinary people. The
        document, often called Ukraine’s first constitution, never took effect in the Hetmanate. Orlyk spent thirty
        years wandering Europe in search of an army.
      uk: >-
        Карл і Мазепа втекли степом під захист цієї османської фортеці на Дністрі, перебудованої для Сулеймана Пишного
        після 1538 року. Тієї ж осені Мазепа помер у сусідній Варниці. У квітні 1710 року вигнанці обрали гетьманом його
        генерального писаря Пилипа Орлика й уклали з ним угоду. Гетьман мав тричі на рік скликати Генеральну раду, не
        змішувати військовий скарб із власним і не дозволяти старшині визискувати простий люд. Цей документ, який часто
        називають першою українською конституцією, так і не набув чинності в Гетьманщині. Орлик тридцять років блукав
        Європою в пошуках війська.
    lookFor:
      en: >-
        From the citadel towers, look north along the Dnister towards Varnița, where the exiles camped.
      uk: >-
        З веж цитаделі погляньте на північ уздовж Дністра, у бік Варниці, де стояли табором вигнанці.
    reconstruction:
      en: >-
        The citadel has been heavily restored since 2008, and the roofs of its towers are new.
      uk: >-
        Від 2008 року цитадель ґрунтовно відбудовують; дахи її веж нові.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Bender is controlled by the breakaway Transnistrian authorities. Many governments advise against travel and
          can give little consular help there.
        uk: >-
          Бендери контролює невизнана придністровська влада. Чимало урядів радять утриматися від поїздок, а консульська
          допомога там майже недоступна.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Tighina Fortress”'
        url: https://en.wikipedia.org/wiki/Tighina_Fortress
    works: [tairova-yakovleva-2020]
    images:
      - file: bender-fortress.jpg
        credit: Ivo Kruusamägi
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Bender_Fortress._South_side_03.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Bender_Fortress._South_side_03.JPG?width=1280
  - id: trinity-cathedral-samar
    title: { en: Holy Trinity Cathedral, uk: Троїцький собор }
    locality: { en: Samar, uk: Самар }
    date: { en: 1770s, uk: 1770-ті }
    country: UA
    kind: wooden-church
    backdrop: hills
    lat: 48.62778
    lng: 35.26377
    role:
      en: >-
        The Zaporozhians ordered their greatest church just as their world was ending. A self-taught master, Yakym
        Pohrebniak, proposed nine timber towers arranged three by three, a design that legend says came to him in a
        dream. In June 1775, with the Crimean frontier no longer needing guards, Catherine II’s troops destroyed the
        last Sich, and its leader Petro Kalnyshevsky was sent to a cell on the Solovetsky Islands. The Cossacks of this
        settlement finished the building anyway, in about 1778. It is the only wooden church with nine domes that
        survives in Ukraine.
      uk: >-
        Запорожці замовили свій найбільший храм саме тоді, коли їхній світ добігав кінця. Майстер-самоук Яким Погребняк
        запропонував дев’ять дерев’яних верхів, по три в ряд; за легендою, цей задум явився йому уві сні. У червні 1775
        року, коли кримський кордон уже не потребував сторожі, війська Катерини II зруйнували останню Січ, а кошового
        Петра Калнишевського запроторили до соловецької келії. Козаки цієї слободи все ж завершили будівництво близько
        1778 року. Це єдина дев’ятиверха дерев’яна церква, що збереглася в Україні.
    lookFor:
      en: >-
        Try to count all nine domes from one spot; from most angles some hide behind the others.
      uk: >-
        Спробуйте полічити всі дев’ять бань з одного місця: майже звідусіль якісь із них ховаються за іншими.
    reconstruction:
      en: >-
        The decayed church was dismantled and rebuilt in new timber in 1887–1888, with some changes to the original
        design.
      uk: >-
        У 1887–1888 роках занепалий храм розібрали й звели з нового дерева, дещо змінивши первісні форми.
    access:
      asOf: '2025-12'
      note:
        en: >-
          The Dnipropetrovsk region is on the front line and under frequent Russian attack; governments advise against
          all travel.
        uk: >-
          Дніпропетровщина — прифронтова область, що часто зазнає російських ударів; уряди застерігають від будь-яких
          поїздок.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Trinity Cathedral, Samar”'
        url: https://en.wikipedia.org/wiki/Trinity_Cathedral,_Samar
    works: [kohut-1988]
  - id: rozumovsky-palace-baturyn
    title: { en: Rozumovsky Palace, uk: Палац Розумовського }
    locality: { en: Baturyn, uk: Батурин }
    date: { en: 1799–1803, uk: 1799–1803 }
    country: UA
    kind: palace
    backdrop: hills
    lat: 51.33453
    lng: 32.89375
    role:
      en: >-
        Kyrylo Rozumovsky herded cattle as a boy, until his brother, a court singer, became the favourite of Empress
        Elizabeth. In 1750, aged twenty-two, he was made hetman. He took the post more seriously than anyone expected,
        reforming the courts and planning a university at Baturyn. When his officers proposed making it hereditary,
        Catherine II forced him to resign, in 1764, and wrote that the very name of the hetmans should disappear. The
        regiments were abolished in the 1780s. In old age he came back and built this palace, attributed to Charles
        Cameron. He died in 1803, before he could move in.
      uk: >-
        Кирило Розумовський змалку пас худобу, аж поки його брат, придворний співак, не став фаворитом імператриці
        Єлизавети. 1750 року двадцятидворічного Кирила зробили гетьманом. До цієї посади він поставився серйозніше, ніж
        від нього чекали: реформував суди й задумав університет у Батурині. Коли старшина запропонувала зробити
        гетьманство спадковим, Катерина II 1764 року змусила його зректися булави й написала, що має зникнути сама назва
        гетьманів. У 1780-х скасували й полки. На схилі віку він повернувся сюди і звів цей палац, проєкт якого
        приписують Чарлзові Камерону. Оселитися в ньому Розумовський не встиг: він помер 1803 року.
    lookFor:
      en: >-
        Stand behind the Ionic columns and look over the Seim: nothing in this architecture is Cossack any longer.
      uk: >-
        Станьте за іонічними колонами й погляньте на Сейм: у цій архітектурі вже немає нічого козацького.
    reconstruction:
      en: >-
        Gutted by fire in 1824 and long a ruin, the palace was restored in 2003–2009. The interiors and both side wings
        are modern recreations.
      uk: >-
        Палац вигорів 1824 року й довго стояв руїною; його відреставровано у 2003–2009 роках. Інтер’єри та обидва
        флігелі відтворено наново.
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
        citation: 'Wikipedia contributors, “Razumovski Palace (Baturyn)”'
        url: https://en.wikipedia.org/wiki/Razumovski_Palace_(Baturyn)
    works: [kohut-1988]
    images:
      - file: rozumovsky-palace-baturyn.jpg
        credit: Navigator334
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%D0%9F%D0%B0%D0%BB%D0%B0%D1%86_%D0%B3%D0%B5%D1%82%D1%8C%D0%BC%D0%B0%D0%BD%D0%B0_%D0%9A%D0%B8%D1%80%D0%B8%D0%BB%D0%B0_%D0%A0%D0%BE%D0%B7%D1%83%D0%BC%D0%BE%D0%B2%D1%81%D1%8C%D0%BA%D0%BE%D0%B3%D0%BE_%28%D0%91%D0%B0%D1%82%D1%83%D1%80%D1%96%D0%BD%2C_%D0%A3%D0%BA%D1%80%D0%B0%D1%97%D0%BD%D0%B0%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%D0%9F%D0%B0%D0%BB%D0%B0%D1%86_%D0%B3%D0%B5%D1%82%D1%8C%D0%BC%D0%B0%D0%BD%D0%B0_%D0%9A%D0%B8%D1%80%D0%B8%D0%BB%D0%B0_%D0%A0%D0%BE%D0%B7%D1%83%D0%BC%D0%BE%D0%B2%D1%81%D1%8C%D0%BA%D0%BE%D0%B3%D0%BE_%28%D0%91%D0%B0%D1%82%D1%83%D1%80%D1%96%D0%BD%2C_%D0%A3%D0%BA%D1%80%D0%B0%D1%97%D0%BD%D0%B0%29.jpg?width=1280
