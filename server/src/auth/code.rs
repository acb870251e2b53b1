//! The code that a user types when the e-mail is read on another device.

/// Crockford's base32, which has no I, L, O or U.
const ALPHABET: &[u8] = b"0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const CODE_LENGTH: usize = 8;

pub fn generate_code() -> String {
    (0..CODE_LENGTH).map(|_| char::from(ALPHABET[rand::random_range(0..ALPHABET.len())])).collect()
}

/// Removes separators and folds case and look-alike characters.
pub fn normalize_code(input: &str) -> String {
    input.to_uppercase().chars().filter(|character| character.is_alphanumeric()).map(replace_homoglyph).collect()
}

fn replace_homoglyph(character: char) -> char {
    match character {
        'O' => '0',
        'I' | 'L' => '1',
        // Cyrillic letters, from a Ukrainian keyboard.
        'О' => '0',
        'І' => '1',
        'З' => '3',
        'А' => 'A',
        'В' => 'B',
        'С' => 'C',
        'Е' => 'E',
        'Н' => 'H',
        'К' => 'K',
        'М' => 'M',
        'Р' => 'P',
        'Т' => 'T',
        'Х' => 'X',
        'У' => 'Y',
        _ => character,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn keeps_every_character_of_the_alphabet() {
        let alphabet = str::from_utf8(ALPHABET).unwrap();
        assert_eq!(normalize_code(alphabet), alphabet);
    }

    #[test]
    fn ignores_case_and_separators() {
        assert_eq!(normalize_code(" ab2d–ef\u{a0}4-h\n"), "AB2DEF4H");
    }

    #[test]
    fn reads_latin_homoglyphs_as_digits() {
        assert_eq!(normalize_code("OoIiLl"), "001111");
    }

    #[test]
    fn reads_cyrillic_homoglyphs_as_latin() {
        assert_eq!(normalize_code("оізавсенкмртху"), "013ABCEHKMPTXY");
    }
}
