# yaml-language-server: $schema=./collection.schema.json
id: al-andalus
order: 18
tier: premium
title: { en: Al-Andalus and the Maghreb, uk: Аль-Андалус і Магриб }
era: { en: 711–1614, uk: 711–1614 }
region: { en: Iberia and Morocco, uk: Піренейський півострів і Марокко }
hue: 14
cover: alhambra
intro:
  en: >-
    For some seven centuries the Strait of Gibraltar had Muslim kingdoms on both sides. A mostly Berber army crossed it
    in 711, and the land it conquered, al-Andalus, came to have the grandest cities in western Europe. The crossings
    never stopped: soldiers and gold went north, while masons, scholars and at last refugees went south. This journey
    follows both shores, from the caliphs of Córdoba through two Moroccan empires to the fall of Granada. Muslims,
    Christians and Jews lived side by side here on unequal terms, sometimes in peace and sometimes under persecution.
    Their buildings show how much they borrowed from one another, even when at war.
  uk: >-
    Близько семи століть мусульманські держави лежали обабіч Гібралтарської протоки. У 711 році її перетнуло військо,
    здебільшого берберське, і в завойованій країні, аль-Андалусі, згодом виросли найвеличніші міста Західної Європи. Рух
    через протоку не припинявся: на північ ішли вояки й золото, на південь — муляри, учені, а зрештою біженці. Ця
    подорож веде обома берегами: від кордовських халіфів через дві марокканські імперії до падіння Гранади. Мусульмани,
    християни та юдеї жили тут поруч, хоч і не на рівних, часом у мирі, часом серед переслідувань. Їхні будівлі
    показують, як багато вони переймали одні в одних, навіть коли воювали.
chapters:
  - id: emirs-and-caliphs
    title: { en: Emirs and caliphs, uk: Еміри й халіфи }
    summary:
      en: >-
        A fugitive prince from Syria founded a dynasty in Córdoba. His heirs outlasted their rebels and claimed the
        leadership of Islam.
      uk: >-
        Царевич, що втік із Сирії, заснував у Кордові династію. Його нащадки здолали заколотників і заявили права на
        провід у всьому ісламському світі.
    places: [great-mosque-of-cordoba, bobastro, madinat-al-zahra, palm-grove-of-elche, bab-al-mardum-mosque]
  - id: taifas-and-almoravids
    title: { en: Taifa kings and Almoravids, uk: Володарі тайф і Альморавіди }
    summary:
      en: >-
        After 1031 the caliphate lay in pieces, each with its own court. Pressed by Castile, the petty kings called in
        Saharan allies and lost their thrones to them.
      uk: >-
        Після 1031 року від халіфату лишилися уламки, кожен із власним двором. Під тиском Кастилії дрібні володарі
        покликали союзників із Сахари, і ті відібрали в них престоли.
    places: [alcazaba-of-malaga, aljaferia, almoravid-qubba, al-qarawiyyin-mosque]
  - id: almohads
    title: { en: The Almohads on two shores, uk: Альмохади на двох берегах }
    summary:
      en: >-
        A reform movement from the High Atlas built an empire from Portugal to Libya and marked its cities with great
        square towers.
      uk: >-
        Реформаторський рух із Високого Атласу створив імперію від Португалії до Лівії та позначив свої міста могутніми
        квадратними вежами.
    places: [tinmal-mosque, kutubiyya-mosque, menara-gardens, giralda, hassan-tower, castle-of-silves]
  - id: granada-and-heirs
    title: { en: Granada and the heirs, uk: Гранада і спадкоємці }
    summary:
      en: >-
        By the later 13th century only Granada remained. The art of al-Andalus lived on there, in Morocco and among the
        Jews and Christians of Castile.
      uk: >-
        До кінця XIII століття вціліла тільки Гранада. Мистецтво аль-Андалусу жило далі в ній, у Марокко й серед юдеїв
        та християн Кастилії.
    places: [santa-maria-la-blanca-toledo, bou-inania-madrasa-fez, alcazar-of-seville, alhambra, medina-of-tetouan]
bibliography:
  al-maqqari-1840:
    kind: primary
    citation: 'al-Maqqari (trans. P. de Gayangos), The History of the Mohammedan Dynasties in Spain (Oriental Translation Fund, 1840)'
  kennedy-1996:
    kind: secondary
    citation: 'Hugh Kennedy, Muslim Spain and Portugal: A Political History of al-Andalus (Longman, 1996)'
  bennison-2016:
    kind: secondary
    citation: 'Amira K. Bennison, The Almoravid and Almohad Empires (Edinburgh University Press, 2016)'
  bloom-2020:
    kind: archaeological
    citation: 'Jonathan M. Bloom, Architecture of the Islamic West: North Africa and the Iberian Peninsula, 700–1800 (Yale University Press, 2020)'
  catlos-2018:
    kind: secondary
    citation: 'Brian A. Catlos, Kingdoms of Faith: A New History of Islamic Spain (2018)'
places:
  - id: great-mosque-of-cordoba
    title: { en: Mosque-Cathedral of Córdoba, uk: Кордовська мечеть-собор }
    date: { en: 785–988, uk: 785–988 }
    country: ES
    kind: mosque
    backdrop: hills
    lat: 37.87887
    lng: -4.77934
    role:
      en: >-
        Abd al-Rahman I escaped the massacre of his family, the Umayyad caliphs of Damascus, and seized Córdoba in 756.
        Near the end of his life he began this mosque. His builders had only short Roman and Visigothic columns, so they
        gained height by stacking one arch on another. Three enlargements repeated the idea as the city grew, and in the
        960s al-Hakam II obtained a mosaicist from the Byzantine emperor, as his ancestors were said to have done in
        Syria. The mosque became a cathedral in 1236; a towering chancel and choir were planted in its middle from 1523.
      uk: >-
        Абд ар-Рахман I урятувався від різанини, у якій загинув його рід, дамаські халіфи Омеяди, і 756 року захопив
        Кордову. Наприкінці життя він заклав цю мечеть. Будівничі мали тільки короткі римські й вестготські колони, тож
        додали висоти, поставивши арку на арку. Місто росло, і три розширення повторили цей прийом, а в 960-х роках
        аль-Хакам II запросив мозаїста від візантійського імператора, як, за переказом, чинили його предки в Сирії. У
        1236 році мечеть стала собором; від 1523 року посеред неї зводили високу вівтарну частину з хором.
    lookFor:
      en: >-
        Beside the gold mosaic of the mihrab, lobed arches cross one another to screen the place where the caliph
        prayed.
      uk: >-
        Біля золотої мозаїки міхраба перехрещені багатолопатеві арки відгороджують місце, де молився халіф.
    uncertainty:
      level: disputed
      note:
        en: >-
          Medieval writers say that the mosque replaced a church of St Vincent. Archaeologists disagree over whether the
          remains beneath the floor belong to such a church.
        uk: >-
          Середньовічні автори пишуть, що мечеть постала на місці церкви Святого Вікентія. Археологи сперечаються, чи
          належать цій церкві рештки під підлогою.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Centre of Cordoba”'
        url: https://whc.unesco.org/en/list/313
      - kind: secondary
        citation: 'Wikipedia contributors, “Mosque–Cathedral of Córdoba”'
        url: https://en.wikipedia.org/wiki/Mosque%E2%80%93Cathedral_of_C%C3%B3rdoba
    works: [bloom-2020, al-maqqari-1840]
    images:
      - file: great-mosque-of-cordoba.webp
        credit: Toni Castillo Quero
        license: CC BY-SA 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Mezquita_de_C%C3%B3rdoba_desde_el_aire_%28C%C3%B3rdoba%2C_Espa%C3%B1a%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Mezquita_de_C%C3%B3rdoba_desde_el_aire_%28C%C3%B3rdoba%2C_Espa%C3%B1a%29.jpg?width=1280
  - id: bobastro
    title: { en: Bobastro, uk: Бобастро }
    locality: { en: Near Ardales, uk: Поблизу Ардалеса }
    date: { en: c. 880–928, uk: бл. 880–928 }
    country: ES
    kind: rock-cut
    backdrop: mountains
    lat: 36.90233
    lng: -4.78137
    role:
      en: >-
        Around 900 the emirs controlled little beyond Córdoba itself. Their most stubborn enemy was Umar ibn Hafsun,
        descended from local converts to Islam, who ruled much of the south from a mountain stronghold and raided to the
        edge of the capital. Court chroniclers report that he turned Christian in 899, and a church of about that time
        is cut into the sandstone here. His sons held out until 928. The victor, Abd al-Rahman III, had the old rebel’s
        body dug up and displayed in Córdoba, and a year later felt strong enough to proclaim himself caliph.
      uk: >-
        Близько 900 року влада емірів ледве сягала за межі Кордови. Найупертішим їхнім ворогом був Умар ібн Хафсун,
        нащадок навернених в іслам місцевих жителів: із гірської твердині він правив значною частиною півдня й доходив у
        набігах до околиць столиці. Придворні хроністи повідомляють, що 899 року він став християнином, і в тутешньому
        пісковику справді висічено церкву приблизно того часу. Його сини трималися до 928 року. Переможець, Абд
        ар-Рахман III, наказав викопати тіло старого бунтівника й виставити в Кордові, а за рік відчув досить сили, щоб
        проголосити себе халіфом.
    lookFor:
      en: >-
        The church’s horseshoe arches are carved from the living rock, in the same shape that Córdoba’s masons built in
        blocks.
      uk: >-
        Підковоподібні арки церкви висічено в суцільній скелі; такі самі кордовські муляри складали з блоків.
    uncertainty:
      level: disputed
      note:
        en: >-
          Most scholars place Bobastro here, at Las Mesas de Villaverde, but some have argued for a site north-east of
          Málaga.
        uk: >-
          Більшість дослідників локалізує Бобастро тут, на Лас-Месас-де-Вільяверде, проте дехто обстоював місце на
          північний схід від Малаги.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Bobastro”'
        url: https://en.wikipedia.org/wiki/Bobastro
    works: [kennedy-1996, catlos-2018]
  - id: madinat-al-zahra
    title: { en: Madinat al-Zahra, uk: Мадінат аз-Захра }
    locality: { en: Near Córdoba, uk: Поблизу Кордови }
    date: { en: c. 936–1010, uk: бл. 936–1010 }
    country: ES
    kind: ruins
    backdrop: hills
    lat: 37.88608
    lng: -4.86779
    role:
      en: >-
        A caliph needed a city of his own, especially when his Fatimid rivals in Tunisia had just built one. Abd
        al-Rahman III laid his out on three terraces west of Córdoba, with the palace at the top, and moved in the mint,
        the ministries and the court workshops. Ambassadors from Constantinople and from Otto I of Germany were led up
        to him between ranks of guards. It lasted one lifetime. In the civil war that destroyed the caliphate, Berber
        troops sacked it in 1010, and its marble capitals were later carried as far as Marrakesh. Only about a tenth has
        been excavated.
      uk: >-
        Халіфові належало мати власне місто, надто коли його суперники Фатіміди щойно збудували собі таке в Тунісі. Абд
        ар-Рахман III розпланував своє на трьох терасах на захід від Кордови, з палацом угорі, і переніс туди карбівню,
        канцелярії та придворні майстерні. Послів із Константинополя й від німецького короля Оттона I вели до нього між
        шеренгами варти. Місто проіснувало один людський вік. У 1010 році, під час усобиці, що знищила халіфат, його
        сплюндрували берберські загони, а мармурові капітелі згодом розвезли аж до Марракеша. Розкопано лише близько
        десятої частини.
    lookFor:
      en: >-
        Look closely at the marble capitals, drilled so deeply that they resemble wasps’ nests.
      uk: >-
        Придивіться до мармурових капітелей: їх висвердлено так глибоко, що вони нагадують осині гнізда.
    reconstruction:
      en: >-
        The standing arcades and the reception hall were re-erected from excavated fragments, with much new masonry,
        from the 1940s onwards.
      uk: >-
        Аркади та залу прийомів від 1940-х років складали наново з розкопаних уламків, додаючи чимало нового мурування.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Caliphate City of Medina Azahara”'
        url: https://whc.unesco.org/en/list/1560
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, no. 410216618'
        url: https://pleiades.stoa.org/places/410216618
      - kind: secondary
        citation: 'Wikipedia contributors, “Madinat al-Zahra”'
        url: https://en.wikipedia.org/wiki/Madinat_al-Zahra
    works: [bloom-2020, al-maqqari-1840]
    images:
      - file: madinat-al-zahra.webp
        credit: Kent Wang from Barcelona, Spain
        license: CC BY-SA 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Madinat_al-Zahra_%2852019329474%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Madinat_al-Zahra_%2852019329474%29.jpg?width=1280
  - id: palm-grove-of-elche
    title: { en: Palm Grove of Elche, uk: Пальмовий гай Ельче }
    date: { en: From the 10th century, uk: Від X ст. }
    country: ES
    kind: garden
    backdrop: desert
    lat: 38.26444
    lng: -0.69083
    role:
      en: >-
        The caliphs’ revenue began in places like this. When Muslim Elche was founded, towards the end of the 10th
        century, the brackish water of the Vinalopó was led through a main canal and shared out by measured turns. Date
        palms, which tolerate salt, were planted round rectangular plots to shelter pomegranates and fodder beneath, as
        in a Saharan oasis. Irrigation of this kind spread rice, sugar cane, cotton and bitter oranges through
        al-Andalus. The Christians who took the town in the 13th century kept the system, and Spanish still calls its
        channels by an Arabic name, acequias.
      uk: >-
        Скарбницю халіфів наповнювали саме такі сади. Коли наприкінці X століття постало мусульманське Ельче, солонувату
        воду річки Віналопо пустили головним каналом і стали ділити за суворою чергою. Фінікові пальми, стійкі до солі,
        садили довкола прямокутних ділянок, щоб у їхньому затінку росли гранати й кормові трави, як у сахарській оазі.
        Завдяки такому зрошенню в аль-Андалусі поширилися рис, цукрова тростина, бавовник і гіркі апельсини. Християни,
        здобувши місто в XIII столітті, зберегли систему, а її канали іспанською досі звуться арабським словом «асекія».
    lookFor:
      en: >-
        What seems a forest is a grid: find a line of palms and follow the water channel at its foot.
      uk: >-
        Гай лише здається лісом, а насправді це правильна сітка: знайдіть ряд пальм і пройдіть уздовж канави біля
        їхнього підніжжя.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Palmeral of Elche”'
        url: https://whc.unesco.org/en/list/930
      - kind: secondary
        citation: 'Wikipedia contributors, “Palmeral of Elche”'
        url: https://en.wikipedia.org/wiki/Palmeral_of_Elche
    images:
      - file: palm-grove-of-elche.webp
        credit: José Carlos Díez
        license: CC BY 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Arcoiris_en_el_Palmeral_de_Elche.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Arcoiris_en_el_Palmeral_de_Elche.jpg?width=1280
  - id: bab-al-mardum-mosque
    title: { en: Mosque of Bab al-Mardum, uk: Мечеть Баб аль-Мардум }
    locality: { en: Toledo, uk: Толедо }
    date: { en: 999–1000, uk: 999–1000 }
    country: ES
    kind: mosque
    backdrop: hills
    lat: 39.86056
    lng: -4.02425
    role:
      en: >-
        An inscription spelled out in bricks says that Ahmad ibn Hadidi built this mosque with his own money, hoping for
        paradise, and dates it to the winter of 999–1000. It is only about eight metres square, yet each of its nine
        bays has a different ribbed vault, a miniature of the caliph’s domes at Córdoba. The capital’s fashions had
        reached private patrons near the frontier. After Alfonso VI of León and Castile took Toledo in 1085, the mosque
        eventually became a chapel, now Cristo de la Luz, with an apse added in much the same brickwork.
      uk: >-
        Викладений із цегли напис повідомляє, що Ахмад ібн Хадіді звів цю мечеть власним коштом, сподіваючись раю, і
        датує її зимою 999–1000 років. Вона має лише близько восьми метрів уздовж і впоперек, але кожна з дев’яти її
        частин має своє, не схоже на інші ребристе склепіння, зменшену подобу халіфських куполів у Кордові. Столична
        мода дійшла до приватних замовників на пограниччі. У 1085 році Толедо здобув Альфонсо VI, король Леону й
        Кастилії; з часом мечеть стала каплицею, відомою нині як Крісто-де-ла-Лус, і дістала апсиду з майже таким самим
        цегляним муруванням.
    lookFor:
      en: >-
        Read the top of the street front, where the Arabic letters are made from pieces of ordinary brick.
      uk: >-
        Погляньте на верх вуличного фасаду: арабські літери там складено зі шматків звичайної цегли.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic City of Toledo”'
        url: https://whc.unesco.org/en/list/379
      - kind: secondary
        citation: 'Wikipedia contributors, “Mosque of Cristo de la Luz”'
        url: https://en.wikipedia.org/wiki/Mosque_of_Cristo_de_la_Luz
    works: [bloom-2020]
  - id: alcazaba-of-malaga
    title: { en: Alcazaba of Málaga, uk: Алькасаба Малаги }
    date: { en: 11th century, uk: XI ст. }
    country: ES
    kind: citadel
    backdrop: coast
    lat: 36.72118
    lng: -4.41575
    role:
      en: >-
        When the caliphate fell apart, some thirty local rulers, the taifa kings, each needed a fortress and a court.
        Málaga went to the Hammudids, who still called themselves caliphs, and then in the 1050s to Badis, the Berber
        king of Granada. Between them they built this citadel above the port, with one ring of walls inside another and
        a small palace at the top that imitates the arches of Madinat al-Zahra. Strengthened by Granada’s later sultans,
        it was still formidable in 1487, when Ferdinand and Isabella starved the city into surrender and enslaved most
        of its people.
      uk: >-
        Коли халіфат розпався, близько тридцяти місцевих правителів, володарів тайф, потребували кожен своєї фортеці та
        свого двору. Малага дісталася Хаммудидам, які й далі звали себе халіфами, а в 1050-х роках — Бадісові,
        берберському володареві Гранади. Вони й звели над портом цю цитадель із двома кільцями мурів і невеликим палацом
        нагорі, арки якого наслідують Мадінат аз-Захру. Зміцнена пізнішими гранадськими султанами, вона була грізною ще
        1487 року, коли Фердинанд та Ізабелла голодом змусили місто здатися й обернули більшість мешканців на рабів.
    lookFor:
      en: >-
        The entrance path doubles back through bent gateways, one of them framed by reused Roman columns.
      uk: >-
        Дорога нагору петляє крізь колінчасті брами; одну з них обрамлюють повторно вжиті римські колони.
    reconstruction:
      en: >-
        Houses that had filled the citadel were cleared from 1933, and much of the palace was rebuilt, partly by
        conjecture, in the 1930s and 1940s.
      uk: >-
        Житлову забудову цитаделі зносили від 1933 року, а більшу частину палацу відбудували, почасти за здогадом, у
        1930–1940-х роках.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Alcazaba of Málaga”'
        url: https://en.wikipedia.org/wiki/Alcazaba_of_M%C3%A1laga
    works: [kennedy-1996, bloom-2020]
    images:
      - file: alcazaba-of-malaga.jpg
        credit: Fernando
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Alcazaba_de_M%C3%A1laga_overview.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Alcazaba_de_M%C3%A1laga_overview.jpg?width=1280
  - id: aljaferia
    title: { en: Aljafería Palace, uk: Палац Альхаферія }
    locality: { en: Zaragoza, uk: Сарагоса }
    date: { en: 11th century, uk: XI ст. }
    country: ES
    kind: citadel
    backdrop: hills
    lat: 41.65649
    lng: -0.89708
    role:
      en: >-
        Al-Muqtadir of Zaragoza paid gold to Christian kings to leave him alone, and built this “House of Joy” outside
        his city’s walls. Weak in arms, the taifa courts competed in learning and luxury. The craftsmen here took the
        interlaced arches of Córdoba and knotted them in plaster until they no longer seem to hold anything up. The
        king’s son al-Mutaman wrote a major treatise on geometry and employed a Castilian exile, El Cid, to fight
        Christians and Muslims alike. After 1118 the kings of Aragon moved in. The building has since housed the
        Inquisition, a barracks and the regional parliament.
      uk: >-
        Аль-Муктадір, володар Сарагоси, відкуповувався золотом від християнських королів, а за міськими мурами звів собі
        цей «Дім радості». Слабкі на полі бою, двори тайф змагалися в ученості й розкоші. Тутешні майстри так вигадливо
        сплели в гіпсі перехрещені кордовські арки, що ті начебто вже нічого не тримають. Син володаря аль-Мутаман
        написав ґрунтовний трактат із геометрії та найняв кастильського вигнанця Сіда воювати і з християнами, і з
        мусульманами. Після 1118 року тут оселилися королі Арагону. Відтоді палац слугував інквізиції, був казармою і
        став осідком регіонального парламенту.
    lookFor:
      en: >-
        Off the north portico, find the tiny octagonal oratory with its horseshoe prayer niche.
      uk: >-
        Біля північного портика знайдіть крихітну восьмигранну молільню з підковоподібним міхрабом.
    reconstruction:
      en: >-
        Most of the round outer towers and much of the courtyard plasterwork were recreated after 1947; some original
        arches are in museums.
      uk: >-
        Більшість круглих зовнішніх веж і значну частину гіпсового декору двору відтворено після 1947 року; деякі
        автентичні арки зберігають у музеях.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Mudejar Architecture of Aragon”'
        url: https://whc.unesco.org/en/list/378
      - kind: secondary
        citation: 'Wikipedia contributors, “Aljafería”'
        url: https://en.wikipedia.org/wiki/Aljafer%C3%ADa
    works: [bloom-2020, kennedy-1996]
    images:
      - file: aljaferia.webp
        credit: Fernando
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Aljafer%C3%ADa_Palace.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Aljafer%C3%ADa_Palace.jpg?width=1280
  - id: almoravid-qubba
    title: { en: Almoravid Qubba, uk: Кубба Альморавідів }
    locality: { en: Marrakesh, uk: Марракеш }
    date: { en: Early 12th century, uk: Початок XII ст. }
    country: MA
    kind: mausoleum
    backdrop: desert
    lat: 31.63150
    lng: -7.98720
    role:
      en: >-
        Frightened by the fall of Toledo, the taifa kings appealed to the Almoravids, veiled warriors from the Sahara
        who had just founded Marrakesh. The Almoravids beat Castile in 1086, then deposed the men who had invited them.
        Andalusi taste conquered them in return. Ali ibn Yusuf built this pavilion over a basin near his great mosque,
        probably for washing before prayer, and its dome plays variations on those of Córdoba. The next dynasty swept
        away almost everything else the Almoravids built in their capital. This survived, half buried, until it was dug
        out in the mid-20th century.
      uk: >-
        Налякані падінням Толедо, володарі тайф звернулися до Альморавідів, сахарських воїнів із закритими обличчями,
        які щойно заснували Марракеш. У 1086 році Альморавіди розбили кастильців, а тоді скинули тих, хто їх запросив.
        Натомість їх самих підкорив андалуський смак. Алі ібн Юсуф поставив цей павільйон над водоймою біля своєї
        великої мечеті, імовірно для обмивання перед молитвою, і його купол на свій лад повторює кордовські зразки.
        Наступна династія знищила майже все інше, що Альморавіди звели у своїй столиці. Кубба вціліла напівзасипаною, і
        в середині XX століття її розкопали.
    lookFor:
      en: >-
        Go down to the 12th-century street level and look up into the dome at the carved shells, pine cones and leaves.
      uk: >-
        Спустіться на рівень вулиці XII століття й роздивіться під куполом різьблені мушлі, шишки та листя.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Medina of Marrakesh”'
        url: https://whc.unesco.org/en/list/331
      - kind: secondary
        citation: 'Wikipedia contributors, “Almoravid Qubba”'
        url: https://en.wikipedia.org/wiki/Almoravid_Qubba
    works: [bennison-2016, bloom-2020]
  - id: al-qarawiyyin-mosque
    title: { en: Al-Qarawiyyin Mosque, uk: Мечеть аль-Карауїн }
    locality: { en: Fez, uk: Фес }
    date: { en: 9th–12th centuries, uk: IX–XII ст. }
    country: MA
    kind: mosque
    backdrop: hills
    lat: 34.06500
    lng: -4.97361
    role:
      en: >-
        Early Fez was two towns of immigrants, with exiles from Córdoba on one bank of the river and families from
        Kairouan on the other. The Kairouanis’ mosque grew into Morocco’s chief school of the Maliki law that both
        shores followed. Its minaret was paid for in the 950s by the caliph of Córdoba, then bidding for influence in
        Africa. The Almoravids, who governed in close alliance with the jurists, enlarged it to about its present size
        between 1134 and 1143. Later sultans hung it with lamps made from church bells taken in Spain.
      uk: >-
        Ранній Фес складався з двох переселенських міст: на одному березі річки жили вигнанці з Кордови, на другому —
        родини з Кайруана. Мечеть кайруанців виросла в головну марокканську школу малікітського права, якого трималися
        обабіч протоки. Її мінарет у 950-х роках оплатив кордовський халіф, що саме змагався за вплив в Африці.
        Альморавіди, які правили в тісній спілці з правниками, у 1134–1143 роках розширили мечеть майже до теперішніх
        розмірів. Пізніші султани повісили в ній світильники, зроблені із захоплених в Іспанії церковних дзвонів.
    lookFor:
      en: >-
        From the open doors in the surrounding lanes you can glimpse the court, with fountain pavilions that recall the
        Alhambra.
      uk: >-
        Крізь відчинені двері з навколишніх провулків видно двір із павільйонами над водограями, що нагадують Альгамбру.
    uncertainty:
      level: disputed
      note:
        en: >-
          The story that Fatima al-Fihri founded the mosque in 859 is first recorded in the 14th century. An inscription
          of 877 naming an Idrisid prince leads some historians to doubt it.
        uk: >-
          Розповідь про те, що мечеть заснувала 859 року Фатіма аль-Фіхрі, уперше записано в XIV столітті. Через напис
          877 року з іменем ідрисидського правителя частина істориків у ній сумнівається.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The interior is open only to Muslims.
        uk: >-
          Усередину пускають лише мусульман.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Medina of Fez”'
        url: https://whc.unesco.org/en/list/170
      - kind: secondary
        citation: 'Wikipedia contributors, “Al-Qarawiyyin Mosque (Morocco)”'
        url: https://en.wikipedia.org/wiki/Al-Qarawiyyin_Mosque_(Morocco)
    works: [bloom-2020, bennison-2016]
  - id: tinmal-mosque
    title: { en: Tinmal Mosque, uk: Мечеть у Тінмелі }
    locality: { en: High Atlas, uk: Високий Атлас }
    date: { en: c. 1150, uk: бл. 1150 }
    country: MA
    kind: mosque
    backdrop: mountains
    lat: 30.98485
    lng: -8.22834
    role:
      en: >-
        The preacher Ibn Tumart smashed wine jars, scolded the Almoravid ruler to his face and withdrew to the High
        Atlas, where the Masmuda Berbers hailed him as the Mahdi, the divinely guided leader. From about 1124 this
        valley was the base of his followers, the Almohads, “those who affirm God’s unity”. He died in 1130. His
        successor Abd al-Mumin took Marrakesh in 1147, sent armies into al-Andalus and built this mosque near the
        master’s grave. Its plain surfaces and measured arches, with ornament kept for the wall facing Mecca, set out
        the style of the new empire.
      uk: >-
        Проповідник Ібн Тумарт трощив глеки з вином, у вічі картав альморавідського володаря, а тоді відійшов у Високий
        Атлас, де бербери-масмуда визнали його Магді, провідником, якого веде Бог. Приблизно від 1124 року ця долина
        була осідком його послідовників Альмохадів, «сповідників єдинобожжя». Він помер 1130 року. Його наступник Абд
        аль-Мумін у 1147-му здобув Марракеш, вирядив війська до аль-Андалусу і звів цю мечеть поблизу могили вчителя.
        Гладенькі стіни, розмірені арки й оздоба, прибережена для оберненого до Мекки боку, визначили стиль нової
        імперії.
    lookFor:
      en: >-
        From the valley road, see how the mountains close in on the site; the Almoravids never managed to take it.
      uk: >-
        З дороги в долині видно, як тісно гори обступають це місце: Альморавіди так і не змогли його здобути.
    reconstruction:
      en: >-
        Partly rebuilt in the 1990s, the mosque largely collapsed in the earthquake of September 2023. A second
        rebuilding was under way in 2025.
      uk: >-
        Частково відбудована в 1990-х роках, мечеть здебільшого завалилася під час землетрусу у вересні 2023 року. У
        2025-му тривала нова відбудова.
    access:
      asOf: '2025-05'
      note:
        en: >-
          The mosque is a building site after the earthquake; check whether it has reopened, and the state of the
          mountain road.
        uk: >-
          Після землетрусу в мечеті тривають будівельні роботи; перевірте, чи її вже відкрили і в якому стані гірська
          дорога.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Tinmal Mosque”'
        url: https://en.wikipedia.org/wiki/Tinmal_Mosque
    works: [bennison-2016, bloom-2020]
  - id: kutubiyya-mosque
    title: { en: Kutubiyya Mosque, uk: Мечеть Кутубія }
    locality: { en: Marrakesh, uk: Марракеш }
    date: { en: 1147 – c. 1195, uk: 1147 – бл. 1195 }
    country: MA
    kind: minaret
    backdrop: desert
    lat: 31.62412
    lng: -7.99354
    role:
      en: >-
        The Almohads declared the mosques of conquered Marrakesh wrongly aligned and built their own on the site of the
        Almoravid palace. Then, for reasons still unclear, they built it again next door at a slightly different angle.
        They kept one trophy, an inlaid pulpit ordered from Córdoba in 1137 and now shown in the Badi Palace. The mosque
        is named after the booksellers who traded beside it, and this severe dynasty proved a bookish one: it was in
        Marrakesh that the caliph Abu Yaqub Yusuf encouraged Ibn Rushd, known in Europe as Averroes, to write his
        commentaries on Aristotle.
      uk: >-
        Альмохади оголосили, що мечеті здобутого Марракеша зорієнтовано хибно, і звели власну на місці альморавідського
        палацу. Потім, з досі не з’ясованих причин, збудували її вдруге, поруч і під трохи іншим кутом. Один трофей вони
        зберегли: інкрустований мінбар, замовлений у Кордові 1137 року; нині його виставлено в палаці Ель-Баді. Назву
        мечеть дістала від книгарів, що торгували біля неї, і сувора династія справді виявилася книжною: саме в
        Марракеші халіф Абу Якуб Юсуф заохотив Ібн Рушда, знаного в Європі як Аверроес, написати коментарі до
        Арістотеля.
    lookFor:
      en: >-
        Rows of pier stumps beside the minaret mark the first mosque; the tower’s windows shift from face to face as the
        ramp climbs inside.
      uk: >-
        Ряди зруйнованих стовпів біля мінарета лишилися від першої мечеті; вікна на гранях вежі розташовано по-різному,
        бо всередині піднімається пандус.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The interior is open only to Muslims; the gardens are open to all.
        uk: >-
          Усередину пускають лише мусульман; сади відкриті для всіх.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Medina of Marrakesh”'
        url: https://whc.unesco.org/en/list/331
      - kind: secondary
        citation: 'Wikipedia contributors, “Kutubiyya Mosque”'
        url: https://en.wikipedia.org/wiki/Kutubiyya_Mosque
    works: [bennison-2016, bloom-2020]
    images:
      - file: kutubiyya-mosque.webp
        credit: Baca12
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Mosqu%C3%A9e_de_la_Koutoubia_-_marakesh.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Mosqu%C3%A9e_de_la_Koutoubia_-_marakesh.jpg?width=1280
  - id: menara-gardens
    title: { en: Menara Gardens, uk: Сади Менара }
    locality: { en: Marrakesh, uk: Марракеш }
    date: { en: c. 1157, uk: бл. 1157 }
    country: MA
    kind: garden
    backdrop: mountains
    lat: 31.61342
    lng: -8.02156
    role:
      en: >-
        An imperial capital on a dry plain had to be engineered. Underground galleries, called khettaras, tapped the
        groundwater below the Atlas and brought it by gravity to raised basins, from which it ran out to walled
        orchards. This basin, nearly two hundred metres long, is attributed to Abd al-Mumin. Such estates earned the
        caliphs a large income from olives and fruit, and one chronicle says that their future officials learned to swim
        in the reservoirs. The Almohads took the model to Seville in the 1170s. The green-roofed pavilion is much later,
        finished for an Alawi sultan around 1870.
      uk: >-
        Імперська столиця на сухій рівнині не могла обійтися без інженерів. Підземні галереї, хеттари, збирали ґрунтову
        воду біля підніжжя Атласу й самопливом вели її до піднятих водойм, звідки вона розтікалася в обгороджені сади.
        Цю водойму завдовжки майже двісті метрів приписують Абд аль-Мумінові. Такі маєтки давали халіфам чималий
        прибуток з оливок і фруктів, а одна хроніка твердить, що в басейнах учили плавати майбутніх урядовців. У 1170-х
        роках Альмохади перенесли цей зразок до Севільї. Павільйон під зеленим дахом значно пізніший: його завершили для
        султана з династії Алауїтів близько 1870 року.
    lookFor:
      en: >-
        You climb steps to reach the water: the basin stands above the olive grove so that it can drain into it.
      uk: >-
        До води треба піднятися сходами: водойма лежить вище за оливковий гай, щоб зрошувати його самопливом.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Medina of Marrakesh”'
        url: https://whc.unesco.org/en/list/331
      - kind: secondary
        citation: 'Wikipedia contributors, “Menara Gardens”'
        url: https://en.wikipedia.org/wiki/Menara_Gardens
    works: [bennison-2016]
    images:
      - file: menara-gardens.webp
        credit: Bernard Gagnon
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Jardins_de_la_M%C3%A9nara.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Jardins_de_la_M%C3%A9nara.jpg?width=1280
  - id: giralda
    title: { en: The Giralda, uk: Хіральда }
    locality: { en: Seville, uk: Севілья }
    date: { en: 1184–1198, uk: 1184–1198 }
    country: ES
    kind: minaret
    backdrop: hills
    lat: 37.38614
    lng: -5.99238
    role:
      en: >-
        The Almohads governed al-Andalus from Seville and gave it a mosque to rival Córdoba’s. Ahmad ibn Baso began the
        minaret in 1184, and Ali al-Ghumari carried it up in patterned brick. Four gilded spheres were hoisted to the
        top in 1198, following the caliph al-Mansur’s victory over Castile at Alarcos. It was the last triumph of its
        kind. The Almohads were routed at Las Navas de Tolosa in 1212, and Seville surrendered in 1248. The conquerors
        kept the tower, and in the 1560s crowned it with a belfry and the bronze weathervane from which it takes its
        name.
      uk: >-
        Альмохади правили аль-Андалусом із Севільї і дали їй мечеть, здатну змагатися з кордовською. Ахмад ібн Басо
        заклав мінарет 1184 року, а Алі аль-Гумарі вивів його вгору з візерункової цегли. У 1198 році, після перемоги
        халіфа аль-Мансура над Кастилією під Аларкосом, на верхівку підняли чотири позолочені кулі. Більше таких
        тріумфів не було. У 1212 році Альмохадів розгромили під Лас-Навас-де-Толоса, а 1248-го Севілья здалася.
        Завойовники зберегли вежу і в 1560-х роках увінчали її дзвіницею та бронзовим флюгером, від якого й пішла назва.
    lookFor:
      en: >-
        Find the Latin inscriptions on Roman blocks at the foot of the tower before climbing its ramps.
      uk: >-
        Перш ніж підніматися пандусами, знайдіть біля підніжжя вежі римські блоки з латинськими написами.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Cathedral, Alcázar and Archivo de Indias in Seville”'
        url: https://whc.unesco.org/en/list/383
      - kind: secondary
        citation: 'Wikipedia contributors, “Giralda”'
        url: https://en.wikipedia.org/wiki/Giralda
    works: [bennison-2016, bloom-2020]
    images:
      - file: giralda.jpg
        credit: Alberto-g-rovi
        license: CC BY 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Giralda_de_Sevilla_%283%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Giralda_de_Sevilla_%283%29.jpg?width=1280
  - id: hassan-tower
    title: { en: Hassan Tower, uk: Вежа Хасана }
    locality: { en: Rabat, uk: Рабат }
    date: { en: 1190s, uk: 1190-ті }
    country: MA
    kind: minaret
    backdrop: coast
    lat: 34.02410
    lng: -6.82272
    role:
      en: >-
        Rabat began as Ribat al-Fath, the “stronghold of victory”, where Almohad armies gathered before crossing to
        al-Andalus. Yaqub al-Mansur planned a mosque in which such an army could pray together, about 180 metres long
        and larger than any other in the Muslim West. When he died in 1199 the work stopped. The minaret, sister to
        those of Marrakesh and Seville, had reached 44 metres, well short of its intended height. His successors had
        neither the victories nor the money to continue, and for centuries much of the ground within his city walls
        remained fields.
      uk: >-
        Рабат починався як Рібат аль-Фатх, «твердиня перемоги», де альмохадські війська збиралися перед переправою до
        аль-Андалусу. Якуб аль-Мансур задумав мечеть, у якій таке військо могло б молитися разом: близько 180 метрів
        завдовжки, більшу за будь-яку іншу на мусульманському Заході. З його смертю 1199 року роботи спинилися. Мінарет,
        рідний брат марракеського й севільського, сягнув 44 метрів, значно менше від задуманого. Наступникам забракло і
        перемог, і грошей, щоб будувати далі, тож чимала частина землі в міських мурах століттями лишалася полями.
    lookFor:
      en: >-
        Walk to the far end of the rows of columns and look back at the tower to grasp the size of the hall.
      uk: >-
        Пройдіть до кінця колонних рядів і озирніться на вежу, щоб відчути розмір задуманої зали.
    reconstruction:
      en: >-
        The columns, many of them toppled by the earthquake of 1755, were set up again in the 20th century; the tower is
        original.
      uk: >-
        Колони, чимало з яких повалив землетрус 1755 року, наново встановили у XX столітті; вежа автентична.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Rabat, Modern Capital and Historic City: a Shared Heritage”'
        url: https://whc.unesco.org/en/list/1401
      - kind: secondary
        citation: 'Wikipedia contributors, “Hassan Tower”'
        url: https://en.wikipedia.org/wiki/Hassan_Tower
    works: [bennison-2016, bloom-2020]
    images:
      - file: hassan-tower.webp
        credit: Timothy A. Gonsalves
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Hassan_Tower_Columns_Rabat_Nov25_A7CR_08839.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Hassan_Tower_Columns_Rabat_Nov25_A7CR_08839.jpg?width=1280
  - id: castle-of-silves
    title: { en: Castle of Silves, uk: Замок Сілвеш }
    locality: { en: Algarve, uk: Алгарве }
    date: { en: 12th–13th centuries, uk: XII–XIII ст. }
    country: PT
    kind: citadel
    backdrop: hills
    lat: 37.19099
    lng: -8.43791
    role:
      en: >-
        Silves was the chief town of the far west, al-Gharb, which gave the Algarve its name. The poet-king al-Mutamid
        of Seville governed it as a youth and recalled its nights by the river in verse. In 1189 Sancho I of Portugal
        besieged it with a fleet of northern crusaders bound for the Holy Land, and thirst forced the defenders out
        after about six weeks. Al-Mansur took it back in 1191, and the red walls are largely the result of Almohad
        rebuilding. They bought half a century: the Portuguese returned for good in the 1240s.
      uk: >-
        Сілвеш був головним містом далекого заходу, аль-Гарбу, від якого походить назва Алгарве. Севільський володар і
        поет аль-Мутамід замолоду був тут намісником і згадував у віршах ночі над річкою. У 1189 році португальський
        король Саншу I обложив місто разом із флотом північних хрестоносців, що пливли до Святої землі, і приблизно за
        шість тижнів спрага змусила оборонців здатися. У 1191-му аль-Мансур повернув Сілвеш, і червоні мури постали
        здебільшого під час альмохадської відбудови. Вони дали пів століття відстрочки: у 1240-х роках португальці
        прийшли назавжди.
    lookFor:
      en: >-
        Go down into the vaulted cistern, which went on supplying the town into the 20th century.
      uk: >-
        Спустіться у склепінчасту цистерну, що постачала місту воду ще у XX столітті.
    reconstruction:
      en: >-
        The battlements and several towers were substantially rebuilt in the 1940s.
      uk: >-
        Зубці та кілька веж істотно відбудовано в 1940-х роках.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Castle of Silves”'
        url: https://en.wikipedia.org/wiki/Castle_of_Silves
    works: [kennedy-1996]
    images:
      - file: castle-of-silves.jpg
        credit: Vitor Oliveira from Torres Vedras, PORTUGAL
        license: CC BY-SA 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Silves_-_Portugal_%2852157551779%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Silves_-_Portugal_%2852157551779%29.jpg?width=1280
  - id: santa-maria-la-blanca-toledo
    title: { en: Synagogue of Santa María la Blanca, uk: Синагога Санта-Марія-ла-Бланка }
    locality: { en: Toledo, uk: Толедо }
    date: { en: Late 12th or 13th century, uk: Кінець XII або XIII ст. }
    country: ES
    kind: basilica
    backdrop: hills
    lat: 39.85694
    lng: -4.03044
    role:
      en: >-
        The Almohads withdrew the protection that Muslim rulers had customarily given to Jews and Christians, and many
        Andalusi Jews fled to Christian Toledo. They brought the Arabic language with them, served the kings of Castile
        as physicians and financiers, and helped translate Arabic science for Latin readers. They also brought their
        taste. This synagogue, built under a Christian king, has the white horseshoe arcades and restrained plasterwork
        of an Almohad mosque. The refuge did not last. After the massacres of 1391 the building was seized for a church,
        and in 1492 Spain’s Jews were expelled.
      uk: >-
        Альмохади скасували захист, який мусульманські правителі за звичаєм надавали юдеям і християнам, і багато
        андалуських євреїв утекло до християнського Толедо. Вони принесли із собою арабську мову, служили кастильським
        королям лікарями й фінансистами, допомагали перекладати арабську науку для латинських читачів. Принесли й свій
        смак. Ця синагога, зведена за християнського короля, має білі підковоподібні аркади й стриманий гіпсовий декор
        альмохадської мечеті. Прихисток виявився тимчасовим. Після погромів 1391 року будівлю відібрали під церкву, а
        1492-го євреїв вигнали з Іспанії.
    lookFor:
      en: >-
        The octagonal piers carry plaster capitals carved with pine cones and scrolls.
      uk: >-
        Восьмигранні стовпи увінчано гіпсовими капітелями з різьбленими шишками й завитками.
    uncertainty:
      level: disputed
      note:
        en: >-
          Dates from about 1180 to the later 13th century have been proposed, and the founder has not been securely
          identified.
        uk: >-
          Синагогу датують по-різному, від приблизно 1180 року до другої половини XIII століття, а її фундатора надійно
          не встановлено.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic City of Toledo”'
        url: https://whc.unesco.org/en/list/379
      - kind: secondary
        citation: 'Wikipedia contributors, “Synagogue of Santa María la Blanca”'
        url: https://en.wikipedia.org/wiki/Synagogue_of_Santa_Mar%C3%ADa_la_Blanca
    works: [catlos-2018]
  - id: bou-inania-madrasa-fez
    title: { en: Bou Inania Madrasa, uk: Медресе Бу-Інанія }
    locality: { en: Fez, uk: Фес }
    date: { en: 1350–1355, uk: 1350–1355 }
    country: MA
    kind: courtyard-palace
    backdrop: hills
    lat: 34.06199
    lng: -4.98281
    role:
      en: >-
        The Marinids, who replaced the Almohads in Morocco, were the last Muslim dynasty to lead a great army across the
        Strait, and it was beaten near Tarifa in 1340. Having no holy founder, they sought legitimacy by building
        colleges. Abu Inan, who had overthrown his own father, paid for the grandest, which also served as a Friday
        mosque. Its tile mosaic and carved plaster are close kin to the Alhambra’s, for people moved constantly between
        the two courts. Four years after it was finished, Granada’s deposed sultan Muhammad V fled to Fez, with his
        vizier, the writer Ibn al-Khatib.
      uk: >-
        Мариніди, що заступили Альмохадів у Марокко, останніми з мусульманських династій повели велике військо через
        протоку, і 1340 року його розбили під Тарифою. Не маючи святого засновника, вони утверджували свої права,
        будуючи школи. Найвеличнішу, що була водночас і п’ятничною мечеттю, оплатив Абу Інан, який скинув із престолу
        власного батька. Її кахляна мозаїка й різьблений гіпс близько споріднені з альгамбрськими, адже між двома
        дворами люди їздили постійно. Через чотири роки після завершення медресе до Феса втік повалений гранадський
        султан Мухаммед V зі своїм візиром, письменником Ібн аль-Хатібом.
    lookFor:
      en: >-
        Across the street, a row of twelve small windows and wooden brackets is what remains of the sultan’s water
        clock.
      uk: >-
        По той бік вулиці видно ряд із дванадцяти віконець і дерев’яні кронштейни: це рештки султанового водяного
        годинника.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Medina of Fez”'
        url: https://whc.unesco.org/en/list/170
      - kind: secondary
        citation: 'Wikipedia contributors, “Bou Inania Madrasa”'
        url: https://en.wikipedia.org/wiki/Bou_Inania_Madrasa
    works: [bloom-2020]
    images:
      - file: bou-inania-madrasa-fez.webp
        credit: Bjørn Christian Tørrissen
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Bou_Inania_Madrasa_2011.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Bou_Inania_Madrasa_2011.jpg?width=1280
  - id: alcazar-of-seville
    title: { en: Royal Alcázar of Seville, uk: Севільський Алькасар }
    date: { en: 1364–1366, uk: 1364–1366 }
    country: ES
    kind: courtyard-palace
    backdrop: hills
    lat: 37.38443
    lng: -5.99119
    role:
      en: >-
        More than a century after Seville fell, a Christian king wanted a palace like a sultan’s. Pedro I of Castile
        built it inside the old Almohad residence, using Muslim craftsmen from Seville and Toledo and, it is thought,
        others lent by Muhammad V of Granada, whom he had just helped back to his throne. Arabic inscriptions call down
        glory on “our lord the sultan Don Pedro”. The historian Ibn Khaldun came to his court as Granada’s envoy and
        declined an offer of his ancestors’ Sevillian estates. Art of this kind, made under Christian rule, is now
        called Mudéjar.
      uk: >-
        Більш ніж через століття після падіння Севільї християнський король захотів мати палац, як у султана. Педро I
        Кастильський звів його в старій альмохадській резиденції руками мусульманських майстрів із Севільї й Толедо, а
        також, як вважають, присланих Мухаммедом V Гранадським, якому щойно допоміг повернути престол. Арабські написи
        славлять «нашого володаря, султана дона Педро». Історик Ібн Хальдун прибув до його двору послом від Гранади й
        відхилив пропозицію повернути собі севільські маєтки предків. Таке мистецтво, створене під християнською владою,
        нині називають мудехаром.
    lookFor:
      en: >-
        On the main façade, Pedro’s dedication in Gothic letters frames a blue and white Arabic motto: “There is no
        victor but God”.
      uk: >-
        На головному фасаді синьо-білий арабський девіз «Немає переможця, крім Бога» обрамлено готичними літерами
        посвяти Педро.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Cathedral, Alcázar and Archivo de Indias in Seville”'
        url: https://whc.unesco.org/en/list/383
      - kind: secondary
        citation: 'Wikipedia contributors, “Alcázar of Seville”'
        url: https://en.wikipedia.org/wiki/Alc%C3%A1zar_of_Seville
    works: [bloom-2020, catlos-2018]
    images:
      - file: alcazar-of-seville.webp
        credit: Cat from Sevilla, Spain
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Patio_de_las_doncellas.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Patio_de_las_doncellas.jpg?width=1280
  - id: alhambra
    title: { en: The Alhambra, uk: Альгамбра }
    locality: { en: Granada, uk: Гранада }
    date: { en: 13th–14th centuries, uk: XIII–XIV ст. }
    country: ES
    kind: courtyard-palace
    backdrop: mountains
    lat: 37.17634
    lng: -3.58821
    role:
      en: >-
        The last Muslim state in Iberia survived by bargaining. Its founder, Muhammad I, who began this fortress in
        1238, paid tribute to Castile and even sent horsemen to the siege of Seville. His Nasrid heirs lasted two and a
        half centuries, and under Yusuf I and Muhammad V they made the Comares Palace and the Court of the Lions,
        largely out of plaster, wood, tile and water. Poems by their viziers run along the walls, letting the rooms
        speak in the first person. On 2 January 1492 Muhammad XII, known as Boabdil, gave up the keys to Ferdinand and
        Isabella.
      uk: >-
        Остання мусульманська держава Піренейського півострова виживала завдяки угодам. Її засновник Мухаммед I, який
        заклав цю фортецю 1238 року, платив данину Кастилії і навіть вислав вершників на облогу Севільї. Його нащадки
        Насриди протрималися два з половиною століття, а за Юсуфа I та Мухаммеда V створили палац Комарес і Левиний
        двір, переважно з гіпсу, дерева, кахлів і води. Стінами в’ються вірші їхніх візирів, у яких покої говорять від
        першої особи. 2 січня 1492 року Мухаммед XII, відомий як Боабділь, віддав ключі Фердинандові та Ізабеллі.
    lookFor:
      en: >-
        In the Hall of the Two Sisters, watch the light move across a dome made of thousands of small plaster cells.
      uk: >-
        У Залі двох сестер простежте, як світло перебігає куполом, складеним із тисяч дрібних гіпсових комірок.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The Nasrid Palaces have timed, named tickets that often sell out weeks ahead; bring your identity document.
        uk: >-
          До палаців Насридів пускають за іменними квитками на визначений час, які часто розкуповують за кілька тижнів;
          майте при собі документ.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Alhambra, Generalife and Albayzín, Granada”'
        url: https://whc.unesco.org/en/list/314
      - kind: secondary
        citation: 'Pleiades: A Gazetteer of Past Places, no. 720436836'
        url: https://pleiades.stoa.org/places/720436836
      - kind: secondary
        citation: 'Wikipedia contributors, “Alhambra”'
        url: https://en.wikipedia.org/wiki/Alhambra
    works: [bloom-2020, catlos-2018]
    images:
      - file: alhambra.webp
        credit: Jebulon
        license: CC0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Patio_de_los_Arrayanes_detail_Alhambra_Granada_Spain.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Patio_de_los_Arrayanes_detail_Alhambra_Granada_Spain.jpg?width=1280
  - id: medina-of-tetouan
    title: { en: Medina of Tétouan, uk: Медина Тетуана }
    date: { en: From the late 15th century, uk: Від кінця XV ст. }
    country: MA
    kind: city-wall
    backdrop: mountains
    lat: 35.57106
    lng: -5.36647
    role:
      en: >-
        Tétouan lay in ruins when Ali al-Mandari, a commander from the failing kingdom of Granada, crossed the sea with
        his followers and rebuilt it. Jews expelled from Spain in 1492 joined them. So did thousands of Moriscos,
        descendants of forcibly baptised Muslims, deported between 1609 and 1614; many spoke only Spanish. Some exiles
        took up privateering against the coast they had lost, and kept their captives in caves beneath the town.
        Al-Andalus survives here as an inheritance, in family names such as Torres, in embroidery patterns and in a
        classical music still called Andalusi.
      uk: >-
        Тетуан лежав у руїнах, коли Алі аль-Мандарі, воєначальник із приреченої Гранади, переплив море зі своїми людьми
        й відбудував місто. До них приєдналися євреї, вигнані з Іспанії 1492 року, а згодом тисячі морисків, нащадків
        силоміць охрещених мусульман, депортованих у 1609–1614 роках; багато хто з них говорив лише іспанською. Дехто з
        вигнанців подався в корсари, нападав на втрачений берег і тримав бранців у печерах під містом. Аль-Андалус живе
        тут як спадок: у прізвищах на зразок Торрес, у візерунках вишивки та в класичній музиці, яку досі звуть
        андалуською.
    lookFor:
      en: >-
        Look at the ironwork on old house doors, where a stylised pomegranate is said to mark a family from Granada.
      uk: >-
        Придивіться до кованих оздоб на старих дверях: кажуть, що стилізований гранат позначає родину з Гранади.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Medina of Tétouan (formerly known as Titawin)”'
        url: https://whc.unesco.org/en/list/837
      - kind: secondary
        citation: 'Wikidata contributors, item Q3847588'
        url: https://www.wikidata.org/wiki/Q3847588
    works: [catlos-2018]
    images:
      - file: medina-of-tetouan.webp
        credit: Ideophagous
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Tetouan_Old_Medina_streets_4.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Tetouan_Old_Medina_streets_4.jpg?width=1280
