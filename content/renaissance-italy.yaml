# yaml-language-server: $schema=./collection.schema.json
id: renaissance-italy
order: 20
tier: premium
title: { en: Renaissance Italy, uk: Італія доби Відродження }
era: { en: 1300–1610, uk: 1300–1610 }
region: { en: Italy and the Vatican, uk: Італія та Ватикан }
hue: 22
cover: florence-cathedral
intro:
  en: >-
    The Renaissance was paid for by people with something to prove: a moneylender’s son, a banker without a title,
    mercenary captains, popes in a hurry. Italy was a patchwork of rival states with Roman ruins underfoot, and reviving
    antiquity became the way to outdo the neighbours. Painters learned to give bodies weight and rooms depth. Builders
    measured broken temples and tried to surpass them. In three centuries the hired craftsman turned into the famous
    artist, able to keep a prince waiting. This journey visits works that are still where they were made, and asks at
    each who wanted it and why.
  uk: >-
    За Відродження платили люди, яким було що доводити: син лихваря, банкір без титулу, ватажки найманців, папи, яким
    бракувало часу. Італія була мозаїкою держав-суперниць із римськими руїнами під ногами, і воскрешати античність стало
    способом перевершити сусіда. Малярі навчилися надавати тілам ваги, а кімнатам глибини. Будівничі обміряли зруйновані
    храми й пробували їх затьмарити. За три століття найманий ремісник став уславленим митцем, який міг змусити князя
    чекати. Ця подорож веде до творів, що залишилися там, де їх створили, і біля кожного запитує, кому й навіщо він був
    потрібен.
chapters:
  - id: from-giotto-to-the-medici
    title: { en: From Giotto to the Medici, uk: Від Джотто до Медічі }
    summary:
      en: >-
        Merchants and guilds, anxious for their souls and their standing, pay for a new way of painting and building.
      uk: >-
        Купці й цехи, дбаючи про душу та добре ім’я, оплачують новий спосіб малювати й будувати.
    places:
      - scrovegni-chapel
      - florence-cathedral
      - ospedale-degli-innocenti
      - brancacci-chapel
      - pazzi-chapel
      - palazzo-medici-riccardi
  - id: princes-and-ideal-cities
    title: { en: Princes and ideal cities, uk: Князі та ідеальні міста }
    summary:
      en: >-
        Rulers of small states, several of them soldiers for hire, discover that an architect or a painter can bring
        more fame than a victory.
      uk: >-
        Володарі малих держав, нерідко наймані полководці, виявляють, що архітектор чи маляр може дати більше слави, ніж
        перемога.
    places:
      - tempio-malatestiano
      - palazzo-piccolomini-pienza
      - ducal-palace-urbino
      - ducal-palace-mantua
      - castello-estense-ferrara
      - santa-maria-delle-grazie-milan
  - id: the-rome-of-popes-and-cardinals
    title: { en: The Rome of popes and cardinals, uk: Рим пап і кардиналів }
    summary:
      en: >-
        After 1500 the best artists are summoned to Rome, to work on the scale of the emperors.
      uk: >-
        Після 1500 року найкращих митців кличуть до Рима працювати з імператорським розмахом.
    places: [tempietto-bramante, sistine-chapel, st-peters-basilica-vatican, villa-d-este-tivoli]
  - id: mannerists-and-palladio
    title: { en: Mannerists and Palladio, uk: Маньєристи й Палладіо }
    summary:
      en: >-
        With the classical rules mastered, some artists bend them for effect. In the Veneto, Palladio turns them into a
        system that the world can copy.
      uk: >-
        Опанувавши класичні правила, митці починають порушувати їх задля ефекту. А у Венето Палладіо складає з них
        систему, яку зможе наслідувати весь світ.
    places: [sacro-bosco-bomarzo, ponte-santa-trinita, san-giorgio-maggiore-venice, villa-la-rotonda]
bibliography:
  vasari-1550:
    kind: primary
    citation: 'Giorgio Vasari, Lives of the Most Excellent Painters, Sculptors, and Architects (1550)'
  palladio-1570:
    kind: primary
    citation: 'Andrea Palladio, I quattro libri dell’architettura (1570)'
  hartt-2010:
    kind: secondary
    citation: 'Frederick Hartt and David G. Wilkins, History of Italian Renaissance Art, 7th ed. (Pearson, 2010)'
  murray-1986:
    kind: secondary
    citation: 'Peter Murray, The Architecture of the Italian Renaissance (Thames & Hudson, 1986)'
  wittkower-1949:
    kind: secondary
    citation: 'Rudolf Wittkower, Architectural Principles in the Age of Humanism (Warburg Institute, 1949)'
  baxandall-1972:
    kind: secondary
    citation: 'Michael Baxandall, Painting and Experience in Fifteenth-Century Italy (Oxford University Press, 1972)'
places:
  - id: scrovegni-chapel
    title: { en: Scrovegni Chapel, uk: Каплиця Скровеньї }
    locality: { en: Padua, uk: Падуя }
    date: { en: 1303–1305, uk: 1303–1305 }
    country: IT
    kind: basilica
    backdrop: hills
    lat: 45.41182
    lng: 11.87954
    role:
      en: >-
        Enrico Scrovegni’s father was a moneylender so notorious that Dante placed him in hell. The son, in the same
        business, built a chapel beside his palace and hired Giotto to paint all of it. In nearly forty scenes from the
        lives of Mary and Christ, finished about 1305, sacred figures have bulk, stand on solid ground and look one
        another in the eye. Some turn their backs on us, as people in a real crowd do. A century would pass before
        painters fully took up the challenge, and when they did they named Giotto as their starting point.
      uk: >-
        Батько Енріко Скровеньї був таким горезвісним лихварем, що Данте помістив його в пеклі. Син, теж лихвар,
        збудував біля свого палацу каплицю й найняв Джотто розписати її всю. У майже сорока сценах із життя Марії та
        Христа, завершених близько 1305 року, священні постаті мають об’єм, стоять на твердій землі й дивляться одна
        одній у вічі. Дехто повернувся до нас спиною, як у справжньому натовпі. Мине століття, перш ніж малярі сповна
        приймуть цей виклик, і тоді вони назвуть Джотто своїм предтечею.
    lookFor:
      en: >-
        In the Kiss of Judas, follow the sweep of the yellow cloak to the two faces, motionless amid the torches and
        clubs.
      uk: >-
        У «Поцілунку Юди» простежте за помахом жовтого плаща до двох облич, непорушних серед смолоскипів і кийків.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Advance booking is required. Visits last about 15 minutes, after a wait in a climate-controlled room.
        uk: >-
          Потрібне попереднє бронювання. Огляд триває близько 15 хвилин, а перед ним треба зачекати в залі для
          вирівнювання мікроклімату.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Padua’s fourteenth-century fresco cycles”'
        url: https://whc.unesco.org/en/list/1623
      - kind: secondary
        citation: 'Wikipedia contributors, “Scrovegni Chapel”'
        url: https://en.wikipedia.org/wiki/Scrovegni_Chapel
    works: [hartt-2010]
    images:
      - file: scrovegni-chapel.webp
        credit: Zairon
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Padova_Cappella_degli_Scrovegni_Innen_Langhaus_Ost_1.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Padova_Cappella_degli_Scrovegni_Innen_Langhaus_Ost_1.jpg?width=1280
  - id: florence-cathedral
    title: { en: Florence Cathedral, uk: Флорентійський собор }
    date: { en: 'dome, 1420–1436', uk: купол 1420–1436 }
    country: IT
    kind: renaissance-church
    backdrop: hills
    lat: 43.77306
    lng: 11.25694
    role:
      en: >-
        In 1367 Florence committed itself to a dome about 45 metres wide, trusting that someone would discover how to
        build it. Fifty years later the hole was still open, too broad and high for any timber framework. Filippo
        Brunelleschi, a goldsmith by training, proposed to do without one. He raised two shells, one inside the other,
        in self-supporting rings of brick laid herringbone fashion, and invented an ox-driven hoist to lift the
        materials. The dome was closed in 1436. Leon Battista Alberti saw in it proof that the living could do things
        unknown even to the ancients.
      uk: >-
        1367 року Флоренція ухвалила звести купол завширшки близько 45 метрів, сподіваючись, що хтось колись вигадає, як
        це зробити. Через пів століття отвір досі зяяв, заширокий і зависокий для будь-яких дерев’яних кружал. Філіппо
        Брунеллескі, за фахом золотар, запропонував обійтися без них. Він вимурував дві оболонки, одну в одній,
        самонесними кільцями з цегли, покладеної «ялинкою», а для матеріалів винайшов підіймач, який крутили воли. Купол
        замкнули 1436 року. Леон Баттіста Альберті побачив у ньому доказ того, що сучасникам під силу речі, невідомі
        навіть античним майстрам.
    lookFor:
      en: >-
        On the stairs between the two shells, look for the upright bricks that climb through the courses in a
        herringbone pattern.
      uk: >-
        На сходах між двома оболонками пошукайте поставлені сторч цеглини, що «ялинкою» підіймаються крізь ряди
        мурування.
    uncertainty:
      level: disputed
      note:
        en: >-
          Brunelleschi left no drawings of his method. How he controlled the curve and the angle of the bricks is still
          debated.
        uk: >-
          Брунеллескі не залишив креслень свого методу. Про те, як він вивіряв кривину купола й нахил цеглин,
          сперечаються досі.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Climbing the dome needs a timed reservation; there are 463 steps and no lift.
        uk: >-
          Підйом на купол бронюють на визначений час; нагору ведуть 463 сходинки, ліфта немає.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Florence”'
        url: https://whc.unesco.org/en/list/174
      - kind: secondary
        citation: 'Wikipedia contributors, “Florence Cathedral”'
        url: https://en.wikipedia.org/wiki/Florence_Cathedral
    works: [vasari-1550, murray-1986]
    images:
      - file: florence-cathedral.webp
        credit: Dllu
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Florence_Cathedral_seen_from_Piazzale_Michelangelo_night_dllu.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Florence_Cathedral_seen_from_Piazzale_Michelangelo_night_dllu.jpg?width=1280
  - id: ospedale-degli-innocenti
    title: { en: Ospedale degli Innocenti, uk: Оспедале дельї Інноченті }
    locality: { en: Florence, uk: Флоренція }
    date: { en: 1419–1445, uk: 1419–1445 }
    country: IT
    kind: palace
    backdrop: hills
    lat: 43.77631
    lng: 11.26116
    role:
      en: >-
        The building usually called the first of the Renaissance was a home for abandoned babies. The silk guild
        commissioned it in 1419 from Brunelleschi, one of its own members. Hospitals had long had porches, but he made
        this one from Corinthian columns and semicircular arches, governed by a single measure: the height of a column
        sets the width and depth of each bay. Grey stone draws the geometry on pale plaster. Later architects repeated
        the arcade on two more sides of the square. The first child, a girl named Agata Smeralda, was taken in on 5
        February 1445.
      uk: >-
        Будівля, яку зазвичай називають першою ренесансною, була притулком для покинутих немовлят. 1419 року цех
        шовківників замовив її Брунеллескі, який сам до нього належав. Шпиталі здавна мали галереї, але цю він склав із
        коринфських колон і півциркульних арок, підпорядкованих одній мірі: висота колони задає ширину й глибину кожного
        прогону. Сірий камінь креслить цю геометрію на світлому тиньку. Пізніші архітектори повторили аркаду ще з двох
        боків площі. Першу дитину, дівчинку, яку назвали Агатою Смеральдою, прийняли 5 лютого 1445 року.
    lookFor:
      en: >-
        Between the arches, compare the swaddled infants on blue roundels, added by Andrea della Robbia in 1487.
      uk: >-
        Порівняйте сповитих немовлят на блакитних медальйонах між арками, які 1487 року додав Андреа делла Роббіа.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Florence”'
        url: https://whc.unesco.org/en/list/174
      - kind: secondary
        citation: 'Wikipedia contributors, “Ospedale degli Innocenti”'
        url: https://en.wikipedia.org/wiki/Ospedale_degli_Innocenti
    works: [murray-1986, hartt-2010]
  - id: brancacci-chapel
    title: { en: Brancacci Chapel, uk: Каплиця Бранкаччі }
    locality: { en: Florence, uk: Флоренція }
    date: { en: c. 1424–1485, uk: бл. 1424–1485 }
    country: IT
    kind: basilica
    backdrop: hills
    lat: 43.76845
    lng: 11.24403
    role:
      en: >-
        About 1424 two painters began the life of St Peter in a silk merchant’s family chapel in the Carmine church.
        Masolino was graceful and established. His partner Masaccio, in his early twenties, applied Brunelleschi’s new
        perspective and lit his heavy, grave figures from the direction of the chapel’s real window, so that they cast
        shadows. He died in Rome in 1428, and Filippino Lippi completed the walls in the 1480s. The chapel became the
        city’s drawing school. Vasari lists the artists who came to copy here, among them the young Michelangelo, whose
        nose was broken by a fellow student.
      uk: >-
        Близько 1424 року двоє малярів почали розписувати сценами із житія святого Петра родинну каплицю торговця шовком
        у церкві кармелітів. Мазоліно був витонченим і вже визнаним майстром. Його напарник Мазаччо, якому щойно минуло
        двадцять, застосував нову перспективу Брунеллескі й освітив свої важкі, поважні постаті з боку справжнього
        вікна, тож вони відкидають тіні. 1428 року він помер у Римі, а розписи в 1480-х завершив Філіппіно Ліппі.
        Каплиця стала школою рисунка для всього міста. Вазарі перелічує митців, які приходили сюди копіювати; серед них
        юний Мікеланджело, якому товариш у навчанні зламав носа.
    lookFor:
      en: >-
        At the entrance, compare Masolino’s calm Adam and Eve on the right with Masaccio’s howling pair on the left.
      uk: >-
        При вході порівняйте спокійних Адама і Єву Мазоліно праворуч з охопленою розпачем парою Мазаччо ліворуч.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Entry is through the cloister, in limited timed groups; book ahead.
        uk: >-
          Вхід через монастирський дворик, невеликими групами у визначений час; бронюйте заздалегідь.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Florence”'
        url: https://whc.unesco.org/en/list/174
      - kind: secondary
        citation: 'Wikipedia contributors, “Brancacci Chapel”'
        url: https://en.wikipedia.org/wiki/Brancacci_Chapel
    works: [vasari-1550, baxandall-1972]
  - id: pazzi-chapel
    title: { en: Pazzi Chapel, uk: Каплиця Пацці }
    locality: { en: Florence, uk: Флоренція }
    date: { en: c. 1442–1478, uk: бл. 1442–1478 }
    country: IT
    kind: renaissance-church
    backdrop: hills
    lat: 43.76801
    lng: 11.26299
    role:
      en: >-
        The banker Andrea de’ Pazzi gave the friars of Santa Croce a chapter house that would double as his family’s
        chapel, and answer the sacristy Brunelleschi had built for the Medici. It is the Florentine manner at its
        purest: circles, squares and half-circles outlined in grey stone on white, with colour almost confined to glazed
        roundels from the della Robbia workshop. The rivalry did not stay architectural. In 1478 the Pazzi and their
        allies murdered Giuliano de’ Medici during Mass in the cathedral. The Pazzi men were hanged, jailed or exiled,
        and the porch was never finished.
      uk: >-
        Банкір Андреа де Пацці подарував ченцям Санта-Кроче залу капітулу, яка мала бути водночас його родинною каплицею
        та відповіддю на ризницю, збудовану Брунеллескі для Медічі. Це флорентійська манера в найчистішому вигляді:
        кола, квадрати й півкола, обведені сірим каменем на білому, а колір зосереджено в полив’яних медальйонах із
        майстерні делла Роббіа. Архітектурою суперництво не обмежилося. 1478 року Пацці зі спільниками вбили Джуліано
        Медічі під час меси в соборі. Чоловіків із роду Пацці повісили, ув’язнили або вигнали, а портик так і лишився
        недобудованим.
    lookFor:
      en: >-
        Look into the little dome over the altar, painted with the constellations as they stood on one particular day.
      uk: >-
        Зазирніть у малий купол над вівтарем, де сузір’я намальовано так, як вони стояли одного певного дня.
    uncertainty:
      level: disputed
      note:
        en: >-
          The design is traditionally Brunelleschi’s, but no contemporary document says so, and most was built after his
          death in 1446. Michelozzo has been proposed instead.
        uk: >-
          Проєкт традиційно приписують Брунеллескі, але тогочасні документи цього не підтверджують, а більшу частину
          звели після його смерті 1446 року. Автором називають також Мікелоццо.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Florence”'
        url: https://whc.unesco.org/en/list/174
      - kind: secondary
        citation: 'Wikipedia contributors, “Pazzi Chapel”'
        url: https://en.wikipedia.org/wiki/Pazzi_Chapel
    works: [murray-1986, hartt-2010]
  - id: palazzo-medici-riccardi
    title: { en: Palazzo Medici Riccardi, uk: Палаццо Медічі-Ріккарді }
    locality: { en: Florence, uk: Флоренція }
    date: { en: c. 1444–1460, uk: бл. 1444–1460 }
    country: IT
    kind: palace
    backdrop: hills
    lat: 43.77529
    lng: 11.25599
    role:
      en: >-
        Cosimo de’ Medici ran Florence while claiming to be a private citizen, and his house had to say both things. The
        story goes that he rejected a design by Brunelleschi as likely to provoke envy. Michelozzo gave him a block that
        grows smoother as it rises, from rough-hewn stone to a huge classical cornice, around an arcaded courtyard where
        Donatello’s bronze David stood. Rich Florentines imitated it for the rest of the century. Modesty stopped at the
        door of the chapel, where in 1459 Benozzo Gozzoli painted the family riding in the glittering train of the Magi.
      uk: >-
        Козімо Медічі правив Флоренцією, удаючи приватну особу, і його дім мав засвідчувати водночас і владу, і
        скромність. Переказують, що проєкт Брунеллескі він відхилив, аби не будити заздрощів. Мікелоццо звів для нього
        будівлю, що догори стає дедалі гладшою, від грубо тесаного каменю до величезного класичного карниза; у дворі з
        аркадами стояв бронзовий «Давид» Донателло. Заможні флорентійці наслідували цей палац до кінця століття.
        Скромність закінчувалася на порозі каплиці, де 1459 року Беноццо Гоццолі зобразив родину верхи в пишному почті
        волхвів.
    lookFor:
      en: >-
        In the chapel’s procession, find old Cosimo on a brown mule, and behind him the painter, with his name on his
        red cap.
      uk: >-
        У процесії на стіні каплиці знайдіть старого Козімо на гнідому мулі, а позаду самого маляра з підписом на
        червоній шапці.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Florence”'
        url: https://whc.unesco.org/en/list/174
      - kind: secondary
        citation: 'Wikipedia contributors, “Palazzo Medici Riccardi”'
        url: https://en.wikipedia.org/wiki/Palazzo_Medici_Riccardi
    works: [murray-1986, hartt-2010]
    images:
      - file: palazzo-medici-riccardi.jpg
        credit: Sailko
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Palazzo_Medici_Riccardi.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Palazzo_Medici_Riccardi.JPG?width=1280
  - id: tempio-malatestiano
    title: { en: Tempio Malatestiano, uk: Темпіо Малатестіано }
    locality: { en: Rimini, uk: Ріміні }
    date: { en: c. 1447–1461, uk: бл. 1447–1461 }
    country: IT
    kind: basilica
    backdrop: coast
    lat: 44.05995
    lng: 12.57028
    role:
      en: >-
        Sigismondo Malatesta, lord of Rimini and a general for hire, turned the town’s Franciscan church into a monument
        to himself and his mistress, later wife, Isotta. The scholar Leon Battista Alberti, directing largely by letter,
        wrapped the Gothic brick in white stone. He based the front on Rimini’s Arch of Augustus, the first time a Roman
        triumphal arch had served as the model for a church façade. Pope Pius II, Sigismondo’s enemy, called the place a
        temple for demon worshippers and publicly consigned its patron to hell. The money ran out with the upper storey
        unfinished and the dome not begun.
      uk: >-
        Сіджизмондо Малатеста, володар Ріміні й найманий полководець, перетворив міську францисканську церкву на
        пам’ятник собі та своїй коханій, а згодом дружині Ізотті. Учений Леон Баттіста Альберті, керуючи роботами
        переважно листовно, одягнув готичну цеглу в білий камінь. За взірець він узяв тутешню арку Августа, і так
        римська тріумфальна арка вперше стала зразком для церковного фасаду. Папа Пій II, ворог Сіджизмондо, назвав храм
        капищем демонів, а його фундатора привселюдно прирік на пекло. Коли скінчилися гроші, горішній ярус стояв
        недобудований, а купол іще й не починали.
    lookFor:
      en: >-
        Count the Malatesta elephants inside, and the entwined letters S and I that look like a dollar sign.
      uk: >-
        Порахуйте всередині геральдичних слонів Малатести й переплетені літери S та I, схожі на знак долара.
    reconstruction:
      en: >-
        Bombing in 1943–1944 wrecked the roof and apse. They were rebuilt by 1950, and the displaced stone casing was
        taken down and reset block by block.
      uk: >-
        Бомбардування 1943–1944 років зруйнували дах і апсиду. До 1950 року їх відбудували, а зсунуте кам’яне
        облицювання розібрали й склали наново блок за блоком.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Tempio Malatestiano”'
        url: https://en.wikipedia.org/wiki/Tempio_Malatestiano
    works: [wittkower-1949, murray-1986]
  - id: palazzo-piccolomini-pienza
    title: { en: Palazzo Piccolomini, uk: Палаццо Пікколоміні }
    locality: { en: Pienza, uk: Пієнца }
    date: { en: 1459–1462, uk: 1459–1462 }
    country: IT
    kind: palace
    backdrop: hills
    lat: 43.07649
    lng: 11.67878
    role:
      en: >-
        When the humanist Aeneas Silvius Piccolomini became Pope Pius II, he rebuilt the centre of his native village,
        Corsignano, and renamed it after himself. In three years Bernardo Rossellino set a cathedral, a family palace, a
        bishop’s residence and a town hall round one small square, among the first since antiquity to be composed as a
        whole. The palace opens at the back in three tiers of loggias, built for the view of Monte Amiata. Rossellino
        spent several times his estimate. Pius records thanking him for the lie, since the true figure would have
        stopped the project.
      uk: >-
        Ставши папою Пієм II, гуманіст Еней Сильвій Пікколоміні перебудував середмістя рідного Корсіньяно й назвав його
        на свою честь. За три роки Бернардо Росселліно розмістив собор, родовий палац, резиденцію єпископа й ратушу
        довкола невеликої площі, однієї з перших від часів античності, задуманих як єдине ціле. З тилу палац
        розкривається трьома ярусами лоджій, збудованих заради краєвиду на гору Аміата. Росселліно перевищив кошторис у
        кілька разів. Пій пише, що подякував йому за брехню, бо, знаючи справжню суму, нізащо не почав би будувати.
    lookFor:
      en: >-
        Stand at the town hall and notice how the palaces splay apart, leaving a slice of countryside on each side of
        the cathedral.
      uk: >-
        Станьте біля ратуші й зауважте, як палаци розходяться врізнобіч, відкриваючи обабіч собору по смужці краєвиду.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of the City of Pienza”'
        url: https://whc.unesco.org/en/list/789
      - kind: secondary
        citation: 'Wikipedia contributors, “Palazzo Piccolomini, Pienza”'
        url: https://en.wikipedia.org/wiki/Palazzo_Piccolomini,_Pienza
      - kind: primary
        citation: 'Pius II, Commentaries, book IX'
    works: [murray-1986]
    images:
      - file: palazzo-piccolomini-pienza.webp
        credit: Oschirmer
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Pienza_Piazza_Pio_II.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Pienza_Piazza_Pio_II.JPG?width=1280
  - id: ducal-palace-urbino
    title: { en: Ducal Palace of Urbino, uk: Герцогський палац в Урбіно }
    date: { en: c. 1454–1482, uk: бл. 1454–1482 }
    country: IT
    kind: palace
    backdrop: hills
    lat: 43.72424
    lng: 12.63599
    role:
      en: >-
        Federico da Montefeltro was so effective a mercenary that states paid him merely not to fight against them. He
        spent the proceeds on a hilltop palace with little thought for defence. Luciano Laurana designed its courtyard
        and twin-turreted front, Francesco di Giorgio carried on the work, and Piero della Francesca painted for the
        court. Scribes filled the library with some nine hundred manuscripts. Raphael, son of a court painter, grew up a
        few streets away. Baldassare Castiglione set The Book of the Courtier in these rooms, and through it Urbino
        taught manners to the rest of Europe.
      uk: >-
        Федеріко да Монтефельтро був таким вправним кондотьєром, що держави платили йому вже за те, щоб він не воював
        проти них. Зароблене він витрачав на палац на пагорбі, мало дбаючи про його оборону. Лучано Лаурана спроєктував
        двір і фасад із двома вежками, Франческо ді Джорджо продовжив роботу, а П’єро делла Франческа малював для
        герцога. Переписувачі наповнили бібліотеку приблизно дев’ятьма сотнями рукописів. За кілька вулиць звідси
        зростав Рафаель, син придворного маляра. У цих покоях відбувається дія «Придворного» Бальдассаре Кастільйоне,
        книжки, з якої вся Європа вчилася урбінських манер.
    lookFor:
      en: >-
        In the duke’s tiny study, the half-open cupboards, books, lutes and armour are all flat pictures in inlaid wood.
      uk: >-
        У крихітному кабінеті герцога прочинені шафи, книжки, лютні й обладунки — лише пласкі зображення, набрані з
        дерева.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Urbino”'
        url: https://whc.unesco.org/en/list/828
      - kind: secondary
        citation: 'Wikipedia contributors, “Ducal Palace, Urbino”'
        url: https://en.wikipedia.org/wiki/Ducal_Palace,_Urbino
    works: [murray-1986, hartt-2010]
    images:
      - file: ducal-palace-urbino.webp
        credit: Mongolo1984
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Palazzo_Ducale_%28Urbino%29_05.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Palazzo_Ducale_%28Urbino%29_05.jpg?width=1280
  - id: ducal-palace-mantua
    title: { en: Ducal Palace of Mantua, uk: Герцогський палац у Мантуї }
    date: { en: 'frescoes, 1465–1474', uk: фрески 1465–1474 }
    country: IT
    kind: palace
    backdrop: coast
    lat: 45.15967
    lng: 10.79722
    role:
      en: >-
        Squeezed between Milan and Venice, the Gonzaga of Mantua competed in prestige. Marquis Ludovico coaxed Andrea
        Mantegna into his service with a salary, lodging, grain and firewood, and the painter stayed 46 years. He spent
        nine of them on one modest room in the castle tower, the Camera degli Sposi. Its walls show the family as
        visitors would have met them, with secretary, dwarf and dog, and its low ceiling appears to open to the sky. The
        Baroque domes full of foreshortened saints owe much to that joke. Around it the palace kept growing, to more
        than 500 rooms.
      uk: >-
        Затиснуті між Міланом і Венецією, мантуанські Гонзага змагалися із сусідами за престиж. Маркіз Лудовіко заманив
        на службу Андреа Мантенью платнею, житлом, зерном і дровами, і маляр залишився на 46 років. Дев’ять із них пішло
        на одну невелику кімнату в замковій вежі, Камеру дельї Спозі. На стінах родина постає такою, якою її бачили
        гості, із секретарем, карлицею та псом, а низька стеля ніби відкривається в небо. Цьому жартові чимало
        завдячують барокові куполи зі святими в стрімких ракурсах. Палац довкола розростався й далі, до понад 500
        кімнат.
    lookFor:
      en: >-
        Stand under the painted opening in the ceiling, where a heavy plant tub is balanced on a pole right above your
        head.
      uk: >-
        Станьте під намальованим отвором у стелі: просто над вашою головою на жердині ледь тримається важка діжка з
        деревцем.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Numbers in the Camera degli Sposi are limited; reserve a timed ticket that includes it.
        uk: >-
          Кількість відвідувачів Камери дельї Спозі обмежена; бронюйте квиток на визначений час, що передбачає її огляд.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Mantua and Sabbioneta”'
        url: https://whc.unesco.org/en/list/1287
      - kind: secondary
        citation: 'Wikipedia contributors, “Ducal Palace, Mantua”'
        url: https://en.wikipedia.org/wiki/Ducal_Palace,_Mantua
    works: [hartt-2010, baxandall-1972]
    images:
      - file: ducal-palace-mantua.jpg
        credit: Velvet
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Mantoue_palais_ducal.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Mantoue_palais_ducal.jpg?width=1280
  - id: castello-estense-ferrara
    title: { en: Castello Estense, uk: Замок д’Есте }
    locality: { en: Ferrara, uk: Феррара }
    date: { en: from 1385, uk: з 1385 }
    country: IT
    kind: castle
    backdrop: hills
    lat: 44.83763
    lng: 11.61943
    role:
      en: >-
        The Este built this moated fortress against their own subjects, after a tax riot in 1385 ended with an official
        torn to pieces. A century later it was becoming a palace, and the pivot of the boldest town plan of the age.
        From 1492 Duke Ercole I and his architect Biagio Rossetti roughly doubled Ferrara with broad, straight streets
        laid out to the north. Ariosto wrote Orlando Furioso in the family’s service, and Titian painted Bacchus and
        Ariadne for Alfonso I’s private rooms. Meanwhile two of Alfonso’s brothers were locked in a tower, one of them
        for 53 years.
      uk: >-
        Цю оточену ровом фортецю рід д’Есте звів проти власних підданих, коли 1385 року податковий бунт скінчився тим,
        що юрба роздерла урядовця. За сто років вона вже ставала палацом і осердям найсміливішого містобудівного задуму
        доби. Від 1492 року герцог Ерколе I та архітектор Б’яджо Россетті збільшили Феррару приблизно вдвічі, проклавши
        на північ широкі прямі вулиці. На службі в цієї родини Аріосто написав «Несамовитого Роланда», а для покоїв
        Альфонсо I Тіціан створив «Вакха й Аріадну». Тим часом двоє братів Альфонсо сиділи у вежі, один із них 53 роки.
    lookFor:
      en: >-
        From the castle’s north gate, look along the dead-straight Corso Ercole I d’Este, the spine of the duke’s new
        town.
      uk: >-
        Від північної брами замку погляньте вздовж прямого, як струна, проспекту Ерколе I д’Есте, головної осі нового
        герцогського міста.
    access:
      asOf: '2025-12'
      note:
        en: >-
          Earthquake repairs lasting three to four years are due to start in 2026 and may close the museum and towers;
          check before you go.
        uk: >-
          2026 року мають початися ремонтні роботи після землетрусу, розраховані на три-чотири роки; музей і вежі можуть
          зачинити, тож уточніть перед поїздкою.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Ferrara, City of the Renaissance, and its Po Delta”'
        url: https://whc.unesco.org/en/list/733
      - kind: secondary
        citation: 'Wikipedia contributors, “Castello Estense”'
        url: https://en.wikipedia.org/wiki/Castello_Estense
    works: [hartt-2010]
    images:
      - file: castello-estense-ferrara.webp
        credit: Gianni Careddu
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Ferrara%2C_Castello_Estense_%2803%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ferrara%2C_Castello_Estense_%2803%29.jpg?width=1280
  - id: santa-maria-delle-grazie-milan
    title: { en: Santa Maria delle Grazie, uk: Санта-Марія-делле-Граціє }
    locality: { en: Milan, uk: Мілан }
    date: { en: 1463–1498, uk: 1463–1498 }
    country: IT
    kind: renaissance-church
    backdrop: hills
    lat: 45.46601
    lng: 9.17041
    role:
      en: >-
        Ludovico Sforza had taken Milan from his nephew and meant this Dominican church to be the mausoleum of his line.
        He gave it a great domed east end, attributed to Bramante, and set Leonardo da Vinci to paint the Last Supper in
        the friars’ dining room. Leonardo chose the instant after Christ says that one of the twelve will betray him,
        and sent the shock along the table. To work slowly he painted on dry plaster, and within twenty years the
        surface was decaying. Ludovico fared no better: the French drove him out in 1499, and he died their prisoner.
      uk: >-
        Лудовіко Сфорца відібрав Мілан у небожа й хотів зробити цю домініканську церкву усипальницею свого роду. Він
        прибудував до неї велику купольну вівтарну частину, яку приписують Браманте, а Леонардо да Вінчі доручив
        написати в трапезній «Таємну вечерю». Леонардо обрав мить, коли Христос щойно сказав, що один із дванадцятьох
        його зрадить, і пустив хвилю потрясіння вздовж столу. Щоб працювати без поспіху, він малював по сухому тиньку, і
        вже за двадцять років фарба почала обсипатися. Лудовіко пощастило не більше: 1499 року його вигнали французи, і
        він помер у їхньому полоні.
    lookFor:
      en: >-
        Find Judas, on the same side of the table as the others, drawing back into shadow with a purse in his fist.
      uk: >-
        Знайдіть Юду: він сидить по той самий бік столу, що й решта, і відсахується в тінь, стискаючи гаманець.
    reconstruction:
      en: >-
        A bomb destroyed the refectory’s roof and east wall in August 1943, and they were rebuilt after the war. The
        painting survived behind sandbags; its losses were toned in with watercolour in 1978–1999.
      uk: >-
        У серпні 1943 року бомба знищила дах і східну стіну трапезної; їх відбудували після війни. Розпис уцілів за
        мішками з піском, а втрати фарби затонували аквареллю під час реставрації 1978–1999 років.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The Last Supper is seen only by reservation, for 15 minutes; tickets often sell out months ahead.
        uk: >-
          «Таємну вечерю» показують лише за бронюванням, упродовж 15 хвилин; квитки часто розкуповують за кілька
          місяців.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Church and Dominican Convent of Santa Maria delle Grazie with ‘The Last Supper’ by Leonardo da Vinci”'
        url: https://whc.unesco.org/en/list/93
      - kind: secondary
        citation: 'Wikipedia contributors, “Santa Maria delle Grazie, Milan”'
        url: https://en.wikipedia.org/wiki/Santa_Maria_delle_Grazie,_Milan
    works: [vasari-1550, hartt-2010]
    images:
      - file: santa-maria-delle-grazie-milan.webp
        credit: FrDr
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Santa_Maria_delle_Grazie_Milano_%28Cenacolo_Vinciano%29_01.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Santa_Maria_delle_Grazie_Milano_%28Cenacolo_Vinciano%29_01.jpg?width=1280
  - id: tempietto-bramante
    title: { en: Bramante’s Tempietto, uk: Темп’єтто Браманте }
    locality: { en: Rome, uk: Рим }
    date: { en: c. 1502–1510, uk: бл. 1502–1510 }
    country: IT
    kind: renaissance-church
    backdrop: hills
    lat: 41.88875
    lng: 12.46642
    role:
      en: >-
        The fall of the Sforza sent Donato Bramante to Rome in his mid-fifties, and he spent his first months there
        measuring ruins. Ferdinand and Isabella of Spain then paid for a shrine on the spot where St Peter was believed
        to have been crucified. Bramante made it a round temple, ringed by sixteen ancient granite columns under a
        correct Doric frieze, and lifted a dome above it on a drum. The room inside is only about four and a half metres
        across. Palladio paid it the highest compliment he knew, by illustrating it among the temples of antiquity.
      uk: >-
        Падіння Сфорца привело Донато Браманте до Рима, коли йому було вже за п’ятдесят, і перші місяці він обміряв там
        руїни. Згодом іспанські монархи Фердинанд та Ізабелла оплатили каплицю на місці, де, як тоді вірили, розіп’яли
        святого Петра. Браманте зробив її круглим храмом у кільці з шістнадцяти античних гранітних колон під бездоганним
        доричним фризом, а над ним підніс купол на барабані. Усередині вона має лише близько чотирьох із половиною
        метрів упоперек. Палладіо вшанував її найвищою похвалою, яку знав: умістив у своїй книзі серед античних храмів.
    lookFor:
      en: >-
        Look at the frieze: where a Roman temple would show the tools of pagan sacrifice, there are chalices and St
        Peter’s keys.
      uk: >-
        Придивіться до фриза: там, де на римському храмі було б знаряддя жертвопринесень, тут вирізьблено потири й ключі
        святого Петра.
    uncertainty:
      level: disputed
      note:
        en: >-
          An inscription in the crypt gives 1502, but some historians think the building above is too mature for that
          date and place it nearer 1510.
        uk: >-
          Напис у крипті подає 1502 рік, але частина істориків вважає споруду надто зрілою для цієї дати й відносить її
          ближче до 1510-го.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Rome, the Properties of the Holy See in that City Enjoying Extraterritorial Rights and San Paolo Fuori le Mura”'
        url: https://whc.unesco.org/en/list/91
      - kind: secondary
        citation: 'Wikipedia contributors, “Tempietto del Bramante”'
        url: https://en.wikipedia.org/wiki/Tempietto_del_Bramante
    works: [palladio-1570, wittkower-1949]
  - id: sistine-chapel
    title: { en: Sistine Chapel, uk: Сикстинська капела }
    locality: { en: Vatican City, uk: Ватикан }
    date: { en: 1473–1541, uk: 1473–1541 }
    country: VA
    kind: basilica
    backdrop: hills
    lat: 41.90296
    lng: 12.45443
    role:
      en: >-
        Three stages of the Renaissance share one room. In 1481 Sixtus IV brought Botticelli, Perugino and Ghirlandaio
        to paint orderly stories along the walls. In 1508 his nephew Julius II gave the ceiling to Michelangelo, who
        protested that he was a sculptor, then spent four years standing on a scaffold covering it with some three
        hundred figures. In his sixties he came back to paint the Last Judgement, in a city that had been sacked and a
        Church split by Luther. The confidence had gone, and soon after his death a colleague was hired to add draperies
        to the nudes.
      uk: >-
        В одній залі зійшлися три етапи Відродження. 1481 року Сикст IV запросив Боттічеллі, Перуджино й Гірландайо
        розписати стіни врівноваженими оповідними сценами. 1508-го його небіж Юлій II доручив стелю Мікеланджело, який
        відмагався, бо вважав себе скульптором, а потім чотири роки простояв на риштуванні й написав близько трьохсот
        постатей. На сьомому десятку він повернувся створити «Страшний суд» у місті, яке пережило пограбування, для
        Церкви, яку розколов Лютер. Колишньої впевненості вже не було, і невдовзі після смерті майстра його колегу
        найняли прикрити оголені тіла драпуванням.
    lookFor:
      en: >-
        Follow the ceiling from Noah towards the altar and see the figures grow larger and simpler as Michelangelo
        learned what could be read from the floor.
      uk: >-
        Простежте розпис стелі від Ноя до вівтаря: постаті більшають і простішають, бо Мікеланджело зрозумів, що саме
        видно з підлоги.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Entry is through the Vatican Museums, best booked ahead. Shoulders and knees must be covered.
        uk: >-
          Вхід через Музеї Ватикану, квитки краще бронювати заздалегідь. Плечі й коліна мають бути прикриті.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Vatican City”'
        url: https://whc.unesco.org/en/list/286
      - kind: secondary
        citation: 'Wikipedia contributors, “Sistine Chapel”'
        url: https://en.wikipedia.org/wiki/Sistine_Chapel
    works: [vasari-1550, hartt-2010]
    images:
      - file: sistine-chapel.jpg
        credit: Snowdog
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Sistina-interno.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Sistina-interno.jpg?width=1280
  - id: st-peters-basilica-vatican
    title: { en: St Peter’s Basilica, uk: Собор Святого Петра }
    locality: { en: Vatican City, uk: Ватикан }
    date: { en: 1506–1626, uk: 1506–1626 }
    country: VA
    kind: renaissance-church
    backdrop: hills
    lat: 41.90222
    lng: 12.45342
    role:
      en: >-
        Julius II had the nerve to pull down Constantine’s basilica, nearly twelve centuries old, and in 1506 laid the
        first stone of Bramante’s replacement, a vast symmetrical cross under a dome to rival the Pantheon. The
        indulgences sold to pay for it provoked Martin Luther’s protest in 1517. After decades of changing plans,
        Michelangelo took charge in his seventies, demolished some of his predecessor’s work and gave the building its
        muscular outer walls and the drum of its dome. The dome was closed in 1590. The clergy then insisted on a long
        nave, and the ideal central plan was lost.
      uk: >-
        Юлієві II стало зухвалості знести базиліку Константина, якій було майже дванадцять століть, і 1506 року він
        заклав новий храм за проєктом Браманте: величезний рівнораменний хрест під куполом, що мав дорівнятися до
        Пантеону. Індульгенції, які продавали задля будівництва, спричинили 1517 року виступ Мартіна Лютера. Після
        десятиліть мінливих планів роботи очолив Мікеланджело, якому було за сімдесят. Він розібрав частину зробленого
        попередником і дав соборові могутні зовнішні стіни та барабан купола. Купол замкнули 1590 року. Потім
        духівництво наполягло на довгій наві, й ідеальний центричний план було втрачено.
    lookFor:
      en: >-
        Walk towards the entrance and watch the dome sink behind the façade, an effect of the nave added after
        Michelangelo’s death.
      uk: >-
        Ідучи до входу, простежте, як купол ховається за фасадом: це наслідок нави, прибудованої після смерті
        Мікеланджело.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Vatican City”'
        url: https://whc.unesco.org/en/list/286
      - kind: secondary
        citation: 'Wikipedia contributors, “St. Peter’s Basilica”'
        url: https://en.wikipedia.org/wiki/St._Peter%27s_Basilica
    works: [murray-1986, wittkower-1949]
    images:
      - file: st-peters-basilica-vatican.webp
        credit: Alvesgaspar
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Basilica_di_San_Pietro_in_Vaticano_September_2015-1a.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Basilica_di_San_Pietro_in_Vaticano_September_2015-1a.jpg?width=1280
  - id: villa-d-este-tivoli
    title: { en: Villa d’Este, uk: Вілла д’Есте }
    locality: { en: Tivoli, uk: Тіволі }
    date: { en: 1550–1572, uk: 1550–1572 }
    country: IT
    kind: garden
    backdrop: hills
    lat: 41.96250
    lng: 12.79611
    role:
      en: >-
        Cardinal Ippolito d’Este, son of Lucrezia Borgia, tried repeatedly to become pope and had to make do with the
        governorship of Tivoli. He consoled himself by clearing a whole district for a garden. His antiquary Pirro
        Ligorio, who was digging statues out of Hadrian’s villa nearby, terraced the slope, and engineers tunnelled
        under the houses to tap the river Aniene. Hundreds of jets ran by gravity alone; one fountain played an organ,
        and in another bronze birds sang until an owl appeared. Princes across Europe sent for drawings and ordered
        waterworks of their own.
      uk: >-
        Кардинал Іпполіто д’Есте, син Лукреції Борджа, не раз намагався стати папою, а мусив удовольнитися посадою
        губернатора Тіволі. Щоб утішитися, він розчистив під сад цілий міський квартал. Його антиквар Пірро Лігоріо,
        який саме викопував статуї на сусідній віллі Адріана, розбив схил на тераси, а інженери проклали під будинками
        тунель до річки Аньєне. Сотні струменів били самопливом; один фонтан грав на органі, а в іншому бронзові пташки
        співали, доки не з’являлася сова. Володарі з усієї Європи просили надіслати малюнки й замовляли власні водограї.
    lookFor:
      en: >-
        Walk the avenue of the Hundred Fountains to the Rometta, a miniature of the Rome that the cardinal never ruled.
      uk: >-
        Пройдіть алеєю Ста фонтанів до Рометти, мініатюри того Рима, яким кардиналові так і не судилося правити.
    reconstruction:
      en: >-
        The great Neptune Fountain was created in 1927 from a ruined cascade. The mechanisms of the organ and the birds
        are replacements of the early 2000s.
      uk: >-
        Великий фонтан Нептуна створено 1927 року на місці зруйнованого каскаду. Механізми органа й пташок виготовлено
        наново на початку 2000-х.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Villa d’Este, Tivoli”'
        url: https://whc.unesco.org/en/list/1025
      - kind: secondary
        citation: 'Wikipedia contributors, “Villa d’Este”'
        url: https://en.wikipedia.org/wiki/Villa_d%27Este
  - id: sacro-bosco-bomarzo
    title: { en: Sacro Bosco, uk: Священний ліс }
    locality: { en: Bomarzo, uk: Бомарцо }
    date: { en: c. 1552–1585, uk: бл. 1552–1585 }
    country: IT
    kind: rock-cut
    backdrop: forest
    lat: 42.49163
    lng: 12.24758
    role:
      en: >-
        While cardinals laid out gardens with ruler and compass, Vicino Orsini, a retired soldier and former prisoner of
        war, had the boulders in a wood below his castle carved where they lay. There is no axis and no obvious order. A
        giant tears an opponent in two, a war elephant seizes a soldier, a tortoise carries a woman on its back, and a
        house leans on purpose. Inscriptions tease the visitor, asking whether it was all made for deceit or for art.
        Forgotten after Orsini’s death in 1585, the wood later found an admirer in Salvador Dalí.
      uk: >-
        Поки кардинали розплановували сади з лінійкою та циркулем, Вічіно Орсіні, відставний вояк і колишній полонений,
        звелів обтесати брили в лісі під своїм замком просто там, де вони лежали. Тут немає ні осі, ні видимого ладу.
        Велетень роздирає супротивника навпіл, бойовий слон хапає воїна, черепаха несе на спині жінку, а будинок
        навмисне похилено. Написи дражнять гостя, питаючи, чи все це зроблено задля омани, чи задля мистецтва. Після
        смерті Орсіні 1585 року про ліс надовго забули; згодом ним захопився Сальвадор Далі.
    lookFor:
      en: >-
        Step into the ogre’s gaping mouth, where the tongue turns out to be a picnic table.
      uk: >-
        Зайдіть у роззявлену пащу людожера: його язик виявиться столом для частування.
    uncertainty:
      level: disputed
      note:
        en: >-
          The garden has been read as a memorial to Orsini’s wife, an illustration of epic poems and an alchemical
          allegory. Its attribution to Pirro Ligorio is also unproven.
        uk: >-
          Сад тлумачать як пам’ятник дружині Орсіні, ілюстрацію до лицарських поем або алхімічну алегорію. Авторство
          Пірро Лігоріо теж не доведене.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Gardens of Bomarzo”'
        url: https://en.wikipedia.org/wiki/Gardens_of_Bomarzo
    works: [hartt-2010]
  - id: ponte-santa-trinita
    title: { en: Ponte Santa Trinita, uk: Міст Санта-Триніта }
    locality: { en: Florence, uk: Флоренція }
    date: { en: 1567–1569, uk: 1567–1569 }
    country: IT
    kind: bridge
    backdrop: hills
    lat: 43.76889
    lng: 11.25028
    role:
      en: >-
        By the time a flood swept away the old bridge in 1557, the Medici were dukes and Florence was their stage.
        Cosimo I needed a crossing fit for processions to the Pitti Palace, and Bartolomeo Ammannati gave him three
        arches of a shape found in no Roman model. They spring steeply from the piers, then flatten until they hardly
        seem to curve. Brunelleschi’s generation had trusted the plain semicircle; this one prized difficulty made to
        look effortless. When the bridge was destroyed in the Second World War, Florentines insisted on having it back
        where it was and as it was.
      uk: >-
        Коли 1557 року повінь знесла старий міст, Медічі вже були герцогами, а Флоренція — їхньою сценою. Козімо I
        потребував переправи, гідної процесій до палацу Пітті, і Бартоломео Амманнаті створив три арки, форми яких не
        знав жоден римський зразок. Вони круто здіймаються від опор, а далі вирівнюються так, що вигину майже не видно.
        Покоління Брунеллескі довіряло простому півколу, а нове цінувало складність, яка здається невимушеною. Коли під
        час Другої світової війни міст знищили, флорентійці наполягли, щоб його повернули на те саме місце й таким
        самим.
    lookFor:
      en: >-
        Look at the neck of Spring, one of the four Seasons at the corners: her head lay in the river until 1961.
      uk: >-
        Придивіться до шиї Весни, однієї з чотирьох статуй пір року на кутах мосту: її голова пролежала в річці до 1961
        року.
    uncertainty:
      level: uncertain
      note:
        en: >-
          Michelangelo was consulted about the bridge, but no drawing shows whether the curve of the arches was his
          idea.
        uk: >-
          Щодо мосту радилися з Мікеланджело, але жодне креслення не підтверджує, що вигин арок запропонував саме він.
    reconstruction:
      en: >-
        Retreating German troops blew up the bridge in August 1944. It was rebuilt by 1958 with stones recovered from
        the Arno and new ones from a quarry in the Boboli Gardens.
      uk: >-
        Німецькі війська, відступаючи, підірвали міст у серпні 1944 року. До 1958 року його відбудували з каменів,
        піднятих з Арно, і нових, видобутих у садах Боболі.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Florence”'
        url: https://whc.unesco.org/en/list/174
      - kind: secondary
        citation: 'Wikipedia contributors, “Ponte Santa Trinita”'
        url: https://en.wikipedia.org/wiki/Ponte_Santa_Trinita
    works: [murray-1986]
  - id: san-giorgio-maggiore-venice
    title: { en: San Giorgio Maggiore, uk: Сан-Джорджо-Маджоре }
    locality: { en: Venice, uk: Венеція }
    date: { en: 1566–1610, uk: 1566–1610 }
    country: IT
    kind: renaissance-church
    backdrop: coast
    lat: 45.42930
    lng: 12.34330
    role:
      en: >-
        Since Alberti, architects had struggled to fit the front of a classical temple to a church with a high nave and
        low aisles. Andrea Palladio, a stonemason turned scholar, solved it by using two: a tall, narrow temple front
        laid over a low, wide one. The Benedictines gave him the most conspicuous site in Venice, across the water from
        the Doge’s Palace. Inside he left almost everything white, the colour he thought most pleasing to God, and lit
        it through windows borrowed from Roman baths. Tintoretto’s dark, slanting Last Supper by the altar already
        belongs to another age.
      uk: >-
        Від часів Альберті архітектори мучилися, припасовуючи фасад античного храму до церкви з високою середньою навою
        та низькими бічними. Андреа Палладіо, каменяр, що став ученим, узяв одразу два фасади й наклав високий вузький
        на низький широкий. Бенедиктинці дали йому найпомітніше місце у Венеції, на острові навпроти Палацу дожів.
        Усередині він лишив майже все білим, бо вважав цей колір наймилішим Богові, а форму вікон запозичив у римських
        терм. Темна, побудована навскіс «Таємна вечеря» Тінторетто біля вівтаря належить уже іншій добі.
    lookFor:
      en: >-
        From the approaching boat, trace the low pediment as it disappears behind the four giant columns and emerges on
        the other side.
      uk: >-
        Підпливаючи, простежте, як нижчий фронтон зникає за чотирма велетенськими колонами й виринає з другого боку.
    uncertainty:
      level: disputed
      note:
        en: >-
          The façade was completed thirty years after Palladio’s death. Some scholars think he intended a projecting
          portico instead.
        uk: >-
          Фасад завершили через тридцять років після смерті Палладіо. Частина дослідників вважає, що сам він планував
          винесений уперед портик.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Venice and its Lagoon”'
        url: https://whc.unesco.org/en/list/394
      - kind: secondary
        citation: 'Wikipedia contributors, “San Giorgio Maggiore (church), Venice”'
        url: https://en.wikipedia.org/wiki/San_Giorgio_Maggiore_(church),_Venice
    works: [wittkower-1949, murray-1986]
  - id: villa-la-rotonda
    title: { en: Villa La Rotonda, uk: Вілла Ротонда }
    locality: { en: Vicenza, uk: Віченца }
    date: { en: from c. 1566, uk: з бл. 1566 }
    country: IT
    kind: classical-temple
    backdrop: hills
    lat: 45.53155
    lng: 11.56019
    role:
      en: >-
        Paolo Almerico, a churchman retired from papal service, wanted a house on a hill outside Vicenza. Because the
        view was good in every direction, Palladio explained, he gave it a temple portico on all four sides, around a
        circular hall under a dome. Forms that had been reserved for God now sheltered one man’s leisure. After
        Palladio’s death Vincenzo Scamozzi finished the work, and the house passed to the Capra family. Palladio had
        already printed the design in his Four Books of 1570, and through that manual the Renaissance travelled on, to
        Chiswick, Jefferson’s Virginia and the country estates of Ukraine.
      uk: >-
        Паоло Альмеріко, прелат, який залишив папську службу, захотів мати дім на пагорбі під Віченцою. Оскільки краєвид
        був гарний зусібіч, пояснював Палладіо, він поставив храмові портики з усіх чотирьох боків, довкола круглої зали
        під куполом. Форми, досі призначені Богові, тепер служили дозвіллю однієї людини. Після смерті Палладіо роботи
        завершив Вінченцо Скамоцці, а вілла перейшла до родини Капра. Палладіо ще встиг надрукувати проєкт у «Чотирьох
        книгах» 1570 року, і з цим підручником Відродження помандрувало далі: до Чизіка, Джефферсонової Вірджинії та
        українських маєтків.
    lookFor:
      en: >-
        Walk right round the house and see the same portico face a different landscape each time.
      uk: >-
        Обійдіть будинок довкола й подивіться, як той самий портик щоразу звернений до іншого краєвиду.
    access:
      asOf: '2026-01'
      note:
        en: >-
          The villa is privately owned; its opening days are limited and change with the season, so check the calendar.
        uk: >-
          Вілла приватна й приймає відвідувачів лише в окремі дні, що залежать від сезону; перевірте розклад.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “City of Vicenza and the Palladian Villas of the Veneto”'
        url: https://whc.unesco.org/en/list/712
      - kind: secondary
        citation: 'Wikipedia contributors, “Villa La Rotonda”'
        url: https://en.wikipedia.org/wiki/Villa_La_Rotonda
    works: [palladio-1570, wittkower-1949]
