# yaml-language-server: $schema=./collection.schema.json
id: ancient-greece
order: 7
tier: free
title: { en: Ancient Greece, uk: Стародавня Греція }
era: { en: c. 1900–30 BCE, uk: бл. 1900–30 до н. е. }
region: { en: Mediterranean and Black Sea, uk: Середземномор’я і Причорномор’я }
hue: 205
cover: acropolis-of-athens
intro:
  en: >-
    There was never a country called ancient Greece. There were about a thousand small states, scattered from Spain to
    the mouth of the Dnipro and the Caucasus; Plato compared their people to frogs around a pond. They fought one
    another most summers, yet all knew the same poems, consulted the same oracle and sent runners to the same games.
    What made them one people, and why did their rivalry produce so much, from democracy to the theatre? This journey
    begins in the Bronze Age palaces that later Greeks knew only as ruins and legends. It ends with the kings who took
    away the cities’ independence and then spent fortunes on their culture.
  uk: >-
    Країни з назвою Стародавня Греція ніколи не існувало. Було близько тисячі малих держав, розкиданих від Іспанії до
    гирла Дніпра й Кавказу; Платон порівнював їхніх мешканців із жабами довкола ставка. Вони воювали між собою мало не
    щоліта, проте знали ті самі поеми, радилися з тим самим оракулом і посилали бігунів на ті самі ігри. Що робило їх
    одним народом і чому їхнє суперництво дало так багато, від демократії до театру? Ця подорож починається в палацах
    бронзової доби, які пізніші греки знали вже тільки з руїн і легенд. А завершується за царів, що відібрали в полісів
    самостійність і не шкодували статків на їхню культуру.
chapters:
  - id: palaces-and-heroes
    title: { en: Palaces and heroes, uk: Палаци й герої }
    summary:
      en: >-
        Long before the city-states, the Aegean is ruled from palaces full of scribes and storerooms. They burn by about
        1200 BCE, and poets fill the ruins with heroes.
      uk: >-
        Задовго до полісів Егеїдою правлять із палаців, повних писарів і комор. Близько 1200 року до н. е. останні з них
        гинуть у вогні, а поети заселяють руїни героями.
    places: [palace-of-knossos, mycenae, palace-of-nestor, troy]
  - id: shared-gods-distant-shores
    title: { en: 'Shared gods, distant shores', uk: 'Спільні боги, далекі береги' }
    summary:
      en: >-
        From the eighth century BCE, small self-governing cities send settlers overseas. A few great sanctuaries keep
        the scattered Greeks in touch, and in competition.
      uk: >-
        Від VIII століття до н. е. малі самоврядні міста відсилають поселенців за море. Кілька великих святилищ дають
        розпорошеним грекам нагоду зустрічатися й змагатися.
    places:
      - olympia
      - temple-of-apollo-delphi
      - terrace-of-the-lions-delos
      - pontic-olbia
      - second-temple-of-hera-paestum
      - temple-of-concordia-agrigento
  - id: the-classical-age
    title: { en: The classical age, uk: Класична доба }
    summary:
      en: >-
        A handful of cities turn back the Persian Empire. Athens converts the victory into a democracy at home and an
        empire abroad, and Greek builders reach the height of their craft.
      uk: >-
        Жменька полісів зупиняє Перську імперію. Афіни обертають перемогу на народовладдя вдома й панування за морем, а
        грецькі будівничі сягають вершин майстерності.
    places:
      - marathon-tumulus
      - thermopylae
      - acropolis-of-athens
      - pnyx
      - temple-of-apollo-bassae
      - sanctuary-of-asklepios-epidaurus
  - id: the-age-of-kings
    title: { en: The age of kings, uk: Доба царів }
    summary:
      en: >-
        Macedon masters the cities and conquers Persia. Alexander’s successors rule from Egypt to Afghanistan, and being
        Greek becomes something that can be learned, or bought.
      uk: >-
        Македонія підпорядковує поліси й завойовує Персію. Наступники Александра правлять від Єгипту до Афганістану, а
        греком тепер можна стати завдяки освіті чи грошам.
    places: [royal-tombs-of-aigai, nekromanteion-of-acheron, theatre-of-pergamon, stoa-of-attalos]
bibliography:
  pausanias:
    kind: primary
    citation: 'Pausanias (trans. W. H. S. Jones), Description of Greece (Loeb Classical Library, 1918)'
  cline-2010:
    kind: archaeological
    citation: 'Eric H. Cline (ed.), The Oxford Handbook of the Bronze Age Aegean (Oxford University Press, 2010)'
  osborne-2009:
    kind: secondary
    citation: 'R. Osborne, Greece in the Making, 1200–479 BC (2009)'
  hornblower-2011:
    kind: secondary
    citation: 'S. Hornblower, The Greek World, 479–323 BC (2011)'
  whitley-2001:
    kind: archaeological
    citation: 'James Whitley, The Archaeology of Ancient Greece (Cambridge University Press, 2001)'
  shipley-2000:
    kind: secondary
    citation: 'Graham Shipley, The Greek World After Alexander, 323–30 BC (Routledge, 2000)'
places:
  - id: palace-of-knossos
    title: { en: Palace of Knossos, uk: Кноський палац }
    locality: { en: Crete, uk: Крит }
    date: { en: c. 1900–1350 BCE, uk: бл. 1900–1350 до н. е. }
    country: GR
    kind: colonnade
    backdrop: hills
    lat: 35.29796
    lng: 25.16316
    role:
      en: >-
        The Greeks remembered that a king called Minos had once ruled the sea from Crete and kept a monster in a
        labyrinth. In 1900 Arthur Evans began uncovering hundreds of rooms around a great court, with drains, light
        wells and paintings of acrobats vaulting over bulls, and named their builders Minoans. Their script, Linear A,
        is still undeciphered. The palace’s last clerks used another, Linear B, to count sheep and chariots. In 1952
        Michael Ventris showed that it was Greek, pushing the written history of the language back by some six
        centuries.
      uk: >-
        Греки пам’ятали, що колись цар Мінос володів морем із Криту й тримав у лабіринті чудовисько. У 1900 році Артур
        Еванс почав розкопувати сотні приміщень довкола великого двору, з водостоками, світловими колодязями й
        розписами, на яких акробати стрибають через биків, і назвав їхніх будівничих мінойцями. Їхнє лінійне письмо А
        досі не розшифроване. Останні писарі палацу рахували овець і колісниці вже іншим, лінійним письмом Б. У 1952
        році Майкл Вентріс довів, що ним писали грецькою, і писемна історія цієї мови подовшала десь на шість століть.
    lookFor:
      en: >-
        In the Throne Room, the gypsum seat still stands against the wall where it was found in 1900.
      uk: >-
        У Тронній залі крісло з гіпсового каменю досі стоїть під стіною, де його знайшли 1900 року.
    reconstruction:
      en: >-
        Evans rebuilt upper floors, stairs and the red columns, mostly in reinforced concrete in 1922–1930 and partly by
        conjecture. The frescoes on site are copies of heavily restored fragments.
      uk: >-
        Еванс відбудував верхні поверхи, сходи й червоні колони переважно із залізобетону в 1922–1930 роках, почасти за
        власними здогадами. На стінах розміщено копії фресок, значною мірою домальованих реставраторами.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Minoan Palatial Centres”'
        url: https://whc.unesco.org/en/list/1733
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 238779098'
        url: https://pleiades.stoa.org/places/238779098
      - kind: secondary
        citation: 'Wikipedia contributors, “Knossos”'
        url: https://en.wikipedia.org/wiki/Knossos
    works: [cline-2010]
    images:
      - file: palace-of-knossos.webp
        credit: C messier
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%CE%9A%CE%BD%CF%89%CF%83%CF%8C%CF%82_0602.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%CE%9A%CE%BD%CF%89%CF%83%CF%8C%CF%82_0602.jpg?width=1280
  - id: mycenae
    title: { en: Citadel of Mycenae, uk: Цитадель Мікен }
    date: { en: c. 1600–1200 BCE, uk: бл. 1600–1200 до н. е. }
    country: GR
    kind: ruins
    backdrop: mountains
    lat: 37.73083
    lng: 22.75611
    role:
      en: >-
        Homer calls Agamemnon’s city “rich in gold”, and in 1876 Heinrich Schliemann found that it was. The shaft graves
        just inside the gate held gold masks, cups and inlaid daggers, though their owners had died more than three
        centuries before any possible Trojan War. Their successors, Greek-speaking warrior kings who had learned much
        from Crete, enclosed the hill with blocks so large that later Greeks credited the Cyclopes. Around 1200 BCE the
        palace burned, like others across the mainland. Writing disappeared with it, and for four hundred years memory
        was left to singers.
      uk: >-
        Гомер називає місто Агамемнона багатим на золото, і 1876 року Генріх Шліман переконався, що так і було. У
        шахтових гробницях одразу за брамою лежали золоті маски, кубки й інкрустовані кинджали, хоча їхні власники
        померли більш як за три століття до ймовірної Троянської війни. Їхні наступники, грекомовні царі-воїни, які
        багато перейняли від Криту, обвели пагорб такими брилами, що пізніші греки приписували цю працю кіклопам.
        Близько 1200 року до н. е. палац згорів, як і інші на материку. Разом із ним зникло письмо, і чотириста років
        пам’ять берегли тільки співці.
    lookFor:
      en: >-
        The beasts above the Lion Gate have dowel holes at their necks, where separately made heads were attached.
      uk: >-
        На шиях звірів над Левовою брамою видно отвори для штифтів: голови виготовили окремо.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Archaeological Sites of Mycenae and Tiryns”'
        url: https://whc.unesco.org/en/list/941
      - kind: secondary
        citation: 'Wikipedia contributors, “Mycenae”'
        url: https://en.wikipedia.org/wiki/Mycenae
    works: [cline-2010, pausanias]
    images:
      - file: mycenae.webp
        credit: Andreas Trepte
        license: CC BY-SA 2.5
        sourceUrl: https://commons.wikimedia.org/wiki/File:Lions-Gate-Mycenae.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Lions-Gate-Mycenae.jpg?width=1280
  - id: palace-of-nestor
    title: { en: Palace of Nestor, uk: Палац Нестора }
    locality: { en: Pylos, uk: Пілос }
    date: { en: 13th century BCE, uk: XIII ст. до н. е. }
    country: GR
    kind: ruins
    backdrop: hills
    lat: 37.02722
    lng: 21.69500
    role:
      en: >-
        Carl Blegen’s first trench, in April 1939, ran straight into the archive. The fire that destroyed this palace in
        about 1200 BCE had baked roughly a thousand clay tablets, the working notes of its final year. They show a
        kingdom quite unlike Homer’s, run by accountants who tracked bronze, perfumed oil, broken chariot wheels and the
        rations of women textile workers. Some list offerings to Poseidon, Zeus and Hera, gods who would outlive the
        palaces. One set posts watchers along the coast, without saying whom they were watching for.
      uk: >-
        Перша ж траншея Карла Блегена у квітні 1939 року влучила просто в архів. Пожежа, що знищила палац близько 1200
        року до н. е., випалила приблизно тисячу глиняних табличок, робочих записів його останнього року. З них постає
        зовсім не гомерівське царство, де порядкують рахівники: вони обліковують бронзу, пахучу олію, поламані колеса
        колісниць і пайки ткаль. Деякі таблички перелічують дари Посейдонові, Зевсові й Гері, богам, які переживуть
        палаци. Одна серія розставляє дозорців уздовж узбережжя, та не каже, кого вони мали виглядати.
    lookFor:
      en: >-
        Find the great round hearth of the throne room, then the clay bathtub still in place in a nearby chamber.
      uk: >-
        Знайдіть велике кругле вогнище тронної зали, а неподалік глиняну ванну, що досі стоїть на своєму місці.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The tablets confirm that the place was called Pylos, but none mentions Nestor. His name was borrowed from
          Homer by the excavators.
        uk: >-
          Таблички підтверджують, що це місце звалося Пілосом, але жодна не згадує Нестора. Його ім’я археологи
          запозичили в Гомера.
    sources:
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 156116232'
        url: https://pleiades.stoa.org/places/156116232
      - kind: secondary
        citation: 'Wikipedia contributors, “Palace of Nestor”'
        url: https://en.wikipedia.org/wiki/Palace_of_Nestor
    works: [cline-2010]
    images:
      - file: palace-of-nestor.jpg
        credit: Jean Housen
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:20190508_088_pylos_nestor.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/20190508_088_pylos_nestor.jpg?width=1280
  - id: troy
    title: { en: Troy, uk: Троя }
    locality: { en: Hisarlık, uk: Гіссарлик }
    date: { en: From c. 3000 BCE, uk: від бл. 3000 до н. е. }
    country: TR
    kind: city-wall
    backdrop: hills
    lat: 39.95750
    lng: 26.23889
    role:
      en: >-
        The one thing that all Greeks believed they had done together was to sack this town. The mound near the
        Dardanelles holds nine main layers of settlement, and Schliemann, digging for Homer in the 1870s, cut through
        the likeliest ones to reach a treasure a thousand years too old. The Late Bronze Age citadel was probably the
        Wilusa of Hittite records, a place over which Hittite and Mycenaean kings had quarrelled. For later visitors the
        Iliad was proof enough. Xerxes sacrificed here on his way to invade Greece, and Alexander on his way to invade
        Persia.
      uk: >-
        Усі греки вірили, що принаймні одну справу зробили разом: зруйнували це місто. Пагорб поблизу Дарданелл містить
        дев’ять головних шарів поселень, і Шліман, шукаючи в 1870-х роках Гомерову Трою, прорізав найімовірніші з них,
        щоб дістатися скарбу, на тисячу років давнішого. Цитадель пізньої бронзової доби була, мабуть, Вілусою хетських
        документів, за яку сварилися хетські й мікенські царі. Пізнішим гостям за доказ вистачало «Іліади». Ксеркс
        приносив тут жертви перед походом на Грецію, а Александр — перед походом на Персію.
    lookFor:
      en: >-
        Walk beside the sloping limestone wall of Troy VI and notice the small vertical offsets that divide it into
        sections.
      uk: >-
        Пройдіть уздовж похилого вапнякового муру Трої VI і придивіться до невеликих вертикальних уступів, що ділять
        його на відтинки.
    uncertainty:
      level: disputed
      note:
        en: >-
          Most scholars accept this as the place that the poets meant. They disagree over whether a real war lies behind
          the story, and whether Greeks caused the destruction of about 1180 BCE.
        uk: >-
          Більшість учених визнає, що поети мали на увазі саме це місце. Сперечаються про те, чи стоїть за переказом
          справжня війна і чи греки спричинили руйнування близько 1180 року до н. е.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Archaeological Site of Troy”'
        url: https://whc.unesco.org/en/list/849
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 550595'
        url: https://pleiades.stoa.org/places/550595
      - kind: secondary
        citation: 'Wikipedia contributors, “Troy”'
        url: https://en.wikipedia.org/wiki/Troy
    works: [cline-2010]
    images:
      - file: troy.webp
        credit: Kızıldeniz
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Troya_antik_kenti3.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Troya_antik_kenti3.jpg?width=1280
  - id: olympia
    title: { en: Sanctuary of Zeus at Olympia, uk: Святилище Зевса в Олімпії }
    date: { en: From the 10th century BCE, uk: від X ст. до н. е. }
    country: GR
    kind: colonnade
    backdrop: forest
    lat: 37.63833
    lng: 21.63000
    role:
      en: >-
        Every four years heralds announced a truce that let competitors travel safely to this valley. Only Greeks could
        enter, so the judges at Olympia in effect ruled on who was one; a king of Macedon had to prove his descent
        before he could run. Winners received a wreath of wild olive, and there was no second prize. The cities carried
        on their feuds by other means, filling the sanctuary with armour captured from each other. The Temple of Zeus,
        home of Pheidias’s gold and ivory statue, was paid for with the spoils of a local war.
      uk: >-
        Раз на чотири роки вісники оголошували перемир’я, щоб атлети могли безпечно дістатися цієї долини. Змагатися
        дозволяли лише грекам, тож олімпійські судді фактично вирішували, хто є греком: навіть македонський цар мусив
        довести своє походження, перш ніж вийти на старт. Переможець діставав вінок із дикої оливи, других місць не
        було. Міста ворогували тут в інший спосіб, заповнюючи святилище відібраними одне в одного обладунками. Храм
        Зевса, де стояла Фідієва статуя із золота й слонової кістки, звели на здобич від війни із сусідами.
    lookFor:
      en: >-
        Go through the vaulted tunnel to the stadium and set your toes in the grooves of the stone starting line.
      uk: >-
        Пройдіть склепінчастим тунелем на стадіон і станьте пальцями ніг у жолобки кам’яної стартової лінії.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The traditional date of the first games, 776 BCE, was calculated centuries later. Archaeological signs of
          large crowds begin only around 700 BCE.
        uk: >-
          Традиційну дату перших ігор, 776 рік до н. е., вирахували через кілька століть. Археологічні сліди велелюдних
          зібрань з’являються лише близько 700 року до н. е.
    reconstruction:
      en: >-
        The one standing column of the Temple of Zeus was re-erected in 2004, and part of the round Philippeion soon
        afterwards.
      uk: >-
        Єдину колону храму Зевса, що стоїть на повну висоту, підняли 2004 року, а невдовзі відновили й частину круглого
        Філіппейону.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Archaeological Site of Olympia”'
        url: https://whc.unesco.org/en/list/517
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 570531'
        url: https://pleiades.stoa.org/places/570531
      - kind: secondary
        citation: 'Wikipedia contributors, “Olympia, Greece”'
        url: https://en.wikipedia.org/wiki/Olympia,_Greece
    works: [pausanias, osborne-2009]
    images:
      - file: olympia.webp
        credit: Holger Uwe Schmitt
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%22Wo_einst_die_Olympischen_Spiele_zu_Ehren_des_Zeus_erfunden_wurden%22_27.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%22Wo_einst_die_Olympischen_Spiele_zu_Ehren_des_Zeus_erfunden_wurden%22_27.jpg?width=1280
  - id: temple-of-apollo-delphi
    title: { en: Temple of Apollo at Delphi, uk: Храм Аполлона в Дельфах }
    date: { en: 4th century BCE, uk: IV ст. до н. е. }
    country: GR
    kind: colonnade
    backdrop: mountains
    lat: 38.48227
    lng: 22.50128
    role:
      en: >-
        Before founding a colony, changing its laws or starting a war, a city sent envoys up this slope of Parnassus.
        Apollo answered through the Pythia, a local woman seated on a tripod inside the temple, originally on very few
        days in the year. With questions arriving from every coast, Delphi became the best-informed place in the Greek
        world. It was also careful: Croesus of Lydia, says Herodotus, was told that by attacking Persia he would destroy
        a great empire, which proved to be his own. The present temple replaced one ruined in 373 BCE.
      uk: >-
        Перш ніж заснувати колонію, змінити закони чи почати війну, місто виряджало послів на цей схил Парнасу. Аполлон
        відповідав устами піфії, місцевої жінки, що сиділа в храмі на тринозі, причому спершу лише в лічені дні року.
        Запитання надходили з усіх узбереж, тож Дельфи стали найобізнанішим місцем грецького світу. Були вони й
        обачними: лідійському цареві Крезу, розповідає Геродот, провістили, що, напавши на Персію, він знищить велике
        царство. Виявилося, що власне. Нинішній храм замінив попередній, зруйнований 373 року до н. е.
    lookFor:
      en: >-
        The polygonal wall below the temple is covered in tiny inscriptions, most of them recording the freeing of
        slaves.
      uk: >-
        Полігональний мур під храмом укритий дрібними написами: більшість із них засвідчує звільнення рабів.
    reconstruction:
      en: >-
        Six columns at the entrance end were partly re-erected from fallen drums in 1938–1941.
      uk: >-
        Шість колон з боку входу частково склали з повалених барабанів у 1938–1941 роках.
    sources:
      - kind: primary
        citation: 'Herodotus, Histories, book 1'
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Archaeological Site of Delphi”'
        url: https://whc.unesco.org/en/list/393
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 464482219'
        url: https://pleiades.stoa.org/places/464482219
      - kind: secondary
        citation: 'Wikipedia contributors, “Temple of Apollo (Delphi)”'
        url: https://en.wikipedia.org/wiki/Temple_of_Apollo_(Delphi)
    works: [pausanias, osborne-2009]
    images:
      - file: temple-of-apollo-delphi.webp
        credit: Berthold Werner
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Delphi_BW_2017-10-08_11-41-54.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Delphi_BW_2017-10-08_11-41-54.jpg?width=1280
  - id: terrace-of-the-lions-delos
    title: { en: Terrace of the Lions, uk: Тераса левів }
    locality: { en: Delos, uk: Делос }
    date: { en: c. 600 BCE, uk: бл. 600 до н. е. }
    country: GR
    kind: lion
    backdrop: coast
    lat: 37.40256
    lng: 25.26697
    role:
      en: >-
        Delos is five kilometres of dry rock, but myth made it the birthplace of Apollo and Artemis, and whoever hoped
        to lead the Aegean had to be seen here. Naxos, rich in marble, made its bid in about 600 BCE with a row of at
        least nine lean, open-mouthed lions facing the Sacred Lake. The idea may have come from the avenues of sphinxes
        that Greek traders and mercenaries were then seeing in Egypt. Athens later followed the same logic and kept the
        treasury of its naval alliance on the island, until it took the money home in 454 BCE.
      uk: >-
        Делос — це лише п’ять кілометрів сухої скелі, але тут, за міфом, народилися Аполлон і Артеміда, тож кожен, хто
        прагнув першості в Егеїді, мусив заявити про себе на острові. Багатий на мармур Наксос зробив це близько 600
        року до н. е., поставивши навпроти Священного озера щонайменше дев’ять худорлявих левів із роззявленими пащами.
        Задум, можливо, підказали алеї сфінксів, які грецькі купці й найманці саме тоді побачили в Єгипті. З тих самих
        міркувань Афіни згодом тримали тут скарбницю свого морського союзу, аж поки 454 року до н. е. не забрали гроші
        до себе.
    lookFor:
      en: >-
        Follow the lions’ gaze to the drained lake, where a palm recalls the tree that Leto clung to as she gave birth.
      uk: >-
        Простежте за поглядом левів до осушеного озера: пальма там нагадує про дерево, за яке трималася Лето під час
        пологів.
    reconstruction:
      en: >-
        The lions outdoors are replicas. The weathered originals were moved to the island’s museum in 1999.
      uk: >-
        Просто неба стоять копії левів. Вивітрені оригінали 1999 року перенесли до музею на острові.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Reached by day boat, mainly from Mykonos; sailings are few in winter and stop in high winds. Overnight stays
          are not allowed.
        uk: >-
          На острів ходять екскурсійні судна, переважно з Міконоса; узимку рейсів мало, а за сильного вітру їх
          скасовують. Ночувати на Делосі не можна.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Delos”'
        url: https://whc.unesco.org/en/list/530
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 818633083'
        url: https://pleiades.stoa.org/places/818633083
      - kind: secondary
        citation: 'Wikidata contributors, item Q27663960'
        url: https://www.wikidata.org/wiki/Q27663960
    works: [whitley-2001]
    images:
      - file: terrace-of-the-lions-delos.webp
        credit: 'User:Ggia'
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:20100706_Terrace_of_the_Lions_Delos_Cyclades_Greece.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/20100706_Terrace_of_the_Lions_Delos_Cyclades_Greece.jpg?width=1280
  - id: pontic-olbia
    title: { en: Pontic Olbia, uk: Ольвія }
    locality: { en: Parutyne, uk: Парутине }
    date: { en: From the 6th century BCE, uk: від VI ст. до н. е. }
    country: UA
    kind: ruins
    backdrop: coast
    lat: 46.69250
    lng: 31.90378
    role:
      en: >-
        Settlers from Miletus named their town on the Southern Buh estuary Olbia, “the fortunate”. They laid out an
        agora and a precinct of Apollo as if they had never left the Aegean, cast small change in the shape of dolphins,
        and traded wine for the grain, fish and slaves of the steppe. Herodotus probably gathered much of his account of
        the Scythians here. He tells how their king Scyles would leave his army outside the gates, put on Greek clothes
        and join the rites of Dionysus, until his people found out and killed him.
      uk: >-
        Переселенці з Мілета назвали своє місто над Бузьким лиманом Ольвією, тобто «щасливою». Вони розпланували агору й
        священну ділянку Аполлона так, наче й не полишали Егеїди, відливали дрібну монету у вигляді дельфінчиків і
        міняли вино на збіжжя, рибу та рабів зі степу. Імовірно, саме тут Геродот зібрав чимало відомостей про скіфів.
        Він розповідає, як їхній цар Скіл лишав військо за брамою, перевдягався в грецьке вбрання й брав участь в
        обрядах Діоніса, аж поки одноплемінники дізналися про це й стратили його.
    lookFor:
      en: >-
        From the upper town, look down to the estuary, which now covers part of the lower city.
      uk: >-
        З Верхнього міста погляньте на лиман: під його водами тепер лежить частина Нижнього.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Olbia lies near the front line of Russia’s war against Ukraine, on a coast with frequent shelling and drone
          attacks and a risk of mines; do not travel there.
        uk: >-
          Ольвія лежить поблизу лінії фронту війни Росії проти України, на узбережжі, де часто бувають обстріли й атаки
          дронів та є мінна небезпека; не їдьте туди.
    sources:
      - kind: primary
        citation: 'Herodotus, Histories, book 4'
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 226546'
        url: https://pleiades.stoa.org/places/226546
      - kind: secondary
        citation: 'Wikipedia contributors, “Pontic Olbia”'
        url: https://en.wikipedia.org/wiki/Pontic_Olbia
    works: [osborne-2009]
  - id: second-temple-of-hera-paestum
    title: { en: Second Temple of Hera, uk: Другий храм Гери }
    locality: { en: Paestum, uk: Пестум }
    date: { en: c. 460 BCE, uk: бл. 460 до н. е. }
    country: IT
    kind: classical-temple
    backdrop: coast
    lat: 40.42000
    lng: 15.00561
    role:
      en: >-
        Poseidonia was the colony of a colony, founded in about 600 BCE by Greeks from Sybaris, on a plain wider than
        most in their homeland. In roughly a century its citizens built three great Doric temples. This, the last,
        closely resembles the Temple of Zeus then rising at Olympia, where western Greeks came regularly to compete and
        to be noticed. Since that building lies in pieces, Italy is now the best place to see what it looked like.
        Lucanians from the hills took the city around 400 BCE, and the Romans renamed it Paestum.
      uk: >-
        Посейдонія була колонією колонії: близько 600 року до н. е. її заснували греки із Сибариса на рівнині,
        просторішій за більшість рівнин їхньої батьківщини. Приблизно за століття громадяни звели три великі доричні
        храми. Цей, останній, дуже схожий на храм Зевса, який тоді будували в Олімпії, куди західні греки постійно
        їздили змагатися й показувати себе. Олімпійський храм лежить в уламках, тож уявити його тепер найлегше в Італії.
        Близько 400 року до н. е. місто захопили горяни лукани, а римляни перейменували його на Пестум.
    lookFor:
      en: >-
        Inside, a second tier of small columns still stands on the first, as it did when it carried the roof.
      uk: >-
        Усередині на нижньому ярусі колон досі стоїть верхній, менший, що колись тримав дах.
    uncertainty:
      level: disputed
      note:
        en: >-
          The dedication is unknown. Long called the Temple of Neptune, it has been assigned to Hera, Zeus and Apollo by
          different scholars.
        uk: >-
          Кому присвячено храм, невідомо. Його довго називали храмом Нептуна, а різні дослідники приписують його Гері,
          Зевсові або Аполлонові.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Cilento and Vallo di Diano National Park with the Archeological Sites of Paestum and Velia, and the Certosa di Padula”'
        url: https://whc.unesco.org/en/list/842
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 42219804'
        url: https://pleiades.stoa.org/places/42219804
      - kind: secondary
        citation: 'Wikipedia contributors, “Second Temple of Hera (Paestum)”'
        url: https://en.wikipedia.org/wiki/Second_Temple_of_Hera_(Paestum)
    works: [whitley-2001]
    images:
      - file: second-temple-of-hera-paestum.webp
        credit: Norbert Nagel
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Hera_temple_II_-_Paestum_-_Poseidonia_-_July_13th_2013_-_04.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Hera_temple_II_-_Paestum_-_Poseidonia_-_July_13th_2013_-_04.jpg?width=1280
  - id: temple-of-concordia-agrigento
    title: { en: Temple of Concordia, uk: Храм Конкордії }
    locality: { en: Agrigento, uk: Агридженто }
    date: { en: c. 440–430 BCE, uk: бл. 440–430 до н. е. }
    country: IT
    kind: classical-temple
    backdrop: hills
    lat: 37.28970
    lng: 13.59220
    role:
      en: >-
        The people of Akragas, their philosopher Empedocles is supposed to have said, feasted as if they would die
        tomorrow and built as if they would live for ever. Founded in about 580 BCE, the Sicilian city outgrew nearly
        every state in Greece. Victory over Carthage at Himera in 480 brought it booty and gangs of captives, and a line
        of temples rose along its southern ridge, in view of approaching ships. Carthage came back and sacked the city
        in 406. This temple is almost whole because a bishop turned it into a church a thousand years later.
      uk: >-
        Мешканці Акраганта, як нібито сказав їхній філософ Емпедокл, бенкетували так, наче завтра помруть, а будували
        так, наче житимуть вічно. Засноване близько 580 року до н. е., це сицилійське місто переросло майже всі держави
        самої Греції. Перемога над Карфагеном під Гімерою 480 року дала йому здобич і юрби полонених, і на південному
        пасмі, добре видному з моря, постала низка храмів. У 406 році карфагеняни повернулися й сплюндрували місто. Цей
        храм стоїть майже цілий, бо через тисячу років єпископ перетворив його на церкву.
    lookFor:
      en: >-
        The round arches cut through the inner walls are left from its centuries as a Christian basilica.
      uk: >-
        Півкруглі арки, прорубані у внутрішніх стінах, лишилися з часів, коли храм був християнською базилікою.
    uncertainty:
      level: uncertain
      note:
        en: >-
          Nobody knows which god was worshipped here. The name comes from an unrelated Latin inscription found nearby.
        uk: >-
          Якого бога тут шанували, невідомо. Назва походить від знайденого неподалік латинського напису, не пов’язаного
          з храмом.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Archaeological Area of Agrigento”'
        url: https://whc.unesco.org/en/list/831
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 943504072'
        url: https://pleiades.stoa.org/places/943504072
      - kind: secondary
        citation: 'Wikipedia contributors, “Temple of Concordia, Agrigento”'
        url: https://en.wikipedia.org/wiki/Temple_of_Concordia,_Agrigento
    works: [whitley-2001]
    images:
      - file: temple-of-concordia-agrigento.webp
        credit: Berthold Werner
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Agrigent_BW_2025-04-28_16-17-33.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Agrigent_BW_2025-04-28_16-17-33.jpg?width=1280
  - id: marathon-tumulus
    title: { en: Marathon Tumulus, uk: Марафонський курган }
    locality: { en: Attica, uk: Аттика }
    date: { en: 490 BCE, uk: 490 до н. е. }
    country: GR
    kind: mound
    backdrop: coast
    lat: 38.11791
    lng: 23.97833
    role:
      en: >-
        Athenian democracy was less than twenty years old when a Persian army landed on this plain in 490 BCE, bringing
        the city’s exiled tyrant with it. The Spartans were delayed by a festival. About ten thousand Athenians and
        Plataeans attacked without them and drove a larger force back to its ships. Herodotus counts 192 Athenian dead,
        and as a special honour they were cremated and buried together where they fell. The survivors talked of it for
        the rest of their lives. The epitaph attributed to Aeschylus mentions Marathon and says nothing of his plays.
      uk: >-
        Афінській демократії не було й двадцяти років, коли 490 року до н. е. на цій рівнині висадилося перське військо,
        а з ним і вигнаний з міста тиран. Спартанців затримало свято. Близько десяти тисяч афінян і платейців ударили
        без них і відкинули численнішого ворога до кораблів. Геродот налічує 192 загиблих афінян; на знак особливої шани
        їх спалили й поховали разом просто на полі бою. Ті, хто вижив, згадували цей день до смерті. Епітафія, яку
        приписують Есхілові, говорить про Марафон і мовчить про його трагедії.
    lookFor:
      en: >-
        From the foot of the mound, about nine metres high, see how the mountains close in on the road south to Athens.
      uk: >-
        Від підніжжя дев’ятиметрового кургану видно, як гори затискають дорогу на південь, до Афін.
    sources:
      - kind: primary
        citation: 'Herodotus, Histories, book 6'
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 580106'
        url: https://pleiades.stoa.org/places/580106
      - kind: secondary
        citation: 'Wikipedia contributors, “Marathon tumuli”'
        url: https://en.wikipedia.org/wiki/Marathon_tumuli
    works: [pausanias, osborne-2009]
  - id: thermopylae
    title: { en: Thermopylae, uk: Фермопіли }
    date: { en: 480 BCE, uk: 480 до н. е. }
    country: GR
    kind: statue
    backdrop: mountains
    lat: 38.79556
    lng: 22.53667
    role:
      en: >-
        Ten years after Marathon, Xerxes came in person, and most Greek states submitted or stayed neutral. Some seven
        thousand men under the Spartan king Leonidas blocked the coast road at the “Hot Gates”, where in places there
        was barely room for a cart between cliff and sea. They held for two days, until a local man showed the Persians
        a mountain path. Leonidas stayed to die with his three hundred Spartans and seven hundred Thespians, who are
        less often remembered. Athens was burned soon afterwards, but the allied fleet won at Salamis. Silt has since
        pushed the shore kilometres away.
      uk: >-
        Через десять років після Марафону Ксеркс прийшов особисто, і більшість грецьких держав скорилася або лишилася
        осторонь. Близько семи тисяч воїнів на чолі зі спартанським царем Леонідом перекрили прибережний шлях біля
        «Гарячих воріт», де між скелею й морем місцями ледве проїздив віз. Вони трималися два дні, доки місцевий житель
        не показав персам гірську стежку. Леонід лишився на смерть із трьома сотнями спартанців і сімома сотнями
        феспійців, яких згадують рідше. Невдовзі Афіни спалили, проте союзний флот переміг біля Саламіна. Відтоді наноси
        відсунули берег на кілька кілометрів.
    lookFor:
      en: >-
        Cross the road from the modern statue of Leonidas and climb Kolonos hill, where finds of arrowheads mark the
        last stand.
      uk: >-
        Перейдіть дорогу від сучасного пам’ятника Леонідові й підніміться на пагорб Колонос: знайдені тут вістря стріл
        указують на місце останнього бою.
    sources:
      - kind: primary
        citation: 'Herodotus, Histories, book 7'
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 541140'
        url: https://pleiades.stoa.org/places/541140
      - kind: secondary
        citation: 'Wikipedia contributors, “Thermopylae”'
        url: https://en.wikipedia.org/wiki/Thermopylae
    works: [osborne-2009]
  - id: acropolis-of-athens
    title: { en: Acropolis of Athens, uk: Афінський акрополь }
    date: { en: 447–406 BCE, uk: 447–406 до н. е. }
    country: GR
    kind: classical-temple
    backdrop: hills
    lat: 37.97167
    lng: 23.72611
    role:
      en: >-
        For a generation the Athenians left their citadel much as the Persians had burned it. Then, in 447 BCE, Pericles
        persuaded them to rebuild in marble. Iktinos and Kallikrates raised the Parthenon in nine years, and Pheidias
        clothed its statue of Athena in about a tonne of gold. By then the alliance against Persia had become an
        Athenian empire, whose members were besieged if they tried to leave, and its reserves were stored on this rock.
        Plutarch reports that Pericles’ opponents accused him of decking out the city like a vain woman at the allies’
        expense.
      uk: >-
        Ціле покоління афіняни майже не торкалися своєї цитаделі, спаленої персами. Аж 447 року до н. е. Перікл
        переконав їх відбудувати її в мармурі. Іктін і Каллікрат звели Парфенон за дев’ять років, а Фідій одягнув статую
        Афіни приблизно в тонну золота. На той час союз проти Персії вже став афінською державою: тих, хто пробував із
        нього вийти, брали в облогу, а спільні кошти зберігали на цій скелі. За Плутархом, супротивники дорікали
        Періклові, що він коштом союзників чепурить місто, наче марнославну жінку.
    lookFor:
      en: >-
        Sight along the Parthenon’s steps from a corner: they curve gently upwards towards the middle.
      uk: >-
        Погляньте від кута вздовж сходинок Парфенона: до середини вони ледь помітно вигинаються вгору.
    reconstruction:
      en: >-
        Much of the Parthenon’s colonnade, shattered by an explosion in 1687, was re-erected in the 1920s and reworked
        with new marble after 1975. The Temple of Athena Nike has been reassembled three times, and the Caryatids are
        casts.
      uk: >-
        Значну частину колонади Парфенона, зруйнованої вибухом 1687 року, підняли в 1920-х роках, а після 1975 року
        перебрали, додавши новий мармур. Храм Афіни Ніки складали наново тричі, каріатиди замінено зліпками.
    access:
      asOf: '2024-04'
      note:
        en: >-
          Entry is by timed ticket and limited to 20,000 visitors a day; book ahead in high season.
        uk: >-
          Вхід за квитком на визначений час, на день пускають не більш як 20 000 відвідувачів; у розпал сезону бронюйте
          заздалегідь.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Acropolis, Athens”'
        url: https://whc.unesco.org/en/list/404
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 638356144'
        url: https://pleiades.stoa.org/places/638356144
      - kind: secondary
        citation: 'Wikipedia contributors, “Acropolis of Athens”'
        url: https://en.wikipedia.org/wiki/Acropolis_of_Athens
    works: [pausanias, hornblower-2011]
    images:
      - file: acropolis-of-athens.webp
        credit: Giles Laurent
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:1029_Acropolis_of_Athens_in_Greece_at_night_Photo_by_Giles_Laurent.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/1029_Acropolis_of_Athens_in_Greece_at_night_Photo_by_Giles_Laurent.jpg?width=1280
  - id: pnyx
    title: { en: The Pnyx, uk: Пнікс }
    locality: { en: Athens, uk: Афіни }
    date: { en: c. 500–330 BCE, uk: бл. 500–330 до н. е. }
    country: GR
    kind: terraces
    backdrop: hills
    lat: 37.97167
    lng: 23.71944
    role:
      en: >-
        The government of Athens was whoever turned up on this hillside at dawn. Some forty times a year about six
        thousand citizens heard a herald ask who wished to speak, then decided on taxes, treaties and wars by show of
        hands. Women, slaves and resident foreigners, most of the adult population, had no part. The assembly could be
        frightening, and it could think again. In 427 BCE it voted to kill every man in rebel Mytilene, reversed the
        decision next day and sent a second ship, which arrived just in time.
      uk: >-
        Урядом Афін були всі, хто на світанку приходив на цей схил. Разів сорок на рік близько шести тисяч громадян
        слухали, як оповісник питає, хто бажає говорити, а тоді підняттям рук вирішували питання податків, договорів і
        війни. Жінки, раби та осілі чужинці, тобто більшість дорослого населення, участі не брали. Збори бували
        страшними, але вміли й передумати. У 427 році до н. е. вони постановили стратити всіх чоловіків бунтівної
        Мітілени, наступного дня скасували рішення й послали навздогін другий корабель, який ледве встиг.
    lookFor:
      en: >-
        The stepped speaker’s platform, cut from the living rock, belongs to the last rebuilding, in the time of
        Demosthenes.
      uk: >-
        Східчасту трибуну промовця витесали просто зі скелі під час останньої перебудови, за часів Демосфена.
    sources:
      - kind: primary
        citation: 'Thucydides, History of the Peloponnesian War, book 3'
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 205264674'
        url: https://pleiades.stoa.org/places/205264674
      - kind: secondary
        citation: 'Wikipedia contributors, “Pnyx”'
        url: https://en.wikipedia.org/wiki/Pnyx
    works: [hornblower-2011]
  - id: temple-of-apollo-bassae
    title: { en: Temple of Apollo at Bassae, uk: Храм Аполлона в Бассах }
    date: { en: Late 5th century BCE, uk: кінець V ст. до н. е. }
    country: GR
    kind: classical-temple
    backdrop: mountains
    lat: 37.42965
    lng: 21.90039
    role:
      en: >-
        While Athens and Sparta wore each other down, the small Arcadian town of Phigaleia built a temple to Apollo the
        Helper more than 1,100 metres up in the mountains. Outside it is sober Doric in grey local limestone. Inside,
        the architect tried everything new: Ionic half-columns, a frieze of Amazons and centaurs running around the
        room, and a single column with the earliest known Corinthian capital. The frieze was carried off in 1812 and is
        now in the British Museum.
      uk: >-
        Поки Афіни й Спарта виснажували одне одного, аркадське містечко Фігалія звело храм Аполлона Помічника в горах,
        на висоті понад 1100 метрів. Зовні це сувора дорика із сірого місцевого вапняку. Усередині ж зодчий випробував
        усі новинки: іонічні півколони, фриз з амазонками й кентаврами довкола зали та одну колону з найдавнішою відомою
        коринфською капітеллю. Фриз вивезли 1812 року, тепер він у Британському музеї.
    lookFor:
      en: >-
        Check a compass: unlike almost every other Greek temple, this one faces north.
      uk: >-
        Звіртеся з компасом: на відміну від майже всіх грецьких храмів, цей звернений на північ.
    uncertainty:
      level: uncertain
      note:
        en: >-
          Only Pausanias, six centuries later, names Iktinos of the Parthenon as the architect and deliverance from
          plague as the occasion. Both statements are doubted.
        uk: >-
          Лише Павсаній через шість століть називає зодчим Іктіна, творця Парфенона, а приводом для будівництва
          порятунок від моровиці. Обидва твердження викликають сумніви.
    reconstruction:
      en: >-
        The outer colonnade has largely stood since antiquity, but the inner walls were partly rebuilt from fallen
        blocks in the early 20th century.
      uk: >-
        Зовнішня колонада здебільшого стоїть від античних часів, а внутрішні стіни частково склали з повалених блоків на
        початку XX століття.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The temple has stood inside a protective tent since 1987 and cannot be seen against the landscape.
        uk: >-
          Від 1987 року храм накрито захисним шатром, тож побачити його на тлі гір не вдасться.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Temple of Apollo Epicurius at Bassae”'
        url: https://whc.unesco.org/en/list/392
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 570148'
        url: https://pleiades.stoa.org/places/570148
      - kind: secondary
        citation: 'Wikipedia contributors, “Temple of Apollo at Bassae”'
        url: https://en.wikipedia.org/wiki/Temple_of_Apollo_at_Bassae
    works: [pausanias, whitley-2001]
    images:
      - file: temple-of-apollo-bassae.webp
        credit: Jean Housen
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:20190507_125_bassae.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/20190507_125_bassae.jpg?width=1280
  - id: sanctuary-of-asklepios-epidaurus
    title: { en: Sanctuary of Asklepios, uk: Святилище Асклепія }
    locality: { en: Epidaurus, uk: Епідавр }
    date: { en: 4th century BCE, uk: IV ст. до н. е. }
    country: GR
    kind: theatre
    backdrop: hills
    lat: 37.59860
    lng: 23.07440
    role:
      en: >-
        People came to Epidaurus with troubles that no city could solve. After washing and sacrificing, they lay down in
        a long portico and waited for Asklepios to treat them in a dream. The priests published the successes on stone:
        a blind man sees, a woman gives birth after five years of pregnancy, a sceptic with paralysed fingers is cured
        and nicknamed Unbeliever. In the fourth century BCE gifts from across the Greek world paid for a temple, a
        marble rotunda, a large guest house and a theatre that eventually held about 13,000. Plays are still performed
        there each summer.
      uk: >-
        До Епідавра приходили з бідами, яким не міг зарадити жоден поліс. Обмившись і принісши жертву, хворі лягали в
        довгому портику й чекали, що Асклепій вилікує їх уві сні. Про успіхи жерці сповіщали на камені: сліпий прозрів,
        жінка народила після п’яти років вагітності, скептик із паралізованими пальцями одужав і дістав прізвисько
        Невіра. У IV столітті до н. е. на пожертви з усього грецького світу звели храм, мармурову ротонду, великий заїзд
        і театр, який згодом уміщував близько 13 000 глядачів. Вистави там грають щоліта й тепер.
    lookFor:
      en: >-
        Climb to the theatre’s top row and listen to someone speaking from the stone at the centre of the circular
        floor.
      uk: >-
        Підніміться в останній ряд театру й послухайте, як хтось говорить із каменя посеред круглої орхестри.
    reconstruction:
      en: >-
        Parts of the sleeping portico, the rotunda and the gateway of the banqueting hall have been re-erected with new
        stone since the 1980s. The theatre’s seating is largely ancient.
      uk: >-
        Від 1980-х років частини портика для хворих, ротонди й брами бенкетної зали відбудовують, додаючи новий камінь.
        Лави театру переважно античні.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Sanctuary of Asklepios at Epidaurus”'
        url: https://whc.unesco.org/en/list/491
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 570127'
        url: https://pleiades.stoa.org/places/570127
      - kind: secondary
        citation: 'Wikipedia contributors, “Sanctuary of Asclepius, Epidaurus”'
        url: https://en.wikipedia.org/wiki/Sanctuary_of_Asclepius,_Epidaurus
    works: [pausanias, whitley-2001]
    images:
      - file: sanctuary-of-asklepios-epidaurus.webp
        credit: Holger Uwe Schmitt
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%22Epidauros_ist_die_bedeutendste_antike_Kultst%C3%A4tte_f%C3%BCr_den_Heilgott_Asklepios._13.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%22Epidauros_ist_die_bedeutendste_antike_Kultst%C3%A4tte_f%C3%BCr_den_Heilgott_Asklepios._13.jpg?width=1280
  - id: royal-tombs-of-aigai
    title: { en: Royal Tombs of Aigai, uk: Царські гробниці в Егах }
    locality: { en: Vergina, uk: Вергіна }
    date: { en: 4th century BCE, uk: IV ст. до н. е. }
    country: GR
    kind: mound
    backdrop: hills
    lat: 40.48743
    lng: 22.31931
    role:
      en: >-
        Demosthenes called Philip II of Macedon a barbarian. In 338 BCE Philip defeated Athens and Thebes at Chaeronea
        and enrolled the Greek cities in a war on Persia; two years later he was stabbed in the theatre at Aigai,
        leaving the war to his son Alexander. In 1977 Manolis Andronikos dug into the Great Tumulus here and found a
        royal tomb that robbers had missed. It held an iron cuirass, a shield of gold and ivory, a silver drinking
        service and burnt bones in a gold casket: a funeral out of Homer, in the age of Aristotle.
      uk: >-
        Демосфен називав Філіппа II Македонського варваром. У 338 році до н. е. Філіпп розбив Афіни й Фіви під Херонеєю
        та залучив грецькі міста до війни з Персією; через два роки його закололи в театрі в Егах, і війна дісталася
        його синові Александру. У 1977 році Маноліс Андронікос розкопав тут Великий курган і знайшов царську гробницю,
        яку проминули грабіжники. У ній були залізний панцир, щит із золота й слонової кістки, срібний посуд і
        перепалені кістки в золотій скриньці: гомерівський похорон за часів Арістотеля.
    lookFor:
      en: >-
        Above the door of Tomb II, make out the riders in the faded hunting scene, a rare survival of Greek wall
        painting.
      uk: >-
        Над дверима гробниці II роздивіться вершників у вицвілій сцені полювання: це рідкісний зразок грецького
        стінопису.
    uncertainty:
      level: disputed
      note:
        en: >-
          The museum presents Tomb II as that of Philip II. Other specialists assign it to his son Philip III
          Arrhidaeus, and studies of the bones have not ended the argument.
        uk: >-
          Музей подає гробницю II як поховання Філіппа II. Інші фахівці приписують її його синові Філіппу III Аррідею, і
          дослідження кісток не поклали краю суперечці.
    reconstruction:
      en: >-
        The mound is a modern shelter, completed in the 1990s in the shape of the excavated tumulus. The tombs inside
        are original and in place.
      uk: >-
        Нинішній курган — сучасне укриття, якому в 1990-х роках надали форми розкопаного насипу. Гробниці всередині
        автентичні й стоять на своїх місцях.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Archaeological Site of Aigai (modern name Vergina)”'
        url: https://whc.unesco.org/en/list/780
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 531279448'
        url: https://pleiades.stoa.org/places/531279448
      - kind: secondary
        citation: 'Wikidata contributors, item Q3531069'
        url: https://www.wikidata.org/wiki/Q3531069
    works: [hornblower-2011]
    images:
      - file: royal-tombs-of-aigai.webp
        credit: Berthold Werner
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Vergina_BW_2017-10-06_10-30-00.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Vergina_BW_2017-10-06_10-30-00.jpg?width=1280
  - id: nekromanteion-of-acheron
    title: { en: Nekromanteion of Acheron, uk: Некромантіон на Ахероні }
    locality: { en: Mesopotamos, uk: Месопотамос }
    date: { en: c. 300–167 BCE, uk: бл. 300–167 до н. е. }
    country: GR
    kind: ruins
    backdrop: hills
    lat: 39.23621
    lng: 20.53452
    role:
      en: >-
        Somewhere by the river Acheron, in the kingdom of Epirus, Greeks went to question the dead; Herodotus tells how
        a tyrant of Corinth sent to ask his murdered wife where some money was hidden. From 1958 Sotirios Dakaris dug
        beneath a monastery on this hill and found winding corridors, jars of grain and pulses, and walls more than
        three metres thick. Whatever went on inside, the building belongs to the warlike age of Pyrrhus and his heirs.
        It burned in 167 BCE, when a Roman army plundered seventy towns of Epirus and showed the Greeks who their next
        masters would be.
      uk: >-
        Десь над річкою Ахерон, в Епірському царстві, греки розпитували померлих; Геродот розповідає, як коринфський
        тиран послав туди дізнатися у вбитої дружини, де сховано гроші. Від 1958 року Сотіріос Дакаріс копав під
        монастирем на цьому пагорбі й відкрив звивисті коридори, глеки із зерном і бобами та мури завтовшки понад три
        метри. Хай що тут відбувалося, споруда належить до войовничої доби Пірра та його спадкоємців. Вона згоріла 167
        року до н. е., коли римське військо пограбувало сімдесят міст Епіру й показало грекам, хто пануватиме над ними
        далі.
    lookFor:
      en: >-
        Take the steep stairs under the central hall into a chamber roofed by fifteen stone arches.
      uk: >-
        Спустіться крутими сходами під центральну залу, до приміщення, перекритого п’ятнадцятьма кам’яними арками.
    uncertainty:
      level: disputed
      note:
        en: >-
          Dakaris identified the building as the oracle and its metal fittings as a crane for staging ghosts. Dietwulf
          Baatz showed that they were catapult parts, and many scholars now see a fortified farmhouse.
        uk: >-
          Дакаріс вважав споруду оракулом, а знайдені металеві деталі підіймачем для появи «привидів». Дітвульф Баац
          показав, що це частини катапульт, і багато вчених тепер бачать тут укріплену садибу.
    sources:
      - kind: primary
        citation: 'Herodotus, Histories, book 5'
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 531011'
        url: https://pleiades.stoa.org/places/531011
      - kind: secondary
        citation: 'Wikipedia contributors, “Necromanteion of Acheron”'
        url: https://en.wikipedia.org/wiki/Necromanteion_of_Acheron
    works: [shipley-2000]
  - id: theatre-of-pergamon
    title: { en: Theatre of Pergamon, uk: Пергамський театр }
    locality: { en: Bergama, uk: Бергама }
    date: { en: 3rd–2nd centuries BCE, uk: III–II ст. до н. е. }
    country: TR
    kind: theatre
    backdrop: mountains
    lat: 39.13179
    lng: 27.18341
    role:
      en: >-
        The Attalid dynasty began with an officer who was left to guard the treasure of one of Alexander’s generals and
        kept it. Lacking a glorious past, his heirs set out to make their hilltop in Asia Minor a second Athens. They
        gathered a library to rival Alexandria’s, built the Great Altar whose frieze is now in Berlin, and fitted a
        theatre for ten thousand into the western cliff. Its eighty or so rows are among the steepest of the ancient
        world. The citizens still had their assembly and their plays, with the king’s palace directly above them.
      uk: >-
        Династія Атталідів почалася з воєначальника, якому доручили стерегти скарби одного з полководців Александра і
        який лишив їх собі. Не маючи славного минулого, його спадкоємці заходилися робити зі своєї гори в Малій Азії
        другі Афіни. Вони зібрали бібліотеку, що суперничала з Александрійською, звели Великий вівтар, фриз якого тепер
        у Берліні, і вписали в західне урвище театр на десять тисяч місць. Він має близько вісімдесяти рядів і належить
        до найкрутіших в античному світі. Громадяни й далі мали свої збори та вистави, тільки просто над ними стояв
        царський палац.
    lookFor:
      en: >-
        On the terrace at the bottom, find the square sockets for a wooden stage that was taken down after each
        festival.
      uk: >-
        На терасі внизу знайдіть квадратні гнізда для стовпів дерев’яної сцени, яку розбирали після кожного свята.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Pergamon and its Multi-Layered Cultural Landscape”'
        url: https://whc.unesco.org/en/list/1457
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 877549424'
        url: https://pleiades.stoa.org/places/877549424
      - kind: secondary
        citation: 'Wikidata contributors, item Q1646054'
        url: https://www.wikidata.org/wiki/Q1646054
    works: [shipley-2000]
    images:
      - file: theatre-of-pergamon.webp
        credit: Bernard Gagnon
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Theatre_of_Pergamon.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Theatre_of_Pergamon.jpg?width=1280
  - id: stoa-of-attalos
    title: { en: Stoa of Attalos, uk: Стоя Аттала }
    locality: { en: Athens, uk: Афіни }
    date: { en: c. 150 BCE, uk: бл. 150 до н. е. }
    country: GR
    kind: colonnade
    backdrop: hills
    lat: 37.97502
    lng: 23.72412
    role:
      en: >-
        By the second century BCE Athens had no power to speak of, and princes came to it for their education. One of
        them, Attalos II of Pergamon, thanked the city with a two-storey colonnade about 115 metres long, containing 42
        shops, on the edge of the Agora where Socrates had argued. The city that once collected tribute from the Aegean
        now lived on its reputation and on gifts. The stoa was still new in 146 BCE, when Rome destroyed Corinth and
        took control of Greece. Young Romans soon joined the students in its shade.
      uk: >-
        У II столітті до н. е. Афіни вже майже не мали сили, зате царевичі їздили сюди по освіту. Один із них, Аттал II
        Пергамський, віддячив місту двоповерховою колонадою завдовжки близько 115 метрів, із 42 крамницями, на краю
        агори, де колись сперечався Сократ. Місто, що раніше збирало данину з усієї Егеїди, тепер жило зі своєї слави та
        з дарунків. Стоя була ще новою, коли 146 року до н. е. Рим зруйнував Коринф і підпорядкував Грецію. Невдовзі до
        учнів у її затінку долучилися й молоді римляни.
    lookFor:
      en: >-
        In the museum behind the colonnade, find the potsherds scratched with the name of Themistocles by citizens
        voting to exile him.
      uk: >-
        У музеї за колонадою знайдіть черепки з ім’ям Фемістокла: ними громадяни голосували за його вигнання.
    reconstruction:
      en: >-
        Destroyed in 267 CE, the stoa was wholly rebuilt in 1953–1956 by the American School of Classical Studies, on
        the ancient foundations and with some original masonry.
      uk: >-
        Стою, зруйновану 267 року, цілком відбудувала в 1953–1956 роках Американська школа класичних студій,
        використавши античні підмурки й частину давнього мурування.
    sources:
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 759679649'
        url: https://pleiades.stoa.org/places/759679649
      - kind: secondary
        citation: 'Wikipedia contributors, “Stoa of Attalos”'
        url: https://en.wikipedia.org/wiki/Stoa_of_Attalos
    works: [shipley-2000]
