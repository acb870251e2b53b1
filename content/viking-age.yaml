# yaml-language-server: $schema=./collection.schema.json
id: viking-age
order: 16
tier: premium
title: { en: The Viking Age, uk: Доба вікінгів }
era: { en: c. 750–1100, uk: бл. 750–1100 }
region: { en: Scandinavia and the North Atlantic, uk: Скандинавія і Північна Атлантика }
hue: 225
cover: urnes-stave-church
intro:
  en: >-
    Within three centuries, people from Scandinavian farms had plundered Paris, guarded the emperor in Constantinople
    and felled trees in Newfoundland. Most of what was written about them came from their victims, or from Icelanders
    looking back two hundred years later. Their own testimony is in the ground and on stone: ships, graves, workshop
    rubbish and short messages in runes. This journey sets that evidence beside the sagas. It starts in the halls of
    chieftains who needed treasure to keep their followers, goes after it west and east, and comes home to find three
    Christian kingdoms with no more room for freelance raiders.
  uk: >-
    За три століття вихідці зі скандинавських хуторів устигли пограбувати Париж, послужити у варті константинопольського
    імператора й нарубати лісу на Ньюфаундленді. Писали про них переважно їхні жертви або ісландці, які озиралися в
    минуле через двісті років. Власні їхні свідчення лежать у землі й викарбувані на камені: кораблі, могили, сміття з
    майстерень, короткі рунічні написи. Ця подорож зіставляє їх із сагами. Вона починається в палатах вождів, яким
    потрібні були скарби, щоб утримати при собі дружинників, рушає по здобич на захід і схід, а повернувшись, застає три
    християнські королівства, де вільним нападникам уже немає місця.
chapters:
  - id: halls-graves-and-runes
    title: { en: 'Halls, graves and runes', uk: 'Палати, кургани й руни' }
    summary:
      en: >-
        At home, power means feasting your followers and being seen to honour your dead. Both are expensive.
      uk: >-
        Удома владу має той, хто частує своїх воїнів й привселюдно вшановує своїх померлих. І те, і те коштує дорого.
    places: [gamla-uppsala, borg-lofoten, rok-runestone, gokstad-mound]
  - id: raiders-and-settlers-in-britain
    title: { en: Raiders and settlers in Britain, uk: Нападники й поселенці в Британії }
    summary:
      en: >-
        Summer raids on monasteries grow into armies that stay the winter, and the soldiers’ children become townspeople
        and farmers.
      uk: >-
        Літні набіги на монастирі змінюються походами військ, що лишаються зимувати, а діти воїнів стають містянами й
        хліборобами.
    places: [iona-abbey, saint-wystan-repton, jorvik-coppergate-york, jarlshof]
  - id: ships-silver-and-the-road-east
    title: { en: 'Ships, silver and the road east', uk: 'Кораблі, срібло і шлях на схід' }
    summary:
      en: >-
        Scandinavia’s first towns trade furs and captives for Islamic silver. The rivers lead on through Rus’ to
        Byzantium.
      uk: >-
        Перші міста Скандинавії міняють хутро й невільників на арабське срібло. Ріки ведуть далі, через Русь до
        Візантії.
    places: [hedeby, birka, viking-ship-museum-roskilde, black-grave-chernihiv, piraeus-lion-venice]
  - id: across-the-atlantic
    title: { en: Across the Atlantic, uk: Через Атлантику }
    summary:
      en: >-
        Families with their livestock settle Iceland and Greenland and reach America. Only the first of these ventures
        lasts.
      uk: >-
        Родини з худобою заселяють Ісландію та Гренландію і дістаються Америки. Втриматися вдається лише в Ісландії.
    places: [thingvellir, brattahlid, lanse-aux-meadows, hvalsey-church]
  - id: kings-and-the-cross
    title: { en: Kings and the cross, uk: Королі та хрест }
    summary:
      en: >-
        Rulers find in Christianity a way to hold whole countries, and the world of independent chieftains closes.
      uk: >-
        Володарі знаходять у християнстві засіб тримати в руках цілі країни, і світ незалежних вождів відходить у
        минуле.
    places: [jelling, trelleborg-slagelse, stiklestad-church, urnes-stave-church]
bibliography:
  vinland-sagas-1965:
    kind: primary
    citation: 'Magnus Magnusson and Hermann Pálsson (trans.), The Vinland Sagas: The Norse Discovery of America (Penguin Books, 1965)'
  price-2020:
    kind: secondary
    citation: 'Neil Price, Children of Ash and Elm: A History of the Vikings (Basic Books, 2020)'
  brink-price:
    kind: secondary
    citation: 'Stefan Brink and Neil Price (eds.), The Viking World (Routledge)'
  hadley-2021:
    kind: archaeological
    citation: 'Dawn M. Hadley and Julian D. Richards, The Viking Great Army and the Making of England (Thames & Hudson, 2021)'
  jesch-2015:
    kind: secondary
    citation: 'Judith Jesch, The Viking Diaspora (2015)'
  winroth-2012:
    kind: secondary
    citation: 'Anders Winroth, The Conversion of Scandinavia: Vikings, Merchants, and Missionaries in the Remaking of Northern Europe (Yale University Press, 2012)'
places:
  - id: gamla-uppsala
    title: { en: Royal Mounds of Gamla Uppsala, uk: Королівські кургани Старої Уппсали }
    date: { en: c. 550–650, uk: бл. 550–650 }
    country: SE
    kind: mound
    backdrop: hills
    lat: 59.89806
    lng: 17.63000
    role:
      en: >-
        Two centuries before the first recorded raids, the rulers of the Svear were burned here with their animals, gold
        and gaming pieces, and covered with mounds that could be seen across the plain. Beside them, on an artificial
        terrace, stood a hall 50 metres long. The Vikings grew up among such monuments and traced their kings through
        them to the god Freyr. Uppsala remained a place of assembly and sacrifice to the end of the age. In the 1070s
        Adam of Bremen heard that every ninth year the bodies of men, horses and dogs were hung in its sacred grove.
      uk: >-
        За два століття до перших відомих набігів тут спалювали володарів свеїв разом із тваринами, золотом і гральними
        фішками та насипали над ними кургани, помітні з усієї рівнини. Поруч на штучній терасі стояла бенкетна зала
        завдовжки 50 метрів. Вікінги зростали серед таких пам’яток і через похованих у них виводили своїх конунгів від
        бога Фрейра. Уппсала лишалася місцем зборів і жертвоприношень до кінця доби. У 1070-х роках Адамові Бременському
        розповідали, що раз на дев’ять років у її священному гаю вішають тіла людей, коней і собак.
    lookFor:
      en: >-
        Walk past the three mounds to the raised terraces north of the church, where the royal hall stood.
      uk: >-
        Пройдіть повз три кургани до насипних терас на північ від церкви, де стояла королівська зала.
    uncertainty:
      level: uncertain
      note:
        en: >-
          Nobody knows who lies in the mounds; their link to named saga kings is conjecture. The golden temple described
          by Adam of Bremen has never been found.
        uk: >-
          Хто похований у курганах, невідомо: їхній зв’язок із конунгами саг є лише здогадом. Золотого храму, який
          описав Адам Бременський, так і не знайшли.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Gamla Uppsala”'
        url: https://en.wikipedia.org/wiki/Gamla_Uppsala
      - kind: primary
        citation: 'Adam of Bremen, History of the Archbishops of Hamburg-Bremen, book IV'
    works: [price-2020, brink-price]
  - id: borg-lofoten
    title: { en: Chieftain’s Hall at Borg, uk: Дім вождя в селі Борг }
    locality: { en: Lofoten, uk: Лофотенські острови }
    date: { en: c. 500–950, uk: бл. 500–950 }
    country: 'NO'
    kind: longhouse
    backdrop: mountains
    lat: 68.24400
    lng: 13.75660
    role:
      en: >-
        A farmer’s plough led archaeologists in the 1980s to one of the longest Viking Age houses known, 83 metres from
        end to end and well north of the Arctic Circle. One roof covered living quarters, a byre and a feasting room.
        The chieftain’s wealth came from cattle, fish and probably furs obtained from the Sámi, and he spent it on
        impressing guests: the finds include glass vessels and Rhineland jugs decorated with tin foil. Norway had many
        such lords before it had a king. The hall was given up in the 10th century, as their independence was ending.
      uk: >-
        У 1980-х роках фермерський плуг вивів археологів на один із найдовших відомих будинків доби вікінгів: 83 метри
        від краю до краю, далеко за Полярним колом. Під одним дахом містилися житло, хлів і бенкетна зала. Багатство
        вождеві давали худоба, риба та, ймовірно, хутро від саамів, а витрачав він його на те, щоб вражати гостей: серед
        знахідок є скляний посуд і рейнські глеки, оздоблені олов’яною фольгою. Доки в Норвегії не було короля, таких
        володарів вона мала багато. Дім покинули в X столітті, коли їхня незалежність добігала кінця.
    lookFor:
      en: >-
        In the museum, find the fingernail-sized gold foils of embracing couples, then pace out the original post holes
        marked in the grass.
      uk: >-
        У музеї знайдіть золоті пластинки завбільшки з ніготь із парами в обіймах, а тоді пройдіть уздовж позначених у
        траві ям від стовпів.
    reconstruction:
      en: >-
        The hall is a full-size reconstruction, opened in 1995 beside the excavated site. Its height and shingled roof
        are conjectural.
      uk: >-
        Це реконструкція в натуральну величину, відкрита 1995 року поряд із розкопом. Висота будинку й ґонтовий дах
        гіпотетичні.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Lofotr Viking Museum”'
        url: https://en.wikipedia.org/wiki/Lofotr_Viking_Museum
    works: [price-2020, brink-price]
  - id: rok-runestone
    title: { en: Rök Runestone, uk: Рунічний камінь із Река }
    locality: { en: Östergötland, uk: Естерйотланд }
    date: { en: c. 800, uk: бл. 800 }
    country: SE
    kind: stele
    backdrop: forest
    lat: 58.29503
    lng: 14.77503
    role:
      en: >-
        Here a Scandinavian of the early Viking Age speaks for himself. Varinn raised this stone for his dead son Vámóðr
        and covered every side with about 760 runes, the longest such inscription on stone. After the dedication come
        riddling questions about war booty taken twelve times, twenty kings on a battlefield and a rider who died nine
        generations ago, with a stanza of verse and passages in cipher. It assumes a reader who already knows the
        stories. Hardly any of them were ever written down anywhere else.
      uk: >-
        Тут скандинав ранньої доби вікінгів промовляє сам за себе. Варін поставив цей камінь у пам’ять про сина Вемода й
        укрив його з усіх боків приблизно 760 рунами; довшого рунічного напису на камені не існує. Після присвяти йдуть
        запитання-загадки про здобич, захоплену дванадцять разів, про двадцятьох конунгів на полі бою та про вершника,
        який загинув дев’ять поколінь тому, а ще віршована строфа й зашифровані рядки. Напис розрахований на читача,
        який уже знає ці перекази. Майже жодного з них більше ніде не записали.
    lookFor:
      en: >-
        Look at the top and back for large crosses with small side strokes: these are runes written in a number code.
      uk: >-
        Пошукайте вгорі та на звороті великі хрести з короткими рисками: це руни, записані числовим шифром.
    uncertainty:
      level: disputed
      note:
        en: >-
          The runes can be read, but their meaning is contested. One reading finds heroic legends and Theodoric the
          Great; another, published in 2020, finds riddles about the sun and a feared return of catastrophic cold.
        uk: >-
          Руни прочитано, але про зміст сперечаються. Одні бачать тут героїчні перекази й Теодоріха Великого, а
          тлумачення 2020 року вбачає загадки про сонце та страх перед поверненням згубних холодів.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Rök runestone”'
        url: https://en.wikipedia.org/wiki/R%C3%B6k_runestone
    works: [price-2020, brink-price]
  - id: gokstad-mound
    title: { en: Gokstad Mound, uk: Гокстадський курган }
    locality: { en: Sandefjord, uk: Саннефіорд }
    date: { en: c. 900, uk: бл. 900 }
    country: 'NO'
    kind: mound
    backdrop: coast
    lat: 59.14076
    lng: 10.25313
    role:
      en: >-
        In autumn 1879 two farm boys began digging into the “King’s Mound”, and in 1880 archaeologists uncovered a ship.
        Blue clay had preserved more than 23 metres of overlapping oak planks, with places for 32 oarsmen and shields
        along the sides. In a timber chamber lay a powerfully built man of about forty, killed in a fight and
        accompanied by twelve horses, dogs and two peacocks. Here at last was the kind of vessel that made the age
        possible, seaworthy yet shallow enough to run up a beach. In 1893 a replica sailed from Norway to America.
      uk: >-
        Восени 1879 року двоє фермерських синів узялися копати «Королівський курган», а 1880-го археологи розчистили в
        ньому корабель. Синя глина зберегла понад 23 метри дубової обшивки, набраної внапуск, місця для 32 веслярів і
        щити вздовж бортів. У дерев’яній камері лежав кремезний чоловік років сорока, який загинув у бою, а поряд були
        дванадцять коней, собаки та два павичі. Так нарешті побачили судно, що уможливило всю цю добу: придатне для
        відкритого моря, але з такою малою осадкою, що могло вийти просто на берег. 1893 року його копія допливла з
        Норвегії до Америки.
    lookFor:
      en: >-
        Look from the mound towards the fjord: the sea stood several metres higher then and reached much nearer across
        these fields.
      uk: >-
        Погляньте від кургану в бік фіорду: море тоді стояло на кілька метрів вище й підходило цими полями значно
        ближче.
    reconstruction:
      en: >-
        The excavated mound was built up again to its earlier shape and inaugurated in 1929.
      uk: >-
        Розкопаний курган насипали наново в колишніх обрисах і врочисто відкрили 1929 року.
    access:
      asOf: '2025-10'
      note:
        en: >-
          The ship is kept in Oslo, where its museum closed in 2021 and is due to reopen in 2027 as the Museum of the
          Viking Age.
        uk: >-
          Корабель зберігають в Осло. Тамтешній музей зачинили 2021 року й планують відкрити 2027-го як Музей доби
          вікінгів.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Gokstad Mound”'
        url: https://en.wikipedia.org/wiki/Gokstad_Mound
    works: [price-2020, brink-price]
  - id: iona-abbey
    title: { en: Iona Abbey, uk: Абатство Айона }
    locality: { en: Inner Hebrides, uk: Внутрішні Гебриди }
    date: { en: raided 795–825, uk: набіги 795–825 }
    country: GB
    kind: basilica
    backdrop: coast
    lat: 56.33500
    lng: -6.39138
    role:
      en: >-
        Columba’s monastery, founded in 563, was rich, famous and undefended on a main sea lane. Raiders came in 795,
        two years after Lindisfarne, and again in 802. In 806, the Irish annals record, they killed 68 of the community.
        Many survivors moved to Kells in Ireland, perhaps taking the great gospel book with them; in 825 the monk
        Blathmac was killed for refusing to reveal Columba’s shrine. Yet Iona was never abandoned, and the raiders’
        descendants came to revere it. In 980 Olaf Cuarán, the Norse king of Dublin, retired here to die a penitent.
      uk: >-
        Монастир, який 563 року заснував Колумба, був багатий, уславлений і стояв без захисту на жвавому морському
        шляху. Нападники з’явилися 795 року, через два роки після Ліндісфарна, і знову 802-го. 806 року, за ірландськими
        анналами, вони вбили 68 членів громади. Багато вцілілих перебралося до Келлса в Ірландії, можливо, забравши із
        собою славетне Євангеліє; 825 року ченця Блатмака зарубали, бо він не виказав, де рака Колумби. Проте Айона не
        спорожніла, а нащадки нападників самі почали її шанувати. 980 року дублінський конунг Олаф Кваран прибув сюди,
        щоб померти в покуті.
    lookFor:
      en: >-
        St Martin’s Cross, in front of the abbey, still stands in the base where it was set at about the time of the
        first raids.
      uk: >-
        Хрест святого Мартина перед абатством досі стоїть на тій самій основі, де його встановили приблизно за часів
        перших набігів.
    reconstruction:
      en: >-
        The raided monastery has gone. The present abbey was founded about 1200, fell into ruin after the Reformation
        and was rebuilt between 1902 and 1965.
      uk: >-
        Монастир часів набігів не зберігся. Нинішнє абатство засноване близько 1200 року, після Реформації стало руїною
        і було відбудоване між 1902 і 1965 роками.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Iona Abbey”'
        url: https://en.wikipedia.org/wiki/Iona_Abbey
      - kind: primary
        citation: 'The Annals of Ulster'
    works: [jesch-2015, price-2020]
  - id: saint-wystan-repton
    title: { en: St Wystan’s Church, uk: Церква Святого Вістана }
    locality: { en: Repton, uk: Рептон }
    date: { en: 873–874, uk: 873–874 }
    country: GB
    kind: gothic-church
    backdrop: hills
    lat: 52.84055
    lng: -1.55302
    role:
      en: >-
        From 865 the Vikings in England were an army that did not go home. In the winter of 873 it camped at Repton on
        the Trent, the burial place of Mercian kings, and drove the reigning king into exile. Excavators found a large
        ditch that seems to have used the church as a strongpoint, and the grave of a warrior with a sword and a Thor’s
        hammer. Under a mound in the vicarage garden lay the stacked bones of at least 264 people, mostly men. The army
        split up on leaving Repton, and within three years part of it was sharing out farmland.
      uk: >-
        Від 865 року вікінги в Англії були вже військом, яке не поверталося додому. Узимку 873-го воно отаборилося в
        Рептоні на Тренті, де ховали королів Мерсії, і вигнало тодішнього короля з країни. Археологи знайшли великий
        рів, для якого церква, схоже, правила за опорний пункт, і могилу воїна з мечем та молотом Тора. Під курганом у
        саду священника лежали складені кістки щонайменше 264 людей, переважно чоловіків. Покинувши Рептон, військо
        розділилося, і не минуло трьох років, як частина його вже ділила між собою орну землю.
    lookFor:
      en: >-
        Go down to the Mercian royal crypt, whose four spiral columns were standing when the army arrived.
      uk: >-
        Спустіться до крипти мерсійських королів: її чотири виті колони вже стояли, коли прийшло військо.
    uncertainty:
      level: uncertain
      note:
        en: >-
          Radiocarbon dates revised in 2018 fit the winter of 873–874, but it is unproven that all the dead in the mass
          grave belonged to the army. Much of the camp may have been at nearby Foremark.
        uk: >-
          Уточнені 2018 року радіовуглецеві дати узгоджуються із зимою 873–874 років, але не доведено, що всі поховані в
          спільній могилі належали до війська. Значна частина табору могла стояти в сусідньому Формарку.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “St Wystan’s Church, Repton”'
        url: https://en.wikipedia.org/wiki/St_Wystan%27s_Church,_Repton
    works: [hadley-2021, price-2020]
  - id: jorvik-coppergate-york
    title: { en: Jorvik Viking Centre, uk: Центр вікінгів «Йорвік» }
    locality: { en: York, uk: Йорк }
    date: { en: 10th century, uk: X ст. }
    country: GB
    kind: longhouse
    backdrop: hills
    lat: 53.95780
    lng: -1.08056
    role:
      en: >-
        The Great Army took York in 866, and Scandinavian kings ruled it on and off until Eric Bloodaxe was expelled in
        954. Under them the town boomed. Digging at Coppergate in 1976–1981, archaeologists found waterlogged ground
        that had kept wattle houses, leather shoes and some 40,000 objects. Woodturners, metalworkers and comb makers
        lived on narrow plots whose boundaries lasted into modern times. A silk cap, a Red Sea cowrie and a forged coin
        of Samarkand show how far their contacts ran. The excavation gave the public a new picture of Vikings, as
        neighbours and shopkeepers.
      uk: >-
        Велике військо захопило Йорк 866 року, і скандинавські конунги з перервами правили тут, аж поки 954-го вигнали
        Ейріка Криваву Сокиру. За них місто розквітло. Розкопуючи вулицю Коппергейт у 1976–1981 роках, археологи
        натрапили на вологий ґрунт, що зберіг плетені стіни, шкіряне взуття й близько 40 тисяч предметів. Токарі, ковалі
        й гребінники жили на вузьких ділянках, межі яких дотривали до нового часу. Шовковий чепчик, мушля каурі з
        Червоного моря й підроблена самаркандська монета свідчать, як далеко сягали їхні зв’язки. Після цих розкопок у
        вікінгах побачили ще й сусідів і крамарів.
    lookFor:
      en: >-
        Among the original finds in the gallery, look for the woollen sock, made with a single needle in the
        Scandinavian way.
      uk: >-
        Серед справжніх знахідок у галереї пошукайте вовняну шкарпетку, сплетену по-скандинавськи однією голкою.
    reconstruction:
      en: >-
        The street is a modern recreation on the excavation site, opened in 1984 and rebuilt in 2017 after a flood.
      uk: >-
        Вулицю відтворено на місці розкопок; її відкрили 1984 року й оновили 2017-го після повені.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Jorvik Viking Centre”'
        url: https://en.wikipedia.org/wiki/Jorvik_Viking_Centre
    works: [hadley-2021, jesch-2015]
  - id: jarlshof
    title: { en: Jarlshof, uk: Ярлсгоф }
    locality: { en: Shetland, uk: Шетландські острови }
    date: { en: 9th–14th centuries, uk: IX–XIV ст. }
    country: GB
    kind: ruins
    backdrop: coast
    lat: 59.86937
    lng: -1.29103
    role:
      en: >-
        Shetland is about two days’ sail from Norway, and those who came here came to stay. On a headland already lived
        on for more than three thousand years, a Norse family built a longhouse beside the remains of Iron Age
        roundhouses. Their descendants extended and replaced it for centuries, keeping sheep, carving soapstone and
        catching ever more cod. The islands stayed under the Norwegian crown until 1469, and a Norse language, Norn, was
        spoken into the 18th century. Storms exposed the ruins in the 1890s. The Viking-sounding name was made up by
        Walter Scott for a novel.
      uk: >-
        Від Норвегії до Шетландських островів близько двох днів під вітрилом, і сюди пливли, щоб залишитися. На мисі,
        заселеному вже понад три тисячі років, скандинавська родина поставила довгий дім поряд із рештками круглих жител
        залізної доби. Її нащадки століттями розширювали й перебудовували садибу, тримали овець, різьбили мильний камінь
        і ловили дедалі більше тріски. Острови належали норвезькій короні до 1469 року, а скандинавською мовою норн тут
        розмовляли ще у XVIII столітті. Руїни відкрилися після штормів 1890-х років. Назву на вікінзький лад вигадав для
        свого роману Вальтер Скотт.
    lookFor:
      en: >-
        From the platform in the ruined laird’s house, tell the periods apart by shape: the older houses are round, the
        Norse ones long and straight.
      uk: >-
        З майданчика в руїнах панського дому розрізніть епохи за формою: давніші житла круглі, а скандинавські довгі й
        прямі.
    uncertainty:
      level: disputed
      note:
        en: >-
          The first Norse house is traditionally dated to the 9th century, but may be later. Scholars disagree over
          whether Shetland’s Picts were killed, driven out or absorbed.
        uk: >-
          Перший скандинавський дім традиційно датують IX століттям, але він може бути пізнішим. Дослідники
          сперечаються, чи шетландських піктів винищили, вигнали, чи асимілювали.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Jarlshof”'
        url: https://en.wikipedia.org/wiki/Jarlshof
    works: [jesch-2015, brink-price]
  - id: hedeby
    title: { en: Hedeby, uk: Гедебю }
    locality: { en: Schleswig, uk: Шлезвіг }
    date: { en: c. 800–1066, uk: бл. 800–1066 }
    country: DE
    kind: longhouse
    backdrop: coast
    lat: 54.49111
    lng: 9.56528
    role:
      en: >-
        In 808 the Danish king Godfred destroyed a Slavic trading port and moved its merchants here, where he could tax
        them. Hedeby lay at the neck of Jutland, with only a short haul overland between Baltic and North Sea waters,
        and it grew into the largest town of the Viking world. It had plank streets, jetties and a mint, and dealt in
        Norwegian soapstone, Rhineland millstones and slaves. A visitor from Muslim Spain in the 960s thought its
        singing worse than the barking of dogs. Burned about 1050 and again in 1066, it was abandoned for Schleswig and
        never built over.
      uk: >-
        808 року данський конунг Годфред зруйнував слов’янський торговий порт і переселив його купців сюди, де міг брати
        з них мито. Гедебю лежало на перешийку Ютландії, де води Балтики й Північного моря розділяє короткий суходільний
        перехід, і стало найбільшим містом світу вікінгів. Тут були дощані вулиці, причали й монетний двір, торгували
        норвезьким мильним каменем, рейнськими жорнами та рабами. Мандрівникові з мусульманської Іспанії в 960-х роках
        тутешній спів видався гіршим за собачий гавкіт. Місто спалили близько 1050 року і знову 1066-го; мешканці
        перебралися до Шлезвіга, а городище ніколи не забудовували.
    lookFor:
      en: >-
        Walk the semicircular rampart to grasp the size of the town; only a small fraction of the meadow inside has been
        excavated.
      uk: >-
        Пройдіть півколом валу, щоб відчути розміри міста: на луці всередині розкопано лише малу частку.
    reconstruction:
      en: >-
        The seven houses and the jetty were built in 2005–2008 from excavated evidence. The rampart is original.
      uk: >-
        Сім будинків і причал звели у 2005–2008 роках за даними розкопок. Вал автентичний.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Archaeological Border complex of Hedeby and the Danevirke”'
        url: https://whc.unesco.org/en/list/1553
      - kind: secondary
        citation: 'Wikipedia contributors, “Hedeby”'
        url: https://en.wikipedia.org/wiki/Hedeby
      - kind: primary
        citation: 'Royal Frankish Annals, entry for 808'
    works: [brink-price, winroth-2012]
    images:
      - file: hedeby.webp
        credit: Matti Blume
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Hedeby%2C_Busdorf_%28P1100664%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Hedeby%2C_Busdorf_%28P1100664%29.jpg?width=1280
  - id: birka
    title: { en: Birka, uk: Бірка }
    locality: { en: 'Björkö, Lake Mälaren', uk: 'Острів Б’єрке, озеро Меларен' }
    date: { en: c. 750–975, uk: бл. 750–975 }
    country: SE
    kind: mound
    backdrop: coast
    lat: 59.33667
    lng: 17.54500
    role:
      en: >-
        Birka faced east. From this island town, furs and captives went down the rivers of eastern Europe, and silver
        dirhams minted in Samarkand and Tashkent came back. Around the settlement lie some 3,000 graves, about 1,100 of
        them opened by Hjalmar Stolpe in the late 19th century. They held silk, steppe riding gear and a ring with an
        Arabic-style inscription. The Frankish monk Ansgar preached here about 830, with little lasting effect. In 2017
        DNA showed that the occupant of one of the richest weapon graves, long cited as the model Viking warrior, was
        female.
      uk: >-
        Бірка була звернена на схід. Із цього острівного міста хутро й невільники йшли ріками Східної Європи, а назад
        пливли срібні дирхеми, карбовані в Самарканді й Ташкенті. Довкола поселення лежить близько 3000 могил, і
        приблизно 1100 із них наприкінці XIX століття розкопав Яльмар Стольпе. У них були шовк, степове вершницьке
        спорядження й перстень із написом на арабський лад. Близько 830 року тут проповідував франкський чернець Ансгар,
        але тривкого сліду не залишив. 2017 року аналіз ДНК показав, що в одному з найбагатших поховань зі зброєю, яке
        довго вважали взірцевою могилою воїна, лежала жінка.
    lookFor:
      en: >-
        Climb to the cross on the hillfort and look down on the Black Earth, the field darkened by two centuries of town
        life.
      uk: >-
        Підніміться до хреста на городищі й погляньте на Чорну землю, поле, що потемніло за два століття міського життя.
    uncertainty:
      level: disputed
      note:
        en: >-
          The sex of the person in grave Bj 581 is established, but scholars disagree over whether the weapons show that
          she was a fighter.
        uk: >-
          Стать людини з поховання Bj 581 установлено, але дослідники сперечаються, чи свідчить зброя про те, що вона
          справді воювала.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Scheduled boats to the island run from about May to early autumn.
        uk: >-
          Рейсові судна ходять на острів приблизно з травня до початку осені.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Birka and Hovgården”'
        url: https://whc.unesco.org/en/list/555
      - kind: secondary
        citation: 'Wikipedia contributors, “Birka”'
        url: https://en.wikipedia.org/wiki/Birka
    works: [brink-price, price-2020]
    images:
      - file: birka.webp
        credit: Arild Vågen
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Birka_fornborg_September_2014.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Birka_fornborg_September_2014.jpg?width=1280
  - id: viking-ship-museum-roskilde
    title: { en: Viking Ship Museum, uk: Музей кораблів вікінгів }
    locality: { en: Roskilde, uk: Роскілле }
    date: { en: 11th century, uk: XI ст. }
    country: DK
    kind: ship
    backdrop: coast
    lat: 55.65013
    lng: 12.07895
    role:
      en: >-
        Around 1070 the people of Roskilde filled five worn-out ships with stones and sank them at Skuldelev to block a
        channel in their fjord. Raised in 1962, the wrecks turned out to be a cross-section of Viking shipping: a
        fishing boat, a coastal trader, a deep ocean freighter from western Norway and two warships. The larger warship,
        about 30 metres long with room for sixty oarsmen, was built of oak felled near Dublin about 1042. The museum’s
        boatyard has copied all five with period tools, and in 2007 sailed its longship back to Ireland.
      uk: >-
        Близько 1070 року мешканці Роскілле навантажили камінням п’ять старих суден і затопили їх біля Скульделева, щоб
        перекрити фарватер у своєму фіорді. Коли 1962 року уламки підняли, виявилося, що це майже весь флот вікінгів у
        мініатюрі: рибальський човен, каботажне судно, місткий океанський вантажний корабель із західної Норвегії та два
        бойові. Більший бойовий, завдовжки близько 30 метрів і на шістдесят веслярів, збудовано з дубів, зрубаних під
        Дубліном близько 1042 року. Музейна верф відтворила всі п’ять тогочасними інструментами, а 2007 року її довгий
        корабель дійшов до Ірландії.
    lookFor:
      en: >-
        Compare the broad, deep hull of the freighter Skuldelev 1 with the long, narrow outline of the warship Skuldelev
        2.
      uk: >-
        Порівняйте широкий глибокий корпус вантажного «Скульделева-1» із довгим вузьким обрисом бойового
        «Скульделева-2».
    reconstruction:
      en: >-
        The hulls were reassembled from thousands of fragments after 1962, on metal frames that outline the missing
        parts. The boats in the harbour are modern replicas.
      uk: >-
        Після 1962 року корпуси зібрали з тисяч уламків на металевих каркасах, що окреслюють утрачені частини. У гавані
        стоять сучасні копії.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Viking Ship Museum (Roskilde)”'
        url: https://en.wikipedia.org/wiki/Viking_Ship_Museum_(Roskilde)
    works: [brink-price, price-2020]
  - id: piraeus-lion-venice
    title: { en: Piraeus Lion, uk: Пірейський лев }
    locality: { en: Venice, uk: Венеція }
    date: { en: 'runes, 11th century', uk: руни XI ст. }
    country: IT
    kind: lion
    backdrop: coast
    lat: 45.43478
    lng: 12.34982
    role:
      en: >-
        The river road ended in Byzantium, where Scandinavians served the emperor as the Varangian Guard. Some of them,
        passing through the harbour of Athens in the 11th century, found an ancient marble lion three metres high and
        cut runes into it, in looping bands like those on memorial stones at home in Sweden. In 1687 the Venetian
        commander Francesco Morosini took Athens, and he shipped the lion home as a trophy for the gate of the Arsenal.
        Nobody there knew what the marks were until a Swedish diplomat, Johan David Åkerblad, recognised them a century
        later.
      uk: >-
        Річковий шлях закінчувався у Візантії, де скандинави служили імператорові у варязькій гвардії. В XI столітті
        дехто з них, опинившись в афінській гавані, побачив триметрового античного мармурового лева й викарбував на
        ньому руни, уклавши їх у звивисті стрічки, як на поминальних каменях удома, у Швеції. 1687 року Афіни захопив
        венеційський полководець Франческо Морозіні й вивіз лева як трофей для брами Арсеналу. Що це за знаки, у Венеції
        ніхто не розумів, аж поки через сто років їх упізнав шведський дипломат Юган Давид Окерблад.
    lookFor:
      en: >-
        Find the tall seated lion to the left of the Arsenal gate and study its shoulders in slanting light for the
        faint winding bands.
      uk: >-
        Знайдіть високого лева, що сидить ліворуч від брами Арсеналу, і в косому світлі роздивіться ледь помітні
        звивисті стрічки на його плечах.
    uncertainty:
      level: disputed
      note:
        en: >-
          The runes are badly weathered and readings differ widely. A 19th-century version naming Harald Hardrada is
          rejected; later ones find a memorial to a dead comrade.
        uk: >-
          Руни дуже вивітрилися, і прочитання сильно різняться. Версію XIX століття зі згадкою про Гаральда Суворого
          відкинуто; пізніші дослідники бачать тут напис у пам’ять про загиблого товариша.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Piraeus Lion”'
        url: https://en.wikipedia.org/wiki/Piraeus_Lion
    works: [price-2020]
  - id: thingvellir
    title: { en: Þingvellir and the Law Rock, uk: Тінгветлір і Скеля закону }
    date: { en: from c. 930, uk: з бл. 930 }
    country: IS
    kind: rock-cut
    backdrop: mountains
    lat: 64.25806
    lng: -21.12500
    role:
      en: >-
        The families who settled Iceland from about 870 did without a king. From around 930 their chieftains met for two
        weeks each summer in this rift valley, at the Althing, to make law and hear suits. An elected Lawspeaker recited
        the law from memory, a third each year; enforcing a verdict was left to the winner. In 999 or 1000, with
        Christians and pagans close to war, the Lawspeaker Þorgeir lay under his cloak for a day and a night. He then
        ruled that all should be baptised, though they might still sacrifice in private.
      uk: >-
        Родини, що заселяли Ісландію приблизно з 870 року, обходилися без короля. Десь від 930-го їхні вожді щоліта на
        два тижні з’їжджалися в цю рифтову долину на альтинг, щоб ухвалювати закони й розглядати позови. Виборний
        закономовець виголошував закони напам’ять, по третині щороку, а виконувати вирок мусив сам переможець у суді.
        999 або 1000 року, коли між християнами та язичниками мало не дійшло до війни, закономовець Торгейр пролежав
        день і ніч, укрившись плащем. Потім він постановив, що всі мають охреститися, хоча потай можуть і далі приносити
        жертви.
    lookFor:
      en: >-
        Along the Almannagjá gorge, look for low grassy outlines of the booths where people lodged; most date from the
        assembly’s last centuries.
      uk: >-
        Уздовж ущелини Альманнаг’яу пошукайте порослі травою обриси тимчасових жител учасників; більшість із них
        походить з останніх століть тутешніх зборів.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The Law Rock fell out of use after Iceland submitted to Norway in the 1260s, and its position is not known for
          sure. The flagpole marks the likeliest spot.
        uk: >-
          Скелею закону перестали користуватися після того, як у 1260-х роках Ісландія підкорилася Норвегії, і точне її
          місце невідоме. Флагшток стоїть там, де вона найімовірніше була.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Þingvellir National Park”'
        url: https://whc.unesco.org/en/list/1152
      - kind: secondary
        citation: 'Wikipedia contributors, “Þingvellir”'
        url: https://en.wikipedia.org/wiki/%C3%9Eingvellir
      - kind: primary
        citation: 'Ari Þorgilsson, Íslendingabók (The Book of the Icelanders)'
    works: [jesch-2015, brink-price]
    images:
      - file: thingvellir.webp
        credit: Jakub Hałun
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:L%C3%B6gberg%2C_%C3%9Eingvellir_National_Park%2C_Iceland%2C_20230502_0901_4102.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/L%C3%B6gberg%2C_%C3%9Eingvellir_National_Park%2C_Iceland%2C_20230502_0901_4102.jpg?width=1280
  - id: brattahlid
    title: { en: Brattahlíð, uk: Браттаглід }
    locality: { en: Qassiarsuk, uk: Кассіарсук }
    date: { en: from c. 985, uk: з бл. 985 }
    country: GL
    kind: longhouse
    backdrop: mountains
    lat: 61.15600
    lng: -45.51600
    role:
      en: >-
        Outlawed from Iceland for killings, Erik the Red explored a land to the west and named it Greenland, the sagas
        say, so that people would want to go. About 985 he led out 25 ships, of which fourteen arrived, and took the
        best pasture for himself. His son Leif is said to have sailed from here to Vinland. His wife Thjodhild turned
        Christian, built a church at a tactful distance from the house, and refused to sleep with her pagan husband. In
        1961 builders uncovered a tiny turf church here, surrounded by the graves of about 150 early settlers.
      uk: >-
        Вигнаний з Ісландії за вбивства, Ейрік Рудий розвідав землю на заході й, за сагами, назвав її Гренландією,
        Зеленою країною, щоб людям захотілося туди їхати. Близько 985 року він повів 25 кораблів, із яких дійшло
        чотирнадцять, і взяв собі найкращі пасовища. Звідси, за переказом, його син Лейф вирушив до Вінланду. Дружина
        Ейріка Тйодгільд охрестилася, поставила церкву на тактовній відстані від дому й відмовилася ділити ложе з
        чоловіком-язичником. 1961 року будівельники натрапили тут на крихітну дернову церкву, оточену могилами приблизно
        150 перших поселенців.
    lookFor:
      en: >-
        Stoop into the replica of the turf church to feel how small it was; the stone ruins nearby belong to later
        generations.
      uk: >-
        Пригніться й зайдіть до копії дернової церкви, щоб відчути, яка вона мала; кам’яні руїни поблизу залишили
        пізніші покоління.
    uncertainty:
      level: disputed
      note:
        en: >-
          Most scholars identify Qassiarsuk with Erik’s farm, but no find proves it, and a rival theory places
          Brattahlíð at Qinngua, at the head of the fjord.
        uk: >-
          Більшість дослідників ототожнює Кассіарсук із садибою Ейріка, проте жодна знахідка цього не доводить, а за
          іншою гіпотезою Браттаглід лежав у Кіннгуа, в самому кінці фіорду.
    reconstruction:
      en: >-
        The turf church and longhouse are conjectural replicas, built near the ruins for the millennium celebrations of
        2000.
      uk: >-
        Дернова церква й довгий дім — гіпотетичні реконструкції, зведені поблизу руїн до ювілейних урочистостей 2000
        року.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Qassiarsuk is reached by boat, mainly in summer; arrange the trip ahead. Flights are due to move in 2026 from
          Narsarsuaq, just across the fjord, to Qaqortoq, about 60 kilometres away.
        uk: >-
          До Кассіарсука дістаються човном, переважно влітку; домовляйтеся заздалегідь. 2026 року авіарейси мають
          перенести з Нарсарсуака, що по той бік фіорду, до Какортока, кілометрів за шістдесят звідси.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Kujataa Greenland: Norse and Inuit Farming at the Edge of the Ice Cap”'
        url: https://whc.unesco.org/en/list/1536
      - kind: secondary
        citation: 'Wikipedia contributors, “Brattahlíð”'
        url: https://en.wikipedia.org/wiki/Brattahl%C3%AD%C3%B0
    works: [vinland-sagas-1965, jesch-2015]
    images:
      - file: brattahlid.webp
        credit: 'claire rowland from london, uk'
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Qassiarsuk_%286141365222%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Qassiarsuk_%286141365222%29.jpg?width=1280
  - id: lanse-aux-meadows
    title: { en: L’Anse aux Meadows, uk: Л’Анс-о-Медоуз }
    locality: { en: Newfoundland, uk: Ньюфаундленд }
    date: { en: c. 1021, uk: бл. 1021 }
    country: CA
    kind: longhouse
    backdrop: coast
    lat: 51.59527
    lng: -55.53122
    role:
      en: >-
        Vinland was only a story until 1960, when a fisherman, George Decker, showed Helge Ingstad some ridges in the
        grass. Anne Stine Ingstad’s excavations revealed eight turf buildings of Icelandic type, boat rivets and a
        bronze cloak pin. There were no byres or graves: this was a base for repairing ships and exploring, and it was
        soon given up. Butternuts found here grow no nearer than New Brunswick, so the crews went much farther south.
        Traces of a solar storm in tree rings now show that wood was cut here with metal blades in exactly 1021.
      uk: >-
        Вінланд лишався переказом до 1960 року, коли рибалка Джордж Декер показав Гельге Інгстадові горбки в траві.
        Розкопки Анне Стіне Інгстад відкрили вісім дернових будівель ісландського типу, корабельні заклепки й бронзову
        шпильку для плаща. Ні хлівів, ні могил не було: це база для лагодження суден і розвідки, яку невдовзі покинули.
        Знайдені тут сірі горіхи ростуть не ближче, ніж у Нью-Брансвіку, отже, мореплавці заходили значно далі на
        південь. Слід сонячної бурі в річних кільцях дав змогу встановити, що дерево тут рубали металевими лезами саме
        1021 року.
    lookFor:
      en: >-
        Before entering the replicas, trace the real halls, low swellings in the turf along the old beach terrace.
      uk: >-
        Перш ніж зайти до копій, роздивіться справжні будинки: невисокі дернові валики вздовж давньої берегової тераси.
    reconstruction:
      en: >-
        The standing turf buildings are replicas put up by Parks Canada in the late 20th century. The original remains
        were reburied after excavation.
      uk: >-
        Дернові будівлі — це копії, які Служба парків Канади звела наприкінці XX століття. Справжні рештки після
        розкопок знову засипали.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The visitor centre and replica buildings open from about June to early October.
        uk: >-
          Центр для відвідувачів і відтворені будівлі працюють приблизно з червня до початку жовтня.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “L’Anse aux Meadows National Historic Site”'
        url: https://whc.unesco.org/en/list/4
      - kind: secondary
        citation: 'Wikipedia contributors, “L’Anse aux Meadows”'
        url: https://en.wikipedia.org/wiki/L%27Anse_aux_Meadows
    works: [vinland-sagas-1965, price-2020]
    images:
      - file: lanse-aux-meadows.webp
        credit: 'Dylan Kereluk from White Rock, Canada'
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Authentic_Viking_recreation.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Authentic_Viking_recreation.jpg?width=1280
  - id: hvalsey-church
    title: { en: Hvalsey Church, uk: Церква у Гвалсеї }
    locality: { en: Near Qaqortoq, uk: Поблизу Какортока }
    date: { en: early 14th century, uk: початок XIV ст. }
    country: GL
    kind: ruins
    backdrop: mountains
    lat: 60.82812
    lng: -45.78044
    role:
      en: >-
        The Greenland colony outlived the Viking Age by more than three centuries, raising cattle, hunting seals and
        paying for imports with walrus ivory. This is its best-preserved building, with granite walls still standing to
        the gables. On 16 September 1408 two Icelanders, Þorsteinn Ólafsson and Sigríður Björnsdóttir, were married here
        after the banns had been duly read. Letters confirming the wedding are among the last written evidence of Norse
        Greenland, and they hint at nothing wrong. Within about fifty years the farms were empty. A missionary who came
        looking for the settlers in 1721 met only Inuit.
      uk: >-
        Гренландська колонія пережила добу вікінгів більш ніж на три століття: тут розводили худобу, полювали на
        тюленів, а за привізний крам платили моржевими іклами. Ця церква збереглася найкраще з усіх будівель колонії:
        гранітні стіни досі стоять аж до фронтонів. 16 вересня 1408 року тут після належних оповідей повінчалися двоє
        ісландців, Торстейн Олафссон і Сігрід Б’єрнсдоттір. Листи на підтвердження шлюбу належать до останніх писемних
        свідчень про скандинавську Гренландію, і в них немає й натяку на біду. Років за п’ятдесят хутори спорожніли.
        Місіонер, який 1721 року приплив шукати поселенців, зустрів лише інуїтів.
    lookFor:
      en: >-
        Look at the arched east window and at the size of the fitted stones, some weighing several tonnes.
      uk: >-
        Зверніть увагу на аркове східне вікно й на розміри припасованих каменів: деякі важать кілька тонн.
    uncertainty:
      level: disputed
      note:
        en: >-
          Why the colony ended is debated. A colder climate, falling demand for ivory, gradual emigration and conflict
          with Inuit have all been proposed.
        uk: >-
          Про причини зникнення колонії сперечаються: називають похолодання, спад попиту на моржеву кістку, поступовий
          виїзд людей і сутички з інуїтами.
    access:
      asOf: '2025-06'
      note:
        en: >-
          There is no road; boats are arranged from Qaqortoq, mainly in summer.
        uk: >-
          Дороги сюди немає; човен замовляють у Какортоку, переважно влітку.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Kujataa Greenland: Norse and Inuit Farming at the Edge of the Ice Cap”'
        url: https://whc.unesco.org/en/list/1536
      - kind: secondary
        citation: 'Wikipedia contributors, “Hvalsey Church”'
        url: https://en.wikipedia.org/wiki/Hvalsey_Church
    works: [jesch-2015, brink-price]
    images:
      - file: hvalsey-church.webp
        credit: Number 57 at English Wikipedia
        license: CC0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Hvalsey_Church.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Hvalsey_Church.jpg?width=1280
  - id: jelling
    title: { en: Jelling Stones and Mounds, uk: Камені й кургани Єллінга }
    date: { en: c. 950–970, uk: бл. 950–970 }
    country: DK
    kind: stele
    backdrop: hills
    lat: 55.75651
    lng: 9.41974
    role:
      en: >-
        Two generations of one family mark the turn of the age. King Gorm raised the smaller stone for his wife Thyra,
        and the two huge mounds belong to the pagan way of honouring such people. About 965 their son Harald Bluetooth,
        newly baptised, set a far larger stone between the mounds. It commemorates his parents, then announces that he
        won all Denmark and Norway and made the Danes Christian. Conversion may have been meant to deny the German
        emperor a pretext for invasion; it also gave Harald a new kind of authority. Even his runes run in horizontal
        lines, like the writing in a book.
      uk: >-
        Два покоління однієї родини позначають злам доби. Менший камінь конунг Горм поставив на честь дружини Тюри, а
        два величезні кургани належать іще до язичницького звичаю вшановувати знать. Близько 965 року їхній син Гаральд
        Синьозубий, щойно охрещений, установив між курганами значно більший камінь. Напис поминає батьків, а далі
        сповіщає, що Гаральд здобув усю Данію та Норвегію й зробив данів християнами. Хрещення, можливо, мало позбавити
        німецького імператора приводу для вторгнення, а Гаральдові дало владу нового ґатунку. Навіть руни в нього йдуть
        горизонтальними рядками, як у книжці.
    lookFor:
      en: >-
        On the large stone, find Christ with arms outstretched, caught in looping tendrils with no cross behind him.
      uk: >-
        На великому камені знайдіть Христа з розпростертими руками, обплутаного пагонами, без хреста за спиною.
    uncertainty:
      level: disputed
      note:
        en: >-
          The north mound’s chamber was found almost empty. Bones under the church may be Gorm’s, moved there by Harald,
          but the identification is contested.
        uk: >-
          Камеру північного кургану знайшли майже порожньою. Кістки під церквою можуть належати Гормові, якого
          перепоховав Гаральд, але з цим згодні не всі.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Jelling Mounds, Runic Stones and Church”'
        url: https://whc.unesco.org/en/list/697
      - kind: secondary
        citation: 'Wikipedia contributors, “Jelling stones”'
        url: https://en.wikipedia.org/wiki/Jelling_stones
    works: [winroth-2012, brink-price]
    images:
      - file: jelling.webp
        credit: Erik Christensen
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Jelling_stones.2010.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Jelling_stones.2010.jpg?width=1280
  - id: trelleborg-slagelse
    title: { en: Trelleborg Ring Fortress, uk: Кругла фортеця Треллеборг }
    locality: { en: Slagelse, uk: Слагельсе }
    date: { en: c. 980, uk: бл. 980 }
    country: DK
    kind: bastion
    backdrop: hills
    lat: 55.39410
    lng: 11.26528
    role:
      en: >-
        Trelleborg shows what Harald Bluetooth’s boast meant in practice. Its rampart is an exact circle, 136 metres
        across inside, with four gates and sixteen identical halls arranged in squares. Tree rings date the timber to
        about 980, and four more fortresses on the same plan are known in Denmark. No chieftain could have commanded so
        much oak and labour. Analysis of teeth from the cemetery suggests that many of the garrison grew up abroad,
        perhaps in Norway or the Slavic lands. Harald was overthrown by his son within a decade, and the fortress was
        soon left to decay.
      uk: >-
        Треллеборг показує, що означали на ділі горді слова Гаральда Синьозубого. Вал утворює точне коло з внутрішнім
        діаметром 136 метрів, має чотири брами, а всередині квадратами стояло шістнадцять однакових будинків. За річними
        кільцями деревину датовано приблизно 980 роком, і в Данії відомо ще чотири фортеці такого плану. Жоден вождь не
        зібрав би стільки дуба й робочих рук. Аналіз зубів із могильника свідчить, що багато воїнів залоги виросли на
        чужині, можливо, у Норвегії чи слов’янських землях. Не минуло й десяти років, як Гаральда скинув син, а фортецю
        невдовзі занедбали.
    lookFor:
      en: >-
        From the top of the rampart, see how the boat-shaped outlines of the halls form four perfect courtyards.
      uk: >-
        З гребеня валу подивіться, як схожі на човни обриси будинків утворюють чотири правильні двори.
    uncertainty:
      level: uncertain
      note:
        en: >-
          No written source explains the ring fortresses. Once taken for training camps for the invasion of England,
          they are now usually seen as bases for controlling or defending the kingdom.
        uk: >-
          Жодне писемне джерело не пояснює, навіщо звели круглі фортеці. Колись їх вважали вишкільними таборами для
          вторгнення в Англію, а тепер здебільшого бачать у них опорні пункти королівської влади чи оборони.
    reconstruction:
      en: >-
        The post holes were marked in concrete after the excavations of 1934–1942. The longhouse outside dates from
        1942, and its outer gallery is now known to be a mistake.
      uk: >-
        Ями від стовпів позначили бетоном після розкопок 1934–1942 років. Довгий дім за валом зведено 1942 року; його
        зовнішню галерею тепер визнано помилкою.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Viking-Age Ring Fortresses”'
        url: https://whc.unesco.org/en/list/1660
      - kind: secondary
        citation: 'Wikipedia contributors, “Trelleborg (Slagelse)”'
        url: https://en.wikipedia.org/wiki/Trelleborg_(Slagelse)
    works: [brink-price, price-2020]
    images:
      - file: trelleborg-slagelse.jpg
        credit: Thue C. Leibrandt
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Trelleborg_airphoto.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Trelleborg_airphoto.JPG?width=1280
  - id: stiklestad-church
    title: { en: Stiklestad Church, uk: Церква у Стіклестаді }
    locality: { en: Verdal, uk: Вердал }
    date: { en: 'battle, 1030', uk: битва 1030 }
    country: 'NO'
    kind: basilica
    backdrop: hills
    lat: 63.79683
    lng: 11.56019
    role:
      en: >-
        Olaf Haraldsson had a classic Viking career, raiding in England before he was baptised at Rouen and seized
        Norway. He imposed Christian law harshly, lost the chieftains to Cnut’s silver, and fled to Yaroslav the Wise in
        Rus’. Returning in 1030, he was killed here by an army of Norwegian farmers. A year later his body was declared
        incorrupt, and as St Olaf he united the country as he never had alive. His half-brother Harald, aged fifteen,
        escaped the field wounded and also went east; Harald’s death in England in 1066 conventionally ends the Viking
        Age.
      uk: >-
        Олаф Гаральдссон пройшов типовий шлях вікінга: грабував Англію, охрестився в Руані й захопив Норвегію.
        Християнські закони він запроваджував жорстоко, вождів у нього переманив сріблом Кнуд, і Олаф утік на Русь до
        Ярослава Мудрого. Повернувшись 1030 року, він загинув тут у битві з військом норвезьких селян. За рік його тіло
        визнали нетлінним, і як святий він об’єднав країну так, як не зумів за життя. Його п’ятнадцятирічний брат по
        матері Гаральд вибрався з бойовища пораненим і теж подався на схід; загибель Гаральда в Англії 1066 року
        вважають кінцем доби вікінгів.
    lookFor:
      en: >-
        The altar of the church, finished about 1180, is said to stand where the dying king leaned against a stone.
      uk: >-
        Вівтар церкви, завершеної близько 1180 року, за переказом стоїть там, де смертельно поранений король сперся на
        камінь.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The detailed accounts are sagas written some two centuries later. The traditional date, 29 July, conflicts
          with the eclipse they describe, which fell on 31 August.
        uk: >-
          Докладно про битву розповідають саги, записані років через двісті. Традиційна дата, 29 липня, суперечить
          згаданому в них затемненню, яке сталося 31 серпня.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Stiklestad Church”'
        url: https://en.wikipedia.org/wiki/Stiklestad_Church
    works: [winroth-2012, brink-price]
  - id: urnes-stave-church
    title: { en: Urnes Stave Church, uk: Ставкірка в Урнесі }
    locality: { en: Lustrafjord, uk: Лустрафіорд }
    date: { en: c. 1130, uk: бл. 1130 }
    country: 'NO'
    kind: wooden-church
    backdrop: mountains
    lat: 61.29806
    lng: 7.32250
    role:
      en: >-
        The family who owned this headland would once have built a feasting hall. Around 1130 they built a church, with
        timber columns and round arches imitating the stone basilicas of Christian Europe. Into its north wall the
        carpenters fitted a doorway and planks saved from an earlier church of about 1070. On them a slender four-legged
        beast and a tangle of serpents bite one another in long, looping curves. The carving gave its name to the Urnes
        style, the last phase of Viking art, found from Swedish runestones to Irish shrines. The builders of 1130
        already treated it as an heirloom.
      uk: >-
        Колись рід, що володів цим мисом, звів би тут бенкетну залу. Близько 1130 року він збудував церкву з дерев’яними
        колонами й півкруглими арками на взірець кам’яних базилік християнської Європи. У її північну стіну теслі
        вставили портал і дошки з попереднього храму, зведеного близько 1070 року. На них стрункий чотириногий звір і
        сплетені змії кусають одне одного, звиваючись довгими петлями. Це різьблення дало назву стилю Урнес, останньому
        в мистецтві вікінгів; його знаходять і на шведських рунічних каменях, і на ірландських релікваріях. Для
        будівничих 1130 року воно вже було родовою пам’яткою.
    lookFor:
      en: >-
        Go round to the north wall and find the standing beast at the lower left of the keyhole-shaped doorway.
      uk: >-
        Обійдіть церкву з півночі й знайдіть звіра, що стоїть унизу ліворуч від порталу, схожого на замкову щілину.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The interior opens from about May to September; most visitors come by ferry from Solvorn.
        uk: >-
          Усередину пускають приблизно з травня до вересня; більшість відвідувачів прибуває поромом із Сульворна.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Urnes Stave Church”'
        url: https://whc.unesco.org/en/list/58
      - kind: secondary
        citation: 'Wikipedia contributors, “Urnes Stave Church”'
        url: https://en.wikipedia.org/wiki/Urnes_Stave_Church
    works: [brink-price, winroth-2012]
    images:
      - file: urnes-stave-church.webp
        credit: Bjørn Erik Pedersen
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Urnes_Stave_Church_from_north.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Urnes_Stave_Church_from_north.jpg?width=1280
