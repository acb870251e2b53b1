# yaml-language-server: $schema=./collection.schema.json
id: african-kingdoms
order: 23
tier: premium
title: { en: African Kingdoms, uk: Африканські королівства }
era: { en: 3rd–19th centuries, uk: III–XIX ст. }
region: { en: Sub-Saharan Africa, uk: Африка на південь від Сахари }
hue: 30
cover: great-mosque-djenne
intro:
  en: >-
    Much of the gold in medieval Cairo and Florence came from kingdoms that few of their merchants ever saw. African
    rulers and traders controlled the supply, sending it north by camel across the Sahara and east on the monsoon winds.
    They took what they wanted from the exchange, including two world religions, and built in what lay to hand: living
    rock, mud, coral, granite and grass. This journey visits five regions, as different from one another as any in
    Europe. Colonial writers credited some of their monuments to foreigners, and colonial armies burned others. Their
    history has been pieced together from excavation, from chronicles and from the memory of people who still use them.
  uk: >-
    Чимало золота середньовічних Каїра та Флоренції походило з держав, де мало хто з тамтешніх купців бував. Постачання
    тримали в руках африканські володарі й торговці, відправляючи метал верблюдами на північ через Сахару та з мусонами
    на схід. Із цього обміну вони брали потрібне собі, зокрема дві світові релігії, а будували з того, що було під
    рукою: зі скелі, глини, коралу, граніту й трави. Ця подорож охоплює п’ять регіонів, не менш різних, ніж краї Європи.
    Одні їхні пам’ятки колоніальні автори приписували чужинцям, інші спалили колоніальні війська. Цю історію зібрано з
    розкопок, хронік і пам’яті людей, яким ці місця служать досі.
chapters:
  - id: ethiopian-highlands
    title: { en: Aksum and the Ethiopian highlands, uk: Аксум та Ефіопське нагір’я }
    summary:
      en: >-
        A Red Sea power became one of the first Christian states. Its heirs shared the highlands with Muslim sultans and
        with peoples who left only carved stones.
      uk: >-
        Червономорська потуга стала однією з перших християнських держав. Її спадкоємці ділили нагір’я з мусульманськими
        султанами та з народами, від яких лишилося тільки різьблене каміння.
    places: [aksum-stelae-field, bete-giyorgis-lalibela, tiya-stelae, jami-mosque-harar]
  - id: sahel
    title: { en: 'Gold and salt: the roads of the Sahel', uk: 'Золото й сіль: дороги Сахелю' }
    summary:
      en: >-
        The desert had salt and the south had gold. Ghana, Mali and Songhai grew up between them, and Islam travelled
        with the merchants.
      uk: >-
        У пустелі була сіль, а на півдні золото. Між ними виросли Гана, Малі та Сонгай, а разом із купцями мандрував
        іслам.
    places: [koumbi-saleh, chinguetti-mosque, great-mosque-djenne, larabanga-mosque]
  - id: swahili-coast
    title: { en: Stone towns of the Swahili coast, uk: Кам’яні міста суахілійського узбережжя }
    summary:
      en: >-
        Muslim African ports traded with Arabia, India and China for centuries before Portuguese ships rounded the Cape.
      uk: >-
        Мусульманські африканські порти торгували з Аравією, Індією та Китаєм за століття до того, як португальці
        обігнули мис Доброї Надії.
    places: [great-mosque-kilwa, songo-mnara, gedi-ruins, fort-jesus-mombasa]
  - id: kings-of-the-interior
    title: { en: Great Zimbabwe and the kings of the interior, uk: Великий Зімбабве й володарі внутрішніх земель }
    summary:
      en: >-
        Far from the sea, from the Limpopo to Lake Victoria, kings set themselves apart on hilltops, behind stone walls
        and under vast thatched roofs.
      uk: >-
        Далеко від моря, від Лімпопо до озера Вікторія, володарі відмежовувалися від підданих на вершинах пагорбів, за
        кам’яними мурами й під велетенськими стріхами.
    places: [mapungubwe-hill, great-zimbabwe, khami-ruins, kasubi-tombs]
  - id: atlantic
    title: { en: West African kings and the Atlantic, uk: Західноафриканські королі й Атлантика }
    summary:
      en: >-
        Europeans came to this coast as customers for gold and pepper. The trade in people that followed enriched some
        kingdoms and devastated their neighbours.
      uk: >-
        Європейці прийшли на це узбережжя по золото й перець. Торгівля людьми, що розгорнулася згодом, збагатила одні
        королівства і спустошила землі їхніх сусідів.
    places: [oba-palace-benin-city, osun-osogbo-grove, royal-palaces-abomey, cape-coast-castle]
bibliography:
  levtzion-hopkins-1981:
    kind: primary
    citation: 'N. Levtzion and J. F. P. Hopkins (eds.), Corpus of Early Arabic Sources for West African History (Cambridge University Press, 1981)'
  connah-2001:
    kind: archaeological
    citation: 'Graham Connah, African Civilizations: An Archaeological Perspective (Cambridge University Press, 2001)'
  phillipson-2012:
    kind: archaeological
    citation: 'David W. Phillipson, Foundations of an African Civilisation: Aksum and the Northern Horn, 1000 BC–AD 1300 (James Currey, 2012)'
  horton-middleton-2000:
    kind: secondary
    citation: 'Mark Horton and John Middleton, The Swahili: The Social Landscape of a Mercantile Society (Blackwell, 2000)'
  pikirayi-2001:
    kind: archaeological
    citation: 'Innocent Pikirayi, The Zimbabwe Culture: Origins and Decline of Southern Zambezian States (AltaMira Press, 2001)'
  green-2019:
    kind: secondary
    citation: 'Toby Green, A Fistful of Shells: West Africa from the Rise of the Slave Trade to the Age of Revolution (University of Chicago Press, 2019)'
places:
  - id: aksum-stelae-field
    title: { en: Northern Stelae Field, uk: Північне поле стел }
    locality: { en: Aksum, uk: Аксум }
    date: { en: 3rd–4th centuries, uk: III–IV ст. }
    country: ET
    kind: stele
    backdrop: hills
    lat: 14.13193
    lng: 38.71899
    role:
      en: >-
        A text attributed to the 3rd-century prophet Mani names Aksum among the four great kingdoms of the world,
        alongside Rome and Persia. It sold ivory down the Red Sea, struck its own gold coins and marked its kings’ tombs
        with single blocks of stone carved like palaces of many storeys. The largest, some 33 metres long and weighing
        about 500 tonnes, probably fell as it was being raised. It may have been the last. Around the middle of the 4th
        century King Ezana accepted Christianity, and the cross replaced the disc and crescent on his coins.
      uk: >-
        Текст, приписуваний пророкові III століття Мані, називає Аксум одним із чотирьох великих царств світу, поряд із
        Римом і Персією. Ця держава вивозила Червоним морем слонову кістку, карбувала власну золоту монету й ставила над
        царськими гробницями моноліти, різьблені як багатоповерхові палаци. Найбільший, близько 33 метрів завдовжки й
        вагою приблизно 500 тонн, імовірно, упав ще під час встановлення. Можливо, він був останнім. Близько середини IV
        століття цар Езана прийняв християнство, і на його монетах замість диска з півмісяцем з’явився хрест.
    lookFor:
      en: >-
        At the foot of the tallest stelae are false doors, complete with carved stone handles.
      uk: >-
        Біля підніжжя найвищих стел вирізьблено несправжні двері, навіть із кам’яними ручками.
    reconstruction:
      en: >-
        The second-largest stele, taken to Rome in pieces in 1937, was returned in 2005 and re-erected in 2008.
      uk: >-
        Другу за розміром стелу, вивезену частинами до Рима 1937 року, повернули у 2005-му і знову встановили у 2008-му.
    access:
      asOf: '2026-08'
      note:
        en: >-
          Fighting broke out again in Tigray in 2026, after the war of 2020–2022, and several governments advise against
          travel there.
        uk: >-
          Після війни 2020–2022 років у Тиграї 2026 року знову спалахнули бої, і уряди низки країн застерігають від
          поїздок туди.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Aksum”'
        url: https://whc.unesco.org/en/list/15
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, no. 794683793'
        url: https://pleiades.stoa.org/places/794683793
    works: [phillipson-2012, connah-2001]
  - id: bete-giyorgis-lalibela
    title: { en: Church of Saint George, uk: Церква Святого Георгія }
    locality: { en: Lalibela, uk: Лалібела }
    date: { en: c. 1200, uk: бл. 1200 }
    country: ET
    kind: rock-cut
    backdrop: mountains
    lat: 12.03163
    lng: 39.04115
    role:
      en: >-
        Aksum faded, but its faith moved south into the mountains. Around 1200 King Lalibela of the Zagwe dynasty ruled
        from the town that now bears his name, and tradition says that he made its eleven churches as a new Jerusalem,
        with angels taking the night shift. Saint George’s stands apart from the rest. Masons cut a pit some twelve
        metres deep, left a cross-shaped block in the middle and hollowed it out, with no chance of correcting a
        mistake. Its lower windows copy the projecting beam ends of Aksumite buildings, claiming the old kingdom’s
        inheritance.
      uk: >-
        Аксум згас, але його віра поширилася на південь, у гори. Близько 1200 року цар Лалібела з династії Загве правив
        у місті, що нині носить його ім’я. За переказом, він створив одинадцять тутешніх церков як новий Єрусалим, а
        вночі замість робітників працювали ангели. Церква Святого Георгія стоїть осторонь від інших. Каменярі висікли
        котлован близько дванадцяти метрів завглибшки, лишили посередині хрещату брилу й видовбали її зсередини, не
        маючи права на помилку. Нижні вікна повторюють виступи балок аксумських будівель, заявляючи про спадкоємність
        від давнього царства.
    lookFor:
      en: >-
        See the three nested crosses on the roof from the rim, then follow the narrow trench down to the door.
      uk: >-
        З краю котловану роздивіться три вписані один в один хрести на даху, а тоді спустіться вузьким ровом до дверей.
    uncertainty:
      level: disputed
      note:
        en: >-
          Tradition assigns all the churches to one reign. Some archaeologists see several phases spread over centuries,
          with Saint George’s among the latest.
        uk: >-
          Традиція відносить усі церкви до одного царювання. Частина археологів виділяє кілька етапів упродовж століть і
          вважає цю церкву однією з найпізніших.
    access:
      asOf: '2026-08'
      note:
        en: >-
          There has been armed conflict in the Amhara region since 2023, and many governments advise against travel
          there.
        uk: >-
          У регіоні Амхара від 2023 року триває збройний конфлікт, і уряди багатьох країн застерігають від поїздок туди.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Rock-Hewn Churches, Lalibela”'
        url: https://whc.unesco.org/en/list/18
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, no. 224949837'
        url: https://pleiades.stoa.org/places/224949837
      - kind: secondary
        citation: 'Wikipedia contributors, “Church of Saint George, Lalibela”'
        url: https://en.wikipedia.org/wiki/Church_of_Saint_George,_Lalibela
    works: [phillipson-2012]
    images:
      - file: bete-giyorgis-lalibela.webp
        credit: Bernard Gagnon
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Bete_Giyorgis_01.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Bete_Giyorgis_01.jpg?width=1280
  - id: tiya-stelae
    title: { en: Stelae of Tiya, uk: Стели Тії }
    date: { en: c. 11th–14th centuries, uk: бл. XI–XIV ст. }
    country: ET
    kind: megalith
    backdrop: hills
    lat: 8.43492
    lng: 38.61211
    role:
      en: >-
        Ethiopia’s written history was kept by Christians and Muslims, and it says little about their neighbours. South
        of the Awash River, at roughly the time when Lalibela’s churches were being cut, people who seem to have
        followed neither faith were raising stones over their dead. Tiya has some three dozen, most of them carved with
        swords and with signs that nobody can now explain. Excavators found both men and women buried beside them. The
        region has more than a hundred other such sites, the work of a settled and organised society whose own name is
        lost.
      uk: >-
        Писану історію Ефіопії вели християни й мусульмани, і про своїх сусідів вони розповіли мало. На південь від
        річки Аваш, приблизно тоді, коли висікали церкви Лалібели, люди, що, схоже, не сповідували жодної з цих релігій,
        ставили камені над своїми померлими. У Тії їх понад три десятки, і на більшості вирізьблено мечі та знаки, яких
        уже ніхто не може пояснити. Поруч археологи знайшли поховання чоловіків і жінок. У цьому краї відомо ще понад
        сотню таких місць: їх лишило осіле, організоване суспільство, самоназву якого втрачено.
    lookFor:
      en: >-
        Count the swords on each stone, and look below them for a pair of discs and a forked sign.
      uk: >-
        Порахуйте мечі на кожному камені й пошукайте під ними пару кружалець та розгалужений знак.
    uncertainty:
      level: uncertain
      note:
        en: >-
          Who raised the stones and what the symbols mean are unknown. The dating rests on the excavated burials, and
          estimates range from the 10th century to the 15th.
        uk: >-
          Невідомо, хто поставив камені й що означають символи. Датування спирається на розкопані поховання, а оцінки
          коливаються від X до XV століття.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Some governments advise against non-essential travel to Ethiopia; check current advice for the road from Addis
          Ababa.
        uk: >-
          Уряди деяких країн не радять їхати до Ефіопії без нагальної потреби; перевірте чинні рекомендації щодо дороги
          з Аддис-Абеби.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Tiya”'
        url: https://whc.unesco.org/en/list/12
      - kind: secondary
        citation: 'Wikipedia contributors, “Tiya (archaeological site)”'
        url: https://en.wikipedia.org/wiki/Tiya_(archaeological_site)
    images:
      - file: tiya-stelae.webp
        credit: Richard Mortel from Riyadh, Saudi Arabia
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Tiya_Stelae_Field%2C_ca._1300_%281%29_%2828507901994%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Tiya_Stelae_Field%2C_ca._1300_%281%29_%2828507901994%29.jpg?width=1280
  - id: jami-mosque-harar
    title: { en: Jami Mosque of Harar, uk: Соборна мечеть Харера }
    date: { en: By the 16th century, uk: Не пізніше XVI ст. }
    country: ET
    kind: mosque
    backdrop: hills
    lat: 9.31111
    lng: 42.13889
    role:
      en: >-
        Harar was the Muslim answer to the Christian highlands. It became the capital of the sultanate of Adal in 1520,
        and from it Imam Ahmad ibn Ibrahim launched a war that nearly destroyed the Ethiopian kingdom, until he was
        killed in 1543 fighting the Ethiopians and their Portuguese allies. The city then withdrew behind a new wall and
        lived for three centuries on coffee, caravans and scholarship, with its own language and coins. Some eighty
        small mosques served its neighbourhoods, and this one gathered them all on Fridays. Menelik, the future emperor,
        conquered Harar in 1887.
      uk: >-
        Харер був мусульманською противагою християнському нагір’ю. У 1520 році він став столицею султанату Адаль, і
        звідси імам Ахмад ібн Ібрагім почав війну, що мало не знищила Ефіопське царство, доки 1543 року не загинув у бою
        з ефіопами та їхніми португальськими союзниками. Потім місто замкнулося за новим муром і три століття жило з
        кави, караванів і вченості, маючи власну мову й монету. Його кварталам служило близько вісімдесяти малих
        мечетей, а ця збирала всіх щоп’ятниці. У 1887 році Харер завоював Менелік, майбутній імператор.
    lookFor:
      en: >-
        Pick out the two minarets above the roofs; most of the old neighbourhood mosques have none.
      uk: >-
        Знайдіть над дахами два мінарети: більшість старих квартальних мечетей їх не має.
    uncertainty:
      level: disputed
      note:
        en: >-
          Local tradition dates the mosque to 1216 or earlier, but excavations at Harar’s mosques have produced no dates
          before the late 15th century.
        uk: >-
          Місцева традиція датує мечеть 1216 роком або ще ранішим часом, проте розкопки харерських мечетей не дали дат,
          давніших за кінець XV століття.
    reconstruction:
      en: >-
        The mosque was enlarged in the 1880s and extensively remodelled in the 20th century.
      uk: >-
        Мечеть розширили в 1880-х роках і значно перебудували у XX столітті.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Non-Muslims are not normally admitted. Roads to Harar cross areas under travel warnings; check current advice.
        uk: >-
          Немусульман усередину зазвичай не пускають. Дороги до Харера пролягають через райони, від поїздок до яких
          застерігають; перевірте чинні рекомендації.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Harar Jugol, the Fortified Historic Town”'
        url: https://whc.unesco.org/en/list/1189
      - kind: secondary
        citation: 'Wikipedia contributors, “Jamia Mosque, Harar”'
        url: https://en.wikipedia.org/wiki/Jamia_Mosque,_Harar
    images:
      - file: jami-mosque-harar.webp
        credit: Elias Tesfaye (Shagiz Adonay)
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Grand_mosque_Jami_Mosque_or_Juma_Mesjid%2C_in_Harar_Built_in_12th_century.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Grand_mosque_Jami_Mosque_or_Juma_Mesjid%2C_in_Harar_Built_in_12th_century.jpg?width=1280
  - id: koumbi-saleh
    title: { en: Koumbi Saleh, uk: Кумбі-Салех }
    date: { en: c. 9th–14th centuries, uk: бл. IX–XIV ст. }
    country: MR
    kind: ruins
    backdrop: desert
    lat: 15.76564
    lng: -7.96869
    role:
      en: >-
        In 1068 the Andalusi geographer al-Bakri, working from travellers’ reports, described the capital of Ghana, the
        “land of gold”. It was two towns: one for Muslim merchants, with twelve mosques, and one for the king, who kept
        his ancestral religion and whose dogs wore collars of gold and silver. He taxed each load of salt on its way in
        and again on its way out. The mounds at Koumbi Saleh cover a dense town of stone houses, with a large mosque and
        cemeteries. Modern Ghana, far to the south-east, took only the empire’s name.
      uk: >-
        У 1068 році андалуський географ аль-Бакрі зі слів мандрівників описав столицю Гани, «країни золота». Вона
        складалася з двох міст: одне, з дванадцятьма мечетями, належало мусульманським купцям, друге — цареві, який
        тримався віри предків і чиї собаки носили нашийники із золота та срібла. З кожного в’юка солі він брав мито при
        ввезенні й ще раз при вивезенні. Пагорби Кумбі-Салеха ховають тісно забудоване кам’яне місто з великою мечеттю і
        кладовищами. Сучасна Гана, що лежить далеко на південний схід, перейняла від імперії лише назву.
    lookFor:
      en: >-
        Follow the line of the broad main street to the excavated mosque, built like the houses from thin slabs of
        schist.
      uk: >-
        Пройдіть колишньою широкою головною вулицею до розкопаної мечеті, змурованої, як і будинки, з тонких сланцевих
        плит.
    uncertainty:
      level: disputed
      note:
        en: >-
          The site is often called Ghana’s capital, but no inscription names it and al-Bakri’s royal town has never been
          found.
        uk: >-
          Городище часто називають столицею Гани, але жоден напис цього не підтверджує, а царського міста, описаного
          аль-Бакрі, так і не знайдено.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The site is in a remote zone near the Malian border, to which many governments advise against all travel.
        uk: >-
          Пам’ятка лежить у віддаленій смузі біля кордону з Малі, від будь-яких поїздок до якої застерігають уряди
          багатьох країн.
    sources:
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, no. 41177950'
        url: https://pleiades.stoa.org/places/41177950
      - kind: secondary
        citation: 'Wikipedia contributors, “Koumbi Saleh”'
        url: https://en.wikipedia.org/wiki/Koumbi_Saleh
    works: [levtzion-hopkins-1981, connah-2001]
  - id: chinguetti-mosque
    title: { en: Chinguetti Mosque, uk: Мечеть у Шингетті }
    date: { en: c. 13th–14th centuries, uk: бл. XIII–XIV ст. }
    country: MR
    kind: minaret
    backdrop: desert
    lat: 20.46333
    lng: -12.36667
    role:
      en: >-
        Crossing the Sahara took about two months and was possible only because of towns like this one, with wells,
        dates and camels for hire. Chinguetti also became the place where pilgrims from the western desert gathered for
        the journey to Mecca, and in the Arab East the whole region was known by its name, as Bilad Shinqit. They came
        home with books. Families living around this stone mosque built up libraries of law, grammar and astronomy, and
        several still keep them, in a town whose outer streets are filling with sand.
      uk: >-
        Перехід через Сахару тривав близько двох місяців і був можливий лише завдяки таким містам, як це, з колодязями,
        фініками й верблюдами внайми. У Шингетті збиралися також прочани із заходу пустелі перед дорогою до Мекки, тож
        на арабському Сході весь край називали його іменем: Біляд-Шинкіт. Додому вони поверталися з книжками. Родини, що
        жили довкола цієї кам’яної мечеті, зібрали бібліотеки з права, граматики й астрономії, і кілька з них досі
        бережуть їх у місті, околиці якого засипає пісок.
    lookFor:
      en: >-
        The square minaret of unplastered stone is topped with five finials in the form of ostrich eggs.
      uk: >-
        Квадратний мінарет із нетинькованого каменю увінчано п’ятьма навершями у вигляді страусових яєць.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The foundation date rests on local tradition, and the age of the present, much-repaired fabric is not
          established.
        uk: >-
          Дата заснування спирається на місцевий переказ, а віку теперішньої, не раз лагодженої споруди не встановлено.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The mosque is closed to non-Muslims. The town is remote; check travel advice for the Adrar region.
        uk: >-
          Немусульман до мечеті не пускають. Місто лежить далеко в пустелі; перевірте рекомендації щодо поїздок до
          області Адрар.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Ancient Ksour of Ouadane, Chinguetti, Tichitt and Oualata”'
        url: https://whc.unesco.org/en/list/750
      - kind: secondary
        citation: 'Wikipedia contributors, “Chinguetti Mosque”'
        url: https://en.wikipedia.org/wiki/Chinguetti_Mosque
    images:
      - file: chinguetti-mosque.webp
        credit: Mohamed Natti
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%D9%85%D8%B3%D8%AC%D8%AF_%D8%B4%D9%86%D9%82%D9%8A%D8%B7_%D8%A7%D9%84%D8%AA%D8%A7%D8%B1%D9%8A%D8%AE%D9%8A.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%D9%85%D8%B3%D8%AC%D8%AF_%D8%B4%D9%86%D9%82%D9%8A%D8%B7_%D8%A7%D9%84%D8%AA%D8%A7%D8%B1%D9%8A%D8%AE%D9%8A.jpg?width=1280
  - id: great-mosque-djenne
    title: { en: Great Mosque of Djenné, uk: Велика мечеть Дженне }
    date: { en: c. 13th century; rebuilt 1907, uk: бл. XIII ст.; відбудована 1907 }
    country: ML
    kind: mud-brick
    backdrop: desert
    lat: 13.90528
    lng: -4.55556
    role:
      en: >-
        At Djenné, gold from the south was loaded into boats for Timbuktu, and slabs of desert salt came back. The town
        flourished in the age of the Mali and Songhai empires, but its roots are deeper: neighbouring Jenné-jeno was
        settled by about 250 BCE and was a city long before Muslim traders arrived. The 17th-century chronicler al-Sadi
        says that the first ruler to convert, Koi Konboro, pulled down his palace and built a mosque in its place. A
        building of mud survives only while people care for it, and every year the whole town turns out to replaster
        this one.
      uk: >-
        У Дженне золото з півдня вантажили на човни до Тімбукту, а назад везли плити пустельної солі. Місто розквітло за
        часів імперій Малі та Сонгай, але його коріння глибше: сусіднє Дженне-Джено заселили близько 250 року до н. е.,
        і містом воно стало задовго до приходу мусульманських купців. Хроніст XVII століття ас-Саді розповідає, що
        перший навернений правитель, Кой Конборо, зніс свій палац і поставив на його місці мечеть. Глиняна будівля живе,
        лише доки про неї дбають, і цю щороку виходить обмазувати все місто.
    lookFor:
      en: >-
        The bundles of palm wood sticking out of the walls are permanent scaffolding for the plasterers.
      uk: >-
        В’язки пальмових колод, що стирчать зі стін, слугують постійним риштованням для обмазування.
    uncertainty:
      level: disputed
      note:
        en: >-
          The first mosque may date from any time between about 1200 and 1330. Scholars also differ over how far French
          officials influenced the present design.
        uk: >-
          Першу мечеть датують у межах приблизно 1200–1330 років. Сперечаються й про те, наскільки французькі урядовці
          вплинули на теперішній вигляд будівлі.
    reconstruction:
      en: >-
        The old mosque was left to decay in the 19th century. Djenné’s masons built the present one in 1906–1907, under
        French rule.
      uk: >-
        Стару мечеть у XIX столітті покинули руйнуватися. Теперішню звели муляри Дженне в 1906–1907 роках, за
        французької влади.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Central Mali is a conflict zone with a high risk of kidnapping; many governments advise against all travel to
          the country.
        uk: >-
          У центрі Малі тривають бойові дії, ризик викрадень високий; уряди багатьох держав застерігають від будь-яких
          поїздок до цієї країни.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Old Towns of Djenné”'
        url: https://whc.unesco.org/en/list/116
      - kind: secondary
        citation: 'Wikipedia contributors, “Great Mosque of Djenné”'
        url: https://en.wikipedia.org/wiki/Great_Mosque_of_Djenn%C3%A9
    works: [connah-2001, green-2019]
    images:
      - file: great-mosque-djenne.webp
        credit: qiv
        license: CC BY-SA 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Moschee_von_Djenn%C3%A9.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Moschee_von_Djenn%C3%A9.jpg?width=1280
  - id: larabanga-mosque
    title: { en: Larabanga Mosque, uk: Мечеть у Ларабанзі }
    date: { en: 15th or 17th century, uk: XV або XVII ст. }
    country: GH
    kind: mud-brick
    backdrop: forest
    lat: 9.22036
    lng: -1.85995
    role:
      en: >-
        From Djenné, Muslim merchants known as Wangara or Dyula led their donkeys south towards the goldfields and kola
        forests of the Akan. They settled along the way under rulers who were seldom Muslim, serving as scribes, healers
        and advisers, and their scholars taught that it was right to live peaceably among unbelievers. Small mosques
        mark the route. This one, in the old kingdom of Gonja, repeats the towers and buttresses of the Niger cities on
        the scale of a cottage. The village treasures a Quran that is said to have come down from heaven in answer to
        its imam’s prayers.
      uk: >-
        Із Дженне мусульманські купці, яких називали вангара або діула, вели своїх віслюків на південь, у землі аканів,
        по золото й горіхи кола. Дорогою вони осідали під владою правителів, що рідко бували мусульманами, служили їм
        писарями, лікарями й радниками, а їхні вчені навчали, що серед іновірців належить жити мирно. Цей шлях позначено
        малими мечетями. Тутешня, у давньому королівстві Гонджа, повторює вежі й контрфорси міст на Нігері, хоч сама
        завбільшки із сільську хату. Село береже Коран, який, за переказом, зійшов із неба у відповідь на молитви імама.
    lookFor:
      en: >-
        Walk round the white buttresses to find the low doors, separate ones for the chief, the men, the women and the
        muezzin.
      uk: >-
        Обійдіть білі контрфорси й знайдіть низькі двері: окремі для вождя, чоловіків, жінок і муедзина.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The often-quoted date of 1421 comes from oral tradition; other accounts place the mosque in the 17th century.
        uk: >-
          Часто згадуваний 1421 рік походить з усного переказу; за іншими відомостями, мечеть постала в XVII столітті.
    reconstruction:
      en: >-
        Cement applied in the 1970s rotted the timbers. It was stripped in the early 2000s, when the collapsed minaret
        was rebuilt in earth.
      uk: >-
        Через цемент, накладений у 1970-х роках, зогнили дерев’яні в’язі. На початку 2000-х його зняли, а завалений
        мінарет відбудували з глини.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Non-Muslims may see the mosque only from outside.
        uk: >-
          Немусульмани можуть оглядати мечеть лише ззовні.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Larabanga Mosque”'
        url: https://en.wikipedia.org/wiki/Larabanga_Mosque
    works: [green-2019]
  - id: great-mosque-kilwa
    title: { en: Great Mosque of Kilwa, uk: Велика мечеть Кілви }
    locality: { en: Kilwa Kisiwani, uk: Кілва-Кісівані }
    date: { en: 11th–15th centuries, uk: XI–XV ст. }
    country: TZ
    kind: ruins
    backdrop: coast
    lat: -8.95910
    lng: 39.49820
    role:
      en: >-
        Kilwa lay about as far south as a ship from Arabia could sail and still get home on the same year’s monsoon. Its
        sultans used that position to control the gold coming up from Sofala, the port for the Zimbabwe plateau. Early
        in the 14th century al-Hasan ibn Sulayman enlarged the town’s mosque several times over; the present domed hall
        is a rebuilding of the next century. Ibn Battuta, visiting around 1331, thought Kilwa one of the best-built
        towns he had seen and watched the sultan give his own clothes to a beggar. The Portuguese sacked it in 1505.
      uk: >-
        Кілва лежала чи не найдалі на південь з усіх портів, звідки аравійський корабель ще встигав повернутися додому з
        мусоном того самого року. Її султани скористалися цим, щоб опанувати потік золота із Софали, морських воріт
        Зімбабвійського плато. На початку XIV століття аль-Хасан ібн Сулейман у кілька разів збільшив міську мечеть;
        теперішня купольна зала постала під час відбудови в наступному столітті. Ібн Баттута, побувавши тут близько 1331
        року, назвав Кілву одним із найкраще збудованих міст і бачив, як султан віддав жебракові власний одяг. У 1505
        році її сплюндрували португальці.
    lookFor:
      en: >-
        Stand among the octagonal piers and look for the coral in the stonework beneath the domes.
      uk: >-
        Станьте серед восьмигранних стовпів і роздивіться корал у муруванні під куполами.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The island is reached by boat from Kilwa Masoko; a permit and a licensed guide are required.
        uk: >-
          На острів дістаються човном із Кілва-Масоко; потрібні дозвіл і ліцензований гід.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Ruins of Kilwa Kisiwani and Ruins of Songo Mnara”'
        url: https://whc.unesco.org/en/list/144
      - kind: secondary
        citation: 'Wikipedia contributors, “Great Mosque of Kilwa”'
        url: https://en.wikipedia.org/wiki/Great_Mosque_of_Kilwa
    works: [horton-middleton-2000, connah-2001]
    images:
      - file: great-mosque-kilwa.jpg
        credit: en:user:Claude McNab
        license: Public domain
        sourceUrl: https://commons.wikimedia.org/wiki/File:GreatMosque.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/GreatMosque.jpg?width=1280
  - id: songo-mnara
    title: { en: Ruins of Songo Mnara, uk: Руїни Сонго-Мнари }
    date: { en: Late 14th–16th centuries, uk: Кінець XIV – XVI ст. }
    country: TZ
    kind: ruins
    backdrop: coast
    lat: -9.03942
    lng: 39.55170
    role:
      en: >-
        On the next island south of Kilwa, a whole town was built in a few generations and abandoned soon afterwards,
        leaving an unusually clear picture of Swahili life. There are about forty large houses of coral and lime, six
        mosques and hundreds of graves. The house was a merchant’s place of business: guests from overseas were received
        in a stepped courtyard, while the family’s rooms lay deeper inside. Archaeologists have also sifted the open
        ground between the ruins, finding earthen houses, workshops, and Kilwa coins left as offerings on the graves.
      uk: >-
        На сусідньому острові, на південь від Кілви, за кілька поколінь збудували й невдовзі покинули ціле місто, тож
        воно дає напрочуд виразну картину суахілійського життя. Тут є близько сорока великих будинків із коралу й вапна,
        шість мечетей і сотні могил. Оселя була для купця й конторою: заморських гостей приймали у східчастому дворику,
        а родинні покої містилися в глибині. Археологи просіяли і ґрунт між руїнами, виявивши глиняні житла, майстерні
        та кілванські монети, покладені на могили як дари.
    lookFor:
      en: >-
        In the building called the palace, look for rows of round sockets in the vaulting, which once held imported
        glazed bowls.
      uk: >-
        У будівлі, яку називають палацом, пошукайте у склепіннях ряди круглих гнізд, куди було вмуровано привізні
        полив’яні миски.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Reached by boat from Kilwa Masoko, where permits are issued; landing may mean wading through mangroves.
        uk: >-
          Сюди дістаються човном із Кілва-Масоко, де видають дозволи; від човна, можливо, доведеться йти вбрід через
          мангри.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Ruins of Kilwa Kisiwani and Ruins of Songo Mnara”'
        url: https://whc.unesco.org/en/list/144
      - kind: secondary
        citation: 'Wikipedia contributors, “Songo Mnara”'
        url: https://en.wikipedia.org/wiki/Songo_Mnara
    works: [horton-middleton-2000]
    images:
      - file: songo-mnara.webp
        credit: Plouf250
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Ruins_of_Songo_Mnara%2C_inside_the_main_building.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ruins_of_Songo_Mnara%2C_inside_the_main_building.jpg?width=1280
  - id: gedi-ruins
    title: { en: Ruins of Gedi, uk: Руїни Геді }
    locality: { en: Near Malindi, uk: Поблизу Малінді }
    date: { en: c. 11th–17th centuries, uk: бл. XI–XVII ст. }
    country: KE
    kind: jungle-ruins
    backdrop: forest
    lat: -3.30917
    lng: 40.01667
    role:
      en: >-
        No surviving Arabic or Portuguese account clearly mentions Gedi, which suggests how ordinary such a town was on
        this coast. Yet it had two circuits of walls, a Friday mosque, a palace, and houses with wells and indoor
        lavatories. James Kirkman, who began digging in 1948, named the houses after what he found in them, such as
        Chinese coins, a Venetian bead and a pair of scissors. He took the place for an Arab colony. Later work has
        shown that Swahili towns grew out of African farming and fishing villages. Gedi emptied in the 17th century,
        perhaps as its wells failed.
      uk: >-
        У відомих арабських і португальських джерелах немає жодної певної згадки про Геді: схоже, такі міста були на
        узбережжі звичайною річчю. А проте Геді мало два кільця мурів, п’ятничну мечеть, палац і будинки з колодязями та
        вбиральнями. Джеймс Кіркман, який почав розкопки 1948 року, називав оселі за знахідками: китайськими монетами,
        венеційською намистиною, ножицями. Він вважав місто арабською колонією. Пізніші дослідження показали, що
        суахілійські міста виросли з африканських рільничих і рибальських селищ. Геді спорожніло в XVII столітті,
        можливо, через те, що обміліли колодязі.
    lookFor:
      en: >-
        Near the Great Mosque stand a tomb with a tall pillar, a form peculiar to this coast, and another dated 1399.
      uk: >-
        Біля Великої мечеті стоять гробниця з високим стовпом, властива саме цьому узбережжю, і ще одна, датована 1399
        роком.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “The Historic Town and Archaeological Site of Gedi”'
        url: https://whc.unesco.org/en/list/1720
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, no. 897829063'
        url: https://pleiades.stoa.org/places/897829063
      - kind: secondary
        citation: 'Wikipedia contributors, “Ruins of Gedi”'
        url: https://en.wikipedia.org/wiki/Ruins_of_Gedi
    works: [horton-middleton-2000, connah-2001]
    images:
      - file: gedi-ruins.webp
        credit: Jeffmugendi
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:GEDE_RUINS_IMGL0190_02.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/GEDE_RUINS_IMGL0190_02.jpg?width=1280
  - id: fort-jesus-mombasa
    title: { en: Fort Jesus, uk: Форт Ісуса }
    locality: { en: Mombasa, uk: Момбаса }
    date: { en: 1593–1596, uk: 1593–1596 }
    country: KE
    kind: bastion
    backdrop: coast
    lat: -4.06264
    lng: 39.67964
    role:
      en: >-
        The Portuguese tried to take by cannon a trade that had run on credit and kinship. After sacking Mombasa three
        times, they built this fort to hold it, to a design by the Italian engineer Giovanni Battista Cairati. It did
        not make them secure. In 1631 Mombasa’s sultan, raised as a Christian in Goa, killed the captain and returned to
        Islam. In 1698 the fort fell to the Omanis, invited by Swahili townsmen, after a siege of thirty-three months.
        The coast had exchanged one overlord for another. The British later used the building as a prison.
      uk: >-
        Португальці спробували силою гармат заволодіти торгівлею, що трималася на кредиті й родинних зв’язках. Тричі
        сплюндрувавши Момбасу, вони, щоб утримати її, звели цей форт за проєктом італійського інженера Джованні Баттісти
        Каїраті. Безпеки це не дало. У 1631 році султан Момбаси, вихований у Гоа християнином, убив коменданта й
        повернувся до ісламу. У 1698-му, після тридцяти трьох місяців облоги, форт узяли оманці, яких покликали
        суахілійські містяни. Узбережжя змінило одного зверхника на іншого. Згодом британці влаштували тут в’язницю.
    lookFor:
      en: >-
        One room displays a panel of plaster on which Portuguese sentries drew ships, fish and men in armour.
      uk: >-
        В одній із кімнат виставлено пласт тиньку, на якому португальські вартові намалювали кораблі, риб і вояків в
        обладунках.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Fort Jesus, Mombasa”'
        url: https://whc.unesco.org/en/list/1295
      - kind: secondary
        citation: 'Wikipedia contributors, “Fort Jesus”'
        url: https://en.wikipedia.org/wiki/Fort_Jesus
    works: [horton-middleton-2000]
    images:
      - file: fort-jesus-mombasa.webp
        credit: O.Mustafin
        license: CC0
        sourceUrl: https://commons.wikimedia.org/wiki/File:FJesus004.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/FJesus004.jpg?width=1280
  - id: mapungubwe-hill
    title: { en: Mapungubwe Hill, uk: Пагорб Мапунгубве }
    date: { en: c. 1220–1300, uk: бл. 1220–1300 }
    country: ZA
    kind: mound
    backdrop: hills
    lat: -22.21167
    lng: 29.38789
    role:
      en: >-
        Where the Shashe joins the Limpopo, cattle-owning chiefs grew rich by sending ivory and gold to the coast in
        return for cloth and glass beads. Around 1220 their ruler set himself apart, moving to the top of a cliff-sided
        hill and leaving his people living below. Graves opened on the summit in 1933 held thousands of gold beads and a
        small rhinoceros of gold foil, now in Pretoria. The finds got little publicity under apartheid. Mapungubwe
        lasted only about eighty years before power shifted north, to Great Zimbabwe.
      uk: >-
        Там, де Шаше впадає в Лімпопо, вожді-скотарі розбагатіли, відправляючи до узбережжя слонову кістку й золото в
        обмін на тканини та скляне намисто. Близько 1220 року їхній володар відокремився від підданих: оселився на
        стрімкому пагорбі, а їх лишив унизу. У могилах, розкритих на вершині 1933 року, були тисячі золотих намистин і
        маленький носоріг із золотої фольги, який нині зберігають у Преторії. За апартеїду про знахідки говорили мало.
        Мапунгубве проіснувало лише близько вісімдесяти років, а тоді влада перемістилася на північ, до Великого
        Зімбабве.
    lookFor:
      en: >-
        On the summit, look for post holes, water cisterns and a game board cut into the bare rock.
      uk: >-
        На вершині пошукайте видовбані в скелі ямки від стовпів, водозбірники та дошку для гри.
    uncertainty:
      level: disputed
      note:
        en: >-
          Mapungubwe is often called southern Africa’s first kingdom. Some archaeologists argue that rulers lived apart
          on Mapela Hill, in Zimbabwe, nearly two centuries earlier.
        uk: >-
          Мапунгубве часто називають першим королівством півдня Африки. Частина археологів доводить, що на пагорбі
          Мапела в Зімбабве володарі жили окремо від підданих майже на два століття раніше.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The hill can be visited only on a guided tour booked with the national park.
        uk: >-
          На пагорб можна потрапити лише з екскурсією, замовленою в національному парку.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Mapungubwe Cultural Landscape”'
        url: https://whc.unesco.org/en/list/1099
      - kind: secondary
        citation: 'Wikidata contributors, item Q1136251'
        url: https://www.wikidata.org/wiki/Q1136251
    works: [pikirayi-2001, connah-2001]
    images:
      - file: mapungubwe-hill.jpg
        credit: JJ van Zyl
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:MapungubweHill.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/MapungubweHill.jpg?width=1280
  - id: great-zimbabwe
    title: { en: Great Zimbabwe, uk: Великий Зімбабве }
    locality: { en: Near Masvingo, uk: Поблизу Масвінго }
    date: { en: c. 1100–1550, uk: бл. 1100–1550 }
    country: ZW
    kind: city-wall
    backdrop: hills
    lat: -20.27000
    lng: 30.93300
    role:
      en: >-
        Ancestors of the Shona built this capital from granite that splits naturally into slabs, laying it without
        mortar. The wall of the Great Enclosure runs for about 250 metres and stands up to eleven high; it screened the
        powerful from view and had little use in war. Cattle and gold paid for it, and Chinese stoneware and a coin of
        Kilwa show where the gold went. Colonial writers insisted on Phoenicians or the Queen of Sheba, although
        excavations in 1905 and 1929 proved the work African and medieval. In 1980 the independent country took the
        ruins’ name.
      uk: >-
        Предки народу шона збудували цю столицю з граніту, що сам розшаровується на плити, і клали його без розчину. Мур
        Великої огорожі тягнеться приблизно на 250 метрів і сягає одинадцяти заввишки; він ховав можновладців від чужих
        очей, а для війни майже не надавався. Кошти на будівництво давали худоба й золото, а китайська кераміка та
        монета з Кілви показують, куди золото йшло. Колоніальні автори наполягали на фінікійцях чи цариці Савській, хоча
        розкопки 1905 і 1929 років довели, що споруди африканські й середньовічні. У 1980 році незалежна країна взяла
        собі ім’я цих руїн.
    lookFor:
      en: >-
        Follow the narrow passage between two high walls until it opens at the solid Conical Tower.
      uk: >-
        Пройдіть вузьким коридором між двома високими мурами, аж поки він виведе до суцільної Конічної вежі.
    uncertainty:
      level: disputed
      note:
        en: >-
          Archaeologists disagree over whether the Great Enclosure was a ruler’s residence, a home for royal wives or a
          place of initiation. Its African origin is not in doubt.
        uk: >-
          Археологи сперечаються, чим була Велика огорожа: резиденцією володаря, оселею його дружин чи місцем ініціацій.
          Її африканське походження сумнівів не викликає.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Great Zimbabwe National Monument”'
        url: https://whc.unesco.org/en/list/364
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, no. 322739224'
        url: https://pleiades.stoa.org/places/322739224
      - kind: secondary
        citation: 'Wikipedia contributors, “Great Zimbabwe”'
        url: https://en.wikipedia.org/wiki/Great_Zimbabwe
    works: [pikirayi-2001, connah-2001]
    images:
      - file: great-zimbabwe.webp
        credit: Janice Bell
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Great-zim-aerial-looking-West.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Great-zim-aerial-looking-West.JPG?width=1280
  - id: khami-ruins
    title: { en: Khami Ruins, uk: Руїни Кхамі }
    locality: { en: Near Bulawayo, uk: Поблизу Булавайо }
    date: { en: c. 1450–1650, uk: бл. 1450–1650 }
    country: ZW
    kind: terraces
    backdrop: hills
    lat: -20.14329
    lng: 28.42344
    role:
      en: >-
        As Great Zimbabwe declined, two states shared the plateau: Mutapa in the north and, in the cattle country of the
        south-west, Butua, ruled from Khami by the Torwa dynasty. Its masons used stone differently. They wrapped the
        hills in terraced retaining walls and set the houses of the elite on top, in plain view. Fragments of Ming
        porcelain and Rhineland stoneware show that trade still reached far inland, now partly through Portuguese hands.
        In the 1640s a Portuguese adventurer joined in a civil war here, and within a few decades the Rozvi had taken
        over the kingdom.
      uk: >-
        Коли Великий Зімбабве занепав, плато поділили дві держави: Мутапа на півночі та, на пасовищах південного заходу,
        Бутуа, якою з Кхамі правила династія Торва. Тутешні муляри поводилися з каменем інакше. Вони оперізували пагорби
        терасами підпірних стін, а оселі знаті ставили нагорі, усім на видноті. Уламки порцеляни доби Мін і рейнської
        кераміки свідчать, що торгівля й далі сягала вглиб материка, тепер почасти через португальські руки. У 1640-х
        роках португальський авантюрист утрутився в місцеву усобицю, а за кілька десятиліть королівством заволодів народ
        розві.
    lookFor:
      en: >-
        The long wall of the Precipice platform is decorated with a chequerboard pattern made by leaving gaps between
        the blocks.
      uk: >-
        Довгу стіну платформи над урвищем прикрашає шаховий візерунок, утворений проміжками між блоками.
    reconstruction:
      en: >-
        Several collapsed terrace walls have been rebuilt with their fallen stones since about 2000.
      uk: >-
        Кілька обвалених терасних стін приблизно від 2000 року склали наново з їхнього ж каміння.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Khami Ruins National Monument”'
        url: https://whc.unesco.org/en/list/365
      - kind: secondary
        citation: 'Wikipedia contributors, “Khami”'
        url: https://en.wikipedia.org/wiki/Khami
    works: [pikirayi-2001]
    images:
      - file: khami-ruins.jpg
        credit: David Randall-MacIver
        license: Public domain
        sourceUrl: https://commons.wikimedia.org/wiki/File:Khami.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Khami.jpg?width=1280
  - id: kasubi-tombs
    title: { en: Kasubi Tombs, uk: Гробниці Касубі }
    locality: { en: Kampala, uk: Кампала }
    date: { en: 1882–1884, uk: 1882–1884 }
    country: UG
    kind: longhouse
    backdrop: forest
    lat: 0.32917
    lng: 32.55333
    role:
      en: >-
        Buganda built in wood, reed and grass, and so shows what has vanished from many African capitals. Fed by banana
        gardens, the kingdom had straight roads, appointed governors and a fleet of war canoes on Lake Victoria. Its
        king, or kabaka, Mutesa I, who played Muslim traders off against rival Christian missionaries, built his palace
        here in 1882. Two years later it became his tomb. Custom gave each king a separate burial place, yet three
        successors lie with him. A kabaka is said only to disappear, into a sacred forest that begins behind a curtain
        of bark cloth.
      uk: >-
        Буганда будувала з дерева, очерету й трави, тож показує те, що зникло з багатьох африканських столиць.
        Королівство, яке годували бананові сади, мало прямі дороги, призначуваних намісників і флот бойових човнів на
        озері Вікторія. Його король, або кабака, Мутеса I, що вміло зіштовхував між собою мусульманських купців і
        християнських місіонерів різних конфесій, звів тут палац 1882 року. Через два роки він помер, і палац став
        гробницею. За звичаєм кожного короля ховали окремо, проте поруч із ним лежать троє наступників. Про кабаку
        кажуть, що він лише зникає у священному лісі, який починається за завісою з лубу.
    lookFor:
      en: >-
        The rings of palm fronds inside the great thatched roof stand for the 52 clans of Buganda.
      uk: >-
        Кільця з пальмового листя під велетенською стріхою уособлюють 52 клани Буганди.
    reconstruction:
      en: >-
        The main house burned down in March 2010. Its rebuilding was declared complete in December 2025.
      uk: >-
        Головна будівля згоріла в березні 2010 року. Про завершення відбудови оголосили в грудні 2025-го.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Ebola was reported in Uganda in 2026, and some governments advise against travel there. The rebuilt main house
          had yet to reopen in December 2025; check before visiting.
        uk: >-
          У 2026 році в Уганді фіксували випадки гарячки Ебола, і уряди деяких країн застерігають від поїздок туди. У
          грудні 2025-го відбудовану головну споруду ще не відкрили; уточніть, чи вона доступна.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Tombs of Buganda Kings at Kasubi”'
        url: https://whc.unesco.org/en/list/1022
      - kind: secondary
        citation: 'Wikipedia contributors, “Kasubi Tombs”'
        url: https://en.wikipedia.org/wiki/Kasubi_Tombs
    images:
      - file: kasubi-tombs.webp
        credit: not not phil from SF, CA, US
        license: CC BY-SA 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Kampala_Kasubi_Tombs.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Kampala_Kasubi_Tombs.jpg?width=1280
  - id: oba-palace-benin-city
    title: { en: Palace of the Oba of Benin, uk: Палац оби Беніну }
    locality: { en: Benin City, uk: Бенін-Сіті }
    date: { en: c. 13th century; rebuilt from 1914, uk: бл. XIII ст.; відбудова з 1914 }
    country: NG
    kind: mud-brick
    backdrop: forest
    lat: 6.33207
    lng: 5.62012
    role:
      en: >-
        The Portuguese who reached Benin in the 1480s found a city ringed by huge earthworks, whose king, the oba,
        dictated the terms of trade. For long periods he barred the export of male slaves. The brass bracelets paid for
        his pepper and cloth were melted down by the royal casters and made into plaques of courtiers and warriors,
        which covered the pillars of this palace. In 1897, after a British party was ambushed, an expedition took the
        city, exiled Oba Ovonramwen and carried off thousands of works, the “Benin Bronzes”. Some have now been
        returned. His descendant reigns here.
      uk: >-
        Португальці, діставшись Беніну в 1480-х роках, побачили оточене велетенськими валами місто, володар якого, оба,
        сам диктував умови торгівлі. Тривалий час він забороняв вивозити рабів-чоловіків. Латунні браслети, якими
        платили за його перець і тканини, придворні ливарники переплавляли на рельєфи з вельможами й воїнами, що
        вкривали стовпи цього палацу. У 1897 році, після нападу на британський загін, військова експедиція захопила
        місто, вислала обу Овонрамвена й вивезла тисячі творів, «бенінські бронзи». Частину вже повернуто. У палаці
        править його нащадок.
    lookFor:
      en: >-
        On nearby Igun Street, members of the hereditary casters’ guild still work by the lost-wax method.
      uk: >-
        На сусідній вулиці Ігун майстри спадкового цеху ливарників досі відливають вироби за восковими моделями.
    reconstruction:
      en: >-
        The old palace burned in 1897. Oba Eweka II built the present, smaller one after the monarchy was restored in
        1914.
      uk: >-
        Старий палац згорів 1897 року. Теперішній, менший, збудував оба Евека II після відновлення монархії в 1914-му.
    access:
      asOf: '2026-10'
      note:
        en: >-
          This is a working royal residence, entered only by permission. Several governments advise against
          non-essential travel to Nigeria.
        uk: >-
          Це чинна королівська резиденція, вхід лише з дозволу. Уряди низки країн не радять їхати до Нігерії без
          нагальної потреби.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Royal Palace of the Oba of Benin”'
        url: https://en.wikipedia.org/wiki/Royal_Palace_of_the_Oba_of_Benin
    works: [green-2019, connah-2001]
    images:
      - file: oba-palace-benin-city.jpg
        credit: Kelechukwu Ajoku
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Royal_Palace_of_the_Oba_of_Benin_cropped.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Royal_Palace_of_the_Oba_of_Benin_cropped.jpg?width=1280
  - id: osun-osogbo-grove
    title: { en: Osun-Osogbo Sacred Grove, uk: Священний гай Осун-Осогбо }
    locality: { en: Osogbo, uk: Осогбо }
    date: { en: From about the 17th century, uk: Приблизно від XVII ст. }
    country: NG
    kind: jungle-ruins
    backdrop: forest
    lat: 7.75491
    lng: 4.55063
    role:
      en: >-
        A Yoruba king ruled by agreement with the gods of the place. Osogbo’s tradition says that its founder, Larooye,
        promised to respect this forest, and the river goddess Osun promised in return to protect his town. She is
        credited with stopping the cavalry of Ilorin around 1840, and each August the king comes down to renew the pact.
        Most Yoruba towns once had such a grove; few survive. Captives sold during the wars that followed the collapse
        of the Oyo empire carried her worship over the Atlantic, where she is Oxum in Brazil and Ochún in Cuba.
      uk: >-
        Йорубський король правив за угодою з богами свого краю. За переказом, засновник Осогбо Ларооє пообіцяв шанувати
        цей ліс, а річкова богиня Осун натомість зобов’язалася берегти його місто. Їй приписують перемогу над кіннотою
        Ілоріна близько 1840 року, і щосерпня король приходить сюди поновити угоду. Колись такий гай мала більшість
        йорубських міст; уціліли одиниці. Бранці, продані під час воєн після розпаду імперії Ойо, перенесли культ богині
        через Атлантику: у Бразилії її звуть Ошум, а на Кубі Очун.
    lookFor:
      en: >-
        The swirling cement shrines and figures are modern, made from about 1960 by Susanne Wenger and Yoruba artists to
        protect the grove.
      uk: >-
        Вигадливі цементні святилища й постаті сучасні: приблизно від 1960 року їх створювали Сюзанна Венгер і йорубські
        митці, щоб захистити гай.
    reconstruction:
      en: >-
        Decayed shrines were replaced with new designs in the 1960s and 1970s, and some of those have been rebuilt in
        turn since 2010.
      uk: >-
        Занепалі святилища в 1960–1970-х роках замінили новими, іншого вигляду, а деякі з цих споруд після 2010 року
        відбудували ще раз.
    access:
      asOf: '2026-10'
      note:
        en: >-
          Several governments advise against non-essential travel to Nigeria; kidnapping is a risk on roads between
          cities.
        uk: >-
          Уряди низки країн не радять їхати до Нігерії без нагальної потреби; на міжміських дорогах є ризик викрадень.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Osun-Osogbo Sacred Grove”'
        url: https://whc.unesco.org/en/list/1118
      - kind: secondary
        citation: 'Wikipedia contributors, “Osun-Osogbo”'
        url: https://en.wikipedia.org/wiki/Osun-Osogbo
    images:
      - file: osun-osogbo-grove.webp
        credit: Oloyedejuwonlo
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Osun_Osogbo_forest%2C_river_and_sacred_groove_08.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Osun_Osogbo_forest%2C_river_and_sacred_groove_08.jpg?width=1280
  - id: royal-palaces-abomey
    title: { en: Royal Palaces of Abomey, uk: Королівські палаци Абомея }
    date: { en: 17th–19th centuries, uk: XVII–XIX ст. }
    country: BJ
    kind: mud-brick
    backdrop: forest
    lat: 7.18652
    lng: 1.99385
    role:
      en: >-
        Each king of Dahomey was expected to leave the kingdom larger than he found it, and most added a palace beside
        those of their fathers. Agaja reached the sea in 1727 by seizing the port of Ouidah. From then on the state
        lived largely by war, selling captives to European ships for guns and cowries and sacrificing others in the
        annual rites for dead kings. Thousands of women lived within these earthen walls as wives, officials and
        soldiers. In 1892, as a French army approached, King Béhanzin set the palaces on fire. France returned
        twenty-six looted royal works in 2021.
      uk: >-
        Кожен король Дагомеї мав залишити державу більшою, ніж дістав, і майже кожен прибудовував свій палац до
        батьківських. Агаджа 1727 року вийшов до моря, захопивши порт Віда. Відтоді держава жила здебільшого з війни:
        одних полонених продавали на європейські кораблі за рушниці й мушлі каурі, інших приносили в жертву на щорічних
        поминках королів. За цими глиняними мурами мешкали тисячі жінок: дружини, урядниці й войовниці. У 1892 році,
        коли наближалося французьке військо, король Беханзін підпалив палаци. У 2021-му Франція повернула двадцять шість
        вивезених королівських реліквій.
    lookFor:
      en: >-
        The painted clay reliefs give each king an emblem: a buffalo for Ghezo, a lion for Glele.
      uk: >-
        На розфарбованих глиняних рельєфах кожен король має свою емблему: Гезо — буйвола, Глеле — лева.
    reconstruction:
      en: >-
        The buildings were rebuilt in stages after the fire of 1892 and a storm in 1984. Many reliefs on the walls are
        copies.
      uk: >-
        Будівлі поетапно відбудовували після пожежі 1892 року та буревію 1984-го. Чимало рельєфів на стінах є копіями.
    access:
      asOf: '2023-04'
      note:
        en: >-
          Work to restore five palaces and build a new museum was launched in 2023; check which parts are open.
        uk: >-
          У 2023 році розпочато реставрацію п’яти палаців і будівництво нового музею; уточніть, які частини відкрито.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Royal Palaces of Abomey”'
        url: https://whc.unesco.org/en/list/323
      - kind: secondary
        citation: 'Wikipedia contributors, “Royal Palaces of Abomey”'
        url: https://en.wikipedia.org/wiki/Royal_Palaces_of_Abomey
    works: [green-2019]
    images:
      - file: royal-palaces-abomey.webp
        credit: Joachim Huber
        license: CC BY-SA 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Abomey_2006_1.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Abomey_2006_1.jpg?width=1280
  - id: cape-coast-castle
    title: { en: Cape Coast Castle, uk: Замок Кейп-Кост }
    date: { en: 17th–18th centuries, uk: XVII–XVIII ст. }
    country: GH
    kind: bastion
    backdrop: coast
    lat: 5.10358
    lng: -1.24125
    role:
      en: >-
        Swedes founded this post in 1653 to buy gold. The English took it in 1664 and made it their headquarters on the
        coast, paying rent to local rulers, and by the early 18th century its main export was people. Captives from the
        wars of Asante and other inland states, sold on by Fante brokers, waited for weeks in the vaults, hundreds at a
        time. Tens of thousands passed through before Britain outlawed the trade in 1807, a fraction of the twelve and a
        half million shipped from Africa. The castle then became a base for colonial rule.
      uk: >-
        Шведи заснували цю факторію 1653 року, щоб купувати золото. У 1664-му її захопили англійці й зробили своєю
        головною базою на узбережжі, сплачуючи оренду місцевим правителям; на початку XVIII століття основним товаром
        уже були люди. Бранці з воєн Ашанті та інших внутрішніх держав, перепродані посередниками фанті, тижнями чекали
        в підземеллях, по кількасот водночас. Перш ніж Британія 1807 року заборонила цю торгівлю, через замок пройшли
        десятки тисяч, мала частка від дванадцяти з половиною мільйонів вивезених з Африки. Потім він став опорою
        колоніальної влади.
    lookFor:
      en: >-
        Notice that the chapel stands directly above the men’s dungeon, then cross the court to the Door of No Return.
      uk: >-
        Зверніть увагу, що каплиця стоїть просто над чоловічою темницею, а тоді перейдіть двір до Дверей без вороття.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Forts and Castles, Volta, Greater Accra, Central and Western Regions”'
        url: https://whc.unesco.org/en/list/34
      - kind: secondary
        citation: 'Wikipedia contributors, “Cape Coast Castle”'
        url: https://en.wikipedia.org/wiki/Cape_Coast_Castle
    works: [green-2019]
    images:
      - file: cape-coast-castle.webp
        credit: Kwameghana(Bright Kwame Ayisi)
        license: CC BY 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:A_daytime_view_of_Cape_Coast_Castle.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/A_daytime_view_of_Cape_Coast_Castle.jpg?width=1280
