# yaml-language-server: $schema=./collection.schema.json
id: maya
order: 15
tier: premium
title: { en: Cities of the Maya, uk: Міста мая }
era: { en: c. 800 BCE–1697 CE, uk: бл. 800 до н. е. – 1697 н. е. }
region: { en: Mexico and Central America, uk: Мексика й Центральна Америка }
hue: 135
cover: tikal
intro:
  en: >-
    Within living memory, scholars thought that the Maya had been peaceful stargazers with no history to tell. Then
    their script was deciphered, and the stones began naming kings, queens, captives and sculptors, with dates exact to
    the day. They describe dozens of rival kingdoms that never became an empire, and a feud between two great powers
    that drew in nearly all of them. In the ninth century the southern cities fell silent. What ended there, and what
    carried on? This journey follows the story from the first pyramids to an island capital that stayed independent
    until 1697, through lands where millions of people still speak Mayan languages.
  uk: >-
    Ще на пам’яті нинішніх поколінь учені вважали мая мирними звіздарями, яким не було чого розповісти про свою історію.
    Потім їхнє письмо розшифрували, і камені почали називати царів, цариць, бранців і скульпторів, подаючи дати з
    точністю до дня. З написів постають десятки царств-суперників, які так і не стали імперією, і ворожнеча двох великих
    держав, що втягнула майже всіх. У IX столітті південні міста замовкли. Що тоді скінчилося, а що тривало далі? Ця
    подорож веде від перших пірамід до острівної столиці, незалежної аж до 1697 року, землями, де мільйони людей і
    сьогодні розмовляють маянськими мовами.
chapters:
  - id: the-first-cities
    title: { en: The first cities, uk: Перші міста }
    summary:
      en: >-
        Centuries before their so-called Classic age, the Maya already have kings, calendars and the largest pyramids
        they will ever build.
      uk: >-
        За кілька століть до так званої класичної доби мая вже мають царів, календар і найбільші піраміди у своїй
        історії.
    places: [takalik-abaj, el-mirador, lamanai, uaxactun]
  - id: tikal-and-the-snake-kings
    title: { en: 'Tikal, the Snake kings and their rivals', uk: 'Тікаль, Зміїні царі та їхні суперники' }
    summary:
      en: >-
        Two dynasties compete for the lowlands through marriages, vassals and war. Lesser kings survive as they can, and
        all of them put their version in writing.
      uk: >-
        Дві династії змагаються за низовину шлюбами, васальними союзами й війнами. Менші царі виживають як уміють, і
        кожен записує власну версію подій.
    places: [tikal, caracol-belize, calakmul, palenque, yaxchilan]
  - id: villages-courts-and-war
    title: { en: 'Villages, courts and war', uk: 'Села, царські двори й війна' }
    summary:
      en: >-
        Farmers support ever more nobles, and the nobles fight ever more often. Soon after 800, one southern court after
        another stops carving dates.
      uk: >-
        Рільники утримують дедалі більше знаті, а знать дедалі частіше воює. Невдовзі після 800 року південні двори один
        за одним перестають різьбити дати.
    places: [joya-de-ceren, copan, quirigua, bonampak]
  - id: the-north-and-the-last-kingdoms
    title: { en: The north and the last kingdoms, uk: Північ і останні царства }
    summary:
      en: >-
        As the southern cities empty, others rise in Yucatán and the highlands, with more trade and fewer boasts. Spain
        needs 170 years to conquer them one by one.
      uk: >-
        Південні міста порожніють, натомість на Юкатані й у горах постають інші, де більше торгують і менше
        вихваляються. Іспанії знадобиться 170 років, щоб підкорити їх одне за одним.
    places: [uxmal, sayil, chichen-itza, mayapan, tulum, zaculeu, nojpeten-flores]
bibliography:
  landa-1566:
    kind: primary
    citation: 'Diego de Landa, Relación de las cosas de Yucatán (c. 1566)'
  sharer-2006:
    kind: archaeological
    citation: 'Sharer and Traxler, The Ancient Maya (6th ed.) (2006)'
  martin-2000:
    kind: secondary
    citation: 'Simon Martin and Nikolai Grube, Chronicle of the Maya Kings and Queens (Thames & Hudson, 2000)'
  fash-2001:
    kind: archaeological
    citation: 'W. L. Fash, Scribes, Warriors and Kings: The City of Copán and the Ancient Maya (Thames & Hudson, 2001)'
  stuart-2008:
    kind: secondary
    citation: 'D. Stuart and G. Stuart, Palenque: Eternal City of the Maya (Thames & Hudson, 2008)'
  jones-1998:
    kind: secondary
    citation: 'Grant D. Jones, The Conquest of the Last Maya Kingdom (Stanford University Press, 1998)'
places:
  - id: takalik-abaj
    title: { en: Tak’alik Ab’aj, uk: Такалік-Абах }
    locality: { en: El Asintal, uk: Ель-Асінталь }
    date: { en: c. 800 BCE–900 CE, uk: бл. 800 до н. е. – 900 н. е. }
    country: GT
    kind: stele
    backdrop: mountains
    lat: 14.64583
    lng: -91.73611
    role:
      en: >-
        Traders in cacao and obsidian passed along the Pacific slope beneath the volcanoes, and ideas travelled with
        them. In this terraced town the earlier sculptors worked in the manner of the Olmec of the Gulf Coast, carving
        boulders into heavy-lipped faces and crouching figures. Their successors made something new: an upright slab
        showing a ruler in profile, with a column of signs and a date, and an altar at its foot. Maya kings would use
        that formula for the next eight hundred years. Maya communities still come to burn offerings before the old
        stones.
      uk: >-
        Тихоокеанським схилом попід вулканами ходили торговці какао й обсидіаном, а з ними мандрували ідеї. У цьому
        місті на терасах давніші скульптори працювали в манері ольмеків з узбережжя Мексиканської затоки, витесуючи з
        валунів товстогубі обличчя й зігнуті постаті. Їхні наступники створили щось нове: вертикальну плиту з профілем
        правителя, стовпчиком знаків і датою та вівтарем біля підніжжя. Цього взірця царі мая дотримуватимуться наступні
        вісімсот років. Громади мая й тепер приходять палити жертовні дари перед давніми каменями.
    lookFor:
      en: >-
        On Stela 5, two rulers flank columns of bars and dots, the later of which gives a date usually read as 126 CE.
      uk: >-
        На стелі 5 двоє правителів стоять обабіч стовпчиків із рисок і крапок; пізнішу з цих дат зазвичай читають як 126
        рік.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “National Archaeological Park Tak’alik Ab’aj”'
        url: https://whc.unesco.org/en/list/1663
      - kind: secondary
        citation: 'Wikipedia contributors, “Takalik Abaj”'
        url: https://en.wikipedia.org/wiki/Takalik_Abaj
    works: [sharer-2006]
    images:
      - file: takalik-abaj.webp
        credit: Gobierno de Guatemala
        license: Public domain
        sourceUrl: https://commons.wikimedia.org/wiki/File:ESTRUCTURA_12_MUSEO_AL_AIRE_LIBRE_ESQUINA_NOROESTE_-TAKALIK_ABAJ.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/ESTRUCTURA_12_MUSEO_AL_AIRE_LIBRE_ESQUINA_NOROESTE_-TAKALIK_ABAJ.jpg?width=1280
  - id: el-mirador
    title: { en: El Mirador, uk: Ель-Мірадор }
    locality: { en: Petén, uk: Петен }
    date: { en: c. 300 BCE–150 CE, uk: бл. 300 до н. е. – 150 н. е. }
    country: GT
    kind: jungle-ruins
    backdrop: forest
    lat: 17.75505
    lng: -89.92043
    role:
      en: >-
        When archaeologists began digging here around 1980, they expected a city of this size to belong to the height of
        Maya civilisation. The pottery showed that it was many centuries older. The Danta complex, built up in platforms
        over a natural rise, stands about 72 metres above the forest floor, and raised causeways run out to a network of
        neighbouring towns. Everything was coated in thick lime plaster, which took great quantities of firewood to make
        and may have helped to strip the land. By about 150 CE the city was largely deserted, seven centuries before the
        more famous collapse.
      uk: >-
        Коли близько 1980 року археологи почали тут копати, вони гадали, що таке велике місто належить до часів розквіту
        мая. Кераміка показала, що воно на багато століть давніше. Комплекс Ла-Данта, зведений платформами на природному
        підвищенні, має близько 72 метрів від підніжжя до вершини, а насипні дороги ведуть від нього до цілої мережі
        сусідніх міст. Усе вкривав товстий вапняний тиньк, на випалювання якого йшло безліч дров, і це, можливо,
        прискорило знеліснення краю. Близько 150 року місто майже спорожніло, за сім століть до відомішого занепаду.
    lookFor:
      en: >-
        From the top of La Danta, several of the wooded hills on the horizon are the pyramids of other cities.
      uk: >-
        З вершини Ла-Данти видно лісисті горби на обрії: деякі з них — піраміди інших міст.
    access:
      asOf: '2025-06'
      note:
        en: >-
          There is no road. The return trek from Carmelita takes about five days with a guide; the alternative is a
          helicopter.
        uk: >-
          Дороги сюди немає. Піший похід із Кармеліти з провідником триває близько п’яти днів в обидва кінці; інакше
          можна дістатися лише гелікоптером.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “El Mirador”'
        url: https://en.wikipedia.org/wiki/El_Mirador
    works: [sharer-2006]
  - id: lamanai
    title: { en: Lamanai, uk: Ламанай }
    locality: { en: Orange Walk, uk: Ориндж-Вок }
    date: { en: c. 100 BCE–17th century CE, uk: бл. 100 до н. е. – XVII ст. }
    country: BZ
    kind: step-pyramid
    backdrop: forest
    lat: 17.76432
    lng: -88.65246
    role:
      en: >-
        Lamanai raised its High Temple, about 33 metres tall, in around 100 BCE, when El Mirador was at its peak. Unlike
        El Mirador it then simply kept going. The town stood on a long lagoon with fish, reliable water and a river
        route to the Caribbean, and it came through both the early crisis and the ninth-century collapse, importing
        copper when its neighbours lay in ruins. Spanish friars found it inhabited, recorded its name, usually
        translated “submerged crocodile”, and built two churches. The townspeople burned the mission in a revolt around
        1640.
      uk: >-
        Свій Високий храм, заввишки близько 33 метрів, Ламанай звів десь у 100 році до н. е., коли Ель-Мірадор був у
        розквіті. Але, на відміну від нього, просто жив собі далі. Місто стояло над довгою лагуною, що давала рибу,
        надійну воду й річковий шлях до Карибського моря, тож пережило і ранню кризу, і занепад IX століття та ввозило
        мідь, коли сусіди лежали в руїнах. Іспанські ченці застали його заселеним, записали назву, яку зазвичай
        перекладають як «занурений крокодил», і збудували дві церкви. Близько 1640 року повсталі мешканці спалили місію.
    lookFor:
      en: >-
        On the Mask Temple, two faces about four metres high wear crocodile headdresses.
      uk: >-
        На Храмі масок два обличчя заввишки близько чотирьох метрів увінчано головними уборами у вигляді крокодила.
    reconstruction:
      en: >-
        The masks on view are fibreglass replicas, fitted over the originals in about 2011 to protect them.
      uk: >-
        Відвідувач бачить склопластикові копії масок: близько 2011 року ними закрили оригінали, щоб уберегти їх.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Lamanai”'
        url: https://en.wikipedia.org/wiki/Lamanai
    works: [sharer-2006]
  - id: uaxactun
    title: { en: Uaxactún, uk: Вашактун }
    locality: { en: Petén, uk: Петен }
    date: { en: c. 600 BCE–889 CE, uk: бл. 600 до н. е. – 889 н. е. }
    country: GT
    kind: step-pyramid
    backdrop: forest
    lat: 17.39356
    lng: -89.63453
    role:
      en: >-
        Many lowland towns began with the same arrangement: a small pyramid facing east across a plaza to a long
        platform with three shrines. It was first recognised here, in the 1920s, and all the others are called E Groups
        after this one. From the pyramid’s stair the sun rises near the left shrine in June, the right in December and
        the middle at the equinoxes. People gathered at such places to mark the farming year before they had kings, and
        kings later took over the ceremony. The Carnegie Institution’s excavations here also produced the pottery
        sequence used to date other Maya sites.
      uk: >-
        Багато міст низовини починалося з однакового ансамблю: невелика піраміда дивиться через майдан на схід, на довгу
        платформу з трьома святилищами. Уперше його розпізнали саме тут у 1920-х роках, і за тутешньою групою E тепер
        називають усі подібні. Зі сходів піраміди видно, як у червні сонце сходить біля лівого святилища, у грудні біля
        правого, а в рівнодення над середнім. На таких майданах люди відзначали віхи рільничого року, ще не маючи царів,
        а згодом царі перебрали цей обряд на себе. Розкопки Інституту Карнегі дали тут і керамічну шкалу, за якою
        датують інші пам’ятки мая.
    lookFor:
      en: >-
        The low pyramid in Group E has a stair on each side, flanked by large, weathered stucco masks.
      uk: >-
        Невисока піраміда групи E має сходи з кожного боку, а обабіч них великі вивітрені ліпні маски.
    uncertainty:
      level: disputed
      note:
        en: >-
          Scholars disagree over whether the group was a working observatory or a symbolic stage; many similar groups do
          not align with the solstices.
        uk: >-
          Учені сперечаються, чи був ансамбль справжньою обсерваторією, чи символічною сценою: багато подібних груп не
          зорієнтовано на сонцестояння.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Uaxactun”'
        url: https://en.wikipedia.org/wiki/Uaxactun
    works: [sharer-2006]
  - id: tikal
    title: { en: Tikal, uk: Тікаль }
    locality: { en: Petén, uk: Петен }
    date: { en: c. 400 BCE–900 CE, uk: бл. 400 до н. е. – 900 н. е. }
    country: GT
    kind: step-pyramid
    backdrop: forest
    lat: 17.22209
    lng: -89.62361
    role:
      en: >-
        Tikal counted at least 33 rulers over some eight centuries. In January 378 a commander linked to Teotihuacan, a
        thousand kilometres away in central Mexico, arrived here; the king died the same day, and a new line made the
        city dominant. Defeat in 562 by the Snake dynasty and its allies was followed by 130 years without a dated
        monument. Then, in 695, Jasaw Chan K’awiil beat the Snake king in battle. He and his heirs raised most of the
        steep temples that stand above the forest, and he was buried in jade beneath Temple I.
      uk: >-
        За вісім століть у Тікалі змінилося щонайменше 33 правителі. У січні 378 року сюди прибув воєначальник,
        пов’язаний із Теотіуаканом, містом у Центральній Мексиці за тисячу кілометрів звідси; того самого дня цар помер,
        а нова династія зробила місто наймогутнішим у краї. Після поразки 562 року від Зміїної династії та її союзників
        тут 130 років не ставили датованих пам’ятників. Аж 695 року Хасав-Чан-Кавіль розбив Зміїного царя в бою. Він і
        його нащадки звели більшість стрімких храмів, що височіють над лісом, а самого переможця поховали в жадеїтових
        оздобах під Храмом I.
    lookFor:
      en: >-
        Climb the wooden stairs up Temple IV to see the roof combs of Temples I, II and III above the canopy.
      uk: >-
        Підніміться дерев’яними сходами на Храм IV, щоб побачити над кронами гребені Храмів I, II і III.
    reconstruction:
      en: >-
        Stairways and facings around the Great Plaza were extensively restored in 1956–1969, and the front of Temple V
        around 2000.
      uk: >-
        Сходи й облицювання споруд довкола Великої площі значною мірою відновили в 1956–1969 роках, а фасад Храму V
        близько 2000 року.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Tikal National Park”'
        url: https://whc.unesco.org/en/list/64
      - kind: secondary
        citation: 'Wikipedia contributors, “Tikal”'
        url: https://en.wikipedia.org/wiki/Tikal
    works: [martin-2000, sharer-2006]
    images:
      - file: tikal.webp
        credit: Mundo Maya
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Tikal_3.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Tikal_3.jpg?width=1280
  - id: caracol-belize
    title: { en: Caracol, uk: Караколь }
    locality: { en: Cayo, uk: Кайо }
    date: { en: 6th–9th centuries, uk: VI–IX ст. }
    country: BZ
    kind: step-pyramid
    backdrop: forest
    lat: 16.76393
    lng: -89.11759
    role:
      en: >-
        Tikal’s long silence was a puzzle until 1986, when Arlen and Diane Chase’s team found a carved stone in a
        ballcourt here. It records that Caracol’s king was installed under Tikal’s authority in 553, quarrelled with his
        overlord and saw him overthrown in 562. Changing sides paid well. Caracol grew to perhaps 100,000 people, spread
        among terraced fields and linked by causeways to local markets; an airborne laser survey in 2009 traced the city
        over nearly 200 square kilometres. Even modest households here had jade, painted pottery and tombs.
      uk: >-
        Довге мовчання Тікаля лишалося загадкою до 1986 року, коли експедиція Арлена й Даян Чейзів знайшла тут
        різьблений камінь на майданчику для гри в м’яч. Напис повідомляє, що цар Караколя зійшов на трон 553 року під
        зверхністю Тікаля, посварився із сюзереном і 562 року дочекався його поразки. Перехід на інший бік виявився
        вигідним. Населення Караколя зросло, можливо, до 100 000; люди жили серед терасованих полів, а насипні дороги
        сполучали їх із ринками. Лазерне сканування з повітря 2009 року простежило місто майже на 200 квадратних
        кілометрах. Навіть скромні родини мали тут жадеїт, мальований посуд і гробниці.
    lookFor:
      en: >-
        Climb Caana, about 43 metres high, to find a private court with three more pyramids that cannot be seen from the
        plaza.
      uk: >-
        Підніміться на Каану, заввишки близько 43 метрів: нагорі є непомітний із площі двір іще з трьома пірамідами.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The name of the victor of 562 is eroded on the stone. It was first taken to be Caracol’s king, but the traces
          better fit a Snake ruler.
        uk: >-
          Ім’я переможця 562 року на камені стерте. Спершу ним вважали царя Караколя, проте рештки знаків більше
          відповідають імені Зміїного правителя.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The site lies at the end of a long forest road near the Guatemalan border. Ask locally about conditions and
          travel by daylight.
        uk: >-
          До пам’ятки веде довга лісова дорога поблизу кордону з Гватемалою. Розпитайте на місці про її стан і безпеку
          та їдьте завидна.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Caracol”'
        url: https://en.wikipedia.org/wiki/Caracol
    works: [martin-2000, sharer-2006]
  - id: calakmul
    title: { en: Calakmul, uk: Калакмуль }
    locality: { en: Campeche, uk: Кампече }
    date: { en: c. 400 BCE–900 CE, uk: бл. 400 до н. е. – 900 н. е. }
    country: MX
    kind: step-pyramid
    backdrop: forest
    lat: 18.10500
    lng: -89.81056
    role:
      en: >-
        Epigraphers kept meeting a snake’s head in other cities’ inscriptions, always as the emblem of an overlord,
        before they knew where its owners lived. The Snake kings seem to have moved here from Dzibanche by about 635.
        During the fifty-year reign of Yuknoom the Great they came nearer than any Maya dynasty to an empire, presiding
        at accessions, sending out daughters as brides and backing a renegade prince of Tikal against his own kin. They
        left their vassals on their thrones, however, and after the defeat of 695 the network unravelled. Calakmul has
        some 117 stelae, most too eroded to read.
      uk: >-
        Епіграфісти раз у раз натрапляли в написах інших міст на зміїну голову, знак сюзерена, ще не знаючи, де жили її
        власники. Схоже, Зміїні царі перебралися сюди з Цібанче близько 635 року. За п’ятдесят років правління Юкнома
        Великого вони підійшли до імперії ближче, ніж будь-яка династія мая: садовили на трон васалів, видавали за них
        доньок, підтримували бунтівного тікальського царевича проти його ж родини. Проте залежними землями й далі
        правили місцеві царі, і після поразки 695 року мережа союзів розпалася. У Калакмулі близько 117 стел,
        здебільшого надто вивітрених, щоб їх прочитати.
    lookFor:
      en: >-
        The true summit of Structure II is hidden from the plaza and appears only as you move away or climb.
      uk: >-
        Справжньої вершини Споруди II з площі не видно: вона відкривається, лише коли відійти далі або піднятися.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The ruins lie 60 kilometres down a narrow forest road, more than an hour’s drive each way; set out early.
        uk: >-
          До руїн веде вузька лісова дорога завдовжки 60 кілометрів, понад годину їзди в один бік; вирушайте зранку.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Ancient Maya City and Protected Tropical Forests of Calakmul, Campeche”'
        url: https://whc.unesco.org/en/list/1061
      - kind: secondary
        citation: 'Wikipedia contributors, “Calakmul”'
        url: https://en.wikipedia.org/wiki/Calakmul
    works: [martin-2000]
    images:
      - file: calakmul.webp
        credit: Arian Zwegers
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Calakmul%2C_Structure_II_%2814386305393%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Calakmul%2C_Structure_II_%2814386305393%29.jpg?width=1280
  - id: palenque
    title: { en: Palenque, uk: Паленке }
    locality: { en: Chiapas, uk: Чіапас }
    date: { en: 7th–8th centuries, uk: VII–VIII ст. }
    country: MX
    kind: step-pyramid
    backdrop: forest
    lat: 17.48417
    lng: -92.04639
    role:
      en: >-
        The Snake kings sacked Palenque in 611. Four years later a twelve-year-old with a doubtful claim, K’inich Janaab
        Pakal, was put on the throne, and he stayed there for 68 years. He and his sons answered humiliation with airy,
        stucco-covered buildings and long texts that trace their line back to the gods. In 1952 Alberto Ruz finished
        clearing a rubble-filled stair inside the Temple of the Inscriptions and found Pakal at the bottom, in a jade
        mask. At a meeting here in 1973 scholars pieced together much of the king list, a turning point in the
        decipherment.
      uk: >-
        У 611 році Зміїні царі сплюндрували Паленке. Через чотири роки на трон посадили дванадцятирічного
        Кініч-Ханааб-Пакаля, чиї права були сумнівними, і він правив 68 років. На приниження він і його сини відповіли
        легкими, вкритими ліпниною будівлями й довгими написами, що виводять їхній рід від богів. У 1952 році Альберто
        Рус розчистив засипані сходи всередині Храму написів і знайшов унизу Пакаля в жадеїтовій масці. А 1973 року на
        зустрічі в Паленке вчені відновили значну частину списку його царів, і це стало переломом у дешифруванні.
    lookFor:
      en: >-
        In the site museum, study the replica of Pakal’s sarcophagus lid, where the king lies at the foot of the world
        tree; the tomb itself is closed.
      uk: >-
        У музеї роздивіться копію віка Пакалевого саркофага, де цар лежить біля підніжжя світового дерева; саму гробницю
        зачинено.
    reconstruction:
      en: >-
        The top storey and roof of the Palace tower were rebuilt in the 20th century, and their original form is not
        known.
      uk: >-
        Верхній ярус і дах палацової вежі відбудували у XX столітті; їхній первісний вигляд невідомий.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Pre-Hispanic City and National Park of Palenque”'
        url: https://whc.unesco.org/en/list/411
      - kind: secondary
        citation: 'Wikipedia contributors, “Palenque”'
        url: https://en.wikipedia.org/wiki/Palenque
    works: [stuart-2008, martin-2000]
    images:
      - file: palenque.webp
        credit: BIOLOGO JORGE AYALA
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:El_palacio_y_el_templo_de_las_inscripciones.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/El_palacio_y_el_templo_de_las_inscripciones.jpg?width=1280
  - id: yaxchilan
    title: { en: Yaxchilán, uk: Яшчилан }
    locality: { en: Chiapas, uk: Чіапас }
    date: { en: 7th–8th centuries, uk: VII–VIII ст. }
    country: MX
    kind: jungle-ruins
    backdrop: forest
    lat: 16.90000
    lng: -90.96667
    role:
      en: >-
        From a loop of the Usumacinta River, Yaxchilán’s kings watched the canoe traffic and carved their history on the
        undersides of door lintels. Women are unusually prominent. Lady K’abal Xook, principal wife of Shield Jaguar,
        had a temple of her own, where she was shown drawing a thorned cord through her tongue to summon a vision. Yet
        the throne passed, after an unexplained gap of ten years, to a lesser wife’s son, Bird Jaguar IV, who filled the
        city with proofs of his right to it. Tatiana Proskouriakoff used these carvings in the 1960s to reconstruct real
        royal lives.
      uk: >-
        Із закруту річки Усумасінти царі Яшчилана стежили за рухом човнів, а свою історію різьбили на споді дверних
        перемичок. Незвично багато місця в ній належить жінкам. Кабаль-Шоок, головна дружина Щита-Ягуара, мала власний
        храм, де її зобразили в мить, коли вона протягує крізь язик шнур із колючками, щоб викликати видіння. Однак трон
        після непоясненої десятирічної перерви дістався синові другорядної дружини, Птахові-Ягуару IV, який заповнив
        місто доказами своїх прав. У 1960-х роках Тетяна Проскурякова відтворила за цими рельєфами життєписи справжніх
        правителів.
    lookFor:
      en: >-
        Crouch in the doorways of Structure 33 and look up at the carved lintels that are still in place.
      uk: >-
        Присядьте у дверях Споруди 33 й погляньте вгору: різьблені перемички досі на своїх місцях.
    access:
      asOf: '2024-03'
      note:
        en: >-
          Reached only by boat from Frontera Corozal. Criminal violence cut off access from October 2023 to March 2024;
          check current advice. The pin is approximate.
        uk: >-
          Дістатися можна лише човном із Фронтера-Коросаля. Через насильство злочинних угруповань доступу не було від
          жовтня 2023 до березня 2024 року; перевірте чинні рекомендації. Позначка на мапі приблизна.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Yaxchilan”'
        url: https://en.wikipedia.org/wiki/Yaxchilan
    works: [martin-2000]
  - id: joya-de-ceren
    title: { en: Joya de Cerén, uk: Хоя-де-Серен }
    date: { en: c. 600–650 CE, uk: бл. 600–650 }
    country: SV
    kind: mud-brick
    backdrop: hills
    lat: 13.82749
    lng: -89.35616
    role:
      en: >-
        The inscriptions never mention the farmers who fed the courts. One evening in about the early seventh century, a
        volcanic vent opened a few hundred metres from this village and buried it under some five metres of ash. The
        people seem to have fled in time, leaving dishes unwashed, sleeping mats still rolled and obsidian knives tucked
        in the thatch. A bulldozer struck the first house in 1976. Payson Sheets and his colleagues have since found
        kitchens, storehouses, a community hall and, as hollows in the ash, the very plants in the gardens: maize,
        cacao, chillies and rows of manioc.
      uk: >-
        Написи ніколи не згадують рільників, які годували царські двори. Одного вечора десь на початку VII століття за
        кількасот метрів від цього села розверзлося вулканічне жерло й засипало його приблизно п’ятьма метрами попелу.
        Люди, схоже, встигли втекти, покинувши немитий посуд, ще не розстелені рогожі для спання й обсидіанові ножі,
        застромлені в стріху. У 1976 році на першу хату натрапив бульдозер. Відтоді Пейсон Шітс із колегами знайшли
        кухні, комори, громадський дім і навіть городину, від якої лишилися порожнини в попелі: кукурудзу, какао, перець
        і рядки маніоку.
    lookFor:
      en: >-
        Find the village sweat bath, with its low entrance and the remains of an earthen dome.
      uk: >-
        Знайдіть сільську парну лазню з низьким входом і рештками глиняного склепіння.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Joya de Cerén Archaeological Site”'
        url: https://whc.unesco.org/en/list/675
      - kind: secondary
        citation: 'Wikipedia contributors, “Joya de Cerén”'
        url: https://en.wikipedia.org/wiki/Joya_de_Cer%C3%A9n
    works: [sharer-2006]
    images:
      - file: joya-de-ceren.webp
        credit: Mariordo (Mario Roberto Duran Ortiz)
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:ES_Estructura_12_y_10_Area_1_Joya_Ceren_05_2012_1516.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/ES_Estructura_12_y_10_Area_1_Joya_Ceren_05_2012_1516.jpg?width=1280
  - id: copan
    title: { en: Copán, uk: Копан }
    date: { en: 426–822 CE, uk: 426–822 }
    country: HN
    kind: stele
    backdrop: forest
    lat: 14.83796
    lng: -89.14244
    role:
      en: >-
        Sixteen kings ruled this valley at the south-eastern edge of the Maya world, each building over his
        predecessors’ temples, and the soft volcanic stone let their sculptors carve almost in the round. The
        thirteenth, Waxaklajuun Ubaah K’awiil, filled the plaza with portraits of himself as various gods. A successor
        completed a stairway of some two thousand glyphs, the longest Maya inscription. Meanwhile houses spread over the
        best farmland and nobles began commissioning royal-looking thrones of their own. The last monument, begun in 822
        for a would-be seventeenth king, was left with only one side finished.
      uk: >-
        Цією долиною на південно-східному краю світу мая правили шістнадцять царів, і кожен будував поверх храмів
        попередників, а м’який вулканічний камінь давав скульпторам змогу різьбити майже об’ємні постаті. Тринадцятий,
        Вашаклахун-Убах-Кавіль, заповнив площу власними портретами в подобі різних богів. Один із наступників завершив
        сходи приблизно з двох тисяч ієрогліфів, найдовший напис мая. Тим часом забудова поглинала найкращі поля, а
        вельможі почали замовляти собі трони, схожі на царські. Останній пам’ятник почали різьбити 822 року для того,
        хто мав стати сімнадцятим царем, але закінчили тільки один бік.
    lookFor:
      en: >-
        Around Altar Q sit all sixteen kings, with the founder handing the emblem of office to the last.
      uk: >-
        Довкола вівтаря Q сидять усі шістнадцять царів, і засновник династії передає знак влади останньому.
    reconstruction:
      en: >-
        The collapsed Hieroglyphic Stairway was rebuilt in the 1930s and 1940s with most blocks out of order. Altar Q
        and several stelae outdoors are replicas; the originals are in the museums.
      uk: >-
        Обвалені Ієрогліфічні сходи склали наново в 1930–1940-х роках, переплутавши більшість блоків. Вівтар Q і кілька
        стел просто неба замінено копіями, оригінали зберігають у музеях.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Maya Site of Copan”'
        url: https://whc.unesco.org/en/list/129
      - kind: secondary
        citation: 'Wikipedia contributors, “Copán”'
        url: https://en.wikipedia.org/wiki/Cop%C3%A1n
    works: [fash-2001, martin-2000]
    images:
      - file: copan.webp
        credit: Gerd Eichmann
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Copan-28-Ballspielplatz-1980-gje.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Copan-28-Ballspielplatz-1980-gje.jpg?width=1280
  - id: quirigua
    title: { en: Quiriguá, uk: Кірігуа }
    locality: { en: Izabal, uk: Ісабаль }
    date: { en: 8th century, uk: VIII ст. }
    country: GT
    kind: stele
    backdrop: forest
    lat: 15.26944
    lng: -89.04028
    role:
      en: >-
        For three centuries this small town on the Motagua River, the route by which jade reached the coast, obeyed
        Copán. In 738 its ruler, K’ahk’ Tiliw Chan Yopaat, seized the overlord who had installed him, Copán’s thirteenth
        king, and cut off his head. An inscription hints that he had been in touch with Calakmul two years earlier. With
        the river trade now his own, he laid out a plaza larger than Copán’s and put up a monument every five years, on
        a steadily growing scale. Stela E, of 771, is over ten metres long, the tallest that the Maya raised.
      uk: >-
        Три століття це містечко на річці Мотагуа, якою жадеїт везли до узбережжя, корилося Копану. У 738 році його
        правитель Как-Тілів-Чан-Йопаат схопив сюзерена, який сам посадив його на трон, тринадцятого копанського царя, і
        відтяв йому голову. Один напис натякає, що за два роки до того він налагодив зв’язки з Калакмулем. Прибравши до
        рук річкову торгівлю, він заклав площу, більшу за копанську, і кожні п’ять років ставив новий пам’ятник, щоразу
        більший. Стела E, встановлена 771 року, має понад десять метрів завдовжки: вищої мая не ставили.
    lookFor:
      en: >-
        Walk right round Zoomorph P, a boulder carved all over as a monster with a later king seated in its jaws.
      uk: >-
        Обійдіть довкола зооморф P: цей валун суцільно вкрито різьбленням у вигляді чудовиська, в пащі якого сидить один
        із пізніших царів.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Archaeological Park and Ruins of Quirigua”'
        url: https://whc.unesco.org/en/list/149
      - kind: secondary
        citation: 'Wikipedia contributors, “Quiriguá”'
        url: https://en.wikipedia.org/wiki/Quirigu%C3%A1
    works: [martin-2000, fash-2001]
    images:
      - file: quirigua.webp
        credit: 'Arian Zwegers from Brussels, Belgium'
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Stela_E%2C_Quirigua%2C_Guatemala%2C_with_protective_roof%2C_2014.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Stela_E%2C_Quirigua%2C_Guatemala%2C_with_protective_roof%2C_2014.jpg?width=1280
  - id: bonampak
    title: { en: Bonampak, uk: Бонампак }
    locality: { en: Chiapas, uk: Чіапас }
    date: { en: c. 791 CE, uk: бл. 791 }
    country: MX
    kind: jungle-ruins
    backdrop: forest
    lat: 16.70400
    lng: -91.06500
    role:
      en: >-
        In 1946 Lacandon Maya guides led the photographer Giles Healey to a small building whose three rooms were
        painted from floor to vault. The murals ended the idea of the peaceful Maya. Between scenes of tribute,
        musicians and dancers in quetzal feathers comes a battle, and then its sequel: King Yajaw Chan Muwaan stands on
        a stairway above captives whose fingers drip blood. This was a minor court, subordinate to Yaxchilán, spending
        lavishly to advertise its heirs. Many of the caption panels were never filled in, and no later ruler of Bonampak
        is known.
      uk: >-
        У 1946 році провідники-лакандони привели фотографа Джайлза Гілі до невеликої будівлі, три кімнати якої було
        розписано від підлоги до склепіння. Ці розписи поклали край уявленню про мирних мая. Між сценами з даниною,
        музиками й танцівниками в пір’ї кетцаля зображено битву, а далі її наслідок: цар Яхав-Чан-Муван стоїть на сходах
        над бранцями, з чиїх пальців крапає кров. Це був другорядний двір, підлеглий Яшчилану, який не шкодував коштів,
        щоб прославити своїх спадкоємців. Багато місць для підписів так і лишилося порожніми, а пізніших правителів
        Бонампака ми не знаємо.
    lookFor:
      en: >-
        In Room 1, among the trumpeters and rattle players, find the masked performer with giant crayfish claws.
      uk: >-
        У першій кімнаті серед сурмачів і музик із брязкальцями знайдіть лицедія з велетенськими рачачими клешнями.
    access:
      asOf: '2024-03'
      note:
        en: >-
          The last stretch is by Lacandon community transport. Criminal violence in this border area disrupted tours in
          2023–2024; check current advice.
        uk: >-
          Останній відтинок шляху долають транспортом лакандонської громади. У 2023–2024 роках екскурсії зривалися через
          насильство злочинних угруповань у прикордонні; перевірте чинні рекомендації.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Bonampak”'
        url: https://en.wikipedia.org/wiki/Bonampak
    works: [sharer-2006, martin-2000]
  - id: uxmal
    title: { en: Uxmal, uk: Ушмаль }
    locality: { en: Yucatán, uk: Юкатан }
    date: { en: c. 700–950 CE, uk: бл. 700–950 }
    country: MX
    kind: step-pyramid
    backdrop: forest
    lat: 20.35944
    lng: -89.77139
    role:
      en: >-
        The collapse did not happen everywhere at once. Around 900, when Tikal had already stopped raising monuments, a
        king known as Lord Chaak was giving Uxmal the finest buildings in the Puuc hills. His masons faced a
        rubble-and-mortar core with thin cut stones, leaving the lower walls plain and covering the upper with mosaics
        of lattices, serpents and long-nosed masks. The House of the Governor, nearly 100 metres long, used some twenty
        thousand pieces. A causeway ran 18 kilometres to the town of Kabah. Within about two generations, building
        stopped here too.
      uk: >-
        Занепад настав не всюди водночас. Близько 900 року, коли Тікаль уже не ставив пам’ятників, цар, відомий як
        Владика Чаак, прикрашав Ушмаль найкращими будівлями горбистого краю Пуук. Його каменярі облицьовували бутову
        кладку тонкими тесаними плитками, лишаючи низ стін гладеньким, а верх укриваючи мозаїкою з ґраток, змій і
        довгоносих масок. На Палац правителя, завдовжки майже 100 метрів, пішло близько двадцяти тисяч деталей. Насипна
        дорога вела за 18 кілометрів до міста Кабах. Та минуло зо два покоління, і будувати перестали й тут.
    lookFor:
      en: >-
        Above the doorways of the Nunnery’s south building are small stone models of thatched huts, like those in
        Yucatán’s villages today.
      uk: >-
        Над дверима південного корпусу «Жіночого монастиря» вирізьблено хатинки під стріхою, такі самі, як у
        сьогоднішніх селах Юкатану.
    reconstruction:
      en: >-
        The Pyramid of the Magician was largely refaced, and fallen parts of the Nunnery’s façades reassembled, in
        campaigns from the 1920s onwards.
      uk: >-
        Під час реставрацій, що тривали від 1920-х років, Піраміду чарівника значною мірою облицювали наново, а обвалені
        частини фасадів «Жіночого монастиря» зібрали з уламків.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Pre-Hispanic Town of Uxmal”'
        url: https://whc.unesco.org/en/list/791
      - kind: secondary
        citation: 'Wikipedia contributors, “Uxmal”'
        url: https://en.wikipedia.org/wiki/Uxmal
    works: [sharer-2006]
    images:
      - file: uxmal.webp
        credit: WendyAvilesR
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Zona_arqueol%C3%B3gica_de_Uxmal_04.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Zona_arqueol%C3%B3gica_de_Uxmal_04.jpg?width=1280
  - id: sayil
    title: { en: Sayil, uk: Саїль }
    locality: { en: Yucatán, uk: Юкатан }
    date: { en: c. 800–950 CE, uk: бл. 800–950 }
    country: MX
    kind: jungle-ruins
    backdrop: forest
    lat: 20.17776
    lng: -89.65218
    role:
      en: >-
        The Puuc has the best soil in Yucatán and no rivers or lakes, and for half the year hardly any rain. Sayil
        existed because each household dug a chultun, a plastered, bottle-shaped cistern fed from a paved yard. By
        mapping these and the house platforms in the 1980s, archaeologists arrived at a town of about ten thousand
        people, living among gardens around a three-storey palace of some ninety rooms. It grew quickly as the south
        declined and lasted only a few generations. A town that stored one season’s water had no defence against a run
        of dry years.
      uk: >-
        У краї Пуук найкращі на Юкатані ґрунти, але немає ні річок, ні озер, а пів року майже не дощить. Саїль існував
        тому, що кожна родина видовбувала чультун, обмазану тиньком пляшкоподібну цистерну, куди стікала вода з мощеного
        двору. Нанісши в 1980-х роках на мапу ці цистерни й підмурки жител, археологи нарахували близько десяти тисяч
        мешканців, які жили серед городів довкола триярусного палацу приблизно на дев’яносто кімнат. Місто швидко
        зросло, коли занепадав південь, і проіснувало лише кілька поколінь. Маючи запас води на один сезон, воно було
        беззахисне перед низкою посушливих років.
    lookFor:
      en: >-
        On the palace’s middle storey, rows of small stone columns imitate the bound poles of a farmhouse wall.
      uk: >-
        На середньому ярусі палацу ряди кам’яних колонок наслідують зв’язані жердини, з яких робили стіни селянської
        хати.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Pre-Hispanic Town of Uxmal”'
        url: https://whc.unesco.org/en/list/791
      - kind: secondary
        citation: 'Wikipedia contributors, “Sayil”'
        url: https://en.wikipedia.org/wiki/Sayil
    works: [sharer-2006]
    images:
      - file: sayil.webp
        credit: Juan José Acevedo Góngora
        license: CC BY-SA 2.5
        sourceUrl: https://commons.wikimedia.org/wiki/File:Palacio_Sayil.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Palacio_Sayil.jpg?width=1280
  - id: chichen-itza
    title: { en: Chichén Itzá, uk: Чичен-Іца }
    locality: { en: Yucatán, uk: Юкатан }
    date: { en: c. 800–1100 CE, uk: бл. 800–1100 }
    country: MX
    kind: step-pyramid
    backdrop: forest
    lat: 20.68306
    lng: -88.56861
    role:
      en: >-
        The city that came to dominate the north had natural wells and a new kind of politics. After about 900 its
        monuments stop recording kings’ lives and show ranks of warriors under the sign of the Feathered Serpent,
        K’uk’ulkan, a god whom foreigners could share. From a port on the north coast it traded salt for Mexican
        obsidian, turquoise from the far north and gold from Panama. Its ballcourt is the largest in Mesoamerica.
        Pilgrims threw jade, metal and human victims into the Sacred Cenote, and were still coming in the sixteenth
        century, long after the city’s fall.
      uk: >-
        На півночі гору взяло місто, яке мало природні колодязі й нову політику. Приблизно після 900 року його
        пам’ятники вже не оповідають про життя царів, а показують лави воїнів під знаком Пернатого Змія, Кукулькана,
        бога, зрозумілого й чужинцям. Через порт на північному узбережжі воно міняло сіль на мексиканський обсидіан,
        бірюзу з далекої півночі й золото з Панами. Його майданчик для гри в м’яч найбільший у Мезоамериці. Прочани
        кидали у Священний сенот жадеїт, метал і людські жертви та приходили сюди ще в XVI столітті, коли місто давно
        занепало.
    lookFor:
      en: >-
        On the benches of the Great Ballcourt, find the kneeling, beheaded player whose blood turns into snakes.
      uk: >-
        На цоколі стін Великого майданчика для гри в м’яч знайдіть обезголовленого гравця навколішки, чия кров
        обертається на змій.
    uncertainty:
      level: disputed
      note:
        en: >-
          The city’s dates and its close resemblance to Tula in central Mexico are debated. A Toltec conquest was once
          assumed; many now see exchange between elites.
        uk: >-
          Тривають суперечки про хронологію міста та його разючу схожість із Тулою в Центральній Мексиці. Раніше її
          пояснювали тольтекським завоюванням, тепер багато хто бачить тут зв’язки між елітами.
    reconstruction:
      en: >-
        Two faces of El Castillo, the Temple of the Warriors and parts of the ballcourt were rebuilt in the 1920s and
        1930s.
      uk: >-
        Дві грані піраміди Ель-Кастільйо, Храм воїнів і частини майданчика для гри в м’яч відбудували в 1920–1930-х
        роках.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Pre-Hispanic City of Chichen-Itza”'
        url: https://whc.unesco.org/en/list/483
      - kind: secondary
        citation: 'Wikipedia contributors, “Chichen Itza”'
        url: https://en.wikipedia.org/wiki/Chichen_Itza
    works: [sharer-2006, landa-1566]
    images:
      - file: chichen-itza.webp
        credit: Daniel Schwen
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Chichen_Itza_3.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Chichen_Itza_3.jpg?width=1280
  - id: mayapan
    title: { en: Mayapán, uk: Маяпан }
    locality: { en: Yucatán, uk: Юкатан }
    date: { en: c. 1150–1450, uk: бл. 1150–1450 }
    country: MX
    kind: step-pyramid
    backdrop: forest
    lat: 20.62944
    lng: -89.46056
    role:
      en: >-
        Yucatán’s last capital was the seat of a confederacy whose noble families were required to live where the
        leading house, the Cocom, could watch them. Some four thousand buildings were packed inside a wall nine
        kilometres long, around a smaller, rougher copy of Chichén Itzá’s pyramid. Here archaeology meets remembered
        history. Descendants of both sides told the friar Diego de Landa how, in the 1440s, the Xiu family led a rising
        and killed every Cocom in the city. Burnt halls and mass graves bear out the violence. The peninsula broke into
        more than a dozen quarrelling states.
      uk: >-
        Остання столиця Юкатану була осередком союзу, знатні роди якого мусили жити там, де за ними міг наглядати
        панівний дім Кокомів. За муром завдовжки дев’ять кілометрів тіснилося близько чотирьох тисяч споруд, а
        посередині стояла менша й грубіша копія піраміди Чичен-Іци. Тут археологія сходиться з живою пам’яттю. Нащадки
        обох сторін розповіли ченцеві Дієго де Ланді, як у 1440-х роках рід Шіу очолив повстання й перебив у місті всіх
        Кокомів. Спалені зали та братські могили підтверджують, що кровопролиття було. Півострів розпався на понад
        десяток держав, що ворогували між собою.
    lookFor:
      en: >-
        Beside the main pyramid, stucco figures have niches in place of heads, which probably held real skulls.
      uk: >-
        Біля головної піраміди є ліпні постаті з нішами замість голів: у них, імовірно, вставляли справжні черепи.
    access:
      asOf: '2025-11'
      note:
        en: >-
          The site has been closed since November 2023 because of a land dispute. Check whether it has reopened before
          setting out.
        uk: >-
          Від листопада 2023 року пам’ятку зачинено через земельну суперечку. Перед поїздкою перевірте, чи її не
          відкрили.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Mayapan”'
        url: https://en.wikipedia.org/wiki/Mayapan
    works: [sharer-2006, landa-1566]
  - id: tulum
    title: { en: Tulum, uk: Тулум }
    locality: { en: Quintana Roo, uk: Кінтана-Роо }
    date: { en: c. 1200–1550, uk: бл. 1200–1550 }
    country: MX
    kind: ruins
    backdrop: coast
    lat: 20.21472
    lng: -87.42889
    role:
      en: >-
        In the last centuries before the Spaniards, wealth moved by sea. Large dugout canoes carried salt, cotton, honey
        and obsidian around the peninsula as far as Honduras, and Tulum, walled on three sides with a cliff on the
        fourth, was one of their ports. Its temples are small and roughly built, but were brightly painted in a style
        shared with distant parts of Mexico. In 1518 Juan de Grijalva’s expedition sailed along this coast and saw a
        town, perhaps this one, that its chaplain compared to Seville. Within decades, epidemics and conquest had ended
        the trade.
      uk: >-
        В останні століття перед приходом іспанців мая багатіли з морської торгівлі. Великі довбані човни возили сіль,
        бавовну, мед і обсидіан довкола півострова аж до Гондурасу, а Тулум, захищений із трьох боків муром, а з
        четвертого урвищем, був одним із їхніх портів. Його храми невеликі й складені грубо, зате були яскраво розписані
        в стилі, спільному з далекими краями Мексики. У 1518 році вздовж цього берега пропливла експедиція Хуана де
        Гріхальви й побачила місто, можливо саме це, яке її капелан порівняв із Севільєю. За кілька десятиліть пошесті й
        завоювання поклали торгівлі край.
    lookFor:
      en: >-
        Just north of the Castillo, look down on the sandy cove where the canoes were probably beached.
      uk: >-
        Одразу на північ від Кастільйо погляньте вниз на піщану бухту, де, ймовірно, витягали на берег човни.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Tulum”'
        url: https://en.wikipedia.org/wiki/Tulum
    works: [sharer-2006]
    images:
      - file: tulum.webp
        credit: Erik Cleves Kristensen
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Maya_ruins_at_Tulum_2023_-_beach.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Maya_ruins_at_Tulum_2023_-_beach.jpg?width=1280
  - id: zaculeu
    title: { en: Zaculeu, uk: Сакулеу }
    locality: { en: Huehuetenango, uk: Уеуетенанго }
    date: { en: c. 250–1525 CE, uk: бл. 250–1525 }
    country: GT
    kind: step-pyramid
    backdrop: mountains
    lat: 15.33379
    lng: -91.49274
    role:
      en: >-
        The Maya had no emperor whose capture would settle matters, so the Spaniards had to take each kingdom
        separately, usually with the help of its neighbours. Zaculeu, capital of the Mam, stood on a highland plateau
        with ravines on three sides. In 1525 Gonzalo de Alvarado arrived with about 120 Spaniards and some two thousand
        Mexican and K’iche’ allies. The ruler, Kayb’il B’alam, withdrew behind his defences, a relieving army was cut
        down by cavalry, and the siege lasted until the defenders were starving. Mam is spoken today by about half a
        million people, and ceremonies are still held in the plaza.
      uk: >-
        У мая не було імператора, полон якого вирішив би все, тож іспанцям доводилося здобувати кожне царство окремо,
        зазвичай із допомогою його сусідів. Сакулеу, столиця народу мам, стояло на гірському плато, з трьох боків
        оточеному ярами. У 1525 році сюди прийшов Гонсало де Альварадо приблизно зі 120 іспанцями та двома тисячами
        союзників із Мексики й народу кіче. Правитель Кайбіль-Балам замкнувся за укріпленнями, військо, що йшло на
        допомогу, порубала кіннота, і облога тривала, доки оборонці не почали вмирати з голоду. Мовою мам досі говорить
        близько пів мільйона людей, а на тутешній площі й тепер справляють обряди.
    lookFor:
      en: >-
        Compare the smooth, pale temples with the grassy mounds beside them, which show how the site looked before
        restoration.
      uk: >-
        Порівняйте гладенькі світлі храми з порослими травою горбами поруч: такою пам’ятка була до реставрації.
    reconstruction:
      en: >-
        In the late 1940s a project paid for by the United Fruit Company rebuilt the main structures and coated them in
        thick white plaster.
      uk: >-
        Наприкінці 1940-х років коштом компанії «Юнайтед фрут» головні споруди відбудували й укрили товстим шаром білого
        тиньку.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Zaculeu”'
        url: https://en.wikipedia.org/wiki/Zaculeu
    works: [sharer-2006]
  - id: nojpeten-flores
    title: { en: Nojpetén, uk: Нохпетен }
    locality: { en: Flores, uk: Флорес }
    date: { en: Fell in 1697, uk: здобуто 1697 р. }
    country: GT
    kind: jungle-ruins
    backdrop: coast
    lat: 16.92972
    lng: -89.89167
    role:
      en: >-
        Hernán Cortés passed through in 1525 and left a lame horse. For another 172 years the Itza, who claimed descent
        from Chichén Itzá, ruled from this island in Lake Petén Itzá, the Spaniards’ Tayasal, taking in refugees from
        the colony, turning away missionaries and still reading hieroglyphic books. At last Martín de Ursúa cut a road
        from Yucatán and built an oared gunboat on the shore. He stormed the island on the morning of 13 March 1697, and
        his men spent the rest of the day smashing images. The last independent Maya capital lay only a day or two’s
        walk from the ruins of Tikal.
      uk: >-
        У 1525 році тут пройшов Ернан Кортес і лишив кульгавого коня. Ще 172 роки іца, які виводили свій рід із
        Чичен-Іци, правили з цього острова на озері Петен-Іца, який іспанці звали Таясалем: приймали втікачів із
        колонії, відсилали місіонерів і далі читали ієрогліфічні книги. Зрештою Мартін де Урсуа проклав дорогу з Юкатану
        й збудував на березі веслове судно з гарматами. Уранці 13 березня 1697 року він узяв острів штурмом, а решту дня
        його вояки трощили зображення богів. Від останньої незалежної столиці мая до руїн Тікаля було лише день-два
        ходи.
    lookFor:
      en: >-
        Nothing of the Itza town stands, but the lanes of Flores climb to a square and church on the height where its
        main temple was.
      uk: >-
        Від міста іца не лишилося нічого, але вулички Флореса піднімаються до площі з церквою на узвишші, де стояв його
        головний храм.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Nojpetén”'
        url: https://en.wikipedia.org/wiki/Nojpet%C3%A9n
    works: [jones-1998]
    images:
      - file: nojpeten-flores.webp
        credit: Edgouno
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Isla_de_Flores_desde_el_Lago_Pet%C3%A9n_Itz%C3%A1.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Isla_de_Flores_desde_el_Lago_Pet%C3%A9n_Itz%C3%A1.jpg?width=1280
