# yaml-language-server: $schema=./collection.schema.json
id: shoguns-and-emperors
order: 13
tier: premium
title: { en: Shoguns and Emperors, uk: Сьоґуни та імператори }
era: { en: 5th century–1868, uk: V ст. – 1868 }
region: { en: Japan, uk: Японія }
hue: 355
cover: itsukushima-shrine
intro:
  en: >-
    For nearly seven hundred years Japan had both an emperor who reigned and a warrior who gave the orders. Shoguns
    exiled emperors, chose their heirs and set their allowances, yet none took the throne, because their own title came
    from it. Each side built to make its case. The court had shrines, temples and the authority of great age; the
    warriors answered with stone ramparts and gilded audience halls. This journey follows power as it leaves the palace,
    passes through the hands of regents, generals and warlords, and comes back in 1868. Much of what you see has burned
    and been rebuilt, and who paid for the rebuilding is part of the story.
  uk: >-
    Майже сімсот років Японія мала водночас імператора, який царював, і воїна, який наказував. Сьоґуни відправляли
    імператорів у заслання, обирали їм спадкоємців і призначали утримання, але жоден не посів трону, бо саме від трону
    походив їхній титул. Кожна сторона доводила своє право будівництвом. Двір мав святилища, храми й авторитет давнини;
    воїни відповідали кам’яними мурами та золоченими залами для прийомів. Ця подорож іде слідом за владою, яка полишає
    палац, переходить до регентів, полководців і князів, а 1868 року повертається. Багато з побаченого горіло й
    відбудовувалося, і те, хто платив за відбудову, теж належить до цієї історії.
chapters:
  - id: from-yamato-to-nara
    title: { en: From Yamato to Nara, uk: Від Ямато до Нари }
    summary:
      en: >-
        Kings who showed their strength in giant tombs become emperors descended from the sun, with a religion brought
        from Korea and a capital copied from China.
      uk: >-
        Володарі, що засвідчували свою силу велетенськими курганами, стають імператорами й нащадками сонця, з релігією,
        принесеною з Кореї, та столицею за китайським зразком.
    places: [ise-shrine, daisen-kofun, ishibutai-kofun, horyu-ji, heijo-palace, todai-ji]
  - id: courtiers-and-first-shoguns
    title: { en: Courtiers and the first shoguns, uk: Придворні та перші сьоґуни }
    summary:
      en: >-
        The Fujiwara govern as the emperors’ in-laws and leave the fighting to provincial warriors. By 1185 the warriors
        have a government of their own at Kamakura.
      uk: >-
        Рід Фудзівара править на правах імператорської рідні, а воювати доручає провінційним самураям. До 1185 року
        самураї вже мають власний уряд у Камакурі.
    places: [byodo-in, itsukushima-shrine, tsurugaoka-hachimangu, kamakura-great-buddha]
  - id: rival-courts-and-warlords
    title: { en: Rival courts and warlords, uk: Два двори й доба міжусобиць }
    summary:
      en: >-
        An emperor’s attempt to rule in person splits the dynasty. The Ashikaga shoguns mend the split, then lose the
        country to a century of war.
      uk: >-
        Спроба імператора правити особисто розколює династію. Сьоґуни Асікаґа долають розкол, але потім втрачають
        країну, яка на століття поринає у війну.
    places: [kinpusen-ji, kinkaku-ji, azuchi-castle, osaka-castle]
  - id: tokugawa-peace
    title: { en: The Tokugawa peace and the emperor’s return, uk: Мир Токуґава й повернення імператора }
    summary:
      en: >-
        For two and a half centuries one family keeps lords, foreigners and the court in their places. When it falters,
        its enemies rally round the throne.
      uk: >-
        Два з половиною століття одна родина тримає в покорі князів, іноземців і двір. Коли вона слабне, її вороги
        гуртуються довкола трону.
    places: [himeji-castle, nikko-tosho-gu, dejima, nijo-castle, kyoto-imperial-palace, edo-castle]
bibliography:
  nihongi:
    kind: primary
    citation: 'W. G. Aston (trans.), Nihongi: Chronicles of Japan from the Earliest Times to A.D. 697 (Japan Society, 1896)'
  coaldrake-1996:
    kind: secondary
    citation: 'W. H. Coaldrake, Architecture and Authority in Japan (Routledge, 1996)'
  sansom-1958:
    kind: secondary
    citation: 'George Sansom, A History of Japan to 1334 (Stanford University Press, 1958)'
  sansom-1334-1615:
    kind: secondary
    citation: 'George Sansom, A History of Japan, 1334–1615 (Stanford University Press, 1961)'
  jansen-2000:
    kind: secondary
    citation: 'Marius B. Jansen, The Making of Modern Japan (Harvard University Press, 2000)'
places:
  - id: ise-shrine
    title: { en: Ise Shrine (Naikū), uk: Святилище Ісе (Найку) }
    locality: { en: Mie Prefecture, uk: префектура Міє }
    date: { en: 7th century or earlier, uk: VII ст. або раніше }
    country: JP
    kind: torii
    backdrop: forest
    lat: 34.45493
    lng: 136.72571
    role:
      en: >-
        No shogun could claim what the emperors claimed here: descent from the sun goddess Amaterasu. The Inner Shrine
        at Ise houses her mirror, one of the three imperial regalia, in a thatched building of bare cypress shaped like
        an ancient rice store. Emperor Tenmu, who believed the goddess had helped him win a civil war in 672, raised her
        cult above all others, and the custom of rebuilding the shrine every twenty years is traced to his widow Jitō in
        690. For centuries an unmarried imperial princess was sent from the capital to serve as its priestess.
      uk: >-
        Жоден сьоґун не міг, як імператори, вивести свій рід від богині сонця Аматерасу. У Внутрішньому святилищі Ісе
        зберігають її дзеркало, одну з трьох імператорських регалій; крита очеретом споруда з нефарбованого кипариса
        нагадує давню рисову комору. Імператор Темму вірив, що богиня допомогла йому виграти міжусобну війну 672 року, і
        підніс її культ над усіма іншими. Звичай перебудовувати святилище що двадцять років ведуть від 690 року, коли
        правила його вдова Дзіто. Століттями зі столиці сюди посилали жрицею незаміжню принцесу.
    lookFor:
      en: >-
        Beside the sanctuary lies a second plot of the same size, where its successor is built while the old shrine
        still stands.
      uk: >-
        Поруч зі святилищем лежить друга така сама ділянка: на ній зводять нову будівлю, поки стара ще стоїть.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The traditional founding date of 4 BCE comes from court legend. Historians’ estimates range from the 3rd
          century to the 7th.
        uk: >-
          Традиційна дата заснування, 4 рік до н. е., походить із придворної легенди. Оцінки істориків коливаються від
          III до VII століття.
    reconstruction:
      en: >-
        The buildings are replaced entirely every twenty years. The 62nd renewal took place in 2013 and the next is due
        in 2033.
      uk: >-
        Будівлі повністю замінюють що двадцять років. Шістдесят друге оновлення відбулося 2013 року, наступне
        заплановане на 2033-й.
    access:
      asOf: '2025-01'
      note:
        en: >-
          Visitors stop at an outer gate, from which little more than the roofs can be seen. Photography is forbidden
          there.
        uk: Відвідувачів допускають лише до зовнішньої брами, звідки видно переважно дахи. Фотографувати там заборонено.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Ise Shrine”'
        url: https://en.wikipedia.org/wiki/Ise_Shrine
    works: [coaldrake-1996, nihongi]
  - id: daisen-kofun
    title: { en: Daisen Kofun, uk: Курган Дайсен }
    locality: { en: Sakai, uk: Сакаї }
    date: { en: 5th century, uk: V ст. }
    country: JP
    kind: mound
    backdrop: forest
    lat: 34.56392
    lng: 135.48730
    role:
      en: >-
        Before they were called emperors, the rulers of Yamato were great kings at the head of a league of chiefs, and
        they measured rank in earth. This keyhole-shaped mound, about 486 metres long inside three moats, is the largest
        tomb in Japan. It was originally bare of trees, faced with stones and ringed with thousands of clay cylinders,
        and it lay broadside to Osaka Bay, where envoys from Korea would see it from their ships. Allied chiefs across
        the country built smaller mounds of the same shape, which lets archaeologists map the reach of a kingdom that
        left almost no writing.
      uk: >-
        Перш ніж назватися імператорами, володарі Ямато були великими царями на чолі союзу вождів, і про ранг свідчив
        розмір насипу. Цей курган у формі замкової щілини, близько 486 метрів завдовжки й оточений трьома ровами, є
        найбільшою гробницею Японії. Спершу дерев на ньому не було: схили вкривало каміння з рядами тисяч глиняних
        циліндрів. Довгим боком він дивився на Осацьку затоку, і посли з Кореї бачили його з кораблів. Союзні вожді по
        всій країні насипали менші кургани тієї самої форми, і за ними археологи окреслюють межі держави, що майже не
        лишила письмових пам’яток.
    lookFor:
      en: >-
        From the torii on the south side you see only a wooded hill; the observation floor of Sakai City Hall gives a
        better sense of its length.
      uk: >-
        Від брами-торії з південного боку видно лише лісистий пагорб; його довжину краще оцінити з оглядового поверху
        мерії Сакаї.
    uncertainty:
      level: uncertain
      note:
        en: >-
          The Imperial Household Agency treats the mound as the tomb of Emperor Nintoku. Its main burial has never been
          excavated by archaeologists, and the occupant is unknown.
        uk: >-
          Управління імператорського двору вважає курган гробницею імператора Нінтоку. Головного поховання археологи не
          розкопували, і хто в ньому лежить, невідомо.
    access:
      asOf: '2025-01'
      note:
        en: The mound is closed to the public. A path of nearly three kilometres follows the outer moat.
        uk: Курган закритий для відвідувачів. Уздовж зовнішнього рову прокладено стежку завдовжки майже три кілометри.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Mozu-Furuichi Kofun Group: Mounded Tombs of Ancient Japan”'
        url: https://whc.unesco.org/en/list/1593
      - kind: secondary
        citation: 'Wikipedia contributors, “Daisen Kofun”'
        url: https://en.wikipedia.org/wiki/Daisen_Kofun
    works: [nihongi, sansom-1958]
  - id: ishibutai-kofun
    title: { en: Ishibutai Kofun, uk: Гробниця Ісібутай }
    locality: { en: Asuka, uk: Асука }
    date: { en: Early 7th century, uk: початок VII ст. }
    country: JP
    kind: dolmen
    backdrop: hills
    lat: 34.46694
    lng: 135.82611
    role:
      en: >-
        The Soga family worked out how to govern Japan without sitting on its throne. Soga no Umako, chief minister for
        half a century, married his kinswomen into the royal house, crushed the clan that opposed Buddhism, and in 592
        had an uncooperative sovereign murdered. This chamber of some thirty granite boulders, the heaviest about 77
        tonnes, is thought to be his tomb. It once lay under a square mound roughly 50 metres across. His grandson was
        cut down at court in 645 and Soga power ended, but the method of ruling through a monarch would be used again
        and again.
      uk: >-
        Рід Соґа знайшов спосіб правити Японією, не сидячи на троні. Соґа но Умако, пів століття головний міністр,
        віддавав своїх родичок за членів царського дому, розгромив рід, що опирався буддизмові, а 592 року наказав убити
        непоступливого монарха. Цю камеру з трьох десятків гранітних брил, найважча з яких важить близько 77 тонн,
        вважають його гробницею. Колись її вкривав квадратний курган зі стороною приблизно 50 метрів. 645 року онука
        Умако зарубали при дворі, і могутності Соґа настав кінець, але до правління з-за спини монарха вдаватимуться ще
        не раз.
    lookFor:
      en: >-
        Walk down the passage into the chamber, nearly five metres high, and notice the drainage channels along the
        floor.
      uk: Пройдіть коридором до камери заввишки майже п’ять метрів і зверніть увагу на водовідвідні канавки в підлозі.
    uncertainty:
      level: uncertain
      note:
        en: >-
          No inscription names the occupant. The link with Umako, who died in 626, rests on the tomb’s date and size and
          on a burial place named in the Nihon Shoki.
        uk: >-
          Напису з ім’ям похованого немає. З Умако, який помер 626 року, гробницю пов’язують через її вік, розміри та
          згадку про місце поховання в «Ніхон сьокі».
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Ancient Capitals of Asuka and Fujiwara”'
        url: https://whc.unesco.org/en/list/1757
      - kind: secondary
        citation: 'Wikipedia contributors, “Ishibutai Kofun”'
        url: https://en.wikipedia.org/wiki/Ishibutai_Kofun
    works: [nihongi, sansom-1958]
    images:
      - file: ishibutai-kofun.webp
        credit: 663highland
        license: CC BY 2.5
        sourceUrl: https://commons.wikimedia.org/wiki/File:Ishibutai-kofun_Asuka_Nara_pref05n4592.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ishibutai-kofun_Asuka_Nara_pref05n4592.jpg?width=1280
  - id: horyu-ji
    title: { en: Hōryū-ji, uk: Хорюдзі }
    locality: { en: Ikaruga, uk: Ікаруґа }
    date: { en: 607; rebuilt by c. 710, uk: 607; відбудова до бл. 710 }
    country: JP
    kind: pagoda
    backdrop: hills
    lat: 34.61444
    lng: 135.73417
    role:
      en: >-
        Buddhism reached the Yamato court from the Korean kingdom of Baekje in the 6th century, bringing tiled roofs,
        learned monks and a new way for rulers to display merit. Within a few generations temples had replaced burial
        mounds. Prince Shōtoku, Umako’s partner in government, founded this one beside his palace, by tradition in 607.
        A chronicle records that it burned down in 670, and excavation in 1939 found the lost first temple. The main
        hall, pagoda and gate that replaced it are the oldest wooden buildings still standing anywhere, and preserve a
        continental style that has vanished from the continent.
      uk: >-
        Буддизм прийшов до двору Ямато в VI столітті з корейської держави Пекче, а з ним — черепичні дахи, учені ченці й
        новий для правителів спосіб виявляти чесноти. За кілька поколінь храми витіснили кургани. Принц Сьотоку, який
        правив разом з Умако, заснував цей монастир біля свого палацу, за переказом, 607 року. Хроніка повідомляє, що
        670 року він згорів, а розкопки 1939 року виявили рештки того першого храму. Зведені натомість головна зала,
        пагода і брама є найдавнішими вцілілими дерев’яними будівлями світу й зберігають материковий стиль, який на
        самому материку зник.
    lookFor:
      en: >-
        The pillars of the middle gate and cloister swell gently, and the brackets under the pagoda’s eaves are cut in
        the shape of clouds.
      uk: Колони середньої брами й галереї плавно потовщуються, а кронштейни під дахами пагоди вирізано у формі хмар.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Buddhist Monuments in the Horyu-ji Area”'
        url: https://whc.unesco.org/en/list/660
      - kind: secondary
        citation: 'Wikipedia contributors, “Hōryū-ji”'
        url: https://en.wikipedia.org/wiki/H%C5%8Dry%C5%AB-ji
    works: [nihongi, sansom-1958]
    images:
      - file: horyu-ji.webp
        credit: 663highland
        license: CC BY 2.5
        sourceUrl: https://commons.wikimedia.org/wiki/File:Horyu-ji10s3200.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Horyu-ji10s3200.jpg?width=1280
  - id: heijo-palace
    title: { en: Heijō Palace, uk: Палац Хейдзьо }
    locality: { en: Nara, uk: Нара }
    date: { en: 710–784, uk: 710–784 }
    country: JP
    kind: asian-gate
    backdrop: hills
    lat: 34.69111
    lng: 135.79556
    role:
      en: >-
        For a few decades the emperors came close to ruling as Chinese sovereigns did. In 710 the court moved to Nara, a
        grid of avenues modelled on the Tang capital Chang’an, with this palace, about a kilometre square, at its
        northern end. Thousands of officials arrived at dawn to administer law codes, censuses and taxes. They wrote on
        slips of wood, and the wet ground has preserved tens of thousands: tags from provincial shipments of salt and
        abalone, staff assessments, handwriting practice. After the capital moved in 784, the site turned to rice
        fields, which kept its plan intact.
      uk: >-
        Кілька десятиліть імператори правили майже так, як китайські володарі. 710 року двір переїхав до Нари,
        розпланованої прямокутною сіткою за зразком танської столиці Чан’аня; на її північному краї стояв цей палац
        площею близько квадратного кілометра. Тисячі урядовців сходилися сюди на світанку, щоб пильнувати закони,
        переписи й податки. Писали вони на дерев’яних дощечках, і вологий ґрунт зберіг їх десятки тисяч: ярлики до солі
        й молюсків із провінцій, службові характеристики, вправи з письма. Після перенесення столиці 784 року тут
        розляглися рисові поля, під якими вцілів план палацу.
    lookFor:
      en: >-
        Walk north from the Suzaku Gate to the audience hall, some 800 metres away across a railway line, to grasp the
        size of the enclosure.
      uk: >-
        Щоб відчути розміри палацу, пройдіть від брами Судзаку на північ, через залізницю, до тронної зали: між ними
        близько 800 метрів.
    reconstruction:
      en: >-
        Every palace building here is modern. The Suzaku Gate (1998), the Great Audience Hall (2010) and the gate of its
        courtyard (2022) were designed from excavated traces and surviving temples of the period.
      uk: >-
        Усі палацові споруди тут сучасні. Браму Судзаку (1998), Велику тронну залу (2010) і браму її двору (2022)
        спроєктували за даними розкопок і за вцілілими храмами тієї доби.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Monuments of Ancient Nara”'
        url: https://whc.unesco.org/en/list/870
      - kind: secondary
        citation: 'Wikipedia contributors, “Heijō Palace”'
        url: https://en.wikipedia.org/wiki/Heij%C5%8D_Palace
    works: [coaldrake-1996, sansom-1958]
    images:
      - file: heijo-palace.webp
        credit: Tsuyoshi chiba
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:%E5%BE%A9%E5%85%83%E3%81%95%E3%82%8C%E3%81%9F%E7%AC%AC%E4%B8%80%E6%AC%A1%E5%A4%A7%E6%A5%B5%E6%AE%BF.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%E5%BE%A9%E5%85%83%E3%81%95%E3%82%8C%E3%81%9F%E7%AC%AC%E4%B8%80%E6%AC%A1%E5%A4%A7%E6%A5%B5%E6%AE%BF.jpg?width=1280
  - id: todai-ji
    title: { en: Tōdai-ji, uk: Тодайдзі }
    locality: { en: Nara, uk: Нара }
    date: { en: '752', uk: '752' }
    country: JP
    kind: timber-hall
    backdrop: hills
    lat: 34.68917
    lng: 135.83972
    role:
      en: >-
        After smallpox had killed perhaps a third of his subjects, Emperor Shōmu ordered a monastery for every province
        and, over them all, a bronze Buddha some 15 metres high. Casting it strained the country’s supply of copper. In
        752 an Indian monk painted in the eyes before ten thousand clergy. No emperor would command resources on this
        scale again until modern times. When warriors burned the temple in the civil war of the 1180s, the rebuilding
        depended on a travelling fundraiser and on the first Kamakura shogun, Minamoto no Yoritomo, who attended the
        rededication with his army.
      uk: >-
        Коли віспа забрала чи не третину його підданих, імператор Сьому наказав заснувати монастир у кожній провінції, а
        над усіма ними поставити бронзового Будду близько 15 метрів заввишки. На відливання пішла величезна частка міді
        країни. 752 року індійський чернець у присутності десяти тисяч духовних осіб намалював статуї зіниці. Аж до
        новітніх часів жоден імператор більше не мав таких ресурсів. Коли під час міжусобиці 1180-х самураї спалили
        храм, відбудова залежала вже від мандрівного збирача пожертв і від першого камакурського сьоґуна Мінамото но
        Йорітомо, який прибув на освячення з військом.
    lookFor:
      en: >-
        Some bronze lotus petals of the pedestal date from the 8th century and are finely engraved with the worlds of
        the Buddhist cosmos.
      uk: >-
        Частина бронзових лотосових пелюсток постаменту збереглася з VIII століття: на них тонко вигравіювано світи
        буддійського всесвіту.
    reconstruction:
      en: >-
        The hall burned twice; the present one, finished in 1709, is about a third narrower than the first. Most of the
        Buddha has been recast, and the head dates from about 1690.
      uk: >-
        Зала двічі згоряла; нинішня, завершена 1709 року, приблизно на третину вужча за первісну. Більшу частину статуї
        відлито наново, голову — близько 1690 року.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Monuments of Ancient Nara”'
        url: https://whc.unesco.org/en/list/870
      - kind: secondary
        citation: 'Wikipedia contributors, “Tōdai-ji”'
        url: https://en.wikipedia.org/wiki/T%C5%8Ddai-ji
    works: [coaldrake-1996, sansom-1958]
    images:
      - file: todai-ji.webp
        credit: 663highland
        license: CC BY 2.5
        sourceUrl: https://commons.wikimedia.org/wiki/File:Todaiji18s3200.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Todaiji18s3200.jpg?width=1280
  - id: byodo-in
    title: { en: Byōdō-in, uk: Бьодоін }
    locality: { en: Uji, uk: Удзі }
    date: { en: '1053', uk: '1053' }
    country: JP
    kind: timber-hall
    backdrop: hills
    lat: 34.88944
    lng: 135.80778
    role:
      en: >-
        In Kyoto, the capital from 794, the Fujiwara family married its daughters to emperors and governed as regents
        for their sons. Fujiwara no Yorimichi held that position for about fifty years. In 1052, the year when Buddhist
        reckoning said the world would enter its final age of decline, he turned his father’s riverside villa into a
        temple. The Phoenix Hall, finished the next year, is a model of Amida’s western paradise, meant to be seen
        across water and built around a gilded statue by the sculptor Jōchō. While it rose, the court was leaving a war
        in the north to the Minamoto warriors.
      uk: >-
        У Кіото, столиці від 794 року, рід Фудзівара віддавав доньок за імператорів і регентствував при їхніх синах.
        Фудзівара но Йоріміті був регентом близько п’ятдесяти років. 1052 року, коли, за буддійськими підрахунками, світ
        мав увійти в останню добу занепаду, він перетворив батькову віллу над річкою на храм. Завершена наступного року
        Зала Фенікса відтворює Західний рай будди Аміди: її задумано для споглядання через ставок, а всередині
        встановлено позолочену статую роботи Дзьотьо. Поки залу будували, війну на півночі двір доручив самураям із роду
        Мінамото.
    lookFor:
      en: >-
        Compare the hall with its picture on the ten-yen coin, and note that the upper floors of the wings are too low
        to stand in.
      uk: >-
        Порівняйте залу з її зображенням на монеті в десять єн і зауважте, що верхні поверхи крил занизькі, щоб там
        випростатися.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Monuments of Ancient Kyoto (Kyoto, Uji and Otsu Cities)”'
        url: https://whc.unesco.org/en/list/688
      - kind: secondary
        citation: 'Wikipedia contributors, “Byōdō-in”'
        url: https://en.wikipedia.org/wiki/By%C5%8Dd%C5%8D-in
    works: [sansom-1958]
    images:
      - file: byodo-in.webp
        credit: 663highland
        license: CC BY 2.5
        sourceUrl: https://commons.wikimedia.org/wiki/File:Byodo-in_Uji01pbs2640.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Byodo-in_Uji01pbs2640.jpg?width=1280
  - id: itsukushima-shrine
    title: { en: Itsukushima Shrine, uk: Святилище Іцукусіма }
    locality: { en: Miyajima, uk: Міядзіма }
    date: { en: c. 1168, uk: бл. 1168 }
    country: JP
    kind: torii
    backdrop: coast
    lat: 34.29577
    lng: 132.32011
    role:
      en: >-
        Taira no Kiyomori was the first warrior to take over the court. Called in to settle its quarrels by force, he
        became chief minister in 1167 and later put his infant grandson on the throne. His wealth came from the Inland
        Sea and the China trade, and he thanked the sea goddesses of this island by rebuilding their shrine like a Kyoto
        mansion, with the tide in place of a garden pond. The Taira’s glory was brief. In 1185, four years after his
        death, the Minamoto destroyed their fleet at Dan-no-ura and the child emperor drowned.
      uk: >-
        Тайра но Кійоморі першим із самураїв підкорив собі двір. Його покликали розв’язувати придворні чвари зброєю, а
        1167 року він став головним міністром і згодом посадив на трон малолітнього онука. Багатство йому дали Внутрішнє
        море й торгівля з Китаєм, тож він віддячив морським богиням цього острова, перебудувавши їхнє святилище на
        зразок кіотської садиби, де замість садового ставка — приплив. Велич Тайра була недовгою. 1185 року, через
        чотири роки після смерті Кійоморі, Мінамото знищили їхній флот при Данноурі, а хлопчик-імператор потонув.
    lookFor:
      en: >-
        The corridor floorboards are laid with gaps, so that a storm tide can rise through them without lifting the
        building.
      uk: Дошки в галереях настелено зі щілинами, щоб штормовий приплив проходив крізь них і не підіймав будівлю.
    reconstruction:
      en: >-
        Kiyomori’s buildings burned and were replaced by 1241 on his plan. The main sanctuary was rebuilt in 1571, and
        the great torii dates from 1875.
      uk: >-
        Споруди Кійоморі згоріли, і до 1241 року їх відновили за тим самим планом. Головне святилище перебудували 1571
        року, а великі торії поставили 1875-го.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Itsukushima Shinto Shrine”'
        url: https://whc.unesco.org/en/list/776
      - kind: secondary
        citation: 'Wikipedia contributors, “Itsukushima Shrine”'
        url: https://en.wikipedia.org/wiki/Itsukushima_Shrine
    works: [sansom-1958]
    images:
      - file: itsukushima-shrine.webp
        credit: JordyMeow
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Itsukushima_Gate.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Itsukushima_Gate.jpg?width=1280
  - id: tsurugaoka-hachimangu
    title: { en: Tsurugaoka Hachimangū, uk: Святилище Цуруґаока Хатіманґу }
    locality: { en: Kamakura, uk: Камакура }
    date: { en: '1180', uk: '1180' }
    country: JP
    kind: timber-hall
    backdrop: hills
    lat: 35.32474
    lng: 139.55572
    role:
      en: >-
        Minamoto no Yoritomo saw how court life had absorbed the Taira, and stayed away from Kyoto. In 1180 he made his
        headquarters at Kamakura, and where an imperial capital would have had its palace, at the head of the central
        avenue, he put the shrine of Hachiman, his family’s god of war. From here he appointed his vassals as stewards
        and constables across the provinces. In 1192 the court named him shogun, and Japan had two centres of
        government. His line ended at this same shrine on a snowy night in 1219, when his son Sanetomo was killed by a
        nephew.
      uk: >-
        Мінамото но Йорітомо бачив, як придворне життя поглинуло Тайра, і тримався далі від Кіото. 1180 року він
        улаштував ставку в Камакурі, а там, де в імператорській столиці стояв би палац, у кінці головної вулиці,
        поставив святилище Хатімана, бога війни й покровителя свого роду. Звідси він призначав васалів управителями
        маєтків і воєводами провінцій. 1192 року двір надав йому титул сьоґуна, і в Японії стало два осередки влади.
        Його династія урвалася в цьому ж святилищі сніжної ночі 1219 року, коли його сина Санетомо вбив власний небіж.
    lookFor:
      en: >-
        The raised path along the avenue, first laid in 1182, narrows as it nears the shrine and so looks longer than it
        is.
      uk: >-
        Насипна алея посеред вулиці, уперше прокладена 1182 року, звужується в напрямку святилища й тому здається
        довшою.
    reconstruction:
      en: Nothing of Yoritomo’s buildings survives. The main shrine was rebuilt in 1828 by the Tokugawa shogun Ienari.
      uk: Від будівель часів Йорітомо нічого не лишилося. Головне святилище відбудував 1828 року сьоґун Токуґава Ієнарі.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Tsurugaoka Hachimangū”'
        url: https://en.wikipedia.org/wiki/Tsurugaoka_Hachimang%C5%AB
    works: [sansom-1958]
  - id: kamakura-great-buddha
    title: { en: Great Buddha of Kamakura, uk: Великий Будда в Камакурі }
    locality: { en: Kōtoku-in, uk: храм Котокуін }
    date: { en: Begun 1252, uk: від 1252 }
    country: JP
    kind: buddha
    backdrop: hills
    lat: 35.31694
    lng: 139.53583
    role:
      en: >-
        By the time casting began in 1252, the shogun had become a figurehead too. Real power lay with regents from the
        Hōjō, the family of Yoritomo’s widow Masako, who had defeated a retired emperor’s army in 1221. Their city now
        acquired a colossus to set against Nara’s: an Amida over eleven metres high, whose promise of paradise was open
        to soldiers and commoners alike. A monk named Jōkō is said to have collected the money. Analysis of the metal
        suggests that it came from melted Chinese coins. Storms and earthquakes wrecked the hall, and the statue has sat
        outdoors since at least the 15th century.
      uk: >-
        Коли 1252 року почали відливати цю статую, сьоґун і сам уже був номінальним правителем. Справжню владу мали
        регенти з роду Ходзьо, до якого належала Масако, вдова Йорітомо; 1221 року вони розбили військо колишнього
        імператора. Тепер їхнє місто дістало колоса до пари нарському: Аміду понад одинадцять метрів заввишки, чий рай
        був відкритий і воїнам, і простолюду. Кошти, за переказом, зібрав чернець Дзьоко. Аналіз металу вказує, що на
        статую могли піти переплавлені китайські монети. Бурі й землетруси зруйнували залу, і щонайменше з XV століття
        Будда сидить просто неба.
    lookFor:
      en: Horizontal seams show how the bronze was poured in tiers, and a trace of gilding remains on the right cheek.
      uk: Горизонтальні шви показують, як бронзу заливали ярусами, а на правій щоці лишився слід позолоти.
    uncertainty:
      level: uncertain
      note:
        en: Records do not say who made the statue, when it was finished or how far the shogunate paid for it.
        uk: Джерела не повідомляють напевно, хто створив статую, коли її завершили і якою мірою її оплатив сьоґунат.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Kōtoku-in”'
        url: https://en.wikipedia.org/wiki/K%C5%8Dtoku-in
    works: [sansom-1958]
    images:
      - file: kamakura-great-buddha.webp
        credit: 663highland
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:230128_Kamakura_Daibutsu_Japan01s3.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/230128_Kamakura_Daibutsu_Japan01s3.jpg?width=1280
  - id: kinpusen-ji
    title: { en: Kinpusen-ji, uk: Кімпусендзі }
    locality: { en: Yoshino, uk: Йосіно }
    date: { en: 14th century; hall 1592, uk: XIV ст.; зала 1592 }
    country: JP
    kind: timber-hall
    backdrop: mountains
    lat: 34.36838
    lng: 135.85814
    role:
      en: >-
        One emperor did win power back. Go-Daigo brought down the Kamakura shogunate in 1333 and governed for three
        years, until his own general Ashikaga Takauji turned on him and enthroned a rival. He fled to the mountains of
        Yoshino, where the armed ascetics of this ancient temple could protect him, and declared that the regalia he had
        surrendered were fakes. Until 1392 Japan had a Northern Court in Kyoto and a Southern Court in the hills.
        Go-Daigo died here in 1339. In 1911 the government ruled that his had been the legitimate line, although the
        reigning emperor descended from the other.
      uk: >-
        Один імператор таки повернув собі владу. Ґо-Дайґо повалив Камакурський сьоґунат 1333 року і правив три роки,
        доки його ж полководець Асікаґа Такаудзі не виступив проти нього й не посадив на трон суперника. Імператор утік
        у гори Йосіно, під захист озброєних аскетів цього давнього храму, й оголосив, що віддані ним регалії були
        підробкою. До 1392 року Японія мала Північний двір у Кіото й Південний у горах. Ґо-Дайґо помер тут 1339 року.
        1911 року уряд визнав законною саме його гілку династії, хоча тодішній імператор походив від іншої.
    lookFor:
      en: The 68 pillars of the Zaō Hall are whole trunks of different trees, left in their natural, uneven shapes.
      uk: Усі 68 колон зали Дзао — це цілі стовбури різних дерев, яким залишили природну нерівну форму.
    reconstruction:
      en: >-
        The temple Go-Daigo knew was burned by an Ashikaga army in 1348. The present Zaō Hall was completed in about
        1592.
      uk: Храм, який знав Ґо-Дайґо, спалило 1348 року військо Асікаґа. Нинішню залу Дзао завершили близько 1592 року.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Sacred Sites and Pilgrimage Routes in the Kii Mountain Range”'
        url: https://whc.unesco.org/en/list/1142
      - kind: secondary
        citation: 'Wikipedia contributors, “Kimpusen-ji”'
        url: https://en.wikipedia.org/wiki/Kimpusen-ji
    works: [sansom-1334-1615]
    images:
      - file: kinpusen-ji.webp
        credit: 663highland
        license: CC BY 2.5
        sourceUrl: https://commons.wikimedia.org/wiki/File:Kinpusenji_Yoshino_Nara02n4272.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Kinpusenji_Yoshino_Nara02n4272.jpg?width=1280
  - id: kinkaku-ji
    title: { en: Golden Pavilion (Kinkaku-ji), uk: Золотий павільйон (Кінкакудзі) }
    locality: { en: Kyoto, uk: Кіото }
    date: { en: Begun 1397, uk: від 1397 }
    country: JP
    kind: pagoda
    backdrop: forest
    lat: 35.03950
    lng: 135.72850
    role:
      en: >-
        Ashikaga Yoshimitsu came closer than any other shogun to being a monarch. He reunited the two courts in 1392,
        held the highest civil office as well as the military one, and accepted the title “King of Japan” from Ming
        China in return for trading rights. In 1397, officially retired, he began a villa here and went on governing
        from it. An emperor was his guest for about three weeks in 1408. The pavilion stacks up the worlds he had
        mastered, with a courtier’s hall at the bottom, a warrior’s room above and a Zen chapel on top. After his death
        the villa became a temple.
      uk: >-
        Асікаґа Йосіміцу підійшов до монаршої гідності ближче за всіх сьоґунів. Він об’єднав 1392 року два двори,
        обіймав найвищу цивільну посаду поряд із військовою, а від китайської імперії Мін прийняв титул «короля Японії»
        в обмін на право торгувати. 1397 року, офіційно відійшовши від справ, він заклав тут віллу й правив далі з неї.
        1408 року в нього близько трьох тижнів гостював імператор. Поверхи павільйону відповідають світам, які опанував
        Йосіміцу: унизу зала придворного, вище покій воїна, нагорі дзенська молитовня. Після смерті господаря вілла
        стала храмом.
    lookFor:
      en: Only the upper two storeys are gilded, and the bell-shaped windows of the top one mark it as a Zen hall.
      uk: Позолочено лише два верхні поверхи, а дзвоноподібні вікна найвищого вказують на дзенську залу.
    reconstruction:
      en: >-
        A novice monk burned the pavilion down in 1950. The copy was completed in 1955 and given much thicker gold leaf
        in 1987.
      uk: >-
        1950 року павільйон спалив послушник. Копію завершили 1955 року, а 1987-го вкрили значно товщим шаром
        сухозлітки.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Monuments of Ancient Kyoto (Kyoto, Uji and Otsu Cities)”'
        url: https://whc.unesco.org/en/list/688
      - kind: secondary
        citation: 'Wikipedia contributors, “Kinkaku-ji”'
        url: https://en.wikipedia.org/wiki/Kinkaku-ji
    works: [sansom-1334-1615]
    images:
      - file: kinkaku-ji.webp
        credit: Basile Morin
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Water_reflection_of_Kinkaku-ji_Temple_a_sunny_day%2C_Kyoto%2C_Japan.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Water_reflection_of_Kinkaku-ji_Temple_a_sunny_day%2C_Kyoto%2C_Japan.jpg?width=1280
  - id: azuchi-castle
    title: { en: Azuchi Castle, uk: Замок Адзуті }
    locality: { en: Ōmihachiman, uk: Оміхатіман }
    date: { en: 1576–1579, uk: 1576–1579 }
    country: JP
    kind: ruins
    backdrop: hills
    lat: 35.15602
    lng: 136.13936
    role:
      en: >-
        After a century of civil war, Oda Nobunaga drove the last Ashikaga shogun out of Kyoto in 1573 and built himself
        a new kind of seat above Lake Biwa. Earlier castles had mostly been earthwork refuges. Azuchi had high stone
        walls and a keep of seven floors, lacquered, gilded and painted by Kanō Eitoku, and Nobunaga had it hung with
        lanterns for the summer festival of the dead. Jesuit visitors compared it with the great buildings of Europe. It
        stood for three years. In 1582 he was betrayed by one of his generals, and within two weeks of his death the
        keep had burned.
      uk: >-
        Після століття міжусобиць Ода Нобунаґа 1573 року вигнав із Кіото останнього сьоґуна Асікаґа й збудував над
        озером Біва резиденцію нового типу. Давніші замки були переважно земляними укріпленнями на випадок небезпеки.
        Адзуті мав високі кам’яні мури й семиповерхову головну вежу, лаковану, позолочену й розписану Кано Ейтоку; на
        літнє свято поминання предків Нобунаґа звелів обвішати її ліхтарями. Єзуїти порівнювали замок із найкращими
        будівлями Європи. Він простояв три роки. 1582 року Нобунаґу зрадив один із його полководців, і не минуло й двох
        тижнів після його загибелі, як вежа згоріла.
    lookFor:
      en: Small stone Buddhas, taken as building material, are set among the steps of the long main stairway.
      uk: У довгі головні сходи вмуровано невеликі кам’яні зображення будд, узяті як будівельний матеріал.
    uncertainty:
      level: disputed
      note:
        en: >-
          No reliable picture of the keep is known, and scholars’ reconstructions differ widely. Who set the fire is
          also unknown.
        uk: >-
          Достовірних зображень головної вежі не знайдено, а наукові реконструкції дуже різняться. Невідомо й те, хто її
          підпалив.
    reconstruction:
      en: >-
        The main stairway and the walls beside it were uncovered and partly rebuilt in a twenty-year project begun in
        1989.
      uk: >-
        Головні сходи й мури обабіч них розкопали та частково відбудували під час двадцятирічних робіт, розпочатих 1989
        року.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Azuchi Castle”'
        url: https://en.wikipedia.org/wiki/Azuchi_Castle
    works: [coaldrake-1996, sansom-1334-1615]
    images:
      - file: azuchi-castle.jpg
        credit: Maakun~commonswiki
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Azuchi.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Azuchi.jpg?width=1280
  - id: osaka-castle
    title: { en: Osaka Castle, uk: Осацький замок }
    date: { en: Begun 1583, uk: від 1583 }
    country: JP
    kind: japanese-castle
    backdrop: hills
    lat: 34.68722
    lng: 135.52583
    role:
      en: >-
        Toyotomi Hideyoshi, a peasant’s son who had risen in Nobunaga’s service, finished conquering Japan in 1590. He
        never became shogun. Instead he had himself adopted into the Fujiwara and ruled as imperial regent, surveying
        the fields and confiscating the farmers’ swords. Osaka, begun in 1583 on the site of a fortified temple, was
        designed to outdo Azuchi and to keep his family safe. He died leaving a five-year-old heir. Tokugawa Ieyasu
        besieged the castle in the winter of 1614, used a truce to fill in its moats, and came back the next summer to
        destroy the house of Toyotomi.
      uk: >-
        Тойотомі Хідейосі, селянський син, що вислужився в Нобунаґи, завершив підкорення Японії 1590 року. Сьоґуном він
        так і не став. Натомість домігся всиновлення в рід Фудзівара й правив як імператорський регент, переписуючи поля
        та відбираючи в селян мечі. Осацький замок, закладений 1583 року на місці укріпленого монастиря, мав перевершити
        Адзуті й уберегти його родину. Хідейосі помер, залишивши п’ятирічного спадкоємця. Токуґава Ієясу взяв замок в
        облогу взимку 1614 року, скористався перемир’ям, щоб засипати рови, а наступного літа повернувся і знищив дім
        Тойотомі.
    lookFor:
      en: >-
        Just inside the Sakura Gate is the Octopus Stone, a single slab of about 108 tonnes set there for the Tokugawa.
      uk: >-
        Одразу за брамою Сакура стоїть Камінь-восьминіг, суцільна плита вагою близько 108 тонн, установлена вже за
        сьоґунів Токуґава.
    reconstruction:
      en: >-
        The Tokugawa buried Hideyoshi’s castle under new ramparts in the 1620s. The keep is a concrete building of 1931,
        loosely based on a painted screen.
      uk: >-
        У 1620-х роках Токуґава поховали замок Хідейосі під новими укріпленнями. Головну вежу зведено з бетону 1931 року
        за мотивами зображення на ширмі.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Osaka Castle”'
        url: https://en.wikipedia.org/wiki/Osaka_Castle
    works: [coaldrake-1996, sansom-1334-1615]
    images:
      - file: osaka-castle.webp
        credit: 663highland
        license: CC BY 2.5
        sourceUrl: https://commons.wikimedia.org/wiki/File:Osaka_Castle_02bs3200.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Osaka_Castle_02bs3200.jpg?width=1280
  - id: himeji-castle
    title: { en: Himeji Castle, uk: Замок Хімедзі }
    date: { en: 1601–1609, uk: 1601–1609 }
    country: JP
    kind: japanese-castle
    backdrop: hills
    lat: 34.83944
    lng: 134.69361
    role:
      en: >-
        Having won the battle of Sekigahara in 1600, Tokugawa Ieyasu redrew the map, placing men he trusted between the
        centre and the lords he did not. Himeji, on the highway from the west, went to his son-in-law Ikeda Terumasa,
        whose task was to keep the western lords apart from the Toyotomi in Osaka. Terumasa built a great keep linked to
        three smaller ones, all coated in white plaster against fire. In 1615 the shogunate limited each domain to one
        castle and required permission even for repairs. Himeji never had to withstand a siege, and it came through the
        bombing of the city in 1945.
      uk: >-
        Перемігши 1600 року при Секіґахарі, Токуґава Ієясу перекроїв мапу так, щоб між центром країни й ненадійними
        князями сиділи вірні йому люди. Хімедзі на головному шляху із заходу дістався його зятеві Ікеді Терумасі, який
        мав відрізати західних князів від Тойотомі в Осаці. Терумаса звів велику вежу, сполучену з трьома меншими, і
        вкрив усе білим тиньком для захисту від вогню. 1615 року сьоґунат залишив кожному князівству по одному замку й
        зажадав дозволу навіть на ремонт. Витримувати облогу Хімедзі не довелося; уцілів він і під час бомбардувань
        міста 1945 року.
    lookFor:
      en: >-
        Along the winding approach, the tall slots in the walls were for bows and the circles, squares and triangles for
        guns.
      uk: >-
        У стінах уздовж звивистого підходу видовжені бійниці призначалися для луків, а круглі, квадратні й трикутні —
        для рушниць.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Himeji-jo”'
        url: https://whc.unesco.org/en/list/661
      - kind: secondary
        citation: 'Wikipedia contributors, “Himeji Castle”'
        url: https://en.wikipedia.org/wiki/Himeji_Castle
    works: [coaldrake-1996, jansen-2000]
    images:
      - file: himeji-castle.webp
        credit: Nikos Kitsakis
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Himeji_castle_in_may_2015.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Himeji_castle_in_may_2015.jpg?width=1280
  - id: nikko-tosho-gu
    title: { en: Nikkō Tōshō-gū, uk: Святилище Тосьоґу в Нікко }
    date: { en: 1617–1636, uk: 1617–1636 }
    country: JP
    kind: asian-gate
    backdrop: forest
    lat: 36.75917
    lng: 139.59861
    role:
      en: >-
        The emperors had a divine ancestor, so the Tokugawa acquired one. A year after his death in 1616, Ieyasu was
        enshrined in the mountains north of Edo as the Great Avatar Illuminating the East, a title granted by the court.
        His grandson Iemitsu rebuilt the shrine in 1634–36 and covered it with lacquer, gold and more than five thousand
        carvings. Shoguns came in enormous processions, Korean embassies were brought to pay their respects, and the
        Dutch sent a great bronze lantern. From the 1640s the emperor had to dispatch an envoy with offerings every
        year, just as he did to Ise.
      uk: >-
        Імператори мали божественного предка, тож завели його собі й Токуґава. Ієясу помер 1616 року, а через рік його
        обожнили в горах на північ від Едо як Велике Втілення, що осяває Схід; титул надав двір. Онук Ієміцу в 1634–1636
        роках перебудував святилище й укрив його лаком, золотом і понад п’ятьма тисячами різьблених зображень. Сьоґуни
        прибували сюди величезними процесіями, на поклін привозили корейські посольства, а голландці надіслали великий
        бронзовий ліхтар. Від 1640-х імператор мусив щороку відряджати сюди посланця з дарами, так само як до Ісе.
    lookFor:
      en: >-
        One white pillar of the Yōmeimon gate has its pattern upside down, supposedly so that perfection would not
        invite decline.
      uk: >-
        На одній із білих колон брами Йомеймон візерунок перевернуто, начебто для того, щоб досконалість не накликала
        занепаду.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Shrines and Temples of Nikko”'
        url: https://whc.unesco.org/en/list/913
      - kind: secondary
        citation: 'Wikipedia contributors, “Nikkō Tōshō-gū”'
        url: https://en.wikipedia.org/wiki/Nikk%C5%8D_T%C5%8Dsh%C5%8D-g%C5%AB
    works: [coaldrake-1996, jansen-2000]
    images:
      - file: nikko-tosho-gu.webp
        credit: DXR
        license: CC BY-SA 4.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Kamijinko%2C_T%C5%8Dsh%C5%8D-g%C5%AB%2C_Nikko%2C_South_view_20190423_1.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Kamijinko%2C_T%C5%8Dsh%C5%8D-g%C5%AB%2C_Nikko%2C_South_view_20190423_1.jpg?width=1280
  - id: dejima
    title: { en: Dejima, uk: Дедзіма }
    locality: { en: Nagasaki, uk: Наґасакі }
    date: { en: '1636', uk: '1636' }
    country: JP
    kind: timber-hall
    backdrop: coast
    lat: 32.74346
    lng: 129.87299
    role:
      en: >-
        The shoguns wanted foreign goods without foreign priests, and without profits for rival lords. Their answer was
        this fan-shaped artificial island of about a hectare and a half, joined to Nagasaki by one guarded bridge. Built
        for the Portuguese, who were soon expelled, it housed the Dutch from 1641 until the 1850s. Japan also traded
        with China, Korea and Ryukyu, but its only Europeans were the twenty or so men here. Copper went out; silk and
        sugar came in. So did books on anatomy and astronomy, and in 1852 a warning that an American squadron was on its
        way.
      uk: >-
        Сьоґуни хотіли іноземних товарів, але без іноземних священників і без зиску для князів-суперників. Виходом став
        цей штучний острів у формі віяла площею близько півтора гектара, сполучений із Наґасакі єдиним мостом під
        вартою. Його насипали для португальців, яких невдовзі вигнали, а від 1641 року до 1850-х тут жили голландці.
        Японія торгувала також із Китаєм, Кореєю та Рюкю, проте єдиними європейцями в ній були зо два десятки тутешніх
        мешканців. Ввозили шовк і цукор, вивозили мідь. Прибували й книжки з анатомії та астрономії, а 1852 року
        надійшло попередження про американську ескадру.
    lookFor:
      en: Follow the excavated curve of the old sea wall, now stranded among city streets.
      uk: Пройдіть уздовж розкопаної дуги старого берегового муру, що тепер опинився серед міських вулиць.
    reconstruction:
      en: >-
        Land reclamation had absorbed the island by 1904. The Dutch-era houses and warehouses are replicas, opened in
        stages from 2000, and the bridge dates from 2017.
      uk: >-
        До 1904 року острів поглинули насипні землі. Будинки й склади голландської доби є копіями, які відкривали
        поетапно від 2000 року; міст збудовано 2017-го.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Dejima”'
        url: https://en.wikipedia.org/wiki/Dejima
    works: [jansen-2000]
  - id: nijo-castle
    title: { en: Nijō Castle, uk: Замок Нідзьо }
    locality: { en: Kyoto, uk: Кіото }
    date: { en: 1603–1626, uk: 1603–1626 }
    country: JP
    kind: timber-hall
    backdrop: hills
    lat: 35.01417
    lng: 135.74750
    role:
      en: >-
        Tokugawa rule was both celebrated and surrendered in this residence, built a short walk from the emperor’s.
        Ieyasu marked his appointment as shogun here in 1603, and the Ninomaru Palace was remodelled for an imperial
        visit in 1626, with Kanō school tigers and pines on gold to overawe all who waited in its rooms. After 1634 the
        court mattered so little that no shogun came for 229 years. The crisis over foreign treaties brought them back.
        In November 1867 the fifteenth shogun, Yoshinobu, had the senior retainers of some forty domains summoned here
        to learn that he was returning his authority to the throne.
      uk: >-
        У цій резиденції неподалік від імператорської Токуґава і відсвяткували здобуття влади, і зреклися її. 1603 року
        Ієясу відзначив тут призначення сьоґуном, а до візиту імператора 1626 року палац Ніномару перебудували; тигри й
        сосни школи Кано на золотому тлі мали вселяти трепет у кожного, хто чекав у його покоях. Після 1634 року двір
        важив так мало, що сьоґуни не приїздили 229 років. Повернутися їх змусила криза довкола договорів з іноземцями.
        У листопаді 1867 року п’ятнадцятий сьоґун Йосінобу скликав сюди старших васалів близько сорока князівств, щоб
        сповістити, що повертає владу тронові.
    lookFor:
      en: >-
        In the Great Hall, both floor and ceiling step up where the shogun sat; the wall paintings are copies, with
        originals shown in the castle’s gallery.
      uk: >-
        У Великій залі і підлога, і стеля підвищуються там, де сидів сьоґун; розписи на стінах є копіями, оригінали
        показують у галереї замку.
    sources:
      - kind: secondary
        citation: 'UNESCO World Heritage Centre, “Historic Monuments of Ancient Kyoto (Kyoto, Uji and Otsu Cities)”'
        url: https://whc.unesco.org/en/list/688
      - kind: secondary
        citation: 'Wikipedia contributors, “Nijō Castle”'
        url: https://en.wikipedia.org/wiki/Nij%C5%8D_Castle
    works: [coaldrake-1996, jansen-2000]
    images:
      - file: nijo-castle.jpg
        credit: Keith Pomakis
        license: CC BY-SA 2.5
        sourceUrl: https://commons.wikimedia.org/wiki/File:Nijo_Castle.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Nijo_Castle.jpg?width=1280
  - id: kyoto-imperial-palace
    title: { en: Kyoto Imperial Palace, uk: Імператорський палац у Кіото }
    date: { en: 1331; rebuilt 1855, uk: 1331; відбудова 1855 }
    country: JP
    kind: timber-hall
    backdrop: hills
    lat: 35.02528
    lng: 135.76222
    role:
      en: >-
        Behind these earthen walls, with no ramparts and no keep, the emperors waited out the age of the shoguns.
        Tokugawa regulations of 1615 told them to devote themselves to learning. They lived on the income of a minor
        lord and scarcely left the grounds, but they still conferred titles, and so remained the source of legitimacy.
        In 1858 Emperor Kōmei refused to approve a treaty with the United States, and the shogunate’s enemies found
        their cause. On 3 January 1868, troops from Satsuma and allied domains seized the gates, and imperial rule was
        proclaimed in the name of his fifteen-year-old son.
      uk: >-
        За цими глинобитними стінами, без валів і веж, імператори перечекали добу сьоґунів. Приписи Токуґава 1615 року
        веліли їм присвятити себе наукам. Вони жили на дохід дрібного князя й майже не виходили за огорожу, але й далі
        надавали титули, а отже, лишалися джерелом законної влади. 1858 року імператор Комей відмовився схвалити договір
        зі Сполученими Штатами, і вороги сьоґунату дістали своє гасло. 3 січня 1868 року загони Сацуми та союзних
        князівств зайняли брами, і від імені його п’ятнадцятирічного сина було проголошено імператорське правління.
    lookFor:
      en: >-
        A cherry and a tachibana orange tree flank the steps of the Shishinden throne hall, as they did at the Heian
        court.
      uk: Обабіч сходів тронної зали Сісінден ростуть сакура й мандарин татібана, як колись при дворі доби Хейан.
    reconstruction:
      en: >-
        The palace burned many times. Most of it dates from 1855 and repeats a design of 1790 that revived the Heian
        style; the Heian palace itself stood further west.
      uk: >-
        Палац багато разів горів. Більшість будівель зведено 1855 року за проєктом 1790-го, що відроджував стиль доби
        Хейан; сам хейанський палац стояв західніше.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Kyoto Imperial Palace”'
        url: https://en.wikipedia.org/wiki/Kyoto_Imperial_Palace
    works: [jansen-2000]
    images:
      - file: kyoto-imperial-palace.jpg
        credit: Saigen Jiro
        license: CC0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Kyoto-gosho_Kenreimon_%28open%29.JPG
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Kyoto-gosho_Kenreimon_%28open%29.JPG?width=1280
  - id: edo-castle
    title: { en: Edo Castle, uk: Замок Едо }
    locality: { en: Tokyo, uk: Токіо }
    date: { en: 1590–1868, uk: 1590–1868 }
    country: JP
    kind: japanese-castle
    backdrop: forest
    lat: 35.68832
    lng: 139.75439
    role:
      en: >-
        This was where Japan was really governed. Ieyasu took over a run-down fort in 1590, and the lords of the whole
        country were later made to dig its spiral of moats and ship in its stones. Obliged to spend every other year in
        attendance and to leave their families behind as hostages, they helped turn Edo into a city of a million people.
        In the spring of 1868 the castle was handed to the imperial army without a fight. That autumn the Meiji emperor
        arrived in the city, newly named Tokyo, and moved into the shogun’s castle. His descendants still live within
        the moats.
      uk: >-
        Саме звідси насправді правили Японією. 1590 року Ієясу дістав занедбану фортецю, а згодом князів усієї країни
        змусили копати спіраль її ровів і возити морем каміння. Вони мусили щодругого року служити при сьоґуні й лишати
        тут родини заручниками, тож Едо виросло в мільйонне місто. Навесні 1868 року замок без бою передали
        імператорському війську. Восени імператор Мейдзі прибув до міста, щойно перейменованого на Токіо, й оселився в
        замку сьоґуна. Його нащадки й досі живуть за цими ровами.
    lookFor:
      en: >-
        Climb the stone base in the East Gardens, prepared after the fire of 1657 for a new keep that the shogunate
        decided it did not need.
      uk: >-
        Підійміться на кам’яну основу в Східних садах: її підготували після пожежі 1657 року для нової вежі, без якої
        сьоґунат вирішив обійтися.
    reconstruction:
      en: >-
        The shoguns’ palaces are gone. The three remaining corner towers were reassembled after the earthquake of 1923,
        and the Ōte gatehouse, burned in 1945, was rebuilt in the 1960s.
      uk: >-
        Палаци сьоґунів не збереглися. Три вцілілі наріжні вежі наново склали після землетрусу 1923 року, а надбрамну
        споруду Оте, що згоріла 1945-го, відбудували в 1960-х.
    access:
      asOf: '2025-01'
      note:
        en: >-
          The East Gardens are free to enter but usually close on Mondays and Fridays. The inner palace grounds are open
          only on guided tours and a few special days.
        uk: >-
          Вхід до Східних садів вільний, але в понеділок і п’ятницю вони зазвичай зачинені. На внутрішню територію
          палацу пускають лише з екскурсією та в окремі дні.
    sources:
      - kind: secondary
        citation: 'Wikipedia contributors, “Edo Castle”'
        url: https://en.wikipedia.org/wiki/Edo_Castle
    works: [coaldrake-1996, jansen-2000]
    images:
      - file: edo-castle.jpg
        credit: Don Ramey Logan
        license: CC BY-SA 3.0
        sourceUrl: https://commons.wikimedia.org/wiki/File:Fujimi-yagura_1_by_Don_Ramey_Logan.jpg
        downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Fujimi-yagura_1_by_Don_Ramey_Logan.jpg?width=1280
