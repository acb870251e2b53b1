# yaml-language-server: $schema=./collection.schema.json
id: pharaohs
order: 8
tier: free
title: { en: Land of the Pharaohs, uk: Країна фараонів }
era: { en: c. 3100 BCE–394 CE, uk: бл. 3100 до н. е. – 394 н. е. }
region: { en: Nile Valley, uk: Долина Нілу }
hue: 38
cover: abu-simbel
intro:
  en: >-
    Cleopatra lived closer to our time than to the building of the Great Pyramid, yet she held the same office as the
    king who built it. For three thousand years Egyptians maintained that one person stood between the gods and chaos,
    and that the sunrise and the Nile flood depended on the rites he performed. The state collapsed several times, and
    the idea survived each collapse. The part was played by a woman, a heretic and a child, and later by Libyans,
    Nubians, Macedonians and Romans. This journey follows the river from Memphis into Sudan to ask why so many who
    conquered Egypt ended up wearing its crown.
  uk: >-
    Клеопатра жила ближче до нашого часу, ніж до спорудження Великої піраміди, а проте мала той самий сан, що й цар,
    який її звів. Три тисячі років єгиптяни вважали, що між богами й хаосом стоїть одна людина і що від її обрядів
    залежать схід сонця та розлив Нілу. Держава кілька разів розпадалася, але ця ідея щоразу виживала. Роль фараона
    виконували жінка, єретик і дитина, а згодом лівійці, нубійці, македонці та римляни. Ця подорож веде вздовж річки від
    Мемфіса до Судану, щоб з’ясувати, чому стільки завойовників Єгипту зрештою вдягали його корону.
chapters:
  - id: the-pyramid-age
    title: { en: The pyramid age, uk: Доба пірамід }
    summary:
      en: >-
        Valley and Delta become one kingdom. Within a few centuries its rulers can put the whole country to work on a
        single tomb.
      uk: >-
        Долина й Дельта стають одним царством. За кілька століть його правителі вже здатні поставити всю країну до праці
        над однією гробницею.
    places: [memphis-mit-rahina, pyramid-of-djoser, great-pyramid-giza, great-sphinx-giza]
  - id: thebes-city-of-amun
    title: { en: 'Thebes, city of Amun', uk: 'Фіви, місто Амона' }
    summary:
      en: >-
        Twice the kingdom breaks apart, and twice princes of Thebes reunite it. Their local god becomes king of the
        gods, and the profits of an empire flow to his temples.
      uk: >-
        Двічі царство розпадається, і двічі його об’єднують фіванські правителі. Їхній місцевий бог стає царем богів, а
        прибутки імперії течуть до його храмів.
    places: [karnak-temple, temple-of-hatshepsut, luxor-temple, colossi-of-memnon]
  - id: heresy-and-restoration
    title: { en: Heresy and restoration, uk: Єресь і повернення богів }
    summary:
      en: >-
        One king tries to replace the gods with the disc of the sun. His successors restore the old order and strike him
        from the record.
      uk: >-
        Один цар намагається замінити богів сонячним диском. Наступники відновлюють давній лад і викреслюють його з
        історії.
    places: [small-aten-temple-amarna, tomb-of-tutankhamun, temple-of-seti-i-abydos, deir-el-medina]
  - id: nubia-conquered-and-conquering
    title: { en: 'Nubia: conquered and conquering', uk: 'Нубія: підкорена й переможна' }
    summary:
      en: >-
        Egypt takes the gold country to the south and plants its gods there. Centuries later, Nubian kings march north
        as those gods’ truest servants.
      uk: >-
        Єгипет захоплює золотоносний південь і насаджує там своїх богів. Через століття нубійські царі рушають на північ
        як найвірніші слуги цих богів.
    places: [temple-of-amada, abu-simbel, jebel-barkal, pyramids-of-meroe]
  - id: the-last-pharaohs
    title: { en: The last pharaohs, uk: Останні фараони }
    summary:
      en: >-
        Power moves to the Delta and then to foreigners. The priests go on carving each new master as pharaoh, until
        nobody is left who can read the signs.
      uk: >-
        Влада переходить у Дельту, а далі до чужинців. Жерці зображають фараоном кожного нового володаря, аж поки не
        лишається нікого, хто вмів би читати ці знаки.
    places: [tanis, temple-of-edfu, temple-of-hathor-dendera, temple-of-isis-philae]
bibliography:
  lichtheim:
    kind: primary
    citation: 'Miriam Lichtheim, Ancient Egyptian Literature (University of California Press)'
  shaw-2000:
    kind: secondary
    citation: 'Ian Shaw (ed.), The Oxford History of Ancient Egypt (2000)'
  lehner-1997:
    kind: archaeological
    citation: 'Mark Lehner, The Complete Pyramids (Thames & Hudson, 1997)'
  wilkinson-2000:
    kind: secondary
    citation: 'Richard H. Wilkinson, The Complete Temples of Ancient Egypt (Thames & Hudson, 2000)'
  kemp-2012:
    kind: archaeological
    citation: 'Barry Kemp, The City of Akhenaten and Nefertiti: Amarna and Its People (2012)'
  welsby-1996:
    kind: archaeological
    citation: 'Derek A. Welsby, The Kingdom of Kush: The Napatan and Meroitic Empires (British Museum Press, 1996)'
places:
  - id: memphis-mit-rahina
    title: { en: Memphis, uk: Мемфіс }
    locality: { en: Mit Rahina, uk: Міт-Рахіна }
    date: { en: From c. 3100 BCE, uk: від бл. 3100 до н. е. }
    country: EG
    kind: sphinx
    backdrop: desert
    lat: 29.84960
    lng: 31.25422
    role:
      en: >-
        A pharaoh was Lord of the Two Lands, and Memphis stood at the hinge between them, where the narrow valley opens
        into the Delta. From here the first dynasties counted cattle, measured the flood and taxed the harvest. Even
        when the court moved elsewhere, kings returned to honour Ptah, god of craftsmen; the name of his temple,
        Hut-ka-Ptah, probably gave the Greeks their word for Egypt. The living city was built of mud brick and has sunk
        under fields and palm groves, while its stone went to build Cairo. Its cemeteries stretch along thirty
        kilometres of desert.
      uk: >-
        Фараон був володарем Обох Земель, а Мемфіс стояв на їхній межі, де вузька долина розгортається в Дельту. Звідси
        перші династії рахували худобу, вимірювали розливи й оподатковували врожай. Навіть коли двір переїздив, царі
        поверталися вшанувати Птаха, бога ремісників; від назви його храму, Хут-ка-Птах, імовірно, походить грецька
        назва Єгипту. Місто живих будували із сирцевої цегли, тож воно зникло під полями й пальмовими гаями, а його
        камінь пішов на спорудження Каїра. Зате мемфіські некрополі тягнуться пустелею на тридцять кілометрів.
    lookFor:
      en: >-
        From the gallery above the fallen colossus of Ramesses II, find his name carved on the belt, beside a dagger.
      uk: >-
        З галереї над поваленим колосом Рамсеса II знайдіть його ім’я, вирізьблене на поясі поруч із кинджалом.
    uncertainty:
      level: uncertain
      note:
        en: >-
          Tradition credits the foundation to a King Menes, who cannot be securely matched with a known ruler. The
          earliest town has not been located; the visible remains are far later.
        uk: >-
          Переказ приписує заснування цареві Менесу, якого не вдається певно ототожнити з жодним відомим правителем.
          Найдавнішого міста не знайдено, а видимі рештки значно пізніші.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Memphis and its Necropolis – the Pyramid Fields from Giza to Dahshur”'
        url: https://whc.unesco.org/en/list/86
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 736963'
        url: https://pleiades.stoa.org/places/736963
      - kind: secondary
        citation: 'Wikipedia contributors, “Memphis, Egypt”'
        url: https://en.wikipedia.org/wiki/Memphis,_Egypt
    works: [shaw-2000]
    images:
      - file: memphis-mit-rahina.webp
        credit: Berthold Werner
        license: CC BY 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Memphis_BW_2.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Memphis_BW_2.jpg?width=1280
  - id: pyramid-of-djoser
    title: { en: Step Pyramid of Djoser, uk: Східчаста піраміда Джосера }
    locality: { en: Saqqara, uk: Саккара }
    date: { en: c. 2650 BCE, uk: бл. 2650 до н. е. }
    country: EG
    kind: step-pyramid
    backdrop: desert
    lat: 29.87111
    lng: 31.21667
    role:
      en: >-
        Earlier kings were buried under mud brick. Djoser’s tomb began as a low, flat block of limestone and was
        enlarged again and again until it stood in six steps, some 60 metres high. Nobody had built in cut stone on such
        a scale, and the masons copied what they knew, carving reed bundles, log ceilings and even open doors. The
        courts around it are a stage on which the dead king could repeat his jubilee for ever. Later Egyptians credited
        the design to his minister Imhotep, and eventually worshipped him as a god.
      uk: >-
        Раніше царів ховали під спорудами із сирцю. Гробниця Джосера спершу була низькою пласкою будівлею з вапняку, але
        її раз у раз розширювали, аж поки вона піднялася шістьма уступами приблизно на 60 метрів. У такому масштабі з
        тесаного каменю ще ніхто не будував, тож каменярі відтворювали звичне: в’язки очерету, стелі з колод, навіть
        прочинені двері. Двори довкола правили за сцену, на якій померлий цар міг вічно повторювати свято свого ювілею.
        Згодом єгиптяни приписували задум його сановникові Імхотепу, якого зрештою стали шанувати як бога.
    lookFor:
      en: >-
        On the north side, peer through two holes in a tilted stone box to meet the eyes of a copy of Djoser’s statue.
      uk: >-
        З північного боку зазирніть у два отвори похилої кам’яної камери: звідти на вас дивиться копія статуї Джосера.
    reconstruction:
      en: >-
        The entrance, its colonnade and the jubilee chapels were re-erected from fallen and new blocks by Jean-Philippe
        Lauer, who worked here from 1926. The pyramid itself is original.
      uk: >-
        Вхід, його колонаду та ювілейні каплиці склав із повалених і нових блоків Жан-Філіпп Лауер, який працював тут
        від 1926 року. Сама піраміда автентична.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Memphis and its Necropolis – the Pyramid Fields from Giza to Dahshur”'
        url: https://whc.unesco.org/en/list/86
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 922537087'
        url: https://pleiades.stoa.org/places/922537087
      - kind: secondary
        citation: 'Wikipedia contributors, “Pyramid of Djoser”'
        url: https://en.wikipedia.org/wiki/Pyramid_of_Djoser
    works: [lehner-1997]
    images:
      - file: pyramid-of-djoser.webp
        credit: 'Gary Todd from Xinzheng, China'
        license: CC0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Saqqara_Pyramid_and_Temple_of_Zoser_%28Djoser%29_%289794271904%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Saqqara_Pyramid_and_Temple_of_Zoser_%28Djoser%29_%289794271904%29.jpg?width=1280
  - id: great-pyramid-giza
    title: { en: Great Pyramid of Giza, uk: Велика піраміда в Гізі }
    date: { en: c. 2560 BCE, uk: бл. 2560 до н. е. }
    country: EG
    kind: pyramid
    backdrop: desert
    lat: 29.97915
    lng: 31.13422
    role:
      en: >-
        About a century after Djoser, Khufu’s builders piled more than two million blocks to a height of 146 metres and
        aligned the sides almost exactly with the cardinal points. The deeper achievement was administration.
        Excavations south of the plateau have uncovered the bakeries, barracks and graves of Giza’s workforce, who were
        Egyptians, organised in crews and fed on bread, beer and beef. In 2013 the logbook of one crew leader, Merer,
        turned up on the Red Sea coast. It records his boat trips, every few days, bringing fine limestone from Tura to
        the “Horizon of Khufu”.
      uk: >-
        Приблизно через століття після Джосера будівничі Хуфу (Хеопса) склали понад два мільйони блоків на висоту 146
        метрів і майже точно зорієнтували грані за сторонами світу. Ще більшим досягненням була організація робіт. На
        південь від плато розкопано пекарні, казарми й могили робітників Гізи: це були єгиптяни, поділені на загони,
        яких годували хлібом, пивом і яловичиною. У 2013 році на узбережжі Червоного моря знайшли щоденник Мерера,
        начальника одного із загонів. У ньому записано, як раз на кілька днів його човен возив добірний вапняк із Тури
        до «Обрію Хуфу».
    lookFor:
      en: >-
        At the foot of the north face, a few smooth casing stones show how the whole surface was once finished.
      uk: >-
        Біля підніжжя північної грані збереглося кілька гладеньких блоків облицювання, яке колись укривало всю піраміду.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Memphis and its Necropolis – the Pyramid Fields from Giza to Dahshur”'
        url: https://whc.unesco.org/en/list/86
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 704360201'
        url: https://pleiades.stoa.org/places/704360201
      - kind: secondary
        citation: 'Wikipedia contributors, “Great Pyramid of Giza”'
        url: https://en.wikipedia.org/wiki/Great_Pyramid_of_Giza
    works: [lehner-1997]
    images:
      - file: great-pyramid-giza.webp
        credit: Nina
        license: CC BY 2.5
        sourceUrl: https://commons.wikimedia.org/wiki/File:Kheops-Pyramid.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Kheops-Pyramid.jpg?width=1280
  - id: great-sphinx-giza
    title: { en: Great Sphinx of Giza, uk: Великий сфінкс у Гізі }
    date: { en: c. 2500 BCE, uk: бл. 2500 до н. е. }
    country: EG
    kind: sphinx
    backdrop: desert
    lat: 29.97527
    lng: 31.13768
    role:
      en: >-
        Quarrymen working beside the causeway of Khafre’s pyramid left a ridge of bedrock standing and carved it into a
        lion 73 metres long with a king’s head. It faces the rising sun, whose sons the pharaohs had just begun to call
        themselves. A thousand years later it was already an antiquity, buried to the shoulders and worshipped as a god.
        A prince who dozed in its shadow dreamed that it promised him the throne if he would clear away the sand. He
        became Thutmose IV, and published the story as his title to rule.
      uk: >-
        Каменярі, що працювали біля дороги до піраміди Хафри, лишили скельний виступ і витесали з нього лева завдовжки
        73 метри з головою царя. Він дивиться назустріч сонцю, синами якого фараони щойно почали себе називати. Через
        тисячу років сфінкс уже був старожитністю: його занесло по плечі, і йому поклонялися як богові. Одному
        царевичеві, що задрімав у його затінку, наснилося, ніби сфінкс обіцяє йому трон, якщо той розчистить пісок.
        Царевич став Тутмосом IV і оприлюднив цю історію як доказ свого права на владу.
    lookFor:
      en: >-
        Thutmose IV’s granite Dream Stele still stands between the paws.
      uk: >-
        Між лапами досі стоїть гранітна Стела сну Тутмоса IV.
    uncertainty:
      level: uncertain
      note:
        en: >-
          No inscription of the time names its maker. Its position points to Khafre, though a few Egyptologists argue
          for Khufu or Djedefre.
        uk: >-
          Жоден тогочасний напис не називає замовника. Розташування вказує на Хафру, хоча окремі єгиптологи обстоюють
          Хуфу або Джедефру.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Memphis and its Necropolis – the Pyramid Fields from Giza to Dahshur”'
        url: https://whc.unesco.org/en/list/86
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 536839380'
        url: https://pleiades.stoa.org/places/536839380
      - kind: secondary
        citation: 'Wikipedia contributors, “Great Sphinx of Giza”'
        url: https://en.wikipedia.org/wiki/Great_Sphinx_of_Giza
    works: [lehner-1997]
    images:
      - file: great-sphinx-giza.webp
        credit: Sarbast.T.Hameed
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Khafre_Pyramid_%26_The_Sphinx_of_Egypt.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Khafre_Pyramid_%26_The_Sphinx_of_Egypt.jpg?width=1280
  - id: karnak-temple
    title: { en: Karnak Temple, uk: Карнацький храм }
    locality: { en: Luxor, uk: Луксор }
    date: { en: From c. 2000 BCE, uk: від бл. 2000 до н. е. }
    country: EG
    kind: pylon-temple
    backdrop: desert
    lat: 25.71833
    lng: 32.65833
    role:
      en: >-
        Amun gave victory, and the king repaid him in stone. That bargain held for some two thousand years, as ruler
        after ruler added a gateway, an obelisk or a court, often demolishing a predecessor’s to use as rubble. Thutmose
        III listed on the walls the booty of his Syrian campaigns. Seti I and Ramesses II completed a hall of 134
        columns, the tallest about 21 metres high. The gifts mounted up until, by the twelfth century BCE, the god’s
        estate had more than 80,000 people on its books and its high priest could rival the pharaoh.
      uk: >-
        Амон дарував перемогу, а цар віддячував каменем. Ця угода діяла близько двох тисяч років: правитель за
        правителем додавав браму, обеліск чи двір, часто розбираючи споруди попередника на бут. Тутмос III перелічив на
        стінах здобич своїх сирійських походів. Сеті I та Рамсес II завершили залу зі 134 колонами, найвищі з яких
        сягають приблизно 21 метра. Дарів усе більшало, і у XII столітті до н. е. в господарстві бога налічувалося понад
        80 000 людей, а його верховний жрець міг змагатися з фараоном.
    lookFor:
      en: >-
        Behind the unfinished first pylon, a heap of mud brick is what remains of the builders’ ramp.
      uk: >-
        За недобудованим першим пілоном височіє купа сирцевої цегли: це рештки будівельного пандуса.
    reconstruction:
      en: >-
        Eleven columns of the great hall collapsed in 1899 and were re-erected by Georges Legrain over the following
        decade.
      uk: >-
        Одинадцять колон великої зали впали 1899 року; протягом наступного десятиліття їх знову поставив Жорж Легрен.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Ancient Thebes with its Necropolis”'
        url: https://whc.unesco.org/en/list/87
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 786050'
        url: https://pleiades.stoa.org/places/786050
      - kind: secondary
        citation: 'Wikipedia contributors, “Karnak”'
        url: https://en.wikipedia.org/wiki/Karnak
    works: [wilkinson-2000, shaw-2000]
    images:
      - file: karnak-temple.webp
        credit: Vyacheslav Argenberg
        license: CC BY 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Luxor%2C_Egypt%2C_Karnak.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Luxor%2C_Egypt%2C_Karnak.jpg?width=1280
  - id: temple-of-hatshepsut
    title: { en: Temple of Hatshepsut, uk: Храм Хатшепсут }
    locality: { en: Deir el-Bahari, uk: Дейр-ель-Бахрі }
    date: { en: c. 1470 BCE, uk: бл. 1470 до н. е. }
    country: EG
    kind: colonnade
    backdrop: desert
    lat: 25.73831
    lng: 32.60656
    role:
      en: >-
        Hatshepsut began as regent for her young stepson, Thutmose III, and within seven years had herself crowned king.
        The office had no female form, so sculptors gave her the kilt and false beard, while the inscriptions often
        still say “she”. Her terraced temple under the Theban cliffs argues her case. One colonnade shows Amun himself
        fathering her; another shows her ships returning from Punt with living incense trees for his garden. Some twenty
        years after her death, Thutmose had her names chiselled out and her statues smashed and thrown into a quarry.
      uk: >-
        Хатшепсут почала як регентка при малолітньому пасинкові Тутмосі III, а не пізніш як за сім років коронувалася на
        царя. Жіночої форми цей сан не мав, тож скульптори зображали її в чоловічій пов’язці та з накладною бородою,
        хоча в написах часто й далі стоїть «вона». Терасний храм під фіванськими скелями обстоює її права. В одній
        колонаді показано, що її батьком був сам Амон, в іншій її кораблі везуть із Пунту живі ладанові дерева для його
        саду. Років через двадцять після її смерті Тутмос наказав збити її імена, а статуї потрощити й скинути в
        каменярню.
    lookFor:
      en: >-
        In the Punt colonnade, find the houses on stilts and the Red Sea fish carved beneath the ships.
      uk: >-
        У колонаді Пунту знайдіть хатини на палях і червономорських риб, вирізьблених під кораблями.
    reconstruction:
      en: >-
        The colonnades were extensively rebuilt from the 1890s onwards. Polish and Egyptian teams have reassembled the
        upper terrace and its statues from fragments since 1961.
      uk: >-
        Колонади значною мірою відбудовано, починаючи з 1890-х років. Верхню терасу та її статуї від 1961 року складають
        з уламків польські та єгипетські фахівці.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Ancient Thebes with its Necropolis”'
        url: https://whc.unesco.org/en/list/87
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 523889560'
        url: https://pleiades.stoa.org/places/523889560
      - kind: secondary
        citation: 'Wikipedia contributors, “Mortuary temple of Hatshepsut”'
        url: https://en.wikipedia.org/wiki/Mortuary_temple_of_Hatshepsut
    works: [wilkinson-2000, shaw-2000]
    images:
      - file: temple-of-hatshepsut.webp
        credit: 'Warren LeMay from Covington, KY, United States'
        license: CC0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Mortuary_Temple_of_Hatshepsut%2C_Luxor%2C_LG%2C_EGY_-_Flickr_-_w_lemay.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Mortuary_Temple_of_Hatshepsut%2C_Luxor%2C_LG%2C_EGY_-_Flickr_-_w_lemay.jpg?width=1280
  - id: luxor-temple
    title: { en: Luxor Temple, uk: Луксорський храм }
    date: { en: 14th–13th centuries BCE, uk: XIV–XIII ст. до н. е. }
    country: EG
    kind: pylon-temple
    backdrop: desert
    lat: 25.70000
    lng: 32.63917
    role:
      en: >-
        Kingship needed recharging. Once a year, at the Opet festival, Amun’s image travelled here from Karnak among
        soldiers, drummers and acrobats; the pharaoh went with it into the inner rooms and came out confirmed as the
        god’s son. Amenhotep III built the heart of the temple, and Ramesses II added the front court, the colossi and
        two obelisks, one of which now stands in Paris. Foreign rulers saw the use of the place. Alexander the Great
        appears as pharaoh in the shrine, and the Roman army painted its emperors on the walls of a chamber nearby.
      uk: >-
        Царська сила потребувала поновлення. Раз на рік, у свято Опет, статуя Амона прибувала сюди з Карнака в супроводі
        воїнів, барабанщиків і акробаток; фараон заходив із нею до внутрішніх покоїв і виходив знову визнаним сином
        бога. Осердя храму збудував Аменхотеп III, а Рамсес II додав передній двір, колоси й два обеліски, один із яких
        тепер стоїть у Парижі. Чужоземні володарі теж оцінили це місце. Александра Македонського зображено у святилищі
        фараоном, а римське військо намалювало своїх імператорів на стінах сусідньої зали.
    lookFor:
      en: >-
        An old doorway of the Abu al-Haggag mosque hangs high above the first court, marking ground level before the
        excavations.
      uk: >-
        Давні двері мечеті Абу-ль-Хаггага зависли високо над першим двором: таким був рівень землі до розкопок.
    reconstruction:
      en: >-
        Three of the standing colossi before the pylon were reassembled in 2017–2019 from fragments and much new
        material.
      uk: >-
        Три колоси перед пілоном зібрали у 2017–2019 роках з уламків, додавши багато нового матеріалу.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Ancient Thebes with its Necropolis”'
        url: https://whc.unesco.org/en/list/87
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 71626430'
        url: https://pleiades.stoa.org/places/71626430
      - kind: secondary
        citation: 'Wikipedia contributors, “Luxor Temple”'
        url: https://en.wikipedia.org/wiki/Luxor_Temple
    works: [wilkinson-2000]
    images:
      - file: luxor-temple.webp
        credit: Ad Meskens
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Pylons_and_obelisk_Luxor_temple.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Pylons_and_obelisk_Luxor_temple.JPG?width=1280
  - id: colossi-of-memnon
    title: { en: Colossi of Memnon, uk: Колоси Мемнона }
    locality: { en: Luxor, uk: Луксор }
    date: { en: c. 1350 BCE, uk: бл. 1350 до н. е. }
    country: EG
    kind: colossus
    backdrop: desert
    lat: 25.72056
    lng: 32.61056
    role:
      en: >-
        Foreign kings wrote to Amenhotep III that gold in his country was as common as dust. These two quartzite figures
        of him, about 18 metres high, sat at the gate of the largest memorial temple in Thebes, at the peak of Egypt’s
        wealth. An earthquake and later builders removed nearly everything behind them. In Roman times the cracked
        northern statue began to give out a twanging note at dawn, and Greeks decided that it was the hero Memnon
        greeting his mother, Eos. Hadrian came to listen in 130 CE. After a repair, the voice stopped.
      uk: >-
        Чужоземні царі писали Аменхотепові III, що золота в його країні як пилу. Дві його кварцитові статуї заввишки
        близько 18 метрів сиділи при брамі найбільшого поминального храму Фів за часів, коли Єгипет був найзаможнішим.
        Землетрус і пізніші будівничі не лишили за ними майже нічого. За римської доби тріснута північна статуя почала
        на світанку бриніти, мов струна, і греки вирішили, що це герой Мемнон вітає свою матір Еос. У 130 році послухати
        її приїздив Адріан. Після ремонту голос зник.
    lookFor:
      en: >-
        The legs of the northern statue are covered in Greek and Latin inscriptions by visitors who heard it sing.
      uk: >-
        Ноги північної статуї вкриті грецькими й латинськими написами відвідувачів, які чули її спів.
    reconstruction:
      en: >-
        The upper body of the northern colossus was rebuilt in courses of blocks in Roman times, probably in the 3rd
        century CE. The other colossi standing behind the pair were pieced together in the 21st century.
      uk: >-
        Верхню частину північного колоса склали наново з рядів блоків за римської доби, імовірно в III столітті. Інші
        колоси, що стоять позаду цієї пари, зібрано з уламків у XXI столітті.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Ancient Thebes with its Necropolis”'
        url: https://whc.unesco.org/en/list/87
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 786066'
        url: https://pleiades.stoa.org/places/786066
      - kind: secondary
        citation: 'Wikipedia contributors, “Colossi of Memnon”'
        url: https://en.wikipedia.org/wiki/Colossi_of_Memnon
    works: [wilkinson-2000, shaw-2000]
    images:
      - file: colossi-of-memnon.webp
        credit: Pavel Špindler
        license: CC BY 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Memnonovy_kolosy_-_panoramio.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Memnonovy_kolosy_-_panoramio.jpg?width=1280
  - id: small-aten-temple-amarna
    title: { en: Small Aten Temple, uk: Малий храм Атона }
    locality: { en: Amarna, uk: Амарна }
    date: { en: c. 1345 BCE, uk: бл. 1345 до н. е. }
    country: EG
    kind: colonnade
    backdrop: desert
    lat: 27.64530
    lng: 30.89630
    role:
      en: >-
        Amenhotep III’s son tested how far a pharaoh’s power could go. He renamed himself Akhenaten, had Amun’s name
        hacked from the monuments and moved the court to an empty bay of desert, where he and Nefertiti would serve only
        the Aten, the visible sun. This temple beside the King’s House had no dark sanctuary and no cult statue; its
        offering tables stood open to the sky. The cemeteries show the cost, in young skeletons marked by hunger and
        heavy loads. Within about twenty years the city was abandoned, and its stone was later carted away.
      uk: >-
        Син Аменхотепа III випробував межі фараонової влади. Він назвався Ехнатоном, наказав збити з пам’ятників ім’я
        Амона й переніс двір у безлюдну пустельну улоговину, де разом із Нефертіті мав служити самому лише Атонові,
        видимому сонцю. У цьому храмі поруч із царським домом не було ні темного святилища, ні культової статуї:
        жертовники стояли просто неба. Про ціну свідчать цвинтарі з кістяками молодих людей, позначеними голодом і
        тяжкою ношею. Років за двадцять місто покинули, а його камінь згодом вивезли.
    lookFor:
      en: >-
        Look east along the temple’s axis to the notch in the cliffs, the mouth of the valley that holds Akhenaten’s
        tomb.
      uk: >-
        Погляньте вздовж осі храму на схід, на розколину в скелях: там починається долина з гробницею Ехнатона.
    reconstruction:
      en: >-
        The two columns, one complete and one partial, are replicas raised in the 1990s. New brick and stone mark out
        the lines of the walls.
      uk: >-
        Дві колони, ціла й неповна, є копіями, встановленими в 1990-х роках. Лінії стін позначено новою цеглою та
        каменем.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Small Aten Temple”'
        url: https://en.wikipedia.org/wiki/Small_Aten_Temple
    works: [kemp-2012, lichtheim]
  - id: tomb-of-tutankhamun
    title: { en: Tomb of Tutankhamun, uk: Гробниця Тутанхамона }
    locality: { en: Valley of the Kings, uk: Долина царів }
    date: { en: c. 1323 BCE, uk: бл. 1323 до н. е. }
    country: EG
    kind: rock-cut
    backdrop: desert
    lat: 25.74036
    lng: 32.60144
    role:
      en: >-
        He came to the throne at about nine as Tutankhaten, and the change of his name announced that Amun was back. In
        his reign the court left Amarna and the old temples reopened. When he died, at about nineteen, he was packed
        into four small rooms with more than five thousand objects. Later kings counted him among the heretics and
        dropped him from their lists, and flood debris and workmen’s huts hid the entrance. Being forgotten preserved
        him: Howard Carter’s team uncovered the first step on 4 November 1922 and found the burial almost intact.
      uk: >-
        Він зійшов на трон років у дев’ять як Тутанхатон, і зміна його імені сповістила, що Амон повернувся. За його
        правління двір покинув Амарну, а давні храми відчинилися знову. Коли він помер, маючи близько дев’ятнадцяти,
        його поховали в чотирьох тісних кімнатах разом із понад п’ятьма тисячами речей. Пізніші царі зарахували його до
        єретиків і вилучили зі своїх списків, а вхід сховали наноси й хатини робітників. Забуття його і вберегло: 4
        листопада 1922 року експедиція Говарда Картера відкрила першу сходинку, а за нею майже неторкане поховання.
    lookFor:
      en: >-
        On the burial chamber’s north wall, his successor Ay, dressed in a leopard skin, performs the rite of opening
        the mummy’s mouth.
      uk: >-
        На північній стіні поховальної камери його наступник Ай у леопардовій шкурі виконує над мумією обряд відкриття
        вуст.
    access:
      asOf: '2025-11'
      note:
        en: >-
          The tomb needs its own ticket in addition to the one for the valley. Its treasures are in the Grand Egyptian
          Museum at Giza.
        uk: >-
          До гробниці потрібен окремий квиток, крім квитка до долини. Її скарби виставлено у Великому єгипетському музеї
          в Гізі.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Ancient Thebes with its Necropolis”'
        url: https://whc.unesco.org/en/list/87
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 599287018'
        url: https://pleiades.stoa.org/places/599287018
      - kind: secondary
        citation: 'Wikipedia contributors, “Tomb of Tutankhamun”'
        url: https://en.wikipedia.org/wiki/Tomb_of_Tutankhamun
    works: [shaw-2000]
  - id: temple-of-seti-i-abydos
    title: { en: Temple of Seti I, uk: Храм Сеті I }
    locality: { en: Abydos, uk: Абідос }
    date: { en: c. 1285 BCE, uk: бл. 1285 до н. е. }
    country: EG
    kind: pylon-temple
    backdrop: desert
    lat: 26.18454
    lng: 31.91838
    role:
      en: >-
        Seti I came from a family of army officers with no royal blood, and he made up for it with piety. At Abydos,
        burial place of the first kings and, it was believed, of the god Osiris, he built a temple with seven
        sanctuaries side by side, for six great gods and himself, and had it carved with painted reliefs of exceptional
        delicacy. In one corridor he and his son, the future Ramesses II, make offerings before a list of 76 kings that
        ends with Seti himself. It is history as the restoration wanted it. Hatshepsut, Akhenaten and Tutankhamun are
        simply left out.
      uk: >-
        Сеті I походив із родини воєначальників без краплі царської крові й надолужував це побожністю. В Абідосі, де
        було поховано перших царів і, за віруваннями, бога Осіріса, він звів храм із сімома святилищами в ряд, для шести
        великих богів і для себе, та оздобив його напрочуд тонкими розфарбованими рельєфами. В одному з коридорів він
        разом із сином, майбутнім Рамсесом II, приносить жертви перед списком 76 царів, який завершує сам Сеті. Це
        історія, якою її хотіли бачити відновлювачі ладу. Хатшепсут, Ехнатона й Тутанхамона в ній просто немає.
    lookFor:
      en: >-
        In the Gallery of the Lists, find the young Ramesses, with the side-lock of childhood, reading from a papyrus
        before the rows of royal names.
      uk: >-
        У галереї з царським списком знайдіть юного Рамсеса з дитячим пасмом на скроні: він читає папірус перед рядами
        імен.
    sources:
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 609762511'
        url: https://pleiades.stoa.org/places/609762511
    works: [wilkinson-2000, shaw-2000]
    images:
      - file: temple-of-seti-i-abydos.webp
        credit: A. Parrot
        license: CC0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Barques_of_Amun%2C_Mut%2C_and_Khonsu%2C_Temple_of_Seti_I_at_Abydos.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Barques_of_Amun%2C_Mut%2C_and_Khonsu%2C_Temple_of_Seti_I_at_Abydos.jpg?width=1280
  - id: deir-el-medina
    title: { en: Deir el-Medina, uk: Дейр-ель-Медіна }
    locality: { en: Luxor, uk: Луксор }
    date: { en: c. 1500–1080 BCE, uk: бл. 1500–1080 до н. е. }
    country: EG
    kind: ruins
    backdrop: desert
    lat: 25.72833
    lng: 32.60139
    role:
      en: >-
        The men who cut and painted the royal tombs lived with their families in this walled village of about seventy
        houses. Unusually many could write, and they left thousands of notes on limestone flakes and potsherds: laundry
        lists, love songs, lawsuits, excuses for missing work. Through them we see the monarchy from below, as an
        employer. In the 29th year of Ramesses III the grain rations failed to arrive, and the crew walked out and sat
        down behind a temple until they were paid. It is the first recorded strike, and a sign that the state was
        running short.
      uk: >-
        Майстри, які вирубували й розписували царські гробниці, жили з родинами в цьому обнесеному муром селищі
        приблизно на сімдесят будинків. Незвично багато з них уміли писати й лишили тисячі нотаток на уламках вапняку та
        черепках: списки білизни, любовні пісні, позови, пояснення прогулів. Завдяки їм ми бачимо монархію знизу, як
        роботодавця. На 29-му році правління Рамсеса III не привезли зернових пайків, і робітники кинули працю та сиділи
        за храмом, доки їм не заплатили. Це перший задокументований страйк і знак того, що державі вже бракувало коштів.
    lookFor:
      en: >-
        In the tomb of Sennedjem, the craftsman and his wife plough and reap in the afterlife in their best white linen.
      uk: >-
        У гробниці Сеннеджема майстер і його дружина орють і жнуть у потойбіччі, вбрані в найкраще біле полотно.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Ancient Thebes with its Necropolis”'
        url: https://whc.unesco.org/en/list/87
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 864388873'
        url: https://pleiades.stoa.org/places/864388873
      - kind: secondary
        citation: 'Wikipedia contributors, “Deir el-Medina”'
        url: https://en.wikipedia.org/wiki/Deir_el-Medina
    works: [shaw-2000]
  - id: temple-of-amada
    title: { en: Temple of Amada, uk: Храм в Амаді }
    locality: { en: Lake Nasser, uk: озеро Насер }
    date: { en: c. 1425 BCE, uk: бл. 1425 до н. е. }
    country: EG
    kind: pylon-temple
    backdrop: desert
    lat: 22.73110
    lng: 32.26258
    role:
      en: >-
        Nubia supplied the gold on which Egypt’s diplomacy ran, and temples were part of the machinery for holding it.
        This small one, begun by Thutmose III for Amun-Ra and Ra-Horakhty, is the oldest on Lake Nasser. Its finely
        painted reliefs owe their colour to the plaster with which Christians later covered them. On the back wall of
        the sanctuary Amenhotep II addresses his southern subjects. He has killed seven Syrian chiefs with his own mace,
        he says, hung six on the walls of Thebes and sent the seventh upriver to hang at Napata.
      uk: >-
        Нубія давала золото, на якому трималася єгипетська дипломатія, і храми були одним зі знарядь панування над нею.
        Цей невеликий храм, закладений Тутмосом III для Амона-Ра й Ра-Горахті, найдавніший на озері Насер. Його тонкі
        рельєфи зберегли барви завдяки тиньку, яким їх згодом укрили християни. На задній стіні святилища Аменхотеп II
        звертається до своїх південних підданих. Він повідомляє, що власною булавою вбив сімох сирійських вождів,
        шістьох повісив на мурах Фів, а сьомого відіслав угору річкою, щоб повісити в Напаті.
    lookFor:
      en: >-
        In the small rooms beside the sanctuary, look for scenes of the king marking out and founding the temple.
      uk: >-
        У кімнатках біля святилища пошукайте сцени, де цар розмічає ділянку й закладає храм.
    reconstruction:
      en: >-
        To escape the reservoir, the temple was moved about 2.5 kilometres in an operation begun in 1964. French
        engineers hauled its painted rooms along rails in one piece.
      uk: >-
        Рятуючи храм від водосховища, його пересунули приблизно на 2,5 кілометра; роботи почалися 1964 року. Французькі
        інженери перевезли розписані зали рейками, не розбираючи.
    access:
      asOf: '2025-06'
      note:
        en: >-
          The site is remote and is usually visited on a Lake Nasser cruise.
        uk: >-
          Пам’ятка розташована далеко від поселень; зазвичай її відвідують під час круїзу озером Насер.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Nubian Monuments from Abu Simbel to Philae”'
        url: https://whc.unesco.org/en/list/88
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 683591498'
        url: https://pleiades.stoa.org/places/683591498
      - kind: secondary
        citation: 'Wikipedia contributors, “Temple of Amada”'
        url: https://en.wikipedia.org/wiki/Temple_of_Amada
    works: [wilkinson-2000]
    images:
      - file: temple-of-amada.webp
        credit: Olaf Tausch
        license: CC BY 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Tempel_Amada_014.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Tempel_Amada_014.jpg?width=1280
  - id: abu-simbel
    title: { en: Temples of Abu Simbel, uk: Храми Абу-Сімбела }
    date: { en: c. 1264–1244 BCE, uk: бл. 1264–1244 до н. е. }
    country: EG
    kind: colossus
    backdrop: desert
    lat: 22.33694
    lng: 31.62556
    role:
      en: >-
        Anyone sailing down from the south met Ramesses II four times over, 20 metres high and cut from the cliff. In
        Nubia he could claim more than was usual at home: in the innermost room he sits as a god among gods, beside
        Amun, Ra-Horakhty and Ptah, and twice a year the rising sun reaches in to light him. The first hall presents his
        narrow escape from the Hittites at Kadesh as a triumph. A second temple honours Hathor and Queen Nefertari,
        whose statues, most unusually, stand as tall as her husband’s.
      uk: >-
        Кожного, хто плив із півдня, зустрічали одразу чотири Рамсеси II, витесані зі скелі, заввишки 20 метрів. У Нубії
        він міг дозволити собі більше, ніж удома: у найдальшій залі цар сидить як бог серед богів, поруч з Амоном,
        Ра-Горахті й Птахом, і двічі на рік його осяває вранішнє сонце. Перша зала подає як тріумф битву під Кадешем, де
        він ледве врятувався від хетів. Другий храм присвячено Хатхор і цариці Нефертарі, статуї якої, всупереч звичаю,
        такі самі заввишки, як і чоловікові.
    lookFor:
      en: >-
        On a leg of the broken colossus, find the Greek graffiti left by mercenaries serving a later pharaoh in 593 BCE.
      uk: >-
        На нозі розбитого колоса знайдіть грецькі написи, які 593 року до н. е. лишили найманці пізнішого фараона.
    reconstruction:
      en: >-
        In 1964–1968 both temples were sawn into more than a thousand blocks and reassembled about 65 metres higher,
        above Lake Nasser. The hills behind them are artificial, carried on concrete domes.
      uk: >-
        У 1964–1968 роках обидва храми розпиляли на понад тисячу блоків і склали приблизно на 65 метрів вище, над озером
        Насер. Пагорби за ними штучні й тримаються на бетонних куполах.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Nubian Monuments from Abu Simbel to Philae”'
        url: https://whc.unesco.org/en/list/88
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 721417202'
        url: https://pleiades.stoa.org/places/721417202
      - kind: secondary
        citation: 'Wikipedia contributors, “Abu Simbel”'
        url: https://en.wikipedia.org/wiki/Abu_Simbel
    works: [wilkinson-2000, shaw-2000]
    images:
      - file: abu-simbel.webp
        credit: Olaf Tausch
        license: Public domain
        sourceUrl: https://commons.wikimedia.org/wiki/File:Gro%C3%9Fer_Tempel_%28Abu_Simbel%29_31.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Gro%C3%9Fer_Tempel_%28Abu_Simbel%29_31.jpg?width=1280
  - id: jebel-barkal
    title: { en: Jebel Barkal, uk: Джебель-Баркал }
    locality: { en: Karima, uk: Каріма }
    date: { en: From c. 1450 BCE, uk: від бл. 1450 до н. е. }
    country: SD
    kind: colonnade
    backdrop: desert
    lat: 18.53680
    lng: 31.82760
    role:
      en: >-
        At the far end of their empire the Egyptians found a flat-topped mountain and declared it a home of Amun. The
        empire withdrew, but the kings of Kush who arose here at Napata took the god for their own. In about 728 BCE one
        of them, Piye, marched north and subdued a divided Egypt in Amun’s name. His victory stela, found in the temple
        below the cliff and now in Cairo, shows a stickler for ritual who was angrier at finding an enemy’s horses
        starved than at the rebellion itself. His family ruled Egypt as its Twenty-fifth Dynasty until the Assyrians
        drove them out.
      uk: >-
        На найдальшому краю своєї імперії єгиптяни побачили гору з пласкою вершиною й оголосили її оселею Амона. Імперія
        відступила, але царі Куша, що піднеслися тут, у Напаті, визнали цього бога своїм. Близько 728 року до н. е. один
        із них, Піанхі, рушив на північ і в ім’я Амона підкорив роздроблений Єгипет. Його переможна стела, знайдена в
        храмі під скелею й перевезена до Каїра, змальовує ревного знавця обрядів, якого зморені голодом коні ворога
        розгнівали дужче за сам заколот. Цей рід правив Єгиптом як XXV династія, доки його не вигнали ассирійці.
    lookFor:
      en: >-
        The pinnacle that stands away from the cliff was seen as a rearing cobra, the emblem worn on a pharaoh’s brow.
      uk: >-
        У скельному шпилі, що відходить від урвища, вбачали здиблену кобру, знак із фараонового чола.
    access:
      asOf: '2026-01'
      note:
        en: >-
          Sudan has been at war since April 2023, and drones have repeatedly targeted Merowe, just across the Nile.
          Governments advise against all travel to the country.
        uk: >-
          У Судані від квітня 2023 року триває війна, і місто Мерове на протилежному березі Нілу не раз атакували дрони.
          Уряди радять утриматися від будь-яких поїздок до країни.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Gebel Barkal and the Sites of the Napatan Region”'
        url: https://whc.unesco.org/en/list/1073
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 508356079'
        url: https://pleiades.stoa.org/places/508356079
      - kind: secondary
        citation: 'Wikipedia contributors, “Jebel Barkal”'
        url: https://en.wikipedia.org/wiki/Jebel_Barkal
    works: [welsby-1996, lichtheim]
    images:
      - file: jebel-barkal.webp
        credit: LassiHU
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Gebel_Barkal.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Gebel_Barkal.jpg?width=1280
  - id: pyramids-of-meroe
    title: { en: Pyramids of Meroë, uk: Піраміди Мерое }
    date: { en: c. 270 BCE–350 CE, uk: бл. 270 до н. е. – 350 н. е. }
    country: SD
    kind: pyramid
    backdrop: desert
    lat: 16.93833
    lng: 33.74917
    role:
      en: >-
        More than a thousand years after Egypt’s kings gave up pyramids, the rulers of Kush were still building them,
        small and steep, on the ridges east of their new capital. At Meroë the inheritance became something of their
        own. They added a lion god, Apedemak, and devised a script whose sounds we can read though the language is
        barely understood. Several rulers were queens, and one fought the army of Augustus to a negotiated peace. Many
        of the pyramids have lost their tops, some to Giuseppe Ferlini, who came looking for gold in 1834.
      uk: >-
        Минуло понад тисячу років, відколи єгипетські царі відмовилися від пірамід, а володарі Куша все ще зводили їх,
        невеликі й стрімкі, на пасмах на схід від своєї нової столиці. У Мерое єгипетську спадщину переробили на свій
        лад. Тут додали до пантеону бога-лева Апедемака й створили письмо, яке ми вміємо читати, хоча мови майже не
        розуміємо. Не раз правили цариці, і одна з них, воюючи з військом Августа, домоглася мирної угоди. Багато
        пірамід утратило верхівки, деякі через Джузеппе Ферліні, який 1834 року шукав тут золото.
    lookFor:
      en: >-
        Many of the pyramids still have a chapel on the east side, fronted by a miniature Egyptian pylon.
      uk: >-
        Зі східного боку багатьох пірамід досі стоїть каплиця з мініатюрним єгипетським пілоном на вході.
    reconstruction:
      en: >-
        Several small pyramids and chapels were rebuilt under Friedrich Hinkel from 1976; their smooth faces set them
        apart.
      uk: >-
        Кілька малих пірамід і каплиць відбудували під керівництвом Фрідріха Гінкеля, який працював тут від 1976 року;
        їх легко впізнати за гладенькими гранями.
    access:
      asOf: '2026-01'
      note:
        en: >-
          Sudan has been at war since April 2023, and governments advise against all travel to the country.
        uk: >-
          У Судані від квітня 2023 року триває війна; уряди радять утриматися від будь-яких поїздок до країни.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Archaeological Sites of the Island of Meroe”'
        url: https://whc.unesco.org/en/list/1336
      - kind: secondary
        citation: 'Wikipedia contributors, “Pyramids of Meroë”'
        url: https://en.wikipedia.org/wiki/Pyramids_of_Mero%C3%AB
    works: [welsby-1996]
    images:
      - file: pyramids-of-meroe.webp
        credit: Fabrizio Demartis
        license: CC BY-SA 2.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Sudan_Meroe_Pyramids_30sep2005_2.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Sudan_Meroe_Pyramids_30sep2005_2.jpg?width=1280
  - id: tanis
    title: { en: Tanis, uk: Таніс }
    locality: { en: San el-Hagar, uk: Сан-ель-Хагар }
    date: { en: c. 1070–715 BCE, uk: бл. 1070–715 до н. е. }
    country: EG
    kind: ruins
    backdrop: desert
    lat: 30.97690
    lng: 31.88009
    role:
      en: >-
        With the empire gone and Thebes in the hands of its priests, the kings of the Twenty-first Dynasty built a
        northern Thebes in the Delta, second-hand. They dragged obelisks and colossi from Ramesses II’s abandoned
        capital in such numbers that early excavators thought they had found that city. They and their Libyan successors
        were buried inside the temple enclosure, for safety. In 1939 and 1940 Pierre Montet opened their tombs and found
        Psusennes I undisturbed, in a silver coffin and a gold mask. With Europe at war, hardly anyone noticed.
      uk: >-
        Коли імперії не стало, а Фіви опинилися в руках жерців, царі XXI династії збудували в Дельті північні Фіви з
        уживаного каменю. Вони перетягли з покинутої столиці Рамсеса II стільки обелісків і колосів, що перші археологи
        вважали, ніби знайшли саме її. Задля безпеки їх самих і їхніх лівійських наступників ховали в межах храмової
        огорожі. У 1939 і 1940 роках П’єр Монте відкрив ці гробниці й знайшов непотривоженого Псусеннеса I у срібній
        труні та золотій масці. У Європі йшла війна, і цього майже ніхто не помітив.
    lookFor:
      en: >-
        The fallen obelisks carry the name of Ramesses II, who died well over a century before Tanis became a capital.
      uk: >-
        На повалених обелісках стоїть ім’я Рамсеса II, який помер більш як за століття до того, як Таніс став столицею.
    reconstruction:
      en: >-
        Two obelisks, two columns and two colossi of Ramesses II were reassembled from fragments and set upright in
        2018.
      uk: >-
        Два обеліски, дві колони й два колоси Рамсеса II зібрали з уламків і знову встановили 2018 року.
    sources:
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 727236'
        url: https://pleiades.stoa.org/places/727236
      - kind: secondary
        citation: 'Wikipedia contributors, “Tanis”'
        url: https://en.wikipedia.org/wiki/Tanis
    works: [shaw-2000, wilkinson-2000]
  - id: temple-of-edfu
    title: { en: Temple of Horus, uk: Храм Гора }
    locality: { en: Edfu, uk: Едфу }
    date: { en: 237–57 BCE, uk: 237–57 до н. е. }
    country: EG
    kind: pylon-temple
    backdrop: desert
    lat: 24.97778
    lng: 32.87333
    role:
      en: >-
        The most complete of Egypt’s great temples was built under kings who spoke Greek. The Ptolemies, heirs of one of
        Alexander’s generals, needed the priests to make the country governable, and the priests needed a pharaoh for
        the rites to work. Building began on 23 August 237 BCE and took 180 years, interrupted by a twenty-year revolt
        in the south. As if afraid that it might all be forgotten, the clergy covered the walls with everything they
        knew: festival calendars, recipes for incense, a library catalogue and a drama in which Horus harpoons his enemy
        Seth.
      uk: >-
        Найкраще збережений із великих єгипетських храмів звели за царів, які розмовляли грецькою. Птолемеям,
        спадкоємцям одного з полководців Александра, були потрібні жерці, щоб керувати країною, а жерцям був потрібен
        фараон, щоб обряди мали силу. Будівництво почалося 23 серпня 237 року до н. е. і тривало 180 років, із перервою
        на двадцятирічне повстання на півдні. Наче боячись, що все забудеться, жерці вкрили стіни всім, що знали:
        календарями свят, рецептами пахощів, каталогом бібліотеки й драмою, у якій Гор пробиває гарпуном свого ворога
        Сета.
    lookFor:
      en: >-
        In the western outer passage, find Seth shown as a hippopotamus, carved tiny to keep him harmless.
      uk: >-
        У західному обхідному коридорі знайдіть Сета в подобі бегемота: його вирізьбили крихітним, щоб не міг нашкодити.
    sources:
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 903328167'
        url: https://pleiades.stoa.org/places/903328167
      - kind: secondary
        citation: 'Wikipedia contributors, “Temple of Edfu”'
        url: https://en.wikipedia.org/wiki/Temple_of_Edfu
    works: [wilkinson-2000, shaw-2000]
    images:
      - file: temple-of-edfu.webp
        credit: 'Warren LeMay from Cullowhee, NC, United States'
        license: CC0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Temple_of_Horus_at_Edfu%2C_Edfu%2C_AG%2C_EGY_%2848022552433%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Temple_of_Horus_at_Edfu%2C_Edfu%2C_AG%2C_EGY_%2848022552433%29.jpg?width=1280
  - id: temple-of-hathor-dendera
    title: { en: Temple of Hathor, uk: Храм Хатхор }
    locality: { en: Dendera, uk: Дендера }
    date: { en: From 54 BCE, uk: від 54 до н. е. }
    country: EG
    kind: pylon-temple
    backdrop: desert
    lat: 26.14167
    lng: 32.67028
    role:
      en: >-
        Cleopatra VII, said to be the first of her family to learn Egyptian, carried on the temple that her father had
        begun for the goddess of love and music. On its rear wall she stands behind Caesarion, her son by Julius Caesar,
        presenting him to the gods as the next pharaoh. In 30 BCE she killed herself and Octavian had the boy put to
        death. The masons hardly paused. They added the great front hall under Tiberius and carved Roman emperors in
        kilts and crowns, making the same offerings as every king before them.
      uk: >-
        Клеопатра VII, яка нібито першою у своєму роду вивчила єгипетську мову, далі будувала храм, закладений її
        батьком для богині кохання й музики. На тильній стіні вона стоїть за Цезаріоном, своїм сином від Юлія Цезаря, і
        представляє його богам як наступного фараона. У 30 році до н. е. вона наклала на себе руки, а хлопця стратили за
        наказом Октавіана. Каменярі майже не спинялися. За Тиберія вони додали велику передню залу й вирізьбили римських
        імператорів у єгипетських пов’язках і коронах, з тими самими дарами, що їх приносили всі попередні царі.
    lookFor:
      en: >-
        On the front hall’s ceiling, now cleaned of soot, the sky goddess Nut swallows the sun and gives birth to it
        again.
      uk: >-
        На очищеній від кіптяви стелі передньої зали богиня неба Нут ковтає сонце й народжує його знову.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Dendera temple complex”'
        url: https://en.wikipedia.org/wiki/Dendera_temple_complex
    works: [wilkinson-2000]
  - id: temple-of-isis-philae
    title: { en: Temple of Isis, uk: Храм Ісіди }
    locality: { en: Philae, uk: Філе }
    date: { en: From c. 370 BCE, uk: від бл. 370 до н. е. }
    country: EG
    kind: pylon-temple
    backdrop: coast
    lat: 24.02576
    lng: 32.88420
    role:
      en: >-
        The old religion lasted longest on an island at the southern frontier. Isis drew pilgrims from all over the
        Mediterranean and from Meroë, and because peace with the Nubian peoples depended on their access to her,
        Christian emperors left Philae open after closing other temples. On 24 August 394 CE a priest named Esmet-Akhom
        carved a few rough signs on a gateway here, the last dated hieroglyphic inscription. Justinian shut the
        sanctuary in about 537, and it became a church. Nobody would read the script again until Champollion, in 1822.
      uk: >-
        Найдовше давня віра трималася на острові біля південного кордону. До Ісіди сходилися прочани з усього
        Середземномор’я та з Мерое, а що мир із нубійськими народами залежав від їхнього доступу до богині, то
        християнські імператори не чіпали Філе, коли вже закрили інші храми. 24 серпня 394 року жрець на ім’я Есмет-Ахом
        вирізьбив тут на брамі кілька незграбних знаків, останній датований ієрогліфічний напис. Близько 537 року
        Юстиніан закрив святилище, і воно стало церквою. Прочитати це письмо знову зумів лише Шампольйон 1822 року.
    lookFor:
      en: >-
        Find the last hieroglyphs inside Hadrian’s Gate, beside a figure of the Nubian god Mandulis.
      uk: >-
        Знайдіть останні ієрогліфи в брамі Адріана, поруч із постаттю нубійського бога Мандуліса.
    reconstruction:
      en: >-
        Flooded by the Aswan dams, the buildings were dismantled and re-erected in 1972–1980 on nearby Agilkia Island,
        which was reshaped to resemble Philae.
      uk: >-
        Затоплені через асуанські греблі споруди в 1972–1980 роках розібрали й склали на сусідньому острові Агілкія,
        якому надали обрисів Філе.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Nubian Monuments from Abu Simbel to Philae”'
        url: https://whc.unesco.org/en/list/88
      - kind: secondary
        citation: 'Pleiades gazetteer of ancient places, no. 786089'
        url: https://pleiades.stoa.org/places/786089
      - kind: secondary
        citation: 'Wikipedia contributors, “Philae temple complex”'
        url: https://en.wikipedia.org/wiki/Philae_temple_complex
    works: [wilkinson-2000, shaw-2000]
    images:
      - file: temple-of-isis-philae.webp
        credit: 'Warren LeMay from Cullowhee, NC, United States'
        license: CC0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Philae_Temple_Complex%2C_Agilkia_Island%2C_Aswan%2C_AG%2C_EGY_%2848027052466%29.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Philae_Temple_Complex%2C_Agilkia_Island%2C_Aswan%2C_AG%2C_EGY_%2848027052466%29.jpg?width=1280
