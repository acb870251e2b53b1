# yaml-language-server: $schema=./collection.schema.json
id: gothic-cathedrals
order: 10
tier: free
title: { en: Gothic Cathedrals, uk: Готичні собори }
era: { en: 1093–1880, uk: 1093–1880 }
region: { en: Western and Central Europe, uk: Західна й Центральна Європа }
hue: 255
cover: bourges-cathedral
intro:
  en: >-
    How much of a stone wall can you take away before the roof falls in? In the 12th century masons around Paris began
    to find out. By combining the pointed arch, the ribbed vault and the flying buttress, they gathered a church’s
    weight into a thin frame and filled the rest with coloured glass. They had no way to calculate forces, only
    geometry, experience and the example of the next town. Each bishop wanted to build higher than his neighbour, until
    a vault came down at Beauvais. This journey follows the experiment across Europe, to cities that needed as much as
    six centuries to finish what they had started.
  uk: >-
    Скільки можна забрати від кам’яної стіни, перш ніж завалиться склепіння? У XII столітті це взялися з’ясовувати
    майстри з околиць Парижа. Поєднавши стрілчасту арку, нервюрне склепіння й аркбутан, вони зібрали вагу храму в тонкий
    каркас, а решту заповнили кольоровим склом. Розраховувати навантаження вони не вміли: мали тільки геометрію, досвід
    і приклад сусіднього міста. Кожен єпископ хотів збудувати вище за сусіда, аж поки впало склепіння в Бове. Ця подорож
    іде слідами експерименту через усю Європу, до міст, яким знадобилося до шести століть, щоб завершити розпочате.
chapters:
  - id: inventing-gothic
    title: { en: Inventing Gothic, uk: Винайдення готики }
    summary:
      en: >-
        Norman builders have the parts already. Around Paris, from the 1140s, they are put together in a way that lets
        the wall dissolve.
      uk: >-
        Нормандські будівничі вже мають усі складники. Від 1140-х років довкола Парижа їх поєднують так, що стіна
        починає зникати.
    places: [durham-cathedral, basilica-of-saint-denis, laon-cathedral, notre-dame-de-paris]
  - id: the-race-for-height-and-light
    title: { en: The race for height and light, uk: Змагання за висоту і світло }
    summary:
      en: >-
        In ninety years the towns of northern France push their vaults from 37 metres to 48, and find the limit.
      uk: >-
        За дев’яносто років міста північної Франції піднімають склепіння з 37 метрів до 48 і наштовхуються на межу.
    places:
      - chartres-cathedral
      - bourges-cathedral
      - reims-cathedral
      - amiens-cathedral
      - sainte-chapelle-paris
      - beauvais-cathedral
  - id: french-work-travels
    title: { en: French work travels, uk: Французька манера рушає у світ }
    summary:
      en: >-
        Masons and bishops carry the new manner to England, Castile and Saxony, where it is adapted to local tastes.
      uk: >-
        Майстри та єпископи несуть нову манеру до Англії, Кастилії й Саксонії, де її пристосовують до місцевих смаків.
    places: [canterbury-cathedral, lincoln-cathedral, salisbury-cathedral, burgos-cathedral, naumburg-cathedral]
  - id: centuries-to-finish
    title: { en: Centuries to finish, uk: Будівництво на століття }
    summary:
      en: >-
        Cities and dynasties begin more than any generation can complete. Some of their plans wait for the age of the
        steam crane.
      uk: >-
        Міста й династії замахуються на більше, ніж до снаги одному поколінню. Деякі задуми чекатимуть аж до доби
        парових кранів.
    places:
      - strasbourg-cathedral
      - st-stephens-cathedral-vienna
      - st-vitus-cathedral-prague
      - milan-cathedral
      - cologne-cathedral
bibliography:
  suger-1946:
    kind: primary
    citation: 'Abbot Suger, Abbot Suger on the Abbey Church of St. Denis and Its Art Treasures, ed. and trans. Erwin Panofsky (Princeton, 1946)'
  wilson-1990:
    kind: secondary
    citation: 'Christopher Wilson, The Gothic Cathedral: The Architecture of the Great Church 1130–1530 (Thames & Hudson, 1990)'
  frankl-2000:
    kind: secondary
    citation: 'Paul Frankl and Paul Crossley, Gothic Architecture, revised ed. (Yale University Press, 2000)'
  bony-1983:
    kind: secondary
    citation: 'Jean Bony, French Gothic Architecture of the 12th and 13th Centuries (University of California Press, 1983)'
  simson-1956:
    kind: secondary
    citation: 'Otto von Simson, The Gothic Cathedral: Origins of Gothic Architecture and the Medieval Concept of Order (Pantheon Books, 1956)'
  heyman-1995:
    kind: secondary
    citation: 'Jacques Heyman, The Stone Skeleton: Structural Engineering of Masonry Architecture (Cambridge University Press, 1995)'
places:
  - id: durham-cathedral
    title: { en: Durham Cathedral, uk: Даремський собор }
    date: { en: 1093–1133, uk: 1093–1133 }
    country: GB
    kind: gothic-church
    backdrop: forest
    lat: 54.77348
    lng: -1.57621
    role:
      en: >-
        Durham is still a Romanesque building. It was begun in 1093 by a Norman bishop, William of St Calais, to house
        the body of St Cuthbert and overawe the north of England. Most great churches then had wooden ceilings. Here the
        masons vaulted everything in stone, on crossing ribs, and in the nave they made the arches between the bays
        pointed. Hidden under the gallery roofs are half-arches that look very like flying buttresses. By 1133 the
        ingredients of Gothic were together in one church, though nobody had yet thought of making the walls thinner.
      uk: >-
        Даремський собор ще належить романській добі. Його заклав 1093 року нормандський єпископ Вільгельм де Сен-Кале,
        щоб прихистити мощі святого Кутберта й тримати в покорі північ Англії. Більшість великих храмів мала тоді
        дерев’яні стелі. Тут же все перекрили кам’яними склепіннями на перехресних нервюрах, а арки між прогонами нави
        зробили стрілчастими. Під дахами галерей сховано піварки, дуже схожі на аркбутани. До 1133 року складники готики
        зійшлися в одному храмі, хоча потоншити стіни ще нікому не спало на думку.
    lookFor:
      en: >-
        From between the nave’s huge pillars, cut with zigzags and diamonds, look up to where the arches across the
        vault come to a point.
      uk: >-
        Станьте між масивними стовпами нави, різьбленими зигзагами й ромбами, і подивіться, як угорі загострюються
        поперечні арки склепіння.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Durham Castle and Cathedral”'
        url: https://whc.unesco.org/en/list/370
      - kind: secondary
        citation: 'Wikipedia contributors, “Durham Cathedral”'
        url: https://en.wikipedia.org/wiki/Durham_Cathedral
    works: [wilson-1990, frankl-2000]
    images:
      - file: durham-cathedral.webp
        credit: mattbuck (category)
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Durham_MMB_02_Cathedral.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Durham_MMB_02_Cathedral.jpg?width=1280
  - id: basilica-of-saint-denis
    title: { en: Basilica of Saint-Denis, uk: Базиліка Сен-Дені }
    date: { en: c. 1135–1281, uk: бл. 1135–1281 }
    country: FR
    kind: gothic-church
    backdrop: hills
    lat: 48.93556
    lng: 2.35972
    role:
      en: >-
        On feast days the crush in the burial church of the French kings was so bad, Abbot Suger claimed, that monks
        escaped through the windows with the relics. His remedy was a new choir, consecrated on 11 June 1144. An unnamed
        master set pointed rib vaults on slender columns and left out the walls between the chapels, so that a ring of
        stained glass lit one continuous space. Suger wrote that such brightness lifted the mind towards God. Louis VII,
        Eleanor of Aquitaine and a crowd of bishops attended, and several of the bishops were soon rebuilding churches
        of their own.
      uk: >-
        У свята в усипальниці французьких королів бувала така тиснява, запевняв абат Сугерій, що ченці рятувалися з
        реліквіями через вікна. Зарадити мав новий хор, освячений 11 червня 1144 року. Безіменний майстер спер
        стрілчасті нервюрні склепіння на тонкі колони й прибрав стіни між каплицями, тож вінок вітражів освітив єдиний
        суцільний простір. Сугерій писав, що таке сяйво підносить розум до Бога. На освяченні були Людовик VII, Алієнора
        Аквітанська й чимало єпископів, і дехто з них невдовзі вже перебудовував власні храми.
    lookFor:
      en: >-
        Walk round the ambulatory behind the altar, the part that is Suger’s; the tall choir above it was rebuilt from
        1231.
      uk: >-
        Пройдіть обхідною галереєю за вівтарем: саме вона збереглася від часів Сугерія, а високий хор над нею
        перебудовували з 1231 року.
    access:
      asOf: '2025-10'
      note:
        en: >-
          The north tower and spire, dismantled in the 1840s, are being rebuilt; expect scaffolding on the west front
          until about 2030.
        uk: >-
          Триває відбудова північної вежі зі шпилем, розібраної в 1840-х роках, тож приблизно до 2030 року західний
          фасад частково закриватимуть риштування.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Basilica of Saint-Denis”'
        url: https://en.wikipedia.org/wiki/Basilica_of_Saint-Denis
    works: [suger-1946, simson-1956]
  - id: laon-cathedral
    title: { en: Laon Cathedral, uk: Ланський собор }
    date: { en: c. 1155–1235, uk: бл. 1155–1235 }
    country: FR
    kind: gothic-church
    backdrop: hills
    lat: 49.56430
    lng: 3.62500
    role:
      en: >-
        Laon, on its ridge above the Picardy plain, shows the first Gothic generation trying out the style at full
        cathedral size. To gain height safely the builders stacked four storeys: arcade, vaulted gallery, a low wall
        passage and windows. Outside they hollowed the front into deep porches and planned seven towers, of which five
        were raised, so open that the sky shows through them. In the 13th century the draughtsman Villard de Honnecourt
        sketched one and noted that in all his travels he had seen none like it. Masons as far away as Bamberg and
        Naumburg copied them.
      uk: >-
        Собор у Лані, на кряжі над пікардійською рівниною, показує, як перше покоління готичних майстрів випробовувало
        стиль у великому масштабі. Щоб безпечно набрати висоту, вони поставили один на одного чотири яруси: аркаду,
        склепінчасту галерею, низький прохід у стіні та вікна. Фасад прорізали глибокими порталами й задумали сім веж, з
        яких звели п’ять, таких ажурних, що крізь них видно небо. У XIII столітті рисувальник Віллар де Оннекур
        замалював одну з них і зазначив, що в усіх своїх мандрах подібної не бачив. Їх наслідували аж у Бамберзі та
        Наумбурзі.
    lookFor:
      en: >-
        Find the sixteen stone oxen looking out from the west towers, said to honour the teams that hauled stone up the
        hill.
      uk: >-
        Знайдіть шістнадцять кам’яних волів, що визирають із західних веж: кажуть, так ушанували запряги, які тягали
        камінь на гору.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Laon Cathedral”'
        url: https://en.wikipedia.org/wiki/Laon_Cathedral
    works: [bony-1983, wilson-1990]
  - id: notre-dame-de-paris
    title: { en: Notre-Dame de Paris, uk: Собор Паризької Богоматері }
    date: { en: 1163–1345, uk: 1163–1345 }
    country: FR
    kind: gothic-church
    backdrop: hills
    lat: 48.85300
    lng: 2.34980
    role:
      en: >-
        Bishop Maurice de Sully wanted a cathedral to suit a city that was becoming the capital of France and the school
        of Europe. The church begun about 1163 carried its vaults to some 33 metres, far above any Gothic predecessor,
        on unusually thin walls. Such walls needed propping from outside, and Notre-Dame became the best-known showcase
        of the flying buttress. Battered in the Revolution, it was made famous again by Victor Hugo’s novel and restored
        by Viollet-le-Duc. When the roof burned on 15 April 2019, most of the medieval vaulting held and kept the fire
        from the interior.
      uk: >-
        Єпископ Моріс де Сюллі хотів собору, гідного міста, що ставало столицею Франції і школою всієї Європи. Храм,
        закладений близько 1163 року, підніс склепіння приблизно на 33 метри, набагато вище за всіх готичних
        попередників, і то на незвично тонких стінах. Їх треба було підпирати ззовні, тож Нотр-Дам став найвідомішим
        взірцем аркбутанів. Понівеченому революцією соборові повернув славу роман Віктора Гюго, а відреставрував його
        Віолле-ле-Дюк. Коли 15 квітня 2019 року згорів дах, більша частина середньовічних склепінь вистояла й не пустила
        вогонь усередину.
    lookFor:
      en: >-
        From the river behind the east end, follow the buttresses as they leap about 15 metres in a single arc.
      uk: >-
        З набережної за апсидою простежте, як аркбутани однією дугою долають близько 15 метрів.
    uncertainty:
      level: disputed
      note:
        en: >-
          Scholars disagree over whether flying buttresses were part of the first design or came later, with the nave or
          in the 13th century. None of the originals survives.
        uk: >-
          Дослідники сперечаються, чи аркбутани були в первісному задумі, чи з’явилися пізніше, разом із навою або у
          XIII столітті. Жоден із найдавніших не зберігся.
    reconstruction:
      en: >-
        The oak roof and Viollet-le-Duc’s 1859 spire were rebuilt as copies after the fire, for the reopening in
        December 2024. The kings on the façade, the chimeras and most of the flying buttresses are 19th-century.
      uk: >-
        Дубовий дах і шпиль Віолле-ле-Дюка 1859 року відтворили після пожежі, до відкриття в грудні 2024 року. Статуї
        царів на фасаді, химери й більшість аркбутанів походять із XIX століття.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Paris, Banks of the Seine”'
        url: https://whc.unesco.org/en/list/600
      - kind: secondary
        citation: 'Wikipedia contributors, “Notre-Dame de Paris”'
        url: https://en.wikipedia.org/wiki/Notre-Dame_de_Paris
    works: [bony-1983, wilson-1990]
    images:
      - file: notre-dame-de-paris.webp
        credit: Uoaei1
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Paris_Notre-Dame_Southeast_View_01.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Paris_Notre-Dame_Southeast_View_01.JPG?width=1280
  - id: chartres-cathedral
    title: { en: Chartres Cathedral, uk: Шартрський собор }
    date: { en: 1194–1260, uk: 1194–1260 }
    country: FR
    kind: gothic-church
    backdrop: hills
    lat: 48.44778
    lng: 1.48778
    role:
      en: >-
        In June 1194 fire destroyed most of the old cathedral. When its chief relic, the tunic of the Virgin, was
        brought out unharmed, the clergy announced that she wanted a finer church, and in about thirty years she had
        one. Its designer trusted the flying buttress completely. He dropped the gallery that had braced earlier
        churches and made the upper windows as tall as the arcade below, a three-storey formula that Reims and Amiens
        would follow. Around 150 medieval windows survive, so this is the best place to see a Gothic interior by the
        light intended for it.
      uk: >-
        У червні 1194 року пожежа знищила більшу частину старого собору. Коли його головну реліквію, туніку Богородиці,
        винесли неушкодженою, духівництво оголосило, що Діва Марія бажає кращого храму, і років за тридцять вона його
        отримала. Зодчий цілком довірився аркбутанам. Він відмовився від галереї, яка підпирала стіни давніших церков, а
        горішні вікна зробив заввишки з нижню аркаду; цю триярусну схему перейняли Реймс та Ам’єн. Тут уціліло близько
        150 середньовічних вітражів, тож саме тут найкраще видно готичний інтер’єр у тому світлі, для якого його
        задумали.
    lookFor:
      en: >-
        Look along the bottom of the aisle windows for shoemakers, carpenters and other townspeople at work.
      uk: >-
        У нижніх частинах вітражів бічних нав пошукайте шевців, теслярів та інших містян за роботою.
    uncertainty:
      level: disputed
      note:
        en: >-
          Restoration since 2009 has returned the interior to pale ochre and white. Restorers cite surviving medieval
          paint; critics argue that the new surfaces falsify the building and weaken the glass.
        uk: >-
          Реставрація, розпочата 2009 року, повернула інтер’єрові світлу вохру з білим. Реставратори посилаються на
          вцілілу середньовічну фарбу, а критики вважають, що оновлені поверхні спотворюють собор і приглушують вітражі.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Chartres Cathedral”'
        url: https://whc.unesco.org/en/list/81
      - kind: secondary
        citation: 'Wikipedia contributors, “Chartres Cathedral”'
        url: https://en.wikipedia.org/wiki/Chartres_Cathedral
    works: [simson-1956, bony-1983]
    images:
      - file: chartres-cathedral.webp
        credit: Gzen92
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Cath%C3%A9drale_Notre-Dame_%28Chartres%29_%282%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Cath%C3%A9drale_Notre-Dame_%28Chartres%29_%282%29.jpg?width=1280
  - id: bourges-cathedral
    title: { en: Bourges Cathedral, uk: Буржський собор }
    date: { en: 1195–1324, uk: 1195–1324 }
    country: FR
    kind: gothic-church
    backdrop: hills
    lat: 47.08222
    lng: 2.39917
    role:
      en: >-
        Begun within a year of Chartres, under Archbishop Henri de Sully, Bourges gives a different answer to the same
        problem. There is no transept to interrupt the view. Five aisles step up towards the middle, and the main piers
        are so tall that between them you see what looks like a second complete church, with its own arcade and windows.
        Outside, steep, thin buttresses hold a vault 37 metres high with far less stone than Chartres used. Engineers
        admire its economy, and Le Mans and Toledo learned from it, but most builders chose the Chartres pattern, which
        was easier to adapt.
      uk: >-
        Собор у Буржі, закладений за архієпископа Анрі де Сюллі на рік пізніше від Шартрського, розв’язує те саме
        завдання інакше. Трансепта, який перебивав би перспективу, тут немає. П’ять нав сходинками підіймаються до
        середини, а головні стовпи такі високі, що між ними видно ніби ще один цілий храм із власною аркадою та вікнами.
        Іззовні круті тонкі аркбутани тримають 37-метрове склепіння, і каменю на них пішло значно менше, ніж у Шартрі.
        Інженери цінують цю ощадність, у Буржа вчилися Ле-Ман і Толедо, проте більшість будівничих обрала гнучкішу
        шартрську схему.
    lookFor:
      en: >-
        Stand in an outer aisle and look diagonally across the church to see three tiers of windows, one above and
        behind another.
      uk: >-
        Станьте в крайній наві й погляньте навскіс через храм: побачите три яруси вікон, що відступають один за одним.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Bourges Cathedral”'
        url: https://whc.unesco.org/en/list/635
      - kind: secondary
        citation: 'Wikipedia contributors, “Bourges Cathedral”'
        url: https://en.wikipedia.org/wiki/Bourges_Cathedral
    works: [bony-1983, wilson-1990]
    images:
      - file: bourges-cathedral.webp
        credit: Wladyslaw Sojka
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Kathedrale_Bourges_v2.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Kathedrale_Bourges_v2.jpg?width=1280
  - id: reims-cathedral
    title: { en: Reims Cathedral, uk: Реймський собор }
    date: { en: from 1211, uk: з 1211 }
    country: FR
    kind: gothic-church
    backdrop: hills
    lat: 49.25389
    lng: 4.03417
    role:
      en: >-
        French kings were anointed at Reims, among them Charles VII in 1429 with Joan of Arc standing by, and the
        cathedral begun in 1211 was dressed for the part with some 2,300 carved figures. Its most influential idea is in
        the windows. Earlier masons had pierced holes in slabs of wall; here they built a skeleton of thin curved stone
        bars inside one large opening. This bar tracery reached Westminster within a generation and allowed windows of
        almost any size. Four of the architects were named in a labyrinth in the floor, a sign of their rising status.
      uk: >-
        У Реймсі помазували французьких королів, зокрема 1429 року Карла VII у присутності Жанни д’Арк, і собор,
        закладений 1211 року, убрали відповідно: тут близько 2300 різьблених постатей. Та найвпливовіша його ідея
        криється у вікнах. Раніше отвори прорізали в кам’яних плитах, а тут усередині одного великого прорізу склали
        каркас із тонких вигнутих кам’яних стрижнів. Такий масверк за одне покоління дістався Вестмінстера й уможливив
        вікна майже будь-якого розміру. Імена чотирьох зодчих увічнили в лабіринті на підлозі, що свідчить про дедалі
        вищий статус їхнього фаху.
    lookFor:
      en: >-
        At the left-hand door of the west front, find the Smiling Angel, whose head was shattered in 1914 and pieced
        together again.
      uk: >-
        Біля лівого порталу західного фасаду знайдіть Усміхненого ангела, чию голову, розбиту 1914 року, склали з
        уламків.
    reconstruction:
      en: >-
        German shelling in 1914–1918 burned the roof and broke vaults, glass and sculpture. Henri Deneux rebuilt them in
        1919–1938, giving the roof a frame of concrete.
      uk: >-
        Німецькі обстріли 1914–1918 років спалили дах і понищили склепіння, вітражі та скульптуру. Анрі Дене відбудував
        собор у 1919–1938 роках, зробивши каркас даху залізобетонним.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Cathedral of Notre-Dame, Former Abbey of Saint-Rémi and Palace of Tau, Reims”'
        url: https://whc.unesco.org/en/list/601
      - kind: secondary
        citation: 'Wikipedia contributors, “Reims Cathedral”'
        url: https://en.wikipedia.org/wiki/Reims_Cathedral
    works: [bony-1983, frankl-2000]
    images:
      - file: reims-cathedral.jpg
        credit: bodoklecksel
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Reims_Kathedrale.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Reims_Kathedrale.jpg?width=1280
  - id: amiens-cathedral
    title: { en: Amiens Cathedral, uk: Ам’єнський собор }
    date: { en: 1220–1288, uk: 1220–1288 }
    country: FR
    kind: gothic-church
    backdrop: hills
    lat: 49.89457
    lng: 2.30210
    role:
      en: >-
        Amiens was rich from woad, the blue dye of the cloth trade, and since 1206 had owned a skull venerated as John
        the Baptist’s. In 1220 Robert de Luzarches began the largest cathedral in France, with a nave 42 metres high and
        about a third as wide. Stones were cut to standard patterns, which speeded the work, and the main structure was
        up in some fifty years. Later builders treated it as the model to beat. The margin was thin: by 1498 the
        crossing piers were bending, and they were tied back with an iron chain that is still in place.
      uk: >-
        Ам’єн розбагатів на вайді, синьому барвнику для сукна, а з 1206 року володів черепом, який шанували як голову
        Івана Хрестителя. 1220 року Робер де Люзарш заклав найбільший собор Франції: нава сягає 42 метрів заввишки, а
        завширшки приблизно втричі менша. Камені тесали за типовими шаблонами, що прискорювало роботу, й основний об’єм
        звели десь за пів століття. Наступні будівничі мали його за взірець, який треба перевершити. Запас міцності був
        малий: до 1498 року стовпи середохрестя почали вигинатися, і їх стягнули залізним ланцюгом, який служить досі.
    lookFor:
      en: >-
        Follow the black and white labyrinth, relaid in the 1890s, to the centre stone showing the founding bishop with
        his three architects.
      uk: >-
        Пройдіть чорно-білим лабіринтом, наново викладеним у 1890-х, до центральної плити із зображенням
        єпископа-засновника і трьох зодчих.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Amiens Cathedral”'
        url: https://whc.unesco.org/en/list/162
      - kind: secondary
        citation: 'Wikipedia contributors, “Amiens Cathedral”'
        url: https://en.wikipedia.org/wiki/Amiens_Cathedral
    works: [bony-1983, wilson-1990]
    images:
      - file: amiens-cathedral.webp
        credit: Diliff
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Amiens_Cathedral_Transept_Crossing%2C_Picardy%2C_France_-_Diliff.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Amiens_Cathedral_Transept_Crossing%2C_Picardy%2C_France_-_Diliff.jpg?width=1280
  - id: sainte-chapelle-paris
    title: { en: Sainte-Chapelle, uk: Сент-Шапель }
    locality: { en: Paris, uk: Париж }
    date: { en: c. 1241–1248, uk: бл. 1241–1248 }
    country: FR
    kind: gothic-church
    backdrop: hills
    lat: 48.85537
    lng: 2.34503
    role:
      en: >-
        Louis IX paid far more for the Crown of Thorns, pawned by the Latin rulers of Constantinople, than for the
        palace chapel he built to hold it. Consecrated in 1248, the building is a reliquary large enough to walk into.
        In the upper chapel the wall has all but gone: fifteen windows, up to 15 metres tall, stand between piers
        disguised as bundles of thin shafts. Iron bars running through glass and masonry hold the cage together. More
        than a thousand scenes lead from Genesis to Louis himself, presented as the heir of the kings of Israel.
      uk: >-
        За терновий вінець, який віддали в заставу латинські правителі Константинополя, Людовик IX заплатив значно
        більше, ніж за палацову каплицю, збудовану для нього. Освячена 1248 року, вона є релікварієм, до якого можна
        ввійти. У горішній каплиці стіна майже зникла: п’ятнадцять вікон заввишки до 15 метрів стоять між опорами,
        замаскованими під пучки тонких колонок. Усю цю клітку стягують залізні стрижні, пропущені крізь вітражі й
        мурування. Понад тисяча сцен веде від Книги Буття до самого Людовика, зображеного спадкоємцем царів Ізраїлю.
    lookFor:
      en: >-
        In the south window nearest the entrance to the upper chapel, look for King Louis carrying the relics.
      uk: >-
        У південному вікні, найближчому до входу в горішню каплицю, пошукайте короля Людовика, який несе реліквії.
    reconstruction:
      en: >-
        The spire, the painted decoration and about a third of the glass were recreated in the restoration of the
        1840s–1860s.
      uk: >-
        Шпиль, розписи й приблизно третину вітражів відтворено під час реставрації 1840–1860-х років.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The chapel stands inside the law courts: book a time slot and allow for security checks.
        uk: >-
          Каплиця стоїть на території Палацу правосуддя: бронюйте відвідини й залиште час на перевірку безпеки.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Paris, Banks of the Seine”'
        url: https://whc.unesco.org/en/list/600
      - kind: secondary
        citation: 'Wikipedia contributors, “Sainte-Chapelle”'
        url: https://en.wikipedia.org/wiki/Sainte-Chapelle
    works: [bony-1983, frankl-2000]
    images:
      - file: sainte-chapelle-paris.webp
        credit: Gerda Arendt
        license: CC0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Sainte-Chapelle%2C_Paris%2C_upper_chapel_windows.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Sainte-Chapelle%2C_Paris%2C_upper_chapel_windows.jpg?width=1280
  - id: beauvais-cathedral
    title: { en: Beauvais Cathedral, uk: Собор у Бове }
    date: { en: 1225–1569, uk: 1225–1569 }
    country: FR
    kind: gothic-church
    backdrop: hills
    lat: 49.43250
    lng: 2.08139
    role:
      en: >-
        Beauvais won the race. Its choir, finished in 1272, has the highest Gothic vault ever built, about 48 metres
        above the floor. Twelve years later part of it fell. The repairs, which doubled the piers along the choir, took
        decades, and war then stopped work until 1500. Once the transept was done, the canons chose to crown it with a
        tower of about 150 metres before building a nave to brace it. The tower collapsed on Ascension Day 1573, just
        after a procession had left. The nave was never built, and no medieval vault went higher.
      uk: >-
        Бове виграло це змагання. Хор, завершений 1272 року, має найвище готичне склепіння у світі, близько 48 метрів
        від підлоги. За дванадцять років частина його впала. Ремонт, під час якого подвоїли кількість стовпів уздовж
        хору, тривав десятиліттями, а потім війна спинила роботи до 1500 року. Добудувавши трансепт, каноніки вирішили
        увінчати його вежею заввишки близько 150 метрів, хоча нави, яка б її підпирала, ще не було. Вежа завалилася на
        Вознесіння 1573 року, щойно з храму вийшла процесія. Нави так і не звели, а вище не піднялося жодне
        середньовічне склепіння.
    lookFor:
      en: >-
        Where the nave should be, see the small church of about the year 1000 that the cathedral was meant to replace.
      uk: >-
        Там, де мала б бути нава, стоїть невелика церква, зведена близько 1000 року, яку собор мав замінити.
    uncertainty:
      level: disputed
      note:
        en: >-
          The collapse of 1284 has been blamed on wind, settling foundations, widely spaced piers and faults in the
          buttresses. No explanation is generally accepted.
        uk: >-
          Обвал 1284 року пояснюють вітром, осіданням підмурків, завеликою відстанню між стовпами або хибами
          контрфорсів. Загальновизнаної версії немає.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Beauvais Cathedral”'
        url: https://en.wikipedia.org/wiki/Beauvais_Cathedral
    works: [heyman-1995, bony-1983]
    images:
      - file: beauvais-cathedral.webp
        credit: Diliff
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Beauvais_Cathedral_Exterior_1%2C_Picardy%2C_France_-_Diliff.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Beauvais_Cathedral_Exterior_1%2C_Picardy%2C_France_-_Diliff.jpg?width=1280
  - id: canterbury-cathedral
    title: { en: Canterbury Cathedral, uk: Кентерберійський собор }
    date: { en: 'choir, 1175–1184', uk: хор 1175–1184 }
    country: GB
    kind: gothic-church
    backdrop: hills
    lat: 51.27981
    lng: 1.08300
    role:
      en: >-
        The choir burned in 1174, four years after Thomas Becket was murdered in the cathedral. The monks consulted
        French and English masons and hired William of Sens, who shipped stone from Caen and brought the new French
        manner with it. One of the monks, Gervase, recorded the work year by year, the fullest account we have of a
        Gothic building site. He tells how William fell fifty feet from the scaffolding, directed for a while from his
        bed, and went home. A second William, an Englishman, finished the chapel for Becket’s shrine, where pilgrims
        from the whole kingdom met the style.
      uk: >-
        1174 року, через чотири роки після вбивства Томаса Бекета в цьому соборі, згорів його хор. Ченці порадилися з
        французькими й англійськими майстрами та найняли Вільгельма із Санса, який привіз камінь із Кана, а з ним і нову
        французьку манеру. Чернець Гервасій описав роботи рік за роком, залишивши найповнішу відому розповідь про
        готичне будівництво. Від нього знаємо, що Вільгельм упав із риштування з п’ятнадцятиметрової висоти, якийсь час
        керував із ліжка й повернувся додому. Інший Вільгельм, англієць, завершив каплицю для раки Бекета, де новий
        стиль побачили прочани з усього королівства.
    lookFor:
      en: >-
        Climb the steps worn by pilgrims to the Trinity Chapel, where a candle marks the site of the shrine destroyed in
        1538.
      uk: >-
        Підніміться стертими прочанами сходами до каплиці Трійці, де свічка позначає місце раки, знищеної 1538 року.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Canterbury Cathedral, St Augustine’s Abbey, and St Martin’s Church”'
        url: https://whc.unesco.org/en/list/496
      - kind: secondary
        citation: 'Wikipedia contributors, “Canterbury Cathedral”'
        url: https://en.wikipedia.org/wiki/Canterbury_Cathedral
      - kind: primary
        citation: 'Gervase of Canterbury, On the Burning and Repair of the Church of Canterbury'
    works: [wilson-1990, frankl-2000]
    images:
      - file: canterbury-cathedral.webp
        credit: Diliff
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Canterbury_Cathedral_Choir_2%2C_Kent%2C_UK_-_Diliff.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Canterbury_Cathedral_Choir_2%2C_Kent%2C_UK_-_Diliff.jpg?width=1280
  - id: lincoln-cathedral
    title: { en: Lincoln Cathedral, uk: Лінкольнський собор }
    date: { en: 1192–1311, uk: 1192–1311 }
    country: GB
    kind: gothic-church
    backdrop: hills
    lat: 53.23444
    lng: -0.53611
    role:
      en: >-
        At Lincoln the English stopped copying. Rebuilding began in 1192 under Bishop Hugh of Avalon, after the Norman
        church had split in what a chronicler called an earthquake. The masons showed little interest in French height
        and a great deal in pattern: shafts of dark Purbeck marble, arcades laid over other arcades, and ribs added for
        the pleasure of the line. In the nave the ribs spread like palm fronds to meet a spine running the length of the
        vault. From here descends the whole English tradition of decorative vaulting, down to the fan vaults of the
        Tudors.
      uk: >-
        У Лінкольні англійці перестали копіювати. Перебудову розпочали 1192 року за єпископа Гуго Авалонського, після
        того як нормандський храм розколовся, за словами хроніста, від землетрусу. Французька висота мало цікавила
        тутешніх майстрів, зате дуже цікавив візерунок: колонки з темного пурбецького мармуру, накладені одна на одну
        аркатури, нервюри, додані заради самої краси лінії. У наві вони розходяться, як пальмове листя, і сягають
        хребта, що тягнеться вздовж усього склепіння. Звідси походить уся англійська традиція декоративних нервюр аж до
        віялових склепінь доби Тюдорів.
    lookFor:
      en: >-
        Look up in St Hugh’s Choir at the “crazy vaults”, whose ribs are deliberately lopsided.
      uk: >-
        У хорі святого Гуго погляньте на «шалені склепіння» з навмисно несиметричними нервюрами.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Lincoln Cathedral”'
        url: https://en.wikipedia.org/wiki/Lincoln_Cathedral
    works: [wilson-1990, frankl-2000]
  - id: salisbury-cathedral
    title: { en: Salisbury Cathedral, uk: Солсберійський собор }
    date: { en: 1220–1258, uk: 1220–1258 }
    country: GB
    kind: gothic-church
    backdrop: hills
    lat: 51.06472
    lng: -1.79750
    role:
      en: >-
        Tired of sharing a dry, windy hilltop with a royal garrison, the clergy of Old Sarum moved to the water meadows
        and started again. Salisbury was begun in 1220, the same year as Amiens, and the two show how far the countries
        had parted. The English church is long and low, with two transepts, a square east end and plain lancet windows,
        and it stands among lawns. Its main body took only 38 years. Early in the next century a tower and spire were
        added, reaching 123 metres and loading some 6,500 tonnes on piers never meant for them.
      uk: >-
        Духівництву Старого Сарума набридло ділити безводний вітряний пагорб із королівською залогою, тож воно
        перебралося на заплавні луки й почало все спочатку. Солсберійський собор заклали 1220 року, водночас з
        Ам’єнським, і ця пара показує, як далеко розійшлися дві країни. Англійський храм довгий і невисокий, має два
        трансепти, прямокутне східне завершення й прості ланцетні вікна, а стоїть посеред моріжка. Основний об’єм звели
        лише за 38 років. На початку наступного століття додали вежу зі шпилем заввишки 123 метри, і на стовпи, не
        розраховані на таку вагу, лягло близько 6500 тонн.
    lookFor:
      en: >-
        Stand at the foot of a crossing pier and sight straight up it to see the bend caused by the spire.
      uk: >-
        Станьте впритул до стовпа середохрестя й погляньте вздовж нього вгору: видно, як він вигнувся під вагою шпиля.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Salisbury Cathedral”'
        url: https://en.wikipedia.org/wiki/Salisbury_Cathedral
    works: [wilson-1990, heyman-1995]
    images:
      - file: salisbury-cathedral.webp
        credit: Andrew Dunn
        license: CC BY-SA 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Salisbury_Cathedral.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Salisbury_Cathedral.jpg?width=1280
  - id: burgos-cathedral
    title: { en: Burgos Cathedral, uk: Бургоський собор }
    date: { en: 1221–1568, uk: 1221–1568 }
    country: ES
    kind: gothic-church
    backdrop: hills
    lat: 42.34081
    lng: -3.70447
    role:
      en: >-
        Bishop Mauricio knew France, and had crossed it to fetch a German bride for Ferdinand III of Castile. Two years
        after their wedding in the old Romanesque church, king and bishop laid the first stone of a new one, in 1221,
        with an interior that borrows from Bourges. Burgos lay on the pilgrim road to Santiago and kept importing ideas.
        In the 15th century Juan de Colonia, a mason from the Rhineland, topped the French towers with openwork spires
        of German type. His son Simón added the Constable’s Chapel, with a star vault pierced to let in daylight.
      uk: >-
        Єпископ Маурісіо добре знав Францію: він перетнув її, коли їздив по німецьку наречену для Фердинанда III
        Кастильського. 1221 року, через два роки після вінчання в старому романському храмі, король і єпископ заклали
        новий, інтер’єр якого багато запозичив у Буржа. Бургос лежав на прочанському шляху до Сантьяго й далі переймав
        чужі ідеї. У XV столітті Хуан де Колонія, майстер з берегів Рейну, увінчав французькі вежі ажурними шпилями
        німецького зразка. Його син Симон прибудував каплицю Коннетабля із зірчастим склепінням, крізь яке проходить
        денне світло.
    lookFor:
      en: >-
        Stand by the plain slab over El Cid and his wife Jimena, and look up into the glazed star of the crossing
        lantern, rebuilt after its predecessor fell in 1539.
      uk: >-
        Станьте біля простої плити над похованням Сіда та його дружини Хімени й погляньте на засклену зірку ліхтаря над
        середохрестям, зведеного замість попереднього, що впав 1539 року.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Burgos Cathedral”'
        url: https://whc.unesco.org/en/list/316
      - kind: secondary
        citation: 'Wikipedia contributors, “Burgos Cathedral”'
        url: https://en.wikipedia.org/wiki/Burgos_Cathedral
    works: [wilson-1990, frankl-2000]
    images:
      - file: burgos-cathedral.webp
        credit: Carlos Delgado
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Catedral_de_Santa_Mar%C3%ADa_de_Burgos_-_03.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Catedral_de_Santa_Mar%C3%ADa_de_Burgos_-_03.jpg?width=1280
  - id: naumburg-cathedral
    title: { en: Naumburg Cathedral, uk: Наумбурзький собор }
    date: { en: 13th century, uk: XIII ст. }
    country: DE
    kind: gothic-church
    backdrop: hills
    lat: 51.15472
    lng: 11.80389
    role:
      en: >-
        Gothic spread on foot, with teams of craftsmen walking from one job to the next. One such workshop can be traced
        by its style from Reims, through Mainz, to this small bishopric on the Saale, where in the 1240s it added a west
        choir. Around the walls, where saints would be expected, stand twelve life-size statues of the nobles who had
        endowed the church two centuries before. Nobody knew what they had looked like, so the sculptor invented
        characters: wary, sullen, amused. Even the leaves on the capitals are observed closely enough for botanists to
        name the species.
      uk: >-
        Готика ширилася пішки, разом з артілями, що переходили від одного замовлення до іншого. Шлях однієї з них можна
        простежити за стилем від Реймса через Майнц до цього невеликого єпископства на Заале, де в 1240-х роках вона
        прибудувала західний хор. Уздовж стін, на місці, що належало б святим, стоять у повний зріст дванадцять статуй
        вельмож, які обдарували храм двома століттями раніше. Який вони мали вигляд, ніхто не знав, тож скульптор
        вигадав характери: сторожкі, похмурі, усміхнені. Навіть листя на капітелях відтворено так точно, що ботаніки
        розпізнають види.
    lookFor:
      en: >-
        Find Uta, drawing the collar of her cloak across her cheek, and the smiling Reglindis opposite her.
      uk: >-
        Знайдіть Уту, яка затуляє щоку коміром плаща, та усміхнену Регелінду навпроти неї.
    uncertainty:
      level: uncertain
      note:
        en: >-
          No document names the “Naumburg Master”. His career is inferred from style, and the work may be that of
          several sculptors.
        uk: >-
          Жоден документ не називає імені «Наумбурзького майстра». Його шлях відтворюють за стилем, а самі твори можуть
          належати кільком скульпторам.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Naumburg Cathedral”'
        url: https://whc.unesco.org/en/list/1470
      - kind: secondary
        citation: 'Wikipedia contributors, “Naumburg Cathedral”'
        url: https://en.wikipedia.org/wiki/Naumburg_Cathedral
    works: [frankl-2000]
    images:
      - file: naumburg-cathedral.webp
        credit: Michielverbeek
        license: CC BY-SA 3.0 de
        sourceUrl: https://commons.wikimedia.org/wiki/File:Naumburg%2C_Naumburger_Dom_Sankt_Peter_und_Paul_Dm09483830_IMG_7130_2025-05-13_08.58.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Naumburg%2C_Naumburger_Dom_Sankt_Peter_und_Paul_Dm09483830_IMG_7130_2025-05-13_08.58.jpg?width=1280
  - id: strasbourg-cathedral
    title: { en: Strasbourg Cathedral, uk: Страсбурзький собор }
    date: { en: 1176–1439, uk: 1176–1439 }
    country: FR
    kind: gothic-church
    backdrop: hills
    lat: 48.58189
    lng: 7.75106
    role:
      en: >-
        Strasbourg’s citizens defeated their bishop in battle in 1262 and soon took over his building works as well. The
        west front, begun in 1277, was designed on large sheets of parchment, some of which survive; drawings now let a
        project outlast its author. Master Erwin and his successors set a screen of thin pink sandstone tracery in front
        of the wall, like the strings of a harp. The city kept building upwards until Johannes Hültz finished one spire,
        142 metres high, in 1439. It never got its twin. From 1647 to 1874 the cathedral was the tallest building in the
        world.
      uk: >-
        1262 року страсбурзькі містяни розбили свого єпископа в бою, а невдовзі перебрали на себе і його будівництво.
        Західний фасад, розпочатий 1277 року, проєктували на великих аркушах пергаменту, і деякі з них збереглися:
        завдяки кресленням задум тепер міг пережити автора. Майстер Ервін і його наступники натягнули перед стіною, мов
        струни арфи, тонке мереживо з рожевого пісковику. Місто будувало дедалі вище, аж поки 1439 року Йоганнес Гюльц
        завершив один шпиль заввишки 142 метри. Другого так і не звели. Від 1647 до 1874 року це була найвища споруда
        світу.
    lookFor:
      en: >-
        Look at the west front from one side to see the gap between the tracery and the wall behind it.
      uk: >-
        Погляньте на західний фасад збоку, щоб побачити проміжок між кам’яним мереживом і стіною.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Strasbourg, Grande-Île and Neustadt”'
        url: https://whc.unesco.org/en/list/495
      - kind: secondary
        citation: 'Wikipedia contributors, “Strasbourg Cathedral”'
        url: https://en.wikipedia.org/wiki/Strasbourg_Cathedral
    works: [wilson-1990, frankl-2000]
    images:
      - file: strasbourg-cathedral.webp
        credit: Dietmar Rabich
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Stra%C3%9Fburg_%28Frankreich%29%2C_M%C3%BCnster_--_2025_--_8366.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Stra%C3%9Fburg_%28Frankreich%29%2C_M%C3%BCnster_--_2025_--_8366.jpg?width=1280
  - id: st-stephens-cathedral-vienna
    title: { en: St Stephen’s Cathedral, uk: Собор Святого Стефана }
    locality: { en: Vienna, uk: Відень }
    date: { en: 1304–1511, uk: 1304–1511 }
    country: AT
    kind: gothic-church
    backdrop: hills
    lat: 48.20843
    lng: 16.37326
    role:
      en: >-
        Vienna had no bishop when Duke Rudolf IV began enlarging its parish church in 1359. He was competing with his
        father-in-law, the emperor Charles IV in Prague, and built as though the cathedral already existed; the title
        followed in 1469. The nave is of the central European kind, with aisles nearly as high as the middle and one
        enormous roof over all three. Most of the effort went into the south tower, which tapers without a break to 136
        metres and was finished in 1433. Work on its northern partner stopped in 1511, at about half the height.
      uk: >-
        Коли 1359 року герцог Рудольф IV узявся розбудовувати віденську парафіяльну церкву, свого єпископа місто не
        мало. Герцог змагався з тестем, імператором Карлом IV у Празі, і будував так, ніби це вже собор; сам статус
        надали 1469 року. Храм належить до центральноєвропейського типу: бічні нави майже такі самі заввишки, як
        середня, і всі три вкриває один величезний дах. Найбільше сил пішло на південну вежу, що плавно звужується до
        висоти 136 метрів; її завершили 1433 року. Північну покинули 1511-го, довівши приблизно до половини.
    lookFor:
      en: >-
        Under the pulpit stairs, find the sculptor leaning out of a stone window with his compasses in his hand.
      uk: >-
        Під сходами кафедри знайдіть скульптора, який визирає з кам’яного віконця з циркулем у руці.
    reconstruction:
      en: >-
        Fire in April 1945 destroyed the timber roof and brought down choir vaults. They were rebuilt by 1952, with the
        patterned tiles laid on a steel frame.
      uk: >-
        Пожежа у квітні 1945 року знищила дерев’яний дах і обвалила склепіння хору. Їх відбудували до 1952 року,
        поклавши візерунчасту черепицю на сталевий каркас.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Vienna”'
        url: https://whc.unesco.org/en/list/1033
      - kind: secondary
        citation: 'Wikipedia contributors, “St. Stephen’s Cathedral, Vienna”'
        url: https://en.wikipedia.org/wiki/St._Stephen%27s_Cathedral,_Vienna
    works: [frankl-2000, wilson-1990]
    images:
      - file: st-stephens-cathedral-vienna.webp
        credit: TCsongor
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:St_Stephen%27s_Cathedral_at_night.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/St_Stephen%27s_Cathedral_at_night.jpg?width=1280
  - id: st-vitus-cathedral-prague
    title: { en: St Vitus Cathedral, uk: Собор Святого Віта }
    locality: { en: Prague, uk: Прага }
    date: { en: 1344–1929, uk: 1344–1929 }
    country: CZ
    kind: gothic-church
    backdrop: hills
    lat: 50.09083
    lng: 14.40056
    role:
      en: >-
        The future emperor Charles IV, brought up at the French court, hired Matthias of Arras in 1344 to give Prague a
        correct French cathedral. After Matthias died, the job went to Peter Parler, a Swabian aged about 23, who had
        other ideas. He spread a net of ribs across the choir so that the bays run together, hung a keystone in mid-air
        in the sacristy, and set the course of late Gothic in central Europe. The Hussite wars halted work in 1419. For
        over four centuries the church ended at a temporary wall; the neo-Gothic nave and west towers were completed in
        1929.
      uk: >-
        Майбутній імператор Карл IV, вихований при французькому дворі, 1344 року найняв Матьє з Арраса, щоб Прага
        дістала взірцевий французький собор. Після смерті Матьє роботу доручили швабові Петеру Парлержу, який мав років
        двадцять три й власні задуми. Він накинув на хор сітку нервюр, що зливає прогони в одне ціле, підвісив у ризниці
        замковий камінь просто в повітрі й визначив шлях пізньої готики в Центральній Європі. 1419 року будівництво
        спинили гуситські війни. Понад чотири століття храм закінчувався тимчасовою стіною; неоготичну наву із західними
        вежами завершили 1929 року.
    lookFor:
      en: >-
        From the crossing, compare the vaults: Parler’s net lies to the east, and its continuation to the west is five
        centuries younger.
      uk: >-
        Із середохрестя порівняйте склепіння: на схід тягнеться сітка Парлержа, а на захід її продовження, молодше на
        п’ять століть.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Prague”'
        url: https://whc.unesco.org/en/list/616
      - kind: secondary
        citation: 'Wikipedia contributors, “St. Vitus Cathedral”'
        url: https://en.wikipedia.org/wiki/St._Vitus_Cathedral
    works: [wilson-1990, frankl-2000]
  - id: milan-cathedral
    title: { en: Milan Cathedral, uk: Міланський собор }
    date: { en: from 1386, uk: з 1386 }
    country: IT
    kind: gothic-church
    backdrop: mountains
    lat: 45.46397
    lng: 9.19058
    role:
      en: >-
        Milan began a vast northern-style cathedral in 1386, and only afterwards asked how high it should go and whether
        it would stand. Gian Galeazzo Visconti granted marble from Candoglia; the building committee called in French
        and German experts, quarrelled with them and sent them home. The minutes survive, a rare record of how Gothic
        masons reasoned. In 1400 the Parisian Jean Mignot predicted ruin and told the locals that craft without science
        is nothing. They largely ignored him, and it stood. The façade was finished on Napoleon’s orders, and the last
        bronze door was hung in 1965.
      uk: >-
        1386 року Мілан заклав величезний собор на північний лад і лише потім замислився, якої він має бути висоти та чи
        встоїть. Джан Галеаццо Вісконті надав мармур із Кандольї; будівельна рада запрошувала французьких і німецьких
        знавців, сварилася з ними й відсилала додому. Протоколи збереглися, і це рідкісне свідчення того, як міркували
        готичні майстри. 1400 року парижанин Жан Міньйо напророкував обвал і заявив міланцям, що ремесло без науки —
        ніщо. На нього майже не зважили, а собор устояв. Фасад завершили за наказом Наполеона, останні бронзові двері
        навісили 1965 року.
    lookFor:
      en: >-
        Go up to the roof and walk through the flying buttresses, where fresh pink blocks show how the marble is
        continually replaced.
      uk: >-
        Підніміться на дах і пройдіть під аркбутанами: свіжі рожеві блоки показують, що мармур тут замінюють
        безперервно.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Milan Cathedral”'
        url: https://en.wikipedia.org/wiki/Milan_Cathedral
    works: [frankl-2000, heyman-1995]
    images:
      - file: milan-cathedral.webp
        credit: Jakub Hałun
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:20110724_Milan_Cathedral_5260.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/20110724_Milan_Cathedral_5260.jpg?width=1280
  - id: cologne-cathedral
    title: { en: Cologne Cathedral, uk: Кельнський собор }
    date: { en: 1248–1880, uk: 1248–1880 }
    country: DE
    kind: gothic-church
    backdrop: hills
    lat: 50.94139
    lng: 6.95833
    role:
      en: >-
        Master Gerhard began Cologne in 1248 as an improved Amiens, to house the relics of the Three Kings. The choir
        was consecrated in 1322, but in the 16th century work petered out, and a wooden crane stood on the stump of the
        south tower for more than four centuries. Then, in 1814 and 1816, the two halves of the medieval drawing for the
        façade turned up in Darmstadt and Paris. Finishing the cathedral became a German national cause, backed by
        Prussia’s Protestant king and a lottery. In 1880 the spires reached 157 metres, briefly the tallest structure in
        the world.
      uk: >-
        Майстер Герхард заклав Кельнський собор 1248 року як удосконалений Ам’єнський, щоб зберігати в ньому мощі Трьох
        царів. Хор освятили 1322 року, але в XVI столітті роботи завмерли, і дерев’яний кран простояв на недобудованій
        південній вежі понад чотири століття. А в 1814 і 1816 роках в Дармштадті й Парижі знайшлися дві половини
        середньовічного креслення фасаду. Добудова стала німецькою національною справою, яку підтримали прусський
        король-протестант і лотерея. 1880 року шпилі сягнули 157 метрів, і собор ненадовго став найвищою спорудою світу.
    lookFor:
      en: >-
        Walk from the 19th-century nave to the golden shrine in the medieval choir, and try to spot where one age gives
        way to the other.
      uk: >-
        Пройдіть від нави XIX століття до золотої раки в середньовічному хорі й спробуйте помітити, де одна доба
        переходить в іншу.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Cologne Cathedral”'
        url: https://whc.unesco.org/en/list/292
      - kind: secondary
        citation: 'Wikipedia contributors, “Cologne Cathedral”'
        url: https://en.wikipedia.org/wiki/Cologne_Cathedral
    works: [wilson-1990, frankl-2000]
    images:
      - file: cologne-cathedral.webp
        credit: Jörg Braukmann
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Dom_%28Deutzer_Br%C3%BCcke%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Dom_%28Deutzer_Br%C3%BCcke%29.jpg?width=1280
