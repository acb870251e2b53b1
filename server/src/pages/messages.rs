//! Short interface texts. The legal documents are templates, one per language.

use crate::content::types::Language;

pub struct Messages {
    pub language: Language,
    pub tagline: &'static str,
    pub privacy: &'static str,
    pub terms: &'static str,
    pub account_deletion: &'static str,
    pub contact: &'static str,
    pub contact_prompt: &'static str,
    pub passport: &'static str,
    pub places_visited: Plural,
    pub across_journeys: Plural,
    pub no_visits: &'static str,
    pub journey_complete: &'static str,
    pub share_privacy: &'static str,
    pub not_found_title: &'static str,
    pub not_found_body: &'static str,
    pub sign_in_title: &'static str,
    pub sign_in_prompt: &'static str,
    pub open_app: &'static str,
    pub code_hint: &'static str,
    pub expired_link_title: &'static str,
    pub expired_link_body: &'static str,
    pub email_code_prompt: &'static str,
    pub email_lifetime: Plural,
    pub email_warning: &'static str,
}

/// A text per CLDR plural category, with `#` in place of the number.
pub enum Plural {
    English { one: &'static str, other: &'static str },
    Ukrainian { one: &'static str, few: &'static str, many: &'static str },
}

impl Plural {
    pub fn format_count(&self, count: usize) -> String {
        let pattern = match *self {
            Self::English { one, .. } if count == 1 => one,
            Self::English { other, .. } => other,
            Self::Ukrainian { one, few, many } => match (count % 10, count % 100) {
                (_, 11..=14) => many,
                (1, _) => one,
                (2..=4, _) => few,
                _ => many,
            },
        };
        pattern.replace('#', &count.to_string())
    }
}

pub fn get_messages(language: Language) -> &'static Messages {
    match language {
        Language::En => &ENGLISH,
        Language::Uk => &UKRAINIAN,
    }
}

const ENGLISH: Messages = Messages {
    language: Language::En,
    tagline: "Historical journeys through real places",
    privacy: "Privacy",
    terms: "Terms of use",
    account_deletion: "Deleting your account",
    contact: "Contact",
    contact_prompt: "Send questions and requests to",
    passport: "Travel passport",
    places_visited: Plural::English { one: "# place visited", other: "# places visited" },
    across_journeys: Plural::English { one: "in # journey", other: "across # journeys" },
    no_visits: "The first stamp is still to come.",
    journey_complete: "Complete",
    share_privacy: "Notes, photos and dates are never shared.",
    not_found_title: "Not found",
    not_found_body: "There is no passport at this link. Check the address, or ask its owner for a new link.",
    sign_in_title: "Sign in to Vikha",
    sign_in_prompt: "Continue on the phone where you started signing in.",
    open_app: "Open Vikha",
    code_hint: "On another device? Type the code from the e-mail into the app instead.",
    expired_link_title: "This link no longer works",
    expired_link_body: "It has been used or has expired. Open Vikha and sign in again.",
    email_code_prompt: "Reading this on another device? Type this code into the app:",
    email_lifetime: Plural::English {
        one: "The link or the code works once, within # minute.",
        other: "The link or the code works once, within # minutes.",
    },
    email_warning: "Never give them to anyone. If you didn’t ask to sign in, you can ignore this message.",
};

const UKRAINIAN: Messages = Messages {
    language: Language::Uk,
    tagline: "Історичні подорожі справжніми місцями",
    privacy: "Конфіденційність",
    terms: "Умови користування",
    account_deletion: "Видалення облікового запису",
    contact: "Зв’язок із нами",
    contact_prompt: "Запитання й запити надсилайте на",
    passport: "Паспорт мандрівника",
    places_visited: Plural::Ukrainian {
        one: "Відвідано # місце", few: "Відвідано # місця", many: "Відвідано # місць"
    },
    across_journeys: Plural::Ukrainian {
        one: "за # подорож", few: "за # подорожі", many: "за # подорожей"
    },
    no_visits: "Перший штамп іще попереду.",
    journey_complete: "Завершено",
    share_privacy: "Нотатки, фото й дати завжди лишаються приватними.",
    not_found_title: "Не знайдено",
    not_found_body: "За цим посиланням паспорта немає. Перевірте адресу або попросіть у власника нове посилання.",
    sign_in_title: "Вхід у Vikha",
    sign_in_prompt: "Продовжте на телефоні, на якому ви почали вхід.",
    open_app: "Відкрити Vikha",
    code_hint: "Ви на іншому пристрої? Тоді введіть у застосунку код із листа.",
    expired_link_title: "Це посилання вже не діє",
    expired_link_body: "Його вже використано або термін його дії минув. Відкрийте Vikha й почніть вхід знову.",
    email_code_prompt: "Читаєте на іншому пристрої? Введіть у застосунку цей код:",
    email_lifetime: Plural::Ukrainian {
        one: "Посилання або код спрацює один раз протягом # хвилини.",
        few: "Посилання або код спрацює один раз протягом # хвилин.",
        many: "Посилання або код спрацює один раз протягом # хвилин.",
    },
    email_warning: "Нікому їх не передавайте. Якщо ви не намагалися ввійти, просто не зважайте на цей лист.",
};
