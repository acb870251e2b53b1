# yaml-language-server: $schema=./collection.schema.json
id: andean-empires
order: 3
tier: free
title: { en: Empires of the Andes, uk: Імперії Анд }
era: { en: c. 2600 BCE–1572 CE, uk: бл. 2600 до н. е. – 1572 н. е. }
region: { en: South America, uk: Південна Америка }
hue: 95
cover: machu-picchu
intro:
  en: >-
    The Inca ruled four thousand kilometres of mountain and desert without money, iron, carts or an alphabet. They
    assembled that empire in about a century, and liked to say that before them there had been only savagery. In fact
    nearly everything they used, from terraces and roads to knotted-cord records and taxes paid in work, had been tried
    by others over the previous four thousand years. This journey begins with those forerunners, in one of the few
    places on earth where civilisation arose unprompted. It then climbs to Cusco and follows the royal roads outwards,
    to ask how so much was built so quickly and how a small Spanish force could seize it.
  uk: >-
    Не маючи ні грошей, ні заліза, ні возів, ні абетки, інки правили горами й пустелями, що простяглися на чотири тисячі
    кілометрів. Свою імперію вони зібрали приблизно за століття й любили повторювати, що до них тут панувала сама
    дикість. Насправді майже все, чим вони користувалися, від терас і доріг до вузликових записів і трудової повинності,
    за попередні чотири тисячі років випробували інші. Ця подорож починається з тих попередників, в одному з небагатьох
    місць на Землі, де цивілізація виникла самостійно. Далі вона піднімається до Куско й розходиться царськими дорогами,
    щоб з’ясувати, як удалося так швидко стільки збудувати і як усе це зміг захопити невеликий іспанський загін.
chapters:
  - id: first-temples-and-desert-lines
    title: { en: First temples and desert lines, uk: Перші храми й лінії в пустелі }
    summary:
      en: >-
        Long before there are kings, people gather to build platforms, consult oracles and watch the sun. Shared labour
        becomes the currency of the Andes.
      uk: >-
        Задовго до появи царів люди сходяться, щоб зводити платформи, радитися з оракулами й стежити за сонцем. Спільна
        праця стає в Андах головною валютою.
    places: [caral, chavin-de-huantar, chankillo, nazca-lines]
  - id: kingdoms-before-the-inca
    title: { en: Kingdoms before the Inca, uk: Царства до інків }
    summary:
      en: >-
        On the coast and in the highlands, states learn to command labour, move water and govern distant provinces. The
        Inca will inherit their methods and conquer their heirs.
      uk: >-
        На узбережжі й у горах держави вчаться розпоряджатися працею, підводити воду й керувати далекими провінціями.
        Інки успадкують їхній досвід і підкорять їхніх нащадків.
    places: [huaca-de-la-luna, tiwanaku, pikillaqta, kuelap, pachacamac, chan-chan]
  - id: cusco-and-the-inca-heartland
    title: { en: Cusco and the Inca heartland, uk: Куско й осердя держави інків }
    summary:
      en: >-
        In the fifteenth century Pachacuti turns a valley kingdom into an empire. He rebuilds its homeland in
        close-fitted stone, using the labour that every subject owes.
      uk: >-
        У XV столітті Пачакутек перетворює царство в одній долині на імперію. Рідний край він перебудовує в щільно
        припасованому камені, користуючись повинністю, яку відбуває кожен підданий.
    places: [coricancha, sacsayhuaman, moray-terraces, machu-picchu]
  - id: four-quarters-won-and-lost
    title: { en: The four quarters won and lost, uk: 'Чотири сторони: здобуті й утрачені' }
    summary:
      en: >-
        Roads carry Inca rule from Ecuador to Chile. They also carry an epidemic, a civil war and, in 1532, Francisco
        Pizarro.
      uk: >-
        Дороги несуть владу інків від Еквадору до Чилі. Ними ж приходять пошесть, міжусобна війна, а 1532 року і
        Франсіско Пісарро.
    places:
      - qeswachaka-bridge
      - fuerte-de-samaipata
      - ingapirca
      - ransom-room-cajamarca
      - ollantaytambo
      - vilcabamba-espiritu-pampa
bibliography:
  cieza-1553:
    kind: primary
    citation: 'Pedro de Cieza de León, La crónica del Perú, primera parte (1553)'
  moseley-2001:
    kind: archaeological
    citation: 'Michael E. Moseley, The Incas and Their Ancestors: The Archaeology of Peru (Thames & Hudson, 2001)'
  burger-1992:
    kind: archaeological
    citation: 'Richard L. Burger, Chavín and the Origins of Andean Civilization (1992)'
  daltroy-2015:
    kind: secondary
    citation: 'Terence N. D’Altroy, The Incas (Wiley-Blackwell, 2015)'
  hyslop-1984:
    kind: archaeological
    citation: 'John Hyslop, The Inka Road System (Academic Press, 1984)'
  hemming-1970:
    kind: secondary
    citation: 'John Hemming, The Conquest of the Incas (Macmillan, 1970)'
places:
  - id: caral
    title: { en: Caral, uk: Караль }
    locality: { en: Supe Valley, uk: долина Супе }
    date: { en: c. 2600–1900 BCE, uk: бл. 2600–1900 до н. е. }
    country: PE
    kind: step-pyramid
    backdrop: desert
    lat: -10.89361
    lng: -77.52028
    role:
      en: >-
        While Egypt was building its pyramids, people in the Supe Valley were raising six great platform mounds of their
        own, before they had even begun to make pottery. They irrigated cotton and exchanged it with fishing villages,
        which needed nets and sent back anchovies. The fill for the mounds was carried in reed bags and left in place,
        bag and all, which has allowed it to be radiocarbon dated. Ruth Shady, who began excavating in 1994, has
        reported no fortifications, but did find 32 flutes made of bird bone.
      uk: >-
        Коли в Єгипті будували піраміди, мешканці долини Супе зводили шість власних великих платформ, ще навіть не
        знаючи гончарства. Вони вирощували на зрошуваних полях бавовну й міняли її на анчоуси в рибалок, яким були
        потрібні сіті. Каміння для насипів носили в очеретяних сітках і клали разом із ними, завдяки чому споруди
        вдалося датувати радіовуглецевим методом. Рут Шаді, яка почала розкопки 1994 року, не виявила укріплень, зате
        знайшла 32 флейти з пташиних кісток.
    lookFor:
      en: >-
        A sunken circular court lies at the foot of the largest pyramid’s stairway, a form that Andean builders repeated
        for two thousand years.
      uk: >-
        Біля підніжжя сходів найбільшої піраміди лежить заглиблений круглий майдан: цю форму андські будівничі
        повторювали дві тисячі років.
    uncertainty:
      level: disputed
      note:
        en: >-
          Shady regards Caral as a city and the capital of an early state. Others see one ceremonial centre among many
          on this coast, some of them older.
        uk: >-
          Шаді вважає Караль містом і столицею ранньої держави. Інші бачать у ньому один із багатьох обрядових осередків
          узбережжя, серед яких є й давніші.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Sacred City of Caral-Supe”'
        url: https://whc.unesco.org/en/list/1269
      - kind: secondary
        citation: 'Wikipedia contributors, “Caral”'
        url: https://en.wikipedia.org/wiki/Caral
    works: [moseley-2001]
    images:
      - file: caral.webp
        credit: Håkan Svensson Xauxa
        license: CC BY 2.5
        sourceUrl: https://commons.wikimedia.org/wiki/File:PeruCaral01.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/PeruCaral01.jpg?width=1280
  - id: chavin-de-huantar
    title: { en: Chavín de Huántar, uk: Чавін-де-Уантар }
    date: { en: c. 1200–500 BCE, uk: бл. 1200–500 до н. е. }
    country: PE
    kind: ruins
    backdrop: mountains
    lat: -9.59277
    lng: -77.17845
    role:
      en: >-
        The priests of Chavín had influence over much of Peru, apparently without an army. Their temple stands at nearly
        3,200 metres on a route between the coast and the Amazon, and its carvings borrow jaguars, caymans and eagles
        from the forest. Pilgrims brought offerings from hundreds of kilometres away. A chosen few, probably dosed with
        psychoactive snuff or cactus, were led into unlit galleries inside the platform, where water roared through
        hidden ducts and conch trumpets sounded from no clear direction. At the end stood the god, a fanged granite
        blade four and a half metres tall.
      uk: >-
        Жерці Чавіна мали вплив на значну частину Перу, схоже, без жодного війська. Їхній храм стоїть на висоті майже
        3200 метрів, на шляху між узбережжям і Амазонією, а в його різьбленні оселилися лісові ягуари, каймани й орли.
        Прочани несли сюди дари за сотні кілометрів. Обраних, імовірно одурманених нюхальним порошком або кактусом, вели
        в темні галереї всередині платформи, де в прихованих каналах ревла вода, а сурми з мушель лунали невідомо
        звідки. Наприкінці шляху стояв бог: ікласте гранітне вістря заввишки чотири з половиною метри.
    lookFor:
      en: >-
        Go into the galleries to see that image, the Lanzón, still fixed where two narrow passages cross.
      uk: >-
        Зайдіть у галереї, щоб побачити цього ідола, відомого як Лансон, на його первісному місці, на перетині двох
        вузьких ходів.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Chavin (Archaeological Site)”'
        url: https://whc.unesco.org/en/list/330
      - kind: secondary
        citation: 'Wikipedia contributors, “Chavín de Huántar”'
        url: https://en.wikipedia.org/wiki/Chav%C3%ADn_de_Hu%C3%A1ntar
    works: [burger-1992]
    images:
      - file: chavin-de-huantar.webp
        credit: Txolo
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Chavin_de_Huantar_2026_30.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Chavin_de_Huantar_2026_30.jpg?width=1280
  - id: chankillo
    title: { en: Chankillo, uk: Чанкільйо }
    locality: { en: Casma Valley, uk: долина Касма }
    date: { en: c. 250 BCE, uk: бл. 250 до н. е. }
    country: PE
    kind: city-wall
    backdrop: desert
    lat: -9.55667
    lng: -78.23583
    role:
      en: >-
        After Chavín’s authority faded, the coastal valleys filled with forts. Chankillo has one, a hilltop temple
        inside three rings of walls, and below it something found nowhere else: thirteen stone towers in a row along a
        ridge. Seen from an observing point to the west, they span the sun’s whole yearly range of risings, from one
        solstice to the other, and give the date to within two or three days. Iván Ghezzi and Clive Ruggles published
        the explanation in 2007. Seventeen centuries before the Inca called themselves children of the Sun, local war
        leaders were already managing its calendar.
      uk: >-
        Коли вплив Чавіна згас, прибережні долини вкрилися фортецями. Є така й у Чанкільйо: храм на горі за трьома
        кільцями мурів. А нижче стоїть те, чого немає більше ніде: тринадцять кам’яних веж, вишикуваних уздовж гребеня.
        Якщо дивитися зі спостережного пункту на заході, вони охоплюють усі точки сходу сонця від одного сонцестояння до
        іншого й дають змогу визначити дату з точністю до двох-трьох днів. Іван Гецці та Клайв Рагглз оприлюднили це
        пояснення 2007 року. За сімнадцять століть до того, як інки назвалися дітьми Сонця, його календарем уже відали
        місцеві ватажки.
    lookFor:
      en: >-
        From the west the towers make a toothed horizon, with the June sunrise at its left end and the December sunrise
        at its right.
      uk: >-
        Із заходу вежі утворюють зубчастий обрій: у червні сонце сходить біля його лівого краю, у грудні біля правого.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Chankillo Archaeoastronomical Complex”'
        url: https://whc.unesco.org/en/list/1624
      - kind: secondary
        citation: 'Wikipedia contributors, “Chanquillo”'
        url: https://en.wikipedia.org/wiki/Chanquillo
    works: [moseley-2001]
    images:
      - file: chankillo.webp
        credit: Ewicho
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Vista_panoramica_de_Chankillo.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Vista_panoramica_de_Chankillo.jpg?width=1280
  - id: nazca-lines
    title: { en: Nazca Lines, uk: Лінії Наски }
    date: { en: c. 200 BCE–600 CE, uk: бл. 200 до н. е. – 600 н. е. }
    country: PE
    kind: geoglyph
    backdrop: desert
    lat: -14.69750
    lng: -75.13500
    role:
      en: >-
        The method was simple: move the dark surface stones aside and expose the pale ground beneath. With stakes, cords
        and many hands, the Nasca people drew a hummingbird, a monkey, a spider and hundreds of straight lines, some
        running for kilometres, on a plain where it almost never rains. Many of the animals consist of one line that
        never crosses itself, and broken pots lie along the way, so they were probably paths to be walked in procession.
        The Inca, much later, also organised their shrines along straight lines radiating from a centre.
      uk: >-
        Спосіб був простий: відгорнути темне каміння з поверхні й відкрити світлий ґрунт під ним. Маючи кілки, шнури й
        багато рук, люди культури наска накреслили на рівнині, де майже не буває дощу, колібрі, мавпу, павука й сотні
        прямих ліній, деякі завдовжки в кілометри. Чимало тварин намальовано однією лінією, що ніде себе не перетинає, а
        вздовж ліній лежить розбитий посуд, тож, імовірно, це були стежки для процесій. Значно пізніше інки теж
        розташовували свої святині на прямих, що розходилися з одного осередку.
    lookFor:
      en: >-
        From the tower beside the Pan-American Highway, find the Tree, the Hands and the Lizard, which the road cuts in
        two.
      uk: >-
        З вежі біля Панамериканського шосе знайдіть Дерево, Руки та Ящірку, яку дорога розрізала надвоє.
    uncertainty:
      level: disputed
      note:
        en: >-
          Maria Reiche argued that the lines were an astronomical calendar. Most researchers now link them with rites
          for water and fertility, but no explanation accounts for them all.
        uk: >-
          Марія Райхе доводила, що лінії були астрономічним календарем. Нині більшість дослідників пов’язує їх з
          обрядами, що мали дати воду й урожай, але жодне пояснення не охоплює всіх.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Walking on the plain is forbidden. The lines are seen from viewing towers or light aircraft, and the pin is
          approximate.
        uk: >-
          Ходити рівниною заборонено. Лінії оглядають із веж або з легких літаків; позначка на мапі приблизна.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Lines and Geoglyphs of Nasca and Palpa”'
        url: https://whc.unesco.org/en/list/700
      - kind: secondary
        citation: 'Wikipedia contributors, “Nazca lines”'
        url: https://en.wikipedia.org/wiki/Nazca_lines
    works: [moseley-2001]
    images:
      - file: nazca-lines.webp
        credit: Diego Delso
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:L%C3%ADneas_de_Nazca%2C_Nazca%2C_Per%C3%BA%2C_2015-07-29%2C_DD_44.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/L%C3%ADneas_de_Nazca%2C_Nazca%2C_Per%C3%BA%2C_2015-07-29%2C_DD_44.JPG?width=1280
  - id: huaca-de-la-luna
    title: { en: Huaca de la Luna, uk: Уака-де-ла-Луна }
    locality: { en: Trujillo, uk: Трухільйо }
    date: { en: c. 100–800 CE, uk: бл. 100–800 }
    country: PE
    kind: mud-brick
    backdrop: desert
    lat: -8.13500
    lng: -78.99139
    role:
      en: >-
        Moche pots show defeated warriors stripped, roped together and killed so that their blood can be offered in a
        goblet. The victims themselves came to light in 1995, when Steve Bourget found the remains of about seventy
        young men in a court of this temple, some lying in mud left by the rare rains of El Niño. The building is a
        stack of temples, each buried inside the next, which preserved their painted reliefs. Many of its millions of
        bricks carry makers’ marks, probably the tallies of communities delivering their quota: an early trace of tax
        paid in labour.
      uk: >-
        На кераміці культури моче зображено, як переможених воїнів роздягають, зв’язують і вбивають, щоб піднести їхню
        кров у келиху. Самих жертв виявили 1995 року: Стів Бурже знайшов у дворі цього храму рештки близько сімдесяти
        молодих чоловіків; дехто лежав у багні від рідкісних злив Ель-Ніньйо. Споруда складається з кількох храмів,
        кожен із яких замуровано в наступному, тому їхні розфарбовані рельєфи вціліли. Багато з мільйонів цеглин мають
        позначки виробників: мабуть, так громади звітували про виконану норму. Це ранній слід податку, який сплачували
        працею.
    lookFor:
      en: >-
        On the lowest tier of the great north façade, warriors lead a file of naked captives by a rope.
      uk: >-
        На нижньому ярусі великого північного фасаду воїни ведуть на мотузці вервечку оголених бранців.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Huaca de la Luna”'
        url: https://en.wikipedia.org/wiki/Huaca_de_la_Luna
    works: [moseley-2001]
  - id: tiwanaku
    title: { en: Tiwanaku, uk: Тіуанако }
    date: { en: c. 500–1000 CE, uk: бл. 500–1000 }
    country: BO
    kind: ruins
    backdrop: mountains
    lat: -16.55472
    lng: -68.67333
    role:
      en: >-
        At 3,850 metres, near Lake Titicaca, frost can strike in any month. Tiwanaku fed a city here by growing potatoes
        on raised fields between canals that held the day’s warmth, and sent llama caravans to colonies in the lowlands
        for maize. Its masons cut andesite into interchangeable blocks, and its staff-bearing god appears on cloth and
        pottery as far away as Chile. The city emptied around 1000. The Inca, finding the ruins, declared that the world
        had been created here; local people told Cieza de León in 1549 that the buildings were far older than any Inca.
      uk: >-
        На висоті 3850 метрів, біля озера Тітікака, приморозки трапляються будь-якого місяця. Проте Тіуанако
        прогодовувало своїх мешканців, вирощуючи картоплю на насипних грядах між каналами, що зберігали денне тепло, а
        по кукурудзу посилало каравани лам до своїх колоній у низинах. Його каменярі тесали з андезиту взаємозамінні
        блоки, а його бог із жезлами трапляється на тканинах і посуді аж у Чилі. Близько 1000 року місто спорожніло.
        Інки, побачивши руїни, оголосили, що тут було створено світ; місцеві жителі 1549 року казали Сьєсі де Леону, що
        ці споруди набагато давніші за інків.
    lookFor:
      en: >-
        On the Gateway of the Sun, cut from one block, rows of winged attendants run towards the god with two staffs.
      uk: >-
        На Брамі Сонця, витесаній з однієї брили, ряди крилатих служників біжать до бога з двома жезлами.
    reconstruction:
      en: >-
        The walls and gateway of the Kalasasaya enclosure and the sunken court were rebuilt in the 1960s, partly by
        conjecture. The Gateway of the Sun is probably not in its original place.
      uk: >-
        Стіни й браму Каласасаї та заглиблений двір відбудували в 1960-х роках, почасти за здогадами. Брама Сонця,
        ймовірно, стоїть не на первісному місці.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Tiwanaku: Spiritual and Political Centre of the Tiwanaku Culture”'
        url: https://whc.unesco.org/en/list/567
      - kind: secondary
        citation: 'Wikipedia contributors, “Tiwanaku”'
        url: https://en.wikipedia.org/wiki/Tiwanaku
    works: [moseley-2001, cieza-1553]
    images:
      - file: tiwanaku.webp
        credit: Mhwater
        license: Public domain
        sourceUrl: https://commons.wikimedia.org/wiki/File:Zonnepoort_tiwanaku.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Zonnepoort_tiwanaku.jpg?width=1280
  - id: pikillaqta
    title: { en: Pikillaqta, uk: Пікільякта }
    locality: { en: Cusco region, uk: регіон Куско }
    date: { en: c. 600–1000 CE, uk: бл. 600–1000 }
    country: PE
    kind: city-wall
    backdrop: mountains
    lat: -13.61667
    lng: -71.71472
    role:
      en: >-
        Eight centuries before the Inca expansion, another highland power planted a colony thirty kilometres from Cusco.
        The Wari, whose capital lay near Ayacucho, built Pikillaqta as a rigid grid of some seven hundred structures,
        ignoring the slope of the ground. Walls rose two and three storeys, with few doors and fewer streets, so that
        movement could be controlled; local leaders seem to have been entertained with maize beer in its courtyards. It
        was abandoned unfinished. Roads, provincial centres and records on knotted cords were all Wari practice, and the
        Inca grew up beside the evidence.
      uk: >-
        За вісім століть до інкських завоювань інша гірська держава заснувала колонію за тридцять кілометрів від Куско.
        Уарі, чия столиця лежала біля Аякучо, збудували Пікільякту як сувору сітку приблизно із семисот споруд, не
        зважаючи на рельєф. Стіни сягали двох-трьох поверхів, дверей було мало, вулиць іще менше, тож за кожним рухом
        можна було стежити; у дворах, схоже, частували кукурудзяним пивом місцевих ватажків. Місто покинули
        недобудованим. Дороги, провінційні центри й вузликові записи були вже в уарі, а інки виростали поруч із їхніми
        руїнами.
    lookFor:
      en: >-
        Look for patches of white gypsum plaster, which once covered the rough walls and even the floors.
      uk: >-
        Пошукайте рештки білого гіпсового тиньку, який колись укривав грубі стіни й навіть підлогу.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Pikillaqta”'
        url: https://en.wikipedia.org/wiki/Pikillaqta
    works: [moseley-2001]
    images:
      - file: pikillaqta.jpg
        credit: AgainErick
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Piquillacta_Archaeological_site_-_street.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Piquillacta_Archaeological_site_-_street.jpg?width=1280
  - id: kuelap
    title: { en: Kuélap, uk: Куелап }
    date: { en: c. 500–1570 CE, uk: бл. 500–1570 }
    country: PE
    kind: city-wall
    backdrop: mountains
    lat: -6.41792
    lng: -77.92333
    role:
      en: >-
        Where the Andes fall away towards the Amazon, the Chachapoya lived in independent hilltop communities and needed
        no empire to build on a grand scale. They turned this ridge, at 3,000 metres, into a platform nearly 600 metres
        long, faced with limestone walls up to 20 metres high, and crowded more than four hundred round houses on top.
        The Inca conquered the region in about 1470, met repeated revolts and deported much of the population. The
        grudge lasted: when the Spaniards arrived, Chachapoya leaders were among their first allies.
      uk: >-
        Там, де Анди спадають до Амазонії, чачапоя жили незалежними громадами на вершинах і будували з розмахом без
        жодної імперії. Цей хребет на висоті 3000 метрів вони перетворили на платформу завдовжки майже 600 метрів,
        облицювавши її вапняковими мурами заввишки до 20 метрів, а нагорі тісно поставили понад чотириста круглих
        будинків. Інки підкорили цей край близько 1470 року, не раз придушували повстання й виселили значну частину
        людності. Кривда не забулася: коли прийшли іспанці, ватажки чачапоя були серед їхніх перших союзників.
    lookFor:
      en: >-
        Some house walls carry bands of diamonds and zigzags, formed from the stones themselves.
      uk: >-
        На стінах деяких будинків видно пояси ромбів і зигзагів, викладені із самого каміння.
    uncertainty:
      level: disputed
      note:
        en: >-
          Kuélap is traditionally called a fortress, but many archaeologists regard it as a sacred and residential
          centre whose walls were built to retain the platform and to impress.
        uk: >-
          Куелап за традицією називають фортецею, проте багато археологів вважає його священним і житловим осередком,
          мури якого мали тримати платформу й справляти враження.
    access:
      asOf: '2023-08'
      note:
        en: >-
          Part of the outer wall collapsed in April 2022. The site reopened in August 2023 with a restricted route and a
          daily limit; book ahead.
        uk: >-
          У квітні 2022 року обвалилася частина зовнішнього муру. У серпні 2023-го пам’ятку відкрили знову, зі
          скороченим маршрутом і денною квотою; бронюйте заздалегідь.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Kuélap”'
        url: https://en.wikipedia.org/wiki/Ku%C3%A9lap
    works: [moseley-2001]
    images:
      - file: kuelap.webp
        credit: Elemaki
        license: CC BY-SA 2.5
        sourceUrl: https://commons.wikimedia.org/wiki/File:Kuelap.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Kuelap.jpg?width=1280
  - id: pachacamac
    title: { en: Pachacamac, uk: Пачакамак }
    locality: { en: Lima, uk: Ліма }
    date: { en: c. 200–1533 CE, uk: бл. 200–1533 }
    country: PE
    kind: mud-brick
    backdrop: coast
    lat: -12.25806
    lng: -76.90000
    role:
      en: >-
        The god of this shrine above the Pacific caused earthquakes and answered questions, and his oracle outlasted one
        state after another. Pilgrims fasted for weeks before approaching, and thousands were buried near him. When the
        Inca took the coast in about 1470 they judged the cult too strong to suppress. They left the priests in office,
        built a Temple of the Sun on higher ground next door and consulted the oracle themselves. In 1533 Hernando
        Pizarro rode here for the treasure, forced his way into the sanctuary and found a small dark room with a wooden
        post in it.
      uk: >-
        Бог цього святилища над Тихим океаном насилав землетруси й відповідав на запитання, а його оракул пережив не
        одну державу. Прочани тижнями постили, перш ніж наблизитися, і тисячі людей поховано біля нього. Коли близько
        1470 року узбережжя захопили інки, вони визнали цей культ надто сильним, щоб його забороняти. Жерців лишили на
        місці, поруч, на вищому пагорбі, звели храм Сонця, а до оракула зверталися й самі. У 1533 році Ернандо Пісарро
        приїхав сюди по скарби, вдерся до святилища й побачив темну комірчину з дерев’яним стовпом.
    lookFor:
      en: >-
        In the site museum, see the two-faced wooden idol unearthed in 1938, which may be the oracle’s image.
      uk: >-
        У музеї пам’ятки огляньте дволикого дерев’яного ідола, знайденого 1938 року: можливо, це і є образ бога-оракула.
    reconstruction:
      en: >-
        The Acllawasi, the Inca house of the “chosen women”, was extensively rebuilt under Julio C. Tello in the 1940s.
      uk: >-
        Акльяуасі, інкський дім «обраних жінок», значною мірою відбудували в 1940-х роках під керівництвом Хуліо Сесара
        Тельйо.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Qhapaq Ñan, Andean Road System”'
        url: https://whc.unesco.org/en/list/1459
      - kind: secondary
        citation: 'Wikipedia contributors, “Pachacamac”'
        url: https://en.wikipedia.org/wiki/Pachacamac
    works: [moseley-2001, cieza-1553]
    images:
      - file: pachacamac.webp
        credit: Aga Khan (IT)
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:The_Inka_coastal_road_at_Pachacamac_DSC_0318.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/The_Inka_coastal_road_at_Pachacamac_DSC_0318.jpg?width=1280
  - id: chan-chan
    title: { en: Chan Chan, uk: Чан-Чан }
    locality: { en: Trujillo, uk: Трухільйо }
    date: { en: c. 900–1470 CE, uk: бл. 900–1470 }
    country: PE
    kind: mud-brick
    backdrop: desert
    lat: -8.11056
    lng: -79.07500
    role:
      en: >-
        Chimor, which ruled about a thousand kilometres of coast, was the only rival on the Inca’s own scale. Its
        capital is the largest earthen city in the Americas. At the centre stand nine or ten royal compounds, each with
        its own courts, storerooms, wells and burial platform behind walls up to nine metres high; a dead king may have
        kept his palace, obliging his heir to build another. Thousands of weavers and metalworkers lived outside. After
        conquering the city in about 1470, the Inca took its ruler, Minchançaman, to Cusco, along with his goldsmiths.
      uk: >-
        Чимор, що володів приблизно тисячею кілометрів узбережжя, був єдиним рівним інкам суперником. Його столиця —
        найбільше глиняне місто Америки. У центрі стоять дев’ять чи десять царських садиб, кожна з власними дворами,
        коморами, криницями й поховальною платформою за мурами заввишки до дев’яти метрів; можливо, померлий цар
        зберігав свій палац за собою, і спадкоємець мусив будувати новий. За мурами жили тисячі ткачів і майстрів з
        обробки металу. Здобувши місто близько 1470 року, інки вивезли до Куско його правителя Мінчансамана разом із
        золотарями.
    lookFor:
      en: >-
        In the Nik An compound, follow the corridor where fish swim along a stepped current above a row of seabirds.
      uk: >-
        У садибі Нік-Ан пройдіть коридором, де над низкою морських птахів пливуть східчастою течією риби.
    reconstruction:
      en: >-
        Many walls and friezes of the Nik An compound were remade in the 1960s, and some originals are now covered by
        replicas.
      uk: >-
        Багато стін і фризів садиби Нік-Ан відтворили в 1960-х роках, а деякі оригінали тепер закрито копіями.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Chan Chan Archaeological Zone”'
        url: https://whc.unesco.org/en/list/366
      - kind: secondary
        citation: 'Wikipedia contributors, “Chan Chan”'
        url: https://en.wikipedia.org/wiki/Chan_Chan
    works: [moseley-2001]
    images:
      - file: chan-chan.webp
        credit: Draceane
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Chan_Chan%2C_2023_%2832%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Chan_Chan%2C_2023_%2832%29.jpg?width=1280
  - id: coricancha
    title: { en: Coricancha, uk: Коріканча }
    locality: { en: Cusco, uk: Куско }
    date: { en: 15th century, uk: XV ст. }
    country: PE
    kind: basilica
    backdrop: mountains
    lat: -13.52011
    lng: -71.97572
    role:
      en: >-
        The Inca called their realm Tawantinsuyu, the Four Parts Together, and its sacred centre was this “golden
        enclosure”. Pachacuti rebuilt it as the house of the Sun, his dynasty’s ancestor. In plan it was an ordinary
        Andean farmyard, a few thatched rooms around a court, but the walls were plated with gold and the garden had
        maize made of precious metal. Some forty imaginary lines ran out from here to more than three hundred shrines.
        Spaniards prised off seven hundred plates in 1533, and the Dominicans built their priory on what remained.
      uk: >-
        Інки називали свою державу Тауантінсую, «чотири частини разом», а її священним осердям була ця «золота огорожа».
        Пачакутек перебудував її як дім Сонця, прабатька своєї династії. За планом це звичайна андська садиба, кілька
        критих соломою приміщень довкола двору, тільки стіни тут були оббиті золотом, а в саду стояла кукурудза з
        коштовного металу. Звідси розходилося близько сорока уявних ліній до понад трьохсот святинь. У 1533 році іспанці
        зірвали сімсот золотих пластин, а на тому, що лишилося, домініканці звели свій монастир.
    lookFor:
      en: >-
        From the garden below, see the curved wall of dark Inca stone, which stood through the earthquakes that wrecked
        the church above it.
      uk: >-
        Із саду внизу видно заокруглений мур із темного інкського каменю: він вистояв у землетрусах, що руйнували церкву
        над ним.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “City of Cuzco”'
        url: https://whc.unesco.org/en/list/273
      - kind: secondary
        citation: 'Wikipedia contributors, “Coricancha”'
        url: https://en.wikipedia.org/wiki/Coricancha
    works: [daltroy-2015, hemming-1970]
  - id: sacsayhuaman
    title: { en: Sacsayhuamán, uk: Саксайуаман }
    locality: { en: Cusco, uk: Куско }
    date: { en: 15th–early 16th century, uk: XV – початок XVI ст. }
    country: PE
    kind: city-wall
    backdrop: mountains
    lat: -13.50778
    lng: -71.98222
    role:
      en: >-
        Inca subjects paid their tax in turns of work, called mit’a, and this hill above Cusco shows what the revenue
        could buy. Cieza de León was told that twenty thousand men served here in rotation, quarrying, hauling on cables
        and fitting. The three zigzag walls run for some 400 metres, and their largest blocks, of more than a hundred
        tonnes, were pounded to shape with hammerstones. The complex was temple, storehouse and arsenal at once. In 1536
        it was the scene of the fiercest fighting in the siege of Cusco; afterwards the Spaniards carted off every stone
        they could move.
      uk: >-
        Піддані інків сплачували податок почерговою працею, яку називали «міта», і цей пагорб над Куско показує, на що
        її вистачало. Сьєсі де Леону розповідали, що тут позмінно працювало двадцять тисяч чоловіків: ламали камінь,
        тягли його линвами, припасовували. Три зубчасті мури простяглися приблизно на 400 метрів, а найбільші брили,
        вагою понад сто тонн, оббивали кам’яними молотами. Комплекс був водночас храмом, складом і арсеналом. У 1536
        році тут точилися найзапекліші бої під час облоги Куско, а потім іспанці вивезли все каміння, яке змогли
        зрушити.
    lookFor:
      en: >-
        Low on the great blocks, look for the hollows that probably took levers and props while each stone was being
        fitted.
      uk: >-
        Унизу великих брил пошукайте заглибини, в які, ймовірно, впирали важелі й підпори, коли припасовували камінь.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Sacsayhuamán”'
        url: https://en.wikipedia.org/wiki/Sacsayhuam%C3%A1n
    works: [daltroy-2015, hemming-1970]
    images:
      - file: sacsayhuaman.webp
        credit: Leon Petrosyan
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Sacsayhuaman_Inca.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Sacsayhuaman_Inca.jpg?width=1280
  - id: moray-terraces
    title: { en: Moray, uk: Морай }
    locality: { en: Maras, uk: Марас }
    date: { en: 15th–early 16th century, uk: XV – початок XVI ст. }
    country: PE
    kind: terraces
    backdrop: mountains
    lat: -13.32925
    lng: -72.19644
    role:
      en: >-
        An empire that took its taxes in labour had to feed the labourers, and above all to serve them maize beer. Hence
        the terraces, which carried warm-country crops up cold mountainsides. At Moray, at about 3,500 metres, Inca
        engineers lined a group of natural sinkholes with concentric rings, the largest some 30 metres deep. Spring
        water was led from level to level, and the bottom drains so well that it does not flood. The harvest from so
        small an area can hardly have repaid the work.
      uk: >-
        Імперія, що брала податки працею, мусила годувати працівників, а передусім поїти їх кукурудзяним пивом. Звідси й
        тераси, які піднімали теплолюбні культури на холодні схили. У Мораї, на висоті близько 3500 метрів, інкські
        інженери виклали концентричними кільцями кілька природних карстових лійок, найбільша з яких має десь 30 метрів
        завглибшки. Джерельну воду пускали з рівня на рівень, а дно так добре її відводить, що його не затоплює. Урожай
        із такої малої площі навряд чи міг окупити цю працю.
    lookFor:
      en: >-
        Flat stones projecting from the terrace walls form flights of steps, set in a regular pattern down the bowl.
      uk: >-
        Пласкі камені, що виступають зі стін терас, утворюють сходи, які правильним візерунком спускаються на дно.
    uncertainty:
      level: disputed
      note:
        en: >-
          A popular theory makes Moray an agricultural research station with a different microclimate on each level. No
          early source says so, and other scholars see a ceremonial site.
        uk: >-
          За популярною гіпотезою, Морай був дослідною станцією з окремим мікрокліматом на кожному рівні. Жодне раннє
          джерело цього не підтверджує, і інші вчені бачать тут обрядове місце.
    reconstruction:
      en: >-
        The terraces of the largest bowl have been extensively restored in modern times, and one side was repaired again
        after collapsing in the rains of 2010.
      uk: >-
        Тераси найбільшої лійки значною мірою відновлено вже в наш час, а один схил довелося ремонтувати ще раз після
        обвалу під час злив 2010 року.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Moray (Inca ruin)”'
        url: https://en.wikipedia.org/wiki/Moray_(Inca_ruin)
    works: [daltroy-2015]
    images:
      - file: moray-terraces.webp
        credit: Laslovarga
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Moray%2C_Peru_-_Laslovarga_%287%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Moray%2C_Peru_-_Laslovarga_%287%29.jpg?width=1280
  - id: machu-picchu
    title: { en: Machu Picchu, uk: Мачу-Пікчу }
    date: { en: c. 1420–1530, uk: бл. 1420–1530 }
    country: PE
    kind: terraces
    backdrop: mountains
    lat: -13.16333
    lng: -72.54556
    role:
      en: >-
        Each Inca ruler built private estates, which went on supporting his mummy and his descendants after his death.
        This one, on a saddle above the Urubamba, was almost certainly Pachacuti’s: a warm retreat from the Cusco
        winter, with shrines facing the surrounding peaks and a staff of a few hundred. Their graves show that they came
        from all over the empire, even Amazonia. Much of the work is underground, in foundations and drains. The
        Spaniards ignored the place, and farmers were cultivating its terraces when they showed Hiram Bingham around in
        1911.
      uk: >-
        Кожен правитель інків будував приватні маєтки, які й після його смерті утримували його мумію та нащадків. Цей,
        на сідловині над Урубамбою, майже напевно належав Пачакутекові: теплий прихисток від зими в Куско, зі
        святилищами, зверненими до навколишніх вершин, і кількома сотнями слуг. Їхні поховання свідчать, що вони
        походили з усієї імперії, навіть з Амазонії. Значну частину праці сховано під землею, у підмурках і дренажі.
        Іспанці цим місцем не цікавилися, а 1911 року його показали Гайрамові Бінгему селяни, які обробляли тутешні
        тераси.
    lookFor:
      en: >-
        Beside the curved Temple of the Sun, follow the chain of sixteen fountains, the first of which served the
        ruler’s own door.
      uk: >-
        Біля заокругленого храму Сонця простежте за каскадом із шістнадцяти водограїв: перший подавав воду до дверей
        самого правителя.
    reconstruction:
      en: >-
        A number of walls and buildings were rebuilt from fallen stone during the 20th century, and the thatched roofs
        are modern.
      uk: >-
        Частину стін і будівель у XX столітті склали наново з обваленого каміння; солом’яні дахи сучасні.
    access:
      asOf: '2025-06'
      note:
        en: >-
          Entry is by timed ticket for a fixed circuit, with a daily limit. No circuit covers the whole site, and
          tickets can sell out months ahead.
        uk: >-
          Вхід за квитком на визначений час і маршрут, діє денна квота. Жоден маршрут не охоплює всієї пам’ятки, а
          квитки можуть розкупити за кілька місяців.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Sanctuary of Machu Picchu”'
        url: https://whc.unesco.org/en/list/274
      - kind: secondary
        citation: 'Wikipedia contributors, “Machu Picchu”'
        url: https://en.wikipedia.org/wiki/Machu_Picchu
    works: [daltroy-2015]
    images:
      - file: machu-picchu.webp
        credit: Martin St-Amant (S23678)
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:80_-_Machu_Picchu_-_Juin_2009_-_edit.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/80_-_Machu_Picchu_-_Juin_2009_-_edit.jpg?width=1280
  - id: qeswachaka-bridge
    title: { en: Q’eswachaka Bridge, uk: Міст Кесуачака }
    locality: { en: Apurímac River, uk: річка Апурімак }
    date: { en: Since Inca times, uk: від часів інків }
    country: PE
    kind: rope-bridge
    backdrop: mountains
    lat: -14.38132
    lng: -71.48401
    role:
      en: >-
        The empire was held together by more than 30,000 kilometres of road, and the road was held together by grass.
        Suspension bridges of twisted fibre carried armies and llama trains over the gorges, and nearby villages renewed
        them as their labour tax. This one, about 28 metres long, is the last. Four Quechua communities still meet every
        June, each household bringing its length of cord. They braid the cords into cables, drop the old bridge into the
        Apurímac and weave a new one in three days, nearly five centuries after the state that required it disappeared.
      uk: >-
        Імперію тримали вкупі понад 30 000 кілометрів доріг, а дороги трималися на траві. Висячі мости з крученого
        волокна переправляли через ущелини військо й каравани лам, а поновлювати їх було повинністю навколишніх сіл. Цей
        міст, завдовжки близько 28 метрів, лишився останнім. Чотири громади кечуа й досі сходяться щочервня, і кожен
        двір приносить свою частку мотузки. З мотузок сплітають линви, старий міст скидають в Апурімак і за три дні
        плетуть новий, хоча держави, яка цього вимагала, немає вже майже п’ять століть.
    lookFor:
      en: >-
        Look closely at a main cable to see the finger-thin grass cords from which it is built up.
      uk: >-
        Придивіться до тримальної линви: її сплетено з трав’яних мотузок завтовшки з палець.
    reconstruction:
      en: >-
        The whole span is replaced every year by the traditional method; only the stone abutments are old.
      uk: >-
        Увесь міст щороку замінюють, дотримуючись традиційного способу; давніми є лише кам’яні опори.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Queshuachaca”'
        url: https://en.wikipedia.org/wiki/Queshuachaca
    works: [hyslop-1984]
    images:
      - file: qeswachaka-bridge.webp
        credit: Aga Khan (IT)
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Inka_suspension_bridge_Qeswachaka_DSC_2730.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Inka_suspension_bridge_Qeswachaka_DSC_2730.jpg?width=1280
  - id: fuerte-de-samaipata
    title: { en: El Fuerte de Samaipata, uk: Ель-Фуерте-де-Самайпата }
    date: { en: c. 300–1550 CE, uk: бл. 300–1550 }
    country: BO
    kind: rock-cut
    backdrop: mountains
    lat: -18.17836
    lng: -63.81899
    role:
      en: >-
        On the last ridges above the Bolivian lowlands the Inca found a sandstone outcrop, some 220 metres long, that
        was already sacred. As usual they adopted the shrine and added to it, cutting niches, seats and channels, and
        laid out a provincial centre alongside with a plaza and a great hall. This was about as far east as their system
        worked. It depended on villagers who could be counted and set to work, and the Guaraní of the plains would
        submit to neither. They raided the frontier and, according to a later account, overran this outpost.
      uk: >-
        На останніх хребтах над болівійськими низовинами інки знайшли пісковикову скелю завдовжки близько 220 метрів,
        яку вже вважали священною. За своїм звичаєм вони перейняли святиню й доповнили її нішами, сидіннями та жолобами,
        а поруч заклали провінційний центр із майданом і великою залою. Далі на схід їхня система не діяла. Вона
        трималася на селянах, яких можна порахувати й поставити до роботи, а гуарані з рівнин не давалися ні на те, ні
        на інше. Вони нападали на прикордоння і, за пізнішою оповіддю, захопили цей форпост.
    lookFor:
      en: >-
        From the viewing platform, find the two long parallel grooves flanked by zigzags, known as the rattlesnake.
      uk: >-
        З оглядового майданчика знайдіть два довгі паралельні жолоби із зигзагами обабіч, які називають гримучою змією.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The carvings cannot be dated directly, so it is unclear which are Inca and which were made by earlier peoples,
          or when.
        uk: >-
          Різьблення неможливо датувати безпосередньо, тому незрозуміло, що зробили інки, а що давніші народи й коли
          саме.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Fuerte de Samaipata”'
        url: https://whc.unesco.org/en/list/883
      - kind: secondary
        citation: 'Wikipedia contributors, “El Fuerte de Samaipata”'
        url: https://en.wikipedia.org/wiki/El_Fuerte_de_Samaipata
    works: [daltroy-2015]
    images:
      - file: fuerte-de-samaipata.webp
        credit: Dan Lundberg
        license: CC BY-SA 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:20170804_Bolivia_1055_Samaipata_sRGB_%2837979783571%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/20170804_Bolivia_1055_Samaipata_sRGB_%2837979783571%29.jpg?width=1280
  - id: ingapirca
    title: { en: Ingapirca, uk: Інгапірка }
    locality: { en: Cañar, uk: Каньяр }
    date: { en: Late 15th century, uk: кінець XV ст. }
    country: EC
    kind: ruins
    backdrop: mountains
    lat: -2.53972
    lng: -78.87500
    role:
      en: >-
        More than 1,400 kilometres from Cusco, masons built a wall as finely fitted as any in the capital. It stands on
        a holy place of the Cañari, whom the Inca subdued only after hard fighting. The emperor Huayna Capac spent his
        last years campaigning in this northern country and died there in about 1527, in an epidemic that may have been
        smallpox travelling ahead of the Europeans. His sons Huáscar and Atahualpa went to war. The Cañari backed the
        loser, were massacred for it, and offered their services to Pizarro as soon as he appeared.
      uk: >-
        Більш як за 1400 кілометрів від Куско каменярі склали мур, припасований не гірше за столичні. Він стоїть на
        священному місці каньярі, яких інки підкорили лише після тяжких боїв. Імператор Уайна Капак провів останні роки
        в походах у цьому північному краї й помер тут близько 1527 року від пошесті, можливо віспи, що випередила
        європейців. Його сини Уаскар і Атауальпа розпочали війну. Каньярі підтримали того, хто програв, зазнали за це
        різанини й запропонували свої послуги Пісарро, щойно той з’явився.
    lookFor:
      en: >-
        Compare the greenish, mortarless blocks of the oval platform with the rougher Cañari walls at the other end of
        the site.
      uk: >-
        Порівняйте зеленкуваті блоки овальної платформи, складені без розчину, з грубішими мурами каньярі на іншому краю
        пам’ятки.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Ingapirca”'
        url: https://en.wikipedia.org/wiki/Ingapirca
    works: [daltroy-2015, hyslop-1984]
    images:
      - file: ingapirca.webp
        credit: Bernard Gagnon
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Ingapirca_03.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ingapirca_03.jpg?width=1280
  - id: ransom-room-cajamarca
    title: { en: Ransom Room, uk: Кімната викупу }
    locality: { en: Cajamarca, uk: Кахамарка }
    date: { en: 1532–1533, uk: 1532–1533 }
    country: PE
    kind: ruins
    backdrop: mountains
    lat: -7.15785
    lng: -78.51671
    role:
      en: >-
        Atahualpa had just won the civil war, and had tens of thousands of soldiers with him, when he agreed to meet 168
        strangers in the square of Cajamarca on 16 November 1532. They charged out with horses and guns, killed
        thousands of his attendants and took him alive. He offered to fill a room once with gold and twice with silver,
        and on the prisoner’s orders the empire delivered. Pizarro melted down some six tonnes of gold and had him
        garrotted anyway in July 1533. This is the only Inca building left in the town.
      uk: >-
        Атауальпа щойно виграв міжусобну війну й мав при собі десятки тисяч вояків, коли погодився зустрітися зі 168
        чужинцями на майдані Кахамарки 16 листопада 1532 року. Ті вдарили із засідки кіннотою й вогнепальною зброєю,
        перебили тисячі людей із його почту, а його самого взяли живим. Він пообіцяв наповнити кімнату раз золотом і
        двічі сріблом, і з наказу полоненого імперія почала звозити скарби. Пісарро переплавив близько шести тонн
        золота, а в липні 1533 року однаково наказав задушити бранця. Це єдина інкська будівля, що вціліла в місті.
    lookFor:
      en: >-
        Look through a doorway for the modern red line that marks the height of a raised hand, the level to which the
        gold was promised.
      uk: >-
        Зазирніть у двері: сучасна червона риска на стіні позначає висоту піднятої руки: до цього рівня мало сягати
        обіцяне золото.
    uncertainty:
      level: disputed
      note:
        en: >-
          Tradition makes this the room that was filled with treasure. Many historians think it more likely to be where
          Atahualpa was held, and neither use is proven.
        uk: >-
          За переказом, саме цю кімнату наповнювали скарбами. Багато істориків вважає, що в ній радше тримали Атауальпу,
          але не доведено ні того, ні іншого.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Ransom Room”'
        url: https://en.wikipedia.org/wiki/Ransom_Room
    works: [hemming-1970]
  - id: ollantaytambo
    title: { en: Ollantaytambo, uk: Ольянтайтамбо }
    locality: { en: Sacred Valley, uk: Священна долина }
    date: { en: 15th century–1537, uk: XV ст. – 1537 }
    country: PE
    kind: terraces
    backdrop: mountains
    lat: -13.25806
    lng: -72.26333
    role:
      en: >-
        The Spaniards crowned the young Manco Inca as their puppet, then chained and humiliated him. In 1536 he escaped,
        besieged Cusco and made his headquarters at this estate of Pachacuti’s. When Hernando Pizarro came to seize him,
        he found the terraces lined with slingers and Amazonian archers, and Manco himself on a captured horse. The
        defenders turned the river into the fields, and the cavalry floundered back to Cusco in the dark. It was a rare
        victory and could not be repeated. Spanish reinforcements were arriving, and in 1537 Manco withdrew towards the
        forest.
      uk: >-
        Іспанці коронували юного Манко Інку як свою маріонетку, а потім закували його й принижували. У 1536 році він
        утік, узяв в облогу Куско й отаборився в цьому маєтку Пачакутека. Коли Ернандо Пісарро прийшов його схопити, на
        терасах стояли пращники й амазонські лучники, а сам Манко сидів на трофейному коні. Оборонці пустили річку на
        поля, і кіннота, грузнучи, поночі відступила до Куско. Це була рідкісна перемога, і повторити її не вдалося. До
        іспанців надходили підкріплення, тож 1537 року Манко відійшов у бік лісів.
    lookFor:
      en: >-
        At the top of the terraces stand six slabs of pink rhyolite, hauled from a quarry across the river for a temple
        that was never finished.
      uk: >-
        Над терасами стоять шість плит рожевого ріоліту, які притягли з каменярні за річкою для храму, що його так і не
        добудували.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Ollantaytambo”'
        url: https://en.wikipedia.org/wiki/Ollantaytambo
    works: [hemming-1970, daltroy-2015]
    images:
      - file: ollantaytambo.webp
        credit: Tydence Davis
        license: CC BY 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Ruins_at_Ollantaytambo.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ruins_at_Ollantaytambo.jpg?width=1280
  - id: vilcabamba-espiritu-pampa
    title: { en: Vilcabamba, uk: Вількабамба }
    locality: { en: Espíritu Pampa, uk: Еспіріту-Пампа }
    date: { en: 1539–1572, uk: 1539–1572 }
    country: PE
    kind: jungle-ruins
    backdrop: forest
    lat: -12.90278
    lng: -73.20583
    role:
      en: >-
        For more than thirty years Manco and his sons kept a small Inca state alive in the forest beyond the passes,
        raiding, negotiating and maintaining the cult of the Sun. In June 1572 an army sent by Viceroy Toledo entered
        their capital and found it burnt and empty. The last ruler, Túpac Amaru, was caught downriver and beheaded in
        the main square of Cusco. Hiram Bingham saw these ruins in 1911 but preferred to believe that Machu Picchu was
        the lost city. Later explorers and Spanish reports, which mention a palace with roof tiles, showed that it was
        here.
      uk: >-
        Понад тридцять років Манко та його сини зберігали в лісах за перевалами маленьку державу інків: робили набіги,
        вели перемовини, підтримували культ Сонця. У червні 1572 року військо віцекороля Толедо ввійшло до їхньої
        столиці й застало її спаленою та порожньою. Останнього правителя, Тупака Амару, схопили нижче за течією й стяли
        на головному майдані Куско. Гайрам Бінгем бачив ці руїни 1911 року, але волів вважати загубленим містом
        Мачу-Пікчу. Пізніші експедиції та іспанські звіти, у яких згадано палац під черепицею, довели, що столиця була
        тут.
    lookFor:
      en: >-
        Among the tree roots, look for fragments of curved red roof tiles, which the Inca copied from their enemies.
      uk: >-
        Поміж корінням дерев пошукайте уламки вигнутої червоної черепиці, яку інки перейняли у своїх ворогів.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The site is reached by rough roads and on foot, and lies near the VRAEM coca-growing region, which several
          governments advise avoiding because of drug trafficking and armed groups. Go with a local guide and check
          current advice.
        uk: >-
          Сюди дістаються поганими дорогами й пішки. Поруч лежить район вирощування коки VRAEM, якого кілька держав
          радять уникати через наркоторгівлю та збройні угруповання. Вирушайте з місцевим провідником і перевірте чинні
          рекомендації.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Vilcabamba, Peru”'
        url: https://en.wikipedia.org/wiki/Vilcabamba,_Peru
    works: [hemming-1970]
    images:
      - file: vilcabamba-espiritu-pampa.jpg
        credit: AgainErick
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Espiritu_Pampa_Archaeological_site_-_overgrown_house.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Espiritu_Pampa_Archaeological_site_-_overgrown_house.jpg?width=1280
